- headword: 好像
  traditional: 好像
  reading: hǎo xiàng
  sino_vietnamese: hảo tượng
  frequency_level: 2
  senses:
    - sense_key: seemingly
      pos: adverb
      definitions:
        zh: 表示有这样的印象，但不太确定。
        vi: Dùng khi có cảm giác là như vậy nhưng không chắc lắm.
        en: Used to give an impression that one is not sure of.
      equivalents: {vi: [hình như, có vẻ], en: [seem, apparently]}
      examples:
        - zh: 我们好像在哪儿见过。
          reading: Wǒmen hǎoxiàng zài nǎr jiànguo.
          vi: Hình như mình gặp nhau ở đâu rồi thì phải.
          en: I have a feeling we've met somewhere before.
    - sense_key: be_like
      pos: verb
      definitions:
        zh: 用来打比方，后面常有“一样”或“似的”。
        vi: Dùng để ví von, phía sau thường có 一样 hoặc 似的.
        en: Used to compare one thing to another, often with 一样 or 似的.
      equivalents: {vi: [giống như, cứ như], en: [be like, as if]}
      examples:
        - zh: 湖面好像镜子一样平。
          reading: Húmiàn hǎoxiàng jìngzi yīyàng píng.
          vi: Mặt hồ phẳng lặng như gương.
          en: The lake is as smooth as a mirror.
  relations:
    related: [像, 也许, 大概]
- headword: 到底
  traditional: 到底
  reading: dào dǐ
  sino_vietnamese: đáo để
  frequency_level: 3
  senses:
    - sense_key: on_earth
      pos: adverb
      definitions:
        zh: 用在问句里，表示一定要得到明确的回答。
        vi: Dùng trong câu hỏi để gặng cho ra câu trả lời rõ ràng.
        en: Used in a question to press for a definite answer.
      equivalents: {vi: [rốt cuộc], en: [on earth, exactly]}
      examples:
        - zh: 车都来了，你到底走不走？
          reading: Chē dōu lái le, nǐ dàodǐ zǒu bu zǒu?
          vi: Xe đến rồi kìa, rốt cuộc cậu có đi không?
          en: The car's here. Are you coming or not?
    - sense_key: after_all
      pos: adverb
      definitions:
        zh: 强调某个不能忽视的事实或原因。
        vi: Nhấn mạnh một sự thật hay lý do không thể bỏ qua.
        en: Used to point to a basic fact that explains things.
      equivalents: {vi: [dù sao, suy cho cùng], en: [after all]}
      examples:
        - zh: 到底是年轻人，睡一觉就恢复了。
          reading: Dàodǐ shì niánqīngrén, shuì yī jiào jiù huīfù le.
          vi: Dù sao cũng là thanh niên, ngủ một giấc là lại sức ngay.
          en: He's young, after all. One night's sleep and he was fine again.
    - sense_key: to_the_end
      pos: verb
      definitions:
        zh: 一直到尽头或事情结束。
        vi: Tiếp tục cho tới điểm cuối hoặc tới khi xong việc.
        en: To go on as far as something reaches or lasts.
      equivalents: {vi: [đến cùng], en: [to the end]}
      examples:
        - zh: 沿着走廊走到底就是会议室。
          reading: Yánzhe zǒuláng zǒu dàodǐ jiù shì huìyìshì.
          vi: Đi đến cuối hành lang là tới phòng họp.
          en: Go to the end of the hall and you'll find the meeting room.
  relations:
    related: [终于, 最后]
- headword: 原来
  traditional: 原來
  reading: yuán lái
  sino_vietnamese: nguyên lai
  frequency_level: 2
  senses:
    - sense_key: as_it_turns_out
      pos: adverb
      definitions:
        zh: 表示刚发现了真实的情况。
        vi: Dùng khi vừa vỡ lẽ ra sự thật.
        en: Used when one has just found out the truth.
      equivalents: {vi: [hóa ra, thì ra], en: [it turns out, so]}
      examples:
        - zh: 原来猫躲在衣柜里啊！
          reading: Yuánlái māo duǒ zài yīguì li a!
          vi: Hóa ra con mèo trốn trong tủ quần áo!
          en: So the cat was hiding in the closet!
    - sense_key: original
      pos: adjective
      definitions:
        zh: 以前的，还没有改变时的。
        vi: Có từ trước, khi chưa thay đổi.
        en: As it was before a change.
      equivalents: {vi: [ban đầu, cũ, trước đây], en: [original, former]}
      examples:
        - zh: 我原来的号码已经不用了。
          reading: Wǒ yuánlái de hàomǎ yǐjīng bù yòng le.
          vi: Số cũ tôi không dùng nữa rồi.
          en: I don't use my old number anymore.
  relations:
    collocation: [原来如此]
    synonym: [本来]
- headword: 本来
  traditional: 本來
  reading: běn lái
  sino_vietnamese: bản lai
  frequency_level: 2
  senses:
    - sense_key: originally
      pos: adverb
      definitions:
        zh: 说起初的情况或打算，后来有了变化。
        vi: Nói về tình hình hay dự định lúc đầu, về sau đã khác đi.
        en: Used for how things were, or were planned, before they changed.
      equivalents: {vi: [vốn, lúc đầu], en: [originally, at first]}
      examples:
        - zh: 她本来想学医，最后却当了记者。
          reading: Tā běnlái xiǎng xué yī, zuìhòu què dāngle jìzhě.
          vi: Cô ấy vốn định học y, cuối cùng lại làm phóng viên.
          en: She originally wanted to study medicine but ended up a reporter.
    - sense_key: in_the_first_place
      pos: adverb
      definitions:
        zh: 常跟“就”连用，表示按道理就是这样。
        vi: Thường đi với 就, ý nói theo lẽ thường thì phải như vậy.
        en: Used, often with 就, to say that something was true or right all along.
      equivalents: {vi: [vốn dĩ, đương nhiên], en: [in the first place, naturally]}
      examples:
        - zh: 这里本来就不能停车。
          reading: Zhèlǐ běnlái jiù bù néng tíngchē.
          vi: Chỗ này vốn dĩ đâu có được đỗ xe.
          en: You weren't allowed to park here in the first place.
  relations:
    collocation: [本来以为]
    synonym: [原来]
- headword: 反正
  traditional: 反正
  reading: fǎn zhèng
  sino_vietnamese: phản chính
  frequency_level: 3
  senses:
    - sense_key: in_any_case
      pos: adverb
      definitions:
        zh: 表示不管情况怎样，结果或态度都不变。
        vi: Ý nói tình hình thế nào thì kết quả hay thái độ cũng không đổi.
        en: Used to say that something holds whatever else happens.
      equivalents: {vi: [dù sao, dù thế nào], en: [anyway, in any case]}
      examples:
        - zh: 随你怎么说，反正我不信。
          reading: Suí nǐ zěnme shuō, fǎnzhèng wǒ bù xìn.
          vi: Anh muốn nói gì thì nói, dù sao tôi cũng không tin.
          en: Say what you like. I don't believe it anyway.
    - sense_key: since_anyway
      pos: adverb
      definitions:
        zh: 引出一个现成的理由，说明可以这样做。
        vi: Nêu một lý do sẵn có để thấy làm vậy cũng được.
        en: Used to give a reason why one might as well do something.
      equivalents: {vi: [đằng nào cũng], en: [since, anyway]}
      examples:
        - zh: 反正时间还早，再坐一会儿吧。
          reading: Fǎnzhèng shíjiān hái zǎo, zài zuò yīhuìr ba.
          vi: Đằng nào cũng còn sớm, ngồi thêm lát nữa đi.
          en: Since it's still early, why not stay a little longer?
  relations:
    related: [不管, 既然]
- headword: 确实
  traditional: 確實
  reading: què shí
  sino_vietnamese: xác thực
  frequency_level: 3
  senses:
    - sense_key: indeed
      pos: adverb
      definitions:
        zh: 用来肯定某种情况是真的。
        vi: Dùng để xác nhận một điều là có thật.
        en: Used to confirm that something is true.
      equivalents: {vi: [quả thật, đúng là], en: [indeed, really]}
      examples:
        - zh: 你说得对，走这条路确实快一些。
          reading: Nǐ shuō de duì, zǒu zhè tiáo lù quèshí kuài yīxiē.
          vi: Cậu nói đúng, đi đường này quả thật nhanh hơn.
          en: You were right. This way really is quicker.
  relations:
    synonym: [真的, 实在]
- headword: 肯定
  traditional: 肯定
  reading: kěn dìng
  sino_vietnamese: khẳng định
  frequency_level: 2
  senses:
    - sense_key: definitely
      pos: adverb
      definitions:
        zh: 表示对自己的判断毫不怀疑。
        vi: Dùng khi không chút nghi ngờ về phán đoán của mình.
        en: Used when one has no doubt about something.
      equivalents: {vi: [chắc chắn, nhất định], en: [definitely, certainly]}
      examples:
        - zh: 灯还亮着，屋里肯定有人。
          reading: Dēng hái liàngzhe, wū li kěndìng yǒu rén.
          vi: Đèn còn sáng, chắc chắn trong nhà có người.
          en: The light's still on, so someone must be in.
    - sense_key: definite
      pos: adjective
      definitions:
        zh: 明确的，没有疑问的。
        vi: Rõ ràng, không còn lưỡng lự.
        en: Clear and leaving no doubt.
      equivalents: {vi: [dứt khoát, chắc chắn], en: [definite, sure]}
      examples:
        - zh: 请在周五前给我一个肯定的答复。
          reading: Qǐng zài zhōuwǔ qián gěi wǒ yī ge kěndìng de dáfù.
          vi: Xin cho tôi câu trả lời chắc chắn trước thứ Sáu.
          en: Please give me a definite answer by Friday.
    - sense_key: affirm
      pos: verb
      definitions:
        zh: 承认某事是对的或有价值的。
        vi: Thừa nhận điều gì là đúng hoặc có giá trị.
        en: To say that something is true or has value.
      equivalents: {vi: [ghi nhận, khẳng định], en: [affirm, recognize]}
      examples:
        - zh: 校长肯定了我们取得的进步。
          reading: Xiàozhǎng kěndìngle wǒmen qǔdé de jìnbù.
          vi: Thầy hiệu trưởng đã ghi nhận sự tiến bộ của chúng tôi.
          en: The principal recognized the progress we had made.
  relations:
    synonym: [一定]
    related: [确定]
