- headword: cơ thể
  frequency_level: 2
  senses:
    - sense_key: body
      pos: noun
      definitions:
        vi: Toàn bộ các bộ phận làm nên một người hoặc một con vật.
        zh: 人或动物各个部分组成的整体。
        en: All the physical parts that make up a person or animal.
      equivalents: {zh: [身体, 人体], en: [body]}
      examples:
        - vi: Sau chuyến bay dài, cơ thể cần vài ngày để quen múi giờ.
          zh: 长途飞行之后，身体需要几天来适应时差。
          en: After a long flight, your body needs a few days to adjust to the time zone.
  relations:
    collocation: [nhiệt độ cơ thể]
    related: [sức khỏe, người]
- headword: đầu
  frequency_level: 1
  senses:
    - sense_key: head
      pos: noun
      classifier: cái
      definitions:
        vi: Phần trên cùng của cơ thể, nơi có não, mắt, mũi và miệng.
        zh: 身体最上面长着脑、眼、鼻、口的部分。
        en: The top part of the body, with the brain, eyes, nose and mouth.
      equivalents: {zh: [头], en: [head]}
      examples:
        - vi: Cửa thấp lắm, coi chừng đụng đầu.
          zh: 门很矮，小心碰头。
          en: The doorway is very low, so watch your head.
        - vi: Ông xoa đầu cháu rồi đưa phong bao lì xì.
          zh: 爷爷摸摸孙子的头，递给他一个红包。
          en: Grandpa patted the boy on the head and handed him a red envelope.
    - sense_key: beginning
      pos: noun
      definitions:
        vi: Phần trước nhất của một khoảng thời gian hoặc một sự việc.
        zh: 一段时间或一件事最先的部分。
        en: The earliest part of a period or an event.
      equivalents: {zh: [初, 开头], en: [beginning, start]}
      examples:
        - vi: Học phí phải đóng vào đầu tháng.
          zh: 学费要在月初交。
          en: Tuition is due at the beginning of the month.
    - sense_key: tip
      pos: noun
      definitions:
        vi: Phần tận cùng của một vật dài hoặc của con đường.
        zh: 长条形物体或道路的末端。
        en: The farthest part of a long object or a street.
      equivalents: {zh: [端, 头], en: [end, tip]}
      examples:
        - vi: Em giữ một đầu dây, anh buộc đầu kia.
          zh: 你拉住绳子的一端，我来系另一端。
          en: You hold one end of the rope and I'll tie the other.
    - sense_key: first
      pos: adjective
      definitions:
        vi: Đứng trước tất cả trong một dãy.
        zh: 在一系列当中排在最前面的。
        en: Coming before the rest of a series.
      equivalents: {zh: [第一, 头], en: [first, front]}
      examples:
        - vi: Bị cận nên tôi xin ngồi bàn đầu.
          zh: 我近视，所以申请坐第一排。
          en: I'm nearsighted, so I asked to sit in the front row.
  relations:
    collocation: [đau đầu, gật đầu, gội đầu, lúc đầu]
    antonym: [cuối]
    related: [tóc, mặt, đầu tiên]
- headword: tóc
  frequency_level: 2
  senses:
    - sense_key: hair
      pos: noun
      classifier: sợi
      definitions:
        vi: Những sợi mảnh mọc trên đầu người.
        zh: 长在人头上的毛。
        en: The fine strands that grow on a person's head.
      equivalents: {zh: [头发], en: [hair]}
      examples:
        - vi: Mới một năm không gặp mà tóc bố đã bạc nhiều.
          zh: 才一年不见，爸爸的头发就白了不少。
          en: In just one year apart, Dad's hair has turned much grayer.
  relations:
    collocation: [cắt tóc]
    related: [đầu]
- headword: mặt
  frequency_level: 2
  senses:
    - sense_key: face
      pos: noun
      definitions:
        vi: Phần phía trước của đầu, từ trán xuống cằm.
        zh: 头的前部，从额头到下巴。
        en: The front of the head, from the forehead to the chin.
      equivalents: {zh: [脸], en: [face]}
      examples:
        - vi: Tôi nhớ mặt anh ấy nhưng không nhớ tên.
          zh: 我记得他的脸，但想不起名字。
          en: I remember his face but not his name.
    - sense_key: surface
      pos: noun
      definitions:
        vi: Phần phẳng ở phía trên hoặc phía ngoài của một vật.
        zh: 物体上面或外面平的部分。
        en: The flat top or outer side of something.
      equivalents: {zh: [面, 表面], en: [surface, side]}
      examples:
        - vi: Tài liệu này in hai mặt cho đỡ tốn giấy.
          zh: 这份材料双面打印，省点儿纸。
          en: Print this on both sides to save paper.
    - sense_key: aspect
      pos: noun
      definitions:
        vi: Một phần của vấn đề được tách ra để xem xét.
        zh: 事情中被单独拿来考虑的一部分。
        en: One part of a matter considered by itself.
      equivalents: {zh: [方面], en: [aspect, side]}
      examples:
        - vi: Làm việc ở nhà có cả mặt lợi lẫn mặt hại.
          zh: 在家办公既有好的方面，也有不好的方面。
          en: Working from home has both good and bad sides.
  relations:
    collocation: [khuôn mặt, có mặt]
    related: [mắt, mũi, miệng]
- headword: mắt
  frequency_level: 1
  senses:
    - sense_key: eye
      pos: noun
      classifier: con
      definitions:
        vi: Bộ phận trên mặt dùng để nhìn.
        zh: 脸上用来看东西的器官。
        en: The organ in the face that you see with.
      equivalents: {zh: [眼睛], en: [eye]}
      examples:
        - vi: Cậu vừa khóc à, sao mắt sưng thế?
          zh: 你刚哭过吗？眼睛怎么肿了？
          en: Have you been crying? Your eyes are so puffy.
        - vi: Khoan đã, có hạt bụi bay vào mắt tôi.
          zh: 等一下，我眼睛里进灰了。
          en: Hold on, I've got a speck of dust in my eye.
    - sense_key: knot
      pos: noun
      definitions:
        vi: Chỗ lồi hoặc lõm nhỏ trên thân cây hay trên vỏ một số quả.
        zh: 树干或某些果皮上凸起或凹下的小块。
        en: A small bump or pit on a stem or on the skin of some fruits.
      equivalents: {zh: [节, 眼], en: [knot, eye]}
      examples:
        - vi: Gọt dứa phải bỏ hết mắt, không thì rát lưỡi.
          zh: 削菠萝要把眼都挖掉，不然会扎舌头。
          en: Cut all the eyes out of the pineapple or it will sting your tongue.
  relations:
    collocation: [nước mắt, nhắm mắt, mỏi mắt]
    related: [nhìn, kính, mặt]
- headword: mũi
  frequency_level: 2
  senses:
    - sense_key: nose
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận nhô lên giữa mặt, dùng để thở và ngửi.
        zh: 脸中间突起的、用来呼吸和闻气味的器官。
        en: The part in the middle of the face used for breathing and smelling.
      equivalents: {zh: [鼻子], en: [nose]}
      examples:
        - vi: Đeo khẩu trang phải che kín cả mũi.
          zh: 戴口罩要把鼻子也遮严。
          en: Your mask has to cover your nose too.
    - sense_key: pointed_end
      pos: noun
      definitions:
        vi: Phần nhọn hoặc nhô ra phía trước của một vật.
        zh: 物体前端尖的或突出的部分。
        en: The sharp or projecting front part of something.
      equivalents: {zh: [尖, 头], en: [tip, point]}
      examples:
        - vi: Đưa dao cho ai thì đừng chĩa mũi về phía họ.
          zh: 给别人递刀时，别把刀尖对着人家。
          en: When you hand someone a knife, don't aim the point at them.
    - sense_key: injection
      pos: classifier
      definitions:
        vi: Dùng để đếm số lần tiêm hoặc số lần đưa kim khâu.
        zh: 用于打针或缝合的次数。
        en: Used to count injections or stitches.
      equivalents: {zh: [针], en: [shot, stitch]}
      examples:
        - vi: Loại vắc xin này phải tiêm đủ ba mũi.
          zh: 这种疫苗要打满三针。
          en: You need all three shots of this vaccine.
  relations:
    collocation: [sổ mũi]
    related: [mặt, thở]
- headword: miệng
  frequency_level: 2
  senses:
    - sense_key: mouth
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận trên mặt dùng để ăn và nói.
        zh: 脸上用来吃东西和说话的器官。
        en: The part of the face used for eating and speaking.
      equivalents: {zh: [嘴, 口], en: [mouth]}
      examples:
        - vi: Con nhớ che miệng khi ngáp nhé.
          zh: 打哈欠的时候记得捂住嘴。
          en: Remember to cover your mouth when you yawn.
    - sense_key: opening
      pos: noun
      definitions:
        vi: Chỗ mở ra ở phía trên của đồ đựng, hang hoặc giếng.
        zh: 容器、洞或井跟外面相通的地方。
        en: The open top of a container, a cave or a well.
      equivalents: {zh: [口], en: [opening, rim]}
      examples:
        - vi: Buộc chặt miệng túi lại kẻo kiến vào.
          zh: 把袋口扎紧，免得蚂蚁爬进去。
          en: Tie the opening of the bag tightly or ants will get in.
  relations:
    collocation: [há miệng, ngon miệng]
    related: [răng, nói]
- headword: răng
  frequency_level: 2
  senses:
    - sense_key: tooth
      pos: noun
      classifier: cái
      definitions:
        vi: Phần cứng màu trắng trong miệng, dùng để cắn và nhai.
        zh: 嘴里用来咬和嚼的白色坚硬器官。
        en: One of the hard white parts in the mouth used for biting and chewing.
      equivalents: {zh: [牙, 牙齿], en: [tooth]}
      examples:
        - vi: Bé khoe với cả nhà cái răng sữa vừa rụng.
          zh: 孩子向全家人炫耀刚掉的那颗乳牙。
          en: She showed everyone the baby tooth she had just lost.
  relations:
    collocation: [sâu răng, đánh răng]
    related: [miệng]
- headword: cổ
  frequency_level: 2
  senses:
    - sense_key: neck
      pos: noun
      classifier: cái
      definitions:
        vi: Phần cơ thể nối đầu với thân.
        zh: 连接头和躯干的部分。
        en: The part of the body that joins the head to the shoulders.
      equivalents: {zh: [脖子], en: [neck]}
      examples:
        - vi: Gối cao quá nên sáng dậy tôi bị mỏi cổ.
          zh: 枕头太高，我早上起来脖子发酸。
          en: The pillow was so high that I woke up with a stiff neck.
    - sense_key: ancient
      pos: adjective
      definitions:
        vi: Có từ thời xa xưa.
        zh: 很久以前留下来的。
        en: Dating from a time long ago.
      equivalents: {zh: [古, 古老], en: [ancient, old]}
      examples:
        - vi: Trong làng vẫn còn vài ngôi nhà cổ bằng gỗ.
          zh: 村里还保留着几座古老的木屋。
          en: A few ancient wooden houses still stand in the village.
    - sense_key: collar
      pos: noun
      definitions:
        vi: Phần trên cùng của áo, ôm quanh chỗ dưới cằm.
        zh: 上衣围着脖子的部分。
        en: The part of a shirt that goes around the neck.
      equivalents: {zh: [领子], en: [collar]}
      examples:
        - vi: Anh bẻ lại cổ áo đi rồi hãy chụp.
          zh: 你把领子翻好再拍照。
          en: Straighten your collar before we take the photo.
  relations:
    collocation: [cổ họng]
    antonym: [hiện đại]
    related: [đầu, vai]
