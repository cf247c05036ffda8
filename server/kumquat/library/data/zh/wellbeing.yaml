- headword: 嗓子
  traditional: 嗓子
  reading: sǎng zi
  sino_vietnamese: tảng tử
  frequency_level: 3
  senses:
    - sense_key: throat
      pos: noun
      definitions:
        zh: 嘴的后面、食物和空气经过的地方。
        vi: Phần nằm sau miệng, nơi thức ăn và không khí đi qua.
        en: The passage behind the mouth that food and air go through.
      equivalents: {vi: [họng, cổ họng], en: [throat]}
      examples:
        - zh: 校长清了清嗓子，开始讲话。
          reading: Xiàozhǎng qīngle qīng sǎngzi, kāishǐ jiǎnghuà.
          vi: Thầy hiệu trưởng hắng giọng rồi bắt đầu phát biểu.
          en: The principal cleared his throat and began to speak.
    - sense_key: voice
      pos: noun
      classifier: 副
      definitions:
        zh: 一个人说话或唱歌时的声音。
        vi: Âm thanh của một người khi nói hay hát.
        en: The sound a person makes when speaking or singing.
      equivalents: {vi: [giọng], en: [voice]}
      examples:
        - zh: 你有这么好的嗓子，应该参加合唱团。
          reading: Nǐ yǒu zhème hǎo de sǎngzi, yīnggāi cānjiā héchàngtuán.
          vi: Cậu có giọng hay thế thì nên vào đội hợp xướng.
          en: With a voice that good, you should join the choir.
  relations:
    collocation: [嗓子哑了]
    related: [脖子, 声音, 咳嗽]
- headword: 肩膀
  traditional: 肩膀
  reading: jiān bǎng
  sino_vietnamese: kiên bàng
  frequency_level: 3
  senses:
    - sense_key: shoulder
      pos: noun
      classifier: 个
      definitions:
        zh: 脖子两边连着胳膊的部分。
        vi: Phần cơ thể ở hai bên cổ, nối với cánh tay.
        en: The part of the body between the neck and the arm.
      equivalents: {vi: [vai], en: [shoulder]}
      examples:
        - zh: 小男孩坐在爸爸的肩膀上看烟花。
          reading: Xiǎo nánhái zuò zài bàba de jiānbǎng shang kàn yānhuā.
          vi: Cậu bé ngồi trên vai bố xem pháo hoa.
          en: The little boy sat on his dad's shoulders to watch the fireworks.
  relations:
    collocation: [揉肩膀]
    related: [脖子, 胳膊, 背]
- headword: 胳膊
  traditional: 胳膊
  reading: gē bo
  sino_vietnamese: cách bác
  frequency_level: 3
  senses:
    - sense_key: arm
      pos: noun
      classifier: 条
      definitions:
        zh: 从肩膀到手腕的部分。
        vi: Phần cơ thể từ vai đến cổ tay.
        en: The part of the body from the shoulder to the wrist.
      equivalents: {vi: [cánh tay], en: [arm]}
      examples:
        - zh: 把胳膊放平，我给您量血压。
          reading: Bǎ gēbo fàngpíng, wǒ gěi nín liáng xuèyā.
          vi: Bác duỗi thẳng cánh tay ra để cháu đo huyết áp.
          en: Lay your arm flat so I can take your blood pressure.
  relations:
    collocation: [抬胳膊]
    related: [手, 肩膀, 腿]
- headword: 腰
  traditional: 腰
  reading: yāo
  sino_vietnamese: yêu
  frequency_level: 3
  senses:
    - sense_key: waist
      pos: noun
      definitions:
        zh: 身体中间系皮带的那一圈，也指背的下部。
        vi: Vùng giữa thân người nơi đeo dây lưng, gồm cả phần dưới của lưng.
        en: The middle of the body where a belt goes, including the bottom of the back.
      equivalents: {vi: [eo, thắt lưng, lưng], en: [waist, lower back]}
      examples:
        - zh: 这儿的水不深，才到我的腰。
          reading: Zhèr de shuǐ bù shēn, cái dào wǒ de yāo.
          vi: Nước ở đây không sâu, chỉ đến thắt lưng tôi thôi.
          en: The water isn't deep here. It only comes up to my waist.
  relations:
    collocation: [弯腰, 腰酸背痛]
    related: [背, 肚子]
- headword: 胃
  traditional: 胃
  reading: wèi
  sino_vietnamese: vị
  frequency_level: 3
  senses:
    - sense_key: stomach
      pos: noun
      classifier: 个
      definitions:
        zh: 肚子里像袋子一样消化食物的器官。
        vi: Cơ quan hình túi trong bụng, nơi tiêu hóa thức ăn.
        en: The baglike organ in the body that digests food.
      equivalents: {vi: [dạ dày, bao tử], en: [stomach]}
      examples:
        - zh: 一碗热汤下去，胃里暖暖的。
          reading: Yī wǎn rè tāng xiàqù, wèi li nuǎnnuǎn de.
          vi: Húp xong bát canh nóng, thấy ấm cả bụng.
          en: A bowl of hot soup left my stomach nice and warm.
  relations:
    collocation: [胃疼]
    related: [肚子, 饿]
- headword: 难受
  traditional: 難受
  reading: nán shòu
  sino_vietnamese: nan thụ
  frequency_level: 2
  senses:
    - sense_key: unwell
      pos: adjective
      definitions:
        zh: 身体感觉很不舒服。
        vi: Cảm thấy trong người không ổn.
        en: Feeling bad in the body.
      equivalents: {vi: [khó chịu], en: [uncomfortable, unwell]}
      examples:
        - zh: 鼻子不通气，躺着更难受。
          reading: Bízi bù tōngqì, tǎngzhe gèng nánshòu.
          vi: Mũi bị nghẹt, nằm xuống càng khó chịu.
          en: My nose is blocked, and lying down is even more uncomfortable.
    - sense_key: upset
      pos: adjective
      definitions:
        zh: 心里痛苦，不好过。
        vi: Thấy nặng nề, đau khổ trong lòng.
        en: Feeling pain or sorrow inside.
      equivalents: {vi: [buồn, xót xa], en: [upset, sad]}
      examples:
        - zh: 看着老房子被拆掉，我心里很难受。
          reading: Kànzhe lǎo fángzi bèi chāidiào, wǒ xīnli hěn nánshòu.
          vi: Nhìn ngôi nhà cũ bị phá đi, tôi xót xa lắm.
          en: It upset me to watch the old house being torn down.
  relations:
    collocation: [浑身难受]
    synonym: [难过]
    antonym: [舒服]
- headword: 严重
  traditional: 嚴重
  reading: yán zhòng
  sino_vietnamese: nghiêm trọng
  frequency_level: 2
  senses:
    - sense_key: serious
      pos: adjective
      definitions:
        zh: 病或问题程度很深，可能有很坏的后果。
        vi: Bệnh hay vấn đề ở mức có thể gây hậu quả rất xấu.
        en: Of an illness or problem, bad enough to have harmful results.
      equivalents: {vi: [nghiêm trọng, nặng], en: [serious, severe]}
      examples:
        - zh: 他的伤严重吗？要不要叫救护车？
          reading: Tā de shāng yánzhòng ma? Yào bu yào jiào jiùhùchē?
          vi: Anh ấy bị thương có nặng không? Có cần gọi xe cấp cứu không?
          en: Is his injury serious? Should we call an ambulance?
  relations:
    collocation: [严重后果]
    antonym: [轻]
    related: [厉害, 危险]
- headword: 打针
  traditional: 打針
  reading: dǎ zhēn
  sino_vietnamese: đả châm
  frequency_level: 3
  senses:
    - sense_key: inject
      pos: verb
      definitions:
        zh: 用针把药水送进身体里。
        vi: Dùng kim đưa thuốc vào cơ thể.
        en: To put medicine into the body with a needle, or have this done.
      equivalents: {vi: [tiêm, chích], en: [get a shot, give an injection]}
      examples:
        - zh: 兽医给猫打针，我们两个人才按住它。
          reading: Shòuyī gěi māo dǎzhēn, wǒmen liǎng ge rén cái ànzhù tā.
          vi: Lúc bác sĩ thú y tiêm cho con mèo, phải hai người chúng tôi mới giữ nổi nó.
          en: It took two of us to hold the cat while the vet gave it a shot.
  relations:
    collocation: [打针吃药]
    related: [药, 护士]
- headword: 手术
  traditional: 手術
  reading: shǒu shù
  sino_vietnamese: thủ thuật
  frequency_level: 3
  senses:
    - sense_key: surgery
      pos: noun
      classifier: 个
      definitions:
        zh: 医生切开身体的某个部分来治病的方法。
        vi: Cách chữa bệnh mà bác sĩ phải rạch vào một phần cơ thể.
        en: Treatment in which a doctor cuts into part of the body.
      equivalents: {vi: [phẫu thuật, ca mổ], en: [surgery, operation]}
      examples:
        - zh: 一家人在走廊里等着手术结束。
          reading: Yī jiā rén zài zǒuláng li děngzhe shǒushù jiéshù.
          vi: Cả nhà ngồi ngoài hành lang chờ ca mổ kết thúc.
          en: The whole family waited in the hallway for the operation to end.
  relations:
    collocation: [做手术]
    related: [医院, 住院]
- headword: 住院
  traditional: 住院
  reading: zhù yuàn
  sino_vietnamese: trú viện
  frequency_level: 3
  senses:
    - sense_key: be_hospitalized
      pos: verb
      definitions:
        zh: 病人留在医院里过夜，接受治疗。
        vi: Người bệnh ở lại bệnh viện để được điều trị.
        en: To stay overnight in a hospital for treatment.
      equivalents: {vi: [nằm viện, nhập viện], en: [be hospitalized]}
      examples:
        - zh: 外公得了肺炎，需要住院一周。
          reading: Wàigōng déle fèiyán, xūyào zhùyuàn yī zhōu.
          vi: Ông ngoại bị viêm phổi, phải nằm viện một tuần.
          en: Grandpa has pneumonia and needs to be hospitalized for a week.
  relations:
    collocation: [住院观察]
    related: [医院, 病人]
- headword: 过敏
  traditional: 過敏
  reading: guò mǐn
  sino_vietnamese: quá mẫn
  frequency_level: 3
  senses:
    - sense_key: be_allergic
      pos: verb
      definitions:
        zh: 身体对某种食物、药等有不正常的反应。
        vi: Cơ thể phản ứng bất thường với một loại thức ăn, thuốc hay chất nào đó.
        en: To have an abnormal bodily reaction to a food, drug or other substance.
      equivalents: {vi: [dị ứng], en: [allergic, allergy]}
      examples:
        - zh: 她最喜欢猫，却偏偏对猫毛过敏。
          reading: Tā zuì xǐhuan māo, què piānpiān duì māo máo guòmǐn.
          vi: Cô ấy mê mèo nhất mà lại bị dị ứng lông mèo.
          en: She loves cats more than anything, but she happens to be allergic to them.
  relations:
    collocation: [花粉过敏, 皮肤过敏]
    related: [皮肤, 药]
- headword: 减肥
  traditional: 減肥
  reading: jiǎn féi
  sino_vietnamese: giảm phì
  frequency_level: 3
  senses:
    - sense_key: lose_weight
      pos: verb
      definitions:
        zh: 用少吃、多运动等办法让自己变瘦。
        vi: Ăn ít đi hoặc vận động nhiều lên cho người gầy bớt.
        en: To try to get thinner by eating less or exercising more.
      equivalents: {vi: [giảm cân], en: [lose weight, diet]}
      examples:
        - zh: 吃完这顿，我明天一定开始减肥。
          reading: Chīwán zhè dùn, wǒ míngtiān yīdìng kāishǐ jiǎnféi.
          vi: Ăn nốt bữa này, mai tớ nhất định bắt đầu giảm cân.
          en: After this meal, I'm definitely starting my diet tomorrow.
  relations:
    collocation: [减肥成功]
    related: [瘦, 胖, 健身]