- headword: 完全
  traditional: 完全
  reading: wán quán
  sino_vietnamese: hoàn toàn
  frequency_level: 2
  senses:
    - sense_key: completely
      pos: adverb
      definitions:
        zh: 表示百分之百，没有一点儿例外。
        vi: Ở mức trọn vẹn, không trừ chút nào.
        en: In every way, with nothing left out.
      equivalents: {vi: [hoàn toàn, hẳn], en: [completely, totally]}
      examples:
        - zh: 等油漆完全干了再碰。
          reading: Děng yóuqī wánquán gān le zài pèng.
          vi: Đợi sơn khô hẳn rồi hãy chạm vào.
          en: Don't touch it until the paint is completely dry.
  relations:
    collocation: [完全同意, 完全不同]
    related: [全部]
- headword: 实在
  traditional: 實在
  reading: shí zài
  sino_vietnamese: thực tại
  frequency_level: 3
  senses:
    - sense_key: truly
      pos: adverb
      definitions:
        zh: 强调情况真的是这样，一点儿也不夸张。
        vi: Nhấn mạnh sự việc đúng là như vậy, không hề nói quá.
        en: Used to stress that one is not exaggerating.
      equivalents: {vi: [thật sự, quả thực], en: [really, honestly]}
      examples:
        - zh: 阿姨，别夹了，我实在吃不下了。
          reading: Āyí, bié jiā le, wǒ shízài chī bu xià le.
          vi: Cô đừng gắp nữa ạ, cháu thật sự không ăn nổi nữa.
          en: No more, please, Auntie. I honestly can't eat another bite.
    - sense_key: down_to_earth
      pos: adjective
      reading: shí zai
      definitions:
        zh: 为人诚实，不说空话。
        vi: Sống thật lòng, không nói suông.
        en: Sincere and not given to empty talk.
      equivalents: {vi: [thật thà, chân thật], en: [honest, down-to-earth]}
      examples:
        - zh: 这个老板很实在，从不多收钱。
          reading: Zhège lǎobǎn hěn shízai, cóng bù duō shōu qián.
          vi: Ông chủ này thật thà lắm, không bao giờ lấy đắt.
          en: This shopkeeper is honest and never overcharges.
  relations:
    collocation: [实在不行]
    synonym: [确实, 真的]
- headword: 稍微
  traditional: 稍微
  reading: shāo wēi
  sino_vietnamese: sảo vi
  frequency_level: 3
  senses:
    - sense_key: slightly
      pos: adverb
      definitions:
        zh: 表示程度很轻，后面常有“一点儿”或“一下”。
        vi: Chỉ mức độ rất nhẹ, phía sau thường có 一点儿 hoặc 一下.
        en: To a small degree, usually followed by 一点儿 or 一下.
      equivalents: {vi: [hơi, một chút], en: [slightly, a little]}
      examples:
        - zh: 两边稍微剪短一点儿就行。
          reading: Liǎngbiān shāowēi jiǎnduǎn yīdiǎnr jiù xíng.
          vi: Hai bên tỉa ngắn một chút là được.
          en: Just take a little off the sides.
  relations:
    antonym: [十分]
    related: [有点儿, 一点儿]
- headword: 至少
  traditional: 至少
  reading: zhì shǎo
  sino_vietnamese: chí thiểu
  frequency_level: 3
  senses:
    - sense_key: at_least
      pos: adverb
      definitions:
        zh: 表示数量或要求的最低限度。
        vi: Chỉ mức thấp nhất của số lượng hay yêu cầu.
        en: Used for the lowest amount or the smallest thing expected.
      equivalents: {vi: [ít nhất, ít ra], en: [at least]}
      examples:
        - zh: 不回来吃饭，你至少得说一声啊。
          reading: Bù huílai chīfàn, nǐ zhìshǎo děi shuō yī shēng a.
          vi: Không về ăn cơm thì ít ra con cũng phải báo một tiếng chứ.
          en: If you're not coming home for dinner, you could at least let me know.
  relations:
    synonym: [最少]
    antonym: [最多]
- headword: 尤其
  traditional: 尤其
  reading: yóu qí
  sino_vietnamese: vưu kỳ
  frequency_level: 3
  senses:
    - sense_key: especially
      pos: adverb
      definitions:
        zh: 指出同类当中最突出的一个。
        vi: Dùng để nêu cái nổi bật hơn cả trong cùng một nhóm.
        en: Used to pick out the one that stands out from the rest.
      equivalents: {vi: [nhất là, đặc biệt], en: [especially, particularly]}
      examples:
        - zh: 河内四季都美，秋天尤其迷人。
          reading: Hénèi sìjì dōu měi, qiūtiān yóuqí mírén.
          vi: Hà Nội mùa nào cũng đẹp, nhưng mùa thu đặc biệt quyến rũ.
          en: Hanoi is lovely all year, but it's especially charming in the fall.
  relations:
    collocation: [尤其是]
    synonym: [特别]
- headword: 甚至
  traditional: 甚至
  reading: shèn zhì
  sino_vietnamese: thậm chí
  frequency_level: 3
  senses:
    - sense_key: even
      pos: adverb
      definitions:
        zh: 引出更进一步、让人想不到的情况。
        vi: Dùng để nêu thêm một trường hợp ở mức cao hơn, khó ngờ tới.
        en: Used to add a more extreme or surprising case.
      equivalents: {vi: [thậm chí], en: [even]}
      examples:
        - zh: 他变化太大，甚至连老同学都认不出他了。
          reading: Tā biànhuà tài dà, shènzhì lián lǎo tóngxué dōu rèn bu chū tā le.
          vi: Anh ấy thay đổi nhiều quá, thậm chí bạn học cũ cũng không nhận ra.
          en: He's changed so much that even his old classmates don't recognize him.
  relations:
    related: [连, 而且]
- headword: 竟然
  traditional: 竟然
  reading: jìng rán
  sino_vietnamese: cánh nhiên
  frequency_level: 3
  senses:
    - sense_key: unexpectedly
      pos: adverb
      definitions:
        zh: 表示事情出乎意料，让人吃惊。
        vi: Dùng khi sự việc ngoài dự đoán, khiến người ta ngạc nhiên.
        en: Used to show surprise that something has happened.
      equivalents: {vi: [không ngờ, vậy mà], en: [unexpectedly, actually]}
      examples:
        - zh: 手机掉进水里，竟然还能用！
          reading: Shǒujī diàojìn shuǐ li, jìngrán hái néng yòng!
          vi: Điện thoại rơi xuống nước, vậy mà vẫn dùng được!
          en: My phone fell in the water, and it actually still works!
  relations:
    related: [没想到, 却, 吃惊]
- headword: 顺便
  traditional: 順便
  reading: shùn biàn
  sino_vietnamese: thuận tiện
  frequency_level: 3
  senses:
    - sense_key: while_at_it
      pos: adverb
      definitions:
        zh: 趁着做一件事的机会，把另一件事也做了。
        vi: Nhân lúc làm việc này mà làm luôn việc khác.
        en: Using the chance of doing one thing to do another as well.
      equivalents: {vi: [tiện thể, nhân tiện], en: [in passing, on the way]}
      examples:
        - zh: 你下楼的时候顺便看看信箱。
          reading: Nǐ xiàlóu de shíhou shùnbiàn kànkan xìnxiāng.
          vi: Anh xuống nhà thì tiện thể ngó hộp thư nhé.
          en: Check the mailbox while you're downstairs.
  relations:
    collocation: [顺便问一下]
    related: [顺路, 专门]
- headword: 赶紧
  traditional: 趕緊
  reading: gǎn jǐn
  sino_vietnamese: cản khẩn
  frequency_level: 3
  senses:
    - sense_key: without_delay
      pos: adverb
      definitions:
        zh: 抓紧时间去做，一点儿也不拖。
        vi: Bắt tay làm liền, không chần chừ.
        en: Without losing any time.
      equivalents: {vi: [vội, mau, ngay], en: [right away, hurriedly]}
      examples:
        - zh: 一闻到烟味，她就赶紧跑进了厨房。
          reading: Yī wéndào yānwèi, tā jiù gǎnjǐn pǎojìnle chúfáng.
          vi: Vừa ngửi thấy mùi khói, chị ấy vội chạy vào bếp.
          en: As soon as she smelled smoke, she rushed into the kitchen.
  relations:
    synonym: [赶快, 马上]
- headword: 赶快
  traditional: 趕快
  reading: gǎn kuài
  sino_vietnamese: cản khoái
  frequency_level: 3
  senses:
    - sense_key: quickly
      pos: adverb
      definitions:
        zh: 加快速度去做，常用来催别人。
        vi: Làm cho thật nhanh, thường dùng để giục người khác.
        en: As fast as possible, often used to urge someone on.
      equivalents: {vi: [mau, nhanh lên], en: [quickly, hurry up]}
      examples:
        - zh: 赶快穿鞋，校车到楼下了！
          reading: Gǎnkuài chuān xié, xiàochē dào lóuxià le!
          vi: Mau đi giày vào, xe trường đến dưới nhà rồi!
          en: Hurry up and put your shoes on! The school bus is outside.
  relations:
    synonym: [赶紧]
    related: [快点儿]