- headword: vai
  frequency_level: 2
  senses:
    - sense_key: shoulder
      pos: noun
      definitions:
        vi: Phần cơ thể ở hai bên cổ, nối với cánh tay.
        zh: 脖子两旁跟胳膊相连的部分。
        en: The part of the body between the neck and the arm.
      equivalents: {zh: [肩膀], en: [shoulder]}
      examples:
        - vi: Mệt thì tựa vào vai anh mà ngủ.
          zh: 累了就靠在我肩膀上睡吧。
          en: If you're tired, lean on my shoulder and sleep.
    - sense_key: role
      pos: noun
      definitions:
        vi: Nhân vật mà diễn viên thể hiện trong phim hoặc kịch.
        zh: 演员在电影或戏剧中扮演的人物。
        en: The character that an actor plays.
      equivalents: {zh: [角色], en: [role, part]}
      examples:
        - vi: Cô ấy được chọn vào vai chính của vở kịch.
          zh: 她被选中出演这部话剧的主角。
          en: She was chosen for the lead role in the play.
  relations:
    collocation: [đóng vai]
    related: [cổ, lưng, tay]
- headword: ngón tay
  frequency_level: 2
  senses:
    - sense_key: finger
      pos: noun
      definitions:
        vi: Một trong năm phần dài, cử động được ở cuối bàn tay.
        zh: 手掌前端五个能活动的细长部分之一。
        en: One of the five long, movable parts of the hand.
      equivalents: {zh: [手指], en: [finger]}
      examples:
        - vi: Mới tập ghi ta, ngón tay nào cũng rát.
          zh: 刚学吉他，每根手指都疼。
          en: I've just started guitar and every finger is sore.
  relations:
    collocation: [ngón tay cái]
    related: [tay]
- headword: bụng
  frequency_level: 2
  senses:
    - sense_key: belly
      pos: noun
      classifier: cái
      definitions:
        vi: Phần trước của thân, ở dưới ngực, chứa dạ dày và ruột.
        zh: 胸部以下装着胃和肠的部分。
        en: The front of the body below the chest, where food is digested.
      equivalents: {zh: [肚子], en: [belly, stomach]}
      examples:
        - vi: Con chó nằm ngửa ra đòi gãi bụng.
          zh: 小狗仰面躺着，要人给它挠肚子。
          en: The dog rolled over to have its belly scratched.
    - sense_key: inner_thoughts
      pos: noun
      definitions:
        vi: Nơi được coi là chứa ý nghĩ và tình cảm không nói ra.
        zh: 指没有说出口的想法和感情所在的地方。
        en: The place where unspoken thoughts and feelings are said to be kept.
      equivalents: {zh: [心里], en: [heart, mind]}
      examples:
        - vi: Bố không nói gì nhưng trong bụng mừng lắm.
          zh: 爸爸嘴上没说什么，心里却很高兴。
          en: Dad said nothing, but in his heart he was delighted.
  relations:
    collocation: [đau bụng, đói bụng, tốt bụng]
    related: [lưng, lòng]
- headword: lưng
  frequency_level: 2
  senses:
    - sense_key: back
      pos: noun
      classifier: cái
      definitions:
        vi: Phần phía sau của thân người, từ vai xuống hông.
        zh: 躯干后面从肩到腰的部分。
        en: The rear of the body, from the shoulders to the hips.
      equivalents: {zh: [背, 后背, 腰], en: [back]}
      examples:
        - vi: Người mẹ địu con trên lưng đi chợ phiên.
          zh: 那位母亲把孩子背在背上去赶集。
          en: The mother carried her baby on her back to the market.
    - sense_key: rear_part
      pos: noun
      definitions:
        vi: Mặt sau hoặc chỗ tựa của một số đồ vật.
        zh: 某些物体的后面或供人倚靠的部分。
        en: The rear side of an object, or the part that you lean on.
      equivalents: {zh: [靠背, 背面], en: [back, backrest]}
      examples:
        - vi: Máy bay sắp hạ cánh, xin dựng thẳng lưng ghế.
          zh: 飞机即将降落，请调直座椅靠背。
          en: We are about to land. Please put your seat back upright.
  relations:
    collocation: [đau lưng]
    related: [vai, bụng]
- headword: tim
  frequency_level: 2
  senses:
    - sense_key: heart
      pos: noun
      classifier: quả
      definitions:
        vi: Cơ quan trong ngực bơm máu đi khắp cơ thể.
        zh: 胸腔里把血液输送到全身的器官。
        en: The organ in the chest that pumps blood around the body.
      equivalents: {zh: [心脏, 心], en: [heart]}
      examples:
        - vi: Nghe gọi đến tên mình, tim tôi đập thình thịch.
          zh: 听到叫我的名字，我的心怦怦直跳。
          en: My heart pounded when I heard my name called.
    - sense_key: seat_of_love
      pos: noun
      classifier: trái
      definitions:
        vi: Nơi được coi là chứa tình yêu và những tình cảm sâu kín.
        zh: 被看作爱和深厚感情所在的地方。
        en: The place where love and deep feelings are thought to live.
      equivalents: {zh: [心], en: [heart]}
      examples:
        - vi: Dù đi đâu, quê hương vẫn ở trong tim tôi.
          zh: 无论走到哪里，故乡都在我心中。
          en: Wherever I go, my homeland stays in my heart.
  relations:
    collocation: [bệnh tim]
    related: [máu, lòng]
- headword: máu
  frequency_level: 2
  senses:
    - sense_key: blood
      pos: noun
      definitions:
        vi: Chất lỏng màu đỏ chảy trong cơ thể người và động vật.
        zh: 在人和动物体内流动的红色液体。
        en: The red liquid that flows through the bodies of people and animals.
      equivalents: {zh: [血, 血液], en: [blood]}
      examples:
        - vi: Anh có biết mình thuộc nhóm máu nào không?
          zh: 你知道自己是什么血型吗？
          en: Do you know your blood type?
  relations:
    collocation: [chảy máu]
    related: [tim, bị thương]
- headword: da
  frequency_level: 2
  senses:
    - sense_key: skin
      pos: noun
      classifier: làn
      definitions:
        vi: Lớp mỏng bọc bên ngoài cơ thể người và động vật.
        zh: 包在人和动物身体表面的一层组织。
        en: The thin layer that covers the body of a person or animal.
      equivalents: {zh: [皮肤, 皮], en: [skin]}
      examples:
        - vi: Trời hanh làm da tôi khô nứt cả ra.
          zh: 天气干燥，我的皮肤都干裂了。
          en: The dry weather has left my skin all cracked.
    - sense_key: leather
      pos: noun
      definitions:
        vi: Chất liệu làm từ lớp ngoài của con vật, dùng để may túi và đóng giày.
        zh: 用动物的皮加工成的材料，可以做包和鞋。
        en: Treated animal hide that is used for bags and shoes.
      equivalents: {zh: [皮革, 皮], en: [leather]}
      examples:
        - vi: Giày da dính nước mưa rất nhanh hỏng.
          zh: 皮鞋沾了雨水很容易坏。
          en: Leather shoes wear out quickly if they get rained on.
  relations:
    collocation: [chăm sóc da]
    related: [cơ thể, mặt]
- headword: bệnh
  frequency_level: 2
  senses:
    - sense_key: illness
      pos: noun
      classifier: căn
      definitions:
        vi: Tình trạng cơ thể hoặc một bộ phận hoạt động không bình thường.
        zh: 身体或某个器官不能正常工作的状态。
        en: A condition in which the body or part of it does not work properly.
      equivalents: {zh: [病, 疾病], en: [illness, disease]}
      examples:
        - vi: Bệnh này có lây không bác sĩ?
          zh: 医生，这种病会传染吗？
          en: Is this illness contagious, doctor?
    - sense_key: sick
      pos: adjective
      definitions:
        vi: (Miền Nam) Đang không khỏe trong người.
        zh: （南方）身体不舒服，不健康。
        en: (Southern) Not well.
      equivalents: {zh: [生病], en: [sick, ill]}
      examples:
        - vi: Má bệnh nên bữa nay tiệm nghỉ bán.
          zh: 妈妈生病了，所以今天店里不营业。
          en: Mom is sick, so the shop is closed today.
  relations:
    collocation: [bệnh tim, khám bệnh, khỏi bệnh]
    synonym: [ốm]
    related: [thuốc, bệnh viện]
- headword: ốm
  frequency_level: 2
  senses:
    - sense_key: sick
      pos: adjective
      definitions:
        vi: (Miền Bắc) Đang có bệnh, không được khỏe.
        zh: （北方）得了病，身体不好。
        en: (Northern) Suffering from an illness.
      equivalents: {zh: [生病], en: [sick, ill]}
      examples:
        - vi: Dầm mưa thế này thì ốm mất thôi.
          zh: 这样淋雨会生病的。
          en: You'll get sick staying out in the rain like this.
    - sense_key: thin
      pos: adjective
      definitions:
        vi: (Miền Nam) Có thân hình ít thịt, ít mỡ.
        zh: （南方）身上的肉和脂肪少。
        en: (Southern) Having little flesh on the body.
      equivalents: {zh: [瘦], en: [thin, skinny]}
      examples:
        - vi: Nó ăn hoài mà vẫn ốm nhom.
          zh: 他整天吃，却还是瘦瘦的。
          en: He eats all the time and is still skinny.
  relations:
    collocation: [nghỉ ốm]
    synonym: [bệnh, gầy]
    antonym: [khỏe]
- headword: cảm
  frequency_level: 2
  senses:
    - sense_key: catch_cold
      pos: verb
      definitions:
        vi: Bị bệnh nhẹ với các dấu hiệu như hắt hơi, sổ mũi và mệt.
        zh: 得了打喷嚏、流鼻涕、浑身没劲的小病。
        en: To have a mild illness with sneezing, a runny nose and tiredness.
      equivalents: {zh: [感冒], en: [catch a cold, cold]}
      examples:
        - vi: Tớ đang bị cảm, cậu đừng ngồi gần.
          zh: 我感冒了，你别坐得太近。
          en: I have a cold, so don't sit too close.
  relations:
    collocation: [cảm lạnh]
    related: [ho, sốt, ốm]
- headword: sốt
  frequency_level: 2
  senses:
    - sense_key: have_fever
      pos: verb
      definitions:
        vi: Có nhiệt độ cơ thể cao hơn bình thường vì bị bệnh.
        zh: 因为生病，体温高于正常水平。
        en: To have a higher body temperature than normal because of illness.
      equivalents: {zh: [发烧], en: [have a fever, fever]}
      examples:
        - vi: Trán con nóng thế này chắc là sốt rồi.
          zh: 你额头这么烫，怕是发烧了。
          en: Your forehead is so hot that you must have a fever.
    - sense_key: sauce
      pos: noun
      definitions:
        vi: Nước sánh có gia vị để rưới hoặc chấm; cũng viết là “xốt”.
        zh: 用来浇或蘸的浓稠调味汁，也写作“xốt”。
        en: A thick, seasoned liquid for pouring or dipping; also spelled “xốt”.
      equivalents: {zh: [酱, 酱汁], en: [sauce]}
      examples:
        - vi: Gà rán chấm loại sốt này ngon lắm.
          zh: 炸鸡蘸这种酱很好吃。
          en: Fried chicken is delicious dipped in this sauce.
  relations:
    collocation: [sốt cao, sốt cà chua]
    related: [cảm, nóng]
