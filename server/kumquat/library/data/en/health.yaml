- headword: body
  reading: ˈbɑdi
  frequency_level: 2
  senses:
    - sense_key: physical_form
      pos: noun
      definitions:
        en: The whole physical form of a person or an animal.
        zh: 人或动物从头到脚的整体。
        vi: Toàn bộ các bộ phận tạo nên một con người hay con vật.
      equivalents: {zh: [身体], vi: [cơ thể, thân thể]}
      examples:
        - en: Your body needs time to recover.
          zh: 你的身体需要时间恢复。
          vi: Cơ thể anh cần thời gian để hồi phục.
    - sense_key: corpse
      pos: noun
      definitions:
        en: The physical remains of a dead person.
        zh: 人死后留下的躯体。
        vi: Phần thân xác của người đã chết.
      equivalents: {zh: [尸体, 遗体], vi: [thi thể, xác]}
      examples:
        - en: The novel begins when a body is found in the library.
          zh: 小说从图书馆里发现一具尸体写起。
          vi: Cuốn tiểu thuyết mở đầu bằng việc phát hiện một thi thể trong thư viện.
  relations:
    collocation: [body temperature]
    related: [health, mind, head]
- headword: head
  reading: hɛd
  frequency_level: 1
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The part of the body above the neck, with the face and the brain.
        zh: 脖子以上、包括脸和脑的身体部分。
        vi: Phần cơ thể phía trên cổ, có mặt và bộ não.
      equivalents: {zh: [头], vi: [đầu]}
      examples:
        - en: Watch your head, the door is low.
          zh: 门很矮，小心碰头。
          vi: Cửa thấp đấy, coi chừng đụng đầu.
        - en: She shook her head and said nothing.
          zh: 她摇了摇头，什么也没说。
          vi: Cô ấy lắc đầu, không nói gì.
    - sense_key: mind
      pos: noun
      definitions:
        en: The mind, where you think and remember.
        zh: 用来思考和记忆的地方。
        vi: Nơi con người suy nghĩ và ghi nhớ.
      equivalents: {zh: [脑子, 头脑], vi: [đầu óc, đầu]}
      examples:
        - en: That tune has been stuck in my head for days.
          zh: 那段旋律在我脑子里转了好几天了。
          vi: Giai điệu đó cứ văng vẳng trong đầu tôi mấy hôm nay.
    - sense_key: leader
      pos: noun
      definitions:
        en: The person in charge of a group or an organization.
        zh: 管理一个团体或机构的人。
        vi: Người phụ trách một nhóm hay một tổ chức.
      equivalents: {zh: [负责人, 主管], vi: [người đứng đầu, trưởng]}
      examples:
        - en: Ms. Pham is the new head of our department.
          zh: 范女士是我们部门的新主管。
          vi: Bà Phạm là trưởng phòng mới của chúng tôi.
    - sense_key: go_toward
      pos: verb
      definitions:
        en: To go in a certain direction.
        zh: 朝某个方向行进。
        vi: Di chuyển theo một hướng nhất định.
      equivalents: {zh: [前往], vi: [đi về phía, hướng về]}
      examples:
        - en: The storm is heading north.
          zh: 风暴正向北移动。
          vi: Cơn bão đang đi về phía bắc.
  relations:
    collocation: [from head to toe, head injury, head home]
    related: [face, hair, neck]
- headword: hair
  reading: hɛr
  frequency_level: 2
  senses:
    - sense_key: head_hair
      pos: noun
      definitions:
        en: The mass of thin threads that grows on a person's head.
        zh: 长在人头上的毛。
        vi: Những sợi mảnh mọc trên đầu người.
      equivalents: {zh: [头发], vi: [tóc]}
      examples:
        - en: Don't go to bed with wet hair.
          zh: 别湿着头发睡觉。
          vi: Đừng để tóc ướt mà đi ngủ.
    - sense_key: body_hair
      pos: noun
      definitions:
        en: The thin threads that grow on the skin of people and animals.
        zh: 长在人或动物皮肤上的细丝状东西。
        vi: Những sợi mảnh mọc trên da người và động vật.
      equivalents: {zh: [毛], vi: [lông]}
      examples:
        - en: My black sweater is covered in cat hair.
          zh: 我的黑毛衣上沾满了猫毛。
          vi: Cái áo len đen của tôi dính đầy lông mèo.
  relations:
    collocation: [hair dryer]
    related: [head, skin]
- headword: face
  reading: feɪs
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The front of the head, where the eyes, nose and mouth are.
        zh: 头的前部，眼睛、鼻子和嘴所在的地方。
        vi: Phần phía trước của đầu, nơi có mắt, mũi và miệng.
      equivalents: {zh: [脸], vi: [mặt, khuôn mặt]}
      examples:
        - en: His face turns red after one beer.
          zh: 他喝一杯啤酒脸就红。
          vi: Anh ấy uống một cốc bia là đỏ mặt.
    - sense_key: confront
      pos: verb
      definitions:
        en: To have to deal with a difficult situation.
        zh: 遇到困难的情况，必须去应付。
        vi: Gặp và phải xử lý một tình huống khó khăn.
      equivalents: {zh: [面对, 面临], vi: [đối mặt]}
      examples:
        - en: Small shops face tough competition online.
          zh: 小商店面临着来自网上的激烈竞争。
          vi: Các cửa hàng nhỏ phải đối mặt với sự cạnh tranh gay gắt trên mạng.
    - sense_key: point_toward
      pos: verb
      definitions:
        en: To have the front turned toward something.
        zh: 正面对着某个方向。
        vi: Có phía trước quay về một phía nào đó.
      equivalents: {zh: [朝, 面向], vi: [hướng ra, quay về]}
      examples:
        - en: All our rooms face the sea.
          zh: 我们所有的房间都面向大海。
          vi: Tất cả các phòng của chúng tôi đều hướng ra biển.
  relations:
    collocation: [face mask, face to face]
    related: [head, eye, nose]
- headword: eye
  reading: aɪ
  frequency_level: 1
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: One of the two parts of the face that you see with.
        zh: 脸上用来看东西的器官。
        vi: Bộ phận trên mặt dùng để nhìn.
      equivalents: {zh: [眼睛], vi: [mắt]}
      examples:
        - en: Cutting onions makes my eyes water.
          zh: 切洋葱辣得我眼睛直流泪。
          vi: Thái hành làm tôi cay chảy cả nước mắt.
        - en: I got some sand in my left eye.
          zh: 我左眼进沙子了。
          vi: Tôi bị cát bay vào mắt trái.
    - sense_key: judgment
      pos: noun
      definitions:
        en: The ability to notice and judge things by looking.
        zh: 观察和鉴别事物的能力。
        vi: Khả năng nhìn ra và đánh giá sự vật.
      equivalents: {zh: [眼光], vi: [con mắt, mắt nhìn]}
      examples:
        - en: Ask Linh, she has a good eye for color.
          zh: 问问阿玲吧，她配色很有眼光。
          vi: Hỏi Linh ấy, cô ấy có mắt chọn màu lắm.
  relations:
    collocation: [eye contact, eye drops, keep an eye on]
    related: [see, glasses, face]
- headword: ear
  reading: ɪr
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: One of the two parts on the sides of the head that you hear with.
        zh: 头两侧用来听声音的器官。
        vi: Bộ phận ở hai bên đầu dùng để nghe.
      equivalents: {zh: [耳朵], vi: [tai]}
      examples:
        - en: My ears always hurt when the plane lands.
          zh: 飞机降落时我的耳朵总是很疼。
          vi: Lần nào máy bay hạ cánh tôi cũng bị đau tai.
  relations:
    collocation: [ear infection]
    related: [hear, listen, head]
- headword: nose
  reading: noʊz
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The part in the middle of the face used for breathing and smelling.
        zh: 脸中间用来呼吸和闻气味的器官。
        vi: Bộ phận ở giữa mặt dùng để thở và ngửi.
      equivalents: {zh: [鼻子], vi: [mũi]}
      examples:
        - en: Breathe in slowly through your nose.
          zh: 用鼻子慢慢吸气。
          vi: Hít vào từ từ bằng mũi.
  relations:
    collocation: [runny nose]
    related: [smell, face]
- headword: mouth
  reading: maʊθ
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The opening in the face used for eating and speaking.
        zh: 脸上用来吃东西和说话的器官。
        vi: Bộ phận trên mặt dùng để ăn và nói.
      equivalents: {zh: [嘴, 嘴巴], vi: [miệng]}
      examples:
        - en: Don't talk with your mouth full.
          zh: 嘴里塞满东西的时候别说话。
          vi: Đừng nói khi miệng còn đầy thức ăn.
    - sense_key: opening
      pos: noun
      definitions:
        en: The entrance of a cave, or the place where a river meets the sea.
        zh: 山洞的入口，或河流入海的地方。
        vi: Lối vào của hang, hoặc chỗ sông đổ ra biển.
      equivalents: {zh: [口, 河口], vi: [cửa, cửa sông]}
      examples:
        - en: Fishing boats gather at the mouth of the river.
          zh: 渔船聚集在河口。
          vi: Thuyền đánh cá tụ lại ở cửa sông.
  relations:
    collocation: [word of mouth]
    related: [tooth, face]
- headword: tooth
  reading: tuθ
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: One of the hard white parts in the mouth used for biting; the plural is "teeth".
        zh: 嘴里用来咬和嚼食物的白色硬物，复数是 teeth。
        vi: Bộ phận cứng, màu trắng trong miệng, dùng để cắn và nhai; số nhiều là "teeth".
      equivalents: {zh: [牙, 牙齿], vi: [răng]}
      examples:
        - en: Look, Mom, my tooth is loose!
          zh: 妈妈你看，我的牙松了！
          vi: Mẹ xem này, răng con lung lay rồi!
  relations:
    collocation: [wisdom tooth]
    related: [dentist, mouth]
- headword: neck
  reading: nɛk
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The part of the body that joins the head to the shoulders.
        zh: 连接头和肩膀的身体部分。
        vi: Phần cơ thể nối đầu với vai.
      equivalents: {zh: [脖子], vi: [cổ]}
      examples:
        - en: She wrapped a scarf around her neck.
          zh: 她在脖子上围了一条围巾。
          vi: Cô ấy quàng một chiếc khăn quanh cổ.
  relations:
    collocation: [stiff neck]
    related: [head, shoulder]
- headword: shoulder
  reading: ˈʃoʊldɚ
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The part of the body between the neck and the top of the arm.
        zh: 脖子旁边、胳膊上端的身体部分。
        vi: Phần cơ thể nằm giữa cổ và phía trên cánh tay.
      equivalents: {zh: [肩膀], vi: [vai]}
      examples:
        - en: The little girl watched the parade from her dad's shoulders.
          zh: 小女孩骑在爸爸肩膀上看游行。
          vi: Cô bé ngồi trên vai bố xem diễu hành.
  relations:
    collocation: [shoulder pain]
    related: [neck, arm]
- headword: arm
  reading: ɑrm
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The long part of the body from the shoulder to the hand.
        zh: 从肩膀到手腕的身体部分。
        vi: Phần cơ thể từ vai đến cổ tay.
      equivalents: {zh: [胳膊, 手臂], vi: [cánh tay, tay]}
      examples:
        - en: Which arm do you want the shot in?
          zh: 这一针你想打在哪只胳膊上？
          vi: Anh muốn tiêm vào tay nào?
  relations:
    collocation: [broken arm]
    related: [hand, shoulder, leg]
