- headword: 之前
  traditional: 之前
  reading: zhī qián
  sino_vietnamese: chi tiền
  frequency_level: 2
  senses:
    - sense_key: before
      pos: noun
      definitions:
        zh: 比某个时间或某件事早的时候。
        vi: Khoảng thời gian sớm hơn một mốc hay một sự việc.
        en: The time earlier than a stated moment or event.
      equivalents: {vi: [trước, trước khi], en: [before, prior to]}
      examples:
        - zh: 刷墙之前，先用报纸把地板盖好。
          reading: Shuā qiáng zhīqián, xiān yòng bàozhǐ bǎ dìbǎn gàihǎo.
          vi: Trước khi sơn tường, lấy báo phủ kín sàn đã.
          en: Cover the floor with newspaper before you paint the walls.
    - sense_key: previously
      pos: noun
      definitions:
        zh: 单独使用，指过去的某个时候。
        vi: Dùng một mình, chỉ một lúc nào đó đã qua.
        en: Used alone for some time in the past.
      equivalents: {vi: [trước đây, lúc trước], en: [previously, earlier]}
      examples:
        - zh: 你之前不是说不想去吗？
          reading: Nǐ zhīqián bù shì shuō bù xiǎng qù ma?
          vi: Lúc trước cậu bảo không muốn đi cơ mà?
          en: Didn't you say earlier that you didn't want to go?
  relations:
    collocation: [在此之前]
    synonym: [以前]
    antonym: [之后]
- headword: 之后
  traditional: 之後
  reading: zhī hòu
  sino_vietnamese: chi hậu
  frequency_level: 2
  senses:
    - sense_key: after
      pos: noun
      definitions:
        zh: 比某个时间或某件事晚的时候。
        vi: Khoảng thời gian muộn hơn một mốc hay một sự việc.
        en: The time later than a stated moment or event.
      equivalents: {vi: [sau, sau khi], en: [after]}
      examples:
        - zh: 养了狗之后，他天天六点起床。
          reading: Yǎngle gǒu zhīhòu, tā tiāntiān liù diǎn qǐchuáng.
          vi: Sau khi nuôi chó, ngày nào anh ấy cũng dậy từ sáu giờ.
          en: After getting a dog, he started waking up at six every day.
    - sense_key: afterward
      pos: noun
      definitions:
        zh: 单独使用，指前面所说的事情结束以后。
        vi: Dùng một mình, chỉ lúc việc vừa kể đã xong.
        en: Used alone for the time following what was just mentioned.
      equivalents: {vi: [sau đó], en: [afterward, later]}
      examples:
        - zh: 我们见过一面，之后就没联系了。
          reading: Wǒmen jiànguo yī miàn, zhīhòu jiù méi liánxì le.
          vi: Chúng tôi gặp nhau một lần, sau đó không liên lạc nữa.
          en: We met once and lost touch afterward.
  relations:
    collocation: [不久之后]
    synonym: [以后]
    antonym: [之前]
- headword: 之间
  traditional: 之間
  reading: zhī jiān
  sino_vietnamese: chi gian
  frequency_level: 2
  senses:
    - sense_key: between_limits
      pos: noun
      definitions:
        zh: 两个地点、时间或数量以内的范围。
        vi: Khoảng nằm trong hai địa điểm, hai mốc giờ hay hai con số.
        en: The range bounded by two places, times or amounts.
      equivalents: {vi: [giữa, trong khoảng], en: [between]}
      examples:
        - zh: 这两个岛之间每天都有船。
          reading: Zhè liǎng ge dǎo zhījiān měi tiān dōu yǒu chuán.
          vi: Giữa hai hòn đảo này ngày nào cũng có tàu.
          en: Boats run between these two islands every day.
    - sense_key: among_people
      pos: noun
      definitions:
        zh: 指两方或几方互相的关系。
        vi: Chỉ quan hệ qua lại của hai hay nhiều bên.
        en: Refers to the relationship of two or more parties.
      equivalents: {vi: [giữa, với nhau], en: [between, among]}
      examples:
        - zh: 你们之间是不是有什么误会？
          reading: Nǐmen zhījiān shì bu shì yǒu shénme wùhuì?
          vi: Giữa hai bạn có hiểu lầm gì phải không?
          en: Is there some misunderstanding between you?
  relations:
    collocation: [朋友之间]
    related: [中间, 之]
- headword: 其中
  traditional: 其中
  reading: qí zhōng
  sino_vietnamese: kỳ trung
  frequency_level: 3
  senses:
    - sense_key: among_them
      pos: noun
      definitions:
        zh: 前面说到的范围里面。
        vi: Bên trong nhóm hay phạm vi vừa nhắc tới.
        en: Inside the group or range just mentioned.
      equivalents: {vi: [trong đó, trong số đó], en: [among them, of which]}
      examples:
        - zh: 我们班有二十个人，其中五个来自越南。
          reading: Wǒmen bān yǒu èrshí ge rén, qízhōng wǔ ge láizì Yuènán.
          vi: Lớp tôi có hai mươi người, trong đó năm người đến từ Việt Nam.
          en: There are twenty people in our class, five of whom are from Vietnam.
  relations:
    collocation: [其中之一]
    related: [里面, 包括]
- headword: 以上
  traditional: 以上
  reading: yǐ shàng
  sino_vietnamese: dĩ thượng
  frequency_level: 3
  senses:
    - sense_key: above_level
      pos: noun
      definitions:
        zh: 达到或高于某个数量、等级的范围。
        vi: Phạm vi bằng hoặc cao hơn một con số, một cấp bậc.
        en: The range at or higher than a stated number or level.
      equivalents: {vi: [trở lên, trên], en: [or more, above, over]}
      examples:
        - zh: 买三件以上可以打八折。
          reading: Mǎi sān jiàn yǐshàng kěyǐ dǎ bā zhé.
          vi: Mua từ ba món trở lên được giảm hai mươi phần trăm.
          en: Buy three or more and get twenty percent off.
    - sense_key: the_above
      pos: noun
      definitions:
        zh: 前面已经说过或写过的内容。
        vi: Những điều đã nói hoặc viết ở phần trước.
        en: What has been said or written up to this point.
      equivalents: {vi: [trên đây, nêu trên], en: [the above]}
      examples:
        - zh: 请确认以上信息是否正确。
          reading: Qǐng quèrèn yǐshàng xìnxī shìfǒu zhèngquè.
          vi: Vui lòng kiểm tra xem thông tin trên đây đã đúng chưa.
          en: Please confirm that the above information is correct.
  relations:
    collocation: [一半以上]
    antonym: [以下]
    related: [超过]
- headword: 以下
  traditional: 以下
  reading: yǐ xià
  sino_vietnamese: dĩ hạ
  frequency_level: 3
  senses:
    - sense_key: below_level
      pos: noun
      definitions:
        zh: 不高于某个数量、等级的范围。
        vi: Phạm vi không vượt quá một con số, một cấp bậc.
        en: The range no higher than a stated number or level.
      equivalents: {vi: [trở xuống, dưới], en: [under, below, or less]}
      examples:
        - zh: 这个玩具不适合三岁以下的孩子。
          reading: Zhège wánjù bù shìhé sān suì yǐxià de háizi.
          vi: Đồ chơi này không phù hợp với trẻ dưới ba tuổi.
          en: This toy isn't suitable for children under three.
    - sense_key: the_following
      pos: noun
      definitions:
        zh: 接下来要说或写的内容。
        vi: Những điều sắp được nói hoặc viết tiếp theo.
        en: What is about to be said or written next.
      equivalents: {vi: [sau đây, dưới đây], en: [the following]}
      examples:
        - zh: 请以下同学到办公室来。
          reading: Qǐng yǐxià tóngxué dào bàngōngshì lái.
          vi: Mời các em có tên sau đây lên văn phòng.
          en: Would the following students please come to the office?
  relations:
    collocation: [零度以下]
    antonym: [以上]
    related: [下面]
- headword: 左右
  traditional: 左右
  reading: zuǒ yòu
  sino_vietnamese: tả hữu
  frequency_level: 2
  senses:
    - sense_key: approximately
      pos: particle
      definitions:
        zh: 用在数量后面，表示比这个数多一点儿或少一点儿。
        vi: Đặt sau số lượng, cho biết có thể hơn hoặc kém một chút.
        en: Follows an amount to show that it may be a little more or less.
      equivalents: {vi: [khoảng, chừng], en: [about, around, or so]}
      examples:
        - zh: 来找你的人四十岁左右，戴着眼镜。
          reading: Lái zhǎo nǐ de rén sìshí suì zuǒyòu, dàizhe yǎnjìng.
          vi: Người đến tìm anh khoảng bốn mươi tuổi, có đeo kính.
          en: The person who came looking for you was about forty and wore glasses.
    - sense_key: both_sides
      pos: noun
      definitions:
        zh: 左边和右边两个方向。
        vi: Cả hai phía của một người hay một vật.
        en: The two sides of a person or thing.
      equivalents: {vi: [trái phải, hai bên], en: [left and right]}
      examples:
        - zh: 他才三岁，还分不清左右。
          reading: Tā cái sān suì, hái fēn bu qīng zuǒyòu.
          vi: Bé mới ba tuổi, chưa phân biệt được trái phải.
          en: He's only three and can't tell left from right yet.
  relations:
    synonym: [大概]
    related: [差不多, 左, 右]
- headword: 等等
  traditional: 等等
  reading: děng děng
  sino_vietnamese: đẳng đẳng
  frequency_level: 3
  senses:
    - sense_key: and_so_on
      pos: particle
      definitions:
        zh: 用在几个例子后面，表示还有同类的没说完。
        vi: Đặt cuối phần liệt kê, cho biết còn những thứ cùng loại.
        en: Ends a list to show that there are more things of the same kind.
      equivalents: {vi: [vân vân], en: [and so on, et cetera]}
      examples:
        - zh: 露营要带帐篷、睡袋、手电筒等等。
          reading: Lùyíng yào dài zhàngpeng, shuìdài, shǒudiàntǒng děngděng.
          vi: Đi cắm trại phải mang lều, túi ngủ, đèn pin, vân vân.
          en: For camping you need a tent, a sleeping bag, a flashlight and so on.
    - sense_key: wait_a_moment
      pos: verb
      reading: děng deng
      definitions:
        zh: 停下来等一小会儿。
        vi: Dừng lại chờ trong chốc lát.
        en: To stop and stay for a short time.
      equivalents: {vi: [đợi đã, chờ chút], en: [wait, hold on]}
      examples:
        - zh: 再等等吧，雨马上就停了。
          reading: Zài děngdeng ba, yǔ mǎshàng jiù tíng le.
          vi: Chờ thêm chút đi, mưa sắp tạnh rồi.
          en: Let's wait a little longer. The rain is about to stop.
  relations:
    related: [等, 比如, 等一下]