- headword: ho
  frequency_level: 2
  senses:
    - sense_key: cough
      pos: verb
      definitions:
        vi: Bật mạnh hơi ra khỏi họng thành tiếng vì bị ngứa hoặc vướng.
        zh: 喉咙受刺激时猛地呼气并发出声音。
        en: To force air noisily out of an irritated throat.
      equivalents: {zh: [咳嗽], en: [cough]}
      examples:
        - vi: Ban ngày cháu đỡ, nhưng về đêm lại ho nhiều.
          zh: 孩子白天好一些，一到夜里就咳嗽得厉害。
          en: He's better during the day but coughs a lot at night.
  relations:
    collocation: [thuốc ho]
    related: [cảm, sốt]
- headword: đau
  frequency_level: 2
  senses:
    - sense_key: hurt
      pos: adjective
      definitions:
        vi: Có cảm giác rất khó chịu ở chỗ bị thương hoặc có bệnh.
        zh: 受伤或有病的部位感到难受。
        en: Having an unpleasant feeling where the body is injured or ill.
      equivalents: {zh: [疼, 痛], en: [hurt, painful, sore]}
      examples:
        - vi: Tôi ấn vào đây, chị có thấy đau không?
          zh: 我按这里，你觉得疼吗？
          en: Does it hurt when I press here?
    - sense_key: heartache
      pos: adjective
      definitions:
        vi: Rất buồn khổ vì mất mát hoặc bị đối xử tệ.
        zh: 因为失去或受到伤害而非常难过。
        en: Deeply upset by a loss or by being treated badly.
      equivalents: {zh: [痛心, 心痛], en: [hurt, painful]}
      examples:
        - vi: Bị chính bạn thân lừa mới là điều đau nhất.
          zh: 被最好的朋友欺骗才最让人痛心。
          en: What hurts most is being cheated by your own best friend.
  relations:
    collocation: [đau đầu, đau bụng, đau lưng]
    related: [bị thương, khó chịu]
- headword: thuốc
  frequency_level: 2
  senses:
    - sense_key: medicine
      pos: noun
      classifier: viên
      definitions:
        vi: Chất dùng để chữa hoặc phòng bệnh.
        zh: 用来治病或防病的东西。
        en: A substance used to treat or prevent illness.
      equivalents: {zh: [药], en: [medicine, drug]}
      examples:
        - vi: Loại thuốc này phải có đơn mới mua được.
          zh: 这种药得有处方才能买。
          en: You need a prescription to buy this medicine.
    - sense_key: cigarette
      pos: noun
      classifier: điếu
      definitions:
        vi: Cách nói ngắn của “thuốc lá”, thứ cuộn trong giấy để đốt và hút.
        zh: 卷在纸里点燃后吸的烟草，是“thuốc lá”的简称。
        en: Tobacco rolled in paper for smoking; short for “thuốc lá”.
      equivalents: {zh: [烟, 香烟], en: [cigarette, tobacco]}
      examples:
        - vi: Áo anh toàn mùi khói thuốc.
          zh: 你的衣服上全是烟味。
          en: Your shirt reeks of cigarette smoke.
  relations:
    collocation: [uống thuốc, hiệu thuốc, thuốc ho, hút thuốc]
    related: [bệnh, bác sĩ]
- headword: bác sĩ
  frequency_level: 1
  senses:
    - sense_key: doctor
      pos: noun
      classifier: vị
      definitions:
        vi: Người học ngành y, làm nghề khám và chữa bệnh.
        zh: 学过医、以看病治病为职业的人。
        en: A person trained in medicine who examines and treats the sick.
      equivalents: {zh: [医生, 大夫], en: [doctor]}
      examples:
        - vi: Bác sĩ dặn một tuần nữa quay lại cắt chỉ.
          zh: 医生嘱咐一周后回来拆线。
          en: The doctor said to come back in a week to have the stitches out.
        - vi: Có người bị ngất, ở đây có ai là bác sĩ không?
          zh: 有人晕倒了，这里有医生吗？
          en: Someone has fainted. Is anyone here a doctor?
  relations:
    collocation: [đi bác sĩ, bác sĩ thú y, bác sĩ nhi]
    related: [y tá, bệnh nhân, bệnh viện]
- headword: y tá
  frequency_level: 3
  senses:
    - sense_key: nurse
      pos: noun
      definitions:
        vi: Người chăm sóc bệnh nhân và giúp bác sĩ điều trị.
        zh: 护理病人并协助医生治疗的人。
        en: A person who looks after patients and assists doctors.
      equivalents: {zh: [护士], en: [nurse]}
      examples:
        - vi: Cô y tá tiêm nhẹ tay đến mức bé không khóc.
          zh: 护士打针很轻，孩子都没哭。
          en: The nurse gave the shot so gently that the baby didn't cry.
  relations:
    collocation: [y tá trực]
    related: [bác sĩ, chăm sóc]
- headword: bệnh viện
  frequency_level: 2
  senses:
    - sense_key: hospital
      pos: noun
      definitions:
        vi: Nơi khám, chữa bệnh và có giường cho người bệnh nằm lại.
        zh: 给人看病治病、设有病床的机构。
        en: A place where sick people are treated and can stay overnight.
      equivalents: {zh: [医院], en: [hospital]}
      examples:
        - vi: Vợ tôi sắp sinh, anh chở đến bệnh viện nhanh giúp tôi!
          zh: 我妻子快生了，请赶紧送我们去医院！
          en: My wife is about to give birth. Please get us to the hospital quickly!
  relations:
    collocation: [nằm bệnh viện]
    related: [bác sĩ, bệnh nhân]
- headword: bệnh nhân
  frequency_level: 3
  senses:
    - sense_key: patient
      pos: noun
      definitions:
        vi: Người đang được khám hoặc chữa bệnh.
        zh: 正在接受检查或治疗的人。
        en: A person who is receiving medical care.
      equivalents: {zh: [病人, 患者], en: [patient]}
      examples:
        - vi: Mùa cúm, phòng khám lúc nào cũng đông bệnh nhân.
          zh: 流感季节，诊所里总是有很多病人。
          en: In flu season the clinic is always full of patients.
  relations:
    collocation: [người nhà bệnh nhân]
    related: [bác sĩ, bệnh]
- headword: khám
  frequency_level: 2
  senses:
    - sense_key: examine
      pos: verb
      definitions:
        vi: Xem xét cơ thể, hoặc để bác sĩ xem xét, nhằm tìm ra bệnh.
        zh: 检查身体或让医生检查，看有没有病。
        en: To check a person's body for illness, or to have a doctor do so.
      equivalents: {zh: [看病, 检查], en: [examine, see a doctor]}
      examples:
        - vi: Nhìn bảng thấy mờ thì em nên đi khám mắt.
          zh: 看不清黑板的话，你应该去检查一下眼睛。
          en: If the board looks blurry, you should have your eyes examined.
    - sense_key: search
      pos: verb
      definitions:
        vi: Lục soát người hoặc đồ đạc để tìm vật bị cấm.
        zh: 翻查人身或物品，寻找违禁的东西。
        en: To look through someone's clothes or things for forbidden items.
      equivalents: {zh: [搜查], en: [search]}
      examples:
        - vi: Công an phải có lệnh mới được khám nhà.
          zh: 警察必须有搜查令才能搜查住宅。
          en: The police need a warrant to search a house.
  relations:
    collocation: [khám bệnh, khám sức khỏe]
    related: [bác sĩ, kiểm tra]
- headword: sức khỏe
  frequency_level: 2
  senses:
    - sense_key: health
      pos: noun
      definitions:
        vi: Tình trạng tốt hay xấu của cơ thể và tinh thần.
        zh: 身体和精神状况的好坏。
        en: How well a person is in body and mind.
      equivalents: {zh: [健康, 身体], en: [health]}
      examples:
        - vi: Thức khuya nhiều rất có hại cho sức khỏe.
          zh: 经常熬夜对健康很有害。
          en: Staying up late a lot is very bad for your health.
  relations:
    collocation: [khám sức khỏe]
    related: [khỏe, cơ thể, bệnh]
- headword: khỏe
  frequency_level: 1
  senses:
    - sense_key: healthy
      pos: adjective
      definitions:
        vi: Có cơ thể ở tình trạng tốt, không đau ốm.
        zh: 身体状况好，没有病。
        en: In good physical condition and not sick.
      equivalents: {zh: [健康, 好], en: [well, healthy]}
      examples:
        - vi: Nhờ đi bộ đều, bà tôi khỏe ra nhiều.
          zh: 因为坚持散步，我奶奶身体好多了。
          en: Thanks to regular walks, my grandmother is much healthier.
        - vi: Hôm nay em thấy trong người không được khỏe.
          zh: 我今天觉得身体不太舒服。
          en: I'm not feeling very well today.
    - sense_key: strong
      pos: adjective
      definitions:
        vi: Có nhiều sức, làm được việc nặng.
        zh: 力气大，能干重活。
        en: Having the power to do heavy work.
      equivalents: {zh: [强壮, 有力气], en: [strong]}
      examples:
        - vi: Cần hai bạn khỏe khiêng cái tủ này lên gác.
          zh: 需要两个有力气的人把这个柜子抬上楼。
          en: We need two strong people to carry this cabinet upstairs.
  relations:
    collocation: [khỏe không, khỏe mạnh, khỏe lại]
    antonym: [yếu, ốm]
    related: [sức khỏe, mạnh]
- headword: mệt
  frequency_level: 1
  senses:
    - sense_key: tired
      pos: adjective
      definitions:
        vi: Thấy mất sức và muốn được nghỉ.
        zh: 觉得没力气，想休息。
        en: Low on energy and wanting to rest.
      equivalents: {zh: [累], en: [tired]}
      examples:
        - vi: Bác ngồi tàu cả đêm có mệt không ạ?
          zh: 您坐了一夜火车，累不累？
          en: Are you tired after a whole night on the train?
        - vi: Leo hết năm tầng cầu thang, tôi mệt đứt hơi.
          zh: 爬完五层楼，我累得喘不过气来。
          en: After five flights of stairs I was so tired I could hardly breathe.
    - sense_key: unwell
      pos: adjective
      definitions:
        vi: Không được khỏe; cách nói nhẹ đi của việc bị bệnh.
        zh: 身体不太好，是生病的委婉说法。
        en: Not in good health; a mild way of saying that someone is sick.
      equivalents: {zh: [不舒服], en: [unwell]}
      examples:
        - vi: Bà mệt mấy hôm nay, uống thuốc mãi chưa đỡ.
          zh: 奶奶这几天不舒服，一直吃药也不见好。
          en: Grandma has been unwell for a few days, and the medicine hasn't helped.
    - sense_key: troublesome
      pos: adjective
      definitions:
        vi: Gây phiền phức, làm người ta tốn công sức.
        zh: 让人费心费力。
        en: Causing bother and taking a lot of effort.
      equivalents: {zh: [麻烦, 累人], en: [tiresome, troublesome]}
      examples:
        - vi: Mất giấy tờ thì làm lại mệt lắm đấy.
          zh: 证件丢了，补办起来可麻烦了。
          en: If you lose your papers, replacing them is really tiresome.
  relations:
    collocation: [mệt mỏi, mệt lử, đỡ mệt]
    antonym: [khỏe]
    related: [nghỉ, buồn ngủ]
