- headword: play
  reading: pleɪ
  frequency_level: 1
  senses:
    - sense_key: have_fun
      pos: verb
      definitions:
        en: To do things just for fun, as children do.
        zh: 像孩子那样为了开心而活动。
        vi: Hoạt động chỉ để cho vui, như trẻ con vẫn làm.
      equivalents: {zh: [玩], vi: [chơi]}
      examples:
        - en: The twins are playing in the yard.
          zh: 双胞胎在院子里玩。
          vi: Hai đứa sinh đôi đang chơi ngoài sân.
        - en: Don't play with your food.
          zh: 别拿吃的东西玩。
          vi: Đừng nghịch đồ ăn.
    - sense_key: take_part_in_sport
      pos: verb
      definitions:
        en: To take part in a sport or game.
        zh: 参加体育运动或比赛。
        vi: Tham gia một môn thể thao hay trận đấu.
      equivalents: {zh: [打, 踢, 比赛], vi: [chơi, thi đấu]}
      examples:
        - en: We play badminton on Thursday nights.
          zh: 我们星期四晚上打羽毛球。
          vi: Tối thứ Năm chúng tôi chơi cầu lông.
    - sense_key: make_music
      pos: verb
      definitions:
        en: To make music with an instrument.
        zh: 用乐器奏出乐曲。
        vi: Dùng nhạc cụ tạo ra âm nhạc.
      equivalents: {zh: [演奏, 弹, 吹], vi: [chơi, đàn, thổi]}
      examples:
        - en: She plays the flute in the school band.
          zh: 她在学校乐队里吹长笛。
          vi: Cô bé thổi sáo trong ban nhạc của trường.
    - sense_key: run_recording
      pos: verb
      definitions:
        en: To make recorded sound or video run.
        zh: 让录好的声音或影像放出来。
        vi: Cho chạy đoạn âm thanh hay hình ảnh đã thu sẵn.
      equivalents: {zh: [播放], vi: [phát, mở]}
      examples:
        - en: Could you play that part again?
          zh: 能把那一段再放一遍吗？
          vi: Bạn phát lại đoạn đó được không?
    - sense_key: act_role
      pos: verb
      definitions:
        en: To act as a character in a movie or show.
        zh: 在电影或戏剧中充当某个角色。
        vi: Thể hiện một nhân vật trong phim hay vở diễn.
      equivalents: {zh: [扮演], vi: [đóng vai]}
      examples:
        - en: Who played the king in that movie?
          zh: 那部电影里谁扮演国王？
          vi: Ai đóng vai nhà vua trong phim đó?
    - sense_key: drama
      pos: noun
      definitions:
        en: A story that actors perform on a stage.
        zh: 由演员在舞台上表演的故事。
        vi: Câu chuyện được diễn viên trình diễn trên sân khấu.
      equivalents: {zh: [戏剧, 话剧], vi: [vở kịch]}
      examples:
        - en: The play has only two actors.
          zh: 这出话剧只有两个演员。
          vi: Vở kịch chỉ có hai diễn viên.
  relations:
    collocation: [play soccer, play the guitar, play the piano, play a game]
    related: [game, player]
- headword: game
  reading: ɡeɪm
  frequency_level: 2
  senses:
    - sense_key: activity_with_rules
      pos: noun
      definitions:
        en: An activity with rules that people do for fun.
        zh: 按一定规则进行的娱乐活动。
        vi: Hoạt động giải trí có luật lệ.
      equivalents: {zh: [游戏], vi: [trò chơi]}
      examples:
        - en: Hide-and-seek is a game every child knows.
          zh: 捉迷藏是每个孩子都会的游戏。
          vi: Trốn tìm là trò chơi đứa trẻ nào cũng biết.
    - sense_key: sports_contest
      pos: noun
      definitions:
        en: One contest between teams or players.
        zh: 队伍或选手之间的一次较量。
        vi: Một cuộc so tài giữa các đội hay đấu thủ.
      equivalents: {zh: [比赛], vi: [trận đấu, ván]}
      examples:
        - en: What was the score in last night's game?
          zh: 昨晚那场比赛的比分是多少？
          vi: Trận đấu tối qua tỉ số bao nhiêu?
  relations:
    collocation: [play a game, video game]
    related: [match, sport]
- headword: sport
  reading: spɔrt
  frequency_level: 2
  senses:
    - sense_key: physical_activity
      pos: noun
      definitions:
        en: A physical activity with rules, done for exercise or competition.
        zh: 为锻炼或比赛而进行的有规则的身体活动。
        vi: Hoạt động thể chất có luật, để rèn luyện hay thi đấu.
      equivalents: {zh: [运动, 体育], vi: [thể thao, môn thể thao]}
      examples:
        - en: Table tennis is a sport for all ages.
          zh: 乒乓球是一项老少皆宜的运动。
          vi: Bóng bàn là môn thể thao cho mọi lứa tuổi.
  relations:
    collocation: [team sport]
    related: [exercise, game]
- headword: ball
  reading: bɔl
  frequency_level: 2
  senses:
    - sense_key: sports_object
      pos: noun
      definitions:
        en: A round object that is thrown, kicked or hit in games.
        zh: 游戏或比赛中用来扔、踢、打的圆形物体。
        vi: Vật hình cầu để ném, đá hay đánh khi chơi.
      equivalents: {zh: [球], vi: [bóng, quả bóng]}
      examples:
        - en: The ball rolled under a parked car.
          zh: 球滚到了一辆停着的车底下。
          vi: Quả bóng lăn vào gầm một chiếc xe đang đỗ.
    - sense_key: round_shape
      pos: noun
      definitions:
        en: Something formed into a round shape.
        zh: 弄成圆形的东西。
        vi: Thứ được vo hay cuộn thành hình tròn.
      equivalents: {zh: [团, 丸], vi: [viên, cuộn]}
      examples:
        - en: Roll the dough into small balls.
          zh: 把面揉成一个个小团。
          vi: Vo bột thành từng viên nhỏ.
  relations:
    collocation: [pass the ball]
    related: [throw, soccer]
- headword: soccer
  reading: ˈsɑkɚ
  frequency_level: 2
  senses:
    - sense_key: sport
      pos: noun
      definitions:
        en: A sport in which two teams try to kick a round ball into a goal.
        zh: 两队争着把球踢进对方球门的运动。
        vi: Môn thể thao hai đội tìm cách đá bóng vào khung thành của nhau.
      equivalents: {zh: [足球], vi: [bóng đá]}
      examples:
        - en: The whole café was watching soccer.
          zh: 整个咖啡馆的人都在看足球。
          vi: Cả quán cà phê đang xem bóng đá.
  relations:
    collocation: [play soccer]
    related: [football, ball]
- headword: football
  reading: ˈfʊtˌbɔl
  frequency_level: 2
  senses:
    - sense_key: american_football
      pos: noun
      definitions:
        en: In the US, a sport in which teams carry and throw an oval ball.
        zh: 在美国指两队抱着或传着椭圆形球进攻的运动。
        vi: Ở Mỹ, môn thể thao mà hai đội ôm và ném quả bóng hình bầu dục.
      equivalents: {zh: [美式橄榄球], vi: [bóng bầu dục Mỹ]}
      examples:
        - en: You need a helmet and pads for football.
          zh: 打美式橄榄球需要头盔和护具。
          vi: Chơi bóng bầu dục Mỹ cần có mũ và đồ bảo hộ.
    - sense_key: soccer
      pos: noun
      definitions:
        en: In Britain and most other countries, the name for soccer.
        zh: 在英国和多数国家指用脚把球踢进球门的运动。
        vi: Ở Anh và phần lớn các nước, môn dùng chân đưa bóng vào khung thành.
      equivalents: {zh: [足球], vi: [bóng đá]}
      examples:
        - en: Manchester has two famous football clubs.
          zh: 曼彻斯特有两家著名的足球俱乐部。
          vi: Manchester có hai câu lạc bộ bóng đá nổi tiếng.
    - sense_key: ball
      pos: noun
      definitions:
        en: The ball that is used in American football or in soccer.
        zh: 美式橄榄球或足球比赛用的球。
        vi: Quả bóng dùng trong môn bóng bầu dục Mỹ hoặc bóng đá.
      equivalents: {zh: [橄榄球, 足球], vi: [quả bóng bầu dục, quả bóng đá]}
      examples:
        - en: Dad and I tossed a football around after lunch.
          zh: 午饭后我和爸爸扔了一会儿橄榄球。
          vi: Ăn trưa xong, hai bố con tôi ném quả bóng bầu dục qua lại.
  relations:
    collocation: [football fan]
    related: [soccer, sport]
- headword: basketball
  reading: ˈbæskɪtˌbɔl
  frequency_level: 2
  senses:
    - sense_key: sport
      pos: noun
      definitions:
        en: A sport in which two teams try to throw a ball through a high ring.
        zh: 两队争着把球投进高处的篮筐的运动。
        vi: Môn thể thao hai đội tìm cách ném bóng vào chiếc vòng trên cao.
      equivalents: {zh: [篮球], vi: [bóng rổ]}
      examples:
        - en: He twisted his ankle playing basketball.
          zh: 他打篮球时扭伤了脚踝。
          vi: Cậu ấy bị trẹo cổ chân khi chơi bóng rổ.
    - sense_key: ball
      pos: noun
      definitions:
        en: The large orange ball that is used in basketball.
        zh: 打篮球时用的橙色大球。
        vi: Quả bóng to màu cam dùng trong môn bóng rổ.
      equivalents: {zh: [篮球], vi: [quả bóng rổ]}
      examples:
        - en: Someone upstairs keeps bouncing a basketball.
          zh: 楼上有人一直在拍篮球。
          vi: Tầng trên có ai cứ đập quả bóng rổ mãi.
  relations:
    collocation: [basketball court]
    related: [ball, sport]
- headword: tennis
  reading: ˈtɛnɪs
  frequency_level: 2
  senses:
    - sense_key: sport
      pos: noun
      definitions:
        en: A sport in which players use rackets to hit a ball over a net.
        zh: 双方用球拍隔着网来回击球的运动。
        vi: Môn thể thao dùng vợt đánh bóng qua lại trên lưới.
      equivalents: {zh: [网球], vi: [quần vợt]}
      examples:
        - en: My aunt beats me at tennis every time.
          zh: 每次打网球姑姑都赢我。
          vi: Lần nào đánh quần vợt cô tôi cũng thắng tôi.
  relations:
    collocation: [tennis match]
    related: [ball, sport]
- headword: swim
  reading: swɪm
  frequency_level: 2
  senses:
    - sense_key: move_in_water
      pos: verb
      definitions:
        en: To move through water using your body.
        zh: 靠身体的动作在水里前进。
        vi: Di chuyển trong nước bằng cử động của cơ thể.
      equivalents: {zh: [游泳, 游], vi: [bơi]}
      examples:
        - en: Is it safe to swim in this lake?
          zh: 在这个湖里游泳安全吗？
          vi: Bơi ở hồ này có an toàn không?
    - sense_key: swimming_session
      pos: noun
      definitions:
        en: A period of time that you spend swimming.
        zh: 下水游泳的一段时间。
        vi: Một lần xuống nước để bơi.
      equivalents: {zh: [游泳], vi: [lần bơi, buổi bơi]}
      examples:
        - en: How about a quick swim before breakfast?
          zh: 早饭前去游一会儿泳怎么样？
          vi: Mình đi bơi một lát trước bữa sáng nhé?
  relations:
    collocation: [go swimming, swimming pool]
    related: [water, beach]
- headword: climb
  reading: klaɪm
  frequency_level: 2
  senses:
    - sense_key: go_up
      pos: verb
      definitions:
        en: To go up something, often using both hands and feet.
        zh: 往高处去，常常手脚并用。
        vi: Di chuyển lên cao, thường dùng cả tay và chân.
      equivalents: {zh: [爬, 攀登], vi: [leo, trèo]}
      examples:
        - en: The boys climbed the tree to pick guavas.
          zh: 男孩们爬上树去摘番石榴。
          vi: Mấy cậu bé trèo lên cây hái ổi.
    - sense_key: rise
      pos: verb
      definitions:
        en: To increase steadily in number, amount or level.
        zh: 数量或水平逐渐变高。
        vi: Cao dần lên về số lượng hay mức độ.
      equivalents: {zh: [上升, 攀升], vi: [tăng, tăng lên]}
      examples:
        - en: Airfares start to climb about two months before Lunar New Year.
          zh: 春节前两个月左右，机票价格就开始攀升。
          vi: Khoảng hai tháng trước Tết, giá vé máy bay bắt đầu tăng dần.
  relations:
    collocation: [climb a mountain]
    related: [stairs, up]
- headword: jump
  reading: dʒʌmp
  frequency_level: 2
  senses:
    - sense_key: leap
      pos: verb
      definitions:
        en: To push yourself into the air with your legs.
        zh: 腿部用力使身体离开地面。
        vi: Dùng sức chân bật người lên.
      equivalents: {zh: [跳], vi: [nhảy]}
      examples:
        - en: Stop jumping on the bed!
          zh: 别在床上跳了！
          vi: Đừng nhảy trên giường nữa!
    - sense_key: be_startled
      pos: verb
      definitions:
        en: To move suddenly because you are surprised.
        zh: 因为受惊而身体猛地一动。
        vi: Đột ngột nảy người lên vì bị bất ngờ.
      equivalents: {zh: [吓一跳], vi: [giật mình]}
      examples:
        - en: The thunder made me jump.
          zh: 雷声把我吓了一跳。
          vi: Tiếng sấm làm tôi giật mình.
    - sense_key: leap_action
      pos: noun
      definitions:
        en: One movement of pushing yourself into the air with your legs.
        zh: 腿部用力使身体离地的一次动作。
        vi: Một lần dùng sức chân bật người lên.
      equivalents: {zh: [跳, 跳跃], vi: [cú nhảy]}
      examples:
        - en: Her last jump won her the gold medal.
          zh: 她凭最后一跳拿到了金牌。
          vi: Cú nhảy cuối cùng đã mang về cho cô huy chương vàng.
  relations:
    collocation: [jump rope]
    related: [run, climb]
