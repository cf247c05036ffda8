- headword: 玩
  traditional: 玩
  reading: wán
  sino_vietnamese: ngoạn
  frequency_level: 1
  senses:
    - sense_key: play
      pos: verb
      definitions:
        zh: 做游戏，或者用某样东西让自己开心。
        vi: Tham gia trò vui hoặc dùng thứ gì để giải trí.
        en: To amuse yourself with a game or an object.
      equivalents: {vi: [chơi, nghịch], en: [play]}
      examples:
        - zh: 孩子们在沙滩上玩了一下午。
          reading: Háizimen zài shātān shang wán le yī xiàwǔ.
          vi: Bọn trẻ chơi trên bãi cát suốt buổi chiều.
          en: The kids played on the beach all afternoon.
        - zh: 别玩打火机，很危险！
          reading: Bié wán dǎhuǒjī, hěn wēixiǎn!
          vi: Đừng nghịch bật lửa, nguy hiểm lắm!
          en: Don't play with the lighter. It's dangerous!
    - sense_key: visit_for_fun
      pos: verb
      definitions:
        zh: 到某个地方游览，或者跟朋友一起放松。
        vi: Đến đâu đó tham quan hoặc thư giãn cùng bạn bè.
        en: To go somewhere for enjoyment or relax with friends.
      equivalents: {vi: [đi chơi, chơi], en: [have fun, hang out, visit]}
      examples:
        - zh: 你们在桂林玩得怎么样？
          reading: Nǐmen zài Guìlín wán de zěnmeyàng?
          vi: Các bạn đi Quế Lâm chơi có vui không?
          en: Did you have fun in Guilin?
  relations:
    collocation: [玩游戏, 出去玩, 玩手机]
    related: [好玩, 游戏]
- headword: 运动
  traditional: 運動
  reading: yùn dòng
  sino_vietnamese: vận động
  frequency_level: 2
  senses:
    - sense_key: sport
      pos: noun
      classifier: 项
      definitions:
        zh: 跑步、游泳、打球等锻炼身体的活动。
        vi: Những hoạt động rèn luyện thân thể như chạy, bơi, chơi bóng.
        en: Physical activity such as running, swimming or ball games.
      equivalents: {vi: [thể thao, môn thể thao], en: [sport, exercise]}
      examples:
        - zh: 羽毛球是一项适合全家的运动。
          reading: Yǔmáoqiú shì yī xiàng shìhé quán jiā de yùndòng.
          vi: Cầu lông là môn thể thao hợp với cả gia đình.
          en: Badminton is a sport for the whole family.
    - sense_key: exercise
      pos: verb
      definitions:
        zh: 为了健康而活动身体。
        vi: Cử động cơ thể để giữ sức khỏe.
        en: To move your body for the sake of health.
      equivalents: {vi: [vận động, tập thể dục], en: [exercise, work out]}
      examples:
        - zh: 刚吃完饭不要马上运动。
          reading: Gāng chīwán fàn bùyào mǎshàng yùndòng.
          vi: Vừa ăn xong đừng vận động ngay.
          en: Don't exercise right after eating.
  relations:
    collocation: [运动鞋]
    synonym: [锻炼]
    related: [比赛]
- headword: 跑
  traditional: 跑
  reading: pǎo
  sino_vietnamese: bào
  frequency_level: 2
  senses:
    - sense_key: run
      pos: verb
      definitions:
        zh: 用腿很快地向前移动。
        vi: Di chuyển bằng những bước chân rất nhanh.
        en: To move on your legs faster than a walk.
      equivalents: {vi: [chạy], en: [run]}
      examples:
        - zh: 不要在游泳池边上跑。
          reading: Bùyào zài yóuyǒngchí biān shang pǎo.
          vi: Không được chạy trên thành bể bơi.
          en: Don't run by the pool.
    - sense_key: escape
      pos: verb
      definitions:
        zh: 为了不被抓住而离开。
        vi: Bỏ đi để khỏi bị bắt giữ.
        en: To get away so as not to be caught.
      equivalents: {vi: [chạy trốn, sổng], en: [run away, escape]}
      examples:
        - zh: 等警察赶到，小偷早就跑了。
          reading: Děng jǐngchá gǎndào, xiǎotōu zǎo jiù pǎo le.
          vi: Lúc công an tới nơi thì tên trộm đã chạy mất từ lâu.
          en: By the time the police arrived, the thief had long since run away.
    - sense_key: go_around
      pos: verb
      definitions:
        zh: 为了办事到一个或几个地方去。
        vi: Đến một hay nhiều nơi để lo việc.
        en: To make trips to places in order to get something done.
      equivalents: {vi: [chạy, chạy đôn chạy đáo], en: [run around]}
      examples:
        - zh: 我跑了三家药店才买到这种药。
          reading: Wǒ pǎo le sān jiā yàodiàn cái mǎidào zhè zhǒng yào.
          vi: Tôi chạy ba hiệu thuốc mới mua được loại thuốc này.
          en: I had to run around to three pharmacies to get this medicine.
  relations:
    collocation: [跑来跑去]
    related: [跑步, 走]
- headword: 跑步
  traditional: 跑步
  reading: pǎo bù
  sino_vietnamese: bào bộ
  frequency_level: 2
  senses:
    - sense_key: jog
      pos: verb
      definitions:
        zh: 用跑的方式锻炼身体。
        vi: Chạy để rèn luyện sức khỏe.
        en: To run as a form of exercise.
      equivalents: {vi: [chạy bộ], en: [run, jog]}
      examples:
        - zh: 跑步以前先热热身。
          reading: Pǎobù yǐqián xiān rère shēn.
          vi: Trước khi chạy bộ hãy khởi động đã.
          en: Warm up before you run.
  relations:
    collocation: [跑步机]
    related: [跑, 运动]
- headword: 游泳
  traditional: 游泳
  reading: yóu yǒng
  sino_vietnamese: du vịnh
  frequency_level: 2
  senses:
    - sense_key: swim
      pos: verb
      definitions:
        zh: 在水里用手和脚让身体前进。
        vi: Dùng tay chân để di chuyển trong nước.
        en: To move through water using your arms and legs.
      equivalents: {vi: [bơi, bơi lội], en: [swim]}
      examples:
        - zh: 这里水很深，禁止游泳。
          reading: Zhèlǐ shuǐ hěn shēn, jìnzhǐ yóuyǒng.
          vi: Ở đây nước sâu, cấm bơi.
          en: The water here is deep, and swimming is prohibited.
  relations:
    collocation: [游泳池]
    related: [运动, 水]
- headword: 爬山
  traditional: 爬山
  reading: pá shān
  sino_vietnamese: ba sơn
  frequency_level: 2
  senses:
    - sense_key: hike
      pos: verb
      definitions:
        zh: 为了锻炼或看风景往山上走。
        vi: Đi lên núi để rèn sức hoặc ngắm cảnh.
        en: To walk up a mountain for exercise or the view.
      equivalents: {vi: [leo núi], en: [hike, climb a mountain]}
      examples:
        - zh: 昨天去爬山，今天腿疼得下不了楼。
          reading: Zuótiān qù páshān, jīntiān tuǐ téng de xià bu liǎo lóu.
          vi: Hôm qua đi leo núi, hôm nay đau chân không xuống nổi cầu thang.
          en: I went hiking yesterday, and today my legs hurt too much to go downstairs.
  relations:
    collocation: [爬山路线]
    related: [山, 运动]
- headword: 跳
  traditional: 跳
  reading: tiào
  sino_vietnamese: khiêu
  frequency_level: 2
  senses:
    - sense_key: jump
      pos: verb
      definitions:
        zh: 腿用力，让身体离开地面。
        vi: Dùng sức chân bật người khỏi mặt đất.
        en: To push yourself off the ground with your legs.
      equivalents: {vi: [nhảy], en: [jump, hop]}
      examples:
        - zh: 青蛙一下子跳进了水里。
          reading: Qīngwā yīxiàzi tiào jìn le shuǐ li.
          vi: Con ếch nhảy tõm xuống nước.
          en: The frog suddenly jumped into the water.
    - sense_key: dance
      pos: verb
      definitions:
        zh: 跟着音乐做某种舞蹈的动作。
        vi: Thực hiện các động tác của một điệu múa theo nhạc.
        en: To perform the steps of a particular style to music.
      equivalents: {vi: [nhảy, múa], en: [dance]}
      examples:
        - zh: 她从五岁起就跳芭蕾。
          reading: Tā cóng wǔ suì qǐ jiù tiào bālěi.
          vi: Cô ấy múa ba lê từ hồi năm tuổi.
          en: She has danced ballet since she was five.
    - sense_key: beat
      pos: verb
      definitions:
        zh: 心脏等一下一下地动。
        vi: Co bóp từng nhịp, nói về tim hay mạch.
        en: To move in a regular pulse, as the heart does.
      equivalents: {vi: [đập], en: [beat, pound]}
      examples:
        - zh: 快轮到我了，心跳得好快。
          reading: Kuài lúndào wǒ le, xīn tiào de hǎo kuài.
          vi: Sắp đến lượt mình rồi, tim đập nhanh quá.
          en: It's almost my turn, and my heart is pounding.
    - sense_key: skip
      pos: verb
      definitions:
        zh: 不按顺序，越过中间的部分。
        vi: Không theo thứ tự mà vượt qua một phần.
        en: To leave out a part and go on to the next.
      equivalents: {vi: [bỏ qua], en: [skip]}
      examples:
        - zh: 不会做的题可以先跳过去。
          reading: Bù huì zuò de tí kěyǐ xiān tiào guòqu.
          vi: Câu nào chưa làm được thì cứ tạm bỏ qua.
          en: You can skip the questions you can't do for now.
  relations:
    collocation: [跳绳]
    related: [跑, 跳舞]
- headword: 跳舞
  traditional: 跳舞
  reading: tiào wǔ
  sino_vietnamese: khiêu vũ
  frequency_level: 2
  senses:
    - sense_key: dance
      pos: verb
      definitions:
        zh: 跟着音乐有节奏地活动身体。
        vi: Chuyển động cơ thể nhịp nhàng theo nhạc.
        en: To move the body in rhythm with music.
      equivalents: {vi: [nhảy, múa, khiêu vũ], en: [dance]}
      examples:
        - zh: 他跳舞的时候总踩我的脚。
          reading: Tā tiàowǔ de shíhou zǒng cǎi wǒ de jiǎo.
          vi: Lúc khiêu vũ anh ấy cứ giẫm vào chân tôi.
          en: He keeps stepping on my feet when we dance.
  relations:
    collocation: [唱歌跳舞]
    related: [跳, 音乐]
- headword: 唱
  traditional: 唱
  reading: chàng
  sino_vietnamese: xướng
  frequency_level: 2
  senses:
    - sense_key: sing
      pos: verb
      definitions:
        zh: 按照曲调用嗓子发出声音。
        vi: Cất giọng theo một giai điệu.
        en: To produce a tune with the voice.
      equivalents: {vi: [hát], en: [sing]}
      examples:
        - zh: 这一句太高了，我唱不上去。
          reading: Zhè yī jù tài gāo le, wǒ chàng bu shàngqù.
          vi: Câu này cao quá, tôi hát không lên nổi.
          en: This line is too high for me to sing.
  relations:
    collocation: [唱京剧, 唱歌]
    related: [歌]
- headword: 唱歌
  traditional: 唱歌
  reading: chàng gē
  sino_vietnamese: xướng ca
  frequency_level: 2
  senses:
    - sense_key: sing_songs
      pos: verb
      definitions:
        zh: 用嗓子表演歌曲。
        vi: Dùng giọng mình thể hiện bài hát.
        en: To perform songs with the voice.
      equivalents: {vi: [hát, ca hát], en: [sing]}
      examples:
        - zh: 我只敢在洗澡的时候唱歌。
          reading: Wǒ zhǐ gǎn zài xǐzǎo de shíhou chànggē.
          vi: Tôi chỉ dám hát lúc đang tắm.
          en: I only dare to sing in the shower.
  relations:
    collocation: [唱歌跳舞]
    related: [唱, 歌]
- headword: 歌
  traditional: 歌
  reading: gē
  sino_vietnamese: ca
  frequency_level: 2
  senses:
    - sense_key: song
      pos: noun
      classifier: 首
      definitions:
        zh: 有词有曲、可以唱的作品。
        vi: Tác phẩm có lời và nhạc để hát.
        en: A piece of music with words to be sung.
      equivalents: {vi: [bài hát, ca khúc], en: [song]}
      examples:
        - zh: 店里正在放的是什么歌？
          reading: Diàn li zhèngzài fàng de shì shénme gē?
          vi: Quán đang mở bài hát gì thế nhỉ?
          en: What song is playing in the shop right now?
  relations:
    collocation: [老歌]
    related: [唱, 音乐]
