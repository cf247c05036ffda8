- headword: make
  reading: meɪk
  frequency_level: 1
  senses:
    - sense_key: create
      pos: verb
      definitions:
        en: To produce something by working on materials.
        zh: 把材料加工成某种东西。
        vi: Tạo ra một thứ từ nguyên vật liệu.
      equivalents: {zh: [做, 制造], vi: [làm, chế tạo]}
      examples:
        - en: I'm making pancakes. Do you want some?
          zh: 我在做松饼，你要吃吗？
          vi: Mình đang làm bánh kếp, bạn ăn không?
        - en: This factory makes parts for airplanes.
          zh: 这家工厂制造飞机零件。
          vi: Nhà máy này chế tạo linh kiện máy bay.
    - sense_key: cause
      pos: verb
      definitions:
        en: To cause a feeling, state or action.
        zh: 引起某种感受、状态或动作。
        vi: Gây ra một cảm xúc, trạng thái hay hành động.
      equivalents: {zh: [使, 让], vi: [khiến, làm cho]}
      examples:
        - en: Chopping onions makes me cry.
          zh: 切洋葱会让我流眼泪。
          vi: Thái hành khiến tôi chảy nước mắt.
    - sense_key: force
      pos: verb
      definitions:
        en: To force someone to do something.
        zh: 使别人不得不做某事。
        vi: Buộc ai phải làm việc gì.
      equivalents: {zh: [逼, 迫使], vi: [bắt, ép]}
      examples:
        - en: The coach made us run ten laps.
          zh: 教练逼我们跑了十圈。
          vi: Huấn luyện viên bắt chúng tôi chạy mười vòng.
    - sense_key: perform_action
      pos: verb
      definitions:
        en: Used with a noun such as "decision" or "call" to mean doing that action.
        zh: 与表示行为的名词连用，表示进行这个行为。
        vi: Đi với danh từ chỉ hành động để nói tiến hành việc đó.
      equivalents: {zh: [做出, 进行], vi: [đưa ra, thực hiện]}
      examples:
        - en: May I make a suggestion?
          zh: 我可以提个建议吗？
          vi: Tôi xin đưa ra một gợi ý được không?
    - sense_key: earn
      pos: verb
      definitions:
        en: To get an amount of money from work.
        zh: 通过工作得到一定的收入。
        vi: Có được một khoản tiền nhờ làm việc.
      equivalents: {zh: [挣, 赚], vi: [kiếm]}
      examples:
        - en: She makes twice as much in her new job.
          zh: 她的新工作挣的是以前的两倍。
          vi: Ở chỗ làm mới cô ấy kiếm được gấp đôi.
    - sense_key: reach_in_time
      pos: verb
      definitions:
        en: To manage to arrive in time for something.
        zh: 设法及时到达。
        vi: Xoay xở để đến đúng lúc.
      equivalents: {zh: [赶上], vi: [kịp]}
      examples:
        - en: We barely made our flight.
          zh: 我们差点儿没赶上航班。
          vi: Chúng tôi suýt nữa thì không kịp chuyến bay.
  relations:
    collocation: [make a mistake, make money, make friends, make up]
    related: [do, build]
- headword: get
  reading: ɡɛt
  frequency_level: 1
  senses:
    - sense_key: receive
      pos: verb
      definitions:
        en: To come to have something that is given or sent.
        zh: 有了别人给的或寄来的东西。
        vi: Có được thứ người khác cho hay gửi.
      equivalents: {zh: [得到, 收到], vi: [nhận được, được]}
      examples:
        - en: Did you get my message?
          zh: 你收到我的消息了吗？
          vi: Bạn nhận được tin nhắn của tôi chưa?
        - en: He got a puppy for his birthday.
          zh: 他过生日得到了一只小狗。
          vi: Sinh nhật cậu bé được tặng một con cún.
    - sense_key: become
      pos: verb
      definitions:
        en: To change to a new state.
        zh: 进入新的状态。
        vi: Chuyển sang một trạng thái mới.
      equivalents: {zh: [变得], vi: [trở nên]}
      examples:
        - en: The days are getting longer.
          zh: 白天变得越来越长了。
          vi: Ngày đang dài dần ra.
    - sense_key: arrive
      pos: verb
      definitions:
        en: To reach a place.
        zh: 抵达某个地方。
        vi: Có mặt ở một nơi sau khi di chuyển.
      equivalents: {zh: [到, 到达], vi: [đến, tới]}
      examples:
        - en: How do I get to the post office?
          zh: 到邮局怎么走？
          vi: Đến bưu điện đi đường nào ạ?
    - sense_key: fetch
      pos: verb
      definitions:
        en: To go somewhere and bring something back.
        zh: 去某处把东西带过来。
        vi: Đi đến đâu đó rồi mang vật gì về.
      equivalents: {zh: [拿, 取], vi: [lấy]}
      examples:
        - en: Sit down. I'll get you a blanket.
          zh: 坐下吧，我去给你拿条毯子。
          vi: Ngồi xuống đi, tôi lấy cho bạn cái chăn.
    - sense_key: buy
      pos: verb
      definitions:
        en: To obtain something by paying.
        zh: 花钱得到东西。
        vi: Trả tiền để có thứ gì.
      equivalents: {zh: [买], vi: [mua]}
      examples:
        - en: Where did you get those earrings?
          zh: 你那对耳环在哪儿买的？
          vi: Bạn mua đôi hoa tai đó ở đâu thế?
    - sense_key: understand
      pos: verb
      definitions:
        en: In informal speech, to understand something.
        zh: 口语中指领会意思。
        vi: Trong khẩu ngữ, nắm được ý.
      equivalents: {zh: [懂, 明白], vi: [hiểu]}
      examples:
        - en: Everyone laughed, but I didn't get the joke.
          zh: 大家都笑了，可我没听懂那个笑话。
          vi: Ai cũng cười, riêng tôi không hiểu câu đùa.
    - sense_key: contract_illness
      pos: verb
      definitions:
        en: To start to have an illness or a pain.
        zh: 开始患某种病或出现某种不适。
        vi: Bắt đầu có một chứng bệnh hay cơn đau.
      equivalents: {zh: [得, 患], vi: [bị, mắc]}
      examples:
        - en: Half the class got chickenpox last spring.
          zh: 去年春天班里一半的人都得了水痘。
          vi: Mùa xuân năm ngoái, nửa lớp bị thủy đậu.
    - sense_key: possess
      pos: verb
      definitions:
        en: In "have got", to have or own something.
        zh: 用于 have got，表示拥有。
        vi: Trong cụm "have got", chỉ việc sở hữu thứ gì.
      equivalents: {zh: [有], vi: [có]}
      examples:
        - en: I've got two tickets for Saturday's game.
          zh: 我有两张星期六比赛的票。
          vi: Tớ có hai vé xem trận thứ Bảy đây.
    - sense_key: cause_to_happen
      pos: verb
      definitions:
        en: To persuade someone to act, or arrange for a job to be done.
        zh: 说动别人去做，或安排把事办好。
        vi: Thuyết phục ai làm, hoặc thu xếp cho việc được làm.
      equivalents: {zh: [让, 叫], vi: [nhờ, bảo]}
      examples:
        - en: I'll get my brother to fix the sink.
          zh: 我会叫我哥哥来修水槽。
          vi: Tôi sẽ nhờ anh trai sửa bồn rửa.
  relations:
    collocation: [get up, get married, get lost, get along]
    synonym: [receive]
    antonym: [give]
- headword: use
  reading: juz
  frequency_level: 1
  senses:
    - sense_key: employ
      pos: verb
      definitions:
        en: To do something with a tool, object or method for a purpose.
        zh: 让工具、物品或方法为某个目的服务。
        vi: Lấy công cụ, đồ vật hay phương pháp để phục vụ một mục đích.
      equivalents: {zh: [用, 使用], vi: [dùng, sử dụng]}
      examples:
        - en: Is anyone using this outlet?
          zh: 这个插座有人在用吗？
          vi: Có ai đang dùng ổ cắm này không?
        - en: He used his jacket as a pillow.
          zh: 他用外套当枕头。
          vi: Anh ấy dùng áo khoác làm gối.
    - sense_key: consume
      pos: verb
      definitions:
        en: To take an amount of something, so that less is left.
        zh: 使某种东西因为被用而减少。
        vi: Lấy đi một lượng của thứ gì, khiến nó vơi bớt.
      equivalents: {zh: [消耗, 耗], vi: [tốn, tiêu thụ]}
      examples:
        - en: This old fridge uses a lot of electricity.
          zh: 这台旧冰箱很耗电。
          vi: Cái tủ lạnh cũ này tốn điện lắm.
    - sense_key: purpose
      pos: noun
      reading: jus
      definitions:
        en: A purpose that something can serve.
        zh: 东西能起的作用。
        vi: Việc mà một vật có thể giúp làm được.
      equivalents: {zh: [用途, 用处], vi: [công dụng]}
      examples:
        - en: Bamboo has hundreds of uses.
          zh: 竹子有几百种用途。
          vi: Tre có hàng trăm công dụng.
    - sense_key: act_of_using
      pos: noun
      reading: jus
      definitions:
        en: The act of using something, or the state of being used.
        zh: 用某样东西的行为，或东西正被用着的状态。
        vi: Việc dùng một thứ, hoặc tình trạng đang được dùng.
      equivalents: {zh: [使用], vi: [việc sử dụng]}
      examples:
        - en: The use of calculators is not permitted.
          zh: 禁止使用计算器。
          vi: Không được phép sử dụng máy tính bỏ túi.
  relations:
    collocation: [use up, easy to use, use a dictionary]
    related: [useful]
- headword: find
  reading: faɪnd
  frequency_level: 1
  senses:
    - sense_key: locate
      pos: verb
      definitions:
        en: To discover where something is, by searching or by chance.
        zh: 通过寻找或偶然知道东西在哪里。
        vi: Biết được vật ở đâu, do đi kiếm hay tình cờ.
      equivalents: {zh: [找到, 发现], vi: [tìm thấy, tìm được]}
      examples:
        - en: I found the remote behind the sofa.
          zh: 我在沙发后面找到了遥控器。
          vi: Tôi tìm thấy cái điều khiển sau ghế sofa.
        - en: Have they found a place to live yet?
          zh: 他们找到住的地方了吗？
          vi: Họ tìm được chỗ ở chưa?
    - sense_key: consider
      pos: verb
      definitions:
        en: To have a certain opinion of something from experience.
        zh: 根据亲身经历产生某种看法。
        vi: Có nhận xét về điều gì qua trải nghiệm.
      equivalents: {zh: [觉得], vi: [thấy]}
      examples:
        - en: Many visitors find the traffic frightening.
          zh: 很多游客觉得这里的交通很吓人。
          vi: Nhiều du khách thấy giao thông ở đây đáng sợ.
  relations:
    collocation: [find out, find a job, find time]
    antonym: [lose]
    related: [look for]
- headword: put
  reading: pʊt
  frequency_level: 1
  senses:
    - sense_key: place
      pos: verb
      definitions:
        en: To move something into a place or position.
        zh: 使东西处在某个位置。
        vi: Đưa vật vào một vị trí.
      equivalents: {zh: [放], vi: [đặt, để]}
      examples:
        - en: Where should I put these flowers?
          zh: 这些花我该放哪儿？
          vi: Tôi nên để chỗ hoa này ở đâu?
        - en: He put his hand on my shoulder.
          zh: 他把手放在我的肩上。
          vi: Anh ấy đặt tay lên vai tôi.
    - sense_key: write
      pos: verb
      definitions:
        en: To write something in a particular place.
        zh: 在某个位置写上内容。
        vi: Viết điều gì vào một chỗ nhất định.
      equivalents: {zh: [写, 填], vi: [ghi, điền]}
      examples:
        - en: Put the date next to your signature.
          zh: 在签名旁边写上日期。
          vi: Ghi ngày tháng bên cạnh chữ ký.
    - sense_key: express
      pos: verb
      definitions:
        en: To say something in a particular way.
        zh: 用某种方式把意思说出来。
        vi: Nói ra một ý theo cách nào đó.
      equivalents: {zh: [表达, 说], vi: [diễn đạt]}
      examples:
        - en: I don't know how to put this politely.
          zh: 我不知道这话怎么说才礼貌。
          vi: Tôi không biết diễn đạt điều này sao cho lịch sự.
  relations:
    collocation: [put on, put away, put off]
    synonym: [set]
    related: [place]
- headword: keep
  reading: kip
  frequency_level: 1
  senses:
    - sense_key: retain
      pos: verb
      definitions:
        en: To continue to have something and not give it back or throw it away.
        zh: 继续拥有，不归还也不扔掉。
        vi: Vẫn để bên mình, không trả hay bỏ đi.
      equivalents: {zh: [保留, 留], vi: [giữ]}
      examples:
        - en: You can keep the pen. I have plenty.
          zh: 这支笔你留着吧，我有很多。
          vi: Bạn cứ giữ cây bút đi, tôi còn nhiều.
        - en: Luckily, I kept the receipt.
          zh: 幸好我留着收据。
          vi: May mà tôi còn giữ hóa đơn.
    - sense_key: maintain_state
      pos: verb
      definitions:
        en: To stay, or make something stay, in the same state.
        zh: 使某种状态不发生变化。
        vi: Ở nguyên hoặc làm cho ở nguyên một trạng thái.
      equivalents: {zh: [保持], vi: [giữ, duy trì]}
      examples:
        - en: This thermos keeps tea hot for hours.
          zh: 茶装在这个保温瓶里，几个小时都是热的。
          vi: Cái bình này giữ trà nóng được mấy tiếng.
    - sense_key: continue_doing
      pos: verb
      definitions:
        en: To do something without stopping, or again and again.
        zh: 不停地或反复地做某事。
        vi: Làm việc gì không ngừng hoặc lặp đi lặp lại.
      equivalents: {zh: [一直, 不断], vi: [cứ, liên tục]}
      examples:
        - en: The printer keeps jamming.
          zh: 打印机一直卡纸。
          vi: Máy in cứ bị kẹt giấy.
    - sense_key: store
      pos: verb
      definitions:
        en: To have a usual place for something.
        zh: 把东西固定放在某处。
        vi: Để vật gì ở một chỗ quen thuộc.
      equivalents: {zh: [存放, 放], vi: [cất, để]}
      examples:
        - en: Where do you keep the chopsticks?
          zh: 你们的筷子放在哪儿？
          vi: Nhà bạn để đũa ở đâu?
    - sense_key: raise_animals
      pos: verb
      definitions:
        en: To own and care for animals.
        zh: 拥有并照料动物。
        vi: Có và chăm sóc con vật.
      equivalents: {zh: [养], vi: [nuôi]}
      examples:
        - en: My uncle keeps bees.
          zh: 我舅舅养蜜蜂。
          vi: Cậu tôi nuôi ong.
  relations:
    collocation: [keep in touch, keep a secret, keep an eye on]
    related: [save, stay, hold]
- headword: bring
  reading: brɪŋ
  frequency_level: 2
  senses:
    - sense_key: carry_here
      pos: verb
      definitions:
        en: To have something or someone with you when you come.
        zh: 来的时候随身拿着东西或领着人。
        vi: Có vật hay người theo cùng khi mình tới.
      equivalents: {zh: [带来, 拿来], vi: [mang đến, đem đến]}
      examples:
        - en: Could you bring us some more napkins?
          zh: 能再给我们拿些餐巾纸来吗？
          vi: Mang thêm cho chúng tôi ít khăn giấy được không?
    - sense_key: cause
      pos: verb
      definitions:
        en: To cause something to come or happen.
        zh: 使某种情况出现。
        vi: Khiến điều gì xuất hiện hay xảy ra.
      equivalents: {zh: [带来], vi: [mang lại]}
      examples:
        - en: The new port brought jobs to the area.
          zh: 新港口给这个地区带来了工作机会。
          vi: Cảng mới mang lại việc làm cho vùng này.
  relations:
    collocation: [bring back]
    related: [take, carry]