- headword: dance
  reading: dæns
  frequency_level: 2
  senses:
    - sense_key: move_to_music
      pos: verb
      definitions:
        en: To move your body in time with music.
        zh: 随着音乐的节奏活动身体。
        vi: Cử động cơ thể theo điệu nhạc.
      equivalents: {zh: [跳舞], vi: [nhảy, múa, khiêu vũ]}
      examples:
        - en: Retired people dance in the square every evening.
          zh: 退休的人每天傍晚在广场上跳舞。
          vi: Tối nào các bác về hưu cũng ra quảng trường nhảy.
    - sense_key: set_of_steps
      pos: noun
      definitions:
        en: A set of movements done to music.
        zh: 配合音乐做的一套动作。
        vi: Chuỗi động tác thực hiện theo nhạc.
      equivalents: {zh: [舞蹈, 舞], vi: [điệu nhảy, điệu múa]}
      examples:
        - en: The villagers taught us a traditional dance.
          zh: 村民教了我们一种传统舞蹈。
          vi: Dân làng dạy chúng tôi một điệu múa truyền thống.
    - sense_key: social_event
      pos: noun
      definitions:
        en: An organized event where people come to dance.
        zh: 专门让大家来跳舞的聚会。
        vi: Buổi họp mặt được tổ chức để mọi người khiêu vũ.
      equivalents: {zh: [舞会], vi: [buổi khiêu vũ, vũ hội]}
      examples:
        - en: Who are you taking to the school dance?
          zh: 学校的舞会你打算带谁去？
          vi: Cậu định rủ ai đi buổi khiêu vũ của trường?
  relations:
    collocation: [lion dance]
    related: [music, sing]
- headword: sing
  reading: sɪŋ
  frequency_level: 2
  senses:
    - sense_key: vocalize
      pos: verb
      definitions:
        en: To make music with your voice.
        zh: 用嗓子按曲调发出声音。
        vi: Cất giọng theo giai điệu.
      equivalents: {zh: [唱, 唱歌], vi: [hát]}
      examples:
        - en: She sang softly until the baby fell asleep.
          zh: 她轻轻地唱着，直到宝宝睡着。
          vi: Chị khe khẽ hát cho đến khi em bé ngủ.
  relations:
    collocation: [sing along]
    related: [song, voice]
- headword: song
  reading: sɔŋ
  frequency_level: 2
  senses:
    - sense_key: vocal_music
      pos: noun
      definitions:
        en: A short piece of music with words.
        zh: 有歌词、供人唱的短小乐曲。
        vi: Bản nhạc ngắn có lời.
      equivalents: {zh: [歌, 歌曲], vi: [bài hát]}
      examples:
        - en: He wrote this song for his daughter.
          zh: 这首歌是他为女儿写的。
          vi: Ông ấy viết bài hát này tặng con gái.
  relations:
    collocation: [folk song]
    related: [sing, music]
- headword: music
  reading: ˈmjuzɪk
  frequency_level: 2
  senses:
    - sense_key: organized_sound
      pos: noun
      definitions:
        en: Sounds from voices or instruments, arranged to be enjoyed.
        zh: 由人声或乐器声组成、供人欣赏的艺术。
        vi: Nghệ thuật kết hợp âm thanh của giọng hát hay nhạc cụ.
      equivalents: {zh: [音乐], vi: [âm nhạc, nhạc]}
      examples:
        - en: The music was so loud that we had to shout.
          zh: 音乐太响了，我们只能喊着说话。
          vi: Nhạc to đến mức chúng tôi phải hét lên.
  relations:
    collocation: [listen to music, live music]
    related: [song, concert]
- headword: guitar
  reading: ɡɪˈtɑr
  frequency_level: 2
  senses:
    - sense_key: instrument
      pos: noun
      definitions:
        en: An instrument with a long neck and usually six strings.
        zh: 琴颈较长、通常有六根弦的弹拨乐器。
        vi: Nhạc cụ có cần dài, thường có sáu dây để gảy.
      equivalents: {zh: [吉他], vi: [đàn ghi-ta]}
      examples:
        - en: I broke a string on my guitar.
          zh: 我把吉他的一根弦弄断了。
          vi: Tôi làm đứt một dây đàn ghi-ta.
  relations:
    collocation: [play the guitar]
    related: [piano, music]
- headword: piano
  reading: piˈænoʊ
  frequency_level: 2
  senses:
    - sense_key: instrument
      pos: noun
      definitions:
        en: A large instrument played by pressing black and white keys.
        zh: 按黑白琴键来演奏的大型乐器。
        vi: Nhạc cụ lớn, chơi bằng cách nhấn các phím đen trắng.
      equivalents: {zh: [钢琴], vi: [đàn piano, dương cầm]}
      examples:
        - en: This old piano is out of tune.
          zh: 这架旧钢琴音不准了。
          vi: Cây đàn piano cũ này bị phô rồi.
  relations:
    collocation: [play the piano]
    related: [guitar, music]
- headword: concert
  reading: ˈkɑnsɚt
  frequency_level: 2
  senses:
    - sense_key: music_performance
      pos: noun
      definitions:
        en: An event where musicians perform for an audience.
        zh: 音乐人为观众现场表演的活动。
        vi: Sự kiện mà nghệ sĩ biểu diễn âm nhạc trước khán giả.
      equivalents: {zh: [音乐会, 演唱会], vi: [buổi hòa nhạc]}
      examples:
        - en: There's a free concert in the park tonight.
          zh: 今晚公园里有一场免费音乐会。
          vi: Tối nay trong công viên có buổi hòa nhạc miễn phí.
  relations:
    collocation: [concert hall]
    related: [music, show]
- headword: movie
  reading: ˈmuvi
  frequency_level: 2
  senses:
    - sense_key: motion_picture
      pos: noun
      definitions:
        en: A story told in moving pictures on a screen.
        zh: 在银幕或屏幕上用活动影像讲述的故事。
        vi: Câu chuyện kể bằng hình ảnh chuyển động trên màn ảnh.
      equivalents: {zh: [电影], vi: [phim]}
      examples:
        - en: Don't tell me how the movie ends!
          zh: 别告诉我电影的结局！
          vi: Đừng kể cho tôi đoạn kết phim!
    - sense_key: cinema
      pos: noun
      definitions:
        en: In "the movies", a theater where films are shown.
        zh: 用于 the movies，指放映电影的场所。
        vi: Trong cụm "the movies", chỉ nơi chiếu phim cho khán giả.
      equivalents: {zh: [电影院], vi: [rạp chiếu phim]}
      examples:
        - en: On our first date, he took me to the movies.
          zh: 第一次约会，他带我去了电影院。
          vi: Buổi hẹn đầu tiên, anh ấy đưa tôi ra rạp xem phim.
  relations:
    collocation: [watch a movie, movie theater]
    synonym: [film]
- headword: film
  reading: fɪlm
  frequency_level: 2
  senses:
    - sense_key: motion_picture
      pos: noun
      definitions:
        en: A movie, especially one thought of as art.
        zh: 用活动影像表现内容的作品。
        vi: Tác phẩm điện ảnh.
      equivalents: {zh: [电影, 影片], vi: [phim, bộ phim]}
      examples:
        - en: Her first film won several awards.
          zh: 她的第一部影片获得了好几个奖。
          vi: Bộ phim đầu tay của bà giành được nhiều giải thưởng.
    - sense_key: record_video
      pos: verb
      definitions:
        en: To record moving pictures with a camera.
        zh: 用摄像设备记录活动影像。
        vi: Dùng máy ghi lại hình ảnh chuyển động.
      equivalents: {zh: [拍摄], vi: [quay, quay phim]}
      examples:
        - en: A passenger filmed the whole thing on her phone.
          zh: 一位乘客用手机拍下了全过程。
          vi: Một hành khách đã quay lại toàn bộ sự việc bằng điện thoại.
  relations:
    collocation: [film festival]
    synonym: [movie]
    related: [camera]
- headword: show
  reading: ʃoʊ
  frequency_level: 2
  senses:
    - sense_key: let_see
      pos: verb
      definitions:
        en: To let someone see something.
        zh: 把东西拿出来让人看。
        vi: Để người khác nhìn thấy thứ gì.
      equivalents: {zh: [展示, 出示], vi: [cho xem]}
      examples:
        - en: He showed us pictures of his grandchildren.
          zh: 他给我们看了孙子孙女的照片。
          vi: Ông cho chúng tôi xem ảnh các cháu.
    - sense_key: demonstrate
      pos: verb
      definitions:
        en: To teach by doing something or pointing to it.
        zh: 通过做动作或指点来教别人。
        vi: Hướng dẫn bằng cách làm mẫu hay trỏ cho thấy.
      equivalents: {zh: [示范, 教], vi: [chỉ]}
      examples:
        - en: It's easier if I show you how to fold it.
          zh: 我给你示范一下怎么折，这样更容易。
          vi: Để tôi chỉ bạn cách gấp thì dễ hơn.
    - sense_key: indicate
      pos: verb
      definitions:
        en: To make a fact clear.
        zh: 使某个事实清楚地表现出来。
        vi: Làm cho một sự thật trở nên rõ ràng.
      equivalents: {zh: [表明, 显示], vi: [cho thấy]}
      examples:
        - en: The X-ray shows that nothing is broken.
          zh: X 光片显示没有骨折。
          vi: Phim X-quang cho thấy không bị gãy xương.
    - sense_key: performance
      pos: noun
      definitions:
        en: A stage performance or a television or radio program.
        zh: 舞台上的表演或电视、广播里播出的内容。
        vi: Màn trình diễn trên sân khấu hoặc nội dung phát trên ti vi, đài.
      equivalents: {zh: [演出, 节目], vi: [buổi diễn, chương trình]}
      examples:
        - en: The water puppet show lasts an hour.
          zh: 水上木偶演出时长一个小时。
          vi: Buổi diễn múa rối nước kéo dài một tiếng.
  relations:
    collocation: [show up, show off]
    related: [see, concert]
- headword: watch
  reading: wɑtʃ
  frequency_level: 1
  senses:
    - sense_key: look_at
      pos: verb
      definitions:
        en: To look at something for a while as it moves or changes.
        zh: 持续地看正在活动或变化的事物。
        vi: Nhìn một lúc lâu vào thứ đang chuyển động hay diễn ra.
      equivalents: {zh: [看, 观看], vi: [xem, ngắm]}
      examples:
        - en: We sat on the roof and watched the fireworks.
          zh: 我们坐在屋顶上看烟花。
          vi: Chúng tôi ngồi trên mái nhà xem pháo hoa.
        - en: I watch cartoons to practice my listening.
          zh: 我看动画片来练听力。
          vi: Tôi xem phim hoạt hình để luyện nghe.
    - sense_key: wristwatch
      pos: noun
      definitions:
        en: A small clock that you wear on your wrist.
        zh: 戴在手腕上的计时器。
        vi: Vật chỉ giờ nhỏ mang ở cổ tay.
      equivalents: {zh: [手表], vi: [đồng hồ đeo tay]}
      examples:
        - en: Is your watch waterproof?
          zh: 你的手表防水吗？
          vi: Đồng hồ của bạn có chống nước không?
    - sense_key: guard
      pos: verb
      definitions:
        en: To keep someone or something safe for a short time.
        zh: 短时间留意着人或东西，不让出事。
        vi: Để mắt giữ cho người hay vật an toàn trong chốc lát.
      equivalents: {zh: [照看], vi: [trông]}
      examples:
        - en: My sister watches the kids while I'm at work.
          zh: 我上班时姐姐帮我照看孩子。
          vi: Lúc tôi đi làm, chị tôi trông bọn trẻ.
  relations:
    collocation: [watch a movie, watch out, watch TV]
    related: [see, look, clock]
- headword: listen
  reading: ˈlɪsən
  frequency_level: 1
  senses:
    - sense_key: attend_to_sound
      pos: verb
      definitions:
        en: To pay attention to a sound or to someone speaking.
        zh: 留心接收声音或别人的话。
        vi: Chú ý đón nhận âm thanh hay lời nói.
      equivalents: {zh: [听], vi: [nghe, lắng nghe]}
      examples:
        - en: Listen, is that rain?
          zh: 你听，是下雨了吗？
          vi: Nghe kìa, có phải mưa không?
        - en: Sorry, I wasn't listening.
          zh: 对不起，我刚才没在听。
          vi: Xin lỗi, vừa rồi tôi không để ý nghe.
    - sense_key: take_advice
      pos: verb
      definitions:
        en: To accept and act on advice.
        zh: 接受并照着别人的劝告去做。
        vi: Tiếp thu và làm theo lời khuyên.
      equivalents: {zh: [听从, 听], vi: [nghe lời]}
      examples:
        - en: I warned him, but he wouldn't listen.
          zh: 我提醒过他，可他就是不听。
          vi: Tôi đã cảnh báo mà anh ta không chịu nghe.
  relations:
    collocation: [listen to music, listen carefully, listen to the radio]
    related: [hear, ear]
