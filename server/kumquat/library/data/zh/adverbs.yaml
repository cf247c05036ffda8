- headword: 没
  traditional: 沒
  reading: méi
  sino_vietnamese: một
  frequency_level: 1
  senses:
    - sense_key: did_not
      pos: adverb
      definitions:
        zh: 放在动词前，表示事情不曾发生或还未发生。
        vi: Đứng trước động từ, cho biết việc đã không hoặc chưa xảy ra.
        en: Comes before a verb to say that something did not or has not happened.
      equivalents: {vi: [không, chưa], en: [not]}
      examples:
        - zh: 对不起，我没听清。
          reading: Duìbuqǐ, wǒ méi tīngqīng.
          vi: Xin lỗi, tôi không nghe rõ.
          en: Sorry, I didn't catch that.
        - zh: 电影还没开始呢。
          reading: Diànyǐng hái méi kāishǐ ne.
          vi: Phim vẫn chưa bắt đầu đâu.
          en: The movie hasn't started yet.
    - sense_key: not_have
      pos: verb
      definitions:
        zh: 不拥有或不存在，是“没有”的简短说法。
        vi: Cách nói gọn của 没有, chỉ sự không sở hữu hay không tồn tại.
        en: A short form of 没有 that says something is lacking.
      equivalents: {vi: [không có, hết], en: [not have, lack]}
      examples:
        - zh: 打印机又没纸了。
          reading: Dǎyìnjī yòu méi zhǐ le.
          vi: Máy in lại hết giấy rồi.
          en: The printer is out of paper again.
    - sense_key: not_as
      pos: verb
      definitions:
        zh: 用于比较，表示程度不如另一方。
        vi: Dùng khi so sánh, cho biết chưa đạt tới mức của bên kia.
        en: Shows in a comparison that one side falls short of the other.
      equivalents: {vi: [không bằng], en: [not as, less than]}
      examples:
        - zh: 今天没昨天那么热。
          reading: Jīntiān méi zuótiān nàme rè.
          vi: Hôm nay không nóng bằng hôm qua.
          en: Today isn't as hot as yesterday.
  relations:
    collocation: [没想到, 没什么]
    synonym: [没有]
    related: [不]
