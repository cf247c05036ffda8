- headword: very
  reading: ˈvɛri
  frequency_level: 1
  senses:
    - sense_key: high_degree
      pos: adverb
      definitions:
        en: Makes an adjective or an adverb stronger.
        zh: 用在形容词或副词前，表示程度高。
        vi: Đứng trước tính từ hoặc trạng từ để chỉ mức độ cao.
      equivalents: {zh: [很, 非常], vi: [rất, lắm]}
      examples:
        - en: Careful, the soup is very hot.
          zh: 小心，汤很烫。
          vi: Cẩn thận, canh nóng lắm.
        - en: Your daughter sings very well.
          zh: 你女儿唱得非常好。
          vi: Con gái chị hát rất hay.
    - sense_key: exact
      pos: adjective
      definitions:
        en: Stresses that you mean exactly this thing and no other.
        zh: 强调正是这一个，不是别的。
        vi: Nhấn mạnh đúng là thứ này chứ không phải thứ khác.
      equivalents: {zh: [正是, 就是], vi: [chính, ngay]}
      examples:
        - en: I was born in this very room.
          zh: 我就是在这个房间里出生的。
          vi: Tôi sinh ra trong chính căn phòng này.
  relations:
    collocation: [very much]
    synonym: [really, so]
    related: [quite]
- headword: too
  reading: tu
  frequency_level: 1
  senses:
    - sense_key: excessively
      pos: adverb
      definitions:
        en: More than is good, needed or possible.
        zh: 表示程度超过了合适的范围。
        vi: Chỉ mức độ vượt khỏi mức vừa phải.
      equivalents: {zh: [太, 过于], vi: [quá]}
      examples:
        - en: These shoes are too tight.
          zh: 这双鞋太紧了。
          vi: Đôi giày này chật quá.
        - en: He's too young to drive.
          zh: 他年纪太小，还不能开车。
          vi: Cậu bé còn quá nhỏ, chưa lái xe được.
    - sense_key: also
      pos: adverb
      definitions:
        en: Ends a sentence to say that the same is true of another person or thing.
        zh: 用在句末，表示另一个人或事物情况相同。
        vi: Đứng cuối câu để nói người hay vật khác giống như vậy.
      equivalents: {zh: [也], vi: [cũng, nữa]}
      examples:
        - en: I miss you too.
          zh: 我也想你。
          vi: Em cũng nhớ anh.
  relations:
    collocation: [too much]
    synonym: [also, as well]
    related: [enough]
- headword: also
  reading: ˈɔlsoʊ
  frequency_level: 1
  senses:
    - sense_key: in_addition
      pos: adverb
      definitions:
        en: Adds another fact to what has been said.
        zh: 在已说的内容之外再补充一点。
        vi: Dùng để thêm một ý vào điều đã nói.
      equivalents: {zh: [也, 还], vi: [cũng, còn]}
      examples:
        - en: The bakery also sells coffee.
          zh: 那家面包店也卖咖啡。
          vi: Tiệm bánh đó cũng bán cà phê.
        - en: She teaches math and also coaches the soccer team.
          zh: 她教数学，还当足球队的教练。
          vi: Cô ấy dạy toán và còn huấn luyện đội bóng đá.
  relations:
    synonym: [too, as well]
    related: [and]
- headword: only
  reading: ˈoʊnli
  frequency_level: 1
  senses:
    - sense_key: no_more_than
      pos: adverb
      definitions:
        en: No more than this, or nobody and nothing else.
        zh: 表示限于某个数量或范围，没有别的。
        vi: Giới hạn ở một số lượng hay phạm vi, không có gì hơn.
      equivalents: {zh: [只, 只有, 仅], vi: [chỉ, thôi]}
      examples:
        - en: I only have five dollars left.
          zh: 我只剩五美元了。
          vi: Tôi chỉ còn năm đô la thôi.
        - en: Only staff can use this door.
          zh: 只有员工才能走这个门。
          vi: Chỉ nhân viên mới được đi cửa này.
    - sense_key: sole
      pos: adjective
      definitions:
        en: Being the one person or thing of its kind.
        zh: 同类中仅此一个的。
        vi: Có một mà thôi, không còn ai hay cái nào khác.
      equivalents: {zh: [唯一], vi: [duy nhất]}
      examples:
        - en: This is the only road to the village.
          zh: 这是通往村子的唯一一条路。
          vi: Đây là con đường duy nhất vào làng.
  relations:
    collocation: [not only]
    synonym: [just]
- headword: just
  reading: dʒʌst
  frequency_level: 1
  senses:
    - sense_key: recently
      pos: adverb
      definitions:
        en: A very short time ago.
        zh: 表示事情发生在不久以前。
        vi: Chỉ việc xảy ra cách đây rất ít lâu.
      equivalents: {zh: [刚, 刚刚], vi: [vừa, vừa mới]}
      examples:
        - en: I just got your message.
          zh: 我刚收到你的消息。
          vi: Mình vừa nhận được tin nhắn của bạn.
        - en: Don't come in, I just mopped the floor.
          zh: 别进来，我刚刚拖了地。
          vi: Đừng vào, mẹ vừa mới lau nhà.
    - sense_key: merely
      pos: adverb
      definitions:
        en: Nothing more than what is said.
        zh: 表示不过如此，没有别的。
        vi: Không có gì hơn ngoài điều được nói tới.
      equivalents: {zh: [只是, 只], vi: [chỉ, thôi]}
      examples:
        - en: No thanks, I'm just looking.
          zh: 不用了，谢谢，我只是看看。
          vi: Không, cảm ơn, tôi chỉ xem thôi.
    - sense_key: exactly
      pos: adverb
      definitions:
        en: Stresses that something matches perfectly.
        zh: 强调完全符合，一点儿不差。
        vi: Nhấn mạnh sự trùng khớp hoàn toàn.
      equivalents: {zh: [正, 正好], vi: [đúng, vừa đúng]}
      examples:
        - en: A hot bath is just what I need.
          zh: 我正需要泡个热水澡。
          vi: Đúng lúc tôi đang cần ngâm nước nóng.
    - sense_key: emphasis
      pos: adverb
      definitions:
        en: Makes a statement or an instruction stronger.
        zh: 用来加强陈述或要求的语气。
        vi: Dùng để nhấn mạnh một lời nói hay lời yêu cầu.
      equivalents: {zh: [就是, 实在], vi: [thật sự, cứ]}
      examples:
        - en: I just don't understand this rule.
          zh: 我就是搞不懂这条规则。
          vi: Tôi thật sự không hiểu nổi quy tắc này.
    - sense_key: barely
      pos: adverb
      definitions:
        en: By a very small amount of time, space or quantity.
        zh: 表示时间、距离或数量只差一点儿。
        vi: Chỉ chênh một chút về thời gian, khoảng cách hay số lượng.
      equivalents: {zh: [刚好, 稍微], vi: [ngay, vừa vặn]}
      examples:
        - en: We got home just before the storm.
          zh: 我们刚好在暴风雨来之前到了家。
          vi: Chúng tôi về đến nhà ngay trước cơn bão.
  relations:
    collocation: [just now]
    synonym: [only, exactly]
- headword: still
  reading: stɪl
  frequency_level: 2
  senses:
    - sense_key: continuing
      pos: adverb
      definitions:
        en: Shows that a situation continues and has not changed.
        zh: 表示某种情况继续存在，没有改变。
        vi: Cho biết một tình trạng đang tiếp diễn, chưa thay đổi.
      equivalents: {zh: [还, 仍然], vi: [vẫn, còn]}
      examples:
        - en: Is it still raining outside?
          zh: 外面还在下雨吗？
          vi: Ngoài trời vẫn còn mưa à?
    - sense_key: nevertheless
      pos: adverb
      definitions:
        en: In spite of what has just been said.
        zh: 表示结果不因前面说的情况而改变。
        vi: Cho biết sự việc xảy ra bất chấp điều vừa nói.
      equivalents: {zh: [还是], vi: [vẫn]}
      examples:
        - en: I ran all the way and still missed the ferry.
          zh: 我一路跑过去，还是没赶上渡轮。
          vi: Tôi chạy suốt quãng đường mà vẫn lỡ phà.
    - sense_key: motionless
      pos: adjective
      definitions:
        en: Not moving at all.
        zh: 保持原来的姿势或位置的。
        vi: Hoàn toàn không cử động.
      equivalents: {zh: [不动, 静止], vi: [yên, im]}
      examples:
        - en: Keep still while I cut your hair.
          zh: 我给你剪头发的时候别动。
          vi: Ngồi yên để bố cắt tóc cho nào.
  relations:
    antonym: [no longer]
    related: [yet, already]
- headword: already
  reading: ɔlˈrɛdi
  frequency_level: 2
  senses:
    - sense_key: before_now
      pos: adverb
      definitions:
        en: Before now, or sooner than expected.
        zh: 表示事情在此之前就发生了，或比预料的早。
        vi: Chỉ việc xảy ra trước lúc này hoặc sớm hơn dự tính.
      equivalents: {zh: [已经], vi: [đã, rồi]}
      examples:
        - en: Put your wallet away, I've already paid.
          zh: 把钱包收起来吧，我已经付过了。
          vi: Cất ví đi, mình trả tiền rồi.
  relations:
    antonym: [not yet]
    related: [yet, still]