- headword: 健身
  traditional: 健身
  reading: jiàn shēn
  sino_vietnamese: kiện thân
  frequency_level: 3
  senses:
    - sense_key: work_out
      pos: verb
      definitions:
        zh: 有计划地锻炼，使身体更强壮。
        vi: Rèn luyện có kế hoạch để cơ thể khỏe và săn chắc hơn.
        en: To exercise in a planned way to make the body stronger.
      equivalents: {vi: [tập gym, tập thể hình], en: [work out]}
      examples:
        - zh: 我每天跟着视频在客厅里健身。
          reading: Wǒ měi tiān gēnzhe shìpín zài kètīng li jiànshēn.
          vi: Ngày nào tôi cũng tập theo video ngay trong phòng khách.
          en: I work out to videos in my living room every day.
  relations:
    collocation: [健身房]
    synonym: [锻炼]
    related: [运动]
- headword: 散步
  traditional: 散步
  reading: sàn bù
  sino_vietnamese: tản bộ
  frequency_level: 2
  senses:
    - sense_key: take_walk
      pos: verb
      definitions:
        zh: 为了休息或健康，慢慢地随便走走。
        vi: Đi bộ thong thả để thư giãn hoặc cho khỏe.
        en: To go on foot at an easy pace for pleasure or health.
      equivalents: {vi: [đi dạo, tản bộ], en: [take a walk, stroll]}
      examples:
        - zh: 我的好主意都是散步的时候想出来的。
          reading: Wǒ de hǎo zhǔyi dōu shì sànbù de shíhou xiǎng chūlái de.
          vi: Những ý hay của tôi đều nảy ra trong lúc đi dạo.
          en: All my best ideas come to me while I'm taking a walk.
  relations:
    collocation: [出去散步]
    related: [走路, 逛, 公园]
- headword: 逛
  traditional: 逛
  reading: guàng
  sino_vietnamese: cuống
  frequency_level: 2
  senses:
    - sense_key: browse
      pos: verb
      definitions:
        zh: 在街上、商店等地方悠闲地边走边看。
        vi: Thong thả vừa đi vừa ngắm ở phố xá, cửa hàng.
        en: To walk at leisure through streets or shops and look at things.
      equivalents: {vi: [dạo, đi dạo, dạo chơi], en: [stroll, browse, wander]}
      examples:
        - zh: 我们在商场逛了一下午，什么都没买。
          reading: Wǒmen zài shāngchǎng guàngle yī xiàwǔ, shénme dōu méi mǎi.
          vi: Chúng tôi dạo trung tâm thương mại cả buổi chiều mà chẳng mua gì.
          en: We wandered around the mall all afternoon and didn't buy a thing.
  relations:
    collocation: [逛夜市, 逛街]
    related: [散步, 商店]
- headword: 放松
  traditional: 放鬆
  reading: fàng sōng
  sino_vietnamese: phóng tông
  frequency_level: 2
  senses:
    - sense_key: relax
      pos: verb
      definitions:
        zh: 让身体或心情不再紧张。
        vi: Để cơ thể hay đầu óc hết căng thẳng.
        en: To let the tension go out of the body or mind.
      equivalents: {vi: [thư giãn, thả lỏng], en: [relax, unwind]}
      examples:
        - zh: 弹琴的时候手腕要放松。
          reading: Tán qín de shíhou shǒuwàn yào fàngsōng.
          vi: Khi chơi đàn phải thả lỏng cổ tay.
          en: Relax your wrists when you play the piano.
    - sense_key: ease_off
      pos: verb
      definitions:
        zh: 不再像原来那样注意或严格。
        vi: Không còn chú ý hay nghiêm ngặt như trước.
        en: To become less watchful or strict than before.
      equivalents: {vi: [lơ là, nới lỏng], en: [let up, ease]}
      examples:
        - zh: 只领先一个球，下半场可不能放松。
          reading: Zhǐ lǐngxiān yī ge qiú, xiàbànchǎng kě bù néng fàngsōng.
          vi: Mới dẫn có một bàn, hiệp hai không được lơ là đâu.
          en: We're only one goal ahead, so we can't let up in the second half.
  relations:
    collocation: [放松心情]
    antonym: [紧张]
    related: [轻松, 休息]
- headword: 轻松
  traditional: 輕鬆
  reading: qīng sōng
  sino_vietnamese: khinh tông
  frequency_level: 2
  senses:
    - sense_key: relaxed
      pos: adjective
      definitions:
        zh: 心里没有负担，不紧张。
        vi: Không thấy nặng lòng hay căng thẳng.
        en: Free of worry or tension.
      equivalents: {vi: [nhẹ nhõm, thoải mái], en: [relaxed, relieved]}
      examples:
        - zh: 把实话说出来以后，我轻松多了。
          reading: Bǎ shíhuà shuō chūlái yǐhòu, wǒ qīngsōng duō le.
          vi: Nói ra được sự thật, tôi thấy nhẹ nhõm hẳn.
          en: I felt so relieved after telling the truth.
    - sense_key: effortless
      pos: adjective
      definitions:
        zh: 做起来不费力。
        vi: Làm mà không tốn nhiều sức.
        en: Taking little effort to do.
      equivalents: {vi: [nhàn, dễ dàng], en: [easy, effortless]}
      examples:
        - zh: 上山难，下山也不轻松。
          reading: Shàng shān nán, xià shān yě bù qīngsōng.
          vi: Lên núi đã khó, xuống núi cũng chẳng dễ dàng.
          en: Going up the mountain is hard, and coming down isn't easy either.
  relations:
    collocation: [轻松愉快]
    antonym: [紧张, 辛苦]
    related: [放松, 容易]
- headword: 压力
  traditional: 壓力
  reading: yā lì
  sino_vietnamese: áp lực
  frequency_level: 2
  senses:
    - sense_key: stress
      pos: noun
      definitions:
        zh: 工作、学习或别人的期望带来的心理负担。
        vi: Gánh nặng tinh thần do công việc, học hành hay kỳ vọng của người khác.
        en: Mental strain caused by work, study or other people's expectations.
      equivalents: {vi: [áp lực], en: [stress, pressure]}
      examples:
        - zh: 大家都看着我，让我很有压力。
          reading: Dàjiā dōu kànzhe wǒ, ràng wǒ hěn yǒu yālì.
          vi: Mọi người cứ nhìn làm tôi thấy áp lực quá.
          en: Having everyone watch me puts me under a lot of pressure.
    - sense_key: physical_pressure
      pos: noun
      definitions:
        zh: 水、空气等压在物体表面的力。
        vi: Sức ép của nước, không khí lên bề mặt một vật.
        en: The force with which water, air or weight pushes on a surface.
      equivalents: {vi: [áp suất, áp lực], en: [pressure]}
      examples:
        - zh: 潜得越深，水的压力就越大。
          reading: Qián de yuè shēn, shuǐ de yālì jiù yuè dà.
          vi: Lặn càng sâu thì áp suất nước càng lớn.
          en: The deeper you dive, the greater the water pressure.
  relations:
    collocation: [减轻压力]
    related: [紧张, 放松]
- headword: 辛苦
  traditional: 辛苦
  reading: xīn kǔ
  sino_vietnamese: tân khổ
  frequency_level: 2
  senses:
    - sense_key: laborious
      pos: adjective
      definitions:
        zh: 花很多力气，身体和精神都很累。
        vi: Tốn nhiều sức, mệt cả người lẫn đầu óc.
        en: Demanding much effort and very tiring.
      equivalents: {vi: [vất vả, cực nhọc], en: [hard, tiring]}
      examples:
        - zh: 采茶很辛苦，天不亮就得上山。
          reading: Cǎi chá hěn xīnkǔ, tiān bù liàng jiù děi shàng shān.
          vi: Hái chè vất vả lắm, trời chưa sáng đã phải lên đồi.
          en: Picking tea is hard work, and you have to be on the hill before dawn.
    - sense_key: trouble_someone
      pos: verb
      definitions:
        zh: 请别人做事时的客气说法。
        vi: Cách nói lịch sự khi nhờ người khác bỏ công làm giúp.
        en: A polite way of asking someone to make an effort for you.
      equivalents: {vi: [phiền, cảm phiền], en: [trouble]}
      examples:
        - zh: 辛苦你把这几份文件送到三楼。
          reading: Xīnkǔ nǐ bǎ zhè jǐ fèn wénjiàn sòngdào sān lóu.
          vi: Phiền em mang mấy tập tài liệu này lên tầng ba.
          en: Could I trouble you to take these documents to the third floor?
  relations:
    collocation: [辛苦了]
    antonym: [轻松]
    related: [累]
- headword: 烦
  traditional: 煩
  reading: fán
  sino_vietnamese: phiền
  frequency_level: 2
  senses:
    - sense_key: annoyed
      pos: adjective
      definitions:
        zh: 心里又乱又不痛快。
        vi: Thấy rối và khó chịu trong lòng.
        en: Feeling unsettled and out of temper.
      equivalents: {vi: [bực, bực bội, phiền], en: [annoyed, irritated]}
      examples:
        - zh: 文件没保存，他正烦着呢。
          reading: Wénjiàn méi bǎocún, tā zhèng fánzhe ne.
          vi: Quên lưu tệp nên anh ấy đang bực lắm.
          en: He's annoyed right now because he didn't save his file.
    - sense_key: annoying
      pos: adjective
      definitions:
        zh: 形容人或事让人讨厌、不耐烦。
        vi: Nói về người hay việc gây khó chịu, làm người ta mất kiên nhẫn.
        en: Making you feel impatient or a little angry.
      equivalents: {vi: [phiền, phiền phức], en: [annoying, irritating]}
      examples:
        - zh: 这个网站真烦，动不动就让我重新登录。
          reading: Zhège wǎngzhàn zhēn fán, dòngbudòng jiù ràng wǒ chóngxīn dēnglù.
          vi: Trang web này phiền thật, hơi tí lại bắt đăng nhập lại.
          en: This website is so annoying. It keeps making me log back in.
    - sense_key: fed_up
      pos: adjective
      definitions:
        zh: 因为次数太多而不想再接触。
        vi: Không muốn nữa vì đã lặp lại quá nhiều.
        en: Wanting no more of something after too much of it.
      equivalents: {vi: [chán, ngán], en: [fed up, sick of]}
      examples:
        - zh: 店里整天放这首歌，我都听烦了。
          reading: Diàn li zhěngtiān fàng zhè shǒu gē, wǒ dōu tīngfán le.
          vi: Cửa hàng mở bài này suốt ngày, tôi nghe phát ngán.
          en: The store plays this song all day, and I'm sick of it.
    - sense_key: bother
      pos: verb
      definitions:
        zh: 不停地打扰，让人不高兴。
        vi: Cứ quấy rầy khiến người khác khó chịu.
        en: To keep disturbing someone.
      equivalents: {vi: [làm phiền, quấy], en: [bother, pester]}
      examples:
        - zh: 给他买了吧，不然他会天天来烦你。
          reading: Gěi tā mǎi le ba, bùrán tā huì tiāntiān lái fán nǐ.
          vi: Mua cho nó đi, không thì ngày nào nó cũng quấy anh đấy.
          en: Just buy it for him, or he'll pester you every day.
  relations:
    collocation: [烦死了]
    related: [讨厌, 麻烦, 打扰]
- headword: 伤心
  traditional: 傷心
  reading: shāng xīn
  sino_vietnamese: thương tâm
  frequency_level: 2
  senses:
    - sense_key: heartbroken
      pos: adjective
      definitions:
        zh: 因为遇到不幸的事而心里很痛苦。
        vi: Rất đau khổ vì gặp chuyện không may.
        en: Deeply unhappy because something bad has happened.
      equivalents: {vi: [đau lòng, buồn], en: [sad, heartbroken]}
      examples:
        - zh: 金鱼死了，女儿哭得很伤心。
          reading: Jīnyú sǐ le, nǚ'ér kū de hěn shāngxīn.
          vi: Con cá vàng chết, con gái tôi buồn quá khóc nức nở.
          en: My daughter was heartbroken and in tears when her goldfish died.
  relations:
    collocation: [伤心事]
    synonym: [难过]
    antonym: [开心]