- headword: 音乐
  traditional: 音樂
  reading: yīn yuè
  sino_vietnamese: âm nhạc
  frequency_level: 2
  senses:
    - sense_key: music
      pos: noun
      definitions:
        zh: 用有节奏、有高低的声音表达感情的艺术。
        vi: Nghệ thuật dùng âm thanh có nhịp điệu, cao độ để diễn tả cảm xúc.
        en: The art of expressing feeling through rhythm and melody.
      equivalents: {vi: [âm nhạc, nhạc], en: [music]}
      examples:
        - zh: 音乐一响，宝宝就跟着摇头。
          reading: Yīnyuè yī xiǎng, bǎobao jiù gēn zhe yáo tóu.
          vi: Nhạc vừa nổi lên là em bé lắc lư theo.
          en: As soon as the music starts, the baby bobs along.
  relations:
    collocation: [听音乐, 音乐会]
    related: [歌]
- headword: 电影
  traditional: 電影
  reading: diàn yǐng
  sino_vietnamese: điện ảnh
  frequency_level: 1
  senses:
    - sense_key: movie
      pos: noun
      classifier: 部
      definitions:
        zh: 用活动的画面和声音讲故事、在银幕上放的作品。
        vi: Tác phẩm kể chuyện bằng hình ảnh động và âm thanh, chiếu trên màn ảnh.
        en: A story told in moving pictures and sound on a screen.
      equivalents: {vi: [phim, điện ảnh], en: [movie, film]}
      examples:
        - zh: 这部电影是根据真事改编的。
          reading: Zhè bù diànyǐng shì gēnjù zhēn shì gǎibiān de.
          vi: Bộ phim này dựa trên một câu chuyện có thật.
          en: This movie is based on a true story.
        - zh: 电影才演到一半，爸爸就睡着了。
          reading: Diànyǐng cái yǎndào yībàn, bàba jiù shuìzháo le.
          vi: Phim mới chiếu được một nửa, bố đã ngủ mất.
          en: Dad fell asleep only halfway through the movie.
  relations:
    collocation: [看电影, 电影票, 拍电影]
    related: [电影院, 电视]
- headword: 电影院
  traditional: 電影院
  reading: diàn yǐng yuàn
  sino_vietnamese: điện ảnh viện
  frequency_level: 2
  senses:
    - sense_key: movie_theater
      pos: noun
      classifier: 家
      definitions:
        zh: 买票进去看电影的地方。
        vi: Nơi khán giả mua vé vào xem phim.
        en: A place where people pay to watch movies.
      equivalents: {vi: [rạp chiếu phim], en: [movie theater, cinema]}
      examples:
        - zh: 电影院里的爆米花比票还贵。
          reading: Diànyǐngyuàn li de bàomǐhuā bǐ piào hái guì.
          vi: Bắp rang trong rạp chiếu phim còn đắt hơn cả vé.
          en: The popcorn at the movie theater costs more than the ticket.
  relations:
    collocation: [去电影院]
    related: [电影, 票]
- headword: 节目
  traditional: 節目
  reading: jié mù
  sino_vietnamese: tiết mục
  frequency_level: 2
  senses:
    - sense_key: broadcast_program
      pos: noun
      classifier: 个
      definitions:
        zh: 电视、广播或网上播出的一项内容。
        vi: Một nội dung được phát trên truyền hình, đài hay mạng.
        en: One item broadcast on television, radio or the internet.
      equivalents: {vi: [chương trình], en: [program, show]}
      examples:
        - zh: 这个节目换了主持人以后，我就不看了。
          reading: Zhège jiémù huàn le zhǔchírén yǐhòu, wǒ jiù bù kàn le.
          vi: Từ khi chương trình này đổi người dẫn, tôi không xem nữa.
          en: I stopped watching this show after it changed hosts.
    - sense_key: stage_act
      pos: noun
      classifier: 个
      definitions:
        zh: 一场演出里的一个表演。
        vi: Một phần trình diễn trong buổi văn nghệ.
        en: One performance within a live show.
      equivalents: {vi: [tiết mục], en: [act, performance]}
      examples:
        - zh: 下一个节目是魔术表演。
          reading: Xià yī ge jiémù shì móshù biǎoyǎn.
          vi: Tiết mục tiếp theo là ảo thuật.
          en: The next act is a magic performance.
  relations:
    collocation: [电视节目]
    related: [电视, 晚会]
- headword: 游戏
  traditional: 遊戲
  reading: yóu xì
  sino_vietnamese: du hí
  frequency_level: 2
  senses:
    - sense_key: game
      pos: noun
      classifier: 个
      definitions:
        zh: 按一定规则玩的娱乐活动。
        vi: Hoạt động giải trí theo luật nhất định.
        en: An activity played for fun according to rules.
      equivalents: {vi: [trò chơi], en: [game]}
      examples:
        - zh: 这个游戏的最后一关我怎么也过不了。
          reading: Zhège yóuxì de zuìhòu yī guān wǒ zěnme yě guò bu liǎo.
          vi: Màn cuối của trò chơi này tôi chơi mãi không qua.
          en: I just can't get past the last level of this game.
  relations:
    collocation: [玩游戏]
    related: [玩, 比赛]
- headword: 球
  traditional: 球
  reading: qiú
  sino_vietnamese: cầu
  frequency_level: 2
  senses:
    - sense_key: ball
      pos: noun
      classifier: 个
      definitions:
        zh: 运动或游戏时用来踢、打、扔的圆东西。
        vi: Vật tròn dùng để đá, đánh hay ném khi chơi.
        en: A round object kicked, hit or thrown in games.
      equivalents: {vi: [bóng, quả bóng, banh], en: [ball]}
      examples:
        - zh: 快把球传给我！
          reading: Kuài bǎ qiú chuán gěi wǒ!
          vi: Chuyền bóng cho tớ mau!
          en: Quick, pass me the ball!
    - sense_key: ball_game
      pos: noun
      classifier: 场
      definitions:
        zh: 足球、篮球等运动或比赛。
        vi: Môn hay trận đấu như bóng đá, bóng rổ.
        en: A sport or match such as soccer or basketball.
      equivalents: {vi: [trận bóng], en: [ball game, match]}
      examples:
        - zh: 昨晚那场球你看了没有？
          reading: Zuówǎn nà chǎng qiú nǐ kàn le méiyǒu?
          vi: Trận bóng tối qua cậu có xem không?
          en: Did you watch the game last night?
  relations:
    collocation: [打球]
    related: [足球, 篮球]
- headword: 足球
  traditional: 足球
  reading: zú qiú
  sino_vietnamese: túc cầu
  frequency_level: 2
  senses:
    - sense_key: soccer
      pos: noun
      definitions:
        zh: 两队用脚把球踢进对方球门的运动，也指用的球。
        vi: Môn hai đội dùng chân đưa bóng vào khung thành đối phương; cũng chỉ quả bóng ấy.
        en: A sport in which two teams kick a ball toward each other's goal, or the ball used.
      equivalents: {vi: [bóng đá], en: [soccer, football]}
      examples:
        - zh: 一聊起足球，他就有说不完的话。
          reading: Yī liáoqǐ zúqiú, tā jiù yǒu shuō bu wán de huà.
          vi: Cứ nhắc đến bóng đá là anh ấy nói mãi không hết chuyện.
          en: Get him started on soccer and he never stops talking.
  relations:
    collocation: [踢足球]
    related: [球, 篮球]
- headword: 篮球
  traditional: 籃球
  reading: lán qiú
  sino_vietnamese: lam cầu
  frequency_level: 2
  senses:
    - sense_key: basketball
      pos: noun
      definitions:
        zh: 两队用手把球投进高处篮筐的运动，也指用的球。
        vi: Môn hai đội dùng tay ném bóng vào rổ treo cao; cũng chỉ quả bóng ấy.
        en: A sport in which two teams throw a ball through a high hoop, or the ball used.
      equivalents: {vi: [bóng rổ], en: [basketball]}
      examples:
        - zh: 别看她个子不高，篮球打得可好了。
          reading: Bié kàn tā gèzi bù gāo, lánqiú dǎ de kě hǎo le.
          vi: Trông cô ấy không cao thế thôi chứ chơi bóng rổ giỏi lắm.
          en: She may not be tall, but she's really good at basketball.
  relations:
    collocation: [打篮球]
    related: [球, 足球]
- headword: 踢
  traditional: 踢
  reading: tī
  sino_vietnamese: thích
  frequency_level: 2
  senses:
    - sense_key: kick
      pos: verb
      definitions:
        zh: 抬起腿，用脚撞人或东西。
        vi: Vung chân cho chạm mạnh vào người hay vật.
        en: To strike with the foot.
      equivalents: {vi: [đá, đạp], en: [kick]}
      examples:
        - zh: 别站在马后面，小心它踢你。
          reading: Bié zhàn zài mǎ hòumiàn, xiǎoxīn tā tī nǐ.
          vi: Đừng đứng sau con ngựa, coi chừng nó đá.
          en: Don't stand behind the horse, or it might kick you.
  relations:
    collocation: [踢足球]
    related: [脚, 打]
- headword: 比赛
  traditional: 比賽
  reading: bǐ sài
  sino_vietnamese: tỷ tái
  frequency_level: 2
  senses:
    - sense_key: competition
      pos: noun
      classifier: 场
      definitions:
        zh: 按规则比谁的本领更高的活动。
        vi: Cuộc đọ tài theo luật để phân hơn kém.
        en: An event held to find out who is best at something.
      equivalents: {vi: [trận đấu, cuộc thi], en: [match, competition, game]}
      examples:
        - zh: 比赛还剩最后三分钟。
          reading: Bǐsài hái shèng zuìhòu sān fēnzhōng.
          vi: Trận đấu còn ba phút cuối.
          en: There are three minutes left in the match.
    - sense_key: compete
      pos: verb
      definitions:
        zh: 和别人比谁做得更好或更快。
        vi: Đọ với người khác xem ai giỏi hơn, nhanh hơn.
        en: To try to do something better or faster than others.
      equivalents: {vi: [thi, thi đấu], en: [compete, race]}
      examples:
        - zh: 咱们比赛，看谁先跑到那棵树。
          reading: Zánmen bǐsài, kàn shéi xiān pǎodào nà kē shù.
          vi: Mình thi xem ai chạy đến cái cây kia trước nhé.
          en: Let's race and see who gets to that tree first.
  relations:
    collocation: [参加比赛]
    related: [赢, 输]
- headword: 赢
  traditional: 贏
  reading: yíng
  sino_vietnamese: doanh
  frequency_level: 2
  senses:
    - sense_key: win
      pos: verb
      definitions:
        zh: 在比赛或游戏中结果比对手好。
        vi: Đạt kết quả hơn đối thủ trong cuộc thi hay trò chơi.
        en: To do better than an opponent in a contest.
      equivalents: {vi: [thắng], en: [win, beat]}
      examples:
        - zh: 下棋我从来没赢过爷爷。
          reading: Xià qí wǒ cónglái méi yíng guo yéye.
          vi: Đánh cờ tôi chưa bao giờ thắng được ông nội.
          en: I've never beaten Grandpa at chess.
  relations:
    collocation: [输赢]
    antonym: [输]
    related: [比赛]
- headword: 输
  traditional: 輸
  reading: shū
  sino_vietnamese: thâu
  frequency_level: 2
  senses:
    - sense_key: lose
      pos: verb
      definitions:
        zh: 在比赛或游戏中被对手打败。
        vi: Bị đối thủ đánh bại trong cuộc thi hay trò chơi.
        en: To be defeated in a contest.
      equivalents: {vi: [thua], en: [lose]}
      examples:
        - zh: 谁输了谁去买饮料。
          reading: Shéi shū le shéi qù mǎi yǐnliào.
          vi: Ai thua thì đi mua nước.
          en: Whoever loses goes to buy the drinks.
    - sense_key: input
      pos: verb
      definitions:
        zh: 把数字或文字打进电脑、手机等。
        vi: Gõ số hay chữ vào máy tính, điện thoại.
        en: To type numbers or text into a device.
      equivalents: {vi: [nhập], en: [enter, input]}
      examples:
        - zh: 验证码输错了，再试一次。
          reading: Yànzhèngmǎ shūcuò le, zài shì yī cì.
          vi: Nhập sai mã xác nhận rồi, thử lại lần nữa đi.
          en: You entered the wrong verification code. Try again.
  relations:
    collocation: [输赢, 输给]
    antonym: [赢]