- headword: yet
  reading: jɛt
  frequency_level: 2
  senses:
    - sense_key: until_now
      pos: adverb
      definitions:
        en: In questions and negatives, refers to something expected to happen by now.
        zh: 用于疑问句和否定句，谈到现在为止某事是否发生。
        vi: Dùng trong câu hỏi và câu phủ định về việc được chờ đợi tính đến lúc này.
      equivalents: {zh: [还, 尚], vi: [chưa]}
      examples:
        - en: Have you fed the cat yet?
          zh: 你喂猫了没有？
          vi: Con cho mèo ăn chưa?
    - sense_key: contrast
      pos: conjunction
      definitions:
        en: Introduces a fact that is surprising after the first one.
        zh: 引出与前面相比出人意料的情况。
        vi: Nêu một điều bất ngờ so với điều nói trước.
      equivalents: {zh: [却, 然而], vi: [vậy mà, thế nhưng]}
      examples:
        - en: He eats all day, yet he never gains weight.
          zh: 他整天吃，却从来不长胖。
          vi: Cậu ấy ăn suốt ngày, vậy mà chẳng bao giờ lên cân.
  relations:
    collocation: [not yet]
    related: [already, still, but]
- headword: again
  reading: əˈɡɛn
  frequency_level: 1
  senses:
    - sense_key: one_more_time
      pos: adverb
      definitions:
        en: One more time.
        zh: 表示同样的动作或情况重复出现。
        vi: Chỉ một việc xảy ra thêm một lần.
      equivalents: {zh: [再, 又], vi: [lại, lần nữa]}
      examples:
        - en: Sorry, could you say that again?
          zh: 不好意思，能再说一遍吗？
          vi: Xin lỗi, bạn nói lại được không?
        - en: The printer is broken again.
          zh: 打印机又坏了。
          vi: Máy in lại hỏng rồi.
    - sense_key: as_before
      pos: adverb
      definitions:
        en: Back in the same state or place as before.
        zh: 表示回到原来的状态或地方。
        vi: Chỉ sự quay về trạng thái hay nơi chốn cũ.
      equivalents: {zh: [重新, 又], vi: [trở lại]}
      examples:
        - en: After the storm, the sea was calm again.
          zh: 暴风雨过后，大海又恢复了平静。
          vi: Sau cơn bão, biển lặng trở lại.
  relations:
    collocation: [again and again]
    related: [repeat, twice]
- headword: always
  reading: ˈɔlweɪz
  frequency_level: 1
  senses:
    - sense_key: every_time
      pos: adverb
      definitions:
        en: Every time, or at all times.
        zh: 表示每次都这样，没有例外。
        vi: Lần nào cũng vậy, không có ngoại lệ.
      equivalents: {zh: [总是, 一直], vi: [luôn, luôn luôn, lúc nào cũng]}
      examples:
        - en: Grandpa always drinks tea after dinner.
          zh: 爷爷晚饭后总是要喝茶。
          vi: Ông luôn uống trà sau bữa tối.
        - en: Why are you always late?
          zh: 你怎么总是迟到？
          vi: Sao lúc nào cậu cũng đến muộn thế?
    - sense_key: forever
      pos: adverb
      definitions:
        en: For all future time.
        zh: 表示今后一直如此，没有终止。
        vi: Kéo dài về sau, không bao giờ dứt.
      equivalents: {zh: [永远], vi: [mãi, mãi mãi]}
      examples:
        - en: I will always remember this trip.
          zh: 我会永远记得这次旅行。
          vi: Tôi sẽ nhớ mãi chuyến đi này.
  relations:
    antonym: [never]
    related: [usually, often]
- headword: usually
  reading: ˈjuʒuəli
  frequency_level: 2
  senses:
    - sense_key: most_times
      pos: adverb
      definitions:
        en: On most occasions, as a habit.
        zh: 表示在大多数情况下是这样。
        vi: Trong phần lớn trường hợp, theo thói quen.
      equivalents: {zh: [通常, 一般, 平时], vi: [thường, thông thường]}
      examples:
        - en: What time do you usually get up?
          zh: 你一般几点起床？
          vi: Bạn thường dậy lúc mấy giờ?
  relations:
    related: [often, always, sometimes]
- headword: often
  reading: ˈɔfən
  frequency_level: 1
  senses:
    - sense_key: frequently
      pos: adverb
      definitions:
        en: Many times, with little time in between.
        zh: 表示事情发生的次数多，间隔短。
        vi: Chỉ việc xảy ra nhiều lần, cách nhau không lâu.
      equivalents: {zh: [经常, 常常], vi: [thường xuyên, hay, thường]}
      examples:
        - en: This street often floods in the rainy season.
          zh: 这条街雨季经常积水。
          vi: Con phố này hay bị ngập vào mùa mưa.
        - en: You should visit us more often.
          zh: 你应该常来看看我们。
          vi: Cháu nên đến chơi thường xuyên hơn.
  relations:
    collocation: [how often]
    related: [usually, sometimes, always]
- headword: sometimes
  reading: ˈsʌmtaɪmz
  frequency_level: 2
  senses:
    - sense_key: occasionally
      pos: adverb
      definitions:
        en: On some occasions but not all.
        zh: 表示某些时候这样，但不是每次。
        vi: Có lúc xảy ra nhưng không phải lần nào cũng vậy.
      equivalents: {zh: [有时, 有时候], vi: [thỉnh thoảng, đôi khi]}
      examples:
        - en: Sometimes I dream in English.
          zh: 有时候我做梦都在说英语。
          vi: Thỉnh thoảng tôi nằm mơ bằng tiếng Anh.
  relations:
    synonym: [once in a while]
    related: [often, never]
- headword: never
  reading: ˈnɛvɚ
  frequency_level: 1
  senses:
    - sense_key: at_no_time
      pos: adverb
      definitions:
        en: Not at any time in the past, present or future.
        zh: 表示在任何时候都没有或都不会发生。
        vi: Chỉ việc không xảy ra vào bất cứ lúc nào.
      equivalents: {zh: [从不, 从来没有, 永不], vi: [không bao giờ, chưa bao giờ]}
      examples:
        - en: I've never seen snow.
          zh: 我从来没有见过雪。
          vi: Tôi chưa bao giờ thấy tuyết.
        - en: My boss never answers emails on weekends.
          zh: 我老板周末从不回邮件。
          vi: Sếp tôi không bao giờ trả lời email vào cuối tuần.
  relations:
    collocation: [never mind]
    antonym: [always]
    related: [ever]
- headword: ever
  reading: ˈɛvɚ
  frequency_level: 2
  senses:
    - sense_key: at_any_time
      pos: adverb
      definitions:
        en: At any time, mostly in questions and negatives.
        zh: 指任何时候，多用于疑问句和否定句。
        vi: Vào bất cứ lúc nào, thường dùng trong câu hỏi và câu phủ định.
      equivalents: {zh: [曾经], vi: [bao giờ, từng]}
      examples:
        - en: Has he ever been to Japan?
          zh: 他去过日本吗？
          vi: Anh ấy đã bao giờ đi Nhật chưa?
    - sense_key: of_all_time
      pos: adverb
      definitions:
        en: Compares something with everything that came before.
        zh: 表示与以往所有的情况相比。
        vi: Dùng để so với tất cả những gì đã có trước đó.
      equivalents: {zh: [有史以来], vi: [từ trước đến nay]}
      examples:
        - en: That was our best vacation ever!
          zh: 那是我们有史以来最棒的假期！
          vi: Đó là kỳ nghỉ tuyệt nhất từ trước đến nay của nhà mình!
  relations:
    related: [never, before]
- headword: once
  reading: wʌns
  frequency_level: 2
  senses:
    - sense_key: one_time
      pos: adverb
      definitions:
        en: On a single occasion.
        zh: 表示动作只发生一回。
        vi: Chỉ việc xảy ra đúng một lượt.
      equivalents: {zh: [一次], vi: [một lần]}
      examples:
        - en: Water this plant once a week.
          zh: 这盆植物每周浇一次水。
          vi: Cây này mỗi tuần tưới một lần.
    - sense_key: formerly
      pos: adverb
      definitions:
        en: At some time in the past, but not now.
        zh: 表示从前有过某种情况。
        vi: Vào một thời đã qua, nay không còn.
      equivalents: {zh: [曾经], vi: [đã từng, xưa kia]}
      examples:
        - en: Hoi An was once a busy port.
          zh: 会安曾经是个繁忙的港口。
          vi: Hội An đã từng là một thương cảng sầm uất.
    - sense_key: as_soon_as
      pos: conjunction
      definitions:
        en: From the moment that something happens.
        zh: 表示从某事发生的那一刻起。
        vi: Kể từ lúc một việc xảy ra.
      equivalents: {zh: [一旦], vi: [một khi]}
      examples:
        - en: Once you start this book, you won't put it down.
          zh: 这本书一旦开始看，就放不下了。
          vi: Một khi đã đọc cuốn này, bạn sẽ không dứt ra được.
  relations:
    collocation: [at once, once in a while]
    related: [twice, one]