- headword: radio
  reading: ˈreɪdiˌoʊ
  frequency_level: 2
  senses:
    - sense_key: receiver
      pos: noun
      definitions:
        en: A device for hearing broadcast programs, or the programs themselves.
        zh: 收听播音节目的机器，也指这类节目。
        vi: Máy để nghe chương trình phát thanh, cũng chỉ các chương trình đó.
      equivalents: {zh: [收音机, 广播], vi: [đài, ra-đi-ô]}
      examples:
        - en: They announced the storm warning on the radio.
          zh: 广播里发布了风暴警报。
          vi: Đài đã phát tin cảnh báo bão.
  relations:
    collocation: [listen to the radio]
    related: [television, news]
- headword: match
  reading: mætʃ
  frequency_level: 2
  senses:
    - sense_key: contest
      pos: noun
      definitions:
        en: A sports contest between two people or teams.
        zh: 两个人或两支队伍之间的体育较量。
        vi: Cuộc so tài thể thao giữa hai người hay hai đội.
      equivalents: {zh: [比赛], vi: [trận đấu]}
      examples:
        - en: The match ended in a tie.
          zh: 比赛以平局结束。
          vi: Trận đấu kết thúc với tỉ số hòa.
    - sense_key: go_together
      pos: verb
      definitions:
        en: To be the same as something, or look good with it.
        zh: 跟另一样东西一致或放在一起好看。
        vi: Giống với thứ khác hoặc đi cùng nhau thì đẹp.
      equivalents: {zh: [相配, 相符], vi: [hợp, khớp]}
      examples:
        - en: The name on the ticket must match your passport.
          zh: 机票上的姓名必须与护照相符。
          vi: Tên trên vé phải khớp với hộ chiếu.
    - sense_key: fire_stick
      pos: noun
      definitions:
        en: A small stick that makes a flame when you strike it.
        zh: 一划就能点着火的小木棍。
        vi: Que nhỏ, quẹt thì bật ra lửa.
      equivalents: {zh: [火柴], vi: [diêm, que diêm]}
      examples:
        - en: These matches are too damp to light.
          zh: 这些火柴太潮了，点不着。
          vi: Diêm ẩm quá, quẹt không cháy.
  relations:
    collocation: [tennis match]
    related: [game, fire]
- headword: win
  reading: wɪn
  frequency_level: 2
  senses:
    - sense_key: be_victorious
      pos: verb
      definitions:
        en: To do best in a game, race or fight.
        zh: 在比赛或争斗中胜过对方。
        vi: Hơn đối thủ trong cuộc thi hay cuộc chiến.
      equivalents: {zh: [赢, 获胜], vi: [thắng]}
      examples:
        - en: Which team do you think will win?
          zh: 你觉得哪个队会赢？
          vi: Bạn nghĩ đội nào sẽ thắng?
    - sense_key: gain_prize
      pos: verb
      definitions:
        en: To get something as a prize.
        zh: 得到作为奖励的东西。
        vi: Nhận được thứ gì làm phần thưởng.
      equivalents: {zh: [赢得, 获得], vi: [giành được, trúng]}
      examples:
        - en: My uncle won a refrigerator in a raffle.
          zh: 我叔叔抽奖中了一台冰箱。
          vi: Chú tôi bốc thăm trúng một cái tủ lạnh.
    - sense_key: victory
      pos: noun
      definitions:
        en: A result in which you beat the other side.
        zh: 在比赛中胜过对方的结果。
        vi: Kết quả hơn đối thủ trong một cuộc đấu.
      equivalents: {zh: [胜利], vi: [chiến thắng, trận thắng]}
      examples:
        - en: That was our first win of the season.
          zh: 那是我们本赛季的第一场胜利。
          vi: Đó là trận thắng đầu tiên của chúng tôi trong mùa giải.
  relations:
    collocation: [win a prize]
    antonym: [lose]
- headword: lose
  reading: luz
  frequency_level: 2
  senses:
    - sense_key: no_longer_have
      pos: verb
      definitions:
        en: To be unable to find something, or to stop having it.
        zh: 找不到或不再拥有某样东西。
        vi: Không tìm thấy hoặc không còn có thứ gì nữa.
      equivalents: {zh: [丢, 失去], vi: [mất, làm mất]}
      examples:
        - en: She lost an earring at the beach.
          zh: 她在海滩上丢了一只耳环。
          vi: Cô ấy làm mất một chiếc hoa tai ở bãi biển.
    - sense_key: be_defeated
      pos: verb
      definitions:
        en: To be beaten in a game, race or fight.
        zh: 在比赛或争斗中被对方打败。
        vi: Bị đối thủ đánh bại.
      equivalents: {zh: [输], vi: [thua]}
      examples:
        - en: Whoever loses buys the drinks.
          zh: 谁输了谁请喝饮料。
          vi: Ai thua thì phải mời nước.
  relations:
    collocation: [lose weight, get lost]
    antonym: [win, find]
- headword: draw
  reading: drɔ
  frequency_level: 2
  senses:
    - sense_key: make_picture
      pos: verb
      definitions:
        en: To make a picture with a pencil or pen.
        zh: 用笔描出图形。
        vi: Dùng bút tạo ra hình.
      equivalents: {zh: [画], vi: [vẽ]}
      examples:
        - en: My son drew a dinosaur on the wall.
          zh: 我儿子在墙上画了一只恐龙。
          vi: Con trai tôi vẽ một con khủng long lên tường.
    - sense_key: attract
      pos: verb
      definitions:
        en: To make people come or take notice.
        zh: 使人过来或引起注意。
        vi: Khiến người ta tìm đến hay chú ý.
      equivalents: {zh: [吸引], vi: [thu hút]}
      examples:
        - en: The boat race draws huge crowds.
          zh: 划船比赛吸引了大批观众。
          vi: Hội đua thuyền thu hút rất đông người xem.
    - sense_key: pull
      pos: verb
      definitions:
        en: To pull something smoothly in one direction.
        zh: 把东西平稳地朝一个方向拽动。
        vi: Làm một vật di chuyển nhẹ nhàng về một phía.
      equivalents: {zh: [拉], vi: [kéo]}
      examples:
        - en: She drew the curtains and went back to bed.
          zh: 她拉上窗帘，又回到了床上。
          vi: Cô ấy kéo rèm lại rồi quay về giường.
    - sense_key: tied_game
      pos: noun
      definitions:
        en: A game that ends with neither side winning.
        zh: 双方不分胜负的比赛结果。
        vi: Trận đấu kết thúc mà không bên nào thắng.
      equivalents: {zh: [平局], vi: [trận hòa]}
      examples:
        - en: We only need a draw to reach the final.
          zh: 我们只要打成平局就能进决赛。
          vi: Chỉ cần một trận hòa là đội mình vào chung kết.
  relations:
    collocation: [draw a picture]
    related: [paint, pencil]
- headword: paint
  reading: peɪnt
  frequency_level: 2
  senses:
    - sense_key: cover_surface
      pos: verb
      definitions:
        en: To cover a surface with colored liquid.
        zh: 把有颜色的涂料抹在物体表面。
        vi: Phủ chất màu lên một bề mặt.
      equivalents: {zh: [刷漆, 涂], vi: [sơn]}
      examples:
        - en: The fishermen paint their boats every spring.
          zh: 渔民每年春天给船刷漆。
          vi: Mùa xuân nào ngư dân cũng sơn lại thuyền.
    - sense_key: make_painting
      pos: verb
      definitions:
        en: To make a picture with a brush and colors.
        zh: 用画笔和颜料作画。
        vi: Tạo bức tranh bằng cọ và màu.
      equivalents: {zh: [画, 绘画], vi: [vẽ]}
      examples:
        - en: She paints birds and flowers on silk.
          zh: 她在丝绸上画花鸟。
          vi: Bà vẽ chim và hoa trên lụa.
    - sense_key: colored_liquid
      pos: noun
      definitions:
        en: Colored liquid that is brushed onto a surface.
        zh: 用来涂抹或作画的有色液体。
        vi: Chất lỏng có màu để quét lên bề mặt.
      equivalents: {zh: [油漆, 颜料], vi: [sơn, màu vẽ]}
      examples:
        - en: Don't sit there, the paint isn't dry.
          zh: 别坐那儿，油漆还没干。
          vi: Đừng ngồi đấy, sơn chưa khô đâu.
  relations:
    collocation: [paint a portrait]
    related: [draw, color]
- headword: picture
  reading: ˈpɪktʃɚ
  frequency_level: 2
  senses:
    - sense_key: drawing
      pos: noun
      definitions:
        en: An image that has been drawn or painted.
        zh: 用线条或色彩画出来的形象。
        vi: Hình được tạo ra bằng nét vẽ hay màu sắc.
      equivalents: {zh: [画, 图片], vi: [tranh, hình]}
      examples:
        - en: He can't read yet, so he just looks at the pictures.
          zh: 他还不识字，所以只看图。
          vi: Bé chưa biết đọc nên chỉ xem tranh thôi.
    - sense_key: photograph
      pos: noun
      definitions:
        en: An image made with a camera.
        zh: 用相机拍下的影像。
        vi: Hình ghi lại bằng máy ảnh.
      equivalents: {zh: [照片], vi: [ảnh, hình]}
      examples:
        - en: My eyes are closed in every picture!
          zh: 每张照片里我都闭着眼！
          vi: Tấm ảnh nào tôi cũng nhắm mắt!
  relations:
    collocation: [draw a picture]
    synonym: [photo]
    related: [camera]
- headword: camera
  reading: ˈkæmrə
  frequency_level: 2
  senses:
    - sense_key: imaging_device
      pos: noun
      definitions:
        en: A device for taking photos or videos.
        zh: 用来拍照或录像的设备。
        vi: Thiết bị dùng để chụp ảnh hay quay phim.
      equivalents: {zh: [相机, 摄像头], vi: [máy ảnh, máy quay]}
      examples:
        - en: Everybody look at the camera and smile!
          zh: 大家看镜头，笑一笑！
          vi: Mọi người nhìn vào máy ảnh và cười nào!
  relations:
    collocation: [security camera]
    related: [photo, video]
- headword: story
  reading: ˈstɔri
  frequency_level: 2
  senses:
    - sense_key: narrative
      pos: noun
      definitions:
        en: A telling of events, either real or imagined.
        zh: 对真实或虚构的事情的讲述。
        vi: Lời kể về những sự việc có thật hay tưởng tượng.
      equivalents: {zh: [故事], vi: [câu chuyện, truyện]}
      examples:
        - en: There's a sad story behind this song.
          zh: 这首歌背后有一个悲伤的故事。
          vi: Đằng sau bài hát này là một câu chuyện buồn.
    - sense_key: news_report
      pos: noun
      definitions:
        en: A report about an event in a newspaper, on television or online.
        zh: 报纸、电视或网络上关于某件事的新闻。
        vi: Bài đưa tin về một sự việc trên báo, truyền hình hay mạng.
      equivalents: {zh: [报道, 新闻], vi: [bài báo, tin]}
      examples:
        - en: Tonight's top story is the earthquake.
          zh: 今晚的头条新闻是这次地震。
          vi: Tin nổi bật nhất tối nay là trận động đất.
    - sense_key: building_level
      pos: noun
      definitions:
        en: A level of a building, used when saying how tall it is.
        zh: 说楼房高度时用的计量单位。
        vi: Đơn vị dùng khi nói một tòa nhà cao bao nhiêu.
      equivalents: {zh: [层], vi: [tầng]}
      examples:
        - en: The new hospital is twelve stories high.
          zh: 新医院有十二层高。
          vi: Bệnh viện mới cao mười hai tầng.
  relations:
    collocation: [tell a story]
    related: [book, read]
- headword: hobby
  reading: ˈhɑbi
  frequency_level: 2
  senses:
    - sense_key: pastime
      pos: noun
      definitions:
        en: Something you regularly do for pleasure in your free time.
        zh: 空闲时因为喜欢而经常做的事。
        vi: Việc thường làm lúc rảnh vì thấy vui.
      equivalents: {zh: [爱好], vi: [sở thích]}
      examples:
        - en: Baking started as a hobby and became her job.
          zh: 烘焙起初是她的爱好，后来成了工作。
          vi: Làm bánh ban đầu là sở thích, sau thành nghề của chị ấy.
  relations:
    collocation: [take up a hobby]
    related: [enjoy, interested]
- headword: fun
  reading: fʌn
  frequency_level: 2
  senses:
    - sense_key: enjoyment
      pos: noun
      definitions:
        en: The pleasure you get from doing something you like.
        zh: 做喜欢的事时得到的快乐。
        vi: Cảm giác thích thú khi làm điều mình ưa.
      equivalents: {zh: [乐趣], vi: [niềm vui]}
      examples:
        - en: Bargaining is half the fun of shopping here.
          zh: 在这儿买东西，一半的乐趣在于讲价。
          vi: Mua sắm ở đây vui một nửa là nhờ được mặc cả.
    - sense_key: enjoyable
      pos: adjective
      definitions:
        en: Giving you a good time.
        zh: 让人觉得开心的。
        vi: Khiến người ta thấy thích thú.
      equivalents: {zh: [好玩, 有趣], vi: [vui]}
      examples:
        - en: Thanks for such a fun evening.
          zh: 谢谢你，今晚玩得真开心。
          vi: Cảm ơn bạn, tối nay vui quá.
  relations:
    collocation: [have fun, make fun of]
    antonym: [boring]
    related: [enjoy]