- headword: hold
  reading: hoʊld
  frequency_level: 2
  senses:
    - sense_key: grasp
      pos: verb
      definitions:
        en: To have something in your hands or arms.
        zh: 使东西留在手里或怀里。
        vi: Giữ vật gì trong bàn tay hay vòng tay.
      equivalents: {zh: [拿, 握, 抱], vi: [cầm, giữ, bế]}
      examples:
        - en: The driver was holding a sign with my name on it.
          zh: 司机拿着一块写有我名字的牌子。
          vi: Người tài xế cầm tấm biển ghi tên tôi.
    - sense_key: organize_event
      pos: verb
      definitions:
        en: To make a meeting or event take place.
        zh: 组织进行会议或活动。
        vi: Cho một cuộc họp hay sự kiện diễn ra.
      equivalents: {zh: [举行, 举办], vi: [tổ chức]}
      examples:
        - en: The town holds a flower festival every two years.
          zh: 这个镇每两年举办一次花卉节。
          vi: Thị trấn tổ chức lễ hội hoa hai năm một lần.
    - sense_key: contain
      pos: verb
      definitions:
        en: To have space for a certain amount.
        zh: 有空间放下一定的数量。
        vi: Có đủ chỗ cho một lượng nhất định.
      equivalents: {zh: [装, 容纳], vi: [chứa, đựng]}
      examples:
        - en: The tank holds forty liters.
          zh: 油箱能装四十升。
          vi: Bình xăng chứa được bốn mươi lít.
  relations:
    collocation: [hold on, hold hands]
    antonym: [drop]
    related: [carry]
- headword: carry
  reading: ˈkɛri
  frequency_level: 2
  senses:
    - sense_key: transport
      pos: verb
      definitions:
        en: To hold something up and move it to another place.
        zh: 托起或提起东西移到别处。
        vi: Nhấc vật lên và đưa đến chỗ khác.
      equivalents: {zh: [搬, 提, 背], vi: [xách, khiêng, vác]}
      examples:
        - en: She carried two buckets of water up the hill.
          zh: 她提着两桶水上了山坡。
          vi: Chị ấy xách hai xô nước lên đồi.
    - sense_key: have_with_you
      pos: verb
      definitions:
        en: To have something with you wherever you go.
        zh: 不管去哪儿都把东西放在身边。
        vi: Đi đâu cũng có vật gì bên mình.
      equivalents: {zh: [携带, 随身带], vi: [mang theo]}
      examples:
        - en: Drivers must carry their license at all times.
          zh: 司机必须随身携带驾照。
          vi: Tài xế phải luôn mang theo bằng lái.
    - sense_key: convey
      pos: verb
      definitions:
        en: Of a vehicle, to take people or goods from one place to another.
        zh: 指车船等把人或货物从一处送到另一处。
        vi: Nói về tàu xe đưa người hay hàng từ nơi này đến nơi khác.
      equivalents: {zh: [运载, 运送], vi: [chở]}
      examples:
        - en: A truck carrying watermelons overturned on the highway.
          zh: 一辆运西瓜的卡车在公路上翻了。
          vi: Một chiếc xe tải chở dưa hấu bị lật trên quốc lộ.
  relations:
    collocation: [carry out]
    related: [bring, hold]
- headword: pull
  reading: pʊl
  frequency_level: 2
  senses:
    - sense_key: draw_toward
      pos: verb
      definitions:
        en: To use force to move something toward you or along behind you.
        zh: 用力使东西朝自己或跟着自己移动。
        vi: Dùng sức làm vật chuyển về phía mình hoặc đi theo mình.
      equivalents: {zh: [拉, 拽], vi: [kéo]}
      examples:
        - en: A buffalo was pulling the cart.
          zh: 一头水牛拉着车。
          vi: Một con trâu đang kéo xe.
    - sense_key: extract
      pos: verb
      definitions:
        en: To take something out by force.
        zh: 用力把固定着的东西取出来。
        vi: Dùng sức lấy vật đang cắm chặt ra.
      equivalents: {zh: [拔], vi: [nhổ, rút]}
      examples:
        - en: The dentist had to pull two teeth.
          zh: 牙医不得不拔掉两颗牙。
          vi: Nha sĩ phải nhổ hai cái răng.
  relations:
    collocation: [pull over]
    antonym: [push]
- headword: push
  reading: pʊʃ
  frequency_level: 2
  senses:
    - sense_key: move_away
      pos: verb
      definitions:
        en: To use force to move something away from you.
        zh: 用力使东西向前或离开自己。
        vi: Dùng sức làm vật chuyển ra xa mình.
      equivalents: {zh: [推], vi: [đẩy]}
      examples:
        - en: We pushed the van out of the mud.
          zh: 我们把面包车从泥里推了出来。
          vi: Chúng tôi đẩy chiếc xe ra khỏi vũng bùn.
    - sense_key: press_button
      pos: verb
      definitions:
        en: To press a button or switch.
        zh: 用手指压按钮或开关。
        vi: Dùng ngón tay đè lên nút hay công tắc.
      equivalents: {zh: [按], vi: [bấm, ấn]}
      examples:
        - en: Push this button if you need a nurse.
          zh: 需要护士的话就按这个按钮。
          vi: Nếu cần y tá thì bấm nút này.
    - sense_key: pressure
      pos: verb
      definitions:
        en: To try hard to make someone do something.
        zh: 给别人压力，要他做某事。
        vi: Gây sức ép để ai làm việc gì.
      equivalents: {zh: [催促, 逼], vi: [thúc ép]}
      examples:
        - en: His parents pushed him to study law.
          zh: 父母逼他学法律。
          vi: Bố mẹ thúc ép anh ấy học luật.
  relations:
    collocation: [push open]
    antonym: [pull]
- headword: look
  reading: lʊk
  frequency_level: 1
  senses:
    - sense_key: direct_eyes
      pos: verb
      definitions:
        en: To turn your eyes toward something.
        zh: 把视线投向某处。
        vi: Hướng mắt về phía nào đó.
      equivalents: {zh: [看], vi: [nhìn]}
      examples:
        - en: Look, it's snowing!
          zh: 看，下雪了！
          vi: Nhìn kìa, tuyết rơi rồi!
        - en: She looked out the window and sighed.
          zh: 她看着窗外叹了口气。
          vi: Cô ấy nhìn ra cửa sổ và thở dài.
    - sense_key: appear
      pos: verb
      definitions:
        en: To seem a certain way from what can be seen.
        zh: 从外表给人某种印象。
        vi: Gây một ấn tượng qua vẻ bề ngoài.
      equivalents: {zh: [看起来], vi: [trông, có vẻ]}
      examples:
        - en: That ladder doesn't look safe.
          zh: 那把梯子看起来不安全。
          vi: Cái thang đó trông không an toàn.
    - sense_key: search
      pos: verb
      definitions:
        en: To try to find someone or something.
        zh: 设法发现某人或某物在哪里。
        vi: Cố phát hiện xem ai hay cái gì ở đâu.
      equivalents: {zh: [找], vi: [tìm]}
      examples:
        - en: Have you looked in the glove compartment?
          zh: 车上的手套箱里你找过了吗？
          vi: Anh tìm trong hộc đựng đồ trên xe chưa?
    - sense_key: glance
      pos: noun
      definitions:
        en: One act of turning your eyes toward something.
        zh: 把视线投向某处的一次动作。
        vi: Một lần hướng mắt về phía nào đó.
      equivalents: {zh: [看, 一眼], vi: [cái nhìn]}
      examples:
        - en: The mechanic took one look and shook his head.
          zh: 修车师傅看了一眼就摇了摇头。
          vi: Bác thợ máy chỉ nhìn một cái rồi lắc đầu.
    - sense_key: expression
      pos: noun
      definitions:
        en: The expression in someone's eyes or on their face.
        zh: 眼睛里或脸上流露出的神态。
        vi: Cảm xúc lộ ra ở mắt hay trên mặt.
      equivalents: {zh: [表情, 眼神], vi: [vẻ mặt, ánh mắt]}
      examples:
        - en: You should have seen the look on his face!
          zh: 你真该看看他当时的表情！
          vi: Giá mà bạn thấy vẻ mặt anh ta lúc đó!
    - sense_key: appearance
      pos: noun
      definitions:
        en: The way that someone or something appears.
        zh: 人或东西从外面看上去的状态。
        vi: Dáng vẻ mà người khác nhìn thấy ở một người hay một vật.
      equivalents: {zh: [样子, 外观], vi: [vẻ ngoài, diện mạo]}
      examples:
        - en: Fresh paint gave the café a whole new look.
          zh: 重新刷了漆，咖啡馆的样子焕然一新。
          vi: Lớp sơn mới đem lại cho quán một diện mạo khác hẳn.
  relations:
    collocation: [look at, look for, look like, look forward to]
    related: [see, watch, seem]
- headword: look for
  reading: ˈlʊk fɔr
  frequency_level: 2
  senses:
    - sense_key: search
      pos: verb
      definitions:
        en: To try to find someone or something.
        zh: 想办法找到需要的或不见了的人或东西。
        vi: Cố gắng tìm ra người hay vật mình đang cần hoặc bị thất lạc.
      equivalents: {zh: [找, 寻找], vi: [tìm, tìm kiếm]}
      examples:
        - en: There you are! I've been looking for you everywhere!
          zh: 你在这儿啊，我到处找你！
          vi: Bạn đây rồi, tôi tìm bạn khắp nơi!
  relations:
    collocation: [look for work]
    related: [find]
- headword: look after
  reading: lʊk ˈæftɚ
  frequency_level: 2
  senses:
    - sense_key: care_for
      pos: verb
      definitions:
        en: To keep someone or something safe and well.
        zh: 关心料理，使人或物保持良好状态。
        vi: Lo cho ai hay cái gì được an toàn, tốt đẹp.
      equivalents: {zh: [照顾, 照看], vi: [chăm sóc, trông nom]}
      examples:
        - en: She moved back to look after her sick father.
          zh: 她搬回来照顾生病的父亲。
          vi: Chị ấy chuyển về để chăm sóc người cha đang ốm.
  relations:
    collocation: [look after yourself]
    related: [care, take care]
- headword: find out
  reading: faɪnd ˈaʊt
  frequency_level: 2
  senses:
    - sense_key: discover_fact
      pos: verb
      definitions:
        en: To learn a fact that you did not know.
        zh: 知道原来不知道的事实。
        vi: Biết được điều trước đó chưa biết.
      equivalents: {zh: [查明, 发现], vi: [tìm ra, phát hiện]}
      examples:
        - en: We never found out who sent the roses.
          zh: 我们一直没查出玫瑰是谁送的。
          vi: Chúng tôi vẫn không tìm ra ai đã gửi bó hồng.
  relations:
    collocation: [find out the truth]
    synonym: [learn]
    related: [know]
- headword: sit
  reading: sɪt
  frequency_level: 1
  senses:
    - sense_key: be_seated
      pos: verb
      definitions:
        en: To rest on your bottom with your back upright.
        zh: 臀部着物，上身直立。
        vi: Đặt mông lên một chỗ, lưng để thẳng.
      equivalents: {zh: [坐], vi: [ngồi]}
      examples:
        - en: Would you rather sit inside or outside?
          zh: 你想坐里面还是外面？
          vi: Bạn thích ngồi trong nhà hay ngoài trời?
        - en: We sat on the grass and ate our lunch.
          zh: 我们坐在草地上吃午饭。
          vi: Chúng tôi ngồi trên cỏ ăn trưa.
  relations:
    collocation: [sit down, sit still, sit up]
    antonym: [stand]
    related: [seat, chair]
- headword: sit down
  reading: sɪt ˈdaʊn
  frequency_level: 2
  senses:
    - sense_key: take_seat
      pos: verb
      definitions:
        en: To move from standing to sitting.
        zh: 从站着变为坐着。
        vi: Chuyển từ tư thế đứng sang ngồi.
      equivalents: {zh: [坐下], vi: [ngồi xuống]}
      examples:
        - en: I felt dizzy and had to sit down.
          zh: 我觉得头晕，只好坐下。
          vi: Tôi thấy chóng mặt nên phải ngồi xuống.
  relations:
    collocation: [sit down to dinner]
    antonym: [stand up]
    related: [sit]
- headword: stand
  reading: stænd
  frequency_level: 2
  senses:
    - sense_key: be_upright
      pos: verb
      definitions:
        en: To be upright on your feet.
        zh: 两脚着地，身体直立。
        vi: Ở tư thế thẳng người trên hai chân.
      equivalents: {zh: [站], vi: [đứng]}
      examples:
        - en: Tall people, please stand at the back.
          zh: 个子高的请站在后面。
          vi: Ai cao thì đứng ra phía sau nhé.
    - sense_key: tolerate
      pos: verb
      definitions:
        en: To bear something unpleasant; usually used with "can't".
        zh: 承受不愉快的事，多用于否定。
        vi: Gắng chấp nhận điều khó chịu, thường dùng ở dạng phủ định.
      equivalents: {zh: [忍受], vi: [chịu, chịu đựng]}
      examples:
        - en: How can you stand all this noise?
          zh: 这么吵，你怎么受得了？
          vi: Ồn thế này sao bạn chịu nổi?
    - sense_key: stall
      pos: noun
      definitions:
        en: A table or small open shop for selling things.
        zh: 卖东西的台子或敞开的小铺。
        vi: Chiếc bàn hay gian nhỏ để bày bán hàng.
      equivalents: {zh: [摊, 摊位], vi: [quầy, sạp]}
      examples:
        - en: We stopped at a fruit stand by the road.
          zh: 我们在路边的水果摊停了下来。
          vi: Chúng tôi dừng ở một sạp trái cây ven đường.
  relations:
    collocation: [stand up, stand for]
    antonym: [sit]
- headword: lie
  reading: laɪ
  frequency_level: 2
  senses:
    - sense_key: recline
      pos: verb
      definitions:
        en: To have your body flat on a surface.
        zh: 身体平放在某个表面上。
        vi: Đặt thân mình duỗi ngang trên một mặt phẳng.
      equivalents: {zh: [躺], vi: [nằm]}
      examples:
        - en: Lie on your back and bend your knees.
          zh: 仰面躺着，屈起膝盖。
          vi: Nằm ngửa và co đầu gối lại.
    - sense_key: speak_falsely
      pos: verb
      definitions:
        en: To say something that you know is not true.
        zh: 故意说不真实的话。
        vi: Cố ý nói điều mình biết là không thật.
      equivalents: {zh: [说谎, 撒谎], vi: [nói dối]}
      examples:
        - en: He lied about his age to get the job.
          zh: 他为了得到这份工作谎报了年龄。
          vi: Cậu ta nói dối về tuổi để được nhận vào làm.
    - sense_key: falsehood
      pos: noun
      definitions:
        en: Something said on purpose that is not true.
        zh: 故意说的不真实的话。
        vi: Điều không thật được cố ý nói ra.
      equivalents: {zh: [谎言, 谎话], vi: [lời nói dối]}
      examples:
        - en: That's a lie! I never said that!
          zh: 那是谎话，我从来没那么说过！
          vi: Nói dối! Tôi chưa hề nói thế!
    - sense_key: be_located
      pos: verb
      definitions:
        en: To be in a certain place or position.
        zh: 处在某个地方或位置。
        vi: Ở vào một nơi hay một vị trí nào đó.
      equivalents: {zh: [位于], vi: [nằm, nằm ở]}
      examples:
        - en: Hoi An lies just south of Da Nang.
          zh: 会安位于岘港以南不远处。
          vi: Hội An nằm ngay phía nam Đà Nẵng.
  relations:
    collocation: [lie down, tell a lie]
    related: [sleep, false]