- headword: twice
  reading: twaɪs
  frequency_level: 2
  senses:
    - sense_key: two_times
      pos: adverb
      definitions:
        en: On two occasions.
        zh: 表示动作发生两回。
        vi: Chỉ việc xảy ra hai lượt.
      equivalents: {zh: [两次], vi: [hai lần]}
      examples:
        - en: I think you charged me twice.
          zh: 你们好像收了我两次钱。
          vi: Hình như bên bạn tính tiền tôi hai lần.
    - sense_key: double
      pos: adverb
      definitions:
        en: Two times as much or as many.
        zh: 表示数量或程度是另一个的二倍。
        vi: Nhiều bằng hai lần một số lượng hay mức độ khác.
      equivalents: {zh: [两倍], vi: [gấp đôi]}
      examples:
        - en: Flying costs twice as much as the train.
          zh: 坐飞机的价钱是坐火车的两倍。
          vi: Đi máy bay đắt gấp đôi đi tàu.
  relations:
    related: [once, two]
- headword: soon
  reading: sun
  frequency_level: 2
  senses:
    - sense_key: shortly
      pos: adverb
      definitions:
        en: After only a short time.
        zh: 表示过不了多长时间。
        vi: Chỉ sau một thời gian ngắn.
      equivalents: {zh: [很快, 不久], vi: [sắp, sớm, chẳng bao lâu]}
      examples:
        - en: The mangoes will be ripe soon.
          zh: 芒果很快就要熟了。
          vi: Xoài sắp chín rồi.
    - sense_key: early
      pos: adverb
      definitions:
        en: At an early time, compared with what is expected.
        zh: 表示时间比预想的靠前。
        vi: Vào thời điểm trước lúc người ta nghĩ.
      equivalents: {zh: [早], vi: [sớm]}
      examples:
        - en: Are you leaving so soon?
          zh: 你这么早就要走了吗？
          vi: Anh về sớm thế ạ?
  relations:
    collocation: [as soon as, sooner or later]
    related: [later, early]
- headword: now
  reading: naʊ
  frequency_level: 1
  senses:
    - sense_key: present_time
      pos: adverb
      definitions:
        en: At the time of speaking, or these days.
        zh: 指说话的这个时候或目前这段时间。
        vi: Vào lúc đang nói hoặc trong thời gian này.
      equivalents: {zh: [现在], vi: [bây giờ, hiện nay]}
      examples:
        - en: Where are you now?
          zh: 你现在在哪儿？
          vi: Bây giờ em đang ở đâu?
        - en: Both of our kids are in college now.
          zh: 我们的两个孩子现在都上大学了。
          vi: Hai đứa con nhà tôi bây giờ đều học đại học rồi.
    - sense_key: attention
      pos: adverb
      definitions:
        en: Gets attention before a new step or topic.
        zh: 用在新的步骤或话题前，引起注意。
        vi: Dùng để gây chú ý trước khi sang bước hay chủ đề mới.
      equivalents: {zh: [好了, 那么], vi: [nào]}
      examples:
        - en: Now, who wants dessert?
          zh: 好了，谁要吃甜点？
          vi: Nào, ai muốn ăn tráng miệng?
  relations:
    collocation: [right now, just now, from now on]
    related: [then, today]
- headword: ago
  reading: əˈɡoʊ
  frequency_level: 2
  senses:
    - sense_key: before_now
      pos: adverb
      definitions:
        en: Follows a length of time to count back from the present.
        zh: 用在一段时间后，表示从现在往回算。
        vi: Đứng sau một khoảng thời gian để tính lùi từ hiện tại.
      equivalents: {zh: [前, 以前], vi: [trước, cách đây]}
      examples:
        - en: We bought this fridge ten years ago.
          zh: 这台冰箱是我们十年前买的。
          vi: Nhà tôi mua cái tủ lạnh này cách đây mười năm.
  relations:
    collocation: [long ago]
    antonym: [later]
    related: [before]
- headword: later
  reading: ˈleɪtɚ
  frequency_level: 2
  senses:
    - sense_key: afterward
      pos: adverb
      definitions:
        en: After now, or after the time you are talking about.
        zh: 在现在或所说的时间之后。
        vi: Vào lúc tiếp sau hiện tại hoặc sau thời điểm đang nói tới.
      equivalents: {zh: [稍后, 后来, 以后], vi: [sau, lát nữa, sau này]}
      examples:
        - en: I'm driving, so let's talk later.
          zh: 我在开车，我们稍后再聊。
          vi: Anh đang lái xe, lát nữa nói chuyện nhé.
    - sense_key: subsequent
      pos: adjective
      definitions:
        en: Coming after another one in time.
        zh: 时间上比另一个靠后的。
        vi: Diễn ra sau một cái khác.
      equivalents: {zh: [更晚, 晚一点], vi: [muộn hơn]}
      examples:
        - en: Is there a later train?
          zh: 有晚一点的火车吗？
          vi: Có chuyến tàu nào muộn hơn không?
  relations:
    collocation: [sooner or later]
    related: [soon, late, after]
- headword: really
  reading: ˈrɪli
  frequency_level: 1
  senses:
    - sense_key: high_degree
      pos: adverb
      definitions:
        en: Makes a description or a feeling stronger.
        zh: 用来加强语气，表示程度高。
        vi: Dùng để nhấn mạnh một nhận xét hay cảm xúc.
      equivalents: {zh: [真, 非常], vi: [thật, rất]}
      examples:
        - en: This mango is really sweet.
          zh: 这个芒果真甜。
          vi: Quả xoài này ngọt thật.
        - en: I really like your new haircut.
          zh: 我非常喜欢你的新发型。
          vi: Mình rất thích kiểu tóc mới của bạn.
    - sense_key: in_truth
      pos: adverb
      definitions:
        en: In fact, and not only in appearance or imagination.
        zh: 表示事实确实如此，不是表面或想象的。
        vi: Đúng như thực tế, không phải bề ngoài hay tưởng tượng.
      equivalents: {zh: [真正, 到底], vi: [thực sự]}
      examples:
        - en: Tell me what really happened.
          zh: 告诉我到底发生了什么。
          vi: Hãy nói cho tôi biết thực sự đã xảy ra chuyện gì.
    - sense_key: surprise
      pos: interjection
      definitions:
        en: Shows surprise or interest at what you have heard.
        zh: 表示对听到的话感到惊讶或有兴趣。
        vi: Tỏ ý ngạc nhiên hoặc quan tâm trước điều vừa nghe.
      equivalents: {zh: [真的吗], vi: [thật à]}
      examples:
        - en: Really? You made this yourself?
          zh: 真的吗？这是你自己做的？
          vi: Thật à? Cậu tự làm cái này đấy à?
  relations:
    synonym: [very, actually]
    related: [real]
- headword: quite
  reading: kwaɪt
  frequency_level: 2
  senses:
    - sense_key: fairly
      pos: adverb
      definitions:
        en: To a fairly high degree.
        zh: 表示程度比较高。
        vi: Ở mức độ tương đối cao.
      equivalents: {zh: [相当, 挺], vi: [khá]}
      examples:
        - en: Da Lat gets quite cold at night.
          zh: 大叻晚上挺冷的。
          vi: Đà Lạt về đêm khá lạnh.
    - sense_key: completely
      pos: adverb
      definitions:
        en: Completely, most often after "not".
        zh: 表示达到全部的程度，多用于否定句。
        vi: Ở mức trọn vẹn, thường dùng trong câu phủ định.
      equivalents: {zh: [完全], vi: [hẳn, hoàn toàn]}
      examples:
        - en: The rice isn't quite done.
          zh: 米饭还没完全熟。
          vi: Cơm chưa chín hẳn.
  relations:
    synonym: [pretty]
    related: [very]
- headword: almost
  reading: ˈɔlmoʊst
  frequency_level: 2
  senses:
    - sense_key: nearly
      pos: adverb
      definitions:
        en: Very close to an amount or a state, but not completely there.
        zh: 表示非常接近某个数量或状态。
        vi: Rất sát một số lượng hay trạng thái nhưng chưa tới hẳn.
      equivalents: {zh: [几乎, 差不多, 快], vi: [gần, gần như, hầu như]}
      examples:
        - en: Go to bed, it's almost midnight.
          zh: 去睡吧，都快半夜十二点了。
          vi: Đi ngủ đi, gần nửa đêm rồi.
    - sense_key: narrowly_avoided
      pos: adverb
      definitions:
        en: Shows that something came close to happening but did not.
        zh: 表示某事眼看要发生，但最终没有发生。
        vi: Chỉ việc chỉ thiếu một chút nữa là xảy ra.
      equivalents: {zh: [差点儿], vi: [suýt]}
      examples:
        - en: I almost forgot my passport!
          zh: 我差点儿忘了带护照！
          vi: Tôi suýt quên hộ chiếu!
  relations:
    related: [about, quite]
- headword: enough
  reading: ɪˈnʌf
  frequency_level: 2
  senses:
    - sense_key: sufficient_amount
      pos: determiner
      definitions:
        en: As much or as many as is needed.
        zh: 数量能满足需要。
        vi: Có số lượng đáp ứng được nhu cầu.
      equivalents: {zh: [够, 足够], vi: [đủ]}
      examples:
        - en: Do we have enough chairs for everyone?
          zh: 椅子够大家坐吗？
          vi: Mình có đủ ghế cho mọi người không?
    - sense_key: sufficient_degree
      pos: adverb
      definitions:
        en: Follows an adjective or adverb to show that the needed level is reached.
        zh: 用在形容词或副词后，表示达到所需的程度。
        vi: Đứng sau tính từ hoặc trạng từ để nói đã đạt mức cần thiết.
      equivalents: {zh: [够], vi: [đủ]}
      examples:
        - en: The water isn't warm enough for swimming.
          zh: 水还不够暖和，不能游泳。
          vi: Nước chưa đủ ấm để bơi.
  relations:
    related: [too, full]