- headword: yếu
  frequency_level: 2
  senses:
    - sense_key: weak
      pos: adjective
      definitions:
        vi: Có ít sức lực hơn bình thường.
        zh: 体力比正常的差。
        en: Having less physical strength than normal.
      equivalents: {zh: [虚弱, 弱], en: [weak]}
      examples:
        - vi: Ông mới mổ xong nên còn yếu, chưa đi lại được.
          zh: 爷爷刚做完手术，还很虚弱，不能走动。
          en: Grandpa is still weak from surgery and can't walk yet.
    - sense_key: low_intensity
      pos: adjective
      definitions:
        vi: Có mức độ hoặc tác dụng thấp.
        zh: 强度低或作用小。
        en: Low in force or effect.
      equivalents: {zh: [弱, 微弱], en: [weak, faint]}
      examples:
        - vi: Dưới hầm sóng yếu, em nghe không rõ.
          zh: 地下室信号弱，我听不清。
          en: The signal is weak in the basement, so I can't hear you well.
    - sense_key: poor_at
      pos: adjective
      definitions:
        vi: Có khả năng hoặc trình độ dưới mức cần thiết.
        zh: 能力或水平达不到要求。
        en: Below the needed level of skill.
      equivalents: {zh: [差, 薄弱], en: [poor, weak]}
      examples:
        - vi: Tôi đọc khá nhưng kỹ năng nghe còn yếu.
          zh: 我阅读还不错，但听力还很差。
          en: I read fairly well, but my listening is still poor.
  relations:
    collocation: [điểm yếu]
    antonym: [mạnh, khỏe, giỏi]
- headword: mạnh
  frequency_level: 2
  senses:
    - sense_key: strong
      pos: adjective
      definitions:
        vi: Có nhiều sức lực hoặc khả năng, khó bị đánh bại.
        zh: 力量大或实力高，不容易被打败。
        en: Having great power or ability, and hard to beat.
      equivalents: {zh: [强, 强大], en: [strong, powerful]}
      examples:
        - vi: Vòng sau chúng ta gặp một đối thủ rất mạnh.
          zh: 下一轮我们会遇到一个很强的对手。
          en: We face a very strong opponent in the next round.
    - sense_key: forceful
      pos: adjective
      definitions:
        vi: Dùng nhiều lực hoặc gây tác động lớn.
        zh: 用的力气大，或产生的作用大。
        en: Done with much force or having a big effect.
      equivalents: {zh: [用力, 猛烈], en: [hard, forceful]}
      examples:
        - vi: Cửa hơi kẹt, anh đẩy mạnh vào.
          zh: 门有点儿卡，你用力推。
          en: The door sticks a little, so push hard.
  relations:
    collocation: [khỏe mạnh]
    synonym: [khỏe]
    antonym: [yếu, nhẹ]
- headword: béo
  frequency_level: 2
  senses:
    - sense_key: fat
      pos: adjective
      definitions:
        vi: (Miền Bắc) Có thân hình nhiều mỡ; miền Nam thường nói “mập”.
        zh: （北方）身上脂肪多，南方多说“mập”。
        en: (Northern) Having a lot of flesh on the body; usually “mập” in the South.
      equivalents: {zh: [胖, 肥], en: [fat, overweight]}
      examples:
        - vi: Con mèo béo đến nỗi không nhảy nổi lên ghế.
          zh: 这只猫胖得连椅子都跳不上去。
          en: The cat is so fat that it can't jump onto a chair.
    - sense_key: rich_taste
      pos: adjective
      definitions:
        vi: Nói về thức ăn có vị ngậy của mỡ, bơ hoặc sữa.
        zh: 形容食物有油脂或奶的浓厚味道。
        en: Describes food with the full taste of oil, butter or cream.
      equivalents: {zh: [香浓, 油腻], en: [rich, creamy, fatty]}
      examples:
        - vi: Nước cốt dừa làm món chè béo hơn.
          zh: 椰浆让甜汤更香浓。
          en: Coconut milk makes the sweet soup creamier.
  relations:
    collocation: [chất béo]
    antonym: [gầy]
- headword: gầy
  frequency_level: 2
  senses:
    - sense_key: thin
      pos: adjective
      definitions:
        vi: (Miền Bắc) Có ít thịt và mỡ trên người; miền Nam thường nói “ốm”.
        zh: （北方）身上肉少，南方多说“ốm”。
        en: (Northern) Having little flesh or fat; usually “ốm” in the South.
      equivalents: {zh: [瘦], en: [thin, skinny]}
      examples:
        - vi: Anh ấy là người cao, gầy, đeo kính đứng đằng kia.
          zh: 那边那个又高又瘦、戴眼镜的人就是他。
          en: He's the tall, thin one with glasses over there.
  relations:
    collocation: [gầy đi]
    synonym: [ốm]
    antonym: [béo]
- headword: buồn ngủ
  frequency_level: 2
  senses:
    - sense_key: sleepy
      pos: adjective
      definitions:
        vi: Thấy mắt díp lại và muốn đi ngủ.
        zh: 眼皮发沉，想睡觉。
        en: Finding it hard to stay awake.
      equivalents: {zh: [困], en: [sleepy, drowsy]}
      examples:
        - vi: Anh buồn ngủ thì tấp xe vào lề nghỉ đi.
          zh: 你要是困了，就靠边停车歇一歇。
          en: If you're sleepy, pull over and rest.
  relations:
    collocation: [gây buồn ngủ]
    related: [ngủ, mệt]
- headword: tập
  frequency_level: 2
  senses:
    - sense_key: practice
      pos: verb
      definitions:
        vi: Làm đi làm lại để thành thạo hoặc để khỏe hơn.
        zh: 反复去做，以便熟练或增强体质。
        en: To do something again and again to gain skill or fitness.
      equivalents: {zh: [练, 练习], en: [practice, train]}
      examples:
        - vi: Chiều nào bố cũng giữ yên xe cho tôi tập đi xe đạp.
          zh: 每天下午，爸爸都扶着车让我练骑自行车。
          en: Every afternoon Dad holds the bike while I practice riding.
    - sense_key: episode
      pos: noun
      definitions:
        vi: Một phần của bộ phim dài hoặc bộ sách nhiều cuốn.
        zh: 连续剧或成套书籍中的一部分。
        en: One part of a television series or a set of books.
      equivalents: {zh: [集, 卷], en: [episode, volume]}
      examples:
        - vi: Xem nốt tập này rồi con đi ngủ.
          zh: 看完这一集我就去睡觉。
          en: I'll go to bed as soon as this episode is over.
    - sense_key: notebook
      pos: noun
      classifier: cuốn
      definitions:
        vi: (Miền Nam) Xấp giấy đóng lại để học sinh ghi bài.
        zh: （南方）学生写字用的装订好的纸。
        en: (Southern) A book of blank pages for schoolwork.
      equivalents: {zh: [本子, 练习本], en: [notebook]}
      examples:
        - vi: Các em lấy tập ra chép bài nha.
          zh: 同学们，拿出本子抄笔记。
          en: Take out your notebooks and copy this down.
    - sense_key: stack
      pos: classifier
      definitions:
        vi: Dùng cho nhiều tờ giấy xếp chồng lên nhau.
        zh: 用于叠在一起的纸张。
        en: Used for sheets of paper piled together.
      equivalents: {zh: [沓, 叠], en: [stack, sheaf]}
      examples:
        - vi: Em mang tập hồ sơ này sang phòng kế toán nhé.
          zh: 你把这沓材料送到财务室去。
          en: Please take this stack of files to accounting.
  relations:
    collocation: [tập thể dục, bài tập]
    synonym: [luyện tập, vở]
- headword: thể dục
  frequency_level: 2
  senses:
    - sense_key: exercise
      pos: noun
      definitions:
        vi: Các động tác vận động để giữ cơ thể khỏe mạnh.
        zh: 为了保持健康而做的身体活动。
        en: Physical movements done to stay healthy.
      equivalents: {zh: [体操, 锻炼], en: [exercise]}
      examples:
        - vi: Bài thể dục này chỉ mất mười phút mỗi sáng.
          zh: 这套体操每天早上只要做十分钟。
          en: This exercise routine takes only ten minutes each morning.
    - sense_key: physical_education
      pos: noun
      definitions:
        vi: Môn học ở trường dạy chạy, nhảy và các môn vận động.
        zh: 学校里教跑、跳等运动的课程。
        en: The school subject that teaches running, jumping and games.
      equivalents: {zh: [体育], en: [physical education, gym]}
      examples:
        - vi: Mai có tiết thể dục, con nhớ mang giày.
          zh: 明天有体育课，记得带运动鞋。
          en: You have gym tomorrow, so remember your sneakers.
  relations:
    collocation: [tập thể dục]
    related: [thể thao, sức khỏe]
- headword: bị thương
  frequency_level: 2
  senses:
    - sense_key: be_injured
      pos: verb
      definitions:
        vi: Có chỗ trên cơ thể bị rách, gãy hoặc dập do tác động bên ngoài.
        zh: 身体某处因外力而破损。
        en: To have part of your body damaged by an outside force.
      equivalents: {zh: [受伤], en: [be injured, get hurt]}
      examples:
        - vi: Cây đổ ngang đường, may mà không ai bị thương.
          zh: 树倒在了路中间，幸好没有人受伤。
          en: A tree fell across the road, but luckily nobody got hurt.
  relations:
    collocation: [bị thương nặng]
    related: [tai nạn, đau]
- headword: tai nạn
  frequency_level: 2
  senses:
    - sense_key: accident
      pos: noun
      classifier: vụ
      definitions:
        vi: Việc không may xảy ra bất ngờ, gây hại cho người hoặc của.
        zh: 意外发生、造成伤亡或损失的事。
        en: An unexpected event that causes injury or damage.
      equivalents: {zh: [事故, 意外], en: [accident]}
      examples:
        - vi: Khúc cua này rất hay xảy ra tai nạn.
          zh: 这个弯道经常发生事故。
          en: Accidents happen all the time on this bend.
  relations:
    collocation: [tai nạn lao động]
    related: [bị thương, nguy hiểm]
- headword: thở
  frequency_level: 2
  senses:
    - sense_key: breathe
      pos: verb
      definitions:
        vi: Hít không khí vào phổi rồi đẩy ra.
        zh: 把空气吸进肺里再呼出来。
        en: To draw air into the lungs and let it out.
      equivalents: {zh: [呼吸], en: [breathe]}
      examples:
        - vi: Học bơi thì trước hết phải học cách thở.
          zh: 学游泳首先要学会呼吸。
          en: To learn to swim, you first have to learn how to breathe.
  relations:
    collocation: [khó thở]
    related: [mũi, không khí, hơi]
- headword: giọng
  frequency_level: 2
  senses:
    - sense_key: voice
      pos: noun
      definitions:
        vi: Âm thanh riêng của một người khi nói hoặc hát.
        zh: 一个人说话或唱歌时特有的声音。
        en: The sound that a particular person makes when speaking or singing.
      equivalents: {zh: [嗓音, 声音], en: [voice]}
      examples:
        - vi: Vừa nhấc máy, tôi đã nhận ra giọng cô giáo cũ.
          zh: 一接电话，我就听出了以前老师的声音。
          en: I recognized my old teacher's voice as soon as I picked up.
    - sense_key: accent
      pos: noun
      definitions:
        vi: Cách phát âm riêng của một vùng.
        zh: 某个地区特有的发音方式。
        en: The way words are pronounced in a particular region.
      equivalents: {zh: [口音], en: [accent]}
      examples:
        - vi: Tôi nên học giọng Bắc hay giọng Nam?
          zh: 我该学北方口音还是南方口音？
          en: Should I learn the northern accent or the southern one?
    - sense_key: tone_of_voice
      pos: noun
      definitions:
        vi: Cách nói để lộ thái độ hoặc tình cảm.
        zh: 说话时流露出态度或感情的方式。
        en: A way of speaking that shows an attitude or feeling.
      equivalents: {zh: [语气], en: [tone]}
      examples:
        - vi: Con không được nói với bà bằng cái giọng đó.
          zh: 不许用那种语气跟奶奶说话。
          en: Don't you use that tone with your grandmother.
  relations:
    collocation: [mất giọng]
    related: [tiếng, phát âm]