- headword: speak
  reading: spik
  frequency_level: 1
  senses:
    - sense_key: use_voice
      pos: verb
      definitions:
        en: To use your voice to say something.
        zh: 用声音表达意思。
        vi: Dùng giọng để diễn đạt điều gì.
      equivalents: {zh: [说话, 讲话], vi: [nói, nói chuyện]}
      examples:
        - en: May I speak to the manager?
          zh: 我可以跟经理说几句吗？
          vi: Tôi nói chuyện với quản lý được không?
        - en: She was so nervous that she could hardly speak.
          zh: 她紧张得几乎说不出话来。
          vi: Cô ấy hồi hộp đến mức gần như không nói nên lời.
    - sense_key: know_language
      pos: verb
      definitions:
        en: To be able to talk in a language.
        zh: 能用某种语言交谈。
        vi: Có thể trò chuyện bằng một ngôn ngữ.
      equivalents: {zh: [会说], vi: [nói được, biết nói]}
      examples:
        - en: We're looking for a guide who speaks French.
          zh: 我们在找会说法语的导游。
          vi: Chúng tôi đang tìm hướng dẫn viên nói được tiếng Pháp.
  relations:
    collocation: [speak up, speak Vietnamese, speak fluently]
    synonym: [talk]
    related: [say, language]
- headword: talk
  reading: tɔk
  frequency_level: 1
  senses:
    - sense_key: converse
      pos: verb
      definitions:
        en: To say things to someone in conversation.
        zh: 跟别人用话语交流。
        vi: Trao đổi bằng lời với người khác.
      equivalents: {zh: [说话, 谈, 聊], vi: [nói chuyện, trò chuyện]}
      examples:
        - en: We talked until the café closed.
          zh: 我们一直聊到咖啡馆关门。
          vi: Chúng tôi trò chuyện đến tận lúc quán đóng cửa.
        - en: Who were you talking to just now?
          zh: 你刚才在跟谁说话？
          vi: Vừa rồi bạn nói chuyện với ai thế?
    - sense_key: conversation
      pos: noun
      definitions:
        en: A conversation, often about something serious.
        zh: 一次交谈，多关于比较重要的事。
        vi: Một lần trao đổi, thường về việc quan trọng.
      equivalents: {zh: [谈话], vi: [cuộc nói chuyện]}
      examples:
        - en: I felt better after a long talk with my mom.
          zh: 跟妈妈长谈之后，我感觉好多了。
          vi: Sau cuộc nói chuyện dài với mẹ, tôi thấy nhẹ lòng hơn.
    - sense_key: lecture
      pos: noun
      definitions:
        en: A speech that informs an audience about a subject.
        zh: 就某个题目向听众作的介绍。
        vi: Phần trình bày về một chủ đề trước người nghe.
      equivalents: {zh: [讲座, 演讲], vi: [bài nói chuyện]}
      examples:
        - en: Tonight's talk is about ocean pollution.
          zh: 今晚的讲座是关于海洋污染的。
          vi: Bài nói chuyện tối nay là về ô nhiễm biển.
  relations:
    collocation: [talk about, small talk, talk back]
    synonym: [speak]
    related: [say, tell]
- headword: tell
  reading: tɛl
  frequency_level: 1
  senses:
    - sense_key: inform
      pos: verb
      definitions:
        en: To give someone information in words.
        zh: 说给别人听，让人知道。
        vi: Dùng lời cho ai biết một điều.
      equivalents: {zh: [告诉], vi: [kể, cho biết]}
      examples:
        - en: Why didn't you tell me you were sick?
          zh: 你生病了怎么不告诉我？
          vi: Sao bạn ốm mà không cho tôi biết?
        - en: He told us all about life at sea.
          zh: 他给我们讲了海上生活的种种。
          vi: Ông kể cho chúng tôi đủ chuyện về cuộc sống trên biển.
    - sense_key: order
      pos: verb
      definitions:
        en: To say that someone must do something.
        zh: 要求别人做某事。
        vi: Yêu cầu ai làm việc gì.
      equivalents: {zh: [叫, 吩咐], vi: [bảo]}
      examples:
        - en: The lifeguard told everyone to get out of the water.
          zh: 救生员叫大家都上岸。
          vi: Nhân viên cứu hộ bảo mọi người lên bờ.
    - sense_key: discern
      pos: verb
      definitions:
        en: To know or recognize something from signs.
        zh: 根据迹象作出判断。
        vi: Biết được điều gì qua các dấu hiệu.
      equivalents: {zh: [看出, 分辨], vi: [nhận ra, phân biệt]}
      examples:
        - en: I could tell from her eyes that she'd been crying.
          zh: 我从她的眼睛看得出她哭过。
          vi: Nhìn mắt là tôi nhận ra cô ấy vừa khóc.
  relations:
    collocation: [tell a story, tell a lie, tell the truth]
    related: [say, ask]
- headword: help
  reading: hɛlp
  frequency_level: 1
  senses:
    - sense_key: assist
      pos: verb
      definitions:
        en: To do something that makes another person's task easier.
        zh: 替别人出力，使事情更容易。
        vi: Góp sức để việc của người khác dễ hơn.
      equivalents: {zh: [帮, 帮助], vi: [giúp, giúp đỡ]}
      examples:
        - en: Can you help me move this desk?
          zh: 你能帮我搬一下这张桌子吗？
          vi: Bạn giúp tôi chuyển cái bàn này được không?
        - en: A stranger helped us change the tire.
          zh: 一个陌生人帮我们换了轮胎。
          vi: Một người lạ đã giúp chúng tôi thay lốp.
    - sense_key: assistance
      pos: noun
      definitions:
        en: The things someone does to make a task easier for you.
        zh: 别人为自己出的力。
        vi: Công sức người khác góp cho mình.
      equivalents: {zh: [帮助], vi: [sự giúp đỡ]}
      examples:
        - en: I couldn't have finished without your help.
          zh: 没有你的帮助，我是完不成的。
          vi: Không có sự giúp đỡ của bạn thì tôi đã chẳng làm xong.
    - sense_key: avoid
      pos: verb
      definitions:
        en: Used after "can't" to say that you cannot stop yourself.
        zh: 用在 can't 后面，表示控制不住自己。
        vi: Dùng sau "can't" để nói không ngăn được mình.
      equivalents: {zh: [忍住], vi: [nhịn, kìm]}
      examples:
        - en: I couldn't help laughing.
          zh: 我忍不住笑了。
          vi: Tôi không nhịn được cười.
  relations:
    collocation: [help yourself, help out, call for help]
    related: [save, lend a hand]
- headword: try
  reading: traɪ
  frequency_level: 1
  senses:
    - sense_key: attempt
      pos: verb
      definitions:
        en: To make an effort to do something.
        zh: 为做成某事而出力。
        vi: Bỏ công sức để làm cho được việc gì.
      equivalents: {zh: [努力, 试图], vi: [cố, cố gắng]}
      examples:
        - en: I'm trying to eat less sugar.
          zh: 我在努力少吃糖。
          vi: Tôi đang cố ăn ít đường hơn.
        - en: She tried to smile, but she was close to tears.
          zh: 她努力想笑，可眼泪都快掉下来了。
          vi: Cô ấy cố mỉm cười nhưng chực khóc.
    - sense_key: sample
      pos: verb
      definitions:
        en: To do, use or taste something to see what it is like.
        zh: 做一做、用一用或吃一点儿，看看怎么样。
        vi: Làm, dùng hay nếm để xem ra sao.
      equivalents: {zh: [试, 尝], vi: [thử]}
      examples:
        - en: You must try my aunt's spring rolls.
          zh: 你一定要尝尝我姑姑做的春卷。
          vi: Bạn phải thử món nem của cô tôi mới được.
    - sense_key: single_attempt
      pos: noun
      definitions:
        en: One effort to do something.
        zh: 为做成某事而进行的一次努力。
        vi: Một lượt cố làm việc gì.
      equivalents: {zh: [尝试], vi: [lần thử]}
      examples:
        - en: The engine started on the third try.
          zh: 试到第三次，发动机启动了。
          vi: Đến lần thử thứ ba thì máy nổ.
  relations:
    collocation: [try on, try again, try hard]
    related: [test, practice]
- headword: start
  reading: stɑrt
  frequency_level: 1
  senses:
    - sense_key: begin
      pos: verb
      definitions:
        en: To do or go through the first part of something.
        zh: 着手做某事，或事情进入最初阶段。
        vi: Bước vào phần đầu của một việc.
      equivalents: {zh: [开始], vi: [bắt đầu]}
      examples:
        - en: It started to rain just as we left.
          zh: 我们刚出门就开始下雨了。
          vi: Chúng tôi vừa đi thì trời bắt đầu mưa.
        - en: Everyone's here, so let's start.
          zh: 人都到齐了，我们开始吧。
          vi: Mọi người đủ rồi, ta bắt đầu thôi.
    - sense_key: activate_engine
      pos: verb
      definitions:
        en: To make an engine or machine begin working.
        zh: 使发动机或机器运转起来。
        vi: Làm cho động cơ hay máy chạy.
      equivalents: {zh: [启动, 发动], vi: [khởi động, nổ máy]}
      examples:
        - en: Step on the brake before you start the engine.
          zh: 启动发动机之前先踩刹车。
          vi: Đạp phanh trước khi nổ máy.
    - sense_key: establish
      pos: verb
      definitions:
        en: To create a new company, club or other group.
        zh: 建立新的公司、社团等。
        vi: Tạo ra một công ty, câu lạc bộ hay nhóm mới.
      equivalents: {zh: [创办, 成立], vi: [lập, thành lập]}
      examples:
        - en: Four of us started a band in tenth grade.
          zh: 我们四个人高一时成立了一支乐队。
          vi: Hồi lớp mười, bốn đứa chúng tôi lập một ban nhạc.
    - sense_key: beginning
      pos: noun
      definitions:
        en: The first part of an event or period.
        zh: 事情或时期最初的部分。
        vi: Phần trước tiên của một sự việc hay giai đoạn.
      equivalents: {zh: [开头, 开端], vi: [khởi đầu, lúc đầu]}
      examples:
        - en: I liked her from the start.
          zh: 我从一开始就喜欢她。
          vi: Tôi mến cô ấy ngay từ đầu.
  relations:
    collocation: [start over, start a family, start a business]
    synonym: [begin]
    antonym: [stop, finish]
- headword: begin
  reading: bɪˈɡɪn
  frequency_level: 2
  senses:
    - sense_key: start
      pos: verb
      definitions:
        en: To start happening or start doing something.
        zh: 从某个时候起发生或进行。
        vi: Diễn ra hay được làm kể từ một lúc nào đó.
      equivalents: {zh: [开始], vi: [bắt đầu]}
      examples:
        - en: The ceremony will begin in five minutes.
          zh: 仪式将在五分钟后开始。
          vi: Buổi lễ sẽ bắt đầu sau năm phút nữa.
  relations:
    collocation: [begin with]
    synonym: [start]
    antonym: [end]
- headword: finish
  reading: ˈfɪnɪʃ
  frequency_level: 2
  senses:
    - sense_key: complete
      pos: verb
      definitions:
        en: To do the last part of something, or come to an end.
        zh: 把事情做到最后，或事情到了终点。
        vi: Làm đến phần cuối cùng, hoặc đi đến hồi kết.
      equivalents: {zh: [完成, 结束], vi: [làm xong, hoàn thành]}
      examples:
        - en: I finally finished the report at midnight.
          zh: 我半夜才终于完成了报告。
          vi: Đến nửa đêm tôi mới làm xong báo cáo.
    - sense_key: consume_all
      pos: verb
      definitions:
        en: To eat or drink all that is left.
        zh: 把剩下的全部吃掉或喝掉。
        vi: Dùng nốt chỗ đồ ăn, thức uống còn lại.
      equivalents: {zh: [吃完, 喝完], vi: [ăn hết, uống hết]}
      examples:
        - en: The bowl was so big that I couldn't finish it.
          zh: 那一碗太大了，我吃不完。
          vi: Tô to quá, tôi ăn không hết.
  relations:
    collocation: [finish line]
    synonym: [end]
    antonym: [start]
- headword: end
  reading: ɛnd
  frequency_level: 2
  senses:
    - sense_key: final_part
      pos: noun
      definitions:
        en: The last part of a period, event or story.
        zh: 时期、事情或故事最后的部分。
        vi: Phần sau cùng của một giai đoạn, sự việc hay câu chuyện.
      equivalents: {zh: [结尾, 末], vi: [phần cuối, cuối]}
      examples:
        - en: Please save your questions for the end.
          zh: 请把问题留到最后。
          vi: Xin để dành câu hỏi đến phần cuối.
    - sense_key: farthest_point
      pos: noun
      definitions:
        en: The farthest point of something long.
        zh: 长形的东西到头的地方。
        vi: Điểm xa nhất của một vật dài.
      equivalents: {zh: [尽头, 端], vi: [đầu, cuối]}
      examples:
        - en: The elevator is at the end of the hall.
          zh: 电梯在走廊的尽头。
          vi: Thang máy ở cuối hành lang.
    - sense_key: stop
      pos: verb
      definitions:
        en: To stop happening, or make something stop.
        zh: 不再继续，或使事情不再继续。
        vi: Không tiếp diễn nữa, hoặc làm cho ngừng hẳn.
      equivalents: {zh: [结束], vi: [kết thúc, chấm dứt]}
      examples:
        - en: When does the semester end?
          zh: 这个学期什么时候结束？
          vi: Bao giờ học kỳ kết thúc?
  relations:
    collocation: [in the end, end up]
    synonym: [finish]
    antonym: [begin, start]
- headword: continue
  reading: kənˈtɪnju
  frequency_level: 2
  senses:
    - sense_key: not_stop
      pos: verb
      definitions:
        en: To go on without stopping, or start again after a pause.
        zh: 不停地进行，或暂停后接着进行。
        vi: Không ngừng lại, hoặc làm tiếp sau khi tạm nghỉ.
      equivalents: {zh: [继续], vi: [tiếp tục]}
      examples:
        - en: We'll continue this discussion after lunch.
          zh: 我们午饭后继续讨论。
          vi: Chúng ta sẽ tiếp tục thảo luận sau bữa trưa.
  relations:
    collocation: [to be continued]
    synonym: [go on]
    antonym: [stop]
- headword: change
  reading: tʃeɪndʒ
  frequency_level: 2
  senses:
    - sense_key: become_different
      pos: verb
      definitions:
        en: To become different, or make something different.
        zh: 变得跟原来不同，或使事物不同。
        vi: Trở nên khác trước, hoặc làm cho khác đi.
      equivalents: {zh: [改变, 变], vi: [thay đổi]}
      examples:
        - en: You haven't changed at all in ten years!
          zh: 十年了，你一点儿都没变！
          vi: Mười năm rồi mà bạn chẳng thay đổi gì!
    - sense_key: replace
      pos: verb
      definitions:
        en: To take or use one thing in place of another.
        zh: 用一样东西代替另一样。
        vi: Lấy cái này thế cho cái khác.
      equivalents: {zh: [换], vi: [đổi, thay]}
      examples:
        - en: We change the sheets once a week.
          zh: 我们每周换一次床单。
          vi: Chúng tôi thay ga giường mỗi tuần một lần.
    - sense_key: switch_clothes
      pos: verb
      definitions:
        en: To take off your clothes and put on different ones.
        zh: 脱下身上的衣服，穿上别的。
        vi: Cởi bộ đang mặc ra và mặc bộ khác vào.
      equivalents: {zh: [换衣服], vi: [thay đồ]}
      examples:
        - en: Give me five minutes to shower and change.
          zh: 给我五分钟，我冲个澡、换身衣服。
          vi: Chờ tôi năm phút để tắm và thay đồ nhé.
    - sense_key: transfer
      pos: verb
      definitions:
        en: To get off one bus, train or plane and continue on another.
        zh: 中途下来，改坐另一趟车或另一架飞机。
        vi: Xuống một chuyến xe, tàu hay máy bay để đi tiếp bằng chuyến khác.
      equivalents: {zh: [换乘, 转车], vi: [đổi tàu, chuyển tuyến]}
      examples:
        - en: Is this train direct, or do we change in Nanning?
          zh: 这趟车是直达的，还是要在南宁换乘？
          vi: Tàu này chạy thẳng hay mình phải đổi tàu ở Nam Ninh?
    - sense_key: difference
      pos: noun
      definitions:
        en: A way in which something has become different.
        zh: 事物出现的跟原来不同的情况。
        vi: Điểm đã khác đi so với trước.
      equivalents: {zh: [变化, 变动], vi: [sự thay đổi]}
      examples:
        - en: There's been a change in the schedule.
          zh: 日程有了变动。
          vi: Lịch trình có sự thay đổi.
    - sense_key: money_returned
      pos: noun
      definitions:
        en: The money you get back when you pay more than the price.
        zh: 付的钱多于价格时退回的部分。
        vi: Khoản được trả lại khi đưa nhiều hơn giá.
      equivalents: {zh: [找零, 零钱], vi: [tiền thừa, tiền thối]}
      examples:
        - en: Sir, you forgot your change!
          zh: 先生，找您的钱忘拿了！
          vi: Anh ơi, anh quên tiền thừa này!
  relations:
    collocation: [change clothes, change color, change money]
    related: [become, different]