- headword: hand
  reading: hænd
  frequency_level: 1
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The part at the end of the arm that you hold things with.
        zh: 胳膊末端用来拿东西的部分。
        vi: Phần ở cuối cánh tay, dùng để cầm nắm.
      equivalents: {zh: [手], vi: [tay, bàn tay]}
      examples:
        - en: It's polite to give a gift with both hands.
          zh: 用双手递礼物比较有礼貌。
          vi: Đưa quà bằng hai tay mới là lịch sự.
        - en: What are you hiding in your hand?
          zh: 你手里藏着什么？
          vi: Con giấu gì trong tay đấy?
    - sense_key: help
      pos: noun
      definitions:
        en: (Informal) Help with a task.
        zh: （口语）做事时得到的协助。
        vi: (Khẩu ngữ) Sự hỗ trợ khi làm một việc.
      equivalents: {zh: [帮忙], vi: [một tay, sự giúp đỡ]}
      examples:
        - en: Need a hand with those boxes?
          zh: 那些箱子要帮忙搬吗？
          vi: Mấy cái thùng đó có cần tôi giúp một tay không?
    - sense_key: pass
      pos: verb
      definitions:
        en: To put something into another person's hand.
        zh: 把东西交到别人手里。
        vi: Chuyển một vật tận tay người khác.
      equivalents: {zh: [递, 交], vi: [đưa, trao]}
      examples:
        - en: The clerk handed me a form to fill out.
          zh: 工作人员递给我一张表让我填。
          vi: Nhân viên đưa tôi một tờ khai để điền.
    - sense_key: clock_pointer
      pos: noun
      definitions:
        en: A thin part of a clock that points to the time.
        zh: 钟表上指示时间的细长部件。
        vi: Thanh mảnh trên mặt đồng hồ dùng để chỉ giờ.
      equivalents: {zh: [指针], vi: [kim]}
      examples:
        - en: The long hand shows the minutes.
          zh: 长的指针表示分钟。
          vi: Kim dài chỉ phút.
  relations:
    collocation: [shake hands, hold hands, by hand]
    related: [finger, arm, foot]
- headword: finger
  reading: ˈfɪŋɡɚ
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: One of the long, thin parts at the end of the hand.
        zh: 手掌前端能弯曲的细长部分。
        vi: Một trong những phần thon dài ở đầu bàn tay.
      equivalents: {zh: [手指], vi: [ngón tay]}
      examples:
        - en: He still counts on his fingers.
          zh: 他还在掰着手指数数。
          vi: Thằng bé vẫn còn đếm bằng ngón tay.
  relations:
    collocation: [ring finger]
    related: [hand, touch]
- headword: leg
  reading: lɛɡ
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: One of the long parts of the body used for standing and walking.
        zh: 用来支撑身体和行走的长形肢体。
        vi: Phần dài của cơ thể dùng để đứng và đi.
      equivalents: {zh: [腿], vi: [chân]}
      examples:
        - en: Let's stop the car and stretch our legs.
          zh: 我们停一下车，活动活动腿吧。
          vi: Mình dừng xe duỗi chân một chút đi.
    - sense_key: furniture_support
      pos: noun
      definitions:
        en: One of the parts that a table or a chair stands on.
        zh: 桌椅等下面起支撑作用的部分。
        vi: Bộ phận bên dưới dùng để đỡ bàn, ghế.
      equivalents: {zh: [腿], vi: [chân]}
      examples:
        - en: One leg of this table is shorter than the others.
          zh: 这张桌子有一条腿比别的短。
          vi: Cái bàn này có một chân ngắn hơn các chân khác.
  relations:
    collocation: [leg cramp]
    related: [knee, foot, arm]
- headword: knee
  reading: ni
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The joint in the middle of the leg, where it bends.
        zh: 大腿和小腿相连、可以弯曲的部位。
        vi: Khớp ở giữa chân, nối đùi với cẳng chân.
      equivalents: {zh: [膝盖], vi: [đầu gối]}
      examples:
        - en: The floodwater came up to our knees.
          zh: 洪水淹到了我们的膝盖。
          vi: Nước lụt ngập tới đầu gối chúng tôi.
  relations:
    collocation: [knee surgery]
    related: [leg, foot]
- headword: foot
  reading: fʊt
  frequency_level: 2
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The part at the end of the leg that you stand on; the plural is "feet".
        zh: 腿的最下端，站立时接触地面的部分，复数是 feet。
        vi: Phần dưới cùng của chân, chạm đất khi đứng; số nhiều là "feet".
      equivalents: {zh: [脚], vi: [bàn chân, chân]}
      examples:
        - en: Can you stand on one foot?
          zh: 你能单脚站着吗？
          vi: Con đứng bằng một chân được không?
    - sense_key: length_unit
      pos: noun
      definitions:
        en: A unit of length equal to about thirty centimeters.
        zh: 英美长度单位，约等于三十厘米。
        vi: Đơn vị đo chiều dài của Anh, Mỹ, bằng khoảng ba mươi xen-ti-mét.
      equivalents: {zh: [英尺], vi: [foot, bộ]}
      examples:
        - en: A foot of snow fell overnight.
          zh: 一夜之间下了一英尺厚的雪。
          vi: Chỉ qua một đêm, tuyết đã rơi dày một foot.
    - sense_key: base
      pos: noun
      definitions:
        en: The lowest part of something tall.
        zh: 高大物体最下面的部分。
        vi: Phần thấp nhất của một vật cao.
      equivalents: {zh: [脚下, 底部], vi: [chân]}
      examples:
        - en: There's a small temple at the foot of the mountain.
          zh: 山脚下有一座小庙。
          vi: Dưới chân núi có một ngôi đền nhỏ.
  relations:
    collocation: [on foot]
    related: [leg, shoe, hand]
- headword: stomach
  reading: ˈstʌmək
  frequency_level: 2
  senses:
    - sense_key: organ
      pos: noun
      definitions:
        en: The organ where food goes after you swallow it.
        zh: 食物咽下后进入的消化器官。
        vi: Cơ quan chứa và tiêu hóa thức ăn sau khi nuốt.
      equivalents: {zh: [胃], vi: [dạ dày, bao tử]}
      examples:
        - en: All that chili is bad for your stomach.
          zh: 吃那么多辣椒对胃不好。
          vi: Ăn nhiều ớt thế hại dạ dày lắm.
    - sense_key: belly
      pos: noun
      definitions:
        en: The front of the body below the chest.
        zh: 身体前面、胸部以下的部分。
        vi: Phần phía trước của thân người, bên dưới ngực.
      equivalents: {zh: [肚子], vi: [bụng]}
      examples:
        - en: We laughed until our stomachs hurt.
          zh: 我们笑得肚子都疼了。
          vi: Chúng tôi cười đến đau cả bụng.
  relations:
    collocation: [upset stomach]
    related: [hungry, body]
- headword: heart
  reading: hɑrt
  frequency_level: 2
  senses:
    - sense_key: organ
      pos: noun
      definitions:
        en: The organ in the chest that pumps blood around the body.
        zh: 胸腔里把血液送往全身的器官。
        vi: Cơ quan trong lồng ngực bơm máu đi khắp cơ thể.
      equivalents: {zh: [心脏, 心], vi: [tim, trái tim]}
      examples:
        - en: My heart was beating fast as I opened the letter.
          zh: 拆信的时候，我的心跳得很快。
          vi: Tim tôi đập thình thịch lúc mở lá thư.
    - sense_key: emotions
      pos: noun
      definitions:
        en: A person's deepest feelings and true character.
        zh: 人最深处的感情和本性。
        vi: Tình cảm sâu kín và bản tính của một người.
      equivalents: {zh: [心, 内心, 心肠], vi: [lòng, tấm lòng, trái tim]}
      examples:
        - en: He looks strict, but he has a kind heart.
          zh: 他看着严厉，其实心肠很好。
          vi: Ông ấy trông nghiêm nhưng có tấm lòng nhân hậu.
    - sense_key: center
      pos: noun
      definitions:
        en: The central or most important part of something.
        zh: 事物正中间或最重要的部分。
        vi: Phần ở chính giữa hoặc quan trọng nhất.
      equivalents: {zh: [中心, 核心], vi: [trung tâm, cốt lõi]}
      examples:
        - en: The lake lies in the heart of the city.
          zh: 这个湖位于城市的中心。
          vi: Hồ nằm ngay trung tâm thành phố.
    - sense_key: shape
      pos: noun
      definitions:
        en: A shape with two round parts on top and a point below, used to mean love.
        zh: 上面两个圆弧、下面一个尖角的图形，用来表示爱。
        vi: Hình có hai phần tròn ở trên và nhọn ở dưới, tượng trưng cho tình yêu.
      equivalents: {zh: [心形, 爱心], vi: [hình trái tim]}
      examples:
        - en: She drew a little heart next to his name.
          zh: 她在他的名字旁边画了一颗小爱心。
          vi: Cô bé vẽ một hình trái tim nhỏ cạnh tên cậu ấy.
  relations:
    collocation: [heart attack, learn by heart]
    related: [blood, love]
- headword: blood
  reading: blʌd
  frequency_level: 2
  senses:
    - sense_key: body_fluid
      pos: noun
      definitions:
        en: The red liquid that flows through the body.
        zh: 在身体里流动的红色液体。
        vi: Chất lỏng màu đỏ chảy khắp cơ thể.
      equivalents: {zh: [血, 血液], vi: [máu]}
      examples:
        - en: I feel dizzy at the sight of blood.
          zh: 我一见血就头晕。
          vi: Cứ nhìn thấy máu là tôi chóng mặt.
  relations:
    collocation: [blood pressure]
    related: [heart, body]
- headword: skin
  reading: skɪn
  frequency_level: 2
  senses:
    - sense_key: body_covering
      pos: noun
      definitions:
        en: The natural outer layer of the body.
        zh: 包在身体表面的一层组织。
        vi: Lớp bao bọc bên ngoài cơ thể.
      equivalents: {zh: [皮肤], vi: [da, làn da]}
      examples:
        - en: This soap makes my skin itch.
          zh: 用这种香皂我的皮肤会发痒。
          vi: Loại xà phòng này làm da tôi bị ngứa.
    - sense_key: peel
      pos: noun
      definitions:
        en: The thin outer layer of a fruit or a vegetable.
        zh: 水果或蔬菜外面的薄层。
        vi: Lớp mỏng bọc ngoài quả hoặc củ.
      equivalents: {zh: [皮, 果皮], vi: [vỏ]}
      examples:
        - en: You can eat these pears with the skin on.
          zh: 这些梨可以连皮吃。
          vi: Lê này ăn cả vỏ cũng được.
  relations:
    collocation: [dry skin]
    related: [body, hair]
- headword: sick
  reading: sɪk
  frequency_level: 2
  senses:
    - sense_key: unwell
      pos: adjective
      definitions:
        en: Having a disease or not feeling well.
        zh: 得了病或身体不舒服的。
        vi: Đang mắc bệnh hoặc thấy trong người không khỏe.
      equivalents: {zh: [生病], vi: [ốm, bệnh]}
      examples:
        - en: Half the class is sick this week.
          zh: 这个星期班上一半的人都生病了。
          vi: Tuần này nửa lớp bị ốm.
    - sense_key: nauseous
      pos: adjective
      definitions:
        en: Feeling that the food in your stomach may come back up.
        zh: 胃里难受，像要呕吐的。
        vi: Thấy khó chịu trong bụng như sắp ói.
      equivalents: {zh: [恶心, 想吐], vi: [buồn nôn]}
      examples:
        - en: Reading in the car makes me feel sick.
          zh: 在车上看书我会恶心。
          vi: Đọc sách trên ô tô làm tôi buồn nôn.
    - sense_key: fed_up
      pos: adjective
      definitions:
        en: Annoyed by something that has gone on too long.
        zh: 因某事持续太久而反感的。
        vi: Bực bội vì một điều kéo dài quá lâu.
      equivalents: {zh: [厌烦, 受够], vi: [chán ngấy]}
      examples:
        - en: I'm sick of your excuses.
          zh: 我受够你的借口了。
          vi: Tôi chán ngấy mấy lời bào chữa của anh rồi.
  relations:
    collocation: [sick leave]
    synonym: [ill]
    antonym: [healthy, well]