- headword: funny
  reading: ˈfʌni
  frequency_level: 2
  senses:
    - sense_key: amusing
      pos: adjective
      definitions:
        en: Making you laugh.
        zh: 让人发笑的。
        vi: Khiến người ta bật cười.
      equivalents: {zh: [好笑, 滑稽], vi: [buồn cười, hài hước]}
      examples:
        - en: Dad thinks his jokes are funny.
          zh: 爸爸觉得自己的笑话很好笑。
          vi: Bố cứ nghĩ mấy câu đùa của bố buồn cười lắm.
    - sense_key: odd
      pos: adjective
      definitions:
        en: Unusual in a way that is hard to explain.
        zh: 跟平常不一样，说不清原因。
        vi: Khác thường theo kiểu khó giải thích.
      equivalents: {zh: [奇怪], vi: [lạ, kỳ]}
      examples:
        - en: This yogurt tastes funny.
          zh: 这酸奶味道怪怪的。
          vi: Sữa chua này có vị lạ lạ.
  relations:
    collocation: [funny face]
    related: [laugh, strange]
- headword: interesting
  reading: ˈɪntrəstɪŋ
  frequency_level: 2
  senses:
    - sense_key: holding_attention
      pos: adjective
      definitions:
        en: Holding your attention and making you want to know more.
        zh: 能吸引人、让人想多了解的。
        vi: Cuốn hút, khiến người ta muốn biết thêm.
      equivalents: {zh: [有趣, 有意思], vi: [thú vị, hay]}
      examples:
        - en: Taxi drivers meet a lot of interesting people.
          zh: 出租车司机会遇到很多有意思的人。
          vi: Tài xế taxi gặp được nhiều người thú vị.
  relations:
    collocation: [sound interesting]
    antonym: [boring]
    related: [interested]
- headword: interested
  reading: ˈɪntrəstɪd
  frequency_level: 2
  senses:
    - sense_key: curious
      pos: adjective
      definitions:
        en: Wanting to know about something or take part in it.
        zh: 想了解或参与某事的。
        vi: Muốn biết thêm hoặc muốn tham gia việc gì.
      equivalents: {zh: [感兴趣], vi: [quan tâm, hứng thú]}
      examples:
        - en: I have an extra ticket, if you're interested.
          zh: 我多了一张票，你要是感兴趣就给你。
          vi: Nếu bạn có hứng thì tôi còn dư một vé đấy.
  relations:
    collocation: [interested in]
    antonym: [bored]
    related: [interesting]
- headword: boring
  reading: ˈbɔrɪŋ
  frequency_level: 2
  senses:
    - sense_key: dull
      pos: adjective
      definitions:
        en: Not interesting at all.
        zh: 一点儿也不吸引人的。
        vi: Không có gì cuốn hút.
      equivalents: {zh: [无聊, 没意思], vi: [chán, nhàm chán]}
      examples:
        - en: Half the audience slept through his boring speech.
          zh: 他的演讲很无聊，一半听众都睡着了。
          vi: Bài phát biểu chán đến nỗi nửa hội trường ngủ gật.
  relations:
    collocation: [get boring]
    antonym: [interesting, exciting]
    related: [bored]
- headword: party
  reading: ˈpɑrti
  frequency_level: 2
  senses:
    - sense_key: celebration
      pos: noun
      definitions:
        en: An event where people gather to eat, drink and have fun.
        zh: 大家聚在一起吃喝玩乐的活动。
        vi: Dịp mọi người tụ họp để ăn uống, vui chơi.
      equivalents: {zh: [聚会, 派对], vi: [bữa tiệc, tiệc]}
      examples:
        - en: Keep it a secret. It's a surprise party.
          zh: 要保密，这是个惊喜派对。
          vi: Giữ bí mật nhé, đây là bữa tiệc bất ngờ.
    - sense_key: political_group
      pos: noun
      definitions:
        en: An organization of people with the same political aims.
        zh: 政治目标相同的人组成的组织。
        vi: Tổ chức của những người cùng mục tiêu chính trị.
      equivalents: {zh: [政党, 党], vi: [đảng]}
      examples:
        - en: Five parties took part in the election.
          zh: 有五个政党参加了选举。
          vi: Có năm đảng tham gia cuộc bầu cử.
  relations:
    collocation: [birthday party]
    related: [celebrate, invite]
- headword: club
  reading: klʌb
  frequency_level: 2
  senses:
    - sense_key: association
      pos: noun
      definitions:
        en: A group of people who meet to share an interest or sport.
        zh: 因共同的爱好或运动而组成的团体。
        vi: Nhóm người sinh hoạt chung vì cùng sở thích hay môn thể thao.
      equivalents: {zh: [俱乐部, 社团], vi: [câu lạc bộ]}
      examples:
        - en: The chess club is looking for new members.
          zh: 国际象棋俱乐部正在招新成员。
          vi: Câu lạc bộ cờ vua đang tuyển thành viên mới.
    - sense_key: nightclub
      pos: noun
      definitions:
        en: A place where people go at night to dance and drink.
        zh: 人们夜里去跳舞、喝酒的场所。
        vi: Nơi người ta đến nhảy và uống rượu vào ban đêm.
      equivalents: {zh: [夜店], vi: [hộp đêm, vũ trường]}
      examples:
        - en: The clubs downtown don't fill up until midnight.
          zh: 市中心的夜店到半夜人才多起来。
          vi: Các vũ trường ở trung tâm đến nửa đêm mới đông.
    - sense_key: stick
      pos: noun
      definitions:
        en: A long stick for hitting a golf ball, or a heavy stick used as a weapon.
        zh: 打高尔夫球用的长杆，或当武器用的粗棍子。
        vi: Cây gậy dài để đánh golf, hoặc khúc gỗ nặng dùng làm vũ khí.
      equivalents: {zh: [球杆, 棍棒], vi: [gậy, dùi cui]}
      examples:
        - en: Will your golf clubs fit in the trunk?
          zh: 你的高尔夫球杆放得进后备箱吗？
          vi: Bộ gậy golf của anh có để vừa cốp xe không?
  relations:
    collocation: [join a club]
    related: [group, team]
- headword: enjoy
  reading: ɪnˈdʒɔɪ
  frequency_level: 2
  senses:
    - sense_key: take_pleasure
      pos: verb
      definitions:
        en: To get pleasure from something.
        zh: 从某事物中得到快乐。
        vi: Có được niềm vui từ điều gì.
      equivalents: {zh: [喜欢, 享受], vi: [thích, tận hưởng]}
      examples:
        - en: I enjoy cooking for other people.
          zh: 我喜欢给别人做饭。
          vi: Tôi thích nấu ăn cho người khác.
    - sense_key: have_good_time
      pos: verb
      definitions:
        en: With "yourself" or a similar word, to have a good time.
        zh: 与 yourself 等词连用，表示过得很愉快。
        vi: Đi với "yourself" hay từ tương tự, nghĩa là có khoảng thời gian vui vẻ.
      equivalents: {zh: [玩得开心], vi: [vui vẻ, chơi vui]}
      examples:
        - en: Did you enjoy yourself at the wedding?
          zh: 你在婚礼上玩得开心吗？
          vi: Cậu đi đám cưới có vui không?
  relations:
    collocation: [enjoy your meal]
    synonym: [like]
    related: [fun]
- headword: relax
  reading: rɪˈlæks
  frequency_level: 2
  senses:
    - sense_key: unwind
      pos: verb
      definitions:
        en: To rest and stop feeling worried or tense.
        zh: 休息下来，不再担心或紧张。
        vi: Nghỉ ngơi cho hết lo lắng, căng thẳng.
      equivalents: {zh: [放松], vi: [thư giãn]}
      examples:
        - en: Fishing helps him relax.
          zh: 钓鱼能让他放松。
          vi: Câu cá giúp ông ấy thư giãn.
    - sense_key: loosen
      pos: verb
      definitions:
        en: To let part of your body become less tight.
        zh: 让身体某部分不再用力。
        vi: Để một phần cơ thể không gồng nữa.
      equivalents: {zh: [放松, 松开], vi: [thả lỏng]}
      examples:
        - en: Breathe out and relax your shoulders.
          zh: 呼气，放松肩膀。
          vi: Thở ra và thả lỏng vai.
  relations:
    collocation: [sit back and relax]
    synonym: [rest]
    antonym: [worry]
- headword: player
  reading: ˈpleɪɚ
  frequency_level: 2
  senses:
    - sense_key: participant
      pos: noun
      definitions:
        en: Someone who takes part in a sport or game.
        zh: 参加运动或游戏的人。
        vi: Người tham gia một môn thể thao hay trò chơi.
      equivalents: {zh: [球员, 选手, 玩家], vi: [cầu thủ, người chơi]}
      examples:
        - en: The players shook hands after the final.
          zh: 决赛结束后，球员们互相握手。
          vi: Các cầu thủ bắt tay nhau sau trận chung kết.
    - sense_key: musician
      pos: noun
      definitions:
        en: Someone who plays a musical instrument.
        zh: 会使用某种乐器表演的人。
        vi: Người biểu diễn một nhạc cụ.
      equivalents: {zh: [演奏者, 乐手], vi: [nhạc công]}
      examples:
        - en: Our band still needs a bass player.
          zh: 我们乐队还缺一个贝斯手。
          vi: Ban nhạc chúng tôi còn thiếu một người chơi bass.
    - sense_key: playback_device
      pos: noun
      definitions:
        en: A machine or an app that plays recorded sound or video.
        zh: 用来放录音或影像的机器或软件。
        vi: Thiết bị hay ứng dụng dùng để phát âm thanh, hình ảnh đã thu.
      equivalents: {zh: [播放器, 播放机], vi: [máy nghe nhạc, đầu phát, trình phát]}
      examples:
        - en: My old car still has a CD player.
          zh: 我那辆旧车上还有光盘播放器。
          vi: Chiếc xe cũ của tôi vẫn còn đầu phát CD.
  relations:
    collocation: [professional player]
    related: [play, team]
- headword: camp
  reading: kæmp
  frequency_level: 2
  senses:
    - sense_key: sleep_in_tent
      pos: verb
      definitions:
        en: To stay outdoors in a tent for a short time.
        zh: 在野外搭帐篷短期居住。
        vi: Dựng lều ở ngoài trời trong thời gian ngắn.
      equivalents: {zh: [露营], vi: [cắm trại]}
      examples:
        - en: We camped beside a waterfall.
          zh: 我们在瀑布旁边露营。
          vi: Chúng tôi cắm trại bên một thác nước.
    - sense_key: temporary_site
      pos: noun
      definitions:
        en: A place with tents or huts where people stay for a while.
        zh: 搭有帐篷或小屋、供人暂住的地方。
        vi: Nơi có lều hay lán để ở tạm.
      equivalents: {zh: [营地], vi: [trại, khu cắm trại]}
      examples:
        - en: Let's get back to camp before dark.
          zh: 我们天黑前回营地吧。
          vi: Mình về trại trước khi trời tối nhé.
  relations:
    collocation: [summer camp]
    related: [forest, vacation]
- headword: magazine
  reading: ˈmæɡəˌzin
  frequency_level: 2
  senses:
    - sense_key: periodical
      pos: noun
      definitions:
        en: A thin book of articles and photos that comes out weekly or monthly.
        zh: 每周或每月出版、刊登文章和图片的读物。
        vi: Ấn phẩm có bài viết và hình ảnh, ra hằng tuần hay hằng tháng.
      equivalents: {zh: [杂志], vi: [tạp chí]}
      examples:
        - en: I flipped through a magazine in the waiting room.
          zh: 我在候诊室里翻了翻杂志。
          vi: Tôi lật xem một cuốn tạp chí trong phòng chờ.
  relations:
    collocation: [fashion magazine]
    related: [newspaper, book]
- headword: present
  reading: ˈprɛzənt
  frequency_level: 2
  senses:
    - sense_key: gift
      pos: noun
      definitions:
        en: Something you give someone on a special day.
        zh: 在特别的日子送给别人的东西。
        vi: Vật đem tặng ai vào dịp đặc biệt.
      equivalents: {zh: [礼物], vi: [quà]}
      examples:
        - en: We hid the presents on top of the closet.
          zh: 我们把礼物藏在了衣柜顶上。
          vi: Chúng tôi giấu quà trên nóc tủ.
    - sense_key: current_time
      pos: noun
      definitions:
        en: The time that is happening now.
        zh: 眼下正在经历的时间。
        vi: Khoảng thời gian đang diễn ra.
      equivalents: {zh: [现在, 当下], vi: [hiện tại]}
      examples:
        - en: The novel jumps between the past and the present.
          zh: 这部小说在过去和现在之间来回切换。
          vi: Cuốn tiểu thuyết đan xen giữa quá khứ và hiện tại.
    - sense_key: current
      pos: adjective
      definitions:
        en: Existing or happening now.
        zh: 眼下存在或正在发生的。
        vi: Đang có hoặc đang diễn ra vào lúc này.
      equivalents: {zh: [目前, 现在], vi: [hiện tại, hiện nay]}
      examples:
        - en: How long have you lived at your present address?
          zh: 您在目前的住址住了多久了？
          vi: Anh đã sống ở địa chỉ hiện tại bao lâu rồi?
    - sense_key: in_attendance
      pos: adjective
      definitions:
        en: In the place where something is happening.
        zh: 身处事情发生的地方。
        vi: Đang ở nơi sự việc diễn ra.
      equivalents: {zh: [在场, 出席], vi: [có mặt]}
      examples:
        - en: Both parents must be present to apply.
          zh: 申请时父母双方都必须在场。
          vi: Khi nộp đơn, cả bố và mẹ đều phải có mặt.
    - sense_key: show_formally
      pos: verb
      reading: prɪˈzɛnt
      definitions:
        en: To show or describe something to an audience.
        zh: 向听众展示或讲解。
        vi: Giới thiệu hay diễn giải điều gì trước người nghe.
      equivalents: {zh: [介绍, 展示], vi: [trình bày]}
      examples:
        - en: Each team has five minutes to present its plan.
          zh: 每个小组有五分钟介绍自己的方案。
          vi: Mỗi nhóm có năm phút để trình bày kế hoạch.
  relations:
    collocation: [wrap a present]
    synonym: [gift]
    related: [past, future]
