- headword: khuya
  frequency_level: 3
  senses:
    - sense_key: late_at_night
      pos: adjective
      definitions:
        vi: Vào lúc đêm đã muộn, khi phần lớn mọi người đã ngủ.
        zh: 夜里很晚、大多数人已经睡了的时候。
        en: Far into the night, when most people are asleep.
      equivalents: {zh: [深夜, 夜深], en: [late at night, late]}
      examples:
        - vi: Khuya rồi, con vặn nhỏ nhạc cho hàng xóm ngủ.
          zh: 夜深了，把音乐关小点儿，让邻居睡觉。
          en: It's late, so turn the music down and let the neighbors sleep.
  relations:
    collocation: [thức khuya, ăn khuya]
    related: [đêm, muộn, nửa đêm]
- headword: ban đêm
  frequency_level: 3
  senses:
    - sense_key: nighttime
      pos: noun
      definitions:
        vi: Khoảng thời gian từ khi trời tối hẳn đến khi trời sáng.
        zh: 从天黑到天亮的那段时间。
        en: The hours of darkness between evening and dawn.
      equivalents: {zh: [夜间, 夜里], en: [nighttime, at night]}
      examples:
        - vi: Ở Đà Lạt, ban đêm phải đắp chăn quanh năm.
          zh: 在大叻，一年四季夜里都得盖被子。
          en: In Da Lat you need a blanket at night all year round.
  relations:
    collocation: [vào ban đêm]
    antonym: [ban ngày]
    related: [đêm, khuya]
- headword: hồi
  frequency_level: 2
  senses:
    - sense_key: past_period
      pos: noun
      definitions:
        vi: Khoảng thời gian đã qua, gắn với một sự việc nào đó.
        zh: 过去跟某件事相关的一段时间。
        en: A time in the past linked to some event or stage of life.
      equivalents: {zh: [时候, 时期], en: [time, back when]}
      examples:
        - vi: Hồi mới cưới, bố mẹ tôi chỉ có một chiếc xe đạp.
          zh: 刚结婚的时候，我爸妈只有一辆自行车。
          en: Back when they first married, my parents had only one bicycle.
    - sense_key: a_while
      pos: classifier
      definitions:
        vi: Chỉ một khoảng ngắn mà hành động hay âm thanh diễn ra liên tục.
        zh: 用于动作或声音持续的一小段时间。
        en: Counts a short, unbroken spell of an action or a sound.
      equivalents: {zh: [阵, 一会儿], en: [while, spell]}
      examples:
        - vi: Nói chuyện một hồi mới biết hai đứa cùng quê.
          zh: 聊了一会儿才知道我们俩是老乡。
          en: After talking for a while, we found out we were from the same town.
    - sense_key: act_or_chapter
      pos: noun
      definitions:
        vi: Một trong các phần chính của vở kịch, hoặc một chương của tiểu thuyết cổ.
        zh: 戏剧中的一个大段落，或古典小说中的一章。
        en: One of the main parts of a play or a classical novel.
      equivalents: {zh: [幕, 回], en: [act, chapter]}
      examples:
        - vi: Vở kịch có ba hồi, hồi cuối cảm động nhất.
          zh: 这部话剧共有三幕，最后一幕最感人。
          en: The play has three acts, and the last is the most moving.
  relations:
    collocation: [hồi nhỏ, hồi đó, hồi nãy]
    synonym: [lúc, khi]
- headword: nãy
  frequency_level: 3
  senses:
    - sense_key: a_moment_ago
      pos: noun
      definitions:
        vi: Thời điểm vừa mới qua, cách lúc nói không lâu.
        zh: 说话前不久的时候。
        en: The time shortly before the moment of speaking.
      equivalents: {zh: [刚才], en: [just now, earlier]}
      examples:
        - vi: Nãy có ai đến tìm anh đấy.
          zh: 刚才有人来找你。
          en: Someone came looking for you just now.
  relations:
    collocation: [lúc nãy, hồi nãy, nãy giờ]
    antonym: [lát nữa]
    related: [vừa]
- headword: dạo này
  frequency_level: 2
  senses:
    - sense_key: these_days
      pos: adverb
      definitions:
        vi: Trong những ngày hay tuần gần đây cho tới bây giờ.
        zh: 从不久前到现在的这段日子。
        en: Over the past days or weeks and up to now.
      equivalents: {zh: [最近, 近来], en: [these days, lately]}
      examples:
        - vi: Dạo này buôn bán có khá không chị?
          zh: 大姐，最近生意还好吗？
          en: How's business these days?
  relations:
    synonym: [gần đây]
    related: [hiện tại, hồi đó]
- headword: ngày kia
  frequency_level: 3
  senses:
    - sense_key: day_after_tomorrow
      pos: noun
      definitions:
        vi: (Miền Bắc) Ngày tiếp ngay sau ngày mai.
        zh: （北方）明天的下一天。
        en: (Northern) The day that comes two days from today.
      equivalents: {zh: [后天], en: [the day after tomorrow]}
      examples:
        - vi: Mai thợ nghỉ, ngày kia anh qua lấy xe nhé.
          zh: 明天师傅休息，你后天来取车吧。
          en: The mechanic is off tomorrow, so come for your bike the day after.
  relations:
    collocation: [sáng ngày kia]
    related: [ngày mai, hôm kia, mốt]
- headword: hiện tại
  frequency_level: 2
  senses:
    - sense_key: currently
      pos: adverb
      definitions:
        vi: Vào thời gian đang diễn ra, sau này có thể khác.
        zh: 在眼下这段时间，以后可能不同。
        en: At this time, though things may change later.
      equivalents: {zh: [目前, 现在], en: [currently, at present]}
      examples:
        - vi: Hiện tại khách sạn chỉ còn phòng đôi thôi ạ.
          zh: 目前酒店只剩双人房了。
          en: We currently have only double rooms left.
    - sense_key: the_present
      pos: noun
      definitions:
        vi: Thời gian đang diễn ra, nằm giữa quá khứ và tương lai.
        zh: 处在过去和未来之间的这个时候。
        en: The time between the past and the future.
      equivalents: {zh: [现在, 当下], en: [present]}
      examples:
        - vi: Bộ phim cứ nhảy qua lại giữa quá khứ và hiện tại.
          zh: 这部电影不断在过去和现在之间切换。
          en: The movie keeps jumping between the past and the present.
  relations:
    collocation: [công việc hiện tại]
    synonym: [hiện nay, bây giờ]
    related: [quá khứ, tương lai]
- headword: lập tức
  frequency_level: 3
  senses:
    - sense_key: immediately
      pos: adverb
      definitions:
        vi: Liền ngay sau đó, không chậm trễ.
        zh: 紧接着就做，毫不拖延。
        en: Straight afterward, with no time lost.
      equivalents: {zh: [立即, 立刻], en: [immediately, instantly]}
      examples:
        - vi: Thầy hiệu trưởng bước vào, cả lớp lập tức im bặt.
          zh: 校长一进来，全班立刻安静了。
          en: When the principal walked in, the class immediately fell silent.
  relations:
    collocation: [ngay lập tức]
    synonym: [ngay, liền]
    antonym: [từ từ]
- headword: đột nhiên
  frequency_level: 3
  senses:
    - sense_key: suddenly
      pos: adverb
      definitions:
        vi: Xảy ra rất nhanh, không có dấu hiệu báo trước.
        zh: 发生得很快，事先没有迹象。
        en: Quickly and with no warning.
      equivalents: {zh: [突然, 忽然], en: [suddenly]}
      examples:
        - vi: Sao đột nhiên em lại muốn học tiếng Nhật?
          zh: 你怎么突然想学日语了？
          en: Why do you suddenly want to learn Japanese?
  relations:
    synonym: [bỗng, bỗng nhiên]
    antonym: [dần]
- headword: từ từ
  frequency_level: 2
  senses:
    - sense_key: slowly
      pos: adverb
      definitions:
        vi: Chậm rãi, từng chút một, không vội.
        zh: 不着急，一点儿一点儿地。
        en: Without hurrying, a little at a time.
      equivalents: {zh: [慢慢], en: [slowly, gradually]}
      examples:
        - vi: Hít thật sâu rồi thở ra từ từ.
          zh: 深吸一口气，再慢慢呼出来。
          en: Take a deep breath and let it out slowly.
    - sense_key: hold_on
      pos: interjection
      definitions:
        vi: Lời bảo người khác chờ một chút, đừng vội.
        zh: 叫别人稍等、别着急时说的话。
        en: Said to ask someone to wait and not rush.
      equivalents: {zh: [等等, 别急], en: [hold on, wait]}
      examples:
        - vi: Từ từ, con ước xong rồi hãy thổi nến!
          zh: 别急，许完愿再吹蜡烛！
          en: Hold on! Make a wish before you blow out the candles.
  relations:
    synonym: [chậm, dần]
    antonym: [vội, lập tức]
- headword: gấp
  frequency_level: 2
  senses:
    - sense_key: urgent
      pos: adjective
      definitions:
        vi: Cần làm ngay vì còn rất ít thời gian.
        zh: 时间很紧，需要马上办。
        en: Needing to be done at once because time is short.
      equivalents: {zh: [急, 紧急], en: [urgent, in a hurry]}
      examples:
        - vi: Nếu chị cần gấp thì chiều nay em giao luôn.
          zh: 您要是急着用，我今天下午就送过去。
          en: If it's urgent, I can deliver it this afternoon.
    - sense_key: fold
      pos: verb
      definitions:
        vi: Gập một phần áp lên phần còn lại cho gọn hoặc để tạo hình.
        zh: 把一部分翻过来叠在另一部分上。
        en: To bend something so that one part lies on another.
      equivalents: {zh: [折, 叠], en: [fold]}
      examples:
        - vi: Ông dạy cháu gấp máy bay giấy đi.
          zh: 爷爷，教我折纸飞机吧。
          en: Grandpa, teach me to fold a paper airplane.
    - sense_key: times
      pos: verb
      definitions:
        vi: Lớn bằng một số lần của cái được đem ra so.
        zh: 是另一个数量的若干倍。
        en: To be a certain number of times as much as something else.
      equivalents: {zh: [倍], en: [times]}
      examples:
        - vi: Vé máy bay ngày Tết đắt gấp ba ngày thường.
          zh: 春节的机票价格是平时的三倍。
          en: Flights at Tet cost three times as much as usual.
  relations:
    collocation: [việc gấp, gấp đôi, gấp quần áo]
    related: [vội, xếp]