- headword: ill
  reading: ɪl
  frequency_level: 3
  senses:
    - sense_key: unwell
      pos: adjective
      definitions:
        en: Suffering from a disease, often a serious or long one.
        zh: 患有疾病的，多指较重或时间较长的病。
        vi: Đang mang bệnh, thường là bệnh nặng hoặc kéo dài.
      equivalents: {zh: [生病, 患病], vi: [ốm, bị bệnh]}
      examples:
        - en: She moved back home when her father became ill.
          zh: 父亲生病后，她搬回了老家。
          vi: Khi bố bị bệnh, cô ấy chuyển về quê sống.
  relations:
    collocation: [seriously ill]
    synonym: [sick]
    antonym: [well]
- headword: fever
  reading: ˈfivɚ
  frequency_level: 3
  senses:
    - sense_key: high_temperature
      pos: noun
      definitions:
        en: A body temperature that is higher than normal because of illness.
        zh: 因生病而体温高于正常的状况。
        vi: Tình trạng thân nhiệt cao hơn bình thường do bị bệnh.
      equivalents: {zh: [发烧], vi: [sốt, cơn sốt]}
      examples:
        - en: Your forehead is hot, so you may have a fever.
          zh: 你额头很烫，可能是发烧了。
          vi: Trán con nóng quá, có khi bị sốt rồi.
  relations:
    collocation: [high fever]
    related: [sick, temperature, cough]
- headword: cough
  reading: kɔf
  frequency_level: 3
  senses:
    - sense_key: action
      pos: verb
      definitions:
        en: To push air out of your throat with a sudden, rough sound.
        zh: 喉咙受刺激时猛地呼气并发出声音。
        vi: Bật mạnh hơi từ cổ họng ra thành tiếng.
      equivalents: {zh: [咳嗽], vi: [ho]}
      examples:
        - en: Cover your mouth when you cough.
          zh: 咳嗽的时候要捂住嘴。
          vi: Khi ho nhớ che miệng nhé.
    - sense_key: illness
      pos: noun
      definitions:
        en: An illness that makes you cough often.
        zh: 让人不停地咳的病症。
        vi: Chứng bệnh khiến người ta ho nhiều.
      equivalents: {zh: [咳嗽], vi: [ho, chứng ho]}
      examples:
        - en: This cough just won't go away.
          zh: 这咳嗽老是不见好。
          vi: Tôi bị ho mãi không dứt.
  relations:
    collocation: [cough medicine]
    related: [fever, cold]
- headword: headache
  reading: ˈhɛdˌeɪk
  frequency_level: 2
  senses:
    - sense_key: head_pain
      pos: noun
      definitions:
        en: A pain that you feel inside your head.
        zh: 头部疼痛的感觉。
        vi: Cảm giác đau ở bên trong đầu.
      equivalents: {zh: [头疼, 头痛], vi: [đau đầu, nhức đầu]}
      examples:
        - en: That drilling is giving me a headache.
          zh: 那电钻声吵得我头疼。
          vi: Tiếng khoan đó làm tôi nhức đầu quá.
    - sense_key: trouble
      pos: noun
      definitions:
        en: (Informal) Something that causes a lot of trouble or worry.
        zh: （口语）让人很伤脑筋的事。
        vi: (Khẩu ngữ) Việc gây nhiều phiền phức, lo nghĩ.
      equivalents: {zh: [麻烦事], vi: [chuyện đau đầu]}
      examples:
        - en: Parking downtown is a real headache.
          zh: 在市中心停车真是件麻烦事。
          vi: Tìm chỗ đỗ xe ở trung tâm đúng là chuyện đau đầu.
  relations:
    collocation: [have a headache]
    related: [head, pain]
- headword: pain
  reading: peɪn
  frequency_level: 2
  senses:
    - sense_key: physical
      pos: noun
      definitions:
        en: The bad feeling in your body when you are injured or sick.
        zh: 受伤或生病时身体上难受的感觉。
        vi: Cảm giác khó chịu ở cơ thể khi bị thương hay bị bệnh.
      equivalents: {zh: [疼痛, 疼], vi: [cơn đau, đau]}
      examples:
        - en: Is the pain worse when you walk?
          zh: 走路的时候会疼得更厉害吗？
          vi: Lúc đi lại bác có thấy đau hơn không?
    - sense_key: emotional
      pos: noun
      definitions:
        en: Deep sadness caused by something bad that happened.
        zh: 不幸的事带来的深深的悲伤。
        vi: Sự buồn khổ sâu sắc do chuyện không may gây ra.
      equivalents: {zh: [痛苦], vi: [nỗi đau]}
      examples:
        - en: He never talks about the pain of losing his brother.
          zh: 他从不提起失去哥哥的痛苦。
          vi: Anh ấy không bao giờ nhắc đến nỗi đau mất anh trai.
    - sense_key: nuisance
      pos: noun
      definitions:
        en: (Informal) Someone or something that is very annoying.
        zh: （口语）让人很厌烦的人或事。
        vi: (Khẩu ngữ) Người hay việc gây nhiều bực mình.
      equivalents: {zh: [麻烦, 麻烦事], vi: [chuyện phiền phức]}
      examples:
        - en: It's such a pain to change buses twice.
          zh: 要倒两次公交车，真麻烦。
          vi: Phải đổi xe buýt hai lần, thật phiền phức.
  relations:
    collocation: [shoulder pain]
    related: [hurt, headache]
- headword: hurt
  reading: hɝt
  frequency_level: 2
  senses:
    - sense_key: feel_pain
      pos: verb
      definitions:
        en: To be painful.
        zh: 身体某个部位有疼痛的感觉。
        vi: Có cảm giác nhức nhối ở một chỗ trên cơ thể.
      equivalents: {zh: [疼, 痛], vi: [đau]}
      examples:
        - en: Does it hurt when I press here?
          zh: 我按这儿的时候疼吗？
          vi: Tôi ấn vào đây có đau không?
    - sense_key: injure
      pos: verb
      definitions:
        en: To damage a part of your own or another person's body.
        zh: 使自己或别人的身体受到损伤。
        vi: Gây thương tích cho mình hoặc cho người khác.
      equivalents: {zh: [弄伤, 伤], vi: [làm đau, làm bị thương]}
      examples:
        - en: She hurt her wrist playing badminton.
          zh: 她打羽毛球时弄伤了手腕。
          vi: Cô ấy bị thương ở cổ tay khi chơi cầu lông.
    - sense_key: upset
      pos: verb
      definitions:
        en: To make someone unhappy by being unkind.
        zh: 用不好的言行让别人难过。
        vi: Khiến người khác buồn lòng vì lời nói hay việc làm không hay.
      equivalents: {zh: [伤害], vi: [làm tổn thương]}
      examples:
        - en: Your joke really hurt him.
          zh: 你的玩笑真的伤害了他。
          vi: Câu đùa của cậu làm cậu ấy tổn thương thật đấy.
    - sense_key: injured_or_upset
      pos: adjective
      definitions:
        en: Injured, or unhappy because someone was unkind.
        zh: 身体有了损伤，或因别人的言行而难过的。
        vi: Có thương tích, hoặc buồn vì bị đối xử không tốt.
      equivalents: {zh: [受伤, 伤心], vi: [bị thương, tổn thương]}
      examples:
        - en: Don't move him. He's badly hurt.
          zh: 别动他，他伤得很重。
          vi: Đừng di chuyển anh ấy, anh ấy bị thương nặng lắm.
  relations:
    collocation: [get hurt]
    related: [pain, accident]
- headword: medicine
  reading: ˈmɛdəsən
  frequency_level: 2
  senses:
    - sense_key: drug
      pos: noun
      definitions:
        en: A pill or a liquid that you take to treat an illness.
        zh: 用来治病的药片、药水等。
        vi: Chất dạng viên hay dạng nước dùng để chữa bệnh.
      equivalents: {zh: [药], vi: [thuốc]}
      examples:
        - en: Keep all medicine away from children.
          zh: 所有的药都要放在孩子拿不到的地方。
          vi: Để mọi loại thuốc xa tầm tay trẻ em.
    - sense_key: science
      pos: noun
      definitions:
        en: The study of illnesses and how to treat them.
        zh: 研究疾病及其治疗方法的学科。
        vi: Ngành khoa học nghiên cứu bệnh tật và cách chữa trị.
      equivalents: {zh: [医学], vi: [y học, ngành y]}
      examples:
        - en: It takes six years to get a degree in medicine.
          zh: 拿到医学学位需要六年。
          vi: Phải mất sáu năm mới lấy được bằng ngành y.
  relations:
    collocation: [take medicine, cough medicine]
    related: [doctor, sick]
- headword: doctor
  reading: ˈdɑktɚ
  frequency_level: 2
  senses:
    - sense_key: physician
      pos: noun
      definitions:
        en: A person trained to treat people who are sick or injured.
        zh: 受过专业训练、给人看病治伤的人。
        vi: Người được đào tạo để khám và chữa bệnh.
      equivalents: {zh: [医生, 大夫], vi: [bác sĩ]}
      examples:
        - en: The doctor told me to stay in bed for two days.
          zh: 医生让我卧床休息两天。
          vi: Bác sĩ dặn tôi nằm nghỉ hai ngày.
    - sense_key: degree_holder
      pos: noun
      definitions:
        en: A person who has the highest university degree.
        zh: 获得大学最高学位的人。
        vi: Người có học vị cao nhất do trường đại học cấp.
      equivalents: {zh: [博士], vi: [tiến sĩ]}
      examples:
        - en: Our physics course is taught by Doctor Wang.
          zh: 我们的物理课由王博士讲授。
          vi: Môn vật lý của chúng tôi do tiến sĩ Vương giảng dạy.
  relations:
    collocation: [see a doctor]
    related: [nurse, hospital, dentist]
- headword: nurse
  reading: nɝs
  frequency_level: 2
  senses:
    - sense_key: medical_worker
      pos: noun
      definitions:
        en: A person whose job is to care for patients, usually in a hospital.
        zh: 在医院等地负责照料病人的专业人员。
        vi: Người làm nghề chăm sóc bệnh nhân, thường ở bệnh viện.
      equivalents: {zh: [护士], vi: [y tá, điều dưỡng]}
      examples:
        - en: A nurse checked on me twice during the night.
          zh: 夜里护士来看了我两次。
          vi: Trong đêm, y tá vào kiểm tra cho tôi hai lần.
  relations:
    collocation: [school nurse]
    related: [doctor, hospital]
- headword: dentist
  reading: ˈdɛntɪst
  frequency_level: 3
  senses:
    - sense_key: tooth_doctor
      pos: noun
      definitions:
        en: A person whose job is to check and treat people's teeth.
        zh: 专门检查和治疗牙齿的医生。
        vi: Bác sĩ chuyên khám và chữa răng.
      equivalents: {zh: [牙医], vi: [nha sĩ]}
      examples:
        - en: My dentist says I brush too hard.
          zh: 牙医说我刷牙太用力了。
          vi: Nha sĩ bảo tôi đánh răng mạnh quá.
  relations:
    collocation: [go to the dentist]
    related: [tooth, doctor]