- headword: celebrate
  reading: ˈsɛləˌbreɪt
  frequency_level: 2
  senses:
    - sense_key: mark_occasion
      pos: verb
      definitions:
        en: To do something enjoyable because of a special day or good news.
        zh: 为节日或喜事举行欢乐的活动。
        vi: Tổ chức vui chơi nhân ngày đặc biệt hay tin vui.
      equivalents: {zh: [庆祝], vi: [ăn mừng, kỷ niệm]}
      examples:
        - en: You got the job, so let's celebrate!
          zh: 你得到这份工作了，咱们庆祝一下吧！
          vi: Bạn được nhận rồi, mình đi ăn mừng thôi!
  relations:
    collocation: [celebrate the New Year]
    related: [party, birthday]
- headword: exciting
  reading: ɪkˈsaɪtɪŋ
  frequency_level: 2
  senses:
    - sense_key: thrilling
      pos: adjective
      definitions:
        en: Making you feel eager and full of energy.
        zh: 让人情绪高涨的。
        vi: Khiến người ta háo hức, phấn khích.
      equivalents: {zh: [令人兴奋, 刺激], vi: [hấp dẫn, gay cấn]}
      examples:
        - en: The last lap of the race was the most exciting.
          zh: 比赛的最后一圈最刺激。
          vi: Vòng đua cuối là gay cấn nhất.
  relations:
    collocation: [exciting news]
    antonym: [boring]
    related: [excited]
- headword: favorite
  reading: ˈfeɪvrɪt
  frequency_level: 2
  senses:
    - sense_key: best_liked
      pos: adjective
      definitions:
        en: Liked more than all others of the same kind.
        zh: 在同类中最合自己心意的。
        vi: Được ưa hơn mọi thứ cùng loại.
      equivalents: {zh: [最喜欢的], vi: [yêu thích, thích nhất]}
      examples:
        - en: My favorite noodle stall has moved.
          zh: 我最喜欢的面摊搬走了。
          vi: Hàng mì tôi thích nhất chuyển đi mất rồi.
    - sense_key: best_liked_one
      pos: noun
      definitions:
        en: The person or thing that you like most.
        zh: 自己最中意的人或东西。
        vi: Người hay vật mình ưa hơn cả.
      equivalents: {zh: [最爱], vi: [thứ thích nhất]}
      examples:
        - en: I like all his books, but this one is my favorite.
          zh: 他的书我都喜欢，但这本是我的最爱。
          vi: Sách của ông ấy tôi đều thích, nhưng thích nhất là cuốn này.
  relations:
    collocation: [favorite food, favorite subject]
    related: [like, prefer]
- headword: go out
  reading: ɡoʊ ˈaʊt
  frequency_level: 2
  senses:
    - sense_key: leave_home
      pos: verb
      definitions:
        en: To leave your home for a while, often to have fun.
        zh: 暂时离开家，多指去玩。
        vi: Rời nhà một lúc, thường để giải trí.
      equivalents: {zh: [出去, 出门], vi: [ra ngoài, đi chơi]}
      examples:
        - en: We don't go out much since the baby came.
          zh: 有了宝宝以后，我们就不怎么出门了。
          vi: Từ khi có em bé, chúng tôi ít đi chơi.
    - sense_key: date
      pos: verb
      definitions:
        en: To have a romantic relationship with someone.
        zh: 跟某人有恋爱关系。
        vi: Có quan hệ yêu đương với ai.
      equivalents: {zh: [交往, 约会], vi: [hẹn hò]}
      examples:
        - en: They went out for a year before getting engaged.
          zh: 他们交往了一年才订婚。
          vi: Họ hẹn hò một năm rồi mới đính hôn.
    - sense_key: stop_burning
      pos: verb
      definitions:
        en: To stop burning or shining.
        zh: 不再燃烧或发光。
        vi: Không còn cháy hay sáng nữa.
      equivalents: {zh: [熄灭], vi: [tắt]}
      examples:
        - en: Add some wood so the fire doesn't go out.
          zh: 添点儿柴，别让火灭了。
          vi: Cho thêm củi để lửa khỏi tắt.
  relations:
    collocation: [go out for dinner]
    antonym: [come in]
    related: [date]
- headword: play soccer
  reading: pleɪ ˈsɑkɚ
  frequency_level: 3
  senses:
    - sense_key: do_sport
      pos: phrase
      definitions:
        en: To take part in a game of kicking a ball toward a goal.
        zh: 参加足球运动。
        vi: Tham gia một trận bóng đá.
      equivalents: {zh: [踢足球], vi: [đá bóng]}
      examples:
        - en: The village kids play soccer barefoot.
          zh: 村里的孩子光着脚踢足球。
          vi: Trẻ con trong làng đi chân đất đá bóng.
  relations: {related: [play, soccer]}
- headword: play the guitar
  reading: pleɪ ðə ɡɪˈtɑr
  frequency_level: 3
  senses:
    - sense_key: perform_on_guitar
      pos: phrase
      definitions:
        en: To make music on the strings of a guitar.
        zh: 拨动吉他的弦来演奏。
        vi: Gảy dây đàn ghi-ta để tạo ra nhạc.
      equivalents: {zh: [弹吉他], vi: [chơi ghi-ta]}
      examples:
        - en: He taught himself to play the guitar from videos.
          zh: 他看视频自学了弹吉他。
          vi: Cậu ấy tự học chơi ghi-ta qua video.
  relations: {related: [play, guitar]}
- headword: play the piano
  reading: pleɪ ðə piˈænoʊ
  frequency_level: 3
  senses:
    - sense_key: perform_on_piano
      pos: phrase
      definitions:
        en: To make music on the keys of a piano.
        zh: 按动钢琴的键来演奏。
        vi: Nhấn phím đàn piano để tạo ra nhạc.
      equivalents: {zh: [弹钢琴], vi: [chơi piano]}
      examples:
        - en: Would you play the piano at our wedding?
          zh: 你愿意在我们的婚礼上弹钢琴吗？
          vi: Bạn chơi piano trong đám cưới chúng mình nhé?
  relations: {related: [play, piano]}
- headword: play a game
  reading: pleɪ ə ˈɡeɪm
  frequency_level: 3
  senses:
    - sense_key: take_part_in_game
      pos: phrase
      definitions:
        en: To do an activity with rules for fun.
        zh: 参加有规则的娱乐活动。
        vi: Tham gia một hoạt động giải trí có luật.
      equivalents: {zh: [玩游戏], vi: [chơi trò chơi]}
      examples:
        - en: Let's play a game to learn each other's names.
          zh: 我们玩个游戏来记住彼此的名字吧。
          vi: Mình chơi một trò chơi để nhớ tên nhau nhé.
  relations: {related: [play, game]}
- headword: video game
  reading: ˈvɪdioʊ ɡeɪm
  frequency_level: 3
  senses:
    - sense_key: electronic_game
      pos: phrase
      definitions:
        en: A game in which you control what happens on a screen.
        zh: 通过操控屏幕上的画面来玩的游戏。
        vi: Trò chơi mà người chơi điều khiển diễn biến trên màn hình.
      equivalents: {zh: [电子游戏], vi: [trò chơi điện tử]}
      examples:
        - en: I'm stuck on the last level of this video game.
          zh: 这个电子游戏的最后一关我过不去。
          vi: Tôi bị kẹt ở màn cuối của trò chơi điện tử này.
  relations: {related: [video, game]}
- headword: team sport
  reading: ˈtim spɔrt
  frequency_level: 4
  senses:
    - sense_key: group_sport
      pos: phrase
      definitions:
        en: A sport in which groups of players compete against each other.
        zh: 以队为单位进行比赛的项目。
        vi: Môn mà các nhóm người thi đấu với nhau.
      equivalents: {zh: [团队运动], vi: [môn thể thao đồng đội]}
      examples:
        - en: Volleyball is a team sport, so talk to each other!
          zh: 排球是团队运动，你们要互相沟通！
          vi: Bóng chuyền là môn thể thao đồng đội, phải gọi nhau chứ!
  relations: {related: [team, sport]}
- headword: pass the ball
  reading: pæs ðə ˈbɔl
  frequency_level: 4
  senses:
    - sense_key: send_to_teammate
      pos: phrase
      definitions:
        en: To kick or throw the ball to a teammate.
        zh: 把球踢给或扔给队友。
        vi: Đá hay ném bóng cho đồng đội.
      equivalents: {zh: [传球], vi: [chuyền bóng]}
      examples:
        - en: The coach keeps telling him to pass the ball.
          zh: 教练一直叫他传球。
          vi: Huấn luyện viên cứ phải nhắc cậu ta chuyền bóng.
  relations: {related: [pass, ball]}
- headword: football fan
  reading: ˈfʊtˌbɔl fæn
  frequency_level: 4
  senses:
    - sense_key: supporter
      pos: phrase
      definitions:
        en: Someone who loves watching football.
        zh: 非常爱看足球或橄榄球的人。
        vi: Người rất mê xem bóng đá hay bóng bầu dục.
      equivalents: {zh: [球迷], vi: [người hâm mộ bóng đá]}
      examples:
        - en: No real football fan would miss the World Cup.
          zh: 真正的球迷是不会错过世界杯的。
          vi: Người hâm mộ bóng đá thực thụ chẳng ai bỏ lỡ World Cup.
  relations: {related: [football, fan]}
- headword: basketball court
  reading: ˈbæskɪtˌbɔl kɔrt
  frequency_level: 4
  senses:
    - sense_key: playing_area
      pos: phrase
      definitions:
        en: The marked area where basketball is played.
        zh: 画有界线、用来打篮球的场地。
        vi: Khu vực có kẻ vạch để chơi bóng rổ.
      equivalents: {zh: [篮球场], vi: [sân bóng rổ]}
      examples:
        - en: The basketball court is slippery after rain.
          zh: 雨后篮球场很滑。
          vi: Sau mưa sân bóng rổ rất trơn.
  relations: {related: [basketball]}
- headword: tennis match
  reading: ˈtɛnɪs mætʃ
  frequency_level: 4
  senses:
    - sense_key: tennis_contest
      pos: phrase
      definitions:
        en: A contest between two or four tennis players.
        zh: 两名或四名网球选手之间的较量。
        vi: Cuộc so tài giữa hai hoặc bốn tay vợt.
      equivalents: {zh: [网球比赛], vi: [trận quần vợt]}
      examples:
        - en: A tennis match can go on for five hours.
          zh: 一场网球比赛可能打上五个小时。
          vi: Một trận quần vợt có thể kéo dài tới năm tiếng.
  relations: {related: [tennis, match]}
- headword: go swimming
  reading: ɡoʊ ˈswɪmɪŋ
  frequency_level: 3
  senses:
    - sense_key: swim_for_fun
      pos: phrase
      definitions:
        en: To go to a pool, lake or beach to swim.
        zh: 到泳池、湖里或海边去游水。
        vi: Ra bể, hồ hay biển để bơi.
      equivalents: {zh: [去游泳], vi: [đi bơi]}
      examples:
        - en: It's a perfect day to go swimming.
          zh: 今天正适合去游泳。
          vi: Hôm nay mà đi bơi thì tuyệt.
  relations: {related: [go, swim]}
- headword: swimming pool
  reading: ˈswɪmɪŋ pul
  frequency_level: 3
  senses:
    - sense_key: pool
      pos: phrase
      definitions:
        en: A large basin of water built for people to swim in.
        zh: 人工修建、供人游泳的水池。
        vi: Bể nước lớn được xây để bơi lội.
      equivalents: {zh: [游泳池], vi: [bể bơi, hồ bơi]}
      examples:
        - en: Is the swimming pool heated?
          zh: 游泳池是温水的吗？
          vi: Bể bơi có nước ấm không?
  relations: {related: [swim, pool]}
- headword: climb a mountain
  reading: klaɪm ə ˈmaʊntən
  frequency_level: 4
  senses:
    - sense_key: ascend_mountain
      pos: phrase
      definitions:
        en: To make your way up toward a high peak.
        zh: 朝着高山的顶部往上走。
        vi: Đi dần lên phía một đỉnh cao.
      equivalents: {zh: [爬山, 登山], vi: [leo núi]}
      examples:
        - en: You can't climb a mountain in those sandals.
          zh: 穿那双凉鞋可没法爬山。
          vi: Đi đôi dép đó thì làm sao leo núi được.
  relations: {related: [climb, mountain]}
