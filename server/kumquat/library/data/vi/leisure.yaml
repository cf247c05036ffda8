- headword: chơi
  frequency_level: 1
  senses:
    - sense_key: play
      pos: verb
      definitions:
        vi: Làm việc gì cho vui, hoặc tham gia một trò, một môn thể thao.
        zh: 为了开心而活动，或参加游戏、运动。
        en: To do something for fun, or take part in a game or sport.
      equivalents: {zh: [玩], en: [play]}
      examples:
        - vi: Bọn trẻ đang chơi trốn tìm sau nhà.
          zh: 孩子们正在屋后玩捉迷藏。
          en: The kids are playing hide-and-seek behind the house.
        - vi: Còn thiếu một người, anh chơi cùng không?
          zh: 还差一个人，你一起玩吗？
          en: We're one short; do you want to play?
    - sense_key: play_music
      pos: verb
      definitions:
        vi: Dùng nhạc cụ để tạo ra tiếng nhạc.
        zh: 用乐器奏出音乐。
        en: To make music on an instrument.
      equivalents: {zh: [演奏, 弹], en: [play]}
      examples:
        - vi: Ban nhạc chơi lại bản ấy theo yêu cầu của khán giả.
          zh: 乐队应观众要求把那首曲子又演奏了一遍。
          en: The band played that piece again at the audience's request.
    - sense_key: visit_socially
      pos: verb
      definitions:
        vi: Đến hoặc ở lại một nơi để thăm hỏi, giải trí chứ không vì công việc.
        zh: 为探访或消遣而到某处，不是为了办事。
        en: To go or stay somewhere for company or pleasure rather than business.
      equivalents: {zh: [做客, 玩], en: [visit, hang out]}
      examples:
        - vi: Mẹ ở lại chơi với chúng con thêm mấy hôm nhé.
          zh: 妈，您在我们这儿再多住几天吧。
          en: Stay and visit with us a few more days, Mom.
    - sense_key: be_friends
      pos: verb
      definitions:
        vi: Có quan hệ bạn bè với ai.
        zh: 跟某人有朋友间的来往。
        en: To keep company with someone as a friend.
      equivalents: {zh: [交往, 要好], en: [be friends]}
      examples:
        - vi: Tính khác nhau thế mà hai đứa chơi rất thân.
          zh: 性格那么不同，他们俩却很要好。
          en: They're so different, yet the two are close friends.
  relations:
    collocation: [đi chơi, đồ chơi, chơi thể thao, chơi đàn]
    antonym: [làm việc]
    related: [trò chơi]
- headword: thể thao
  frequency_level: 2
  senses:
    - sense_key: sport
      pos: noun
      classifier: môn
      definitions:
        vi: Các hoạt động vận động cơ thể, thường có luật và có thi đấu.
        zh: 锻炼身体的各种活动，通常有规则和比赛。
        en: Physical activities that usually have rules and contests.
      equivalents: {zh: [体育, 运动], en: [sport, sports]}
      examples:
        - vi: Cầm tờ báo là bố giở ngay trang thể thao.
          zh: 爸爸一拿起报纸就先翻到体育版。
          en: Dad turns straight to the sports page when he picks up the paper.
  relations:
    collocation: [chơi thể thao, giày thể thao]
    related: [thể dục, bóng đá]
- headword: bóng
  frequency_level: 2
  senses:
    - sense_key: ball
      pos: noun
      classifier: quả
      definitions:
        vi: Vật tròn dùng để đá, ném hoặc đánh khi chơi.
        zh: 游戏或运动中用来踢、投或打的圆形物。
        en: A round object that is kicked, thrown or hit in games.
      equivalents: {zh: [球], en: [ball]}
      examples:
        - vi: Chuyền bóng cho tớ, nhanh!
          zh: 把球传给我，快！
          en: Pass me the ball, quick!
    - sense_key: shadow
      pos: noun
      classifier: cái
      definitions:
        vi: Vùng tối tạo ra khi một vật chắn ánh sáng.
        zh: 物体挡住光线形成的暗处。
        en: The dark area made when something blocks the light.
      equivalents: {zh: [影子], en: [shadow, shade]}
      examples:
        - vi: Con cún cứ đuổi theo cái bóng của mình.
          zh: 小狗一直追着自己的影子跑。
          en: The puppy keeps chasing its own shadow.
    - sense_key: bulb
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận phát sáng của đèn điện.
        zh: 电灯上发光的部件。
        en: The part of an electric lamp that gives light.
      equivalents: {zh: [灯泡], en: [bulb]}
      examples:
        - vi: Đèn cầu thang lại cháy bóng rồi.
          zh: 楼梯间的灯泡又烧了。
          en: The bulb on the stairs has blown again.
    - sense_key: balloon
      pos: noun
      classifier: quả
      definitions:
        vi: Túi cao su mỏng thổi phồng lên để chơi hoặc trang trí.
        zh: 吹鼓后用来玩或作装饰的薄橡胶囊。
        en: A thin rubber bag that is blown up as a toy or decoration.
      equivalents: {zh: [气球], en: [balloon]}
      examples:
        - vi: Đừng thổi nữa, bóng nổ bây giờ!
          zh: 别再吹了，气球要爆了！
          en: Stop blowing or the balloon will pop!
    - sense_key: shiny
      pos: adjective
      definitions:
        vi: Nhẵn đến mức phản chiếu được ánh sáng.
        zh: 光滑得能反光。
        en: Smooth enough to reflect light.
      equivalents: {zh: [光亮], en: [shiny, glossy]}
      examples:
        - vi: Sàn gỗ lau xong bóng như gương.
          zh: 木地板擦完后亮得像镜子。
          en: After mopping, the wooden floor is as shiny as a mirror.
  relations:
    collocation: [bóng đá, bóng rổ, bóng mát]
    related: [ném, đá]
- headword: bóng đá
  frequency_level: 2
  senses:
    - sense_key: soccer
      pos: noun
      definitions:
        vi: Môn thể thao hai đội dùng chân đưa bóng vào khung thành của nhau.
        zh: 两队用脚把球踢进对方球门的运动。
        en: A sport in which two teams try to kick a ball into each other's goal.
      equivalents: {zh: [足球], en: [soccer, football]}
      examples:
        - vi: Hễ có bóng đá là các quán cà phê chật kín.
          zh: 一有足球赛，咖啡馆就坐得满满的。
          en: Whenever there's soccer on, the cafés are packed.
  relations:
    collocation: [trận bóng đá]
    related: [thể thao, đội]
- headword: bơi
  frequency_level: 2
  senses:
    - sense_key: swim
      pos: verb
      definitions:
        vi: Di chuyển trong nước bằng cử động của cơ thể.
        zh: 靠身体的动作在水里前进。
        en: To move through water by moving your body.
      equivalents: {zh: [游泳, 游], en: [swim]}
      examples:
        - vi: Đừng bơi ra ngoài dãy phao!
          zh: 别游到浮标外面去！
          en: Don't swim out past the buoys!
  relations:
    collocation: [bể bơi]
    related: [tắm, biển]
- headword: leo
  frequency_level: 3
  senses:
    - sense_key: climb
      pos: verb
      definitions:
        vi: Gắng sức đi lên cao bằng chân hoặc cả tay lẫn chân.
        zh: 用脚或手脚并用，费力地往高处去。
        en: To go up with effort, using the feet or both hands and feet.
      equivalents: {zh: [爬, 攀], en: [climb]}
      examples:
        - vi: Phải leo năm trăm bậc mới tới ngôi đền.
          zh: 要爬五百级台阶才能到那座庙。
          en: You have to climb five hundred steps to reach the temple.
    - sense_key: creep
      pos: verb
      definitions:
        vi: Bám vào vật khác mà mọc lên, nói về cây.
        zh: 植物附着在别的东西上向上生长。
        en: Of a plant, to grow upward by clinging to something.
      equivalents: {zh: [攀缘, 爬], en: [climb, creep]}
      examples:
        - vi: Hoa giấy leo kín cả cổng nhà.
          zh: 三角梅爬满了整个院门。
          en: Bougainvillea has climbed all over the gate.
  relations:
    collocation: [leo núi, leo cầu thang]
    related: [lên]
- headword: nhảy
  frequency_level: 2
  senses:
    - sense_key: jump
      pos: verb
      definitions:
        vi: Dùng sức chân bật người rời khỏi chỗ đang đứng.
        zh: 两腿用力，使身体离开原处。
        en: To push yourself off a surface with your legs.
      equivalents: {zh: [跳], en: [jump]}
      examples:
        - vi: Con mèo nhảy phắt lên nóc tủ.
          zh: 猫一下子跳到了柜子顶上。
          en: The cat jumped right onto the top of the cabinet.
    - sense_key: dance
      pos: verb
      definitions:
        vi: Cử động theo nhạc, thường theo các điệu hiện đại.
        zh: 随着音乐舞动，多指现代舞步。
        en: To move to music, usually in a modern or social style.
      equivalents: {zh: [跳舞], en: [dance]}
      examples:
        - vi: Em nhảy với anh bài này nhé?
          zh: 陪我跳这支舞好吗？
          en: Will you dance this one with me?
  relations:
    collocation: [nhảy dây]
    related: [múa, chạy]
- headword: múa
  frequency_level: 3
  senses:
    - sense_key: perform_dance
      pos: verb
      definitions:
        vi: Biểu diễn những động tác mềm mại, nhịp nhàng, thường theo lối truyền thống.
        zh: 表演柔美而有节奏的动作，多指传统舞蹈。
        en: To perform graceful, rhythmic movements, often in a traditional style.
      equivalents: {zh: [跳舞, 舞], en: [dance]}
      examples:
        - vi: Các cô gái Thái múa quanh đống lửa.
          zh: 泰族姑娘们围着篝火跳舞。
          en: The young ethnic Thai women danced around the bonfire.
  relations:
    collocation: [múa rối nước]
    related: [nhảy, hát]
- headword: hát
  frequency_level: 2
  senses:
    - sense_key: sing
      pos: verb
      definitions:
        vi: Dùng giọng thể hiện lời ca theo giai điệu.
        zh: 按照曲调发出歌声。
        en: To make music with your voice.
      equivalents: {zh: [唱, 唱歌], en: [sing]}
      examples:
        - vi: Ai thuộc lời thì hát cùng tôi nhé!
          zh: 会唱的请跟我一起唱！
          en: If you know the words, sing along with me!
  relations:
    collocation: [hát karaoke, bài hát]
    related: [ca sĩ, nhạc]
- headword: bài hát
  frequency_level: 2
  senses:
    - sense_key: song
      pos: noun
      definitions:
        vi: Bản nhạc ngắn có lời để hát.
        zh: 配有歌词、供人演唱的短曲。
        en: A short piece of music with words to be sung.
      equivalents: {zh: [歌, 歌曲], en: [song]}
      examples:
        - vi: Bài hát ấy cứ văng vẳng trong đầu tôi cả ngày.
          zh: 那首歌在我脑子里回响了一整天。
          en: That song has been stuck in my head all day.
  relations:
    collocation: [lời bài hát]
    related: [hát, nhạc]