- headword: 失望
  traditional: 失望
  reading: shī wàng
  sino_vietnamese: thất vọng
  frequency_level: 3
  senses:
    - sense_key: disappointed
      pos: adjective
      definitions:
        zh: 因为结果没有希望的那么好而不愉快。
        vi: Buồn vì kết quả không được như mong đợi.
        en: Unhappy because something was not as good as hoped.
      equivalents: {vi: [thất vọng], en: [disappointed]}
      examples:
        - zh: 爬到山顶只看见一片雾，大家都很失望。
          reading: Pádào shāndǐng zhǐ kànjiàn yī piàn wù, dàjiā dōu hěn shīwàng.
          vi: Leo lên đến đỉnh chỉ thấy toàn sương mù, ai cũng thất vọng.
          en: Everyone was disappointed to reach the summit and see nothing but fog.
  relations:
    collocation: [让人失望]
    antonym: [满意]
    related: [希望]
- headword: 后悔
  traditional: 後悔
  reading: hòu huǐ
  sino_vietnamese: hậu hối
  frequency_level: 3
  senses:
    - sense_key: regret
      pos: verb
      definitions:
        zh: 事后觉得自己当初不该那样做。
        vi: Về sau thấy rằng lúc trước mình không nên làm vậy.
        en: To wish afterward that you had acted differently.
      equivalents: {vi: [hối hận, tiếc], en: [regret]}
      examples:
        - zh: 头发刚剪完，她就后悔了。
          reading: Tóufa gāng jiǎnwán, tā jiù hòuhuǐ le.
          vi: Vừa cắt tóc xong cô ấy đã hối hận.
          en: She regretted the haircut the moment it was done.
  relations:
    collocation: [后悔药]
    related: [可惜, 道歉]
- headword: 激动
  traditional: 激動
  reading: jī dòng
  sino_vietnamese: kích động
  frequency_level: 3
  senses:
    - sense_key: thrilled
      pos: adjective
      definitions:
        zh: 因为太高兴或太感动，心情平静不下来。
        vi: Vui hay cảm động đến mức không giữ được bình tĩnh.
        en: So happy or moved that you cannot stay calm.
      equivalents: {vi: [xúc động, phấn khích], en: [thrilled, emotional]}
      examples:
        - zh: 接过金牌时，他激动得手都在抖。
          reading: Jiēguò jīnpái shí, tā jīdòng de shǒu dōu zài dǒu.
          vi: Lúc nhận huy chương vàng, anh xúc động đến run cả tay.
          en: He was so emotional as he accepted the gold medal that his hands shook.
    - sense_key: agitated
      pos: adjective
      definitions:
        zh: 因为生气或着急，控制不住情绪。
        vi: Giận hay lo đến mức không kiềm chế được.
        en: Too angry or anxious to control your feelings.
      equivalents: {vi: [kích động, nóng nảy], en: [agitated, worked up]}
      examples:
        - zh: 先生，您别激动，行李一定能找到。
          reading: Xiānsheng, nín bié jīdòng, xíngli yīdìng néng zhǎodào.
          vi: Xin anh đừng nóng, chắc chắn sẽ tìm được hành lý.
          en: Please don't get worked up, sir. We'll find your luggage.
  relations:
    collocation: [激动人心]
    related: [兴奋, 感动]
- headword: 兴奋
  traditional: 興奮
  reading: xīng fèn
  sino_vietnamese: hưng phấn
  frequency_level: 3
  senses:
    - sense_key: excited
      pos: adjective
      definitions:
        zh: 因为高兴或期待而特别有精神。
        vi: Tràn đầy hứng khởi vì vui hoặc vì mong chờ.
        en: Full of energy because you are happy or looking forward to something.
      equivalents: {vi: [háo hức, phấn khích], en: [excited]}
      examples:
        - zh: 一听要去海洋馆，孩子们兴奋得直跳。
          reading: Yī tīng yào qù hǎiyángguǎn, háizimen xīngfèn de zhí tiào.
          vi: Vừa nghe được đi thủy cung, bọn trẻ đã phấn khích nhảy cẫng lên.
          en: The kids were so excited about going to the aquarium that they jumped up and down.
  relations:
    collocation: [又兴奋又紧张]
    related: [激动, 高兴]
- headword: 感动
  traditional: 感動
  reading: gǎn dòng
  sino_vietnamese: cảm động
  frequency_level: 3
  senses:
    - sense_key: touched
      pos: adjective
      definitions:
        zh: 因为别人的好意或美好的事，心里觉得很温暖。
        vi: Thấy ấm lòng trước lòng tốt của người khác hay một điều đẹp đẽ.
        en: Filled with warm feeling by kindness or something beautiful.
      equivalents: {vi: [cảm động, xúc động], en: [moved, touched]}
      examples:
        - zh: 二十年了老师还记得我，我很感动。
          reading: Èrshí nián le lǎoshī hái jìde wǒ, wǒ hěn gǎndòng.
          vi: Hai mươi năm rồi mà cô vẫn nhớ tôi, tôi cảm động lắm.
          en: I was touched that my teacher still remembered me after twenty years.
    - sense_key: move_someone
      pos: verb
      definitions:
        zh: 使别人产生同情或敬佩的感情。
        vi: Khiến người khác thấy thương hoặc nể phục.
        en: To stir sympathy or admiration in someone.
      equivalents: {vi: [làm cảm động, lay động], en: [move, touch]}
      examples:
        - zh: 这只狗等主人的故事感动了全城。
          reading: Zhè zhī gǒu děng zhǔrén de gùshi gǎndòngle quán chéng.
          vi: Câu chuyện chú chó đợi chủ đã làm cả thành phố cảm động.
          en: The story of the dog waiting for its owner moved the whole city.
  relations:
    collocation: [深受感动]
    related: [激动, 感谢]
- headword: 吃惊
  traditional: 吃驚
  reading: chī jīng
  sino_vietnamese: ngật kinh
  frequency_level: 3
  senses:
    - sense_key: surprised
      pos: adjective
      definitions:
        zh: 遇到完全没想到的事，心里一震。
        vi: Sững lại vì gặp điều hoàn toàn không ngờ tới.
        en: Taken aback by something completely unexpected.
      equivalents: {vi: [ngạc nhiên, sửng sốt], en: [surprised, shocked]}
      examples:
        - zh: 他一开口就是流利的越南语，让我很吃惊。
          reading: Tā yī kāikǒu jiù shì liúlì de Yuènányǔ, ràng wǒ hěn chījīng.
          vi: Anh ấy vừa mở miệng đã nói tiếng Việt lưu loát làm tôi rất ngạc nhiên.
          en: I was surprised when he started speaking fluent Vietnamese.
  relations:
    collocation: [令人吃惊]
    related: [奇怪, 竟然, 没想到]
- headword: 羡慕
  traditional: 羨慕
  reading: xiàn mù
  sino_vietnamese: tiện mộ
  frequency_level: 3
  senses:
    - sense_key: envy
      pos: verb
      definitions:
        zh: 看到别人有好东西，希望自己也有，没有恶意。
        vi: Thấy người khác có điều tốt và ước mình cũng có, không hề ác ý.
        en: To wish, without ill will, that you had what someone else has.
      equivalents: {vi: [ghen tị, ngưỡng mộ], en: [envy, admire]}
      examples:
        - zh: 真羡慕你，一躺下就能睡着。
          reading: Zhēn xiànmù nǐ, yī tǎngxià jiù néng shuìzháo.
          vi: Ghen tị với cậu thật đấy, cứ đặt lưng là ngủ được.
          en: I really envy how you can fall asleep the moment you lie down.
  relations:
    collocation: [让人羡慕]
    related: [喜欢, 幸运]
- headword: 害羞
  traditional: 害羞
  reading: hài xiū
  sino_vietnamese: hại tu
  frequency_level: 3
  senses:
    - sense_key: shy
      pos: adjective
      definitions:
        zh: 在别人面前觉得不好意思，不敢说话或表现。
        vi: Thấy ngượng trước người khác, không dám nói hay thể hiện mình.
        en: Uneasy in front of others and reluctant to speak or be noticed.
      equivalents: {vi: [ngại ngùng, xấu hổ, nhút nhát], en: [shy, bashful]}
      examples:
        - zh: 别害羞，过来跟我们一起跳！
          reading: Bié hàixiū, guòlái gēn wǒmen yīqǐ tiào!
          vi: Đừng ngại, ra đây nhảy cùng bọn mình đi!
          en: Don't be shy. Come dance with us!
  relations:
    collocation: [容易害羞]
    related: [不好意思, 脸红, 紧张]
- headword: 骄傲
  traditional: 驕傲
  reading: jiāo ào
  sino_vietnamese: kiêu ngạo
  frequency_level: 3
  senses:
    - sense_key: proud
      pos: adjective
      definitions:
        zh: 因为自己或亲近的人做得好而觉得光荣。
        vi: Thấy vinh dự vì mình hoặc người thân làm được điều tốt đẹp.
        en: Pleased and honored by what you or those close to you have done.
      equivalents: {vi: [tự hào], en: [proud]}
      examples:
        - zh: 他骄傲地告诉我，这条鱼是他钓的。
          reading: Tā jiāo'ào de gàosu wǒ, zhè tiáo yú shì tā diào de.
          vi: Cậu bé tự hào khoe với tôi rằng con cá này do cậu câu được.
          en: He proudly told me that he had caught the fish himself.
    - sense_key: conceited
      pos: adjective
      definitions:
        zh: 觉得自己了不起，看不起别人。
        vi: Cho rằng mình giỏi và coi thường người khác.
        en: Thinking too highly of yourself and looking down on others.
      equivalents: {vi: [kiêu ngạo, tự mãn], en: [arrogant, conceited]}
      examples:
        - zh: 她出名以后变得很骄傲，谁的话都不听。
          reading: Tā chūmíng yǐhòu biàn de hěn jiāo'ào, shéi de huà dōu bù tīng.
          vi: Nổi tiếng rồi cô ta đâm ra kiêu ngạo, chẳng nghe lời ai.
          en: Fame made her so arrogant that she wouldn't listen to anyone.
    - sense_key: source_of_pride
      pos: noun
      definitions:
        zh: 让人觉得光荣的人或事物。
        vi: Người hay điều khiến ta thấy vinh dự.
        en: A person or thing that makes others feel honored.
      equivalents: {vi: [niềm tự hào], en: [pride]}
      examples:
        - zh: 这支球队是我们小城的骄傲。
          reading: Zhè zhī qiúduì shì wǒmen xiǎo chéng de jiāo'ào.
          vi: Đội bóng này là niềm tự hào của thị trấn chúng tôi.
          en: This team is the pride of our little town.
  relations:
    collocation: [为你骄傲]
    related: [满意, 优秀]
- headword: 可惜
  traditional: 可惜
  reading: kě xī
  sino_vietnamese: khả tích
  frequency_level: 2
  senses:
    - sense_key: a_pity
      pos: adjective
      definitions:
        zh: 好东西或好机会没有了，让人舍不得。
        vi: Khiến người ta xót vì một thứ tốt hay một dịp tốt bị mất đi.
        en: Causing regret because something good is lost or wasted.
      equivalents: {vi: [đáng tiếc, tiếc, phí], en: [a pity, a shame]}
      examples:
        - zh: 这双鞋还好好的，扔了多可惜。
          reading: Zhè shuāng xié hái hǎohǎo de, rēngle duō kěxī.
          vi: Đôi giày này vẫn còn tốt, vứt đi thì phí quá.
          en: These shoes are still fine. It would be a shame to throw them out.
    - sense_key: unfortunately
      pos: adverb
      definitions:
        zh: 放在分句开头，引出让人遗憾的情况。
        vi: Đứng đầu vế câu để nêu một điều không như ý.
        en: Opens a clause that states a regrettable fact.
      equivalents: {vi: [tiếc là], en: [unfortunately, too bad]}
      examples:
        - zh: 刚才有彩虹，可惜你没看到。
          reading: Gāngcái yǒu cǎihóng, kěxī nǐ méi kàndào.
          vi: Vừa nãy có cầu vồng, tiếc là cậu không thấy.
          en: There was a rainbow just now. Too bad you missed it.
  relations:
    collocation: [太可惜了]
    related: [后悔, 浪费]