- headword: jump rope
  reading: ˈdʒʌmp roʊp
  frequency_level: 4
  senses:
    - sense_key: skip
      pos: phrase
      definitions:
        en: To jump again and again over a swinging rope.
        zh: 连续跳过甩动的绳子。
        vi: Bật liên tục qua sợi dây đang quay.
      equivalents: {zh: [跳绳], vi: [nhảy dây]}
      examples:
        - en: Boxers jump rope to warm up.
          zh: 拳击手靠跳绳热身。
          vi: Võ sĩ quyền Anh nhảy dây để khởi động.
  relations: {related: [jump]}
- headword: lion dance
  reading: ˈlaɪən dæns
  frequency_level: 4
  senses:
    - sense_key: festival_performance
      pos: phrase
      definitions:
        en: A festival performance by dancers inside a lion costume.
        zh: 节庆时由人扮成狮子进行的表演。
        vi: Màn biểu diễn ngày hội do người đội lốt lân, sư tử thực hiện.
      equivalents: {zh: [舞狮], vi: [múa lân]}
      examples:
        - en: The new restaurant opened with a lion dance.
          zh: 新餐厅开业时请来了舞狮队。
          vi: Nhà hàng mới khai trương bằng một màn múa lân.
  relations: {related: [dance, lion]}
- headword: sing along
  reading: sɪŋ əˈlɔŋ
  frequency_level: 4
  senses:
    - sense_key: join_singing
      pos: phrase
      definitions:
        en: To sing together with a performer or recording.
        zh: 随着歌手或录音一起唱。
        vi: Cất giọng cùng với ca sĩ hay bản thu.
      equivalents: {zh: [跟着唱], vi: [hát theo]}
      examples:
        - en: If you know the words, sing along!
          zh: 会唱的话就跟着唱吧！
          vi: Ai thuộc lời thì hát theo nhé!
  relations: {related: [sing, along]}
- headword: folk song
  reading: ˈfoʊk sɔŋ
  frequency_level: 4
  senses:
    - sense_key: traditional_song
      pos: phrase
      definitions:
        en: A traditional song passed down among ordinary people.
        zh: 在民间代代流传的歌曲。
        vi: Bài hát được truyền từ đời này sang đời khác trong dân gian.
      equivalents: {zh: [民歌], vi: [dân ca]}
      examples:
        - en: The boatman hummed a folk song as he rowed.
          zh: 船夫一边划船一边哼着民歌。
          vi: Bác lái đò vừa chèo vừa ngân nga một điệu dân ca.
  relations: {related: [song]}
- headword: listen to music
  reading: ˈlɪsən tə ˈmjuzɪk
  frequency_level: 3
  senses:
    - sense_key: enjoy_music
      pos: phrase
      definitions:
        en: To spend time hearing songs or tunes.
        zh: 欣赏歌曲或乐曲。
        vi: Thưởng thức bài hát hay bản nhạc.
      equivalents: {zh: [听音乐], vi: [nghe nhạc]}
      examples:
        - en: I can't listen to music and study at the same time.
          zh: 我没法一边听音乐一边学习。
          vi: Tôi không thể vừa nghe nhạc vừa học.
  relations: {related: [listen, music]}
- headword: live music
  reading: laɪv ˈmjuzɪk
  frequency_level: 4
  senses:
    - sense_key: performed_music
      pos: phrase
      definitions:
        en: Music performed in front of you rather than recorded.
        zh: 当着听众演奏或演唱的音乐。
        vi: Âm nhạc được biểu diễn ngay trước người nghe, không thu sẵn.
      equivalents: {zh: [现场音乐], vi: [nhạc sống]}
      examples:
        - en: This bar has live music on Saturdays.
          zh: 这家酒吧星期六有现场音乐。
          vi: Quán bar này có nhạc sống vào thứ Bảy.
  relations: {related: [live, music]}
- headword: concert hall
  reading: ˈkɑnsɚt hɔl
  frequency_level: 4
  senses:
    - sense_key: music_venue
      pos: phrase
      definitions:
        en: A large room or building designed for musical performances.
        zh: 专门用来举办音乐演出的场所。
        vi: Khán phòng lớn xây riêng để biểu diễn âm nhạc.
      equivalents: {zh: [音乐厅], vi: [phòng hòa nhạc]}
      examples:
        - en: The concert hall holds two thousand people.
          zh: 这座音乐厅能容纳两千人。
          vi: Phòng hòa nhạc này chứa được hai nghìn người.
  relations: {related: [concert]}
- headword: watch a movie
  reading: wɑtʃ ə ˈmuvi
  frequency_level: 3
  senses:
    - sense_key: view_film
      pos: phrase
      definitions:
        en: To see a film at home or in a theater.
        zh: 在家里或影院观赏影片。
        vi: Thưởng thức một bộ phim ở nhà hay ở rạp.
      equivalents: {zh: [看电影], vi: [xem phim]}
      examples:
        - en: On rainy nights we make popcorn and watch a movie.
          zh: 下雨的晚上，我们就做爆米花、看电影。
          vi: Những tối trời mưa, chúng tôi làm bắp rang rồi xem phim.
  relations: {related: [watch, movie]}
- headword: movie theater
  reading: ˈmuvi ˌθiətɚ
  frequency_level: 3
  senses:
    - sense_key: cinema
      pos: phrase
      definitions:
        en: A building where people pay to see films on a big screen.
        zh: 供人买票在大银幕上看电影的场所。
        vi: Nơi người ta mua vé để xem phim trên màn ảnh lớn.
      equivalents: {zh: [电影院], vi: [rạp chiếu phim]}
      examples:
        - en: It's always freezing in that movie theater.
          zh: 那家电影院里总是冷得要命。
          vi: Trong rạp chiếu phim đó lúc nào cũng lạnh cóng.
  relations: {related: [movie, theater]}
- headword: film festival
  reading: ˈfɪlm ˌfɛstəvəl
  frequency_level: 4
  senses:
    - sense_key: cinema_event
      pos: phrase
      definitions:
        en: An event where many films are shown over several days.
        zh: 在几天里集中放映许多影片的活动。
        vi: Sự kiện chiếu nhiều bộ phim trong vài ngày.
      equivalents: {zh: [电影节], vi: [liên hoan phim]}
      examples:
        - en: She volunteers as an interpreter at the film festival.
          zh: 她在电影节上当志愿翻译。
          vi: Cô ấy làm phiên dịch tình nguyện ở liên hoan phim.
  relations: {related: [film, festival]}
- headword: show up
  reading: ʃoʊ ˈʌp
  frequency_level: 3
  senses:
    - sense_key: appear
      pos: phrase
      definitions:
        en: To arrive where people are expecting you.
        zh: 来到别人等着自己的地方。
        vi: Tới nơi mà người khác đang đợi mình.
      equivalents: {zh: [出现, 到场], vi: [xuất hiện, đến]}
      examples:
        - en: We waited all morning, but the plumber didn't show up.
          zh: 我们等了一上午，水管工也没来。
          vi: Chúng tôi đợi cả buổi sáng mà thợ sửa ống nước không đến.
    - sense_key: be_visible
      pos: phrase
      definitions:
        en: To be or become easy to see.
        zh: 显露出来，让人看得见。
        vi: Lộ ra để người ta dễ nhìn thấy.
      equivalents: {zh: [显现, 看得出来], vi: [hiện rõ, lộ rõ]}
      examples:
        - en: Cat hair really shows up on black pants.
          zh: 猫毛粘在黑裤子上，一眼就看得出来。
          vi: Lông mèo dính trên quần đen thì lộ rõ lắm.
  relations: {related: [show, arrive]}
- headword: show off
  reading: ʃoʊ ˈɔf
  frequency_level: 4
  senses:
    - sense_key: boast
      pos: phrase
      definitions:
        en: To try to make people admire what you have or can do.
        zh: 故意让人看自己的东西或本事，想得到羡慕。
        vi: Cố phô cái mình có hay làm được để người khác trầm trồ.
      equivalents: {zh: [炫耀], vi: [khoe, khoe khoang]}
      examples:
        - en: He only came to show off his new car.
          zh: 他来只是为了炫耀新车。
          vi: Anh ta đến chỉ để khoe chiếc xe mới.
  relations: {related: [show]}
- headword: watch out
  reading: wɑtʃ ˈaʊt
  frequency_level: 3
  senses:
    - sense_key: warning
      pos: phrase
      definitions:
        en: Said to warn someone of danger.
        zh: 提醒别人有危险时说的话。
        vi: Lời báo cho ai biết có nguy hiểm.
      equivalents: {zh: [小心, 当心], vi: [coi chừng, cẩn thận]}
      examples:
        - en: Watch out, there's a motorcycle behind you!
          zh: 小心，你后面有辆摩托车！
          vi: Coi chừng, có xe máy phía sau kìa!
  relations: {related: [watch, careful]}
- headword: watch TV
  reading: wɑtʃ ˌtiˈvi
  frequency_level: 3
  senses:
    - sense_key: view_television
      pos: phrase
      definitions:
        en: To spend time looking at television programs.
        zh: 收看电视节目。
        vi: Theo dõi các chương trình truyền hình.
      equivalents: {zh: [看电视], vi: [xem ti vi]}
      examples:
        - en: We aren't allowed to watch TV during meals.
          zh: 我们吃饭时不准看电视。
          vi: Chúng tôi không được xem ti vi trong bữa ăn.
  relations: {related: [watch, television, TV]}
- headword: listen carefully
  reading: ˈlɪsən ˈkɛrfəli
  frequency_level: 3
  senses:
    - sense_key: attend_closely
      pos: phrase
      definitions:
        en: To give all your attention to what you hear.
        zh: 把注意力全放在听到的声音上。
        vi: Dồn hết sự chú ý vào điều đang nghe.
      equivalents: {zh: [仔细听], vi: [nghe kỹ]}
      examples:
        - en: If you listen carefully, you can hear the sea.
          zh: 仔细听，你能听到海的声音。
          vi: Nếu lắng tai, bạn sẽ nghe thấy tiếng biển.
  relations: {related: [listen, carefully]}
- headword: listen to the radio
  reading: ˈlɪsən tə ðə ˈreɪdiˌoʊ
  frequency_level: 4
  senses:
    - sense_key: hear_broadcast
      pos: phrase
      definitions:
        en: To follow programs that are broadcast in sound only.
        zh: 收听电台的节目。
        vi: Theo dõi các chương trình phát thanh.
      equivalents: {zh: [听广播], vi: [nghe đài]}
      examples:
        - en: Truck drivers listen to the radio for traffic reports.
          zh: 卡车司机听广播了解路况。
          vi: Tài xế xe tải nghe đài để biết tình hình giao thông.
  relations: {related: [listen, radio]}
- headword: win a prize
  reading: wɪn ə ˈpraɪz
  frequency_level: 3
  senses:
    - sense_key: receive_award
      pos: phrase
      definitions:
        en: To get a reward for doing well or being lucky.
        zh: 因表现好或运气好而得到奖励。
        vi: Nhận phần thưởng nhờ làm tốt hay may mắn.
      equivalents: {zh: [获奖, 得奖], vi: [đoạt giải, trúng thưởng]}
      examples:
        - en: Pop three balloons and you win a prize.
          zh: 打破三个气球就能得奖。
          vi: Làm nổ ba quả bóng là bạn trúng thưởng.
  relations: {related: [win, prize]}
- headword: lose weight
  reading: luz ˈweɪt
  frequency_level: 3
  senses:
    - sense_key: become_lighter
      pos: phrase
      definitions:
        en: To become thinner and less heavy.
        zh: 身体变瘦、变轻。
        vi: Trở nên gầy và nhẹ hơn.
      equivalents: {zh: [减肥, 变瘦], vi: [giảm cân]}
      examples:
        - en: The vet says our cat needs to lose weight.
          zh: 兽医说我们家的猫得减肥了。
          vi: Bác sĩ thú y bảo con mèo nhà tôi cần giảm cân.
  relations: {related: [lose, put on weight]}
- headword: get lost
  reading: ɡɛt ˈlɔst
  frequency_level: 3
  senses:
    - sense_key: lose_way
      pos: phrase
      definitions:
        en: To no longer know where you are or which way to go.
        zh: 弄不清自己在哪儿、该往哪儿走。
        vi: Không còn biết mình ở đâu hay phải đi lối nào.
      equivalents: {zh: [迷路], vi: [bị lạc, lạc đường]}
      examples:
        - en: Even taxi drivers get lost in these alleys.
          zh: 在这些小巷里连出租车司机都会迷路。
          vi: Đến tài xế taxi cũng bị lạc trong mấy con hẻm này.
  relations: {related: [get, lose]}
- headword: draw a picture
  reading: drɔ ə ˈpɪktʃɚ
  frequency_level: 3
  senses:
    - sense_key: sketch
      pos: phrase
      definitions:
        en: To create an image with pencils, pens or crayons.
        zh: 用铅笔、钢笔或蜡笔作画。
        vi: Tạo ra một bức hình bằng bút chì, bút mực hay sáp màu.
      equivalents: {zh: [画画], vi: [vẽ tranh]}
      examples:
        - en: The teacher asked us to draw a picture of our family.
          zh: 老师让我们画一张全家福。
          vi: Cô giáo bảo chúng em vẽ tranh về gia đình.
  relations: {related: [draw, picture]}