- headword: 尽量
  traditional: 儘量
  reading: jǐn liàng
  sino_vietnamese: tẫn lượng
  frequency_level: 3
  senses:
    - sense_key: as_far_as_possible
      pos: adverb
      definitions:
        zh: 在可能的范围内努力做到。
        vi: Gắng làm cho được trong phạm vi có thể.
        en: Trying as hard as the situation allows.
      equivalents: {vi: [cố gắng, hết mức có thể], en: [as much as possible, as far as possible]}
      examples:
        - zh: 上课的时候请大家尽量说中文。
          reading: Shàngkè de shíhou qǐng dàjiā jǐnliàng shuō Zhōngwén.
          vi: Trong giờ học các em cố gắng nói tiếng Trung nhé.
          en: Please speak Chinese as much as possible in class.
  relations:
    collocation: [尽量避免]
    related: [努力]
- headword: 重新
  traditional: 重新
  reading: chóng xīn
  sino_vietnamese: trùng tân
  frequency_level: 3
  senses:
    - sense_key: anew
      pos: adverb
      definitions:
        zh: 从头再做一次。
        vi: Làm thêm một lần nữa kể từ bước đầu.
        en: Once more, starting from the beginning.
      equivalents: {vi: [lại, lại từ đầu], en: [again, anew]}
      examples:
        - zh: 总数不对，我重新算一遍。
          reading: Zǒngshù bù duì, wǒ chóngxīn suàn yī biàn.
          vi: Tổng không khớp, để tôi tính lại.
          en: The total is wrong, so I'll add it up again.
  relations:
    collocation: [重新开始, 重新启动]
    related: [再, 又]
- headword: 临时
  traditional: 臨時
  reading: lín shí
  sino_vietnamese: lâm thời
  frequency_level: 3
  senses:
    - sense_key: at_last_minute
      pos: adverb
      definitions:
        zh: 事先没有计划，到了跟前才发生或决定。
        vi: Không định trước, đến sát lúc mới xảy ra hay quyết định.
        en: Happening or decided just beforehand, without planning.
      equivalents: {vi: [đột xuất, vào phút chót], en: [at the last minute, on short notice]}
      examples:
        - zh: 主持人临时换了一个问题，把我问住了。
          reading: Zhǔchírén línshí huànle yī ge wèntí, bǎ wǒ wènzhù le.
          vi: Người dẫn chương trình đổi câu hỏi vào phút chót làm tôi bí luôn.
          en: The host switched a question at the last minute and stumped me.
    - sense_key: temporary
      pos: adjective
      definitions:
        zh: 不是正式的，只用一段时间的。
        vi: Không chính thức, chỉ dùng trong một thời gian.
        en: Meant to serve only for a short while.
      equivalents: {vi: [tạm thời, tạm], en: [temporary]}
      examples:
        - zh: 修路期间，请到临时车站等车。
          reading: Xiū lù qījiān, qǐng dào línshí chēzhàn děng chē.
          vi: Trong thời gian sửa đường, xin đón xe ở trạm tạm.
          en: Please use the temporary bus stop during the roadwork.
  relations:
    collocation: [临时有事]
    related: [暂时, 正式]
- headword: 暂时
  traditional: 暫時
  reading: zàn shí
  sino_vietnamese: tạm thời
  frequency_level: 3
  senses:
    - sense_key: for_now
      pos: adverb
      definitions:
        zh: 只在眼前一段时间里是这样，以后可能会变。
        vi: Chỉ trong thời gian trước mắt, sau này có thể khác.
        en: For a short time, until things change.
      equivalents: {vi: [tạm thời, tạm], en: [for now, temporarily]}
      examples:
        - zh: 房子还没找好，我暂时住在姐姐家。
          reading: Fángzi hái méi zhǎohǎo, wǒ zànshí zhù zài jiějie jiā.
          vi: Chưa tìm được nhà nên tôi ở tạm nhà chị gái.
          en: I haven't found a place yet, so I'm staying at my sister's for now.
    - sense_key: temporary
      pos: adjective
      definitions:
        zh: 只持续较短的时间，不会一直这样。
        vi: Chỉ kéo dài một thời gian ngắn, không phải mãi mãi.
        en: Lasting only a short time, not forever.
      equivalents: {vi: [tạm thời, nhất thời], en: [temporary]}
      examples:
        - zh: 止痛药的效果是暂时的，你还得去看牙医。
          reading: Zhǐtòngyào de xiàoguǒ shì zànshí de, nǐ hái děi qù kàn yáyī.
          vi: Thuốc giảm đau chỉ có tác dụng tạm thời, anh vẫn phải đi khám răng.
          en: The painkiller's effect is temporary, so you still need to see a dentist.
  relations:
    antonym: [永远]
    related: [临时, 目前]
- headword: 及时
  traditional: 及時
  reading: jí shí
  sino_vietnamese: cập thời
  frequency_level: 3
  senses:
    - sense_key: promptly
      pos: adverb
      definitions:
        zh: 一有需要就去做，不拖延。
        vi: Làm ngay khi cần, không để chậm trễ.
        en: As soon as it is needed, before it is too late.
      equivalents: {vi: [kịp thời, ngay], en: [promptly, in time]}
      examples:
        - zh: 地址如果有变，请及时告诉我们。
          reading: Dìzhǐ rúguǒ yǒu biàn, qǐng jíshí gàosu wǒmen.
          vi: Nếu đổi địa chỉ, xin báo ngay cho chúng tôi.
          en: Please tell us promptly if your address changes.
    - sense_key: timely
      pos: adjective
      definitions:
        zh: 正赶上需要的时候。
        vi: Đến vừa vặn vào lúc đang cần.
        en: Coming just when it is needed.
      equivalents: {vi: [đúng lúc], en: [timely]}
      examples:
        - zh: 地都干了，这场雨来得真及时。
          reading: Dì dōu gān le, zhè cháng yǔ lái de zhēn jíshí.
          vi: Ruộng khô cả rồi, cơn mưa này đến thật đúng lúc.
          en: The fields were parched, so this rain came at just the right time.
  relations:
    collocation: [及时赶到]
    related: [按时, 准时]
- headword: 按时
  traditional: 按時
  reading: àn shí
  sino_vietnamese: án thời
  frequency_level: 3
  senses:
    - sense_key: on_schedule
      pos: adverb
      definitions:
        zh: 照规定或说好的时间去做。
        vi: Làm theo thời gian đã quy định hoặc đã hẹn.
        en: At or by the time that has been set.
      equivalents: {vi: [đúng hạn, đúng giờ], en: [on time, on schedule]}
      examples:
        - zh: 公司虽然小，工资每个月都按时发。
          reading: Gōngsī suīrán xiǎo, gōngzī měi ge yuè dōu ànshí fā.
          vi: Công ty tuy nhỏ nhưng tháng nào cũng trả lương đúng hạn.
          en: It's a small company, but it pays us on time every month.
  relations:
    collocation: [按时吃饭, 按时完成]
    synonym: [准时]
- headword: 准时
  traditional: 準時
  reading: zhǔn shí
  sino_vietnamese: chuẩn thời
  frequency_level: 3
  senses:
    - sense_key: punctual
      pos: adjective
      definitions:
        zh: 正好在定好的时间，不早也不晚。
        vi: Vừa đúng thời điểm đã định, không sớm không muộn.
        en: At exactly the agreed time, neither early nor late.
      equivalents: {vi: [đúng giờ], en: [punctual, on time]}
      examples:
        - zh: 小王一向很准时，今天怎么还没到？
          reading: Xiǎo Wáng yīxiàng hěn zhǔnshí, jīntiān zěnme hái méi dào?
          vi: Cậu Vương xưa nay rất đúng giờ, sao hôm nay vẫn chưa tới nhỉ?
          en: Xiao Wang is always punctual. Why isn't he here yet today?
  relations:
    collocation: [准时出发, 准时下班]
    synonym: [按时]
    antonym: [迟到]
- headword: 随时
  traditional: 隨時
  reading: suí shí
  sino_vietnamese: tùy thời
  frequency_level: 3
  senses:
    - sense_key: at_any_time
      pos: adverb
      definitions:
        zh: 不论什么时候都可以或都可能。
        vi: Không kể thời điểm nào, đều được hoặc đều có thể xảy ra.
        en: Whenever one likes, or at a moment nobody can predict.
      equivalents: {vi: [bất cứ lúc nào], en: [anytime, at any moment]}
      examples:
        - zh: 这座旧桥随时可能塌。
          reading: Zhè zuò jiù qiáo suíshí kěnéng tā.
          vi: Cây cầu cũ này có thể sập bất cứ lúc nào.
          en: This old bridge could collapse at any moment.
  relations:
    collocation: [随时随地]
    related: [时候, 任何]
- headword: 永远
  traditional: 永遠
  reading: yǒng yuǎn
  sino_vietnamese: vĩnh viễn
  frequency_level: 2
  senses:
    - sense_key: forever
      pos: adverb
      definitions:
        zh: 表示一直这样下去，没有结束的时候。
        vi: Cứ như thế về sau, không có lúc kết thúc.
        en: For all time to come.
      equivalents: {vi: [mãi mãi, vĩnh viễn], en: [forever, always]}
      examples:
        - zh: 不管走多远，这里永远是你的家。
          reading: Bùguǎn zǒu duō yuǎn, zhèlǐ yǒngyuǎn shì nǐ de jiā.
          vi: Dù con đi xa đến đâu, nơi này mãi mãi là nhà của con.
          en: However far you go, this will always be your home.
  relations:
    antonym: [暂时]
    related: [一直]
- headword: 往往
  traditional: 往往
  reading: wǎng wǎng
  sino_vietnamese: vãng vãng
  frequency_level: 3
  senses:
    - sense_key: tend_to
      pos: adverb
      definitions:
        zh: 根据经验，在某种条件下多数是这样。
        vi: Theo kinh nghiệm, trong điều kiện nào đó thì phần nhiều là vậy.
        en: Used for what experience shows to happen under certain conditions.
      equivalents: {vi: [thường, thường hay], en: [often, tend to]}
      examples:
        - zh: 人一着急，往往容易出错。
          reading: Rén yī zháojí, wǎngwǎng róngyì chūcuò.
          vi: Người ta hễ vội là thường dễ mắc lỗi.
          en: People tend to make mistakes when they're in a hurry.
  relations:
    synonym: [常常]
    antonym: [偶尔]
