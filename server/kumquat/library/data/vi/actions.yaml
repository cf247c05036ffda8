- headword: dùng
  frequency_level: 1
  senses:
    - sense_key: use
      pos: verb
      definitions:
        vi: Lấy một thứ làm phương tiện để làm việc gì.
        zh: 拿某样东西作为做事的手段。
        en: To make something serve a purpose.
      equivalents: {zh: [用], en: [use]}
      examples:
        - vi: Cái móc nhỏ này dùng để làm gì?
          zh: 这个小钩子是用来做什么的？
          en: What is this little hook used for?
        - vi: Ba phòng trọ dùng chung một cái bếp.
          zh: 三间出租房共用一个厨房。
          en: The three rented rooms all use one kitchen.
    - sense_key: consume_politely
      pos: verb
      definitions:
        vi: Cách nói lịch sự thay cho “ăn” hoặc “uống”.
        zh: 对“吃”或“喝”的礼貌说法。
        en: A polite word for eating or drinking.
      equivalents: {zh: [用, 享用], en: [have]}
      examples:
        - vi: Anh chị có dùng thêm tráng miệng không ạ?
          zh: 二位还要用点儿甜品吗？
          en: Would you like to have some dessert?
  relations:
    collocation: [cách dùng, đồ dùng, dùng thử]
    synonym: [sử dụng]
- headword: sử dụng
  frequency_level: 2
  senses:
    - sense_key: use
      pos: verb
      definitions:
        vi: Đem một thứ ra phục vụ một mục đích, là cách nói trang trọng.
        zh: 让某物为某种目的服务，是较正式的说法。
        en: To put something to a purpose, in more formal language.
      equivalents: {zh: [使用], en: [use, utilize]}
      examples:
        - vi: Cảm ơn quý khách đã sử dụng dịch vụ của chúng tôi.
          zh: 感谢您使用我们的服务。
          en: Thank you for using our service.
  relations:
    collocation: [hạn sử dụng]
    synonym: [dùng]
- headword: tìm
  frequency_level: 1
  senses:
    - sense_key: look_for
      pos: verb
      definitions:
        vi: Cố làm sao để thấy hoặc có được người, vật mình cần.
        zh: 设法见到或得到所需要的人或物。
        en: To try to locate or obtain a person or thing you need.
      equivalents: {zh: [找, 寻找], en: [look for, search, find]}
      examples:
        - vi: Anh lục tung cả tủ lên tìm gì thế?
          zh: 你把柜子翻了个遍，找什么呢？
          en: What are you looking for, turning the whole closet upside down?
        - vi: Bọn mình đang tìm thêm một người ở ghép.
          zh: 我们还在找一个合租的人。
          en: We're looking for one more roommate.
    - sense_key: work_out
      pos: verb
      definitions:
        vi: Suy nghĩ, xem xét để biết được nguyên nhân hay cách giải quyết.
        zh: 通过思考、调查来弄清原因或办法。
        en: To think and investigate so as to discover a cause or solution.
      equivalents: {zh: [查找, 找出], en: [find, work out]}
      examples:
        - vi: Kỹ sư vẫn chưa tìm được nguyên nhân gây nứt.
          zh: 工程师还没找出开裂的原因。
          en: The engineers still haven't found the cause of the cracks.
  relations:
    collocation: [tìm thấy, tìm hiểu, tìm việc, tìm cách]
    related: [mất, thấy]
- headword: lấy
  frequency_level: 1
  senses:
    - sense_key: take
      pos: verb
      definitions:
        vi: Cầm hoặc đem một vật ra khỏi chỗ của nó để mình có.
        zh: 把东西从原处拿到自己手里。
        en: To pick something up or fetch it so that you have it.
      equivalents: {zh: [拿, 取], en: [take, get]}
      examples:
        - vi: Anh cao, lấy giúp em cái hộp trên kia với.
          zh: 你个子高，帮我拿一下上面那个盒子。
          en: You're tall; could you get that box up there for me?
        - vi: Xe sửa xong rồi, chiều chị đến lấy nhé.
          zh: 车修好了，您下午来取吧。
          en: Your bike is fixed, so come and get it this afternoon.
    - sense_key: choose_to_buy
      pos: verb
      definitions:
        vi: Chọn mua hoặc gọi một thứ ở cửa hàng, quán ăn.
        zh: 在商店或饭馆里选定要某样东西。
        en: To choose something to buy or order in a shop or restaurant.
      equivalents: {zh: [要], en: [take, have]}
      examples:
        - vi: Chị lấy chai lớn hay chai nhỏ ạ?
          zh: 您要大瓶的还是小瓶的？
          en: Will you take the large bottle or the small one?
    - sense_key: marry
      pos: verb
      definitions:
        vi: Kết hôn với ai, theo cách nói thường ngày.
        zh: 日常口语中指跟某人结婚。
        en: In everyday speech, to become someone's spouse.
      equivalents: {zh: [娶, 嫁], en: [marry]}
      examples:
        - vi: Cuối cùng cô ấy lấy anh bạn học cũ.
          zh: 她最后嫁给了一位老同学。
          en: In the end she married an old classmate.
    - sense_key: charge
      pos: verb
      definitions:
        vi: Thu một khoản tiền cho hàng hóa hay công việc.
        zh: 为货物或劳务收取一定的钱。
        en: To ask a sum of money for goods or work.
      equivalents: {zh: [收], en: [charge]}
      examples:
        - vi: Bơm xe thôi thì bác không lấy tiền đâu.
          zh: 只是打个气，我不收钱。
          en: I don't charge for just pumping up a tire.
    - sense_key: use_as_tool
      pos: verb
      definitions:
        vi: Dùng một vật sẵn có để làm việc gì.
        zh: 用手边的东西来做某事。
        en: To use something at hand to do a job.
      equivalents: {zh: [拿, 用], en: [use]}
      examples:
        - vi: Sợ quá, bé lấy tay che mắt.
          zh: 孩子吓得用手捂住了眼睛。
          en: The frightened child used her hands to cover her eyes.
  relations:
    collocation: [lấy ra, lấy lại, lấy vợ, lấy chồng]
    antonym: [cho]
    related: [cầm, nhận]
- headword: cầm
  frequency_level: 2
  senses:
    - sense_key: hold
      pos: verb
      definitions:
        vi: Giữ một vật trong bàn tay.
        zh: 把东西握在手里。
        en: To keep something in your hand.
      equivalents: {zh: [拿, 握], en: [hold]}
      examples:
        - vi: Cầm hộ tớ cốc trà để tớ buộc dây giày.
          zh: 帮我拿一下茶，我系个鞋带。
          en: Hold my tea while I tie my shoe.
    - sense_key: pawn
      pos: verb
      definitions:
        vi: Gửi đồ có giá trị làm tin để vay tiền.
        zh: 把值钱的东西抵押出去借钱。
        en: To leave something valuable as security for a loan.
      equivalents: {zh: [典当], en: [pawn]}
      examples:
        - vi: Túng quá, anh ta phải cầm cả chiếc đồng hồ.
          zh: 他实在缺钱，只好把手表也当了。
          en: He was so hard up that he had to pawn his watch.
    - sense_key: stanch
      pos: verb
      definitions:
        vi: Làm cho máu hoặc nước mắt ngừng chảy.
        zh: 使血或眼泪不再流出。
        en: To stop blood or tears from flowing.
      equivalents: {zh: [止, 忍住], en: [stop, hold back]}
      examples:
        - vi: Ấn chặt miếng gạc vào để cầm máu.
          zh: 用纱布按紧来止血。
          en: Press the gauze on firmly to stop the bleeding.
  relations:
    collocation: [cầm tay, cầm đũa]
    related: [giữ, mang]
- headword: mang
  frequency_level: 2
  senses:
    - sense_key: carry
      pos: verb
      definitions:
        vi: Giữ một vật bên mình khi đi từ nơi này đến nơi khác.
        zh: 从一处到另一处时随身拿着东西。
        en: To have something with you as you go from place to place.
      equivalents: {zh: [带, 拿], en: [bring, carry, take]}
      examples:
        - vi: Chị uống ở đây hay mang đi ạ?
          zh: 您在这儿喝还是带走？
          en: Will you drink it here or take it with you?
    - sense_key: wear_footwear
      pos: verb
      definitions:
        vi: (Miền Nam) Xỏ giày, dép, vớ hay găng vào chân tay.
        zh: （南方）把鞋袜、手套等套在手脚上。
        en: (Southern) To have shoes, socks or gloves on.
      equivalents: {zh: [穿, 戴], en: [wear]}
      examples:
        - vi: Em không quen mang giày cao gót.
          zh: 我不习惯穿高跟鞋。
          en: I'm not used to wearing high heels.
    - sense_key: bear
      pos: verb
      definitions:
        vi: Có một tên gọi, ý nghĩa hay tính chất nào đó.
        zh: 具有某种名称、意义或性质。
        en: To have a certain name, meaning or quality.
      equivalents: {zh: [带有, 具有], en: [bear, carry]}
      examples:
        - vi: Ngôi trường mang tên một nhà thơ.
          zh: 这所学校以一位诗人的名字命名。
          en: The school bears the name of a poet.
  relations:
    collocation: [mang theo]
    synonym: [đem]
    related: [cầm]
- headword: đem
  frequency_level: 2
  senses:
    - sense_key: take_somewhere
      pos: verb
      definitions:
        vi: Đưa một vật đến chỗ khác, thường để làm gì với nó.
        zh: 把东西拿到别处，多为了对它做某种处理。
        en: To move something elsewhere, often in order to do something with it.
      equivalents: {zh: [拿, 带], en: [take, bring]}
      examples:
        - vi: Quạt không quay nữa, mai bố đem đi sửa.
          zh: 风扇不转了，明天爸爸拿去修。
          en: The fan has stopped turning, so I'll take it to be fixed tomorrow.
    - sense_key: bring_about
      pos: verb
      definitions:
        vi: Làm cho một điều đến với ai hay với nơi nào.
        zh: 使某种情况来到某人身上或某个地方。
        en: To cause something to come to a person or place.
      equivalents: {zh: [带来], en: [bring]}
      examples:
        - vi: Đứa bé đem niềm vui đến cho cả nhà.
          zh: 这个孩子给全家带来了欢乐。
          en: The baby has brought joy to the whole family.
  relations:
    collocation: [đem lại]
    synonym: [mang]
- headword: giữ
  frequency_level: 2
  senses:
    - sense_key: keep
      pos: verb
      definitions:
        vi: Để một thứ ở lại bên mình, không cho mất đi.
        zh: 把东西留在身边，不让它失去。
        en: To go on having something and not let it go.
      equivalents: {zh: [留, 保留, 保管], en: [keep]}
      examples:
        - vi: Anh cứ giữ lấy tiền thừa.
          zh: 零钱你就留着吧。
          en: Keep the change.
    - sense_key: hold_still
      pos: verb
      definitions:
        vi: Dùng tay làm cho một vật ở yên một chỗ.
        zh: 用手使东西固定不动。
        en: To use your hands to stop something from moving.
      equivalents: {zh: [扶, 按住], en: [hold]}
      examples:
        - vi: Con giữ thang cho chắc để bố trèo lên.
          zh: 你把梯子扶稳，爸爸爬上去。
          en: Hold the ladder steady while I climb up.
    - sense_key: maintain
      pos: verb
      definitions:
        vi: Làm cho một trạng thái tiếp tục như cũ.
        zh: 使某种状态持续不变。
        en: To make a state continue unchanged.
      equivalents: {zh: [保持], en: [keep, maintain]}
      examples:
        - vi: Dù có chuyện gì cũng phải giữ bình tĩnh.
          zh: 不管发生什么事都要保持冷静。
          en: Keep calm whatever happens.
    - sense_key: look_after
      pos: verb
      definitions:
        vi: Trông coi người hay vật cho được an toàn.
        zh: 照看人或物，使其安全。
        en: To watch over a person or thing for safety.
      equivalents: {zh: [看, 照看], en: [look after, guard]}
      examples:
        - vi: Chị thuê người giữ con để đi làm lại.
          zh: 她请人照看孩子，好回去上班。
          en: She hired someone to look after the baby so she could go back to work.
  relations:
    collocation: [giữ lời hứa, giữ liên lạc]
    antonym: [bỏ]
    related: [cầm]
- headword: bỏ
  frequency_level: 2
  senses:
    - sense_key: give_up
      pos: verb
      definitions:
        vi: Thôi không làm hoặc không theo đuổi nữa.
        zh: 不再做或不再坚持下去。
        en: To stop doing or pursuing something.
      equivalents: {zh: [放弃, 戒], en: [give up, quit]}
      examples:
        - vi: Chú tôi bỏ rượu được ba năm rồi.
          zh: 我叔叔戒酒已经三年了。
          en: My uncle gave up drinking three years ago.
    - sense_key: put_in
      pos: verb
      definitions:
        vi: Cho một vật vào trong hoặc xuống một chỗ nào đó.
        zh: 把东西放进或放到某处。
        en: To place something in or on a spot.
      equivalents: {zh: [放], en: [put]}
      examples:
        - vi: Tôi lỡ bỏ muối vào cà phê.
          zh: 我不小心把盐放进了咖啡里。
          en: I accidentally put salt in my coffee.
    - sense_key: discard
      pos: verb
      definitions:
        vi: Tách ra và không giữ lại thứ không cần.
        zh: 把不需要的去除，不再保留。
        en: To take out and get rid of what is not needed.
      equivalents: {zh: [去掉, 扔掉], en: [remove, discard]}
      examples:
        - vi: Ớt bỏ hạt đi thì bớt cay.
          zh: 辣椒去掉籽就没那么辣了。
          en: Chilies are milder if you remove the seeds.
    - sense_key: abandon
      pos: verb
      definitions:
        vi: Rời đi và không quan tâm đến ai hay cái gì nữa.
        zh: 离开某人或某物，不再理会。
        en: To leave someone or something and care for them no longer.
      equivalents: {zh: [抛弃, 丢下], en: [abandon, leave]}
      examples:
        - vi: Ai lại bỏ mấy con mèo con ở đây thế này?
          zh: 是谁把这几只小猫丢在这儿的？
          en: Who would abandon these kittens here?
    - sense_key: skip
      pos: verb
      definitions:
        vi: Không làm hoặc không dự một lần việc vốn thường làm.
        zh: 本来常做的事，有一次没做或没参加。
        en: To miss one occasion of something that you normally do.
      equivalents: {zh: [缺, 跳过], en: [skip, miss]}
      examples:
        - vi: Cả khóa học, chị ấy không bỏ buổi nào.
          zh: 整期课程，她一次课都没缺。
          en: She didn't skip a single class in the whole course.
  relations:
    collocation: [bỏ cuộc]
    antonym: [giữ]