- headword: 可怜
  traditional: 可憐
  reading: kě lián
  sino_vietnamese: khả liên
  frequency_level: 3
  senses:
    - sense_key: pitiful
      pos: adjective
      definitions:
        zh: 处境很不好，让人同情。
        vi: Ở trong cảnh khổ sở khiến người khác động lòng.
        en: In such a bad state that others feel sorry.
      equivalents: {vi: [đáng thương, tội nghiệp], en: [poor, pitiful]}
      examples:
        - zh: 这只小猫在雨里发抖，真可怜。
          reading: Zhè zhī xiǎo māo zài yǔ li fādǒu, zhēn kělián.
          vi: Con mèo con run rẩy dưới mưa, tội nghiệp quá.
          en: That poor kitten is shivering in the rain.
    - sense_key: to_pity
      pos: verb
      definitions:
        zh: 对不幸的人产生同情。
        vi: Thấy xót cho người gặp cảnh không may.
        en: To feel sympathy for someone unfortunate.
      equivalents: {vi: [thương hại], en: [pity, feel sorry for]}
      examples:
        - zh: 我能养活自己，不需要别人可怜。
          reading: Wǒ néng yǎnghuo zìjǐ, bù xūyào biéren kělián.
          vi: Tôi tự nuôi được mình, không cần ai thương hại.
          en: I can support myself and don't need anyone to pity me.
  relations:
    collocation: [少得可怜]
    related: [伤心, 难过]
- headword: 性格
  traditional: 性格
  reading: xìng gé
  sino_vietnamese: tính cách
  frequency_level: 3
  senses:
    - sense_key: personality
      pos: noun
      classifier: 种
      definitions:
        zh: 一个人待人做事时一贯表现出来的特点。
        vi: Những nét ổn định trong cách một người cư xử và làm việc.
        en: The lasting qualities that show in how a person behaves.
      equivalents: {vi: [tính cách], en: [personality, character]}
      examples:
        - zh: 我的性格不适合做销售。
          reading: Wǒ de xìnggé bù shìhé zuò xiāoshòu.
          vi: Tính cách tôi không hợp với nghề bán hàng.
          en: I don't have the personality for sales.
  relations:
    collocation: [性格开朗]
    related: [脾气, 态度]
- headword: 脾气
  traditional: 脾氣
  reading: pí qi
  sino_vietnamese: tỳ khí
  frequency_level: 3
  senses:
    - sense_key: temper
      pos: noun
      definitions:
        zh: 一个人容易不容易生气的特点，也指怒气。
        vi: Nết dễ hay khó nổi giận của một người, cũng chỉ cơn giận.
        en: How easily a person gets angry, or the anger itself.
      equivalents: {vi: [tính khí, tính tình], en: [temper, temperament]}
      examples:
        - zh: 这匹马脾气好，小孩也能骑。
          reading: Zhè pǐ mǎ píqi hǎo, xiǎohái yě néng qí.
          vi: Con ngựa này lành tính, trẻ con cũng cưỡi được.
          en: This horse has such a good temper that even children can ride it.
  relations:
    collocation: [发脾气]
    related: [性格, 生气]
- headword: 态度
  traditional: 態度
  reading: tài du
  sino_vietnamese: thái độ
  frequency_level: 2
  senses:
    - sense_key: manner
      pos: noun
      classifier: 种
      definitions:
        zh: 对人对事时表现出来的神情和做法。
        vi: Vẻ mặt và cách cư xử lộ ra khi đối với người hay việc.
        en: The way someone looks and acts toward people or tasks.
      equivalents: {vi: [thái độ], en: [attitude, manner]}
      examples:
        - zh: 你怎么能用这种态度跟奶奶说话？
          reading: Nǐ zěnme néng yòng zhè zhǒng tàidu gēn nǎinai shuōhuà?
          vi: Sao con lại nói với bà bằng thái độ đó?
          en: How can you speak to your grandmother with that attitude?
    - sense_key: stance
      pos: noun
      definitions:
        zh: 对一件事赞成还是反对的看法。
        vi: Ý tán thành hay phản đối trước một việc.
        en: A view for or against something.
      equivalents: {vi: [quan điểm, thái độ], en: [position, stance]}
      examples:
        - zh: 对你出国这件事，家里是什么态度？
          reading: Duì nǐ chūguó zhè jiàn shì, jiā li shì shénme tàidu?
          vi: Quan điểm của gia đình về chuyện cậu ra nước ngoài thế nào?
          en: What's your family's position on your going abroad?
  relations:
    collocation: [服务态度]
    related: [看法, 礼貌]
- headword: 耐心
  traditional: 耐心
  reading: nài xīn
  sino_vietnamese: nại tâm
  frequency_level: 3
  senses:
    - sense_key: patient
      pos: adjective
      definitions:
        zh: 不着急，也不怕麻烦。
        vi: Không nóng vội, cũng không ngại phiền.
        en: Staying calm and not minding delay or trouble.
      equivalents: {vi: [kiên nhẫn], en: [patient]}
      examples:
        - zh: 教练很耐心，同一个动作教了我十遍。
          reading: Jiàoliàn hěn nàixīn, tóng yī ge dòngzuò jiāole wǒ shí biàn.
          vi: Huấn luyện viên rất kiên nhẫn, một động tác mà chỉ cho tôi đến mười lần.
          en: The coach was very patient and showed me the same move ten times.
    - sense_key: patience
      pos: noun
      definitions:
        zh: 能长时间等待或做事而不烦的性情。
        vi: Đức tính chờ lâu hay làm lâu mà không chán nản.
        en: The ability to wait or keep working without getting annoyed.
      equivalents: {vi: [sự kiên nhẫn, lòng kiên nhẫn], en: [patience]}
      examples:
        - zh: 一千片的拼图？我可没那个耐心。
          reading: Yīqiān piàn de pīntú? Wǒ kě méi nàge nàixīn.
          vi: Bộ xếp hình một nghìn mảnh á? Tớ không đủ kiên nhẫn đâu.
          en: A thousand-piece puzzle? I don't have the patience for that.
  relations:
    collocation: [失去耐心, 耐心等待]
    antonym: [着急]
    related: [仔细]
- headword: 礼貌
  traditional: 禮貌
  reading: lǐ mào
  sino_vietnamese: lễ mạo
  frequency_level: 3
  senses:
    - sense_key: manners
      pos: noun
      definitions:
        zh: 说话做事尊重别人的表现。
        vi: Cách nói năng, cư xử thể hiện sự tôn trọng người khác.
        en: Speech and behavior that show respect for others.
      equivalents: {vi: [phép lịch sự], en: [manners, courtesy]}
      examples:
        - zh: 笑话不好笑，我出于礼貌笑了一下。
          reading: Xiàohua bù hǎoxiào, wǒ chūyú lǐmào xiàole yīxià.
          vi: Câu đùa chẳng buồn cười, tôi chỉ cười vì phép lịch sự.
          en: The joke wasn't funny, but I smiled out of courtesy.
    - sense_key: polite
      pos: adjective
      definitions:
        zh: 对人客气、尊重。
        vi: Nhã nhặn và tôn trọng người khác.
        en: Considerate and respectful toward people.
      equivalents: {vi: [lịch sự, lễ phép], en: [polite]}
      examples:
        - zh: 刚认识就问收入，不太礼貌吧？
          reading: Gāng rènshi jiù wèn shōurù, bù tài lǐmào ba?
          vi: Mới quen đã hỏi thu nhập thì không lịch sự lắm nhỉ?
          en: It isn't very polite to ask about income when you've just met, is it?
  relations:
    collocation: [有礼貌]
    related: [客气, 态度]
- headword: 诚实
  traditional: 誠實
  reading: chéng shí
  sino_vietnamese: thành thực
  frequency_level: 3
  senses:
    - sense_key: honest
      pos: adjective
      definitions:
        zh: 说真话，不骗人。
        vi: Nói đúng sự thật, không lừa dối ai.
        en: Telling the truth and not deceiving people.
      equivalents: {vi: [trung thực, thật thà], en: [honest]}
      examples:
        - zh: 卖家很诚实，主动说手机修过一次。
          reading: Màijiā hěn chéngshí, zhǔdòng shuō shǒujī xiūguo yī cì.
          vi: Người bán rất thật thà, tự nói là điện thoại đã sửa một lần.
          en: The seller was honest and volunteered that the phone had been repaired once.
  relations:
    collocation: [诚实可靠]
    related: [骗, 相信, 真]
- headword: 勇敢
  traditional: 勇敢
  reading: yǒng gǎn
  sino_vietnamese: dũng cảm
  frequency_level: 3
  senses:
    - sense_key: brave
      pos: adjective
      definitions:
        zh: 面对危险和困难不退缩。
        vi: Không lùi bước trước nguy hiểm và khó khăn.
        en: Facing danger or difficulty without backing away.
      equivalents: {vi: [dũng cảm, can đảm], en: [brave, courageous]}
      examples:
        - zh: 一位勇敢的路人跳进河里救起了孩子。
          reading: Yī wèi yǒnggǎn de lùrén tiàojìn hé li jiùqǐle háizi.
          vi: Một người qua đường dũng cảm đã nhảy xuống sông cứu đứa bé.
          en: A brave passerby jumped into the river and saved the child.
  relations:
    collocation: [勇敢面对]
    related: [敢, 害怕]
- headword: 幽默
  traditional: 幽默
  reading: yōu mò
  sino_vietnamese: u mặc
  frequency_level: 3
  senses:
    - sense_key: humorous
      pos: adjective
      definitions:
        zh: 说话聪明有趣，能让人发笑。
        vi: Nói năng thông minh, có duyên, làm người khác bật cười.
        en: Clever and amusing in a way that makes people laugh.
      equivalents: {vi: [hài hước, hóm hỉnh], en: [humorous, funny, witty]}
      examples:
        - zh: 导游说话很幽默，一路上笑声不断。
          reading: Dǎoyóu shuōhuà hěn yōumò, yīlù shang xiàoshēng bùduàn.
          vi: Anh hướng dẫn viên nói chuyện hài hước nên suốt dọc đường không ngớt tiếng cười.
          en: Our guide was so funny that we laughed the whole way.
  relations:
    collocation: [幽默感]
    related: [有趣, 开玩笑]
- headword: 懒
  traditional: 懶
  reading: lǎn
  sino_vietnamese: lãn
  frequency_level: 3
  senses:
    - sense_key: lazy
      pos: adjective
      definitions:
        zh: 不爱干活，不愿意花力气。
        vi: Không thích làm việc, ngại bỏ công sức.
        en: Unwilling to work or make an effort.
      equivalents: {vi: [lười, lười biếng], en: [lazy]}
      examples:
        - zh: 就两百米也要打车，你也太懒了。
          reading: Jiù liǎngbǎi mǐ yě yào dǎchē, nǐ yě tài lǎn le.
          vi: Có hai trăm mét cũng gọi xe, cậu lười quá đấy.
          en: A taxi for two hundred meters? You're so lazy.
  relations:
    collocation: [懒得, 睡懒觉]
    antonym: [努力]
- headword: 笨
  traditional: 笨
  reading: bèn
  sino_vietnamese: bổn
  frequency_level: 3
  senses:
    - sense_key: stupid
      pos: adjective
      definitions:
        zh: 理解和学习得很慢，不聪明。
        vi: Chậm hiểu, chậm tiếp thu.
        en: Slow to understand or learn.
      equivalents: {vi: [ngốc, dốt], en: [stupid, dumb]}
      examples:
        - zh: 我真笨，这门是拉的，我却推了半天。
          reading: Wǒ zhēn bèn, zhè mén shì lā de, wǒ què tuīle bàntiān.
          vi: Tôi ngốc thật, cửa này phải kéo mà tôi cứ đẩy mãi.
          en: How stupid of me to keep pushing a door that you pull.
    - sense_key: clumsy
      pos: adjective
      definitions:
        zh: 动作或说话不灵巧。
        vi: Cử động hay ăn nói không khéo.
        en: Awkward in movement or speech.
      equivalents: {vi: [vụng, vụng về], en: [clumsy]}
      examples:
        - zh: 我手笨，包的饺子都站不住。
          reading: Wǒ shǒu bèn, bāo de jiǎozi dōu zhàn bu zhù.
          vi: Tôi vụng tay, gói cái sủi cảo nào cũng đổ nghiêng.
          en: I'm so clumsy that none of my dumplings will stand up.
  relations:
    collocation: [笨手笨脚]
    antonym: [聪明]