- headword: nguy hiểm
  frequency_level: 2
  senses:
    - sense_key: dangerous
      pos: adjective
      definitions:
        vi: Có thể gây hại lớn đến sức khỏe hoặc tính mạng.
        zh: 可能严重伤害身体或危及生命。
        en: Likely to cause serious harm or death.
      equivalents: {zh: [危险], en: [dangerous]}
      examples:
        - vi: Khúc sông này nước xoáy, bơi rất nguy hiểm.
          zh: 这段河有漩涡，游泳非常危险。
          en: This stretch of the river has whirlpools, so swimming is very dangerous.
    - sense_key: danger
      pos: noun
      definitions:
        vi: Điều có thể gây hại lớn cho con người.
        zh: 可能使人受到严重伤害的情况。
        en: Something that could cause serious harm.
      equivalents: {zh: [危险], en: [danger]}
      examples:
        - vi: Lính cứu hỏa ngày nào cũng đối mặt với nguy hiểm.
          zh: 消防员每天都要面对危险。
          en: Firefighters face danger every day.
  relations:
    collocation: [gặp nguy hiểm]
    antonym: [an toàn]
    related: [tai nạn]
- headword: an toàn
  frequency_level: 2
  senses:
    - sense_key: safe
      pos: adjective
      definitions:
        vi: Không có nguy cơ bị hại hoặc gặp tai nạn.
        zh: 没有受伤害或出事故的风险。
        en: Free from the risk of harm or accident.
      equivalents: {zh: [安全], en: [safe]}
      examples:
        - vi: Khu này buổi tối đi một mình có an toàn không?
          zh: 晚上一个人在这一带走安全吗？
          en: Is it safe to walk alone in this area at night?
    - sense_key: safety
      pos: noun
      definitions:
        vi: Tình trạng không bị đe dọa bởi tai nạn hay điều có hại.
        zh: 不受事故或伤害威胁的状态。
        en: The state of being protected from accidents or harm.
      equivalents: {zh: [安全], en: [safety]}
      examples:
        - vi: An toàn của hành khách là trên hết.
          zh: 乘客的安全是第一位的。
          en: The safety of passengers comes first.
  relations:
    collocation: [dây an toàn]
    antonym: [nguy hiểm]
    related: [cẩn thận]
- headword: cẩn thận
  frequency_level: 2
  senses:
    - sense_key: careful
      pos: adjective
      definitions:
        vi: Để ý kỹ khi làm việc gì để tránh sai sót hoặc tai nạn.
        zh: 做事时很留神，避免出错或出事。
        en: Paying close attention so as to avoid mistakes or accidents.
      equivalents: {zh: [小心, 仔细], en: [careful]}
      examples:
        - vi: Cẩn thận, có xe đang lùi đấy!
          zh: 小心，有车在倒车！
          en: Careful, there's a car backing up!
  relations:
    collocation: [đi đường cẩn thận]
    related: [chú ý, an toàn]
- headword: chú ý
  frequency_level: 2
  senses:
    - sense_key: pay_attention
      pos: verb
      definitions:
        vi: Tập trung nhìn, nghe hoặc nghĩ vào một việc.
        zh: 把心思集中在某件事上。
        en: To focus your eyes, ears or mind on something.
      equivalents: {zh: [注意], en: [pay attention, note]}
      examples:
        - vi: Cả lớp chú ý, phần này sẽ có trong bài thi.
          zh: 全班注意，这部分会考。
          en: Pay attention, class. This part will be on the exam.
  relations:
    collocation: [gây chú ý]
    synonym: [để ý]
    related: [cẩn thận, quan tâm]
- headword: hút thuốc
  frequency_level: 2
  senses:
    - sense_key: smoke
      pos: verb
      definitions:
        vi: Đốt thuốc lá rồi hít khói vào.
        zh: 点燃香烟并吸入烟气。
        en: To breathe in the fumes of a lit cigarette.
      equivalents: {zh: [抽烟, 吸烟], en: [smoke]}
      examples:
        - vi: Trong nhà có trẻ con, anh ra ngoài hút thuốc nhé.
          zh: 屋里有孩子，请到外面抽烟。
          en: There are children in the house, so please smoke outside.
  relations:
    collocation: [cấm hút thuốc]
    related: [thuốc, thói quen]
- headword: thói quen
  frequency_level: 2
  senses:
    - sense_key: habit
      pos: noun
      definitions:
        vi: Việc làm lặp lại lâu ngày đến mức khó bỏ.
        zh: 长期重复而形成的、不容易改的行为。
        en: Something done so often that it is hard to stop.
      equivalents: {zh: [习惯], en: [habit]}
      examples:
        - vi: Tôi có thói quen ghi từ mới vào một cuốn sổ nhỏ.
          zh: 我有把生词记在小本子上的习惯。
          en: I have a habit of writing new words in a little notebook.
  relations:
    collocation: [thói quen xấu]
    related: [quen, thường]
- headword: chăm sóc
  frequency_level: 2
  senses:
    - sense_key: take_care_of
      pos: verb
      definitions:
        vi: Thường xuyên lo cho người, con vật hoặc cây được khỏe và đầy đủ.
        zh: 经常关心并照料人、动物或植物。
        en: To see regularly to the needs of a person, animal or plant.
      equivalents: {zh: [照顾, 照料], en: [take care of, look after]}
      examples:
        - vi: Chị ấy chuyển về quê để tiện chăm sóc mẹ già.
          zh: 为了方便照顾年迈的母亲，她搬回了老家。
          en: She moved back to her hometown to take care of her elderly mother.
  relations:
    collocation: [chăm sóc da]
    related: [quan tâm, y tá]
- headword: khỏi
  frequency_level: 2
  senses:
    - sense_key: recover
      pos: verb
      definitions:
        vi: Hết bệnh hoặc hết đau, trở lại bình thường.
        zh: 病痛消失，恢复正常。
        en: To be well again after an illness or injury.
      equivalents: {zh: [痊愈, 好], en: [recover, get well]}
      examples:
        - vi: Chân cậu đã khỏi hẳn chưa mà đòi đá bóng?
          zh: 你的脚全好了吗，就想踢球？
          en: You want to play soccer? Has your foot even fully recovered?
    - sense_key: out_of
      pos: preposition
      definitions:
        vi: Nêu nơi hoặc tình trạng mà người ta rời đi.
        zh: 引出所离开的地方或状态。
        en: Introduces the place or state that is left behind.
      equivalents: {zh: [出, 离], en: [out of, away from]}
      examples:
        - vi: Tàu vừa ra khỏi ga thì trời hửng sáng.
          zh: 火车刚驶出车站，天就蒙蒙亮了。
          en: Day broke just as the train pulled out of the station.
    - sense_key: no_need
      pos: auxiliary
      definitions:
        vi: Không cần hoặc tránh được việc phải làm gì.
        zh: 不需要或可以免去做某事。
        en: Shows that something is unnecessary or can be avoided.
      equivalents: {zh: [不用, 免得], en: [need not, avoid]}
      examples:
        - vi: Mua vé trên mạng thì khỏi phải xếp hàng.
          zh: 在网上买票就不用排队了。
          en: Buy your ticket online and you won't need to stand in line.
  relations:
    collocation: [khỏi bệnh]
    antonym: [ốm]
    related: [khỏe, rời]
- headword: nhiệt độ cơ thể
  frequency_level: 4
  senses:
    - sense_key: body_temperature
      pos: phrase
      definitions:
        vi: Mức nóng bên trong người, thường khoảng ba mươi bảy độ.
        zh: 人体内部的冷热程度，通常在三十七度左右。
        en: How warm a person is inside, normally about thirty-seven degrees Celsius.
      equivalents: {zh: [体温], en: [body temperature]}
      examples:
        - vi: Khi ta ngủ, nhiệt độ cơ thể giảm xuống một chút.
          zh: 人睡着的时候，体温会稍微下降。
          en: Your body temperature drops a little while you sleep.
  relations:
    related: [cơ thể, sốt, nhiệt độ]
- headword: đau đầu
  frequency_level: 3
  senses:
    - sense_key: headache
      pos: phrase
      definitions:
        vi: Thấy nhức trong đầu, vì bệnh hoặc vì chuyện khó giải quyết.
        zh: 因为生病或遇到难题而头部难受。
        en: To feel pain in the head, from illness or from a hard problem.
      equivalents: {zh: [头疼], en: [have a headache, headache]}
      examples:
        - vi: Tiếng khoan nhà bên làm tôi đau đầu cả buổi.
          zh: 隔壁的电钻声吵得我头疼了半天。
          en: The drilling next door gave me a headache for hours.
  relations:
    related: [đau, đầu]
- headword: gật đầu
  frequency_level: 3
  senses:
    - sense_key: nod
      pos: phrase
      definitions:
        vi: Cúi nhẹ đầu rồi ngẩng lên để chào hoặc tỏ ý đồng ý.
        zh: 头向下微微一动，表示打招呼或同意。
        en: To dip the head briefly as a greeting or to agree.
      equivalents: {zh: [点头], en: [nod]}
      examples:
        - vi: Không hiểu thì cứ hỏi, đừng chỉ gật đầu.
          zh: 不懂就问，别光点头。
          en: If you don't understand, ask. Don't just nod.
  relations:
    related: [đầu, đồng ý]
- headword: gội đầu
  frequency_level: 3
  senses:
    - sense_key: wash_hair
      pos: phrase
      definitions:
        vi: Làm sạch tóc bằng nước và dầu gội.
        zh: 用水和洗发水清洁头发。
        en: To clean the hair with water and shampoo.
      equivalents: {zh: [洗头], en: [wash your hair, shampoo]}
      examples:
        - vi: Đang gội đầu thì hết nước nóng.
          zh: 正洗着头，热水没了。
          en: The hot water ran out while I was washing my hair.
  relations:
    related: [đầu, tóc]
- headword: cắt tóc
  frequency_level: 3
  senses:
    - sense_key: haircut
      pos: phrase
      definitions:
        vi: Dùng kéo làm cho tóc ngắn và gọn lại.
        zh: 用剪刀把头发修短修齐。
        en: To make hair shorter and neater with scissors.
      equivalents: {zh: [理发, 剪头发], en: [get a haircut, cut hair]}
      examples:
        - vi: Mai phỏng vấn rồi, tôi phải đi cắt tóc thôi.
          zh: 明天就要面试了，我得去理个发。
          en: My interview is tomorrow, so I'd better get a haircut.
  relations:
    related: [cắt, tóc]
- headword: khuôn mặt
  frequency_level: 3
  senses:
    - sense_key: face_shape
      pos: phrase
      definitions:
        vi: Hình dáng và các nét trên mặt một người.
        zh: 一个人脸部的形状和样子。
        en: The shape and features of a person's face.
      equivalents: {zh: [脸型, 脸庞], en: [face]}
      examples:
        - vi: Gọng kính này hợp với khuôn mặt tròn.
          zh: 这款镜框适合圆脸的人。
          en: These frames suit a round face.
  relations:
    related: [mặt]