- headword: even
  reading: ˈivən
  frequency_level: 2
  senses:
    - sense_key: surprising_case
      pos: adverb
      definitions:
        en: Points to a case that is surprising or extreme.
        zh: 用来强调出人意料或极端的例子。
        vi: Nhấn mạnh một trường hợp bất ngờ hoặc khó xảy ra nhất.
      equivalents: {zh: [甚至, 连], vi: [thậm chí, ngay cả]}
      examples:
        - en: Even the teacher laughed.
          zh: 连老师都笑了。
          vi: Ngay cả thầy giáo cũng bật cười.
    - sense_key: still_more
      pos: adverb
      definitions:
        en: Makes a comparison stronger.
        zh: 用于比较，表示程度又进了一层。
        vi: Làm cho sự so sánh mạnh thêm.
      equivalents: {zh: [更, 还要], vi: [còn, càng]}
      examples:
        - en: Tomorrow will be even hotter.
          zh: 明天会更热。
          vi: Ngày mai còn nóng hơn nữa.
    - sense_key: divisible_by_two
      pos: adjective
      definitions:
        en: Able to be divided exactly by two.
        zh: 能被二整除的。
        vi: Chia hết cho hai.
      equivalents: {zh: [偶数, 双], vi: [chẵn]}
      examples:
        - en: The even numbers are on this side of the street.
          zh: 双号门牌在街的这一边。
          vi: Các nhà số chẵn ở bên này đường.
    - sense_key: level
      pos: adjective
      definitions:
        en: Flat, with no higher or lower parts.
        zh: 表面没有高低起伏的。
        vi: Có bề mặt không chỗ cao chỗ thấp.
      equivalents: {zh: [平, 平坦], vi: [phẳng, bằng phẳng]}
      examples:
        - en: Put the tent on even ground.
          zh: 把帐篷搭在平地上。
          vi: Dựng lều ở chỗ đất bằng phẳng nhé.
  relations:
    collocation: [even if, even though]
    related: [still, also]
- headword: maybe
  reading: ˈmeɪbi
  frequency_level: 2
  senses:
    - sense_key: possibly
      pos: adverb
      definitions:
        en: Shows that you are guessing or have not decided.
        zh: 表示猜测或还拿不定主意。
        vi: Cho biết người nói đang đoán hoặc chưa quyết.
      equivalents: {zh: [也许, 可能], vi: [có lẽ, có thể]}
      examples:
        - en: Maybe you left it in the car.
          zh: 也许你把它落在车里了。
          vi: Có lẽ anh để quên nó trong xe.
  relations:
    synonym: [perhaps]
    related: [probably, might]
- headword: perhaps
  reading: pɚˈhæps
  frequency_level: 3
  senses:
    - sense_key: possibly
      pos: adverb
      definitions:
        en: Makes a guess or a suggestion in a gentle, slightly formal way.
        zh: 委婉地表示猜测或建议，语气比较正式。
        vi: Nêu phỏng đoán hay gợi ý một cách nhẹ nhàng, hơi trang trọng.
      equivalents: {zh: [或许, 也许], vi: [có lẽ]}
      examples:
        - en: Perhaps we should discuss this another time.
          zh: 或许我们应该改天再讨论这件事。
          vi: Có lẽ chúng ta nên bàn việc này vào dịp khác.
  relations:
    synonym: [maybe]
    related: [probably]
- headword: probably
  reading: ˈprɑbəbli
  frequency_level: 2
  senses:
    - sense_key: likely
      pos: adverb
      definitions:
        en: Shows that something is likely but not certain.
        zh: 表示可能性很大，但不能完全肯定。
        vi: Cho biết một việc dễ xảy ra nhưng chưa hoàn toàn chắc.
      equivalents: {zh: [大概, 很可能], vi: [chắc là, có lẽ]}
      examples:
        - en: She's probably stuck in traffic.
          zh: 她大概是堵在路上了。
          vi: Chắc là cô ấy bị kẹt xe.
  relations:
    related: [maybe, perhaps, sure]
- headword: of course
  reading: əv ˈkɔrs
  frequency_level: 2
  senses:
    - sense_key: certainly
      pos: adverb
      definitions:
        en: Says yes or gives permission in a strong, friendly way.
        zh: 用来爽快地表示肯定或同意。
        vi: Dùng để khẳng định hoặc đồng ý một cách dứt khoát, vui vẻ.
      equivalents: {zh: [当然], vi: [tất nhiên, dĩ nhiên]}
      examples:
        - en: Of course you can bring a friend!
          zh: 你当然可以带朋友来！
          vi: Tất nhiên là cậu dẫn bạn theo được rồi!
    - sense_key: as_expected
      pos: adverb
      definitions:
        en: Shows that something is obvious or no surprise.
        zh: 表示某事合乎情理，不让人意外。
        vi: Cho biết một điều là hiển nhiên, không có gì lạ.
      equivalents: {zh: [自然, 当然], vi: [đương nhiên]}
      examples:
        - en: The kids, of course, wanted pizza.
          zh: 孩子们自然是想吃比萨。
          vi: Bọn trẻ thì đương nhiên là đòi ăn pizza.
  relations:
    synonym: [sure]
    related: [yes]
- headword: actually
  reading: ˈæktʃuəli
  frequency_level: 2
  senses:
    - sense_key: in_fact
      pos: adverb
      definitions:
        en: Gives the true situation, often to correct what someone thinks.
        zh: 说出真实情况，常用来纠正别人的想法。
        vi: Nêu sự thật, thường để sửa lại điều người khác tưởng.
      equivalents: {zh: [其实, 实际上], vi: [thật ra, thực ra]}
      examples:
        - en: Actually, he's my cousin, not my brother.
          zh: 其实他是我表哥，不是亲哥哥。
          vi: Thật ra anh ấy là anh họ tôi, không phải anh ruột.
    - sense_key: surprisingly
      pos: adverb
      definitions:
        en: Stresses that something unexpected is true.
        zh: 强调意想不到的事真的发生了。
        vi: Nhấn mạnh một điều không ngờ lại có thật.
      equivalents: {zh: [竟然, 居然], vi: [thật sự, thật]}
      examples:
        - en: I can't believe we actually won!
          zh: 真不敢相信，我们居然赢了！
          vi: Không thể tin nổi là bọn mình thắng thật!
  relations:
    synonym: [really]
    related: [fact]
- headword: especially
  reading: ɪˈspɛʃəli
  frequency_level: 2
  senses:
    - sense_key: above_all
      pos: adverb
      definitions:
        en: Picks out the case where something is most true.
        zh: 从同类中指出最突出的一个。
        vi: Nêu ra trường hợp nổi bật hơn cả.
      equivalents: {zh: [尤其, 特别], vi: [nhất là, đặc biệt là]}
      examples:
        - en: Mom loves seafood, especially crab.
          zh: 妈妈爱吃海鲜，尤其是螃蟹。
          vi: Mẹ rất thích hải sản, nhất là cua.
    - sense_key: for_one_purpose
      pos: adverb
      definitions:
        en: For one particular person or purpose.
        zh: 表示专为某人或某个目的。
        vi: Chỉ nhằm cho một người hay một mục đích.
      equivalents: {zh: [特意, 专门], vi: [riêng]}
      examples:
        - en: I baked this especially for you.
          zh: 这是我特意为你烤的。
          vi: Bánh này chị nướng riêng cho em đấy.
  relations:
    related: [special, most]
- headword: exactly
  reading: ɪɡˈzæktli
  frequency_level: 2
  senses:
    - sense_key: precisely
      pos: adverb
      definitions:
        en: With no difference at all in number, time or detail.
        zh: 表示数量、时间或细节丝毫不差。
        vi: Không sai lệch chút nào về số lượng, thời gian hay chi tiết.
      equivalents: {zh: [正好, 确切, 完全], vi: [chính xác, đúng]}
      examples:
        - en: Your suitcase weighs exactly twenty kilograms.
          zh: 您的箱子正好二十公斤。
          vi: Va li của anh nặng đúng hai mươi cân.
    - sense_key: agreement
      pos: interjection
      definitions:
        en: Shows that you agree completely.
        zh: 表示完全同意对方的话。
        vi: Tỏ ý hoàn toàn đồng tình.
      equivalents: {zh: [没错], vi: [đúng thế, chính xác]}
      examples:
        - en: Exactly! That's what I told him.
          zh: 没错！我就是这么跟他说的。
          vi: Đúng thế! Tôi cũng bảo anh ấy vậy đấy.
  relations:
    synonym: [just]
    antonym: [about]
    related: [correct]