- headword: 要是
  traditional: 要是
  reading: yào shi
  sino_vietnamese: yếu thị
  frequency_level: 2
  senses:
    - sense_key: if
      pos: conjunction
      definitions:
        zh: 口语里用来提出假设，后面常有“就”。
        vi: Dùng trong khẩu ngữ để nêu giả thiết, vế sau thường có 就.
        en: Introduces a supposition in speech and is often followed by 就.
      equivalents: {vi: [nếu, giá mà], en: [if, suppose]}
      examples:
        - zh: 要是我没接电话，你就给我留言。
          reading: Yàoshi wǒ méi jiē diànhuà, nǐ jiù gěi wǒ liúyán.
          vi: Nếu anh không nghe máy thì em cứ để lại lời nhắn.
          en: If I don't pick up, just leave me a message.
  relations:
    synonym: [如果]
    related: [的话, 要不是]
- headword: 要不
  traditional: 要不
  reading: yào bù
  sino_vietnamese: yếu bất
  frequency_level: 3
  senses:
    - sense_key: suggestion
      pos: conjunction
      definitions:
        zh: 用商量的语气提出另一个办法。
        vi: Dùng để nhẹ nhàng gợi ý một cách khác.
        en: Gently puts forward another option.
      equivalents: {vi: [hay là], en: [how about, why not]}
      examples:
        - zh: 队太长了，要不咱们换一家吧。
          reading: Duì tài cháng le, yàobù zánmen huàn yī jiā ba.
          vi: Xếp hàng dài quá, hay là mình sang quán khác đi.
          en: The line is too long. How about we try somewhere else?
    - sense_key: otherwise
      pos: conjunction
      definitions:
        zh: 口语里引出不这样做的结果。
        vi: Dùng trong khẩu ngữ để nêu điều sẽ xảy ra khi không làm vậy.
        en: In speech, introduces the result of not doing something.
      equivalents: {vi: [không thì, kẻo], en: [otherwise, or else]}
      examples:
        - zh: 密码你得记下来，要不明天又忘了。
          reading: Mìmǎ nǐ děi jì xiàlai, yàobù míngtiān yòu wàng le.
          vi: Mật khẩu bố phải ghi lại, không thì mai lại quên.
          en: You'd better write the password down, or else you'll forget it again tomorrow.
  relations:
    synonym: [不然, 否则, 要不然]
- headword: 不然
  traditional: 不然
  reading: bù rán
  sino_vietnamese: bất nhiên
  frequency_level: 3
  senses:
    - sense_key: otherwise
      pos: conjunction
      definitions:
        zh: 表示如果不是前面说的那样，就会有后面的结果。
        vi: Nêu kết quả sẽ có nếu sự việc không như vừa nói.
        en: Introduces what would happen if things were not as just stated.
      equivalents: {vi: [nếu không, không thì], en: [otherwise, or else]}
      examples:
        - zh: 幸好你叫了我，不然我就坐过站了。
          reading: Xìnghǎo nǐ jiàole wǒ, bùrán wǒ jiù zuòguò zhàn le.
          vi: May mà cậu gọi, không thì tớ đi quá bến rồi.
          en: Good thing you called out to me, or else I'd have missed my stop.
  relations:
    collocation: [要不然]
    synonym: [否则, 要不]
- headword: 既然
  traditional: 既然
  reading: jì rán
  sino_vietnamese: ký nhiên
  frequency_level: 3
  senses:
    - sense_key: given_that
      pos: conjunction
      definitions:
        zh: 先提出已经知道的事实，再从中得出结论。
        vi: Nêu một sự thật đã biết để từ đó rút ra kết luận.
        en: States a known fact from which a conclusion is then drawn.
      equivalents: {vi: [đã, một khi đã], en: [since, now that]}
      examples:
        - zh: 既然来了，就吃了饭再走吧。
          reading: Jìrán lái le, jiù chīle fàn zài zǒu ba.
          vi: Đã đến đây thì ăn cơm rồi hãy về.
          en: Since you're here, stay and eat with us.
  relations:
    collocation: [既然如此]
    related: [因为, 就]
- headword: 即使
  traditional: 即使
  reading: jí shǐ
  sino_vietnamese: tức sử
  frequency_level: 3
  senses:
    - sense_key: even_if
      pos: conjunction
      definitions:
        zh: 假设一种情况，说明结果不会因此改变，常跟“也”连用。
        vi: Nêu một giả thiết không làm kết quả thay đổi, thường đi với 也.
        en: Supposes a case that would not change the result, usually with 也.
      equivalents: {vi: [cho dù, dù], en: [even if]}
      examples:
        - zh: 即使现在打车，也赶不上那班火车了。
          reading: Jíshǐ xiànzài dǎchē, yě gǎn bu shàng nà bān huǒchē le.
          vi: Cho dù bây giờ bắt taxi cũng không kịp chuyến tàu đó nữa.
          en: Even if we take a taxi now, we won't make that train.
  relations:
    related: [尽管, 虽然, 也]
- headword: 不管
  traditional: 不管
  reading: bù guǎn
  sino_vietnamese: bất quản
  frequency_level: 3
  senses:
    - sense_key: no_matter
      pos: conjunction
      definitions:
        zh: 表示在任何条件下结果都一样，多用于口语。
        vi: Cho biết trong điều kiện nào kết quả cũng như nhau, hay dùng khi nói.
        en: Shows, mostly in speech, that the result is the same in any case.
      equivalents: {vi: [bất kể, dù], en: [no matter, regardless of]}
      examples:
        - zh: 不管多晚，到了都给我发个消息。
          reading: Bùguǎn duō wǎn, dàole dōu gěi wǒ fā ge xiāoxi.
          vi: Dù muộn thế nào, đến nơi con cũng nhắn cho mẹ nhé.
          en: Text me when you arrive, no matter how late it is.
    - sense_key: ignore
      pos: verb
      definitions:
        zh: 对人或事不过问、不照顾。
        vi: Không ngó ngàng, không lo đến một người hay một việc.
        en: To take no interest in or responsibility for something.
      equivalents: {vi: [mặc kệ, bỏ mặc], en: [ignore, neglect]}
      examples:
        - zh: 你不能把小狗扔在家里不管。
          reading: Nǐ bù néng bǎ xiǎo gǒu rēng zài jiā li bùguǎn.
          vi: Cậu không thể bỏ mặc con cún ở nhà được.
          en: You can't just leave the puppy at home to fend for itself.
  relations:
    collocation: [不管怎么样]
    synonym: [无论]
    related: [管]
- headword: 无论
  traditional: 無論
  reading: wú lùn
  sino_vietnamese: vô luận
  frequency_level: 3
  senses:
    - sense_key: no_matter
      pos: conjunction
      definitions:
        zh: 表示条件不同而结果不变，比“不管”正式。
        vi: Cho biết điều kiện thay đổi mà kết quả không đổi, trang trọng hơn 不管.
        en: Shows that the result holds under all conditions; more formal than 不管.
      equivalents: {vi: [bất luận, bất kể, dù], en: [no matter, regardless of]}
      examples:
        - zh: 无论走到哪里，她都带着那张照片。
          reading: Wúlùn zǒudào nǎlǐ, tā dōu dàizhe nà zhāng zhàopiàn.
          vi: Dù đi đến đâu, bà cũng mang theo tấm ảnh ấy.
          en: No matter where she goes, she carries that photo with her.
  relations:
    collocation: [无论如何]
    synonym: [不管]
- headword: 尽管
  traditional: 儘管
  reading: jǐn guǎn
  sino_vietnamese: tẫn quản
  frequency_level: 3
  senses:
    - sense_key: even_though
      pos: conjunction
      definitions:
        zh: 先承认一个事实，再说出跟它相反的情况。
        vi: Thừa nhận một sự thật rồi nêu điều trái với sự thật ấy.
        en: Admits a fact before stating something that goes against it.
      equivalents: {vi: [mặc dù, tuy], en: [even though, although]}
      examples:
        - zh: 尽管脚很疼，他还是跑到了终点。
          reading: Jǐnguǎn jiǎo hěn téng, tā háishi pǎodàole zhōngdiǎn.
          vi: Mặc dù chân rất đau, anh ấy vẫn chạy về đến đích.
          en: Even though his foot hurt badly, he made it to the finish line.
    - sense_key: feel_free
      pos: adverb
      definitions:
        zh: 让对方放心去做，不用有顾虑。
        vi: Bảo người khác yên tâm mà làm, không phải ngại.
        en: Tells someone to do something without hesitating.
      equivalents: {vi: [cứ, cứ việc], en: [feel free]}
      examples:
        - zh: 这些工具你尽管拿去用。
          reading: Zhèxiē gōngjù nǐ jǐnguǎn náqù yòng.
          vi: Mấy dụng cụ này anh cứ việc lấy mà dùng.
          en: Feel free to borrow any of these tools.
  relations:
    collocation: [尽管如此]
    synonym: [虽然]
    related: [即使]
- headword: 不仅
  traditional: 不僅
  reading: bù jǐn
  sino_vietnamese: bất cận
  frequency_level: 3
  senses:
    - sense_key: not_only
      pos: conjunction
      definitions:
        zh: 表示除了这一点还有更进一步的，常跟“还”“而且”连用。
        vi: Cho biết ngoài điều này còn điều hơn nữa, thường đi với 还 hoặc 而且.
        en: Signals that a further point will follow, often with 还 or 而且.
      equivalents: {vi: [không chỉ, không những], en: [not only]}
      examples:
        - zh: 竹子不仅能做家具，还能造纸。
          reading: Zhúzi bùjǐn néng zuò jiājù, hái néng zào zhǐ.
          vi: Tre không chỉ dùng làm bàn ghế mà còn làm được giấy.
          en: Bamboo is used not only for furniture but also for paper.
  relations:
    collocation: [不仅如此]
    synonym: [不但]
    related: [而且]