- headword: kéo
  frequency_level: 2
  senses:
    - sense_key: pull
      pos: verb
      definitions:
        vi: Dùng sức làm một vật chuyển về phía mình hoặc đi theo mình.
        zh: 用力使东西朝自己移动或跟着自己移动。
        en: To use force to move something toward or after you.
      equivalents: {zh: [拉, 拖], en: [pull, drag]}
      examples:
        - vi: Ngư dân cùng nhau kéo lưới vào bờ.
          zh: 渔民们一起把网拉上岸。
          en: The fishermen pull the net ashore together.
    - sense_key: scissors
      pos: noun
      classifier: cái
      definitions:
        vi: Dụng cụ để cắt, gồm hai lưỡi bắt chéo nhau.
        zh: 由两片交叉的刀刃组成的剪切工具。
        en: A cutting tool with two crossed blades.
      equivalents: {zh: [剪刀], en: [scissors]}
      examples:
        - vi: Băng dính chắc quá, phải dùng kéo thôi.
          zh: 胶带太结实了，得用剪刀。
          en: The tape is too strong, so I'll need scissors.
    - sense_key: flock_to
      pos: verb
      definitions:
        vi: Cùng nhau đi đến một nơi với số lượng đông.
        zh: 很多人或物一起涌向某处。
        en: To go somewhere together in large numbers.
      equivalents: {zh: [涌来], en: [flock]}
      examples:
        - vi: Nghe tiếng trống lân, trẻ con kéo đến đầy sân.
          zh: 听到舞狮的鼓声，孩子们涌满了院子。
          en: Hearing the lion dance drums, children flocked into the yard.
  relations:
    collocation: [kéo dài]
    antonym: [đẩy]
    related: [cắt]
- headword: đẩy
  frequency_level: 2
  senses:
    - sense_key: push
      pos: verb
      definitions:
        vi: Dùng sức làm một vật chuyển ra xa mình hoặc về phía trước.
        zh: 用力使东西离开自己或向前移动。
        en: To use force to move something away from you or forward.
      equivalents: {zh: [推], en: [push]}
      examples:
        - vi: Ô tô sa lầy, cả bọn phải xuống đẩy.
          zh: 汽车陷进了泥里，大家只好下来推。
          en: The car got stuck in the mud, and we all had to get out and push.
  relations:
    collocation: [xe đẩy]
    antonym: [kéo]
- headword: cắt
  frequency_level: 2
  senses:
    - sense_key: cut
      pos: verb
      definitions:
        vi: Làm đứt hoặc chia ra bằng dao, kéo.
        zh: 用刀、剪把东西弄断或分开。
        en: To sever or divide with a knife or scissors.
      equivalents: {zh: [切, 剪, 割], en: [cut]}
      examples:
        - vi: Các con cắt theo đường chấm nhé.
          zh: 小朋友们沿着虚线剪。
          en: Cut along the dotted line, children.
    - sense_key: cut_off
      pos: verb
      definitions:
        vi: Ngừng cung cấp hoặc bỏ bớt một phần.
        zh: 停止供应，或去掉一部分。
        en: To stop a supply or take part of something away.
      equivalents: {zh: [切断, 删减], en: [cut off, cut]}
      examples:
        - vi: Quên đóng tiền nên nhà tôi bị cắt mạng.
          zh: 忘了交费，我家的网被断了。
          en: I forgot to pay, so our internet was cut off.
  relations:
    collocation: [cắt tóc]
    related: [dao, kéo]
- headword: nhìn
  frequency_level: 1
  senses:
    - sense_key: look
      pos: verb
      definitions:
        vi: Hướng mắt về một phía để thấy.
        zh: 把目光投向某处。
        en: To turn your eyes toward something in order to see it.
      equivalents: {zh: [看, 望], en: [look]}
      examples:
        - vi: Nhìn kìa, cá heo!
          zh: 快看，海豚！
          en: Look, dolphins!
        - vi: Mặt em dính gì à mà anh nhìn mãi thế?
          zh: 我脸上有东西吗？你怎么一直看？
          en: Is there something on my face? You keep looking at me.
    - sense_key: appear
      pos: verb
      definitions:
        vi: Có vẻ như thế nào khi được trông thấy.
        zh: 外表给人某种印象。
        en: To give a certain impression to the eye.
      equivalents: {zh: [看起来], en: [look, seem]}
      examples:
        - vi: Quả này nhìn xấu thôi chứ ngọt lắm.
          zh: 这种果子只是看起来丑，其实很甜。
          en: This fruit may look ugly, but it's very sweet.
    - sense_key: face
      pos: verb
      definitions:
        vi: Có mặt trước quay về một phía, nói về nhà, phòng.
        zh: 房屋的正面朝着某个方向。
        en: Of a house or room, to have its front toward something.
      equivalents: {zh: [朝向], en: [face, overlook]}
      examples:
        - vi: Cửa sổ bếp nhìn xuống một khu vườn nhỏ.
          zh: 厨房的窗户朝着下面的小花园。
          en: The kitchen window overlooks a small garden.
  relations:
    collocation: [nhìn thấy, nhìn lại, nhìn chung]
    related: [xem, thấy, mắt]
- headword: ngồi
  frequency_level: 1
  senses:
    - sense_key: sit
      pos: verb
      definitions:
        vi: Đặt mông lên ghế hay mặt phẳng, thân trên vẫn thẳng.
        zh: 把臀部放在椅子等上面，上身直立。
        en: To rest on your bottom with your upper body upright.
      equivalents: {zh: [坐], en: [sit]}
      examples:
        - vi: Tôi hay say xe, cho tôi ngồi phía trước nhé.
          zh: 我容易晕车，让我坐前面吧。
          en: I get carsick, so let me sit in front.
        - vi: Cả nhà ngồi quanh mâm cơm trên chiếu.
          zh: 全家人围着饭菜坐在席子上。
          en: The family sits on a mat around the tray of food.
  relations:
    collocation: [ngồi xuống, ngồi yên, chỗ ngồi]
    antonym: [đứng]
    related: [ghế, nằm]
- headword: đứng
  frequency_level: 2
  senses:
    - sense_key: stand
      pos: verb
      definitions:
        vi: Giữ thân thẳng trên hai chân và không di chuyển.
        zh: 两脚着地，身体直立不动。
        en: To be upright on your feet without moving.
      equivalents: {zh: [站], en: [stand]}
      examples:
        - vi: Hết ghế nên tôi phải đứng suốt quãng đường.
          zh: 没有座位了，我只好站了一路。
          en: There were no seats, so I had to stand the whole way.
    - sense_key: rank
      pos: verb
      definitions:
        vi: Ở một vị trí nào đó trong thứ tự hay bảng xếp hạng.
        zh: 在次序或排名中处于某个位置。
        en: To hold a certain position in an order or ranking.
      equivalents: {zh: [排, 位居], en: [rank, come]}
      examples:
        - vi: Trong tiếng Việt, tính từ thường đứng sau danh từ.
          zh: 在越南语里，形容词通常排在名词后面。
          en: In Vietnamese, adjectives usually come after nouns.
    - sense_key: freeze
      pos: verb
      definitions:
        vi: Ngừng chuyển động hoặc ngừng chạy.
        zh: 停止移动或运转。
        en: To stop moving or running.
      equivalents: {zh: [停住, 卡住], en: [freeze, stop]}
      examples:
        - vi: Hình của chị bị đứng rồi, em chỉ nghe tiếng thôi.
          zh: 你的画面卡住了，我只能听到声音。
          en: Your picture has frozen; I can only hear you.
  relations:
    collocation: [đứng dậy]
    antonym: [ngồi, nằm]
- headword: nằm
  frequency_level: 2
  senses:
    - sense_key: lie_down
      pos: verb
      definitions:
        vi: Đặt cả thân mình dài ra trên một mặt phẳng.
        zh: 把整个身体平放在某个平面上。
        en: To have your whole body stretched out on a surface.
      equivalents: {zh: [躺], en: [lie, lie down]}
      examples:
        - vi: Bác nằm lên đây để cháu khám nhé.
          zh: 请您躺到这儿，我给您检查。
          en: Please lie down here so I can examine you.
    - sense_key: be_located
      pos: verb
      definitions:
        vi: Có vị trí ở một nơi nào đó.
        zh: 处在某个位置。
        en: To be situated somewhere.
      equivalents: {zh: [位于], en: [be located, lie]}
      examples:
        - vi: Lào nằm ở phía tây Việt Nam.
          zh: 老挝位于越南的西边。
          en: Laos lies to the west of Vietnam.
  relations:
    collocation: [nằm nghỉ, nằm bệnh viện]
    antonym: [đứng]
    related: [giường]
- headword: bảo
  frequency_level: 2
  senses:
    - sense_key: say
      pos: verb
      definitions:
        vi: Nói cho ai biết một điều, dùng trong lời nói thân mật.
        zh: 把某事说给别人知道，用于随意的口语。
        en: To let someone know something, in informal speech.
      equivalents: {zh: [说, 告诉], en: [say, tell]}
      examples:
        - vi: Sao về mà không bảo trước một tiếng?
          zh: 回来怎么也不提前说一声？
          en: Why didn't you tell us you were coming home?
    - sense_key: instruct
      pos: verb
      definitions:
        vi: Nói để người ngang hàng hoặc người dưới làm việc gì.
        zh: 叫同辈或晚辈去做某事。
        en: To direct an equal or junior to do something.
      equivalents: {zh: [叫, 让], en: [tell]}
      examples:
        - vi: Anh bảo con vặn nhỏ ti vi xuống đi.
          zh: 你叫孩子把电视声音关小点儿。
          en: Tell the kids to turn the TV down.
  relations:
    collocation: [chỉ bảo]
    synonym: [nói]
    related: [nhắc]
- headword: nhắc
  frequency_level: 2
  senses:
    - sense_key: remind
      pos: verb
      definitions:
        vi: Nói để người khác nhớ mà làm việc gì.
        zh: 说一声，让别人记得做某事。
        en: To say something so that a person remembers to act.
      equivalents: {zh: [提醒], en: [remind]}
      examples:
        - vi: May mà cậu nhắc, không thì tớ quên nộp đơn.
          zh: 幸好你提醒，不然我就忘了交申请。
          en: Good thing you reminded me, or I'd have forgotten to apply.
    - sense_key: mention
      pos: verb
      definitions:
        vi: Nói đến một người hay một việc đã biết.
        zh: 说起已知的人或事。
        en: To bring up a known person or matter.
      equivalents: {zh: [提起], en: [mention, bring up]}
      examples:
        - vi: Bà vẫn hay nhắc đến cháu đấy.
          zh: 奶奶还常常提起你呢。
          en: Grandma still mentions you often.
  relations:
    collocation: [nhắc lại]
    related: [nhớ, quên]
- headword: giúp
  frequency_level: 1
  senses:
    - sense_key: help
      pos: verb
      definitions:
        vi: Góp sức để người khác làm việc gì dễ hơn.
        zh: 出力使别人做事更容易。
        en: To make a task easier for someone by lending your effort.
      equivalents: {zh: [帮, 帮助], en: [help]}
      examples:
        - vi: Thanh niên trong xóm giúp bà cụ lợp lại mái nhà.
          zh: 村里的年轻人帮老奶奶重新盖了屋顶。
          en: The young people of the hamlet helped the old woman redo her roof.
        - vi: Tôi rất muốn giúp nhưng không biết làm cách nào.
          zh: 我很想帮忙，可是不知道该怎么做。
          en: I'd love to help, but I don't know how.
    - sense_key: on_behalf
      pos: preposition
      definitions:
        vi: Từ đặt sau động từ để nói làm thay cho ai, khiến lời nhờ lịch sự hơn.
        zh: 用在动词后，表示替某人做，使请求更客气。
        en: Follows a verb to mean on someone's behalf, softening a request.
      equivalents: {zh: [替, 帮], en: [for]}
      examples:
        - vi: Em gói giúp chị chỗ này mang về.
          zh: 帮我把这些打包带走。
          en: Please wrap this up for me to take home.
    - sense_key: be_conducive
      pos: verb
      definitions:
        vi: Có tác dụng làm cho một kết quả tốt dễ xảy ra.
        zh: 对产生好的结果起作用。
        en: To have the effect of making a good result more likely.
      equivalents: {zh: [有助于], en: [help]}
      examples:
        - vi: Một cốc trà gừng sẽ giúp bạn ấm người.
          zh: 一杯姜茶能帮你暖暖身子。
          en: A cup of ginger tea will help warm you up.
  relations:
    collocation: [giúp một tay, giúp việc, giúp ích]
    synonym: [giúp đỡ]
    related: [nhờ]