- headword: paint a portrait
  reading: peɪnt ə ˈpɔrtrət
  frequency_level: 4
  senses:
    - sense_key: depict_person
      pos: phrase
      definitions:
        en: To make a picture of a real person with brush and colors.
        zh: 用画笔和颜料画出某个人的样子。
        vi: Dùng cọ và màu thể hiện diện mạo một người.
      equivalents: {zh: [画肖像], vi: [vẽ chân dung]}
      examples:
        - en: We hired an artist to paint a portrait of Grandma.
          zh: 我们请了一位画家给奶奶画肖像。
          vi: Chúng tôi thuê họa sĩ vẽ chân dung bà.
  relations: {related: [paint, picture]}
- headword: security camera
  reading: sɪˈkjʊrəti ˌkæmrə
  frequency_level: 4
  senses:
    - sense_key: surveillance_device
      pos: phrase
      definitions:
        en: A camera that records a place to help keep it safe.
        zh: 为保障安全而持续拍摄某处的设备。
        vi: Thiết bị ghi hình một nơi để giữ an toàn.
      equivalents: {zh: [监控摄像头], vi: [camera an ninh]}
      examples:
        - en: The security camera caught a fox in our yard.
          zh: 监控摄像头拍到我们院子里有只狐狸。
          vi: Camera an ninh ghi được một con cáo trong sân nhà tôi.
  relations: {related: [camera]}
- headword: tell a story
  reading: tɛl ə ˈstɔri
  frequency_level: 3
  senses:
    - sense_key: narrate
      pos: phrase
      definitions:
        en: To describe a series of events to listeners.
        zh: 把一连串的事情说给别人听。
        vi: Thuật lại một chuỗi sự việc cho người khác nghe.
      equivalents: {zh: [讲故事], vi: [kể chuyện]}
      examples:
        - en: Everyone around the campfire had to tell a story.
          zh: 围着篝火的每个人都得讲一个故事。
          vi: Ai ngồi quanh lửa trại cũng phải kể một câu chuyện.
  relations: {related: [tell, story]}
- headword: take up a hobby
  reading: teɪk ʌp ə ˈhɑbi
  frequency_level: 4
  senses:
    - sense_key: begin_pastime
      pos: phrase
      definitions:
        en: To start doing a new activity in your free time.
        zh: 开始在空闲时间做一项新的活动。
        vi: Bắt đầu một hoạt động mới vào lúc rảnh.
      equivalents: {zh: [培养爱好], vi: [tìm một thú vui]}
      examples:
        - en: Now that you're retired, you should take up a hobby.
          zh: 既然退休了，您就培养个爱好吧。
          vi: Giờ nghỉ hưu rồi, bố nên tìm một thú vui.
  relations: {related: [hobby]}
- headword: make fun of
  reading: meɪk ˈfʌn əv
  frequency_level: 3
  senses:
    - sense_key: mock
      pos: phrase
      definitions:
        en: To joke about someone in an unkind way.
        zh: 不友善地拿别人开玩笑。
        vi: Lấy ai ra làm trò cười một cách ác ý.
      equivalents: {zh: [取笑], vi: [chế giễu, trêu chọc]}
      examples:
        - en: It's rude to make fun of a person's accent.
          zh: 取笑别人的口音很不礼貌。
          vi: Chế giễu giọng nói của người khác là bất lịch sự.
  relations: {related: [make, fun, laugh]}
- headword: funny face
  reading: ˈfʌni ˈfeɪs
  frequency_level: 4
  senses:
    - sense_key: silly_expression
      pos: phrase
      definitions:
        en: A silly expression made to get a laugh.
        zh: 为了逗人笑而做出的滑稽表情。
        vi: Vẻ mặt ngộ nghĩnh làm ra để chọc cười.
      equivalents: {zh: [鬼脸], vi: [mặt hề, mặt xấu]}
      examples:
        - en: The doctor made a funny face, and the child stopped crying.
          zh: 医生做了个鬼脸，孩子就不哭了。
          vi: Bác sĩ làm mặt hề, thế là đứa bé nín khóc.
  relations: {related: [funny, face]}
- headword: sound interesting
  reading: saʊnd ˈɪntrəstɪŋ
  frequency_level: 4
  senses:
    - sense_key: seem_appealing
      pos: phrase
      definitions:
        en: To seem worth your attention from what you have heard.
        zh: 根据听到的情况，让人想多了解。
        vi: Qua lời kể thì thấy đáng để tìm hiểu.
      equivalents: {zh: [听起来有意思], vi: [nghe thú vị]}
      examples:
        - en: Both tours sound interesting, so you decide.
          zh: 两条线路听起来都有意思，你来定吧。
          vi: Chuyến nào nghe cũng thú vị, bạn quyết định đi.
  relations: {related: [interesting]}
- headword: interested in
  reading: ˈɪntrəstɪd ɪn
  frequency_level: 3
  senses:
    - sense_key: drawn_to
      pos: phrase
      definitions:
        en: Wanting to learn about or do a particular thing.
        zh: 想了解或想做某一件事。
        vi: Muốn tìm hiểu hay làm một việc cụ thể.
      equivalents: {zh: [感兴趣], vi: [quan tâm đến]}
      examples:
        - en: How did you get interested in calligraphy?
          zh: 你是怎么对书法产生兴趣的？
          vi: Vì đâu mà bạn quan tâm đến thư pháp?
  relations: {related: [interested]}
- headword: get boring
  reading: ɡɛt ˈbɔrɪŋ
  frequency_level: 4
  senses:
    - sense_key: become_dull
      pos: phrase
      definitions:
        en: To stop being interesting after a while.
        zh: 过了一阵就不再吸引人。
        vi: Sau một thời gian thì không còn hấp dẫn.
      equivalents: {zh: [变得无聊], vi: [trở nên nhàm chán]}
      examples:
        - en: Even lying on the beach can get boring.
          zh: 就算是躺在沙滩上，时间长了也会无聊。
          vi: Ngay cả nằm trên bãi biển mãi cũng chán.
  relations: {related: [get, boring]}
- headword: birthday party
  reading: ˈbɝθˌdeɪ ˌpɑrti
  frequency_level: 3
  senses:
    - sense_key: birthday_celebration
      pos: phrase
      definitions:
        en: A gathering held when someone becomes a year older.
        zh: 为庆祝某人又长一岁而办的聚会。
        vi: Buổi họp mặt mừng ai đó thêm một tuổi.
      equivalents: {zh: [生日聚会], vi: [tiệc sinh nhật]}
      examples:
        - en: We blew up fifty balloons for her birthday party.
          zh: 我们为她的生日聚会吹了五十个气球。
          vi: Chúng tôi thổi năm mươi quả bóng cho tiệc sinh nhật của bé.
  relations: {related: [birthday, party]}
- headword: join a club
  reading: dʒɔɪn ə ˈklʌb
  frequency_level: 4
  senses:
    - sense_key: become_member
      pos: phrase
      definitions:
        en: To become a member of a group that shares an interest.
        zh: 成为某个兴趣团体的成员。
        vi: Trở thành hội viên của một nhóm cùng sở thích.
      equivalents: {zh: [加入俱乐部, 参加社团], vi: [tham gia câu lạc bộ]}
      examples:
        - en: First-year students are encouraged to join a club.
          zh: 学校鼓励一年级学生参加社团。
          vi: Sinh viên năm nhất được khuyến khích tham gia câu lạc bộ.
  relations: {related: [join, club]}
- headword: enjoy your meal
  reading: ɪnˈdʒɔɪ jɚ ˈmil
  frequency_level: 3
  senses:
    - sense_key: mealtime_wish
      pos: phrase
      definitions:
        en: Said politely to someone who is about to eat.
        zh: 对即将用餐的人说的客气话。
        vi: Lời lịch sự nói với người sắp dùng bữa.
      equivalents: {zh: [请慢用], vi: [chúc ngon miệng]}
      examples:
        - en: Here's your steak. Enjoy your meal.
          zh: 这是您的牛排，请慢用。
          vi: Bít tết của anh đây, chúc anh ngon miệng.
  relations: {related: [enjoy, meal]}
- headword: sit back and relax
  reading: sɪt ˈbæk ənd rɪˈlæks
  frequency_level: 4
  senses:
    - sense_key: rest_comfortably
      pos: phrase
      definitions:
        en: To get comfortable and let others do the work.
        zh: 舒舒服服地歇着，事情让别人去做。
        vi: Ngồi thoải mái và để người khác lo việc.
      equivalents: {zh: [坐下来放松], vi: [ngồi thư giãn]}
      examples:
        - en: It's your birthday, so sit back and relax.
          zh: 今天你过生日，就坐下来好好放松吧。
          vi: Hôm nay sinh nhật em, cứ ngồi thư giãn đi.
  relations: {related: [sit, relax]}
- headword: professional player
  reading: prəˈfɛʃənəl ˈpleɪɚ
  frequency_level: 4
  senses:
    - sense_key: paid_athlete
      pos: phrase
      definitions:
        en: Someone who plays a sport or game as a job.
        zh: 以参加某项比赛为职业的人。
        vi: Người lấy việc thi đấu làm nghề.
      equivalents: {zh: [职业选手, 职业球员], vi: [cầu thủ chuyên nghiệp]}
      examples:
        - en: Our coach was once a professional player.
          zh: 我们的教练曾经是职业球员。
          vi: Huấn luyện viên của chúng tôi từng là cầu thủ chuyên nghiệp.
  relations: {related: [player]}
- headword: summer camp
  reading: ˈsʌmɚ kæmp
  frequency_level: 4
  senses:
    - sense_key: vacation_program
      pos: phrase
      definitions:
        en: A program of group activities for children during summer vacation.
        zh: 暑假里为孩子组织的集体活动。
        vi: Chương trình sinh hoạt tập thể cho trẻ em trong kỳ nghỉ hè.
      equivalents: {zh: [夏令营], vi: [trại hè]}
      examples:
        - en: She was homesick on her first night at summer camp.
          zh: 在夏令营的第一晚她很想家。
          vi: Đêm đầu tiên ở trại hè, cô bé rất nhớ nhà.
  relations: {related: [summer, camp]}
- headword: fashion magazine
  reading: ˈfæʃən ˌmæɡəzin
  frequency_level: 4
  senses:
    - sense_key: style_periodical
      pos: phrase
      definitions:
        en: A magazine about the latest clothes and styles.
        zh: 介绍最新服装和潮流的杂志。
        vi: Tạp chí về quần áo và phong cách mới.
      equivalents: {zh: [时尚杂志], vi: [tạp chí thời trang]}
      examples:
        - en: The tailor copied the design from a fashion magazine.
          zh: 这个款式是裁缝照着时尚杂志做的。
          vi: Người thợ may làm theo mẫu trong một tạp chí thời trang.
  relations: {related: [magazine, clothes]}
- headword: wrap a present
  reading: ræp ə ˈprɛzənt
  frequency_level: 4
  senses:
    - sense_key: package_gift
      pos: phrase
      definitions:
        en: To cover a gift in attractive paper.
        zh: 用好看的纸把礼物裹起来。
        vi: Bọc món quà bằng giấy đẹp.
      equivalents: {zh: [包礼物], vi: [gói quà]}
      examples:
        - en: Where's the tape? I need to wrap a present.
          zh: 胶带在哪儿？我要包礼物。
          vi: Băng dính đâu rồi? Tôi cần gói quà.
  relations: {related: [present, gift]}
- headword: celebrate the New Year
  reading: ˈsɛləˌbreɪt ðə nu ˈjɪr
  frequency_level: 4
  senses:
    - sense_key: mark_new_year
      pos: phrase
      definitions:
        en: To welcome the start of a year with special meals and activities.
        zh: 用聚餐等活动迎接一年的开始。
        vi: Mừng thời điểm bắt đầu một năm bằng ăn uống và vui chơi.
      equivalents: {zh: [过年, 庆祝新年], vi: [đón năm mới, ăn Tết]}
      examples:
        - en: How do people celebrate the New Year in your country?
          zh: 你们国家的人怎么过年？
          vi: Ở nước bạn mọi người đón năm mới thế nào?
  relations: {related: [celebrate, New Year]}
- headword: exciting news
  reading: ɪkˈsaɪtɪŋ ˈnuz
  frequency_level: 4
  senses:
    - sense_key: happy_announcement
      pos: phrase
      definitions:
        en: New information that makes you happy and eager.
        zh: 让人又高兴又期待的新情况。
        vi: Thông tin mới khiến người ta vui và háo hức.
      equivalents: {zh: [令人兴奋的消息], vi: [tin vui]}
      examples:
        - en: Call me back. I have some exciting news!
          zh: 给我回电话，我有个特别好的消息！
          vi: Gọi lại cho mình nhé, mình có tin vui đây!
  relations: {related: [exciting, news]}
- headword: favorite food
  reading: ˈfeɪvrɪt ˈfud
  frequency_level: 4
  senses:
    - sense_key: preferred_dish
      pos: phrase
      definitions:
        en: The thing you most like to eat.
        zh: 自己最爱吃的东西。
        vi: Thứ mình thích ăn hơn cả.
      equivalents: {zh: [最喜欢的食物], vi: [món ăn yêu thích]}
      examples:
        - en: Mom cooks my favorite food whenever I visit.
          zh: 每次我回去，妈妈都做我最爱吃的菜。
          vi: Lần nào tôi về mẹ cũng nấu món tôi thích nhất.
  relations: {related: [favorite, food]}