- headword: hospital
  reading: ˈhɑspɪtəl
  frequency_level: 2
  senses:
    - sense_key: medical_building
      pos: noun
      definitions:
        en: A place where sick or injured people are treated and can stay.
        zh: 给病人和伤者治疗、可以让他们住下的机构。
        vi: Nơi khám, chữa và cho người bệnh, người bị thương nằm điều trị.
      equivalents: {zh: [医院], vi: [bệnh viện]}
      examples:
        - en: We need to get him to a hospital, fast!
          zh: 我们得赶快送他去医院！
          vi: Phải đưa anh ấy đến bệnh viện ngay!
  relations:
    collocation: [in the hospital]
    related: [doctor, nurse]
- headword: health
  reading: hɛlθ
  frequency_level: 2
  senses:
    - sense_key: physical_condition
      pos: noun
      definitions:
        en: The condition of a person's body and mind.
        zh: 人的身体和心理的状况。
        vi: Tình trạng thể chất và tinh thần của một người.
      equivalents: {zh: [健康], vi: [sức khỏe]}
      examples:
        - en: No job is worth ruining your health for.
          zh: 什么工作都不值得赔上健康。
          vi: Chẳng công việc nào đáng để đánh đổi sức khỏe cả.
  relations:
    collocation: [health insurance]
    related: [healthy, body, exercise]
- headword: healthy
  reading: ˈhɛlθi
  frequency_level: 2
  senses:
    - sense_key: not_sick
      pos: adjective
      definitions:
        en: Strong and free from illness.
        zh: 身体好，没有疾病的。
        vi: Có thể trạng tốt, không bệnh tật.
      equivalents: {zh: [健康], vi: [khỏe mạnh]}
      examples:
        - en: Both mother and baby are healthy.
          zh: 母子都很健康。
          vi: Cả mẹ và bé đều khỏe mạnh.
    - sense_key: good_for_health
      pos: adjective
      definitions:
        en: Helping to keep your body in good condition.
        zh: 对保持身体良好状态有好处的。
        vi: Giúp giữ cho cơ thể ở trạng thái tốt.
      equivalents: {zh: [健康, 有益健康], vi: [lành mạnh, tốt cho sức khỏe]}
      examples:
        - en: Nuts make a healthy snack.
          zh: 坚果是一种健康的零食。
          vi: Các loại hạt là món ăn vặt tốt cho sức khỏe.
  relations:
    collocation: [stay healthy]
    antonym: [sick]
    related: [health, strong]
- headword: tired
  reading: ˈtaɪɚd
  frequency_level: 2
  senses:
    - sense_key: needing_rest
      pos: adjective
      definitions:
        en: Having little energy and needing rest or sleep.
        zh: 没有力气，需要休息或睡觉的。
        vi: Thấy hết sức, cần nghỉ hoặc ngủ.
      equivalents: {zh: [累, 疲倦], vi: [mệt, mệt mỏi]}
      examples:
        - en: I was so tired that I fell asleep on the bus.
          zh: 我累得在公交车上睡着了。
          vi: Tôi mệt đến mức ngủ gật trên xe buýt.
    - sense_key: bored
      pos: adjective
      definitions:
        en: No longer enjoying something because you have had too much of it.
        zh: 因为经历得太多而不再有兴趣的。
        vi: Không còn thích một thứ vì đã gặp quá nhiều.
      equivalents: {zh: [厌倦, 腻], vi: [chán]}
      examples:
        - en: The children soon grew tired of the new toy.
          zh: 孩子们很快就玩腻了新玩具。
          vi: Bọn trẻ chẳng mấy chốc đã chán món đồ chơi mới.
  relations:
    collocation: [get tired]
    related: [rest, sleep, weak]
- headword: strong
  reading: strɔŋ
  frequency_level: 2
  senses:
    - sense_key: powerful
      pos: adjective
      definitions:
        en: Having a lot of physical power.
        zh: 力气或力量很大的。
        vi: Có nhiều sức lực.
      equivalents: {zh: [强壮, 有力], vi: [khỏe, mạnh]}
      examples:
        - en: We need two strong people to lift the piano.
          zh: 我们需要两个力气大的人来抬钢琴。
          vi: Cần hai người khỏe để khiêng cây đàn piano.
    - sense_key: durable
      pos: adjective
      definitions:
        en: Not easily broken or damaged.
        zh: 不容易断裂或损坏的。
        vi: Khó bị gãy, đứt hay hư hỏng.
      equivalents: {zh: [结实, 坚固], vi: [chắc, bền]}
      examples:
        - en: Bamboo is light but very strong.
          zh: 竹子很轻，却非常结实。
          vi: Tre nhẹ mà lại rất chắc.
    - sense_key: intense_flavor
      pos: adjective
      definitions:
        en: Having a taste or a smell that you notice a lot.
        zh: 味道或气味很重的。
        vi: Có mùi hoặc vị rất rõ.
      equivalents: {zh: [浓, 烈], vi: [đậm, nồng]}
      examples:
        - en: Shrimp paste has a strong smell.
          zh: 虾酱的气味很浓。
          vi: Mắm tôm có mùi rất nồng.
    - sense_key: resilient
      pos: adjective
      definitions:
        en: Able to deal with hard times without giving up.
        zh: 遇到困难也不屈服的。
        vi: Chịu được khó khăn mà không gục ngã.
      equivalents: {zh: [坚强], vi: [mạnh mẽ]}
      examples:
        - en: She tried to stay strong for her children.
          zh: 为了孩子，她努力让自己坚强。
          vi: Chị cố gắng mạnh mẽ vì các con.
    - sense_key: intense_feeling
      pos: adjective
      definitions:
        en: Felt or believed very deeply.
        zh: 感情或看法很深、不易动摇的。
        vi: Sâu sắc và khó lay chuyển, nói về cảm xúc hay ý kiến.
      equivalents: {zh: [强烈], vi: [mạnh mẽ, mãnh liệt]}
      examples:
        - en: The plan met strong opposition from parents.
          zh: 这项计划遭到了家长的强烈反对。
          vi: Kế hoạch vấp phải sự phản đối mạnh mẽ của phụ huynh.
  relations:
    collocation: [strong wind]
    antonym: [weak]
    related: [healthy]
- headword: weak
  reading: wik
  frequency_level: 2
  senses:
    - sense_key: lacking_power
      pos: adjective
      definitions:
        en: Having little strength or power.
        zh: 力气或力量很小的。
        vi: Có ít sức lực.
      equivalents: {zh: [虚弱, 弱], vi: [yếu]}
      examples:
        - en: Grandpa is still weak after his operation.
          zh: 爷爷做完手术后还很虚弱。
          vi: Ông vẫn còn yếu sau ca mổ.
    - sense_key: unskilled
      pos: adjective
      definitions:
        en: Not good at a certain skill or subject.
        zh: 在某项技能或科目上水平不高的。
        vi: Không giỏi một kỹ năng hay môn học nào đó.
      equivalents: {zh: [差, 薄弱], vi: [kém, yếu]}
      examples:
        - en: My reading is fine, but my listening is weak.
          zh: 我的阅读还行，听力比较差。
          vi: Em đọc thì ổn nhưng nghe còn kém.
    - sense_key: diluted
      pos: adjective
      definitions:
        en: Of a drink, having a lot of water and little flavor.
        zh: 指饮料水多、味道不浓。
        vi: Nói về đồ uống nhiều nước, ít vị.
      equivalents: {zh: [淡], vi: [loãng, nhạt]}
      examples:
        - en: In the evening I only drink weak tea.
          zh: 晚上我只喝淡茶。
          vi: Buổi tối tôi chỉ uống trà loãng.
  relations:
    collocation: [weak point]
    antonym: [strong]
    related: [tired]
- headword: fat
  reading: fæt
  frequency_level: 2
  senses:
    - sense_key: overweight
      pos: adjective
      definitions:
        en: Having too much flesh on the body; it is rude to say this of a person.
        zh: 身上肉过多的；用来说人不礼貌。
        vi: Có thân hình nhiều mỡ; nói về người thì bị coi là bất lịch sự.
      equivalents: {zh: [胖, 肥], vi: [béo, mập]}
      examples:
        - en: A fat cat was asleep on the counter.
          zh: 一只胖猫在柜台上睡觉。
          vi: Một con mèo béo đang ngủ trên quầy.
    - sense_key: substance
      pos: noun
      definitions:
        en: The oily substance under the skin and in some foods.
        zh: 皮肤下面和某些食物里的油性物质。
        vi: Chất nhờn có dưới da và trong một số thực phẩm.
      equivalents: {zh: [脂肪, 肥肉], vi: [mỡ, chất béo]}
      examples:
        - en: Could you trim the fat off the pork for me?
          zh: 能帮我把这块猪肉上的肥肉去掉吗？
          vi: Chị lọc bớt mỡ miếng thịt lợn này giúp em nhé?
  relations:
    collocation: [get fat]
    antonym: [thin]
    related: [heavy, oil]
- headword: thin
  reading: θɪn
  frequency_level: 2
  senses:
    - sense_key: slim
      pos: adjective
      definitions:
        en: Having little flesh on the body.
        zh: 身上肉很少的。
        vi: Có thân hình ít thịt, ít mỡ.
      equivalents: {zh: [瘦], vi: [gầy]}
      examples:
        - en: Every time I visit, Grandma says I'm too thin.
          zh: 每次去看奶奶，她都说我太瘦了。
          vi: Lần nào tôi về thăm, bà cũng bảo tôi gầy quá.
    - sense_key: not_thick
      pos: adjective
      definitions:
        en: Measuring very little from one side to the other.
        zh: 两面之间距离很小或不粗的。
        vi: Có bề dày hoặc bề ngang rất nhỏ.
      equivalents: {zh: [薄, 细], vi: [mỏng, mảnh]}
      examples:
        - en: The walls are so thin that I can hear the neighbors snore.
          zh: 墙太薄了，连邻居打呼噜都听得见。
          vi: Tường mỏng đến nỗi tôi nghe được cả tiếng hàng xóm ngáy.
  relations:
    collocation: [thin layer]
    antonym: [fat]
    related: [light]
- headword: exercise
  reading: ˈɛksɚˌsaɪz
  frequency_level: 2
  senses:
    - sense_key: physical_activity
      pos: noun
      definitions:
        en: Physical activity that keeps your body strong and healthy.
        zh: 为了使身体强健而进行的活动。
        vi: Hoạt động thể chất giúp cơ thể khỏe mạnh.
      equivalents: {zh: [运动, 锻炼], vi: [thể dục, sự vận động]}
      examples:
        - en: Climbing the stairs is good exercise.
          zh: 爬楼梯是很好的运动。
          vi: Leo cầu thang là một cách tập thể dục tốt.
    - sense_key: work_out
      pos: verb
      definitions:
        en: To move your body in order to stay fit.
        zh: 活动身体以保持健康。
        vi: Vận động cơ thể để giữ sức khỏe.
      equivalents: {zh: [锻炼, 做运动], vi: [tập thể dục]}
      examples:
        - en: Older people exercise by the lake at sunrise.
          zh: 日出时，老人们在湖边锻炼。
          vi: Các cụ tập thể dục bên hồ lúc bình minh.
    - sense_key: practice_task
      pos: noun
      definitions:
        en: A set of questions for practicing what you have learned.
        zh: 用来巩固所学内容的一组题目。
        vi: Nhóm câu hỏi để luyện lại điều đã học.
      equivalents: {zh: [练习, 习题], vi: [bài tập]}
      examples:
        - en: Work with a partner on the next exercise.
          zh: 下一个练习请两人一组来做。
          vi: Bài tập tiếp theo các em làm theo cặp nhé.
  relations:
    collocation: [regular exercise]
    related: [sport, health, practice]