- headword: 偶尔
  traditional: 偶爾
  reading: ǒu ěr
  sino_vietnamese: ngẫu nhĩ
  frequency_level: 3
  senses:
    - sense_key: occasionally
      pos: adverb
      definitions:
        zh: 表示次数很少，隔很久才有一次。
        vi: Ít khi xảy ra, lâu lâu mới có một lần.
        en: Sometimes but not often.
      equivalents: {vi: [thỉnh thoảng, đôi khi], en: [occasionally, once in a while]}
      examples:
        - zh: 炸鸡偶尔吃一次没关系。
          reading: Zhájī ǒu'ěr chī yī cì méi guānxi.
          vi: Gà rán thỉnh thoảng ăn một bữa cũng không sao.
          en: It's fine to have fried chicken once in a while.
  relations:
    synonym: [有时候]
    antonym: [经常]
- headword: 平时
  traditional: 平時
  reading: píng shí
  sino_vietnamese: bình thời
  frequency_level: 2
  senses:
    - sense_key: ordinary_times
      pos: noun
      definitions:
        zh: 一般的、没有特别事情的时候。
        vi: Những lúc không có gì đặc biệt.
        en: The times when nothing special is going on.
      equivalents: {vi: [bình thường, ngày thường], en: [usually, normally]}
      examples:
        - zh: 这条街平时没什么人，过节才热闹。
          reading: Zhè tiáo jiē píngshí méi shénme rén, guòjié cái rènao.
          vi: Phố này ngày thường vắng lắm, lễ tết mới đông vui.
          en: This street is normally quiet and only comes alive on holidays.
  relations:
    collocation: [跟平时一样]
    related: [一般, 经常]
- headword: 仍然
  traditional: 仍然
  reading: réng rán
  sino_vietnamese: nhưng nhiên
  frequency_level: 3
  senses:
    - sense_key: still
      pos: adverb
      definitions:
        zh: 表示情况没有改变，比“还”正式。
        vi: Chỉ tình hình không thay đổi, trang trọng hơn 还.
        en: Used to say that things have not changed; more formal than 还.
      equivalents: {vi: [vẫn, vẫn còn], en: [still]}
      examples:
        - zh: 二十年过去了，她仍然留着那封信。
          reading: Èrshí nián guòqu le, tā réngrán liúzhe nà fēng xìn.
          vi: Hai mươi năm đã qua, bà ấy vẫn giữ lá thư đó.
          en: Twenty years later, she still has that letter.
  relations:
    synonym: [还, 还是]
- headword: 到处
  traditional: 到處
  reading: dào chù
  sino_vietnamese: đáo xứ
  frequency_level: 3
  senses:
    - sense_key: everywhere
      pos: adverb
      definitions:
        zh: 在各个地方。
        vi: Ở hết chỗ này đến chỗ khác.
        en: In or to all places.
      equivalents: {vi: [khắp nơi, đâu đâu], en: [everywhere, all over]}
      examples:
        - zh: 你跑哪儿去了？我们到处找你。
          reading: Nǐ pǎo nǎr qù le? Wǒmen dàochù zhǎo nǐ.
          vi: Cậu chạy đi đâu thế? Bọn tớ tìm cậu khắp nơi.
          en: Where did you go? We've been looking everywhere for you.
  relations:
    collocation: [到处都是]
    related: [地方, 哪里]
- headword: 互相
  traditional: 互相
  reading: hù xiāng
  sino_vietnamese: hỗ tương
  frequency_level: 3
  senses:
    - sense_key: each_other
      pos: adverb
      definitions:
        zh: 用在动词前，表示双方对彼此做同样的事。
        vi: Đứng trước động từ, chỉ việc bên này làm với bên kia và ngược lại.
        en: Used before a verb when each side does the same to the other.
      equivalents: {vi: [lẫn nhau, nhau], en: [each other, mutually]}
      examples:
        - zh: 写完以后，同桌互相检查一下。
          reading: Xiěwán yǐhòu, tóngzhuō hùxiāng jiǎnchá yīxià.
          vi: Viết xong, hai bạn cùng bàn kiểm tra bài cho nhau nhé.
          en: When you finish, you and your partner should check each other's work.
  relations:
    collocation: [互相帮助, 互相学习]
    related: [一起, 共同]
- headword: 故意
  traditional: 故意
  reading: gù yì
  sino_vietnamese: cố ý
  frequency_level: 3
  senses:
    - sense_key: on_purpose
      pos: adverb
      definitions:
        zh: 心里清楚，有目的地那样做。
        vi: Biết rõ mà vẫn làm, có chủ đích.
        en: Knowing what one is doing and meaning to do it.
      equivalents: {vi: [cố ý, cố tình], en: [on purpose, deliberately]}
      examples:
        - zh: 下棋的时候，爷爷总是故意输给我。
          reading: Xiàqí de shíhou, yéye zǒngshì gùyì shū gěi wǒ.
          vi: Lúc đánh cờ, ông nội toàn cố tình thua tôi.
          en: Grandpa always loses to me at chess on purpose.
  relations:
    collocation: [不是故意的]
    antonym: [不小心]
- headword: 直接
  traditional: 直接
  reading: zhí jiē
  sino_vietnamese: trực tiếp
  frequency_level: 2
  senses:
    - sense_key: directly
      pos: adverb
      definitions:
        zh: 不经过中间的人、地方或步骤。
        vi: Không qua người, nơi hay bước trung gian nào.
        en: With no person, place or step in between.
      equivalents: {vi: [trực tiếp, thẳng], en: [directly, straight]}
      examples:
        - zh: 我不回酒店了，直接去机场。
          reading: Wǒ bù huí jiǔdiàn le, zhíjiē qù jīchǎng.
          vi: Tôi không về khách sạn nữa mà ra thẳng sân bay.
          en: I'm going straight to the airport instead of back to the hotel.
    - sense_key: frank
      pos: adjective
      definitions:
        zh: 心里怎么想就怎么说，不绕弯子。
        vi: Nghĩ sao nói vậy, không vòng vo.
        en: Saying what one thinks without softening it.
      equivalents: {vi: [thẳng thắn], en: [direct, blunt]}
      examples:
        - zh: 她说话很直接，但是没有恶意。
          reading: Tā shuōhuà hěn zhíjiē, dànshì méiyǒu èyì.
          vi: Chị ấy nói thẳng lắm, nhưng không có ác ý gì.
          en: She's very blunt, but she means no harm.
  relations:
    related: [直, 马上]
- headword: 专门
  traditional: 專門
  reading: zhuān mén
  sino_vietnamese: chuyên môn
  frequency_level: 3
  senses:
    - sense_key: specially
      pos: adverb
      definitions:
        zh: 只为了某个人或某个目的去做。
        vi: Làm chỉ vì một người hay một mục đích nào đó.
        en: For one particular person or purpose.
      equivalents: {vi: [riêng, cất công], en: [specially, specifically]}
      examples:
        - zh: 这道不辣的菜是专门为你做的。
          reading: Zhè dào bù là de cài shì zhuānmén wèi nǐ zuò de.
          vi: Món không cay này là nấu riêng cho cháu đấy.
          en: This mild dish was made specially for you.
    - sense_key: specialized
      pos: adjective
      definitions:
        zh: 只做某一类事或只有某一种用途的。
        vi: Chỉ làm một loại việc hoặc chỉ có một công dụng.
        en: Devoted to one kind of work or use.
      equivalents: {vi: [chuyên, chuyên dụng], en: [specialized, dedicated]}
      examples:
        - zh: 修这种表需要专门的工具。
          reading: Xiū zhè zhǒng biǎo xūyào zhuānmén de gōngjù.
          vi: Sửa loại đồng hồ này cần dụng cụ chuyên dụng.
          en: Repairing this kind of watch takes specialized tools.
  relations:
    antonym: [顺便]
    related: [特别, 专业]
- headword: 正好
  traditional: 正好
  reading: zhèng hǎo
  sino_vietnamese: chính hảo
  frequency_level: 2
  senses:
    - sense_key: as_it_happens
      pos: adverb
      definitions:
        zh: 表示事情很巧，刚巧碰上。
        vi: Dùng khi sự việc tình cờ trùng khớp.
        en: Used when something happens by a handy coincidence.
      equivalents: {vi: [vừa hay, đúng lúc], en: [happen to, just]}
      examples:
        - zh: 我正好多一张票，你要不要？
          reading: Wǒ zhènghǎo duō yī zhāng piào, nǐ yào bu yào?
          vi: Vừa hay tớ thừa một vé, cậu có lấy không?
          en: I happen to have a spare ticket. Do you want it?
    - sense_key: just_right
      pos: adjective
      definitions:
        zh: 时间、大小或程度正合适。
        vi: Vừa khéo về thời gian, kích cỡ hay mức độ.
        en: Exactly suitable in time, size or degree.
      equivalents: {vi: [vừa, vừa vặn], en: [just right]}
      examples:
        - zh: 水温正好，快下来游吧！
          reading: Shuǐwēn zhènghǎo, kuài xiàlai yóu ba!
          vi: Nước ấm vừa lắm, xuống bơi đi!
          en: The water's just right. Come on in!
  relations:
    collocation: [来得正好, 正好经过]
    synonym: [刚好]