- headword: 画
  traditional: 畫
  reading: huà
  sino_vietnamese: họa
  frequency_level: 2
  senses:
    - sense_key: draw
      pos: verb
      definitions:
        zh: 用笔做出图形或线条。
        vi: Dùng bút tạo nên hình hay đường nét.
        en: To make a picture or lines with a pen or brush.
      equivalents: {vi: [vẽ], en: [draw, paint]}
      examples:
        - zh: 你画的是猫还是老虎？
          reading: Nǐ huà de shì māo háishi lǎohǔ?
          vi: Con vẽ mèo hay hổ đấy?
          en: Is that a cat or a tiger you drew?
    - sense_key: picture
      pos: noun
      classifier: 幅
      definitions:
        zh: 用笔和颜料做成的图。
        vi: Tác phẩm tạo bằng bút và màu.
        en: An image made with a pen, brush or paint.
      equivalents: {vi: [tranh, bức tranh], en: [painting, drawing, picture]}
      examples:
        - zh: 这幅画好像挂歪了。
          reading: Zhè fú huà hǎoxiàng guà wāi le.
          vi: Bức tranh này hình như treo lệch rồi.
          en: This painting seems to be hanging crooked.
  relations:
    collocation: [画画]
    related: [笔, 颜色]
- headword: 拍
  traditional: 拍
  reading: pāi
  sino_vietnamese: phách
  frequency_level: 2
  senses:
    - sense_key: photograph
      pos: verb
      definitions:
        zh: 用相机或手机把人、景物记录下来。
        vi: Ghi lại hình ảnh bằng máy ảnh hay điện thoại.
        en: To record images with a camera.
      equivalents: {vi: [chụp, quay], en: [shoot, photograph, film]}
      examples:
        - zh: 麻烦把后面的塔也拍进去。
          reading: Máfan bǎ hòumiàn de tǎ yě pāi jìnqu.
          vi: Phiền bạn chụp lấy cả ngọn tháp phía sau nhé.
          en: Please get the tower behind us in the shot too.
    - sense_key: pat
      pos: verb
      definitions:
        zh: 用手掌轻轻地打。
        vi: Dùng lòng bàn tay đập nhẹ.
        en: To hit lightly with the palm.
      equivalents: {vi: [vỗ], en: [pat, tap, clap]}
      examples:
        - zh: 有人从后面拍了一下我的肩膀。
          reading: Yǒu rén cóng hòumiàn pāi le yīxià wǒ de jiānbǎng.
          vi: Có người vỗ vai tôi từ phía sau.
          en: Someone tapped me on the shoulder from behind.
  relations:
    collocation: [拍照, 拍电影]
    related: [照片, 视频]
- headword: 故事
  traditional: 故事
  reading: gù shi
  sino_vietnamese: cố sự
  frequency_level: 2
  senses:
    - sense_key: story
      pos: noun
      classifier: 个
      definitions:
        zh: 讲给人听的、真实的或编出来的事。
        vi: Chuỗi sự việc có thật hoặc tưởng tượng được kể lại.
        en: An account of real or imagined events.
      equivalents: {vi: [câu chuyện, truyện], en: [story, tale]}
      examples:
        - zh: 每张老照片背后都有一个故事。
          reading: Měi zhāng lǎo zhàopiàn bèihòu dōu yǒu yī ge gùshi.
          vi: Đằng sau mỗi tấm ảnh cũ đều có một câu chuyện.
          en: There's a story behind every old photograph.
  relations:
    collocation: [讲故事]
    related: [书, 电影]
- headword: 爱好
  traditional: 愛好
  reading: ài hào
  sino_vietnamese: ái hiếu
  frequency_level: 2
  senses:
    - sense_key: hobby
      pos: noun
      classifier: 个
      definitions:
        zh: 有空的时候喜欢做的事。
        vi: Việc mình thích làm lúc rảnh rỗi.
        en: Something you like doing in your free time.
      equivalents: {vi: [sở thích], en: [hobby, interest]}
      examples:
        - zh: 她把做蛋糕的爱好变成了工作。
          reading: Tā bǎ zuò dàngāo de àihào biànchéng le gōngzuò.
          vi: Cô ấy đã biến sở thích làm bánh thành công việc.
          en: She turned her hobby of baking cakes into a job.
    - sense_key: be_keen_on
      pos: verb
      definitions:
        zh: 对某种活动有很浓的兴趣。
        vi: Có hứng thú sâu sắc với một hoạt động.
        en: To take a strong interest in an activity.
      equivalents: {vi: [yêu thích, ham mê], en: [be keen on, love]}
      examples:
        - zh: 我父亲一直爱好摄影。
          reading: Wǒ fùqīn yīzhí àihào shèyǐng.
          vi: Cha tôi xưa nay vẫn mê nhiếp ảnh.
          en: My father has always been keen on photography.
  relations:
    collocation: [兴趣爱好]
    synonym: [兴趣]
    related: [喜欢]
- headword: 兴趣
  traditional: 興趣
  reading: xìng qù
  sino_vietnamese: hứng thú
  frequency_level: 2
  senses:
    - sense_key: interest
      pos: noun
      definitions:
        zh: 喜欢某件事、想去了解或去做的心情。
        vi: Cảm giác thích và muốn tìm hiểu hay làm điều gì.
        en: The feeling of wanting to know about or do something.
      equivalents: {vi: [hứng thú], en: [interest]}
      examples:
        - zh: 我多一张话剧票，你有兴趣吗？
          reading: Wǒ duō yī zhāng huàjù piào, nǐ yǒu xìngqù ma?
          vi: Mình thừa một vé xem kịch, bạn có hứng thú không?
          en: I have a spare theater ticket. Are you interested?
  relations:
    collocation: [感兴趣, 兴趣爱好]
    synonym: [爱好]
- headword: 有意思
  traditional: 有意思
  reading: yǒu yì si
  sino_vietnamese: hữu ý tứ
  frequency_level: 2
  senses:
    - sense_key: interesting
      pos: adjective
      definitions:
        zh: 吸引人，让人想多了解。
        vi: Có sức hút, khiến người ta muốn biết thêm.
        en: Holding your attention and making you want to know more.
      equivalents: {vi: [thú vị, hay], en: [interesting, fun]}
      examples:
        - zh: 听老人讲过去的事很有意思。
          reading: Tīng lǎorén jiǎng guòqù de shì hěn yǒu yìsi.
          vi: Nghe các cụ kể chuyện ngày xưa rất thú vị.
          en: It's very interesting to hear old people talk about the past.
    - sense_key: attracted_to
      pos: verb
      definitions:
        zh: 对某人有想谈恋爱的好感。
        vi: Có cảm tình nam nữ với ai đó.
        en: To have romantic feelings for someone.
      equivalents: {vi: [có ý, để ý], en: [be interested in, like]}
      examples:
        - zh: 他天天给你带早饭，肯定对你有意思。
          reading: Tā tiāntiān gěi nǐ dài zǎofàn, kěndìng duì nǐ yǒu yìsi.
          vi: Ngày nào anh ấy cũng mang đồ ăn sáng cho cậu, chắc chắn là có ý với cậu rồi.
          en: He brings you breakfast every day. He's definitely interested in you.
  relations:
    collocation: [真有意思]
    synonym: [有趣, 好玩]
    antonym: [没意思, 无聊]
- headword: 有趣
  traditional: 有趣
  reading: yǒu qù
  sino_vietnamese: hữu thú
  frequency_level: 2
  senses:
    - sense_key: amusing
      pos: adjective
      definitions:
        zh: 能引起好奇，或者让人开心。
        vi: Gợi sự tò mò hoặc làm người ta vui.
        en: Arousing curiosity or giving amusement.
      equivalents: {vi: [thú vị, lý thú], en: [interesting, amusing]}
      examples:
        - zh: 科学课上我们做了一个有趣的实验。
          reading: Kēxué kè shang wǒmen zuò le yī ge yǒuqù de shíyàn.
          vi: Trong giờ khoa học, chúng em đã làm một thí nghiệm lý thú.
          en: We did an interesting experiment in science class.
  relations:
    collocation: [生动有趣]
    synonym: [有意思]
    antonym: [无聊]
- headword: 好玩
  traditional: 好玩
  reading: hǎo wán
  sino_vietnamese: hảo ngoạn
  frequency_level: 2
  senses:
    - sense_key: fun
      pos: adjective
      definitions:
        zh: 玩起来或看起来让人开心。
        vi: Đem lại niềm vui khi chơi hay khi xem.
        en: Enjoyable to do, visit or watch.
      equivalents: {vi: [vui, hay], en: [fun, amusing]}
      examples:
        - zh: 滑雪太好玩了，我还想再来！
          reading: Huáxuě tài hǎowán le, wǒ hái xiǎng zài lái!
          vi: Trượt tuyết vui quá, mình muốn đi thêm lần nữa!
          en: Skiing is so much fun that I want to come again!
  relations:
    collocation: [好玩的地方]
    synonym: [有趣]
    antonym: [无聊]
- headword: 无聊
  traditional: 無聊
  reading: wú liáo
  sino_vietnamese: vô liêu
  frequency_level: 2
  senses:
    - sense_key: bored
      pos: adjective
      definitions:
        zh: 因为没事做而觉得烦。
        vi: Thấy uể oải vì không có việc gì làm.
        en: Restless from having nothing to do.
      equivalents: {vi: [chán, buồn chán], en: [bored]}
      examples:
        - zh: 住院那几天，我无聊得数窗外的车。
          reading: Zhùyuàn nà jǐ tiān, wǒ wúliáo de shǔ chuāng wài de chē.
          vi: Mấy hôm nằm viện, tôi chán đến mức ngồi đếm xe ngoài cửa sổ.
          en: In the hospital I was so bored that I counted the cars outside the window.
    - sense_key: boring
      pos: adjective
      definitions:
        zh: 内容没意思或没有意义。
        vi: Có nội dung không hay hoặc vô nghĩa.
        en: Lacking interest or point.
      equivalents: {vi: [nhàm chán, vô vị], en: [boring, dull, silly]}
      examples:
        - zh: 别开这种无聊的玩笑。
          reading: Bié kāi zhè zhǒng wúliáo de wánxiào.
          vi: Đừng đùa cái kiểu nhạt nhẽo ấy.
          en: Don't make silly jokes like that.
  relations:
    collocation: [无聊死了]
    synonym: [没意思]
    antonym: [有趣]
- headword: 聊天
  traditional: 聊天
  reading: liáo tiān
  sino_vietnamese: liêu thiên
  frequency_level: 2
  senses:
    - sense_key: chat
      pos: verb
      definitions:
        zh: 轻松、随便地谈话。
        vi: Nói chuyện thoải mái, không có chủ đề cố định.
        en: To talk in a relaxed, informal way.
      equivalents: {vi: [trò chuyện, tán gẫu], en: [chat]}
      examples:
        - zh: 光顾着聊天，菜都凉了。
          reading: Guāng gù zhe liáotiān, cài dōu liáng le.
          vi: Mải trò chuyện, thức ăn nguội hết rồi.
          en: We were so busy chatting that the food got cold.
  relations:
    collocation: [视频聊天]
    related: [说话]
- headword: 活动
  traditional: 活動
  reading: huó dòng
  sino_vietnamese: hoạt động
  frequency_level: 2
  senses:
    - sense_key: event
      pos: noun
      classifier: 个
      definitions:
        zh: 为了某个目的组织大家一起做的事。
        vi: Việc được tổ chức cho nhiều người cùng tham gia vì một mục đích.
        en: Something organized for people to take part in.
      equivalents: {vi: [hoạt động, sự kiện], en: [activity, event]}
      examples:
        - zh: 如果下雨，活动就改在室内。
          reading: Rúguǒ xiàyǔ, huódòng jiù gǎi zài shìnèi.
          vi: Nếu trời mưa, sự kiện sẽ chuyển vào trong nhà.
          en: If it rains, the event will move indoors.
    - sense_key: move_about
      pos: verb
      definitions:
        zh: 动一动身体。
        vi: Cử động chân tay, thân mình.
        en: To stretch or move the body.
      equivalents: {vi: [vận động, cử động], en: [move around, stretch]}
      examples:
        - zh: 下水前先活动一下手脚。
          reading: Xià shuǐ qián xiān huódòng yīxià shǒujiǎo.
          vi: Trước khi xuống nước hãy vận động chân tay một chút.
          en: Loosen up your arms and legs before getting in the water.
    - sense_key: promotion
      pos: noun
      classifier: 个
      definitions:
        zh: 商店在一段时间里降价或送礼品的安排。
        vi: Đợt cửa hàng giảm giá hay tặng quà để hút khách.
        en: A period when a store offers lower prices or gifts.
      equivalents: {vi: [khuyến mãi], en: [promotion, sale]}
      examples:
        - zh: 酸奶今天有活动，买一送一。
          reading: Suānnǎi jīntiān yǒu huódòng, mǎi yī sòng yī.
          vi: Hôm nay sữa chua có khuyến mãi, mua một tặng một.
          en: There's a promotion on yogurt today, buy one and get one free.
  relations:
    collocation: [户外活动]
    related: [参加, 运动]