- headword: giúp đỡ
  frequency_level: 2
  senses:
    - sense_key: assist
      pos: verb
      definitions:
        vi: Góp sức hoặc của cải để người khác bớt khó khăn.
        zh: 出力或出钱，减轻别人的困难。
        en: To give effort or means so that someone has less difficulty.
      equivalents: {zh: [帮助], en: [help, assist, support]}
      examples:
        - vi: Em mới vào làm, mong các anh chị giúp đỡ.
          zh: 我刚来上班，请大家多多关照。
          en: I've just joined, and I'd be grateful for everyone's help.
  relations:
    collocation: [sẵn sàng giúp đỡ]
    synonym: [giúp]
- headword: nhờ
  frequency_level: 2
  senses:
    - sense_key: ask_favor
      pos: verb
      definitions:
        vi: Đề nghị người khác làm giúp mình một việc.
        zh: 请别人替自己做某事。
        en: To ask someone to do something for you.
      equivalents: {zh: [请, 托, 拜托], en: [ask, ask a favor]}
      examples:
        - vi: Tôi có việc này muốn nhờ anh.
          zh: 我有件事想拜托你。
          en: I have a favor to ask of you.
    - sense_key: thanks_to
      pos: preposition
      definitions:
        vi: Từ dẫn ra nguyên nhân của một kết quả tốt.
        zh: 引出带来好结果的原因。
        en: Introduces the cause of a good result.
      equivalents: {zh: [多亏], en: [thanks to]}
      examples:
        - vi: Nhờ mưa đều, năm nay vườn nhãn được mùa.
          zh: 多亏雨水均匀，今年龙眼园大丰收。
          en: Thanks to steady rain, the longan orchard had a great year.
    - sense_key: by_courtesy
      pos: adverb
      definitions:
        vi: Từ đặt sau động từ để nói dùng tạm chỗ hay đồ của người khác.
        zh: 用在动词后，表示暂时借用别人的地方或东西。
        en: Follows a verb to mean using another person's place or things as a favor.
      equivalents: {zh: [借], en: [as a favor]}
      examples:
        - vi: Bác cho cháu gọi nhờ một cuộc điện thoại được không ạ?
          zh: 我能借您的电话打一下吗？
          en: Could I use your phone to make one call?
  relations:
    collocation: [đi nhờ]
    related: [giúp, xin]
- headword: bắt đầu
  frequency_level: 1
  senses:
    - sense_key: begin
      pos: verb
      definitions:
        vi: Bước vào phần đầu tiên của một việc hay một trạng thái.
        zh: 进入某件事或某种状态的最初阶段。
        en: To enter the first stage of an activity or state.
      equivalents: {zh: [开始], en: [start, begin]}
      examples:
        - vi: Vào chỗ đi, buổi diễn sắp bắt đầu rồi.
          zh: 快入座吧，演出就要开始了。
          en: Take your seats; the show is about to start.
        - vi: Đi được nửa đường thì tôi bắt đầu thấy đói.
          zh: 走到半路，我开始觉得饿了。
          en: Halfway there I began to feel hungry.
  relations:
    collocation: [bắt đầu từ, bắt đầu lại, người mới bắt đầu]
    antonym: [kết thúc]
- headword: kết thúc
  frequency_level: 2
  senses:
    - sense_key: end
      pos: verb
      definitions:
        vi: Đi đến hoặc đưa đến chỗ cuối cùng, không tiếp diễn nữa.
        zh: 到达或使到达最后阶段，不再继续。
        en: To come or bring to the last point and go no further.
      equivalents: {zh: [结束], en: [end, finish]}
      examples:
        - vi: Hợp đồng thuê nhà sẽ kết thúc vào tháng Tám.
          zh: 租房合同将在八月结束。
          en: The lease ends in August.
    - sense_key: ending
      pos: noun
      definitions:
        vi: Phần cuối của một câu chuyện hay một quá trình.
        zh: 故事或过程的最后部分。
        en: The last part of a story or process.
      equivalents: {zh: [结局, 结尾], en: [ending]}
      examples:
        - vi: Các em thử viết một kết thúc khác cho truyện.
          zh: 大家试着给这个故事写一个不同的结局。
          en: Try writing a different ending for the story.
  relations:
    collocation: [kết thúc có hậu]
    antonym: [bắt đầu]
    related: [xong, hết]
- headword: tiếp tục
  frequency_level: 2
  senses:
    - sense_key: continue
      pos: verb
      definitions:
        vi: Làm hoặc diễn ra thêm nữa, không ngừng hay sau khi tạm ngừng.
        zh: 不停地或在暂停之后接着进行。
        en: To go on without stopping, or after a pause.
      equivalents: {zh: [继续], en: [continue, go on]}
      examples:
        - vi: Dù bị đau chân, cô ấy vẫn tiếp tục chạy về đích.
          zh: 尽管腿疼，她还是继续跑向终点。
          en: Despite the pain in her leg, she continued running to the finish.
  relations:
    collocation: [tiếp tục cố gắng]
    antonym: [dừng]
- headword: thay
  frequency_level: 2
  senses:
    - sense_key: replace
      pos: verb
      definitions:
        vi: Bỏ cái đang dùng và đưa cái khác vào chỗ đó.
        zh: 去掉正在用的，放上另一个。
        en: To remove what is in use and put another in its place.
      equivalents: {zh: [换, 更换], en: [change, replace]}
      examples:
        - vi: Ông bố trẻ đang tập thay tã cho con.
          zh: 年轻的爸爸正在学着给孩子换尿布。
          en: The young father is learning to change a diaper.
    - sense_key: in_place_of
      pos: preposition
      definitions:
        vi: Từ cho biết một người làm việc vốn là của người khác.
        zh: 表示某人做本该由别人做的事。
        en: Shows that one person does what another was to do.
      equivalents: {zh: [替, 代替], en: [instead of, on behalf of]}
      examples:
        - vi: Cô Thu ốm nên hôm nay thầy dạy thay cô.
          zh: 秋老师病了，今天我替她上课。
          en: Ms. Thu is sick, so I'm teaching instead of her today.
  relations:
    collocation: [thay đồ]
    synonym: [đổi]
- headword: thay đổi
  frequency_level: 2
  senses:
    - sense_key: change
      pos: verb
      definitions:
        vi: Trở nên khác đi hoặc làm cho khác đi.
        zh: 变得不一样，或使变得不一样。
        en: To become or make different.
      equivalents: {zh: [改变, 变化], en: [change]}
      examples:
        - vi: Hai mươi năm rồi mà cậu chẳng thay đổi gì!
          zh: 二十年了，你一点儿都没变！
          en: Twenty years, and you haven't changed a bit!
    - sense_key: a_change
      pos: noun
      definitions:
        vi: Điểm khác đi so với trước.
        zh: 跟以前相比不同的地方。
        en: A way in which something differs from before.
      equivalents: {zh: [变化, 变动], en: [change]}
      examples:
        - vi: Lịch bay có một thay đổi nhỏ.
          zh: 航班时间有一个小变动。
          en: There's a small change to the flight schedule.
  relations:
    collocation: [thay đổi kế hoạch]
    synonym: [đổi]
- headword: xảy ra
  frequency_level: 2
  senses:
    - sense_key: happen
      pos: verb
      definitions:
        vi: Diễn ra trong thực tế, thường là ngoài dự tính.
        zh: 实际出现，多指出乎意料的事。
        en: To take place, often unexpectedly.
      equivalents: {zh: [发生], en: [happen, occur]}
      examples:
        - vi: Mọi việc xảy ra nhanh quá, tôi không kịp nhìn biển số.
          zh: 一切发生得太快了，我没来得及看车牌。
          en: It all happened so fast that I didn't catch the license plate.
  relations:
    collocation: [xảy ra sự cố]
    related: [chuyện, tai nạn]
- headword: mất
  frequency_level: 1
  senses:
    - sense_key: lose
      pos: verb
      definitions:
        vi: Không còn có hoặc không tìm thấy thứ vốn là của mình.
        zh: 原有的东西没有了或找不到了。
        en: To no longer have, or be unable to find, what was yours.
      equivalents: {zh: [丢, 失去], en: [lose]}
      examples:
        - vi: Tôi bị mất vé gửi xe, giờ phải làm sao?
          zh: 我把存车票丢了，现在该怎么办？
          en: I've lost my parking ticket; what do I do now?
        - vi: Điện thoại hỏng, bao nhiêu ảnh của con mất hết.
          zh: 手机坏了，孩子的那么多照片全丢了。
          en: My phone died and I lost all those photos of my child.
    - sense_key: take_time_or_money
      pos: verb
      definitions:
        vi: Cần đến một lượng thời gian, tiền bạc hay công sức.
        zh: 需要耗费一定的时间、金钱或精力。
        en: To require an amount of time, money or effort.
      equivalents: {zh: [花, 花费], en: [take, cost]}
      examples:
        - vi: Luộc bánh chưng mất cả một đêm.
          zh: 煮方粽要花整整一夜。
          en: Boiling banh chung takes a whole night.
    - sense_key: pass_away
      pos: verb
      definitions:
        vi: Cách nói nhẹ nhàng và tôn trọng thay cho “chết”.
        zh: 对“死”委婉而尊重的说法。
        en: A gentle, respectful word for dying.
      equivalents: {zh: [去世], en: [pass away]}
      examples:
        - vi: Ông tôi mất khi tôi còn chưa ra đời.
          zh: 我还没出生，爷爷就去世了。
          en: My grandfather passed away before I was born.
    - sense_key: regret_marker
      pos: particle
      definitions:
        vi: Từ đặt cuối câu để tỏ ý tiếc hoặc lo về một kết quả không mong muốn.
        zh: 用在句末，对不希望的结果表示惋惜或担心。
        en: Ends a sentence to show regret or worry about an unwanted result.
      equivalents: {zh: [了], en: []}
      examples:
        - vi: Cứ đứng đây thì muộn học mất!
          zh: 再站在这儿，上学就要迟到了！
          en: If we keep standing here, we'll end up late for school!
  relations:
    collocation: [mất điện, mất thời gian, mất ngủ]
    antonym: [được, còn]
    related: [tìm, chết]
- headword: rơi
  frequency_level: 2
  senses:
    - sense_key: fall
      pos: verb
      definitions:
        vi: Rời khỏi chỗ trên cao và chuyển động xuống dưới.
        zh: 从高处离开并往下落。
        en: To come down through the air from a higher place.
      equivalents: {zh: [掉, 落], en: [fall, drop]}
      examples:
        - vi: Đừng đỗ xe ở đấy, dừa rơi trúng thì khổ.
          zh: 别把车停在那儿，椰子掉下来砸着就糟了。
          en: Don't park there; a coconut could fall on it.
    - sense_key: fall_on_date
      pos: verb
      definitions:
        vi: Tình cờ trùng vào một thời điểm hay lâm vào một hoàn cảnh.
        zh: 恰好碰上某个时间，或陷入某种处境。
        en: To land by chance on a date or in a situation.
      equivalents: {zh: [赶上, 陷入], en: [fall]}
      examples:
        - vi: Quốc khánh năm nay rơi vào Chủ nhật.
          zh: 今年国庆节正赶上星期天。
          en: National Day falls on a Sunday this year.
  relations:
    collocation: [đánh rơi]
    related: [ngã, xuống]
- headword: ngã
  frequency_level: 2
  senses:
    - sense_key: fall_over
      pos: verb
      definitions:
        vi: Mất thăng bằng và đổ người xuống, ở miền Nam hay nói là té.
        zh: 身体失去平衡而倒下，南方多说“té”。
        en: To lose your balance and go down; Southerners usually say “té”.
      equivalents: {zh: [摔倒, 跌倒], en: [fall, fall over]}
      examples:
        - vi: Mới tập trượt băng, ai mà chẳng ngã vài lần.
          zh: 刚学滑冰，谁不摔几次呢。
          en: Everyone falls a few times when learning to skate.
    - sense_key: junction
      pos: noun
      definitions:
        vi: Đứng trước con số để chỉ chỗ đường tỏa ra bấy nhiêu hướng.
        zh: 用在数字前，指道路通向那么多个方向的地方。
        en: Goes before a number to name a point where that many roads meet.
      equivalents: {zh: [路口], en: [junction]}
      examples:
        - vi: Đến ngã ba thì đi theo lối có cây đa.
          zh: 到了三岔路口，走有榕树的那条路。
          en: At the three-way junction, take the road with the banyan tree.
    - sense_key: broken_tone
      pos: noun
      definitions:
        vi: Tên một thanh điệu của tiếng Việt, có dấu hình lượn sóng, như trong “cũ”.
        zh: 越南语声调之一，符号呈波浪形，如“cũ”。
        en: The Vietnamese tone marked with a tilde, as in “cũ”.
      equivalents: {zh: [跌声], en: [broken tone]}
      examples:
        - vi: Người miền Nam đọc thanh ngã giống thanh hỏi.
          zh: 南方人把跌声读得跟问声一样。
          en: Southerners pronounce the broken tone like the dipping tone.
  relations:
    collocation: [vấp ngã]
    related: [rơi, bị thương]