- headword: 仔细
  traditional: 仔細
  reading: zǐ xì
  sino_vietnamese: tử tế
  frequency_level: 2
  senses:
    - sense_key: careful
      pos: adjective
      definitions:
        zh: 连很小的地方也注意到。
        vi: Để ý đến cả những chỗ rất nhỏ.
        en: Paying attention to even the smallest points.
      equivalents: {vi: [kỹ, cẩn thận, tỉ mỉ], en: [careful, thorough, closely]}
      examples:
        - zh: 你仔细看，那片叶子其实是只虫子。
          reading: Nǐ zǐxì kàn, nà piàn yèzi qíshí shì zhī chóngzi.
          vi: Con nhìn kỹ xem, chiếc lá kia thật ra là một con bọ đấy.
          en: Look closely. That leaf is actually an insect.
  relations:
    collocation: [仔细想想]
    synonym: [认真]
    related: [小心, 详细]
- headword: 厉害
  traditional: 厲害
  reading: lì hai
  sino_vietnamese: lệ hại
  frequency_level: 2
  senses:
    - sense_key: impressive
      pos: adjective
      definitions:
        zh: 本领很大，让人佩服。
        vi: Có tài đến mức khiến người khác nể.
        en: So capable that others are full of admiration.
      equivalents: {vi: [giỏi, siêu, lợi hại], en: [amazing, impressive]}
      examples:
        - zh: 这毛衣是你自己织的？太厉害了！
          reading: Zhè máoyī shì nǐ zìjǐ zhī de? Tài lìhai le!
          vi: Áo len này cậu tự đan á? Giỏi quá!
          en: You knitted this sweater yourself? That's amazing!
    - sense_key: intense
      pos: adjective
      definitions:
        zh: 程度很高，让人难以忍受。
        vi: Ở mức rất mạnh, khó mà chịu nổi.
        en: Strong to a degree that is hard to bear.
      equivalents: {vi: [dữ, dữ dội], en: [severe, terrible]}
      examples:
        - zh: 他的脚肿得厉害，鞋都穿不上。
          reading: Tā de jiǎo zhǒng de lìhai, xié dōu chuān bu shàng.
          vi: Chân anh ấy sưng dữ quá, không xỏ nổi giày.
          en: His foot is so badly swollen that he can't get his shoe on.
    - sense_key: stern
      pos: adjective
      definitions:
        zh: 对人很严、很凶，让人害怕。
        vi: Khắt khe, dữ dằn khiến người khác sợ.
        en: So strict or harsh that people are afraid.
      equivalents: {vi: [nghiêm, ghê gớm], en: [strict, fierce]}
      examples:
        - zh: 宿舍阿姨很厉害，没人敢晚回来。
          reading: Sùshè āyí hěn lìhai, méi rén gǎn wǎn huílái.
          vi: Cô quản lý ký túc xá nghiêm lắm, không ai dám về muộn.
          en: The dorm supervisor is so strict that no one dares come back late.
  relations:
    collocation: [疼得厉害]
    related: [棒, 强, 严重]
- headword: 受不了
  traditional: 受不了
  reading: shòu bu liǎo
  sino_vietnamese: thụ bất liễu
  frequency_level: 2
  senses:
    - sense_key: cannot_stand
      pos: verb
      definitions:
        zh: 太难受或太讨厌，没办法再忍下去。
        vi: Thấy quá khó chịu, không thể nhịn thêm.
        en: To find something too unpleasant to put up with.
      equivalents: {vi: [không chịu nổi, không chịu được], en: [can't stand, can't bear]}
      examples:
        - zh: 我最受不了别人吃饭出声。
          reading: Wǒ zuì shòubuliǎo biéren chīfàn chūshēng.
          vi: Tôi không tài nào chịu nổi người ăn mà cứ nhai chóp chép.
          en: I really can't stand it when people chew noisily.
  relations:
    collocation: [热得受不了]
    related: [难受, 讨厌, 受]
- headword: 陪
  traditional: 陪
  reading: péi
  sino_vietnamese: bồi
  frequency_level: 2
  senses:
    - sense_key: accompany
      pos: verb
      definitions:
        zh: 跟某人在一起或一起去，使他不是一个人。
        vi: Ở cạnh hoặc đi theo ai để người đó không phải một mình.
        en: To stay or go with someone so that they are not alone.
      equivalents: {vi: [đi cùng, ở bên], en: [accompany, keep company]}
      examples:
        - zh: 巷子太黑了，你能陪我走一段吗？
          reading: Xiàngzi tài hēi le, nǐ néng péi wǒ zǒu yī duàn ma?
          vi: Ngõ tối quá, cậu đi cùng tớ một đoạn được không?
          en: The alley is so dark. Could you walk part of the way with me?
  relations:
    collocation: [陪孩子, 陪家人]
    related: [一起, 照顾, 送]
- headword: 抱
  traditional: 抱
  reading: bào
  sino_vietnamese: bão
  frequency_level: 2
  senses:
    - sense_key: hold_in_arms
      pos: verb
      definitions:
        zh: 用胳膊围住，把人或东西托在胸前。
        vi: Vòng tay giữ người hay vật ở trước ngực.
        en: To support someone or something against your chest with your arms.
      equivalents: {vi: [bế, ôm], en: [hold, carry]}
      examples:
        - zh: 她抱着一个大西瓜，没法开门。
          reading: Tā bàozhe yī ge dà xīguā, méifǎ kāimén.
          vi: Cô ấy đang ôm quả dưa hấu to nên không mở cửa được.
          en: She was holding a huge watermelon and couldn't open the door.
    - sense_key: hug
      pos: verb
      definitions:
        zh: 用胳膊搂住别人，表示感情。
        vi: Quàng tay quanh người khác để tỏ tình cảm.
        en: To put your arms around someone to show feeling.
      equivalents: {vi: [ôm], en: [hug, embrace]}
      examples:
        - zh: 哨声一响，队员们就抱在了一起。
          reading: Shàoshēng yī xiǎng, duìyuánmen jiù bào zài le yīqǐ.
          vi: Tiếng còi vừa vang lên, các cầu thủ đã ôm chầm lấy nhau.
          en: The players hugged each other as soon as the whistle blew.
    - sense_key: harbor
      pos: verb
      definitions:
        zh: 心里存着某种想法或希望。
        vi: Giữ trong lòng một ý nghĩ hay niềm mong mỏi.
        en: To keep a thought or hope in mind.
      equivalents: {vi: [nuôi, ôm ấp], en: [hold, harbor]}
      examples:
        - zh: 钱包丢了三天，我已经不抱希望了。
          reading: Qiánbāo diūle sān tiān, wǒ yǐjīng bù bào xīwàng le.
          vi: Ví mất ba ngày rồi, tôi chẳng còn nuôi hy vọng nữa.
          en: My wallet has been gone for three days, and I no longer hold out any hope.
  relations:
    collocation: [抱紧, 抱孙子]
    related: [拿, 胳膊]
- headword: 嗓子哑了
  traditional: 嗓子啞了
  reading: sǎng zi yǎ le
  sino_vietnamese: tảng tử á liễu
  frequency_level: 4
  senses:
    - sense_key: go_hoarse
      pos: phrase
      definitions:
        zh: 声音变得又低又粗，或者发不出来。
        vi: Tiếng nói trở nên rè, yếu hoặc không phát ra được.
        en: To have a voice that has turned rough or will not come out.
      equivalents: {vi: [khàn giọng, mất tiếng], en: [go hoarse, lose your voice]}
      examples:
        - zh: 昨天看球喊得太凶，今天嗓子哑了。
          reading: Zuótiān kàn qiú hǎn de tài xiōng, jīntiān sǎngzi yǎ le.
          vi: Hôm qua xem bóng hò hét dữ quá, hôm nay tôi khàn cả giọng.
          en: I yelled so much at the game yesterday that I'm hoarse today.
  relations: {related: [嗓子, 声音]}
- headword: 揉肩膀
  traditional: 揉肩膀
  reading: róu jiān bǎng
  sino_vietnamese: nhu kiên bàng
  frequency_level: 4
  senses:
    - sense_key: rub_shoulders
      pos: phrase
      definitions:
        zh: 用手来回按肩部，让它不那么酸。
        vi: Dùng tay day, nắn vùng vai cho đỡ mỏi.
        en: To knead the muscles beside the neck to ease soreness.
      equivalents: {vi: [bóp vai], en: [give a shoulder rub]}
      examples:
        - zh: 突然给我揉肩膀，是不是又想要零花钱？
          reading: Tūrán gěi wǒ róu jiānbǎng, shì bu shì yòu xiǎng yào línghuāqián?
          vi: Tự dưng bóp vai cho mẹ, lại định xin tiền tiêu vặt phải không?
          en: Why the sudden shoulder rub? Are you after more pocket money?
  relations: {related: [肩膀]}
- headword: 抬胳膊
  traditional: 抬胳膊
  reading: tái gē bo
  sino_vietnamese: đài cách bác
  frequency_level: 4
  senses:
    - sense_key: raise_arm
      pos: phrase
      definitions:
        zh: 把手臂往上举起来。
        vi: Đưa cánh tay lên cao.
        en: To move an arm upward.
      equivalents: {vi: [nhấc tay, giơ tay], en: [raise an arm]}
      examples:
        - zh: 这件西装太紧，连抬胳膊都费劲。
          reading: Zhè jiàn xīzhuāng tài jǐn, lián tái gēbo dōu fèijìn.
          vi: Cái áo vest này chật quá, nhấc tay cũng khó.
          en: This jacket is so tight that I can barely raise my arms.
  relations: {related: [抬, 胳膊]}
- headword: 弯腰
  traditional: 彎腰
  reading: wān yāo
  sino_vietnamese: loan yêu
  frequency_level: 3
  senses:
    - sense_key: bend_over
      pos: phrase
      definitions:
        zh: 上身向前、向下低下去。
        vi: Hạ nửa thân trên về phía trước.
        en: To lean the upper body forward and down.
      equivalents: {vi: [cúi người, khom lưng], en: [bend over, stoop]}
      examples:
        - zh: 洞口很低，得弯腰才能进去。
          reading: Dòngkǒu hěn dī, děi wānyāo cái néng jìnqù.
          vi: Cửa hang rất thấp, phải khom lưng mới vào được.
          en: The mouth of the cave is so low that you have to stoop to get in.
  relations: {related: [弯, 腰]}
- headword: 胃疼
  traditional: 胃疼
  reading: wèi téng
  sino_vietnamese: vị đông
  frequency_level: 3
  senses:
    - sense_key: stomachache
      pos: phrase
      definitions:
        zh: 肚子上部胃所在的地方感到痛。
        vi: Thấy đau ở vùng bụng trên, nơi có dạ dày.
        en: To feel pain in the upper belly.
      equivalents: {vi: [đau dạ dày, đau bao tử], en: [stomachache]}
      examples:
        - zh: 我空着肚子喝咖啡就会胃疼。
          reading: Wǒ kōngzhe dùzi hē kāfēi jiù huì wèi téng.
          vi: Tôi cứ uống cà phê lúc đói là đau dạ dày.
          en: I get a stomachache if I drink coffee before eating.
  relations: {related: [胃, 疼]}
- headword: 浑身难受
  traditional: 渾身難受
  reading: hún shēn nán shòu
  sino_vietnamese: hồn thân nan thụ
  frequency_level: 4
  senses:
    - sense_key: bad_all_over
      pos: phrase
      definitions:
        zh: 从头到脚都觉得不舒服。
        vi: Từ đầu đến chân chỗ nào cũng thấy không ổn.
        en: To be uncomfortable from head to toe.
      equivalents: {vi: [khó chịu khắp người], en: [feel awful all over]}
      examples:
        - zh: 他一天不运动就浑身难受。
          reading: Tā yī tiān bù yùndòng jiù húnshēn nánshòu.
          vi: Một ngày không vận động là anh ấy khó chịu khắp người.
          en: He feels awful all over if he goes a day without exercise.
  relations: {related: [难受, 身体]}