- headword: nhạc
  frequency_level: 2
  senses:
    - sense_key: music
      pos: noun
      classifier: bản
      definitions:
        vi: Âm thanh được sắp xếp thành giai điệu và nhịp để thưởng thức.
        zh: 按旋律和节奏组织起来供人欣赏的声音。
        en: Sounds arranged in melody and rhythm for people to enjoy.
      equivalents: {zh: [音乐], en: [music]}
      examples:
        - vi: Nhạc vừa nổi lên, em bé đã lắc lư theo.
          zh: 音乐一响，宝宝就跟着摇摆起来。
          en: As soon as the music started, the baby began swaying along.
  relations:
    collocation: [nghe nhạc]
    related: [bài hát, đàn]
- headword: đàn
  frequency_level: 3
  senses:
    - sense_key: instrument
      pos: noun
      classifier: cây
      definitions:
        vi: Tên chung của các nhạc cụ có dây hoặc có phím.
        zh: 有弦或有键的乐器的统称。
        en: The general name for musical instruments with strings or keys.
      equivalents: {zh: [琴], en: [musical instrument]}
      examples:
        - vi: Cây đàn này chỉ có một dây mà nghe da diết lắm.
          zh: 这把琴只有一根弦，声音却十分动人。
          en: This instrument has only one string, yet it sounds so moving.
    - sense_key: play_instrument
      pos: verb
      definitions:
        vi: Gảy dây hoặc bấm phím để tạo ra tiếng nhạc.
        zh: 拨弦或按键奏出音乐。
        en: To make music by plucking strings or pressing keys.
      equivalents: {zh: [弹, 弹琴], en: [play]}
      examples:
        - vi: Anh đàn, em hát, được không?
          zh: 我弹琴，你唱歌，好不好？
          en: I'll play and you sing, all right?
    - sense_key: flock
      pos: classifier
      definitions:
        vi: Từ chỉ nhiều con vật cùng loài đi hoặc sống chung.
        zh: 用于聚在一起的同类动物。
        en: Counts groups of animals of one kind.
      equivalents: {zh: [群], en: [flock, herd, swarm]}
      examples:
        - vi: Rơi có tí đường mà cả đàn kiến kéo đến.
          zh: 才掉了一点儿糖，就引来了一群蚂蚁。
          en: I spilled just a little sugar and a whole swarm of ants showed up.
  relations:
    collocation: [chơi đàn]
    related: [nhạc]
- headword: phim
  frequency_level: 2
  senses:
    - sense_key: movie
      pos: noun
      classifier: bộ
      definitions:
        vi: Tác phẩm kể chuyện bằng hình ảnh chuyển động, chiếu ở rạp hoặc trên ti vi.
        zh: 用活动影像讲故事、在影院或电视上播放的作品。
        en: A story told in moving pictures, shown in theaters or on television.
      equivalents: {zh: [电影, 电视剧], en: [movie, film]}
      examples:
        - vi: Đừng kể đoạn cuối phim, tớ chưa xem đâu!
          zh: 别说电影的结局，我还没看呢！
          en: Don't tell me how the movie ends; I haven't seen it!
    - sense_key: photographic_film
      pos: noun
      classifier: cuộn
      definitions:
        vi: Dải hoặc tấm nhựa mỏng ghi lại hình khi chụp.
        zh: 拍摄时用来记录影像的薄片。
        en: A thin strip or sheet that records an image when exposed.
      equivalents: {zh: [胶卷, 胶片], en: [film]}
      examples:
        - vi: Trong máy ảnh của ông vẫn còn một cuộn phim.
          zh: 爷爷的相机里还有一卷胶卷。
          en: There's still a roll of film in Grandpa's camera.
  relations:
    collocation: [xem phim, phim hoạt hình, rạp chiếu phim]
    related: [rạp, ti vi]
- headword: rạp
  frequency_level: 3
  senses:
    - sense_key: theater
      pos: noun
      definitions:
        vi: Tòa nhà có nhiều ghế để xem phim, kịch hoặc xiếc.
        zh: 设有很多座位、供人看电影、戏剧或杂技的建筑。
        en: A building with rows of seats for watching films, plays or circus acts.
      equivalents: {zh: [电影院, 剧场], en: [theater, cinema]}
      examples:
        - vi: Phim hành động phải ra rạp xem mới đã.
          zh: 动作片要去电影院看才过瘾。
          en: Action movies are best seen in a theater.
    - sense_key: event_tent
      pos: noun
      classifier: cái
      definitions:
        vi: Nhà dựng tạm bằng khung và bạt để làm lễ, làm tiệc.
        zh: 为办仪式或宴席临时搭的棚子。
        en: A temporary shelter of poles and canvas for a ceremony or feast.
      equivalents: {zh: [棚子], en: [tent, marquee]}
      examples:
        - vi: Nhà bên đang dựng rạp cưới ngay ngoài ngõ.
          zh: 隔壁正在巷子里搭喜棚。
          en: The neighbors are putting up a wedding tent right in the lane.
  relations:
    collocation: [rạp chiếu phim]
    related: [phim, vé]
- headword: chương trình
  frequency_level: 2
  senses:
    - sense_key: show
      pos: noun
      definitions:
        vi: Nội dung được phát trên ti vi, đài hoặc diễn trên sân khấu.
        zh: 电视、广播播出的或舞台上表演的内容。
        en: Something broadcast on television or radio, or performed on stage.
      equivalents: {zh: [节目], en: [program, show]}
      examples:
        - vi: Chương trình sẽ tiếp tục sau ít phút quảng cáo.
          zh: 广告之后节目将继续播出。
          en: The show will continue after a short commercial break.
    - sense_key: schedule
      pos: noun
      definitions:
        vi: Các hoạt động hoặc nội dung học được sắp xếp sẵn theo trình tự.
        zh: 事先按顺序安排好的活动或学习内容。
        en: A planned sequence of activities or course material.
      equivalents: {zh: [日程, 课程], en: [program, schedule, curriculum]}
      examples:
        - vi: Theo chương trình, chiều nay cả đoàn được tự do.
          zh: 按照日程，今天下午全团自由活动。
          en: According to the schedule, the group has this afternoon free.
    - sense_key: software
      pos: noun
      definitions:
        vi: Tập hợp các lệnh để máy tính làm một việc.
        zh: 让电脑完成某项任务的一组指令。
        en: A set of instructions that makes a computer do a task.
      equivalents: {zh: [程序], en: [program]}
      examples:
        - vi: Anh thử tắt bớt vài chương trình xem máy có nhanh hơn không.
          zh: 你关掉几个程序，看看电脑会不会快一些。
          en: Try closing a few programs and see if the computer speeds up.
  relations:
    collocation: [chương trình truyền hình]
    related: [ti vi, kế hoạch]
- headword: trò chơi
  frequency_level: 2
  senses:
    - sense_key: game
      pos: noun
      definitions:
        vi: Hoạt động để giải trí, thường có luật và có thắng thua.
        zh: 用来娱乐的活动，通常有规则和输赢。
        en: An activity done for fun, usually with rules and a winner.
      equivalents: {zh: [游戏], en: [game]}
      examples:
        - vi: Trò chơi này chỉ cần vài viên sỏi và một mẩu phấn.
          zh: 这个游戏只需要几颗石子和一截粉笔。
          en: All this game needs is some pebbles and a bit of chalk.
  relations:
    collocation: [trò chơi điện tử]
    related: [chơi, đồ chơi]
- headword: trận
  frequency_level: 2
  senses:
    - sense_key: match
      pos: noun
      definitions:
        vi: Một cuộc đấu giữa hai bên trong thể thao hoặc chiến tranh.
        zh: 体育或战争中双方的一次较量。
        en: One contest between two sides in sport or war.
      equivalents: {zh: [比赛, 场, 战役], en: [match, game, battle]}
      examples:
        - vi: Trận chung kết phải đá thêm hiệp phụ.
          zh: 决赛踢进了加时赛。
          en: The final match went to extra time.
    - sense_key: bout
      pos: classifier
      definitions:
        vi: Từ chỉ một đợt xảy ra mạnh của mưa, bão, bệnh hay cảm xúc.
        zh: 用于一次较猛烈的风雨、疾病或情绪发作。
        en: Counts intense spells of weather, illness or emotion.
      equivalents: {zh: [场, 阵], en: [bout, spell]}
      examples:
        - vi: Sau trận ốm, chị sụt mất bốn cân.
          zh: 病了一场，她瘦了四公斤。
          en: She lost four kilos after a bout of illness.
  relations:
    collocation: [trận bóng đá]
    related: [đội, thắng, thua]
- headword: đội
  frequency_level: 2
  senses:
    - sense_key: team
      pos: noun
      definitions:
        vi: Nhóm người được tổ chức để cùng thi đấu hoặc làm một nhiệm vụ.
        zh: 组织起来一起比赛或执行任务的一群人。
        en: A group organized to compete or carry out a task together.
      equivalents: {zh: [队, 团队], en: [team]}
      examples:
        - vi: Tối nay anh cổ vũ cho đội nào?
          zh: 今晚你给哪个队加油？
          en: Which team are you rooting for tonight?
    - sense_key: wear_on_head
      pos: verb
      definitions:
        vi: Mang mũ, nón hoặc một vật trên đầu.
        zh: 把帽子或别的东西放在头上。
        en: To have a hat or other object on your head.
      equivalents: {zh: [戴, 顶], en: [wear, put on]}
      examples:
        - vi: Nắng gắt lắm, con đội mũ vào.
          zh: 太阳很毒，把帽子戴上。
          en: The sun is fierce, so put your hat on.
  relations:
    collocation: [đội tuyển]
    related: [trận, mũ]
- headword: thắng
  frequency_level: 2
  senses:
    - sense_key: win
      pos: verb
      definitions:
        vi: Giành phần hơn trong một cuộc thi hay cuộc đấu.
        zh: 在比赛或争斗中胜过对方。
        en: To come out ahead in a contest or fight.
      equivalents: {zh: [赢, 胜], en: [win, beat]}
      examples:
        - vi: Chỉ cần thắng trận này là chúng ta vô địch.
          zh: 只要赢了这一场，我们就是冠军。
          en: If we just win this match, we're the champions.
    - sense_key: brake
      pos: verb
      definitions:
        vi: (Miền Nam) Hãm cho xe chạy chậm hoặc dừng lại.
        zh: （南方）使车减速或停下。
        en: (Southern) To make a vehicle slow down or stop.
      equivalents: {zh: [刹车], en: [brake]}
      examples:
        - vi: Con chó chạy ra, may mà tôi thắng kịp.
          zh: 狗突然跑出来，幸好我及时刹住了车。
          en: A dog ran out, but luckily I braked in time.
  relations:
    collocation: [thắng thua]
    antonym: [thua]