- headword: bắt
  frequency_level: 2
  senses:
    - sense_key: catch
      pos: verb
      definitions:
        vi: Tóm lấy và giữ lại một vật hay con vật đang chuyển động.
        zh: 抓住正在移动的东西或动物。
        en: To seize and hold a moving object or animal.
      equivalents: {zh: [抓, 捉, 接], en: [catch]}
      examples:
        - vi: Ngày bé, chúng tôi hay ra ruộng bắt cua.
          zh: 小时候我们常去田里捉螃蟹。
          en: As kids we often went to the paddies to catch crabs.
    - sense_key: force
      pos: verb
      definitions:
        vi: Buộc ai phải làm điều họ không muốn.
        zh: 迫使别人做不愿做的事。
        en: To make someone do what they do not want to.
      equivalents: {zh: [逼, 强迫], en: [force, make]}
      examples:
        - vi: Con no rồi thì đừng bắt nó ăn nữa.
          zh: 孩子饱了就别再逼他吃了。
          en: If he's full, don't make him eat any more.
    - sense_key: arrest
      pos: verb
      definitions:
        vi: Giữ một người lại vì nghi phạm pháp.
        zh: 因涉嫌违法而把人扣押起来。
        en: To detain someone suspected of breaking the law.
      equivalents: {zh: [逮捕, 抓], en: [arrest]}
      examples:
        - vi: Công an đã bắt được kẻ lừa đảo.
          zh: 警方已经抓到了那个骗子。
          en: The police have arrested the swindler.
    - sense_key: catch_ride
      pos: verb
      definitions:
        vi: Vẫy hoặc đón xe để đi.
        zh: 拦下或搭上车辆出行。
        en: To stop or board a bus or taxi in order to travel.
      equivalents: {zh: [搭, 拦], en: [catch, hail]}
      examples:
        - vi: Xuống tàu, chị bắt xe ôm về nhà em nhé.
          zh: 下了火车，你搭摩的来我家吧。
          en: When you get off the train, catch a motorbike taxi to my place.
    - sense_key: receive_signal
      pos: verb
      definitions:
        vi: Thu được sóng hoặc tín hiệu.
        zh: 接收到电波或信号。
        en: To receive a broadcast or signal.
      equivalents: {zh: [接收], en: [pick up, receive]}
      examples:
        - vi: Phải lên đỉnh đồi mới bắt được sóng.
          zh: 得到山顶上才能收到信号。
          en: You have to go to the hilltop to pick up a signal.
  relations:
    collocation: [bắt tay, bắt taxi]
    related: [ném, giữ]
- headword: ném
  frequency_level: 3
  senses:
    - sense_key: throw
      pos: verb
      definitions:
        vi: Vung tay cho vật đang cầm bay đi.
        zh: 挥动手臂，使手里的东西飞出去。
        en: To send something through the air with a swing of the arm.
      equivalents: {zh: [扔, 投], en: [throw]}
      examples:
        - vi: Cô dâu quay lưng lại rồi ném bó hoa.
          zh: 新娘转过身去，把花束扔了出去。
          en: The bride turned her back and threw the bouquet.
  relations:
    collocation: [ném bóng]
    related: [bắt]
- headword: treo
  frequency_level: 3
  senses:
    - sense_key: hang
      pos: verb
      definitions:
        vi: Móc hoặc buộc một vật lên cao để nó buông xuống.
        zh: 把东西挂在高处，使它悬着。
        en: To fix something at a height so that it is suspended.
      equivalents: {zh: [挂], en: [hang]}
      examples:
        - vi: Nhà nào cũng treo đèn lồng trước hiên.
          zh: 家家户户的门廊前都挂着灯笼。
          en: Every house hangs lanterns on its porch.
    - sense_key: stop_responding
      pos: verb
      definitions:
        vi: Ngừng phản hồi, nói về máy tính hoặc điện thoại.
        zh: 电脑或手机停止响应。
        en: Of a computer or phone, to stop responding.
      equivalents: {zh: [死机], en: [freeze, hang]}
      examples:
        - vi: Chưa kịp lưu bài thì máy tính bị treo.
          zh: 还没来得及保存，电脑就死机了。
          en: The computer froze before I could save my work.
  relations:
    collocation: [treo tường]
    related: [mắc, tranh]
- headword: xây
  frequency_level: 2
  senses:
    - sense_key: build
      pos: verb
      definitions:
        vi: Làm nên nhà cửa, công trình bằng gạch, đá, xi măng.
        zh: 用砖、石、水泥等造房屋或工程。
        en: To make a building or structure from brick, stone or cement.
      equivalents: {zh: [建, 盖], en: [build]}
      examples:
        - vi: Người Chăm xây những ngọn tháp này từ nghìn năm trước.
          zh: 占族人在一千年前建了这些塔。
          en: The Cham people built these towers a thousand years ago.
  relations:
    collocation: [xây nhà]
    related: [tòa nhà, tường]
- headword: trở thành
  frequency_level: 2
  senses:
    - sense_key: become
      pos: verb
      definitions:
        vi: Chuyển sang là một người hay một thứ khác với trước, đi với danh từ.
        zh: 变为跟原来不同的人或事物，后接名词。
        en: To come to be a different person or thing, used before a noun.
      equivalents: {zh: [成为], en: [become]}
      examples:
        - vi: Từ đối thủ, họ trở thành bạn thân.
          zh: 他们原来是对手，后来成了好朋友。
          en: They started as rivals and became close friends.
  relations:
    collocation: [trở thành hiện thực]
    synonym: [thành]
- headword: thành
  frequency_level: 2
  senses:
    - sense_key: turn_into
      pos: verb
      definitions:
        vi: Có dạng hay trạng thái mới sau một sự biến đổi.
        zh: 经过变化而具有新的形态或状态。
        en: To take on a new form or state through a change.
      equivalents: {zh: [成, 变成], en: [become, turn into]}
      examples:
        - vi: Cho nhiều nước quá, cơm thành cháo rồi.
          zh: 水放得太多，米饭变成粥了。
          en: There was too much water, and the rice turned into porridge.
    - sense_key: into
      pos: preposition
      definitions:
        vi: Từ đứng sau động từ để nêu dạng mới mà hành động tạo ra.
        zh: 用在动词后，引出动作造成的新形态。
        en: Follows a verb to introduce the new form that the action produces.
      equivalents: {zh: [成], en: [into]}
      examples:
        - vi: Lớp mình chia thành bốn nhóm nhé.
          zh: 我们班分成四组吧。
          en: Let's split the class into four groups.
    - sense_key: succeed
      pos: verb
      definitions:
        vi: Đạt được kết quả như đã định.
        zh: 达到预期的结果。
        en: To reach the intended result.
      equivalents: {zh: [成, 成功], en: [succeed, work out]}
      examples:
        - vi: Việc không thành, nhưng tôi học được nhiều điều.
          zh: 事情没办成，不过我学到了很多。
          en: It didn't work out, but I learned a lot.
    - sense_key: citadel
      pos: noun
      classifier: tòa
      definitions:
        vi: Khu vực có tường cao bao quanh để phòng thủ, xây từ thời xưa.
        zh: 古代为防御而用高墙围起来的地方。
        en: An area enclosed by high walls for defense in former times.
      equivalents: {zh: [城, 城池], en: [citadel]}
      examples:
        - vi: Tòa thành cổ giờ chỉ còn lại bốn cái cổng.
          zh: 这座古城如今只剩下四座城门。
          en: Only four gates remain of the ancient citadel.
  relations:
    collocation: [biến thành]
    synonym: [trở thành]
    related: [thành công]
- headword: tăng
  frequency_level: 2
  senses:
    - sense_key: increase
      pos: verb
      definitions:
        vi: Trở nên hoặc làm cho nhiều hơn, cao hơn.
        zh: 变得或使变得更多、更高。
        en: To become or make greater or higher.
      equivalents: {zh: [增加, 上涨], en: [increase, rise, raise]}
      examples:
        - vi: Dịp lễ, ngành đường sắt tăng thêm mười chuyến tàu.
          zh: 节日期间，铁路部门增加了十趟列车。
          en: For the holiday, the railroad is adding ten more trains.
  relations:
    collocation: [tăng lương, tăng giá]
    antonym: [giảm]
- headword: giảm
  frequency_level: 2
  senses:
    - sense_key: decrease
      pos: verb
      definitions:
        vi: Trở nên hoặc làm cho ít đi, thấp xuống.
        zh: 变得或使变得更少、更低。
        en: To become or make smaller or lower.
      equivalents: {zh: [减少, 降低], en: [decrease, reduce]}
      examples:
        - vi: Từ khi lắp camera, số vụ trộm giảm hẳn.
          zh: 自从装了摄像头，盗窃案明显减少了。
          en: Thefts have decreased markedly since the cameras went up.
  relations:
    collocation: [giảm cân, giảm giá]
    antonym: [tăng]
- headword: phát triển
  frequency_level: 2
  senses:
    - sense_key: develop
      pos: verb
      definitions:
        vi: Lớn mạnh hoặc tiến bộ dần theo thời gian.
        zh: 随着时间逐渐壮大或进步。
        en: To grow stronger or more advanced over time.
      equivalents: {zh: [发展, 发育], en: [develop, grow]}
      examples:
        - vi: Có đường cao tốc, vùng này phát triển rất nhanh.
          zh: 有了高速公路，这一带发展得很快。
          en: With the expressway, this area has developed rapidly.
    - sense_key: create_product
      pos: verb
      definitions:
        vi: Nghiên cứu và làm ra một sản phẩm mới.
        zh: 研究并制作出新产品。
        en: To research and create a new product.
      equivalents: {zh: [开发, 研发], en: [develop]}
      examples:
        - vi: Viện đang phát triển một giống lúa chịu mặn.
          zh: 研究所正在研发一种耐盐的水稻。
          en: The institute is developing a salt-tolerant variety of rice.
  relations:
    collocation: [phát triển kinh tế]
    related: [tăng, hiện đại]
- headword: tính
  frequency_level: 2
  senses:
    - sense_key: calculate
      pos: verb
      definitions:
        vi: Dùng các phép cộng, trừ, nhân, chia để tìm ra một số.
        zh: 用加减乘除求出数目。
        en: To find a number by arithmetic.
      equivalents: {zh: [算, 计算], en: [calculate, work out]}
      examples:
        - vi: Bà bán rau tính nhẩm còn nhanh hơn máy.
          zh: 卖菜的老太太心算比计算器还快。
          en: The vegetable seller calculates in her head faster than a machine.
    - sense_key: include
      pos: verb
      definitions:
        vi: Kể vào trong một tổng số, hoặc coi là có giá trị.
        zh: 计入总数，或认为有效。
        en: To include in a total, or treat as valid.
      equivalents: {zh: [算, 算上], en: [count, include]}
      examples:
        - vi: Ván này chơi thử thôi, không tính nhé.
          zh: 这局只是试玩，不算啊。
          en: This round is just practice, so it doesn't count.
    - sense_key: intend
      pos: verb
      definitions:
        vi: (Miền Nam) Có ý định làm việc gì.
        zh: （南方）有做某事的念头。
        en: (Southern) To have it in mind to do something.
      equivalents: {zh: [打算], en: [plan, intend]}
      examples:
        - vi: Tết này anh tính về quê mấy bữa?
          zh: 今年春节你打算回老家待几天？
          en: How many days do you plan to spend back home this Tet?
    - sense_key: temperament
      pos: noun
      definitions:
        vi: Nét riêng trong cách nghĩ và cư xử của một người.
        zh: 一个人在想法和行为上的特点。
        en: The characteristic way a person thinks and behaves.
      equivalents: {zh: [性格, 脾气], en: [personality, nature]}
      examples:
        - vi: Hai chị em sinh đôi mà mỗi đứa một tính.
          zh: 姐妹俩是双胞胎，性格却各不相同。
          en: The sisters are twins, but each has her own personality.
    - sense_key: quality
      pos: noun
      definitions:
        vi: Đặc điểm của một sự vật, thường đứng trước tính từ để tạo thành danh từ.
        zh: 事物的性质，常用在形容词前构成名词。
        en: A property of something, often placed before an adjective to form a noun.
      equivalents: {zh: [性, 性质], en: [quality, nature]}
      examples:
        - vi: Nhà báo phải kiểm tra tính chính xác của thông tin.
          zh: 记者必须核实信息的准确性。
          en: Journalists must check the accuracy of their information.
  relations:
    collocation: [tính tiền, máy tính, khó tính]
    related: [đếm, toán, định]
- headword: đếm
  frequency_level: 3
  senses:
    - sense_key: count
      pos: verb
      definitions:
        vi: Kể lần lượt từng số hoặc từng vật để biết có bao nhiêu.
        zh: 按顺序说出数目或逐个清点。
        en: To say numbers in order, or go through items to find how many there are.
      equivalents: {zh: [数], en: [count]}
      examples:
        - vi: Cô giáo đếm đi đếm lại vẫn thiếu một em.
          zh: 老师数来数去，还是少一个孩子。
          en: The teacher counted again and again and was still one child short.
  relations:
    collocation: [đếm ngược]
    related: [số, tính]
- headword: chia
  frequency_level: 2
  senses:
    - sense_key: share_out
      pos: verb
      definitions:
        vi: Tách một thứ ra nhiều phần, thường để mỗi người một phần.
        zh: 把整体分成几份，多为了每人一份。
        en: To separate something into parts, often one for each person.
      equivalents: {zh: [分, 分配], en: [divide, share, split]}
      examples:
        - vi: Vợ chồng tôi chia đều việc nhà.
          zh: 我们夫妻俩平分家务。
          en: My wife and I split the housework evenly.
    - sense_key: divide_numbers
      pos: verb
      definitions:
        vi: Làm phép tính để biết một số chứa bao nhiêu lần số khác.
        zh: 计算一个数里包含几个另一个数。
        en: To calculate how many times one number goes into another.
      equivalents: {zh: [除以], en: [divide]}
      examples:
        - vi: Mười hai chia ba bằng mấy?
          zh: 十二除以三等于几？
          en: What is twelve divided by three?
  relations:
    collocation: [chia tay, chia buồn]
    related: [phần, tính]
- headword: hứa
  frequency_level: 2
  senses:
    - sense_key: promise
      pos: verb
      definitions:
        vi: Nói chắc với ai rằng mình sẽ làm điều gì.
        zh: 向别人保证自己会做某事。
        en: To tell someone firmly that you will do something.
      equivalents: {zh: [答应, 承诺], en: [promise]}
      examples:
        - vi: Bố đã hứa cho con đi sở thú rồi mà!
          zh: 爸爸，你都答应带我去动物园了呀！
          en: But Dad, you promised to take me to the zoo!
  relations:
    collocation: [giữ lời hứa]
    related: [hẹn, tin]