- headword: 并且
  traditional: 並且
  reading: bìng qiě
  sino_vietnamese: tịnh thả
  frequency_level: 3
  senses:
    - sense_key: and_also
      pos: conjunction
      definitions:
        zh: 连接两个动作或句子，表示同时发生或更进一层。
        vi: Nối hai hành động hay hai vế câu cùng xảy ra hoặc tăng tiến.
        en: Joins two actions or clauses, with the second adding to the first.
      equivalents: {vi: [và, đồng thời], en: [and, moreover]}
      examples:
        - zh: 店家道了歉，并且把钱退给了我。
          reading: Diànjiā dàole qiàn, bìngqiě bǎ qián tuì gěi le wǒ.
          vi: Cửa hàng đã xin lỗi và hoàn tiền cho tôi.
          en: The store apologized and also gave me a refund.
  relations:
    synonym: [而且]
    related: [同时]
- headword: 由于
  traditional: 由於
  reading: yóu yú
  sino_vietnamese: do vu
  frequency_level: 3
  senses:
    - sense_key: due_to
      pos: preposition
      definitions:
        zh: 用在名词前面说明原因，多用于书面语。
        vi: Đặt trước danh từ để nêu nguyên nhân, hay dùng trong văn viết.
        en: Comes before a noun to give a cause, mostly in writing.
      equivalents: {vi: [do, vì], en: [due to, because of]}
      examples:
        - zh: 由于版权原因，这首歌暂时无法播放。
          reading: Yóuyú bǎnquán yuányīn, zhè shǒu gē zànshí wúfǎ bōfàng.
          vi: Vì lý do bản quyền, bài hát này tạm thời không phát được.
          en: This song is currently unavailable due to copyright restrictions.
    - sense_key: because
      pos: conjunction
      definitions:
        zh: 用在前一个分句里说明原因，后一个分句说结果。
        vi: Mở đầu vế chỉ nguyên nhân, vế sau nêu kết quả.
        en: Opens a clause of reason that is followed by its result.
      equivalents: {vi: [bởi vì, do], en: [because, as]}
      examples:
        - zh: 由于报名的人太少，这门课不开了。
          reading: Yóuyú bàomíng de rén tài shǎo, zhè mén kè bù kāi le.
          vi: Do quá ít người đăng ký nên môn này không mở lớp nữa.
          en: As too few people signed up, the course won't run.
  relations:
    synonym: [因为]
    related: [因此, 原因]
- headword: 因此
  traditional: 因此
  reading: yīn cǐ
  sino_vietnamese: nhân thử
  frequency_level: 3
  senses:
    - sense_key: therefore
      pos: conjunction
      definitions:
        zh: 引出由前面的原因带来的结果。
        vi: Dẫn ra kết quả của nguyên nhân vừa nêu.
        en: Introduces the result of the reason just given.
      equivalents: {vi: [vì vậy, do đó], en: [therefore, so]}
      examples:
        - zh: 这里阳光充足，因此葡萄特别甜。
          reading: Zhèlǐ yángguāng chōngzú, yīncǐ pútao tèbié tián.
          vi: Vùng này nhiều nắng, vì vậy nho rất ngọt.
          en: This area gets plenty of sun, so the grapes are especially sweet.
  relations:
    synonym: [所以]
    related: [由于, 于是]
- headword: 否则
  traditional: 否則
  reading: fǒu zé
  sino_vietnamese: phủ tắc
  frequency_level: 3
  senses:
    - sense_key: otherwise
      pos: conjunction
      definitions:
        zh: 引出不照前面说的去做的后果，语气比较正式。
        vi: Nêu hậu quả của việc không làm theo điều vừa nói, khá trang trọng.
        en: Rather formally introduces the consequence of not doing as stated.
      equivalents: {vi: [nếu không, bằng không], en: [otherwise]}
      examples:
        - zh: 请按时还书，否则要交罚款。
          reading: Qǐng ànshí huán shū, fǒuzé yào jiāo fákuǎn.
          vi: Vui lòng trả sách đúng hạn, nếu không sẽ phải nộp phạt.
          en: Please return books on time; otherwise you'll have to pay a fine.
  relations:
    synonym: [不然, 要不]
    related: [除非]
- headword: 另外
  traditional: 另外
  reading: lìng wài
  sino_vietnamese: lánh ngoại
  frequency_level: 2
  senses:
    - sense_key: in_addition
      pos: conjunction
      definitions:
        zh: 说完一件事以后，用来再补充一件。
        vi: Dùng để nói thêm một việc sau việc vừa nêu.
        en: Adds one more point after another has been made.
      equivalents: {vi: [ngoài ra], en: [also, in addition]}
      examples:
        - zh: 明早八点集合，另外，别忘了带水。
          reading: Míngzǎo bā diǎn jíhé, lìngwài, bié wàngle dài shuǐ.
          vi: Tám giờ sáng mai tập trung, ngoài ra đừng quên mang nước.
          en: We meet at eight tomorrow morning. Also, don't forget to bring water.
    - sense_key: other
      pos: determiner
      definitions:
        zh: 指已经说到的以外的人或东西。
        vi: Chỉ người hay vật nằm ngoài số đã nhắc tới.
        en: Points to people or things apart from those mentioned.
      equivalents: {vi: [khác, còn lại], en: [other, another]}
      examples:
        - zh: 这只袜子在这儿，另外一只呢？
          reading: Zhè zhī wàzi zài zhèr, lìngwài yī zhī ne?
          vi: Một chiếc tất ở đây, chiếc còn lại đâu?
          en: Here's one sock, but where's the other?
    - sense_key: separately
      pos: adverb
      definitions:
        zh: 表示在原有的以外再单独做。
        vi: Cho biết làm thêm, tách khỏi phần đã có.
        en: Shows that something is done on top of what is included.
      equivalents: {vi: [riêng, thêm], en: [separately, extra]}
      examples:
        - zh: 早餐要另外付钱吗？
          reading: Zǎocān yào lìngwài fù qián ma?
          vi: Bữa sáng có phải trả tiền riêng không?
          en: Do we have to pay extra for breakfast?
  relations:
    synonym: [另]
    related: [其他, 除此之外]
- headword: 比如
  traditional: 比如
  reading: bǐ rú
  sino_vietnamese: tỷ như
  frequency_level: 2
  senses:
    - sense_key: for_example
      pos: conjunction
      definitions:
        zh: 放在例子前面，用来说明前面的话。
        vi: Đặt trước một trường hợp cụ thể để làm rõ điều vừa nói.
        en: Introduces a particular case that illustrates what was said.
      equivalents: {vi: [ví dụ, chẳng hạn], en: [for example, such as]}
      examples:
        - zh: 送点儿实用的吧，比如一把好伞。
          reading: Sòng diǎnr shíyòng de ba, bǐrú yī bǎ hǎo sǎn.
          vi: Tặng thứ gì thiết thực đi, một chiếc ô tốt chẳng hạn.
          en: Give something practical, such as a good umbrella.
  relations:
    collocation: [比如说]
    related: [像, 等等]
- headword: 首先
  traditional: 首先
  reading: shǒu xiān
  sino_vietnamese: thủ tiên
  frequency_level: 3
  senses:
    - sense_key: first_of_all
      pos: conjunction
      definitions:
        zh: 要说几点的时候，用来引出第一点。
        vi: Dùng để mở ra ý thứ nhất khi trình bày nhiều ý.
        en: Introduces the opening point of several.
      equivalents: {vi: [trước hết, trước tiên], en: [first of all, firstly]}
      examples:
        - zh: 首先，感谢各位来参加我们的婚礼。
          reading: Shǒuxiān, gǎnxiè gèwèi lái cānjiā wǒmen de hūnlǐ.
          vi: Trước hết, xin cảm ơn quý vị đã đến dự lễ cưới của chúng tôi.
          en: First of all, thank you all for coming to our wedding.
    - sense_key: before_others
      pos: adverb
      definitions:
        zh: 表示比别的人或事都早。
        vi: Cho biết sớm hơn mọi người hay mọi việc khác.
        en: Earlier than anyone or anything else.
      equivalents: {vi: [đầu tiên], en: [first]}
      examples:
        - zh: 是邻居首先闻到了烟味。
          reading: Shì línjū shǒuxiān wéndàole yānwèi.
          vi: Hàng xóm là người đầu tiên ngửi thấy mùi khói.
          en: It was a neighbor who first smelled the smoke.
  relations:
    antonym: [最后]
    related: [先, 然后]
- headword: 然而
  traditional: 然而
  reading: rán ér
  sino_vietnamese: nhiên nhi
  frequency_level: 3
  senses:
    - sense_key: however
      pos: conjunction
      definitions:
        zh: 书面语里用来引出跟前面相反的意思。
        vi: Dùng trong văn viết để chuyển sang ý trái ngược.
        en: In writing, turns to a point that contrasts with the last one.
      equivalents: {vi: [tuy nhiên, thế nhưng], en: [however, yet]}
      examples:
        - zh: 实验失败了很多次，然而没有人放弃。
          reading: Shíyàn shībàile hěn duō cì, rán'ér méiyǒu rén fàngqì.
          vi: Thí nghiệm thất bại nhiều lần, thế nhưng không ai bỏ cuộc.
          en: The experiment failed many times, yet no one gave up.
  relations:
    synonym: [但是, 可是]
    related: [却]
- headword: 却
  traditional: 卻
  reading: què
  sino_vietnamese: khước
  frequency_level: 2
  senses:
    - sense_key: contrary_to_expectation
      pos: adverb
      definitions:
        zh: 用在主语后面，表示情况跟预想的相反。
        vi: Đứng sau chủ ngữ, cho biết sự việc trái với điều tưởng sẽ xảy ra.
        en: Follows the subject to mark something contrary to expectation.
      equivalents: {vi: [lại, vậy mà], en: [yet, but]}
      examples:
        - zh: 大家都急坏了，他却在那儿喝茶。
          reading: Dàjiā dōu jíhuài le, tā què zài nàr hē chá.
          vi: Mọi người lo sốt vó, vậy mà anh ta lại ngồi đó uống trà.
          en: Everyone was frantic, yet there he was drinking tea.
  relations:
    related: [但是, 然而, 竟然]