- headword: finally
  reading: ˈfaɪnəli
  frequency_level: 2
  senses:
    - sense_key: after_long_wait
      pos: adverb
      definitions:
        en: After a long wait or a lot of effort.
        zh: 表示经过长时间的等待或努力之后。
        vi: Sau một thời gian dài chờ đợi hoặc cố gắng.
      equivalents: {zh: [终于, 总算], vi: [cuối cùng]}
      examples:
        - en: The baby finally fell asleep.
          zh: 宝宝终于睡着了。
          vi: Cuối cùng em bé cũng ngủ.
    - sense_key: lastly
      pos: adverb
      definitions:
        en: Introduces the last step or point.
        zh: 引出排在末尾的步骤或内容。
        vi: Mở đầu bước hoặc ý sau chót.
      equivalents: {zh: [最后], vi: [sau cùng, cuối cùng]}
      examples:
        - en: Finally, I'd like to thank my parents.
          zh: 最后，我要感谢我的父母。
          vi: Sau cùng, tôi xin cảm ơn bố mẹ.
  relations:
    antonym: [first]
    related: [last, end]
- headword: suddenly
  reading: ˈsʌdənli
  frequency_level: 2
  senses:
    - sense_key: unexpectedly
      pos: adverb
      definitions:
        en: Quickly and without any warning.
        zh: 表示事情发生得很快，出人意料。
        vi: Xảy ra rất nhanh, không hề báo trước.
      equivalents: {zh: [突然, 忽然], vi: [đột nhiên, bỗng nhiên]}
      examples:
        - en: Suddenly all the lights went out.
          zh: 突然，所有的灯都灭了。
          vi: Đột nhiên đèn tắt hết.
  relations:
    related: [quickly, surprised]
- headword: quickly
  reading: ˈkwɪkli
  frequency_level: 2
  senses:
    - sense_key: fast
      pos: adverb
      definitions:
        en: At high speed or in a short time.
        zh: 速度高，或用的时间短。
        vi: Với tốc độ cao hoặc trong thời gian ngắn.
      equivalents: {zh: [快, 迅速], vi: [nhanh, nhanh chóng]}
      examples:
        - en: The fire spread quickly through the dry grass.
          zh: 火在干草中迅速蔓延开来。
          vi: Lửa lan nhanh qua bãi cỏ khô.
  relations:
    synonym: [fast]
    antonym: [slowly]
    related: [quick]
- headword: slowly
  reading: ˈsloʊli
  frequency_level: 2
  senses:
    - sense_key: at_low_speed
      pos: adverb
      definitions:
        en: At low speed, or a little at a time.
        zh: 速度低，或一点一点地。
        vi: Với tốc độ thấp hoặc từng chút một.
      equivalents: {zh: [慢, 慢慢], vi: [chậm, từ từ]}
      examples:
        - en: Drive slowly near the school.
          zh: 在学校附近要开慢一点儿。
          vi: Gần trường học thì lái chậm thôi.
  relations:
    antonym: [quickly]
    related: [slow]
- headword: carefully
  reading: ˈkɛrfəli
  frequency_level: 2
  senses:
    - sense_key: with_attention
      pos: adverb
      definitions:
        en: With close attention, to avoid mistakes or damage.
        zh: 做事时集中注意力，避免出错或损坏。
        vi: Với sự chú ý cao để tránh sai sót hay hư hỏng.
      equivalents: {zh: [仔细, 小心], vi: [cẩn thận, kỹ]}
      examples:
        - en: Read the contract carefully before you sign it.
          zh: 签字前要仔细看合同。
          vi: Hãy đọc kỹ hợp đồng trước khi ký.
  relations:
    related: [careful, slowly]
- headword: together
  reading: təˈɡɛðɚ
  frequency_level: 2
  senses:
    - sense_key: with_each_other
      pos: adverb
      definitions:
        en: With each other, in the same place or activity.
        zh: 表示几个人同在一处或同做一件事。
        vi: Chỉ nhiều người ở chung một chỗ hoặc làm chung một việc.
      equivalents: {zh: [一起], vi: [cùng nhau, với nhau]}
      examples:
        - en: Our family eats together every Sunday.
          zh: 我们全家每个星期天都一起吃饭。
          vi: Chủ nhật nào cả nhà tôi cũng ăn cơm cùng nhau.
    - sense_key: combined
      pos: adverb
      definitions:
        en: So that separate things become joined or mixed.
        zh: 表示使分开的东西连接或混合。
        vi: Sao cho những thứ rời nhau được nối hoặc trộn lại.
      equivalents: {zh: [在一起], vi: [lại với nhau]}
      examples:
        - en: Mix the flour and eggs together.
          zh: 把面粉和鸡蛋搅拌在一起。
          vi: Trộn bột mì và trứng lại với nhau.
  relations:
    antonym: [alone]
    related: [with, each other]
- headword: alone
  reading: əˈloʊn
  frequency_level: 2
  senses:
    - sense_key: without_others
      pos: adverb
      definitions:
        en: Without other people or their help.
        zh: 身边没有别人，或不靠别人帮助。
        vi: Không có ai bên cạnh hoặc không nhờ ai giúp.
      equivalents: {zh: [独自, 一个人], vi: [một mình]}
      examples:
        - en: Is it safe to walk home alone at night?
          zh: 晚上一个人走回家安全吗？
          vi: Buổi tối đi bộ về nhà một mình có an toàn không?
    - sense_key: undisturbed
      pos: adjective
      definitions:
        en: Not bothered or touched, after the verb "leave".
        zh: 用在 leave 后面，表示不去打搅或触碰。
        vi: Dùng sau "leave", chỉ việc không quấy rầy hay động đến.
      equivalents: {zh: [不受打扰], vi: [yên]}
      examples:
        - en: Leave the dog alone while he's eating.
          zh: 狗吃东西的时候别去惹它。
          vi: Để yên cho con chó ăn.
  relations:
    antonym: [together]
    related: [myself]
- headword: well
  reading: wɛl
  frequency_level: 1
  senses:
    - sense_key: in_good_way
      pos: adverb
      definitions:
        en: In a good or successful way.
        zh: 表示做得令人满意或进行得顺利。
        vi: Một cách đáng hài lòng hoặc suôn sẻ.
      equivalents: {zh: [好], vi: [tốt, giỏi, hay]}
      examples:
        - en: Your husband cooks so well!
          zh: 你先生菜做得真好！
          vi: Chồng chị nấu ăn giỏi quá!
        - en: The whole team played well today.
          zh: 今天全队都发挥得很好。
          vi: Hôm nay cả đội chơi tốt.
    - sense_key: healthy
      pos: adjective
      definitions:
        en: In good health.
        zh: 身体状况良好的。
        vi: Có sức khỏe tốt, không ốm đau.
      equivalents: {zh: [健康, 舒服], vi: [khỏe]}
      examples:
        - en: I don't feel well. Can I go home?
          zh: 我不太舒服，可以回家吗？
          vi: Em thấy không khỏe, em xin về được không ạ?
    - sense_key: hesitation
      pos: interjection
      definitions:
        en: Starts a reply or fills a pause while you think.
        zh: 用在答话开头，表示犹豫或正在考虑。
        vi: Dùng mở đầu câu trả lời khi còn ngập ngừng, suy nghĩ.
      equivalents: {zh: [嗯, 这个嘛], vi: [à, ừm]}
      examples:
        - en: Well, it depends on the price.
          zh: 嗯，这要看价钱。
          vi: À, cái đó còn tùy giá.
    - sense_key: thoroughly
      pos: adverb
      definitions:
        en: Completely and with care.
        zh: 表示做得彻底、到位。
        vi: Một cách đầy đủ, đến nơi đến chốn.
      equivalents: {zh: [充分], vi: [kỹ]}
      examples:
        - en: Shake well before drinking.
          zh: 饮用前请充分摇匀。
          vi: Lắc kỹ trước khi uống.
    - sense_key: water_hole
      pos: noun
      definitions:
        en: A deep hole dug in the ground to get water.
        zh: 为取水而在地上挖的深洞。
        vi: Hố sâu đào xuống đất để lấy nước.
      equivalents: {zh: [井], vi: [giếng]}
      examples:
        - en: The village gets its water from an old well.
          zh: 村里人从一口老井里打水。
          vi: Cả làng lấy nước từ một cái giếng cổ.
  relations:
    collocation: [as well, well done]
    related: [good, better, fine]
- headword: away
  reading: əˈweɪ
  frequency_level: 2
  senses:
    - sense_key: departing
      pos: adverb
      definitions:
        en: Toward another place, farther from here.
        zh: 表示离开原处，到别的地方去。
        vi: Chỉ hướng rời khỏi chỗ hiện tại.
      equivalents: {zh: [离开, 走], vi: [đi, ra xa]}
      examples:
        - en: The cat saw me and ran away.
          zh: 猫一看见我就跑开了。
          vi: Con mèo thấy tôi là chạy đi mất.
    - sense_key: distant
      pos: adverb
      definitions:
        en: At a certain distance in space or time.
        zh: 表示在空间或时间上相隔多少。
        vi: Ở một khoảng nhất định về không gian hoặc thời gian.
      equivalents: {zh: [远, 离], vi: [cách, xa]}
      examples:
        - en: The nearest hospital is ten miles away.
          zh: 最近的医院有十英里远。
          vi: Bệnh viện gần nhất cách đây mười dặm.
    - sense_key: absent
      pos: adverb
      definitions:
        en: Not at home or at work.
        zh: 人没在家里或工作的地方。
        vi: Không có mặt ở nhà hay nơi làm việc.
      equivalents: {zh: [不在, 外出], vi: [đi vắng]}
      examples:
        - en: Who will feed the fish while we're away?
          zh: 我们不在的时候谁来喂鱼？
          vi: Ai sẽ cho cá ăn khi mình đi vắng?
    - sense_key: into_storage
      pos: adverb
      definitions:
        en: Into the place where something is usually kept.
        zh: 表示把东西放回平时存放的地方。
        vi: Vào chỗ vẫn thường để một đồ vật.
      equivalents: {zh: [收起来], vi: [cất đi]}
      examples:
        - en: Put your toys away before dinner.
          zh: 晚饭前把玩具收起来。
          vi: Con cất đồ chơi đi rồi ăn tối.
  relations:
    collocation: [right away]
    antonym: [back]
    related: [far]