- headword: tạm
  frequency_level: 3
  senses:
    - sense_key: for_now
      pos: adverb
      definitions:
        vi: Chỉ trong một thời gian ngắn, khi chưa có cách tốt hơn.
        zh: 在有更好的办法之前，短时间先这样。
        en: Just for a short time, until something better is possible.
      equivalents: {zh: [暂时, 暂且], en: [for now, temporarily]}
      examples:
        - vi: Áo em ướt hết rồi, mặc tạm cái của chị đi.
          zh: 你的衣服全湿了，暂时先穿我的吧。
          en: Your shirt is soaked. Wear one of mine for now.
    - sense_key: passable
      pos: adjective
      definitions:
        vi: Chưa thật tốt nhưng chấp nhận được.
        zh: 不算很好，但可以接受。
        en: Not really good, but acceptable.
      equivalents: {zh: [还行, 凑合], en: [passable, so-so]}
      examples:
        - vi: Quán đó được cái cảnh đẹp, còn đồ uống chỉ tạm thôi.
          zh: 那家店就是风景好，饮料只能算凑合。
          en: That café has a nice view, but the drinks are only so-so.
  relations:
    collocation: [tạm ổn, tạm dừng, ở tạm]
    synonym: [tạm thời]
- headword: tạm thời
  frequency_level: 3
  senses:
    - sense_key: temporary
      pos: adjective
      definitions:
        vi: Chỉ có trong một thời gian, không lâu dài.
        zh: 只存在一段时间，不是长久的。
        en: Lasting only a limited time.
      equivalents: {zh: [临时, 暂时], en: [temporary]}
      examples:
        - vi: Đừng nản, khó khăn này chỉ là tạm thời.
          zh: 别灰心，困难只是暂时的。
          en: Don't lose heart. This rough patch is only temporary.
    - sense_key: for_the_time_being
      pos: adverb
      definitions:
        vi: Trong lúc này, cho tới khi tình hình thay đổi.
        zh: 眼下先这样，等情况变了再说。
        en: For the moment, until the situation changes.
      equivalents: {zh: [暂时], en: [for the time being, temporarily]}
      examples:
        - vi: Tạm thời cậu đừng nói gì với mẹ tớ nhé.
          zh: 你暂时什么都别跟我妈说。
          en: Don't say anything to my mom for the time being.
  relations:
    collocation: [giải pháp tạm thời]
    synonym: [tạm]
    antonym: [lâu dài, mãi mãi]
- headword: hạn
  frequency_level: 3
  senses:
    - sense_key: deadline
      pos: noun
      definitions:
        vi: Mốc thời gian đã định mà một việc không được để quá.
        zh: 规定的、不能超过的时间。
        en: The set time by which something must be done or used.
      equivalents: {zh: [期限, 截止日期], en: [deadline, time limit]}
      examples:
        - vi: Còn đúng một phút là tới hạn thì tôi mới gửi được bài dự thi.
          zh: 离截止期限只剩一分钟，我才把参赛作品发出去。
          en: I sent in my contest entry with just one minute left before the deadline.
    - sense_key: drought
      pos: noun
      definitions:
        vi: Tình trạng thiếu nước vì lâu ngày không mưa.
        zh: 长期不下雨造成的缺水情况。
        en: A shortage of water after a long time without rain.
      equivalents: {zh: [干旱], en: [drought]}
      examples:
        - vi: Năm nay hạn nặng, ruộng nứt nẻ hết.
          zh: 今年干旱严重，田都裂开了。
          en: The drought is so bad this year that the fields have cracked.
  relations:
    collocation: [hết hạn, hạn sử dụng, đúng hạn, gia hạn, quá hạn]
    related: [thời gian, kịp]
- headword: dịp
  frequency_level: 2
  senses:
    - sense_key: chance
      pos: noun
      definitions:
        vi: Lúc thuận tiện để làm một việc gì.
        zh: 适合做某事的时机。
        en: A convenient moment for doing something.
      equivalents: {zh: [机会], en: [chance, opportunity]}
      examples:
        - vi: Tiếc quá, thôi để dịp khác mình gặp nhau vậy.
          zh: 真可惜，那我们另找机会见面吧。
          en: What a shame. We'll have to find another chance to meet.
    - sense_key: occasion
      pos: noun
      definitions:
        vi: Thời gian có một ngày lễ hay sự kiện đặc biệt.
        zh: 有节日或特别活动的时候。
        en: The time of a holiday or a special event.
      equivalents: {zh: [场合, 期间], en: [occasion]}
      examples:
        - vi: Bộ ấm chén này bà chỉ dùng vào những dịp quan trọng.
          zh: 这套茶具奶奶只在重要场合才用。
          en: Grandma uses this tea set only on important occasions.
  relations:
    collocation: [nhân dịp, có dịp]
    synonym: [cơ hội]
    related: [lần]
- headword: ca
  frequency_level: 3
  senses:
    - sense_key: shift
      pos: noun
      definitions:
        vi: Khoảng giờ làm việc của một nhóm người, sau đó nhóm khác vào thay.
        zh: 一批人连续工作、之后由别人接替的时段。
        en: A block of working hours after which another group takes over.
      equivalents: {zh: [班, 班次], en: [shift]}
      examples:
        - vi: Nhà máy chạy ba ca, mỗi ca tám tiếng.
          zh: 工厂三班倒，每班八个小时。
          en: The factory runs three shifts of eight hours each.
    - sense_key: medical_case
      pos: noun
      definitions:
        vi: Một trường hợp mắc bệnh hoặc một lần chữa trị.
        zh: 某种病的一个实例，或一次治疗。
        en: One instance of an illness or of a medical treatment.
      equivalents: {zh: [病例, 例], en: [case]}
      examples:
        - vi: Tuần này phường có thêm sáu ca sốt xuất huyết.
          zh: 本周这个街道新增了六例登革热。
          en: The ward has six new cases of dengue this week.
    - sense_key: mug
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng có quai, dùng để uống hoặc múc nước.
        zh: 带把手、用来喝水或舀水的容器。
        en: A container with a handle for drinking or scooping water.
      equivalents: {zh: [缸子, 水杯], en: [mug, jug]}
      examples:
        - vi: Bác thợ uống một hơi hết cả ca trà đá.
          zh: 师傅一口气喝完了一大缸子冰茶。
          en: The workman downed a whole mug of iced tea in one go.
    - sense_key: sing
      pos: verb
      definitions:
        vi: (Miền Nam) Cất giọng theo giai điệu, nhất là các điệu cổ truyền.
        zh: （南方）按曲调发出歌声，尤指传统曲调。
        en: (Southern) To perform a tune with the voice, especially a traditional one.
      equivalents: {zh: [唱], en: [sing]}
      examples:
        - vi: Dì Sáu vừa chèo xuồng vừa ca vọng cổ.
          zh: 六姨一边划着小船，一边唱望古调。
          en: Aunt Sau sings vong co ballads as she rows her boat.
  relations:
    collocation: [ca đêm, tăng ca, đổi ca]
    related: [giờ làm việc, trường hợp, cốc]
- headword: lượt
  frequency_level: 3
  senses:
    - sense_key: turn
      pos: noun
      definitions:
        vi: Lần một người được làm hay phải làm việc gì theo thứ tự.
        zh: 按顺序该某人做某事的那一次。
        en: The time when someone gets or has to do something in a set order.
      equivalents: {zh: [轮, 轮次], en: [turn]}
      examples:
        - vi: Hôm qua chị rửa bát rồi, hôm nay đến lượt em.
          zh: 昨天是我洗的碗，今天轮到你了。
          en: I did the dishes yesterday, so today it's your turn.
    - sense_key: instance
      pos: classifier
      definitions:
        vi: Dùng để đếm mỗi lần đi, xem hay làm trọn một việc.
        zh: 用于计算乘坐、观看或从头到尾做某事的次数。
        en: Counts each trip, view or complete run of an action.
      equivalents: {zh: [次, 趟, 遍], en: [time, trip, round]}
      examples:
        - vi: Vé phà mười nghìn một lượt.
          zh: 轮渡票一趟一万盾。
          en: The ferry costs ten thousand dong per trip.
  relations:
    collocation: [tới lượt, lần lượt, lượt xem]
    related: [lần, thứ tự, đợt]
- headword: hoãn
  frequency_level: 3
  senses:
    - sense_key: postpone
      pos: verb
      definitions:
        vi: Chuyển việc đã định sang một thời điểm muộn hơn.
        zh: 把定好的事改到更晚的时间。
        en: To move a planned event to a later time.
      equivalents: {zh: [推迟, 延期], en: [postpone, delay, put off]}
      examples:
        - vi: Chú rể gãy chân nên hai nhà đành hoãn đám cưới.
          zh: 新郎摔断了腿，两家只好推迟婚礼。
          en: The groom broke his leg, so the families had to postpone the wedding.
  relations:
    collocation: [tạm hoãn]
    related: [hủy, lùi, trễ]
- headword: hủy
  frequency_level: 3
  senses:
    - sense_key: cancel
      pos: verb
      definitions:
        vi: Bỏ một việc đã định hoặc làm cho nó không còn giá trị.
        zh: 使定好的事不再进行或不再有效。
        en: To call off something arranged or make it no longer valid.
      equivalents: {zh: [取消], en: [cancel, call off]}
      examples:
        - vi: Tôi đợi mười lăm phút thì tài xế hủy chuyến.
          zh: 我等了十五分钟，司机却把订单取消了。
          en: I waited fifteen minutes and then the driver canceled the ride.
    - sense_key: destroy
      pos: verb
      definitions:
        vi: Làm cho một vật không còn tồn tại hay không dùng được nữa.
        zh: 把东西毁掉，使它不能再用。
        en: To get rid of something so that it can never be used again.
      equivalents: {zh: [销毁], en: [destroy]}
      examples:
        - vi: Hồ sơ cũ được giữ mười năm rồi mới đem hủy.
          zh: 旧档案保存十年后才销毁。
          en: Old files are kept for ten years before they are destroyed.
  relations:
    collocation: [hủy đơn, hủy vé]
    related: [hoãn, bỏ, đặt]