- headword: nước mắt
  frequency_level: 3
  senses:
    - sense_key: tears
      pos: phrase
      definitions:
        vi: Những giọt nước mặn chảy ra từ mắt khi khóc.
        zh: 哭的时候从眼睛里流出的液体。
        en: The salty drops that run from the eyes when you cry.
      equivalents: {zh: [眼泪], en: [tears]}
      examples:
        - vi: Nghe chú kể chuyện, cả nhà cười chảy nước mắt.
          zh: 听叔叔讲故事，全家笑出了眼泪。
          en: My uncle's story had us all in tears of laughter.
  relations:
    related: [nước, mắt, khóc]
- headword: nhắm mắt
  frequency_level: 3
  senses:
    - sense_key: close_eyes
      pos: phrase
      definitions:
        vi: Khép hai mi lại, không nhìn nữa.
        zh: 把眼皮合上。
        en: To lower the eyelids so that you cannot see.
      equivalents: {zh: [闭眼], en: [close your eyes]}
      examples:
        - vi: Chụp lại đi, tấm này tớ nhắm mắt mất rồi.
          zh: 重拍一张吧，这张我闭眼了。
          en: Take another one. My eyes are closed in this one.
  relations:
    related: [mắt]
- headword: mỏi mắt
  frequency_level: 4
  senses:
    - sense_key: eye_strain
      pos: phrase
      definitions:
        vi: Thấy mắt nhức và mệt vì nhìn quá lâu.
        zh: 看得太久，眼睛又酸又累。
        en: To have aching eyes from looking at something too long.
      equivalents: {zh: [眼睛疲劳], en: [have tired eyes, eye strain]}
      examples:
        - vi: Chữ nhỏ thế này đọc một lúc là mỏi mắt.
          zh: 字这么小，看一会儿眼睛就累了。
          en: Print this small tires your eyes in no time.
  relations:
    related: [mắt, mệt]
- headword: sổ mũi
  frequency_level: 3
  senses:
    - sense_key: runny_nose
      pos: phrase
      definitions:
        vi: Bị chảy nước mũi do cảm hoặc dị ứng.
        zh: 因感冒或过敏，鼻子里不停地流出液体。
        en: To have liquid dripping from the nose because of a cold or allergy.
      equivalents: {zh: [流鼻涕], en: [have a runny nose]}
      examples:
        - vi: Cứ chuyển mùa là bé nhà tôi lại sổ mũi.
          zh: 一换季，我家孩子就流鼻涕。
          en: My little one gets a runny nose whenever the season changes.
  relations:
    related: [mũi, cảm]
- headword: há miệng
  frequency_level: 4
  senses:
    - sense_key: open_mouth
      pos: phrase
      definitions:
        vi: Hạ hàm xuống cho miệng mở to.
        zh: 把嘴打开。
        en: To lower the jaw so that the mouth is wide open.
      equivalents: {zh: [张嘴], en: [open your mouth]}
      examples:
        - vi: Cháu há miệng to ra cho bác xem họng nào.
          zh: 来，把嘴张大，让我看看嗓子。
          en: Open your mouth wide so I can see your throat.
  relations:
    related: [miệng]
- headword: sâu răng
  frequency_level: 3
  senses:
    - sense_key: tooth_decay
      pos: phrase
      definitions:
        vi: Tình trạng răng bị vi khuẩn làm hỏng thành lỗ.
        zh: 牙齿被细菌侵蚀出洞的毛病。
        en: Damage by bacteria that leaves holes in the teeth.
      equivalents: {zh: [蛀牙], en: [tooth decay, cavity]}
      examples:
        - vi: Tối nào cũng ngậm kẹo thì thế nào cũng sâu răng.
          zh: 每晚都含着糖，早晚会长蛀牙。
          en: Eat candy every night and you're bound to get cavities.
  relations:
    related: [sâu, răng]
- headword: cổ họng
  frequency_level: 3
  senses:
    - sense_key: throat
      pos: phrase
      definitions:
        vi: Phần bên trong cổ, nơi thức ăn và không khí đi qua.
        zh: 脖子里食物和空气通过的部分。
        en: The passage inside the neck for food and air.
      equivalents: {zh: [喉咙, 嗓子], en: [throat]}
      examples:
        - vi: Giảng bài suốt bốn tiếng, cổ họng tôi khô rát.
          zh: 连着讲了四个小时的课，我的嗓子又干又疼。
          en: After four hours of teaching, my throat is dry and sore.
  relations:
    related: [cổ, ho]
- headword: đóng vai
  frequency_level: 3
  senses:
    - sense_key: play_role
      pos: phrase
      definitions:
        vi: Thể hiện một nhân vật trong phim, kịch hoặc trò chơi.
        zh: 在电影、戏剧或游戏中充当某个人物。
        en: To act as a character in a film, a play or a game.
      equivalents: {zh: [扮演], en: [play a role, act as]}
      examples:
        - vi: Một bạn đóng vai người bán, bạn kia tập mặc cả.
          zh: 一个同学扮演卖家，另一个练习讲价。
          en: One of you plays the seller while the other practices bargaining.
  relations:
    related: [đóng, vai]
- headword: ngón tay cái
  frequency_level: 4
  senses:
    - sense_key: thumb
      pos: phrase
      definitions:
        vi: Ngón to và ngắn nhất của bàn tay.
        zh: 手上最粗最短的那根指头。
        en: The shortest and thickest digit of the hand.
      equivalents: {zh: [大拇指], en: [thumb]}
      examples:
        - vi: Chị đặt ngón tay cái lên máy quét giúp em.
          zh: 请把大拇指放在扫描仪上。
          en: Please place your thumb on the scanner.
  relations:
    related: [ngón tay]
- headword: đau bụng
  frequency_level: 3
  senses:
    - sense_key: stomachache
      pos: phrase
      definitions:
        vi: Thấy quặn hoặc tức ở vùng dạ dày và ruột.
        zh: 胃肠所在的部位感到疼痛。
        en: To feel cramps or pain in the belly.
      equivalents: {zh: [肚子疼], en: [have a stomachache, stomachache]}
      examples:
        - vi: Uống nước chưa đun sôi dễ bị đau bụng.
          zh: 喝没烧开的水容易肚子疼。
          en: Drinking unboiled water can easily give you a stomachache.
  relations:
    related: [đau, bụng]
- headword: đau lưng
  frequency_level: 3
  senses:
    - sense_key: backache
      pos: phrase
      definitions:
        vi: Thấy nhức mỏi ở phía sau thân người.
        zh: 背部或腰部感到酸痛。
        en: To feel an ache along the spine.
      equivalents: {zh: [腰疼, 背疼], en: [have a backache, back pain]}
      examples:
        - vi: Từ khi đổi đệm, mẹ không kêu đau lưng nữa.
          zh: 自从换了床垫，妈妈再也不喊腰疼了。
          en: Mom hasn't complained of back pain since we changed her mattress.
  relations:
    related: [đau, lưng]
- headword: bệnh tim
  frequency_level: 4
  senses:
    - sense_key: heart_disease
      pos: phrase
      definitions:
        vi: Tên chung các bệnh làm tim hoạt động không bình thường.
        zh: 使心脏不能正常工作的各种疾病。
        en: Any illness that stops the heart from working normally.
      equivalents: {zh: [心脏病], en: [heart disease, heart condition]}
      examples:
        - vi: Khách có bệnh tim không nên chơi tàu lượn.
          zh: 有心脏病的游客不宜坐过山车。
          en: Visitors with a heart condition should not ride the roller coaster.
  relations:
    related: [bệnh, tim]
- headword: chảy máu
  frequency_level: 3
  senses:
    - sense_key: bleed
      pos: phrase
      definitions:
        vi: Có máu ứa ra từ vết thương.
        zh: 血从伤口里出来。
        en: To lose blood from a wound.
      equivalents: {zh: [流血], en: [bleed]}
      examples:
        - vi: Đầu gối cháu chảy máu rồi, để cô băng cho.
          zh: 你的膝盖流血了，我来给你包扎。
          en: Your knee is bleeding. Let me bandage it.
  relations:
    related: [máu]
- headword: chăm sóc da
  frequency_level: 4
  senses:
    - sense_key: skin_care
      pos: phrase
      definitions:
        vi: Làm sạch và dưỡng để da luôn khỏe đẹp.
        zh: 清洁和保养皮肤，使它保持良好状态。
        en: To clean and treat the skin so that it stays healthy.
      equivalents: {zh: [护肤], en: [skin care]}
      examples:
        - vi: Các sản phẩm chăm sóc da ở kệ bên trái ạ.
          zh: 护肤品在左边的货架上。
          en: The skin care products are on the shelf to your left.
  relations:
    related: [chăm sóc, da]
- headword: khám bệnh
  frequency_level: 3
  senses:
    - sense_key: medical_examination
      pos: phrase
      definitions:
        vi: Kiểm tra hoặc được kiểm tra để biết bị bệnh gì.
        zh: 给人诊断或找医生诊断得了什么病。
        en: To find out what is wrong with a patient, or to have this done.
      equivalents: {zh: [看病], en: [see a doctor, examine a patient]}
      examples:
        - vi: Đi khám bệnh nhớ mang theo thẻ bảo hiểm.
          zh: 去看病记得带上医保卡。
          en: Remember to bring your insurance card when you see the doctor.
  relations:
    related: [khám, bệnh]
- headword: khỏi bệnh
  frequency_level: 3
  senses:
    - sense_key: get_well
      pos: phrase
      definitions:
        vi: Không còn ốm nữa sau một thời gian chữa trị.
        zh: 经过治疗，不再有病。
        en: To be free of an illness after treatment.
      equivalents: {zh: [病好, 痊愈], en: [get well, recover]}
      examples:
        - vi: Bao giờ con khỏi bệnh, bố sẽ đưa đi sở thú.
          zh: 等你病好了，爸爸带你去动物园。
          en: When you get well, I'll take you to the zoo.
  relations:
    related: [khỏi, bệnh]
- headword: nghỉ ốm
  frequency_level: 3
  senses:
    - sense_key: sick_leave
      pos: phrase
      definitions:
        vi: Không đi làm hoặc đi học vì bị bệnh.
        zh: 因为生病而不上班或不上学。
        en: To stay away from work or school because of illness.
      equivalents: {zh: [请病假], en: [take sick leave, be out sick]}
      examples:
        - vi: Nghỉ ốm thì có được hưởng lương không?
          zh: 请病假还有工资吗？
          en: Do you still get paid when you take sick leave?
  relations:
    related: [nghỉ, ốm]
- headword: cảm lạnh
  frequency_level: 3
  senses:
    - sense_key: catch_chill
      pos: phrase
      definitions:
        vi: Bị hắt hơi, sổ mũi và ớn người, thường sau khi gặp mưa gió.
        zh: 多在淋雨吹风后出现打喷嚏、流鼻涕、发冷等症状。
        en: To come down with sneezing and chills, often after being wet or cold.
      equivalents: {zh: [着凉, 感冒], en: [catch a cold]}
      examples:
        - vi: Thay áo ướt ra ngay kẻo cảm lạnh.
          zh: 快把湿衣服换掉，免得着凉。
          en: Change out of that wet shirt before you catch a cold.
  relations:
    related: [cảm, lạnh]