- headword: back
  reading: bæk
  frequency_level: 1
  senses:
    - sense_key: returning
      pos: adverb
      definitions:
        en: To the place or state where someone or something was before.
        zh: 表示到原来的地方或恢复原来的状态。
        vi: Chỉ hướng về nơi cũ hoặc trạng thái cũ.
      equivalents: {zh: [回, 回来], vi: [lại, trở lại, về]}
      examples:
        - en: When will you be back from Beijing?
          zh: 你什么时候从北京回来？
          vi: Khi nào anh từ Bắc Kinh về?
        - en: Put the scissors back in the drawer.
          zh: 把剪刀放回抽屉里。
          vi: Cất cái kéo lại vào ngăn bàn nhé.
    - sense_key: body_part
      pos: noun
      definitions:
        en: The side of the body opposite the chest, from the neck to the waist.
        zh: 身体上与胸腹相对、从脖子到腰的部分。
        vi: Phần phía sau của thân người, từ cổ xuống eo.
      equivalents: {zh: [背, 腰], vi: [lưng]}
      examples:
        - en: My back hurts from sitting all day.
          zh: 坐了一整天，我腰酸背痛。
          vi: Ngồi cả ngày làm tôi đau lưng.
    - sense_key: rear
      pos: noun
      definitions:
        en: The part or side that is farthest from the front.
        zh: 与前面或正面相对的部分。
        vi: Phần hay mặt ngược với đằng trước.
      equivalents: {zh: [后面, 背面], vi: [phía sau, mặt sau]}
      examples:
        - en: Write the date on the back of the photo.
          zh: 把日期写在照片背面。
          vi: Ghi ngày vào mặt sau tấm ảnh.
    - sense_key: backward
      pos: adverb
      definitions:
        en: In the direction that is behind you.
        zh: 朝着身后的方向。
        vi: Theo hướng đằng sau mình.
      equivalents: {zh: [向后, 往后], vi: [lùi lại, ra sau]}
      examples:
        - en: Please step back from the yellow line.
          zh: 请往后退，不要靠近黄线。
          vi: Xin quý khách lùi lại, tránh xa vạch vàng.
    - sense_key: in_reply
      pos: adverb
      definitions:
        en: As an answer to the same action by someone else.
        zh: 表示用同样的动作回应对方。
        vi: Để đáp một hành động tương tự của người khác.
      equivalents: {zh: [回], vi: [lại, đáp lại]}
      examples:
        - en: I waved, and the little boy waved back.
          zh: 我挥了挥手，那个小男孩也朝我挥手。
          vi: Tôi vẫy tay và cậu bé cũng vẫy lại.
  relations:
    collocation: [come back, back and forth]
    antonym: [front]
    related: [return, behind]
- headword: else
  reading: ɛls
  frequency_level: 2
  senses:
    - sense_key: other
      pos: adverb
      definitions:
        en: Follows words like "what" or "someone" to mean another or a different one.
        zh: 用在疑问词或不定代词后，指另外的人、事物或地方。
        vi: Đứng sau từ để hỏi hoặc đại từ bất định, chỉ người, vật hay nơi ngoài cái đã nói.
      equivalents: {zh: [别的, 其他], vi: [khác, nữa]}
      examples:
        - en: Would you like anything else?
          zh: 您还要别的吗？
          vi: Anh chị có dùng gì nữa không ạ?
    - sense_key: otherwise
      pos: adverb
      definitions:
        en: Follows "or" to say what will happen if something is not done.
        zh: 用在 or 后面，说明不这样做会有什么结果。
        vi: Đứng sau "or" để nêu điều sẽ xảy ra nếu không làm một việc.
      equivalents: {zh: [否则, 不然], vi: [nếu không, kẻo]}
      examples:
        - en: Write it down, or else you'll forget.
          zh: 记下来吧，不然你会忘的。
          vi: Ghi lại đi, kẻo lại quên.
  relations:
    related: [other, another]
- headword: more
  reading: mɔr
  frequency_level: 1
  senses:
    - sense_key: larger_amount
      pos: determiner
      definitions:
        en: A larger or an extra amount or number.
        zh: 表示数量较大或在原有基础上增加。
        vi: Chỉ số lượng lớn hơn hoặc được bổ sung.
      equivalents: {zh: [更多, 再], vi: [nhiều hơn, thêm, nữa]}
      examples:
        - en: Have some more rice.
          zh: 再吃点儿米饭吧。
          vi: Ăn thêm chút cơm đi cháu.
        - en: This city needs more trees.
          zh: 这座城市需要更多的树。
          vi: Thành phố này cần nhiều cây xanh hơn.
    - sense_key: comparative
      pos: adverb
      definitions:
        en: Comes before a longer adjective or adverb to make a comparison.
        zh: 用在较长的形容词或副词前，构成比较级。
        vi: Đứng trước tính từ hoặc trạng từ dài để tạo dạng so sánh.
      equivalents: {zh: [更, 更加], vi: [hơn]}
      examples:
        - en: The blue sofa is more comfortable.
          zh: 蓝色的那张沙发更舒服。
          vi: Cái ghế sofa màu xanh ngồi thoải mái hơn.
    - sense_key: greater_extent
      pos: adverb
      definitions:
        en: Follows a verb to mean more often or to a greater degree.
        zh: 用在动词后，表示次数增加或程度加深。
        vi: Đứng sau động từ để chỉ tần suất hay mức độ cao hơn.
      equivalents: {zh: [多, 更多], vi: [nhiều hơn]}
      examples:
        - en: You should smile more.
          zh: 你应该多笑笑。
          vi: Bạn nên cười nhiều hơn.
  relations:
    collocation: [more and more, more or less]
    antonym: [less]
    related: [most, than]
- headword: most
  reading: moʊst
  frequency_level: 1
  senses:
    - sense_key: superlative
      pos: adverb
      definitions:
        en: To a greater degree than all the others.
        zh: 表示程度超过其他所有的。
        vi: Ở mức độ cao hơn tất cả những cái còn lại.
      equivalents: {zh: [最], vi: [nhất]}
      examples:
        - en: He ordered the most expensive dish on the menu.
          zh: 他点了菜单上最贵的菜。
          vi: Anh ấy gọi món đắt nhất trong thực đơn.
        - en: What do you miss most about home?
          zh: 你最想念家乡的什么？
          vi: Bạn nhớ điều gì nhất ở quê nhà?
    - sense_key: majority
      pos: determiner
      definitions:
        en: Nearly all of a group or an amount.
        zh: 指整体中远超过一半的部分。
        vi: Gần như toàn bộ một nhóm hay một lượng.
      equivalents: {zh: [大多数, 大部分], vi: [hầu hết, phần lớn]}
      examples:
        - en: Most stores close during Tet.
          zh: 大多数商店春节期间都关门。
          vi: Hầu hết các cửa hàng đóng cửa vào dịp Tết.
    - sense_key: largest_amount
      pos: determiner
      definitions:
        en: A larger amount or number than anyone or anything else has.
        zh: 表示数量超过其他所有的。
        vi: Chỉ số lượng lớn hơn tất cả những cái còn lại.
      equivalents: {zh: [最多], vi: [nhiều nhất]}
      examples:
        - en: The team with the most points wins.
          zh: 得分最多的队获胜。
          vi: Đội nào được nhiều điểm nhất thì thắng.
  relations:
    collocation: [at most]
    antonym: [least]
    related: [more]
- headword: less
  reading: lɛs
  frequency_level: 2
  senses:
    - sense_key: smaller_amount
      pos: determiner
      definitions:
        en: A smaller amount of something.
        zh: 表示数量比原来或别的小。
        vi: Chỉ một lượng nhỏ hơn.
      equivalents: {zh: [更少, 少], vi: [ít hơn, bớt]}
      examples:
        - en: One milk tea with less sugar, please.
          zh: 请来一杯奶茶，少放点儿糖。
          vi: Cho mình một ly trà sữa ít đường nhé.
    - sense_key: lower_degree
      pos: adverb
      definitions:
        en: To a smaller degree.
        zh: 表示程度比较低。
        vi: Ở mức độ thấp hơn.
      equivalents: {zh: [没那么], vi: [kém, đỡ, bớt]}
      examples:
        - en: The beach is less crowded on weekdays.
          zh: 工作日海滩上没那么挤。
          vi: Ngày thường bãi biển đỡ đông hơn.
  relations:
    collocation: [more or less]
    antonym: [more]
    related: [least, little]