- headword: lỡ
  frequency_level: 3
  senses:
    - sense_key: miss
      pos: verb
      definitions:
        vi: Để một chuyến xe hay một dịp qua mất vì không kịp.
        zh: 因为没赶上而失去车次或机会。
        en: To be too late for a ride or an opportunity.
      equivalents: {zh: [错过, 耽误], en: [miss]}
      examples:
        - vi: Tôi ra ngoài có hai phút mà lỡ mất bàn thắng duy nhất.
          zh: 我才出去两分钟，就错过了唯一的进球。
          en: I stepped out for two minutes and missed the only goal.
    - sense_key: accidentally
      pos: adverb
      definitions:
        vi: Đứng trước động từ, chỉ việc không hay đã làm mà không cố ý.
        zh: 用在动词前，表示不是故意地做了不该做的事。
        en: Used before a verb for something regrettable done without meaning to.
      equivalents: {zh: [不小心], en: [accidentally]}
      examples:
        - vi: Em lỡ xóa hết ảnh trong máy rồi, có lấy lại được không?
          zh: 我不小心把手机里的照片全删了，还能恢复吗？
          en: I accidentally deleted all the photos on my phone. Can I get them back?
    - sense_key: in_case
      pos: conjunction
      definitions:
        vi: Nêu một điều không may có thể xảy ra để đề phòng.
        zh: 提出可能发生的不利情况，以便防备。
        en: Raises something bad that might happen and should be allowed for.
      equivalents: {zh: [万一], en: [what if, in case]}
      examples:
        - vi: Lỡ người ta không nhận thẻ thì sao?
          zh: 万一人家不收卡怎么办？
          en: What if they don't take cards?
  relations:
    collocation: [lỡ hẹn, lỡ tay, bỏ lỡ cơ hội]
    antonym: [kịp]
    related: [trễ]
- headword: sắp xếp
  frequency_level: 2
  senses:
    - sense_key: put_in_order
      pos: verb
      definitions:
        vi: Đặt các thứ vào chỗ theo một trật tự hợp lý.
        zh: 按一定的顺序把东西放好。
        en: To put things in a sensible order.
      equivalents: {zh: [整理, 排列], en: [arrange, sort, organize]}
      examples:
        - vi: Sách ở đây được sắp xếp theo tên tác giả.
          zh: 这里的书是按作者姓名排列的。
          en: The books here are arranged by author.
    - sense_key: make_arrangements
      pos: verb
      definitions:
        vi: Lo liệu thời gian, người và việc để một điều có thể diễn ra.
        zh: 把时间、人员和事情计划好，使某事能够进行。
        en: To plan time, people and tasks so that something can happen.
      equivalents: {zh: [安排], en: [arrange, schedule]}
      examples:
        - vi: Bên tôi sẽ sắp xếp người phiên dịch cho đoàn.
          zh: 我们会给代表团安排翻译。
          en: We'll arrange an interpreter for the delegation.
  relations:
    collocation: [sắp xếp thời gian]
    related: [xếp, tổ chức, dọn dẹp]
- headword: xếp
  frequency_level: 3
  senses:
    - sense_key: stack
      pos: verb
      definitions:
        vi: Đặt từng cái vào vị trí cho ngay ngắn, thành hàng hay thành chồng.
        zh: 把东西一个个整齐地摆成行或摞起来。
        en: To set things neatly in rows or piles.
      equivalents: {zh: [摆, 排, 摞], en: [arrange, stack]}
      examples:
        - vi: Họp xong mọi người xếp ghế vào góc giúp tôi.
          zh: 开完会请大家把椅子摞到墙角。
          en: Please stack the chairs in the corner after the meeting.
    - sense_key: rank
      pos: verb
      definitions:
        vi: Đưa vào hoặc đứng ở một thứ hạng, một nhóm nào đó.
        zh: 归入或处在某个名次、类别。
        en: To put in or hold a certain rank or group.
      equivalents: {zh: [排名, 分], en: [rank, place]}
      examples:
        - vi: Nhiều người xếp cà chua vào nhóm rau chứ không phải trái cây.
          zh: 很多人把西红柿分在蔬菜类，而不是水果类。
          en: Many people place tomatoes with vegetables rather than fruit.
    - sense_key: fold
      pos: verb
      definitions:
        vi: (Miền Nam) Gập quần áo, chăn hay giấy lại cho gọn.
        zh: （南方）把衣服、被子或纸折整齐。
        en: (Southern) To double clothes, bedding or paper over neatly.
      equivalents: {zh: [叠, 折], en: [fold]}
      examples:
        - vi: Ngủ dậy nhớ xếp mền nha con.
          zh: 起床后记得叠被子啊。
          en: Remember to fold your blanket when you get up.
  relations:
    collocation: [xếp hàng, xếp va li, xếp lịch]
    related: [sắp xếp, gấp]
- headword: đăng ký
  frequency_level: 2
  senses:
    - sense_key: register
      pos: verb
      definitions:
        vi: Ghi tên vào danh sách để được tham gia hay được công nhận.
        zh: 把名字记入名单，以便参加活动或得到认可。
        en: To put a name on a list in order to take part or be officially recognized.
      equivalents: {zh: [报名, 登记, 注册], en: [register, sign up]}
      examples:
        - vi: Hè này tôi đăng ký cho con một lớp học bơi.
          zh: 今年暑假我给孩子报了个游泳班。
          en: I signed my son up for swimming lessons this summer.
    - sense_key: subscribe
      pos: verb
      definitions:
        vi: Yêu cầu được dùng một dịch vụ hay theo dõi một kênh thường xuyên.
        zh: 申请长期使用某项服务或接收某个频道的内容。
        en: To ask to receive a service or a channel regularly.
      equivalents: {zh: [订阅, 开通], en: [subscribe]}
      examples:
        - vi: Thấy video hay thì các bạn nhớ đăng ký kênh nhé.
          zh: 觉得视频不错的话，记得订阅频道哦。
          en: If you enjoyed the video, remember to subscribe to the channel.
  relations:
    collocation: [đăng ký tham gia, đăng ký kết hôn, đăng ký tạm trú]
    related: [tham gia, hủy, điền]
- headword: thông báo
  frequency_level: 2
  senses:
    - sense_key: announce
      pos: verb
      definitions:
        vi: Cho người khác biết một tin một cách chính thức.
        zh: 正式把消息告诉别人。
        en: To give people news in a formal way.
      equivalents: {zh: [通知, 宣布], en: [announce, notify, inform]}
      examples:
        - vi: Họ vừa thông báo đổi cửa ra máy bay.
          zh: 他们刚通知说登机口换了。
          en: They just announced a gate change.
    - sense_key: notice
      pos: noun
      definitions:
        vi: Bản tin ngắn được dán, gửi hay hiện lên để mọi người biết.
        zh: 张贴、发送或弹出的简短消息。
        en: A short message that is posted, sent or shown to inform people.
      equivalents: {zh: [通知, 公告], en: [notice, announcement, notification]}
      examples:
        - vi: Trong thang máy có dán thông báo cắt nước.
          zh: 电梯里贴着停水通知。
          en: There's a notice in the elevator about the water being shut off.
  relations:
    collocation: [tắt thông báo, thông báo trước]
    related: [báo, thông tin, cho biết]
- headword: dự định
  frequency_level: 3
  senses:
    - sense_key: intend
      pos: verb
      definitions:
        vi: Nghĩ trước là sẽ làm một việc gì.
        zh: 事先想好要做某事。
        en: To have it in mind to do something later.
      equivalents: {zh: [打算, 计划], en: [plan, intend]}
      examples:
        - vi: Anh dự định ở lại Việt Nam bao lâu?
          zh: 您打算在越南待多久？
          en: How long do you plan to stay in Vietnam?
    - sense_key: intention
      pos: noun
      definitions:
        vi: Điều mà một người tính sẽ làm.
        zh: 一个人准备要做的事。
        en: Something that a person means to do.
      equivalents: {zh: [打算, 计划], en: [plan, intention]}
      examples:
        - vi: Vì thiếu vốn, chị ấy đành gác lại dự định mở tiệm hoa.
          zh: 因为资金不够，她只好把开花店的计划先放一放。
          en: Short of money, she had to shelve her plan to open a flower shop.
  relations:
    collocation: [dự định tương lai]
    synonym: [định, ý định]
    related: [kế hoạch]
- headword: dự
  frequency_level: 3
  senses:
    - sense_key: attend
      pos: verb
      definitions:
        vi: Có mặt ở một buổi lễ, cuộc họp hay hoạt động có tổ chức.
        zh: 到场参加典礼、会议等活动。
        en: To be present at a ceremony, meeting or other organized event.
      equivalents: {zh: [参加, 出席], en: [attend]}
      examples:
        - vi: Hơn ba trăm nha sĩ đã về Huế dự hội nghị.
          zh: 三百多名牙医到顺化参加了会议。
          en: Over three hundred dentists came to Hue to attend the conference.
  relations:
    collocation: [dự tiệc, dự thi]
    synonym: [tham gia]
    related: [có mặt]
- headword: tính toán
  frequency_level: 3
  senses:
    - sense_key: calculate
      pos: verb
      definitions:
        vi: Làm các phép tính để tìm ra con số cần biết.
        zh: 通过运算得出需要的数目。
        en: To work with numbers to find an amount.
      equivalents: {zh: [计算], en: [calculate]}
      examples:
        - vi: Tôi tính toán sai nên mua thiếu hai chục viên gạch.
          zh: 我算错了，少买了二十块砖。
          en: I miscalculated and bought twenty bricks too few.
    - sense_key: weigh_up
      pos: verb
      definitions:
        vi: Suy nghĩ về cái lợi, cái hại trước khi làm.
        zh: 行动之前考虑利弊。
        en: To think over the gains and risks before acting.
      equivalents: {zh: [盘算, 权衡], en: [weigh, think through]}
      examples:
        - vi: Tính toán mãi, vợ chồng tôi vẫn thấy thuê nhà lợi hơn mua.
          zh: 盘算来盘算去，我们俩还是觉得租房比买房划算。
          en: After weighing it all, we still think renting beats buying.
    - sense_key: petty
      pos: adjective
      definitions:
        vi: Hay so đo thiệt hơn cho riêng mình.
        zh: 过分在意自己的得失。
        en: Too concerned with one's own small gains and losses.
      equivalents: {zh: [计较, 斤斤计较], en: [calculating, petty]}
      examples:
        - vi: Bạn bè với nhau mà cậu tính toán từng cốc trà đá thế à?
          zh: 朋友之间，连一杯冰茶你都要计较吗？
          en: We're friends, and you're being petty over a glass of iced tea?
  relations:
    collocation: [tính toán kỹ]
    synonym: [tính]
    related: [toán, suy nghĩ]