- headword: 与
  traditional: 與
  reading: yǔ
  sino_vietnamese: dữ
  frequency_level: 3
  senses:
    - sense_key: and
      pos: conjunction
      definitions:
        zh: 连接两个并列的词，多用于书面语和标题。
        vi: Nối hai từ ngang hàng, thường gặp trong văn viết và tiêu đề.
        en: Joins two words of equal rank, mostly in writing and titles.
      equivalents: {vi: [và], en: [and]}
      examples:
        - zh: 今天讲座的题目是“睡眠与健康”。
          reading: Jīntiān jiǎngzuò de tímù shì “shuìmián yǔ jiànkāng”.
          vi: Chủ đề buổi nói chuyện hôm nay là “Giấc ngủ và sức khỏe”.
          en: Today's lecture is called “Sleep and Health.”
    - sense_key: with
      pos: preposition
      definitions:
        zh: 引出有关系或相比较的另一方，比“跟”正式。
        vi: Dẫn ra bên có liên quan hoặc được so sánh, trang trọng hơn 跟.
        en: Introduces the other party in a relation or comparison; more formal than 跟.
      equivalents: {vi: [với], en: [with]}
      examples:
        - zh: 这件事与你无关。
          reading: Zhè jiàn shì yǔ nǐ wúguān.
          vi: Chuyện này không liên quan gì đến anh.
          en: This has nothing to do with you.
  relations:
    collocation: [与众不同]
    synonym: [和, 跟]
- headword: 或
  traditional: 或
  reading: huò
  sino_vietnamese: hoặc
  frequency_level: 3
  senses:
    - sense_key: or
      pos: conjunction
      definitions:
        zh: 表示在几项里选一项，多用于书面语。
        vi: Cho biết chọn một trong vài khả năng, hay dùng trong văn viết.
        en: Links alternatives, mostly in writing.
      equivalents: {vi: [hoặc], en: [or]}
      examples:
        - zh: 请用黑色或蓝色的笔填写。
          reading: Qǐng yòng hēisè huò lánsè de bǐ tiánxiě.
          vi: Vui lòng điền bằng bút mực đen hoặc xanh.
          en: Please fill this out in black or blue ink.
  relations:
    collocation: [或多或少]
    synonym: [或者]
    related: [还是]
- headword: 按
  traditional: 按
  reading: àn
  sino_vietnamese: án
  frequency_level: 2
  senses:
    - sense_key: press
      pos: verb
      definitions:
        zh: 用手或手指往下压。
        vi: Dùng bàn tay hay ngón tay đè xuống.
        en: To push on something with a hand or finger.
      equivalents: {vi: [ấn, bấm, nhấn], en: [press, push]}
      examples:
        - zh: 用棉球按住针眼，别揉。
          reading: Yòng miánqiú ànzhù zhēnyǎn, bié róu.
          vi: Lấy bông ấn vào chỗ tiêm, đừng day nhé.
          en: Press the cotton ball where the needle went in, and don't rub.
    - sense_key: according_to
      pos: preposition
      definitions:
        zh: 引出做事所用的标准或顺序。
        vi: Dẫn ra tiêu chuẩn hay thứ tự dùng để làm một việc.
        en: Introduces the standard or order used in doing something.
      equivalents: {vi: [theo], en: [by, according to]}
      examples:
        - zh: 这里停车按小时收费。
          reading: Zhèlǐ tíngchē àn xiǎoshí shōufèi.
          vi: Ở đây gửi xe tính tiền theo giờ.
          en: Parking here is charged by the hour.
  relations:
    collocation: [按门铃, 按理说, 按计划]
    synonym: [按照]
    related: [按钮]
- headword: 按照
  traditional: 按照
  reading: àn zhào
  sino_vietnamese: án chiếu
  frequency_level: 3
  senses:
    - sense_key: in_accordance_with
      pos: preposition
      definitions:
        zh: 引出做事时遵守的规则、方法或要求。
        vi: Dẫn ra quy tắc, cách thức hay yêu cầu được tuân thủ khi làm.
        en: Introduces the rule, method or request that an action follows.
      equivalents: {vi: [theo, chiếu theo], en: [according to, following]}
      examples:
        - zh: 我按照说明书把书架装好了。
          reading: Wǒ ànzhào shuōmíngshū bǎ shūjià zhuānghǎo le.
          vi: Tôi đã lắp xong giá sách theo tờ hướng dẫn.
          en: I put the bookcase together according to the instructions.
  relations:
    collocation: [按照规定]
    synonym: [按]
    related: [根据]
- headword: 根据
  traditional: 根據
  reading: gēn jù
  sino_vietnamese: căn cứ
  frequency_level: 3
  senses:
    - sense_key: based_on
      pos: preposition
      definitions:
        zh: 引出作为结论或行动基础的事物。
        vi: Dẫn ra điều làm cơ sở cho một kết luận hay hành động.
        en: Introduces what a conclusion or action rests on.
      equivalents: {vi: [dựa trên, căn cứ vào], en: [based on, according to]}
      examples:
        - zh: 我们会根据测试成绩给大家分班。
          reading: Wǒmen huì gēnjù cèshì chéngjì gěi dàjiā fēn bān.
          vi: Nhà trường sẽ căn cứ vào điểm kiểm tra để xếp lớp cho các em.
          en: We'll place you in classes based on your test scores.
    - sense_key: grounds
      pos: noun
      definitions:
        zh: 能支持一种说法的事实或理由。
        vi: Sự thật hay lý lẽ chứng tỏ một lời nói là đúng.
        en: Facts or reasons that support a claim.
      equivalents: {vi: [căn cứ, cơ sở], en: [basis, grounds]}
      examples:
        - zh: 你说是他拿的，有什么根据？
          reading: Nǐ shuō shì tā ná de, yǒu shénme gēnjù?
          vi: Anh bảo cậu ấy lấy, thế có căn cứ gì không?
          en: What grounds do you have for saying he took it?
  relations:
    related: [按照, 证明]
- headword: 通过
  traditional: 通過
  reading: tōng guò
  sino_vietnamese: thông qua
  frequency_level: 3
  senses:
    - sense_key: by_means_of
      pos: preposition
      definitions:
        zh: 引出达到目的所靠的人或方法。
        vi: Dẫn ra người hay cách thức giúp đạt được mục đích.
        en: Introduces the person or method by which something is achieved.
      equivalents: {vi: [qua, thông qua], en: [through, by means of]}
      examples:
        - zh: 这套房子是通过中介找到的。
          reading: Zhè tào fángzi shì tōngguò zhōngjiè zhǎodào de.
          vi: Căn hộ này tôi tìm được qua môi giới.
          en: I found this apartment through an agent.
    - sense_key: be_approved
      pos: verb
      definitions:
        zh: 达到要求，或者得到同意。
        vi: Đạt yêu cầu hoặc được chấp thuận.
        en: To meet the required standard or win approval.
      equivalents: {vi: [đỗ, được duyệt, thông qua], en: [pass, be approved]}
      examples:
        - zh: 你的贷款申请已经通过了。
          reading: Nǐ de dàikuǎn shēnqǐng yǐjīng tōngguò le.
          vi: Hồ sơ vay của chị đã được duyệt.
          en: Your loan application has been approved.
    - sense_key: pass_through
      pos: verb
      definitions:
        zh: 从一个地方的这头走到那头。
        vi: Di chuyển từ đầu này sang đầu kia của một nơi.
        en: To move from one end of a place to the other.
      equivalents: {vi: [đi qua], en: [pass through]}
      examples:
        - zh: 火车正在通过一条很长的隧道。
          reading: Huǒchē zhèngzài tōngguò yī tiáo hěn cháng de suìdào.
          vi: Tàu đang đi qua một đường hầm rất dài.
          en: The train is passing through a long tunnel.
  relations:
    collocation: [通过考试]
    related: [经过, 合格]
- headword: 对于
  traditional: 對於
  reading: duì yú
  sino_vietnamese: đối vu
  frequency_level: 3
  senses:
    - sense_key: with_regard_to
      pos: preposition
      definitions:
        zh: 引出看法、态度所针对的人或事。
        vi: Dẫn ra người hay việc mà một nhận xét, thái độ hướng tới.
        en: Introduces the person or matter that a view or attitude concerns.
      equivalents: {vi: [đối với, về], en: [for, regarding]}
      examples:
        - zh: 对于退赛的原因，他一个字也不肯说。
          reading: Duìyú tuìsài de yuányīn, tā yī ge zì yě bù kěn shuō.
          vi: Về lý do bỏ giải, anh ấy không chịu nói nửa lời.
          en: He won't say a word regarding his reasons for withdrawing.
  relations:
    synonym: [对]
    related: [关于]