- headword: 刚好
  traditional: 剛好
  reading: gāng hǎo
  sino_vietnamese: cương hảo
  frequency_level: 3
  senses:
    - sense_key: exactly
      pos: adverb
      definitions:
        zh: 数量或大小不多不少。
        vi: Số lượng hay kích cỡ không thừa không thiếu.
        en: With nothing over and nothing short.
      equivalents: {vi: [vừa đúng, vừa đủ], en: [exactly, just]}
      examples:
        - zh: 箱子刚好二十公斤，没超重。
          reading: Xiāngzi gānghǎo èrshí gōngjīn, méi chāozhòng.
          vi: Va li vừa đúng hai mươi cân, không bị quá cước.
          en: The suitcase is exactly twenty kilos, so it isn't overweight.
    - sense_key: by_chance
      pos: adverb
      definitions:
        zh: 表示两件事碰巧同时发生。
        vi: Dùng khi hai việc tình cờ xảy ra cùng lúc.
        en: Used when two things happen together by chance.
      equivalents: {vi: [đúng lúc, tình cờ], en: [happen to, by chance]}
      examples:
        - zh: 你来电话时我刚好在洗澡。
          reading: Nǐ lái diànhuà shí wǒ gānghǎo zài xǐzǎo.
          vi: Cậu gọi đúng lúc tớ đang tắm.
          en: I happened to be in the shower when you called.
  relations:
    synonym: [正好]
    related: [刚刚好]
- headword: 只好
  traditional: 只好
  reading: zhǐ hǎo
  sino_vietnamese: chỉ hảo
  frequency_level: 3
  senses:
    - sense_key: have_no_choice
      pos: adverb
      definitions:
        zh: 表示没有别的办法，不得不这样做。
        vi: Dùng khi không còn cách nào khác nên phải làm vậy.
        en: Used when something is done because there is no other way.
      equivalents: {vi: [đành, đành phải], en: [have to, have no choice]}
      examples:
        - zh: 找不到开瓶器，他只好用勺子撬。
          reading: Zhǎo bu dào kāipíngqì, tā zhǐhǎo yòng sháozi qiào.
          vi: Không tìm thấy cái mở nắp chai, anh ấy đành lấy thìa cạy.
          en: He couldn't find the bottle opener, so he had to pry the cap off with a spoon.
  relations:
    related: [没办法, 必须]
- headword: 恐怕
  traditional: 恐怕
  reading: kǒng pà
  sino_vietnamese: khủng phạ
  frequency_level: 3
  senses:
    - sense_key: afraid_that
      pos: adverb
      definitions:
        zh: 估计会有不好的情况，也用来委婉地拒绝。
        vi: Dùng khi đoán có điều không hay, hoặc để từ chối khéo.
        en: Used to predict something unwelcome or to refuse gently.
      equivalents: {vi: [e rằng, sợ là], en: ["I'm afraid"]}
      examples:
        - zh: 雾这么大，飞机恐怕要晚点。
          reading: Wù zhème dà, fēijī kǒngpà yào wǎndiǎn.
          vi: Sương mù dày thế này, e rằng máy bay sẽ trễ chuyến.
          en: With fog this thick, I'm afraid the flight will be late.
    - sense_key: probably
      pos: adverb
      definitions:
        zh: 表示大概的估计。
        vi: Dùng để nêu một ước đoán.
        en: Used to make a rough guess.
      equivalents: {vi: [có lẽ, chắc], en: [probably]}
      examples:
        - zh: 这棵树恐怕有上百年了。
          reading: Zhè kē shù kǒngpà yǒu shàng bǎi nián le.
          vi: Cái cây này chắc phải cả trăm tuổi rồi.
          en: This tree is probably a good hundred years old.
  relations:
    collocation: [恐怕不行]
    related: [大概, 担心]
- headword: 千万
  traditional: 千萬
  reading: qiān wàn
  sino_vietnamese: thiên vạn
  frequency_level: 3
  senses:
    - sense_key: be_sure_to
      pos: adverb
      definitions:
        zh: 用来认真地叮嘱别人一定要或一定不要做某事。
        vi: Dùng để dặn thật kỹ ai đó phải làm hoặc không được làm gì.
        en: Used to urge someone strongly to do or avoid something.
      equivalents: {vi: [nhất định, tuyệt đối], en: [be sure to, whatever you do]}
      examples:
        - zh: 山路很滑，你们千万要小心。
          reading: Shānlù hěn huá, nǐmen qiānwàn yào xiǎoxīn.
          vi: Đường núi trơn lắm, các con nhất định phải cẩn thận đấy.
          en: The mountain road is slippery, so do be careful.
    - sense_key: ten_million
      pos: numeral
      definitions:
        zh: 一千个一万。
        vi: Con số bằng một nghìn lần mười nghìn.
        en: A thousand times ten thousand.
      equivalents: {vi: [mười triệu], en: [ten million]}
      examples:
        - zh: 上海有两千万以上的人口。
          reading: Shànghǎi yǒu liǎng qiānwàn yǐshàng de rénkǒu.
          vi: Thượng Hải có trên hai mươi triệu dân.
          en: Shanghai has a population of over twenty million.
  relations:
    collocation: [千万别]
    synonym: [一定]
    related: [万]
- headword: 十分
  traditional: 十分
  reading: shí fēn
  sino_vietnamese: thập phần
  frequency_level: 3
  senses:
    - sense_key: extremely
      pos: adverb
      definitions:
        zh: 表示程度很高，多用于书面语或正式场合。
        vi: Chỉ mức độ rất cao, hay dùng trong văn viết hoặc khi trang trọng.
        en: To a high degree; used mostly in writing or formal speech.
      equivalents: {vi: [vô cùng, hết sức], en: [extremely, very]}
      examples:
        - zh: 这些古画十分珍贵，请勿触摸。
          reading: Zhèxiē gǔhuà shífēn zhēnguì, qǐng wù chùmō.
          vi: Những bức tranh cổ này vô cùng quý giá, xin đừng chạm vào.
          en: These old paintings are extremely valuable. Please do not touch.
  relations:
    synonym: [非常, 很]
- headword: 多么
  traditional: 多麼
  reading: duō me
  sino_vietnamese: đa ma
  frequency_level: 3
  senses:
    - sense_key: how_exclamation
      pos: adverb
      definitions:
        zh: 用在感叹句里，表示程度很高。
        vi: Dùng trong câu cảm thán để chỉ mức độ rất cao.
        en: Used in an exclamation to show a high degree.
      equivalents: {vi: [biết bao, biết mấy], en: [how, what]}
      examples:
        - zh: 那时候的我们是多么快乐啊！
          reading: Nà shíhou de wǒmen shì duōme kuàilè a!
          vi: Hồi ấy chúng mình vui biết bao!
          en: How happy we were back then!
    - sense_key: no_matter_how
      pos: adverb
      definitions:
        zh: 用在“不管”“无论”后面，表示任何程度。
        vi: Đứng sau 不管 hoặc 无论, chỉ bất kỳ mức độ nào.
        en: Used after 不管 or 无论 to mean any degree at all.
      equivalents: {vi: [đến đâu, đến mấy], en: [however, no matter how]}
      examples:
        - zh: 无论工作多么忙，他每周都去看母亲。
          reading: Wúlùn gōngzuò duōme máng, tā měi zhōu dōu qù kàn mǔqīn.
          vi: Dù công việc bận đến mấy, tuần nào anh ấy cũng về thăm mẹ.
          en: However busy he is at work, he visits his mother every week.
  relations:
    synonym: [多]
    related: [这么, 真]
- headword: 早就
  traditional: 早就
  reading: zǎo jiù
  sino_vietnamese: tảo tựu
  frequency_level: 3
  senses:
    - sense_key: long_since
      pos: adverb
      definitions:
        zh: 强调事情很久以前已经发生了。
        vi: Nhấn mạnh sự việc đã xảy ra trước đây khá lâu.
        en: Used to stress that something happened well before now.
      equivalents: {vi: [từ lâu], en: [long ago, already]}
      examples:
        - zh: 这种旧版纸币早就不能用了。
          reading: Zhè zhǒng jiùbǎn zhǐbì zǎojiù bù néng yòng le.
          vi: Loại tiền giấy cũ này ngừng lưu hành từ lâu rồi.
          en: These old bills went out of use long ago.
  relations:
    collocation: [早就知道]
    related: [已经, 早]
- headword: 只是
  traditional: 只是
  reading: zhǐ shì
  sino_vietnamese: chỉ thị
  frequency_level: 2
  senses:
    - sense_key: merely
      pos: adverb
      definitions:
        zh: 表示不过如此，没有更多或更严重的情况。
        vi: Ý nói có vậy thôi, không có gì nhiều hơn hay nghiêm trọng hơn.
        en: Used to say that there is nothing more to it.
      equivalents: {vi: [chỉ là, chỉ], en: [just, only]}
      examples:
        - zh: 不是着火，只是面包烤糊了。
          reading: Bù shì zháohuǒ, zhǐshì miànbāo kǎohú le.
          vi: Không phải cháy nhà đâu, chỉ là bánh mì nướng bị khét thôi.
          en: There's no fire. It's just burnt toast.
    - sense_key: except_that
      pos: conjunction
      definitions:
        zh: 补充一个小小的不足，语气比“但是”轻。
        vi: Nêu thêm một điểm chưa vừa ý, giọng nhẹ hơn 但是.
        en: Used to add a small drawback, more gently than 但是.
      equivalents: {vi: [có điều, chỉ có điều], en: [but, except]}
      examples:
        - zh: 这份工作挺好，只是离家远了点儿。
          reading: Zhè fèn gōngzuò tǐng hǎo, zhǐshì lí jiā yuǎnle diǎnr.
          vi: Công việc này khá tốt, có điều hơi xa nhà.
          en: It's a good job, except that it's a bit far from home.
  relations:
    synonym: [不过]
    related: [只]