- headword: hoàn thành
  frequency_level: 3
  senses:
    - sense_key: complete
      pos: verb
      definitions:
        vi: Làm xong trọn vẹn một công việc.
        zh: 把一项工作全部做完。
        en: To bring a piece of work fully to its end.
      equivalents: {zh: [完成], en: [complete, finish]}
      examples:
        - vi: Họa sĩ mất ba năm mới hoàn thành bức sơn mài này.
          zh: 画家花了三年才完成这幅漆画。
          en: It took the artist three years to complete this lacquer painting.
  relations:
    collocation: [hoàn thành nhiệm vụ]
    synonym: [làm xong]
    related: [kết thúc, thực hiện]
- headword: thực hiện
  frequency_level: 3
  senses:
    - sense_key: carry_out
      pos: verb
      definitions:
        vi: Làm một việc theo kế hoạch hay các bước đã định.
        zh: 按照计划或步骤去做。
        en: To do something according to a plan or set steps.
      equivalents: {zh: [执行, 进行, 实施], en: [carry out, perform]}
      examples:
        - vi: Kế hoạch thì hay đấy, nhưng ai sẽ thực hiện?
          zh: 计划倒是不错，可是谁来执行呢？
          en: It's a fine plan, but who's going to carry it out?
    - sense_key: fulfill
      pos: verb
      definitions:
        vi: Làm cho điều đã mong hay đã hứa trở thành sự thật.
        zh: 使愿望或承诺成为事实。
        en: To make a wish or a promise come true.
      equivalents: {zh: [实现, 履行], en: [fulfill, realize]}
      examples:
        - vi: Cuối cùng anh ấy cũng thực hiện được lời hứa đưa mẹ ra thăm Hà Nội.
          zh: 他终于实现了带母亲去河内看看的诺言。
          en: He finally fulfilled his promise to take his mother to see Hanoi.
  relations:
    collocation: [thực hiện ước mơ]
    synonym: [làm]
    related: [hoàn thành, kế hoạch]
- headword: tiến bộ
  frequency_level: 3
  senses:
    - sense_key: improve
      pos: verb
      definitions:
        vi: Trở nên giỏi hơn, tốt hơn trước.
        zh: 变得比以前更好。
        en: To become better than before.
      equivalents: {zh: [进步], en: [improve, make progress]}
      examples:
        - vi: Học kỳ này chữ viết của cháu tiến bộ nhiều rồi chị ạ.
          zh: 这学期您孩子的字进步很大。
          en: Your child's handwriting has improved a lot this semester.
    - sense_key: advance
      pos: noun
      definitions:
        vi: Bước phát triển theo hướng tốt hơn.
        zh: 朝着更好方向的发展。
        en: A step toward something better.
      equivalents: {zh: [进步], en: [progress, advance]}
      examples:
        - vi: Nhờ những tiến bộ của y học, bệnh này nay đã chữa được.
          zh: 由于医学的进步，这种病现在能治好了。
          en: Thanks to advances in medicine, this disease can now be cured.
  relations:
    collocation: [tiến bộ rõ rệt]
    related: [phát triển, giỏi, cố gắng]
- headword: thất bại
  frequency_level: 3
  senses:
    - sense_key: fail
      pos: verb
      definitions:
        vi: Không đạt được kết quả mình muốn.
        zh: 没有达到想要的结果。
        en: To fall short of the result you were trying for.
      equivalents: {zh: [失败], en: [fail]}
      examples:
        - vi: Tôi thử làm sữa chua ba lần, lần nào cũng thất bại.
          zh: 我试着做了三次酸奶，每次都失败。
          en: I've tried making yogurt three times and failed every time.
    - sense_key: failure
      pos: noun
      definitions:
        vi: Một lần bị thua hoặc làm không thành.
        zh: 输掉或没有做成的一次经历。
        en: An instance of losing or not succeeding.
      equivalents: {zh: [失败, 失利], en: [failure, defeat]}
      examples:
        - vi: Đây là thất bại đầu tiên của họ trên sân nhà.
          zh: 这是他们第一次在主场失利。
          en: This is their first defeat at home.
  relations:
    collocation: [chấp nhận thất bại]
    antonym: [thành công]
    related: [thua]
- headword: kém
  frequency_level: 2
  senses:
    - sense_key: poor
      pos: adjective
      definitions:
        vi: Ở dưới mức bình thường về khả năng hay chất lượng.
        zh: 能力或质量低于一般水平。
        en: Below the usual level in ability or quality.
      equivalents: {zh: [差, 弱], en: [poor, weak, bad]}
      examples:
        - vi: Dưới tầng hầm sóng kém lắm, lát tôi gọi lại.
          zh: 地下室信号很差，我一会儿再打给你。
          en: The signal is poor down in the basement, so I'll call you back.
    - sense_key: less_than
      pos: adjective
      definitions:
        vi: Ít hơn hoặc không bằng người hay vật được đem ra so.
        zh: 比另一方少或比不上另一方。
        en: Smaller in amount than the one compared, or not as good.
      equivalents: {zh: [不如, 少, 小], en: [less, inferior, younger]}
      examples:
        - vi: Chồng tôi kém tôi hai tuổi.
          zh: 我丈夫比我小两岁。
          en: My husband is two years younger than me.
    - sense_key: before_the_hour
      pos: preposition
      definitions:
        vi: Dùng khi nói giờ, chỉ số phút còn thiếu để tới giờ tròn.
        zh: 报时间时，表示离整点还少几分钟。
        en: Used in telling the time for the minutes left before the hour.
      equivalents: {zh: [差], en: [to]}
      examples:
        - vi: Mười hai giờ kém năm rồi, sắp giao thừa rồi!
          zh: 差五分十二点了，马上就到新年了！
          en: It's five to twelve. The new year is almost here!
  relations:
    collocation: [học kém, kém chất lượng]
    synonym: [yếu, dở]
    antonym: [giỏi, hơn]
- headword: tí
  frequency_level: 2
  senses:
    - sense_key: a_bit
      pos: noun
      definitions:
        vi: Lượng hay mức rất nhỏ, dùng trong lời nói thân mật.
        zh: 很小的量或程度，用于口语。
        en: A very small amount or degree, in casual speech.
      equivalents: {zh: [一点儿, 点儿], en: [bit, a little]}
      examples:
        - vi: Cô cho cháu xin thêm tí nước dùng.
          zh: 阿姨，再给我加点儿汤。
          en: Could I have a bit more broth, please?
    - sense_key: a_moment
      pos: noun
      definitions:
        vi: Khoảng thời gian rất ngắn.
        zh: 很短的一段时间。
        en: A very short time.
      equivalents: {zh: [一会儿, 一下], en: [moment, second]}
      examples:
        - vi: Trông hộ tớ cái ba lô một tí nhé.
          zh: 帮我看一下背包。
          en: Watch my backpack for a second, will you?
  relations:
    collocation: [tí nữa, bé tí]
    synonym: [chút, xíu]
- headword: chút
  frequency_level: 2
  senses:
    - sense_key: small_amount
      pos: noun
      definitions:
        vi: Lượng hay mức nhỏ, không đáng kể.
        zh: 不多的量或很轻的程度。
        en: A slight amount or degree.
      equivalents: {zh: [一点儿, 些许], en: [a little, bit]}
      examples:
        - vi: Em có chút quà quê biếu anh chị.
          zh: 我带了一点儿家乡特产送给你们。
          en: I brought you both a little something from my hometown.
    - sense_key: short_time
      pos: noun
      definitions:
        vi: Một lúc ngắn, thường đặt sau động từ để lời nhờ nhẹ nhàng hơn.
        zh: 很短的时间，常用在动词后使请求更委婉。
        en: A short while, often put after a verb to soften a request.
      equivalents: {zh: [一下, 一会儿], en: [moment, minute]}
      examples:
        - vi: Anh ra đây em hỏi chút.
          zh: 你过来一下，我问你件事。
          en: Come here a moment. I want to ask you something.
  relations:
    collocation: [một chút, chút nào, chút xíu]
    synonym: [tí, xíu]
    related: [ít]
- headword: xíu
  frequency_level: 3
  senses:
    - sense_key: tiny_bit
      pos: noun
      definitions:
        vi: (Miền Nam) Lượng rất nhỏ hoặc thời gian rất ngắn.
        zh: （南方）极小的量或极短的时间。
        en: (Southern) A tiny amount or a very brief time.
      equivalents: {zh: [一点点, 一下], en: [tiny bit, second]}
      examples:
        - vi: Chị nhích qua trái một xíu cho em chụp nha.
          zh: 你往左挪一点点，我好拍照。
          en: Move a tiny bit to the left so I can take the picture.
  relations:
    collocation: [chút xíu, nhỏ xíu, chờ xíu]
    synonym: [tí, chút]
- headword: đợt
  frequency_level: 3
  senses:
    - sense_key: round
      pos: noun
      definitions:
        vi: Mỗi lần diễn ra của một việc được chia ra hay lặp lại nhiều lần.
        zh: 分几次进行或反复出现的事情中的一次。
        en: One of several stages or waves in which something happens.
      equivalents: {zh: [批, 期, 波], en: [round, batch, wave]}
      examples:
        - vi: Đợt hàng này hết rồi, chị chờ đợt sau nhé.
          zh: 这批货卖完了，您等下一批吧。
          en: This batch has sold out, so you'll have to wait for the next one.
  relations:
    collocation: [đợt rét, đợt khuyến mãi]
    related: [lần, lượt, dịp]
- headword: suất
  frequency_level: 3
  senses:
    - sense_key: portion
      pos: noun
      definitions:
        vi: Phần thức ăn dành cho một người.
        zh: 供一个人吃的一份食物。
        en: The amount of food meant for one person.
      equivalents: {zh: [份], en: [portion, serving]}
      examples:
        - vi: Bàn số năm gọi thêm hai suất bún chả.
          zh: 五号桌又点了两份烤肉米线。
          en: Table five ordered two more servings of bun cha.
    - sense_key: allotted_place
      pos: noun
      definitions:
        vi: Một chỗ hay một phần quyền lợi trong số lượng có hạn.
        zh: 有限的位置或待遇中的一个。
        en: One of a limited number of places or benefits.
      equivalents: {zh: [名额], en: [slot, place]}
      examples:
        - vi: Cả khoa chỉ có ba suất đi trao đổi ở nước ngoài.
          zh: 全系只有三个出国交换的名额。
          en: The whole department has only three slots for the exchange abroad.
    - sense_key: showing
      pos: noun
      definitions:
        vi: Một lần chiếu phim hay biểu diễn trong ngày.
        zh: 一天中电影或演出的一次放映、表演。
        en: One of the day's screenings or performances.
      equivalents: {zh: [场, 场次], en: [showing, performance]}
      examples:
        - vi: Nhà hát múa rối diễn mỗi ngày bốn suất.
          zh: 木偶剧院每天演四场。
          en: The puppet theater gives four performances a day.
  relations:
    collocation: [suất cơm, suất chiếu]
    synonym: [phần]