- headword: happen
  reading: ˈhæpən
  frequency_level: 2
  senses:
    - sense_key: occur
      pos: verb
      definitions:
        en: To take place, often without being planned.
        zh: 事情出现，多指不在计划之内。
        vi: Diễn ra, thường là ngoài dự tính.
      equivalents: {zh: [发生], vi: [xảy ra]}
      examples:
        - en: Calm down and tell me what happened.
          zh: 冷静一下，告诉我发生了什么事。
          vi: Bình tĩnh, kể tôi nghe chuyện gì đã xảy ra.
    - sense_key: do_by_chance
      pos: verb
      definitions:
        en: Used before "to" and a verb for something done by chance.
        zh: 后接不定式，表示事情出于偶然。
        vi: Đứng trước "to" và động từ để nói việc diễn ra ngẫu nhiên.
      equivalents: {zh: [碰巧], vi: [tình cờ]}
      examples:
        - en: A doctor happened to be on the same flight.
          zh: 碰巧同一个航班上有位医生。
          vi: Tình cờ có một bác sĩ đi cùng chuyến bay.
  relations:
    collocation: [happen again]
    synonym: [take place]
    related: [accident]
- headword: become
  reading: bɪˈkʌm
  frequency_level: 2
  senses:
    - sense_key: start_to_be
      pos: verb
      definitions:
        en: To begin to be something different from before.
        zh: 开始具有跟以前不同的身份或状态。
        vi: Bắt đầu mang vai trò hay trạng thái khác trước.
      equivalents: {zh: [成为, 变得], vi: [trở thành, trở nên]}
      examples:
        - en: The little fishing village became a busy port.
          zh: 这个小渔村成了繁忙的港口。
          vi: Làng chài nhỏ đã trở thành một bến cảng sầm uất.
  relations:
    collocation: [become a father, become friends]
    synonym: [get]
    related: [change, grow]
- headword: move
  reading: muv
  frequency_level: 2
  senses:
    - sense_key: change_position
      pos: verb
      definitions:
        en: To change position, or change the position of something.
        zh: 改变自己或东西的位置。
        vi: Đổi vị trí của mình hay của vật.
      equivalents: {zh: [动, 移动, 挪], vi: [di chuyển, cử động, dời]}
      examples:
        - en: Don't move. There's a bee on your collar.
          zh: 别动，你领子上有只蜜蜂。
          vi: Đừng cử động, có con ong trên cổ áo bạn.
    - sense_key: change_home
      pos: verb
      definitions:
        en: To go to live in a different place.
        zh: 换到别的地方居住。
        vi: Đến sống ở một nơi khác.
      equivalents: {zh: [搬家, 搬], vi: [chuyển nhà]}
      examples:
        - en: We've moved three times in five years.
          zh: 我们五年里搬了三次家。
          vi: Trong năm năm chúng tôi chuyển nhà ba lần.
    - sense_key: affect_emotionally
      pos: verb
      definitions:
        en: To make someone feel deep emotion.
        zh: 使别人内心深受触动。
        vi: Khiến ai dâng lên tình cảm sâu sắc.
      equivalents: {zh: [感动], vi: [làm xúc động]}
      examples:
        - en: Her letter moved me to tears.
          zh: 她的信把我感动哭了。
          vi: Lá thư của cô ấy làm tôi xúc động rơi nước mắt.
    - sense_key: movement
      pos: noun
      definitions:
        en: A change in the position of the body.
        zh: 身体姿势或位置的变化。
        vi: Sự thay đổi tư thế hay vị trí của cơ thể.
      equivalents: {zh: [动作], vi: [động tác, cử động]}
      examples:
        - en: Who taught you that dance move?
          zh: 那个舞蹈动作是谁教你的？
          vi: Ai dạy cậu động tác nhảy đó thế?
    - sense_key: action_taken
      pos: noun
      definitions:
        en: Something you do to reach a goal, or on your turn in a board game.
        zh: 为达到目的而采取的行动，也指下棋时走的一步。
        vi: Việc làm nhằm đạt một mục đích, hoặc một lần đi quân khi chơi cờ.
      equivalents: {zh: [举动, 一步棋], vi: [bước đi, nước đi]}
      examples:
        - en: Opening a café next to the college was a smart move.
          zh: 把咖啡馆开在大学旁边，这一步棋走对了。
          vi: Mở quán cà phê cạnh trường đại học đúng là một nước đi khôn ngoan.
    - sense_key: relocation
      pos: noun
      definitions:
        en: A change of the place where you live or work.
        zh: 住处或办公地点的变更。
        vi: Việc đổi sang chỗ ở hay nơi làm việc khác.
      equivalents: {zh: [搬家, 搬迁], vi: [chuyển nhà, di dời]}
      examples:
        - en: A box of books got lost during the move.
          zh: 搬家的时候丢了一箱书。
          vi: Một thùng sách bị thất lạc trong lúc chuyển nhà.
  relations:
    collocation: [move in]
    antonym: [stay]
    related: [carry]
- headword: fall
  reading: fɔl
  frequency_level: 2
  senses:
    - sense_key: drop_down
      pos: verb
      definitions:
        en: To come down from a higher place through the air.
        zh: 从高处往下去。
        vi: Từ trên cao chuyển động xuống dưới.
      equivalents: {zh: [掉, 落], vi: [rơi, rụng]}
      examples:
        - en: A coconut fell right next to our table.
          zh: 一个椰子正好掉在我们桌子旁边。
          vi: Một quả dừa rơi ngay cạnh bàn chúng tôi.
    - sense_key: lose_balance
      pos: verb
      definitions:
        en: To lose your balance and hit the ground.
        zh: 身体失去平衡而倒下。
        vi: Mất thăng bằng và đổ người xuống.
      equivalents: {zh: [摔倒], vi: [ngã, té]}
      examples:
        - en: Grandpa slipped and fell in the bathroom.
          zh: 爷爷在浴室里滑倒了。
          vi: Ông bị trượt ngã trong nhà tắm.
    - sense_key: decrease
      pos: verb
      definitions:
        en: To become lower in amount or level.
        zh: 数量或水平变低。
        vi: Xuống thấp hơn về số lượng hay mức độ.
      equivalents: {zh: [下降], vi: [giảm]}
      examples:
        - en: Sales fell by ten percent last year.
          zh: 去年销售额下降了百分之十。
          vi: Năm ngoái doanh số giảm mười phần trăm.
    - sense_key: autumn
      pos: noun
      definitions:
        en: The season between summer and winter, in American English.
        zh: 夏天和冬天之间的季节，美式英语的说法。
        vi: Mùa ở giữa hạ và đông, theo cách gọi của người Mỹ.
      equivalents: {zh: [秋天], vi: [mùa thu]}
      examples:
        - en: Our son starts college this fall.
          zh: 我们的儿子今年秋天上大学。
          vi: Mùa thu này con trai chúng tôi vào đại học.
    - sense_key: tumble
      pos: noun
      definitions:
        en: An accident in which you lose your balance and hit the ground.
        zh: 身体失去平衡倒在地上的意外。
        vi: Lần bị mất thăng bằng và đổ người xuống đất.
      equivalents: {zh: [摔跤, 跌倒], vi: [cú ngã]}
      examples:
        - en: She broke her wrist in a fall last winter.
          zh: 她去年冬天摔了一跤，手腕骨折了。
          vi: Mùa đông năm ngoái bà bị gãy cổ tay sau một cú ngã.
    - sense_key: reduction
      pos: noun
      definitions:
        en: A change to a lower amount or level.
        zh: 数量或水平变低的情况。
        vi: Việc số lượng hay mức độ xuống thấp hơn.
      equivalents: {zh: [下降, 下跌], vi: [sự sụt giảm]}
      examples:
        - en: Farmers are worried about the fall in coffee prices.
          zh: 咖啡价格下跌，农民们很担心。
          vi: Nông dân đang lo vì giá cà phê sụt giảm.
  relations:
    collocation: [fall asleep, fall behind]
    synonym: [drop, autumn]
- headword: break
  reading: breɪk
  frequency_level: 2
  senses:
    - sense_key: split_apart
      pos: verb
      definitions:
        en: To separate into pieces, or make something do this.
        zh: 裂成几块，或使东西裂开。
        vi: Tách thành nhiều mảnh, hoặc làm vật bị như thế.
      equivalents: {zh: [打破, 弄断], vi: [làm vỡ, làm gãy]}
      examples:
        - en: Who broke the vase?
          zh: 谁把花瓶打破了？
          vi: Ai làm vỡ lọ hoa thế?
    - sense_key: stop_working
      pos: verb
      definitions:
        en: To stop working, or damage a machine so that it stops.
        zh: 机器不能再用，或使它不能再用。
        vi: Không chạy được nữa, hoặc làm máy bị như vậy.
      equivalents: {zh: [坏, 弄坏], vi: [hỏng, làm hỏng]}
      examples:
        - en: Our heater broke on the coldest day of the year.
          zh: 我们的暖气在一年里最冷的那天坏了。
          vi: Máy sưởi nhà tôi hỏng đúng ngày lạnh nhất năm.
    - sense_key: pause
      pos: noun
      definitions:
        en: A short rest from work or study.
        zh: 工作或学习中间短暂的停歇。
        vi: Quãng ngắn tạm ngừng làm hay học.
      equivalents: {zh: [休息], vi: [giờ nghỉ, giải lao]}
      examples:
        - en: She worked six hours without a break.
          zh: 她连续工作了六个小时，没有休息。
          vi: Cô ấy làm sáu tiếng liền không nghỉ.
    - sense_key: violate
      pos: verb
      definitions:
        en: To fail to obey a law or keep a promise.
        zh: 不遵守法律或诺言。
        vi: Không tuân theo luật hay không giữ lời.
      equivalents: {zh: [违反, 违背], vi: [vi phạm]}
      examples:
        - en: I didn't know I was breaking the law.
          zh: 我不知道自己违反了法律。
          vi: Tôi không biết là mình đang vi phạm pháp luật.
  relations:
    collocation: [take a break, break down, break up]
    antonym: [fix]
    related: [rest]
- headword: build
  reading: bɪld
  frequency_level: 2
  senses:
    - sense_key: construct
      pos: verb
      definitions:
        en: To make a house or other structure by putting parts together.
        zh: 把材料组合成房屋或其他设施。
        vi: Ghép vật liệu lại thành nhà cửa hay công trình.
      equivalents: {zh: [建, 建造, 盖], vi: [xây, xây dựng]}
      examples:
        - en: This tower was built without a single nail.
          zh: 这座塔建造时没用一颗钉子。
          vi: Ngọn tháp này được xây mà không dùng một chiếc đinh nào.
    - sense_key: develop
      pos: verb
      definitions:
        en: To develop something step by step over time.
        zh: 一步一步地使某事物形成并发展。
        vi: Tạo nên điều gì từng bước theo thời gian.
      equivalents: {zh: [建立], vi: [gây dựng, xây dựng]}
      examples:
        - en: It takes years to build trust.
          zh: 建立信任需要很多年。
          vi: Gây dựng lòng tin phải mất nhiều năm.
  relations:
    collocation: [build a house]
    related: [building, make]
- headword: catch
  reading: kætʃ
  frequency_level: 2
  senses:
    - sense_key: grab_moving_object
      pos: verb
      definitions:
        en: To stop and hold something that is moving through the air.
        zh: 把在空中移动的东西拿住。
        vi: Đón và giữ lấy vật đang bay tới.
      equivalents: {zh: [接住], vi: [bắt, chụp]}
      examples:
        - en: Drop the keys and I'll catch them.
          zh: 把钥匙扔下来，我接着。
          vi: Thả chìa khóa xuống đi, tôi bắt cho.
    - sense_key: capture
      pos: verb
      definitions:
        en: To get hold of a person or animal that could escape.
        zh: 使可能逃走的人或动物落到手中。
        vi: Giữ được người hay con vật có thể chạy thoát.
      equivalents: {zh: [抓, 捉], vi: [bắt]}
      examples:
        - en: We caught a bucket of crabs.
          zh: 我们抓了一桶螃蟹。
          vi: Chúng tôi bắt được một xô cua.
    - sense_key: board_in_time
      pos: verb
      definitions:
        en: To be in time to get on a bus, train or plane.
        zh: 及时坐上车或飞机。
        vi: Đến đúng lúc để lên tàu xe hay máy bay.
      equivalents: {zh: [赶上, 赶], vi: [bắt kịp, đón]}
      examples:
        - en: I can't stay. I have a train to catch.
          zh: 我不能多待，还得赶火车。
          vi: Tôi không ở lại được, còn phải ra cho kịp tàu.
    - sense_key: contract_illness
      pos: verb
      definitions:
        en: To get an illness from someone else.
        zh: 从别人那里得上某种病。
        vi: Bị truyền bệnh từ người khác.
      equivalents: {zh: [染上, 感染], vi: [lây, nhiễm]}
      examples:
        - en: She caught the flu from a classmate.
          zh: 她从同学那儿染上了流感。
          vi: Con bé bị lây cúm từ bạn cùng lớp.
    - sense_key: hear_clearly
      pos: verb
      definitions:
        en: To manage to hear what someone says.
        zh: 把别人的话听明白。
        vi: Nhận ra được lời ai nói.
      equivalents: {zh: [听清], vi: [nghe kịp, nghe rõ]}
      examples:
        - en: Did you catch the gate number?
          zh: 你听清登机口是几号了吗？
          vi: Bạn có nghe rõ cửa ra máy bay số mấy không?
  relations:
    collocation: [catch up, catch a cold]
    antonym: [throw, miss]
- headword: throw
  reading: θroʊ
  frequency_level: 2
  senses:
    - sense_key: send_through_air
      pos: verb
      definitions:
        en: To send something through the air with a swing of your arm.
        zh: 挥动手臂使东西飞出去。
        vi: Vung tay cho vật bay đi.
      equivalents: {zh: [扔, 投], vi: [ném]}
      examples:
        - en: People throw coins into the fountain for luck.
          zh: 人们往喷泉里扔硬币求好运。
          vi: Người ta ném đồng xu vào đài phun nước để cầu may.
  relations:
    collocation: [throw away]
    antonym: [catch]
    related: [ball]
- headword: hit
  reading: hɪt
  frequency_level: 2
  senses:
    - sense_key: strike
      pos: verb
      definitions:
        en: To bring your hand or an object against something with force.
        zh: 用手或器具用力碰人或物。
        vi: Dùng tay hay vật tác động mạnh vào ai, cái gì.
      equivalents: {zh: [打, 击], vi: [đánh, đập]}
      examples:
        - en: Mom, he hit me first!
          zh: 妈妈，是他先打我的！
          vi: Mẹ ơi, anh ấy đánh con trước!
    - sense_key: collide
      pos: verb
      definitions:
        en: To come against something hard while moving.
        zh: 在移动中猛地碰上东西。
        vi: Chạm mạnh vào vật gì khi đang chuyển động.
      equivalents: {zh: [撞], vi: [đâm, va]}
      examples:
        - en: The car skidded and hit a tree.
          zh: 汽车打滑，撞上了一棵树。
          vi: Chiếc xe bị trượt và đâm vào cây.
    - sense_key: success
      pos: noun
      definitions:
        en: A song, movie or other thing that is very popular.
        zh: 非常受欢迎的歌曲、电影等。
        vi: Bài hát, bộ phim hay thứ gì rất được ưa chuộng.
      equivalents: {zh: [热门作品], vi: [tác phẩm ăn khách]}
      examples:
        - en: The band played all their biggest hits.
          zh: 乐队演唱了他们所有最热门的歌。
          vi: Ban nhạc chơi tất cả những bài ăn khách nhất của họ.
  relations:
    collocation: [hit the ball]
    related: [touch, hurt]