- headword: 连
  traditional: 連
  reading: lián
  sino_vietnamese: liên
  frequency_level: 2
  senses:
    - sense_key: even
      pos: preposition
      definitions:
        zh: 跟“都”“也”一起用，举出极端的例子来强调。
        vi: Đi với 都 hoặc 也, nêu một trường hợp khó ngờ nhất để nhấn mạnh.
        en: With 都 or 也, stresses a point by naming an extreme case.
      equivalents: {vi: [ngay cả, đến cả], en: [even]}
      examples:
        - zh: 他连方便面都不会煮。
          reading: Tā lián fāngbiànmiàn dōu bù huì zhǔ.
          vi: Ngay cả mì gói anh ta cũng không biết nấu.
          en: He can't even cook instant noodles.
    - sense_key: connect
      pos: verb
      definitions:
        zh: 两样东西互相接在一起。
        vi: Làm cho hai thứ gắn hoặc thông với nhau.
        en: To join one thing to another.
      equivalents: {vi: [nối, kết nối], en: [connect, link]}
      examples:
        - zh: 我的耳机怎么连不上手机？
          reading: Wǒ de ěrjī zěnme lián bu shàng shǒujī?
          vi: Sao tai nghe của tôi không kết nối được với điện thoại nhỉ?
          en: Why won't my earphones connect to my phone?
    - sense_key: in_a_row
      pos: adverb
      definitions:
        zh: 表示一次接着一次，中间不停。
        vi: Cho biết việc diễn ra hết lần này đến lần khác, không ngắt quãng.
        en: One time after another without a break.
      equivalents: {vi: [liền, liên tiếp], en: [in a row]}
      examples:
        - zh: 我们队连赢了四场。
          reading: Wǒmen duì lián yíngle sì chǎng.
          vi: Đội chúng tôi thắng liền bốn trận.
          en: Our team has won four games in a row.
    - sense_key: including
      pos: preposition
      definitions:
        zh: 表示把某样东西也算在里面。
        vi: Cho biết một thứ nữa cũng được tính vào.
        en: Shows that something is counted in with the rest.
      equivalents: {vi: [cả, kể cả], en: [including]}
      examples:
        - zh: 这筐橙子连筐一共三十斤。
          reading: Zhè kuāng chéngzi lián kuāng yīgòng sānshí jīn.
          vi: Sọt cam này tính cả sọt là mười lăm cân.
          en: These oranges weigh fifteen kilos, including the basket.
  relations:
    related: [甚至, 都, 接]
- headword: 除非
  traditional: 除非
  reading: chú fēi
  sino_vietnamese: trừ phi
  frequency_level: 3
  senses:
    - sense_key: unless
      pos: conjunction
      definitions:
        zh: 指出能改变结果的唯一条件。
        vi: Nêu điều kiện duy nhất có thể làm kết quả khác đi.
        en: Names the only condition that would change the outcome.
      equivalents: {vi: [trừ phi, trừ khi], en: [unless, only if]}
      examples:
        - zh: 我不上台，除非你跟我一起唱。
          reading: Wǒ bù shàngtái, chúfēi nǐ gēn wǒ yīqǐ chàng.
          vi: Tớ không lên sân khấu đâu, trừ khi cậu hát cùng.
          en: I'm not going on stage unless you sing with me.
  relations:
    related: [只有, 否则, 除了]
- headword: 嘛
  traditional: 嘛
  reading: ma
  sino_vietnamese: ma
  frequency_level: 3
  senses:
    - sense_key: obviousness
      pos: particle
      definitions:
        zh: 用在句末，表示道理很明显。
        vi: Đặt cuối câu, tỏ ý điều đó là lẽ đương nhiên.
        en: Ends a sentence to show that the point is obvious.
      equivalents: {vi: [mà], en: [after all]}
      examples:
        - zh: 别怪他，他还是个孩子嘛。
          reading: Bié guài tā, tā hái shì ge háizi ma.
          vi: Đừng trách nó, nó còn là trẻ con mà.
          en: Don't blame him. He's only a child, after all.
    - sense_key: coaxing
      pos: particle
      definitions:
        zh: 用在请求后面，带有劝说或撒娇的语气。
        vi: Đặt sau lời đề nghị để nài nỉ hay làm nũng.
        en: Ends a request in a coaxing tone.
      equivalents: {vi: [đi mà], en: [come on]}
      examples:
        - zh: 妈妈，让我再玩五分钟嘛！
          reading: Māma, ràng wǒ zài wán wǔ fēnzhōng ma!
          vi: Mẹ ơi, cho con chơi thêm năm phút đi mà!
          en: Come on, Mom, let me play five more minutes!
    - sense_key: topic_pause
      pos: particle
      definitions:
        zh: 用在话题后面稍作停顿，引出下文。
        vi: Đặt sau chủ đề để ngừng một chút trước khi nói tiếp.
        en: Marks a pause after a topic before commenting on it.
      equivalents: {vi: [thì, ấy à], en: [as for]}
      examples:
        - zh: 价钱嘛，可以再商量。
          reading: Jiàqian ma, kěyǐ zài shāngliang.
          vi: Giá cả thì có thể bàn thêm.
          en: As for the price, that's open to discussion.
  relations:
    related: [吧, 呢, 啦]
- headword: 啦
  traditional: 啦
  reading: la
  sino_vietnamese: lạp
  frequency_level: 3
  senses:
    - sense_key: lively_change
      pos: particle
      definitions:
        zh: “了”和“啊”的合音，带着感情说出新的情况。
        vi: Âm gộp của 了 và 啊, báo một tình hình mới với giọng hào hứng.
        en: A blend of 了 and 啊 that announces something new with feeling.
      equivalents: {vi: [rồi, rồi đây], en: []}
      examples:
        - zh: 快来看，小鸡出壳啦！
          reading: Kuài lái kàn, xiǎo jī chū ké la!
          vi: Mau ra xem, gà con nở rồi!
          en: Come and look! The chicks have hatched!
    - sense_key: softening
      pos: particle
      definitions:
        zh: 用在句末，使劝说或回答显得随便、亲切。
        vi: Đặt cuối câu để lời khuyên hay câu trả lời nghe thân mật hơn.
        en: Makes advice or a reply sound casual and friendly.
      equivalents: {vi: [mà, thôi], en: []}
      examples:
        - zh: 好啦，别哭啦，我给你买个新的。
          reading: Hǎo la, bié kū la, wǒ gěi nǐ mǎi ge xīn de.
          vi: Thôi, đừng khóc nữa mà, anh mua cho em cái mới.
          en: There, there, don't cry. I'll buy you a new one.
  relations:
    related: [了, 啊, 嘛]
- headword: 哦
  traditional: 哦
  reading: ò
  sino_vietnamese: nga
  frequency_level: 3
  senses:
    - sense_key: realization
      pos: interjection
      definitions:
        zh: 表示明白了或想起来了。
        vi: Tiếng thốt ra khi vừa hiểu hoặc chợt nhớ ra.
        en: Said on understanding or remembering something.
      equivalents: {vi: [à, ồ], en: [oh, I see]}
      examples:
        - zh: 哦，原来开关在这儿。
          reading: Ò, yuánlái kāiguān zài zhèr.
          vi: À, thì ra công tắc ở đây.
          en: Oh, so this is where the switch is.
    - sense_key: doubt
      pos: interjection
      reading: ó
      definitions:
        zh: 表示有点儿意外，不太相信。
        vi: Tiếng thốt ra khi hơi bất ngờ, chưa tin hẳn.
        en: Said in mild surprise or doubt.
      equivalents: {vi: [ủa, thế à], en: [oh, really]}
      examples:
        - zh: 哦？他还会弹钢琴？
          reading: Ó? Tā hái huì tán gāngqín?
          vi: Ủa? Anh ấy còn biết chơi piano nữa à?
          en: Oh? He plays the piano too?
    - sense_key: friendly_reminder
      pos: particle
      reading: o
      definitions:
        zh: 用在句末，使提醒或嘱咐显得亲切。
        vi: Đặt cuối câu để lời nhắc, lời dặn nghe thân mật.
        en: Ends a sentence to make a reminder or warning sound friendly.
      equivalents: {vi: [nhé, đấy], en: []}
      examples:
        - zh: 说好了，不许反悔哦！
          reading: Shuōhǎo le, bù xǔ fǎnhuǐ o!
          vi: Hứa rồi đấy, không được nuốt lời đâu nhé!
          en: It's a deal, so no backing out, OK?
  relations:
    related: [嗯, 啊]
- headword: 嗯
  traditional: 嗯
  reading: ǹg
  sino_vietnamese: ân
  frequency_level: 3
  senses:
    - sense_key: agreement
      pos: interjection
      definitions:
        zh: 表示答应、同意或正在听。
        vi: Tiếng đáp tỏ ý đồng tình hoặc vẫn đang nghe.
        en: A sound showing that one agrees or is listening.
      equivalents: {vi: [ừ, ừm], en: [uh-huh, yeah]}
      examples:
        - zh: 嗯，就照你说的办。
          reading: Ǹg, jiù zhào nǐ shuō de bàn.
          vi: Ừ, cứ làm như cậu nói đi.
          en: Yeah, let's do it your way.
    - sense_key: puzzlement
      pos: interjection
      reading: ńg
      definitions:
        zh: 表示疑问或没听清楚。
        vi: Tiếng thốt ra khi thắc mắc hoặc chưa nghe rõ.
        en: A sound showing that one is puzzled or did not hear.
      equivalents: {vi: [hả, ơ], en: [huh, hmm]}
      examples:
        - zh: 嗯？门怎么开着？
          reading: Ńg? Mén zěnme kāizhe?
          vi: Ơ? Sao cửa lại mở thế này?
          en: Huh? Why is the door open?
  relations:
    related: [哦, 好的]
- headword: 哎呀
  traditional: 哎呀
  reading: āi yā
  sino_vietnamese: ai nha
  frequency_level: 3
  senses:
    - sense_key: surprise
      pos: interjection
      definitions:
        zh: 吃惊或突然发现出了问题时发出的声音。
        vi: Tiếng kêu khi ngạc nhiên hoặc chợt thấy có chuyện.
        en: A cry of surprise or sudden dismay.
      equivalents: {vi: [ôi, ối, trời ơi], en: [oh no, oops]}
      examples:
        - zh: 哎呀，锅里还煮着汤呢！
          reading: Āiyā, guō li hái zhǔzhe tāng ne!
          vi: Ối, nồi canh vẫn đang đun trên bếp!
          en: Oh no, the soup is still on the stove!
    - sense_key: impatience
      pos: interjection
      definitions:
        zh: 表示埋怨或不耐烦。
        vi: Tiếng kêu tỏ ý trách móc hay sốt ruột.
        en: A cry of complaint or impatience.
      equivalents: {vi: [ôi dào, trời ạ], en: [come on, ugh]}
      examples:
        - zh: 哎呀，你都问了三遍了。
          reading: Āiyā, nǐ dōu wènle sān biàn le.
          vi: Trời ạ, anh hỏi đến ba lần rồi đấy.
          en: Ugh, you've already asked me three times.
  relations:
    related: [啊, 呀, 糟糕]