- headword: 严重后果
  traditional: 嚴重後果
  reading: yán zhòng hòu guǒ
  sino_vietnamese: nghiêm trọng hậu quả
  frequency_level: 4
  senses:
    - sense_key: serious_consequences
      pos: phrase
      definitions:
        zh: 一件事带来的非常坏的结果。
        vi: Kết quả rất xấu do một việc gây ra.
        en: Very harmful results that follow from an action.
      equivalents: {vi: [hậu quả nghiêm trọng], en: [serious consequences]}
      examples:
        - zh: 写错一个小数点，也可能造成严重后果。
          reading: Xiěcuò yī ge xiǎoshùdiǎn, yě kěnéng zàochéng yánzhòng hòuguǒ.
          vi: Chỉ đặt sai một dấu thập phân cũng có thể gây hậu quả nghiêm trọng.
          en: Even one misplaced decimal point can have serious consequences.
  relations: {related: [严重, 结果]}
- headword: 打针吃药
  traditional: 打針吃藥
  reading: dǎ zhēn chī yào
  sino_vietnamese: đả châm ngật dược
  frequency_level: 4
  senses:
    - sense_key: shots_and_pills
      pos: phrase
      definitions:
        zh: 泛指生病时接受各种药物治疗。
        vi: Chỉ chung việc phải dùng đủ loại thuốc khi bị bệnh.
        en: Refers in general to being treated with medicine when sick.
      equivalents: {vi: [tiêm và uống thuốc, thuốc thang], en: [get shots and take medicine]}
      examples:
        - zh: 我小时候身体弱，三天两头打针吃药。
          reading: Wǒ xiǎoshíhou shēntǐ ruò, sān tiān liǎng tóu dǎzhēn chī yào.
          vi: Hồi bé tôi yếu lắm, dăm bữa lại phải tiêm với uống thuốc.
          en: I was a sickly child and was forever getting shots and taking medicine.
  relations: {related: [打针, 药]}
- headword: 做手术
  traditional: 做手術
  reading: zuò shǒu shù
  sino_vietnamese: tố thủ thuật
  frequency_level: 3
  senses:
    - sense_key: have_surgery
      pos: phrase
      definitions:
        zh: 医生给病人开刀，也指病人接受开刀。
        vi: Bác sĩ tiến hành một ca mổ, hoặc người bệnh trải qua ca mổ đó.
        en: To perform an operation or to undergo one.
      equivalents: {vi: [mổ, làm phẫu thuật], en: [have surgery, operate]}
      examples:
        - zh: 他的膝盖要做手术，这个赛季不能上场了。
          reading: Tā de xīgài yào zuò shǒushù, zhège sàijì bù néng shàngchǎng le.
          vi: Anh ấy phải mổ đầu gối nên mùa giải này không ra sân được nữa.
          en: He needs to have surgery on his knee and is out for the season.
  relations: {related: [做, 手术]}
- headword: 住院观察
  traditional: 住院觀察
  reading: zhù yuàn guān chá
  sino_vietnamese: trú viện quan sát
  frequency_level: 4
  senses:
    - sense_key: stay_for_observation
      pos: phrase
      definitions:
        zh: 留在医院里，让医生看病情有没有变化。
        vi: Ở lại bệnh viện để bác sĩ xem bệnh có chuyển biến gì không.
        en: To remain in the hospital so that doctors can watch for changes.
      equivalents: {vi: [nằm viện theo dõi], en: [stay for observation]}
      examples:
        - zh: 你撞到了头，最好住院观察一晚。
          reading: Nǐ zhuàngdàole tóu, zuìhǎo zhùyuàn guānchá yī wǎn.
          vi: Anh bị đập đầu, tốt nhất nên nằm viện theo dõi một đêm.
          en: You hit your head, so you'd better stay overnight for observation.
  relations: {related: [住院, 检查]}
- headword: 花粉过敏
  traditional: 花粉過敏
  reading: huā fěn guò mǐn
  sino_vietnamese: hoa phấn quá mẫn
  frequency_level: 4
  senses:
    - sense_key: hay_fever
      pos: phrase
      definitions:
        zh: 吸入花粉后打喷嚏、流鼻涕或眼睛痒的毛病。
        vi: Chứng hắt hơi, sổ mũi, ngứa mắt khi hít phải phấn hoa.
        en: Sneezing and itchy eyes brought on by breathing in pollen.
      equivalents: {vi: [dị ứng phấn hoa], en: [hay fever, pollen allergy]}
      examples:
        - zh: 我没哭，只是花粉过敏。
          reading: Wǒ méi kū, zhǐshì huāfěn guòmǐn.
          vi: Tớ có khóc đâu, chỉ là dị ứng phấn hoa thôi.
          en: I'm not crying. It's just hay fever.
  relations: {related: [花, 过敏]}
- headword: 减肥成功
  traditional: 減肥成功
  reading: jiǎn féi chéng gōng
  sino_vietnamese: giảm phì thành công
  frequency_level: 4
  senses:
    - sense_key: reach_target_weight
      pos: phrase
      definitions:
        zh: 经过努力，体重降到了想要的水平。
        vi: Nhờ cố gắng mà xuống được mức cân mong muốn.
        en: To get down to the weight you were aiming for.
      equivalents: {vi: [giảm cân thành công], en: [lose weight successfully]}
      examples:
        - zh: 减肥成功以后，他的裤子全得重新买。
          reading: Jiǎnféi chénggōng yǐhòu, tā de kùzi quán děi chóngxīn mǎi.
          vi: Sau khi giảm cân thành công, anh ấy phải mua quần mới hết.
          en: After he managed to lose the weight, he had to buy all new pants.
  relations: {related: [减肥, 成功]}
- headword: 健身房
  traditional: 健身房
  reading: jiàn shēn fáng
  sino_vietnamese: kiện thân phòng
  frequency_level: 3
  senses:
    - sense_key: gym
      pos: phrase
      definitions:
        zh: 有各种器械、供人锻炼的室内场所。
        vi: Nơi trong nhà có nhiều máy móc, dụng cụ để rèn luyện cơ thể.
        en: An indoor place with equipment for exercising.
      equivalents: {vi: [phòng tập, phòng gym], en: [gym, fitness center]}
      examples:
        - zh: 中午的健身房人最少，不用等器械。
          reading: Zhōngwǔ de jiànshēnfáng rén zuì shǎo, bùyòng děng qìxiè.
          vi: Buổi trưa phòng tập vắng nhất, không phải chờ máy.
          en: The gym is quietest at noon, so you don't have to wait for the machines.
  relations: {related: [健身, 锻炼]}
- headword: 出去散步
  traditional: 出去散步
  reading: chū qu sàn bù
  sino_vietnamese: xuất khứ tản bộ
  frequency_level: 4
  senses:
    - sense_key: go_for_walk
      pos: phrase
      definitions:
        zh: 离开屋子，到外面慢慢走一走。
        vi: Rời nhà để đi bộ thong thả ngoài trời.
        en: To leave the house for an easy stroll.
      equivalents: {vi: [ra ngoài đi dạo], en: [go for a walk]}
      examples:
        - zh: 狗叼着绳子过来，想出去散步。
          reading: Gǒu diāozhe shéngzi guòlái, xiǎng chūqu sànbù.
          vi: Con chó ngậm dây dắt chạy lại, đòi ra ngoài đi dạo.
          en: The dog came over with its leash in its mouth, wanting to go for a walk.
  relations: {related: [出去, 散步]}
- headword: 逛夜市
  traditional: 逛夜市
  reading: guàng yè shì
  sino_vietnamese: cuống dạ thị
  frequency_level: 4
  senses:
    - sense_key: visit_night_market
      pos: phrase
      definitions:
        zh: 在晚上开的集市里边走边看、边吃边买。
        vi: Đi ngắm, ăn uống và mua sắm ở khu chợ họp buổi tối.
        en: To wander among evening stalls, eating and shopping.
      equivalents: {vi: [dạo chợ đêm], en: [visit a night market]}
      examples:
        - zh: 晚饭少吃点儿，一会儿还要逛夜市呢。
          reading: Wǎnfàn shǎo chī diǎnr, yīhuìr hái yào guàng yèshì ne.
          vi: Bữa tối ăn ít thôi, lát nữa còn đi dạo chợ đêm.
          en: Go easy on dinner. We're visiting the night market later.
  relations: {related: [逛, 小吃]}
- headword: 放松心情
  traditional: 放鬆心情
  reading: fàng sōng xīn qíng
  sino_vietnamese: phóng tông tâm tình
  frequency_level: 4
  senses:
    - sense_key: unwind
      pos: phrase
      definitions:
        zh: 暂时不想烦心的事，让心里平静下来。
        vi: Tạm gác chuyện lo nghĩ để lòng dịu lại.
        en: To set worries aside for a while and become calm.
      equivalents: {vi: [thư giãn đầu óc], en: [unwind]}
      examples:
        - zh: 他钓鱼不为吃，只为放松心情。
          reading: Tā diàoyú bù wèi chī, zhǐ wèi fàngsōng xīnqíng.
          vi: Ông ấy câu cá không phải để ăn mà chỉ để thư giãn đầu óc.
          en: He fishes to unwind rather than for food.
  relations: {related: [放松, 心情]}
- headword: 轻松愉快
  traditional: 輕鬆愉快
  reading: qīng sōng yú kuài
  sino_vietnamese: khinh tông du khoái
  frequency_level: 4
  senses:
    - sense_key: lighthearted
      pos: phrase
      definitions:
        zh: 没有压力，让人觉得高兴。
        vi: Không gây căng thẳng và làm người ta thấy vui.
        en: Free of strain and enjoyable.
      equivalents: {vi: [nhẹ nhàng vui vẻ], en: [lighthearted, relaxed and pleasant]}
      examples:
        - zh: 别看恐怖片了，找部轻松愉快的吧。
          reading: Bié kàn kǒngbùpiàn le, zhǎo bù qīngsōng yúkuài de ba.
          vi: Đừng xem phim kinh dị nữa, tìm phim nào nhẹ nhàng vui vẻ đi.
          en: Let's skip the horror movie and find something lighthearted.
  relations: {related: [轻松, 快乐]}
- headword: 减轻压力
  traditional: 減輕壓力
  reading: jiǎn qīng yā lì
  sino_vietnamese: giảm khinh áp lực
  frequency_level: 4
  senses:
    - sense_key: reduce_stress
      pos: phrase
      definitions:
        zh: 使心理上或生活上的负担变小。
        vi: Làm cho gánh nặng tinh thần hay cuộc sống nhẹ bớt.
        en: To make a mental or practical burden smaller.
      equivalents: {vi: [giảm áp lực, giảm căng thẳng], en: [reduce stress, ease pressure]}
      examples:
        - zh: 她周末做家教，想给父母减轻压力。
          reading: Tā zhōumò zuò jiājiào, xiǎng gěi fùmǔ jiǎnqīng yālì.
          vi: Cuối tuần cô ấy đi làm gia sư để giảm áp lực cho bố mẹ.
          en: She tutors on weekends to ease the pressure on her parents.
  relations: {related: [压力, 减少]}
- headword: 辛苦了
  traditional: 辛苦了
  reading: xīn kǔ le
  sino_vietnamese: tân khổ liễu
  frequency_level: 3
  senses:
    - sense_key: thanks_for_effort
      pos: phrase
      definitions:
        zh: 别人做完事以后，用来表示感谢和关心。
        vi: Lời tỏ ý cảm ơn và quan tâm sau khi người khác làm xong việc.
        en: Said to show appreciation after someone has made an effort.
      equivalents: {vi: [vất vả rồi], en: [thanks for your hard work]}
      examples:
        - zh: 货都搬完了，大家辛苦了！
          reading: Huò dōu bānwán le, dàjiā xīnkǔ le!
          vi: Chuyển xong hết hàng rồi, mọi người vất vả quá, cảm ơn nhé!
          en: That's everything unloaded. Thanks for your hard work, everyone!
  relations: {related: [辛苦, 谢谢]}