- headword: sốt cao
  frequency_level: 3
  senses:
    - sense_key: high_fever
      pos: phrase
      definitions:
        vi: Có thân nhiệt từ khoảng ba mươi chín độ trở lên.
        zh: 体温达到大约三十九度以上。
        en: To have a temperature of about thirty-nine degrees Celsius or more.
      equivalents: {zh: [发高烧], en: [have a high fever]}
      examples:
        - vi: Bé sốt cao quá nên cả nhà phải đưa đi cấp cứu.
          zh: 孩子发高烧，家里人只好送他去急诊。
          en: The baby had such a high fever that they rushed him to the emergency room.
  relations:
    related: [sốt, cao]
- headword: thuốc ho
  frequency_level: 3
  senses:
    - sense_key: cough_medicine
      pos: phrase
      definitions:
        vi: Thuốc viên hoặc si rô giúp bớt ho.
        zh: 用来缓解咳嗽的药片或糖浆。
        en: Pills or syrup that ease a cough.
      equivalents: {zh: [止咳药], en: [cough medicine]}
      examples:
        - vi: Có loại thuốc ho nào dùng được cho trẻ ba tuổi không?
          zh: 有没有三岁孩子能吃的止咳药？
          en: Do you have a cough medicine that's suitable for a three-year-old?
  relations:
    related: [thuốc, ho]
- headword: uống thuốc
  frequency_level: 3
  senses:
    - sense_key: take_medicine
      pos: phrase
      definitions:
        vi: Nuốt thuốc viên hoặc thuốc nước để chữa bệnh.
        zh: 为了治病服下药片或药水。
        en: To swallow pills or liquid to treat an illness.
      equivalents: {zh: [吃药], en: [take medicine]}
      examples:
        - vi: Ông ơi, đến giờ uống thuốc rồi ạ.
          zh: 爷爷，该吃药了。
          en: Grandpa, it's time to take your medicine.
  relations:
    related: [uống, thuốc]
- headword: hiệu thuốc
  frequency_level: 3
  senses:
    - sense_key: pharmacy
      pos: phrase
      definitions:
        vi: Cửa hàng bán thuốc chữa bệnh; miền Nam thường gọi là “nhà thuốc”.
        zh: 卖药品的商店，南方多叫“nhà thuốc”。
        en: A shop that sells medicines; usually “nhà thuốc” in the South.
      equivalents: {zh: [药店], en: [pharmacy, drugstore]}
      examples:
        - vi: Hiệu thuốc cạnh bệnh viện mở cửa suốt đêm.
          zh: 医院旁边的药店通宵营业。
          en: The pharmacy next to the hospital is open all night.
  relations:
    related: [thuốc, cửa hàng]
- headword: đi bác sĩ
  frequency_level: 3
  senses:
    - sense_key: go_to_doctor
      pos: phrase
      definitions:
        vi: Cách nói thường ngày chỉ việc đến phòng khám khi không khỏe.
        zh: 口语中指不舒服时去诊所。
        en: An everyday way to speak of visiting a clinic when unwell.
      equivalents: {zh: [看医生], en: [go to the doctor]}
      examples:
        - vi: Ba tôi đau mấy cũng không chịu đi bác sĩ.
          zh: 我爸再疼也不肯去看医生。
          en: However much it hurts, my dad refuses to go to the doctor.
  relations:
    related: [đi, bác sĩ]
- headword: bác sĩ thú y
  frequency_level: 4
  senses:
    - sense_key: veterinarian
      pos: phrase
      definitions:
        vi: Người làm nghề chữa bệnh cho động vật.
        zh: 专门给动物治病的人。
        en: A person whose job is treating sick animals.
      equivalents: {zh: [兽医], en: [veterinarian, vet]}
      examples:
        - vi: Con bò bỏ ăn hai hôm, phải gọi bác sĩ thú y thôi.
          zh: 牛两天不吃东西了，得叫兽医来。
          en: The cow hasn't eaten for two days. We'd better call the vet.
  relations:
    related: [bác sĩ, động vật]
- headword: bác sĩ nhi
  frequency_level: 4
  senses:
    - sense_key: pediatrician
      pos: phrase
      definitions:
        vi: Bác sĩ chuyên khám và chữa cho trẻ em.
        zh: 专门给儿童看病的医生。
        en: A doctor who specializes in treating children.
      equivalents: {zh: [儿科医生], en: [pediatrician]}
      examples:
        - vi: Chị giới thiệu cho em một bác sĩ nhi giỏi được không?
          zh: 你能给我介绍一位好的儿科医生吗？
          en: Could you recommend a good pediatrician?
  relations:
    related: [bác sĩ, trẻ em]
- headword: y tá trực
  frequency_level: 4
  senses:
    - sense_key: nurse_on_duty
      pos: phrase
      definitions:
        vi: Y tá đang trong ca, sẵn sàng giúp khi bệnh nhân cần.
        zh: 正在当班、随时照应病人的护士。
        en: The nurse who is working the current shift.
      equivalents: {zh: [值班护士], en: [nurse on duty]}
      examples:
        - vi: Đêm cần gì, bác cứ bấm chuông gọi y tá trực.
          zh: 夜里有需要，您就按铃叫值班护士。
          en: If you need anything at night, ring for the nurse on duty.
  relations:
    related: [y tá]
- headword: nằm bệnh viện
  frequency_level: 3
  senses:
    - sense_key: be_hospitalized
      pos: phrase
      definitions:
        vi: Ở lại bệnh viện nhiều ngày để được điều trị.
        zh: 留在医院里接受治疗。
        en: To stay on a ward for treatment.
      equivalents: {zh: [住院], en: [be in the hospital, be hospitalized]}
      examples:
        - vi: Hồi bị sốt xuất huyết, tôi nằm bệnh viện mất một tuần.
          zh: 得登革热那次，我住院住了一个星期。
          en: When I had dengue, I was in the hospital for a week.
  relations:
    related: [nằm, bệnh viện]