- headword: thua
  frequency_level: 2
  senses:
    - sense_key: lose
      pos: verb
      definitions:
        vi: Để đối thủ giành phần hơn trong một cuộc thi hay cuộc đấu.
        zh: 在比赛或争斗中被对方胜过。
        en: To be beaten in a contest or fight.
      equivalents: {zh: [输], en: [lose]}
      examples:
        - vi: Ông giả vờ thua để cháu vui.
          zh: 爷爷故意输，好让孙子高兴。
          en: Grandpa pretended to lose to make the boy happy.
    - sense_key: be_inferior
      pos: verb
      definitions:
        vi: Không bằng người hay vật khác về một mặt nào đó.
        zh: 在某方面比不上别的人或物。
        en: To fall short of another in some respect.
      equivalents: {zh: [不如, 逊色], en: [be inferior to]}
      examples:
        - vi: Chị nấu ngon chẳng thua gì nhà hàng.
          zh: 你做的菜一点儿也不比饭店逊色。
          en: Your cooking is every bit as good as a restaurant's.
  relations:
    collocation: [thắng thua, chịu thua]
    antonym: [thắng]
- headword: vẽ
  frequency_level: 2
  senses:
    - sense_key: draw
      pos: verb
      definitions:
        vi: Tạo ra hình bằng đường nét và màu sắc.
        zh: 用线条和颜色作出图形。
        en: To make a picture with lines and colors.
      equivalents: {zh: [画], en: [draw, paint]}
      examples:
        - vi: Con vẽ con voi mà bố lại tưởng là cái ấm.
          zh: 我画的是大象，爸爸却以为是茶壶。
          en: I drew an elephant, but Dad thought it was a teapot.
  relations:
    collocation: [vẽ tranh]
    related: [tranh, bút chì]
- headword: tranh
  frequency_level: 2
  senses:
    - sense_key: picture
      pos: noun
      classifier: bức
      definitions:
        vi: Tác phẩm thể hiện người, cảnh hay vật bằng nét vẽ và màu.
        zh: 用线条和色彩表现人、景或物的作品。
        en: A work that shows people, scenes or things in line and color.
      equivalents: {zh: [画, 图画], en: [painting, picture]}
      examples:
        - vi: Bức tranh này được ghép từ vỏ trứng.
          zh: 这幅画是用蛋壳拼成的。
          en: This picture is pieced together from eggshell.
    - sense_key: contend
      pos: verb
      definitions:
        vi: Cố giành lấy thứ mà người khác cũng muốn.
        zh: 力求得到别人也想要的东西。
        en: To try to get something that others also want.
      equivalents: {zh: [争, 抢], en: [compete for, fight over]}
      examples:
        - vi: Ăn xong, hai ông cứ tranh nhau trả tiền.
          zh: 吃完饭，两个人争着付钱。
          en: After the meal the two men fought over who would pay.
  relations:
    collocation: [vẽ tranh, truyện tranh]
    related: [ảnh, bức]
- headword: chụp
  frequency_level: 2
  senses:
    - sense_key: photograph
      pos: verb
      definitions:
        vi: Dùng máy ghi lại hình ảnh.
        zh: 用机器把影像记录下来。
        en: To record an image with a camera or other device.
      equivalents: {zh: [拍, 照], en: [photograph, take a picture]}
      examples:
        - vi: Khoan ăn, để tớ chụp cái đã!
          zh: 先别吃，让我拍一张！
          en: Don't eat yet; let me take a picture first!
    - sense_key: catch
      pos: verb
      definitions:
        vi: (Miền Nam) Đưa tay bắt nhanh một vật đang bay hoặc rơi.
        zh: （南方）迅速伸手抓住飞来或落下的东西。
        en: (Southern) To grab something quickly as it flies or falls.
      equivalents: {zh: [接住], en: [catch]}
      examples:
        - vi: Ba thảy chìa khóa xuống, con chụp nha!
          zh: 爸爸把钥匙扔下去，你接住啊！
          en: I'm tossing the keys down, so catch them!
  relations:
    collocation: [chụp ảnh]
    related: [ảnh, máy ảnh, quay]
- headword: truyện
  frequency_level: 2
  senses:
    - sense_key: written_story
      pos: noun
      classifier: cuốn
      definitions:
        vi: Tác phẩm văn học kể về các nhân vật và sự việc.
        zh: 叙述人物和事件的文学作品。
        en: A literary work that tells of characters and events.
      equivalents: {zh: [故事, 小说], en: [story, tale]}
      examples:
        - vi: Đọc truyện ma xong, nó không dám tắt đèn.
          zh: 看完鬼故事，他不敢关灯了。
          en: After reading a ghost story, he didn't dare turn off the light.
  relations:
    collocation: [truyện tranh, truyện cổ tích]
    related: [chuyện, sách]
- headword: chuyện
  frequency_level: 1
  senses:
    - sense_key: matter
      pos: noun
      definitions:
        vi: Một việc xảy ra hoặc đang được nói đến.
        zh: 发生的或正在谈论的一件事。
        en: Something that happens or is being discussed.
      equivalents: {zh: [事, 事情], en: [matter, thing]}
      examples:
        - vi: Ngoài kia có chuyện gì mà ồn thế?
          zh: 外面出什么事了，这么吵？
          en: What's the matter out there? It's so noisy.
        - vi: Chuyện nhỏ thôi, cứ để tôi lo.
          zh: 小事一桩，交给我吧。
          en: It's a small thing; leave it to me.
    - sense_key: spoken_story
      pos: noun
      classifier: câu
      definitions:
        vi: Những sự việc được kể lại bằng lời.
        zh: 用话讲出来的一连串事情。
        en: A series of events told aloud.
      equivalents: {zh: [故事], en: [story]}
      examples:
        - vi: Chuyện ông đi bộ đội, tôi nghe mãi không chán.
          zh: 爷爷当兵的故事，我百听不厌。
          en: I never tire of the story of Grandpa's time in the army.
  relations:
    collocation: [kể chuyện, câu chuyện, nói chuyện]
    synonym: [việc]
    related: [truyện]
- headword: kể
  frequency_level: 2
  senses:
    - sense_key: recount
      pos: verb
      definitions:
        vi: Nói lại một sự việc có đầu có cuối cho người khác nghe.
        zh: 把事情的经过说给别人听。
        en: To give someone an account of what happened.
      equivalents: {zh: [讲, 讲述], en: [tell, recount]}
      examples:
        - vi: Rồi sao nữa, kể tiếp đi!
          zh: 然后呢？接着讲啊！
          en: And then what? Tell me the rest!
    - sense_key: enumerate
      pos: verb
      definitions:
        vi: Nêu lần lượt từng thứ một.
        zh: 一个一个地说出来。
        en: To mention things one after another.
      equivalents: {zh: [列举], en: [list, name]}
      examples:
        - vi: Em hãy kể tên năm loại quả.
          zh: 请你列举五种水果。
          en: Name five kinds of fruit.
    - sense_key: count_in
      pos: verb
      definitions:
        vi: Tính vào cùng những thứ khác, thường dùng trong “kể cả”, “không kể”.
        zh: 跟别的一起算进去，常用于“kể cả”“không kể”。
        en: To take into a total, usually in “kể cả” or “không kể”.
      equivalents: {zh: [算上, 包括], en: [count, include]}
      examples:
        - vi: Kể cả tài xế thì đoàn mình có chín người.
          zh: 算上司机，我们一共九个人。
          en: Counting the driver, there are nine of us.
  relations:
    collocation: [kể chuyện]
    related: [nói]
- headword: sở thích
  frequency_level: 2
  senses:
    - sense_key: hobby
      pos: noun
      definitions:
        vi: Việc hay thứ mà một người đặc biệt ưa thích.
        zh: 一个人特别喜欢的活动或事物。
        en: An activity or thing that a person especially likes.
      equivalents: {zh: [爱好, 兴趣], en: [hobby, interest]}
      examples:
        - vi: Làm bánh vốn chỉ là sở thích, nay đã thành nghề của chị.
          zh: 烘焙从爱好变成了她的职业。
          en: Baking has gone from being her hobby to her profession.
  relations:
    collocation: [sở thích chung]
    related: [thích, thời gian rảnh]
- headword: thú vị
  frequency_level: 2
  senses:
    - sense_key: interesting
      pos: adjective
      definitions:
        vi: Làm người ta thấy thích và muốn biết thêm.
        zh: 让人喜欢，想了解更多。
        en: Giving pleasure and making you want to know more.
      equivalents: {zh: [有趣, 有意思], en: [interesting]}
      examples:
        - vi: Nguồn gốc của cái tên này khá thú vị.
          zh: 这个名字的来历挺有趣。
          en: The origin of this name is quite interesting.
  relations:
    collocation: [trải nghiệm thú vị]
    synonym: [hay]
    antonym: [chán]
- headword: chán
  frequency_level: 2
  senses:
    - sense_key: boring
      pos: adjective
      definitions:
        vi: Không có gì hay, không gây được hứng thú.
        zh: 没意思，引不起兴趣。
        en: Offering nothing of interest.
      equivalents: {zh: [无聊, 没意思], en: [boring, dull]}
      examples:
        - vi: Vở diễn chán đến nỗi nhiều người bỏ về.
          zh: 演出太无聊，很多人都提前走了。
          en: The show was so boring that many people walked out.
    - sense_key: fed_up
      pos: verb
      definitions:
        vi: Không còn thích nữa vì đã gặp hoặc đã có quá nhiều.
        zh: 因为接触得太多而不再喜欢。
        en: To have had so much of something that you no longer like it.
      equivalents: {zh: [厌倦, 腻], en: [be tired of, be bored]}
      examples:
        - vi: Đồ chơi mới mua hai hôm nó đã chán.
          zh: 新玩具才买了两天，他就玩腻了。
          en: He was tired of the new toy after just two days.
  relations:
    collocation: [chán ngấy]
    antonym: [thú vị]
    related: [buồn]
- headword: nói chuyện
  frequency_level: 2
  senses:
    - sense_key: converse
      pos: verb
      definitions:
        vi: Nói qua nói lại với người khác.
        zh: 跟别人你一句我一句地说。
        en: To exchange words with someone.
      equivalents: {zh: [说话, 聊天, 谈话], en: [talk, chat]}
      examples:
        - vi: Mải nói chuyện, hai chị để cháy cả nồi cá.
          zh: 她们俩光顾着聊天，把一锅鱼烧煳了。
          en: The two were so busy talking that they burned the fish.
  relations:
    collocation: [nói chuyện riêng]
    related: [nói, kể]