- headword: 烦死了
  traditional: 煩死了
  reading: fán sǐ le
  sino_vietnamese: phiền tử liễu
  frequency_level: 3
  senses:
    - sense_key: so_annoying
      pos: phrase
      definitions:
        zh: 被某事弄得非常不耐烦时说的话。
        vi: Câu thốt ra khi bị một việc làm cho hết sức khó chịu.
        en: Said when something has made you thoroughly irritated.
      equivalents: {vi: [bực chết đi được, phiền quá], en: [so annoying]}
      examples:
        - zh: 又是推销电话，烦死了！
          reading: Yòu shì tuīxiāo diànhuà, fánsǐ le!
          vi: Lại điện thoại chào hàng, bực chết đi được!
          en: Another sales call! That's so annoying!
  relations: {related: [烦, 死]}
- headword: 伤心事
  traditional: 傷心事
  reading: shāng xīn shì
  sino_vietnamese: thương tâm sự
  frequency_level: 4
  senses:
    - sense_key: painful_memory
      pos: phrase
      definitions:
        zh: 想起来就让人难过的经历。
        vi: Việc đã trải qua mà cứ nghĩ đến là thấy đau lòng.
        en: An experience that hurts to think about.
      equivalents: {vi: [chuyện buồn], en: [painful memory]}
      examples:
        - zh: 抱歉，我不该提起你的伤心事。
          reading: Bàoqiàn, wǒ bù gāi tíqǐ nǐ de shāngxīnshì.
          vi: Xin lỗi, lẽ ra tôi không nên nhắc đến chuyện buồn của chị.
          en: I'm sorry. I shouldn't have brought up such a painful memory.
  relations: {related: [伤心, 事]}
- headword: 让人失望
  traditional: 讓人失望
  reading: ràng rén shī wàng
  sino_vietnamese: nhượng nhân thất vọng
  frequency_level: 4
  senses:
    - sense_key: disappointing
      pos: phrase
      definitions:
        zh: 没有人们期待的那么好。
        vi: Không được tốt như người ta trông đợi.
        en: Not as good as people had hoped.
      equivalents: {vi: [đáng thất vọng, gây thất vọng], en: [disappointing]}
      examples:
        - zh: 小说的开头很精彩，结局却让人失望。
          reading: Xiǎoshuō de kāitóu hěn jīngcǎi, jiéjú què ràng rén shīwàng.
          vi: Cuốn tiểu thuyết mở đầu rất hay nhưng cái kết lại đáng thất vọng.
          en: The novel starts brilliantly, but the ending is disappointing.
  relations: {related: [让, 失望]}
- headword: 后悔药
  traditional: 後悔藥
  reading: hòu huǐ yào
  sino_vietnamese: hậu hối dược
  frequency_level: 4
  senses:
    - sense_key: cure_for_regret
      pos: phrase
      definitions:
        zh: 想象中能让做错的事重来的药，多用来说做了就不能改。
        vi: Thứ thuốc tưởng tượng giúp làm lại việc đã sai, thường dùng để nói chuyện đã rồi.
        en: An imaginary remedy that undoes mistakes, mentioned to say that none exists.
      equivalents: {vi: [thuốc chữa hối hận], en: [cure for regret]}
      examples:
        - zh: 想好了再卖房，世上可没有后悔药。
          reading: Xiǎnghǎole zài mài fáng, shìshàng kě méiyǒu hòuhuǐyào.
          vi: Nghĩ kỹ rồi hãy bán nhà, sau này có hối cũng không kịp đâu.
          en: Think it through before you sell the house. There's no cure for regret.
  relations: {related: [后悔, 药]}
- headword: 激动人心
  traditional: 激動人心
  reading: jī dòng rén xīn
  sino_vietnamese: kích động nhân tâm
  frequency_level: 4
  senses:
    - sense_key: thrilling
      pos: phrase
      definitions:
        zh: 让看到或听到的人心情很不平静。
        vi: Khiến người xem, người nghe thấy lòng rộn lên.
        en: Stirring strong feeling in those who see or hear it.
      equivalents: {vi: [đầy phấn khích, nức lòng], en: [thrilling, exciting]}
      examples:
        - zh: 火箭升空的那一刻真是激动人心。
          reading: Huǒjiàn shēngkōng de nà yī kè zhēn shì jīdòng rénxīn.
          vi: Khoảnh khắc tên lửa rời bệ phóng thật nức lòng.
          en: The moment the rocket lifted off was truly thrilling.
  relations: {related: [激动, 精彩]}
- headword: 又兴奋又紧张
  traditional: 又興奮又緊張
  reading: yòu xīng fèn yòu jǐn zhāng
  sino_vietnamese: hựu hưng phấn hựu khẩn trương
  frequency_level: 4
  senses:
    - sense_key: excited_and_nervous
      pos: phrase
      definitions:
        zh: 很期待一件事，同时也有点儿害怕。
        vi: Rất mong một việc nhưng cũng thấy hơi sợ.
        en: Eager for something and a little afraid of it at once.
      equivalents: {vi: [vừa háo hức vừa hồi hộp], en: [excited and nervous]}
      examples:
        - zh: 马上就轮到我跳伞了，我又兴奋又紧张。
          reading: Mǎshàng jiù lúndào wǒ tiàosǎn le, wǒ yòu xīngfèn yòu jǐnzhāng.
          vi: Sắp đến lượt nhảy dù, tôi vừa háo hức vừa hồi hộp.
          en: It was almost my turn to skydive, and I was both excited and nervous.
  relations: {related: [兴奋, 紧张]}
- headword: 深受感动
  traditional: 深受感動
  reading: shēn shòu gǎn dòng
  sino_vietnamese: thâm thụ cảm động
  frequency_level: 4
  senses:
    - sense_key: deeply_moved
      pos: phrase
      definitions:
        zh: 内心被强烈地打动，多用于书面语。
        vi: Lòng bị lay động mạnh, hay dùng trong văn viết.
        en: Strongly affected in your feelings, mostly in writing.
      equivalents: {vi: [vô cùng cảm động], en: [deeply moved]}
      examples:
        - zh: 读了病人的来信，医生们深受感动。
          reading: Dúle bìngrén de láixìn, yīshēngmen shēn shòu gǎndòng.
          vi: Đọc thư của bệnh nhân, các bác sĩ vô cùng cảm động.
          en: The doctors were deeply moved by the patient's letter.
  relations: {related: [深, 受, 感动]}
- headword: 令人吃惊
  traditional: 令人吃驚
  reading: lìng rén chī jīng
  sino_vietnamese: lệnh nhân ngật kinh
  frequency_level: 4
  senses:
    - sense_key: astonishing
      pos: phrase
      definitions:
        zh: 大大超出人们的预料。
        vi: Vượt xa những gì người ta nghĩ tới.
        en: Far beyond what people expected.
      equivalents: {vi: [đáng kinh ngạc], en: [astonishing, surprising]}
      examples:
        - zh: 竹子生长的速度令人吃惊。
          reading: Zhúzi shēngzhǎng de sùdù lìng rén chījīng.
          vi: Tre lớn với tốc độ đáng kinh ngạc.
          en: Bamboo grows at an astonishing rate.
  relations: {related: [吃惊]}
- headword: 让人羡慕
  traditional: 讓人羨慕
  reading: ràng rén xiàn mù
  sino_vietnamese: nhượng nhân tiện mộ
  frequency_level: 4
  senses:
    - sense_key: enviable
      pos: phrase
      definitions:
        zh: 好得使别人也想拥有。
        vi: Tốt đến mức người khác cũng muốn có.
        en: So good that others wish they had it too.
      equivalents: {vi: [đáng ngưỡng mộ, đáng mơ ước], en: [enviable]}
      examples:
        - zh: 八十岁还有这么好的记性，真让人羡慕。
          reading: Bāshí suì hái yǒu zhème hǎo de jìxing, zhēn ràng rén xiànmù.
          vi: Tám mươi tuổi mà trí nhớ vẫn tốt thế, thật đáng ngưỡng mộ.
          en: A memory that good at eighty is truly enviable.
  relations: {related: [让, 羡慕]}
- headword: 容易害羞
  traditional: 容易害羞
  reading: róng yì hài xiū
  sino_vietnamese: dung dị hại tu
  frequency_level: 4
  senses:
    - sense_key: easily_embarrassed
      pos: phrase
      definitions:
        zh: 一点儿小事就会觉得不好意思。
        vi: Chỉ một chuyện nhỏ cũng thấy ngượng.
        en: Quick to feel awkward over small things.
      equivalents: {vi: [hay ngại, dễ xấu hổ], en: [easily embarrassed]}
      examples:
        - zh: 他容易害羞，别当着大家的面夸他。
          reading: Tā róngyì hàixiū, bié dāngzhe dàjiā de miàn kuā tā.
          vi: Cậu ấy hay ngại, đừng khen trước mặt mọi người.
          en: He's easily embarrassed, so don't praise him in front of everyone.
  relations: {related: [容易, 害羞]}
- headword: 为你骄傲
  traditional: 為你驕傲
  reading: wèi nǐ jiāo ào
  sino_vietnamese: vị nhĩ kiêu ngạo
  frequency_level: 4
  senses:
    - sense_key: proud_of_you
      pos: phrase
      definitions:
        zh: 告诉对方，他的表现让自己觉得光荣。
        vi: Lời cho người nghe biết việc họ làm khiến mình thấy vinh dự.
        en: Tells someone that what they did makes you feel honored.
      equivalents: {vi: [tự hào về bạn], en: [proud of you]}
      examples:
        - zh: 你敢说出真相，妈妈为你骄傲。
          reading: Nǐ gǎn shuōchū zhēnxiàng, māma wèi nǐ jiāo'ào.
          vi: Con dám nói ra sự thật, mẹ tự hào về con.
          en: You had the courage to tell the truth, and I'm proud of you.
  relations: {related: [为, 骄傲]}
- headword: 太可惜了
  traditional: 太可惜了
  reading: tài kě xī le
  sino_vietnamese: thái khả tích liễu
  frequency_level: 3
  senses:
    - sense_key: what_a_pity
      pos: phrase
      definitions:
        zh: 好事没成时表示非常遗憾的话。
        vi: Câu tỏ ý rất lấy làm buồn khi một việc tốt không thành.
        en: Said to express great regret when something good falls through.
      equivalents: {vi: [tiếc quá], en: [what a pity, what a shame]}
      examples:
        - zh: 球打在门柱上，太可惜了！
          reading: Qiú dǎ zài ménzhù shang, tài kěxī le!
          vi: Bóng đập trúng cột dọc, tiếc quá!
          en: The ball hit the post. What a shame!
  relations: {related: [太, 可惜]}
- headword: 少得可怜
  traditional: 少得可憐
  reading: shǎo de kě lián
  sino_vietnamese: thiểu đắc khả liên
  frequency_level: 4
  senses:
    - sense_key: pitifully_few
      pos: phrase
      definitions:
        zh: 数量非常少，远远不够。
        vi: Số lượng quá nhỏ, còn xa mới đủ.
        en: So small in amount as to be nowhere near enough.
      equivalents: {vi: [ít đến thảm hại, ít ỏi], en: [pitifully few, pitifully little]}
      examples:
        - zh: 说是牛肉面，里面的肉却少得可怜。
          reading: Shuō shì niúròumiàn, lǐmiàn de ròu què shǎo de kělián.
          vi: Tiếng là mì bò mà thịt thì ít đến thảm hại.
          en: They call it beef noodle soup, but there's pitifully little meat in it.
  relations: {related: [少, 可怜]}
- headword: 性格开朗
  traditional: 性格開朗
  reading: xìng gé kāi lǎng
  sino_vietnamese: tính cách khai lãng
  frequency_level: 4
  senses:
    - sense_key: outgoing
      pos: phrase
      definitions:
        zh: 乐观、爱笑，喜欢跟人来往。
        vi: Lạc quan, hay cười và thích tiếp xúc với mọi người.
        en: Optimistic by nature and fond of company.
      equivalents: {vi: [tính tình cởi mở], en: [outgoing, cheerful]}
      examples:
        - zh: 新同学性格开朗，两天就跟全班熟了。
          reading: Xīn tóngxué xìnggé kāilǎng, liǎng tiān jiù gēn quán bān shú le.
          vi: Bạn mới tính tình cởi mở, chỉ hai hôm đã quen hết cả lớp.
          en: The new student is so outgoing that she knew the whole class within two days.
  relations: {related: [性格, 热情]}