- headword: 就是
  traditional: 就是
  reading: jiù shì
  sino_vietnamese: tựu thị
  frequency_level: 2
  senses:
    - sense_key: precisely
      pos: adverb
      definitions:
        zh: 强调正是这个，不是别的。
        vi: Nhấn mạnh đúng là cái này chứ không phải cái khác.
        en: Used to stress that it is this one and no other.
      equivalents: {vi: [chính là], en: [exactly, precisely]}
      examples:
        - zh: 昨天帮我的就是这位司机。
          reading: Zuótiān bāng wǒ de jiùshì zhè wèi sījī.
          vi: Người giúp tôi hôm qua chính là bác tài này.
          en: This is the very driver who helped me yesterday.
    - sense_key: simply
      pos: adverb
      definitions:
        zh: 强调态度或情况怎么也不改变。
        vi: Nhấn mạnh thái độ hay tình hình thế nào cũng không đổi.
        en: Used to stress that someone or something will not change.
      equivalents: {vi: [nhất quyết, cứ], en: [just, simply]}
      examples:
        - zh: 我劝了半天，他就是不听。
          reading: Wǒ quànle bàntiān, tā jiùshì bù tīng.
          vi: Tôi khuyên mãi mà nó nhất quyết không nghe.
          en: I reasoned with him for ages, but he simply wouldn't listen.
    - sense_key: only_drawback
      pos: adverb
      definitions:
        zh: 指出唯一的不足或例外。
        vi: Nêu điểm chưa vừa ý hay ngoại lệ duy nhất.
        en: Used to name the one drawback or exception.
      equivalents: {vi: [chỉ có điều, mỗi tội], en: [only, just]}
      examples:
        - zh: 这双鞋哪儿都好，就是不防水。
          reading: Zhè shuāng xié nǎr dōu hǎo, jiùshì bù fángshuǐ.
          vi: Đôi giày này cái gì cũng được, mỗi tội không chống nước.
          en: These shoes are great in every way. They're just not waterproof.
    - sense_key: even_if
      pos: conjunction
      definitions:
        zh: 跟“也”连用，表示在假设的情况下结果也不变。
        vi: Đi với 也, ý nói giả sử có như vậy thì kết quả vẫn thế.
        en: Used with 也 to say that a supposed case would change nothing.
      equivalents: {vi: [cho dù, dù], en: [even if]}
      examples:
        - zh: 这只猫，就是给我一百万我也不卖。
          reading: Zhè zhī māo, jiùshì gěi wǒ yībǎi wàn wǒ yě bù mài.
          vi: Con mèo này, dù có trả một triệu tệ tôi cũng không bán.
          en: I wouldn't sell this cat even if you gave me a million yuan.
    - sense_key: agreement
      pos: interjection
      definitions:
        zh: 单独使用，表示很同意对方的话。
        vi: Dùng riêng một mình để tỏ ý rất tán thành.
        en: Said on its own to agree strongly.
      equivalents: {vi: [đúng đấy, phải đấy], en: [exactly, "that's right"]}
      examples:
        - zh: 就是，我也觉得这样不公平。
          reading: Jiùshì, wǒ yě juéde zhèyàng bù gōngpíng.
          vi: Đúng đấy, tớ cũng thấy thế là không công bằng.
          en: Exactly! I don't think it's fair either.
  relations:
    collocation: [也就是说]
    related: [就, 即使]
- headword: 好几
  traditional: 好幾
  reading: hǎo jǐ
  sino_vietnamese: hảo kỷ
  frequency_level: 3
  senses:
    - sense_key: quite_a_few
      pos: numeral
      definitions:
        zh: 用在量词或“百、千”等前面，表示说话人觉得不少。
        vi: Đứng trước lượng từ hoặc trăm, nghìn, tỏ ý người nói thấy khá nhiều.
        en: Used before a classifier or a number unit when the amount feels large.
      equivalents: {vi: [mấy, khá nhiều], en: [several, quite a few]}
      examples:
        - zh: 这件大衣花了我好几千块呢。
          reading: Zhè jiàn dàyī huāle wǒ hǎojǐ qiān kuài ne.
          vi: Cái áo khoác này tôi mua mất mấy nghìn tệ đấy.
          en: This coat cost me several thousand yuan.
  relations:
    collocation: [好几个]
    related: [几, 许多]
- headword: 许多
  traditional: 許多
  reading: xǔ duō
  sino_vietnamese: hứa đa
  frequency_level: 3
  senses:
    - sense_key: many
      pos: determiner
      definitions:
        zh: 表示数量大，比“很多”稍正式。
        vi: Chỉ số lượng lớn, hơi trang trọng hơn 很多.
        en: A large number or amount of; slightly more formal than 很多.
      equivalents: {vi: [nhiều, rất nhiều], en: [many, a lot of]}
      examples:
        - zh: 退潮以后，沙滩上留下了许多贝壳。
          reading: Tuìcháo yǐhòu, shātān shang liúxiàle xǔduō bèiké.
          vi: Thủy triều rút, để lại rất nhiều vỏ sò trên bãi cát.
          en: The tide went out and left a lot of shells on the beach.
  relations:
    synonym: [很多, 不少]
- headword: 点儿
  traditional: 點兒
  reading: diǎnr
  sino_vietnamese: điểm nhi
  frequency_level: 2
  senses:
    - sense_key: small_amount
      pos: classifier
      definitions:
        zh: 用在动词和名词之间，表示少量。
        vi: Đứng giữa động từ và danh từ, chỉ một lượng nhỏ.
        en: Used between a verb and a noun for a small amount.
      equivalents: {vi: [chút, ít], en: [a little, some]}
      examples:
        - zh: 路上带点儿干粮吧。
          reading: Lùshang dài diǎnr gānliang ba.
          vi: Mang theo ít đồ khô mà ăn dọc đường.
          en: Take a little food for the road.
    - sense_key: a_bit_more
      pos: classifier
      definitions:
        zh: 用在形容词后面，表示程度稍微增加。
        vi: Đứng sau tính từ, chỉ mức độ nhỉnh hơn một ít.
        en: Used after an adjective for a slightly greater degree.
      equivalents: {vi: [một chút, chút], en: [a bit]}
      examples:
        - zh: 字写大点儿，后面的同学看不清。
          reading: Zì xiě dà diǎnr, hòumiàn de tóngxué kàn bu qīng.
          vi: Viết chữ to lên chút, các bạn ngồi sau nhìn không rõ.
          en: Write a bit bigger. The students in the back can't see.
  relations:
    collocation: [快点儿, 差点儿]
    synonym: [一点儿, 些]
- headword: 原来如此
  traditional: 原來如此
  reading: yuán lái rú cǐ
  sino_vietnamese: nguyên lai như thử
  frequency_level: 3
  senses:
    - sense_key: i_see
      pos: phrase
      definitions:
        zh: 听了解释以后，表示自己明白了。
        vi: Lời nói khi nghe giải thích xong và đã hiểu ra.
        en: Said when an explanation makes things clear.
      equivalents: {vi: [ra là vậy, thì ra là thế], en: [I see, that explains it]}
      examples:
        - zh: 原来如此，是我错怪他了。
          reading: Yuánlái rúcǐ, shì wǒ cuòguài tā le.
          vi: Ra là vậy, tôi trách oan cậu ấy rồi.
          en: Oh, I see. I was wrong to blame him.
  relations: {related: [原来]}
- headword: 完全不同
  traditional: 完全不同
  reading: wán quán bù tóng
  sino_vietnamese: hoàn toàn bất đồng
  frequency_level: 3
  senses:
    - sense_key: totally_different
      pos: phrase
      definitions:
        zh: 没有一点儿相像的地方。
        vi: Không có điểm nào giống nhau.
        en: Not alike in any way.
      equivalents: {vi: [khác hẳn, hoàn toàn khác], en: [completely different]}
      examples:
        - zh: 同一件事，两个证人的说法完全不同。
          reading: Tóng yī jiàn shì, liǎng ge zhèngrén de shuōfǎ wánquán bùtóng.
          vi: Cùng một sự việc mà hai nhân chứng kể khác hẳn nhau.
          en: The two witnesses gave completely different accounts of the same event.
  relations: {related: [完全, 不同]}
- headword: 实在不行
  traditional: 實在不行
  reading: shí zài bù xíng
  sino_vietnamese: thực tại bất hành
  frequency_level: 4
  senses:
    - sense_key: if_all_else_fails
      pos: phrase
      definitions:
        zh: 引出没有别的办法时的最后选择。
        vi: Dùng để nêu lựa chọn cuối cùng khi đã hết cách.
        en: Used to introduce a last resort.
      equivalents: {vi: [cùng lắm], en: [if all else fails]}
      examples:
        - zh: 先修修看，实在不行就买台新的。
          reading: Xiān xiūxiu kàn, shízài bùxíng jiù mǎi tái xīn de.
          vi: Cứ sửa thử đã, cùng lắm thì mua cái mới.
          en: Let's try fixing it, and if all else fails we'll buy a new one.
  relations: {related: [实在, 不, 行]}
- headword: 尤其是
  traditional: 尤其是
  reading: yóu qí shì
  sino_vietnamese: vưu kỳ thị
  frequency_level: 3
  senses:
    - sense_key: above_all
      pos: phrase
      definitions:
        zh: 说完整体以后，举出最突出的例子。
        vi: Sau khi nói chung, dùng để nêu trường hợp nổi bật nhất.
        en: Used after a general remark to name the strongest case.
      equivalents: {vi: [nhất là, đặc biệt là], en: [especially, above all]}
      examples:
        - zh: 全家都很想你，尤其是奶奶。
          reading: Quán jiā dōu hěn xiǎng nǐ, yóuqí shì nǎinai.
          vi: Cả nhà ai cũng nhớ con, nhất là bà nội.
          en: The whole family misses you, especially Grandma.
  relations: {related: [尤其, 是]}
- headword: 顺便问一下
  traditional: 順便問一下
  reading: shùn biàn wèn yī xià
  sino_vietnamese: thuận tiện vấn nhất hạ
  frequency_level: 4
  senses:
    - sense_key: by_the_way
      pos: phrase
      definitions:
        zh: 谈话中借机提出另一个问题时说的话。
        vi: Lời mở đầu khi nhân lúc trò chuyện mà hỏi thêm chuyện khác.
        en: Said before slipping an extra question into a conversation.
      equivalents: {vi: [nhân tiện cho hỏi], en: [by the way]}
      examples:
        - zh: 顺便问一下，房费含早餐吗？
          reading: Shùnbiàn wèn yīxià, fángfèi hán zǎocān ma?
          vi: Nhân tiện cho hỏi, tiền phòng đã gồm bữa sáng chưa?
          en: By the way, does the room rate include breakfast?
  relations: {related: [顺便, 问, 一下]}