- headword: phép
  frequency_level: 3
  senses:
    - sense_key: permission
      pos: noun
      definitions:
        vi: Sự đồng ý của người có quyền cho làm một việc.
        zh: 有权的人对做某事表示的同意。
        en: The agreement of someone in authority that you may do something.
      equivalents: {zh: [许可, 允许], en: [permission, permit]}
      examples:
        - vi: Ngôi nhà đó xây không có phép nên bị dỡ.
          zh: 那栋房子未经许可就建了，所以被拆了。
          en: That house was built without permission, so it was torn down.
    - sense_key: leave
      pos: noun
      definitions:
        vi: Số ngày được nghỉ làm theo quy định.
        zh: 按规定可以不上班的日子。
        en: Days that a worker is entitled to take off.
      equivalents: {zh: [假, 年假], en: [leave, time off]}
      examples:
        - vi: Năm nay tôi còn bốn ngày phép chưa dùng.
          zh: 我今年还有四天年假没休。
          en: I still have four days of leave left this year.
    - sense_key: operation
      pos: noun
      definitions:
        vi: Cách tính trong toán, như cộng, trừ, nhân, chia.
        zh: 数学中加、减、乘、除等计算方法。
        en: A way of calculating, such as adding or dividing.
      equivalents: {zh: [运算, 法], en: [operation]}
      examples:
        - vi: Lên lớp hai, các bé bắt đầu học phép nhân.
          zh: 上了二年级，孩子们开始学乘法。
          en: Children start learning multiplication in second grade.
    - sense_key: magic
      pos: noun
      definitions:
        vi: Khả năng kỳ lạ làm được điều mà người thường không làm nổi.
        zh: 能做到常人做不到的事的神奇本领。
        en: A mysterious power to do what ordinary people cannot.
      equivalents: {zh: [法术, 魔法], en: [magic, spell]}
      examples:
        - vi: Bà tiên dùng phép biến quả bí thành cỗ xe.
          zh: 仙女用魔法把南瓜变成了马车。
          en: The fairy used magic to turn the pumpkin into a carriage.
  relations:
    collocation: [xin phép, cho phép, nghỉ phép, giấy phép, được phép]
    related: [quyền, ngày nghỉ]
- headword: kỷ niệm
  frequency_level: 3
  senses:
    - sense_key: memory
      pos: noun
      definitions:
        vi: Chuyện đã qua mà mình còn nhớ với nhiều tình cảm.
        zh: 留在心里、带着感情的往事。
        en: A past event that you remember with feeling.
      equivalents: {zh: [回忆], en: [memory]}
      examples:
        - vi: Căn gác nhỏ ấy đầy kỷ niệm thời sinh viên của tôi.
          zh: 那间小阁楼装满了我大学时代的回忆。
          en: That little attic is full of memories from my student days.
    - sense_key: commemorate
      pos: verb
      definitions:
        vi: Tổ chức để nhớ lại một ngày hay sự kiện đáng nhớ.
        zh: 举行活动来记住某个重要的日子或事件。
        en: To mark the date of an important past event.
      equivalents: {zh: [纪念, 庆祝], en: [commemorate, celebrate]}
      examples:
        - vi: Tháng sau ông bà kỷ niệm năm mươi năm ngày cưới.
          zh: 下个月爷爷奶奶庆祝结婚五十周年。
          en: My grandparents celebrate their fiftieth wedding anniversary next month.
    - sense_key: anniversary
      pos: noun
      definitions:
        vi: Ngày vừa tròn một hay nhiều năm kể từ một sự kiện đáng nhớ.
        zh: 一件值得记住的事满一年或若干年的日子。
        en: The day that falls one or more whole years after a memorable event.
      equivalents: {zh: [纪念日, 周年], en: [anniversary]}
      examples:
        - vi: Mai là kỷ niệm một năm mình yêu nhau, anh quên rồi à?
          zh: 明天是我们恋爱一周年纪念日，你忘了吗？
          en: Tomorrow is our first anniversary as a couple. Did you forget?
    - sense_key: keepsake
      pos: noun
      definitions:
        vi: Vật giữ lại để nhớ về một người hay một dịp.
        zh: 留着用来怀念某人或某事的东西。
        en: An object kept to remember a person or an occasion by.
      equivalents: {zh: [纪念, 纪念品], en: [keepsake, souvenir]}
      examples:
        - vi: Cậu giữ cây bút này làm kỷ niệm nhé.
          zh: 这支笔你留着做个纪念吧。
          en: Take this pen as a keepsake.
  relations:
    collocation: [kỷ niệm đẹp, lễ kỷ niệm]
    related: [nhớ, quá khứ, quà lưu niệm]
- headword: sẵn sàng
  frequency_level: 2
  senses:
    - sense_key: ready
      pos: adjective
      definitions:
        vi: Đã chuẩn bị đầy đủ, có thể bắt đầu ngay.
        zh: 已经做好准备，随时可以开始。
        en: Fully prepared and able to start at once.
      equivalents: {zh: [准备好, 就绪], en: [ready]}
      examples:
        - vi: Hai đội sẵn sàng chưa? Ba, hai, một, kéo!
          zh: 两队准备好了吗？三、二、一，拉！
          en: Are both teams ready? Three, two, one, pull!
    - sense_key: willing
      pos: adjective
      definitions:
        vi: Vui lòng làm một việc mà không ngần ngại.
        zh: 毫不犹豫地肯做某事。
        en: Glad to do something without hesitation.
      equivalents: {zh: [愿意, 乐意], en: [willing]}
      examples:
        - vi: Nhiều người sẵn sàng trả thêm tiền để mua rau sạch.
          zh: 很多人愿意多花钱买无公害蔬菜。
          en: Many people are willing to pay more for pesticide-free vegetables.
  relations:
    collocation: [sẵn sàng giúp đỡ]
    related: [sẵn, chuẩn bị]
- headword: ăn khuya
  frequency_level: 4
  senses:
    - sense_key: eat_late
      pos: phrase
      definitions:
        vi: Ăn thêm một bữa vào lúc đêm muộn.
        zh: 深夜再吃一顿。
        en: To have an extra meal late in the night.
      equivalents: {zh: [吃夜宵], en: [have a late-night snack]}
      examples:
        - vi: Xe hủ tiếu này bán tới hai giờ sáng cho khách ăn khuya.
          zh: 这个粿条摊为吃夜宵的人一直开到凌晨两点。
          en: This noodle cart stays open until two for people who want a late-night snack.
  relations:
    related: [ăn, khuya]
- headword: vào ban đêm
  frequency_level: 3
  senses:
    - sense_key: during_the_night
      pos: phrase
      definitions:
        vi: Trong khoảng thời gian trời tối.
        zh: 在天黑的那段时间里。
        en: During the hours when it is dark.
      equivalents: {zh: [在夜间], en: [at night]}
      examples:
        - vi: Hoa quỳnh chỉ nở vào ban đêm.
          zh: 昙花只在夜间开放。
          en: The orchid cactus blooms only at night.
  relations:
    related: [vào, ban đêm]
- headword: hồi đó
  frequency_level: 3
  senses:
    - sense_key: back_then
      pos: phrase
      definitions:
        vi: Vào thời gian đã xa đang được nhắc tới.
        zh: 在所说的那段过去的日子里。
        en: In the distant time being talked about.
      equivalents: {zh: [那时候, 当时], en: [back then]}
      examples:
        - vi: Hồi đó bố viết thư cho mẹ, cả tháng mới tới nơi.
          zh: 那时候爸爸给妈妈写信，一个月才能寄到。
          en: Back then, Dad's letters to Mom took a whole month to arrive.
  relations:
    related: [hồi, đó]
- headword: hồi nãy
  frequency_level: 3
  senses:
    - sense_key: a_while_ago
      pos: phrase
      definitions:
        vi: (Miền Nam) Vào lúc cách đây ít phút hay ít giờ.
        zh: （南方）在几分钟或几小时以前。
        en: (Southern) Some minutes or hours before now.
      equivalents: {zh: [刚才], en: [a while ago, earlier]}
      examples:
        - vi: Hồi nãy còn nắng chang chang mà giờ mưa rồi.
          zh: 刚才还是大太阳，现在就下雨了。
          en: The sun was blazing a while ago, and now it's raining.
  relations:
    synonym: [lúc nãy]
    related: [hồi, nãy]
- headword: nãy giờ
  frequency_level: 3
  senses:
    - sense_key: all_this_time
      pos: phrase
      definitions:
        vi: Từ một lúc trước cho tới bây giờ.
        zh: 从刚才一直到现在。
        en: From a little while ago right up to now.
      equivalents: {zh: [从刚才到现在, 半天], en: [all this time]}
      examples:
        - vi: Nãy giờ anh nói mà quên bật mic.
          zh: 你说了半天，可是忘了开麦克风。
          en: You've been talking all this time with your mic off.
  relations:
    related: [nãy, giờ]
- headword: sáng ngày kia
  frequency_level: 4
  senses:
    - sense_key: morning_after_next
      pos: phrase
      definitions:
        vi: (Miền Bắc) Buổi sáng của ngày tiếp sau ngày mai.
        zh: （北方）明天的下一天的上午。
        en: (Northern) The morning two days from today.
      equivalents: {zh: [后天早上], en: [the morning after next]}
      examples:
        - vi: Tối nay tàu chạy thì sáng ngày kia mới vào đến Sài Gòn.
          zh: 火车今晚开，要后天早上才到西贡。
          en: The train leaves tonight and won't reach Saigon until the morning after next.
  relations:
    related: [sáng, ngày kia]