- headword: hoạt động
  frequency_level: 2
  senses:
    - sense_key: activity
      pos: noun
      definitions:
        vi: Việc được làm hoặc được tổ chức nhằm một mục đích.
        zh: 为某种目的而进行或组织的事。
        en: Something done or organized for a purpose.
      equivalents: {zh: [活动], en: [activity]}
      examples:
        - vi: Khu nghỉ dưỡng có hoạt động gì cho trẻ nhỏ không?
          zh: 度假村有适合小孩的活动吗？
          en: Does the resort have any activities for young children?
    - sense_key: operate
      pos: verb
      definitions:
        vi: Đang làm công việc của mình, nói về máy móc hay tổ chức.
        zh: 机器或机构处在工作状态。
        en: Of a machine or organization, to be doing its job.
      equivalents: {zh: [运行, 运作], en: [operate, work]}
      examples:
        - vi: Cáp treo không hoạt động khi có gió lớn.
          zh: 刮大风时缆车不运行。
          en: The cable car doesn't operate in high winds.
  relations:
    collocation: [hoạt động ngoại khóa]
    related: [tham gia, tổ chức]
- headword: tiệc
  frequency_level: 2
  senses:
    - sense_key: party
      pos: noun
      classifier: bữa
      definitions:
        vi: Buổi ăn uống đông người nhân một dịp đặc biệt.
        zh: 为特别的日子举行的多人聚餐。
        en: A gathering with food and drink for a special occasion.
      equivalents: {zh: [宴会, 聚会], en: [party, banquet]}
      examples:
        - vi: Cả phòng làm một bữa tiệc nhỏ chia tay chị Hạnh.
          zh: 全部门办了个小聚会欢送杏姐。
          en: The department threw a small farewell party for Hanh.
  relations:
    collocation: [tiệc sinh nhật]
    related: [mời, đám cưới]
- headword: lễ hội
  frequency_level: 3
  senses:
    - sense_key: festival
      pos: noun
      definitions:
        vi: Dịp đông người cùng làm lễ và vui chơi, thường tổ chức hằng năm.
        zh: 众人一起举行仪式和游乐的活动，多为每年一次。
        en: A public occasion of ceremony and entertainment, usually held yearly.
      equivalents: {zh: [节庆, 庙会], en: [festival]}
      examples:
        - vi: Lễ hội chùa Hương kéo dài đến tháng Ba âm lịch.
          zh: 香寺庙会一直持续到农历三月。
          en: The Perfume Pagoda festival runs until the third lunar month.
  relations:
    collocation: [lễ hội truyền thống]
    related: [Tết, ngày lễ]
- headword: kỳ nghỉ
  frequency_level: 2
  senses:
    - sense_key: vacation
      pos: noun
      definitions:
        vi: Quãng nhiều ngày liền không phải đi làm hay đi học.
        zh: 连续多天不用上班或上学的时期。
        en: A run of days without work or school.
      equivalents: {zh: [假期], en: [vacation, holiday]}
      examples:
        - vi: Ước gì kỳ nghỉ dài thêm một tuần!
          zh: 要是假期再长一个星期就好了！
          en: I wish the vacation were a week longer!
  relations:
    collocation: [kỳ nghỉ hè]
    related: [ngày nghỉ, du lịch]
- headword: nghỉ ngơi
  frequency_level: 2
  senses:
    - sense_key: rest
      pos: verb
      definitions:
        vi: Thôi làm việc một thời gian để lấy lại sức và thư giãn.
        zh: 停下工作一段时间，恢复体力、放松心情。
        en: To stop working for a time to recover and unwind.
      equivalents: {zh: [休息], en: [rest, relax]}
      examples:
        - vi: Mẹ vất vả cả đời rồi, giờ nghỉ ngơi đi ạ.
          zh: 妈，您辛苦了一辈子，现在该好好休息了。
          en: You've worked hard all your life, Mom; now it's time to rest.
  relations:
    collocation: [nghỉ ngơi đầy đủ]
    synonym: [nghỉ]
    antonym: [làm việc]
- headword: đi dạo
  frequency_level: 2
  senses:
    - sense_key: stroll
      pos: verb
      definitions:
        vi: Đi thong thả để thư giãn hoặc ngắm cảnh.
        zh: 悠闲地走动，放松或看风景。
        en: To walk at an easy pace to relax or look around.
      equivalents: {zh: [散步], en: [take a walk, stroll]}
      examples:
        - vi: No quá, mình đi dạo một vòng cho tiêu cơm.
          zh: 吃得太饱了，咱们散散步消消食吧。
          en: I'm so full; let's take a stroll and walk off dinner.
  relations:
    collocation: [đi dạo phố]
    related: [đi bộ, công viên]
- headword: ca sĩ
  frequency_level: 3
  senses:
    - sense_key: singer
      pos: noun
      definitions:
        vi: Người làm nghề biểu diễn ca hát.
        zh: 以演唱为职业的人。
        en: Someone who sings for a living.
      equivalents: {zh: [歌手], en: [singer]}
      examples:
        - vi: Người hâm mộ vây quanh ca sĩ để xin chữ ký.
          zh: 歌迷们围着歌手要签名。
          en: Fans crowded around the singer for autographs.
  relations:
    collocation: [ca sĩ nổi tiếng]
    related: [hát, bài hát]
- headword: nghệ thuật
  frequency_level: 3
  senses:
    - sense_key: art
      pos: noun
      definitions:
        vi: Việc sáng tạo cái đẹp qua tranh, nhạc, múa, văn thơ và các hình thức khác.
        zh: 通过绘画、音乐、舞蹈、文学等创造美的活动。
        en: The creation of beauty through painting, music, dance, writing and the like.
      equivalents: {zh: [艺术], en: [art]}
      examples:
        - vi: Tôi không rành nghệ thuật, chỉ thấy bức tượng này đẹp.
          zh: 我不懂艺术，只是觉得这座雕像很美。
          en: I don't know much about art; I just find this statue beautiful.
    - sense_key: refined_skill
      pos: noun
      definitions:
        vi: Cách làm một việc đòi hỏi sự khéo léo, tinh tế.
        zh: 需要高明技巧的做事方法。
        en: A way of doing something that calls for fine skill.
      equivalents: {zh: [艺术, 技巧], en: [art]}
      examples:
        - vi: Từ chối mà không mất lòng là cả một nghệ thuật.
          zh: 拒绝别人又不得罪人是一门艺术。
          en: Saying no without giving offense is an art in itself.
  relations:
    collocation: [tác phẩm nghệ thuật]
    related: [văn hóa, tranh]
- headword: nổi tiếng
  frequency_level: 2
  senses:
    - sense_key: famous
      pos: adjective
      definitions:
        vi: Được rất nhiều người biết đến.
        zh: 被很多人知道。
        en: Known to a great many people.
      equivalents: {zh: [有名, 著名], en: [famous, well-known]}
      examples:
        - vi: Phú Quốc nổi tiếng với nước mắm và hồ tiêu.
          zh: 富国岛以鱼露和胡椒闻名。
          en: Phu Quoc is famous for its fish sauce and pepper.
  relations:
    collocation: [ca sĩ nổi tiếng]
    related: [ngôi sao]
- headword: chúc
  frequency_level: 2
  senses:
    - sense_key: wish_well
      pos: verb
      definitions:
        vi: Nói lời mong điều tốt lành đến với người khác.
        zh: 对别人表达美好的愿望。
        en: To tell someone that you hope good things come to them.
      equivalents: {zh: [祝], en: [wish]}
      examples:
        - vi: Cháu chúc ông bà mạnh khỏe, sống lâu ạ.
          zh: 祝爷爷奶奶健康长寿。
          en: I wish you both good health and long life.
  relations:
    collocation: [chúc ngủ ngon, chúc may mắn, chúc Tết]
    related: [chúc mừng, mong]
- headword: chúc mừng
  frequency_level: 2
  senses:
    - sense_key: congratulate
      pos: verb
      definitions:
        vi: Tỏ lời chia vui khi ai có chuyện tốt hoặc vào một dịp vui.
        zh: 在别人有喜事或逢喜庆日子时表示高兴和祝愿。
        en: To express joy at someone's good news or on a happy occasion.
      equivalents: {zh: [祝贺, 恭喜], en: [congratulate, congratulations]}
      examples:
        - vi: Chúc mừng em đã giành được học bổng!
          zh: 恭喜你拿到了奖学金！
          en: Congratulations on winning the scholarship!
  relations:
    collocation: [chúc mừng năm mới, chúc mừng sinh nhật]
    related: [chúc]
- headword: làm ơn
  frequency_level: 2
  senses:
    - sense_key: please
      pos: interjection
      definitions:
        vi: Lời đặt trước một đề nghị để nhờ một cách lịch sự hoặc khẩn khoản.
        zh: 用在请求前，表示客气或恳切。
        en: Goes before a request to make it polite or earnest.
      equivalents: {zh: [请, 劳驾], en: [please]}
      examples:
        - vi: Làm ơn cho tôi đi nhờ một chút.
          zh: 劳驾，让我过一下。
          en: Please let me through.
    - sense_key: do_favor
      pos: verb
      definitions:
        vi: Làm điều tốt để giúp người khác.
        zh: 做好事帮助别人。
        en: To do someone a kindness.
      equivalents: {zh: [施恩, 做好事], en: [do a favor]}
      examples:
        - vi: Bà dạy tôi đã làm ơn thì đừng mong được trả.
          zh: 奶奶教我，做了好事就别指望回报。
          en: Grandma taught me never to expect anything back when I do a favor.
  relations:
    related: [xin, nhờ, cảm ơn]