- headword: least
  reading: list
  frequency_level: 2
  senses:
    - sense_key: lowest_degree
      pos: adverb
      definitions:
        en: To a smaller degree than all the others.
        zh: 表示程度低于其他所有的。
        vi: Ở mức độ thấp hơn tất cả những cái còn lại.
      equivalents: {zh: [最不], vi: [ít nhất, kém nhất]}
      examples:
        - en: Which dish is the least spicy?
          zh: 哪道菜最不辣？
          vi: Món nào ít cay nhất?
    - sense_key: smallest_amount
      pos: determiner
      definitions:
        en: The smallest amount of something.
        zh: 表示数量比其他的都小。
        vi: Chỉ lượng nhỏ hơn mọi lượng khác.
      equivalents: {zh: [最少], vi: [ít nhất]}
      examples:
        - en: This model uses the least electricity.
          zh: 这个型号耗电最少。
          vi: Mẫu này tốn ít điện nhất.
  relations:
    collocation: [at least]
    antonym: [most]
    related: [less]
- headword: much
  reading: mʌtʃ
  frequency_level: 1
  senses:
    - sense_key: large_amount
      pos: determiner
      definitions:
        en: A large amount of something that cannot be counted, mostly in questions and negatives.
        zh: 表示不可数的东西量大，多用于疑问句和否定句。
        vi: Chỉ lượng lớn của thứ không đếm được, thường dùng trong câu hỏi và câu phủ định.
      equivalents: {zh: [多, 很多], vi: [nhiều]}
      examples:
        - en: We don't have much time.
          zh: 我们的时间不多了。
          vi: Chúng ta không còn nhiều thời gian.
        - en: Was there much traffic on the bridge?
          zh: 桥上车多吗？
          vi: Trên cầu có nhiều xe không?
    - sense_key: amount_question
      pos: pronoun
      definitions:
        en: Follows "how" to ask about a price or an amount.
        zh: 用在 how 后面，询问价钱或数量。
        vi: Đứng sau "how" để hỏi giá hoặc lượng.
      equivalents: {zh: [多少], vi: [bao nhiêu]}
      examples:
        - en: How much do I owe you?
          zh: 我该给你多少钱？
          vi: Tôi phải trả anh bao nhiêu?
    - sense_key: greatly
      pos: adverb
      definitions:
        en: To a great degree, often in comparisons.
        zh: 表示程度或差别很大，常用于比较。
        vi: Ở mức độ lớn, thường dùng khi so sánh.
      equivalents: {zh: [得多, 非常], vi: [nhiều, lắm]}
      examples:
        - en: Vegetables are much cheaper at the market.
          zh: 菜市场的蔬菜便宜得多。
          vi: Rau ngoài chợ rẻ hơn nhiều.
  relations:
    collocation: [too much, very much]
    synonym: [a lot]
    antonym: [little]
    related: [many]
- headword: many
  reading: ˈmɛni
  frequency_level: 1
  senses:
    - sense_key: large_number
      pos: determiner
      definitions:
        en: A large number of people or things that can be counted.
        zh: 表示可数的人或事物数目大。
        vi: Chỉ số lượng lớn người hay vật đếm được.
      equivalents: {zh: [许多, 很多], vi: [nhiều]}
      examples:
        - en: Many young people move to the city for work.
          zh: 许多年轻人搬到城里去工作。
          vi: Nhiều bạn trẻ lên thành phố làm việc.
        - en: Why did you buy so many bananas?
          zh: 你怎么买了这么多香蕉？
          vi: Sao anh mua nhiều chuối thế?
    - sense_key: number_question
      pos: determiner
      definitions:
        en: Follows "how" to ask about the number of people or things.
        zh: 用在 how 后面，询问人或事物的数目。
        vi: Đứng sau "how" để hỏi số lượng người hay vật.
      equivalents: {zh: [多少, 几], vi: [bao nhiêu, mấy]}
      examples:
        - en: How many dumplings can you eat?
          zh: 你能吃多少个饺子？
          vi: Bạn ăn được bao nhiêu cái sủi cảo?
  relations:
    synonym: [a lot]
    antonym: [few]
    related: [much, several]
- headword: very much
  reading: ˌvɛri ˈmʌtʃ
  frequency_level: 3
  senses:
    - sense_key: greatly
      pos: phrase
      definitions:
        en: Makes a verb of liking, wanting or thanking stronger.
        zh: 用来加强喜爱、愿望或感谢的程度。
        vi: Dùng để nhấn mạnh sự yêu thích, mong muốn hay lời cảm ơn.
      equivalents: {zh: [非常], vi: [rất nhiều, lắm]}
      examples:
        - en: We enjoyed the concert very much.
          zh: 我们非常喜欢这场音乐会。
          vi: Chúng tôi thích buổi hòa nhạc lắm.
  relations:
    related: [very, much]
- headword: too much
  reading: tu ˈmʌtʃ
  frequency_level: 3
  senses:
    - sense_key: excess
      pos: phrase
      definitions:
        en: A larger amount than is good or needed.
        zh: 数量超过了合适或需要的程度。
        vi: Với lượng vượt mức tốt hoặc mức cần thiết.
      equivalents: {zh: [太多], vi: [quá nhiều]}
      examples:
        - en: Oops, I added too much salt.
          zh: 哎呀，我盐放得太多了。
          vi: Ôi, mình lỡ cho quá nhiều muối rồi.
  relations:
    related: [too, much]
- headword: as well
  reading: æz ˈwɛl
  frequency_level: 3
  senses:
    - sense_key: also
      pos: phrase
      definitions:
        en: Ends a sentence to add one more person or thing.
        zh: 用在句末，表示再加上某人或某物。
        vi: Đứng cuối câu để thêm một người hay một vật.
      equivalents: {zh: [也], vi: [cũng, nữa]}
      examples:
        - en: Let's invite the neighbors as well.
          zh: 我们把邻居也请来吧。
          vi: Mình mời cả hàng xóm nữa nhé.
  relations:
    related: [as, well]
- headword: not only
  reading: nɑt ˈoʊnli
  frequency_level: 3
  senses:
    - sense_key: addition
      pos: phrase
      definitions:
        en: Introduces one fact before adding a stronger one.
        zh: 先说一层意思，再引出更进一层的意思。
        vi: Nêu một ý trước khi thêm một ý mạnh hơn.
      equivalents: {zh: [不仅, 不但], vi: [không chỉ, không những]}
      examples:
        - en: Cycling is not only cheap but also good for you.
          zh: 骑车不仅省钱，还对身体好。
          vi: Đạp xe không những rẻ mà còn tốt cho sức khỏe.
  relations:
    related: [not, only]
- headword: just now
  reading: dʒʌst ˈnaʊ
  frequency_level: 3
  senses:
    - sense_key: moment_ago
      pos: phrase
      definitions:
        en: Only a few moments ago.
        zh: 指说话前不久的时候。
        vi: Chỉ mới cách lúc nói ít phút.
      equivalents: {zh: [刚才], vi: [vừa nãy, lúc nãy]}
      examples:
        - en: Who was at the door just now?
          zh: 刚才是谁在门口？
          vi: Vừa nãy ai ở ngoài cửa thế?
  relations:
    related: [just, now]
- headword: no longer
  reading: noʊ ˈlɔŋɡɚ
  frequency_level: 3
  senses:
    - sense_key: not_anymore
      pos: phrase
      definitions:
        en: Shows that something was true before but has stopped.
        zh: 表示以前的情况现在已经停止。
        vi: Cho biết điều từng đúng nay đã chấm dứt.
      equivalents: {zh: [不再], vi: [không còn]}
      examples:
        - en: Mr. Chen no longer works here.
          zh: 陈先生已经不在这儿工作了。
          vi: Ông Trần không còn làm việc ở đây nữa.
  relations:
    related: [no, long]
- headword: not yet
  reading: nɑt ˈjɛt
  frequency_level: 3
  senses:
    - sense_key: still_pending
      pos: phrase
      definitions:
        en: Says that something has not happened but is expected to.
        zh: 表示某事到现在还没发生，但预计会发生。
        vi: Cho biết một việc đến giờ vẫn chưa xảy ra nhưng được chờ đợi là sẽ xảy ra.
      equivalents: {zh: [还没], vi: [chưa]}
      examples:
        - en: We'll buy a house someday, but not yet.
          zh: 我们总有一天会买房，但现在还没到时候。
          vi: Rồi chúng tôi sẽ mua nhà, nhưng bây giờ thì chưa.
  relations:
    related: [not, yet]
- headword: again and again
  reading: əˈɡɛn ənd əˈɡɛn
  frequency_level: 3
  senses:
    - sense_key: repeatedly
      pos: phrase
      definitions:
        en: Many times, one after another.
        zh: 同一个动作接连做很多次。
        vi: Lặp cùng một việc nhiều lần liên tiếp.
      equivalents: {zh: [反复, 一遍又一遍], vi: [hết lần này đến lần khác]}
      examples:
        - en: She played the same song again and again.
          zh: 她一遍又一遍地放同一首歌。
          vi: Cô ấy mở đi mở lại cùng một bài hát.
  relations:
    related: [again]
- headword: how often
  reading: haʊ ˈɔfən
  frequency_level: 3
  senses:
    - sense_key: frequency_question
      pos: phrase
      definitions:
        en: Asks how many times something happens in a period.
        zh: 用来询问事情发生的频率。
        vi: Dùng để hỏi về tần suất của một việc.
      equivalents: {zh: [多久一次], vi: [bao lâu một lần]}
      examples:
        - en: How often does the airport bus run?
          zh: 机场大巴多久一班？
          vi: Xe buýt sân bay bao lâu có một chuyến?
  relations:
    related: [how, often]