- headword: 咱
  traditional: 咱
  reading: zán
  sino_vietnamese: cha
  frequency_level: 3
  senses:
    - sense_key: we_inclusive
      pos: pronoun
      definitions:
        zh: 指说话人和听话人双方，多用于北方口语。
        vi: Chỉ cả người nói lẫn người nghe, hay dùng trong khẩu ngữ miền Bắc Trung Quốc.
        en: The speaker together with the listener, mostly in northern speech.
      equivalents: {vi: [mình, chúng ta], en: [we, us]}
      examples:
        - zh: 咱家的米快吃完了。
          reading: Zán jiā de mǐ kuài chīwán le.
          vi: Nhà mình sắp hết gạo rồi.
          en: We're almost out of rice.
  relations:
    collocation: [咱俩]
    synonym: [咱们]
    related: [我们]
- headword: 俩
  traditional: 倆
  reading: liǎ
  sino_vietnamese: lưỡng
  frequency_level: 3
  senses:
    - sense_key: two_of
      pos: numeral
      definitions:
        zh: 口语里指两个，后面不再加量词。
        vi: Cách nói khẩu ngữ của 两个, phía sau không thêm lượng từ.
        en: A spoken form of 两个 that takes no classifier after it.
      equivalents: {vi: [hai, hai người], en: [two, both]}
      examples:
        - zh: 兄弟俩合开了一家修车店。
          reading: Xiōngdì liǎ hé kāile yī jiā xiūchēdiàn.
          vi: Hai anh em chung nhau mở một tiệm sửa xe.
          en: The two brothers opened an auto repair shop together.
  relations:
    collocation: [咱俩]
    related: [两, 二]
- headword: 另
  traditional: 另
  reading: lìng
  sino_vietnamese: lánh
  frequency_level: 3
  senses:
    - sense_key: other
      pos: determiner
      definitions:
        zh: 常用在“一”和量词前面，指这个以外的一个。
        vi: Thường đứng trước 一 và lượng từ, chỉ một cái ngoài cái đang nói.
        en: Usually precedes 一 and a classifier to point to a different one.
      equivalents: {vi: [khác, kia], en: [another, the other]}
      examples:
        - zh: 前面在修桥，我们走另一条路吧。
          reading: Qiánmiàn zài xiū qiáo, wǒmen zǒu lìng yī tiáo lù ba.
          vi: Phía trước đang sửa cầu, mình đi đường khác đi.
          en: They're repairing the bridge ahead, so let's take another road.
    - sense_key: separately
      pos: adverb
      definitions:
        zh: 用在单音节动词前，表示单独再做。
        vi: Đứng trước động từ một âm tiết, cho biết việc được làm tách ra.
        en: Before a one-syllable verb, shows that it is done apart from the rest.
      equivalents: {vi: [riêng], en: [separately]}
      examples:
        - zh: 一箱八十块，运费另算。
          reading: Yī xiāng bāshí kuài, yùnfèi lìng suàn.
          vi: Tám mươi tệ một thùng, phí vận chuyển tính riêng.
          en: It's eighty yuan a box, with shipping charged separately.
  relations:
    collocation: [另一方面]
    synonym: [另外]
    related: [别的]
- headword: 某
  traditional: 某
  reading: mǒu
  sino_vietnamese: mỗ
  frequency_level: 3
  senses:
    - sense_key: a_certain
      pos: determiner
      definitions:
        zh: 指不确定的或不想说出名字的人或事物。
        vi: Chỉ người hay vật chưa xác định hoặc không muốn nêu tên.
        en: Refers to someone or something unknown or left unnamed.
      equivalents: {vi: [nào đó, nọ], en: [some, a certain]}
      examples:
        - zh: 这句话我好像在某本书里读到过。
          reading: Zhè jù huà wǒ hǎoxiàng zài mǒu běn shū li dúdàoguo.
          vi: Câu này hình như tôi đã đọc trong một cuốn sách nào đó.
          en: I think I've read that line in some book or other.
  relations:
    collocation: [某些]
    related: [有的, 任何]
- headword: 整
  traditional: 整
  reading: zhěng
  sino_vietnamese: chỉnh
  frequency_level: 3
  senses:
    - sense_key: whole
      pos: adjective
      definitions:
        zh: 全部都在内，一点儿也不缺。
        vi: Gồm đủ mọi phần, không thiếu chút nào.
        en: With every part included and nothing left out.
      equivalents: {vi: [cả, nguyên], en: [whole, entire]}
      examples:
        - zh: 他一个人吃了一整只鸡。
          reading: Tā yī ge rén chīle yī zhěng zhī jī.
          vi: Một mình cậu ấy ăn hết nguyên con gà.
          en: He ate a whole chicken by himself.
    - sense_key: exactly
      pos: adjective
      definitions:
        zh: 用在时间或钱数后面，表示没有零头。
        vi: Đặt sau giờ hay số tiền, cho biết không có phần lẻ.
        en: Follows a time or sum to show that it is a round figure.
      equivalents: {vi: [đúng, chẵn, tròn], en: [sharp, exactly]}
      examples:
        - zh: 演出七点整开始。
          reading: Yǎnchū qī diǎn zhěng kāishǐ.
          vi: Buổi diễn bắt đầu lúc bảy giờ đúng.
          en: The show starts at seven sharp.
  relations:
    collocation: [整天]
    synonym: [全]
    related: [整齐, 整理]
- headword: 之
  traditional: 之
  reading: zhī
  sino_vietnamese: chi
  frequency_level: 3
  senses:
    - sense_key: of
      pos: particle
      definitions:
        zh: 书面语和固定说法里连接修饰语和名词，相当于“的”。
        vi: Nối phần bổ nghĩa với danh từ trong văn viết và cụm cố định, tương tự 的.
        en: Links a modifier to a noun in writing and set phrases, like 的.
      equivalents: {vi: [của], en: [of]}
      examples:
        - zh: 别灰心，失败是成功之母。
          reading: Bié huīxīn, shībài shì chénggōng zhī mǔ.
          vi: Đừng nản, thất bại là mẹ của thành công.
          en: Don't lose heart. Failure is the mother of success.
    - sense_key: object_pronoun
      pos: pronoun
      definitions:
        zh: 书面语里做宾语，代替前面说过的人或事物。
        vi: Làm tân ngữ trong văn viết, thay cho người hay vật đã nhắc tới.
        en: In writing, stands as an object for someone or something already mentioned.
      equivalents: {vi: [nó, đó], en: [it, them]}
      examples:
        - zh: 昆明四季如春，人们称之为“春城”。
          reading: Kūnmíng sìjì rú chūn, rénmen chēng zhī wéi “Chūnchéng”.
          vi: Côn Minh bốn mùa như xuân nên người ta gọi đó là “Thành phố mùa xuân”.
          en: Kunming is mild all year, so people call it the Spring City.
  relations:
    collocation: [三分之一, 总而言之, 除此之外]
    related: [的, 之间]
- headword: 在此之前
  traditional: 在此之前
  reading: zài cǐ zhī qián
  sino_vietnamese: tại thử chi tiền
  frequency_level: 4
  senses:
    - sense_key: before_this
      pos: phrase
      definitions:
        zh: 在刚说到的时间或事情以前。
        vi: Vào lúc sớm hơn thời điểm hay sự việc vừa nêu.
        en: Earlier than the time or event just mentioned.
      equivalents: {vi: [trước đó], en: [before that, until then]}
      examples:
        - zh: 她去年开了花店，在此之前是护士。
          reading: Tā qùnián kāile huādiàn, zài cǐ zhīqián shì hùshi.
          vi: Năm ngoái chị ấy mở tiệm hoa, trước đó chị làm y tá.
          en: She opened a flower shop last year. Before that, she was a nurse.
  relations: {related: [在, 之前]}
- headword: 不久之后
  traditional: 不久之後
  reading: bù jiǔ zhī hòu
  sino_vietnamese: bất cửu chi hậu
  frequency_level: 4
  senses:
    - sense_key: soon_afterward
      pos: phrase
      definitions:
        zh: 过了不长的一段时间。
        vi: Khi mới qua một quãng thời gian ngắn.
        en: When only a short time had passed.
      equivalents: {vi: [không lâu sau, ít lâu sau], en: [soon afterward, before long]}
      examples:
        - zh: 他们在火车上认识，不久之后就结婚了。
          reading: Tāmen zài huǒchē shang rènshi, bùjiǔ zhīhòu jiù jiéhūn le.
          vi: Họ quen nhau trên tàu, ít lâu sau thì cưới.
          en: They met on a train and married soon afterward.
  relations: {related: [久, 之后]}
- headword: 朋友之间
  traditional: 朋友之間
  reading: péng you zhī jiān
  sino_vietnamese: bằng hữu chi gian
  frequency_level: 4
  senses:
    - sense_key: between_friends
      pos: phrase
      definitions:
        zh: 在朋友和朋友的交往当中。
        vi: Trong quan hệ của những người chơi thân với nhau.
        en: In the dealings of people who are close to each other.
      equivalents: {vi: [bạn bè với nhau], en: [between friends, among friends]}
      examples:
        - zh: 朋友之间还说什么谢不谢的！
          reading: Péngyou zhījiān hái shuō shénme xiè bu xiè de!
          vi: Bạn bè với nhau, ơn huệ gì chứ!
          en: There's no need for thanks between friends!
  relations: {related: [朋友, 之间]}
- headword: 其中之一
  traditional: 其中之一
  reading: qí zhōng zhī yī
  sino_vietnamese: kỳ trung chi nhất
  frequency_level: 4
  senses:
    - sense_key: one_of_them
      pos: phrase
      definitions:
        zh: 前面说到的几个里面的一个。
        vi: Một người hay một vật thuộc nhóm vừa nhắc tới.
        en: A single member of the group just mentioned.
      equivalents: {vi: [một trong số đó], en: [one of them]}
      examples:
        - zh: 全校只有三个人得奖，我妹妹是其中之一。
          reading: Quán xiào zhǐyǒu sān ge rén dé jiǎng, wǒ mèimei shì qízhōng zhī yī.
          vi: Cả trường chỉ có ba người được giải, em gái tôi là một trong số đó.
          en: Only three students in the school won prizes, and my sister was one of them.
  relations: {related: [其中, 之, 一]}