- headword: 别
  traditional: 別
  reading: bié
  sino_vietnamese: biệt
  frequency_level: 2
  senses:
    - sense_key: do_not
      pos: adverb
      definitions:
        zh: 放在动词前，劝人或命令人不做某事。
        vi: Đứng trước động từ để khuyên hoặc cấm ai làm gì.
        en: Comes before a verb to tell someone not to do it.
      equivalents: {vi: [đừng], en: [don't]}
      examples:
        - zh: 别碰，锅很烫！
          reading: Bié pèng, guō hěn tàng!
          vi: Đừng chạm vào, nồi nóng lắm!
          en: Don't touch it; the pot is hot!
  relations:
    synonym: [不要]
    related: [别人, 别的]
- headword: 也
  traditional: 也
  reading: yě
  sino_vietnamese: dã
  frequency_level: 1
  senses:
    - sense_key: also
      pos: adverb
      definitions:
        zh: 表示跟前面说的情况相同。
        vi: Cho biết tình hình giống với điều vừa nói.
        en: Shows that the same is true of another person or thing.
      equivalents: {vi: [cũng], en: [also, too, either]}
      examples:
        - zh: 真巧，我也姓陈。
          reading: Zhēn qiǎo, wǒ yě xìng Chén.
          vi: Trùng hợp quá, tôi cũng họ Trần.
          en: What a coincidence; my surname is Chen too.
        - zh: 你不去，那我也不去了。
          reading: Nǐ bù qù, nà wǒ yě bù qù le.
          vi: Cậu không đi thì tớ cũng không đi nữa.
          en: If you're not going, I won't go either.
    - sense_key: even
      pos: adverb
      definitions:
        zh: 常用在否定句里，强调没有例外。
        vi: Thường dùng trong câu phủ định để nhấn mạnh không có ngoại lệ.
        en: Stresses, often in a negative sentence, that there is no exception.
      equivalents: {vi: [cũng], en: [even]}
      examples:
        - zh: 他一句话也没说就走了。
          reading: Tā yī jù huà yě méi shuō jiù zǒu le.
          vi: Anh ấy bỏ đi, một câu cũng không nói.
          en: He left without saying even one word.
  relations:
    collocation: [我也是]
    related: [都, 还]
- headword: 都
  traditional: 都
  reading: dōu
  sino_vietnamese: đô
  frequency_level: 1
  senses:
    - sense_key: all
      pos: adverb
      definitions:
        zh: 表示前面说的人或东西全包括在内。
        vi: Cho biết mọi người hay vật vừa nêu được tính cả vào.
        en: Shows that everything just mentioned is included.
      equivalents: {vi: [đều], en: [all, both]}
      examples:
        - zh: 这两个颜色我都喜欢。
          reading: Zhè liǎng ge yánsè wǒ dōu xǐhuan.
          vi: Cả hai màu này tôi đều thích.
          en: I like both of these colors.
        - zh: 窗户都关好了吗？
          reading: Chuānghu dōu guānhǎo le ma?
          vi: Cửa sổ đóng hết cả chưa?
          en: Are all the windows shut?
    - sense_key: already
      pos: adverb
      definitions:
        zh: 跟“了”一起用，强调时间晚或数量大。
        vi: Đi với 了 để nhấn mạnh là đã muộn hoặc đã nhiều.
        en: Used with 了 to stress how late or how much it is.
      equivalents: {vi: [đã], en: [already]}
      examples:
        - zh: 都十一点了，快起床！
          reading: Dōu shíyī diǎn le, kuài qǐchuáng!
          vi: Đã mười một giờ rồi, dậy mau!
          en: It's already eleven; get up!
    - sense_key: even
      pos: adverb
      definitions:
        zh: 常跟“连”一起用，举出极端的例子来强调。
        vi: Thường đi với 连, nêu trường hợp khó ngờ nhất để nhấn mạnh.
        en: Stresses an extreme case, often together with 连.
      equivalents: {vi: [cũng, ngay cả], en: [even]}
      examples:
        - zh: 这个字连老师都不认识。
          reading: Zhège zì lián lǎoshī dōu bù rènshi.
          vi: Chữ này ngay cả thầy giáo cũng không biết.
          en: Even the teacher doesn't know this character.
    - sense_key: capital
      pos: noun
      reading: dū
      definitions:
        zh: 一个国家的政府所在的城市，也指因某样东西出名的大城市。
        vi: Thành phố nơi đặt chính quyền một nước, hoặc thành phố lớn nổi tiếng về một thứ.
        en: A country's seat of government, or a big city known for something.
      equivalents: {vi: [kinh đô, thủ đô], en: [capital, metropolis]}
      examples:
        - zh: 巴黎被称为时尚之都。
          reading: Bālí bèi chēngwéi shíshàng zhī dū.
          vi: Paris được gọi là kinh đô thời trang.
          en: Paris is known as the capital of fashion.
  relations:
    collocation: [都可以]
    related: [全, 也, 所有]
- headword: 还
  traditional: 還
  reading: hái
  sino_vietnamese: hoàn
  frequency_level: 1
  senses:
    - sense_key: still
      pos: adverb
      definitions:
        zh: 表示动作或状态继续，没有改变。
        vi: Cho biết hành động hay trạng thái tiếp tục như cũ.
        en: Shows that an action or state continues unchanged.
      equivalents: {vi: [vẫn, còn], en: [still, yet]}
      examples:
        - zh: 你还住在老地方吗？
          reading: Nǐ hái zhù zài lǎo dìfang ma?
          vi: Bạn vẫn ở chỗ cũ à?
          en: Do you still live in the same place?
        - zh: 汤还热着，快喝吧。
          reading: Tāng hái rèzhe, kuài hē ba.
          vi: Canh còn nóng, ăn ngay đi.
          en: The soup is still hot; have it now.
    - sense_key: in_addition
      pos: adverb
      definitions:
        zh: 表示在已有的以外再增加。
        vi: Cho biết có thêm ngoài những gì đã có.
        en: Shows that something is added to what there is.
      equivalents: {vi: [còn, nữa], en: [also, else]}
      examples:
        - zh: 您还需要什么？
          reading: Nín hái xūyào shénme?
          vi: Chị còn cần gì nữa không ạ?
          en: What else do you need?
    - sense_key: fairly
      pos: adverb
      definitions:
        zh: 表示程度不高，但可以接受。
        vi: Cho biết mức độ không cao nhưng chấp nhận được.
        en: Shows a modest but acceptable degree.
      equivalents: {vi: [cũng, khá], en: [fairly]}
      examples:
        - zh: 这个价钱还算合理。
          reading: Zhège jiàqian hái suàn hélǐ.
          vi: Giá này cũng khá hợp lý.
          en: This price is fairly reasonable.
    - sense_key: even_more
      pos: adverb
      definitions:
        zh: 用在比较句里，表示程度更高。
        vi: Dùng trong câu so sánh để chỉ mức độ cao hơn nữa.
        en: Shows a yet higher degree in a comparison.
      equivalents: {vi: [còn], en: [even]}
      examples:
        - zh: 运费比东西还贵。
          reading: Yùnfèi bǐ dōngxi hái guì.
          vi: Phí vận chuyển còn đắt hơn món hàng.
          en: The shipping costs even more than the item.
    - sense_key: give_back
      pos: verb
      reading: huán
      definitions:
        zh: 把借来的钱或东西交回去。
        vi: Đưa lại tiền hay đồ đã mượn.
        en: To hand back money or a thing that was borrowed.
      equivalents: {vi: [trả, trả lại], en: [return, pay back]}
      examples:
        - zh: 我去图书馆还两本书。
          reading: Wǒ qù túshūguǎn huán liǎng běn shū.
          vi: Tôi đến thư viện trả hai cuốn sách.
          en: I'm going to the library to return two books.
  relations:
    collocation: [还可以, 还没有, 还给]
    related: [还是, 也, 借]
- headword: 再
  traditional: 再
  reading: zài
  sino_vietnamese: tái
  frequency_level: 1
  senses:
    - sense_key: again
      pos: adverb
      definitions:
        zh: 表示动作将要重复或继续。
        vi: Cho biết hành động sẽ được lặp lại hoặc tiếp tục.
        en: Shows that an action is going to be repeated or continued.
      equivalents: {vi: [lại, nữa], en: [again, more]}
      examples:
        - zh: 密码不对，你再试试。
          reading: Mìmǎ bù duì, nǐ zài shìshi.
          vi: Sai mật khẩu rồi, bạn thử lại xem.
          en: The password is wrong; try again.
        - zh: 老板，再来一碗面！
          reading: Lǎobǎn, zài lái yī wǎn miàn!
          vi: Chủ quán ơi, cho một bát mì nữa!
          en: One more bowl of noodles, please!
    - sense_key: then
      pos: adverb
      definitions:
        zh: 表示等一件事结束以后才做另一件事。
        vi: Cho biết đợi việc này xong mới làm việc kia.
        en: Shows that one action waits until another is over.
      equivalents: {vi: [rồi mới, rồi], en: [then]}
      examples:
        - zh: 先洗手，再吃饭。
          reading: Xiān xǐ shǒu, zài chīfàn.
          vi: Rửa tay trước rồi mới ăn cơm.
          en: Wash your hands first, then eat.
    - sense_key: further
      pos: adverb
      definitions:
        zh: 放在形容词前，表示程度增加。
        vi: Đứng trước tính từ để chỉ mức độ tăng thêm.
        en: Comes before an adjective to raise its degree.
      equivalents: {vi: [hơn nữa, thêm], en: [more]}
      examples:
        - zh: 声音能再大一点儿吗？
          reading: Shēngyīn néng zài dà yīdiǎnr ma?
          vi: Cho tiếng to thêm chút nữa được không?
          en: Could you turn it up a little more?
    - sense_key: no_matter_how
      pos: adverb
      definitions:
        zh: 放在形容词前，和“也”一起表示程度多高结果都不变。
        vi: Đứng trước tính từ, đi với 也 để nói mức độ cao đến đâu kết quả cũng không đổi.
        en: Comes before an adjective, with 也, to say that no degree changes the result.
      equivalents: {vi: [đến mấy, đến đâu], en: [no matter how, however]}
      examples:
        - zh: 题再难，也不能抄别人的。
          reading: Tí zài nán, yě bù néng chāo biérén de.
          vi: Bài khó đến mấy cũng không được chép của người khác.
          en: However hard the problems are, you mustn't copy from anyone.
  relations:
    collocation: [再说]
    related: [又, 再见]
- headword: 又
  traditional: 又
  reading: yòu
  sino_vietnamese: hựu
  frequency_level: 2
  senses:
    - sense_key: again
      pos: adverb
      definitions:
        zh: 表示同样的事已经重复发生。
        vi: Cho biết một việc đã lặp lại.
        en: Shows that something has happened once more.
      equivalents: {vi: [lại], en: [again]}
      examples:
        - zh: 你怎么又换手机了？
          reading: Nǐ zěnme yòu huàn shǒujī le?
          vi: Sao cậu lại đổi điện thoại nữa rồi?
          en: You've changed phones again?
    - sense_key: both
      pos: adverb
      definitions:
        zh: 连用两次，表示两种情况同时存在。
        vi: Dùng thành cặp để nói hai đặc điểm cùng tồn tại.
        en: Used twice to show two qualities at the same time.
      equivalents: {vi: [vừa], en: [both]}
      examples:
        - zh: 这里的芒果又大又甜。
          reading: Zhèlǐ de mángguǒ yòu dà yòu tián.
          vi: Xoài ở đây vừa to vừa ngọt.
          en: The mangoes here are both big and sweet.
    - sense_key: in_addition
      pos: adverb
      definitions:
        zh: 表示在已经做的事以外再加一件。
        vi: Cho biết làm thêm một việc ngoài việc đã làm.
        en: Adds a further action to one already done.
      equivalents: {vi: [lại còn, thêm], en: [also, in addition]}
      examples:
        - zh: 他点了面条，又要了一盘饺子。
          reading: Tā diǎnle miàntiáo, yòu yàole yī pán jiǎozi.
          vi: Anh ấy gọi mì rồi lại gọi thêm một đĩa sủi cảo.
          en: He ordered noodles and also asked for a plate of dumplings.
  relations:
    related: [再, 也]
- headword: 就
  traditional: 就
  reading: jiù
  sino_vietnamese: tựu
  frequency_level: 1
  senses:
    - sense_key: then
      pos: adverb
      definitions:
        zh: 接在条件或原因后面，引出结果。
        vi: Nối tiếp điều kiện hay nguyên nhân để nêu kết quả.
        en: Introduces what follows from a condition or reason.
      equivalents: {vi: [thì], en: [then]}
      examples:
        - zh: 累了就歇一会儿。
          reading: Lèile jiù xiē yīhuìr.
          vi: Mệt thì nghỉ một lát.
          en: If you're tired, take a break.
        - zh: 没有咖啡，那就喝茶吧。
          reading: Méiyǒu kāfēi, nà jiù hē chá ba.
          vi: Không có cà phê thì uống trà vậy.
          en: No coffee? Then let's have tea.
    - sense_key: right_away
      pos: adverb
      definitions:
        zh: 表示事情很快或紧接着发生。
        vi: Cho biết sự việc xảy ra rất nhanh hoặc tiếp liền sau đó.
        en: Shows that something happens very soon or straight after.
      equivalents: {vi: [ngay, liền], en: [right away]}
      examples:
        - zh: 我换双鞋就来。
          reading: Wǒ huàn shuāng xié jiù lái.
          vi: Tôi thay đôi giày rồi ra ngay.
          en: I'll come as soon as I've changed my shoes.
    - sense_key: as_early_as
      pos: adverb
      definitions:
        zh: 表示事情比想的早或快。
        vi: Cho biết sự việc sớm hoặc nhanh hơn dự tính.
        en: Shows that something is earlier or quicker than expected.
      equivalents: {vi: [đã], en: [already, as early as]}
      examples:
        - zh: 她四岁就会游泳了。
          reading: Tā sì suì jiù huì yóuyǒng le.
          vi: Mới bốn tuổi cô bé đã biết bơi.
          en: She could already swim at four.
    - sense_key: exactly
      pos: adverb
      definitions:
        zh: 强调正是这个人、东西或地方。
        vi: Nhấn mạnh đúng là người, vật hay nơi này.
        en: Stresses that this is the very person, thing or place.
      equivalents: {vi: [chính, ngay], en: [exactly, right]}
      examples:
        - zh: 遥控器就在你手边。
          reading: Yáokòngqì jiù zài nǐ shǒubiān.
          vi: Cái điều khiển ở ngay cạnh tay anh đấy.
          en: The remote is right next to your hand.
    - sense_key: only
      pos: adverb
      definitions:
        zh: 表示数量少或范围小。
        vi: Cho biết số lượng ít hoặc phạm vi hẹp.
        en: Limits something to a small amount or range.
      equivalents: {vi: [chỉ], en: [only, just]}
      examples:
        - zh: 我身上就十块钱。
          reading: Wǒ shēn shang jiù shí kuài qián.
          vi: Trong người tôi chỉ có mười tệ.
          en: I only have ten yuan on me.
  relations:
    collocation: [就这样]
    related: [才, 如果, 马上]
- headword: 才
  traditional: 才
  reading: cái
  sino_vietnamese: tài
  frequency_level: 2
  senses:
    - sense_key: not_until
      pos: adverb
      definitions:
        zh: 表示事情比想的晚或慢。
        vi: Cho biết sự việc muộn hoặc chậm hơn dự tính.
        en: Shows that something is later or slower than expected.
      equivalents: {vi: [mới], en: [not until]}
      examples:
        - zh: 他凌晨两点才到酒店。
          reading: Tā língchén liǎng diǎn cái dào jiǔdiàn.
          vi: Hai giờ sáng anh ấy mới tới khách sạn.
          en: He didn't reach the hotel until two in the morning.
    - sense_key: only_then
      pos: adverb
      definitions:
        zh: 表示没有前面的条件就不会有后面的结果。
        vi: Cho biết phải có điều kiện trước thì kết quả sau mới xảy ra.
        en: Shows that a result depends on the condition before it.
      equivalents: {vi: [mới], en: [only then]}
      examples:
        - zh: 这道菜趁热吃才好吃。
          reading: Zhè dào cài chèn rè chī cái hǎochī.
          vi: Món này phải ăn nóng mới ngon.
          en: This dish is good only when eaten hot.
    - sense_key: merely
      pos: adverb
      definitions:
        zh: 表示数量少或时间早。
        vi: Cho biết số lượng còn ít hoặc thời gian còn sớm.
        en: Shows that an amount is small or a time is early.
      equivalents: {vi: [mới, chỉ], en: [only]}
      examples:
        - zh: 才八点，再坐一会儿吧。
          reading: Cái bā diǎn, zài zuò yīhuìr ba.
          vi: Mới tám giờ, ngồi chơi thêm lát nữa đi.
          en: It's only eight; stay a little longer.
    - sense_key: just_now
      pos: adverb
      definitions:
        zh: 表示事情不久以前发生。
        vi: Cho biết sự việc xảy ra cách đây chưa lâu.
        en: Shows that something happened only a moment ago.
      equivalents: {vi: [vừa mới], en: [just, only just]}
      examples:
        - zh: 地才拖过，别穿着鞋进来。
          reading: Dì cái tuōguo, bié chuānzhe xié jìnlai.
          vi: Sàn vừa mới lau, đừng đi giày vào.
          en: The floor was just mopped, so don't come in with your shoes on.
  relations:
    related: [就, 只有, 刚]
- headword: 只
  traditional: 只
  reading: zhǐ
  sino_vietnamese: chỉ
  frequency_level: 2
  senses:
    - sense_key: only
      pos: adverb
      definitions:
        zh: 表示限于这个范围，没有更多。
        vi: Giới hạn trong phạm vi này, không có gì thêm.
        en: Limits something to this and no more.
      equivalents: {vi: [chỉ], en: [only, just]}
      examples:
        - zh: 这家小店只收现金。
          reading: Zhè jiā xiǎo diàn zhǐ shōu xiànjīn.
          vi: Quán nhỏ này chỉ nhận tiền mặt.
          en: This little shop only takes cash.
    - sense_key: animal_classifier
      pos: classifier
      reading: zhī
      traditional: 隻
      sino_vietnamese: chích
      definitions:
        zh: 用于鸟、猫、狗等很多动物。
        vi: Dùng để đếm nhiều loài vật như chim, mèo, chó.
        en: Counts birds, cats, dogs and many other animals.
      equivalents: {vi: [con], en: []}
      examples:
        - zh: 河里有三只鸭子。
          reading: Hé li yǒu sān zhī yāzi.
          vi: Dưới sông có ba con vịt.
          en: There are three ducks on the river.
    - sense_key: one_of_pair
      pos: classifier
      reading: zhī
      traditional: 隻
      sino_vietnamese: chích
      definitions:
        zh: 用于成对的东西中的一个。
        vi: Dùng cho một trong hai vật vốn đi thành đôi.
        en: Counts one of a pair, such as a hand or a shoe.
      equivalents: {vi: [chiếc], en: []}
      examples:
        - zh: 我的手套丢了一只。
          reading: Wǒ de shǒutào diūle yī zhī.
          vi: Tôi làm mất một chiếc găng tay.
          en: I've lost one of my gloves.
  relations:
    related: [只有, 只要, 才]
- headword: 太
  traditional: 太
  reading: tài
  sino_vietnamese: thái
  frequency_level: 1
  senses:
    - sense_key: too
      pos: adverb
      definitions:
        zh: 表示程度超过了合适的范围。
        vi: Cho biết mức độ vượt mức phù hợp.
        en: Shows a degree beyond what is wanted.
      equivalents: {vi: [quá], en: [too]}
      examples:
        - zh: 这条裤子太紧了。
          reading: Zhè tiáo kùzi tài jǐn le.
          vi: Cái quần này chật quá.
          en: These pants are too tight.
        - zh: 你说得太快，我跟不上。
          reading: Nǐ shuō de tài kuài, wǒ gēn bu shàng.
          vi: Bạn nói nhanh quá, tôi không theo kịp.
          en: You're talking too fast for me to follow.
    - sense_key: so
      pos: adverb
      definitions:
        zh: 用来赞叹，表示程度很高。
        vi: Dùng khi khen ngợi, chỉ mức độ rất cao.
        en: Expresses a very high degree in praise.
      equivalents: {vi: [quá, thật], en: [so]}
      examples:
        - zh: 你女儿太可爱了！
          reading: Nǐ nǚ'ér tài kě'ài le!
          vi: Con gái chị đáng yêu quá!
          en: Your daughter is so cute!
  relations:
    collocation: [太好了, 不太]
    related: [很, 非常]
- headword: 真
  traditional: 真
  reading: zhēn
  sino_vietnamese: chân
  frequency_level: 1
  senses:
    - sense_key: really
      pos: adverb
      definitions:
        zh: 带着感情强调确实是这样。
        vi: Nhấn mạnh một cách có cảm xúc rằng đúng là như vậy.
        en: Stresses with feeling that something is so.
      equivalents: {vi: [thật], en: [really, truly]}
      examples:
        - zh: 你的记性真好！
          reading: Nǐ de jìxing zhēn hǎo!
          vi: Trí nhớ của bạn tốt thật!
          en: You really have a good memory!
        - zh: 好几年没回去了，真想看看老家。
          reading: Hǎo jǐ nián méi huíqu le, zhēn xiǎng kànkan lǎojiā.
          vi: Mấy năm rồi chưa về, tôi thật sự muốn thăm lại quê nhà.
          en: I haven't been back in years, and I'd really love to see my hometown.
    - sense_key: genuine
      pos: adjective
      definitions:
        zh: 符合事实的，不是假的。
        vi: Đúng với thực tế, không phải giả.
        en: Matching the facts, not fake.
      equivalents: {vi: [thật], en: [real, true]}
      examples:
        - zh: 这是真花还是塑料花？
          reading: Zhè shì zhēn huā háishi sùliào huā?
          vi: Đây là hoa thật hay hoa nhựa?
          en: Are these flowers real or plastic?
  relations:
    antonym: [假]
    related: [真的, 很]
- headword: 非常
  traditional: 非常
  reading: fēi cháng
  sino_vietnamese: phi thường
  frequency_level: 1
  senses:
    - sense_key: extremely
      pos: adverb
      definitions:
        zh: 表示程度很高，语气比“很”强。
        vi: Chỉ mức độ cao, mạnh hơn 很.
        en: Shows a high degree, stronger than 很.
      equivalents: {vi: [rất, vô cùng], en: [very, extremely]}
      examples:
        - zh: 手术非常顺利。
          reading: Shǒushù fēicháng shùnlì.
          vi: Ca mổ diễn ra rất suôn sẻ.
          en: The operation went very smoothly.
        - zh: 让您久等了，非常抱歉。
          reading: Ràng nín jiǔ děng le, fēicháng bàoqiàn.
          vi: Vô cùng xin lỗi vì đã để ông đợi lâu.
          en: I'm very sorry to have kept you waiting.
  relations:
    synonym: [很, 特别]
- headword: 最
  traditional: 最
  reading: zuì
  sino_vietnamese: tối
  frequency_level: 1
  senses:
    - sense_key: most
      pos: adverb
      definitions:
        zh: 表示程度超过其他所有的。
        vi: Chỉ mức độ vượt tất cả những cái khác.
        en: Shows a degree above all the others.
      equivalents: {vi: [nhất], en: [most]}
      examples:
        - zh: 哪条路最快？
          reading: Nǎ tiáo lù zuì kuài?
          vi: Đi đường nào nhanh nhất?
          en: Which route is the fastest?
        - zh: 在国外，我最想念妈妈做的菜。
          reading: Zài guówài, wǒ zuì xiǎngniàn māma zuò de cài.
          vi: Ở nước ngoài, tôi nhớ nhất là món mẹ nấu.
          en: Living abroad, I miss my mom's cooking most.
  relations:
    collocation: [最多, 最少]
    related: [更, 最好]
- headword: 更
  traditional: 更
  reading: gèng
  sino_vietnamese: cánh
  frequency_level: 2
  senses:
    - sense_key: more
      pos: adverb
      definitions:
        zh: 表示比原来的或别的程度高。
        vi: Chỉ mức độ cao hơn trước hoặc hơn cái khác.
        en: Shows a higher degree than before or than another.
      equivalents: {vi: [hơn, càng], en: [more, even more]}
      examples:
        - zh: 你留短发更好看。
          reading: Nǐ liú duǎnfà gèng hǎokàn.
          vi: Bạn để tóc ngắn đẹp hơn.
          en: You look even better with short hair.
  relations:
    related: [最, 比, 比较]
- headword: 比较
  traditional: 比較
  reading: bǐ jiào
  sino_vietnamese: tỷ giảo
  frequency_level: 2
  senses:
    - sense_key: relatively
      pos: adverb
      definitions:
        zh: 表示有一定的程度，但不是很高。
        vi: Chỉ một mức độ đáng kể nhưng không quá cao.
        en: Shows a noticeable but not extreme degree.
      equivalents: {vi: [khá, tương đối], en: [fairly, relatively]}
      examples:
        - zh: 工作日来，人比较少。
          reading: Gōngzuòrì lái, rén bǐjiào shǎo.
          vi: Đến vào ngày thường thì khá vắng.
          en: It's fairly quiet if you come on a weekday.
    - sense_key: compare
      pos: verb
      definitions:
        zh: 看几样东西有什么相同和不同。
        vi: Xem vài thứ giống và khác nhau ở đâu.
        en: To look at how things are alike and different.
      equivalents: {vi: [so sánh], en: [compare]}
      examples:
        - zh: 买之前多比较几家店。
          reading: Mǎi zhīqián duō bǐjiào jǐ jiā diàn.
          vi: Trước khi mua hãy so sánh thêm vài cửa hàng.
          en: Compare a few stores before you buy.
  relations:
    synonym: [挺]
    related: [比]
- headword: 特别
  traditional: 特別
  reading: tè bié
  sino_vietnamese: đặc biệt
  frequency_level: 2
  senses:
    - sense_key: especially
      pos: adverb
      definitions:
        zh: 表示程度比平常高得多。
        vi: Chỉ mức độ cao hơn hẳn bình thường.
        en: Shows a degree far above the usual.
      equivalents: {vi: [cực kỳ, đặc biệt], en: [especially, really]}
      examples:
        - zh: 昨晚的蚊子特别多。
          reading: Zuówǎn de wénzi tèbié duō.
          vi: Đêm qua muỗi cực kỳ nhiều.
          en: The mosquitoes were especially bad last night.
    - sense_key: special
      pos: adjective
      definitions:
        zh: 跟一般的不一样。
        vi: Khác với những cái thông thường.
        en: Different from what is ordinary.
      equivalents: {vi: [đặc biệt], en: [special, unusual]}
      examples:
        - zh: 你的名字很特别，是谁起的？
          reading: Nǐ de míngzi hěn tèbié, shì shéi qǐ de?
          vi: Tên bạn đặc biệt thật, ai đặt thế?
          en: Your name is unusual. Who chose it?
  relations:
    collocation: [特别是]
    synonym: [非常]
    antonym: [普通, 一般]
- headword: 挺
  traditional: 挺
  reading: tǐng
  sino_vietnamese: đĩnh
  frequency_level: 2
  senses:
    - sense_key: quite
      pos: adverb
      definitions:
        zh: 口语里表示程度较高，句末常加“的”。
        vi: Chỉ mức độ tương đối cao trong văn nói, cuối câu hay có 的.
        en: Shows a fairly high degree in speech, often with a final 的.
      equivalents: {vi: [khá], en: [quite, pretty]}
      examples:
        - zh: 新室友人挺好的。
          reading: Xīn shìyǒu rén tǐng hǎo de.
          vi: Bạn cùng phòng mới khá dễ mến.
          en: My new roommate is pretty nice.
    - sense_key: straighten
      pos: verb
      definitions:
        zh: 把身体或身体的一部分伸直或向前凸出。
        vi: Vươn thẳng người hoặc đưa ngực, bụng ra phía trước.
        en: To hold the body upright or push part of it forward.
      equivalents: {vi: [ưỡn, vươn thẳng], en: [straighten, stick out]}
      examples:
        - zh: 一听到教练点名，他马上挺直了腰。
          reading: Yī tīngdào jiàoliàn diǎnmíng, tā mǎshàng tǐngzhíle yāo.
          vi: Vừa nghe huấn luyện viên gọi tên, cậu ấy liền ưỡn thẳng lưng.
          en: He straightened his back the moment the coach called his name.
    - sense_key: endure
      pos: verb
      definitions:
        zh: 在困难或病痛中尽力坚持。
        vi: Gắng sức chịu đựng khi gặp khó khăn hay đau ốm.
        en: To keep going through hardship or pain.
      equivalents: {vi: [gắng chịu, cầm cự], en: [endure, hold out]}
      examples:
        - zh: 那年小店差点儿关门，好在我们挺过来了。
          reading: Nà nián xiǎodiàn chàdiǎnr guānmén, hǎozài wǒmen tǐng guòlai le.
          vi: Năm ấy quán suýt phải đóng cửa, may mà chúng tôi cầm cự được.
          en: Our little shop almost closed that year, but luckily we held out.
  relations:
    synonym: [很, 比较]
- headword: 已经
  traditional: 已經
  reading: yǐ jīng
  sino_vietnamese: dĩ kinh
  frequency_level: 1
  senses:
    - sense_key: already
      pos: adverb
      definitions:
        zh: 表示事情在这以前就发生或完成了。
        vi: Cho biết sự việc xảy ra hoặc xong trước lúc này.
        en: Shows that something happened before now.
      equivalents: {vi: [đã], en: [already]}
      examples:
        - zh: 钱我已经付过了。
          reading: Qián wǒ yǐjīng fùguo le.
          vi: Tiền tôi đã trả rồi.
          en: I've already paid.
        - zh: 我们赶到时，船已经开了。
          reading: Wǒmen gǎndào shí, chuán yǐjīng kāi le.
          vi: Lúc chúng tôi tới nơi thì tàu đã chạy.
          en: By the time we got there, the boat had already left.
  relations:
    related: [了, 还没有]
- headword: 正在
  traditional: 正在
  reading: zhèng zài
  sino_vietnamese: chính tại
  frequency_level: 1
  senses:
    - sense_key: in_progress
      pos: adverb
      definitions:
        zh: 表示动作在某个时刻进行着。
        vi: Cho biết hành động diễn ra ngay tại một thời điểm.
        en: Shows that an action is under way at a given moment.
      equivalents: {vi: [đang], en: [in the middle of, currently]}
      examples:
        - zh: 他正在开车，不方便接电话。
          reading: Tā zhèngzài kāichē, bù fāngbiàn jiē diànhuà.
          vi: Anh ấy đang lái xe, không tiện nghe máy.
          en: He's driving right now and can't take the call.
        - zh: 电梯正在维修，请走楼梯。
          reading: Diàntī zhèngzài wéixiū, qǐng zǒu lóutī.
          vi: Thang máy đang sửa, xin đi thang bộ.
          en: The elevator is being repaired; please use the stairs.
  relations:
    synonym: [在, 正]
    related: [着]
- headword: 正
  traditional: 正
  reading: zhèng
  sino_vietnamese: chính
  frequency_level: 2
  senses:
    - sense_key: just_now
      pos: adverb
      definitions:
        zh: 表示动作恰好在这个时候进行。
        vi: Cho biết hành động diễn ra đúng vào lúc này.
        en: Shows that something is happening at this very moment.
      equivalents: {vi: [đang], en: [just]}
      examples:
        - zh: 我们正说你呢，你就来了。
          reading: Wǒmen zhèng shuō nǐ ne, nǐ jiù lái le.
          vi: Bọn tớ đang nhắc đến cậu thì cậu tới.
          en: We were just talking about you, and here you are.
    - sense_key: exactly
      pos: adverb
      definitions:
        zh: 强调完全符合，一点儿不差。
        vi: Nhấn mạnh sự trùng khớp hoàn toàn.
        en: Stresses a perfect match.
      equivalents: {vi: [chính, đúng], en: [exactly]}
      examples:
        - zh: 这正是我要找的尺寸。
          reading: Zhè zhèng shì wǒ yào zhǎo de chǐcùn.
          vi: Đây chính là cỡ tôi cần tìm.
          en: This is exactly the size I was looking for.
    - sense_key: straight
      pos: adjective
      definitions:
        zh: 位置不偏也不歪。
        vi: Ở vị trí không lệch, không nghiêng.
        en: Not tilted or off center.
      equivalents: {vi: [ngay ngắn, thẳng], en: [straight]}
      examples:
        - zh: 墙上的画没挂正。
          reading: Qiáng shang de huà méi guàzhèng.
          vi: Bức tranh trên tường treo chưa ngay ngắn.
          en: The picture on the wall isn't hanging straight.
  relations:
    synonym: [正在]
    related: [正确]
- headword: 刚
  traditional: 剛
  reading: gāng
  sino_vietnamese: cương
  frequency_level: 2
  senses:
    - sense_key: just
      pos: adverb
      definitions:
        zh: 表示事情发生了没多久。
        vi: Cho biết sự việc xảy ra chưa lâu.
        en: Shows that something happened a short time before.
      equivalents: {vi: [vừa, mới], en: [just]}
      examples:
        - zh: 我刚搬来，还不认识邻居。
          reading: Wǒ gāng bānlái, hái bù rènshi línjū.
          vi: Tôi mới chuyển đến, chưa quen hàng xóm.
          en: I've just moved in and don't know the neighbors yet.
    - sense_key: barely
      pos: adverb
      definitions:
        zh: 表示正好达到，不多不少。
        vi: Cho biết chỉ đạt tới mức đó, không dư.
        en: Shows that a level is reached with nothing to spare.
      equivalents: {vi: [vừa], en: [barely, just]}
      examples:
        - zh: 这点儿钱刚够买车票。
          reading: Zhè diǎnr qián gāng gòu mǎi chēpiào.
          vi: Chỗ tiền này vừa đủ mua vé xe.
          en: This money is just enough for the ticket.
  relations:
    collocation: [刚刚好]
    related: [刚才, 才]
- headword: 刚才
  traditional: 剛才
  reading: gāng cái
  sino_vietnamese: cương tài
  frequency_level: 2
  senses:
    - sense_key: a_moment_ago
      pos: noun
      definitions:
        zh: 说话以前不久的时候，可以放在主语前或“的”前。
        vi: Thời điểm ngay trước lúc đang nói; có thể đứng trước chủ ngữ hoặc 的.
        en: The time shortly before the moment of speaking; it can precede the subject or 的.
      equivalents: {vi: [vừa nãy, lúc nãy], en: [just now]}
      examples:
        - zh: 刚才是谁在敲门？
          reading: Gāngcái shì shéi zài qiāo mén?
          vi: Vừa nãy ai gõ cửa thế?
          en: Who was knocking just now?
  relations:
    collocation: [刚才的事]
    related: [刚, 现在]
- headword: 马上
  traditional: 馬上
  reading: mǎ shàng
  sino_vietnamese: mã thượng
  frequency_level: 2
  senses:
    - sense_key: immediately
      pos: adverb
      definitions:
        zh: 表示事情在很短的时间内就发生。
        vi: Cho biết sự việc sẽ xảy ra trong thời gian rất ngắn.
        en: Shows that something will happen with almost no delay.
      equivalents: {vi: [ngay, lập tức], en: [right away, immediately]}
      examples:
        - zh: 请稍等，您的菜马上就好。
          reading: Qǐng shāo děng, nín de cài mǎshàng jiù hǎo.
          vi: Xin chờ một chút, món của anh có ngay đây ạ.
          en: One moment, please; your food will be right out.
  relations:
    collocation: [马上就到]
    related: [就, 快]
- headword: 一直
  traditional: 一直
  reading: yī zhí
  sino_vietnamese: nhất trực
  frequency_level: 2
  senses:
    - sense_key: continuously
      pos: adverb
      definitions:
        zh: 表示动作或状态不停、不变。
        vi: Cho biết hành động hay trạng thái kéo dài không dứt.
        en: Shows that something goes on without a break.
      equivalents: {vi: [suốt, luôn], en: [all along, always]}
      examples:
        - zh: 楼下的狗一直在叫。
          reading: Lóu xià de gǒu yīzhí zài jiào.
          vi: Con chó dưới nhà cứ sủa suốt.
          en: The dog downstairs keeps barking.
    - sense_key: straight
      pos: adverb
      definitions:
        zh: 顺着一个方向，不拐弯。
        vi: Theo một hướng, không rẽ.
        en: In one direction without turning.
      equivalents: {vi: [thẳng], en: [straight]}
      examples:
        - zh: 沿着河一直走就能看到桥。
          reading: Yánzhe hé yīzhí zǒu jiù néng kàndào qiáo.
          vi: Cứ đi thẳng dọc bờ sông là thấy cây cầu.
          en: Walk straight along the river and you'll see the bridge.
  relations:
    related: [总是, 从来, 继续]
- headword: 一起
  traditional: 一起
  reading: yī qǐ
  sino_vietnamese: nhất khởi
  frequency_level: 1
  senses:
    - sense_key: together
      pos: adverb
      definitions:
        zh: 表示几个人同做一件事，或几样东西合在一处。
        vi: Cho biết nhiều người làm chung một việc, hoặc nhiều thứ gộp làm một.
        en: Shows that people do something jointly or things are combined.
      equivalents: {vi: [cùng, cùng nhau], en: [together]}
      examples:
        - zh: 来，我们一起拍张照。
          reading: Lái, wǒmen yīqǐ pāi zhāng zhào.
          vi: Nào, chúng mình cùng chụp một tấm.
          en: Come on, let's take a picture together.
        - zh: 这两桌一起结账。
          reading: Zhè liǎng zhuō yīqǐ jiézhàng.
          vi: Hai bàn này tính tiền chung nhé.
          en: These two tables are paying together.
  relations:
    collocation: [在一起]
    related: [跟, 和]
- headword: 一定
  traditional: 一定
  reading: yī dìng
  sino_vietnamese: nhất định
  frequency_level: 2
  senses:
    - sense_key: definitely
      pos: adverb
      definitions:
        zh: 表示态度坚决，或者很有把握。
        vi: Tỏ thái độ dứt khoát hoặc sự tin chắc.
        en: Shows firm intention or complete confidence.
      equivalents: {vi: [nhất định, chắc chắn], en: [definitely, certainly]}
      examples:
        - zh: 你的婚礼我一定参加。
          reading: Nǐ de hūnlǐ wǒ yīdìng cānjiā.
          vi: Đám cưới cậu tớ nhất định sẽ dự.
          en: I'll definitely be at your wedding.
    - sense_key: certain_amount
      pos: adjective
      definitions:
        zh: 达到某种程度的。
        vi: Đạt tới một mức nào đó.
        en: Reaching some level that is not stated.
      equivalents: {vi: [nhất định], en: [certain, some]}
      examples:
        - zh: 做生意总有一定的风险。
          reading: Zuò shēngyi zǒng yǒu yīdìng de fēngxiǎn.
          vi: Kinh doanh bao giờ cũng có rủi ro nhất định.
          en: Business always carries a certain amount of risk.
  relations:
    collocation: [不一定, 一定要]
    related: [必须, 可能]
- headword: 一共
  traditional: 一共
  reading: yī gòng
  sino_vietnamese: nhất cộng
  frequency_level: 2
  senses:
    - sense_key: in_total
      pos: adverb
      definitions:
        zh: 表示把所有的数量加起来。
        vi: Cho biết con số khi gộp tất cả lại.
        en: With all the amounts added up.
      equivalents: {vi: [tổng cộng, tất cả], en: [in total, altogether]}
      examples:
        - zh: 加上司机，一共七个人。
          reading: Jiāshàng sījī, yīgòng qī ge rén.
          vi: Tính cả tài xế thì tổng cộng bảy người.
          en: Counting the driver, there are seven of us in total.
  relations:
    related: [全部, 多少]
- headword: 常常
  traditional: 常常
  reading: cháng cháng
  sino_vietnamese: thường thường
  frequency_level: 2
  senses:
    - sense_key: often
      pos: adverb
      definitions:
        zh: 表示事情发生的次数多。
        vi: Cho biết sự việc xảy ra nhiều lần.
        en: Shows that something happens many times.
      equivalents: {vi: [thường, hay], en: [often]}
      examples:
        - zh: 外公常常带我去钓鱼。
          reading: Wàigōng chángcháng dài wǒ qù diàoyú.
          vi: Ông ngoại hay dẫn tôi đi câu cá.
          en: Grandpa often takes me fishing.
  relations:
    synonym: [经常]
    related: [有时候]
- headword: 经常
  traditional: 經常
  reading: jīng cháng
  sino_vietnamese: kinh thường
  frequency_level: 2
  senses:
    - sense_key: frequently
      pos: adverb
      definitions:
        zh: 表示事情隔不久就发生一次。
        vi: Cho biết cứ ít lâu sự việc lại xảy ra.
        en: Shows that something happens at short intervals.
      equivalents: {vi: [thường xuyên], en: [often, frequently]}
      examples:
        - zh: 这一带夏天经常停电。
          reading: Zhè yīdài xiàtiān jīngcháng tíngdiàn.
          vi: Khu này mùa hè thường xuyên mất điện.
          en: The power frequently goes out around here in summer.
  relations:
    synonym: [常常]
    related: [总是]
- headword: 总是
  traditional: 總是
  reading: zǒng shì
  sino_vietnamese: tổng thị
  frequency_level: 2
  senses:
    - sense_key: always
      pos: adverb
      definitions:
        zh: 表示每次都这样。
        vi: Cho biết lần nào cũng như vậy.
        en: Shows that it is the same every time.
      equivalents: {vi: [luôn luôn, lúc nào cũng], en: [always]}
      examples:
        - zh: 我总是把这两个字写反。
          reading: Wǒ zǒngshì bǎ zhè liǎng ge zì xiěfǎn.
          vi: Lúc nào tôi cũng viết ngược thứ tự hai chữ này.
          en: I always write these two characters in the wrong order.
  relations:
    related: [一直, 经常]
- headword: 有时候
  traditional: 有時候
  reading: yǒu shí hou
  sino_vietnamese: hữu thời hậu
  frequency_level: 2
  senses:
    - sense_key: sometimes
      pos: adverb
      definitions:
        zh: 表示事情会发生，但不是每次都发生。
        vi: Cho biết sự việc có xảy ra nhưng không phải lần nào cũng thế.
        en: On some occasions but not all.
      equivalents: {vi: [thỉnh thoảng, đôi khi], en: [sometimes]}
      examples:
        - zh: 有时候我只想一个人待着。
          reading: Yǒushíhou wǒ zhǐ xiǎng yī ge rén dāizhe.
          vi: Đôi khi tôi chỉ muốn ở một mình.
          en: Sometimes I just want to be alone.
  relations:
    related: [常常, 时候]
- headword: 从来
  traditional: 從來
  reading: cóng lái
  sino_vietnamese: tòng lai
  frequency_level: 3
  senses:
    - sense_key: ever
      pos: adverb
      definitions:
        zh: 从过去到现在都这样，多用在“不”或“没”前。
        vi: Luôn như vậy cho tới bây giờ, thường đứng trước 不 hoặc 没.
        en: At all times up to now, mostly before 不 or 没 to mean never.
      equivalents: {vi: [xưa nay, từ trước đến nay], en: [ever, always]}
      examples:
        - zh: 我从来没见过真正的雪。
          reading: Wǒ cónglái méi jiànguo zhēnzhèng de xuě.
          vi: Từ trước đến nay tôi chưa thấy tuyết thật bao giờ.
          en: I've never seen real snow.
  relations:
    collocation: [从来不]
    related: [一直, 总是]
- headword: 终于
  traditional: 終於
  reading: zhōng yú
  sino_vietnamese: chung vu
  frequency_level: 2
  senses:
    - sense_key: at_last
      pos: adverb
      definitions:
        zh: 表示等了很久或努力很久后有了结果。
        vi: Cho biết kết quả đến sau khi chờ đợi hay cố gắng lâu.
        en: Shows that something happens after a long wait or effort.
      equivalents: {vi: [cuối cùng], en: [finally, at last]}
      examples:
        - zh: 我的签证终于办下来了！
          reading: Wǒ de qiānzhèng zhōngyú bàn xiàlai le!
          vi: Cuối cùng tôi cũng được cấp thị thực!
          en: My visa has finally come through!
  relations:
    related: [最后, 结果]
- headword: 突然
  traditional: 突然
  reading: tū rán
  sino_vietnamese: đột nhiên
  frequency_level: 2
  senses:
    - sense_key: suddenly
      pos: adverb
      definitions:
        zh: 表示事情一下子发生，事先没想到。
        vi: Cho biết sự việc xảy ra rất nhanh, không lường trước.
        en: Quickly and without warning.
      equivalents: {vi: [đột nhiên, bỗng], en: [suddenly]}
      examples:
        - zh: 前面的车突然停了下来。
          reading: Qiánmiàn de chē tūrán tíngle xiàlai.
          vi: Chiếc xe phía trước đột nhiên dừng lại.
          en: The car in front suddenly stopped.
    - sense_key: sudden
      pos: adjective
      definitions:
        zh: 来得很快，让人没有准备。
        vi: Đến nhanh, khiến người ta không kịp chuẩn bị.
        en: Coming so fast that no one is prepared.
      equivalents: {vi: [đột ngột, bất ngờ], en: [sudden]}
      examples:
        - zh: 你要辞职？这也太突然了。
          reading: Nǐ yào cízhí? Zhè yě tài tūrán le.
          vi: Cậu định nghỉ việc à? Đột ngột quá vậy.
          en: You're quitting? That's so sudden.
  relations:
    related: [马上, 没想到]
- headword: 当然
  traditional: 當然
  reading: dāng rán
  sino_vietnamese: đương nhiên
  frequency_level: 2
  senses:
    - sense_key: of_course
      pos: adverb
      definitions:
        zh: 表示肯定是这样，不用怀疑。
        vi: Khẳng định điều hiển nhiên, không cần nghi ngờ.
        en: Shows that something is certain and needs no asking.
      equivalents: {vi: [tất nhiên, đương nhiên], en: [of course]}
      examples:
        - zh: 老同学，我当然记得你！
          reading: Lǎo tóngxué, wǒ dāngrán jìde nǐ!
          vi: Bạn học cũ mà, tất nhiên tớ nhớ cậu chứ!
          en: Of course I remember you; we were classmates!
  relations:
    collocation: [当然可以]
    related: [一定, 自然]
- headword: 其实
  traditional: 其實
  reading: qí shí
  sino_vietnamese: kỳ thực
  frequency_level: 2
  senses:
    - sense_key: actually
      pos: adverb
      definitions:
        zh: 引出跟表面不同的真实情况。
        vi: Nêu sự thật khác với vẻ bề ngoài.
        en: Introduces the truth when it differs from appearances.
      equivalents: {vi: [thật ra, thực ra], en: [actually, in fact]}
      examples:
        - zh: 他看着严肃，其实很幽默。
          reading: Tā kànzhe yánsù, qíshí hěn yōumò.
          vi: Ông ấy trông nghiêm nhưng thật ra rất hài hước.
          en: He looks stern, but he's actually very funny.
  relations:
    related: [真的, 以为]
- headword: 可能
  traditional: 可能
  reading: kě néng
  sino_vietnamese: khả năng
  frequency_level: 1
  senses:
    - sense_key: maybe
      pos: adverb
      definitions:
        zh: 表示估计会这样，但不肯定。
        vi: Nêu phỏng đoán mà chưa dám chắc.
        en: Shows that something is thought likely but is not certain.
      equivalents: {vi: [có thể, có lẽ], en: [maybe, might]}
      examples:
        - zh: 我可能会晚到十分钟。
          reading: Wǒ kěnéng huì wǎn dào shí fēnzhōng.
          vi: Có thể tôi sẽ đến muộn mười phút.
          en: I might be ten minutes late.
        - zh: 没人开门，可能都出去了。
          reading: Méi rén kāi mén, kěnéng dōu chūqu le.
          vi: Không ai mở cửa, có lẽ đi vắng cả rồi.
          en: No one's answering the door; maybe they're all out.
    - sense_key: possibility
      pos: noun
      definitions:
        zh: 事情成为事实的机会。
        vi: Cơ hội để một việc trở thành sự thật.
        en: The chance that something will happen or is true.
      equivalents: {vi: [khả năng], en: [possibility, chance]}
      examples:
        - zh: 我们队还有赢的可能。
          reading: Wǒmen duì hái yǒu yíng de kěnéng.
          vi: Đội mình vẫn còn khả năng thắng.
          en: Our team still has a chance of winning.
    - sense_key: possible
      pos: adjective
      definitions:
        zh: 能够发生或做到的。
        vi: Có khả năng xảy ra hoặc làm được.
        en: Able to happen or be done.
      equivalents: {vi: [có thể, khả thi], en: [possible]}
      examples:
        - zh: 当天来回是完全可能的。
          reading: Dàngtiān láihuí shì wánquán kěnéng de.
          vi: Đi về trong ngày là hoàn toàn khả thi.
          en: Getting there and back in a day is entirely possible.
  relations:
    collocation: [不可能]
    synonym: [也许, 大概]
- headword: 也许
  traditional: 也許
  reading: yě xǔ
  sino_vietnamese: dã hứa
  frequency_level: 2
  senses:
    - sense_key: perhaps
      pos: adverb
      definitions:
        zh: 表示没有多少把握的猜测。
        vi: Nêu một phỏng đoán không mấy chắc chắn.
        en: Offers a guess without much confidence.
      equivalents: {vi: [có lẽ, biết đâu], en: [perhaps, maybe]}
      examples:
        - zh: 问问保安吧，也许他看见了。
          reading: Wènwen bǎo'ān ba, yěxǔ tā kànjiàn le.
          vi: Hỏi bác bảo vệ xem, biết đâu bác ấy nhìn thấy.
          en: Ask the guard; perhaps he saw it.
  relations:
    synonym: [可能, 大概]
- headword: 大概
  traditional: 大概
  reading: dà gài
  sino_vietnamese: đại khái
  frequency_level: 2
  senses:
    - sense_key: approximately
      pos: adverb
      definitions:
        zh: 表示对数量或时间的估计。
        vi: Dùng khi ước lượng số lượng hay thời gian.
        en: Marks an amount or time as an estimate.
      equivalents: {vi: [khoảng, chừng], en: [about, roughly]}
      examples:
        - zh: 修好大概要三天。
          reading: Xiūhǎo dàgài yào sān tiān.
          vi: Sửa xong mất khoảng ba ngày.
          en: The repair will take about three days.
    - sense_key: probably
      pos: adverb
      definitions:
        zh: 表示有很大的可能。
        vi: Cho biết khả năng xảy ra là lớn.
        en: Shows that something is quite likely.
      equivalents: {vi: [chắc là, có lẽ], en: [probably]}
      examples:
        - zh: 她没回消息，大概睡了。
          reading: Tā méi huí xiāoxi, dàgài shuì le.
          vi: Cô ấy không trả lời tin nhắn, chắc là ngủ rồi.
          en: She hasn't replied; she's probably asleep.
    - sense_key: general
      pos: adjective
      definitions:
        zh: 只有主要内容，不很详细。
        vi: Chỉ có nét chính, không chi tiết.
        en: Covering the main points without detail.
      equivalents: {vi: [đại khái, sơ lược], en: [general, rough]}
      examples:
        - zh: 我只听懂了大概的意思。
          reading: Wǒ zhǐ tīngdǒngle dàgài de yìsi.
          vi: Tôi chỉ hiểu được ý đại khái.
          en: I only understood the general idea.
  relations:
    synonym: [可能, 也许]
    related: [差不多]
- headword: 几乎
  traditional: 幾乎
  reading: jī hū
  sino_vietnamese: cơ hồ
  frequency_level: 3
  senses:
    - sense_key: almost
      pos: adverb
      definitions:
        zh: 表示非常接近某种情况。
        vi: Cho biết đã rất sát một tình trạng nào đó.
        en: Shows that something is very close to being so.
      equivalents: {vi: [hầu như, gần như], en: [almost, nearly]}
      examples:
        - zh: 十年了，你几乎没变。
          reading: Shí nián le, nǐ jīhū méi biàn.
          vi: Mười năm rồi mà cậu hầu như không thay đổi.
          en: It's been ten years and you've hardly changed.
  relations:
    synonym: [差不多]
- headword: 差不多
  traditional: 差不多
  reading: chà bu duō
  sino_vietnamese: sai bất đa
  frequency_level: 2
  senses:
    - sense_key: nearly
      pos: adverb
      definitions:
        zh: 表示接近某个数量或程度。
        vi: Cho biết đã gần tới một số lượng hay mức độ.
        en: Close to a certain amount or degree.
      equivalents: {vi: [gần, xấp xỉ], en: [almost, about]}
      examples:
        - zh: 体育馆差不多坐满了。
          reading: Tǐyùguǎn chàbuduō zuòmǎn le.
          vi: Nhà thi đấu đã gần kín chỗ.
          en: The arena is almost full.
    - sense_key: similar
      pos: adjective
      definitions:
        zh: 区别很小。
        vi: Khác nhau rất ít.
        en: Differing very little.
      equivalents: {vi: [gần giống, như nhau], en: [similar, about the same]}
      examples:
        - zh: 姐妹俩的个子差不多。
          reading: Jiěmèi liǎ de gèzi chàbuduō.
          vi: Hai chị em cao gần như nhau.
          en: The two sisters are about the same height.
  relations:
    synonym: [几乎]
    related: [大概, 一样]
- headword: 越来越
  traditional: 越來越
  reading: yuè lái yuè
  sino_vietnamese: việt lai việt
  frequency_level: 2
  senses:
    - sense_key: more_and_more
      pos: adverb
      definitions:
        zh: 表示程度随着时间不断加深。
        vi: Cho biết mức độ tăng dần theo thời gian.
        en: Shows that a degree keeps rising over time.
      equivalents: {vi: [ngày càng, càng ngày càng], en: [more and more, increasingly]}
      examples:
        - zh: 儿子长得越来越像他爸爸。
          reading: Érzi zhǎng de yuè lái yuè xiàng tā bàba.
          vi: Con trai tôi càng ngày càng giống bố.
          en: My son looks more and more like his father.
  relations:
    collocation: [越来越好]
    related: [越, 更]
- headword: 必须
  traditional: 必須
  reading: bì xū
  sino_vietnamese: tất tu
  frequency_level: 2
  senses:
    - sense_key: must
      pos: adverb
      definitions:
        zh: 表示一定要这样做，没有别的选择。
        vi: Cho biết việc cần làm bằng được, không có lựa chọn khác.
        en: Shows that something is required, with no other choice.
      equivalents: {vi: [phải, bắt buộc], en: [must, have to]}
      examples:
        - zh: 进工地必须戴安全帽。
          reading: Jìn gōngdì bìxū dài ānquánmào.
          vi: Vào công trường bắt buộc phải đội mũ bảo hộ.
          en: You must wear a hard hat on the construction site.
  relations:
    antonym: [不用]
    related: [得, 应该, 一定]
- headword: 不要
  traditional: 不要
  reading: bù yào
  sino_vietnamese: bất yếu
  frequency_level: 2
  senses:
    - sense_key: do_not
      pos: adverb
      definitions:
        zh: 用来禁止或劝阻别人做某事。
        vi: Dùng để cấm hoặc can ngăn ai làm gì.
        en: Forbids an action or advises against it.
      equivalents: {vi: [đừng, không được], en: [don't]}
      examples:
        - zh: 请不要给猴子喂东西。
          reading: Qǐng bùyào gěi hóuzi wèi dōngxi.
          vi: Xin đừng cho khỉ ăn.
          en: Please don't feed the monkeys.
    - sense_key: not_want
      pos: verb
      definitions:
        zh: 不想得到或不想留下。
        vi: Không muốn nhận hay giữ lại.
        en: To have no wish to get or keep something.
      equivalents: {vi: [không lấy, không cần], en: [not want]}
      examples:
        - zh: 太贵了，这件我不要了。
          reading: Tài guì le, zhè jiàn wǒ bù yào le.
          vi: Đắt quá, cái này tôi không lấy nữa.
          en: It's too expensive; I don't want this one after all.
  relations:
    synonym: [别]
    related: [要, 不用]
- headword: 不用
  traditional: 不用
  reading: bù yòng
  sino_vietnamese: bất dụng
  frequency_level: 2
  senses:
    - sense_key: need_not
      pos: adverb
      definitions:
        zh: 表示没有必要做某事。
        vi: Cho biết một việc là không cần thiết.
        en: Shows that an action is unnecessary.
      equivalents: {vi: [không cần, khỏi], en: [need not, no need]}
      examples:
        - zh: 六岁以下的孩子不用买票。
          reading: Liù suì yǐxià de háizi bùyòng mǎi piào.
          vi: Trẻ dưới sáu tuổi không cần mua vé.
          en: Children under six don't need a ticket.
  relations:
    collocation: [不用了]
    antonym: [必须, 需要]
- headword: 一般
  traditional: 一般
  reading: yī bān
  sino_vietnamese: nhất ban
  frequency_level: 2
  senses:
    - sense_key: usually
      pos: adverb
      definitions:
        zh: 表示大多数情况下是这样。
        vi: Cho biết phần lớn trường hợp là như vậy.
        en: In most cases.
      equivalents: {vi: [thường, thông thường], en: [usually, generally]}
      examples:
        - zh: 你一般在哪儿理发？
          reading: Nǐ yībān zài nǎr lǐfà?
          vi: Anh thường cắt tóc ở đâu?
          en: Where do you usually get your hair cut?
    - sense_key: average
      pos: adjective
      definitions:
        zh: 不好也不坏，没什么特别。
        vi: Không hay không dở, chẳng có gì nổi bật.
        en: Neither good nor bad.
      equivalents: {vi: [bình thường], en: [average, so-so]}
      examples:
        - zh: 那部电影很一般，不值得看。
          reading: Nà bù diànyǐng hěn yībān, bù zhíde kàn.
          vi: Phim đó bình thường lắm, không đáng xem.
          en: That movie is only so-so and not worth seeing.
  relations:
    synonym: [普通]
    antonym: [特别]
    related: [经常]
- headword: 最好
  traditional: 最好
  reading: zuì hǎo
  sino_vietnamese: tối hảo
  frequency_level: 2
  senses:
    - sense_key: had_better
      pos: adverb
      definitions:
        zh: 用来建议最合适的做法。
        vi: Dùng để khuyên cách làm thích hợp hơn cả.
        en: Recommends the wisest thing to do.
      equivalents: {vi: [tốt nhất, nên], en: [had better]}
      examples:
        - zh: 山上冷，你最好带件外套。
          reading: Shān shang lěng, nǐ zuìhǎo dài jiàn wàitào.
          vi: Trên núi lạnh, tốt nhất bạn nên mang áo khoác.
          en: It's cold up the mountain; you'd better take a jacket.
    - sense_key: best
      pos: adjective
      definitions:
        zh: 比其他的都好。
        vi: Hơn hẳn tất cả những cái khác.
        en: Better than all the others.
      equivalents: {vi: [tốt nhất], en: [best]}
      examples:
        - zh: 这是我收到过的最好的礼物。
          reading: Zhè shì wǒ shōudàoguo de zuì hǎo de lǐwù.
          vi: Đây là món quà tuyệt nhất tôi từng nhận.
          en: This is the best present I've ever had.
  relations:
    related: [应该, 最, 好]
- headword: 真的
  traditional: 真的
  reading: zhēn de
  sino_vietnamese: chân đích
  frequency_level: 2
  senses:
    - sense_key: really
      pos: adverb
      definitions:
        zh: 强调说的是实话，不是客气或开玩笑。
        vi: Nhấn mạnh lời nói là thật lòng, không khách sáo hay đùa.
        en: Stresses that one means what one says.
      equivalents: {vi: [thật sự], en: [really]}
      examples:
        - zh: 我真的不是故意的。
          reading: Wǒ zhēn de bù shì gùyì de.
          vi: Tôi thật sự không cố ý.
          en: I really didn't do it on purpose.
    - sense_key: genuine
      pos: adjective
      definitions:
        zh: 确实存在的，不是编的或仿造的。
        vi: Có trong thực tế, không phải bịa hay làm giả.
        en: Not made up or imitated.
      equivalents: {vi: [thật, có thật], en: [true, real]}
      examples:
        - zh: 网上说的不都是真的。
          reading: Wǎng shàng shuō de bù dōu shì zhēn de.
          vi: Không phải điều gì trên mạng cũng là thật.
          en: Not everything said online is true.
  relations:
    collocation: [真的吗]
    related: [真, 其实]
- headword: 一会儿
  traditional: 一會兒
  reading: yī huìr
  sino_vietnamese: nhất hội nhi
  frequency_level: 2
  senses:
    - sense_key: a_while
      pos: noun
      definitions:
        zh: 很短的一段时间。
        vi: Một khoảng thời gian rất ngắn.
        en: A short length of time.
      equivalents: {vi: [một lát, một lúc], en: [a while, a moment]}
      examples:
        - zh: 让我再躺一会儿。
          reading: Ràng wǒ zài tǎng yīhuìr.
          vi: Cho con nằm thêm một lát nữa.
          en: Let me lie here a little while longer.
    - sense_key: soon
      pos: adverb
      definitions:
        zh: 在很短的时间以后。
        vi: Sau một khoảng thời gian ngắn.
        en: After a short time.
      equivalents: {vi: [lát nữa], en: [soon, in a moment]}
      examples:
        - zh: 客人一会儿就来，快收拾一下。
          reading: Kèrén yīhuìr jiù lái, kuài shōushi yīxià.
          vi: Lát nữa khách đến rồi, dọn dẹp nhanh lên.
          en: The guests will be here soon; tidy up quickly.
  relations:
    collocation: [一会儿见]
    related: [一下, 马上]
- headword: 没想到
  traditional: 沒想到
  reading: méi xiǎng dào
  sino_vietnamese: một tưởng đáo
  frequency_level: 3
  senses:
    - sense_key: unexpected
      pos: phrase
      definitions:
        zh: 表示事情跟原来估计的不一样。
        vi: Cho biết sự việc nằm ngoài dự đoán.
        en: Says that something came as a surprise.
      equivalents: {vi: [không ngờ], en: [unexpectedly]}
      examples:
        - zh: 没想到会在这儿碰见你！
          reading: Méi xiǎngdào huì zài zhèr pèngjiàn nǐ!
          vi: Không ngờ lại gặp cậu ở đây!
          en: I never expected to run into you here!
  relations: {related: [没, 想, 到]}
- headword: 没什么
  traditional: 沒什麼
  reading: méi shén me
  sino_vietnamese: một thập ma
  frequency_level: 3
  senses:
    - sense_key: it_is_nothing
      pos: phrase
      definitions:
        zh: 表示事情很小，不用在意。
        vi: Tỏ ý chuyện nhỏ, không cần bận tâm.
        en: Says that a matter is too small to worry about.
      equivalents: {vi: [không có gì], en: [it's nothing]}
      examples:
        - zh: 没什么，只是眼睛进了沙子。
          reading: Méi shénme, zhǐshì yǎnjing jìnle shāzi.
          vi: Không có gì, chỉ là cát bay vào mắt thôi.
          en: It's nothing; I just got sand in my eye.
  relations: {related: [没, 什么]}
- headword: 我也是
  traditional: 我也是
  reading: wǒ yě shì
  sino_vietnamese: ngã dã thị
  frequency_level: 3
  senses:
    - sense_key: me_too
      pos: phrase
      definitions:
        zh: 表示自己的情况跟对方一样。
        vi: Cho biết mình giống như người vừa nói.
        en: Says that the same is true of the speaker.
      equivalents: {vi: [tôi cũng vậy], en: [me too]}
      examples:
        - zh: 你第一次来？我也是。
          reading: Nǐ dì-yī cì lái? Wǒ yě shì.
          vi: Bạn đến lần đầu à? Tôi cũng vậy.
          en: Is it your first time here? Me too.
  relations: {related: [我, 也, 是]}
- headword: 都可以
  traditional: 都可以
  reading: dōu kě yǐ
  sino_vietnamese: đô khả dĩ
  frequency_level: 3
  senses:
    - sense_key: any_is_fine
      pos: phrase
      definitions:
        zh: 表示每种选择都能接受。
        vi: Tỏ ý chấp nhận bất cứ lựa chọn nào.
        en: Says that every choice is acceptable.
      equivalents: {vi: [sao cũng được, đều được], en: [either is fine]}
      examples:
        - zh: 靠窗靠过道我都可以。
          reading: Kào chuāng kào guòdào wǒ dōu kěyǐ.
          vi: Cạnh cửa sổ hay lối đi, tôi sao cũng được.
          en: Window or aisle, either is fine with me.
  relations: {related: [都, 可以]}
- headword: 还可以
  traditional: 還可以
  reading: hái kě yǐ
  sino_vietnamese: hoàn khả dĩ
  frequency_level: 3
  senses:
    - sense_key: not_bad
      pos: phrase
      definitions:
        zh: 不算很好，但也不差。
        vi: Chưa phải tốt lắm nhưng cũng không tệ.
        en: Acceptable without being very good.
      equivalents: {vi: [tạm được, cũng được], en: [not bad, okay]}
      examples:
        - zh: 食堂的饭菜还可以。
          reading: Shítáng de fàncài hái kěyǐ.
          vi: Đồ ăn ở căng tin cũng tạm được.
          en: The cafeteria food isn't bad.
  relations: {related: [还, 可以]}
- headword: 还没有
  traditional: 還沒有
  reading: hái méi yǒu
  sino_vietnamese: hoàn một hữu
  frequency_level: 3
  senses:
    - sense_key: not_yet
      pos: phrase
      definitions:
        zh: 表示事情到现在仍未发生。
        vi: Cho biết đến giờ sự việc còn chưa xảy ra.
        en: Says that something has not happened so far.
      equivalents: {vi: [vẫn chưa], en: [not yet]}
      examples:
        - zh: 宝宝的名字还没有想好。
          reading: Bǎobao de míngzi hái méiyǒu xiǎnghǎo.
          vi: Chúng tôi vẫn chưa nghĩ ra tên cho em bé.
          en: We haven't settled on the baby's name yet.
  relations: {related: [还, 没有]}
- headword: 再说
  traditional: 再說
  reading: zài shuō
  sino_vietnamese: tái thuyết
  frequency_level: 3
  senses:
    - sense_key: decide_later
      pos: phrase
      definitions:
        zh: 把事情留到以后考虑。
        vi: Gác một việc lại để xem xét sau.
        en: To leave a matter for another time.
      equivalents: {vi: [tính sau], en: [decide later]}
      examples:
        - zh: 买车的事明年再说。
          reading: Mǎi chē de shì míngnián zàishuō.
          vi: Chuyện mua xe để sang năm hãy tính.
          en: We'll think about buying a car next year.
    - sense_key: besides
      pos: phrase
      definitions:
        zh: 用来补充另一个理由。
        vi: Dùng để nêu thêm một lý do.
        en: Introduces one more reason.
      equivalents: {vi: [vả lại], en: [besides]}
      examples:
        - zh: 走过去吧，现在不好打车，再说也不远。
          reading: Zǒu guòqu ba, xiànzài bù hǎo dǎchē, zàishuō yě bù yuǎn.
          vi: Đi bộ đi, giờ này khó bắt taxi, vả lại cũng không xa.
          en: Let's walk. Taxis are hard to get now, and besides, it isn't far.
  relations: {related: [再, 说]}
- headword: 就这样
  traditional: 就這樣
  reading: jiù zhè yàng
  sino_vietnamese: tựu giá dạng
  frequency_level: 3
  senses:
    - sense_key: that_is_it
      pos: phrase
      definitions:
        zh: 表示事情定下来了，或谈话到此结束。
        vi: Cho biết việc đã được chốt hoặc câu chuyện dừng ở đây.
        en: Settles a matter or closes a conversation.
      equivalents: {vi: [vậy nhé, cứ thế], en: [that's it]}
      examples:
        - zh: 那就这样，我先挂了。
          reading: Nà jiù zhèyàng, wǒ xiān guà le.
          vi: Vậy nhé, mình cúp máy đây.
          en: That's it, then; I'll hang up now.
  relations: {related: [就, 这样]}
- headword: 太好了
  traditional: 太好了
  reading: tài hǎo le
  sino_vietnamese: thái hảo liễu
  frequency_level: 3
  senses:
    - sense_key: great
      pos: phrase
      definitions:
        zh: 听到好消息时高兴地说的话。
        vi: Lời reo mừng khi nghe tin vui.
        en: A happy reaction to good news.
      equivalents: {vi: [tốt quá, tuyệt quá], en: [great, wonderful]}
      examples:
        - zh: 太好了，明天不用早起！
          reading: Tài hǎo le, míngtiān bùyòng zǎo qǐ!
          vi: Tuyệt quá, mai không phải dậy sớm!
          en: Great, no need to get up early tomorrow!
  relations: {related: [太, 好, 了]}
- headword: 不太
  traditional: 不太
  reading: bù tài
  sino_vietnamese: bất thái
  frequency_level: 3
  senses:
    - sense_key: not_very
      pos: phrase
      definitions:
        zh: 表示程度不高，是比较委婉的否定。
        vi: Cách phủ định nhẹ, chỉ mức độ không cao.
        en: A gentle negative that shows a low degree.
      equivalents: {vi: [không mấy, không quá], en: [not very]}
      examples:
        - zh: 我对这一带不太熟。
          reading: Wǒ duì zhè yīdài bù tài shú.
          vi: Tôi không rành khu này lắm.
          en: I'm not very familiar with this area.
  relations: {related: [不, 太]}
- headword: 最多
  traditional: 最多
  reading: zuì duō
  sino_vietnamese: tối đa
  frequency_level: 3
  senses:
    - sense_key: at_most
      pos: phrase
      definitions:
        zh: 表示不会超过某个数量。
        vi: Cho biết không vượt quá một số lượng.
        en: Gives the upper limit of an amount.
      equivalents: {vi: [tối đa, nhiều nhất], en: [at most]}
      examples:
        - zh: 这条小船最多坐四个人。
          reading: Zhè tiáo xiǎo chuán zuì duō zuò sì ge rén.
          vi: Chiếc thuyền nhỏ này chở tối đa bốn người.
          en: This little boat holds four people at most.
  relations: {related: [最, 多]}
- headword: 最少
  traditional: 最少
  reading: zuì shǎo
  sino_vietnamese: tối thiểu
  frequency_level: 3
  senses:
    - sense_key: at_least
      pos: phrase
      definitions:
        zh: 表示不会低于某个数量。
        vi: Cho biết không dưới một số lượng.
        en: Gives the lower limit of an amount.
      equivalents: {vi: [ít nhất, tối thiểu], en: [at least]}
      examples:
        - zh: 房东说最少要租半年。
          reading: Fángdōng shuō zuì shǎo yào zū bàn nián.
          vi: Chủ nhà bảo phải thuê ít nhất nửa năm.
          en: The landlord says we have to rent for at least six months.
  relations: {related: [最, 少]}
- headword: 特别是
  traditional: 特別是
  reading: tè bié shì
  sino_vietnamese: đặc biệt thị
  frequency_level: 3
  senses:
    - sense_key: in_particular
      pos: phrase
      definitions:
        zh: 从同类中指出最突出的一个。
        vi: Chỉ ra cái nổi bật hơn cả trong một nhóm.
        en: Picks out the most striking one of a group.
      equivalents: {vi: [nhất là, đặc biệt là], en: [especially, in particular]}
      examples:
        - zh: 她爱吃海鲜，特别是螃蟹。
          reading: Tā ài chī hǎixiān, tèbié shì pángxiè.
          vi: Cô ấy mê hải sản, nhất là cua.
          en: She loves seafood, especially crab.
  relations: {related: [特别, 是]}
- headword: 刚刚好
  traditional: 剛剛好
  reading: gāng gāng hǎo
  sino_vietnamese: cương cương hảo
  frequency_level: 4
  senses:
    - sense_key: just_right
      pos: phrase
      definitions:
        zh: 不多不少，正合适。
        vi: Không thừa không thiếu, rất phù hợp.
        en: Neither too much nor too little.
      equivalents: {vi: [vừa vặn, vừa phải], en: [just right]}
      examples:
        - zh: 洗澡水不冷不热，刚刚好。
          reading: Xǐzǎoshuǐ bù lěng bù rè, gānggāng hǎo.
          vi: Nước tắm không nóng không lạnh, rất vừa.
          en: The bathwater is neither hot nor cold, just right.
  relations: {related: [刚, 好]}
- headword: 马上就到
  traditional: 馬上就到
  reading: mǎ shàng jiù dào
  sino_vietnamese: mã thượng tựu đáo
  frequency_level: 4
  senses:
    - sense_key: almost_there
      pos: phrase
      definitions:
        zh: 告诉等待的人很快就会到达。
        vi: Báo cho người đang đợi rằng sắp tới nơi.
        en: Tells someone who is waiting that arrival is moments away.
      equivalents: {vi: [đến ngay], en: [be right there]}
      examples:
        - zh: 你们先点菜，我马上就到。
          reading: Nǐmen xiān diǎn cài, wǒ mǎshàng jiù dào.
          vi: Mọi người gọi món trước đi, tôi đến ngay.
          en: Go ahead and order; I'll be right there.
  relations: {related: [马上, 就, 到]}
- headword: 不一定
  traditional: 不一定
  reading: bù yī dìng
  sino_vietnamese: bất nhất định
  frequency_level: 3
  senses:
    - sense_key: not_necessarily
      pos: phrase
      definitions:
        zh: 表示可能是这样，也可能不是。
        vi: Cho biết có thể như vậy mà cũng có thể không.
        en: Says that something may or may not be so.
      equivalents: {vi: [chưa chắc], en: [not necessarily]}
      examples:
        - zh: 贵的不一定适合你。
          reading: Guì de bù yīdìng shìhé nǐ.
          vi: Đồ đắt chưa chắc đã hợp với bạn.
          en: The expensive one isn't necessarily right for you.
  relations: {related: [不, 一定]}
- headword: 一定要
  traditional: 一定要
  reading: yī dìng yào
  sino_vietnamese: nhất định yếu
  frequency_level: 3
  senses:
    - sense_key: be_sure_to
      pos: phrase
      definitions:
        zh: 强调某件事非做不可。
        vi: Nhấn mạnh một việc không thể không làm.
        en: Urges that something be done without fail.
      equivalents: {vi: [nhất định phải], en: [be sure to, must]}
      examples:
        - zh: 到了河内一定要尝尝鸡蛋咖啡。
          reading: Dàole Hénèi yīdìng yào chángchang jīdàn kāfēi.
          vi: Đến Hà Nội nhất định phải thử cà phê trứng.
          en: Be sure to try egg coffee when you're in Hanoi.
  relations: {related: [一定, 要]}
- headword: 从来不
  traditional: 從來不
  reading: cóng lái bù
  sino_vietnamese: tòng lai bất
  frequency_level: 3
  senses:
    - sense_key: never
      pos: phrase
      definitions:
        zh: 表示一向没有做某事的习惯。
        vi: Cho biết xưa nay không hề có thói quen làm việc gì.
        en: Says that someone does not do something at any time.
      equivalents: {vi: [không bao giờ], en: [never]}
      examples:
        - zh: 我爸从来不睡懒觉。
          reading: Wǒ bà cónglái bù shuì lǎnjiào.
          vi: Bố tôi không bao giờ ngủ nướng.
          en: My dad never sleeps in.
  relations: {related: [从来, 不]}
- headword: 当然可以
  traditional: 當然可以
  reading: dāng rán kě yǐ
  sino_vietnamese: đương nhiên khả dĩ
  frequency_level: 3
  senses:
    - sense_key: certainly
      pos: phrase
      definitions:
        zh: 很痛快地答应别人的请求。
        vi: Lời vui vẻ chấp thuận một yêu cầu.
        en: A ready yes to a request.
      equivalents: {vi: [tất nhiên là được], en: [of course, certainly]}
      examples:
        - zh: 想带朋友来？当然可以！
          reading: Xiǎng dài péngyou lái? Dāngrán kěyǐ!
          vi: Muốn dẫn bạn đến à? Tất nhiên là được!
          en: You want to bring a friend? Of course you can!
  relations: {related: [当然, 可以]}
- headword: 不可能
  traditional: 不可能
  reading: bù kě néng
  sino_vietnamese: bất khả năng
  frequency_level: 3
  senses:
    - sense_key: impossible
      pos: phrase
      definitions:
        zh: 表示事情肯定不会发生或不是真的。
        vi: Khẳng định một việc sẽ không xảy ra hoặc không có thật.
        en: Says that something cannot happen or be true.
      equivalents: {vi: [không thể nào], en: [impossible, no way]}
      examples:
        - zh: 不可能，我明明锁了门！
          reading: Bù kěnéng, wǒ míngmíng suǒle mén!
          vi: Không thể nào, rõ ràng tôi đã khóa cửa mà!
          en: That's impossible; I know I locked the door!
  relations: {related: [不, 可能]}
- headword: 越来越好
  traditional: 越來越好
  reading: yuè lái yuè hǎo
  sino_vietnamese: việt lai việt hảo
  frequency_level: 4
  senses:
    - sense_key: better_and_better
      pos: phrase
      definitions:
        zh: 情况不断进步。
        vi: Tình hình không ngừng khá lên.
        en: Improving all the time.
      equivalents: {vi: [ngày càng tốt], en: [better and better]}
      examples:
        - zh: 祝你们的生意越来越好！
          reading: Zhù nǐmen de shēngyi yuè lái yuè hǎo!
          vi: Chúc anh chị làm ăn ngày càng phát đạt!
          en: May your business get better and better!
  relations: {related: [越来越, 好]}
- headword: 不用了
  traditional: 不用了
  reading: bù yòng le
  sino_vietnamese: bất dụng liễu
  frequency_level: 3
  senses:
    - sense_key: no_thanks
      pos: phrase
      definitions:
        zh: 客气地拒绝别人的好意。
        vi: Lời từ chối lịch sự trước ý tốt của người khác.
        en: Politely turns down an offer.
      equivalents: {vi: [không cần đâu, thôi khỏi], en: [no thanks]}
      examples:
        - zh: 不用了，我自己带了袋子。
          reading: Bùyòng le, wǒ zìjǐ dàile dàizi.
          vi: Không cần đâu, tôi có mang túi rồi.
          en: No thanks, I brought my own bag.
  relations: {related: [不用, 了]}
- headword: 真的吗
  traditional: 真的嗎
  reading: zhēn de ma
  sino_vietnamese: chân đích ma
  frequency_level: 3
  senses:
    - sense_key: really
      pos: phrase
      definitions:
        zh: 听到意外的事时表示吃惊或怀疑。
        vi: Lời tỏ ý ngạc nhiên hay ngờ vực trước tin bất ngờ.
        en: Shows surprise or doubt at what one has heard.
      equivalents: {vi: [thật à, thật không], en: [really]}
      examples:
        - zh: 真的吗？你要当爸爸了？
          reading: Zhēn de ma? Nǐ yào dāng bàba le?
          vi: Thật à? Cậu sắp làm bố rồi sao?
          en: Really? You're going to be a dad?
  relations: {related: [真的, 吗]}
- headword: 一会儿见
  traditional: 一會兒見
  reading: yī huìr jiàn
  sino_vietnamese: nhất hội nhi kiến
  frequency_level: 3
  senses:
    - sense_key: see_you_soon
      pos: phrase
      definitions:
        zh: 跟很快还会见面的人告别时说的话。
        vi: Lời chào người mà mình sắp gặp lại.
        en: A goodbye to someone one will meet again shortly.
      equivalents: {vi: [lát nữa gặp], en: [see you soon]}
      examples:
        - zh: 我去停车，一会儿见。
          reading: Wǒ qù tíngchē, yīhuìr jiàn.
          vi: Anh đi đỗ xe, lát nữa gặp nhé.
          en: I'll go park the car; see you soon.
  relations: {related: [一会儿, 见]}
- headword: 刚才的事
  traditional: 剛才的事
  reading: gāng cái de shì
  sino_vietnamese: cương tài đích sự
  frequency_level: 4
  senses:
    - sense_key: what_just_happened
      pos: phrase
      definitions:
        zh: 不久以前发生、双方都知道的那件事。
        vi: Việc vừa xảy ra cách đây ít phút mà cả hai bên đều biết.
        en: An event of a few moments ago that both speakers know about.
      equivalents: {vi: [chuyện lúc nãy], en: [what just happened]}
      examples:
        - zh: 刚才的事是我不对，你别生气了。
          reading: Gāngcái de shì shì wǒ bù duì, nǐ bié shēngqì le.
          vi: Chuyện lúc nãy là anh sai, em đừng giận nữa.
          en: What just happened was my fault; please don't be angry.
  relations: {related: [刚才, 事]}
- headword: 有时
  traditional: 有時
  reading: yǒu shí
  sino_vietnamese: hữu thời
  frequency_level: 2
  senses:
    - sense_key: sometimes
      pos: adverb
      definitions:
        zh: 表示某些时候是这样，但不总是这样。
        vi: Cho biết việc chỉ xảy ra vào một số lúc, không phải luôn luôn.
        en: On some occasions but not always.
      equivalents: {vi: [đôi khi, có lúc, thỉnh thoảng], en: [sometimes]}
      examples:
        - zh: 他忙起来，有时连午饭都忘了吃。
          reading: Tā máng qilai, yǒushí lián wǔfàn dōu wàngle chī.
          vi: Hễ bận là có lúc anh ấy quên cả ăn trưa.
          en: When he gets busy, he sometimes even forgets to eat lunch.
  relations:
    synonym: [有时候]
    related: [偶尔, 常常]
- headword: 不能
  traditional: 不能
  reading: bù néng
  sino_vietnamese: bất năng
  frequency_level: 2
  senses:
    - sense_key: unable
      pos: phrase
      definitions:
        zh: 没有能力或条件做某事。
        vi: Không có khả năng hoặc điều kiện để làm việc gì.
        en: To lack the ability or the chance to do something.
      equivalents: {vi: [không thể], en: [cannot, be unable to]}
      examples:
        - zh: 我明天要加班，不能去接你了。
          reading: Wǒ míngtiān yào jiābān, bù néng qù jiē nǐ le.
          vi: Mai anh phải tăng ca, không thể đi đón em được.
          en: I have to work late tomorrow, so I can't pick you up.
    - sense_key: not_allowed
      pos: phrase
      definitions:
        zh: 表示不允许这样做。
        vi: Cho biết việc đó bị cấm.
        en: Says that something is not allowed.
      equivalents: {vi: [không được], en: [must not, may not]}
      examples:
        - zh: 先生，门口不能停车。
          reading: Xiānsheng, ménkǒu bù néng tíngchē.
          vi: Anh ơi, không được đỗ xe trước cửa.
          en: Sir, you can't park at the entrance.
  relations:
    related: [不, 能, 不会]
- headword: 不会
  traditional: 不會
  reading: bù huì
  sino_vietnamese: bất hội
  frequency_level: 2
  senses:
    - sense_key: not_know_how
      pos: phrase
      definitions:
        zh: 没学过或没学好，所以做不了。
        vi: Chưa học hoặc chưa thạo nên không làm được.
        en: To be unable to do something because one has not learned it.
      equivalents: {vi: [không biết], en: [cannot, not know how to]}
      examples:
        - zh: 我在海边长大，却不会游泳。
          reading: Wǒ zài hǎibiān zhǎngdà, què bù huì yóuyǒng.
          vi: Tôi lớn lên ở vùng biển mà lại không biết bơi.
          en: I grew up by the sea, yet I can't swim.
    - sense_key: will_not
      pos: phrase
      definitions:
        zh: 表示认为某事不可能发生。
        vi: Cho rằng một việc không có khả năng xảy ra.
        en: Says that something is not going to happen.
      equivalents: {vi: [sẽ không], en: [won't]}
      examples:
        - zh: 放心吧，我不会告诉别人的。
          reading: Fàngxīn ba, wǒ bù huì gàosu biéren de.
          vi: Yên tâm đi, tớ sẽ không nói với ai đâu.
          en: Don't worry, I won't tell anyone.
  relations:
    related: [不, 会, 不能]
- headword: 还没
  traditional: 還沒
  reading: hái méi
  sino_vietnamese: hoàn một
  frequency_level: 2
  senses:
    - sense_key: not_yet
      pos: phrase
      definitions:
        zh: 表示事情到现在仍然没有发生。
        vi: Cho biết đến lúc này sự việc vẫn không xảy ra.
        en: Says that something has not happened up to now.
      equivalents: {vi: [chưa, vẫn chưa], en: [not yet]}
      examples:
        - zh: 你们先吃吧，我还没下班呢。
          reading: Nǐmen xiān chī ba, wǒ hái méi xiàbān ne.
          vi: Mọi người cứ ăn trước đi, tôi vẫn chưa tan làm.
          en: Go ahead and eat. I haven't left work yet.
  relations:
    related: [还, 没, 已经]
- headword: 通常
  traditional: 通常
  reading: tōng cháng
  sino_vietnamese: thông thường
  frequency_level: 3
  senses:
    - sense_key: usually
      pos: adverb
      definitions:
        zh: 表示大多数时候都是这样。
        vi: Cho biết phần lớn các lần đều như vậy.
        en: On most occasions.
      equivalents: {vi: [thường, thông thường], en: [usually, normally]}
      examples:
        - zh: 我通常坐地铁上班，下大雨才打车。
          reading: Wǒ tōngcháng zuò dìtiě shàngbān, xià dàyǔ cái dǎchē.
          vi: Tôi thường đi làm bằng tàu điện ngầm, mưa to mới gọi taxi.
          en: I usually take the subway to work and only get a taxi when it pours.
    - sense_key: usual
      pos: adjective
      definitions:
        zh: 一般的，不特殊的。
        vi: Hay gặp, không có gì đặc biệt.
        en: Of the ordinary kind, not special.
      equivalents: {vi: [thông thường], en: [usual, normal]}
      examples:
        - zh: 通常的做法是先付一半定金。
          reading: Tōngcháng de zuòfǎ shì xiān fù yībàn dìngjīn.
          vi: Cách làm thông thường là đặt cọc trước một nửa.
          en: The usual practice is to pay half up front as a deposit.
  relations:
    synonym: [一般]
    related: [平时, 常常, 往往]