- headword: accident
  reading: ˈæksədənt
  frequency_level: 2
  senses:
    - sense_key: harmful_event
      pos: noun
      definitions:
        en: A sudden, unplanned event that causes injury or damage.
        zh: 突然发生并造成伤害或损失的事。
        vi: Việc bất ngờ xảy ra, gây thương tích hoặc thiệt hại.
      equivalents: {zh: [事故, 意外], vi: [tai nạn]}
      examples:
        - en: His helmet saved his life in the accident.
          zh: 在那次事故中，头盔救了他一命。
          vi: Chiếc mũ bảo hiểm đã cứu mạng anh ấy trong vụ tai nạn.
    - sense_key: unintended_event
      pos: noun
      definitions:
        en: Something that happens without anyone meaning it to.
        zh: 不是有意造成的事。
        vi: Việc xảy ra mà không ai cố ý.
      equivalents: {zh: [意外, 偶然], vi: [sự vô tình, sự tình cờ]}
      examples:
        - en: I deleted your photo by accident.
          zh: 我不小心把你的照片删了。
          vi: Mình vô tình xóa mất ảnh của bạn rồi.
  relations:
    collocation: [car accident]
    related: [hurt, dangerous]
- headword: voice
  reading: vɔɪs
  frequency_level: 2
  senses:
    - sense_key: speech_sound
      pos: noun
      definitions:
        en: The sound that a person makes when speaking or singing.
        zh: 人说话或唱歌时发出的声响。
        vi: Âm thanh một người phát ra khi nói hoặc hát.
      equivalents: {zh: [声音, 嗓音], vi: [giọng, giọng nói]}
      examples:
        - en: I didn't recognize your voice on the phone.
          zh: 我在电话里没听出你的声音。
          vi: Qua điện thoại mình không nhận ra giọng bạn.
  relations:
    collocation: [in a low voice]
    related: [speak, sing, loud]
- headword: dangerous
  reading: ˈdeɪndʒɚəs
  frequency_level: 2
  senses:
    - sense_key: harmful
      pos: adjective
      definitions:
        en: Likely to hurt or kill someone.
        zh: 很可能使人受伤或丧命的。
        vi: Dễ gây thương tích hoặc chết người.
      equivalents: {zh: [危险], vi: [nguy hiểm]}
      examples:
        - en: The red flag means it's dangerous to swim.
          zh: 红旗表示下水游泳很危险。
          vi: Cờ đỏ nghĩa là xuống bơi sẽ nguy hiểm.
  relations:
    collocation: [dangerous driving]
    antonym: [safe]
    related: [accident]
- headword: safe
  reading: seɪf
  frequency_level: 2
  senses:
    - sense_key: without_danger
      pos: adjective
      definitions:
        en: Not in danger, or not likely to cause harm.
        zh: 没有危险或不会造成伤害的。
        vi: Không gặp nguy hiểm hoặc không gây hại.
      equivalents: {zh: [安全, 平安], vi: [an toàn]}
      examples:
        - en: I feel safe in this neighborhood, even after dark.
          zh: 在这个小区，就算天黑了我也觉得很安全。
          vi: Ở khu này, kể cả lúc trời tối tôi vẫn thấy an toàn.
    - sense_key: strongbox
      pos: noun
      definitions:
        en: A strong metal box with a lock, for money and valuable things.
        zh: 存放钱和贵重物品的带锁的坚固金属箱。
        vi: Tủ kim loại chắc chắn có khóa, để cất tiền và đồ quý.
      equivalents: {zh: [保险箱], vi: [két sắt]}
      examples:
        - en: Our passports are locked in the hotel safe.
          zh: 我们的护照锁在酒店的保险箱里。
          vi: Hộ chiếu của chúng tôi được cất trong két sắt khách sạn.
  relations:
    collocation: [safe and sound]
    antonym: [dangerous]
    related: [careful]
- headword: careful
  reading: ˈkɛrfəl
  frequency_level: 2
  senses:
    - sense_key: cautious
      pos: adjective
      definitions:
        en: Paying attention so that nothing bad happens.
        zh: 注意防止出危险或出问题的。
        vi: Có ý đề phòng để không xảy ra chuyện xấu.
      equivalents: {zh: [小心, 谨慎], vi: [cẩn thận]}
      examples:
        - en: Don't worry, my brother is a careful driver.
          zh: 放心吧，我哥哥开车很小心。
          vi: Đừng lo, anh tôi lái xe cẩn thận lắm.
    - sense_key: thorough
      pos: adjective
      definitions:
        en: Done with attention to every detail.
        zh: 做得认真，不放过细节的。
        vi: Được làm với sự chú ý đến từng chi tiết.
      equivalents: {zh: [仔细, 周密], vi: [kỹ, kỹ lưỡng]}
      examples:
        - en: After careful thought, she turned down the offer.
          zh: 经过仔细考虑，她拒绝了这个提议。
          vi: Sau khi suy nghĩ kỹ, cô ấy từ chối lời đề nghị.
  relations:
    collocation: [be careful]
    related: [carefully, care, safe]
- headword: smoke
  reading: smoʊk
  frequency_level: 2
  senses:
    - sense_key: use_tobacco
      pos: verb
      definitions:
        en: To breathe in through a burning cigarette or pipe.
        zh: 吸点燃的香烟或烟斗。
        vi: Hít khói từ điếu thuốc hay tẩu đang cháy.
      equivalents: {zh: [抽烟, 吸烟], vi: [hút thuốc]}
      examples:
        - en: Please don't smoke near the baby.
          zh: 请不要在宝宝旁边抽烟。
          vi: Xin đừng hút thuốc gần em bé.
    - sense_key: fumes
      pos: noun
      definitions:
        en: The gray or black cloud that rises from something burning.
        zh: 东西燃烧时冒出的灰色或黑色气体。
        vi: Làn khí xám hoặc đen bốc lên từ vật đang cháy.
      equivalents: {zh: [烟], vi: [khói]}
      examples:
        - en: Why is there smoke coming from the kitchen?
          zh: 厨房里怎么在冒烟？
          vi: Sao có khói bay ra từ bếp thế?
  relations:
    collocation: [quit smoking]
    related: [fire, cough]
- headword: care
  reading: kɛr
  frequency_level: 2
  senses:
    - sense_key: feel_concern
      pos: verb
      definitions:
        en: To feel that someone or something is important to you.
        zh: 把某人或某事放在心上。
        vi: Coi một người hay một việc là quan trọng với mình.
      equivalents: {zh: [在乎, 关心], vi: [quan tâm, bận tâm]}
      examples:
        - en: She doesn't care what other people think.
          zh: 她不在乎别人怎么想。
          vi: Cô ấy chẳng bận tâm người khác nghĩ gì.
    - sense_key: looking_after
      pos: noun
      definitions:
        en: The work of keeping someone healthy, safe and comfortable.
        zh: 为使别人健康、安全、舒适而做的事。
        vi: Việc lo cho ai đó được khỏe mạnh, an toàn và thoải mái.
      equivalents: {zh: [照顾, 护理], vi: [sự chăm sóc]}
      examples:
        - en: My father received excellent care at that clinic.
          zh: 我父亲在那家诊所得到了很好的照顾。
          vi: Bố tôi được chăm sóc rất chu đáo ở phòng khám đó.
    - sense_key: caution
      pos: noun
      definitions:
        en: Attention that you give to avoid damage or mistakes.
        zh: 为避免损坏或出错而加以的注意。
        vi: Sự chú ý để tránh hư hỏng hay sai sót.
      equivalents: {zh: [小心], vi: [sự cẩn thận]}
      examples:
        - en: There's glass in this box, so handle it with care.
          zh: 箱子里有玻璃，请小心轻放。
          vi: Trong thùng có đồ thủy tinh, xin nhẹ tay.
  relations:
    collocation: [take care]
    related: [careful, look after, mind]
- headword: dead
  reading: dɛd
  frequency_level: 2
  senses:
    - sense_key: not_alive
      pos: adjective
      definitions:
        en: No longer living.
        zh: 已经失去生命的。
        vi: Không còn sống nữa.
      equivalents: {zh: [死, 死亡], vi: [chết]}
      examples:
        - en: When we got back, all our plants were dead.
          zh: 我们回来的时候，花草全都死了。
          vi: Lúc chúng tôi về thì cây cối đã chết hết.
    - sense_key: without_power
      pos: adjective
      definitions:
        en: Not working because there is no power left.
        zh: 因电量耗尽而不能工作的。
        vi: Không hoạt động vì đã cạn điện.
      equivalents: {zh: [没电], vi: [hết pin, hết điện]}
      examples:
        - en: My laptop is dead, and I forgot the charger.
          zh: 我的笔记本电脑没电了，充电器又忘了带。
          vi: Máy tính của tôi hết pin mà tôi lại quên mang sạc.
  relations:
    collocation: [dead end]
    related: [die, life]
- headword: smell
  reading: smɛl
  frequency_level: 2
  senses:
    - sense_key: have_odor
      pos: verb
      definitions:
        en: To give off something that the nose notices.
        zh: 散发出某种气味。
        vi: Tỏa ra thứ mà mũi nhận biết được.
      equivalents: {zh: [闻起来], vi: [có mùi]}
      examples:
        - en: Your hair smells like coconut.
          zh: 你的头发闻起来有椰子味儿。
          vi: Tóc em có mùi dừa.
    - sense_key: detect_odor
      pos: verb
      definitions:
        en: To notice or check something with your nose.
        zh: 用鼻子感觉或辨别气味。
        vi: Dùng mũi để nhận biết một thứ.
      equivalents: {zh: [闻, 闻到], vi: [ngửi, ngửi thấy]}
      examples:
        - en: Do you smell something burning?
          zh: 你闻到什么东西烧焦了吗？
          vi: Anh có ngửi thấy mùi gì khét không?
    - sense_key: odor
      pos: noun
      definitions:
        en: The quality of a thing that you notice with your nose.
        zh: 鼻子能感觉到的东西的特性。
        vi: Hơi tỏa ra từ một vật mà mũi cảm nhận được.
      equivalents: {zh: [气味, 味儿], vi: [mùi]}
      examples:
        - en: I love the smell of new books.
          zh: 我喜欢新书的气味。
          vi: Tôi rất thích mùi sách mới.
  relations:
    collocation: [smell good]
    related: [nose, taste]
- headword: body temperature
  reading: ˈbɑdi ˌtɛmprətʃɚ
  frequency_level: 4
  senses:
    - sense_key: internal_heat
      pos: phrase
      definitions:
        en: How warm the inside of a person's body is.
        zh: 人身体内部的冷热程度。
        vi: Mức nóng lạnh bên trong cơ thể người.
      equivalents: {zh: [体温], vi: [thân nhiệt]}
      examples:
        - en: Your body temperature drops a little while you sleep.
          zh: 人睡觉的时候体温会略微下降。
          vi: Thân nhiệt giảm đi một chút khi ta ngủ.
  relations:
    related: [body, temperature]
- headword: from head to toe
  reading: frəm hɛd tə ˈtoʊ
  frequency_level: 4
  senses:
    - sense_key: whole_body
      pos: phrase
      definitions:
        en: Over every part of the body.
        zh: 遍及全身上下。
        vi: Khắp cả người, không chừa chỗ nào.
      equivalents: {zh: [从头到脚], vi: [từ đầu đến chân]}
      examples:
        - en: The players were covered in mud from head to toe.
          zh: 球员们从头到脚都是泥。
          vi: Các cầu thủ lấm bùn từ đầu đến chân.
  relations:
    related: [head, foot]