- headword: không sao
  frequency_level: 2
  senses:
    - sense_key: never_mind
      pos: interjection
      definitions:
        vi: Lời đáp khi được xin lỗi, hoặc để nói việc đó không đáng lo.
        zh: 回应道歉，或表示事情不值得担心。
        en: Answers an apology, or says that something is not worth worrying about.
      equivalents: {zh: [没关系], en: [it's okay, no problem]}
      examples:
        - vi: Không sao, cái cốc ấy cũng mẻ sẵn rồi.
          zh: 没关系，那个杯子本来就有缺口了。
          en: It's okay; that glass was already chipped.
    - sense_key: unharmed
      pos: adjective
      definitions:
        vi: Không bị thương hay hư hại gì.
        zh: 没有受伤或损坏。
        en: Not hurt or damaged.
      equivalents: {zh: [没事], en: [all right, fine]}
      examples:
        - vi: Xe hỏng nặng nhưng người thì không sao.
          zh: 车撞得很厉害，不过人没事。
          en: The car is badly damaged, but everyone is all right.
  relations:
    related: [xin lỗi, không có gì, ổn]
- headword: phiền
  frequency_level: 2
  senses:
    - sense_key: trouble_someone
      pos: verb
      definitions:
        vi: Làm người khác mất công, thường nói khi nhờ một cách lịch sự.
        zh: 让别人费事，常用于客气地请人帮忙。
        en: To put someone to some effort, often said when asking a favor politely.
      equivalents: {zh: [麻烦], en: [trouble, bother]}
      examples:
        - vi: Phiền chị ký lại vào đây một lần nữa.
          zh: 麻烦您在这儿再签一次。
          en: May I trouble you to sign here once more?
    - sense_key: bothersome
      pos: adjective
      definitions:
        vi: Gây rắc rối hoặc làm người ta khó chịu.
        zh: 带来不便或让人不舒服。
        en: Causing inconvenience or irritation.
      equivalents: {zh: [烦, 麻烦], en: [annoying, troublesome]}
      examples:
        - vi: Mấy cuộc gọi quảng cáo này phiền thật.
          zh: 这些推销电话真烦人。
          en: These sales calls are really annoying.
    - sense_key: mind
      pos: verb
      definitions:
        vi: Thấy khó chịu hoặc bất tiện vì việc người khác làm.
        zh: 因为别人做的事而觉得不快或不便。
        en: To feel bothered or inconvenienced by what someone does.
      equivalents: {zh: [介意], en: [mind]}
      examples:
        - vi: Nếu bác không phiền, cháu mở cửa sổ một lát nhé.
          zh: 您不介意的话，我把窗户开一会儿。
          en: If you don't mind, I'll open the window for a bit.
  relations:
    collocation: [làm phiền]
    related: [nhờ, khó chịu]
- headword: ôi
  frequency_level: 2
  senses:
    - sense_key: exclamation
      pos: interjection
      definitions:
        vi: Tiếng thốt ra khi ngạc nhiên, xúc động hoặc than thở.
        zh: 惊讶、感动或叹息时发出的声音。
        en: A cry of surprise, emotion or dismay.
      equivalents: {zh: [哎呀, 啊], en: [oh]}
      examples:
        - vi: Ôi, cháu đã lớn thế này rồi cơ à!
          zh: 哎呀，你都长这么大了！
          en: Oh, look how much you've grown!
    - sense_key: spoiled
      pos: adjective
      definitions:
        vi: Không còn tươi và bắt đầu có mùi, nói về thịt, cá, dầu mỡ.
        zh: 肉、鱼或油脂不新鲜，开始有异味。
        en: Of meat, fish or fat, no longer fresh and starting to smell.
      equivalents: {zh: [变质, 不新鲜], en: [spoiled, rancid]}
      examples:
        - vi: Thịt để ngoài từ sáng, ôi mất rồi.
          zh: 肉从早上就放在外面，已经变质了。
          en: The meat has been out since morning and has spoiled.
  relations:
    related: [trời ơi, ơi]
- headword: may mắn
  frequency_level: 2
  senses:
    - sense_key: lucky
      pos: adjective
      definitions:
        vi: Tình cờ gặp được điều tốt.
        zh: 碰巧遇到好事。
        en: Having something good happen by chance.
      equivalents: {zh: [幸运], en: [lucky, fortunate]}
      examples:
        - vi: Chúng tôi may mắn mua được hai vé cuối cùng.
          zh: 我们幸运地买到了最后两张票。
          en: We were lucky to get the last two tickets.
    - sense_key: luck
      pos: noun
      definitions:
        vi: Điều tốt đến một cách tình cờ.
        zh: 偶然到来的好事。
        en: Good things that come by chance.
      equivalents: {zh: [运气, 好运], en: [luck]}
      examples:
        - vi: Chị ấy thành công không phải nhờ may mắn.
          zh: 她的成功不是靠运气。
          en: Her success isn't due to luck.
  relations:
    collocation: [chúc may mắn]
    related: [cơ hội, hạnh phúc]
- headword: tổ chức
  frequency_level: 2
  senses:
    - sense_key: organize
      pos: verb
      definitions:
        vi: Chuẩn bị và tiến hành một sự kiện.
        zh: 筹备并进行某项活动。
        en: To prepare and run an event.
      equivalents: {zh: [组织, 举办], en: [organize, hold]}
      examples:
        - vi: Nếu mưa, buổi hòa nhạc sẽ được tổ chức trong nhà.
          zh: 如果下雨，音乐会将在室内举办。
          en: If it rains, the concert will be held indoors.
    - sense_key: organization
      pos: noun
      definitions:
        vi: Tập thể được lập ra để cùng theo đuổi một mục đích.
        zh: 为共同目的而建立的团体。
        en: A body of people formed to pursue a shared purpose.
      equivalents: {zh: [组织, 机构], en: [organization]}
      examples:
        - vi: Anh ấy làm cho một tổ chức cứu hộ gấu.
          zh: 他在一个救助熊的组织工作。
          en: He works for a bear rescue organization.
  relations:
    collocation: [ban tổ chức]
    related: [chuẩn bị, hoạt động]
- headword: mua sắm
  frequency_level: 2
  senses:
    - sense_key: shop
      pos: verb
      definitions:
        vi: Đi xem và mua quần áo, đồ dùng, nói chung.
        zh: 泛指挑选、购买衣物和用品。
        en: To look at and buy clothes and other goods.
      equivalents: {zh: [购物], en: [shop, go shopping]}
      examples:
        - vi: Từ ngày có con, tôi ít mua sắm cho mình.
          zh: 自从有了孩子，我很少给自己买东西。
          en: Since having a child, I rarely shop for myself.
  relations:
    collocation: [mua sắm trực tuyến]
    related: [mua, cửa hàng]
- headword: cắm trại
  frequency_level: 3
  senses:
    - sense_key: camp
      pos: verb
      definitions:
        vi: Dựng lều ở ngoài trời để vui chơi và nghỉ lại.
        zh: 在户外搭帐篷游玩、过夜。
        en: To put up a tent outdoors and stay there for fun.
      equivalents: {zh: [露营], en: [camp, go camping]}
      examples:
        - vi: Đi cắm trại mà quên thuốc chống muỗi thì khổ lắm.
          zh: 去露营忘了带驱蚊液可就惨了。
          en: Going camping without mosquito repellent is miserable.
  relations:
    collocation: [khu cắm trại]
    related: [ngoài trời, rừng]
- headword: tuyệt vời
  frequency_level: 2
  senses:
    - sense_key: wonderful
      pos: adjective
      definitions:
        vi: Hay, đẹp hoặc tốt đến mức khó có gì hơn.
        zh: 好得或美得难以超越。
        en: So good or beautiful that it could hardly be better.
      equivalents: {zh: [棒极了, 极好], en: [wonderful, great]}
      examples:
        - vi: Quán nhỏ thôi nhưng đồ ăn thì tuyệt vời.
          zh: 店面不大，菜却棒极了。
          en: It's only a small place, but the food is wonderful.
  relations:
    collocation: [ý tưởng tuyệt vời]
    antonym: [tệ]
    related: [tốt]
- headword: đi chơi
  frequency_level: 3
  senses:
    - sense_key: go_out_for_fun
      pos: phrase
      definitions:
        vi: Ra khỏi nhà để giải trí hoặc gặp bạn bè.
        zh: 出门去娱乐或见朋友。
        en: To leave home for amusement or to see friends.
      equivalents: {zh: [出去玩], en: [go out, hang out]}
      examples:
        - vi: Con đi chơi với ai, mấy giờ về?
          zh: 你跟谁出去玩？几点回来？
          en: Who are you going out with, and when will you be back?
  relations: {related: [đi, chơi]}
- headword: đồ chơi
  frequency_level: 3
  senses:
    - sense_key: toy
      pos: phrase
      definitions:
        vi: Vật làm ra để trẻ em chơi.
        zh: 做给孩子玩的东西。
        en: An object made for children to play with.
      equivalents: {zh: [玩具], en: [toy]}
      examples:
        - vi: Bé thích cái hộp hơn cả món đồ chơi bên trong.
          zh: 比起里面的玩具，孩子更喜欢那个盒子。
          en: The child likes the box more than the toy inside.
  relations: {related: [đồ, chơi]}
- headword: chơi thể thao
  frequency_level: 3
  senses:
    - sense_key: play_sports
      pos: phrase
      definitions:
        vi: Tham gia các môn vận động để khỏe và vui.
        zh: 为健康和乐趣参加体育活动。
        en: To take part in physical games for health and enjoyment.
      equivalents: {zh: [做运动], en: [play sports]}
      examples:
        - vi: Nhớ khởi động kỹ mỗi khi chơi thể thao.
          zh: 每次做运动都要记得充分热身。
          en: Warm up properly whenever you play sports.
  relations: {related: [chơi, thể thao]}
- headword: chơi đàn
  frequency_level: 3
  senses:
    - sense_key: play_instrument
      pos: phrase
      definitions:
        vi: Biểu diễn hoặc tập một nhạc cụ có dây hay có phím.
        zh: 演奏或练习弦乐器、键盘乐器。
        en: To perform or practice on a string or keyboard instrument.
      equivalents: {zh: [弹琴], en: [play an instrument]}
      examples:
        - vi: Cậu ấy chơi đàn rất hay dù không biết đọc nốt nhạc.
          zh: 他虽然不识谱，琴却弹得很好。
          en: He plays beautifully even though he can't read music.
  relations: {related: [chơi, đàn]}
- headword: bóng rổ
  frequency_level: 3
  senses:
    - sense_key: basketball
      pos: phrase
      definitions:
        vi: Môn thể thao hai đội ném bóng vào rổ treo cao của nhau.
        zh: 两队把球投进对方高处篮筐的运动。
        en: A sport in which two teams throw a ball through each other's raised hoop.
      equivalents: {zh: [篮球], en: [basketball]}
      examples:
        - vi: Cao thế mà không chơi bóng rổ thì phí quá!
          zh: 这么高却不打篮球，太可惜了！
          en: What a waste to be that tall and not play basketball!
  relations: {related: [bóng, thể thao]}
- headword: trận bóng đá
  frequency_level: 3
  senses:
    - sense_key: soccer_match
      pos: phrase
      definitions:
        vi: Một cuộc đấu giữa hai đội bóng đá.
        zh: 两支足球队之间的一次较量。
        en: One contest between two soccer teams.
      equivalents: {zh: [足球赛], en: [soccer match]}
      examples:
        - vi: Trận bóng đá bị gián đoạn vì có con chó chạy vào sân.
          zh: 一只狗跑进球场，足球赛被迫中断。
          en: The soccer match was interrupted when a dog ran onto the field.
  relations: {related: [trận, bóng đá]}
- headword: bể bơi
  frequency_level: 3
  senses:
    - sense_key: swimming_pool
      pos: phrase
      definitions:
        vi: Bể nước lớn xây để bơi, ở miền Nam gọi là hồ bơi.
        zh: 修建来供人游泳的大水池，南方叫“hồ bơi”。
        en: A large basin of water built for swimming, called “hồ bơi” in the South.
      equivalents: {zh: [游泳池], en: [swimming pool]}
      examples:
        - vi: Nước bể bơi làm mắt tôi cay xè.
          zh: 游泳池的水刺得我眼睛生疼。
          en: The swimming pool water makes my eyes sting.
  relations: {related: [bơi]}
- headword: leo núi
  frequency_level: 3
  senses:
    - sense_key: climb_mountain
      pos: phrase
      definitions:
        vi: Đi bộ hoặc trèo lên núi để rèn sức, ngắm cảnh.
        zh: 为锻炼或观景而登上山。
        en: To walk or scramble up a mountain for exercise or the view.
      equivalents: {zh: [爬山, 登山], en: [hike, climb a mountain]}
      examples:
        - vi: Lần đầu leo núi thì nên thuê người dẫn đường.
          zh: 第一次爬山最好请个向导。
          en: Hire a guide the first time you climb a mountain.
  relations: {related: [leo, núi]}
- headword: nhảy dây
  frequency_level: 4
  senses:
    - sense_key: jump_rope
      pos: phrase
      definitions:
        vi: Bật người liên tục qua một sợi dây đang quay.
        zh: 连续跳过转动的绳子。
        en: To hop repeatedly over a turning rope.
      equivalents: {zh: [跳绳], en: [jump rope]}
      examples:
        - vi: Đừng nhảy dây trong nhà, tầng dưới họ kêu đấy.
          zh: 别在屋里跳绳，楼下会有意见的。
          en: Don't jump rope indoors; the people downstairs will complain.
  relations: {related: [nhảy]}
- headword: múa rối nước
  frequency_level: 4
  senses:
    - sense_key: water_puppetry
      pos: phrase
      definitions:
        vi: Nghệ thuật dân gian Việt Nam điều khiển con rối trên mặt nước.
        zh: 在水面上操纵木偶表演的越南民间艺术。
        en: A Vietnamese folk art in which puppets perform on water.
      equivalents: {zh: [水上木偶戏], en: [water puppetry]}
      examples:
        - vi: Nghệ nhân múa rối nước đứng ngâm mình sau tấm mành.
          zh: 水上木偶戏的艺人站在帘子后面的水里。
          en: Water puppetry performers stand in the water behind a screen.
  relations: {related: [múa, nước]}
- headword: hát karaoke
  frequency_level: 3
  senses:
    - sense_key: sing_karaoke
      pos: phrase
      definitions:
        vi: Hát theo nhạc đệm thu sẵn và lời hiện trên màn hình.
        zh: 跟着录好的伴奏和屏幕上的歌词唱歌。
        en: To sing to a recorded backing track with lyrics on a screen.
      equivalents: {zh: [唱卡拉OK], en: [sing karaoke]}
      examples:
        - vi: Nhà đối diện hát karaoke từ trưa đến giờ chưa nghỉ.
          zh: 对门从中午起就在唱卡拉OK，到现在还没停。
          en: The people across the way have been singing karaoke nonstop since noon.
  relations: {related: [hát]}
- headword: lời bài hát
  frequency_level: 3
  senses:
    - sense_key: lyrics
      pos: phrase
      definitions:
        vi: Những câu chữ được hát lên trong một ca khúc.
        zh: 歌曲中唱出来的文字。
        en: The words that are sung in a song.
      equivalents: {zh: [歌词], en: [lyrics]}
      examples:
        - vi: Tôi chép lời bài hát vào sổ để học từ.
          zh: 我把歌词抄在本子上学单词。
          en: I copy lyrics into a notebook to learn words.
  relations: {related: [bài hát]}
- headword: nghe nhạc
  frequency_level: 3
  senses:
    - sense_key: listen_to_music
      pos: phrase
      definitions:
        vi: Thưởng thức các bản nhạc, bài hát.
        zh: 欣赏乐曲或歌曲。
        en: To play songs or other pieces and enjoy hearing them.
      equivalents: {zh: [听音乐], en: [listen to music]}
      examples:
        - vi: Nghe nhạc không lời giúp tôi tập trung hơn.
          zh: 听纯音乐能让我更专心。
          en: Listening to instrumental music helps me concentrate.
  relations: {related: [nghe, nhạc]}
- headword: phim hoạt hình
  frequency_level: 3
  senses:
    - sense_key: animated_film
      pos: phrase
      definitions:
        vi: Phim làm từ hình vẽ hoặc mô hình được cho chuyển động.
        zh: 让图画或模型动起来而制成的影片。
        en: A film made by giving movement to drawings or models.
      equivalents: {zh: [动画片], en: [cartoon, animated film]}
      examples:
        - vi: Chị ấy lồng tiếng cho chú thỏ trong phim hoạt hình.
          zh: 她给动画片里的小兔子配音。
          en: She voices the rabbit in the cartoon.
  relations: {related: [phim]}
- headword: rạp chiếu phim
  frequency_level: 3
  senses:
    - sense_key: movie_theater
      pos: phrase
      definitions:
        vi: Nơi bán vé cho khán giả xem phim trên màn ảnh lớn.
        zh: 售票让观众在大银幕上看影片的场所。
        en: A place where people buy tickets to see films on a big screen.
      equivalents: {zh: [电影院], en: [movie theater, cinema]}
      examples:
        - vi: Thị trấn quê tôi đến giờ vẫn chưa có rạp chiếu phim.
          zh: 我老家的小镇到现在还没有电影院。
          en: My hometown still doesn't have a movie theater.
  relations: {related: [rạp, phim]}
- headword: chương trình truyền hình
  frequency_level: 4
  senses:
    - sense_key: television_show
      pos: phrase
      definitions:
        vi: Một nội dung được sản xuất để phát trên ti vi.
        zh: 为在电视上播出而制作的内容。
        en: Something produced to be broadcast on television.
      equivalents: {zh: [电视节目], en: [TV show]}
      examples:
        - vi: Hai anh em tìm lại được nhau nhờ một chương trình truyền hình.
          zh: 兄弟俩通过一档电视节目找到了彼此。
          en: The two brothers found each other again thanks to a TV show.
  relations: {related: [chương trình, ti vi]}
- headword: trò chơi điện tử
  frequency_level: 3
  senses:
    - sense_key: video_game
      pos: phrase
      definitions:
        vi: Trò chơi trên máy tính, điện thoại hoặc máy chuyên dụng.
        zh: 在电脑、手机或游戏机上玩的游戏。
        en: A game played on a computer, phone or console.
      equivalents: {zh: [电子游戏], en: [video game]}
      examples:
        - vi: Thằng bé mê trò chơi điện tử đến quên cả ăn.
          zh: 这孩子迷电子游戏迷得连饭都忘了吃。
          en: The boy is so hooked on video games that he forgets to eat.
  relations: {related: [trò chơi]}
- headword: đội tuyển
  frequency_level: 3
  senses:
    - sense_key: representative_team
      pos: phrase
      definitions:
        vi: Đội gồm những người giỏi nhất, được chọn để đại diện đi thi đấu.
        zh: 选拔最优秀的人组成、代表一方参赛的队伍。
        en: A team of the best people, picked to represent a country or school.
      equivalents: {zh: [代表队, 国家队], en: [national team, squad]}
      examples:
        - vi: Mới mười chín tuổi, cô ấy đã được gọi vào đội tuyển.
          zh: 她才十九岁就入选了国家队。
          en: She was called up to the national team at just nineteen.
  relations: {related: [đội]}
- headword: thắng thua
  frequency_level: 4
  senses:
    - sense_key: win_or_lose
      pos: phrase
      definitions:
        vi: Kết quả hơn hay kém của một cuộc đấu.
        zh: 比赛中获胜或失败的结果。
        en: The outcome of a contest, whether victory or defeat.
      equivalents: {zh: [输赢], en: [win or lose]}
      examples:
        - vi: Vui là chính, thắng thua không quan trọng.
          zh: 开心最要紧，输赢不重要。
          en: Win or lose, the main thing is to have fun.
  relations: {related: [thắng, thua]}
- headword: chịu thua
  frequency_level: 4
  senses:
    - sense_key: admit_defeat
      pos: phrase
      definitions:
        vi: Nhận là mình không hơn được hoặc không làm được.
        zh: 承认自己赢不了或做不到。
        en: To accept that you cannot win or manage something.
      equivalents: {zh: [认输], en: [give up, admit defeat]}
      examples:
        - vi: Câu đố khó quá, tớ chịu thua.
          zh: 这个谜语太难了，我认输。
          en: That riddle is too hard; I give up.
  relations: {related: [thua]}
- headword: vẽ tranh
  frequency_level: 3
  senses:
    - sense_key: paint_picture
      pos: phrase
      definitions:
        vi: Dùng bút và màu để làm ra một bức tranh.
        zh: 用笔和颜料创作图画。
        en: To create a picture with brush or pencil and color.
      equivalents: {zh: [画画], en: [paint, draw a picture]}
      examples:
        - vi: Bảy mươi tuổi bà mới bắt đầu vẽ tranh.
          zh: 她七十岁才开始画画。
          en: She didn't start painting until she was seventy.
  relations: {related: [vẽ, tranh]}
- headword: chụp ảnh
  frequency_level: 3
  senses:
    - sense_key: take_photo
      pos: phrase
      definitions:
        vi: Ghi lại hình bằng máy ảnh hay điện thoại, ở miền Nam nói là chụp hình.
        zh: 用相机或手机记录影像，南方说“chụp hình”。
        en: To capture an image with a camera or phone; Southerners say “chụp hình”.
      equivalents: {zh: [拍照], en: [take a photo]}
      examples:
        - vi: Cứ chụp ảnh là tôi lại nhắm mắt.
          zh: 一拍照我就闭眼。
          en: I blink every time someone takes a photo.
  relations: {related: [chụp, ảnh]}
- headword: truyện tranh
  frequency_level: 3
  senses:
    - sense_key: comic
      pos: phrase
      definitions:
        vi: Truyện kể bằng các ô hình nối tiếp, kèm lời thoại ngắn.
        zh: 用连续的画格加简短对白讲述的故事。
        en: A story told in a series of drawn panels with short dialogue.
      equivalents: {zh: [漫画], en: [comic, comic book]}
      examples:
        - vi: Nó kẹp cuốn truyện tranh trong sách giáo khoa để đọc lén.
          zh: 他把漫画夹在课本里偷偷看。
          en: He tucked a comic inside his textbook to read on the sly.
  relations: {related: [truyện, tranh]}
- headword: truyện cổ tích
  frequency_level: 4
  senses:
    - sense_key: fairy_tale
      pos: phrase
      definitions:
        vi: Truyện dân gian từ xưa, thường có phép màu.
        zh: 古老的民间故事，常带有神奇情节。
        en: An old folk story, often involving magic.
      equivalents: {zh: [童话, 民间故事], en: [fairy tale, folk tale]}
      examples:
        - vi: Trong truyện cổ tích, người hiền luôn gặp điều lành.
          zh: 在童话里，善良的人总有好报。
          en: In fairy tales, good things always come to kind people.
  relations: {related: [truyện]}
- headword: kể chuyện
  frequency_level: 3
  senses:
    - sense_key: tell_story
      pos: phrase
      definitions:
        vi: Thuật lại một câu chuyện cho người khác nghe.
        zh: 把一个故事说给别人听。
        en: To relate a tale or some events to a listener.
      equivalents: {zh: [讲故事], en: [tell a story]}
      examples:
        - vi: Chú kể chuyện có duyên lắm, ai nghe cũng cười.
          zh: 叔叔讲故事特别风趣，谁听了都笑。
          en: My uncle tells stories so well that everyone laughs.
  relations: {related: [kể, chuyện]}
- headword: câu chuyện
  frequency_level: 3
  senses:
    - sense_key: a_story
      pos: phrase
      definitions:
        vi: Một chuỗi sự việc có đầu có cuối được thuật lại.
        zh: 被讲述出来的一段有头有尾的事情。
        en: An account of events with a beginning and an end.
      equivalents: {zh: [故事], en: [story]}
      examples:
        - vi: Mỗi món đồ trong nhà đều có một câu chuyện riêng.
          zh: 家里的每样东西都有自己的故事。
          en: Every object in the house has its own story.
  relations: {related: [chuyện]}
- headword: sở thích chung
  frequency_level: 4
  senses:
    - sense_key: shared_interest
      pos: phrase
      definitions:
        vi: Điều mà hai hay nhiều người cùng ưa thích.
        zh: 两个或几个人都喜欢的事。
        en: Something that two or more people all enjoy.
      equivalents: {zh: [共同爱好], en: [shared interest]}
      examples:
        - vi: Nuôi cá cảnh là sở thích chung của hai ông cháu.
          zh: 养观赏鱼是祖孙俩的共同爱好。
          en: Keeping fish is a shared interest of the boy and his grandfather.
  relations: {related: [sở thích, chung]}
- headword: trải nghiệm thú vị
  frequency_level: 4
  senses:
    - sense_key: interesting_experience
      pos: phrase
      definitions:
        vi: Một việc mình được trực tiếp làm và thấy mới lạ, thích thú.
        zh: 亲身做过、觉得新鲜有意思的事。
        en: Something you do firsthand and find new and enjoyable.
      equivalents: {zh: [有趣的体验], en: [interesting experience]}
      examples:
        - vi: Tự tay nặn một cái bát là trải nghiệm thú vị.
          zh: 亲手捏一个碗是很有趣的体验。
          en: Shaping a bowl with your own hands is an interesting experience.
  relations: {related: [thú vị]}
- headword: chán ngấy
  frequency_level: 4
  senses:
    - sense_key: sick_of
      pos: phrase
      definitions:
        vi: Chán đến mức không chịu thêm được nữa.
        zh: 厌烦到再也受不了。
        en: So tired of something that you can take no more.
      equivalents: {zh: [腻透了, 受够了], en: [sick of, fed up]}
      examples:
        - vi: Tôi chán ngấy những lời hứa suông rồi.
          zh: 我已经受够那些空头承诺了。
          en: I'm sick of empty promises.
  relations: {related: [chán]}
- headword: nói chuyện riêng
  frequency_level: 4
  senses:
    - sense_key: talk_privately
      pos: phrase
      definitions:
        vi: Trao đổi với một người mà không để người khác tham gia.
        zh: 只跟某个人交谈，不让别人参与。
        en: To speak with one person apart from everyone else.
      equivalents: {zh: [单独谈, 私下说话], en: [talk privately]}
      examples:
        - vi: Họp xong, tôi muốn nói chuyện riêng với anh.
          zh: 开完会，我想跟你单独谈谈。
          en: After the meeting I'd like to talk to you privately.
    - sense_key: talk_in_class
      pos: phrase
      definitions:
        vi: Nói với người bên cạnh về việc khác trong giờ học hay cuộc họp.
        zh: 上课或开会时跟旁边的人说别的事。
        en: To chat with a neighbor about other things during a lesson or meeting.
      equivalents: {zh: [交头接耳], en: [talk in class]}
      examples:
        - vi: Hai em bàn cuối đừng nói chuyện riêng nữa!
          zh: 最后一排的两位同学，别再交头接耳了！
          en: You two in the back row, stop talking!
  relations: {related: [nói chuyện, riêng]}
- headword: hoạt động ngoại khóa
  frequency_level: 4
  senses:
    - sense_key: extracurricular_activity
      pos: phrase
      definitions:
        vi: Hoạt động nhà trường tổ chức ngoài giờ học chính.
        zh: 学校在正课以外组织的活动。
        en: Something a school organizes outside regular lessons.
      equivalents: {zh: [课外活动], en: [extracurricular activity]}
      examples:
        - vi: Các hoạt động ngoại khóa giúp con tôi dạn dĩ hơn.
          zh: 课外活动让我的孩子更大胆自信了。
          en: Extracurricular activities have made my child more confident.
  relations: {related: [hoạt động, trường]}
- headword: tiệc sinh nhật
  frequency_level: 3
  senses:
    - sense_key: birthday_party
      pos: phrase
      definitions:
        vi: Buổi ăn uống, vui chơi mừng ngày sinh của một người.
        zh: 为庆祝某人生日而举行的聚会。
        en: A gathering to celebrate the day someone was born.
      equivalents: {zh: [生日聚会], en: [birthday party]}
      examples:
        - vi: Tiệc sinh nhật là bí mật đấy, đừng để Linh biết.
          zh: 生日聚会是个秘密，别让阿玲知道。
          en: The birthday party is a secret, so don't let Linh find out.
  relations: {related: [tiệc, sinh nhật]}
- headword: lễ hội truyền thống
  frequency_level: 4
  senses:
    - sense_key: traditional_festival
      pos: phrase
      definitions:
        vi: Lễ hội có từ lâu đời và được các thế hệ giữ gìn.
        zh: 历史悠久、代代相传的节庆。
        en: A long-standing festival kept up through the generations.
      equivalents: {zh: [传统节庆], en: [traditional festival]}
      examples:
        - vi: Tháng Giêng là mùa của các lễ hội truyền thống.
          zh: 正月是传统节庆最多的时候。
          en: The first lunar month is the season of traditional festivals.
  relations: {related: [lễ hội]}
- headword: kỳ nghỉ hè
  frequency_level: 3
  senses:
    - sense_key: summer_vacation
      pos: phrase
      definitions:
        vi: Thời gian nghỉ dài vào mùa hè, giữa hai năm học.
        zh: 两个学年之间在夏天放的长假。
        en: The long summer break between school years.
      equivalents: {zh: [暑假], en: [summer vacation]}
      examples:
        - vi: Hết kỳ nghỉ hè, đứa nào cũng đen nhẻm.
          zh: 过完暑假，个个都晒得黑黑的。
          en: By the end of summer vacation, every kid was deeply tanned.
  relations: {related: [kỳ nghỉ, mùa hè]}
- headword: nghỉ ngơi đầy đủ
  frequency_level: 4
  senses:
    - sense_key: get_enough_rest
      pos: phrase
      definitions:
        vi: Ngủ và thư giãn đủ mức cơ thể cần.
        zh: 睡眠和放松达到身体所需的程度。
        en: To sleep and relax as much as your body needs.
      equivalents: {zh: [充分休息], en: [get enough rest]}
      examples:
        - vi: Không cần thuốc đâu, nghỉ ngơi đầy đủ là khỏi.
          zh: 不用吃药，充分休息就会好。
          en: You don't need medicine; just get enough rest and you'll recover.
  relations: {related: [nghỉ ngơi, đủ]}
- headword: đi dạo phố
  frequency_level: 4
  senses:
    - sense_key: stroll_in_town
      pos: phrase
      definitions:
        vi: Đi thong thả qua các con phố để ngắm nhìn.
        zh: 在街上悠闲地边走边看。
        en: To wander along the streets and look around.
      equivalents: {zh: [逛街], en: [stroll around town]}
      examples:
        - vi: Hai mẹ con đi dạo phố cả buổi mà chẳng mua gì.
          zh: 母女俩逛了半天街，什么也没买。
          en: Mother and daughter strolled around town for hours and bought nothing.
  relations: {related: [đi dạo, phố]}
- headword: ca sĩ nổi tiếng
  frequency_level: 4
  senses:
    - sense_key: famous_singer
      pos: phrase
      definitions:
        vi: Người làm nghề hát được đông đảo khán giả biết đến.
        zh: 广为观众所知的歌唱者。
        en: A vocalist known to a wide audience.
      equivalents: {zh: [著名歌手, 歌星], en: [famous singer]}
      examples:
        - vi: Ngồi cạnh một ca sĩ nổi tiếng suốt chuyến bay mà tôi không hay.
          zh: 整个航程都坐在一位著名歌手旁边，我竟然不知道。
          en: I sat next to a famous singer for the whole flight without realizing it.
  relations: {related: [ca sĩ, nổi tiếng]}
- headword: tác phẩm nghệ thuật
  frequency_level: 4
  senses:
    - sense_key: work_of_art
      pos: phrase
      definitions:
        vi: Thứ do nghệ sĩ sáng tạo ra, như tranh, tượng, bản nhạc.
        zh: 艺术家创作出来的画、雕塑、乐曲等。
        en: Something created by an artist, such as a painting or sculpture.
      equivalents: {zh: [艺术品, 艺术作品], en: [work of art]}
      examples:
        - vi: Anh ấy biến sắt vụn thành tác phẩm nghệ thuật.
          zh: 他把废铁变成了艺术品。
          en: He turns scrap iron into works of art.
  relations: {related: [nghệ thuật]}
- headword: chúc ngủ ngon
  frequency_level: 3
  senses:
    - sense_key: good_night
      pos: phrase
      definitions:
        vi: Lời nói với người sắp đi ngủ.
        zh: 对将要睡觉的人说的话。
        en: Said to someone who is about to go to bed.
      equivalents: {zh: [晚安], en: [good night]}
      examples:
        - vi: Mai mình nói tiếp nhé, chúc ngủ ngon!
          zh: 咱们明天再聊吧，晚安！
          en: Let's talk more tomorrow; good night!
  relations: {related: [chúc, ngủ, ngon]}
- headword: chúc may mắn
  frequency_level: 3
  senses:
    - sense_key: good_luck
      pos: phrase
      definitions:
        vi: Lời mong cho ai gặp thuận lợi trong việc sắp làm.
        zh: 希望对方在将做的事上顺利的话。
        en: Said to wish someone success in what lies ahead.
      equivalents: {zh: [祝你好运], en: [good luck]}
      examples:
        - vi: Họ gọi tên cậu rồi kìa, chúc may mắn!
          zh: 叫到你的名字了，祝你好运！
          en: They're calling your name; good luck!
  relations: {related: [chúc, may mắn]}
- headword: chúc mừng năm mới
  frequency_level: 3
  senses:
    - sense_key: happy_new_year
      pos: phrase
      definitions:
        vi: Lời chúc nhau vào những ngày đầu năm.
        zh: 年初时人们互相说的祝福语。
        en: The greeting exchanged at the start of a year.
      equivalents: {zh: [新年快乐], en: [happy New Year]}
      examples:
        - vi: Giao thừa rồi, chúc mừng năm mới cả nhà!
          zh: 零点到了，祝全家新年快乐！
          en: It's midnight; happy New Year, everyone!
  relations: {related: [chúc mừng, năm, mới, Tết]}
- headword: chúc mừng sinh nhật
  frequency_level: 3
  senses:
    - sense_key: happy_birthday
      pos: phrase
      definitions:
        vi: Lời chúc dành cho ai vào ngày họ thêm một tuổi.
        zh: 在某人又长一岁那天说的祝福语。
        en: The greeting for someone on the day they turn a year older.
      equivalents: {zh: [生日快乐], en: [happy birthday]}
      examples:
        - vi: Chúc mừng sinh nhật, ước đi rồi thổi nến!
          zh: 生日快乐，许个愿再吹蜡烛吧！
          en: Happy birthday! Make a wish and blow out the candles!
  relations: {related: [chúc mừng, sinh nhật]}
- headword: làm phiền
  frequency_level: 3
  senses:
    - sense_key: disturb
      pos: phrase
      definitions:
        vi: Làm gián đoạn công việc hoặc sự yên tĩnh của người khác.
        zh: 打断别人的工作或安宁。
        en: To interrupt someone's work or peace.
      equivalents: {zh: [打扰], en: [disturb, bother]}
      examples:
        - vi: Tôi gọi giờ này có làm phiền chị không?
          zh: 我这个时候打电话，没打扰你吧？
          en: Am I disturbing you by calling at this hour?
  relations: {related: [làm, phiền]}
- headword: ban tổ chức
  frequency_level: 4
  senses:
    - sense_key: organizers
      pos: phrase
      definitions:
        vi: Nhóm người lo việc chuẩn bị và điều hành một sự kiện.
        zh: 负责筹备和管理某项活动的一组人。
        en: The group that prepares and runs an event.
      equivalents: {zh: [主办方, 组委会], en: [organizers]}
      examples:
        - vi: Ban tổ chức sẽ phát nước dọc đường chạy.
          zh: 主办方会在赛道沿途发放饮用水。
          en: The organizers will hand out water along the course.
  relations: {related: [tổ chức]}
- headword: mua sắm trực tuyến
  frequency_level: 4
  senses:
    - sense_key: online_shopping
      pos: phrase
      definitions:
        vi: Chọn và mua hàng qua mạng.
        zh: 通过网络挑选、购买商品。
        en: Choosing and buying goods over the internet.
      equivalents: {zh: [网购, 网上购物], en: [online shopping]}
      examples:
        - vi: Mua sắm trực tuyến khiến nhiều khu chợ vắng khách.
          zh: 网购让很多市场变得冷清。
          en: Online shopping has left many markets short of customers.
  relations: {related: [mua sắm, mạng]}
- headword: khu cắm trại
  frequency_level: 4
  senses:
    - sense_key: campground
      pos: phrase
      definitions:
        vi: Khu đất dành riêng cho khách dựng lều nghỉ lại.
        zh: 专供游客搭帐篷过夜的场地。
        en: An area set aside for people to pitch tents and stay.
      equivalents: {zh: [露营地], en: [campground, campsite]}
      examples:
        - vi: Khu cắm trại bên hồ có cho thuê lều và bếp nướng.
          zh: 湖边的露营地出租帐篷和烧烤炉。
          en: The lakeside campground rents out tents and grills.
  relations: {related: [cắm trại]}
- headword: ý tưởng tuyệt vời
  frequency_level: 4
  senses:
    - sense_key: great_idea
      pos: phrase
      definitions:
        vi: Một điều nghĩ ra rất hay và đáng làm.
        zh: 非常好、值得去做的想法。
        en: A thought that is very good and worth acting on.
      equivalents: {zh: [好主意], en: [great idea]}
      examples:
        - vi: Biến cái xe buýt cũ thành thư viện đúng là ý tưởng tuyệt vời.
          zh: 把旧公交车改成图书馆，真是个绝妙的主意。
          en: Turning the old bus into a library was a great idea.
  relations: {related: [tuyệt vời]}
- headword: tuyệt
  frequency_level: 2
  senses:
    - sense_key: great
      pos: adjective
      definitions:
        vi: Hay, đẹp hoặc ngon đến mức khó có gì hơn.
        zh: 好得很难再超过。
        en: So good that it could hardly be better.
      equivalents: {zh: [棒, 好极了], en: [great, wonderful]}
      examples:
        - vi: Mai được nghỉ à? Tuyệt quá!
          zh: 明天放假？太棒了！
          en: We have tomorrow off? That's great!
  relations:
    collocation: [ngon tuyệt]
    synonym: [tuyệt vời]
    antonym: [tệ]
- headword: âm nhạc
  frequency_level: 3
  senses:
    - sense_key: music
      pos: noun
      definitions:
        vi: Nghệ thuật dùng giai điệu và nhịp điệu để diễn tả tình cảm.
        zh: 用旋律和节奏表达感情的艺术。
        en: The art of expressing feeling through melody and rhythm.
      equivalents: {zh: [音乐], en: [music]}
      examples:
        - vi: Con bé có năng khiếu âm nhạc từ nhỏ.
          zh: 这孩子从小就有音乐天赋。
          en: She's had a gift for music since she was little.
  relations:
    collocation: [âm nhạc truyền thống]
    synonym: [nhạc]
    related: [bài hát, nghệ thuật]
- headword: âm thanh
  frequency_level: 3
  senses:
    - sense_key: sound
      pos: noun
      definitions:
        vi: Những gì tai nghe được.
        zh: 耳朵能听到的东西。
        en: Anything that the ear can hear.
      equivalents: {zh: [声音], en: [sound, audio]}
      examples:
        - vi: Tôi thấy hình rồi nhưng không có âm thanh.
          zh: 我看到画面了，可是没有声音。
          en: I can see the picture, but there's no sound.
  relations:
    collocation: [chất lượng âm thanh]
    synonym: [tiếng]
    related: [nghe, giọng]
- headword: tạp chí
  frequency_level: 3
  senses:
    - sense_key: magazine
      pos: noun
      classifier: cuốn
      definitions:
        vi: Ấn phẩm ra hằng tuần hoặc hằng tháng, có nhiều bài viết và hình ảnh.
        zh: 每周或每月出版、有很多文章和图片的读物。
        en: A weekly or monthly publication with articles and pictures.
      equivalents: {zh: [杂志], en: [magazine, journal]}
      examples:
        - vi: Truyện ngắn của em gái tôi vừa được đăng trên tạp chí.
          zh: 我妹妹的短篇小说刚在杂志上发表了。
          en: My younger sister's short story has just been published in a magazine.
  relations:
    collocation: [tạp chí thời trang]
    related: [báo, sách]
- headword: diễn viên
  frequency_level: 3
  senses:
    - sense_key: actor
      pos: noun
      definitions:
        vi: Người đóng vai trong phim hoặc biểu diễn trên sân khấu.
        zh: 在影视中扮演角色或在舞台上表演的人。
        en: A person who plays roles on screen or performs on stage.
      equivalents: {zh: [演员], en: [actor, actress, performer]}
      examples:
        - vi: Diễn viên này trông quen quá mà tôi không nhớ tên.
          zh: 这个演员很眼熟，可我想不起名字了。
          en: This actor looks so familiar, but I can't remember his name.
  relations:
    collocation: [diễn viên chính]
    related: [phim, ca sĩ]
- headword: ngon tuyệt
  frequency_level: 4
  senses:
    - sense_key: delicious
      pos: phrase
      definitions:
        vi: Có vị ngon ở mức cao nhất.
        zh: 味道好到了极点。
        en: Tasting as good as can be.
      equivalents: {zh: [好吃极了], en: [absolutely delicious]}
      examples:
        - vi: Quán nhỏ thôi nhưng bún chả thì ngon tuyệt.
          zh: 店虽然小，烤肉米线却好吃极了。
          en: It's just a small place, but the grilled pork with noodles is absolutely delicious.
  relations:
    related: [ngon, tuyệt]
- headword: âm nhạc truyền thống
  frequency_level: 4
  senses:
    - sense_key: traditional_music
      pos: phrase
      definitions:
        vi: Các lối đàn hát của một dân tộc được truyền qua nhiều đời.
        zh: 一个民族世代流传的演奏和歌唱。
        en: A people's ways of playing and singing, handed down for generations.
      equivalents: {zh: [传统音乐], en: [traditional music]}
      examples:
        - vi: Đến Huế, bạn nên đi thuyền nghe âm nhạc truyền thống.
          zh: 到了顺化，你应该坐船听听传统音乐。
          en: When you're in Hue, take a boat ride and listen to the traditional music.
  relations:
    related: [âm nhạc, truyền thống]
- headword: chất lượng âm thanh
  frequency_level: 4
  senses:
    - sense_key: sound_quality
      pos: phrase
      definitions:
        vi: Độ rõ và độ hay của tiếng phát ra từ thiết bị.
        zh: 设备发出的声音清楚、好听的程度。
        en: How clear and pleasing a device sounds.
      equivalents: {zh: [音质], en: [sound quality]}
      examples:
        - vi: Tai nghe này rẻ mà chất lượng âm thanh khá ổn.
          zh: 这副耳机很便宜，音质却不错。
          en: These headphones are cheap, but the sound quality is pretty good.
  relations:
    related: [chất lượng, âm thanh]
- headword: tạp chí thời trang
  frequency_level: 4
  senses:
    - sense_key: fashion_magazine
      pos: phrase
      definitions:
        vi: Tạp chí viết về quần áo và cách ăn mặc.
        zh: 介绍服装和穿着的杂志。
        en: A magazine about clothes and style.
      equivalents: {zh: [时尚杂志], en: [fashion magazine]}
      examples:
        - vi: Chị ấy từng chụp ảnh cho một tạp chí thời trang.
          zh: 她曾经给一家时尚杂志拍过照片。
          en: She used to take photos for a fashion magazine.
  relations:
    related: [tạp chí, quần áo, thời trang]
- headword: diễn viên chính
  frequency_level: 4
  senses:
    - sense_key: lead_actor
      pos: phrase
      definitions:
        vi: Người đóng vai quan trọng nhất.
        zh: 扮演最重要角色的人。
        en: The person who plays the most important role.
      equivalents: {zh: [主演], en: [lead actor]}
      examples:
        - vi: Phim không hay lắm, được cái diễn viên chính đóng tốt.
          zh: 电影不怎么样，好在主演演得不错。
          en: The movie isn't great, but at least the lead actor is good.
  relations:
    related: [diễn viên, chính]