- headword: once in a while
  reading: wʌns ɪn ə ˈwaɪl
  frequency_level: 4
  senses:
    - sense_key: occasionally
      pos: phrase
      definitions:
        en: Sometimes, but not often.
        zh: 有时发生，但次数不多。
        vi: Có xảy ra nhưng không thường xuyên.
      equivalents: {zh: [偶尔], vi: [thỉnh thoảng, lâu lâu]}
      examples:
        - en: It's nice to sleep late once in a while.
          zh: 偶尔睡个懒觉也挺好的。
          vi: Lâu lâu được ngủ nướng cũng thích.
  relations:
    related: [once, while]
- headword: never mind
  reading: ˌnɛvɚ ˈmaɪnd
  frequency_level: 3
  senses:
    - sense_key: dismissal
      pos: phrase
      definitions:
        en: Tells someone to forget what you said or not to worry.
        zh: 让对方不必理会刚才的话或不必在意。
        vi: Bảo ai đó bỏ qua điều vừa nói hoặc đừng bận tâm.
      equivalents: {zh: [算了, 没关系], vi: [thôi, không sao]}
      examples:
        - en: Never mind, I found it myself.
          zh: 算了，我自己找到了。
          vi: Thôi, mình tự tìm thấy rồi.
  relations:
    related: [never, mind]
- headword: at once
  reading: ət ˈwʌns
  frequency_level: 3
  senses:
    - sense_key: simultaneously
      pos: phrase
      definitions:
        en: All at the same time.
        zh: 几件事在同一时间发生。
        vi: Nhiều việc diễn ra vào một thời điểm.
      equivalents: {zh: [同时], vi: [cùng lúc]}
      examples:
        - en: I can't do three things at once!
          zh: 我没法同时做三件事！
          vi: Tôi không thể làm ba việc cùng lúc được!
    - sense_key: immediately
      pos: phrase
      definitions:
        en: With no delay at all.
        zh: 一点儿也不拖延。
        vi: Không chậm trễ chút nào.
      equivalents: {zh: [立刻], vi: [ngay lập tức]}
      examples:
        - en: If you smell gas, leave the building at once.
          zh: 如果闻到煤气味，请立刻离开大楼。
          vi: Nếu ngửi thấy mùi ga, hãy rời tòa nhà ngay lập tức.
  relations:
    related: [at, once]
- headword: sooner or later
  reading: ˈsunɚ ɔr ˈleɪtɚ
  frequency_level: 4
  senses:
    - sense_key: eventually
      pos: phrase
      definitions:
        en: Certain to happen, though nobody knows when.
        zh: 表示某事一定会发生，只是时间不定。
        vi: Chắc chắn sẽ xảy ra, chỉ chưa biết khi nào.
      equivalents: {zh: [迟早, 早晚], vi: [sớm muộn]}
      examples:
        - en: Sooner or later, your mom will find out.
          zh: 你妈妈迟早会知道的。
          vi: Sớm muộn gì mẹ cậu cũng biết thôi.
  relations:
    related: [soon, later]
- headword: long ago
  reading: ˌlɔŋ əˈɡoʊ
  frequency_level: 3
  senses:
    - sense_key: distant_past
      pos: phrase
      definitions:
        en: At a time far back in the past.
        zh: 在离现在很远的过去。
        vi: Vào một thời đã rất xa hiện tại.
      equivalents: {zh: [很久以前], vi: [ngày xưa, từ lâu]}
      examples:
        - en: Long ago, tigers lived in these hills.
          zh: 很久以前，这些山里有老虎。
          vi: Ngày xưa, vùng đồi này có hổ sinh sống.
  relations:
    related: [long, ago]
- headword: well done
  reading: wɛl ˈdʌn
  frequency_level: 3
  senses:
    - sense_key: praise
      pos: phrase
      definitions:
        en: Praises someone for a success.
        zh: 称赞别人取得成绩时说的话。
        vi: Lời khen khi ai đó đạt kết quả tốt.
      equivalents: {zh: [干得好], vi: [giỏi lắm, làm tốt lắm]}
      examples:
        - en: You passed on your first try. Well done!
          zh: 你一次就考过了，干得好！
          vi: Thi một lần là đỗ, giỏi lắm!
    - sense_key: fully_cooked
      pos: phrase
      definitions:
        en: Of meat, cooked all the way through.
        zh: 指肉里外都熟透。
        vi: Nói về thịt được nấu chín từ ngoài vào trong.
      equivalents: {zh: [全熟], vi: [chín kỹ]}
      examples:
        - en: I'd like my steak well done.
          zh: 我的牛排要全熟。
          vi: Cho tôi bít tết chín kỹ.
  relations:
    related: [well, do]
- headword: right away
  reading: ˌraɪt əˈweɪ
  frequency_level: 3
  senses:
    - sense_key: immediately
      pos: phrase
      definitions:
        en: Without waiting at all.
        zh: 一刻也不等就去做。
        vi: Không chờ đợi chút nào.
      equivalents: {zh: [马上, 立刻], vi: [ngay, ngay lập tức]}
      examples:
        - en: I'll bring you a clean towel right away.
          zh: 我马上给您拿一条干净的毛巾来。
          vi: Em sẽ mang khăn sạch lên ngay ạ.
  relations:
    related: [right, away]
- headword: back and forth
  reading: bæk ənd ˈfɔrθ
  frequency_level: 4
  senses:
    - sense_key: to_and_fro
      pos: phrase
      definitions:
        en: In one direction and then the other, many times.
        zh: 在两个方向之间多次往返。
        vi: Hết hướng này sang hướng kia nhiều lần.
      equivalents: {zh: [来回], vi: [qua lại, tới lui]}
      examples:
        - en: He walked back and forth outside the delivery room.
          zh: 他在产房外来回走动。
          vi: Anh ấy đi tới đi lui ngoài phòng sinh.
  relations:
    related: [back]
- headword: more and more
  reading: mɔr ənd ˈmɔr
  frequency_level: 3
  senses:
    - sense_key: increasingly
      pos: phrase
      definitions:
        en: Growing in number or degree as time passes.
        zh: 表示数量或程度随着时间增加。
        vi: Tăng dần về số lượng hay mức độ theo thời gian.
      equivalents: {zh: [越来越, 越来越多], vi: [ngày càng, càng ngày càng]}
      examples:
        - en: More and more customers pay by phone.
          zh: 越来越多的顾客用手机付款。
          vi: Ngày càng nhiều khách trả tiền bằng điện thoại.
  relations:
    related: [more]
- headword: more or less
  reading: mɔr ɔr ˈlɛs
  frequency_level: 4
  senses:
    - sense_key: approximately
      pos: phrase
      definitions:
        en: Almost, but not exactly or completely.
        zh: 大体如此，但不完全一样。
        vi: Về cơ bản là vậy, tuy không hoàn toàn.
      equivalents: {zh: [差不多, 大致], vi: [gần như, đại khái]}
      examples:
        - en: The two phones are more or less the same.
          zh: 这两款手机大致相同。
          vi: Hai chiếc điện thoại này gần như giống nhau.
  relations:
    related: [more, less]
- headword: at most
  reading: ət ˈmoʊst
  frequency_level: 3
  senses:
    - sense_key: maximum
      pos: phrase
      definitions:
        en: Not more than a certain amount.
        zh: 表示不超过某个数量。
        vi: Không vượt quá một số lượng nào đó.
      equivalents: {zh: [最多], vi: [tối đa, nhiều nhất]}
      examples:
        - en: The boat holds six people at most.
          zh: 这条船最多坐六个人。
          vi: Thuyền này chở tối đa sáu người.
  relations:
    related: [at, most]
- headword: at least
  reading: ət ˈlist
  frequency_level: 3
  senses:
    - sense_key: minimum
      pos: phrase
      definitions:
        en: Not less than a certain amount.
        zh: 表示不低于某个数量。
        vi: Không dưới một số lượng nào đó.
      equivalents: {zh: [至少], vi: [ít nhất]}
      examples:
        - en: Your password needs at least eight characters.
          zh: 密码至少要有八个字符。
          vi: Mật khẩu cần có ít nhất tám ký tự.
    - sense_key: consolation
      pos: phrase
      definitions:
        en: Points out one good thing in a bad situation.
        zh: 指出不好的情况中还算好的一点。
        vi: Nêu một điểm còn may trong tình huống xấu.
      equivalents: {zh: [至少, 好在], vi: [ít ra]}
      examples:
        - en: The car is damaged, but at least nobody was hurt.
          zh: 车撞坏了，好在没人受伤。
          vi: Xe hỏng rồi, nhưng ít ra không ai bị thương.
  relations:
    related: [at, least]
- headword: anymore
  reading: ˌɛniˈmɔr
  frequency_level: 2
  senses:
    - sense_key: no_longer
      pos: adverb
      definitions:
        en: In negatives and questions, speaks of something that was once true and has stopped.
        zh: 用于否定句和疑问句，表示过去如此而现在不再如此。
        vi: Dùng trong câu phủ định và câu hỏi, nói về điều trước kia có mà nay đã thôi.
      equivalents: {zh: [再, 不再], vi: [nữa]}
      examples:
        - en: These pants don't fit me anymore.
          zh: 这条裤子我已经穿不下了。
          vi: Cái quần này tôi không mặc vừa nữa.
  relations:
    related: [still, again, used to]