- headword: 发脾气
  traditional: 發脾氣
  reading: fā pí qi
  sino_vietnamese: phát tỳ khí
  frequency_level: 3
  senses:
    - sense_key: lose_temper
      pos: phrase
      definitions:
        zh: 因为生气而大声吵闹或骂人。
        vi: Tức lên rồi to tiếng hoặc quát mắng.
        en: To shout or make a scene out of anger.
      equivalents: {vi: [nổi nóng, nổi cáu], en: [lose your temper, throw a tantrum]}
      examples:
        - zh: 弟弟下棋一输就发脾气。
          reading: Dìdi xiàqí yī shū jiù fā píqi.
          vi: Em tôi cứ thua cờ là nổi cáu.
          en: My little brother throws a tantrum whenever he loses at chess.
  relations: {related: [发, 脾气]}
- headword: 服务态度
  traditional: 服務態度
  reading: fú wù tài du
  sino_vietnamese: phục vụ thái độ
  frequency_level: 4
  senses:
    - sense_key: service_manner
      pos: phrase
      definitions:
        zh: 工作人员对待顾客的方式。
        vi: Cách nhân viên cư xử với khách hàng.
        en: The way that staff treat customers.
      equivalents: {vi: [thái độ phục vụ], en: [customer service]}
      examples:
        - zh: 菜再好吃，服务态度不好我也不会再来。
          reading: Cài zài hǎochī, fúwù tàidu bù hǎo wǒ yě bù huì zài lái.
          vi: Món ngon đến mấy mà thái độ phục vụ kém thì tôi cũng không quay lại.
          en: However good the food is, I won't come back if the service is rude.
  relations: {related: [态度, 服务员, 服务]}
- headword: 失去耐心
  traditional: 失去耐心
  reading: shī qù nài xīn
  sino_vietnamese: thất khứ nại tâm
  frequency_level: 4
  senses:
    - sense_key: lose_patience
      pos: phrase
      definitions:
        zh: 开始觉得烦，不愿意再等或再忍。
        vi: Bắt đầu thấy bực, không muốn chờ hay nhịn nữa.
        en: To become unwilling to wait or put up with something any longer.
      equivalents: {vi: [mất kiên nhẫn], en: [lose patience]}
      examples:
        - zh: 航班一再推迟，乘客们渐渐失去耐心。
          reading: Hángbān yīzài tuīchí, chéngkèmen jiànjiàn shīqù nàixīn.
          vi: Chuyến bay hoãn hết lần này đến lần khác, hành khách dần mất kiên nhẫn.
          en: As the flight was delayed again and again, the passengers began to lose patience.
  relations: {related: [失去, 耐心]}
- headword: 有礼貌
  traditional: 有禮貌
  reading: yǒu lǐ mào
  sino_vietnamese: hữu lễ mạo
  frequency_level: 3
  senses:
    - sense_key: well_mannered
      pos: phrase
      definitions:
        zh: 懂得用合适的言行尊重别人。
        vi: Biết dùng lời nói, cử chỉ đúng mực để tôn trọng người khác.
        en: Knowing how to show respect in word and action.
      equivalents: {vi: [lễ phép, lịch sự], en: [polite, well-mannered]}
      examples:
        - zh: 您的孙子真有礼貌，每次都帮我按着电梯。
          reading: Nín de sūnzi zhēn yǒu lǐmào, měi cì dōu bāng wǒ ànzhe diàntī.
          vi: Cháu nội bác lễ phép thật, lần nào cũng giữ thang máy cho tôi.
          en: Your grandson is so polite. He always holds the elevator for me.
  relations: {related: [有, 礼貌]}
- headword: 诚实可靠
  traditional: 誠實可靠
  reading: chéng shí kě kào
  sino_vietnamese: thành thực khả kháo
  frequency_level: 4
  senses:
    - sense_key: honest_and_reliable
      pos: phrase
      definitions:
        zh: 不说假话，能让人放心地把事交给他。
        vi: Không nói dối, khiến người khác yên tâm giao việc.
        en: Truthful and safe to depend on.
      equivalents: {vi: [trung thực và đáng tin], en: [honest and reliable, trustworthy]}
      examples:
        - zh: 管钱的人首先要诚实可靠。
          reading: Guǎn qián de rén shǒuxiān yào chéngshí kěkào.
          vi: Người giữ tiền trước hết phải trung thực và đáng tin.
          en: Whoever handles the money must above all be honest and reliable.
  relations: {related: [诚实, 靠]}
- headword: 勇敢面对
  traditional: 勇敢面對
  reading: yǒng gǎn miàn duì
  sino_vietnamese: dũng cảm diện đối
  frequency_level: 4
  senses:
    - sense_key: face_bravely
      pos: phrase
      definitions:
        zh: 遇到困难或不好的事不逃避。
        vi: Gặp khó khăn hay chuyện xấu mà không trốn tránh.
        en: To deal with something hard instead of running from it.
      equivalents: {vi: [dũng cảm đối mặt], en: [face bravely, face up to]}
      examples:
        - zh: 犯了错就要勇敢面对，躲是没用的。
          reading: Fànle cuò jiù yào yǒnggǎn miànduì, duǒ shì méi yòng de.
          vi: Mắc lỗi thì phải dũng cảm đối mặt, trốn tránh chẳng ích gì.
          en: When you make a mistake, face up to it. Hiding won't help.
  relations: {related: [勇敢]}
- headword: 幽默感
  traditional: 幽默感
  reading: yōu mò gǎn
  sino_vietnamese: u mặc cảm
  frequency_level: 4
  senses:
    - sense_key: sense_of_humor
      pos: phrase
      definitions:
        zh: 能发现好笑的事、也能逗人笑的能力。
        vi: Khả năng nhận ra điều buồn cười và làm người khác cười.
        en: The ability to see what is funny and make others laugh.
      equivalents: {vi: [khiếu hài hước], en: [sense of humor]}
      examples:
        - zh: 给乌龟起名叫“闪电”，你挺有幽默感的。
          reading: Gěi wūguī qǐmíng jiào “Shǎndiàn”, nǐ tǐng yǒu yōumògǎn de.
          vi: Đặt tên con rùa là “Tia Chớp”, cậu cũng có khiếu hài hước đấy.
          en: You named your turtle Lightning? You have quite a sense of humor.
  relations: {related: [幽默, 笑]}
- headword: 懒得
  traditional: 懶得
  reading: lǎn de
  sino_vietnamese: lãn đắc
  frequency_level: 3
  senses:
    - sense_key: not_feel_like
      pos: phrase
      definitions:
        zh: 觉得麻烦或没意思，不愿意去做。
        vi: Thấy phiền hoặc chán nên không muốn làm.
        en: To be unwilling to do something because it seems a bother.
      equivalents: {vi: [chẳng buồn, lười, ngại], en: [can't be bothered, not feel like]}
      examples:
        - zh: 随他们怎么说，我懒得解释。
          reading: Suí tāmen zěnme shuō, wǒ lǎnde jiěshì.
          vi: Họ nói gì thì nói, tôi chẳng buồn giải thích.
          en: They can say what they like. I can't be bothered to explain.
  relations: {related: [懒, 得]}
- headword: 笨手笨脚
  traditional: 笨手笨腳
  reading: bèn shǒu bèn jiǎo
  sino_vietnamese: bổn thủ bổn cước
  frequency_level: 4
  senses:
    - sense_key: clumsy
      pos: phrase
      definitions:
        zh: 动作不灵活，做事容易出错。
        vi: Cử động không khéo, làm gì cũng dễ hỏng.
        en: Awkward in movement and likely to fumble things.
      equivalents: {vi: [lóng ngóng, hậu đậu], en: [clumsy, all thumbs]}
      examples:
        - zh: 他第一次给宝宝换尿布，笨手笨脚的。
          reading: Tā dì-yī cì gěi bǎobao huàn niàobù, bènshǒu-bènjiǎo de.
          vi: Lần đầu thay tã cho con, anh ấy lóng ngóng lắm.
          en: He was all thumbs the first time he changed the baby's diaper.
  relations: {related: [笨, 手, 脚]}
- headword: 仔细想想
  traditional: 仔細想想
  reading: zǐ xì xiǎng xiang
  sino_vietnamese: tử tế tưởng tưởng
  frequency_level: 4
  senses:
    - sense_key: think_carefully
      pos: phrase
      definitions:
        zh: 静下心来认真回忆或考虑。
        vi: Bình tĩnh nhớ lại hoặc cân nhắc cho cẩn thận.
        en: To take time to recall or consider something properly.
      equivalents: {vi: [nghĩ kỹ xem], en: [think carefully]}
      examples:
        - zh: 你仔细想想，哪有不花钱的好事？
          reading: Nǐ zǐxì xiǎngxiang, nǎ yǒu bù huā qián de hǎoshì?
          vi: Bác nghĩ kỹ xem, làm gì có chuyện người ta cho không?
          en: Think carefully. Who gives away something that good for free?
  relations: {related: [仔细, 想]}
- headword: 疼得厉害
  traditional: 疼得厲害
  reading: téng de lì hai
  sino_vietnamese: đông đắc lệ hại
  frequency_level: 4
  senses:
    - sense_key: hurt_badly
      pos: phrase
      definitions:
        zh: 疼痛的程度很重。
        vi: Cơn đau ở mức rất nặng.
        en: To be very painful.
      equivalents: {vi: [đau dữ dội, đau nhiều], en: [hurt badly]}
      examples:
        - zh: 这种药只在疼得厉害的时候吃。
          reading: Zhè zhǒng yào zhǐ zài téng de lìhai de shíhou chī.
          vi: Thuốc này chỉ uống khi nào đau nhiều.
          en: Take this medicine only when it hurts badly.
  relations: {related: [疼, 厉害]}
- headword: 热得受不了
  traditional: 熱得受不了
  reading: rè de shòu bu liǎo
  sino_vietnamese: nhiệt đắc thụ bất liễu
  frequency_level: 4
  senses:
    - sense_key: unbearably_hot
      pos: phrase
      definitions:
        zh: 温度高到让人没办法忍受。
        vi: Nhiệt độ cao quá sức chịu đựng.
        en: So high in temperature that you cannot put up with it.
      equivalents: {vi: [nóng không chịu nổi], en: [unbearably hot]}
      examples:
        - zh: 顶楼的房间一到下午就热得受不了。
          reading: Dǐnglóu de fángjiān yī dào xiàwǔ jiù rè de shòubuliǎo.
          vi: Phòng ở tầng trên cùng cứ đến chiều là nóng không chịu nổi.
          en: The top-floor rooms get unbearably hot in the afternoon.
  relations: {related: [热, 受不了]}
- headword: 陪孩子
  traditional: 陪孩子
  reading: péi hái zi
  sino_vietnamese: bồi hài tử
  frequency_level: 4
  senses:
    - sense_key: spend_time_with_child
      pos: phrase
      definitions:
        zh: 花时间跟孩子一起玩或学习。
        vi: Dành thời gian chơi hoặc học cùng con.
        en: To give time to playing or studying with your child.
      equivalents: {vi: [ở bên con, chơi với con], en: [spend time with the kids]}
      examples:
        - zh: 陪孩子的时候，先把手机放下。
          reading: Péi háizi de shíhou, xiān bǎ shǒujī fàngxià.
          vi: Lúc chơi với con thì hãy bỏ điện thoại xuống.
          en: Put your phone down when you're spending time with the kids.
  relations: {related: [陪, 孩子]}
- headword: 抱紧
  traditional: 抱緊
  reading: bào jǐn
  sino_vietnamese: bão khẩn
  frequency_level: 4
  senses:
    - sense_key: hold_tight
      pos: phrase
      definitions:
        zh: 用力搂住，不松手。
        vi: Vòng tay giữ thật mạnh, không buông.
        en: To keep your arms firmly around someone or something.
      equivalents: {vi: [ôm chặt], en: [hold tight]}
      examples:
        - zh: 抱紧我，前面的路不平。
          reading: Bàojǐn wǒ, qiánmiàn de lù bù píng.
          vi: Ôm chặt anh nhé, đoạn đường phía trước xóc đấy.
          en: Hold on to me tight. The road ahead is bumpy.
  relations: {related: [抱, 紧]}