- headword: cho phép
  frequency_level: 2
  senses:
    - sense_key: permit
      pos: verb
      definitions:
        vi: Đồng ý để ai được làm việc gì.
        zh: 同意别人做某事。
        en: To agree that someone may do something.
      equivalents: {zh: [允许], en: [allow, permit]}
      examples:
        - vi: Chung cư này có cho phép nuôi chó không?
          zh: 这栋公寓允许养狗吗？
          en: Does this building allow dogs?
    - sense_key: make_possible
      pos: verb
      definitions:
        vi: Tạo điều kiện để một việc có thể thực hiện.
        zh: 提供条件，使某事能够做到。
        en: To provide the conditions for something to be done.
      equivalents: {zh: [容许, 允许], en: [enable, allow]}
      examples:
        - vi: Sức khỏe không cho phép ông đi xa nữa.
          zh: 爷爷的身体已经不容许他出远门了。
          en: Grandpa's health no longer allows him to travel far.
  relations:
    collocation: [điều kiện cho phép]
    antonym: [cấm]
    related: [xin phép, đồng ý]
- headword: cấm
  frequency_level: 2
  senses:
    - sense_key: forbid
      pos: verb
      definitions:
        vi: Ra lệnh hoặc quy định không được làm việc gì.
        zh: 下令或规定不准做某事。
        en: To order or rule that something must not be done.
      equivalents: {zh: [禁止], en: [forbid, ban, prohibit]}
      examples:
        - vi: Hòn đảo này đã cấm túi ni lông từ nhiều năm nay.
          zh: 这座岛禁用塑料袋已经很多年了。
          en: This island has banned plastic bags for years.
  relations:
    collocation: [biển cấm, cấm hút thuốc]
    antonym: [cho phép]
- headword: ôm
  frequency_level: 2
  senses:
    - sense_key: hug
      pos: verb
      definitions:
        vi: Vòng tay giữ ai hay vật gì sát vào người mình.
        zh: 用手臂把人或东西围住，贴近自己。
        en: To put your arms around someone or something and hold close.
      equivalents: {zh: [抱, 拥抱], en: [hug, hold]}
      examples:
        - vi: Hai mẹ con ôm nhau khóc ở sân ga.
          zh: 母女俩在站台上抱在一起哭。
          en: Mother and daughter hugged and wept on the platform.
    - sense_key: take_on
      pos: verb
      definitions:
        vi: Nhận về mình quá nhiều việc.
        zh: 把过多的事情揽到自己身上。
        en: To load yourself with too much work.
      equivalents: {zh: [揽], en: [take on]}
      examples:
        - vi: Đừng ôm hết việc một mình, để bọn em làm bớt.
          zh: 别一个人把活儿全揽了，让我们分担一些。
          en: Don't take on everything yourself; let us do some.
  relations:
    collocation: [ôm chặt]
    related: [tay, thương]
- headword: quay
  frequency_level: 2
  senses:
    - sense_key: turn_around
      pos: verb
      definitions:
        vi: Đổi hướng của mặt, thân người hay xe sang phía khác.
        zh: 使脸、身体或车朝向另一边。
        en: To point your face, body or vehicle another way.
      equivalents: {zh: [转], en: [turn, turn around]}
      examples:
        - vi: Bé giận, quay mặt vào tường.
          zh: 孩子生气了，把脸转向墙壁。
          en: The child sulked and turned her face to the wall.
    - sense_key: spin
      pos: verb
      definitions:
        vi: Chuyển động vòng tròn quanh một trục hay một điểm.
        zh: 绕着轴或某一点做圆周运动。
        en: To move in circles around an axis or point.
      equivalents: {zh: [旋转, 转动], en: [spin, revolve]}
      examples:
        - vi: Trái Đất quay quanh Mặt Trời.
          zh: 地球绕着太阳转。
          en: The Earth revolves around the Sun.
    - sense_key: record_video
      pos: verb
      definitions:
        vi: Dùng máy ghi lại hình ảnh chuyển động.
        zh: 用机器记录活动的影像。
        en: To capture moving images with a camera.
      equivalents: {zh: [拍摄, 录像], en: [film, record]}
      examples:
        - vi: Anh có quay được lúc con tập đi không?
          zh: 孩子学走路的时候你拍下来了吗？
          en: Did you manage to film her first steps?
    - sense_key: roast
      pos: verb
      definitions:
        vi: Làm chín cả con hoặc cả tảng thịt bằng cách xoay trên lửa hay trong lò.
        zh: 把整只或大块的肉在火上或炉中转动烤熟。
        en: To cook a whole animal or large cut by turning it over a fire or in an oven.
      equivalents: {zh: [烤], en: [roast]}
      examples:
        - vi: Thịt lợn phải quay thật lâu thì bì mới giòn.
          zh: 猪肉要烤很久，皮才会脆。
          en: You have to roast pork a long time to get the skin crisp.
  relations:
    collocation: [quay lại, vịt quay]
    related: [rẽ, chụp]
- headword: rời
  frequency_level: 3
  senses:
    - sense_key: leave
      pos: verb
      definitions:
        vi: Đi khỏi một nơi hoặc tách khỏi một người, một vật.
        zh: 从某处走开，或跟某人、某物分开。
        en: To go away from a place, person or thing.
      equivalents: {zh: [离开], en: [leave]}
      examples:
        - vi: Con tàu từ từ rời bến.
          zh: 轮船缓缓离开了码头。
          en: The ship slowly left the dock.
    - sense_key: detached
      pos: adjective
      definitions:
        vi: Tách riêng từng phần, không dính liền với nhau.
        zh: 各部分分开，不连在一起。
        en: In separate parts that are not joined.
      equivalents: {zh: [分开, 散], en: [apart, separate]}
      examples:
        - vi: Phải tháo rời cái giường mới đưa qua cửa được.
          zh: 得把床拆开才能搬过这道门。
          en: We have to take the bed apart to get it through the door.
  relations:
    collocation: [rời khỏi]
    antonym: [đến]
    related: [đi]
- headword: thiếu
  frequency_level: 2
  senses:
    - sense_key: lack
      pos: verb
      definitions:
        vi: Không có hoặc chưa có đủ mức cần thiết.
        zh: 没有，或达不到需要的数量。
        en: To have none or too little of what is needed.
      equivalents: {zh: [缺, 缺少], en: [lack, be short of, be missing]}
      examples:
        - vi: Bộ xếp hình thiếu đúng một mảnh.
          zh: 拼图偏偏缺了一块。
          en: The puzzle is missing exactly one piece.
    - sense_key: owe
      pos: verb
      definitions:
        vi: (Miền Nam) Còn nợ ai một khoản tiền.
        zh: （南方）还有钱没还给别人。
        en: (Southern) To have money still to repay to someone.
      equivalents: {zh: [欠], en: [owe]}
      examples:
        - vi: Con còn thiếu dì hai chục ngàn bữa trước.
          zh: 阿姨，上次我还欠您两万盾。
          en: I still owe you twenty thousand from the other day, auntie.
  relations:
    collocation: [thiếu ngủ]
    antonym: [đủ]
- headword: thuộc
  frequency_level: 2
  senses:
    - sense_key: belong
      pos: verb
      definitions:
        vi: Là của ai, hoặc là một phần của cái gì lớn hơn.
        zh: 归某人所有，或是更大整体的一部分。
        en: To be someone's property or part of something larger.
      equivalents: {zh: [属于], en: [belong to]}
      examples:
        - vi: Hổ và báo đều thuộc họ mèo.
          zh: 老虎和豹都属于猫科。
          en: Tigers and leopards both belong to the cat family.
    - sense_key: know_by_heart
      pos: verb
      definitions:
        vi: Nhớ kỹ đến mức không cần nhìn cũng nói lại hoặc làm theo được.
        zh: 记得很熟，不用看也能说出或照做。
        en: To remember so well that you need no prompt.
      equivalents: {zh: [熟记, 背熟], en: [know by heart]}
      examples:
        - vi: Bác đưa thư thuộc từng ngõ ngách trong phường.
          zh: 邮递员把这一带的每条小巷都记得烂熟。
          en: The mail carrier knows every alley in the ward by heart.
  relations:
    collocation: [học thuộc]
    related: [của, nhớ]
- headword: đồ dùng
  frequency_level: 3
  senses:
    - sense_key: supplies
      pos: phrase
      definitions:
        vi: Các vật cần cho sinh hoạt, học tập hay công việc.
        zh: 生活、学习或工作中需要的物品。
        en: Items needed for daily life, study or work.
      equivalents: {zh: [用品, 用具], en: [supplies, utensils]}
      examples:
        - vi: Mẹ dán tên con lên từng món đồ dùng học tập.
          zh: 妈妈在每件学习用品上都贴了孩子的名字。
          en: Mom put the child's name on all his school supplies.
  relations: {related: [đồ, dùng]}
- headword: dùng thử
  frequency_level: 3
  senses:
    - sense_key: try_out
      pos: phrase
      definitions:
        vi: Dùng một sản phẩm ít lâu để xem có hợp không.
        zh: 短时间使用某产品，看看是否合适。
        en: To use a product briefly to see whether it suits you.
      equivalents: {zh: [试用], en: [try out]}
      examples:
        - vi: Chị cầm gói nhỏ này về dùng thử, hợp thì quay lại mua.
          zh: 您把这一小包带回去试用，合适再来买。
          en: Take this sample home to try out, and come back if it suits you.
  relations: {related: [dùng, thử]}
- headword: hạn sử dụng
  frequency_level: 3
  senses:
    - sense_key: expiration_date
      pos: phrase
      definitions:
        vi: Ngày cuối cùng một sản phẩm còn dùng được an toàn.
        zh: 产品可以安全使用的最后日期。
        en: The last day on which a product is safe to use.
      equivalents: {zh: [保质期, 有效期], en: [expiration date]}
      examples:
        - vi: Hạn sử dụng được in dưới đáy lon.
          zh: 保质期印在罐子底部。
          en: The expiration date is printed on the bottom of the can.
  relations: {related: [sử dụng, hết hạn]}
- headword: tìm thấy
  frequency_level: 3
  senses:
    - sense_key: find
      pos: phrase
      definitions:
        vi: Thấy được người hay vật mình đang tìm.
        zh: 发现了正在寻找的人或物。
        en: To come upon the person or thing you were looking for.
      equivalents: {zh: [找到], en: [find]}
      examples:
        - vi: Em tìm thấy chiếc hoa tai dưới gầm giường rồi!
          zh: 我在床底下找到那只耳环了！
          en: I found the earring under the bed!
  relations: {related: [tìm, thấy]}
- headword: tìm hiểu
  frequency_level: 3
  senses:
    - sense_key: learn_about
      pos: phrase
      definitions:
        vi: Hỏi, đọc hoặc quan sát để biết rõ hơn.
        zh: 通过询问、阅读或观察来弄得更清楚。
        en: To ask, read or observe in order to know more.
      equivalents: {zh: [了解], en: [learn about, research]}
      examples:
        - vi: Bạn đã tìm hiểu gì về công ty chúng tôi?
          zh: 你对我们公司做过哪些了解？
          en: What have you learned about our company?
  relations: {related: [tìm, hiểu]}
- headword: lấy ra
  frequency_level: 3
  senses:
    - sense_key: take_out
      pos: phrase
      definitions:
        vi: Đưa một vật từ bên trong ra ngoài.
        zh: 把东西从里面拿到外面。
        en: To bring something from inside to outside.
      equivalents: {zh: [拿出, 取出], en: [take out]}
      examples:
        - vi: Bánh vừa lấy ra khỏi lò, còn nóng lắm.
          zh: 蛋糕刚从烤箱里拿出来，还很烫。
          en: The cake was just taken out of the oven and is still very hot.
  relations: {related: [lấy, ra]}
- headword: lấy lại
  frequency_level: 3
  senses:
    - sense_key: get_back
      pos: phrase
      definitions:
        vi: Có trở lại thứ mình đã đưa đi hoặc đã mất.
        zh: 重新得到交出去或失去的东西。
        en: To have again what you gave up or lost.
      equivalents: {zh: [拿回, 找回], en: [get back, recover]}
      examples:
        - vi: Hủy phòng thì có lấy lại được tiền cọc không?
          zh: 取消订房的话，押金能拿回来吗？
          en: If I cancel the room, can I get my deposit back?
  relations: {related: [lấy, lại]}
- headword: cầm tay
  frequency_level: 3
  senses:
    - sense_key: hold_hand
      pos: phrase
      definitions:
        vi: Nắm lấy bàn tay của người khác.
        zh: 握住别人的手。
        en: To take another person's hand in yours.
      equivalents: {zh: [拉手, 握着手], en: [hold hands]}
      examples:
        - vi: Cô giáo cầm tay bé, dạy viết từng nét.
          zh: 老师握着孩子的手，一笔一笔地教写字。
          en: The teacher held the child's hand and guided each stroke.
    - sense_key: handheld
      pos: phrase
      definitions:
        vi: Đủ nhỏ và nhẹ để vừa cầm vừa dùng.
        zh: 小巧轻便，可以拿在手里使用。
        en: Small and light enough to hold while in use.
      equivalents: {zh: [手持], en: [handheld]}
      examples:
        - vi: Khách chờ ngoài nắng, ai cũng có một cái quạt cầm tay.
          zh: 在太阳下等候的游客人人都有一个手持小风扇。
          en: The visitors waiting in the sun all had handheld fans.
  relations: {related: [cầm, tay]}