- headword: head injury
  reading: ˈhɛd ˌɪndʒɚi
  frequency_level: 4
  senses:
    - sense_key: damage_to_head
      pos: phrase
      definitions:
        en: Damage to the head from a fall or a hit.
        zh: 摔倒或撞击给头部造成的损伤。
        vi: Tổn thương ở đầu do bị ngã hoặc va đập.
      equivalents: {zh: [头部受伤], vi: [chấn thương đầu]}
      examples:
        - en: Even a small head injury should be checked.
          zh: 头部受伤即使很轻也应该检查一下。
          vi: Chấn thương đầu dù nhẹ cũng nên đi kiểm tra.
  relations:
    related: [head, hurt]
- headword: head home
  reading: hɛd ˈhoʊm
  frequency_level: 4
  senses:
    - sense_key: start_going_home
      pos: phrase
      definitions:
        en: To set off for the place where you live.
        zh: 动身往自己住的地方去。
        vi: Lên đường trở lại nơi mình ở.
      equivalents: {zh: [回家], vi: [về nhà]}
      examples:
        - en: When the rain stopped, everyone headed home.
          zh: 雨一停，大家就各自回家了。
          vi: Mưa tạnh, mọi người kéo nhau về nhà.
  relations:
    related: [head, home]
- headword: hair dryer
  reading: ˈhɛr ˌdraɪɚ
  frequency_level: 4
  senses:
    - sense_key: appliance
      pos: phrase
      definitions:
        en: A small machine that blows hot air onto wet hair.
        zh: 吹出热风使头发变干的小电器。
        vi: Máy nhỏ thổi hơi nóng để làm khô tóc.
      equivalents: {zh: [吹风机], vi: [máy sấy tóc]}
      examples:
        - en: I dried my wet socks with a hair dryer.
          zh: 我用吹风机把湿袜子吹干了。
          vi: Tôi lấy máy sấy tóc hong khô đôi tất ướt.
  relations:
    related: [hair, dry]
- headword: face mask
  reading: ˈfeɪs mæsk
  frequency_level: 3
  senses:
    - sense_key: protective_cover
      pos: phrase
      definitions:
        en: A cover for the nose and mouth that keeps out dust or germs.
        zh: 遮住口鼻、阻挡灰尘或病菌的用品。
        vi: Miếng che mũi và miệng để ngăn bụi hoặc vi khuẩn.
      equivalents: {zh: [口罩], vi: [khẩu trang]}
      examples:
        - en: The road is dusty, so put on a face mask.
          zh: 路上灰尘大，戴上口罩吧。
          vi: Đường bụi lắm, đeo khẩu trang vào đi.
  relations:
    related: [face]
- headword: face to face
  reading: feɪs tə ˈfeɪs
  frequency_level: 3
  senses:
    - sense_key: in_person
      pos: phrase
      definitions:
        en: In the same place and looking at each other.
        zh: 双方在同一个地方，彼此看得见。
        vi: Ở cùng một chỗ và nhìn thấy nhau.
      equivalents: {zh: [面对面, 当面], vi: [trực tiếp, mặt đối mặt]}
      examples:
        - en: Some things are better said face to face.
          zh: 有些话还是当面说比较好。
          vi: Có những chuyện nói trực tiếp thì hơn.
  relations:
    related: [face, meet]
- headword: eye contact
  reading: ˈaɪ ˌkɑntækt
  frequency_level: 4
  senses:
    - sense_key: mutual_gaze
      pos: phrase
      definitions:
        en: The act of two people looking into each other's eyes.
        zh: 两个人互相看着对方的眼睛。
        vi: Việc hai người nhìn thẳng vào mắt nhau.
      equivalents: {zh: [眼神交流], vi: [giao tiếp bằng mắt]}
      examples:
        - en: Make eye contact with the audience when you speak.
          zh: 讲话时要和听众有眼神交流。
          vi: Khi nói, hãy giao tiếp bằng mắt với người nghe.
  relations:
    related: [eye, look]
- headword: eye drops
  reading: ˈaɪ drɑps
  frequency_level: 4
  senses:
    - sense_key: medicine
      pos: phrase
      definitions:
        en: Liquid medicine that you put into your eyes a drop at a time.
        zh: 一滴一滴地点进眼睛里的药液。
        vi: Thuốc dạng nước, dùng tra từng giọt vào mắt.
      equivalents: {zh: [眼药水], vi: [thuốc nhỏ mắt]}
      examples:
        - en: These eye drops sting a little at first.
          zh: 这种眼药水刚滴的时候有点儿刺痛。
          vi: Thuốc nhỏ mắt này lúc mới nhỏ sẽ hơi xót.
  relations:
    related: [eye, drop]
- headword: keep an eye on
  reading: kip ən ˈaɪ ɑn
  frequency_level: 3
  senses:
    - sense_key: watch_over
      pos: phrase
      definitions:
        en: To watch someone or something so that nothing goes wrong.
        zh: 注意看着某人或某物，以免出问题。
        vi: Theo dõi người hay vật để không có chuyện gì xảy ra.
      equivalents: {zh: [照看, 留意], vi: [trông, để mắt đến]}
      examples:
        - en: Keep an eye on the soup while I answer the door.
          zh: 我去开门，你照看一下锅里的汤。
          vi: Con trông nồi canh nhé, mẹ ra mở cửa.
  relations:
    related: [keep, eye]
- headword: ear infection
  reading: ˈɪr ɪnˌfɛkʃən
  frequency_level: 4
  senses:
    - sense_key: illness
      pos: phrase
      definitions:
        en: A painful illness inside the ear, caused by germs.
        zh: 病菌引起的、使耳朵里面疼痛的病。
        vi: Bệnh gây đau bên trong tai, do vi trùng gây ra.
      equivalents: {zh: [耳部感染, 耳朵发炎], vi: [viêm tai]}
      examples:
        - en: No swimming until your ear infection clears up.
          zh: 耳朵发炎没好之前不能游泳。
          vi: Khi nào khỏi viêm tai con mới được đi bơi.
  relations:
    related: [ear]
- headword: runny nose
  reading: ˌrʌni ˈnoʊz
  frequency_level: 4
  senses:
    - sense_key: symptom
      pos: phrase
      definitions:
        en: A nose that keeps producing liquid, as when you have a cold.
        zh: 鼻子里不断有液体流出，多见于感冒时。
        vi: Tình trạng mũi liên tục tiết dịch, thường gặp khi bị cảm.
      equivalents: {zh: [流鼻涕], vi: [sổ mũi]}
      examples:
        - en: It's just a runny nose, so he can still go to school.
          zh: 只是流鼻涕，他还是可以去上学。
          vi: Chỉ sổ mũi thôi nên cháu vẫn đi học được.
  relations:
    related: [nose, cold]
- headword: word of mouth
  reading: wɝd əv ˈmaʊθ
  frequency_level: 4
  senses:
    - sense_key: personal_recommendation
      pos: phrase
      definitions:
        en: The way news spreads when people simply tell each other.
        zh: 消息靠人们互相转告而传开的方式。
        vi: Cách tin tức lan đi nhờ người này kể cho người kia.
      equivalents: {zh: [口碑, 口口相传], vi: [truyền miệng]}
      examples:
        - en: The tailor gets all her customers by word of mouth.
          zh: 那位裁缝的顾客全是靠口碑来的。
          vi: Khách của chị thợ may đều đến nhờ truyền miệng.
  relations:
    related: [word, mouth]
- headword: wisdom tooth
  reading: ˈwɪzdəm tuθ
  frequency_level: 4
  senses:
    - sense_key: back_tooth
      pos: phrase
      definitions:
        en: One of the four back teeth that grow last, usually in adults.
        zh: 口腔最里面、通常成年后才长出的牙。
        vi: Một trong bốn chiếc răng trong cùng, thường mọc khi đã trưởng thành.
      equivalents: {zh: [智齿], vi: [răng khôn]}
      examples:
        - en: My cheek is swollen because I had a wisdom tooth pulled.
          zh: 我拔了一颗智齿，脸都肿了。
          vi: Má tôi sưng vì mới nhổ răng khôn.
  relations:
    related: [tooth, dentist]
- headword: stiff neck
  reading: stɪf ˈnɛk
  frequency_level: 4
  senses:
    - sense_key: symptom
      pos: phrase
      definitions:
        en: A neck that hurts and is hard to turn.
        zh: 脖子疼痛、难以转动的状况。
        vi: Tình trạng cổ bị đau và khó xoay.
      equivalents: {zh: [落枕, 脖子僵硬], vi: [cứng cổ, vẹo cổ]}
      examples:
        - en: That high pillow gave me a stiff neck.
          zh: 那个枕头太高，害我落枕了。
          vi: Cái gối cao đó làm tôi bị vẹo cổ.
  relations:
    related: [neck]
- headword: shoulder pain
  reading: ˈʃoʊldɚ peɪn
  frequency_level: 4
  senses:
    - sense_key: symptom
      pos: phrase
      definitions:
        en: An ache where the arm joins the body.
        zh: 胳膊和躯干相连处的疼痛。
        vi: Cảm giác nhức ở chỗ cánh tay nối với thân.
      equivalents: {zh: [肩膀疼], vi: [đau vai]}
      examples:
        - en: A heavy backpack can cause shoulder pain.
          zh: 背包太重会导致肩膀疼。
          vi: Ba lô nặng có thể gây đau vai.
  relations:
    related: [shoulder, pain]
- headword: broken arm
  reading: ˌbroʊkən ˈɑrm
  frequency_level: 4
  senses:
    - sense_key: fracture
      pos: phrase
      definitions:
        en: An arm in which a bone has cracked or snapped.
        zh: 胳膊里的骨头裂开或断了的伤。
        vi: Chấn thương khiến xương cánh tay bị nứt hoặc lìa.
      equivalents: {zh: [手臂骨折], vi: [gãy tay]}
      examples:
        - en: It's hard to get dressed with a broken arm.
          zh: 手臂骨折了，穿衣服很费劲。
          vi: Bị gãy tay nên mặc quần áo rất khó.
  relations:
    related: [break, arm]
- headword: shake hands
  reading: ʃeɪk ˈhændz
  frequency_level: 3
  senses:
    - sense_key: greeting_gesture
      pos: phrase
      definitions:
        en: To take someone's hand and move it up and down, as a greeting or to show agreement.
        zh: 互相伸手相握，表示问候或达成一致。
        vi: Nắm và lắc nhẹ tay nhau để chào hoặc tỏ ý đồng thuận.
      equivalents: {zh: [握手], vi: [bắt tay]}
      examples:
        - en: The two captains shake hands before every game.
          zh: 每场比赛前，两位队长都会握手。
          vi: Hai đội trưởng bắt tay nhau trước mỗi trận đấu.
  relations:
    related: [hand, meet]
- headword: hold hands
  reading: hoʊld ˈhændz
  frequency_level: 3
  senses:
    - sense_key: join_hands
      pos: phrase
      definitions:
        en: To keep your hand in another person's hand.
        zh: 两个人的手一直拉在一起。
        vi: Giữ tay mình trong tay người khác.
      equivalents: {zh: [牵手, 手拉手], vi: [nắm tay]}
      examples:
        - en: After fifty years, my grandparents still hold hands.
          zh: 五十年过去了，爷爷奶奶还是会牵手。
          vi: Đã năm mươi năm mà ông bà tôi vẫn nắm tay nhau.
  relations:
    related: [hold, hand]
- headword: by hand
  reading: baɪ ˈhænd
  frequency_level: 3
  senses:
    - sense_key: manually
      pos: phrase
      definitions:
        en: Done by a person and not by a machine.
        zh: 由人亲手做，不用机器。
        vi: Do người tự làm, không dùng máy.
      equivalents: {zh: [用手, 手工], vi: [bằng tay, thủ công]}
      examples:
        - en: Silk should be washed by hand.
          zh: 丝绸应该用手洗。
          vi: Đồ lụa nên giặt bằng tay.
  relations:
    related: [by, hand]