- headword: touch
  reading: tʌtʃ
  frequency_level: 2
  senses:
    - sense_key: make_contact
      pos: verb
      definitions:
        en: To put your hand or another part of your body on something.
        zh: 用手或身体其他部位挨上某物。
        vi: Để tay hay phần khác của cơ thể tiếp xúc với vật gì.
      equivalents: {zh: [摸, 碰], vi: [chạm, sờ]}
      examples:
        - en: Can you bend down and touch your toes?
          zh: 你弯腰能摸到脚趾吗？
          vi: Bạn cúi xuống có chạm được ngón chân không?
    - sense_key: affect_emotionally
      pos: verb
      definitions:
        en: To make someone feel grateful or tender.
        zh: 使别人心生感激或柔情。
        vi: Khiến ai thấy biết ơn hay ấm lòng.
      equivalents: {zh: [打动, 感动], vi: [làm cảm động]}
      examples:
        - en: We were touched by their kindness.
          zh: 我们被他们的善意打动了。
          vi: Lòng tốt của họ làm chúng tôi cảm động.
  relations:
    collocation: [keep in touch, touch screen]
    related: [feel, hand]
- headword: drop
  reading: drɑp
  frequency_level: 2
  senses:
    - sense_key: let_fall
      pos: verb
      definitions:
        en: To let something fall, often by accident.
        zh: 使东西落下，多指不小心。
        vi: Để vật tuột xuống, thường do vô ý.
      equivalents: {zh: [掉, 摔], vi: [đánh rơi, làm rơi]}
      examples:
        - en: I dropped my phone in the sink.
          zh: 我把手机掉进水池里了。
          vi: Tôi làm rơi điện thoại vào bồn rửa.
    - sense_key: decrease
      pos: verb
      definitions:
        en: To go down to a lower level, often quickly.
        zh: 水平变低，多指很快。
        vi: Xuống mức thấp hơn, thường là nhanh.
      equivalents: {zh: [下降], vi: [giảm, hạ]}
      examples:
        - en: His fever dropped during the night.
          zh: 夜里他的烧退下来了。
          vi: Trong đêm cậu bé đã hạ sốt.
    - sense_key: liquid_bead
      pos: noun
      definitions:
        en: A very small round amount of liquid.
        zh: 呈小圆珠状的一点儿液体。
        vi: Lượng chất lỏng rất nhỏ, có dạng hạt tròn.
      equivalents: {zh: [滴], vi: [giọt]}
      examples:
        - en: A few drops of sesame oil are enough.
          zh: 几滴香油就够了。
          vi: Vài giọt dầu mè là đủ.
  relations:
    collocation: [drop off]
    antonym: [pick up]
    related: [fall]
- headword: fill
  reading: fɪl
  frequency_level: 2
  senses:
    - sense_key: make_full
      pos: verb
      definitions:
        en: To put in enough to leave no empty space.
        zh: 往里放东西，直到没有空处。
        vi: Cho vào đến khi không còn chỗ trống.
      equivalents: {zh: [装满, 填满], vi: [đổ đầy, làm đầy]}
      examples:
        - en: Fill the pot with cold water.
          zh: 把锅装满冷水。
          vi: Đổ đầy nước lạnh vào nồi.
    - sense_key: spread_through
      pos: verb
      definitions:
        en: To spread through the whole of a place.
        zh: 散布到整个空间。
        vi: Lan ra khắp một không gian.
      equivalents: {zh: [充满], vi: [tràn ngập]}
      examples:
        - en: Laughter filled the room.
          zh: 房间里充满了笑声。
          vi: Tiếng cười tràn ngập căn phòng.
  relations:
    collocation: [fill out]
    related: [full, empty]
- headword: share
  reading: ʃɛr
  frequency_level: 2
  senses:
    - sense_key: use_together
      pos: verb
      definitions:
        en: To use something together with others, or give them part of it.
        zh: 跟别人一起用，或把一部分给别人。
        vi: Cùng dùng với người khác, hoặc cho họ một phần.
      equivalents: {zh: [合用, 分], vi: [dùng chung, chia]}
      examples:
        - en: The portions are huge, so let's share one.
          zh: 分量很大，我们点一份分着吃吧。
          vi: Suất ăn to lắm, mình gọi một suất chia nhau đi.
    - sense_key: tell_others
      pos: verb
      definitions:
        en: To let others know your ideas, feelings or news.
        zh: 把自己的想法、感受或消息让别人知道。
        vi: Cho người khác biết suy nghĩ, cảm xúc hay tin của mình.
      equivalents: {zh: [分享], vi: [chia sẻ]}
      examples:
        - en: Former students came to share their experiences.
          zh: 以前的学生回来分享他们的经验。
          vi: Các cựu học sinh về chia sẻ kinh nghiệm.
    - sense_key: portion
      pos: noun
      definitions:
        en: The part of something that goes to one person.
        zh: 整体中归某个人的那一部分。
        vi: Lượng thuộc về một người trong cái chung.
      equivalents: {zh: [份, 份额], vi: [phần]}
      examples:
        - en: I've already paid my share of the rent.
          zh: 我那份房租已经交了。
          vi: Tôi đã đóng phần tiền nhà của mình rồi.
  relations:
    collocation: [share a room]
    related: [give, together]
- headword: pass
  reading: pæs
  frequency_level: 2
  senses:
    - sense_key: go_past
      pos: verb
      definitions:
        en: To move up to and beyond someone or something.
        zh: 从某人或某处旁边过去。
        vi: Đi tới rồi vượt khỏi một người hay một nơi.
      equivalents: {zh: [经过, 路过], vi: [đi qua, đi ngang]}
      examples:
        - en: I pass a bakery on my way to work.
          zh: 我上班路上会经过一家面包店。
          vi: Trên đường đi làm tôi đi ngang một tiệm bánh.
    - sense_key: succeed_in_test
      pos: verb
      definitions:
        en: To do well enough in a test.
        zh: 考试达到要求。
        vi: Đạt yêu cầu trong một kỳ thi.
      equivalents: {zh: [通过, 及格], vi: [đỗ, đậu]}
      examples:
        - en: You need sixty points to pass.
          zh: 要六十分才能及格。
          vi: Phải được sáu mươi điểm mới đỗ.
    - sense_key: hand_over
      pos: verb
      definitions:
        en: To put something into another person's hand.
        zh: 把东西交到别人手里。
        vi: Trao vật gì vào tay người khác.
      equivalents: {zh: [递, 传], vi: [đưa, chuyền]}
      examples:
        - en: Pass me that screwdriver, will you?
          zh: 把那把螺丝刀递给我好吗？
          vi: Đưa tôi cái tua vít kia với.
    - sense_key: elapse
      pos: verb
      definitions:
        en: To go by, when talking about time.
        zh: 时间一点点消逝。
        vi: Dần đi mất, nói về thời gian.
      equivalents: {zh: [过去], vi: [trôi qua]}
      examples:
        - en: A month passed with no news.
          zh: 一个月过去了，没有任何消息。
          vi: Một tháng trôi qua mà không có tin gì.
    - sense_key: permit
      pos: noun
      definitions:
        en: A card or paper that lets you enter a place or use transportation.
        zh: 允许进入某处或乘坐交通工具的凭证。
        vi: Giấy tờ cho phép vào một nơi hay đi tàu xe.
      equivalents: {zh: [通行证, 通票], vi: [thẻ ra vào, vé]}
      examples:
        - en: A monthly pass is cheaper than single tickets.
          zh: 月票比单程票便宜。
          vi: Vé tháng rẻ hơn vé lượt.
  relations:
    collocation: [pass an exam, pass the ball, pass away]
    related: [cross, past]
- headword: set
  reading: sɛt
  frequency_level: 2
  senses:
    - sense_key: adjust_device
      pos: verb
      definitions:
        en: To adjust a device so that it works the way you want.
        zh: 调整设备，使它按需要工作。
        vi: Điều chỉnh thiết bị để nó chạy theo ý mình.
      equivalents: {zh: [设置, 调], vi: [cài đặt, chỉnh]}
      examples:
        - en: Set the oven to two hundred degrees.
          zh: 把烤箱调到两百度。
          vi: Chỉnh lò nướng ở hai trăm độ.
    - sense_key: decide
      pos: verb
      definitions:
        en: To decide on a date, price, goal or limit.
        zh: 把日期、价格、目标或限度决定下来。
        vi: Quyết định một ngày, mức giá, mục tiêu hay giới hạn.
      equivalents: {zh: [确定, 定], vi: [ấn định, đặt ra]}
      examples:
        - en: Have you two set a date for the wedding?
          zh: 你们俩定好婚期了吗？
          vi: Hai bạn đã định ngày cưới chưa?
    - sense_key: place
      pos: verb
      definitions:
        en: To put something down carefully.
        zh: 小心地把东西搁下。
        vi: Để vật gì xuống một cách cẩn thận.
      equivalents: {zh: [放, 摆], vi: [đặt]}
      examples:
        - en: She set the tray beside the bed.
          zh: 她把托盘放在床边。
          vi: Cô ấy đặt cái khay cạnh giường.
    - sense_key: collection
      pos: noun
      definitions:
        en: A group of things that belong together.
        zh: 配在一起的一组东西。
        vi: Một nhóm đồ vật đi cùng nhau.
      equivalents: {zh: [套], vi: [bộ]}
      examples:
        - en: We gave them a set of teacups.
          zh: 我们送了他们一套茶杯。
          vi: Chúng tôi tặng họ một bộ tách trà.
    - sense_key: go_below_horizon
      pos: verb
      definitions:
        en: To go down out of sight, as the sun does in the evening.
        zh: 太阳等降到地平线以下。
        vi: Khuất dần dưới chân trời, nói về mặt trời.
      equivalents: {zh: [落, 下山], vi: [lặn]}
      examples:
        - en: The sun sets behind those hills.
          zh: 太阳从那些山后面落下去。
          vi: Mặt trời lặn sau những ngọn đồi kia.
    - sense_key: locate_story
      pos: verb
      definitions:
        en: To make a story happen in a certain place or time.
        zh: 把故事安排在某个地点或时代发生。
        vi: Cho câu chuyện diễn ra ở một nơi hay một thời nào đó.
      equivalents: {zh: [设定], vi: [lấy bối cảnh]}
      examples:
        - en: The series is set in wartime Shanghai.
          zh: 这部剧的背景设定在战争时期的上海。
          vi: Bộ phim lấy bối cảnh Thượng Hải thời chiến.
  relations:
    collocation: [set up, set the table]
    synonym: [put]
    related: [group]
- headword: add
  reading: æd
  frequency_level: 2
  senses:
    - sense_key: put_with
      pos: verb
      definitions:
        en: To put something together with what is already there.
        zh: 在原有的基础上再放入一些。
        vi: Cho cái gì vào cùng với cái đã có.
      equivalents: {zh: [加, 添加], vi: [thêm]}
      examples:
        - en: If the sauce is too thick, add some water.
          zh: 酱汁太稠的话就加点儿水。
          vi: Nếu nước xốt đặc quá thì thêm chút nước.
    - sense_key: calculate_sum
      pos: verb
      definitions:
        en: To put numbers together to get a total.
        zh: 把几个数合起来求总数。
        vi: Gộp các số lại để tìm tổng.
      equivalents: {zh: [加, 相加], vi: [cộng]}
      examples:
        - en: First graders learn to add and subtract.
          zh: 一年级学生学加法和减法。
          vi: Học sinh lớp một học cộng và trừ.
    - sense_key: say_more
      pos: verb
      definitions:
        en: To say something more after what has been said.
        zh: 在已经说过的话之后再说一些。
        vi: Nói tiếp một ý sau những gì đã được nói.
      equivalents: {zh: [补充], vi: [nói thêm, bổ sung]}
      examples:
        - en: Does anyone have anything to add?
          zh: 还有谁要补充吗？
          vi: Có ai muốn bổ sung gì không?
  relations:
    collocation: [add up]
    related: [count, more]
- headword: pick
  reading: pɪk
  frequency_level: 2
  senses:
    - sense_key: choose
      pos: verb
      definitions:
        en: To take one person or thing out of several as your choice.
        zh: 从几个当中取自己要的。
        vi: Lấy ra người hay vật mình muốn từ một nhóm.
      equivalents: {zh: [挑, 选], vi: [chọn]}
      examples:
        - en: It's your turn to pick the restaurant.
          zh: 这次该你挑餐厅了。
          vi: Lần này đến lượt bạn chọn nhà hàng.
    - sense_key: pluck
      pos: verb
      definitions:
        en: To take a fruit, flower or leaf off a plant by hand.
        zh: 用手把果实、花或叶从植物上取下。
        vi: Dùng tay ngắt quả, hoa hay lá khỏi cây.
      equivalents: {zh: [摘, 采], vi: [hái]}
      examples:
        - en: The workers pick tea before the sun gets hot.
          zh: 工人们趁太阳还不晒的时候采茶。
          vi: Công nhân hái chè trước khi nắng gắt.
  relations:
    collocation: [pick up, pick out]
    synonym: [choose]
- headword: go on
  reading: ɡoʊ ˈɑn
  frequency_level: 2
  senses:
    - sense_key: continue
      pos: verb
      definitions:
        en: To keep happening, or keep doing something.
        zh: 接着发生或接着做。
        vi: Vẫn diễn ra hoặc vẫn làm, không dừng.
      equivalents: {zh: [继续], vi: [tiếp tục]}
      examples:
        - en: Sorry for interrupting. Please go on.
          zh: 抱歉打断了你，请继续。
          vi: Xin lỗi đã ngắt lời, mời anh tiếp tục.
    - sense_key: happen
      pos: verb
      definitions:
        en: To be taking place.
        zh: 事情正在出现或进行。
        vi: Nói về sự việc đang tiếp diễn vào một lúc nào đó.
      equivalents: {zh: [发生], vi: [xảy ra, diễn ra]}
      examples:
        - en: What's going on outside?
          zh: 外面发生什么事了？
          vi: Bên ngoài đang xảy ra chuyện gì thế?
  relations:
    collocation: [go on and on]
    synonym: [continue, happen]
    antonym: [stop]
- headword: grow up
  reading: ɡroʊ ˈʌp
  frequency_level: 2
  senses:
    - sense_key: become_adult
      pos: verb
      definitions:
        en: To develop from a child into an adult.
        zh: 从孩子变成大人。
        vi: Phát triển từ trẻ con thành người lớn.
      equivalents: {zh: [长大], vi: [lớn lên, trưởng thành]}
      examples:
        - en: When I grow up, I want to be an astronaut.
          zh: 我长大以后想当宇航员。
          vi: Lớn lên con muốn làm phi hành gia.
  relations:
    collocation: [grow up together]
    related: [grow, adult]
- headword: allow
  reading: əˈlaʊ
  frequency_level: 2
  senses:
    - sense_key: permit
      pos: verb
      definitions:
        en: To say that someone may do something.
        zh: 同意别人做某事。
        vi: Đồng ý để ai làm việc gì.
      equivalents: {zh: [允许], vi: [cho phép]}
      examples:
        - en: The airline allows one bag per passenger.
          zh: 航空公司允许每位乘客带一个包。
          vi: Hãng bay cho phép mỗi hành khách mang một túi.
    - sense_key: reserve_time
      pos: verb
      definitions:
        en: To plan enough time or money for something.
        zh: 为某事事先安排足够的时间或钱。
        vi: Tính trước đủ thời gian hay tiền cho việc gì.
      equivalents: {zh: [留出], vi: [dành ra, trù tính]}
      examples:
        - en: Allow at least three hours to see the palace.
          zh: 参观宫殿至少要留出三个小时。
          vi: Hãy dành ra ít nhất ba tiếng để tham quan cung điện.
  relations:
    collocation: [not allowed]
    synonym: [let]
    related: [rule]