- headword: mang theo
  frequency_level: 3
  senses:
    - sense_key: bring_along
      pos: phrase
      definitions:
        vi: Đem một vật đi cùng với mình.
        zh: 把东西随身带着走。
        en: To take something with you when you go.
      equivalents: {zh: [携带, 带上], en: [bring along, take along]}
      examples:
        - vi: Ra nước ngoài, mẹ tôi luôn mang theo một lọ muối vừng.
          zh: 出国时，我妈妈总要带上一罐芝麻盐。
          en: When she goes abroad, my mother always takes along a jar of sesame salt.
  relations: {related: [mang, theo]}
- headword: đem lại
  frequency_level: 3
  senses:
    - sense_key: yield
      pos: phrase
      definitions:
        vi: Tạo ra một kết quả hay lợi ích cho ai.
        zh: 给某人产生某种结果或好处。
        en: To produce a result or benefit for someone.
      equivalents: {zh: [带来], en: [bring, yield]}
      examples:
        - vi: Nghề nuôi ong đem lại thu nhập khá cho bà con.
          zh: 养蜂给乡亲们带来了不错的收入。
          en: Beekeeping brings the villagers a decent income.
  relations: {related: [đem]}
- headword: giữ lời hứa
  frequency_level: 3
  senses:
    - sense_key: keep_promise
      pos: phrase
      definitions:
        vi: Làm đúng điều mình đã nói là sẽ làm.
        zh: 说过要做的事就照着做到。
        en: To do what you said you would do.
      equivalents: {zh: [守信, 信守诺言], en: [keep a promise]}
      examples:
        - vi: Anh ấy giữ lời hứa, tuần nào cũng viết thư về.
          zh: 他信守诺言，每个星期都写信回来。
          en: He kept his promise and wrote home every week.
  relations: {related: [giữ, hứa]}
- headword: bỏ cuộc
  frequency_level: 3
  senses:
    - sense_key: give_up
      pos: phrase
      definitions:
        vi: Dừng giữa chừng, không cố gắng đến cùng.
        zh: 中途停下，不坚持到底。
        en: To stop partway instead of trying to the end.
      equivalents: {zh: [放弃, 半途而废], en: [give up, drop out]}
      examples:
        - vi: Sắp tới đỉnh rồi, đừng bỏ cuộc!
          zh: 快到山顶了，别放弃！
          en: We're nearly at the top; don't give up!
  relations: {related: [bỏ, cuộc]}
- headword: kéo dài
  frequency_level: 3
  senses:
    - sense_key: last
      pos: phrase
      definitions:
        vi: Diễn ra suốt một khoảng thời gian, hoặc làm cho lâu thêm.
        zh: 持续一段时间，或使时间变长。
        en: To go on for a period, or make something go on longer.
      equivalents: {zh: [持续, 延长], en: [last, extend]}
      examples:
        - vi: Nếu cơn ho kéo dài, bạn nên đi khám.
          zh: 如果咳嗽持续不好，你应该去看医生。
          en: If the cough lasts, you should see a doctor.
  relations: {related: [kéo, dài]}
- headword: xe đẩy
  frequency_level: 4
  senses:
    - sense_key: pushcart
      pos: phrase
      definitions:
        vi: Xe nhỏ đẩy bằng tay để chở đồ hoặc em bé.
        zh: 用手推着装东西或载婴儿的小车。
        en: A small vehicle pushed by hand to carry goods or a baby.
      equivalents: {zh: [手推车, 婴儿车], en: [cart, stroller]}
      examples:
        - vi: Mua có vài thứ thì khỏi lấy xe đẩy.
          zh: 只买几样东西，就不用拿手推车了。
          en: We're only buying a few things, so there's no need for a cart.
  relations: {related: [xe, đẩy]}
- headword: nhìn thấy
  frequency_level: 3
  senses:
    - sense_key: see
      pos: phrase
      definitions:
        vi: Nhận ra được bằng mắt.
        zh: 用眼睛察觉到。
        en: To notice with your eyes.
      equivalents: {zh: [看见], en: [see]}
      examples:
        - vi: Vừa nhìn thấy con gián, anh ấy đã hét toáng lên.
          zh: 他一看见蟑螂就大叫起来。
          en: He screamed the moment he saw the cockroach.
  relations: {related: [nhìn, thấy]}
- headword: nhìn lại
  frequency_level: 3
  senses:
    - sense_key: look_back
      pos: phrase
      definitions:
        vi: Nghĩ về những việc đã qua để đánh giá.
        zh: 回想过去的事并加以评价。
        en: To think about past events and weigh them.
      equivalents: {zh: [回顾, 回头看], en: [look back]}
      examples:
        - vi: Giờ nhìn lại, tôi thấy thi trượt năm đó lại là may.
          zh: 现在回头看，那年没考上反倒是件好事。
          en: Looking back, failing the exam that year was a blessing.
  relations: {related: [nhìn, lại]}
- headword: nhìn chung
  frequency_level: 3
  senses:
    - sense_key: overall
      pos: phrase
      definitions:
        vi: Xét trên toàn thể, không đi vào chi tiết.
        zh: 从整体上说，不涉及细节。
        en: Considering the whole rather than the details.
      equivalents: {zh: [总的来说], en: [overall, in general]}
      examples:
        - vi: Nhìn chung, khách hàng hài lòng với mẫu mới.
          zh: 总的来说，顾客对新款很满意。
          en: Overall, customers are happy with the new model.
  relations: {related: [nhìn, chung]}
- headword: ngồi yên
  frequency_level: 3
  senses:
    - sense_key: sit_still
      pos: phrase
      definitions:
        vi: Ngồi một chỗ, không cựa quậy hay đi lại.
        zh: 坐在原处，不乱动。
        en: To stay seated without fidgeting or getting up.
      equivalents: {zh: [坐着不动, 坐好], en: [sit still]}
      examples:
        - vi: Cắt tóc mà thằng bé không chịu ngồi yên phút nào.
          zh: 理发的时候，这孩子一分钟都不肯坐好。
          en: The boy wouldn't sit still for a minute during his haircut.
  relations: {related: [ngồi]}
- headword: đứng dậy
  frequency_level: 3
  senses:
    - sense_key: stand_up
      pos: phrase
      definitions:
        vi: Chuyển từ ngồi hoặc nằm sang tư thế đứng.
        zh: 由坐着或躺着变为站立。
        en: To rise to your feet from sitting or lying.
      equivalents: {zh: [站起来], en: [stand up]}
      examples:
        - vi: Cả khán phòng đứng dậy vỗ tay.
          zh: 全场观众都站起来鼓掌。
          en: The whole audience stood up and applauded.
  relations: {related: [đứng, dậy]}
- headword: nằm nghỉ
  frequency_level: 4
  senses:
    - sense_key: lie_down_to_rest
      pos: phrase
      definitions:
        vi: Ngả lưng một lúc cho đỡ mệt.
        zh: 躺一会儿来消除疲劳。
        en: To stretch out for a while to recover.
      equivalents: {zh: [躺下休息], en: [lie down]}
      examples:
        - vi: Mặt em tái quá, vào trong nằm nghỉ đi.
          zh: 你脸色太苍白了，进去躺下休息吧。
          en: You look so pale; go inside and lie down.
  relations: {related: [nằm, nghỉ]}
- headword: chỉ bảo
  frequency_level: 4
  senses:
    - sense_key: give_guidance
      pos: phrase
      definitions:
        vi: Hướng dẫn cặn kẽ cho người ít kinh nghiệm hơn.
        zh: 细心地指点经验比自己少的人。
        en: To instruct a less experienced person with care.
      equivalents: {zh: [指点, 指教], en: [guide, mentor]}
      examples:
        - vi: Được bác thợ cả chỉ bảo, cậu ấy lên tay rất nhanh.
          zh: 有老师傅指点，他的手艺进步得很快。
          en: Guided by the master craftsman, he improved very quickly.
  relations: {related: [chỉ, bảo]}
- headword: nhắc lại
  frequency_level: 3
  senses:
    - sense_key: repeat
      pos: phrase
      definitions:
        vi: Nói thêm một lần điều đã được nói.
        zh: 把说过的话再说一遍。
        en: To say once more what has been said.
      equivalents: {zh: [重复], en: [repeat]}
      examples:
        - vi: Cả lớp nghe rồi nhắc lại theo cô.
          zh: 同学们先听，再跟着我重复。
          en: Listen, class, and then repeat after me.
  relations: {related: [nhắc, lại]}
- headword: giúp một tay
  frequency_level: 3
  senses:
    - sense_key: lend_hand
      pos: phrase
      definitions:
        vi: Góp chút sức vào việc người khác đang làm.
        zh: 为别人正在做的事出一点儿力。
        en: To put a little effort into what someone else is doing.
      equivalents: {zh: [搭把手, 帮一把], en: [lend a hand]}
      examples:
        - vi: Cái tủ nặng quá, ai giúp một tay với!
          zh: 柜子太重了，谁来搭把手！
          en: This cabinet is too heavy; somebody lend a hand!
  relations: {related: [giúp, tay]}
- headword: giúp việc
  frequency_level: 4
  senses:
    - sense_key: do_domestic_work
      pos: phrase
      definitions:
        vi: Làm việc nhà cho một gia đình khác để lấy tiền công.
        zh: 受雇替别人家做家务。
        en: To do housework for another family for pay.
      equivalents: {zh: [做家政, 帮佣], en: [work as a housekeeper]}
      examples:
        - vi: Cô Sáu giúp việc theo giờ cho ba gia đình.
          zh: 六姨给三户人家做钟点家政。
          en: Mrs. Sau works by the hour as a housekeeper for three families.
  relations: {related: [giúp, việc]}
- headword: giúp ích
  frequency_level: 4
  senses:
    - sense_key: be_of_use
      pos: phrase
      definitions:
        vi: Có tác dụng tốt cho ai hay cho việc gì.
        zh: 对某人或某事起好的作用。
        en: To do some good for a person or purpose.
      equivalents: {zh: [有帮助], en: [be helpful, benefit]}
      examples:
        - vi: Hy vọng mấy trang ghi chép này giúp ích cho bạn.
          zh: 希望这几页笔记对你有帮助。
          en: I hope these few pages of notes are helpful to you.
  relations: {related: [giúp, có ích]}
- headword: sẵn sàng giúp đỡ
  frequency_level: 4
  senses:
    - sense_key: ready_to_help
      pos: phrase
      definitions:
        vi: Vui lòng góp sức ngay khi có người cần.
        zh: 别人一有需要就乐意出力。
        en: Glad to assist as soon as someone needs it.
      equivalents: {zh: [乐于助人], en: [ready to help]}
      examples:
        - vi: Các anh chị khóa trên luôn sẵn sàng giúp đỡ sinh viên mới.
          zh: 学长学姐们总是乐于帮助新生。
          en: The older students are always ready to help newcomers.
  relations: {related: [giúp đỡ]}
- headword: đi nhờ
  frequency_level: 3
  senses:
    - sense_key: get_ride
      pos: phrase
      definitions:
        vi: Đi cùng xe của người khác mà không phải trả tiền.
        zh: 免费顺路坐别人的车。
        en: To travel in someone else's vehicle without paying.
      equivalents: {zh: [搭便车], en: [get a ride, hitch a ride]}
      examples:
        - vi: Anh có ra thị trấn không, cho em đi nhờ với?
          zh: 你去镇上吗？让我搭个便车吧。
          en: Are you going into town? Could I get a ride?
    - sense_key: pass_through
      pos: phrase
      definitions:
        vi: Đi qua chỗ người khác đang đứng hoặc đang ở, dùng khi xin nhường lối.
        zh: 从别人所在的地方通过，用于请人让路。
        en: To go through someone else's space, said when asking them to make way.
      equivalents: {zh: [借过], en: [get past, excuse me]}
      examples:
        - vi: Nước sôi đây, các bác cho cháu đi nhờ!
          zh: 开水来了，各位借过一下！
          en: Hot water coming through; excuse me, everyone!
  relations: {related: [đi, nhờ]}
- headword: bắt đầu từ
  frequency_level: 3
  senses:
    - sense_key: start_from
      pos: phrase
      definitions:
        vi: Lấy một lúc, một nơi hay một việc làm điểm khởi đầu.
        zh: 以某个时间、地点或事情为起点。
        en: To take a time, place or thing as the starting point.
      equivalents: {zh: [始于], en: [start from, start with]}
      examples:
        - vi: Nhà bừa quá, tôi chẳng biết bắt đầu từ đâu.
          zh: 家里太乱了，我都不知道从哪儿开始。
          en: The house is such a mess that I don't know where to start.
  relations: {related: [bắt đầu, từ]}
- headword: bắt đầu lại
  frequency_level: 3
  senses:
    - sense_key: start_over
      pos: phrase
      definitions:
        vi: Làm lại từ bước đầu tiên.
        zh: 从第一步起再做一次。
        en: To go back and begin from the first step.
      equivalents: {zh: [重新开始], en: [start over]}
      examples:
        - vi: Sai nhịp rồi, mình bắt đầu lại nhé.
          zh: 拍子错了，我们重新开始吧。
          en: We're off the beat; let's start over.
  relations: {related: [bắt đầu, lại]}
- headword: người mới bắt đầu
  frequency_level: 3
  senses:
    - sense_key: beginner
      pos: phrase
      definitions:
        vi: Người vừa học hoặc vừa làm một việc, chưa có kinh nghiệm.
        zh: 刚学或刚做某事、还没有经验的人。
        en: Someone who has just taken something up and has no experience.
      equivalents: {zh: [初学者], en: [beginner]}
      examples:
        - vi: Cây vợt này nhẹ, hợp với người mới bắt đầu.
          zh: 这支球拍很轻，适合初学者。
          en: This racket is light and suits beginners.
  relations: {related: [người, mới, bắt đầu]}