- headword: 一半以上
  traditional: 一半以上
  reading: yī bàn yǐ shàng
  sino_vietnamese: nhất bán dĩ thượng
  frequency_level: 4
  senses:
    - sense_key: more_than_half
      pos: phrase
      definitions:
        zh: 超过总数的百分之五十。
        vi: Vượt quá năm mươi phần trăm tổng số.
        en: Over fifty percent of the total.
      equivalents: {vi: [hơn một nửa, quá nửa], en: [more than half]}
      examples:
        - zh: 村里一半以上的人都姓王。
          reading: Cūn li yībàn yǐshàng de rén dōu xìng Wáng.
          vi: Hơn một nửa số người trong làng mang họ Vương.
          en: More than half the people in the village are named Wang.
  relations: {related: [半, 以上]}
- headword: 零度以下
  traditional: 零度以下
  reading: líng dù yǐ xià
  sino_vietnamese: linh độ dĩ hạ
  frequency_level: 4
  senses:
    - sense_key: below_freezing
      pos: phrase
      definitions:
        zh: 温度低到水会结冰的程度。
        vi: Ở mức nhiệt lạnh đến nỗi nước đóng băng.
        en: At a temperature low enough to turn water to ice.
      equivalents: {vi: [dưới không độ], en: [below freezing]}
      examples:
        - zh: 夜里会降到零度以下，把花搬进来吧。
          reading: Yèli huì jiàngdào líng dù yǐxià, bǎ huā bān jìnlái ba.
          vi: Đêm nay trời xuống dưới không độ, bê chậu hoa vào nhà đi.
          en: It'll drop below freezing tonight, so bring the plants in.
  relations: {related: [零, 度, 以下]}
- headword: 要不是
  traditional: 要不是
  reading: yào bu shì
  sino_vietnamese: yếu bất thị
  frequency_level: 4
  senses:
    - sense_key: if_not_for
      pos: phrase
      definitions:
        zh: 假设没有某个原因，结果就会不同。
        vi: Giả sử thiếu một nguyên nhân thì kết quả đã khác.
        en: Supposes that without some cause the result would have differed.
      equivalents: {vi: [nếu không nhờ, nếu không vì], en: [if not for, but for]}
      examples:
        - zh: 要不是那位司机，我的护照就丢了。
          reading: Yàobushì nà wèi sījī, wǒ de hùzhào jiù diū le.
          vi: Nếu không nhờ bác tài ấy thì tôi đã mất hộ chiếu rồi.
          en: If not for that driver, I would have lost my passport.
  relations: {related: [要是, 要不]}
- headword: 要不然
  traditional: 要不然
  reading: yào bu rán
  sino_vietnamese: yếu bất nhiên
  frequency_level: 3
  senses:
    - sense_key: or_else
      pos: phrase
      definitions:
        zh: 口语里用来提醒对方不这样做会怎么样。
        vi: Dùng khi nói để nhắc điều sẽ đến nếu không làm như vậy.
        en: Used in speech to warn what will follow if something is not done.
      equivalents: {vi: [không thì, kẻo], en: [or else, otherwise]}
      examples:
        - zh: 把窗户关上，要不然蚊子都进来了。
          reading: Bǎ chuānghu guānshang, yàoburán wénzi dōu jìnlái le.
          vi: Đóng cửa sổ lại kẻo muỗi bay hết vào nhà.
          en: Shut the window, or else all the mosquitoes will get in.
  relations: {related: [要不, 不然]}
- headword: 既然如此
  traditional: 既然如此
  reading: jì rán rú cǐ
  sino_vietnamese: ký nhiên như thử
  frequency_level: 4
  senses:
    - sense_key: in_that_case
      pos: phrase
      definitions:
        zh: 接受刚知道的情况，并据此做出决定。
        vi: Chấp nhận tình hình vừa biết rồi theo đó mà quyết định.
        en: Accepts what has just been learned and leads to a decision.
      equivalents: {vi: [đã vậy, đã thế], en: [in that case]}
      examples:
        - zh: 你已经想好了？既然如此，我就不劝了。
          reading: Nǐ yǐjīng xiǎnghǎo le? Jìrán rúcǐ, wǒ jiù bù quàn le.
          vi: Em nghĩ kỹ rồi à? Đã vậy thì chị không khuyên nữa.
          en: You've made up your mind? In that case, I won't try to talk you out of it.
  relations: {related: [既然]}
- headword: 不管怎么样
  traditional: 不管怎麼樣
  reading: bù guǎn zěn me yàng
  sino_vietnamese: bất quản chẩm ma dạng
  frequency_level: 3
  senses:
    - sense_key: in_any_case
      pos: phrase
      definitions:
        zh: 表示情况再怎么变，后面的话都成立。
        vi: Cho biết tình hình có ra sao thì điều sắp nói vẫn đúng.
        en: Says that what follows stays true whatever the circumstances.
      equivalents: {vi: [dù sao, dù thế nào], en: [in any case, whatever happens]}
      examples:
        - zh: 不管怎么样，他都是你弟弟。
          reading: Bùguǎn zěnmeyàng, tā dōu shì nǐ dìdi.
          vi: Dù thế nào thì nó vẫn là em trai con.
          en: Whatever happens, he's still your brother.
  relations: {related: [不管, 怎么样]}
- headword: 无论如何
  traditional: 無論如何
  reading: wú lùn rú hé
  sino_vietnamese: vô luận như hà
  frequency_level: 4
  senses:
    - sense_key: no_matter_what
      pos: phrase
      definitions:
        zh: 表示决心很大，有再多困难也不改变。
        vi: Tỏ quyết tâm không đổi dù gặp khó khăn gì.
        en: Expresses a resolve that no difficulty will change.
      equivalents: {vi: [bằng mọi giá, dù thế nào], en: [no matter what]}
      examples:
        - zh: 这批药今晚无论如何要送到。
          reading: Zhè pī yào jīnwǎn wúlùn rúhé yào sòngdào.
          vi: Lô thuốc này bằng mọi giá phải giao tới trong tối nay.
          en: This medicine has to be delivered tonight, no matter what.
  relations: {related: [无论]}
- headword: 尽管如此
  traditional: 儘管如此
  reading: jǐn guǎn rú cǐ
  sino_vietnamese: tẫn quản như thử
  frequency_level: 4
  senses:
    - sense_key: even_so
      pos: phrase
      definitions:
        zh: 承认前面说的是事实，但结果不受影响。
        vi: Nhận điều vừa nói là đúng nhưng kết quả không vì thế mà đổi.
        en: Grants what was just said while the outcome stays the same.
      equivalents: {vi: [dù vậy, tuy vậy], en: [even so, nevertheless]}
      examples:
        - zh: 门票涨了一倍，尽管如此，游客还是很多。
          reading: Ménpiào zhǎngle yī bèi, jǐnguǎn rúcǐ, yóukè háishi hěn duō.
          vi: Giá vé tăng gấp đôi, dù vậy du khách vẫn rất đông.
          en: The ticket price has doubled. Even so, there are plenty of visitors.
  relations: {related: [尽管]}
- headword: 不仅如此
  traditional: 不僅如此
  reading: bù jǐn rú cǐ
  sino_vietnamese: bất cận như thử
  frequency_level: 4
  senses:
    - sense_key: not_only_that
      pos: phrase
      definitions:
        zh: 表示除了刚说的，还有更进一步的情况。
        vi: Báo rằng ngoài điều vừa kể còn có điều đáng nói hơn.
        en: Signals that there is even more to add to what was said.
      equivalents: {vi: [không chỉ vậy, không những thế], en: [not only that]}
      examples:
        - zh: 章鱼会变色，不仅如此，它还会开瓶盖。
          reading: Zhāngyú huì biànsè, bùjǐn rúcǐ, tā hái huì kāi pínggài.
          vi: Bạch tuộc biết đổi màu, không những thế còn biết mở nắp lọ.
          en: Octopuses can change color. Not only that, but they can open jars.
  relations: {related: [不仅]}
- headword: 与众不同
  traditional: 與眾不同
  reading: yǔ zhòng bù tóng
  sino_vietnamese: dữ chúng bất đồng
  frequency_level: 4
  senses:
    - sense_key: distinctive
      pos: phrase
      definitions:
        zh: 有自己的特点，跟大家都不一样。
        vi: Có nét riêng, không giống số đông.
        en: Having a character unlike that of all the rest.
      equivalents: {vi: [khác biệt, độc đáo], en: [distinctive, out of the ordinary]}
      examples:
        - zh: 他们想办一场与众不同的婚礼。
          reading: Tāmen xiǎng bàn yī chǎng yǔzhòng-bùtóng de hūnlǐ.
          vi: Họ muốn tổ chức một đám cưới thật khác biệt.
          en: They want a wedding that's out of the ordinary.
  relations: {related: [与, 不同]}
- headword: 或多或少
  traditional: 或多或少
  reading: huò duō huò shǎo
  sino_vietnamese: hoặc đa hoặc thiểu
  frequency_level: 4
  senses:
    - sense_key: to_some_extent
      pos: phrase
      definitions:
        zh: 程度不一定，但总有一些。
        vi: Mức độ không nhất định nhưng chắc chắn là có.
        en: In an amount that varies but is never nothing.
      equivalents: {vi: [ít nhiều], en: [to some extent]}
      examples:
        - zh: 刚出国的人或多或少都会想家。
          reading: Gāng chūguó de rén huò duō huò shǎo dōu huì xiǎng jiā.
          vi: Ai mới ra nước ngoài cũng ít nhiều nhớ nhà.
          en: Everyone who has just moved abroad gets homesick to some extent.
  relations: {related: [或, 多, 少]}
- headword: 按门铃
  traditional: 按門鈴
  reading: àn mén líng
  sino_vietnamese: án môn linh
  frequency_level: 4
  senses:
    - sense_key: ring_doorbell
      pos: phrase
      definitions:
        zh: 按门口的按钮，让屋里的人来开门。
        vi: Nhấn nút ngoài cửa để người trong nhà ra mở.
        en: To press the button at a door so that someone comes to open it.
      equivalents: {vi: [bấm chuông], en: [ring the doorbell]}
      examples:
        - zh: 孩子在睡觉，到了请别按门铃。
          reading: Háizi zài shuìjiào, dàole qǐng bié àn ménlíng.
          vi: Em bé đang ngủ, đến nơi xin đừng bấm chuông.
          en: The baby is asleep, so please don't ring the doorbell when you arrive.
  relations: {related: [按, 门]}