- headword: công việc hiện tại
  frequency_level: 4
  senses:
    - sense_key: current_job
      pos: phrase
      definitions:
        vi: Việc mà một người đang làm để kiếm sống.
        zh: 一个人眼下正在从事的职业。
        en: The work that someone does for a living now.
      equivalents: {zh: [目前的工作], en: [current job]}
      examples:
        - vi: Vì sao bạn muốn nghỉ công việc hiện tại?
          zh: 你为什么想辞掉目前的工作？
          en: Why do you want to leave your current job?
  relations:
    related: [công việc, hiện tại]
- headword: việc gấp
  frequency_level: 3
  senses:
    - sense_key: urgent_matter
      pos: phrase
      definitions:
        vi: Chuyện phải giải quyết ngay.
        zh: 必须马上处理的事情。
        en: Something that has to be dealt with at once.
      equivalents: {zh: [急事], en: [urgent matter]}
      examples:
        - vi: Nhà có việc gấp, em xin về trước ạ.
          zh: 家里有急事，我先走一步。
          en: Something urgent has come up at home, so I need to leave early.
  relations:
    related: [việc, gấp]
- headword: gấp quần áo
  frequency_level: 4
  senses:
    - sense_key: fold_clothes
      pos: phrase
      definitions:
        vi: Gập đồ đã giặt khô cho gọn để cất.
        zh: 把洗净晾干的衣物折好以便收起来。
        en: To make clean laundry into neat piles to put away.
      equivalents: {zh: [叠衣服], en: [fold clothes]}
      examples:
        - vi: Tôi cứ gấp quần áo là con mèo lại nhảy lên nằm.
          zh: 我一叠衣服，猫就跳上去躺着。
          en: Whenever I fold clothes, the cat jumps up and lies on them.
  relations:
    related: [gấp, quần áo]
- headword: tạm dừng
  frequency_level: 3
  senses:
    - sense_key: pause
      pos: phrase
      definitions:
        vi: Ngừng lại một thời gian rồi sẽ tiếp tục.
        zh: 停一段时间，以后再继续。
        en: To stop for a time before going on.
      equivalents: {zh: [暂停], en: [pause, suspend]}
      examples:
        - vi: Anh tạm dừng phim đi, em ra mở cửa đã.
          zh: 你把电影暂停一下，我先去开门。
          en: Pause the movie while I get the door.
  relations:
    related: [tạm, dừng]
- headword: ở tạm
  frequency_level: 4
  senses:
    - sense_key: stay_temporarily
      pos: phrase
      definitions:
        vi: Sống ít lâu ở một nơi trong khi chờ có chỗ ổn định.
        zh: 在有固定住处之前，短期住在某处。
        en: To live somewhere briefly until you have a settled home.
      equivalents: {zh: [暂住], en: [stay temporarily]}
      examples:
        - vi: Trong lúc sửa nhà, chúng tôi ở tạm bên nhà chị gái.
          zh: 装修期间，我们暂住在姐姐家。
          en: We're staying at my sister's while the house is being renovated.
  relations:
    related: [ở, tạm]
- headword: giải pháp tạm thời
  frequency_level: 4
  senses:
    - sense_key: stopgap
      pos: phrase
      definitions:
        vi: Cách xử lý chỉ dùng được trong thời gian ngắn.
        zh: 只能短期使用的处理方法。
        en: A way of handling a problem that works only for a short time.
      equivalents: {zh: [临时办法, 权宜之计], en: [temporary solution, stopgap]}
      examples:
        - vi: Lấy xô hứng chỗ dột chỉ là giải pháp tạm thời.
          zh: 用桶接漏水只是临时办法。
          en: Putting a bucket under the leak is just a stopgap.
  relations:
    related: [tạm thời, giải quyết]
- headword: đúng hạn
  frequency_level: 3
  senses:
    - sense_key: by_deadline
      pos: phrase
      definitions:
        vi: Không muộn hơn ngày đã hẹn hay đã quy định.
        zh: 不晚于约定或规定的日期。
        en: No later than the date that was agreed or set.
      equivalents: {zh: [按期, 按时], en: [on time, on schedule]}
      examples:
        - vi: Cậu ấy vay lần nào cũng trả đúng hạn.
          zh: 他每次借钱都按时还。
          en: He always pays back what he borrows on time.
  relations:
    related: [đúng, hạn]
- headword: gia hạn
  frequency_level: 4
  senses:
    - sense_key: extend
      pos: phrase
      definitions:
        vi: Kéo dài thêm thời gian có giá trị của giấy tờ hay dịch vụ.
        zh: 延长证件或服务的有效时间。
        en: To make a document or a service valid for longer.
      equivalents: {zh: [延期, 续期], en: [extend, renew]}
      examples:
        - vi: Gói mạng này tự động gia hạn vào đầu mỗi tháng.
          zh: 这个流量套餐每月月初自动续期。
          en: This data plan renews automatically at the start of each month.
  relations:
    related: [hạn, kéo dài]
- headword: quá hạn
  frequency_level: 4
  senses:
    - sense_key: overdue
      pos: phrase
      definitions:
        vi: Đã qua ngày phải trả, phải nộp hay được dùng.
        zh: 已经过了该归还、缴纳或可以使用的日期。
        en: Past the date for returning, paying or using something.
      equivalents: {zh: [逾期, 过期], en: [overdue, expired]}
      examples:
        - vi: Hai cuốn em mượn đã quá hạn một tuần rồi.
          zh: 你借的两本书已经逾期一周了。
          en: The two books you borrowed are a week overdue.
  relations:
    related: [quá, hạn]
- headword: nhân dịp
  frequency_level: 3
  senses:
    - sense_key: on_the_occasion_of
      pos: phrase
      definitions:
        vi: Nêu ngày lễ hay sự kiện là lý do để làm một việc.
        zh: 引出做某事所借的节日或事件。
        en: Names the holiday or event that is the reason for doing something.
      equivalents: {zh: [值此, 趁], en: [on the occasion of]}
      examples:
        - vi: Nhân dịp khai trương, quán tặng mỗi khách một ly chè.
          zh: 值此开业之际，本店送每位顾客一杯甜汤。
          en: To mark our opening, every customer gets a free dessert.
  relations:
    related: [dịp]
- headword: có dịp
  frequency_level: 3
  senses:
    - sense_key: get_a_chance
      pos: phrase
      definitions:
        vi: Gặp được lúc thuận tiện để làm việc gì.
        zh: 遇上方便做某事的时候。
        en: To find a suitable moment to do something.
      equivalents: {zh: [有机会], en: [get a chance]}
      examples:
        - vi: Khi nào có dịp ra Hải Phòng, mời anh ghé nhà tôi.
          zh: 有机会来海防的话，请到我家坐坐。
          en: If you ever get a chance to visit Hai Phong, please stop by.
  relations:
    related: [có, dịp]
- headword: ca đêm
  frequency_level: 3
  senses:
    - sense_key: night_shift
      pos: phrase
      definitions:
        vi: Phiên làm việc từ tối muộn đến sáng.
        zh: 从深夜到早晨的工作时段。
        en: Working hours that run from late evening to morning.
      equivalents: {zh: [夜班], en: [night shift]}
      examples:
        - vi: Khẽ thôi, bố vừa đi làm ca đêm về.
          zh: 小声点儿，爸爸刚下夜班回来。
          en: Keep it down. Dad just got home from the night shift.
  relations:
    related: [ca, đêm]
- headword: tăng ca
  frequency_level: 3
  senses:
    - sense_key: work_overtime
      pos: phrase
      definitions:
        vi: Làm thêm ngoài giờ quy định.
        zh: 在规定的时间以外继续工作。
        en: To work beyond the regular hours.
      equivalents: {zh: [加班], en: [work overtime]}
      examples:
        - vi: Cuối năm nhiều đơn hàng, xưởng tăng ca đến chín giờ tối.
          zh: 年底订单多，车间加班到晚上九点。
          en: With so many year-end orders, the workshop is working overtime until nine.
  relations:
    related: [tăng, ca]
- headword: đổi ca
  frequency_level: 4
  senses:
    - sense_key: swap_shifts
      pos: phrase
      definitions:
        vi: Làm phiên của người khác để họ làm phiên của mình.
        zh: 跟别人互换上班的时段。
        en: To work someone else's hours while they work yours.
      equivalents: {zh: [换班], en: [swap shifts]}
      examples:
        - vi: Thứ Bảy em đi ăn cưới, chị đổi ca cho em được không?
          zh: 周六我要去喝喜酒，你能跟我换班吗？
          en: I have a wedding on Saturday. Could you swap shifts with me?
  relations:
    related: [đổi, ca]
- headword: lần lượt
  frequency_level: 3
  senses:
    - sense_key: one_by_one
      pos: phrase
      definitions:
        vi: Theo thứ tự, hết người này đến người khác.
        zh: 按顺序一个接一个。
        en: In order, each following the last.
      equivalents: {zh: [依次, 陆续], en: [one by one, in turn]}
      examples:
        - vi: Mấy đứa bạn thân của tôi lần lượt lấy chồng hết cả.
          zh: 我的好朋友陆续都嫁人了。
          en: One by one, my close friends have all gotten married.
  relations:
    related: [lần, lượt]
- headword: lượt xem
  frequency_level: 4
  senses:
    - sense_key: view_count
      pos: phrase
      definitions:
        vi: Mỗi lần có người mở một video hay bài viết trên mạng.
        zh: 网上的视频或文章被打开的次数。
        en: Each time someone opens a video or a post online.
      equivalents: {zh: [播放量, 浏览量], en: [view]}
      examples:
        - vi: Đoạn phim bà cụ gói bánh đã có hai triệu lượt xem.
          zh: 老奶奶包粽子的视频已经有两百万播放量了。
          en: The clip of the old lady wrapping rice cakes has two million views.
  relations:
    related: [lượt, xem]
- headword: tạm hoãn
  frequency_level: 4
  senses:
    - sense_key: put_on_hold
      pos: phrase
      definitions:
        vi: Chưa làm vội mà để lại đến lúc thích hợp hơn.
        zh: 先不进行，等合适的时候再说。
        en: To hold something back until a better time.
      equivalents: {zh: [暂缓, 暂时推迟], en: [put on hold]}
      examples:
        - vi: Chuyến lưu diễn tạm hoãn cho tới khi ca sĩ bình phục.
          zh: 巡演暂时推迟，等歌手康复后再进行。
          en: The tour has been put on hold until the singer recovers.
  relations:
    related: [tạm, hoãn]