- headword: kết thúc có hậu
  frequency_level: 4
  senses:
    - sense_key: happy_ending
      pos: phrase
      definitions:
        vi: Phần cuối tốt đẹp, trong đó người tốt được hạnh phúc.
        zh: 好人得到幸福的圆满收场。
        en: A close in which things turn out well for the good characters.
      equivalents: {zh: [大团圆结局, 圆满结局], en: [happy ending]}
      examples:
        - vi: Bà tôi chỉ chịu xem những phim kết thúc có hậu.
          zh: 我奶奶只肯看大团圆结局的片子。
          en: My grandmother will only watch films with a happy ending.
  relations: {related: [kết thúc]}
- headword: tiếp tục cố gắng
  frequency_level: 4
  senses:
    - sense_key: keep_trying
      pos: phrase
      definitions:
        vi: Vẫn bỏ công sức như trước, không nản hay lơ là.
        zh: 像以前一样用功，不灰心也不松懈。
        en: To go on making an effort without losing heart or easing off.
      equivalents: {zh: [继续努力], en: [keep trying, keep it up]}
      examples:
        - vi: Bài này khá hơn bài trước, em tiếp tục cố gắng nhé.
          zh: 这篇比上一篇好，继续努力吧。
          en: This is better than your last one, so keep it up.
  relations: {related: [tiếp tục, cố gắng]}
- headword: thay đồ
  frequency_level: 3
  senses:
    - sense_key: change_clothes
      pos: phrase
      definitions:
        vi: Cởi quần áo đang mặc và mặc bộ khác.
        zh: 脱下身上的衣服，穿上另一套。
        en: To take off what you are wearing and put on something else.
      equivalents: {zh: [换衣服], en: [change clothes, get changed]}
      examples:
        - vi: Diễn viên chỉ có ba mươi giây để thay đồ.
          zh: 演员只有三十秒的时间换衣服。
          en: The actors have only thirty seconds to change clothes.
  relations: {related: [thay, đồ]}
- headword: thay đổi kế hoạch
  frequency_level: 4
  senses:
    - sense_key: change_plans
      pos: phrase
      definitions:
        vi: Làm khác đi so với điều đã dự định.
        zh: 不按原来的打算去做。
        en: To do something other than what was intended.
      equivalents: {zh: [改变计划], en: [change plans]}
      examples:
        - vi: Đèo bị sạt lở, chúng tôi buộc phải thay đổi kế hoạch.
          zh: 山路塌方了，我们不得不改变计划。
          en: A landslide on the pass forced us to change plans.
  relations: {related: [thay đổi, kế hoạch]}
- headword: xảy ra sự cố
  frequency_level: 4
  senses:
    - sense_key: incident_occurs
      pos: phrase
      definitions:
        vi: Có trục trặc bất ngờ trong lúc đang hoạt động.
        zh: 运行过程中出现意外的问题。
        en: To have an unexpected problem arise during operation.
      equivalents: {zh: [发生故障, 出事故], en: [go wrong, malfunction]}
      examples:
        - vi: Khi xảy ra sự cố, hãy bấm nút màu đỏ.
          zh: 发生故障时，请按红色按钮。
          en: If something goes wrong, press the red button.
  relations: {related: [xảy ra]}
- headword: mất ngủ
  frequency_level: 3
  senses:
    - sense_key: insomnia
      pos: phrase
      definitions:
        vi: Không ngủ được dù muốn ngủ.
        zh: 想睡却睡不着。
        en: To be unable to sleep although you want to.
      equivalents: {zh: [失眠], en: [have insomnia, lose sleep]}
      examples:
        - vi: Khoản nợ làm anh ấy mất ngủ nhiều đêm liền.
          zh: 那笔债让他一连好几夜失眠。
          en: He lost sleep over the debt for many nights in a row.
  relations: {related: [mất, ngủ]}
- headword: đánh rơi
  frequency_level: 3
  senses:
    - sense_key: drop_accidentally
      pos: phrase
      definitions:
        vi: Vô ý để một vật tuột khỏi tay hay khỏi người.
        zh: 不小心让东西从手里或身上掉下。
        en: To let something slip from your hand or person by accident.
      equivalents: {zh: [弄掉, 掉落], en: [drop]}
      examples:
        - vi: Chú rể run đến nỗi đánh rơi cả nhẫn.
          zh: 新郎紧张得把戒指都弄掉了。
          en: The groom was shaking so much that he dropped the ring.
  relations: {related: [đánh, rơi]}
- headword: vấp ngã
  frequency_level: 4
  senses:
    - sense_key: trip_and_fall
      pos: phrase
      definitions:
        vi: Va chân vào vật gì rồi ngã, cũng dùng để nói về thất bại.
        zh: 脚被绊住而摔倒，也比喻遭受挫折。
        en: To catch your foot and go down, also said of setbacks.
      equivalents: {zh: [绊倒], en: [trip, stumble]}
      examples:
        - vi: Thu gọn dây điện lại kẻo có người vấp ngã.
          zh: 把电线收好，免得有人绊倒。
          en: Tidy up the cord before someone trips.
  relations: {related: [ngã]}
- headword: bắt tay
  frequency_level: 3
  senses:
    - sense_key: shake_hands
      pos: phrase
      definitions:
        vi: Nắm tay nhau để chào hoặc tỏ sự đồng ý.
        zh: 互相握住手，表示问候或同意。
        en: To clasp each other's hand in greeting or agreement.
      equivalents: {zh: [握手], en: [shake hands]}
      examples:
        - vi: Hết trận, hai đối thủ vui vẻ bắt tay nhau.
          zh: 比赛结束后，两位对手愉快地握了手。
          en: After the match the two opponents cheerfully shook hands.
    - sense_key: get_to_work
      pos: phrase
      definitions:
        vi: Thật sự khởi đầu một công việc.
        zh: 实际开始做某项工作。
        en: To actually begin a piece of work.
      equivalents: {zh: [着手], en: [get started, set to work]}
      examples:
        - vi: Bàn thế đủ rồi, bắt tay vào làm thôi.
          zh: 讨论得够多了，着手干吧。
          en: That's enough discussion; let's get started.
  relations: {related: [bắt, tay]}
- headword: ném bóng
  frequency_level: 4
  senses:
    - sense_key: throw_ball
      pos: phrase
      definitions:
        vi: Dùng tay làm cho quả bóng bay đi.
        zh: 用手使球飞出去。
        en: To send a ball through the air with your hand.
      equivalents: {zh: [扔球, 投球], en: [throw a ball]}
      examples:
        - vi: Tôi ném bóng mà con chó chỉ nằm nhìn.
          zh: 我把球扔出去，狗却只是趴着看。
          en: I threw the ball, but the dog just lay there watching.
  relations: {related: [ném, bóng]}
- headword: treo tường
  frequency_level: 4
  senses:
    - sense_key: wall_mounted
      pos: phrase
      definitions:
        vi: Được làm ra để gắn hoặc móc lên tường.
        zh: 做来装在或挂在墙上的。
        en: Made to be fixed or hung on a wall.
      equivalents: {zh: [壁挂], en: [wall-mounted]}
      examples:
        - vi: Dùng kệ treo tường sẽ đỡ tốn chỗ.
          zh: 用壁挂架可以省地方。
          en: Wall-mounted shelves save space.
  relations: {related: [treo, tường]}
- headword: xây nhà
  frequency_level: 3
  senses:
    - sense_key: build_house
      pos: phrase
      definitions:
        vi: Dựng nên một ngôi nhà mới.
        zh: 建造一所新房子。
        en: To put up a new home.
      equivalents: {zh: [盖房子], en: [build a house]}
      examples:
        - vi: Chị gửi tiền về quê cho bố mẹ xây nhà.
          zh: 她寄钱回老家给父母盖房子。
          en: She sends money home so her parents can build a house.
  relations: {related: [xây, nhà]}
- headword: trở thành hiện thực
  frequency_level: 4
  senses:
    - sense_key: come_true
      pos: phrase
      definitions:
        vi: Thật sự xảy ra đúng như đã mong ước.
        zh: 所盼望的事真的发生了。
        en: To really happen as had been hoped.
      equivalents: {zh: [成为现实, 成真], en: [come true]}
      examples:
        - vi: Giấc mơ đi vòng quanh thế giới của ông đã trở thành hiện thực.
          zh: 他环游世界的梦想成真了。
          en: His dream of traveling around the world has come true.
  relations: {related: [trở thành]}
- headword: biến thành
  frequency_level: 3
  senses:
    - sense_key: transform_into
      pos: phrase
      definitions:
        vi: Đổi hẳn sang một hình dạng hay một thứ khác.
        zh: 完全改变为另一种形态或事物。
        en: To change completely into another form or thing.
      equivalents: {zh: [变成], en: [turn into]}
      examples:
        - vi: Con sâu này rồi sẽ biến thành bướm đấy.
          zh: 这条毛毛虫以后会变成蝴蝶呢。
          en: This caterpillar will turn into a butterfly one day.
  relations: {related: [thành]}
- headword: tăng giá
  frequency_level: 3
  senses:
    - sense_key: raise_price
      pos: phrase
      definitions:
        vi: Bán hoặc được bán đắt hơn trước.
        zh: 售价变得比以前高。
        en: To sell, or be sold, for more than before.
      equivalents: {zh: [涨价], en: [raise prices, go up in price]}
      examples:
        - vi: Quán cơm ấy năm năm nay chưa hề tăng giá.
          zh: 那家饭馆五年来从没涨过价。
          en: That diner hasn't raised its prices once in five years.
  relations: {related: [tăng, giá]}
- headword: giảm cân
  frequency_level: 3
  senses:
    - sense_key: lose_weight
      pos: phrase
      definitions:
        vi: Làm cho cơ thể nhẹ bớt đi.
        zh: 使体重变轻。
        en: To make your body lighter.
      equivalents: {zh: [减肥], en: [lose weight]}
      examples:
        - vi: Nhịn ăn không phải là cách giảm cân tốt.
          zh: 不吃饭不是减肥的好办法。
          en: Skipping meals isn't a good way to lose weight.
  relations: {related: [giảm, cân]}
- headword: phát triển kinh tế
  frequency_level: 4
  senses:
    - sense_key: economic_development
      pos: phrase
      definitions:
        vi: Làm cho sản xuất, buôn bán và thu nhập của một nơi tăng lên.
        zh: 使一个地方的生产、贸易和收入增长。
        en: To make a place's production, trade and income grow.
      equivalents: {zh: [发展经济], en: [develop the economy, economic development]}
      examples:
        - vi: Không thể phá rừng để phát triển kinh tế.
          zh: 不能为了发展经济而毁掉森林。
          en: We can't destroy forests to develop the economy.
  relations: {related: [phát triển]}
- headword: tính tiền
  frequency_level: 3
  senses:
    - sense_key: total_bill
      pos: phrase
      definitions:
        vi: Cộng các khoản khách phải trả, cũng là lời gọi khi muốn thanh toán.
        zh: 合计顾客应付的钱，也是要付款时说的话。
        en: To add up what a customer owes, also said to ask for the bill.
      equivalents: {zh: [结账, 买单], en: [check please, ring up]}
      examples:
        - vi: Em ơi, tính tiền bàn số bốn!
          zh: 服务员，四号桌买单！
          en: Check for table four, please!
  relations: {related: [tính, tiền, hóa đơn]}
- headword: đếm ngược
  frequency_level: 4
  senses:
    - sense_key: count_down
      pos: phrase
      definitions:
        vi: Đếm từ số lớn về số không để chờ một thời điểm.
        zh: 从大的数往零数，等待某个时刻到来。
        en: To count backward to zero as a moment approaches.
      equivalents: {zh: [倒数, 倒计时], en: [count down]}
      examples:
        - vi: Cả quảng trường cùng đếm ngược mười giây cuối của năm.
          zh: 整个广场的人一起倒数这一年的最后十秒。
          en: The whole square counted down the last ten seconds of the year.
  relations: {related: [đếm]}
- headword: chia tay
  frequency_level: 3
  senses:
    - sense_key: break_up
      pos: phrase
      definitions:
        vi: Chấm dứt quan hệ yêu đương hoặc vợ chồng.
        zh: 结束恋爱或婚姻关系。
        en: To end a romantic relationship or marriage.
      equivalents: {zh: [分手], en: [break up]}
      examples:
        - vi: Yêu xa được một năm thì họ chia tay.
          zh: 异地恋了一年，他们就分手了。
          en: They broke up after a year of long distance.
    - sense_key: part
      pos: phrase
      definitions:
        vi: Chào nhau rồi mỗi người đi một nơi.
        zh: 互相道别，各奔一方。
        en: To say goodbye and go separate ways.
      equivalents: {zh: [分别, 告别], en: [part, say goodbye]}
      examples:
        - vi: Lúc chia tay, bác chủ nhà dúi cho tôi túi cam.
          zh: 分别的时候，房东塞给我一袋橙子。
          en: As we parted, my host pressed a bag of oranges on me.
  relations: {related: [chia, tay, tạm biệt]}
- headword: điều kiện cho phép
  frequency_level: 4
  senses:
    - sense_key: circumstances_permit
      pos: phrase
      definitions:
        vi: Hoàn cảnh đủ thuận lợi để làm được một việc.
        zh: 情况足够有利，可以做某事。
        en: Said when the situation is favorable enough for something to be done.
      equivalents: {zh: [条件允许], en: [circumstances permit]}
      examples:
        - vi: Nếu điều kiện cho phép, tôi sẽ học lên thạc sĩ.
          zh: 如果条件允许，我会继续读硕士。
          en: If circumstances permit, I'll go on to a master's degree.
  relations: {related: [cho phép]}