- headword: 按理说
  traditional: 按理說
  reading: àn lǐ shuō
  sino_vietnamese: án lý thuyết
  frequency_level: 4
  senses:
    - sense_key: by_rights
      pos: phrase
      definitions:
        zh: 照一般的道理来看，常暗示事实并不是这样。
        vi: Xét theo lẽ thường, nhiều khi ngụ ý thực tế lại khác.
        en: Going by what is normal, often hinting that the facts differ.
      equivalents: {vi: [lẽ ra, đáng lý], en: [by rights, normally]}
      examples:
        - zh: 按理说，包裹昨天就该到了。
          reading: Ànlǐ shuō, bāoguǒ zuótiān jiù gāi dào le.
          vi: Lẽ ra bưu kiện phải đến từ hôm qua rồi.
          en: By rights, the package should have arrived yesterday.
  relations: {related: [按, 说]}
- headword: 按照规定
  traditional: 按照規定
  reading: àn zhào guī dìng
  sino_vietnamese: án chiếu quy định
  frequency_level: 4
  senses:
    - sense_key: under_the_rules
      pos: phrase
      definitions:
        zh: 照着已经定好的规则去做。
        vi: Đúng với những điều lệ đã được đặt ra.
        en: As the established regulations require.
      equivalents: {vi: [theo quy định], en: [according to the rules]}
      examples:
        - zh: 按照规定，充电宝不能托运。
          reading: Ànzhào guīdìng, chōngdiànbǎo bù néng tuōyùn.
          vi: Theo quy định, sạc dự phòng không được ký gửi.
          en: According to the rules, power banks can't go in checked baggage.
  relations: {related: [按照, 规定]}
- headword: 通过考试
  traditional: 通過考試
  reading: tōng guò kǎo shì
  sino_vietnamese: thông qua khảo thí
  frequency_level: 3
  senses:
    - sense_key: pass_exam
      pos: phrase
      definitions:
        zh: 考试的成绩达到了合格标准。
        vi: Đạt đủ số điểm yêu cầu trong một kỳ thi.
        en: To reach the required score on a test.
      equivalents: {vi: [thi đỗ, thi đậu], en: [pass an exam]}
      examples:
        - zh: 通过考试的人当天就能拿到驾照。
          reading: Tōngguò kǎoshì de rén dàngtiān jiù néng nádào jiàzhào.
          vi: Ai thi đỗ sẽ được nhận bằng lái ngay trong ngày.
          en: Those who pass the test get their license the same day.
  relations: {related: [通过, 考试]}
- headword: 咱俩
  traditional: 咱倆
  reading: zán liǎ
  sino_vietnamese: cha lưỡng
  frequency_level: 3
  senses:
    - sense_key: you_and_i
      pos: phrase
      definitions:
        zh: 口语里指你和我两个人。
        vi: Cách nói thân mật chỉ người nói và một người nghe.
        en: A casual way to refer to the speaker and one listener.
      equivalents: {vi: [hai đứa mình, hai chúng ta], en: [the two of us, you and I]}
      examples:
        - zh: 最后一块蛋糕，咱俩一人一半。
          reading: Zuìhòu yī kuài dàngāo, zán liǎ yī rén yībàn.
          vi: Còn miếng bánh cuối, hai đứa mình mỗi người một nửa.
          en: Let's split the last piece of cake between the two of us.
  relations: {related: [咱, 俩]}
- headword: 另一方面
  traditional: 另一方面
  reading: lìng yī fāng miàn
  sino_vietnamese: lánh nhất phương diện
  frequency_level: 3
  senses:
    - sense_key: on_the_other_hand
      pos: phrase
      definitions:
        zh: 用来引出同一件事的另一个角度。
        vi: Dùng để chuyển sang khía cạnh thứ hai của cùng một việc.
        en: Introduces a second side of the same matter.
      equivalents: {vi: [mặt khác], en: [on the other hand]}
      examples:
        - zh: 我想让儿子自己闯，另一方面又不放心。
          reading: Wǒ xiǎng ràng érzi zìjǐ chuǎng, lìng yī fāngmiàn yòu bù fàngxīn.
          vi: Tôi muốn để con trai tự bươn chải, nhưng mặt khác lại không yên tâm.
          en: I want my son to make his own way, but on the other hand I worry about him.
  relations: {related: [另, 方面]}
- headword: 某些
  traditional: 某些
  reading: mǒu xiē
  sino_vietnamese: mỗ ta
  frequency_level: 3
  senses:
    - sense_key: certain_ones
      pos: phrase
      definitions:
        zh: 指不具体说出来的一部分人或事物。
        vi: Chỉ vài người hay vật mà không nêu cụ thể.
        en: Refers to several people or things without naming them.
      equivalents: {vi: [một số, một vài], en: [certain, some]}
      examples:
        - zh: 某些蘑菇看着漂亮，其实有毒。
          reading: Mǒuxiē mógu kànzhe piàoliang, qíshí yǒu dú.
          vi: Một số loại nấm trông đẹp nhưng thật ra có độc.
          en: Certain mushrooms look pretty but are actually poisonous.
  relations: {related: [某, 些]}
- headword: 整天
  traditional: 整天
  reading: zhěng tiān
  sino_vietnamese: chỉnh thiên
  frequency_level: 3
  senses:
    - sense_key: all_day
      pos: phrase
      definitions:
        zh: 从早上一直到晚上，也指总是这样。
        vi: Từ sáng đến tối, cũng chỉ việc lúc nào cũng vậy.
        en: From morning to night, or constantly.
      equivalents: {vi: [cả ngày, suốt ngày], en: [all day]}
      examples:
        - zh: 别整天盯着屏幕，出去走走。
          reading: Bié zhěngtiān dīngzhe píngmù, chūqù zǒuzou.
          vi: Đừng suốt ngày dán mắt vào màn hình, ra ngoài đi dạo đi.
          en: Don't stare at a screen all day. Go out for a walk.
  relations: {related: [整, 天]}
- headword: 三分之一
  traditional: 三分之一
  reading: sān fēn zhī yī
  sino_vietnamese: tam phân chi nhất
  frequency_level: 3
  senses:
    - sense_key: one_third
      pos: phrase
      definitions:
        zh: 平均分成三份以后其中的一份。
        vi: Lượng có được khi chia đều một thứ làm ba.
        en: One of three equal parts of something.
      equivalents: {vi: [một phần ba], en: [one third]}
      examples:
        - zh: 人一生有三分之一的时间在睡觉。
          reading: Rén yīshēng yǒu sān fēn zhī yī de shíjiān zài shuìjiào.
          vi: Con người dành một phần ba cuộc đời để ngủ.
          en: We spend a third of our lives asleep.
  relations: {related: [三, 分, 之]}
- headword: 总而言之
  traditional: 總而言之
  reading: zǒng ér yán zhī
  sino_vietnamese: tổng nhi ngôn chi
  frequency_level: 4
  senses:
    - sense_key: in_short
      pos: phrase
      definitions:
        zh: 用一句话总结前面说的内容。
        vi: Dùng để gói những điều đã nói vào một câu.
        en: Introduces a brief summary of all that has been said.
      equivalents: {vi: [tóm lại], en: [in short, all in all]}
      examples:
        - zh: 总而言之，这笔钱花得值。
          reading: Zǒng'éryánzhī, zhè bǐ qián huā de zhí.
          vi: Tóm lại, khoản tiền này bỏ ra là đáng.
          en: All in all, it was money well spent.
  relations: {related: [而, 之]}
- headword: 除此之外
  traditional: 除此之外
  reading: chú cǐ zhī wài
  sino_vietnamese: trừ thử chi ngoại
  frequency_level: 4
  senses:
    - sense_key: apart_from_that
      pos: phrase
      definitions:
        zh: 不把刚说的这一点算在里面。
        vi: Không tính đến điều vừa nêu.
        en: Not counting what has just been mentioned.
      equivalents: {vi: [ngoài ra], en: [apart from that, besides]}
      examples:
        - zh: 房间小了点儿，除此之外都挺好。
          reading: Fángjiān xiǎole diǎnr, chú cǐ zhī wài dōu tǐng hǎo.
          vi: Phòng hơi nhỏ, ngoài ra thì mọi thứ đều ổn.
          en: The room is a bit small, but apart from that it's fine.
  relations: {related: [除了, 之, 另外]}
- headword: 还有
  traditional: 還有
  reading: hái yǒu
  sino_vietnamese: hoàn hữu
  frequency_level: 2
  senses:
    - sense_key: in_addition
      pos: conjunction
      definitions:
        zh: 用来补充另一个人、另一样东西或另一件事。
        vi: Dùng để nêu thêm một người, một vật hoặc một việc.
        en: Adds one more person, thing or point.
      equivalents: {vi: [còn nữa, và, ngoài ra], en: [also, and]}
      examples:
        - zh: 出门记得关灯。还有，别忘了带钥匙。
          reading: Chūmén jìde guān dēng. Háiyǒu, bié wàngle dài yàoshi.
          vi: Ra ngoài nhớ tắt đèn. Còn nữa, đừng quên mang chìa khóa.
          en: Turn off the lights when you leave. Also, don't forget your keys.
    - sense_key: still_have
      pos: verb
      definitions:
        zh: 仍然剩下一些。
        vi: Vẫn có một phần chưa hết.
        en: To have some remaining.
      equivalents: {vi: [còn, vẫn còn], en: [still have, have left]}
      examples:
        - zh: 别着急，我们还有半个小时呢。
          reading: Bié zháojí, wǒmen hái yǒu bàn ge xiǎoshí ne.
          vi: Đừng vội, mình vẫn còn nửa tiếng nữa mà.
          en: There's no rush. We still have half an hour.
  relations:
    synonym: [另外]
    related: [还, 有, 而且]