- headword: 晚会
  traditional: 晚會
  reading: wǎn huì
  sino_vietnamese: vãn hội
  frequency_level: 3
  senses:
    - sense_key: evening_party
      pos: noun
      classifier: 场
      definitions:
        zh: 晚上举行的、常有表演的聚会。
        vi: Buổi họp mặt vào ban tối, thường có biểu diễn.
        en: An evening gathering, often with performances.
      equivalents: {vi: [dạ hội, đêm liên hoan], en: [party, gala]}
      examples:
        - zh: 校长在晚会上弹了一段吉他。
          reading: Xiàozhǎng zài wǎnhuì shang tán le yī duàn jítā.
          vi: Thầy hiệu trưởng chơi một đoạn ghi ta trong đêm liên hoan.
          en: The principal played some guitar at the party.
  relations:
    collocation: [新年晚会]
    related: [节目, 活动]
- headword: 节日
  traditional: 節日
  reading: jié rì
  sino_vietnamese: tiết nhật
  frequency_level: 2
  senses:
    - sense_key: festival
      pos: noun
      classifier: 个
      definitions:
        zh: 每年大家一起庆祝或纪念的日子。
        vi: Ngày hằng năm mọi người cùng ăn mừng hoặc tưởng nhớ.
        en: A day that people celebrate or commemorate each year.
      equivalents: {vi: [ngày lễ, ngày tết], en: [festival, holiday]}
      examples:
        - zh: 在越南，中秋是孩子们的节日。
          reading: Zài Yuènán, Zhōngqiū shì háizimen de jiérì.
          vi: Ở Việt Nam, Trung thu là ngày tết của trẻ em.
          en: In Vietnam, Mid-Autumn is a festival for children.
  relations:
    collocation: [传统节日]
    related: [春节, 假期]
- headword: 春节
  traditional: 春節
  reading: Chūn jié
  sino_vietnamese: Xuân tiết
  frequency_level: 2
  senses:
    - sense_key: lunar_new_year
      pos: proper_noun
      definitions:
        zh: 从农历正月初一开始、庆祝新的一年的节日。
        vi: Dịp lễ đón năm mới, bắt đầu từ mùng một tháng Giêng âm lịch.
        en: The festival that begins on the first day of the lunar year.
      equivalents: {vi: [Tết, Tết Nguyên đán], en: [Spring Festival, Lunar New Year]}
      examples:
        - zh: 今年春节是在一月还是二月？
          reading: Jīnnián Chūnjié shì zài yīyuè háishi èryuè?
          vi: Tết năm nay rơi vào tháng Một hay tháng Hai?
          en: Is Spring Festival in January or February this year?
  relations:
    related: [新年, 节日, 过年, 红包]
- headword: 新年
  traditional: 新年
  reading: xīn nián
  sino_vietnamese: tân niên
  frequency_level: 2
  senses:
    - sense_key: new_year
      pos: noun
      classifier: 个
      definitions:
        zh: 一年刚开始的那一天或那几天。
        vi: Ngày hoặc những ngày đầu tiên của một năm.
        en: The first day or days of a year.
      equivalents: {vi: [năm mới], en: [New Year]}
      examples:
        - zh: 广场上的人一起倒数，迎接新年。
          reading: Guǎngchǎng shang de rén yīqǐ dàoshǔ, yíngjiē xīnnián.
          vi: Mọi người trên quảng trường cùng đếm ngược đón năm mới.
          en: The crowd in the square counted down together to welcome the New Year.
  relations:
    collocation: [新年快乐, 新年晚会]
    related: [春节, 年]
- headword: 放假
  traditional: 放假
  reading: fàng jià
  sino_vietnamese: phóng giá
  frequency_level: 2
  senses:
    - sense_key: have_time_off
      pos: verb
      definitions:
        zh: 学校或单位在规定的日子不上课、不上班。
        vi: Được trường hay cơ quan cho ngừng học, ngừng làm vào những ngày quy định.
        en: To be given days off by a school or employer.
      equivalents: {vi: [được nghỉ, nghỉ lễ], en: [have time off, be on vacation]}
      examples:
        - zh: 别人放假的时候，正是我们店最忙的时候。
          reading: Biérén fàngjià de shíhou, zhèng shì wǒmen diàn zuì máng de shíhou.
          vi: Lúc người ta được nghỉ lại chính là lúc quán chúng tôi bận nhất.
          en: When everyone else has time off, our shop is at its busiest.
  relations:
    collocation: [放假通知]
    related: [假期, 请假, 休息]
- headword: 假期
  traditional: 假期
  reading: jià qī
  sino_vietnamese: giá kỳ
  frequency_level: 2
  senses:
    - sense_key: vacation
      pos: noun
      classifier: 个
      definitions:
        zh: 不用上班或上学的一段日子。
        vi: Quãng ngày không phải đi làm hay đi học.
        en: A period of days away from work or school.
      equivalents: {vi: [kỳ nghỉ], en: [vacation, holiday, break]}
      examples:
        - zh: 假期最后一天，他才开始写作业。
          reading: Jiàqī zuìhòu yī tiān, tā cái kāishǐ xiě zuòyè.
          vi: Đến ngày cuối kỳ nghỉ nó mới bắt đầu làm bài tập.
          en: He didn't start his homework until the last day of vacation.
  relations:
    collocation: [假期计划]
    related: [放假, 节日]
- headword: 请
  traditional: 請
  reading: qǐng
  sino_vietnamese: thỉnh
  frequency_level: 1
  senses:
    - sense_key: please
      pos: verb
      definitions:
        zh: 礼貌地希望或要求别人做某事。
        vi: Lịch sự đề nghị người khác làm việc gì.
        en: Used to ask someone politely to do something.
      equivalents: {vi: [xin, mời, vui lòng], en: [please, ask]}
      examples:
        - zh: 请在这里写下您的名字。
          reading: Qǐng zài zhèlǐ xiěxià nín de míngzi.
          vi: Vui lòng ghi tên của anh vào đây.
          en: Please write your name here.
        - zh: 我想请您看看这份计划。
          reading: Wǒ xiǎng qǐng nín kànkan zhè fèn jìhuà.
          vi: Em muốn nhờ anh xem qua bản kế hoạch này.
          en: I'd like to ask you to look over this plan.
    - sense_key: invite
      pos: verb
      definitions:
        zh: 邀别人来，或者替别人付吃喝玩的钱。
        vi: Ngỏ ý muốn ai đến dự, hoặc trả tiền ăn uống, vui chơi cho họ.
        en: To ask someone to come, or to pay for their meal or entertainment.
      equivalents: {vi: [mời, đãi, khao], en: [invite, treat]}
      examples:
        - zh: 发奖金了，我请你们吃烤鸭。
          reading: Fā jiǎngjīn le, wǒ qǐng nǐmen chī kǎoyā.
          vi: Có tiền thưởng rồi, tôi khao mọi người ăn vịt quay.
          en: I got my bonus, so I'm treating you all to roast duck.
    - sense_key: hire
      pos: verb
      definitions:
        zh: 花钱找人来做事。
        vi: Trả tiền để người khác đến làm việc cho mình.
        en: To pay someone to come and do a job.
      equivalents: {vi: [thuê], en: [hire]}
      examples:
        - zh: 这件事很复杂，最好请个律师。
          reading: Zhè jiàn shì hěn fùzá, zuìhǎo qǐng ge lǜshī.
          vi: Việc này phức tạp lắm, tốt nhất là thuê luật sư.
          en: This is complicated, so you'd better hire a lawyer.
  relations:
    collocation: [请进, 请坐, 请客]
    related: [请问, 谢谢]
- headword: 请问
  traditional: 請問
  reading: qǐng wèn
  sino_vietnamese: thỉnh vấn
  frequency_level: 2
  senses:
    - sense_key: polite_question
      pos: interjection
      definitions:
        zh: 向别人提问以前说的礼貌话。
        vi: Lời mở đầu lịch sự trước khi hỏi ai điều gì.
        en: Said politely before asking a question.
      equivalents: {vi: [xin hỏi, cho hỏi], en: [excuse me, may I ask]}
      examples:
        - zh: 请问，您是在排队吗？
          reading: Qǐngwèn, nín shì zài páiduì ma?
          vi: Cho hỏi, anh đang xếp hàng phải không ạ?
          en: Excuse me, are you in line?
  relations:
    related: [请, 问, 不好意思]
- headword: 对不起
  traditional: 對不起
  reading: duì bu qǐ
  sino_vietnamese: đối bất khởi
  frequency_level: 1
  senses:
    - sense_key: apology
      pos: interjection
      definitions:
        zh: 做错了事或影响了别人时用来道歉的话。
        vi: Lời nói khi mình làm sai hoặc gây ảnh hưởng đến người khác.
        en: Said to apologize for a mistake or for causing trouble.
      equivalents: {vi: [xin lỗi], en: [sorry]}
      examples:
        - zh: 对不起，我不该对你发脾气。
          reading: Duìbuqǐ, wǒ bù gāi duì nǐ fā píqi.
          vi: Anh xin lỗi, anh không nên nổi nóng với em.
          en: I'm sorry. I shouldn't have lost my temper with you.
        - zh: 踩到您了吧？真对不起！
          reading: Cǎidào nín le ba? Zhēn duìbuqǐ!
          vi: Cháu giẫm phải chân bác ạ? Cháu xin lỗi!
          en: Did I step on your foot? I'm so sorry!
    - sense_key: let_down
      pos: verb
      definitions:
        zh: 做了让某人失望或受伤害的事。
        vi: Làm điều khiến ai đó thất vọng hay tổn thương.
        en: To fail or wrong someone.
      equivalents: {vi: [có lỗi với, phụ lòng], en: [let down]}
      examples:
        - zh: 现在放弃，就太对不起教练了。
          reading: Xiànzài fàngqì, jiù tài duìbuqǐ jiàoliàn le.
          vi: Bây giờ mà bỏ cuộc thì phụ lòng huấn luyện viên quá.
          en: Giving up now would really let the coach down.
  relations:
    synonym: [不好意思]
    related: [没关系]