- headword: biển cấm
  frequency_level: 4
  senses:
    - sense_key: prohibition_sign
      pos: phrase
      definitions:
        vi: Tấm biển báo rằng một việc không được làm ở nơi đó.
        zh: 告知此处不准做某事的标志牌。
        en: A sign showing that something is not allowed in a place.
      equivalents: {zh: [禁止标志], en: [prohibition sign]}
      examples:
        - vi: Cành cây che mất biển cấm nên tôi không thấy.
          zh: 树枝挡住了禁止标志，所以我没看见。
          en: A branch was hiding the prohibition sign, so I didn't see it.
  relations: {related: [cấm]}
- headword: ôm chặt
  frequency_level: 4
  senses:
    - sense_key: hold_tight
      pos: phrase
      definitions:
        vi: Vòng tay siết mạnh, không buông ra.
        zh: 用手臂紧紧围住不松开。
        en: To grip firmly in your arms without letting go.
      equivalents: {zh: [抱紧], en: [hold tight, hug tightly]}
      examples:
        - vi: Đoạn này xóc lắm, con ôm chặt bố nhé.
          zh: 这段路很颠，抱紧爸爸。
          en: This stretch is bumpy, so hold on to me tight.
  relations: {related: [ôm]}
- headword: rời khỏi
  frequency_level: 3
  senses:
    - sense_key: depart_from
      pos: phrase
      definitions:
        vi: Đi hẳn ra ngoài phạm vi của một nơi.
        zh: 走出某个地方的范围。
        en: To go right out of a place.
      equivalents: {zh: [离开], en: [leave, get out of]}
      examples:
        - vi: Chuông báo cháy reo, mọi người lập tức rời khỏi tòa nhà.
          zh: 火警一响，大家立刻离开了大楼。
          en: The fire alarm rang, and everyone left the building at once.
  relations: {related: [rời, khỏi]}
- headword: thiếu ngủ
  frequency_level: 3
  senses:
    - sense_key: sleep_deprived
      pos: phrase
      definitions:
        vi: Ngủ ít hơn mức cơ thể cần.
        zh: 睡得比身体需要的少。
        en: Having slept less than your body needs.
      equivalents: {zh: [缺觉, 睡眠不足], en: [lack sleep, sleep-deprived]}
      examples:
        - vi: Ngáp liên tục thế kia, chắc lại thiếu ngủ rồi.
          zh: 哈欠打个不停，肯定又缺觉了。
          en: With all that yawning, you must be short of sleep again.
  relations: {related: [thiếu, ngủ]}
- headword: học thuộc
  frequency_level: 3
  senses:
    - sense_key: memorize
      pos: phrase
      definitions:
        vi: Đọc đi đọc lại cho đến khi nhớ từng chữ.
        zh: 反复读，直到一字不差地记住。
        en: To go over something until you remember every word.
      equivalents: {zh: [背, 背诵], en: [memorize, learn by heart]}
      examples:
        - vi: Học thuộc công thức mà không hiểu thì cũng vô ích.
          zh: 光背公式却不理解也没有用。
          en: It's useless to memorize formulas without understanding them.
  relations: {related: [học, thuộc]}
- headword: quay lại
  frequency_level: 3
  senses:
    - sense_key: come_back
      pos: phrase
      definitions:
        vi: Trở về nơi mình đã rời đi.
        zh: 回到已经离开的地方。
        en: To return to a place you have left.
      equivalents: {zh: [回来, 返回], en: [come back, go back]}
      examples:
        - vi: Nhất định tôi sẽ quay lại Ninh Bình vào mùa lúa chín.
          zh: 稻子成熟的季节，我一定会再回宁平。
          en: I'll definitely come back to Ninh Binh when the rice is ripe.
    - sense_key: turn_around
      pos: phrase
      definitions:
        vi: Xoay đầu hoặc người về phía sau.
        zh: 把头或身体转向后面。
        en: To move your head or body to face behind you.
      equivalents: {zh: [回头, 转身], en: [turn around]}
      examples:
        - vi: Tôi gọi “Linh ơi” thì cả ba cô cùng quay lại.
          zh: 我喊了一声“阿玲”，三个姑娘一起回了头。
          en: I called out “Linh!” and all three women turned around.
  relations: {related: [quay, lại, về]}
- headword: cố
  frequency_level: 2
  senses:
    - sense_key: make_effort
      pos: verb
      definitions:
        vi: Bỏ thêm sức để làm cho được một việc khó.
        zh: 多用力气，争取把难事做到。
        en: To put in extra effort to get something hard done.
      equivalents: {zh: [努力, 尽量], en: [try, make an effort]}
      examples:
        - vi: Tối nay anh sẽ cố về sớm.
          zh: 今晚我尽量早点儿回来。
          en: I'll try to get home early tonight.
    - sense_key: deceased
      pos: adjective
      definitions:
        vi: Đặt trước chức danh để nói trang trọng về người đã mất.
        zh: 放在头衔前面，郑重地指已经去世的人。
        en: Placed before a title to refer formally to someone who has died.
      equivalents: {zh: [已故], en: [late]}
      examples:
        - vi: Đây là bài hát của cố nhạc sĩ Trịnh Công Sơn.
          zh: 这是已故音乐家郑公山的歌。
          en: This is a song by the late composer Trinh Cong Son.
    - sense_key: great_grandparent
      pos: noun
      definitions:
        vi: (Miền Nam, miền Trung) Người sinh ra ông hoặc bà của mình; miền Bắc gọi là “cụ”.
        zh: （南方、中部）祖父母或外祖父母的父母，北方叫“cụ”。
        en: (Southern, Central) A parent of one of your grandparents; called “cụ” in the North.
      equivalents: {zh: [曾祖父, 曾祖母], en: [great-grandparent]}
      examples:
        - vi: Bà cố tôi chín mươi lăm tuổi rồi mà còn minh mẫn lắm.
          zh: 我太奶奶九十五岁了，头脑还很清楚。
          en: My great-grandmother is ninety-five and still very sharp.
  relations:
    collocation: [cố lên]
    synonym: [cố gắng]
    related: [sức]
- headword: tiếp
  frequency_level: 2
  senses:
    - sense_key: continue
      pos: adverb
      definitions:
        vi: Đứng sau động từ, cho biết làm nối vào phần đang dở.
        zh: 放在动词后面，表示接着做没做完的事。
        en: After a verb, says that the action carries on from where it stopped.
      equivalents: {zh: [继续, 接着], en: [on, further]}
      examples:
        - vi: Rồi sao nữa? Bà kể tiếp đi!
          zh: 然后呢？奶奶，接着讲啊！
          en: And then what? Go on with the story, Grandma!
    - sense_key: receive_guest
      pos: verb
      definitions:
        vi: Gặp và nói chuyện với người đến thăm hoặc đến làm việc.
        zh: 会见来访或来办事的人。
        en: To meet and attend to a visitor.
      equivalents: {zh: [接待], en: [receive, see]}
      examples:
        - vi: Giám đốc đang họp nên chưa tiếp anh được.
          zh: 经理正在开会，暂时不能接待您。
          en: The director is in a meeting and can't see you yet.
  relations:
    collocation: [tiếp theo]
    related: [tiếp tục, nữa, khách]
- headword: gồm
  frequency_level: 3
  senses:
    - sense_key: consist_of
      pos: verb
      definitions:
        vi: Có những phần nào đó hợp lại mà thành.
        zh: 由某些部分组成。
        en: To be made up of certain parts.
      equivalents: {zh: [包括, 包含], en: [consist of, include]}
      examples:
        - vi: Một suất gồm cơm, canh và hai món mặn.
          zh: 一份套餐包括米饭、汤和两个荤菜。
          en: A set meal consists of rice, soup and two main dishes.
  relations:
    collocation: [bao gồm]
    related: [kể cả, phần]
- headword: hộ
  frequency_level: 3
  senses:
    - sense_key: on_behalf
      pos: preposition
      definitions:
        vi: (Miền Bắc) Đứng sau động từ, cho biết làm thay hoặc làm giúp ai; miền Nam nói “giùm”.
        zh: （北方）放在动词后面，表示替别人做，南方说“giùm”。
        en: (Northern) After a verb, says that it is done as a favor for someone; the South says “giùm”.
      equivalents: {zh: [替, 帮], en: [for, on behalf of]}
      examples:
        - vi: Cầm hộ tớ cái túi một lát.
          zh: 帮我拿一下包。
          en: Hold my bag for me a second.
    - sense_key: household
      pos: noun
      definitions:
        vi: Những người cùng sống trong một nhà, được tính là một đơn vị.
        zh: 住在一起、算作一个单位的一家人。
        en: The people of one home, counted as a unit.
      equivalents: {zh: [户, 住户], en: [household]}
      examples:
        - vi: Tầng này có tám hộ, nhà nào cũng quen nhau.
          zh: 这层楼有八户，家家都认识。
          en: There are eight households on this floor, and they all know each other.
  relations:
    related: [giúp, nhờ, căn hộ]
- headword: cố lên
  frequency_level: 3
  senses:
    - sense_key: keep_going
      pos: phrase
      definitions:
        vi: Lời động viên người khác đừng bỏ cuộc.
        zh: 鼓励别人不要放弃的话。
        en: Said to encourage someone not to give up.
      equivalents: {zh: [加油], en: [come on, keep going]}
      examples:
        - vi: Cố lên, sắp tới đỉnh núi rồi!
          zh: 加油，快到山顶了！
          en: Keep going, we're almost at the top!
  relations:
    related: [cố, lên]
- headword: tiếp theo
  frequency_level: 2
  senses:
    - sense_key: next
      pos: phrase
      definitions:
        vi: Đến ngay sau cái hiện tại.
        zh: 紧跟在现在这个后面的。
        en: Coming right after the present one.
      equivalents: {zh: [下一个, 接下来], en: [next, following]}
      examples:
        - vi: Xin mời bệnh nhân tiếp theo vào khám.
          zh: 请下一位病人进来。
          en: Next patient, please come in.
  relations:
    related: [tiếp, theo, sau]
- headword: bao gồm
  frequency_level: 3
  senses:
    - sense_key: include
      pos: phrase
      definitions:
        vi: Có tính cả thứ nào đó ở bên trong.
        zh: 把某样东西也算在里面。
        en: To count something as part of the whole.
      equivalents: {zh: [包括], en: [include]}
      examples:
        - vi: Giá phòng đã bao gồm thuế chưa?
          zh: 房价包括税了吗？
          en: Does the room rate include tax?
  relations:
    related: [gồm, kể cả]
- headword: xuất hiện
  frequency_level: 3
  senses:
    - sense_key: come_into_view
      pos: verb
      definitions:
        vi: Hiện ra hoặc có mặt để người khác nhìn thấy.
        zh: 显露出来或到场，让人看见。
        en: To come into sight or turn up.
      equivalents: {zh: [出现, 露面], en: [appear, show up]}
      examples:
        - vi: Cô dâu vừa xuất hiện, mọi người đã vỗ tay rào rào.
          zh: 新娘一出现，大家就热烈鼓掌。
          en: Everyone burst into applause as soon as the bride appeared.
    - sense_key: come_into_existence
      pos: verb
      definitions:
        vi: Bắt đầu có, trước đó chưa từng có.
        zh: 从没有到有，开始存在。
        en: To begin to exist.
      equivalents: {zh: [出现, 产生], en: [emerge, appear]}
      examples:
        - vi: Phở xuất hiện vào khoảng đầu thế kỷ hai mươi.
          zh: 越南河粉大约出现在二十世纪初。
          en: Pho first appeared around the start of the twentieth century.
  relations:
    collocation: [bất ngờ xuất hiện]
    related: [có mặt, xảy ra]
- headword: giùm
  frequency_level: 3
  senses:
    - sense_key: as_a_favor
      pos: verb
      definitions:
        vi: (Miền Nam) Làm giúp người khác; đứng sau động từ, hay dùng khi nhờ vả. Miền Bắc nói “hộ”.
        zh: （南方）帮别人做，放在动词后，常用于请人帮忙，北方说“hộ”。
        en: (Southern) Follows a verb to show that it is done as a favor, often in requests; the North says “hộ”.
      equivalents: {zh: [帮, 替], en: [for, on behalf of]}
      examples:
        - vi: Anh coi chừng cái xe giùm em chút nha.
          zh: 你帮我看一下车好吗？
          en: Could you keep an eye on my bike for me for a moment?
  relations:
    collocation: [mua giùm]
    synonym: [hộ, giúp]
    related: [nhờ]
- headword: bất ngờ xuất hiện
  frequency_level: 4
  senses:
    - sense_key: appear_unexpectedly
      pos: phrase
      definitions:
        vi: Hiện ra vào lúc không ai nghĩ tới.
        zh: 在谁也没想到的时候露面。
        en: To turn up when nobody expects it.
      equivalents: {zh: [突然出现], en: [appear unexpectedly]}
      examples:
        - vi: Anh tôi bảo Tết không về, thế mà tối ba mươi lại bất ngờ xuất hiện.
          zh: 我哥说过年不回来，结果三十晚上突然出现了。
          en: My brother said he wasn't coming home for Tet, then turned up out of the blue on New Year's Eve.
  relations:
    related: [xuất hiện, đột nhiên]
- headword: mua giùm
  frequency_level: 4
  senses:
    - sense_key: buy_for_someone
      pos: phrase
      definitions:
        vi: (Miền Nam) Mua thứ gì thay cho người nhờ mình.
        zh: （南方）受人之托替他买东西。
        en: (Southern) To buy something as an errand for another person.
      equivalents: {zh: [帮忙买, 代买], en: [buy for, pick up for]}
      examples:
        - vi: Con đi ngang chợ thì mua giùm má bó rau nha.
          zh: 你路过菜市场的话，帮妈买把青菜。
          en: If you pass the market, pick up a bunch of greens for me, dear.
  relations:
    related: [mua, giùm]