- headword: người nhà bệnh nhân
  frequency_level: 4
  senses:
    - sense_key: patient_family
      pos: phrase
      definitions:
        vi: Người thân đi cùng hoặc trông nom người đang chữa bệnh.
        zh: 陪同或照看患者的亲人。
        en: The relatives who accompany or look after someone in treatment.
      equivalents: {zh: [病人家属], en: [patient's family]}
      examples:
        - vi: Người nhà bệnh nhân vui lòng chờ bên ngoài phòng mổ.
          zh: 病人家属请在手术室外等候。
          en: The patient's family is asked to wait outside the operating room.
  relations:
    related: [bệnh nhân, gia đình]
- headword: khám sức khỏe
  frequency_level: 3
  senses:
    - sense_key: checkup
      pos: phrase
      definitions:
        vi: Kiểm tra toàn bộ cơ thể dù chưa thấy có bệnh.
        zh: 在没有生病时对身体做全面检查。
        en: To have the whole body examined even though you feel well.
      equivalents: {zh: [体检], en: [have a checkup, checkup]}
      examples:
        - vi: Công ty cho nhân viên khám sức khỏe mỗi năm một lần.
          zh: 公司每年给员工安排一次体检。
          en: The company gives its staff a checkup once a year.
  relations:
    related: [khám, sức khỏe]
- headword: khỏe không
  frequency_level: 3
  senses:
    - sense_key: how_are_you
      pos: phrase
      definitions:
        vi: Lời hỏi thăm khi gặp lại người quen.
        zh: 再见到熟人时的问候语。
        en: A question asked as a greeting when you see someone again.
      equivalents: {zh: [你好吗, 身体好吗], en: [how are you]}
      examples:
        - vi: Chào cô Hạnh, dạo này cô khỏe không ạ?
          zh: 杏阿姨好，您最近身体好吗？
          en: Hello, Ms. Hanh. How are you these days?
  relations:
    related: [khỏe, không]
- headword: khỏe mạnh
  frequency_level: 3
  senses:
    - sense_key: healthy
      pos: phrase
      definitions:
        vi: Có sức khỏe tốt, đầy sức sống.
        zh: 身体好，充满活力。
        en: In good health and full of life.
      equivalents: {zh: [健康, 健壮], en: [healthy, fit]}
      examples:
        - vi: Em bé nặng ba cân hai, mẹ con đều khỏe mạnh.
          zh: 宝宝三点二公斤，母子都很健康。
          en: The baby weighs three point two kilos, and mother and child are both healthy.
  relations:
    related: [khỏe, mạnh]
- headword: khỏe lại
  frequency_level: 3
  senses:
    - sense_key: feel_better
      pos: phrase
      definitions:
        vi: Lấy lại sức sau khi ốm hoặc mệt.
        zh: 生病或劳累之后恢复体力。
        en: To get your strength back after illness or tiredness.
      equivalents: {zh: [康复, 恢复], en: [get better, recover]}
      examples:
        - vi: Việc ở công ty cứ để đó, khi nào khỏe lại hãy tính.
          zh: 公司的事先放着，等康复了再说。
          en: Leave work for now and think about it when you get better.
  relations:
    related: [khỏe, lại]
- headword: mệt mỏi
  frequency_level: 3
  senses:
    - sense_key: weary
      pos: phrase
      definitions:
        vi: Kiệt sức kéo dài về thể chất hoặc tinh thần.
        zh: 身体或精神长时间感到乏力。
        en: Drained in body or mind over a long time.
      equivalents: {zh: [疲惫, 疲倦], en: [weary, worn out]}
      examples:
        - vi: Những cuộc cãi vã làm cả hai đều mệt mỏi.
          zh: 一次次争吵让两个人都很疲惫。
          en: The constant arguments have worn them both out.
  relations:
    related: [mệt]
- headword: mệt lử
  frequency_level: 4
  senses:
    - sense_key: exhausted
      pos: phrase
      definitions:
        vi: Hết sạch sức, không muốn cử động nữa.
        zh: 力气全用光了，一动也不想动。
        en: Too tired to want to move.
      equivalents: {zh: [筋疲力尽, 累坏], en: [exhausted]}
      examples:
        - vi: Trông ba đứa cháu một ngày, bà mệt lử.
          zh: 带了三个孙子一整天，奶奶累坏了。
          en: Grandma was exhausted after a day with her three grandchildren.
  relations:
    related: [mệt]
- headword: đỡ mệt
  frequency_level: 3
  senses:
    - sense_key: less_tired
      pos: phrase
      definitions:
        vi: Thấy dễ chịu hơn, không còn mất sức như trước.
        zh: 比之前轻松一些，不那么乏力了。
        en: Feeling somewhat less drained than before.
      equivalents: {zh: [不那么累, 解乏], en: [less tired]}
      examples:
        - vi: Chợp mắt hai mươi phút, tôi thấy đỡ mệt hẳn.
          zh: 眯了二十分钟，我觉得没那么累了。
          en: After a twenty-minute nap I felt much less tired.
  relations:
    related: [mệt]
- headword: điểm yếu
  frequency_level: 3
  senses:
    - sense_key: weakness
      pos: phrase
      definitions:
        vi: Mặt còn kém của một người hoặc một vật.
        zh: 人或事物比较差的方面。
        en: The respect in which a person or thing falls short.
      equivalents: {zh: [弱点, 缺点], en: [weakness, weak point]}
      examples:
        - vi: Điểm yếu của tôi là ngại nói trước đám đông.
          zh: 我的弱点是不敢当众讲话。
          en: My weakness is that I'm shy about speaking in public.
  relations:
    related: [điểm, yếu]
- headword: chất béo
  frequency_level: 4
  senses:
    - sense_key: dietary_fat
      pos: phrase
      definitions:
        vi: Chất giàu năng lượng có nhiều trong dầu, mỡ và bơ.
        zh: 油和黄油中大量含有的高热量物质。
        en: The energy-rich substance found in oil, lard and butter.
      equivalents: {zh: [脂肪], en: [fat]}
      examples:
        - vi: Quả bơ có nhiều chất béo tốt.
          zh: 牛油果含有很多有益的脂肪。
          en: Avocados contain a lot of healthy fat.
  relations:
    related: [béo, dầu]
- headword: gầy đi
  frequency_level: 3
  senses:
    - sense_key: lose_weight
      pos: phrase
      definitions:
        vi: (Miền Bắc) Trở nên nhẹ cân hơn so với trước.
        zh: （北方）体重比以前轻了。
        en: (Northern) To become thinner than before.
      equivalents: {zh: [变瘦], en: [lose weight, get thinner]}
      examples:
        - vi: Lên thành phố học có mấy tháng mà con gầy đi nhiều quá.
          zh: 才去城里上了几个月学，你就瘦了这么多。
          en: You've lost so much weight in just a few months of studying in the city.
  relations:
    related: [gầy, đi]
- headword: gây buồn ngủ
  frequency_level: 4
  senses:
    - sense_key: cause_drowsiness
      pos: phrase
      definitions:
        vi: Có tác dụng làm người ta khó tỉnh táo.
        zh: 会使人想睡觉。
        en: To have the effect of making someone sleepy.
      equivalents: {zh: [引起嗜睡, 让人犯困], en: [cause drowsiness]}
      examples:
        - vi: Thuốc dị ứng này gây buồn ngủ, chị nên dùng vào buổi tối.
          zh: 这种过敏药会让人犯困，最好晚上吃。
          en: This allergy medicine causes drowsiness, so take it in the evening.
  relations:
    related: [buồn ngủ]
- headword: tập thể dục
  frequency_level: 3
  senses:
    - sense_key: exercise
      pos: phrase
      definitions:
        vi: Vận động cơ thể đều đặn để giữ sức khỏe.
        zh: 为了健康而经常活动身体。
        en: To move the body regularly in order to stay fit.
      equivalents: {zh: [锻炼, 做运动], en: [exercise, work out]}
      examples:
        - vi: Mới năm giờ sáng, công viên đã đầy người tập thể dục.
          zh: 才早上五点，公园里就全是锻炼的人了。
          en: By five in the morning the park is already full of people exercising.
  relations:
    related: [tập, thể dục]
- headword: bị thương nặng
  frequency_level: 4
  senses:
    - sense_key: seriously_injured
      pos: phrase
      definitions:
        vi: Có vết thương nghiêm trọng, cần được cấp cứu.
        zh: 伤势严重，需要抢救。
        en: To be hurt badly enough to need emergency care.
      equivalents: {zh: [受重伤], en: [be seriously injured]}
      examples:
        - vi: Nhờ đội mũ bảo hiểm, anh ấy không bị thương nặng.
          zh: 多亏戴了头盔，他没有受重伤。
          en: Thanks to his helmet, he wasn't seriously injured.
  relations:
    related: [bị thương, nặng]
- headword: tai nạn lao động
  frequency_level: 4
  senses:
    - sense_key: workplace_accident
      pos: phrase
      definitions:
        vi: Tai nạn xảy ra với một người trong lúc làm việc.
        zh: 在工作过程中发生的意外伤害。
        en: An accident that happens to someone on the job.
      equivalents: {zh: [工伤事故], en: [workplace accident]}
      examples:
        - vi: Ba năm liền nhà máy không có tai nạn lao động nào.
          zh: 工厂连续三年没有发生工伤事故。
          en: The factory has gone three straight years without a workplace accident.
  relations:
    related: [tai nạn, công nhân]
- headword: khó thở
  frequency_level: 3
  senses:
    - sense_key: short_of_breath
      pos: phrase
      definitions:
        vi: Thấy không hít được đủ không khí.
        zh: 觉得吸不进足够的空气。
        en: Feeling unable to take in enough air.
      equivalents: {zh: [呼吸困难], en: [short of breath]}
      examples:
        - vi: Nếu thấy tức ngực và khó thở, hãy gọi cấp cứu ngay.
          zh: 如果觉得胸闷、呼吸困难，请马上叫救护车。
          en: If your chest feels tight and you're short of breath, call an ambulance at once.
  relations:
    related: [khó, thở]
- headword: mất giọng
  frequency_level: 4
  senses:
    - sense_key: lose_voice
      pos: phrase
      definitions:
        vi: Bị khản đến mức nói không ra tiếng.
        zh: 嗓子哑得说不出声。
        en: To be too hoarse to make a sound.
      equivalents: {zh: [失声, 嗓子哑], en: [lose your voice]}
      examples:
        - vi: Cổ vũ hăng quá, hôm sau tôi mất giọng luôn.
          zh: 加油喊得太起劲，第二天我嗓子全哑了。
          en: I cheered so hard that I lost my voice the next day.
  relations:
    related: [mất, giọng]
- headword: gặp nguy hiểm
  frequency_level: 4
  senses:
    - sense_key: be_in_danger
      pos: phrase
      definitions:
        vi: Rơi vào tình huống có thể bị hại.
        zh: 陷入可能受到伤害的处境。
        en: To get into a situation where you could be harmed.
      equivalents: {zh: [遇到危险], en: [be in danger]}
      examples:
        - vi: Cô giáo dạy các bé cách kêu cứu khi gặp nguy hiểm.
          zh: 老师教孩子们遇到危险时怎么呼救。
          en: The teacher shows the children how to call for help when they're in danger.
  relations:
    related: [gặp, nguy hiểm]
- headword: dây an toàn
  frequency_level: 3
  senses:
    - sense_key: seat_belt
      pos: phrase
      definitions:
        vi: Đai giữ người vào ghế trên ô tô hoặc máy bay.
        zh: 汽车或飞机上把人固定在座位上的带子。
        en: A strap that holds you in your seat in a car or plane.
      equivalents: {zh: [安全带], en: [seat belt]}
      examples:
        - vi: Ngồi ghế sau cũng phải thắt dây an toàn.
          zh: 坐后排也要系安全带。
          en: You have to wear a seat belt in the back seat too.
  relations:
    related: [an toàn, ô tô]
- headword: đi đường cẩn thận
  frequency_level: 3
  senses:
    - sense_key: travel_safely
      pos: phrase
      definitions:
        vi: Lời dặn khi tiễn ai đó ra về hoặc đi xa.
        zh: 送人离开或出远门时的叮嘱。
        en: Said to someone who is setting off on a trip or heading home.
      equivalents: {zh: [路上小心], en: [travel safely]}
      examples:
        - vi: Trời tối rồi, hai cháu đi đường cẩn thận nhé.
          zh: 天黑了，你们俩路上小心。
          en: It's dark now, so get home safely, you two.
  relations:
    related: [đi, đường, cẩn thận]
- headword: gây chú ý
  frequency_level: 4
  senses:
    - sense_key: attract_attention
      pos: phrase
      definitions:
        vi: Làm cho người khác phải nhìn hoặc để tâm đến.
        zh: 使别人把目光或心思转过来。
        en: To make other people look or take notice.
      equivalents: {zh: [引起注意], en: [attract attention]}
      examples:
        - vi: Thằng bé hét lên chỉ để gây chú ý thôi.
          zh: 这孩子大叫只是为了引起注意。
          en: He's only screaming to attract attention.
  relations:
    related: [chú ý]
- headword: cấm hút thuốc
  frequency_level: 3
  senses:
    - sense_key: no_smoking
      pos: phrase
      definitions:
        vi: Quy định không cho dùng thuốc lá ở một nơi.
        zh: 不准在某处抽烟的规定。
        en: A rule that cigarettes may not be used in a place.
      equivalents: {zh: [禁止吸烟], en: [no smoking]}
      examples:
        - vi: Anh không thấy biển cấm hút thuốc kia à?
          zh: 你没看见那块禁止吸烟的牌子吗？
          en: Didn't you see that no smoking sign?
  relations:
    related: [cấm, hút thuốc]
- headword: thói quen xấu
  frequency_level: 3
  senses:
    - sense_key: bad_habit
      pos: phrase
      definitions:
        vi: Việc có hại mà một người cứ làm đi làm lại.
        zh: 一个人总是重复的有害行为。
        en: Something harmful that a person keeps doing.
      equivalents: {zh: [坏习惯], en: [bad habit]}
      examples:
        - vi: Cắn móng tay là thói quen xấu mà tôi mãi chưa bỏ được.
          zh: 咬指甲是我一直改不掉的坏习惯。
          en: Biting my nails is a bad habit I've never managed to break.
  relations:
    related: [thói quen, xấu]
- headword: sức
  frequency_level: 2
  senses:
    - sense_key: strength
      pos: noun
      definitions:
        vi: Khả năng làm việc, chịu đựng của cơ thể, hoặc độ mạnh của một tác động.
        zh: 身体做事、承受的能力，或某种作用的强度。
        en: The body's power to work and endure, or the force of something.
      equivalents: {zh: [力气, 力量], en: [strength, energy, power]}
      examples:
        - vi: Ăn thêm bát nữa cho có sức mà làm.
          zh: 再吃一碗，才有力气干活。
          en: Have another bowl so you have the strength to work.
  relations:
    collocation: [cố gắng hết sức]
    related: [sức khỏe, mạnh, khỏe]
- headword: mập
  frequency_level: 3
  senses:
    - sense_key: fat
      pos: adjective
      definitions:
        vi: (Miền Nam) Có thân hình to tròn, nhiều thịt; miền Bắc nói “béo”.
        zh: （南方）身体圆、肉多，北方说“béo”。
        en: (Southern) Having a round, heavy body; the North says “béo”.
      equivalents: {zh: [胖], en: [fat, chubby]}
      examples:
        - vi: Con mèo này mập quá, nhảy lên ghế cũng không nổi.
          zh: 这只猫太胖了，连椅子都跳不上去。
          en: This cat is so fat it can't even jump onto a chair.
  relations:
    collocation: [mập lên]
    synonym: [béo]
    antonym: [ốm, gầy]
- headword: mồ hôi
  frequency_level: 3
  senses:
    - sense_key: sweat
      pos: noun
      definitions:
        vi: Nước tiết ra qua da khi nóng, vận động hoặc lo sợ.
        zh: 热、运动或紧张时从皮肤排出的液体。
        en: The liquid that the skin gives off with heat, effort or fear.
      equivalents: {zh: [汗], en: [sweat]}
      examples:
        - vi: Mới đi bộ một đoạn mà áo đã ướt đẫm mồ hôi.
          zh: 才走了一小段路，衣服就被汗湿透了。
          en: I've only walked a little way and my shirt is already soaked with sweat.
  relations:
    collocation: [đổ mồ hôi]
    related: [nóng, da]
- headword: mập lên
  frequency_level: 4
  senses:
    - sense_key: gain_weight
      pos: phrase
      definitions:
        vi: (Miền Nam) Trở nên nặng cân hơn trước.
        zh: （南方）体重比以前增加。
        en: (Southern) To become heavier than before.
      equivalents: {zh: [长胖], en: [put on weight]}
      examples:
        - vi: Về quê có một tuần mà tui mập lên hai ký.
          zh: 回老家才一个星期，我就胖了两公斤。
          en: I was only back home for a week and I put on two kilos.
  relations:
    related: [mập, lên]