- headword: 没关系
  traditional: 沒關係
  reading: méi guān xi
  sino_vietnamese: một quan hệ
  frequency_level: 1
  senses:
    - sense_key: it_is_fine
      pos: interjection
      definitions:
        zh: 表示不要紧，常用来回答别人的道歉。
        vi: Ý nói chuyện không đáng ngại; hay dùng để đáp lời xin lỗi.
        en: Says that no harm is done, often in reply to an apology.
      equivalents: {vi: [không sao], en: [it's okay, never mind]}
      examples:
        - zh: 没关系，我也刚到。
          reading: Méi guānxi, wǒ yě gāng dào.
          vi: Không sao, mình cũng vừa tới.
          en: It's okay. I only just got here myself.
        - zh: 吃不完也没关系，可以打包。
          reading: Chī bu wán yě méi guānxi, kěyǐ dǎbāo.
          vi: Ăn không hết cũng không sao, gói mang về được mà.
          en: It doesn't matter if we can't finish. We can take it home.
    - sense_key: unrelated
      pos: verb
      definitions:
        zh: 跟某人或某事没有联系。
        vi: Không dính dáng gì tới một người hay một việc.
        en: To have no connection with a person or matter.
      equivalents: {vi: [không liên quan], en: [have nothing to do with, be unrelated]}
      examples:
        - zh: 她辞职跟工资没关系。
          reading: Tā cízhí gēn gōngzī méi guānxi.
          vi: Chuyện cô ấy nghỉ việc không liên quan gì đến lương.
          en: Her quitting had nothing to do with the pay.
  relations:
    synonym: [没事]
    related: [对不起, 不客气]
- headword: 不客气
  traditional: 不客氣
  reading: bù kè qi
  sino_vietnamese: bất khách khí
  frequency_level: 1
  senses:
    - sense_key: reply_to_thanks
      pos: interjection
      definitions:
        zh: 别人道谢时的礼貌回答。
        vi: Lời đáp lịch sự khi được cảm ơn.
        en: The polite reply when someone thanks you.
      equivalents: {vi: [không có gì, đừng khách sáo], en: [you're welcome]}
      examples:
        - zh: 不客气，这是我应该做的。
          reading: Bù kèqi, zhè shì wǒ yīnggāi zuò de.
          vi: Không có gì, đây là việc tôi nên làm mà.
          en: You're welcome. I'm just doing my job.
        - zh: 不客气，有需要再来找我。
          reading: Bù kèqi, yǒu xūyào zài lái zhǎo wǒ.
          vi: Đừng khách sáo, cần gì cứ đến tìm tôi.
          en: You're welcome. Come back if you need anything.
    - sense_key: rude
      pos: adjective
      definitions:
        zh: 态度不礼貌，不给人留面子。
        vi: Có thái độ thiếu nhã nhặn, không nể nang.
        en: Impolite or harsh in manner.
      equivalents: {vi: [bất lịch sự, thẳng thừng], en: [rude, blunt]}
      examples:
        - zh: 那个顾客说话很不客气。
          reading: Nàge gùkè shuōhuà hěn bù kèqi.
          vi: Vị khách đó ăn nói rất bất lịch sự.
          en: That customer spoke very rudely.
  relations:
    related: [谢谢, 客气, 没关系]
- headword: 不好意思
  traditional: 不好意思
  reading: bù hǎo yì si
  sino_vietnamese: bất hảo ý tứ
  frequency_level: 2
  senses:
    - sense_key: mild_apology
      pos: interjection
      definitions:
        zh: 打扰别人或犯了小错时说的客气话。
        vi: Lời nhã nhặn khi làm phiền ai hoặc mắc lỗi nhỏ.
        en: Said when bothering someone or making a small mistake.
      equivalents: {vi: [xin lỗi, ngại quá], en: [excuse me, sorry]}
      examples:
        - zh: 不好意思，这好像是我的座位。
          reading: Bù hǎoyìsi, zhè hǎoxiàng shì wǒ de zuòwèi.
          vi: Xin lỗi, hình như đây là chỗ của tôi.
          en: Excuse me, I think this is my seat.
    - sense_key: embarrassed
      pos: adjective
      definitions:
        zh: 觉得害羞，或者怕丢面子而不愿做。
        vi: Thấy thẹn, hoặc vì nể mà không dám làm.
        en: Feeling shy, or too awkward to do something.
      equivalents: {vi: [ngại, ngượng], en: [embarrassed, shy]}
      examples:
        - zh: 被大家一夸，她有点儿不好意思。
          reading: Bèi dàjiā yī kuā, tā yǒudiǎnr bù hǎoyìsi.
          vi: Được mọi người khen, cô ấy hơi ngượng.
          en: She was a little embarrassed by everyone's praise.
  relations:
    synonym: [对不起]
    related: [请问]
- headword: 欢迎
  traditional: 歡迎
  reading: huān yíng
  sino_vietnamese: hoan nghênh
  frequency_level: 2
  senses:
    - sense_key: greet
      pos: verb
      definitions:
        zh: 高兴地迎接来的人。
        vi: Vui mừng đón người mới đến.
        en: To greet someone's arrival gladly.
      equivalents: {vi: [chào mừng, chào đón], en: [welcome]}
      examples:
        - zh: 欢迎你加入我们的团队！
          reading: Huānyíng nǐ jiārù wǒmen de tuánduì!
          vi: Chào mừng bạn gia nhập nhóm chúng tôi!
          en: Welcome to our team!
    - sense_key: accept_gladly
      pos: verb
      definitions:
        zh: 很愿意接受某种做法或事物。
        vi: Sẵn lòng đón nhận một việc hay một thứ.
        en: To be glad to receive or accept something.
      equivalents: {vi: [hoan nghênh], en: [welcome, invite]}
      examples:
        - zh: 欢迎大家随时提意见。
          reading: Huānyíng dàjiā suíshí tí yìjiàn.
          vi: Hoan nghênh mọi người góp ý bất cứ lúc nào.
          en: We welcome your feedback at any time.
  relations:
    collocation: [欢迎光临, 受欢迎]
    related: [客人, 接]
- headword: 祝
  traditional: 祝
  reading: zhù
  sino_vietnamese: chúc
  frequency_level: 2
  senses:
    - sense_key: wish
      pos: verb
      definitions:
        zh: 对别人说出美好的愿望。
        vi: Nói lời mong điều tốt lành đến với ai.
        en: To express a hope for someone's happiness or success.
      equivalents: {vi: [chúc], en: [wish]}
      examples:
        - zh: 祝你们俩永远幸福！
          reading: Zhù nǐmen liǎ yǒngyuǎn xìngfú!
          vi: Chúc hai bạn mãi mãi hạnh phúc!
          en: I wish you both a lifetime of happiness!
  relations:
    collocation: [祝你好运, 祝你成功]
    related: [希望]
- headword: 喂
  traditional: 喂
  reading: wèi
  sino_vietnamese: uy
  frequency_level: 2
  senses:
    - sense_key: phone_greeting
      pos: interjection
      definitions:
        zh: 打电话或接电话时开头说的话，常读成第二声。
        vi: Tiếng mở đầu khi gọi hay nghe điện thoại, thường đọc thành thanh hai.
        en: Said to open a phone call, often with a rising tone.
      equivalents: {vi: [a lô], en: [hello]}
      examples:
        - zh: 喂，你听得见吗？
          reading: Wèi, nǐ tīng de jiàn ma?
          vi: A lô, bạn có nghe thấy không?
          en: Hello, can you hear me?
    - sense_key: call_attention
      pos: interjection
      definitions:
        zh: 用来叫人注意，语气不太客气。
        vi: Tiếng gọi để người khác chú ý, không lịch sự lắm.
        en: A rather blunt call for someone's attention.
      equivalents: {vi: [này, ê], en: [hey]}
      examples:
        - zh: 喂，别插队！
          reading: Wèi, bié chāduì!
          vi: Này, đừng chen ngang!
          en: Hey, don't cut in line!
    - sense_key: feed
      pos: verb
      traditional: 餵
      sino_vietnamese: ủy
      definitions:
        zh: 给动物东西吃，或者把食物送到别人嘴里。
        vi: Đưa thức ăn cho con vật hoặc vào miệng người khác.
        en: To give food to an animal or put it in someone's mouth.
      equivalents: {vi: [cho ăn, đút], en: [feed]}
      examples:
        - zh: 请不要喂公园里的猴子。
          reading: Qǐng bùyào wèi gōngyuán li de hóuzi.
          vi: Xin đừng cho khỉ trong công viên ăn.
          en: Please don't feed the monkeys in the park.
  relations:
    collocation: [喂鸡]
    related: [你好, 打电话]
- headword: 麻烦
  traditional: 麻煩
  reading: má fan
  sino_vietnamese: ma phiền
  frequency_level: 2
  senses:
    - sense_key: troublesome
      pos: adjective
      definitions:
        zh: 步骤多，做起来费时间、费力气。
        vi: Nhiều bước, tốn thời gian và công sức.
        en: Taking a tiresome amount of time and effort.
      equivalents: {vi: [phiền phức, rắc rối], en: [troublesome, inconvenient]}
      examples:
        - zh: 螃蟹好吃，可是吃起来太麻烦。
          reading: Pángxiè hǎochī, kěshì chī qǐlai tài máfan.
          vi: Cua ngon đấy, nhưng ăn thì phiền phức quá.
          en: Crab is delicious, but it's such a hassle to eat.
    - sense_key: bother
      pos: verb
      definitions:
        zh: 让别人为自己费事，常用来客气地请人帮忙。
        vi: Khiến người khác mất công vì mình; hay dùng để nhờ một cách lịch sự.
        en: To put someone to some effort; often used to ask a favor politely.
      equivalents: {vi: [làm phiền, phiền], en: [trouble, bother]}
      examples:
        - zh: 麻烦您把盐递过来。
          reading: Máfan nín bǎ yán dì guòlai.
          vi: Phiền bác đưa giúp lọ muối ạ.
          en: Could I trouble you to pass the salt?
    - sense_key: trouble
      pos: noun
      classifier: 个
      definitions:
        zh: 不好解决、让人头疼的事。
        vi: Chuyện khó xử lý, khiến người ta đau đầu.
        en: A difficult or worrying situation.
      equivalents: {vi: [rắc rối], en: [trouble]}
      examples:
        - zh: 要是签证过期，你就有麻烦了。
          reading: Yàoshi qiānzhèng guòqī, nǐ jiù yǒu máfan le.
          vi: Nếu visa quá hạn thì bạn gặp rắc rối đấy.
          en: If your visa expires, you'll be in trouble.
  relations:
    collocation: [添麻烦]
    antonym: [方便]
    related: [问题, 请]
- headword: 玩游戏
  traditional: 玩遊戲
  reading: wán yóu xì
  sino_vietnamese: ngoạn du hí
  frequency_level: 3
  senses:
    - sense_key: play_games
      pos: phrase
      definitions:
        zh: 参加游戏，常指电脑或手机上的。
        vi: Tham gia trò chơi, thường là trên máy tính hay điện thoại.
        en: To take part in a game, often on a computer or phone.
      equivalents: {vi: [chơi trò chơi, chơi game], en: [play games]}
      examples:
        - zh: 室友玩游戏玩到凌晨，吵得我没法睡。
          reading: Shìyǒu wán yóuxì wándào língchén, chǎo de wǒ méi fǎ shuì.
          vi: Bạn cùng phòng chơi game đến rạng sáng, ồn quá tôi không ngủ nổi.
          en: My roommate played games until the early hours and kept me awake.
  relations:
    related: [玩, 游戏]
- headword: 出去玩
  traditional: 出去玩
  reading: chū qu wán
  sino_vietnamese: xuất khứ ngoạn
  frequency_level: 3
  senses:
    - sense_key: go_out_for_fun
      pos: phrase
      definitions:
        zh: 到家以外的地方游玩。
        vi: Ra khỏi nhà để vui chơi.
        en: To leave the house to enjoy yourself.
      equivalents: {vi: [đi chơi], en: [go out, go out and play]}
      examples:
        - zh: 妈妈，雨停了，我能出去玩吗？
          reading: Māma, yǔ tíng le, wǒ néng chūqu wán ma?
          vi: Mẹ ơi, tạnh mưa rồi, con đi chơi được không?
          en: Mom, the rain has stopped. Can I go out and play?
  relations:
    related: [出去, 玩]
- headword: 运动鞋
  traditional: 運動鞋
  reading: yùn dòng xié
  sino_vietnamese: vận động hài
  frequency_level: 3
  senses:
    - sense_key: sneakers
      pos: phrase
      definitions:
        zh: 适合跑步、打球时穿的鞋。
        vi: Loại giày hợp để chạy, chơi bóng.
        en: Shoes made for running and playing sports.
      equivalents: {vi: [giày thể thao], en: [sneakers]}
      examples:
        - zh: 今天有体育课，别忘了穿运动鞋。
          reading: Jīntiān yǒu tǐyù kè, bié wàng le chuān yùndòngxié.
          vi: Hôm nay có giờ thể dục, đừng quên đi giày thể thao.
          en: You have gym today, so don't forget to wear sneakers.
  relations:
    related: [运动, 鞋]
- headword: 跑来跑去
  traditional: 跑來跑去
  reading: pǎo lái pǎo qù
  sino_vietnamese: bào lai bào khứ
  frequency_level: 4
  senses:
    - sense_key: run_around
      pos: phrase
      definitions:
        zh: 不停地往这边跑、往那边跑。
        vi: Liên tục chạy hết phía này sang phía khác.
        en: To keep running from one place to another.
      equivalents: {vi: [chạy tới chạy lui], en: [run around]}
      examples:
        - zh: 小狗在雪地里跑来跑去。
          reading: Xiǎo gǒu zài xuědì li pǎo lái pǎo qù.
          vi: Chú cún chạy tới chạy lui trên tuyết.
          en: The puppy is running around in the snow.
  relations:
    related: [跑, 来, 去]
- headword: 跑步机
  traditional: 跑步機
  reading: pǎo bù jī
  sino_vietnamese: bào bộ cơ
  frequency_level: 4
  senses:
    - sense_key: treadmill
      pos: phrase
      definitions:
        zh: 让人在室内原地跑步的机器。
        vi: Thiết bị giúp chạy tại chỗ trong nhà.
        en: A machine for running in place indoors.
      equivalents: {vi: [máy chạy bộ], en: [treadmill]}
      examples:
        - zh: 家里的跑步机现在只用来挂衣服。
          reading: Jiā li de pǎobùjī xiànzài zhǐ yònglái guà yīfu.
          vi: Cái máy chạy bộ ở nhà giờ chỉ dùng để treo quần áo.
          en: Our treadmill is now used only for hanging clothes.
  relations:
    related: [跑步]
- headword: 游泳池
  traditional: 游泳池
  reading: yóu yǒng chí
  sino_vietnamese: du vịnh trì
  frequency_level: 3
  senses:
    - sense_key: swimming_pool
      pos: phrase
      definitions:
        zh: 专门修来游泳的水池。
        vi: Bể nước xây riêng để bơi.
        en: A basin of water built for swimming.
      equivalents: {vi: [bể bơi, hồ bơi], en: [swimming pool]}
      examples:
        - zh: 游泳池最深的地方有两米。
          reading: Yóuyǒngchí zuì shēn de dìfang yǒu liǎng mǐ.
          vi: Chỗ sâu nhất của bể bơi là hai mét.
          en: The pool is two meters at its deepest.
  relations:
    related: [游泳]
- headword: 爬山路线
  traditional: 爬山路線
  reading: pá shān lù xiàn
  sino_vietnamese: ba sơn lộ tuyến
  frequency_level: 4
  senses:
    - sense_key: hiking_route
      pos: phrase
      definitions:
        zh: 从山下走到山上所经过的路。
        vi: Lối đi từ chân núi lên cao.
        en: The path followed to go up a mountain.
      equivalents: {vi: [cung đường leo núi], en: [hiking route, trail]}
      examples:
        - zh: 这条爬山路线比较平，适合新手。
          reading: Zhè tiáo páshān lùxiàn bǐjiào píng, shìhé xīnshǒu.
          vi: Cung đường leo núi này khá thoải, hợp với người mới.
          en: This hiking route is fairly gentle and good for beginners.
  relations:
    related: [爬山, 路]
- headword: 跳绳
  traditional: 跳繩
  reading: tiào shéng
  sino_vietnamese: khiêu thằng
  frequency_level: 4
  senses:
    - sense_key: jump_rope
      pos: phrase
      definitions:
        zh: 甩动绳子，在它到脚下时跳过去。
        vi: Quay sợi dây và bật qua mỗi khi dây tới chân.
        en: To swing a rope and hop over it as it passes your feet.
      equivalents: {vi: [nhảy dây], en: [jump rope]}
      examples:
        - zh: 别在屋里跳绳，楼下会有意见的。
          reading: Bié zài wū li tiàoshéng, lóu xià huì yǒu yìjiàn de.
          vi: Đừng nhảy dây trong nhà, tầng dưới sẽ phàn nàn đấy.
          en: Don't jump rope indoors, or the people downstairs will complain.
  relations:
    related: [跳]
- headword: 唱歌跳舞
  traditional: 唱歌跳舞
  reading: chàng gē tiào wǔ
  sino_vietnamese: xướng ca khiêu vũ
  frequency_level: 4
  senses:
    - sense_key: sing_and_dance
      pos: phrase
      definitions:
        zh: 又唱又跳，多为了庆祝或表演。
        vi: Vừa hát vừa múa, thường để ăn mừng hay biểu diễn.
        en: To both sing and dance, in celebration or performance.
      equivalents: {vi: [múa hát], en: [sing and dance]}
      examples:
        - zh: 村民们围着火堆唱歌跳舞。
          reading: Cūnmínmen wéi zhe huǒduī chànggē tiàowǔ.
          vi: Dân làng múa hát quanh đống lửa.
          en: The villagers sang and danced around the bonfire.
  relations:
    related: [唱歌, 跳舞]
- headword: 唱京剧
  traditional: 唱京劇
  reading: chàng jīng jù
  sino_vietnamese: xướng kinh kịch
  frequency_level: 4
  senses:
    - sense_key: sing_peking_opera
      pos: phrase
      definitions:
        zh: 演唱在北京形成的那种传统戏曲。
        vi: Trình diễn loại hình ca kịch truyền thống hình thành ở Bắc Kinh.
        en: To perform the traditional style of opera that developed in Beijing.
      equivalents: {vi: [hát Kinh kịch], en: [sing Peking opera]}
      examples:
        - zh: 每天早上都有人在亭子里唱京剧。
          reading: Měi tiān zǎoshang dōu yǒu rén zài tíngzi li chàng jīngjù.
          vi: Sáng nào cũng có người hát Kinh kịch trong chòi hóng mát.
          en: Every morning someone sings Peking opera in the pavilion.
  relations:
    related: [唱]
- headword: 老歌
  traditional: 老歌
  reading: lǎo gē
  sino_vietnamese: lão ca
  frequency_level: 4
  senses:
    - sense_key: old_song
      pos: phrase
      definitions:
        zh: 很多年以前流行的歌。
        vi: Bài hát thịnh hành từ nhiều năm trước.
        en: A song that was popular many years ago.
      equivalents: {vi: [bài hát xưa, nhạc xưa], en: [old song, oldie]}
      examples:
        - zh: 爸爸的车里放的全是老歌。
          reading: Bàba de chē li fàng de quán shì lǎo gē.
          vi: Trong xe của bố toàn mở nhạc xưa.
          en: Dad plays nothing but oldies in his car.
  relations:
    related: [老, 歌]
- headword: 音乐会
  traditional: 音樂會
  reading: yīn yuè huì
  sino_vietnamese: âm nhạc hội
  frequency_level: 3
  senses:
    - sense_key: concert
      pos: phrase
      definitions:
        zh: 当着听众演奏音乐的演出。
        vi: Buổi trình diễn âm nhạc trước khán giả.
        en: A live performance of music for an audience.
      equivalents: {vi: [buổi hòa nhạc], en: [concert]}
      examples:
        - zh: 音乐会结束后，掌声响了很久。
          reading: Yīnyuèhuì jiéshù hòu, zhǎngshēng xiǎng le hěn jiǔ.
          vi: Buổi hòa nhạc kết thúc, tiếng vỗ tay vang lên hồi lâu.
          en: The applause went on for a long time after the concert.
  relations:
    related: [音乐]
- headword: 看电影
  traditional: 看電影
  reading: kàn diàn yǐng
  sino_vietnamese: khán điện ảnh
  frequency_level: 3
  senses:
    - sense_key: watch_movie
      pos: phrase
      definitions:
        zh: 在电影院或家里观看影片。
        vi: Thưởng thức một bộ phim ở rạp hoặc ở nhà.
        en: To view a film at a theater or at home.
      equivalents: {vi: [xem phim], en: [watch a movie]}
      examples:
        - zh: 我最怕看电影的时候旁边有人说话。
          reading: Wǒ zuì pà kàn diànyǐng de shíhou pángbiān yǒu rén shuōhuà.
          vi: Tôi ghét nhất là đang xem phim mà bên cạnh có người nói chuyện.
          en: I can't stand people talking next to me while I watch a movie.
  relations:
    related: [看, 电影]
- headword: 电影票
  traditional: 電影票
  reading: diàn yǐng piào
  sino_vietnamese: điện ảnh phiếu
  frequency_level: 3
  senses:
    - sense_key: movie_ticket
      pos: phrase
      definitions:
        zh: 进电影院看一场电影用的票。
        vi: Vé vào rạp cho một suất chiếu.
        en: A ticket for one showing at a movie theater.
      equivalents: {vi: [vé xem phim], en: [movie ticket]}
      examples:
        - zh: 她还留着第一次约会的电影票。
          reading: Tā hái liú zhe dì-yī cì yuēhuì de diànyǐngpiào.
          vi: Cô ấy vẫn giữ tấm vé xem phim của buổi hẹn đầu tiên.
          en: She still has the movie ticket from their first date.
  relations:
    related: [电影, 票]
- headword: 拍电影
  traditional: 拍電影
  reading: pāi diàn yǐng
  sino_vietnamese: phách điện ảnh
  frequency_level: 4
  senses:
    - sense_key: make_movie
      pos: phrase
      definitions:
        zh: 用摄影机制作影片。
        vi: Dùng máy quay để thực hiện một bộ phim.
        en: To produce a film with cameras and actors.
      equivalents: {vi: [quay phim, làm phim], en: [make a movie, shoot a film]}
      examples:
        - zh: 前面封路了，听说有人在拍电影。
          reading: Qiánmiàn fēng lù le, tīngshuō yǒu rén zài pāi diànyǐng.
          vi: Phía trước chặn đường rồi, nghe nói có đoàn đang quay phim.
          en: The road ahead is closed. I hear they're shooting a film.
  relations:
    related: [拍, 电影]
- headword: 去电影院
  traditional: 去電影院
  reading: qù diàn yǐng yuàn
  sino_vietnamese: khứ điện ảnh viện
  frequency_level: 4
  senses:
    - sense_key: go_to_movies
      pos: phrase
      definitions:
        zh: 到放电影的地方去看片子。
        vi: Đến nơi chiếu phim để xem.
        en: To visit a theater to see a film.
      equivalents: {vi: [ra rạp], en: [go to the movies]}
      examples:
        - zh: 这种大片一定要去电影院看。
          reading: Zhè zhǒng dàpiàn yīdìng yào qù diànyǐngyuàn kàn.
          vi: Phim bom tấn thế này nhất định phải ra rạp xem.
          en: You have to go to the theater for a blockbuster like this.
  relations:
    related: [去, 电影院]
- headword: 打球
  traditional: 打球
  reading: dǎ qiú
  sino_vietnamese: đả cầu
  frequency_level: 3
  senses:
    - sense_key: play_ball
      pos: phrase
      definitions:
        zh: 做用手或球拍的球类运动。
        vi: Chơi môn bóng dùng tay hoặc vợt.
        en: To play a ball sport that uses the hands or a racket.
      equivalents: {vi: [chơi bóng], en: [play ball]}
      examples:
        - zh: 我们还差一个人，来打球吗？
          reading: Wǒmen hái chà yī ge rén, lái dǎ qiú ma?
          vi: Bọn tớ còn thiếu một người, vào chơi bóng không?
          en: We're one player short. Want to come play?
  relations:
    related: [打, 球]
- headword: 踢足球
  traditional: 踢足球
  reading: tī zú qiú
  sino_vietnamese: thích túc cầu
  frequency_level: 3
  senses:
    - sense_key: play_soccer
      pos: phrase
      definitions:
        zh: 用脚传球、射门，跟别人比赛或玩。
        vi: Dùng chân chuyền và sút bóng để thi đấu hay giải trí.
        en: To pass and shoot a ball with the feet in a match or for fun.
      equivalents: {vi: [đá bóng, đá banh], en: [play soccer]}
      examples:
        - zh: 小时候我们光着脚在街上踢足球。
          reading: Xiǎoshíhou wǒmen guāng zhe jiǎo zài jiē shang tī zúqiú.
          vi: Hồi nhỏ chúng tôi đi chân đất đá bóng ngoài đường.
          en: As kids we played soccer barefoot in the street.
  relations:
    related: [踢, 足球]
- headword: 打篮球
  traditional: 打籃球
  reading: dǎ lán qiú
  sino_vietnamese: đả lam cầu
  frequency_level: 3
  senses:
    - sense_key: play_basketball
      pos: phrase
      definitions:
        zh: 用手运球、投篮，跟别人比赛或玩。
        vi: Dùng tay dẫn bóng và ném vào rổ để thi đấu hay giải trí.
        en: To dribble a ball and shoot it at a hoop in a game or for fun.
      equivalents: {vi: [chơi bóng rổ], en: [play basketball]}
      examples:
        - zh: 他的手指是打篮球时弄伤的。
          reading: Tā de shǒuzhǐ shì dǎ lánqiú shí nòngshāng de.
          vi: Ngón tay cậu ấy bị thương lúc chơi bóng rổ.
          en: He hurt his finger playing basketball.
  relations:
    related: [打, 篮球]
- headword: 参加比赛
  traditional: 參加比賽
  reading: cān jiā bǐ sài
  sino_vietnamese: tham gia tỷ tái
  frequency_level: 3
  senses:
    - sense_key: enter_competition
      pos: phrase
      definitions:
        zh: 作为选手加入一场比赛。
        vi: Góp mặt trong cuộc thi với tư cách người tranh tài.
        en: To be a contestant in a match or contest.
      equivalents: {vi: [dự thi, tham gia thi đấu], en: [enter a competition, compete]}
      examples:
        - zh: 她将代表学校去北京参加比赛。
          reading: Tā jiāng dàibiǎo xuéxiào qù Běijīng cānjiā bǐsài.
          vi: Cô ấy sẽ đại diện cho trường đi Bắc Kinh dự thi.
          en: She will represent her school at a competition in Beijing.
  relations:
    related: [参加, 比赛]
- headword: 输赢
  traditional: 輸贏
  reading: shū yíng
  sino_vietnamese: thâu doanh
  frequency_level: 4
  senses:
    - sense_key: outcome
      pos: phrase
      definitions:
        zh: 比赛是胜还是败的结果。
        vi: Kết quả ai hơn ai kém của cuộc đấu.
        en: Whether a contest ends in victory or defeat.
      equivalents: {vi: [thắng thua], en: [winning or losing]}
      examples:
        - zh: 朋友之间打牌，别太在意输赢。
          reading: Péngyou zhī jiān dǎ pái, bié tài zàiyì shūyíng.
          vi: Bạn bè chơi bài với nhau, đừng nặng chuyện thắng thua.
          en: It's just cards among friends, so don't worry about winning or losing.
  relations:
    related: [输, 赢]
- headword: 输给
  traditional: 輸給
  reading: shū gěi
  sino_vietnamese: thâu cấp
  frequency_level: 4
  senses:
    - sense_key: lose_to
      pos: phrase
      definitions:
        zh: 后面跟对手，表示被他打败。
        vi: Đứng trước tên đối thủ, cho biết bị người đó đánh bại.
        en: Followed by an opponent to say who did the defeating.
      equivalents: {vi: [thua], en: [lose to]}
      examples:
        - zh: 我竟然输给了一个八岁的孩子。
          reading: Wǒ jìngrán shū gěi le yī ge bā suì de háizi.
          vi: Không ngờ tôi lại thua một đứa bé tám tuổi.
          en: I actually lost to an eight-year-old.
  relations:
    related: [输, 给]
- headword: 画画
  traditional: 畫畫
  reading: huà huà
  sino_vietnamese: họa họa
  frequency_level: 3
  senses:
    - sense_key: make_pictures
      pos: phrase
      definitions:
        zh: 用笔和颜料作画。
        vi: Dùng bút và màu tạo nên bức tranh.
        en: To create pictures with pencils or paint.
      equivalents: {vi: [vẽ tranh], en: [draw, paint]}
      examples:
        - zh: 跟你说过多少次了，不能在墙上画画！
          reading: Gēn nǐ shuō guo duōshao cì le, bù néng zài qiáng shang huà huà!
          vi: Mẹ nói bao nhiêu lần rồi, không được vẽ lên tường!
          en: How many times have I told you not to draw on the walls?
  relations:
    related: [画]
- headword: 拍照
  traditional: 拍照
  reading: pāi zhào
  sino_vietnamese: phách chiếu
  frequency_level: 3
  senses:
    - sense_key: take_photos
      pos: phrase
      definitions:
        zh: 用相机或手机留下照片。
        vi: Ghi lại hình tĩnh bằng máy ảnh hay điện thoại.
        en: To make still pictures with a camera or phone.
      equivalents: {vi: [chụp ảnh, chụp hình], en: [take a photo]}
      examples:
        - zh: 菜一上来，她总要先拍照。
          reading: Cài yī shànglai, tā zǒng yào xiān pāizhào.
          vi: Món vừa dọn lên là cô ấy phải chụp ảnh trước đã.
          en: When the food arrives, she always takes a photo first.
  relations:
    related: [拍, 照片]
- headword: 讲故事
  traditional: 講故事
  reading: jiǎng gù shi
  sino_vietnamese: giảng cố sự
  frequency_level: 3
  senses:
    - sense_key: tell_story
      pos: phrase
      definitions:
        zh: 把一个故事说给别人听。
        vi: Thuật lại một câu chuyện cho người khác nghe.
        en: To relate a tale aloud to someone.
      equivalents: {vi: [kể chuyện], en: [tell a story]}
      examples:
        - zh: 爸爸讲故事的时候会学各种动物叫。
          reading: Bàba jiǎng gùshi de shíhou huì xué gè zhǒng dòngwù jiào.
          vi: Khi kể chuyện, bố hay giả tiếng đủ loài vật.
          en: Dad does all kinds of animal sounds when he tells stories.
  relations:
    related: [讲, 故事]
- headword: 兴趣爱好
  traditional: 興趣愛好
  reading: xìng qù ài hào
  sino_vietnamese: hứng thú ái hiếu
  frequency_level: 4
  senses:
    - sense_key: hobbies_and_interests
      pos: phrase
      definitions:
        zh: 一个人喜欢了解和喜欢做的各种事。
        vi: Những điều một người thích tìm hiểu và thích làm.
        en: The various things a person enjoys and cares about.
      equivalents: {vi: [sở thích], en: [hobbies and interests]}
      examples:
        - zh: 简历上要不要写兴趣爱好？
          reading: Jiǎnlì shang yào bu yào xiě xìngqù àihào?
          vi: Trong hồ sơ xin việc có cần ghi sở thích không?
          en: Should I put hobbies and interests on my résumé?
  relations:
    related: [兴趣, 爱好]
- headword: 感兴趣
  traditional: 感興趣
  reading: gǎn xìng qù
  sino_vietnamese: cảm hứng thú
  frequency_level: 3
  senses:
    - sense_key: be_interested
      pos: phrase
      definitions:
        zh: 觉得喜欢、想了解，常用“对”引出对象。
        vi: Thấy thích và muốn tìm hiểu; đối tượng thường đứng sau 对.
        en: To feel drawn to something, which is usually introduced by 对.
      equivalents: {vi: [có hứng thú, quan tâm], en: [be interested]}
      examples:
        - zh: 儿子最近对恐龙特别感兴趣。
          reading: Érzi zuìjìn duì kǒnglóng tèbié gǎn xìngqù.
          vi: Dạo này con trai tôi đặc biệt có hứng thú với khủng long.
          en: My son has been really interested in dinosaurs lately.
  relations:
    related: [兴趣]
- headword: 真有意思
  traditional: 真有意思
  reading: zhēn yǒu yì si
  sino_vietnamese: chân hữu ý tứ
  frequency_level: 4
  senses:
    - sense_key: how_interesting
      pos: phrase
      definitions:
        zh: 感叹某人或某事很有趣。
        vi: Lời cảm thán khi thấy ai hay điều gì rất hay.
        en: An exclamation that someone or something is very amusing or curious.
      equivalents: {vi: [thú vị thật], en: [how interesting]}
      examples:
        - zh: 真有意思，这种草一碰叶子就合上。
          reading: Zhēn yǒu yìsi, zhè zhǒng cǎo yī pèng yèzi jiù héshang.
          vi: Thú vị thật, loài cây này cứ chạm vào là cụp lá.
          en: How interesting! This plant folds its leaves when you touch it.
  relations:
    related: [真, 有意思]
- headword: 生动有趣
  traditional: 生動有趣
  reading: shēng dòng yǒu qù
  sino_vietnamese: sinh động hữu thú
  frequency_level: 4
  senses:
    - sense_key: lively_and_engaging
      pos: phrase
      definitions:
        zh: 讲得或写得像真的一样，很吸引人。
        vi: Được kể hay viết như thật, rất cuốn hút.
        en: Told or written vividly, in a way that holds attention.
      equivalents: {vi: [sinh động hấp dẫn], en: [lively and interesting]}
      examples:
        - zh: 作者把难懂的物理写得生动有趣。
          reading: Zuòzhě bǎ nán dǒng de wùlǐ xiě de shēngdòng yǒuqù.
          vi: Tác giả viết về môn vật lý khó hiểu một cách sinh động hấp dẫn.
          en: The author makes difficult physics lively and interesting.
  relations:
    related: [有趣]
- headword: 好玩的地方
  traditional: 好玩的地方
  reading: hǎo wán de dì fang
  sino_vietnamese: hảo ngoạn đích địa phương
  frequency_level: 4
  senses:
    - sense_key: fun_place
      pos: phrase
      definitions:
        zh: 值得去游玩的地点。
        vi: Nơi đáng đến để vui chơi.
        en: A place worth visiting for enjoyment.
      equivalents: {vi: [chỗ vui chơi], en: [fun place]}
      examples:
        - zh: 你是本地人，推荐几个好玩的地方吧。
          reading: Nǐ shì běndìrén, tuījiàn jǐ ge hǎowán de dìfang ba.
          vi: Bạn là dân ở đây, giới thiệu vài chỗ đi chơi hay hay đi.
          en: You're a local, so recommend a few fun places.
  relations:
    related: [好玩, 地方]
- headword: 无聊死了
  traditional: 無聊死了
  reading: wú liáo sǐ le
  sino_vietnamese: vô liêu tử liễu
  frequency_level: 4
  senses:
    - sense_key: extremely_bored
      pos: phrase
      definitions:
        zh: 口语里抱怨非常没意思。
        vi: Lời than trong khẩu ngữ khi thấy cực kỳ chán.
        en: An informal complaint of extreme boredom.
      equivalents: {vi: [chán chết], en: [bored to death]}
      examples:
        - zh: 这里连网都没有，无聊死了。
          reading: Zhèlǐ lián wǎng dōu méiyǒu, wúliáo sǐ le.
          vi: Ở đây đến mạng cũng không có, chán chết đi được.
          en: There isn't even internet here. I'm bored to death.
  relations:
    related: [无聊, 死]
- headword: 视频聊天
  traditional: 視頻聊天
  reading: shì pín liáo tiān
  sino_vietnamese: thị tần liêu thiên
  frequency_level: 4
  senses:
    - sense_key: video_chat
      pos: phrase
      definitions:
        zh: 通过网络看着对方的画面说话。
        vi: Nói chuyện qua mạng và nhìn thấy hình của nhau.
        en: To talk online while seeing each other on screen.
      equivalents: {vi: [gọi video], en: [video chat]}
      examples:
        - zh: 跟奶奶视频聊天，我总是只能看到她的额头。
          reading: Gēn nǎinai shìpín liáotiān, wǒ zǒngshì zhǐ néng kàndào tā de étóu.
          vi: Gọi video với bà, lần nào tôi cũng chỉ thấy mỗi cái trán.
          en: When I video chat with Grandma, all I ever see is her forehead.
  relations:
    related: [视频, 聊天]
- headword: 户外活动
  traditional: 戶外活動
  reading: hù wài huó dòng
  sino_vietnamese: hộ ngoại hoạt động
  frequency_level: 4
  senses:
    - sense_key: outdoor_activity
      pos: phrase
      definitions:
        zh: 在房子外面进行的运动或游玩。
        vi: Việc vận động, vui chơi diễn ra bên ngoài nhà.
        en: Exercise or recreation done in the open air.
      equivalents: {vi: [hoạt động ngoài trời], en: [outdoor activity]}
      examples:
        - zh: 天太热，幼儿园取消了户外活动。
          reading: Tiān tài rè, yòu'éryuán qǔxiāo le hùwài huódòng.
          vi: Trời nóng quá, trường mẫu giáo hủy các hoạt động ngoài trời.
          en: It was so hot that the kindergarten canceled outdoor activities.
  relations:
    related: [活动]
- headword: 新年晚会
  traditional: 新年晚會
  reading: xīn nián wǎn huì
  sino_vietnamese: tân niên vãn hội
  frequency_level: 4
  senses:
    - sense_key: new_year_party
      pos: phrase
      definitions:
        zh: 为迎接新的一年在晚上举行的聚会。
        vi: Buổi liên hoan ban tối để đón năm mới.
        en: An evening event held to welcome the coming year.
      equivalents: {vi: [dạ hội năm mới], en: [New Year's party]}
      examples:
        - zh: 我在公司的新年晚会上抽中了大奖。
          reading: Wǒ zài gōngsī de xīnnián wǎnhuì shang chōuzhòng le dàjiǎng.
          vi: Tôi bốc thăm trúng giải lớn trong dạ hội năm mới của công ty.
          en: I won the grand prize in the drawing at our company's New Year's party.
  relations:
    related: [新年, 晚会]
- headword: 传统节日
  traditional: 傳統節日
  reading: chuán tǒng jié rì
  sino_vietnamese: truyền thống tiết nhật
  frequency_level: 3
  senses:
    - sense_key: traditional_festival
      pos: phrase
      definitions:
        zh: 从古代传下来的节日。
        vi: Ngày lễ được truyền lại từ xưa.
        en: A holiday handed down from earlier times.
      equivalents: {vi: [lễ tết truyền thống], en: [traditional festival]}
      examples:
        - zh: 几乎每个传统节日都有特别的食物。
          reading: Jīhū měi ge chuántǒng jiérì dōu yǒu tèbié de shíwù.
          vi: Hầu như dịp lễ tết truyền thống nào cũng có món ăn riêng.
          en: Almost every traditional festival has its own special food.
  relations:
    related: [节日]
- headword: 新年快乐
  traditional: 新年快樂
  reading: xīn nián kuài lè
  sino_vietnamese: tân niên khoái lạc
  frequency_level: 3
  senses:
    - sense_key: new_year_greeting
      pos: phrase
      definitions:
        zh: 一年开始时互相祝福的话。
        vi: Lời chúc nhau vào đầu năm.
        en: The greeting exchanged at the start of a year.
      equivalents: {vi: [chúc mừng năm mới], en: [Happy New Year]}
      examples:
        - zh: 十二点了，大家新年快乐！
          reading: Shí'èr diǎn le, dàjiā xīnnián kuàilè!
          vi: Mười hai giờ rồi, chúc mừng năm mới cả nhà!
          en: It's midnight. Happy New Year, everyone!
  relations:
    related: [新年, 快乐]
- headword: 放假通知
  traditional: 放假通知
  reading: fàng jià tōng zhī
  sino_vietnamese: phóng giá thông tri
  frequency_level: 4
  senses:
    - sense_key: holiday_notice
      pos: phrase
      definitions:
        zh: 告诉大家哪几天休息的消息。
        vi: Văn bản cho biết những ngày nào được nghỉ.
        en: An announcement of which days people have off.
      equivalents: {vi: [thông báo nghỉ lễ], en: [holiday notice]}
      examples:
        - zh: 放假通知还没出，我不敢订票。
          reading: Fàngjià tōngzhī hái méi chū, wǒ bù gǎn dìng piào.
          vi: Chưa có thông báo nghỉ lễ nên tôi chưa dám đặt vé.
          en: The holiday notice isn't out yet, so I don't dare book tickets.
  relations:
    related: [放假]
- headword: 假期计划
  traditional: 假期計劃
  reading: jià qī jì huà
  sino_vietnamese: giá kỳ kế hoạch
  frequency_level: 4
  senses:
    - sense_key: vacation_plans
      pos: phrase
      definitions:
        zh: 对放假时做什么的安排。
        vi: Dự định sẽ làm gì trong những ngày nghỉ.
        en: What someone intends to do during time off.
      equivalents: {vi: [kế hoạch kỳ nghỉ], en: [vacation plans]}
      examples:
        - zh: 我的假期计划就是在家睡个够。
          reading: Wǒ de jiàqī jìhuà jiù shì zài jiā shuì ge gòu.
          vi: Kế hoạch kỳ nghỉ của tôi là ở nhà ngủ cho đã.
          en: My vacation plan is to stay home and sleep all I want.
  relations:
    related: [假期, 计划]
- headword: 请进
  traditional: 請進
  reading: qǐng jìn
  sino_vietnamese: thỉnh tiến
  frequency_level: 3
  senses:
    - sense_key: come_in
      pos: phrase
      definitions:
        zh: 礼貌地让别人到屋里来。
        vi: Lời lịch sự đề nghị ai đó bước vào phòng.
        en: A polite invitation to enter.
      equivalents: {vi: [mời vào], en: [please come in]}
      examples:
        - zh: 是张老师啊，快请进！
          reading: Shì Zhāng lǎoshī a, kuài qǐng jìn!
          vi: Thầy Trương đấy ạ, mời thầy vào!
          en: Oh, it's you, Mr. Zhang. Please come in!
  relations:
    related: [请, 进]
- headword: 请客
  traditional: 請客
  reading: qǐng kè
  sino_vietnamese: thỉnh khách
  frequency_level: 3
  senses:
    - sense_key: treat_others
      pos: phrase
      definitions:
        zh: 邀别人吃饭或玩，由自己付钱。
        vi: Mời người khác ăn uống, vui chơi và tự mình trả tiền.
        en: To invite others out and pay the bill.
      equivalents: {vi: [khao, đãi, mời], en: [treat]}
      examples:
        - zh: 你升职了，是不是该请客啊？
          reading: Nǐ shēngzhí le, shì bu shì gāi qǐngkè a?
          vi: Cậu được thăng chức rồi, phải khao đi chứ nhỉ?
          en: You got promoted, so shouldn't it be your treat?
  relations:
    related: [请, 客人]
- headword: 欢迎光临
  traditional: 歡迎光臨
  reading: huān yíng guāng lín
  sino_vietnamese: hoan nghênh quang lâm
  frequency_level: 3
  senses:
    - sense_key: customer_greeting
      pos: phrase
      definitions:
        zh: 商店、饭馆对进门的顾客说的礼貌话。
        vi: Lời cửa hàng, quán ăn chào khách bước vào.
        en: The greeting that stores and restaurants give arriving customers.
      equivalents: {vi: [kính chào quý khách], en: [welcome]}
      examples:
        - zh: 欢迎光临，您有预订吗？
          reading: Huānyíng guānglín, nín yǒu yùdìng ma?
          vi: Kính chào quý khách, anh chị có đặt trước không ạ?
          en: Welcome! Do you have a reservation?
  relations:
    related: [欢迎]
- headword: 受欢迎
  traditional: 受歡迎
  reading: shòu huān yíng
  sino_vietnamese: thụ hoan nghênh
  frequency_level: 3
  senses:
    - sense_key: popular
      pos: phrase
      definitions:
        zh: 被很多人喜欢。
        vi: Được nhiều người thích.
        en: Liked by many people.
      equivalents: {vi: [được ưa chuộng, được yêu thích], en: [popular]}
      examples:
        - zh: 聚餐时，我带的春卷最受欢迎。
          reading: Jùcān shí, wǒ dài de chūnjuǎn zuì shòu huānyíng.
          vi: Trong bữa liên hoan, món nem tôi mang đến được yêu thích nhất.
          en: The spring rolls I brought were the most popular dish at the potluck.
  relations:
    related: [欢迎]
- headword: 祝你好运
  traditional: 祝你好運
  reading: zhù nǐ hǎo yùn
  sino_vietnamese: chúc nhĩ hảo vận
  frequency_level: 3
  senses:
    - sense_key: good_luck
      pos: phrase
      definitions:
        zh: 希望对方运气好、事情顺利。
        vi: Lời mong người nghe gặp may và thuận lợi.
        en: A wish that things will turn out well for someone.
      equivalents: {vi: [chúc may mắn], en: [good luck]}
      examples:
        - zh: 下午考驾照？祝你好运！
          reading: Xiàwǔ kǎo jiàzhào? Zhù nǐ hǎoyùn!
          vi: Chiều nay thi bằng lái à? Chúc may mắn nhé!
          en: Your driving test is this afternoon? Good luck!
  relations:
    related: [祝, 你]
- headword: 添麻烦
  traditional: 添麻煩
  reading: tiān má fan
  sino_vietnamese: thiêm ma phiền
  frequency_level: 4
  senses:
    - sense_key: cause_trouble
      pos: phrase
      definitions:
        zh: 让别人多费事，常用在道谢或道歉的话里。
        vi: Khiến người khác thêm vất vả; hay dùng khi cảm ơn hoặc xin lỗi.
        en: To make extra work for someone; often said in thanks or apology.
      equivalents: {vi: [gây phiền, làm phiền], en: [cause trouble, inconvenience]}
      examples:
        - zh: 住了这么多天，给你们添麻烦了。
          reading: Zhù le zhème duō tiān, gěi nǐmen tiān máfan le.
          vi: Ở nhờ bao nhiêu ngày, làm phiền anh chị quá.
          en: I've stayed so many days and put you to a lot of trouble.
  relations:
    related: [麻烦]
- headword: 队
  traditional: 隊
  reading: duì
  sino_vietnamese: đội
  frequency_level: 3
  senses:
    - sense_key: team
      pos: noun
      classifier: 支
      definitions:
        zh: 为了比赛或工作组织起来的一群人。
        vi: Nhóm người được tổ chức để thi đấu hoặc làm việc.
        en: A group organized to play or work together.
      equivalents: {vi: [đội], en: [team]}
      examples:
        - zh: 今晚的比赛你支持哪个队？
          reading: Jīnwǎn de bǐsài nǐ zhīchí nǎge duì?
          vi: Trận tối nay cậu cổ vũ đội nào?
          en: Which team are you rooting for tonight?
    - sense_key: line
      pos: noun
      definitions:
        zh: 一个跟着一个排起来的人。
        vi: Dãy người đứng nối tiếp nhau.
        en: People standing one behind another.
      equivalents: {vi: [hàng], en: [line, queue]}
      examples:
        - zh: 队这么长，咱们换一家吧。
          reading: Duì zhème cháng, zánmen huàn yī jiā ba.
          vi: Hàng dài thế này, mình sang quán khác đi.
          en: The line is so long. Let's try somewhere else.
  relations:
    collocation: [插队, 代表队]
    related: [排队, 比赛]
- headword: 晚安
  traditional: 晚安
  reading: wǎn ān
  sino_vietnamese: vãn an
  frequency_level: 3
  senses:
    - sense_key: good_night
      pos: interjection
      definitions:
        zh: 晚上睡觉前或分别时说的话。
        vi: Lời nói trước khi đi ngủ hoặc khi chia tay vào buổi tối.
        en: Said at bedtime or on parting late in the evening.
      equivalents: {vi: [chúc ngủ ngon], en: [good night]}
      examples:
        - zh: 我先睡了，明天再聊，晚安！
          reading: Wǒ xiān shuì le, míngtiān zài liáo, wǎn'ān!
          vi: Tớ ngủ trước đây, mai nói tiếp nhé, ngủ ngon!
          en: I'm off to bed. Talk tomorrow. Good night!
  relations:
    related: [早上好, 再见, 睡觉]
- headword: 玩具
  traditional: 玩具
  reading: wán jù
  sino_vietnamese: ngoạn cụ
  frequency_level: 3
  senses:
    - sense_key: toy
      pos: noun
      classifier: 个
      definitions:
        zh: 专门给孩子玩的东西。
        vi: Đồ vật làm ra cho trẻ em chơi.
        en: An object made for children to play with.
      equivalents: {vi: [đồ chơi], en: [toy]}
      examples:
        - zh: 把地上的玩具收好再去看电视。
          reading: Bǎ dì shang de wánjù shōuhǎo zài qù kàn diànshì.
          vi: Cất hết đồ chơi trên sàn rồi mới được đi xem ti vi.
          en: Pick your toys up off the floor before you go watch TV.
  relations:
    collocation: [毛绒玩具]
    related: [玩, 游戏, 孩子]
- headword: 杂志
  traditional: 雜誌
  reading: zá zhì
  sino_vietnamese: tạp chí
  frequency_level: 3
  senses:
    - sense_key: magazine
      pos: noun
      classifier: 本
      definitions:
        zh: 定期出版、装订成册的读物，里面有文章和图片。
        vi: Ấn phẩm đóng thành cuốn, ra định kỳ, gồm bài viết và hình ảnh.
        en: A bound publication of articles and pictures that comes out regularly.
      equivalents: {vi: [tạp chí], en: [magazine]}
      examples:
        - zh: 这家餐厅是我在杂志上看到的。
          reading: Zhè jiā cāntīng shì wǒ zài zázhì shang kàndào de.
          vi: Tôi biết nhà hàng này qua một cuốn tạp chí.
          en: I saw this restaurant in a magazine.
  relations:
    collocation: [翻杂志]
    related: [报纸, 书]
- headword: 表演
  traditional: 表演
  reading: biǎo yǎn
  sino_vietnamese: biểu diễn
  frequency_level: 3
  senses:
    - sense_key: perform
      pos: verb
      definitions:
        zh: 唱歌、跳舞、演戏等给别人看。
        vi: Hát, múa, diễn trò cho người khác xem.
        en: To sing, dance or act for an audience.
      equivalents: {vi: [biểu diễn], en: [perform]}
      examples:
        - zh: 我给大家表演一个小魔术吧。
          reading: Wǒ gěi dàjiā biǎoyǎn yī ge xiǎo móshù ba.
          vi: Để tôi biểu diễn một trò ảo thuật nhỏ cho mọi người xem nhé.
          en: Let me perform a little magic trick for you all.
    - sense_key: performance
      pos: noun
      classifier: 场
      definitions:
        zh: 演给观众看的节目。
        vi: Tiết mục diễn cho khán giả xem.
        en: An act put on for an audience.
      equivalents: {vi: [buổi biểu diễn, màn biểu diễn], en: [performance, show]}
      examples:
        - zh: 表演马上开始，请关掉手机。
          reading: Biǎoyǎn mǎshàng kāishǐ, qǐng guāndiào shǒujī.
          vi: Buổi biểu diễn sắp bắt đầu, xin quý vị tắt điện thoại.
          en: The performance is about to begin. Please turn off your phones.
  relations:
    collocation: [精彩表演]
    related: [演员, 节目]
- headword: 毛绒玩具
  traditional: 毛絨玩具
  reading: máo róng wán jù
  sino_vietnamese: mao nhung ngoạn cụ
  frequency_level: 4
  senses:
    - sense_key: stuffed_toy
      pos: phrase
      definitions:
        zh: 外面有软毛、里面塞着棉花的玩具。
        vi: Đồ chơi bọc vải lông mềm, bên trong nhồi bông.
        en: A toy with a furry cover and soft filling.
      equivalents: {vi: [thú bông, thú nhồi bông], en: [stuffed toy]}
      examples:
        - zh: 妹妹不抱着毛绒玩具就睡不着。
          reading: Mèimei bù bàozhe máoróng wánjù jiù shuì bu zháo.
          vi: Em gái tôi không ôm thú bông là không ngủ được.
          en: My little sister can't fall asleep without hugging a stuffed toy.
  relations:
    related: [玩具]
- headword: 翻杂志
  traditional: 翻雜誌
  reading: fān zá zhì
  sino_vietnamese: phiên tạp chí
  frequency_level: 5
  senses:
    - sense_key: flip_through_magazine
      pos: phrase
      definitions:
        zh: 一页一页随便看看杂志。
        vi: Giở từng trang tạp chí xem lướt qua.
        en: To turn the pages of a magazine without reading closely.
      equivalents: {vi: [lật xem tạp chí], en: [flip through a magazine]}
      examples:
        - zh: 她一边翻杂志，一边等着理发。
          reading: Tā yībiān fān zázhì, yībiān děngzhe lǐfà.
          vi: Cô ấy vừa lật xem tạp chí vừa đợi cắt tóc.
          en: She flipped through a magazine while she waited for her haircut.
  relations:
    related: [杂志]