- headword: ring finger
  reading: ˈrɪŋ ˌfɪŋɡɚ
  frequency_level: 4
  senses:
    - sense_key: fourth_finger
      pos: phrase
      definitions:
        en: The finger next to the smallest one, where a wedding ring is worn.
        zh: 紧挨着小指、通常戴结婚戒指的手指。
        vi: Ngón tay cạnh ngón út, thường dùng để đeo nhẫn cưới.
      equivalents: {zh: [无名指], vi: [ngón áp út]}
      examples:
        - en: He secretly measured her ring finger with a thread.
          zh: 他偷偷用一根线量了她的无名指。
          vi: Anh ấy lén lấy sợi chỉ đo ngón áp út của cô.
  relations:
    related: [finger]
- headword: leg cramp
  reading: ˈlɛɡ kræmp
  frequency_level: 4
  senses:
    - sense_key: muscle_spasm
      pos: phrase
      definitions:
        en: A sudden pain when a muscle in the leg becomes tight.
        zh: 腿部肌肉突然收紧引起的疼痛。
        vi: Cơn đau do cơ ở chân đột ngột co cứng.
      equivalents: {zh: [腿抽筋], vi: [chuột rút ở chân]}
      examples:
        - en: A leg cramp forced her to stop near the finish line.
          zh: 快到终点时她腿抽筋，只好停了下来。
          vi: Gần đến đích thì cô ấy phải dừng vì bị chuột rút ở chân.
  relations:
    related: [leg, pain]
- headword: knee surgery
  reading: ˈni ˌsɝdʒɚi
  frequency_level: 4
  senses:
    - sense_key: operation
      pos: phrase
      definitions:
        en: An operation to repair a damaged knee.
        zh: 为修复受损的膝关节而做的手术。
        vi: Ca mổ để chữa khớp gối bị tổn thương.
      equivalents: {zh: [膝盖手术], vi: [phẫu thuật đầu gối]}
      examples:
        - en: Our goalkeeper is recovering from knee surgery.
          zh: 我们的守门员做了膝盖手术，正在恢复。
          vi: Thủ môn đội tôi đang hồi phục sau phẫu thuật đầu gối.
  relations:
    related: [knee, hospital]
- headword: on foot
  reading: ɑn ˈfʊt
  frequency_level: 3
  senses:
    - sense_key: by_walking
      pos: phrase
      definitions:
        en: By walking, without using a vehicle.
        zh: 靠两条腿走，不用交通工具。
        vi: Bằng đôi chân, không dùng xe cộ.
      equivalents: {zh: [步行], vi: [đi bộ]}
      examples:
        - en: The waterfall can only be reached on foot.
          zh: 那个瀑布只能步行到达。
          vi: Muốn đến thác thì chỉ có cách đi bộ.
  relations:
    related: [foot, walk]
- headword: upset stomach
  reading: ˌʌpsɛt ˈstʌmək
  frequency_level: 4
  senses:
    - sense_key: symptom
      pos: phrase
      definitions:
        en: A mild sickness in the stomach, often from something you ate.
        zh: 多因吃的东西不合适而引起的轻微肠胃问题。
        vi: Tình trạng khó chịu nhẹ ở bụng, thường do đồ ăn.
      equivalents: {zh: [肠胃不适, 肚子不舒服], vi: [đau bụng, rối loạn tiêu hóa]}
      examples:
        - en: Do you have anything for an upset stomach?
          zh: 你们有治肠胃不适的药吗？
          vi: Chị có thuốc gì chữa đau bụng không?
  relations:
    related: [stomach, sick]
- headword: heart attack
  reading: ˈhɑrt əˌtæk
  frequency_level: 4
  senses:
    - sense_key: medical_emergency
      pos: phrase
      definitions:
        en: A sudden, serious illness in which blood cannot reach part of the heart.
        zh: 心脏局部突然得不到血液供应的危重疾病。
        vi: Bệnh cấp tính nguy hiểm khi máu không đến nuôi được một phần của tim.
      equivalents: {zh: [心脏病发作, 心肌梗死], vi: [cơn đau tim, nhồi máu cơ tim]}
      examples:
        - en: Chest pain can be a sign of a heart attack.
          zh: 胸痛可能是心脏病发作的征兆。
          vi: Đau ngực có thể là dấu hiệu của nhồi máu cơ tim.
  relations:
    related: [heart]
- headword: blood pressure
  reading: ˈblʌd ˌprɛʃɚ
  frequency_level: 3
  senses:
    - sense_key: measurement
      pos: phrase
      definitions:
        en: The force of the blood as it moves through the body.
        zh: 血液流动时对血管壁产生的压力。
        vi: Lực mà máu tác động lên thành mạch khi lưu thông.
      equivalents: {zh: [血压], vi: [huyết áp]}
      examples:
        - en: Roll up your sleeve so I can take your blood pressure.
          zh: 把袖子卷起来，我给您量血压。
          vi: Bác xắn tay áo lên để cháu đo huyết áp.
  relations:
    related: [blood]
- headword: dry skin
  reading: draɪ ˈskɪn
  frequency_level: 4
  senses:
    - sense_key: skin_condition
      pos: phrase
      definitions:
        en: Skin that feels rough because it lacks water or oil.
        zh: 因缺少水分或油脂而粗糙的皮肤。
        vi: Làn da thô ráp vì thiếu nước hoặc thiếu dầu.
      equivalents: {zh: [皮肤干燥, 干性皮肤], vi: [da khô]}
      examples:
        - en: Which of these creams is best for dry skin?
          zh: 这些面霜里哪种最适合干性皮肤？
          vi: Trong mấy loại kem này, loại nào hợp với da khô nhất?
  relations:
    related: [dry, skin]
- headword: sick leave
  reading: ˈsɪk liv
  frequency_level: 4
  senses:
    - sense_key: absence
      pos: phrase
      definitions:
        en: Time that you are allowed to be away from work because of illness.
        zh: 因生病而获准不上班的时间。
        vi: Thời gian được phép không đi làm vì bị bệnh.
      equivalents: {zh: [病假], vi: [nghỉ ốm]}
      examples:
        - en: We get ten days of paid sick leave a year.
          zh: 我们每年有十天带薪病假。
          vi: Mỗi năm chúng tôi được nghỉ ốm mười ngày có lương.
  relations:
    related: [sick, leave]
- headword: seriously ill
  reading: ˌsɪriəsli ˈɪl
  frequency_level: 4
  senses:
    - sense_key: very_sick
      pos: phrase
      definitions:
        en: So sick that your life may be in danger.
        zh: 病得很厉害，可能有生命危险。
        vi: Mắc bệnh đến mức có thể nguy hiểm tới tính mạng.
      equivalents: {zh: [病重], vi: [ốm nặng, bệnh nặng]}
      examples:
        - en: Wild mushrooms can make you seriously ill.
          zh: 吃野蘑菇可能让人病得很重。
          vi: Ăn nấm dại có thể khiến bạn ốm nặng.
  relations:
    related: [ill]
- headword: high fever
  reading: haɪ ˈfivɚ
  frequency_level: 4
  senses:
    - sense_key: symptom
      pos: phrase
      definitions:
        en: A body temperature far above normal.
        zh: 体温远远高于正常水平的状况。
        vi: Tình trạng thân nhiệt vượt xa mức bình thường.
      equivalents: {zh: [高烧], vi: [sốt cao]}
      examples:
        - en: Dengue usually starts with a high fever.
          zh: 登革热初期通常会发高烧。
          vi: Sốt xuất huyết thường bắt đầu bằng sốt cao.
  relations:
    related: [high, fever]
- headword: cough medicine
  reading: ˈkɔf ˌmɛdəsən
  frequency_level: 4
  senses:
    - sense_key: remedy
      pos: phrase
      definitions:
        en: Medicine, often a sweet liquid, that helps you cough less.
        zh: 用来减轻咳嗽的药，多为甜味药水。
        vi: Thuốc giúp bớt ho, thường ở dạng xi rô.
      equivalents: {zh: [止咳药], vi: [thuốc ho]}
      examples:
        - en: Is this cough medicine safe for a three-year-old?
          zh: 三岁的孩子能吃这种止咳药吗？
          vi: Thuốc ho này có dùng được cho trẻ ba tuổi không?
  relations:
    related: [cough, medicine]
- headword: have a headache
  reading: hæv ə ˈhɛdˌeɪk
  frequency_level: 3
  senses:
    - sense_key: feel_head_pain
      pos: phrase
      definitions:
        en: To be suffering from a pain in the head.
        zh: 正感到头部疼痛。
        vi: Đang thấy nhức ở trong đầu.
      equivalents: {zh: [头疼], vi: [bị đau đầu]}
      examples:
        - en: Turn the music down, please, I have a headache.
          zh: 请把音乐关小一点儿，我头疼。
          vi: Vặn nhỏ nhạc giúp chị với, chị đang bị đau đầu.
  relations:
    related: [have, headache]
- headword: get hurt
  reading: ɡɛt ˈhɝt
  frequency_level: 3
  senses:
    - sense_key: be_injured
      pos: phrase
      definitions:
        en: To suffer an injury.
        zh: 身体受到损伤。
        vi: Bị tổn hại ở cơ thể.
      equivalents: {zh: [受伤], vi: [bị thương]}
      examples:
        - en: Stop throwing rocks before someone gets hurt.
          zh: 别扔石头了，不然会有人受伤的。
          vi: Đừng ném đá nữa, kẻo có người bị thương đấy.
  relations:
    related: [get, hurt]
- headword: take medicine
  reading: teɪk ˈmɛdəsən
  frequency_level: 3
  senses:
    - sense_key: swallow_drug
      pos: phrase
      definitions:
        en: To swallow pills or a liquid to treat an illness.
        zh: 为治病而服下药片或药水。
        vi: Dùng thuốc qua đường miệng để chữa bệnh.
      equivalents: {zh: [吃药], vi: [uống thuốc]}
      examples:
        - en: Our son hides under the bed when it's time to take medicine.
          zh: 一到吃药的时候，儿子就躲到床底下。
          vi: Cứ đến giờ uống thuốc là con trai tôi trốn xuống gầm giường.
  relations:
    related: [take, medicine]
- headword: see a doctor
  reading: si ə ˈdɑktɚ
  frequency_level: 3
  senses:
    - sense_key: consult
      pos: phrase
      definitions:
        en: To visit a doctor about a health problem.
        zh: 因身体有问题去找医生诊治。
        vi: Đến gặp bác sĩ vì có vấn đề về sức khỏe.
      equivalents: {zh: [看医生, 看病], vi: [đi khám, khám bác sĩ]}
      examples:
        - en: If the rash spreads, see a doctor.
          zh: 如果疹子扩散，就去看医生。
          vi: Nếu vết ban lan rộng thì phải đi khám nhé.
  relations:
    related: [see, doctor]
- headword: school nurse
  reading: skul ˈnɝs
  frequency_level: 4
  senses:
    - sense_key: school_medical_worker
      pos: phrase
      definitions:
        en: A nurse who looks after the students at a school.
        zh: 在学校里负责学生健康的医护人员。
        vi: Người chăm lo sức khỏe cho học sinh trong trường.
      equivalents: {zh: [校医, 学校护士], vi: [y tá trường học]}
      examples:
        - en: The school nurse put a bandage on my elbow.
          zh: 校医给我的胳膊肘缠上了绷带。
          vi: Cô y tá của trường đã băng khuỷu tay cho em.
  relations:
    related: [school, nurse]