- headword: make up
  reading: meɪk ˈʌp
  frequency_level: 3
  senses:
    - sense_key: invent
      pos: phrase
      definitions:
        en: To invent a story or excuse.
        zh: 凭想象造出故事或借口。
        vi: Tự nghĩ ra một câu chuyện hay cái cớ.
      equivalents: {zh: [编, 编造], vi: [bịa]}
      examples:
        - en: Don't make up excuses for being late.
          zh: 别为迟到编借口。
          vi: Đã đi muộn thì đừng bịa lý do.
    - sense_key: reconcile
      pos: phrase
      definitions:
        en: To become friendly again after an argument.
        zh: 争吵之后恢复友好。
        vi: Thân thiện trở lại sau khi cãi nhau.
      equivalents: {zh: [和好], vi: [làm lành]}
      examples:
        - en: They argue a lot but always make up by bedtime.
          zh: 他们常吵架，但睡前总会和好。
          vi: Họ hay cãi nhau nhưng trước giờ ngủ bao giờ cũng làm lành.
    - sense_key: constitute
      pos: phrase
      definitions:
        en: To form a part or the whole of something.
        zh: 是某个整体的一部分或全部。
        vi: Hợp thành một phần hay toàn bộ của một thứ.
      equivalents: {zh: [占, 组成], vi: [chiếm, tạo thành]}
      examples:
        - en: Women make up half of our engineers.
          zh: 女性占我们工程师的一半。
          vi: Nữ giới chiếm một nửa số kỹ sư của chúng tôi.
  relations: {related: [make]}
- headword: get along
  reading: ɡɛt əˈlɔŋ
  frequency_level: 3
  senses:
    - sense_key: be_friendly
      pos: phrase
      definitions:
        en: To have a friendly relationship.
        zh: 彼此关系融洽。
        vi: Có quan hệ tốt với nhau.
      equivalents: {zh: [合得来, 相处得好], vi: [hòa thuận, hợp nhau]}
      examples:
        - en: Do your cat and dog get along?
          zh: 你家的猫和狗合得来吗？
          vi: Chó và mèo nhà bạn có hòa thuận không?
  relations: {related: [get, friendly]}
- headword: use up
  reading: juz ˈʌp
  frequency_level: 4
  senses:
    - sense_key: exhaust_supply
      pos: phrase
      definitions:
        en: To keep using something until none is left.
        zh: 一直用到一点儿不剩。
        vi: Dùng cho tới khi không còn chút nào.
      equivalents: {zh: [用完, 用光], vi: [dùng hết]}
      examples:
        - en: Videos use up my mobile data very quickly.
          zh: 看视频很快就把我的流量用完了。
          vi: Xem video làm tôi dùng hết dung lượng mạng rất nhanh.
  relations: {related: [use, run out]}
- headword: find a job
  reading: faɪnd ə ˈdʒɑb
  frequency_level: 3
  senses:
    - sense_key: gain_employment
      pos: phrase
      definitions:
        en: To succeed in getting paid work.
        zh: 得到一份有报酬的职位。
        vi: Kiếm được một chỗ làm có lương.
      equivalents: {zh: [找到工作], vi: [tìm được việc]}
      examples:
        - en: Knowing Chinese helped her find a job.
          zh: 她靠会中文找到了工作。
          vi: Biết tiếng Trung đã giúp cô ấy tìm được việc.
  relations: {related: [find, job]}
- headword: find time
  reading: faɪnd ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: fit_in_schedule
      pos: phrase
      definitions:
        en: To manage to do something although you are busy.
        zh: 虽然忙，仍设法腾出工夫。
        vi: Xoay xở để làm được việc gì dù đang bận.
      equivalents: {zh: [抽时间, 抽空], vi: [thu xếp thời gian]}
      examples:
        - en: With three kids, how do you find time to read?
          zh: 带着三个孩子，你怎么抽时间看书？
          vi: Có ba đứa con, chị thu xếp thời gian đọc sách kiểu gì?
  relations: {related: [find, time]}
- headword: put away
  reading: pʊt əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: store
      pos: phrase
      definitions:
        en: To return something to the place where it is kept.
        zh: 把东西放回平时存放的地方。
        vi: Để vật về chỗ vẫn giữ nó.
      equivalents: {zh: [收起来, 收好], vi: [cất, cất đi]}
      examples:
        - en: Help me put away the groceries.
          zh: 帮我把买来的菜收好。
          vi: Giúp mẹ cất chỗ đồ vừa mua nào.
  relations: {related: [put, away]}
- headword: put off
  reading: pʊt ˈɔf
  frequency_level: 3
  senses:
    - sense_key: postpone
      pos: phrase
      definitions:
        en: To move something to a later time.
        zh: 把事情改到以后做。
        vi: Dời việc gì sang lúc muộn hơn.
      equivalents: {zh: [推迟, 拖延], vi: [hoãn, trì hoãn]}
      examples:
        - en: The typhoon forced us to put off the trip.
          zh: 台风迫使我们推迟了旅行。
          vi: Cơn bão buộc chúng tôi phải hoãn chuyến đi.
  relations: {related: [put, later]}
- headword: keep in touch
  reading: kip ɪn ˈtʌtʃ
  frequency_level: 3
  senses:
    - sense_key: maintain_contact
      pos: phrase
      definitions:
        en: To go on calling or writing to someone who is far away.
        zh: 分开后继续互通消息。
        vi: Vẫn gọi điện, nhắn tin cho nhau khi ở xa.
      equivalents: {zh: [保持联系], vi: [giữ liên lạc]}
      examples:
        - en: Let's keep in touch after graduation.
          zh: 毕业以后我们保持联系吧。
          vi: Ra trường rồi mình vẫn giữ liên lạc nhé.
  relations: {related: [keep, touch]}
- headword: keep a secret
  reading: kip ə ˈsikrət
  frequency_level: 4
  senses:
    - sense_key: not_reveal
      pos: phrase
      definitions:
        en: To avoid telling others something private.
        zh: 不把不该公开的事说出去。
        vi: Không nói ra điều cần giấu kín.
      equivalents: {zh: [保密], vi: [giữ bí mật]}
      examples:
        - en: My little brother can't keep a secret for five minutes.
          zh: 秘密到了我弟弟那儿，连五分钟都守不住。
          vi: Em trai tôi không giữ bí mật nổi năm phút.
  relations: {related: [keep]}
- headword: bring back
  reading: brɪŋ ˈbæk
  frequency_level: 3
  senses:
    - sense_key: return_with
      pos: phrase
      definitions:
        en: To have something with you when you return.
        zh: 回来时随身拿着某样东西。
        vi: Có vật gì theo mình khi trở lại.
      equivalents: {zh: [带回], vi: [mang về]}
      examples:
        - en: Could you bring back some coffee from Da Lat?
          zh: 你能从大叻带些咖啡回来吗？
          vi: Bạn mang ít cà phê từ Đà Lạt về được không?
    - sense_key: evoke_memory
      pos: phrase
      definitions:
        en: To make you remember something.
        zh: 使人回忆起过去的事。
        vi: Khiến người ta nhớ lại điều gì.
      equivalents: {zh: [勾起], vi: [gợi lại]}
      examples:
        - en: These songs bring back so many memories.
          zh: 这些歌勾起了好多回忆。
          vi: Những bài hát này gợi lại bao kỷ niệm.
  relations: {related: [bring, back]}
- headword: hold on
  reading: hoʊld ˈɑn
  frequency_level: 3
  senses:
    - sense_key: wait
      pos: phrase
      definitions:
        en: Said to ask someone to wait briefly.
        zh: 请别人等一小会儿。
        vi: Lời bảo ai đợi trong chốc lát.
      equivalents: {zh: [稍等], vi: [chờ chút]}
      examples:
        - en: Hold on, I'll see if she's in.
          zh: 稍等，我看看她在不在。
          vi: Chờ chút, để tôi xem chị ấy có ở đây không.
    - sense_key: grip
      pos: phrase
      definitions:
        en: To keep a firm grip on something.
        zh: 用手牢牢握住。
        vi: Giữ thật chắc vào vật gì.
      equivalents: {zh: [抓紧], vi: [bám chặt]}
      examples:
        - en: Hold on tight. The road gets bumpy here.
          zh: 抓紧了，这段路很颠。
          vi: Bám chặt nhé, đoạn này xóc lắm.
  relations: {related: [hold, wait]}
- headword: carry out
  reading: ˈkɛri ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: execute
      pos: phrase
      definitions:
        en: To do a task that was planned or ordered.
        zh: 把计划或命令付诸行动。
        vi: Làm một việc đã được lên kế hoạch hay giao phó.
      equivalents: {zh: [执行, 进行], vi: [tiến hành, thực hiện]}
      examples:
        - en: Engineers carry out safety checks every month.
          zh: 工程师每个月进行安全检查。
          vi: Các kỹ sư tiến hành kiểm tra an toàn hằng tháng.
  relations: {related: [carry, do]}
- headword: pull over
  reading: pʊl ˈoʊvɚ
  frequency_level: 4
  senses:
    - sense_key: stop_at_roadside
      pos: phrase
      definitions:
        en: To drive to the side of the road and stop.
        zh: 把车开到路边停下。
        vi: Lái xe vào bên đường rồi dừng.
      equivalents: {zh: [靠边停车], vi: [tấp vào lề]}
      examples:
        - en: Can you pull over? I feel carsick.
          zh: 能靠边停一下吗？我晕车了。
          vi: Anh tấp vào lề được không? Tôi say xe quá.
  relations: {related: [pull, drive]}
- headword: push open
  reading: pʊʃ ˈoʊpən
  frequency_level: 4
  senses:
    - sense_key: open_by_pushing
      pos: phrase
      definitions:
        en: To open a door or gate by pressing against it.
        zh: 向前用力使门打开。
        vi: Ấn vào cánh cửa cho nó mở ra.
      equivalents: {zh: [推开], vi: [đẩy mở]}
      examples:
        - en: It took two monks to push open the heavy gate.
          zh: 两个和尚才推开了那扇沉重的大门。
          vi: Phải hai nhà sư mới đẩy mở được cánh cổng nặng.
  relations: {related: [push, open]}
- headword: look at
  reading: ˈlʊk æt
  frequency_level: 3
  senses:
    - sense_key: view
      pos: phrase
      definitions:
        en: To point your eyes toward a particular person or thing.
        zh: 把目光对着某个人或东西。
        vi: Hướng mắt vào một người hay vật cụ thể.
      equivalents: {zh: [看], vi: [nhìn vào, nhìn]}
      examples:
        - en: Never look at the sun through a telescope.
          zh: 千万不要用望远镜看太阳。
          vi: Đừng bao giờ nhìn mặt trời qua kính thiên văn.
  relations: {related: [look]}
- headword: look forward to
  reading: lʊk ˈfɔrwɚd tu
  frequency_level: 3
  senses:
    - sense_key: anticipate
      pos: phrase
      definitions:
        en: To feel happy about something that is going to happen.
        zh: 高兴地等着某事到来。
        vi: Vui vẻ chờ một việc sắp đến.
      equivalents: {zh: [期待, 盼望], vi: [mong chờ]}
      examples:
        - en: I look forward to working with you.
          zh: 期待与您合作。
          vi: Tôi rất mong được làm việc cùng anh.
  relations: {related: [look, hope]}
- headword: look for work
  reading: lʊk fɚ ˈwɝk
  frequency_level: 4
  senses:
    - sense_key: seek_employment
      pos: phrase
      definitions:
        en: To try to get a job.
        zh: 设法得到一份职业。
        vi: Cố kiếm một chỗ làm.
      equivalents: {zh: [找工作], vi: [tìm việc]}
      examples:
        - en: When the factory closed, hundreds had to look for work.
          zh: 工厂一关，几百人不得不去找工作。
          vi: Nhà máy đóng cửa, hàng trăm người phải đi tìm việc.
  relations: {related: [look for, work]}
- headword: look after yourself
  reading: lʊk ˈæftɚ jɚˈsɛlf
  frequency_level: 4
  senses:
    - sense_key: self_care
      pos: phrase
      definitions:
        en: To take care of your own health and needs.
        zh: 自己留心自己的健康和生活。
        vi: Tự lo cho sức khỏe và cuộc sống của mình.
      equivalents: {zh: [照顾好自己], vi: [tự chăm sóc bản thân]}
      examples:
        - en: In the dorm you'll have to look after yourself.
          zh: 住进宿舍你就得自己照顾自己了。
          vi: Vào ký túc xá rồi con phải tự chăm sóc bản thân đấy.
  relations: {related: [look after, yourself]}
- headword: find out the truth
  reading: faɪnd aʊt ðə ˈtruθ
  frequency_level: 4
  senses:
    - sense_key: uncover_facts
      pos: phrase
      definitions:
        en: To discover what really happened.
        zh: 弄清事情的真实情况。
        vi: Biết được điều thực sự đã xảy ra.
      equivalents: {zh: [查明真相], vi: [tìm ra sự thật]}
      examples:
        - en: The reporter was determined to find out the truth.
          zh: 记者决心查明真相。
          vi: Người phóng viên quyết tâm tìm ra sự thật.
  relations: {related: [find out, true]}
- headword: sit still
  reading: sɪt ˈstɪl
  frequency_level: 4
  senses:
    - sense_key: remain_motionless
      pos: phrase
      definitions:
        en: To stay seated without moving.
        zh: 保持坐姿，身体不乱动。
        vi: Giữ tư thế ngồi, không cựa quậy.
      equivalents: {zh: [坐着不动], vi: [ngồi yên]}
      examples:
        - en: He won't sit still for a haircut.
          zh: 理发的时候他就是坐不住。
          vi: Thằng bé không chịu ngồi yên để cắt tóc.
  relations: {related: [sit, still]}
- headword: sit up
  reading: sɪt ˈʌp
  frequency_level: 4
  senses:
    - sense_key: sit_upright
      pos: phrase
      definitions:
        en: To rise from lying to sitting, or sit with a straight back.
        zh: 从躺着变为坐着，或把背挺直。
        vi: Chuyển từ nằm sang ngồi, hoặc giữ lưng cho thẳng.
      equivalents: {zh: [坐起来, 坐直], vi: [ngồi dậy, ngồi thẳng]}
      examples:
        - en: The patient can sit up and eat now.
          zh: 病人现在能坐起来吃东西了。
          vi: Giờ bệnh nhân đã ngồi dậy ăn được rồi.
  relations: {related: [sit]}
- headword: sit down to dinner
  reading: sɪt daʊn tə ˈdɪnɚ
  frequency_level: 4
  senses:
    - sense_key: begin_evening_meal
      pos: phrase
      definitions:
        en: To take your place at the table for the evening meal.
        zh: 到桌边就座，开始吃晚上那一顿。
        vi: Vào bàn để bắt đầu bữa tối.
      equivalents: {zh: [坐下吃晚饭], vi: [ngồi vào bàn ăn tối]}
      examples:
        - en: The phone always rings just as we sit down to dinner.
          zh: 我们总是刚坐下吃晚饭，电话就响了。
          vi: Cứ vừa ngồi vào bàn ăn tối là điện thoại lại reo.
  relations: {related: [sit down, dinner]}
- headword: stand up
  reading: stænd ˈʌp
  frequency_level: 3
  senses:
    - sense_key: rise
      pos: phrase
      definitions:
        en: To rise from a seat onto your feet.
        zh: 离开座位，使身体直立。
        vi: Rời chỗ ngồi, chuyển sang tư thế thẳng người.
      equivalents: {zh: [站起来, 起立], vi: [đứng lên, đứng dậy]}
      examples:
        - en: Stand up and stretch once an hour.
          zh: 每个小时站起来伸展一下。
          vi: Mỗi tiếng nên đứng dậy vươn vai một lần.
  relations: {related: [stand, sit down]}