- headword: 尽量避免
  traditional: 儘量避免
  reading: jǐn liàng bì miǎn
  sino_vietnamese: tẫn lượng tị miễn
  frequency_level: 4
  senses:
    - sense_key: try_to_avoid
      pos: phrase
      definitions:
        zh: 努力不做某事或不让某事发生。
        vi: Gắng không làm hoặc không để điều gì xảy ra.
        en: To keep from something whenever one can.
      equivalents: {vi: [cố tránh, hạn chế tối đa], en: [try to avoid]}
      examples:
        - zh: 天气太热，老人要尽量避免中午出门。
          reading: Tiānqì tài rè, lǎorén yào jǐnliàng bìmiǎn zhōngwǔ chūmén.
          vi: Trời nóng quá, người già nên cố tránh ra ngoài buổi trưa.
          en: In this heat, older people should try to avoid going out at midday.
  relations: {related: [尽量]}
- headword: 重新启动
  traditional: 重新啟動
  reading: chóng xīn qǐ dòng
  sino_vietnamese: trùng tân khởi động
  frequency_level: 4
  senses:
    - sense_key: restart
      pos: phrase
      definitions:
        zh: 把机器关掉再打开。
        vi: Tắt máy đi rồi bật lên lần nữa.
        en: To turn a machine off and on again.
      equivalents: {vi: [khởi động lại], en: [restart, reboot]}
      examples:
        - zh: 更新完以后，电脑会自动重新启动。
          reading: Gēngxīn wán yǐhòu, diànnǎo huì zìdòng chóngxīn qǐdòng.
          vi: Cập nhật xong, máy tính sẽ tự khởi động lại.
          en: The computer will restart by itself after the update.
  relations: {related: [重新]}
- headword: 临时有事
  traditional: 臨時有事
  reading: lín shí yǒu shì
  sino_vietnamese: lâm thời hữu sự
  frequency_level: 4
  senses:
    - sense_key: something_came_up
      pos: phrase
      definitions:
        zh: 突然有了计划以外的事要办。
        vi: Bỗng có chuyện ngoài dự tính cần giải quyết.
        en: To have an unplanned matter to deal with all of a sudden.
      equivalents: {vi: [có việc đột xuất], en: [something came up]}
      examples:
        - zh: 李老师临时有事，今天由我代课。
          reading: Lǐ lǎoshī línshí yǒu shì, jīntiān yóu wǒ dàikè.
          vi: Cô Lý có việc đột xuất nên hôm nay thầy dạy thay.
          en: Something came up for Ms. Li, so I'm covering her class today.
  relations: {related: [临时, 有, 事]}
- headword: 及时赶到
  traditional: 及時趕到
  reading: jí shí gǎn dào
  sino_vietnamese: cập thời cản đáo
  frequency_level: 4
  senses:
    - sense_key: arrive_in_time
      pos: phrase
      definitions:
        zh: 在还来得及的时候很快到达。
        vi: Nhanh chóng có mặt khi còn chưa muộn.
        en: To get somewhere before it is too late.
      equivalents: {vi: [đến kịp], en: [arrive in time]}
      examples:
        - zh: 幸亏消防员及时赶到，没有人受伤。
          reading: Xìngkuī xiāofángyuán jíshí gǎndào, méiyǒu rén shòushāng.
          vi: May mà lính cứu hỏa đến kịp nên không ai bị thương.
          en: Luckily the firefighters arrived in time and nobody was hurt.
  relations: {related: [及时, 赶, 到]}
- headword: 按时完成
  traditional: 按時完成
  reading: àn shí wán chéng
  sino_vietnamese: án thời hoàn thành
  frequency_level: 4
  senses:
    - sense_key: finish_on_time
      pos: phrase
      definitions:
        zh: 在规定的期限内做完。
        vi: Làm xong trong thời hạn đã định.
        en: To get something done by its deadline.
      equivalents: {vi: [hoàn thành đúng hạn], en: [finish on time]}
      examples:
        - zh: 少了两个人，工程还能按时完成吗？
          reading: Shǎole liǎng ge rén, gōngchéng hái néng ànshí wánchéng ma?
          vi: Thiếu mất hai người thì công trình có xong đúng hạn được không?
          en: Can we still finish the job on time now that we're two people short?
  relations: {related: [按时, 完成]}
- headword: 随时随地
  traditional: 隨時隨地
  reading: suí shí suí dì
  sino_vietnamese: tùy thời tùy địa
  frequency_level: 4
  senses:
    - sense_key: anytime_anywhere
      pos: phrase
      definitions:
        zh: 不受时间和地点的限制。
        vi: Không bị giới hạn về thời gian và địa điểm.
        en: With no limit of time or place.
      equivalents: {vi: [mọi lúc mọi nơi], en: [anytime and anywhere]}
      examples:
        - zh: 有了电子书，随时随地都能看两页。
          reading: Yǒule diànzǐshū, suíshí suídì dōu néng kàn liǎng yè.
          vi: Có sách điện tử thì ở đâu, lúc nào cũng đọc được vài trang.
          en: With e-books you can read a few pages anytime, anywhere.
  relations: {related: [随时]}
- headword: 跟平时一样
  traditional: 跟平時一樣
  reading: gēn píng shí yī yàng
  sino_vietnamese: cân bình thời nhất dạng
  frequency_level: 4
  senses:
    - sense_key: as_usual
      pos: phrase
      definitions:
        zh: 和一般的时候没有区别。
        vi: Không khác gì những lúc bình thường.
        en: In the same way as on any other day.
      equivalents: {vi: [như mọi khi, như thường lệ], en: [as usual]}
      examples:
        - zh: 那天他跟平时一样，七点就出门了。
          reading: Nà tiān tā gēn píngshí yīyàng, qī diǎn jiù chūmén le.
          vi: Hôm đó anh ấy ra khỏi nhà lúc bảy giờ như mọi khi.
          en: That day he left home at seven as usual.
  relations: {related: [跟, 平时, 一样]}
- headword: 到处都是
  traditional: 到處都是
  reading: dào chù dōu shì
  sino_vietnamese: đáo xứ đô thị
  frequency_level: 3
  senses:
    - sense_key: all_over_the_place
      pos: phrase
      definitions:
        zh: 数量多得每个地方都能看到。
        vi: Nhiều đến mức chỗ nào cũng thấy.
        en: To be found wherever one looks.
      equivalents: {vi: [đâu cũng có], en: [all over the place]}
      examples:
        - zh: 一到春天，家里到处都是猫毛。
          reading: Yī dào chūntiān, jiā li dàochù dōu shì māo máo.
          vi: Cứ đến mùa xuân là trong nhà đâu cũng có lông mèo.
          en: Every spring there's cat hair all over the house.
  relations: {related: [到处, 都, 是]}
- headword: 互相学习
  traditional: 互相學習
  reading: hù xiāng xué xí
  sino_vietnamese: hỗ tương học tập
  frequency_level: 4
  senses:
    - sense_key: learn_from_each_other
      pos: phrase
      definitions:
        zh: 双方都学对方的长处，也常用作客气话。
        vi: Bên nào cũng học cái hay của bên kia; hay dùng làm lời khiêm tốn.
        en: To pick up one another's strengths; often said out of modesty.
      equivalents: {vi: [học hỏi lẫn nhau], en: [learn from each other]}
      examples:
        - zh: 别叫我老师，咱们互相学习嘛。
          reading: Bié jiào wǒ lǎoshī, zánmen hùxiāng xuéxí ma.
          vi: Đừng gọi tôi là thầy, mình học hỏi lẫn nhau thôi mà.
          en: Don't call me your teacher. We're learning from each other.
  relations: {related: [互相, 学习]}
- headword: 不是故意的
  traditional: 不是故意的
  reading: bù shì gù yì de
  sino_vietnamese: bất thị cố ý đích
  frequency_level: 3
  senses:
    - sense_key: not_on_purpose
      pos: phrase
      definitions:
        zh: 说明做错的事是无心的，常用于道歉。
        vi: Lời phân trần rằng lỗi là do vô tình, hay dùng khi xin lỗi.
        en: Said, often in an apology, to explain that something was an accident.
      equivalents: {vi: [không cố ý], en: [not on purpose]}
      examples:
        - zh: 踩到你了吧？我真不是故意的。
          reading: Cǎidào nǐ le ba? Wǒ zhēn bù shì gùyì de.
          vi: Tôi giẫm phải chân bạn à? Tôi thật sự không cố ý đâu.
          en: Did I step on your foot? I really didn't mean to.
  relations: {related: [故意, 对不起]}
- headword: 来得正好
  traditional: 來得正好
  reading: lái de zhèng hǎo
  sino_vietnamese: lai đắc chính hảo
  frequency_level: 4
  senses:
    - sense_key: come_at_right_time
      pos: phrase
      definitions:
        zh: 在最合适的时候出现。
        vi: Xuất hiện vào lúc thích hợp nhất.
        en: To turn up at the best possible moment.
      equivalents: {vi: [đến đúng lúc], en: [just in time]}
      examples:
        - zh: 你来得正好，饺子刚出锅。
          reading: Nǐ lái de zhènghǎo, jiǎozi gāng chū guō.
          vi: Cháu đến đúng lúc quá, sủi cảo vừa mới vớt ra.
          en: You're just in time. The dumplings are fresh out of the pot.
  relations: {related: [来, 正好]}