- headword: hủy đơn
  frequency_level: 4
  senses:
    - sense_key: cancel_order
      pos: phrase
      definitions:
        vi: Báo không mua nữa món hàng đã đặt.
        zh: 告知不再购买已经订下的商品。
        en: To withdraw a purchase that you have placed.
      equivalents: {zh: [取消订单], en: [cancel an order]}
      examples:
        - vi: Chọn nhầm cỡ thì bạn hủy đơn rồi đặt lại nhé.
          zh: 选错尺码的话，请取消订单重新下单。
          en: If you picked the wrong size, cancel the order and place a new one.
  relations:
    related: [hủy, đơn]
- headword: hủy vé
  frequency_level: 4
  senses:
    - sense_key: cancel_ticket
      pos: phrase
      definitions:
        vi: Bỏ chỗ đã mua trên tàu xe, máy bay hay ở rạp.
        zh: 放弃已经买好的车票、机票或门票。
        en: To give up a seat that you have already booked.
      equivalents: {zh: [退票], en: [cancel a ticket]}
      examples:
        - vi: Hủy vé trước một ngày có mất phí không?
          zh: 提前一天退票要收手续费吗？
          en: Is there a fee for canceling a ticket a day ahead?
  relations:
    related: [hủy, vé]
- headword: lỡ hẹn
  frequency_level: 4
  senses:
    - sense_key: miss_appointment
      pos: phrase
      definitions:
        vi: Không đến hoặc không làm được như đã hẹn.
        zh: 没能按约定到场或做到。
        en: To fail to turn up or deliver as arranged.
      equivalents: {zh: [失约], en: [miss an appointment]}
      examples:
        - vi: Cuộc họp kéo dài làm tôi lỡ hẹn với nha sĩ.
          zh: 会议拖得太久，害我错过了跟牙医约好的时间。
          en: The meeting ran long and made me miss my dentist appointment.
  relations:
    related: [lỡ, hẹn]
- headword: lỡ tay
  frequency_level: 4
  senses:
    - sense_key: slip_of_the_hand
      pos: phrase
      definitions:
        vi: Vô ý làm sai hay làm hỏng khi đang cầm, đang làm.
        zh: 手上没注意而出了错。
        en: To make a careless slip while handling something.
      equivalents: {zh: [失手, 不小心], en: [by accident]}
      examples:
        - vi: Canh hơi mặn vì em lỡ tay cho muối hai lần.
          zh: 汤有点儿咸，因为我不小心放了两次盐。
          en: The soup is a bit salty because I salted it twice by accident.
  relations:
    related: [lỡ, tay]
- headword: sắp xếp thời gian
  frequency_level: 3
  senses:
    - sense_key: make_time
      pos: phrase
      definitions:
        vi: Chia giờ giấc hợp lý để làm được việc cần làm.
        zh: 合理分配时间，好去做需要做的事。
        en: To organize your hours so that something can be fitted in.
      equivalents: {zh: [安排时间, 抽时间], en: [make time, manage time]}
      examples:
        - vi: Vừa đi làm vừa đi học, chị sắp xếp thời gian kiểu gì vậy?
          zh: 一边上班一边上学，你是怎么安排时间的？
          en: How do you manage your time with both a job and classes?
  relations:
    related: [sắp xếp, thời gian]
- headword: xếp lịch
  frequency_level: 4
  senses:
    - sense_key: schedule
      pos: phrase
      definitions:
        vi: Định ngày giờ cho từng việc hay từng người.
        zh: 给每件事或每个人定好日期和时间。
        en: To set the dates and times for tasks or people.
      equivalents: {zh: [排日程, 排班], en: [schedule]}
      examples:
        - vi: Ai xếp lịch mà tôi phải trực cả ba ngày Tết thế này?
          zh: 是谁排的班，让我春节三天都值班？
          en: Who scheduled me to be on duty for all three days of Tet?
  relations:
    related: [xếp, lịch]
- headword: đăng ký tạm trú
  frequency_level: 4
  senses:
    - sense_key: register_residence
      pos: phrase
      definitions:
        vi: Khai với công an nơi mình đang ở trong một thời gian.
        zh: 向警方申报自己短期居住的地方。
        en: To tell the police where you are living for the time being.
      equivalents: {zh: [办理暂住登记], en: [register temporary residence]}
      examples:
        - vi: Chủ nhà mượn hộ chiếu của tôi để đăng ký tạm trú.
          zh: 房东借了我的护照去办理暂住登记。
          en: The landlord borrowed my passport to register my temporary residence.
  relations:
    related: [đăng ký, tạm]
- headword: tắt thông báo
  frequency_level: 4
  senses:
    - sense_key: mute_notifications
      pos: phrase
      definitions:
        vi: Cài cho máy không báo khi có tin mới.
        zh: 设置设备，使它有新消息时不再提醒。
        en: To set a device not to alert you to new messages.
      equivalents: {zh: [关闭通知], en: [turn off notifications, mute]}
      examples:
        - vi: Nhóm phụ huynh nhắn nhiều quá, tôi phải tắt thông báo.
          zh: 家长群消息太多，我只好关闭通知。
          en: The parents' group chat is so busy that I had to mute it.
  relations:
    related: [tắt, thông báo]
- headword: thông báo trước
  frequency_level: 4
  senses:
    - sense_key: give_notice
      pos: phrase
      definitions:
        vi: Cho biết sớm để người khác kịp chuẩn bị.
        zh: 早些告知，好让别人有时间准备。
        en: To tell people early enough for them to prepare.
      equivalents: {zh: [提前通知], en: [give notice]}
      examples:
        - vi: Người thuê muốn dọn đi phải thông báo trước ba mươi ngày.
          zh: 租客要搬走，必须提前三十天通知。
          en: Tenants must give thirty days' notice before moving out.
  relations:
    related: [thông báo, trước]
- headword: dự định tương lai
  frequency_level: 4
  senses:
    - sense_key: future_plans
      pos: phrase
      definitions:
        vi: Những điều một người tính làm trong các năm tới.
        zh: 一个人今后几年想做的事。
        en: What someone hopes to do in the years ahead.
      equivalents: {zh: [未来的打算], en: [future plans]}
      examples:
        - vi: Mới gặp lần đầu, bố cô ấy đã hỏi tôi về dự định tương lai.
          zh: 才第一次见面，她爸爸就问我未来的打算。
          en: The very first time we met, her father asked about my future plans.
  relations:
    related: [dự định, tương lai]
- headword: dự tiệc
  frequency_level: 4
  senses:
    - sense_key: attend_party
      pos: phrase
      definitions:
        vi: Đến một bữa ăn mừng với tư cách khách mời.
        zh: 作为客人出席宴会。
        en: To go to a celebration as an invited guest.
      equivalents: {zh: [赴宴, 参加宴会], en: [attend a party]}
      examples:
        - vi: Anh định đi dép lê đến dự tiệc thật đấy à?
          zh: 你真打算穿着拖鞋去赴宴吗？
          en: Are you really going to the party in flip-flops?
  relations:
    related: [dự, tiệc]
- headword: dự thi
  frequency_level: 4
  senses:
    - sense_key: enter_contest
      pos: phrase
      definitions:
        vi: Tham gia một kỳ thi hay cuộc thi.
        zh: 参加考试或比赛。
        en: To take part in an exam or a competition.
      equivalents: {zh: [参赛, 应考], en: [enter a contest, take an exam]}
      examples:
        - vi: Bức ảnh này đẹp thế, cậu gửi đi dự thi đi.
          zh: 这张照片这么好，你拿去参赛吧。
          en: This photo is so good that you should enter it in a contest.
  relations:
    related: [dự, thi]
- headword: tính toán kỹ
  frequency_level: 4
  senses:
    - sense_key: plan_carefully
      pos: phrase
      definitions:
        vi: Cân nhắc cẩn thận mọi mặt trước khi quyết định.
        zh: 决定之前把各方面都仔细考虑到。
        en: To consider every side carefully before deciding.
      equivalents: {zh: [仔细盘算], en: [plan carefully, think through]}
      examples:
        - vi: Vay tiền mua ô tô thì phải tính toán kỹ con ạ.
          zh: 孩子，贷款买车可得仔细盘算。
          en: Think it through before you borrow money for a car, son.
  relations:
    related: [tính toán, cẩn thận, kỹ]
- headword: hoàn thành nhiệm vụ
  frequency_level: 4
  senses:
    - sense_key: accomplish_task
      pos: phrase
      definitions:
        vi: Làm xong phần việc được giao.
        zh: 把交给自己的工作做完。
        en: To finish the job that you were given.
      equivalents: {zh: [完成任务], en: [complete a task, accomplish a mission]}
      examples:
        - vi: Đưa được cụ về tận nhà là cháu hoàn thành nhiệm vụ rồi.
          zh: 把您老送到家，我就完成任务了。
          en: Once I've seen you to your door, my mission is accomplished.
  relations:
    related: [hoàn thành, trách nhiệm, nhiệm vụ]
- headword: thực hiện ước mơ
  frequency_level: 4
  senses:
    - sense_key: fulfill_dream
      pos: phrase
      definitions:
        vi: Làm được điều mình mong muốn từ lâu.
        zh: 做成自己长久以来向往的事。
        en: To do what you have long wished to do.
      equivalents: {zh: [实现梦想], en: [fulfill a dream]}
      examples:
        - vi: Sáu mươi tuổi, bà mới thực hiện ước mơ vào đại học.
          zh: 六十岁那年，她才实现了上大学的梦想。
          en: She was sixty when she fulfilled her dream of going to college.
  relations:
    related: [thực hiện, mơ, ước mơ]
- headword: tiến bộ rõ rệt
  frequency_level: 4
  senses:
    - sense_key: improve_markedly
      pos: phrase
      definitions:
        vi: Khá lên nhiều đến mức ai cũng thấy.
        zh: 提高得很多，谁都看得出来。
        en: To get so much better that anyone can see it.
      equivalents: {zh: [进步明显], en: [improve markedly]}
      examples:
        - vi: Có huấn luyện viên mới, hàng thủ tiến bộ rõ rệt.
          zh: 换了新教练以后，后防线进步明显。
          en: The defense has improved markedly under the new coach.
  relations:
    related: [tiến bộ, rõ]