- headword: stand for
  reading: ˈstænd fɔr
  frequency_level: 4
  senses:
    - sense_key: represent
      pos: phrase
      definitions:
        en: To be a short form or symbol of something.
        zh: 是某事物的缩写或象征。
        vi: Là dạng rút gọn hay biểu tượng của cái gì.
      equivalents: {zh: [代表], vi: [viết tắt của, tượng trưng cho]}
      examples:
        - en: The fifty stars stand for the fifty states.
          zh: 五十颗星代表五十个州。
          vi: Năm mươi ngôi sao tượng trưng cho năm mươi bang.
  relations: {related: [stand, mean]}
- headword: lie down
  reading: laɪ ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: recline
      pos: phrase
      definitions:
        en: To put your body flat, usually to rest.
        zh: 把身体放平，多为了休息。
        vi: Ngả mình ra, thường để nghỉ.
      equivalents: {zh: [躺下], vi: [nằm xuống, nằm nghỉ]}
      examples:
        - en: You look pale. Why don't you lie down?
          zh: 你脸色不好，躺下歇会儿吧。
          vi: Trông bạn xanh quá, nằm nghỉ một lát đi.
  relations: {related: [lie, down]}
- headword: tell a lie
  reading: tɛl ə ˈlaɪ
  frequency_level: 3
  senses:
    - sense_key: deceive
      pos: phrase
      definitions:
        en: To say something false on purpose.
        zh: 有意说假话。
        vi: Cố tình nói điều sai sự thật.
      equivalents: {zh: [撒谎], vi: [nói dối]}
      examples:
        - en: Your ears turn red whenever you tell a lie.
          zh: 你一撒谎耳朵就红。
          vi: Cứ nói dối là tai con lại đỏ lên.
  relations: {related: [tell, lie]}
- headword: speak up
  reading: spik ˈʌp
  frequency_level: 4
  senses:
    - sense_key: talk_louder
      pos: phrase
      definitions:
        en: To talk in a louder voice.
        zh: 提高说话的音量。
        vi: Tăng âm lượng giọng nói.
      equivalents: {zh: [大声点儿说], vi: [nói to lên]}
      examples:
        - en: You'll have to speak up. Grandma is a little deaf.
          zh: 你得大声点儿说，奶奶有点儿耳背。
          vi: Cháu phải nói to lên, bà hơi nặng tai.
  relations: {related: [speak, loud]}
- headword: speak fluently
  reading: spik ˈfluəntli
  frequency_level: 4
  senses:
    - sense_key: talk_with_ease
      pos: phrase
      definitions:
        en: To use a language smoothly, without searching for words.
        zh: 话说得顺畅，不用停下来想词。
        vi: Dùng một ngôn ngữ suôn sẻ, không phải ngừng để tìm từ.
      equivalents: {zh: [说得流利], vi: [nói trôi chảy, nói lưu loát]}
      examples:
        - en: After two years in Taipei, she could speak fluently.
          zh: 在台北待了两年后，她已经说得很流利了。
          vi: Sau hai năm ở Đài Bắc, cô ấy đã nói trôi chảy.
  relations: {related: [speak]}
- headword: talk about
  reading: ˈtɔk əˌbaʊt
  frequency_level: 3
  senses:
    - sense_key: discuss
      pos: phrase
      definitions:
        en: To have something as the subject of a conversation.
        zh: 把某事作为谈话的内容。
        vi: Lấy điều gì làm chủ đề trò chuyện.
      equivalents: {zh: [谈论, 聊], vi: [nói về]}
      examples:
        - en: Let's not talk about work tonight.
          zh: 今晚咱们不聊工作。
          vi: Tối nay mình đừng nói về công việc nhé.
  relations: {related: [talk, about]}
- headword: talk back
  reading: tɔk ˈbæk
  frequency_level: 4
  senses:
    - sense_key: answer_rudely
      pos: phrase
      definitions:
        en: To answer a parent or teacher rudely.
        zh: 不礼貌地反驳父母或老师。
        vi: Đáp lời cha mẹ hay thầy cô một cách vô lễ.
      equivalents: {zh: [顶嘴], vi: [cãi lại]}
      examples:
        - en: We never dared to talk back to our father.
          zh: 我们从来不敢跟父亲顶嘴。
          vi: Chúng tôi chưa bao giờ dám cãi lại bố.
  relations: {related: [talk, back]}
- headword: tell the truth
  reading: tɛl ðə ˈtruθ
  frequency_level: 3
  senses:
    - sense_key: be_honest
      pos: phrase
      definitions:
        en: To say what really happened or what you really think.
        zh: 把真实的情况或想法讲出来。
        vi: Nói đúng điều đã xảy ra hay điều mình nghĩ.
      equivalents: {zh: [说实话], vi: [nói thật]}
      examples:
        - en: I won't be angry if you tell the truth.
          zh: 只要你说实话，我就不生气。
          vi: Con nói thật thì mẹ sẽ không giận.
  relations: {related: [tell, true]}
- headword: help out
  reading: hɛlp ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: share_work
      pos: phrase
      definitions:
        en: To do part of the work when someone is busy or in trouble.
        zh: 在别人忙或有困难时分担一些事。
        vi: Làm đỡ một phần việc khi ai đó bận hay gặp khó.
      equivalents: {zh: [帮忙], vi: [phụ giúp]}
      examples:
        - en: On weekends I help out at my parents' restaurant.
          zh: 周末我在父母的餐馆帮忙。
          vi: Cuối tuần tôi phụ giúp ở quán ăn của bố mẹ.
  relations: {related: [help]}
- headword: call for help
  reading: kɔl fɚ ˈhɛlp
  frequency_level: 4
  senses:
    - sense_key: summon_aid
      pos: phrase
      definitions:
        en: To shout or phone so that someone comes in an emergency.
        zh: 紧急时喊人或打电话请人来。
        vi: Hô to hay gọi điện để có người đến trong lúc khẩn cấp.
      equivalents: {zh: [求救, 呼救], vi: [kêu cứu, cầu cứu]}
      examples:
        - en: With no signal, the hikers couldn't call for help.
          zh: 没有信号，徒步的人无法求救。
          vi: Không có sóng nên nhóm leo núi không thể cầu cứu.
  relations: {related: [call, help]}
- headword: try again
  reading: traɪ əˈɡɛn
  frequency_level: 3
  senses:
    - sense_key: retry
      pos: phrase
      definitions:
        en: To make another attempt after failing.
        zh: 没成功之后重新做一次。
        vi: Làm thêm lần nữa sau khi chưa được.
      equivalents: {zh: [再试一次], vi: [thử lại]}
      examples:
        - en: The line is busy, so I'll try again in a while.
          zh: 电话占线，我过会儿再试一次。
          vi: Máy đang bận, lát nữa tôi thử lại.
  relations: {related: [try, again]}
- headword: try hard
  reading: traɪ ˈhɑrd
  frequency_level: 3
  senses:
    - sense_key: make_great_effort
      pos: phrase
      definitions:
        en: To put a lot of effort into doing something.
        zh: 为做某事下很大功夫。
        vi: Bỏ nhiều công sức để làm việc gì.
      equivalents: {zh: [努力, 尽力], vi: [cố gắng, nỗ lực]}
      examples:
        - en: We try hard not to waste food.
          zh: 我们尽力不浪费食物。
          vi: Chúng tôi rất cố gắng không lãng phí thức ăn.
  relations: {related: [try, hard]}
- headword: start over
  reading: stɑrt ˈoʊvɚ
  frequency_level: 4
  senses:
    - sense_key: restart
      pos: phrase
      definitions:
        en: To do something again from the beginning.
        zh: 回到开头再做一遍。
        vi: Quay về điểm xuất phát và làm một lần nữa.
      equivalents: {zh: [重新开始, 重来], vi: [làm lại từ đầu]}
      examples:
        - en: I lost count and had to start over.
          zh: 我数乱了，只好重来。
          vi: Tôi đếm nhầm nên phải làm lại từ đầu.
  relations: {related: [start, again]}
- headword: begin with
  reading: bɪˈɡɪn wɪð
  frequency_level: 3
  senses:
    - sense_key: have_as_first_part
      pos: phrase
      definitions:
        en: To have something as the first part.
        zh: 把某事物作为最前面的部分。
        vi: Có cái gì làm phần trước tiên.
      equivalents: {zh: [开头], vi: [bắt đầu bằng]}
      examples:
        - en: Our yoga classes begin with a breathing exercise.
          zh: 我们的瑜伽课从呼吸练习开始。
          vi: Các buổi yoga của chúng tôi bắt đầu bằng bài tập thở.
  relations: {related: [begin]}
- headword: finish line
  reading: ˈfɪnɪʃ laɪn
  frequency_level: 4
  senses:
    - sense_key: race_end
      pos: phrase
      definitions:
        en: The line that marks the end of a race.
        zh: 标明赛程结束位置的线。
        vi: Đường kẻ đánh dấu chỗ kết thúc cuộc đua.
      equivalents: {zh: [终点线], vi: [vạch đích]}
      examples:
        - en: The two friends crossed the finish line hand in hand.
          zh: 两个朋友手拉手冲过了终点线。
          vi: Đôi bạn nắm tay nhau cán vạch đích.
  relations: {related: [finish, line]}
- headword: in the end
  reading: ɪn ði ˈɛnd
  frequency_level: 3
  senses:
    - sense_key: eventually
      pos: phrase
      definitions:
        en: After a long time or after thinking about everything.
        zh: 经过很长时间或反复考虑之后。
        vi: Sau một thời gian dài hay sau khi cân nhắc mọi điều.
      equivalents: {zh: [最后, 最终], vi: [cuối cùng, rốt cuộc]}
      examples:
        - en: In the end, we bought the first sofa we'd seen.
          zh: 最后，我们还是买了最先看的那张沙发。
          vi: Rốt cuộc chúng tôi lại mua chiếc sofa xem đầu tiên.
  relations: {related: [end, finally]}
- headword: end up
  reading: ɛnd ˈʌp
  frequency_level: 3
  senses:
    - sense_key: result_unexpectedly
      pos: phrase
      definitions:
        en: To come to a place or situation that you did not plan.
        zh: 到头来处于没有预料到的地方或境况。
        vi: Sau cùng rơi vào một nơi hay tình thế không định trước.
      equivalents: {zh: [结果, 到头来], vi: [rốt cuộc]}
      examples:
        - en: I go in for milk and end up buying ten things.
          zh: 我本来只是进去买牛奶，结果总要买上十样东西。
          vi: Tôi vào chỉ để mua sữa mà rốt cuộc mua cả chục món.
  relations: {related: [end]}
- headword: to be continued
  reading: tə bi kənˈtɪnjud
  frequency_level: 4
  senses:
    - sense_key: more_to_follow
      pos: phrase
      definitions:
        en: Shown at the end of one part of a story to say that more will follow.
        zh: 放在故事某一部分的末尾，表示后面还有。
        vi: Dòng chữ ở cuối một phần truyện, báo rằng sẽ có phần sau.
      equivalents: {zh: [未完待续], vi: [còn tiếp]}
      examples:
        - en: Just as the door opened, the screen said "to be continued".
          zh: 门刚一打开，屏幕上就出现了“未完待续”。
          vi: Cánh cửa vừa mở thì màn hình hiện chữ "còn tiếp".
  relations: {related: [continue]}
- headword: change money
  reading: tʃeɪndʒ ˈmʌni
  frequency_level: 3
  senses:
    - sense_key: exchange_currency
      pos: phrase
      definitions:
        en: To give one country's money and get another's.
        zh: 把一种货币兑成另一种。
        vi: Đưa tiền nước này để lấy tiền nước khác.
      equivalents: {zh: [换钱], vi: [đổi tiền]}
      examples:
        - en: You get a poor rate if you change money at the airport.
          zh: 在机场换钱汇率不划算。
          vi: Đổi tiền ở sân bay thì tỷ giá không tốt.
  relations: {related: [change, money]}
- headword: happen again
  reading: ˈhæpən əˈɡɛn
  frequency_level: 4
  senses:
    - sense_key: recur
      pos: phrase
      definitions:
        en: To take place one more time.
        zh: 同样的事又出现一次。
        vi: Diễn ra thêm một lần nữa.
      equivalents: {zh: [再次发生], vi: [tái diễn, lặp lại]}
      examples:
        - en: I promise it won't happen again.
          zh: 我保证这种事不会再发生。
          vi: Tôi hứa chuyện này sẽ không tái diễn.
  relations: {related: [happen, again]}
- headword: become friends
  reading: bɪˈkʌm ˈfrɛndz
  frequency_level: 4
  senses:
    - sense_key: form_friendship
      pos: phrase
      definitions:
        en: To come to know and like each other.
        zh: 彼此熟悉起来并产生友情。
        vi: Dần quen biết và quý mến nhau.
      equivalents: {zh: [成为朋友], vi: [trở thành bạn]}
      examples:
        - en: Strangers often become friends on long train rides.
          zh: 在长途火车上，陌生人常常会成为朋友。
          vi: Trên những chuyến tàu dài, người lạ thường trở thành bạn.
  relations: {related: [become, friend]}
- headword: move in
  reading: muv ˈɪn
  frequency_level: 3
  senses:
    - sense_key: occupy_home
      pos: phrase
      definitions:
        en: To start living in a new home.
        zh: 开始在新的住处生活。
        vi: Bắt đầu sống ở chỗ ở mới.
      equivalents: {zh: [搬进去, 入住], vi: [dọn vào]}
      examples:
        - en: Once you pay the deposit, you can move in.
          zh: 交了押金就可以入住。
          vi: Đặt cọc xong là anh có thể dọn vào.
  relations: {related: [move]}
- headword: fall asleep
  reading: fɔl əˈslip
  frequency_level: 3
  senses:
    - sense_key: begin_sleeping
      pos: phrase
      definitions:
        en: To pass from being awake into sleep.
        zh: 从清醒进入睡眠状态。
        vi: Chuyển từ thức sang ngủ.
      equivalents: {zh: [睡着], vi: [ngủ thiếp đi]}
      examples:
        - en: The sound of rain helps me fall asleep.
          zh: 雨声能帮我入睡。
          vi: Tiếng mưa giúp tôi dễ ngủ.
  relations: {related: [fall, sleep]}
- headword: take a break
  reading: teɪk ə ˈbreɪk
  frequency_level: 3
  senses:
    - sense_key: pause
      pos: phrase
      definitions:
        en: To stop what you are doing for a short rest.
        zh: 暂时放下手头的事歇一歇。
        vi: Tạm ngừng việc đang làm để lấy sức.
      equivalents: {zh: [休息一下], vi: [nghỉ giải lao]}
      examples:
        - en: When your eyes get sore, take a break from the screen.
          zh: 眼睛酸了就离开屏幕休息一下。
          vi: Khi mỏi mắt thì rời màn hình nghỉ một lát.
  relations: {related: [take, break]}
- headword: break down
  reading: breɪk ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: malfunction
      pos: phrase
      definitions:
        en: To stop working, when talking about a vehicle or machine.
        zh: 车辆或机器不能正常运转。
        vi: Ngừng chạy vì trục trặc, nói về xe hay máy.
      equivalents: {zh: [出故障, 抛锚], vi: [hỏng, chết máy]}
      examples:
        - en: These old elevators break down all the time.
          zh: 这些旧电梯老是出故障。
          vi: Mấy cái thang máy cũ này hỏng suốt.
  relations: {related: [break]}
- headword: break up
  reading: breɪk ˈʌp
  frequency_level: 3
  senses:
    - sense_key: end_relationship
      pos: phrase
      definitions:
        en: To end a romantic relationship.
        zh: 结束恋爱关系。
        vi: Chấm dứt quan hệ yêu đương.
      equivalents: {zh: [分手], vi: [chia tay]}
      examples:
        - en: They seemed so happy. Why did they break up?
          zh: 他们看起来那么幸福，怎么分手了？
          vi: Trông họ hạnh phúc thế, sao lại chia tay?
  relations: {related: [break]}