- headword: 恐怕不行
  traditional: 恐怕不行
  reading: kǒng pà bù xíng
  sino_vietnamese: khủng phạ bất hành
  frequency_level: 4
  senses:
    - sense_key: afraid_not
      pos: phrase
      definitions:
        zh: 客气地表示不能答应或办不到。
        vi: Cách nói lịch sự khi không thể nhận lời hay không làm được.
        en: A polite way to say that something cannot be done.
      equivalents: {vi: [e là không được], en: ["I'm afraid not"]}
      examples:
        - zh: 今晚恐怕不行，我得值班。
          reading: Jīnwǎn kǒngpà bùxíng, wǒ děi zhíbān.
          vi: Tối nay e là không được, tôi phải trực.
          en: I'm afraid tonight won't work because I'm on duty.
  relations: {related: [恐怕, 不, 行]}
- headword: 千万别
  traditional: 千萬別
  reading: qiān wàn bié
  sino_vietnamese: thiên vạn biệt
  frequency_level: 3
  senses:
    - sense_key: on_no_account
      pos: phrase
      definitions:
        zh: 强烈地提醒别人不要做某事。
        vi: Lời dặn rất mạnh để ai đó không làm việc gì.
        en: Used to warn someone strongly against doing something.
      equivalents: {vi: [tuyệt đối đừng, chớ], en: [be sure not to, never]}
      examples:
        - zh: 这是个惊喜，千万别告诉她。
          reading: Zhè shì ge jīngxǐ, qiānwàn bié gàosu tā.
          vi: Mình muốn làm cô ấy bất ngờ, cậu tuyệt đối đừng nói ra nhé.
          en: It's a surprise, so whatever you do, don't tell her.
  relations: {related: [千万, 别]}
- headword: 早就知道
  traditional: 早就知道
  reading: zǎo jiù zhī dào
  sino_vietnamese: tảo tựu tri đạo
  frequency_level: 4
  senses:
    - sense_key: know_all_along
      pos: phrase
      definitions:
        zh: 很久以前就了解或料到了。
        vi: Đã rõ hoặc đã đoán được từ trước.
        en: To have been aware of something for a long time.
      equivalents: {vi: [biết từ lâu], en: [know all along]}
      examples:
        - zh: 你们俩的事，大家早就知道了。
          reading: Nǐmen liǎ de shì, dàjiā zǎojiù zhīdào le.
          vi: Chuyện hai đứa thì mọi người biết từ lâu rồi.
          en: Everyone has known about you two for ages.
  relations: {related: [早就, 知道]}
- headword: 也就是说
  traditional: 也就是說
  reading: yě jiù shì shuō
  sino_vietnamese: dã tựu thị thuyết
  frequency_level: 3
  senses:
    - sense_key: that_is_to_say
      pos: phrase
      definitions:
        zh: 用来解释前面的话或得出结论。
        vi: Dùng để giải thích lời vừa nói hoặc rút ra kết luận.
        en: Used to restate something or draw its conclusion.
      equivalents: {vi: [tức là, nghĩa là], en: [in other words, that is]}
      examples:
        - zh: 周一也放假，也就是说能连休三天。
          reading: Zhōuyī yě fàngjià, yě jiùshì shuō néng lián xiū sān tiān.
          vi: Thứ Hai cũng được nghỉ, tức là nghỉ liền ba ngày.
          en: Monday is a holiday too. In other words, we get three days off in a row.
  relations: {related: [也, 就是, 说]}
- headword: 有点
  traditional: 有點
  reading: yǒu diǎn
  sino_vietnamese: hữu điểm
  frequency_level: 2
  senses:
    - sense_key: slightly
      pos: adverb
      definitions:
        zh: 表示程度不高，多用于不太满意的事。
        vi: Chỉ mức độ nhẹ, thường nói về điều không vừa ý.
        en: To a small degree, mostly of something unwelcome.
      equivalents: {vi: [hơi, có chút], en: [a bit, a little]}
      examples:
        - zh: 这双鞋有点紧，有大一号的吗？
          reading: Zhè shuāng xié yǒudiǎn jǐn, yǒu dà yī hào de ma?
          vi: Đôi này hơi chật, có cỡ lớn hơn một số không?
          en: These shoes are a bit tight. Do you have the next size up?
    - sense_key: have_some
      pos: verb
      definitions:
        zh: 有少量的某种东西或一些事情。
        vi: Có một lượng nhỏ thứ gì đó hoặc một vài việc.
        en: To have a small amount of something.
      equivalents: {vi: [có chút, có một ít], en: [have some, have a little]}
      examples:
        - zh: 我下午有点事，咱们改天再约吧。
          reading: Wǒ xiàwǔ yǒu diǎn shì, zánmen gǎitiān zài yuē ba.
          vi: Chiều nay tôi có chút việc, mình hẹn hôm khác nhé.
          en: I have something to do this afternoon. Let's meet another day.
  relations:
    synonym: [有点儿]
    related: [一点, 稍微]
- headword: 一点
  traditional: 一點
  reading: yī diǎn
  sino_vietnamese: nhất điểm
  frequency_level: 2
  senses:
    - sense_key: small_amount
      pos: determiner
      definitions:
        zh: 很少的数量；放在形容词后面，表示稍微更怎么样。
        vi: Một lượng nhỏ; đứng sau tính từ thì chỉ mức chênh lệch nhẹ.
        en: A small amount; after an adjective, a small difference in degree.
      equivalents: {vi: [một chút, một ít], en: [a little, a bit]}
      examples:
        - zh: 请说慢一点，我没听清楚。
          reading: Qǐng shuō màn yīdiǎn, wǒ méi tīng qīngchu.
          vi: Xin nói chậm một chút, tôi chưa nghe rõ.
          en: Please speak a little more slowly. I didn't catch that.
    - sense_key: at_all
      pos: adverb
      definitions:
        zh: 和“也”或“都”一起用在否定词前面，表示完全否定。
        vi: Đi với 也 hoặc 都 trước từ phủ định để phủ định hoàn toàn.
        en: With 也 or 都 before a negative, makes the denial complete.
      equivalents: {vi: [chút nào], en: [at all]}
      examples:
        - zh: 你尝尝，这个菜一点都不辣。
          reading: Nǐ chángchang, zhège cài yīdiǎn dōu bù là.
          vi: Bạn nếm thử đi, món này không cay chút nào.
          en: Try it. This dish isn't spicy at all.
    - sense_key: one_point
      pos: noun
      definitions:
        zh: 意见或情况中的一个方面。
        vi: Một khía cạnh của ý kiến hoặc sự việc.
        en: A single aspect of an opinion or a situation.
      equivalents: {vi: [điểm, một điểm], en: [point]}
      examples:
        - zh: 别的都好说，只有这一点我不能同意。
          reading: Bié de dōu hǎoshuō, zhǐyǒu zhè yī diǎn wǒ bù néng tóngyì.
          vi: Những cái khác đều dễ bàn, riêng điểm này thì tôi không đồng ý được.
          en: I'm flexible on the rest, but I can't agree on this one point.
    - sense_key: one_oclock
      pos: noun
      definitions:
        zh: 十二点过后一个小时的时刻。
        vi: Thời điểm sau mười hai giờ đúng một tiếng.
        en: The time one hour after twelve.
      equivalents: {vi: [một giờ], en: [one o'clock]}
      examples:
        - zh: 我昨晚一点才睡着。
          reading: Wǒ zuówǎn yī diǎn cái shuìzháo.
          vi: Đêm qua một giờ tôi mới ngủ được.
          en: I didn't fall asleep until one last night.
  relations:
    synonym: [一点儿]
    related: [有点, 点]
- headword: 大约
  traditional: 大約
  reading: dà yuē
  sino_vietnamese: đại ước
  frequency_level: 3
  senses:
    - sense_key: approximately
      pos: adverb
      definitions:
        zh: 表示数量或时间是估计的，不十分准确。
        vi: Cho biết số lượng hoặc thời gian chỉ là ước tính.
        en: Shows that an amount or a time is an estimate.
      equivalents: {vi: [khoảng, chừng], en: [about, approximately]}
      examples:
        - zh: 从河内飞到北京大约要四个小时。
          reading: Cóng Hénèi fēidào Běijīng dàyuē yào sì ge xiǎoshí.
          vi: Bay từ Hà Nội đến Bắc Kinh mất khoảng bốn tiếng.
          en: It takes about four hours to fly from Hanoi to Beijing.
  relations:
    synonym: [大概]
    related: [左右, 差不多]
- headword: 极
  traditional: 極
  reading: jí
  sino_vietnamese: cực
  frequency_level: 3
  senses:
    - sense_key: extremely
      pos: adverb
      definitions:
        zh: 表示程度最高；口语里常在形容词后面说“极了”。
        vi: Chỉ mức độ cao nhất; khi nói thường dùng 极了 sau tính từ.
        en: To the highest degree; in speech, usually 极了 after an adjective.
      equivalents: {vi: [cực kỳ, vô cùng], en: [extremely]}
      examples:
        - zh: 听到这个消息，奶奶高兴极了。
          reading: Tīngdào zhège xiāoxi, nǎinai gāoxìng jí le.
          vi: Nghe tin này, bà nội mừng vô cùng.
          en: Grandma was overjoyed to hear the news.
        - zh: 这里冬天极少下雪。
          reading: Zhèlǐ dōngtiān jí shǎo xiàxuě.
          vi: Mùa đông ở đây cực kỳ hiếm khi có tuyết.
          en: It's extremely rare for it to snow here in winter.
    - sense_key: pole
      pos: noun
      definitions:
        zh: 地球的南北两端，或磁铁、电池的两头。
        vi: Một trong hai đầu của trái đất, nam châm hoặc pin.
        en: Either end of the earth, a magnet or a battery.
      equivalents: {vi: [cực], en: [pole, terminal]}
      examples:
        - zh: 电池装反了，正极应该朝上。
          reading: Diànchí zhuāngfǎn le, zhèngjí yīnggāi cháo shàng.
          vi: Lắp pin ngược rồi, cực dương phải quay lên trên.
          en: The battery is in backward. The positive terminal should face up.
  relations:
    collocation: [好喝极了]
    synonym: [非常, 十分]