- headword: go out for dinner
  reading: ɡoʊ aʊt fɚ ˈdɪnɚ
  frequency_level: 4
  senses:
    - sense_key: dine_out
      pos: phrase
      definitions:
        en: To have your evening meal at a restaurant.
        zh: 到饭馆去吃晚上那一顿。
        vi: Dùng bữa tối ở nhà hàng.
      equivalents: {zh: [出去吃晚饭], vi: [ra ngoài ăn tối]}
      examples:
        - en: We go out for dinner on our anniversary.
          zh: 每到结婚纪念日，我们都出去吃晚饭。
          vi: Cứ đến kỷ niệm ngày cưới là chúng tôi ra ngoài ăn tối.
  relations: {related: [go out, dinner]}
- headword: activity
  reading: ækˈtɪvəti
  frequency_level: 2
  senses:
    - sense_key: thing_to_do
      pos: noun
      definitions:
        en: Something that people do for fun or for a purpose.
        zh: 为了娱乐或某种目的而做的事。
        vi: Việc người ta làm để giải trí hoặc nhằm một mục đích.
      equivalents: {zh: [活动], vi: [hoạt động]}
      examples:
        - en: The hotel has lots of activities for children.
          zh: 这家酒店有很多适合孩子的活动。
          vi: Khách sạn có nhiều hoạt động cho trẻ em.
    - sense_key: busy_movement
      pos: noun
      definitions:
        en: A state in which a lot is moving or happening.
        zh: 很多人在动、很多事在发生的状态。
        vi: Tình trạng có nhiều người đi lại, nhiều việc diễn ra.
      equivalents: {zh: [热闹, 繁忙], vi: [sự nhộn nhịp]}
      examples:
        - en: By five in the morning the market is full of activity.
          zh: 早上五点，市场就已经很热闹了。
          vi: Mới năm giờ sáng chợ đã nhộn nhịp.
  relations:
    collocation: [outdoor activity]
    related: [hobby, event]
- headword: program
  reading: ˈproʊˌɡræm
  frequency_level: 2
  senses:
    - sense_key: broadcast
      pos: noun
      definitions:
        en: A show on television or radio.
        zh: 电视或广播里播出的内容。
        vi: Nội dung được phát trên truyền hình hoặc đài.
      equivalents: {zh: [节目], vi: [chương trình]}
      examples:
        - en: Did you see that program about whales last night?
          zh: 你昨晚看那个讲鲸鱼的节目了吗？
          vi: Tối qua bạn có xem chương trình về cá voi không?
    - sense_key: planned_course
      pos: noun
      definitions:
        en: An organized set of courses or activities.
        zh: 有组织的一系列课程或活动。
        vi: Một loạt khóa học hoặc hoạt động có tổ chức.
      equivalents: {zh: [项目, 课程], vi: [chương trình]}
      examples:
        - en: She spent a year in Canada on an exchange program.
          zh: 她通过交换项目在加拿大待了一年。
          vi: Cô ấy ở Canada một năm theo chương trình trao đổi.
    - sense_key: software
      pos: noun
      definitions:
        en: A set of instructions that a computer follows.
        zh: 让电脑执行的一组指令。
        vi: Tập hợp các lệnh để máy tính thực hiện.
      equivalents: {zh: [程序], vi: [chương trình, phần mềm]}
      examples:
        - en: Save your work before you close the program.
          zh: 关闭程序前先保存文件。
          vi: Hãy lưu bài trước khi đóng chương trình.
    - sense_key: write_code
      pos: verb
      definitions:
        en: To write instructions for a computer or a machine.
        zh: 给电脑或机器编写指令。
        vi: Viết lệnh cho máy tính hoặc máy móc.
      equivalents: {zh: [编程], vi: [lập trình]}
      examples:
        - en: He taught himself to program at thirteen.
          zh: 他十三岁就自学了编程。
          vi: Cậu ấy tự học lập trình từ năm mười ba tuổi.
  relations:
    collocation: [training program]
    synonym: [show]
    related: [TV, app]
- headword: singer
  reading: ˈsɪŋɚ
  frequency_level: 3
  senses:
    - sense_key: person_who_sings
      pos: noun
      definitions:
        en: A person who sings, especially as a job.
        zh: 唱歌的人，尤指以唱歌为职业的人。
        vi: Người hát, nhất là người làm nghề ca hát.
      equivalents: {zh: [歌手], vi: [ca sĩ]}
      examples:
        - en: I know the song, but who's the singer?
          zh: 这首歌我听过，可是歌手是谁？
          vi: Bài này tôi biết, nhưng ca sĩ là ai nhỉ?
  relations:
    collocation: [lead singer]
    related: [sing, song, actor]
- headword: actor
  reading: ˈæktɚ
  frequency_level: 3
  senses:
    - sense_key: performer
      pos: noun
      definitions:
        en: A person who plays a part in a movie, a show or a play.
        zh: 在电影、电视剧或话剧里扮演角色的人。
        vi: Người đóng vai trong phim hoặc kịch.
      equivalents: {zh: [演员], vi: [diễn viên]}
      examples:
        - en: The same actor plays both brothers.
          zh: 兄弟俩是同一个演员演的。
          vi: Cùng một diễn viên đóng cả hai anh em.
  relations:
    collocation: [voice actor]
    related: [movie, singer]
- headword: festival
  reading: ˈfɛstəvəl
  frequency_level: 3
  senses:
    - sense_key: celebration
      pos: noun
      definitions:
        en: A day or period when a community celebrates something.
        zh: 大家一起庆祝某件事的日子。
        vi: Ngày hoặc dịp cả cộng đồng cùng tổ chức ăn mừng.
      equivalents: {zh: [节日], vi: [lễ hội, ngày lễ]}
      examples:
        - en: During the festival, the whole town is lit with lanterns.
          zh: 节日期间，全城都点起了灯笼。
          vi: Vào dịp lễ hội, cả thị trấn rực ánh đèn lồng.
    - sense_key: arts_event
      pos: noun
      definitions:
        en: A series of concerts, movies or other shows held in one place.
        zh: 在一个地方集中举行的一系列音乐会、电影放映或其他演出。
        vi: Loạt buổi hòa nhạc, chiếu phim hoặc biểu diễn tổ chức ở cùng một nơi.
      equivalents: {zh: [节, 艺术节], vi: [liên hoan, lễ hội]}
      examples:
        - en: We met at a music festival three summers ago.
          zh: 我们是三年前的夏天在音乐节上认识的。
          vi: Chúng tôi quen nhau ở một lễ hội âm nhạc mùa hè ba năm trước.
  relations:
    collocation: [film festival]
    related: [holiday, celebrate]
- headword: pool
  reading: pul
  frequency_level: 3
  senses:
    - sense_key: swimming_place
      pos: noun
      definitions:
        en: A large basin of water built for swimming.
        zh: 为游泳而建的大水池。
        vi: Chỗ chứa nước lớn được xây để bơi.
      equivalents: {zh: [游泳池], vi: [bể bơi, hồ bơi]}
      examples:
        - en: The kids spent all afternoon in the pool.
          zh: 孩子们在游泳池里玩了一下午。
          vi: Bọn trẻ ngâm mình trong bể bơi suốt cả buổi chiều.
    - sense_key: puddle
      pos: noun
      definitions:
        en: A small area of liquid lying on a surface.
        zh: 积在表面上的一小片液体。
        vi: Một đám chất lỏng nhỏ đọng trên bề mặt.
      equivalents: {zh: [一摊, 水洼], vi: [vũng]}
      examples:
        - en: There's a pool of water under the washing machine.
          zh: 洗衣机下面有一摊水。
          vi: Có một vũng nước dưới máy giặt.
    - sense_key: table_game
      pos: noun
      definitions:
        en: A game of hitting balls into holes at the edge of a table with a long stick.
        zh: 用长杆把球打进桌边洞里的游戏。
        vi: Trò chơi dùng gậy dài đánh bi vào các lỗ ở mép bàn.
      equivalents: {zh: [台球], vi: [bi-a]}
      examples:
        - en: Do you want to play pool after work?
          zh: 下班后想去打台球吗？
          vi: Tan làm đi chơi bi-a không?
  relations:
    collocation: [swimming pool]
    related: [swim, water]
- headword: outdoor activity
  reading: ˈaʊtˌdɔr ækˈtɪvəti
  frequency_level: 4
  senses:
    - sense_key: open_air_pastime
      pos: phrase
      definitions:
        en: Something done for fun or exercise in the open air.
        zh: 在室外进行的娱乐或锻炼。
        vi: Việc vui chơi hoặc vận động ở bên ngoài nhà.
      equivalents: {zh: [户外活动], vi: [hoạt động ngoài trời]}
      examples:
        - en: Hiking is my favorite outdoor activity.
          zh: 徒步是我最喜欢的户外活动。
          vi: Đi bộ đường dài là hoạt động ngoài trời tôi thích nhất.
  relations:
    related: [activity, outside]
- headword: training program
  reading: ˈtreɪnɪŋ ˌproʊɡræm
  frequency_level: 4
  senses:
    - sense_key: skills_course
      pos: phrase
      definitions:
        en: A planned series of lessons or exercises that builds a skill.
        zh: 为了掌握某种技能而安排的一系列课程或练习。
        vi: Loạt bài học hoặc bài tập được sắp xếp để rèn một kỹ năng.
      equivalents: {zh: [培训课程, 训练计划], vi: [chương trình đào tạo]}
      examples:
        - en: All new staff go through a two-week training program.
          zh: 所有新员工都要参加两周的培训课程。
          vi: Mọi nhân viên mới đều trải qua chương trình đào tạo hai tuần.
  relations:
    related: [program, course]
- headword: lead singer
  reading: ˈlid ˈsɪŋɚ
  frequency_level: 4
  senses:
    - sense_key: main_vocalist
      pos: phrase
      definitions:
        en: The main person who sings in a band.
        zh: 乐队里主要负责唱歌的人。
        vi: Người đảm nhận phần hát chủ yếu trong ban nhạc.
      equivalents: {zh: [主唱], vi: [ca sĩ chính]}
      examples:
        - en: The band broke up after the lead singer left.
          zh: 主唱离开后，乐队就解散了。
          vi: Ban nhạc tan rã sau khi ca sĩ chính rời đi.
  relations:
    related: [lead, singer]
- headword: voice actor
  reading: ˈvɔɪs ˌæktɚ
  frequency_level: 5
  senses:
    - sense_key: unseen_performer
      pos: phrase
      definitions:
        en: A performer who speaks for a character without being seen.
        zh: 不露面、只用声音扮演角色的人。
        vi: Người chỉ dùng giọng nói để thể hiện nhân vật mà không lộ mặt.
      equivalents: {zh: [配音演员], vi: [diễn viên lồng tiếng]}
      examples:
        - en: She works as a voice actor for cartoons.
          zh: 她是给动画片配音的演员。
          vi: Chị ấy làm diễn viên lồng tiếng cho phim hoạt hình.
  relations:
    related: [voice, actor]
- headword: theater
  reading: ˈθiətɚ
  frequency_level: 3
  senses:
    - sense_key: playhouse
      pos: noun
      definitions:
        en: A building with a stage where plays and shows are performed; spelled “theatre” in Britain.
        zh: 有舞台、供演出戏剧等节目的建筑；英式拼法是“theatre”。
        vi: Tòa nhà có sân khấu để diễn kịch, ca múa; ở Anh viết là “theatre”.
      equivalents: {zh: [剧院, 剧场], vi: [nhà hát]}
      examples:
        - en: The play starts at eight, so let's meet outside the theater at seven thirty.
          zh: 话剧八点开始，咱们七点半在剧院门口见吧。
          vi: Tám giờ vở kịch bắt đầu, bảy rưỡi mình gặp nhau trước nhà hát nhé.
    - sense_key: cinema
      pos: noun
      definitions:
        en: In American English, a place where movies are shown.
        zh: 美式英语里指放映电影的场所。
        vi: Trong tiếng Anh Mỹ, chỉ nơi chiếu phim cho khán giả.
      equivalents: {zh: [电影院], vi: [rạp, rạp chiếu phim]}
      examples:
        - en: Is that movie still in theaters?
          zh: 那部电影还在电影院上映吗？
          vi: Phim đó còn chiếu ở rạp không?
    - sense_key: drama
      pos: noun
      definitions:
        en: The art or work of writing and performing plays.
        zh: 编写和表演舞台剧的艺术或工作。
        vi: Nghệ thuật hoặc nghề viết và diễn kịch.
      equivalents: {zh: [戏剧], vi: [sân khấu, kịch]}
      examples:
        - en: He studied theater before he went into television.
          zh: 他进电视圈以前学的是戏剧。
          vi: Anh ấy học ngành sân khấu trước khi chuyển sang truyền hình.
  relations:
    collocation: [movie theater]
    related: [play, actor, show]
- headword: prize
  reading: praɪz
  frequency_level: 3
  senses:
    - sense_key: award
      pos: noun
      definitions:
        en: Something given to the winner of a game or competition.
        zh: 发给比赛或游戏获胜者的东西或荣誉。
        vi: Thứ trao cho người thắng trong trò chơi hay cuộc thi.
      equivalents: {zh: [奖, 奖品], vi: [giải, giải thưởng]}
      examples:
        - en: First prize is a trip for two to Singapore.
          zh: 一等奖是新加坡双人游。
          vi: Giải nhất là chuyến du lịch Singapore cho hai người.
  relations:
    collocation: [win a prize]
    related: [win, gift]