- headword: build a house
  reading: bɪld ə ˈhaʊs
  frequency_level: 3
  senses:
    - sense_key: construct_home
      pos: phrase
      definitions:
        en: To put up a new building to live in.
        zh: 修建供人居住的房屋。
        vi: Dựng một công trình mới để ở.
      equivalents: {zh: [盖房子], vi: [xây nhà]}
      examples:
        - en: He sends money home so his parents can build a house.
          zh: 他往家里寄钱，好让父母盖房子。
          vi: Anh ấy gửi tiền về cho bố mẹ xây nhà.
  relations: {related: [build, house]}
- headword: catch up
  reading: kætʃ ˈʌp
  frequency_level: 3
  senses:
    - sense_key: reach_others
      pos: phrase
      definitions:
        en: To reach the same place or level as those ahead of you.
        zh: 达到前面的人所在的位置或水平。
        vi: Tới được vị trí hay trình độ của người đi trước.
      equivalents: {zh: [赶上, 追上], vi: [đuổi kịp, theo kịp]}
      examples:
        - en: You go ahead. I'll catch up.
          zh: 你们先走，我一会儿就赶上你们。
          vi: Mọi người cứ đi trước, tôi sẽ theo kịp ngay.
    - sense_key: exchange_news
      pos: phrase
      definitions:
        en: To share news with someone you have not seen for a while.
        zh: 跟一段时间没见的人聊各自最近的情况。
        vi: Kể cho nhau nghe chuyện gần đây sau một thời gian không gặp.
      equivalents: {zh: [叙旧, 聊近况], vi: [hàn huyên, hỏi thăm nhau]}
      examples:
        - en: It's been ages! Let's catch up over coffee.
          zh: 好久不见！咱们喝杯咖啡，聊聊近况吧。
          vi: Lâu quá không gặp! Mình đi cà phê hàn huyên đi.
  relations: {related: [catch]}
- headword: throw away
  reading: θroʊ əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: discard
      pos: phrase
      definitions:
        en: To get rid of something you no longer want.
        zh: 把不再需要的东西丢弃。
        vi: Bỏ thứ mình không cần nữa.
      equivalents: {zh: [扔掉], vi: [vứt đi]}
      examples:
        - en: Don't throw away the bones. They're good for soup.
          zh: 别把骨头扔掉，可以熬汤。
          vi: Đừng vứt xương đi, nấu canh ngon lắm.
  relations: {related: [throw, away]}
- headword: hit the ball
  reading: hɪt ðə ˈbɔl
  frequency_level: 4
  senses:
    - sense_key: strike_ball
      pos: phrase
      definitions:
        en: To strike a ball with a bat, racket or hand.
        zh: 用球棒、球拍或手把球打出去。
        vi: Dùng gậy, vợt hay tay làm bóng bay đi.
      equivalents: {zh: [击球], vi: [đánh bóng]}
      examples:
        - en: Keep your wrist firm as you hit the ball.
          zh: 击球时手腕要稳。
          vi: Giữ chắc cổ tay khi đánh bóng.
  relations: {related: [hit, ball]}
- headword: touch screen
  reading: ˈtʌtʃ skrin
  frequency_level: 4
  senses:
    - sense_key: input_display
      pos: phrase
      definitions:
        en: A display that you control with your fingers.
        zh: 可以用手指直接操作的屏幕。
        vi: Loại màn hình điều khiển trực tiếp bằng ngón tay.
      equivalents: {zh: [触摸屏], vi: [màn hình cảm ứng]}
      examples:
        - en: The touch screen doesn't work with gloves on.
          zh: 戴着手套用不了触摸屏。
          vi: Đeo găng thì không dùng được màn hình cảm ứng.
  relations: {related: [touch, screen]}
- headword: drop off
  reading: drɑp ˈɔf
  frequency_level: 3
  senses:
    - sense_key: deliver
      pos: phrase
      definitions:
        en: To take someone or something to a place and leave them there.
        zh: 把人或东西带到某处留下。
        vi: Đưa người hay vật đến một nơi rồi để lại đó.
      equivalents: {zh: [送到, 放下], vi: [đưa đến, thả xuống]}
      examples:
        - en: I drop off my daughter at kindergarten at eight.
          zh: 我八点把女儿送到幼儿园。
          vi: Tám giờ tôi đưa con gái đến trường mẫu giáo.
  relations: {related: [drop, pick up]}
- headword: fill out
  reading: fɪl ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: complete_form
      pos: phrase
      definitions:
        en: To write the required information on a form.
        zh: 在表格上写好所需的信息。
        vi: Viết các thông tin được yêu cầu vào mẫu đơn.
      equivalents: {zh: [填写], vi: [điền]}
      examples:
        - en: New patients need to fill out this form.
          zh: 初诊病人需要填写这张表。
          vi: Bệnh nhân mới cần điền vào mẫu này.
  relations: {related: [fill, write]}
- headword: share a room
  reading: ʃɛr ə ˈrum
  frequency_level: 4
  senses:
    - sense_key: room_together
      pos: phrase
      definitions:
        en: To live or sleep in the same room as someone else.
        zh: 跟别人住在同一个房间里。
        vi: Sống hay ngủ cùng một phòng với người khác.
      equivalents: {zh: [合住一间房], vi: [ở chung phòng]}
      examples:
        - en: The tour is cheaper if you're willing to share a room.
          zh: 愿意跟人合住一间房的话，团费会便宜些。
          vi: Nếu chịu ở chung phòng thì giá tour rẻ hơn.
  relations: {related: [share, room]}
- headword: pass away
  reading: pæs əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: die
      pos: phrase
      definitions:
        en: A gentle way to say that a person dies.
        zh: 人死亡的委婉说法。
        vi: Cách nói nhẹ đi về việc một người chết.
      equivalents: {zh: [去世], vi: [qua đời, mất]}
      examples:
        - en: Her grandfather passed away peacefully at home.
          zh: 她的爷爷在家中安详地去世了。
          vi: Ông cô ấy đã qua đời thanh thản tại nhà.
  relations: {related: [pass, die]}
- headword: set up
  reading: sɛt ˈʌp
  frequency_level: 3
  senses:
    - sense_key: prepare_equipment
      pos: phrase
      definitions:
        en: To get equipment ready to be used.
        zh: 把设备准备到可以使用的状态。
        vi: Chuẩn bị thiết bị cho sẵn sàng để dùng.
      equivalents: {zh: [安装, 设置], vi: [lắp đặt, cài đặt]}
      examples:
        - en: A technician is coming to set up the router.
          zh: 技术员要来安装路由器。
          vi: Kỹ thuật viên sắp đến lắp đặt bộ phát Wi-Fi.
    - sense_key: establish
      pos: phrase
      definitions:
        en: To create a business or organization.
        zh: 建立新的企业或组织。
        vi: Tạo ra một doanh nghiệp hay tổ chức.
      equivalents: {zh: [成立, 创办], vi: [thành lập]}
      examples:
        - en: The parents set up a fund to buy books.
          zh: 家长们成立了一个购书基金。
          vi: Các phụ huynh thành lập một quỹ để mua sách.
  relations: {related: [set]}
- headword: add up
  reading: æd ˈʌp
  frequency_level: 4
  senses:
    - sense_key: total
      pos: phrase
      definitions:
        en: To find the total of several numbers.
        zh: 算出几个数的总和。
        vi: Tính tổng của nhiều số.
      equivalents: {zh: [加起来, 合计], vi: [cộng lại]}
      examples:
        - en: Add up the scores and see who won.
          zh: 把分数加起来，看看谁赢了。
          vi: Cộng điểm lại xem ai thắng nào.
  relations: {related: [add]}
- headword: pick out
  reading: pɪk ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: select
      pos: phrase
      definitions:
        en: To choose carefully from a group.
        zh: 从许多当中仔细找出合适的。
        vi: Xem kỹ để lấy ra cái ưng ý giữa nhiều cái.
      equivalents: {zh: [挑选, 挑出], vi: [lựa, chọn ra]}
      examples:
        - en: The seller helped me pick out a ripe pineapple.
          zh: 摊主帮我挑了一个熟菠萝。
          vi: Chị bán hàng lựa giúp tôi một quả dứa chín.
  relations: {related: [pick, choose]}
- headword: go on and on
  reading: ɡoʊ ˈɑn ənd ˈɑn
  frequency_level: 4
  senses:
    - sense_key: last_too_long
      pos: phrase
      definitions:
        en: To continue or talk for far too long.
        zh: 持续或说得太久，总也不停。
        vi: Kéo dài hay nói quá lâu, mãi không dứt.
      equivalents: {zh: [没完没了], vi: [lê thê, dông dài]}
      examples:
        - en: Our Monday meetings go on and on.
          zh: 我们星期一的会总是开得没完没了。
          vi: Các cuộc họp thứ Hai của chúng tôi cứ dài lê thê.
  relations: {related: [go on]}
- headword: grow up together
  reading: ɡroʊ ʌp təˈɡɛðɚ
  frequency_level: 4
  senses:
    - sense_key: share_childhood
      pos: phrase
      definitions:
        en: To spend your childhood in each other's company.
        zh: 彼此相伴度过童年。
        vi: Trải qua tuổi thơ bên nhau.
      equivalents: {zh: [一起长大], vi: [lớn lên cùng nhau]}
      examples:
        - en: We moved near my sister so the cousins could grow up together.
          zh: 我们搬到姐姐家附近，好让表兄弟们一起长大。
          vi: Chúng tôi chuyển đến gần nhà chị tôi để bọn trẻ được lớn lên cùng nhau.
  relations: {related: [grow up, together]}
- headword: not allowed
  reading: nɑt əˈlaʊd
  frequency_level: 3
  senses:
    - sense_key: forbidden
      pos: phrase
      definitions:
        en: Forbidden by a rule or by someone in charge.
        zh: 被规定或负责人所禁止。
        vi: Bị quy định hay người có quyền ngăn cấm.
      equivalents: {zh: [不允许, 禁止], vi: [không được phép]}
      examples:
        - en: Flash photography is not allowed in the cave.
          zh: 洞内不允许用闪光灯拍照。
          vi: Trong hang không được phép bật đèn flash khi chụp ảnh.
  relations: {related: [not, allow]}
- headword: belong
  reading: bɪˈlɔŋ
  frequency_level: 3
  senses:
    - sense_key: be_owned
      pos: verb
      definitions:
        en: To be someone's property or part of a group; followed by "to".
        zh: 是某人的东西或某个团体的一员，后面接 to。
        vi: Là của ai đó hoặc là một phần của nhóm nào đó; theo sau là "to".
      equivalents: {zh: [属于], vi: [thuộc về, của]}
      examples:
        - en: The laptop belongs to the company, so I have to give it back.
          zh: 这台笔记本电脑是公司的，我得还回去。
          vi: Cái máy tính này là của công ty nên tôi phải trả lại.
    - sense_key: have_right_place
      pos: verb
      definitions:
        en: To be in the right place, or to feel at home somewhere.
        zh: 处在该在的位置，或在某处觉得自在。
        vi: Ở đúng chỗ của mình, hoặc thấy gắn bó với một nơi.
      equivalents: {zh: [该放在, 有归属感], vi: [đúng chỗ, thuộc về]}
      examples:
        - en: Put the scissors back where they belong.
          zh: 把剪刀放回原处。
          vi: Cất kéo lại đúng chỗ đi.
  relations:
    collocation: [belong to]
    related: [own, member]
- headword: belong to
  reading: bɪˈlɔŋ tu
  frequency_level: 3
  senses:
    - sense_key: be_owned_by
      pos: phrase
      definitions:
        en: To be owned by a person, or to be a member of a group.
        zh: 归某人所有，或是某个团体的成员。
        vi: Do ai đó sở hữu, hoặc là thành viên của một nhóm.
      equivalents: {zh: [属于], vi: [thuộc về, thuộc]}
      examples:
        - en: Who does this umbrella belong to?
          zh: 这把伞是谁的？
          vi: Cái ô này là của ai vậy?
  relations:
    related: [belong, to]
- headword: appear
  reading: əˈpɪr
  frequency_level: 3
  senses:
    - sense_key: come_into_view
      pos: verb
      definitions:
        en: To start to be seen or to exist.
        zh: 开始被看见，或开始存在。
        vi: Bắt đầu được nhìn thấy hoặc bắt đầu có.
      equivalents: {zh: [出现], vi: [xuất hiện, hiện ra]}
      examples:
        - en: Go to the counter when your number appears on the screen.
          zh: 屏幕上出现你的号码时，就到柜台去。
          vi: Khi số của bạn hiện trên màn hình thì hãy đến quầy.
    - sense_key: seem
      pos: verb
      definitions:
        en: To give the impression of being a certain way.
        zh: 给人某种印象。
        vi: Tạo cho người khác một ấn tượng nào đó.
      equivalents: {zh: [看起来, 似乎], vi: [có vẻ, dường như]}
      examples:
        - en: There appears to be a mistake on our bill.
          zh: 我们的账单似乎有个地方算错了。
          vi: Hóa đơn của chúng tôi có vẻ bị nhầm.
    - sense_key: take_part
      pos: verb
      definitions:
        en: To take part in a movie, play or broadcast.
        zh: 在电影、戏剧或节目中露面。
        vi: Tham gia một bộ phim, vở kịch hay chương trình.
      equivalents: {zh: [出演, 亮相], vi: [góp mặt, xuất hiện]}
      examples:
        - en: My uncle once appeared in a toothpaste commercial.
          zh: 我叔叔曾经出演过一个牙膏广告。
          vi: Chú tôi từng góp mặt trong một quảng cáo kem đánh răng.
  relations:
    collocation: [appear to be]
    synonym: [seem, show up]
    antonym: [disappear]
- headword: disappear
  reading: ˌdɪsəˈpɪr
  frequency_level: 3
  senses:
    - sense_key: go_out_of_sight
      pos: verb
      definitions:
        en: To become impossible to see or find.
        zh: 变得看不见或找不到。
        vi: Không còn nhìn thấy hoặc tìm thấy nữa.
      equivalents: {zh: [消失, 不见], vi: [biến mất]}
      examples:
        - en: My brother always disappears when it's time to do the dishes.
          zh: 一到该洗碗的时候，我弟弟就不见了。
          vi: Cứ đến lúc rửa bát là em trai tôi biến mất.
    - sense_key: stop_existing
      pos: verb
      definitions:
        en: To stop existing.
        zh: 不再存在。
        vi: Không còn tồn tại.
      equivalents: {zh: [消失], vi: [biến mất, mất đi]}
      examples:
        - en: Small bookstores are slowly disappearing from our town.
          zh: 我们镇上的小书店正在慢慢消失。
          vi: Các hiệu sách nhỏ đang dần biến mất khỏi thị trấn chúng tôi.
  relations:
    collocation: [disappear without a trace]
    antonym: [appear]
- headword: appear to be
  reading: əˈpɪr tə ˈbi
  frequency_level: 4
  senses:
    - sense_key: seem_to_be
      pos: phrase
      definitions:
        en: To look a certain way, as far as one can tell.
        zh: 从能看到的情况判断是某种样子。
        vi: Trông như thế, xét theo những gì thấy được.
      equivalents: {zh: [看起来, 似乎是], vi: [có vẻ, có vẻ như]}
      examples:
        - en: Both drivers appear to be fine.
          zh: 两位司机看起来都没事。
          vi: Cả hai tài xế có vẻ đều không sao.
  relations:
    related: [appear, be, seem]
- headword: disappear without a trace
  reading: ˌdɪsəˈpɪr wɪˈðaʊt ə ˈtreɪs
  frequency_level: 5
  senses:
    - sense_key: vanish_completely
      pos: phrase
      definitions:
        en: To be gone and leave no sign behind.
        zh: 不见了，没有留下任何线索。
        vi: Mất hẳn, không để lại manh mối nào.
      equivalents: {zh: [消失得无影无踪], vi: [biến mất không dấu vết]}
      examples:
        - en: How can a whole suitcase disappear without a trace?
          zh: 那么大一个行李箱，怎么会消失得无影无踪？
          vi: Làm sao cả một chiếc va li lại biến mất không dấu vết được?
  relations:
    related: [disappear, without]