- headword: chấp nhận thất bại
  frequency_level: 4
  senses:
    - sense_key: accept_defeat
      pos: phrase
      definitions:
        vi: Thừa nhận rằng mình đã thua hay làm không thành.
        zh: 承认自己输了或没有做成。
        en: To admit that you have lost or not succeeded.
      equivalents: {zh: [接受失败], en: [accept defeat]}
      examples:
        - vi: Chơi cờ giúp trẻ học cách chấp nhận thất bại.
          zh: 下棋能让孩子学会接受失败。
          en: Playing chess teaches children to accept defeat.
  relations:
    related: [chấp nhận, thất bại]
- headword: học kém
  frequency_level: 4
  senses:
    - sense_key: do_poorly
      pos: phrase
      definitions:
        vi: Có kết quả thấp ở trường.
        zh: 在学校的成绩不好。
        en: To get low grades in school.
      equivalents: {zh: [学习差], en: [do poorly in school]}
      examples:
        - vi: Thằng bé học kém chỉ vì không nhìn rõ bảng.
          zh: 这孩子学习差，只是因为看不清黑板。
          en: The boy was doing poorly in school only because he couldn't see the board.
  relations:
    related: [học, kém]
- headword: kém chất lượng
  frequency_level: 4
  senses:
    - sense_key: substandard
      pos: phrase
      definitions:
        vi: Được làm ra không đạt mức tốt cần có.
        zh: 做得不好，达不到应有的标准。
        en: Made below the standard that it should meet.
      equivalents: {zh: [劣质], en: [low-quality, substandard]}
      examples:
        - vi: Dây sạc kém chất lượng có thể gây cháy.
          zh: 劣质充电线可能引起火灾。
          en: A low-quality charging cable can start a fire.
  relations:
    related: [kém, chất lượng]
- headword: tí nữa
  frequency_level: 3
  senses:
    - sense_key: in_a_bit
      pos: phrase
      definitions:
        vi: Sau lúc này một thời gian ngắn.
        zh: 从现在起过很短的时间。
        en: A short time from now.
      equivalents: {zh: [待会儿], en: [in a bit, later]}
      examples:
        - vi: Giữ cuống vé nhé, tí nữa có bốc thăm đấy.
          zh: 票根留好，待会儿有抽奖。
          en: Hang on to your ticket stub. There's a raffle in a bit.
    - sense_key: almost
      pos: phrase
      definitions:
        vi: Thường đi với "thì", nói về việc suýt xảy ra.
        zh: 常与“thì”连用，表示某事眼看要发生却没有发生。
        en: Often followed by "thì" for something that came close to happening.
      equivalents: {zh: [差点儿], en: [almost, nearly]}
      examples:
        - vi: Ai để cái xô giữa lối thế, tí nữa thì tôi ngã.
          zh: 谁把桶放在过道中间的？我差点儿摔倒。
          en: Who left a bucket in the middle of the hall? I almost fell.
  relations:
    synonym: [lát nữa]
    related: [tí, nữa]
- headword: chút nào
  frequency_level: 3
  senses:
    - sense_key: in_the_least
      pos: phrase
      definitions:
        vi: Đặt cuối câu phủ định hay câu hỏi, chỉ cả mức nhỏ nhất.
        zh: 用在否定句或问句末尾，指哪怕最小的程度。
        en: Ends a negative sentence or a question to mean even the smallest degree.
      equivalents: {zh: [一点儿, 丝毫], en: [at all, in the least]}
      examples:
        - vi: Hai anh em sinh đôi mà chẳng giống nhau chút nào.
          zh: 兄弟俩是双胞胎，却一点儿也不像。
          en: The brothers are twins, but they don't look alike at all.
  relations:
    related: [chút, nào]
- headword: chút xíu
  frequency_level: 3
  senses:
    - sense_key: tiny_amount
      pos: phrase
      definitions:
        vi: Một lượng hết sức nhỏ.
        zh: 非常少的量。
        en: An extremely small amount.
      equivalents: {zh: [一点点], en: [a tiny bit]}
      examples:
        - vi: Tôi chỉ biết chút xíu tiếng Quảng Đông thôi.
          zh: 我只会一点点广东话。
          en: I only know a tiny bit of Cantonese.
  relations:
    related: [chút, xíu]
- headword: chờ xíu
  frequency_level: 4
  senses:
    - sense_key: wait_a_second
      pos: phrase
      definitions:
        vi: (Miền Nam) Lời thân mật bảo ai đợi một lúc rất ngắn.
        zh: （南方）随口请别人稍微等一等的说法。
        en: (Southern) A casual way of asking someone to wait very briefly.
      equivalents: {zh: [等一下], en: [just a second, hang on]}
      examples:
        - vi: Anh chờ xíu, em chạy đi đổi tiền lẻ.
          zh: 您等一下，我去换点儿零钱。
          en: Just a second, I'll run and get some change.
  relations:
    related: [chờ, xíu]
- headword: đợt rét
  frequency_level: 4
  senses:
    - sense_key: cold_spell
      pos: phrase
      definitions:
        vi: Chuỗi ngày trời rất lạnh.
        zh: 一连几天很冷的天气。
        en: A run of very cold days.
      equivalents: {zh: [寒潮], en: [cold spell, cold snap]}
      examples:
        - vi: Đợt rét vừa rồi làm đào nở muộn.
          zh: 前些天的寒潮让桃花开晚了。
          en: The recent cold spell made the peach trees bloom late.
  relations:
    related: [đợt, lạnh]
- headword: đợt khuyến mãi
  frequency_level: 4
  senses:
    - sense_key: sale_period
      pos: phrase
      definitions:
        vi: Khoảng thời gian cửa hàng giảm giá hay tặng quà cho khách.
        zh: 商家降价或送赠品的一段时间。
        en: A period when a seller cuts prices or gives gifts.
      equivalents: {zh: [促销活动], en: [sale, promotion]}
      examples:
        - vi: Cái nồi này tôi mua trong đợt khuyến mãi, chỉ có nửa giá.
          zh: 这口锅是我趁促销活动买的，才半价。
          en: I got this pot for half price during a sale.
  relations:
    related: [đợt, khuyến mãi]
- headword: suất cơm
  frequency_level: 4
  senses:
    - sense_key: set_meal
      pos: phrase
      definitions:
        vi: Phần cơm kèm thức ăn cho một người.
        zh: 供一个人吃的米饭和菜。
        en: Rice with side dishes for one person.
      equivalents: {zh: [份饭, 套餐], en: [set meal, meal]}
      examples:
        - vi: Mỗi trưa nhà chùa phát hai trăm suất cơm cho bệnh nhân nghèo.
          zh: 寺里每天中午给贫困病人发两百份饭。
          en: Every noon the temple hands out two hundred meals to poor patients.
  relations:
    related: [suất, cơm]
- headword: suất chiếu
  frequency_level: 4
  senses:
    - sense_key: screening
      pos: phrase
      definitions:
        vi: Một lần rạp chiếu phim vào giờ đã định.
        zh: 电影院在固定时间的一次放映。
        en: One run of a movie at a set time in a theater.
      equivalents: {zh: [场次], en: [screening, showtime]}
      examples:
        - vi: Suất chiếu cuối cùng chỉ có hai chúng tôi trong rạp.
          zh: 最后一场电影，影厅里只有我们两个人。
          en: We had the theater to ourselves at the last screening.
  relations:
    related: [suất, rạp]
- headword: nghỉ phép
  frequency_level: 3
  senses:
    - sense_key: take_leave
      pos: phrase
      definitions:
        vi: Không đi làm một số ngày với sự đồng ý của nơi làm việc.
        zh: 经单位同意，几天不上班。
        en: To be away from work for some days with approval.
      equivalents: {zh: [休假], en: [take leave, be on leave]}
      examples:
        - vi: Chị Hoa đang nghỉ phép, anh cần gì cứ nói với tôi.
          zh: 花姐正在休假，您有什么事可以跟我说。
          en: Hoa is on leave, so just let me know what you need.
  relations:
    related: [nghỉ, phép]
- headword: giấy phép
  frequency_level: 3
  senses:
    - sense_key: license
      pos: phrase
      definitions:
        vi: Giấy do cơ quan nhà nước cấp, cho quyền làm một việc.
        zh: 政府部门发的、准许做某事的证件。
        en: An official paper giving the right to do something.
      equivalents: {zh: [许可证, 执照], en: [license, permit]}
      examples:
        - vi: Giáo viên nước ngoài cần có giấy phép lao động.
          zh: 外籍教师需要有工作许可证。
          en: Foreign teachers need a work permit.
  relations:
    related: [giấy, phép]
- headword: được phép
  frequency_level: 3
  senses:
    - sense_key: be_allowed
      pos: phrase
      definitions:
        vi: Có quyền làm việc gì vì quy định hay người có quyền đồng ý.
        zh: 按规定或经同意可以做某事。
        en: To be free to do something under the rules or by consent.
      equivalents: {zh: [获准, 可以], en: [be allowed, may]}
      examples:
        - vi: Chúng em có được phép mang từ điển vào phòng thi không ạ?
          zh: 我们可以带词典进考场吗？
          en: Are we allowed to bring a dictionary into the exam?
  relations:
    related: [được, phép]
- headword: kỷ niệm đẹp
  frequency_level: 4
  senses:
    - sense_key: fond_memory
      pos: phrase
      definitions:
        vi: Chuyện đã qua mà nhớ lại thấy vui và ấm lòng.
        zh: 想起来就觉得愉快温暖的往事。
        en: Something from the past that is a pleasure to recall.
      equivalents: {zh: [美好的回忆], en: [fond memory]}
      examples:
        - vi: Lần hỏng xe giữa đèo ấy giờ lại thành kỷ niệm đẹp.
          zh: 那次车坏在山路上，如今倒成了美好的回忆。
          en: That breakdown on the mountain pass has become a fond memory.
  relations:
    related: [kỷ niệm, đẹp]
- headword: lễ kỷ niệm
  frequency_level: 4
  senses:
    - sense_key: anniversary_ceremony
      pos: phrase
      definitions:
        vi: Buổi lễ tổ chức để nhớ một ngày quan trọng.
        zh: 为记住重要日子而举行的仪式。
        en: A formal event held to mark an important date.
      equivalents: {zh: [纪念典礼, 周年庆], en: [anniversary celebration]}
      examples:
        - vi: Học sinh cũ về rất đông trong lễ kỷ niệm một trăm năm của trường.
          zh: 学校一百周年庆典上，很多校友都回来了。
          en: Crowds of alumni came back for the school's hundredth anniversary celebration.
  relations:
    related: [kỷ niệm, ngày lễ]