- headword: go to the dentist
  reading: ɡoʊ tə ðə ˈdɛntɪst
  frequency_level: 4
  senses:
    - sense_key: dental_visit
      pos: phrase
      definitions:
        en: To make a visit to have your teeth checked or treated.
        zh: 到诊所检查或治疗牙齿。
        vi: Đến phòng khám để kiểm tra hoặc chữa răng.
      equivalents: {zh: [看牙医], vi: [đi khám răng]}
      examples:
        - en: When did you last go to the dentist?
          zh: 你上次看牙医是什么时候？
          vi: Lần gần nhất anh đi khám răng là khi nào?
  relations:
    related: [go, dentist]
- headword: in the hospital
  reading: ɪn ðə ˈhɑspɪtəl
  frequency_level: 3
  senses:
    - sense_key: hospitalized
      pos: phrase
      definitions:
        en: Staying at a hospital as a patient.
        zh: 作为病人留在医院接受治疗。
        vi: Ở lại bệnh viện để điều trị.
      equivalents: {zh: [住院], vi: [nằm viện]}
      examples:
        - en: Thanks for visiting me while I was in the hospital.
          zh: 谢谢你在我住院的时候来看我。
          vi: Cảm ơn bạn đã đến thăm lúc mình nằm viện.
  relations:
    related: [hospital]
- headword: health insurance
  reading: ˈhɛlθ ɪnˌʃʊrəns
  frequency_level: 3
  senses:
    - sense_key: medical_coverage
      pos: phrase
      definitions:
        en: A plan that you pay into regularly and that pays your medical bills.
        zh: 定期缴费、看病时可以报销费用的保障。
        vi: Hình thức đóng tiền định kỳ để được chi trả khi khám chữa bệnh.
      equivalents: {zh: [医疗保险], vi: [bảo hiểm y tế]}
      examples:
        - en: Does my health insurance cover X-rays?
          zh: 我的医疗保险能报销拍片的费用吗？
          vi: Bảo hiểm y tế của tôi có chi trả tiền chụp X-quang không?
  relations:
    related: [health]
- headword: stay healthy
  reading: steɪ ˈhɛlθi
  frequency_level: 3
  senses:
    - sense_key: keep_well
      pos: phrase
      definitions:
        en: To keep your body in good condition and avoid illness.
        zh: 使身体一直处于良好状态，不生病。
        vi: Duy trì thể trạng tốt và tránh bệnh tật.
      equivalents: {zh: [保持健康], vi: [giữ sức khỏe]}
      examples:
        - en: My aunt does tai chi to stay healthy.
          zh: 我姑姑靠打太极拳保持健康。
          vi: Cô tôi tập thái cực quyền để giữ sức khỏe.
  relations:
    related: [stay, healthy]
- headword: get tired
  reading: ɡɛt ˈtaɪɚd
  frequency_level: 3
  senses:
    - sense_key: become_tired
      pos: phrase
      definitions:
        en: To start to lose energy and need a rest.
        zh: 开始没有力气，需要休息。
        vi: Bắt đầu xuống sức và cần nghỉ.
      equivalents: {zh: [累了], vi: [thấy mệt]}
      examples:
        - en: We can switch drivers when you get tired.
          zh: 你累了我们就换人开。
          vi: Khi nào anh thấy mệt thì mình đổi lái.
  relations:
    related: [get, tired]
- headword: strong wind
  reading: strɔŋ ˈwɪnd
  frequency_level: 3
  senses:
    - sense_key: forceful_wind
      pos: phrase
      definitions:
        en: Wind that blows with a lot of force.
        zh: 刮得很猛的风。
        vi: Gió thổi với sức rất lớn.
      equivalents: {zh: [大风, 强风], vi: [gió mạnh, gió to]}
      examples:
        - en: A strong wind knocked over all the bikes.
          zh: 一阵大风把自行车全刮倒了。
          vi: Một cơn gió mạnh xô đổ hết dãy xe đạp.
  relations:
    related: [strong, wind]
- headword: weak point
  reading: ˈwik pɔɪnt
  frequency_level: 4
  senses:
    - sense_key: weakness
      pos: phrase
      definitions:
        en: The part of a person or a thing that is least good.
        zh: 人或事物最不足的地方。
        vi: Mặt còn kém nhất của một người hay một vật.
      equivalents: {zh: [弱点, 短板], vi: [điểm yếu]}
      examples:
        - en: The camera is this phone's only weak point.
          zh: 摄像头是这款手机唯一的短板。
          vi: Camera là điểm yếu duy nhất của chiếc điện thoại này.
  relations:
    related: [weak, point]
- headword: get fat
  reading: ɡɛt ˈfæt
  frequency_level: 4
  senses:
    - sense_key: gain_weight
      pos: phrase
      definitions:
        en: (Informal) To become too heavy.
        zh: （口语）体重增加得过多。
        vi: (Khẩu ngữ) Tăng cân quá mức.
      equivalents: {zh: [变胖, 发胖], vi: [béo lên, mập lên]}
      examples:
        - en: The dog will get fat if you keep giving him treats.
          zh: 你老给狗吃零食，它会变胖的。
          vi: Cứ cho ăn vặt mãi thì con chó sẽ béo lên đấy.
  relations:
    related: [get, fat]
- headword: thin layer
  reading: θɪn ˈleɪɚ
  frequency_level: 4
  senses:
    - sense_key: light_covering
      pos: phrase
      definitions:
        en: A small amount of something spread over a surface.
        zh: 少量东西在表面上铺开形成的一层。
        vi: Một lượng nhỏ được phủ đều lên bề mặt.
      equivalents: {zh: [薄层, 薄薄一层], vi: [lớp mỏng]}
      examples:
        - en: Apply a thin layer of cream to the rash.
          zh: 在起疹子的地方涂上薄薄一层药膏。
          vi: Bôi một lớp kem mỏng lên chỗ phát ban.
  relations:
    related: [thin]
- headword: regular exercise
  reading: ˌrɛɡjəlɚ ˈɛksɚˌsaɪz
  frequency_level: 4
  senses:
    - sense_key: routine_activity
      pos: phrase
      definitions:
        en: Physical activity that you do often, as a habit.
        zh: 作为习惯经常进行的身体活动。
        vi: Việc vận động cơ thể đều đặn như một thói quen.
      equivalents: {zh: [经常锻炼, 规律运动], vi: [tập thể dục đều đặn]}
      examples:
        - en: Regular exercise has improved my mood.
          zh: 经常锻炼让我的心情变好了。
          vi: Tập thể dục đều đặn giúp tâm trạng tôi tốt hơn.
  relations:
    related: [exercise]
- headword: car accident
  reading: ˈkɑr ˌæksədənt
  frequency_level: 3
  senses:
    - sense_key: crash
      pos: phrase
      definitions:
        en: An event in which a car hits something or someone.
        zh: 汽车撞到人或物的事故。
        vi: Sự cố ô tô va vào người hoặc vật khác.
      equivalents: {zh: [车祸], vi: [tai nạn ô tô]}
      examples:
        - en: A car accident is blocking two lanes.
          zh: 一起车祸堵住了两条车道。
          vi: Một vụ tai nạn ô tô đang chắn hai làn đường.
  relations:
    related: [car, accident]
- headword: in a low voice
  reading: ɪn ə loʊ ˈvɔɪs
  frequency_level: 4
  senses:
    - sense_key: quietly
      pos: phrase
      definitions:
        en: Speaking quietly so that few people can hear.
        zh: 说话声音很轻，不让很多人听见。
        vi: Nói với âm lượng thấp để ít người nghe thấy.
      equivalents: {zh: [低声, 小声], vi: [khẽ, nhỏ giọng]}
      examples:
        - en: She told me the news in a low voice.
          zh: 她低声把这个消息告诉了我。
          vi: Chị ấy khẽ báo tin cho tôi.
  relations:
    related: [low, voice]
- headword: dangerous driving
  reading: ˌdeɪndʒɚəs ˈdraɪvɪŋ
  frequency_level: 4
  senses:
    - sense_key: traffic_offense
      pos: phrase
      definitions:
        en: Driving in a way that could injure people.
        zh: 可能造成人员伤亡的开车行为。
        vi: Hành vi điều khiển xe có thể gây thương vong.
      equivalents: {zh: [危险驾驶], vi: [lái xe ẩu, lái xe nguy hiểm]}
      examples:
        - en: He lost his license for dangerous driving.
          zh: 他因危险驾驶被吊销了驾照。
          vi: Anh ta bị tước bằng vì lái xe ẩu.
  relations:
    related: [dangerous, drive]
- headword: safe and sound
  reading: seɪf ənd ˈsaʊnd
  frequency_level: 4
  senses:
    - sense_key: unharmed
      pos: phrase
      definitions:
        en: Not harmed at all after being in possible danger.
        zh: 经历可能的危险之后毫发未损。
        vi: Không hề hấn gì sau khi có thể đã gặp nguy hiểm.
      equivalents: {zh: [安然无恙, 平安无事], vi: [bình an vô sự]}
      examples:
        - en: The missing hikers were found safe and sound.
          zh: 失踪的登山者找到了，都安然无恙。
          vi: Những người leo núi mất tích đã được tìm thấy bình an vô sự.
  relations:
    related: [safe]
- headword: be careful
  reading: bi ˈkɛrfəl
  frequency_level: 3
  senses:
    - sense_key: warning
      pos: phrase
      definitions:
        en: Warns someone to watch out for danger or mistakes.
        zh: 提醒别人注意危险或避免出错。
        vi: Lời nhắc ai đó đề phòng nguy hiểm hay sai sót.
      equivalents: {zh: [小心, 当心], vi: [cẩn thận, coi chừng]}
      examples:
        - en: Be careful, the steps are slippery.
          zh: 当心，台阶很滑。
          vi: Coi chừng, bậc thang trơn lắm.
  relations:
    related: [be, careful]
- headword: quit smoking
  reading: kwɪt ˈsmoʊkɪŋ
  frequency_level: 3
  senses:
    - sense_key: stop_tobacco
      pos: phrase
      definitions:
        en: To end the habit of using cigarettes.
        zh: 改掉吸烟的习惯。
        vi: Chấm dứt thói quen hút thuốc lá.
      equivalents: {zh: [戒烟], vi: [bỏ thuốc, cai thuốc lá]}
      examples:
        - en: Dad quit smoking the day I was born.
          zh: 我出生那天，爸爸就戒烟了。
          vi: Bố bỏ thuốc đúng hôm tôi chào đời.
  relations:
    related: [smoke, give up]
- headword: dead end
  reading: dɛd ˈɛnd
  frequency_level: 4
  senses:
    - sense_key: closed_street
      pos: phrase
      definitions:
        en: A street with no way out at one end.
        zh: 一头不通的道路。
        vi: Con đường bị chặn ở một đầu, không có lối ra.
      equivalents: {zh: [死胡同], vi: [ngõ cụt, đường cụt]}
      examples:
        - en: Turn around, this alley is a dead end.
          zh: 掉头吧，这是条死胡同。
          vi: Quay lại đi, đây là ngõ cụt.
  relations:
    related: [dead, end]
- headword: smell good
  reading: smɛl ˈɡʊd
  frequency_level: 3
  senses:
    - sense_key: be_fragrant
      pos: phrase
      definitions:
        en: To have a pleasant smell.
        zh: 散发出让人喜欢的气味。
        vi: Tỏa ra mùi dễ chịu.
      equivalents: {zh: [香, 好闻], vi: [thơm]}
      examples:
        - en: Sheets dried in the sun always smell good.
          zh: 太阳晒过的床单总是很好闻。
          vi: Ga giường phơi nắng lúc nào cũng thơm.
  relations:
    related: [smell, good]
