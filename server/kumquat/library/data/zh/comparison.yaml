- headword: 正常
  traditional: 正常
  reading: zhèng cháng
  sino_vietnamese: chính thường
  frequency_level: 2
  senses:
    - sense_key: normal
      pos: adjective
      definitions:
        zh: 符合一般的情况，没有问题。
        vi: Đúng với lẽ thường, không có gì trục trặc.
        en: As things usually are, with nothing wrong.
      equivalents: {vi: [bình thường], en: [normal]}
      examples:
        - zh: 您的血压和心跳都很正常。
          reading: Nín de xuèyā hé xīntiào dōu hěn zhèngcháng.
          vi: Huyết áp và nhịp tim của bác đều bình thường.
          en: Your blood pressure and heart rate are both normal.
  relations:
    collocation: [恢复正常]
    antonym: [奇怪]
    related: [普通]
- headword: 正式
  traditional: 正式
  reading: zhèng shì
  sino_vietnamese: chính thức
  frequency_level: 3
  senses:
    - sense_key: formal
      pos: adjective
      definitions:
        zh: 适合严肃、重要的场合，不随便。
        vi: Hợp với dịp nghiêm túc, quan trọng, không xuề xòa.
        en: Suited to serious or important occasions.
      equivalents: {vi: [trang trọng], en: [formal]}
      examples:
        - zh: 只是吃顿便饭，不用穿得太正式。
          reading: Zhǐshì chī dùn biànfàn, bùyòng chuān de tài zhèngshì.
          vi: Chỉ là bữa cơm thân mật, không cần ăn mặc trang trọng quá.
          en: It's just a casual meal, so don't dress too formally.
    - sense_key: official
      pos: adjective
      definitions:
        zh: 经过规定的手续，得到公开承认的。
        vi: Đã qua thủ tục quy định và được công nhận.
        en: Publicly recognized after the proper procedure.
      equivalents: {vi: [chính thức], en: [official]}
      examples:
        - zh: 这只是传言，还没有正式通知。
          reading: Zhè zhǐshì chuányán, hái méiyǒu zhèngshì tōngzhī.
          vi: Đó mới là tin đồn, chưa có thông báo chính thức.
          en: It's only a rumor. There's been no official notice yet.
  relations:
    collocation: [正式员工]
    antonym: [临时]
- headword: 特殊
  traditional: 特殊
  reading: tè shū
  sino_vietnamese: đặc thù
  frequency_level: 3
  senses:
    - sense_key: special
      pos: adjective
      definitions:
        zh: 跟同类的或平常的不一样。
        vi: Khác với những cái cùng loại hay với lệ thường.
        en: Unlike others of its kind or the usual case.
      equivalents: {vi: [đặc biệt, đặc thù], en: [special, unusual]}
      examples:
        - zh: 这块旧表对我有特殊的意义。
          reading: Zhè kuài jiù biǎo duì wǒ yǒu tèshū de yìyì.
          vi: Chiếc đồng hồ cũ này có ý nghĩa đặc biệt với tôi.
          en: This old watch has a special meaning for me.
  relations:
    collocation: [特殊情况]
    synonym: [特别]
    antonym: [普通, 普遍]
- headword: 普遍
  traditional: 普遍
  reading: pǔ biàn
  sino_vietnamese: phổ biến
  frequency_level: 3
  senses:
    - sense_key: widespread
      pos: adjective
      definitions:
        zh: 在很多地方或很多人身上都有。
        vi: Có ở nhiều nơi hoặc ở nhiều người.
        en: Found in many places or among many people.
      equivalents: {vi: [phổ biến], en: [common, widespread]}
      examples:
        - zh: 在大城市，三十岁以后结婚很普遍。
          reading: Zài dà chéngshì, sānshí suì yǐhòu jiéhūn hěn pǔbiàn.
          vi: Ở thành phố lớn, kết hôn sau ba mươi tuổi là chuyện rất phổ biến.
          en: In big cities, marrying after thirty is very common.
  relations:
    collocation: [普遍现象]
    antonym: [特殊]
    related: [普通, 流行]
- headword: 相同
  traditional: 相同
  reading: xiāng tóng
  sino_vietnamese: tương đồng
  frequency_level: 3
  senses:
    - sense_key: identical
      pos: adjective
      definitions:
        zh: 彼此没有区别，比“一样”正式。
        vi: Không có gì khác nhau; trang trọng hơn 一样.
        en: Having no difference; more formal than 一样.
      equivalents: {vi: [giống nhau, như nhau], en: [same, identical]}
      examples:
        - zh: 两次输入的密码必须相同。
          reading: Liǎng cì shūrù de mìmǎ bìxū xiāngtóng.
          vi: Mật khẩu nhập hai lần phải giống nhau.
          en: The two passwords you enter must be the same.
  relations:
    collocation: [完全相同]
    synonym: [一样]
    antonym: [不同, 相反]
- headword: 相反
  traditional: 相反
  reading: xiāng fǎn
  sino_vietnamese: tương phản
  frequency_level: 3
  senses:
    - sense_key: opposite
      pos: adjective
      definitions:
        zh: 方向、意思或性质正好对立。
        vi: Đối lập hẳn về hướng, nghĩa hay tính chất.
        en: As different as can be in direction, meaning or nature.
      equivalents: {vi: [trái ngược, ngược], en: [opposite]}
      examples:
        - zh: 问了两个路人，他们竟然指了相反的方向。
          reading: Wènle liǎng ge lùrén, tāmen jìngrán zhǐle xiāngfǎn de fāngxiàng.
          vi: Hỏi hai người đi đường mà họ lại chỉ hai hướng ngược nhau.
          en: I asked two passersby, and they pointed in opposite directions.
    - sense_key: on_the_contrary
      pos: conjunction
      definitions:
        zh: 引出跟前面所说正好对立的情况。
        vi: Dùng để nêu điều đối lập với điều vừa nói.
        en: Used to introduce the reverse of what was just mentioned.
      equivalents: {vi: [ngược lại, trái lại], en: [on the contrary]}
      examples:
        - zh: 雨不但没停，相反，越下越大了。
          reading: Yǔ bùdàn méi tíng, xiāngfǎn, yuè xià yuè dà le.
          vi: Mưa chẳng những không tạnh, trái lại còn mỗi lúc một to.
          en: The rain didn't stop. On the contrary, it got heavier and heavier.
  relations:
    collocation: [正好相反]
    antonym: [相同]
- headword: 共同
  traditional: 共同
  reading: gòng tóng
  sino_vietnamese: cộng đồng
  frequency_level: 3
  senses:
    - sense_key: shared
      pos: adjective
      definitions:
        zh: 大家都有的，或属于大家的。
        vi: Ai cũng có, hoặc thuộc về tất cả các bên.
        en: Belonging to everyone concerned.
      equivalents: {vi: [chung], en: [common, shared, mutual]}
      examples:
        - zh: 我们是通过一个共同的朋友认识的。
          reading: Wǒmen shì tōngguò yī ge gòngtóng de péngyou rènshi de.
          vi: Chúng tôi quen nhau qua một người bạn chung.
          en: We met through a mutual friend.
    - sense_key: jointly
      pos: adverb
      definitions:
        zh: 几方一起做，比“一起”正式。
        vi: Nhiều bên góp sức làm; trang trọng hơn 一起.
        en: With several parties acting as one; more formal than 一起.
      equivalents: {vi: [cùng, cùng nhau], en: [jointly, together]}
      examples:
        - zh: 这座大桥是两国共同修建的。
          reading: Zhè zuò dàqiáo shì liǎng guó gòngtóng xiūjiàn de.
          vi: Cây cầu lớn này do hai nước cùng xây dựng.
          en: This bridge was built jointly by the two countries.
  relations:
    collocation: [共同点]
    related: [一起, 合作]
- headword: 直
  traditional: 直
  reading: zhí
  sino_vietnamese: trực
  frequency_level: 3
  senses:
    - sense_key: straight
      pos: adjective
      definitions:
        zh: 朝一个方向延伸，不弯曲。
        vi: Kéo dài theo một hướng, không cong.
        en: Running in one direction without bending.
      equivalents: {vi: [thẳng], en: [straight]}
      examples:
        - zh: 没有尺子，这条线我画不直。
          reading: Méiyǒu chǐzi, zhè tiáo xiàn wǒ huà bu zhí.
          vi: Không có thước thì em không kẻ thẳng đường này được.
          en: I can't draw this line straight without a ruler.
    - sense_key: frank
      pos: adjective
      definitions:
        zh: 有什么说什么，不拐弯。
        vi: Có sao nói vậy, không rào đón.
        en: Saying things just as they are.
      equivalents: {vi: [thẳng thắn, thẳng tính], en: [frank, straightforward]}
      examples:
        - zh: 老刘性子直，心里藏不住话。
          reading: Lǎo Liú xìngzi zhí, xīnli cáng bu zhù huà.
          vi: Anh Lưu thẳng tính, chẳng giấu được điều gì trong bụng.
          en: Lao Liu is a frank man who can't keep his thoughts to himself.
    - sense_key: continuously
      pos: adverb
      definitions:
        zh: 表示某个动作不停地出现，控制不住。
        vi: Chỉ một động tác lặp đi lặp lại không kìm được.
        en: Used for an action that goes on and cannot be helped.
      equivalents: {vi: [cứ, không ngừng], en: [keep, continuously]}
      examples:
        - zh: 从泳池里出来，他冷得直发抖。
          reading: Cóng yǒngchí li chūlai, tā lěng de zhí fādǒu.
          vi: Vừa lên khỏi bể bơi, cậu ấy lạnh quá cứ run cầm cập.
          en: He was so cold when he got out of the pool that he kept shivering.
  relations:
    collocation: [直走]
    antonym: [弯]
    related: [一直, 直接]
- headword: 弯
  traditional: 彎
  reading: wān
  sino_vietnamese: loan
  frequency_level: 3
  senses:
    - sense_key: curved
      pos: adjective
      definitions:
        zh: 形状像弓，不直。
        vi: Có dáng như cánh cung, không thẳng.
        en: Shaped like a bow rather than a straight line.
      equivalents: {vi: [cong], en: [curved, bent]}
      examples:
        - zh: 这根钉子弯了，换一根吧。
          reading: Zhè gēn dīngzi wān le, huàn yī gēn ba.
          vi: Cái đinh này cong rồi, lấy cái khác đi.
          en: This nail is bent, so use another one.
    - sense_key: bend
      pos: verb
      definitions:
        zh: 使身体的一部分或东西变得不直。
        vi: Làm cho một phần cơ thể hay đồ vật không còn thẳng.
        en: To move something, often part of the body, out of a straight line.
      equivalents: {vi: [gập, uốn, cúi], en: [bend]}
      examples:
        - zh: 滑冰时膝盖要稍微弯一点儿。
          reading: Huábīng shí xīgài yào shāowēi wān yīdiǎnr.
          vi: Khi trượt băng phải hơi gập đầu gối.
          en: Bend your knees a little when you skate.
    - sense_key: road_bend
      pos: noun
      classifier: 个
      definitions:
        zh: 道路或河流改变方向的地方。
        vi: Chỗ con đường hay dòng sông đổi hướng.
        en: A place where a road or river changes direction.
      equivalents: {vi: [khúc cua, khúc quanh], en: [bend, curve]}
      examples:
        - zh: 上山的路弯特别多，容易晕车。
          reading: Shàng shān de lù wān tèbié duō, róngyì yùnchē.
          vi: Đường lên núi có rất nhiều khúc cua, dễ say xe lắm.
          en: The road up the mountain has so many bends that it's easy to get carsick.
  relations:
    collocation: [拐弯, 走弯路]
    antonym: [直]
- headword: 厚
  traditional: 厚
  reading: hòu
  sino_vietnamese: hậu
  frequency_level: 3
  senses:
    - sense_key: thick
      pos: adjective
      definitions:
        zh: 扁平的东西上下两面之间的距离大。
        vi: Vật dẹt có hai mặt cách nhau nhiều.
        en: Of a flat thing, measuring a lot from one face to the other.
      equivalents: {vi: [dày], en: [thick]}
      examples:
        - zh: 这么厚的书，你两天就看完了？
          reading: Zhème hòu de shū, nǐ liǎng tiān jiù kànwán le?
          vi: Quyển sách dày thế này mà cậu đọc hai ngày đã xong à?
          en: You finished a book this thick in two days?
  relations:
    collocation: [厚外套, 脸皮厚]
    antonym: [薄]
- headword: 薄
  traditional: 薄
  reading: báo
  sino_vietnamese: bạc
  frequency_level: 3
  senses:
    - sense_key: thin
      pos: adjective
      definitions:
        zh: 扁平的东西上下两面之间的距离小。
        vi: Vật dẹt có hai mặt rất sát nhau.
        en: Of a flat thing, measuring little from one face to the other.
      equivalents: {vi: [mỏng], en: [thin]}
      examples:
        - zh: 墙太薄，隔壁打喷嚏我都听得见。
          reading: Qiáng tài báo, gébì dǎ pēntì wǒ dōu tīng de jiàn.
          vi: Tường mỏng quá, nhà bên hắt hơi tôi cũng nghe thấy.
          en: The walls are so thin that I can hear the neighbors sneeze.
  relations:
    collocation: [薄被子]
    antonym: [厚]
    related: [细]
- headword: 粗
  traditional: 粗
  reading: cū
  sino_vietnamese: thô
  frequency_level: 3
  senses:
    - sense_key: thick_around
      pos: adjective
      definitions:
        zh: 长条形的东西横着量比较大。
        vi: Vật hình dài có bề ngang lớn.
        en: Of a long thing, measuring a lot around.
      equivalents: {vi: [to], en: [thick]}
      examples:
        - zh: 这棵榕树粗得三个人都抱不过来。
          reading: Zhè kē róngshù cū de sān ge rén dōu bào bu guòlái.
          vi: Cây đa này to đến mức ba người ôm không xuể.
          en: This banyan is so thick that three people can't reach around it.
    - sense_key: coarse
      pos: adjective
      definitions:
        zh: 颗粒大，或表面不光滑。
        vi: Có hạt lớn hoặc bề mặt không mịn.
        en: Made of large grains or not smooth to the touch.
      equivalents: {vi: [thô, ráp], en: [coarse, rough]}
      examples:
        - zh: 咖啡豆磨得太粗，冲出来没味儿。
          reading: Kāfēidòu mò de tài cū, chōng chūlai méi wèir.
          vi: Cà phê xay thô quá nên pha ra nhạt thếch.
          en: The beans were ground too coarse, so the coffee has no flavor.
    - sense_key: gruff
      pos: adjective
      definitions:
        zh: 声音低而大。
        vi: Giọng trầm và nặng.
        en: Of a voice, low and heavy.
      equivalents: {vi: [ồm], en: [gruff, deep]}
      examples:
        - zh: 儿子上了初中，声音一下子变粗了。
          reading: Érzi shàngle chūzhōng, shēngyīn yīxiàzi biàn cū le.
          vi: Con trai lên cấp hai, giọng bỗng ồm hẳn đi.
          en: My son's voice suddenly got deep when he started middle school.
  relations:
    collocation: [粗心]
    antonym: [细]
- headword: 细
  traditional: 細
  reading: xì
  sino_vietnamese: tế
  frequency_level: 3
  senses:
    - sense_key: slender
      pos: adjective
      definitions:
        zh: 长条形的东西横着量比较小。
        vi: Vật hình dài có bề ngang bé.
        en: Of a long thing, measuring little around.
      equivalents: {vi: [mảnh, nhỏ, thon], en: [thin, slender]}
      examples:
        - zh: 这根绳子太细，挂不了湿衣服。
          reading: Zhè gēn shéngzi tài xì, guà bu liǎo shī yīfu.
          vi: Sợi dây này mảnh quá, không phơi được quần áo ướt.
          en: This cord is too thin to hold wet laundry.
    - sense_key: fine_grained
      pos: adjective
      definitions:
        zh: 颗粒很小。
        vi: Có hạt rất nhỏ.
        en: Made of very small grains.
      equivalents: {vi: [mịn], en: [fine]}
      examples:
        - zh: 富国岛的沙子又白又细。
          reading: Fùguó Dǎo de shāzi yòu bái yòu xì.
          vi: Cát ở Phú Quốc vừa trắng vừa mịn.
          en: The sand on Phu Quoc is white and fine.
    - sense_key: detailed
      pos: adjective
      definitions:
        zh: 连很小的地方都注意到。
        vi: Chú ý đến cả những điểm rất nhỏ.
        en: Paying attention to even the smallest points.
      equivalents: {vi: [kỹ, tỉ mỉ], en: [detailed, careful]}
      examples:
        - zh: 海关问得很细，连住哪家酒店都问了。
          reading: Hǎiguān wèn de hěn xì, lián zhù nǎ jiā jiǔdiàn dōu wèn le.
          vi: Hải quan hỏi rất kỹ, đến cả ở khách sạn nào cũng hỏi.
          en: Customs asked very detailed questions, right down to which hotel I was staying at.
  relations:
    collocation: [细心]
    antonym: [粗]
    related: [薄, 详细]
- headword: 浅
  traditional: 淺
  reading: qiǎn
  sino_vietnamese: thiển
  frequency_level: 3
  senses:
    - sense_key: shallow
      pos: adjective
      definitions:
        zh: 从表面到底部的距离小。
        vi: Từ mặt xuống đáy chỉ một khoảng ngắn.
        en: Measuring little from the surface to the bottom.
      equivalents: {vi: [nông, cạn], en: [shallow]}
      examples:
        - zh: 这条小溪很浅，水才到脚腕。
          reading: Zhè tiáo xiǎoxī hěn qiǎn, shuǐ cái dào jiǎowàn.
          vi: Con suối này nông lắm, nước chỉ đến mắt cá chân.
          en: This stream is so shallow that the water only reaches your ankles.
    - sense_key: pale
      pos: adjective
      definitions:
        zh: 颜色接近白色，不深。
        vi: Màu ngả về trắng, không đậm.
        en: Of a color, closer to white than to black.
      equivalents: {vi: [nhạt], en: [light, pale]}
      examples:
        - zh: 头发我想染得再浅一些。
          reading: Tóufa wǒ xiǎng rǎn de zài qiǎn yīxiē.
          vi: Em muốn nhuộm tóc màu nhạt hơn chút nữa.
          en: I'd like my hair dyed a little lighter.
    - sense_key: elementary
      pos: adjective
      definitions:
        zh: 内容简单，或了解得不深入。
        vi: Nội dung đơn giản, hoặc hiểu biết chưa sâu.
        en: Simple in content or lacking depth.
      equivalents: {vi: [dễ, nông cạn], en: [elementary, superficial]}
      examples:
        - zh: 你学了三年，这套教材对你太浅了。
          reading: Nǐ xuéle sān nián, zhè tào jiàocái duì nǐ tài qiǎn le.
          vi: Em đã học ba năm, bộ giáo trình này quá dễ với em.
          en: After three years of study, this course book is too elementary for you.
  relations:
    collocation: [浅蓝色]
    antonym: [深]
    related: [淡]
- headword: 窄
  traditional: 窄
  reading: zhǎi
  sino_vietnamese: trách
  frequency_level: 3
  senses:
    - sense_key: narrow
      pos: adjective
      definitions:
        zh: 左右两边之间的距离小。
        vi: Có bề ngang nhỏ.
        en: Measuring little from side to side.
      equivalents: {vi: [hẹp], en: [narrow]}
      examples:
        - zh: 火车上的卧铺窄得翻不了身。
          reading: Huǒchē shang de wòpù zhǎi de fān bu liǎo shēn.
          vi: Giường nằm trên tàu hẹp đến mức không trở mình được.
          en: The berth on the train was too narrow to turn over in.
  relations:
    collocation: [变窄]
    antonym: [宽]
- headword: 紧
  traditional: 緊
  reading: jǐn
  sino_vietnamese: khẩn
  frequency_level: 3
  senses:
    - sense_key: tight_fitting
      pos: adjective
      definitions:
        zh: 衣服、鞋等贴着身体，几乎没有空隙。
        vi: Quần áo, giày dép bó sát, gần như không còn khoảng hở.
        en: Fitting so closely that there is hardly any room.
      equivalents: {vi: [chật], en: [tight]}
      examples:
        - zh: 去年的牛仔裤今年穿有点儿紧。
          reading: Qùnián de niúzǎikù jīnnián chuān yǒudiǎnr jǐn.
          vi: Cái quần bò năm ngoái năm nay mặc hơi chật.
          en: Last year's jeans are a bit tight this year.
    - sense_key: firm
      pos: adjective
      definitions:
        zh: 抓得、系得或关得很牢。
        vi: Được nắm, buộc hay đóng rất chắc.
        en: Held, tied or closed firmly.
      equivalents: {vi: [chặt], en: [tight, firm]}
      examples:
        - zh: 谁把瓶盖拧得这么紧？
          reading: Shéi bǎ pínggài nǐng de zhème jǐn?
          vi: Ai vặn nắp chai chặt thế này?
          en: Who screwed this cap on so tight?
    - sense_key: in_short_supply
      pos: adjective
      definitions:
        zh: 时间或钱不太够用。
        vi: Thời gian hay tiền bạc không được dư dả.
        en: Of time or money, barely enough.
      equivalents: {vi: [gấp, eo hẹp], en: [tight, short]}
      examples:
        - zh: 后天就要交稿，时间有点儿紧。
          reading: Hòutiān jiù yào jiāo gǎo, shíjiān yǒudiǎnr jǐn.
          vi: Ngày kia đã phải nộp bản thảo, thời gian hơi gấp.
          en: The manuscript is due the day after tomorrow, so time is a little tight.
  relations:
    collocation: [手头紧]
    antonym: [松]
    related: [紧张]
- headword: 松
  traditional: 鬆
  reading: sōng
  sino_vietnamese: tông
  frequency_level: 3
  senses:
    - sense_key: loose
      pos: adjective
      definitions:
        zh: 不牢，或留的空隙比较大。
        vi: Không chắc, hoặc còn nhiều khoảng hở.
        en: Not firmly fixed or not closely fitting.
      equivalents: {vi: [lỏng, rộng], en: [loose]}
      examples:
        - zh: 椅子有点儿晃，可能是螺丝松了。
          reading: Yǐzi yǒudiǎnr huàng, kěnéng shì luósī sōng le.
          vi: Cái ghế hơi lung lay, chắc là lỏng ốc rồi.
          en: The chair wobbles a little, so a screw may be loose.
    - sense_key: loosen
      pos: verb
      definitions:
        zh: 使不那么紧，或不再用力。
        vi: Làm cho bớt chặt, hoặc thôi không dùng sức nữa.
        en: To make something less tight or stop pressing on it.
      equivalents: {vi: [nới, thả, nhả], en: [loosen, release]}
      examples:
        - zh: 慢慢松刹车，车就往前走了。
          reading: Mànmàn sōng shāchē, chē jiù wǎng qián zǒu le.
          vi: Nhả phanh từ từ là xe sẽ tiến lên.
          en: Release the brake slowly and the car will move forward.
    - sense_key: pine
      pos: noun
      traditional: 松
      sino_vietnamese: tùng
      classifier: 棵
      definitions:
        zh: 叶子像针、四季常绿的树。
        vi: Loài cây lá hình kim, xanh quanh năm.
        en: An evergreen tree with needles for leaves.
      equivalents: {vi: [cây thông, tùng], en: [pine]}
      examples:
        - zh: 寺门前有一棵五百年的老松。
          reading: Sì mén qián yǒu yī kē wǔbǎi nián de lǎo sōng.
          vi: Trước cổng chùa có một cây thông già năm trăm tuổi.
          en: A five-hundred-year-old pine stands at the temple gate.
  relations:
    collocation: [松一口气]
    antonym: [紧]
    related: [放松]
- headword: 暗
  traditional: 暗
  reading: àn
  sino_vietnamese: ám
  frequency_level: 3
  senses:
    - sense_key: dim
      pos: adjective
      definitions:
        zh: 光线不足，看不太清楚。
        vi: Thiếu ánh sáng, khó nhìn rõ.
        en: Having too little light to see well.
      equivalents: {vi: [tối, mờ], en: [dark, dim]}
      examples:
        - zh: 楼道里太暗，我连钥匙孔都看不见。
          reading: Lóudào li tài àn, wǒ lián yàoshikǒng dōu kàn bu jiàn.
          vi: Hành lang tối quá, đến lỗ khóa tôi cũng không nhìn thấy.
          en: The hallway is so dark that I can't even see the keyhole.
    - sense_key: dull_color
      pos: adjective
      definitions:
        zh: 颜色深，不鲜艳。
        vi: Màu đậm, không tươi.
        en: Of a color, deep and not vivid.
      equivalents: {vi: [sẫm, xỉn], en: [dull, dark]}
      examples:
        - zh: 这支口红颜色偏暗，不适合夏天。
          reading: Zhè zhī kǒuhóng yánsè piān àn, bù shìhé xiàtiān.
          vi: Thỏi son này màu hơi sẫm, không hợp mùa hè.
          en: This lipstick is a little dark for summer.
  relations:
    collocation: [暗下来]
    antonym: [亮]
    related: [黑]
- headword: 凉
  traditional: 涼
  reading: liáng
  sino_vietnamese: lương
  frequency_level: 2
  senses:
    - sense_key: cool
      pos: adjective
      definitions:
        zh: 温度比较低，但还不到冷的程度。
        vi: Nhiệt độ hơi thấp nhưng chưa đến mức rét.
        en: Fairly low in temperature.
      equivalents: {vi: [mát, se lạnh], en: [cool, chilly]}
      examples:
        - zh: 山里早晚很凉，带件长袖吧。
          reading: Shān li zǎowǎn hěn liáng, dài jiàn chángxiù ba.
          vi: Trên núi sáng và tối se lạnh, mang theo áo dài tay nhé.
          en: Mornings and evenings are chilly in the mountains, so bring long sleeves.
    - sense_key: gone_cold
      pos: adjective
      definitions:
        zh: 饭菜、茶水等不再热了。
        vi: Đồ ăn, thức uống không còn nóng nữa.
        en: Of food or drink, no longer hot.
      equivalents: {vi: [nguội], en: [cold]}
      examples:
        - zh: 电话打完，面都凉了。
          reading: Diànhuà dǎwán, miàn dōu liáng le.
          vi: Gọi điện xong thì bát mì đã nguội ngắt.
          en: By the time I got off the phone, my noodles were cold.
    - sense_key: let_cool
      pos: verb
      reading: liàng
      definitions:
        zh: 把热的东西放一会儿，让温度降下来。
        vi: Để đồ nóng một lúc cho nhiệt độ giảm xuống.
        en: To leave something hot until its temperature drops.
      equivalents: {vi: [để nguội], en: [let cool]}
      examples:
        - zh: 水刚烧开，凉一会儿再冲奶粉。
          reading: Shuǐ gāng shāokāi, liàng yīhuìr zài chōng nǎifěn.
          vi: Nước vừa sôi, để nguội một lát rồi hãy pha sữa.
          en: The water has just boiled, so let it cool before mixing the formula.
  relations:
    collocation: [着凉]
    antonym: [热, 烫]
    related: [凉快, 冷]
- headword: 烫
  traditional: 燙
  reading: tàng
  sino_vietnamese: nãng
  frequency_level: 3
  senses:
    - sense_key: burning_hot
      pos: adjective
      definitions:
        zh: 温度高得让人不敢碰。
        vi: Nhiệt độ cao đến mức không dám chạm vào.
        en: Too hot to touch comfortably.
      equivalents: {vi: [nóng, nóng bỏng], en: [hot, scalding]}
      examples:
        - zh: 中午的沙子烫得没法下脚。
          reading: Zhōngwǔ de shāzi tàng de méifǎ xià jiǎo.
          vi: Cát buổi trưa nóng bỏng, không đặt chân xuống nổi.
          en: At noon the sand is too hot to walk on.
    - sense_key: scald
      pos: verb
      definitions:
        zh: 很热的东西碰到身体，使人疼或受伤。
        vi: Vật rất nóng chạm vào người gây đau hay tổn thương.
        en: To hurt the body by contact with something very hot.
      equivalents: {vi: [làm bỏng, bỏng], en: [burn, scald]}
      examples:
        - zh: 我吃小笼包把舌头烫了。
          reading: Wǒ chī xiǎolóngbāo bǎ shétou tàng le.
          vi: Tôi ăn tiểu long bao bị bỏng lưỡi.
          en: I burned my tongue on a soup dumpling.
    - sense_key: perm_or_iron
      pos: verb
      definitions:
        zh: 用高温使头发变卷或使衣服变平。
        vi: Dùng nhiệt làm tóc xoăn hoặc làm quần áo phẳng.
        en: To use heat to curl hair or smooth clothes.
      equivalents: {vi: [uốn, là, ủi], en: [perm, iron]}
      examples:
        - zh: 你的卷发是天生的还是烫的？
          reading: Nǐ de juǎnfà shì tiānshēng de háishi tàng de?
          vi: Tóc chị xoăn tự nhiên hay là uốn vậy?
          en: Is your hair naturally curly, or is it permed?
  relations:
    collocation: [烫伤]
    antonym: [凉]
    related: [热]
- headword: 臭
  traditional: 臭
  reading: chòu
  sino_vietnamese: xú
  frequency_level: 3
  senses:
    - sense_key: smelly
      pos: adjective
      definitions:
        zh: 气味很难闻。
        vi: Có mùi rất khó ngửi.
        en: Having a very unpleasant odor.
      equivalents: {vi: [hôi, thối], en: [smelly, stinky]}
      examples:
        - zh: 榴莲有人觉得香，有人觉得臭。
          reading: Liúlián yǒu rén juéde xiāng, yǒu rén juéde chòu.
          vi: Sầu riêng người thì thấy thơm, người lại thấy thối.
          en: Some people find durian fragrant, and others find it stinky.
    - sense_key: lousy
      pos: adjective
      definitions:
        zh: 口语里指水平很差或让人讨厌。
        vi: (Khẩu ngữ) Rất kém hoặc khiến người ta khó chịu.
        en: (Informal) Very poor or disagreeable.
      equivalents: {vi: [dở tệ, khó ưa], en: [lousy, rotten]}
      examples:
        - zh: 你这个臭脾气什么时候能改改？
          reading: Nǐ zhège chòu píqi shénme shíhou néng gǎigai?
          vi: Cái tính khó ưa này của anh bao giờ mới sửa được hả?
          en: When are you going to do something about that rotten temper?
  relations:
    collocation: [臭袜子, 臭豆腐]
    antonym: [香]
- headword: 淡
  traditional: 淡
  reading: dàn
  sino_vietnamese: đạm
  frequency_level: 3
  senses:
    - sense_key: bland
      pos: adjective
      definitions:
        zh: 味道不重，特别是不够咸。
        vi: Vị không đậm, nhất là thiếu muối.
        en: Having little flavor, especially little salt.
      equivalents: {vi: [nhạt, lạt], en: [bland, weak]}
      examples:
        - zh: 医院的饭菜太淡，爷爷吃不惯。
          reading: Yīyuàn de fàncài tài dàn, yéye chī bu guàn.
          vi: Cơm bệnh viện nhạt quá, ông ăn không quen.
          en: The hospital food is too bland for Grandpa.
    - sense_key: faint
      pos: adjective
      definitions:
        zh: 颜色或气味不明显。
        vi: Màu sắc hay mùi không rõ rệt.
        en: Of a color or smell, only slight.
      equivalents: {vi: [mờ, nhạt, thoang thoảng], en: [faint, light]}
      examples:
        - zh: 收据上的字已经淡得看不清了。
          reading: Shōujù shang de zì yǐjīng dàn de kàn bu qīng le.
          vi: Chữ trên biên lai đã mờ đến mức không đọc được.
          en: The print on the receipt is now too faint to read.
    - sense_key: slack
      pos: adjective
      definitions:
        zh: 感情不热烈，或生意不多。
        vi: Tình cảm không mặn mà, hoặc buôn bán vắng khách.
        en: Of feelings or trade, lacking warmth or activity.
      equivalents: {vi: [phai nhạt, ế ẩm], en: [cool, slack]}
      examples:
        - zh: 毕业后很少联系，感情也就淡了。
          reading: Bìyè hòu hěn shǎo liánxì, gǎnqíng yě jiù dàn le.
          vi: Ra trường ít liên lạc nên tình cảm cũng phai nhạt dần.
          en: We rarely spoke after graduation, and the friendship cooled.
  relations:
    collocation: [淡季, 淡黄色]
    antonym: [浓, 咸]
- headword: 浓
  traditional: 濃
  reading: nóng
  sino_vietnamese: nùng
  frequency_level: 3
  senses:
    - sense_key: concentrated
      pos: adjective
      definitions:
        zh: 液体、烟雾或气味里某种成分很多。
        vi: Chất lỏng, khói hay mùi chứa nhiều một thành phần nào đó.
        en: Of a liquid, smoke or smell, containing a lot of something.
      equivalents: {vi: [đặc, đậm, nồng], en: [strong, thick, dense]}
      examples:
        - zh: 她身上的香水味太浓，我直打喷嚏。
          reading: Tā shēnshang de xiāngshuǐwèi tài nóng, wǒ zhí dǎ pēntì.
          vi: Mùi nước hoa của cô ấy nồng quá, tôi cứ hắt hơi mãi.
          en: Her perfume was so strong that I kept sneezing.
    - sense_key: intense
      pos: adjective
      definitions:
        zh: 兴趣、气氛或口音的程度深。
        vi: Hứng thú, không khí hay giọng vùng miền ở mức rất rõ.
        en: Of an interest, atmosphere or accent, very marked.
      equivalents: {vi: [đậm, sâu đậm], en: [strong, keen]}
      examples:
        - zh: 他说话带着很浓的四川口音。
          reading: Tā shuōhuà dàizhe hěn nóng de Sìchuān kǒuyīn.
          vi: Ông ấy nói đặc giọng Tứ Xuyên.
          en: He speaks with a strong Sichuan accent.
  relations:
    collocation: [浓雾]
    antonym: [淡]
- headword: 富
  traditional: 富
  reading: fù
  sino_vietnamese: phú
  frequency_level: 3
  senses:
    - sense_key: wealthy
      pos: adjective
      definitions:
        zh: 有很多钱和财产。
        vi: Có nhiều tiền của.
        en: Having a lot of money and property.
      equivalents: {vi: [giàu, giàu có], en: [rich, wealthy]}
      examples:
        - zh: 我们家不算富，但也不缺吃穿。
          reading: Wǒmen jiā bù suàn fù, dàn yě bù quē chī chuān.
          vi: Nhà tôi không giàu nhưng cũng đủ ăn đủ mặc.
          en: My family isn't rich, but we've never gone without.
  relations:
    collocation: [富人]
    synonym: [有钱]
    antonym: [穷]
- headword: 弱
  traditional: 弱
  reading: ruò
  sino_vietnamese: nhược
  frequency_level: 3
  senses:
    - sense_key: weak
      pos: adjective
      definitions:
        zh: 力量小，不强。
        vi: Có ít sức, không mạnh.
        en: Having little strength or force.
      equivalents: {vi: [yếu], en: [weak]}
      examples:
        - zh: 她刚出院，身体还很弱。
          reading: Tā gāng chūyuàn, shēntǐ hái hěn ruò.
          vi: Chị ấy mới ra viện, người còn yếu lắm.
          en: She's just out of the hospital and still very weak.
    - sense_key: unskilled
      pos: adjective
      definitions:
        zh: 某方面的能力或水平比较差。
        vi: Khả năng hay trình độ về một mặt nào đó còn thấp.
        en: Not good in a particular skill or subject.
      equivalents: {vi: [kém, yếu], en: [weak, poor]}
      examples:
        - zh: 这支球队进攻不错，防守比较弱。
          reading: Zhè zhī qiúduì jìngōng bùcuò, fángshǒu bǐjiào ruò.
          vi: Đội này tấn công khá nhưng phòng ngự hơi kém.
          en: This team is good on offense but fairly weak on defense.
  relations:
    collocation: [弱点]
    antonym: [强]
- headword: 丰富
  traditional: 豐富
  reading: fēng fù
  sino_vietnamese: phong phú
  frequency_level: 3
  senses:
    - sense_key: abundant
      pos: adjective
      definitions:
        zh: 种类多或数量大。
        vi: Có nhiều loại hoặc số lượng lớn.
        en: Great in variety or amount.
      equivalents: {vi: [phong phú, dồi dào], en: [rich, abundant]}
      examples:
        - zh: 小孩子的想象力真丰富。
          reading: Xiǎo háizi de xiǎngxiànglì zhēn fēngfù.
          vi: Trí tưởng tượng của trẻ con phong phú thật.
          en: Children have such rich imaginations.
    - sense_key: enrich
      pos: verb
      definitions:
        zh: 使内容变得更多、更多样。
        vi: Khiến cho nội dung nhiều và đa dạng hơn.
        en: To add variety or depth to something.
      equivalents: {vi: [làm phong phú], en: [enrich]}
      examples:
        - zh: 读小说可以丰富你的词汇。
          reading: Dú xiǎoshuō kěyǐ fēngfù nǐ de cíhuì.
          vi: Đọc tiểu thuyết giúp làm phong phú vốn từ của bạn.
          en: Reading novels can enrich your vocabulary.
  relations:
    collocation: [经验丰富]
    related: [多, 富]
- headword: 精彩
  traditional: 精彩
  reading: jīng cǎi
  sino_vietnamese: tinh thái
  frequency_level: 3
  senses:
    - sense_key: brilliant
      pos: adjective
      definitions:
        zh: 表演、比赛、文章等非常出色，很吸引人。
        vi: Màn diễn, trận đấu hay bài viết rất hay và cuốn hút.
        en: Of a show, game or story, excellent and gripping.
      equivalents: {vi: [đặc sắc, hấp dẫn, tuyệt vời], en: [brilliant, wonderful, exciting]}
      examples:
        - zh: 刚才那个进球太精彩了！
          reading: Gāngcái nàge jìnqiú tài jīngcǎi le!
          vi: Bàn thắng vừa rồi tuyệt vời quá!
          en: That goal was brilliant!
  relations:
    collocation: [精彩表演]
    antonym: [无聊]
    related: [棒]
- headword: 优秀
  traditional: 優秀
  reading: yōu xiù
  sino_vietnamese: ưu tú
  frequency_level: 3
  senses:
    - sense_key: outstanding
      pos: adjective
      definitions:
        zh: 能力、成绩或品质比一般的好得多。
        vi: Năng lực, thành tích hay phẩm chất hơn hẳn mức thường.
        en: Far better than most in ability, results or character.
      equivalents: {vi: [xuất sắc, ưu tú], en: [outstanding, excellent]}
      examples:
        - zh: 两位候选人都很优秀，真难选。
          reading: Liǎng wèi hòuxuǎnrén dōu hěn yōuxiù, zhēn nán xuǎn.
          vi: Cả hai ứng viên đều xuất sắc, khó chọn thật.
          en: Both candidates are outstanding, so it's a hard choice.
  relations:
    collocation: [成绩优秀]
    antonym: [差]
    related: [棒, 合格]
- headword: 流行
  traditional: 流行
  reading: liú xíng
  sino_vietnamese: lưu hành
  frequency_level: 3
  senses:
    - sense_key: popular
      pos: adjective
      definitions:
        zh: 在一段时间里很多人喜欢、很多人用。
        vi: Được nhiều người ưa chuộng trong một thời gian.
        en: Liked or used by many people at a given time.
      equivalents: {vi: [thịnh hành, mốt], en: [popular, fashionable]}
      examples:
        - zh: 这种发型在九十年代非常流行。
          reading: Zhè zhǒng fàxíng zài jiǔshí niándài fēicháng liúxíng.
          vi: Kiểu tóc này rất thịnh hành vào những năm chín mươi.
          en: This hairstyle was very popular in the nineties.
    - sense_key: spread
      pos: verb
      definitions:
        zh: 疾病在很多人中间传开。
        vi: Bệnh truyền rộng trong nhiều người.
        en: Of a disease, to pass among many people.
      equivalents: {vi: [lây lan, có dịch], en: [spread, go around]}
      examples:
        - zh: 幼儿园里最近正流行红眼病。
          reading: Yòu'éryuán li zuìjìn zhèng liúxíng hóngyǎnbìng.
          vi: Dạo này trường mầm non đang có dịch đau mắt đỏ.
          en: Pinkeye is going around the kindergarten at the moment.
  relations:
    collocation: [流行歌曲]
    related: [普遍, 受欢迎]
- headword: 美丽
  traditional: 美麗
  reading: měi lì
  sino_vietnamese: mỹ lệ
  frequency_level: 3
  senses:
    - sense_key: beautiful
      pos: adjective
      definitions:
        zh: 让人看了或想起来觉得很美，多用于书面语。
        vi: Khiến người ta say mê khi ngắm hay nghĩ đến; hay dùng trong văn viết.
        en: Delightful to see or think of; used mostly in writing.
      equivalents: {vi: [đẹp, xinh đẹp, tươi đẹp], en: [beautiful]}
      examples:
        - zh: 关于这个湖，有一个美丽的传说。
          reading: Guānyú zhège hú, yǒu yī ge měilì de chuánshuō.
          vi: Có một truyền thuyết rất đẹp về hồ này.
          en: There's a beautiful legend about this lake.
  relations:
    collocation: [美丽动人]
    synonym: [漂亮, 美]
    antonym: [丑]
- headword: 丑
  traditional: 醜
  reading: chǒu
  sino_vietnamese: xú
  frequency_level: 3
  senses:
    - sense_key: ugly
      pos: adjective
      definitions:
        zh: 样子很不好看。
        vi: Có vẻ ngoài khó coi.
        en: Unpleasant to look at.
      equivalents: {vi: [xấu, xấu xí], en: [ugly]}
      examples:
        - zh: 你把我拍得这么丑，快删掉！
          reading: Nǐ bǎ wǒ pāi de zhème chǒu, kuài shāndiào!
          vi: Cậu chụp tớ xấu thế này, xóa ngay đi!
          en: You made me look so ugly in that picture. Delete it!
  relations:
    collocation: [出丑]
    antonym: [美, 漂亮, 美丽]
- headword: 糟糕
  traditional: 糟糕
  reading: zāo gāo
  sino_vietnamese: tao cao
  frequency_level: 3
  senses:
    - sense_key: terrible
      pos: adjective
      definitions:
        zh: 事情或情况非常不好。
        vi: Sự việc hay tình hình rất xấu.
        en: Of a situation or result, very bad.
      equivalents: {vi: [tồi tệ, tệ], en: [terrible, awful]}
      examples:
        - zh: 这是我住过的最糟糕的旅馆。
          reading: Zhè shì wǒ zhùguo de zuì zāogāo de lǚguǎn.
          vi: Đây là nhà nghỉ tệ nhất mà tôi từng ở.
          en: This is the most awful hotel I've ever stayed in.
    - sense_key: oh_no
      pos: interjection
      definitions:
        zh: 突然发现出了问题时说的话。
        vi: Tiếng thốt lên khi chợt nhận ra có chuyện không ổn.
        en: Said on suddenly realizing that something has gone wrong.
      equivalents: {vi: [chết rồi, hỏng rồi], en: [oh no]}
      examples:
        - zh: 糟糕，我坐过站了！
          reading: Zāogāo, wǒ zuòguò zhàn le!
          vi: Chết rồi, tôi đi quá bến mất rồi!
          en: Oh no, I've missed my stop!
  relations:
    collocation: [更糟糕的是]
    synonym: [差, 坏]
    antonym: [棒]
- headword: 合格
  traditional: 合格
  reading: hé gé
  sino_vietnamese: hợp cách
  frequency_level: 3
  senses:
    - sense_key: up_to_standard
      pos: adjective
      definitions:
        zh: 达到了规定的标准或要求。
        vi: Đáp ứng được tiêu chuẩn hay yêu cầu đặt ra.
        en: Meeting the required level.
      equivalents: {vi: [đạt, đạt chuẩn], en: [qualified, up to standard]}
      examples:
        - zh: 那家饭馆因为卫生不合格被关了。
          reading: Nà jiā fànguǎn yīnwèi wèishēng bù hégé bèi guān le.
          vi: Quán ăn đó bị đóng cửa vì vệ sinh không đạt chuẩn.
          en: That restaurant was shut down because its hygiene wasn't up to standard.
  relations:
    collocation: [体检合格]
    related: [标准, 通过]
- headword: 准确
  traditional: 準確
  reading: zhǔn què
  sino_vietnamese: chuẩn xác
  frequency_level: 3
  senses:
    - sense_key: accurate
      pos: adjective
      definitions:
        zh: 跟实际或标准完全一致，没有误差。
        vi: Khớp hoàn toàn với thực tế hay tiêu chuẩn, không sai lệch.
        en: Matching the facts or a standard without error.
      equivalents: {vi: [chính xác, chuẩn xác], en: [accurate, exact]}
      examples:
        - zh: 订蛋糕以前，我需要一个准确的人数。
          reading: Dìng dàngāo yǐqián, wǒ xūyào yī ge zhǔnquè de rénshù.
          vi: Trước khi đặt bánh, tôi cần biết số người chính xác.
          en: I need an accurate head count before I order the cake.
  relations:
    collocation: [发音准确]
    synonym: [正确]
    antonym: [错]
- headword: 详细
  traditional: 詳細
  reading: xiáng xì
  sino_vietnamese: tường tế
  frequency_level: 3
  senses:
    - sense_key: detailed
      pos: adjective
      definitions:
        zh: 内容很全，小的地方也说到了。
        vi: Nội dung đầy đủ, nói đến cả những điểm nhỏ.
        en: Covering everything, including the small points.
      equivalents: {vi: [chi tiết, cặn kẽ], en: [detailed, in detail]}
      examples:
        - zh: 请把事情的经过详细地讲一遍。
          reading: Qǐng bǎ shìqing de jīngguò xiángxì de jiǎng yī biàn.
          vi: Anh hãy kể lại chi tiết đầu đuôi sự việc.
          en: Please describe in detail what happened.
  relations:
    collocation: [详细地址]
    antonym: [简单]
    related: [具体, 仔细]
- headword: 具体
  traditional: 具體
  reading: jù tǐ
  sino_vietnamese: cụ thể
  frequency_level: 3
  senses:
    - sense_key: specific
      pos: adjective
      definitions:
        zh: 细节很明确，不只是大概的。
        vi: Rõ ràng từng điểm, không chung chung.
        en: Clear in its particulars rather than general.
      equivalents: {vi: [cụ thể], en: [specific, concrete]}
      examples:
        - zh: 你说不喜欢，能说得具体一点儿吗？
          reading: Nǐ shuō bù xǐhuan, néng shuō de jùtǐ yīdiǎnr ma?
          vi: Anh bảo không thích, vậy nói cụ thể hơn được không?
          en: You say you don't like it, but could you be more specific?
  relations:
    collocation: [具体时间]
    related: [详细, 清楚]
- headword: 实际
  traditional: 實際
  reading: shí jì
  sino_vietnamese: thực tế
  frequency_level: 3
  senses:
    - sense_key: actual
      pos: adjective
      definitions:
        zh: 真实存在的，不是看起来或想象中的。
        vi: Có thật, không phải bề ngoài hay tưởng tượng.
        en: Existing in fact rather than in appearance or imagination.
      equivalents: {vi: [thực tế, thật], en: [actual, real]}
      examples:
        - zh: 她看上去比实际年龄小十岁。
          reading: Tā kàn shàngqu bǐ shíjì niánlíng xiǎo shí suì.
          vi: Trông chị ấy trẻ hơn tuổi thật đến mười tuổi.
          en: She looks ten years younger than her actual age.
    - sense_key: practical
      pos: adjective
      definitions:
        zh: 符合现实的条件，做得到或有用处。
        vi: Hợp với điều kiện hiện có, làm được hoặc có ích.
        en: Suited to real conditions and so workable or useful.
      equivalents: {vi: [thiết thực, thực tế], en: [practical, realistic]}
      examples:
        - zh: 他们刚搬家，送锅比送花实际。
          reading: Tāmen gāng bānjiā, sòng guō bǐ sòng huā shíjì.
          vi: Họ mới chuyển nhà, tặng nồi thiết thực hơn tặng hoa.
          en: They've just moved, so a pan is a more practical gift than flowers.
    - sense_key: reality
      pos: noun
      definitions:
        zh: 真实的情况。
        vi: Tình hình đúng như đang diễn ra.
        en: The way things really are.
      equivalents: {vi: [thực tế], en: [reality, practice]}
      examples:
        - zh: 书上讲的跟实际差得很远。
          reading: Shū shang jiǎng de gēn shíjì chà de hěn yuǎn.
          vi: Những gì sách nói khác xa thực tế.
          en: What the book says is a long way from reality.
  relations:
    collocation: [实际上]
    related: [其实, 具体]
- headword: 明显
  traditional: 明顯
  reading: míng xiǎn
  sino_vietnamese: minh hiển
  frequency_level: 3
  senses:
    - sense_key: obvious
      pos: adjective
      definitions:
        zh: 很容易看出来或感觉到。
        vi: Rất dễ nhìn ra hay cảm nhận được.
        en: Easy to see or notice.
      equivalents: {vi: [rõ ràng, rõ rệt], en: [obvious, noticeable]}
      examples:
        - zh: 我衬衫上这块油渍明显吗？
          reading: Wǒ chènshān shang zhè kuài yóuzì míngxiǎn ma?
          vi: Vết dầu trên áo sơ mi của tôi trông có rõ không?
          en: Is this grease spot on my shirt noticeable?
  relations:
    collocation: [效果明显]
    synonym: [清楚]
- headword: 熟悉
  traditional: 熟悉
  reading: shú xī
  sino_vietnamese: thục tất
  frequency_level: 3
  senses:
    - sense_key: familiar
      pos: adjective
      definitions:
        zh: 因为常见、常听而一下子就认得。
        vi: Hay thấy, hay nghe nên nhận ra ngay.
        en: Easily recognized from being often seen or heard.
      equivalents: {vi: [quen thuộc], en: [familiar]}
      examples:
        - zh: 身后传来一个熟悉的声音。
          reading: Shēnhòu chuánlái yī ge shúxī de shēngyīn.
          vi: Sau lưng vang lên một giọng nói quen thuộc.
          en: A familiar voice came from behind me.
    - sense_key: know_well
      pos: verb
      definitions:
        zh: 知道得很清楚，或通过接触去了解。
        vi: Biết rất rõ, hoặc tiếp xúc để hiểu dần.
        en: To know something thoroughly, or to get to know it.
      equivalents: {vi: [nắm rõ, làm quen], en: [know well, get familiar with]}
      examples:
        - zh: 比赛前一天，我们先去熟悉一下场地。
          reading: Bǐsài qián yī tiān, wǒmen xiān qù shúxī yīxià chǎngdì.
          vi: Trước hôm thi đấu, chúng ta đến làm quen với sân đã.
          en: We'll go and get familiar with the field the day before the match.
  relations:
    collocation: [熟悉环境]
    antonym: [陌生]
    related: [了解, 熟]
- headword: 陌生
  traditional: 陌生
  reading: mò shēng
  sino_vietnamese: mạch sinh
  frequency_level: 3
  senses:
    - sense_key: unfamiliar
      pos: adjective
      definitions:
        zh: 以前没见过或不了解。
        vi: Trước nay chưa gặp hoặc chưa biết đến.
        en: Not seen or known before.
      equivalents: {vi: [xa lạ, lạ], en: [unfamiliar, strange]}
      examples:
        - zh: 十年没回来，家乡变得有些陌生了。
          reading: Shí nián méi huílai, jiāxiāng biàn de yǒuxiē mòshēng le.
          vi: Mười năm không về, quê nhà đã có phần xa lạ.
          en: After ten years away, my hometown feels a little unfamiliar.
  relations:
    collocation: [陌生人]
    antonym: [熟悉]
- headword: 友好
  traditional: 友好
  reading: yǒu hǎo
  sino_vietnamese: hữu hảo
  frequency_level: 3
  senses:
    - sense_key: friendly
      pos: adjective
      definitions:
        zh: 态度亲切，像对朋友一样。
        vi: Có thái độ gần gũi như với bạn bè.
        en: Kind and welcoming, as a friend would be.
      equivalents: {vi: [thân thiện, hữu nghị], en: [friendly]}
      examples:
        - zh: 客队的球迷很友好，还为我们鼓掌。
          reading: Kèduì de qiúmí hěn yǒuhǎo, hái wèi wǒmen gǔzhǎng.
          vi: Cổ động viên đội khách rất thân thiện, còn vỗ tay cho chúng tôi.
          en: The visiting fans were very friendly and even applauded us.
  relations:
    collocation: [友好相处]
    related: [热情, 朋友]
- headword: 自由
  traditional: 自由
  reading: zì yóu
  sino_vietnamese: tự do
  frequency_level: 3
  senses:
    - sense_key: free
      pos: adjective
      definitions:
        zh: 不受限制，可以照自己的想法做。
        vi: Không bị gò bó, được làm theo ý mình.
        en: Able to do as one likes without restriction.
      equivalents: {vi: [tự do], en: [free]}
      examples:
        - zh: 一个人住很自由，想几点睡就几点睡。
          reading: Yī ge rén zhù hěn zìyóu, xiǎng jǐ diǎn shuì jiù jǐ diǎn shuì.
          vi: Ở một mình rất tự do, muốn ngủ lúc nào thì ngủ.
          en: When you live alone, you're free to go to bed whenever you like.
    - sense_key: freedom
      pos: noun
      definitions:
        zh: 自己做决定、不被别人控制的权利。
        vi: Quyền tự quyết định mà không bị ai kiểm soát.
        en: The right to decide for oneself without being controlled.
      equivalents: {vi: [tự do, quyền tự do], en: [freedom, liberty]}
      examples:
        - zh: 每个人都有选择职业的自由。
          reading: Měi ge rén dōu yǒu xuǎnzé zhíyè de zìyóu.
          vi: Ai cũng có quyền tự do lựa chọn nghề nghiệp.
          en: Everyone has the freedom to choose a career.
  relations:
    collocation: [自由活动]
    related: [自己, 允许]
- headword: 公平
  traditional: 公平
  reading: gōng píng
  sino_vietnamese: công bình
  frequency_level: 3
  senses:
    - sense_key: fair
      pos: adjective
      definitions:
        zh: 对每个人都一样，不偏向任何一方。
        vi: Đối xử với ai cũng như nhau, không thiên vị.
        en: Treating everyone alike and favoring no one.
      equivalents: {vi: [công bằng], en: [fair]}
      examples:
        - zh: 你来切，弟弟先挑，这样才公平。
          reading: Nǐ lái qiē, dìdi xiān tiāo, zhèyàng cái gōngpíng.
          vi: Con cắt, còn em được chọn trước, thế mới công bằng.
          en: You cut and your brother picks first. That way it's fair.
  relations:
    collocation: [公平竞争]
    related: [法律, 比赛]
- headword: 幸运
  traditional: 幸運
  reading: xìng yùn
  sino_vietnamese: hạnh vận
  frequency_level: 3
  senses:
    - sense_key: lucky
      pos: adjective
      definitions:
        zh: 碰巧遇到好事，运气好。
        vi: Tình cờ gặp được điều tốt lành.
        en: Having good things happen by chance.
      equivalents: {vi: [may mắn], en: [lucky, fortunate]}
      examples:
        - zh: 你们真幸运，第一次出海就看到了海豚。
          reading: Nǐmen zhēn xìngyùn, dì-yī cì chūhǎi jiù kàndàole hǎitún.
          vi: Các bạn may mắn thật, lần đầu ra khơi đã thấy cá heo.
          en: You're so lucky to see dolphins on your first trip out to sea.
  relations:
    collocation: [幸运数字, 幸运的是]
    related: [幸福, 机会]
- headword: 流利
  traditional: 流利
  reading: liú lì
  sino_vietnamese: lưu lợi
  frequency_level: 3
  senses:
    - sense_key: fluent
      pos: adjective
      definitions:
        zh: 说得或读得又快又顺，不停顿。
        vi: Nói hay đọc nhanh và suôn sẻ, không vấp.
        en: Spoken or read smoothly and without hesitation.
      equivalents: {vi: [lưu loát, trôi chảy], en: [fluent]}
      examples:
        - zh: 这篇课文多念几遍就流利了。
          reading: Zhè piān kèwén duō niàn jǐ biàn jiù liúlì le.
          vi: Bài khóa này đọc thêm vài lần là sẽ trôi chảy.
          en: Read this passage aloud a few more times and you'll sound fluent.
  relations:
    collocation: [说得很流利]
    related: [语言, 准确]
- headword: 整齐
  traditional: 整齊
  reading: zhěng qí
  sino_vietnamese: chỉnh tề
  frequency_level: 3
  senses:
    - sense_key: tidy
      pos: adjective
      definitions:
        zh: 有次序，一点儿也不乱。
        vi: Có trật tự, không chút lộn xộn.
        en: In good order, with nothing out of place.
      equivalents: {vi: [gọn gàng, ngăn nắp], en: [tidy, neat]}
      examples:
        - zh: 没想到男生宿舍也能这么整齐。
          reading: Méi xiǎngdào nánshēng sùshè yě néng zhème zhěngqí.
          vi: Không ngờ ký túc xá nam cũng có thể ngăn nắp thế này.
          en: I never knew a boys' dorm could be this tidy.
    - sense_key: even
      pos: adjective
      definitions:
        zh: 大小、长短或动作很一致。
        vi: Kích cỡ, độ dài hay động tác giống nhau.
        en: Uniform in size, length or movement.
      equivalents: {vi: [đều, đều đặn], en: [even, uniform]}
      examples:
        - zh: 戴了两年牙套，她的牙整齐多了。
          reading: Dàile liǎng nián yátào, tā de yá zhěngqí duō le.
          vi: Niềng hai năm, răng cô ấy đều hơn hẳn.
          en: After two years in braces, her teeth are much more even.
  relations:
    collocation: [摆放整齐]
    antonym: [乱]
    related: [整理, 干净]
- headword: 绿色
  traditional: 綠色
  reading: lǜ sè
  sino_vietnamese: lục sắc
  frequency_level: 2
  senses:
    - sense_key: green
      pos: noun
      definitions:
        zh: 像青草和树叶那样的颜色。
        vi: Màu giống như cỏ và lá cây tươi.
        en: The color of grass and fresh leaves.
      equivalents: {vi: [màu xanh lá, màu xanh lục], en: [green]}
      examples:
        - zh: 按绿色的按钮，门就开了。
          reading: Àn lǜsè de ànniǔ, mén jiù kāi le.
          vi: Bấm nút màu xanh lá là cửa mở.
          en: Press the green button and the door will open.
    - sense_key: eco_friendly
      pos: adjective
      definitions:
        zh: 没有污染，对环境好的。
        vi: Không gây ô nhiễm, tốt cho môi trường.
        en: Causing no pollution or harm to nature.
      equivalents: {vi: [xanh, sạch], en: [green, eco-friendly]}
      examples:
        - zh: 风能和太阳能都是绿色能源。
          reading: Fēngnéng hé tàiyángnéng dōu shì lǜsè néngyuán.
          vi: Điện gió và điện mặt trời đều là năng lượng xanh.
          en: Wind and solar power are both green energy.
  relations:
    collocation: [绿色植物]
    synonym: [绿]
    related: [颜色]
- headword: 蓝色
  traditional: 藍色
  reading: lán sè
  sino_vietnamese: lam sắc
  frequency_level: 2
  senses:
    - sense_key: blue
      pos: noun
      definitions:
        zh: 像晴天的天空和大海那样的颜色。
        vi: Màu giống như biển và bầu trời ngày nắng.
        en: The color of the sea and a clear sky.
      equivalents: {vi: [màu xanh dương, màu xanh lam], en: [blue]}
      examples:
        - zh: 从太空看，地球是蓝色的。
          reading: Cóng tàikōng kàn, dìqiú shì lánsè de.
          vi: Nhìn từ vũ trụ, Trái Đất có màu xanh dương.
          en: Seen from space, the Earth is blue.
  relations:
    collocation: [浅蓝色]
    synonym: [蓝]
    related: [颜色]
- headword: 黄色
  traditional: 黃色
  reading: huáng sè
  sino_vietnamese: hoàng sắc
  frequency_level: 2
  senses:
    - sense_key: yellow
      pos: noun
      definitions:
        zh: 像熟香蕉和向日葵那样的颜色。
        vi: Màu giống như chuối chín và hoa hướng dương.
        en: The color of ripe bananas and sunflowers.
      equivalents: {vi: [màu vàng], en: [yellow]}
      examples:
        - zh: 要改的地方我都用黄色标出来了。
          reading: Yào gǎi de dìfang wǒ dōu yòng huángsè biāo chūlai le.
          vi: Những chỗ cần sửa tôi đều đánh dấu màu vàng rồi.
          en: I've marked everything that needs changing in yellow.
    - sense_key: obscene
      pos: adjective
      definitions:
        zh: 内容下流，跟色情有关的。
        vi: Có nội dung tục tĩu về tình dục.
        en: Having indecent sexual content.
      equivalents: {vi: [đồi trụy, tục], en: [obscene, dirty]}
      examples:
        - zh: 在办公室讲黄色笑话很不合适。
          reading: Zài bàngōngshì jiǎng huángsè xiàohua hěn bù héshì.
          vi: Kể chuyện cười tục ở văn phòng là rất thiếu đứng đắn.
          en: Telling dirty jokes at the office is highly inappropriate.
  relations:
    collocation: [淡黄色]
    synonym: [黄]
    related: [颜色]
- headword: 灰色
  traditional: 灰色
  reading: huī sè
  sino_vietnamese: hôi sắc
  frequency_level: 3
  senses:
    - sense_key: gray
      pos: noun
      definitions:
        zh: 在黑和白之间的颜色。
        vi: Màu nằm giữa đen và trắng, giống như tro.
        en: The color between black and white.
      equivalents: {vi: [màu xám], en: [gray]}
      examples:
        - zh: 沙发买灰色的吧，比较耐脏。
          reading: Shāfā mǎi huīsè de ba, bǐjiào nài zāng.
          vi: Mua sô pha màu xám đi, đỡ lộ vết bẩn.
          en: Let's get the sofa in gray, since it won't show dirt as much.
  relations:
    collocation: [深灰色]
    related: [黑色, 白色, 颜色]
- headword: 恢复正常
  traditional: 恢復正常
  reading: huī fù zhèng cháng
  sino_vietnamese: khôi phục chính thường
  frequency_level: 4
  senses:
    - sense_key: return_to_normal
      pos: phrase
      definitions:
        zh: 出过问题以后，回到平常的状态。
        vi: Quay về trạng thái vốn có sau khi gặp sự cố.
        en: To go back to the usual state after a problem.
      equivalents: {vi: [trở lại bình thường], en: [return to normal]}
      examples:
        - zh: 积水退了，市区交通已经恢复正常。
          reading: Jīshuǐ tuì le, shìqū jiāotōng yǐjīng huīfù zhèngcháng.
          vi: Nước đã rút, giao thông nội thành trở lại bình thường.
          en: The floodwater has drained, and city traffic has returned to normal.
  relations: {related: [正常]}
- headword: 正式员工
  traditional: 正式員工
  reading: zhèng shì yuán gōng
  sino_vietnamese: chính thức viên công
  frequency_level: 4
  senses:
    - sense_key: permanent_employee
      pos: phrase
      definitions:
        zh: 被单位长期录用、不是临时或试用的人。
        vi: Người được nhận vào làm lâu dài, không phải thời vụ hay thử việc.
        en: A worker who is neither temporary nor on probation.
      equivalents: {vi: [nhân viên chính thức], en: [permanent employee]}
      examples:
        - zh: 试用期一过，你就是正式员工了。
          reading: Shìyòngqī yī guò, nǐ jiù shì zhèngshì yuángōng le.
          vi: Hết thời gian thử việc là em thành nhân viên chính thức.
          en: Once your trial period is over, you'll be a permanent employee.
  relations: {related: [正式, 员工]}
- headword: 特殊情况
  traditional: 特殊情況
  reading: tè shū qíng kuàng
  sino_vietnamese: đặc thù tình huống
  frequency_level: 4
  senses:
    - sense_key: special_circumstances
      pos: phrase
      definitions:
        zh: 少见的、不能按平常办法对待的事。
        vi: Việc hiếm gặp, không thể xử lý theo lệ thường.
        en: A rare situation that the usual rules do not fit.
      equivalents: {vi: [trường hợp đặc biệt], en: [special circumstances]}
      examples:
        - zh: 除非有特殊情况，考试中不能离开教室。
          reading: Chúfēi yǒu tèshū qíngkuàng, kǎoshì zhōng bù néng líkāi jiàoshì.
          vi: Trừ trường hợp đặc biệt, không được rời phòng trong giờ thi.
          en: You may not leave the room during the exam except in special circumstances.
  relations: {related: [特殊, 情况]}
- headword: 普遍现象
  traditional: 普遍現象
  reading: pǔ biàn xiàn xiàng
  sino_vietnamese: phổ biến hiện tượng
  frequency_level: 4
  senses:
    - sense_key: common_phenomenon
      pos: phrase
      definitions:
        zh: 到处都能见到的情况。
        vi: Tình trạng ở đâu cũng có thể thấy.
        en: Something that can be seen happening everywhere.
      equivalents: {vi: [hiện tượng phổ biến], en: [common phenomenon]}
      examples:
        - zh: 中学生睡眠不足已经成了普遍现象。
          reading: Zhōngxuéshēng shuìmián bùzú yǐjīng chéngle pǔbiàn xiànxiàng.
          vi: Học sinh trung học thiếu ngủ đã thành hiện tượng phổ biến.
          en: Lack of sleep has become common among high school students.
  relations: {related: [普遍]}
- headword: 完全相同
  traditional: 完全相同
  reading: wán quán xiāng tóng
  sino_vietnamese: hoàn toàn tương đồng
  frequency_level: 4
  senses:
    - sense_key: exactly_the_same
      pos: phrase
      definitions:
        zh: 找不出任何区别。
        vi: Không tìm ra được điểm khác biệt nào.
        en: With no difference to be found.
      equivalents: {vi: [giống hệt], en: [exactly the same]}
      examples:
        - zh: 这两个字写法不一样，读音却完全相同。
          reading: Zhè liǎng ge zì xiěfǎ bù yīyàng, dúyīn què wánquán xiāngtóng.
          vi: Hai chữ này viết khác nhau nhưng đọc thì giống hệt.
          en: These two characters are written differently but sound exactly the same.
  relations: {related: [完全, 相同]}
- headword: 正好相反
  traditional: 正好相反
  reading: zhèng hǎo xiāng fǎn
  sino_vietnamese: chính hảo tương phản
  frequency_level: 4
  senses:
    - sense_key: just_the_opposite
      pos: phrase
      definitions:
        zh: 跟前面说的情况完全对立。
        vi: Đối lập hẳn với điều vừa nêu.
        en: The exact reverse of what was just described.
      equivalents: {vi: [hoàn toàn ngược lại], en: [just the opposite]}
      examples:
        - zh: 我怕冷不怕热，我妻子正好相反。
          reading: Wǒ pà lěng bù pà rè, wǒ qīzi zhènghǎo xiāngfǎn.
          vi: Tôi chịu được nóng mà sợ lạnh, vợ tôi thì hoàn toàn ngược lại.
          en: I mind the cold but not the heat, and my wife is just the opposite.
  relations: {related: [正好, 相反]}
- headword: 共同点
  traditional: 共同點
  reading: gòng tóng diǎn
  sino_vietnamese: cộng đồng điểm
  frequency_level: 4
  senses:
    - sense_key: common_ground
      pos: phrase
      definitions:
        zh: 几个人或事物都有的特点。
        vi: Nét mà nhiều người hay nhiều sự vật đều có.
        en: A feature that several people or things share.
      equivalents: {vi: [điểm chung], en: [thing in common, common ground]}
      examples:
        - zh: 中越两国过年的习俗有很多共同点。
          reading: Zhōng-Yuè liǎng guó guònián de xísú yǒu hěn duō gòngtóngdiǎn.
          vi: Phong tục đón Tết của Trung Quốc và Việt Nam có nhiều điểm chung.
          en: Chinese and Vietnamese New Year customs have a lot in common.
  relations: {related: [共同, 点]}
- headword: 直走
  traditional: 直走
  reading: zhí zǒu
  sino_vietnamese: trực tẩu
  frequency_level: 3
  senses:
    - sense_key: go_straight
      pos: phrase
      definitions:
        zh: 一直向前，不拐弯。
        vi: Cứ tiến về phía trước, không rẽ.
        en: To keep moving ahead without turning.
      equivalents: {vi: [đi thẳng], en: [go straight]}
      examples:
        - zh: 直走两百米，就能看到一个喷泉。
          reading: Zhí zǒu liǎngbǎi mǐ, jiù néng kàndào yī ge pēnquán.
          vi: Đi thẳng hai trăm mét, bạn sẽ thấy một đài phun nước.
          en: Go straight for two hundred meters and you'll see a fountain.
  relations: {related: [直, 走]}
- headword: 走弯路
  traditional: 走彎路
  reading: zǒu wān lù
  sino_vietnamese: tẩu loan lộ
  frequency_level: 4
  senses:
    - sense_key: take_detour
      pos: phrase
      definitions:
        zh: 因为方法不对而白花时间和力气。
        vi: Tốn thời gian và công sức vô ích vì làm sai cách.
        en: To waste time and effort by using the wrong approach.
      equivalents: {vi: [đi đường vòng], en: [take a detour, learn the hard way]}
      examples:
        - zh: 有个好师傅带着，可以少走弯路。
          reading: Yǒu ge hǎo shīfu dàizhe, kěyǐ shǎo zǒu wānlù.
          vi: Có thầy giỏi dìu dắt thì đỡ phải đi đường vòng.
          en: With a good mentor, you don't have to learn everything the hard way.
  relations: {related: [走, 弯, 路]}
- headword: 脸皮厚
  traditional: 臉皮厚
  reading: liǎn pí hòu
  sino_vietnamese: kiểm bì hậu
  frequency_level: 4
  senses:
    - sense_key: shameless
      pos: phrase
      definitions:
        zh: 不容易觉得不好意思。
        vi: Không dễ thấy ngượng hay xấu hổ.
        en: Not easily embarrassed.
      equivalents: {vi: [mặt dày], en: [shameless, thick-skinned]}
      examples:
        - zh: 他脸皮厚，没人请也照样来吃饭。
          reading: Tā liǎnpí hòu, méi rén qǐng yě zhàoyàng lái chīfàn.
          vi: Anh ta mặt dày lắm, chẳng ai mời cũng cứ đến ăn.
          en: He's shameless enough to show up for dinner uninvited.
  relations: {related: [脸, 厚]}
- headword: 薄被子
  traditional: 薄被子
  reading: báo bèi zi
  sino_vietnamese: bạc bị tử
  frequency_level: 4
  senses:
    - sense_key: light_quilt
      pos: phrase
      definitions:
        zh: 天气不冷时盖的比较轻的被子。
        vi: Loại chăn nhẹ, đắp khi trời không lạnh.
        en: A lightweight bed cover for mild weather.
      equivalents: {vi: [chăn mỏng], en: [light quilt]}
      examples:
        - zh: 海南的冬天，一床薄被子就够了。
          reading: Hǎinán de dōngtiān, yī chuáng báo bèizi jiù gòu le.
          vi: Mùa đông ở Hải Nam chỉ cần một chiếc chăn mỏng là đủ.
          en: A light quilt is all you need for winter in Hainan.
  relations: {related: [薄, 被子]}
- headword: 粗心
  traditional: 粗心
  reading: cū xīn
  sino_vietnamese: thô tâm
  frequency_level: 3
  senses:
    - sense_key: careless
      pos: phrase
      definitions:
        zh: 做事不注意，容易出小错。
        vi: Làm việc thiếu chú ý nên hay mắc lỗi vặt.
        en: Prone to small mistakes through not paying attention.
      equivalents: {vi: [cẩu thả, bất cẩn], en: [careless]}
      examples:
        - zh: 我太粗心了，金额少写了一个零。
          reading: Wǒ tài cūxīn le, jīn'é shǎo xiěle yī ge líng.
          vi: Tôi bất cẩn quá, số tiền ghi thiếu mất một số không.
          en: It was careless of me to leave a zero off the amount.
  relations: {related: [粗, 心]}
- headword: 细心
  traditional: 細心
  reading: xì xīn
  sino_vietnamese: tế tâm
  frequency_level: 3
  senses:
    - sense_key: attentive
      pos: phrase
      definitions:
        zh: 做事用心，小事也想得到。
        vi: Làm gì cũng để ý, việc nhỏ cũng nghĩ tới.
        en: Taking care over even small things.
      equivalents: {vi: [chu đáo, cẩn thận], en: [attentive, careful]}
      examples:
        - zh: 你真细心，还记得我不吃香菜。
          reading: Nǐ zhēn xìxīn, hái jìde wǒ bù chī xiāngcài.
          vi: Cậu chu đáo thật, vẫn nhớ tớ không ăn rau mùi.
          en: How attentive of you to remember that I don't eat cilantro.
  relations: {related: [细, 心]}
- headword: 浅蓝色
  traditional: 淺藍色
  reading: qiǎn lán sè
  sino_vietnamese: thiển lam sắc
  frequency_level: 4
  senses:
    - sense_key: light_blue
      pos: phrase
      definitions:
        zh: 带些白的蓝色。
        vi: Sắc xanh dương ngả về trắng.
        en: A shade of blue with white in it.
      equivalents: {vi: [màu xanh nhạt], en: [light blue]}
      examples:
        - zh: 我们夏天的校服是浅蓝色的。
          reading: Wǒmen xiàtiān de xiàofú shì qiǎnlánsè de.
          vi: Đồng phục mùa hè của trường em màu xanh nhạt.
          en: Our summer school uniform is light blue.
  relations: {related: [浅, 蓝色]}
- headword: 变窄
  traditional: 變窄
  reading: biàn zhǎi
  sino_vietnamese: biến trách
  frequency_level: 4
  senses:
    - sense_key: become_narrow
      pos: phrase
      definitions:
        zh: 宽度比原来小了。
        vi: Bề ngang trở nên nhỏ hơn trước.
        en: To become less wide.
      equivalents: {vi: [hẹp lại, thu hẹp], en: [narrow]}
      examples:
        - zh: 一到旱季，河面就明显变窄了。
          reading: Yī dào hànjì, hémiàn jiù míngxiǎn biàn zhǎi le.
          vi: Cứ đến mùa khô là mặt sông hẹp lại trông thấy.
          en: The river narrows noticeably in the dry season.
  relations: {related: [变, 窄]}
- headword: 手头紧
  traditional: 手頭緊
  reading: shǒu tóu jǐn
  sino_vietnamese: thủ đầu khẩn
  frequency_level: 4
  senses:
    - sense_key: short_of_money
      pos: phrase
      definitions:
        zh: 眼下可以用的钱很少。
        vi: Trước mắt còn rất ít tiền để tiêu.
        en: To have little cash to spare for the moment.
      equivalents: {vi: [kẹt tiền, túng tiền], en: [short of money]}
      examples:
        - zh: 你要是手头紧，下个月再还也行。
          reading: Nǐ yàoshi shǒutóu jǐn, xià ge yuè zài huán yě xíng.
          vi: Nếu cậu đang kẹt tiền thì tháng sau trả cũng được.
          en: If you're short of money, you can pay me back next month.
  relations: {related: [手, 紧]}
- headword: 松一口气
  traditional: 鬆一口氣
  reading: sōng yī kǒu qì
  sino_vietnamese: tông nhất khẩu khí
  frequency_level: 4
  senses:
    - sense_key: feel_relieved
      pos: phrase
      definitions:
        zh: 担心的事过去了，心里不再紧张。
        vi: Hết căng thẳng vì điều lo lắng đã qua.
        en: To relax once a worry has passed.
      equivalents: {vi: [thở phào], en: [breathe a sigh of relief]}
      examples:
        - zh: 货按时送到了，大家总算可以松一口气。
          reading: Huò ànshí sòngdào le, dàjiā zǒngsuàn kěyǐ sōng yī kǒu qì.
          vi: Hàng đã giao đúng hạn, cuối cùng mọi người cũng được thở phào.
          en: The goods arrived on time, and we can all finally breathe a sigh of relief.
  relations: {related: [松, 口]}
- headword: 暗下来
  traditional: 暗下來
  reading: àn xià lai
  sino_vietnamese: ám hạ lai
  frequency_level: 4
  senses:
    - sense_key: grow_dark
      pos: phrase
      definitions:
        zh: 光线慢慢变弱。
        vi: Ánh sáng yếu đi từng chút.
        en: To lose brightness gradually.
      equivalents: {vi: [tối dần], en: [grow dark, dim]}
      examples:
        - zh: 灯光暗下来，演出开始了。
          reading: Dēngguāng àn xiàlai, yǎnchū kāishǐ le.
          vi: Ánh đèn tối dần, buổi diễn bắt đầu.
          en: The lights dimmed and the show began.
  relations: {related: [暗]}
- headword: 着凉
  traditional: 著涼
  reading: zháo liáng
  sino_vietnamese: trước lương
  frequency_level: 3
  senses:
    - sense_key: catch_chill
      pos: phrase
      definitions:
        zh: 身体受了冷而不舒服。
        vi: Khó chịu trong người vì nhiễm lạnh.
        en: To become unwell from getting cold.
      equivalents: {vi: [cảm lạnh], en: [catch a chill, catch cold]}
      examples:
        - zh: 出了汗别对着空调吹，容易着凉。
          reading: Chūle hàn bié duìzhe kōngtiáo chuī, róngyì zháoliáng.
          vi: Đang ra mồ hôi thì đừng ngồi trước điều hòa, dễ cảm lạnh lắm.
          en: Don't sit in front of the air conditioner when you're sweaty, or you'll catch a chill.
  relations: {related: [凉, 感冒]}
- headword: 烫伤
  traditional: 燙傷
  reading: tàng shāng
  sino_vietnamese: nãng thương
  frequency_level: 4
  senses:
    - sense_key: scald_injury
      pos: phrase
      definitions:
        zh: 皮肤被开水、热油等弄伤。
        vi: Da bị tổn thương vì nước sôi, dầu nóng.
        en: To injure the skin with boiling water, hot oil or the like.
      equivalents: {vi: [bị bỏng], en: [scald, get burned]}
      examples:
        - zh: 手被烫伤了，要马上用凉水冲。
          reading: Shǒu bèi tàngshāng le, yào mǎshàng yòng liángshuǐ chōng.
          vi: Tay bị bỏng thì phải xả nước mát ngay.
          en: If you scald your hand, run cool water over it right away.
  relations: {related: [烫, 受伤]}
- headword: 臭豆腐
  traditional: 臭豆腐
  reading: chòu dòu fu
  sino_vietnamese: xú đậu hủ
  frequency_level: 4
  senses:
    - sense_key: stinky_tofu
      pos: phrase
      definitions:
        zh: 发酵后气味很重的豆腐，常炸着吃。
        vi: Đậu phụ lên men có mùi rất nặng, thường đem chiên.
        en: Strong-smelling fermented bean curd, usually fried.
      equivalents: {vi: [đậu phụ thối], en: [stinky tofu]}
      examples:
        - zh: 我捏着鼻子吃完了第一块臭豆腐。
          reading: Wǒ niēzhe bízi chīwánle dì-yī kuài chòudòufu.
          vi: Tôi bịt mũi ăn hết miếng đậu phụ thối đầu tiên.
          en: I held my nose and finished my first piece of stinky tofu.
  relations: {related: [臭, 豆腐]}
- headword: 淡季
  traditional: 淡季
  reading: dàn jì
  sino_vietnamese: đạm quý
  frequency_level: 4
  senses:
    - sense_key: off_season
      pos: phrase
      definitions:
        zh: 一年中顾客或游客比较少的时期。
        vi: Thời kỳ vắng khách trong năm.
        en: The time of year with few customers or tourists.
      equivalents: {vi: [mùa thấp điểm], en: [off-season, low season]}
      examples:
        - zh: 淡季去三亚，房价能便宜一半。
          reading: Dànjì qù Sānyà, fángjià néng piányi yībàn.
          vi: Đi Tam Á vào mùa thấp điểm, giá phòng rẻ được một nửa.
          en: Rooms in Sanya can be half the price in the off-season.
  relations: {related: [淡, 季节]}
- headword: 淡黄色
  traditional: 淡黃色
  reading: dàn huáng sè
  sino_vietnamese: đạm hoàng sắc
  frequency_level: 4
  senses:
    - sense_key: pale_yellow
      pos: phrase
      definitions:
        zh: 很浅、很柔和的黄色。
        vi: Sắc vàng nhẹ và dịu.
        en: A soft, light shade of yellow.
      equivalents: {vi: [màu vàng nhạt], en: [pale yellow]}
      examples:
        - zh: 把黄油打到变成淡黄色，再加鸡蛋。
          reading: Bǎ huángyóu dǎ dào biànchéng dànhuángsè, zài jiā jīdàn.
          vi: Đánh bơ đến khi chuyển màu vàng nhạt rồi mới cho trứng vào.
          en: Beat the butter until it turns pale yellow, and then add the eggs.
  relations: {related: [淡, 黄色]}
- headword: 浓雾
  traditional: 濃霧
  reading: nóng wù
  sino_vietnamese: nùng vụ
  frequency_level: 4
  senses:
    - sense_key: dense_fog
      pos: phrase
      definitions:
        zh: 大得让人看不清前方的雾。
        vi: Lớp sương nhiều đến mức không nhìn rõ phía trước.
        en: Fog so heavy that one cannot see ahead.
      equivalents: {vi: [sương mù dày đặc], en: [dense fog]}
      examples:
        - zh: 清晨，整个沙坝都藏在浓雾里。
          reading: Qīngchén, zhěnggè Shābà dōu cáng zài nóngwù li.
          vi: Sáng sớm, cả Sa Pa chìm trong sương mù dày đặc.
          en: At dawn the whole of Sa Pa lay hidden in dense fog.
  relations: {related: [浓]}
- headword: 富人
  traditional: 富人
  reading: fù rén
  sino_vietnamese: phú nhân
  frequency_level: 4
  senses:
    - sense_key: rich_person
      pos: phrase
      definitions:
        zh: 钱和财产很多的人。
        vi: Người có nhiều tiền bạc và tài sản.
        en: Someone with a great deal of money and property.
      equivalents: {vi: [người giàu], en: [rich person, the rich]}
      examples:
        - zh: 过去只有富人才坐得起飞机。
          reading: Guòqù zhǐyǒu fùrén cái zuò de qǐ fēijī.
          vi: Ngày trước chỉ người giàu mới có tiền đi máy bay.
          en: In the past, only the rich could afford to fly.
  relations: {related: [富, 人]}
- headword: 弱点
  traditional: 弱點
  reading: ruò diǎn
  sino_vietnamese: nhược điểm
  frequency_level: 4
  senses:
    - sense_key: weak_point
      pos: phrase
      definitions:
        zh: 不够强、容易出问题的地方。
        vi: Chỗ chưa vững, dễ gặp vấn đề.
        en: The part where someone or something is most likely to fail.
      equivalents: {vi: [điểm yếu, nhược điểm], en: [weakness, weak point]}
      examples:
        - zh: 对手的弱点是反手，多打他左边。
          reading: Duìshǒu de ruòdiǎn shì fǎnshǒu, duō dǎ tā zuǒbian.
          vi: Điểm yếu của đối thủ là cú trái tay, cứ đánh nhiều vào bên trái.
          en: Your opponent's weakness is his backhand, so keep hitting to his left.
  relations: {related: [弱, 点]}
- headword: 经验丰富
  traditional: 經驗豐富
  reading: jīng yàn fēng fù
  sino_vietnamese: kinh nghiệm phong phú
  frequency_level: 4
  senses:
    - sense_key: experienced
      pos: phrase
      definitions:
        zh: 做某事的时间长，懂得很多。
        vi: Hiểu biết nhiều nhờ làm một việc lâu năm.
        en: Knowing a great deal from long practice.
      equivalents: {vi: [giàu kinh nghiệm], en: [experienced]}
      examples:
        - zh: 船长经验丰富，看看云就知道要变天。
          reading: Chuánzhǎng jīngyàn fēngfù, kànkan yún jiù zhīdào yào biàntiān.
          vi: Thuyền trưởng giàu kinh nghiệm, nhìn mây là biết sắp trở trời.
          en: The captain is so experienced that the clouds tell him when the weather will turn.
  relations: {related: [经验, 丰富]}
- headword: 精彩表演
  traditional: 精彩表演
  reading: jīng cǎi biǎo yǎn
  sino_vietnamese: tinh thái biểu diễn
  frequency_level: 4
  senses:
    - sense_key: wonderful_performance
      pos: phrase
      definitions:
        zh: 非常出色、让观众喜欢的演出。
        vi: Tiết mục rất hay, được khán giả yêu thích.
        en: An act that delights its audience.
      equivalents: {vi: [màn trình diễn đặc sắc], en: [wonderful performance]}
      examples:
        - zh: 让我们用掌声感谢孩子们的精彩表演！
          reading: Ràng wǒmen yòng zhǎngshēng gǎnxiè háizimen de jīngcǎi biǎoyǎn!
          vi: Xin một tràng pháo tay cho màn trình diễn đặc sắc của các em!
          en: Let's give the children a hand for their wonderful performance!
  relations: {related: [精彩, 节目, 表演]}
- headword: 成绩优秀
  traditional: 成績優秀
  reading: chéng jì yōu xiù
  sino_vietnamese: thành tích ưu tú
  frequency_level: 4
  senses:
    - sense_key: excellent_grades
      pos: phrase
      definitions:
        zh: 学习或考试的结果非常好。
        vi: Kết quả học tập, thi cử rất cao.
        en: To do extremely well in one's studies.
      equivalents: {vi: [thành tích xuất sắc], en: [have excellent grades]}
      examples:
        - zh: 她因为成绩优秀，被免了一年学费。
          reading: Tā yīnwèi chéngjì yōuxiù, bèi miǎnle yī nián xuéfèi.
          vi: Nhờ thành tích xuất sắc, cô ấy được miễn một năm học phí.
          en: Her excellent grades earned her a year of free tuition.
  relations: {related: [成绩, 优秀]}
- headword: 流行歌曲
  traditional: 流行歌曲
  reading: liú xíng gē qǔ
  sino_vietnamese: lưu hành ca khúc
  frequency_level: 4
  senses:
    - sense_key: pop_song
      pos: phrase
      definitions:
        zh: 容易学唱、受大众喜爱的歌。
        vi: Bài hát dễ hát theo, được đông đảo công chúng yêu thích.
        en: A catchy song with wide appeal.
      equivalents: {vi: [bài hát nhạc pop, ca khúc thịnh hành], en: [pop song]}
      examples:
        - zh: 我的中文有一半是听流行歌曲学的。
          reading: Wǒ de Zhōngwén yǒu yībàn shì tīng liúxíng gēqǔ xué de.
          vi: Một nửa vốn tiếng Trung của tôi là nhờ nghe nhạc pop.
          en: I learned half my Chinese from listening to pop songs.
  relations: {related: [流行, 歌]}
- headword: 美丽动人
  traditional: 美麗動人
  reading: měi lì dòng rén
  sino_vietnamese: mỹ lệ động nhân
  frequency_level: 4
  senses:
    - sense_key: lovely
      pos: phrase
      definitions:
        zh: 好看得让人心动。
        vi: Đẹp đến mức làm người ta xao xuyến.
        en: So beautiful as to stir the heart.
      equivalents: {vi: [xinh đẹp rạng ngời], en: [lovely, stunning]}
      examples:
        - zh: 穿上奥黛的新娘格外美丽动人。
          reading: Chuānshàng àodài de xīnniáng géwài měilì dòngrén.
          vi: Cô dâu xinh đẹp rạng ngời trong tà áo dài.
          en: The bride looked especially lovely in her ao dai.
  relations: {related: [美丽]}
- headword: 出丑
  traditional: 出醜
  reading: chū chǒu
  sino_vietnamese: xuất xú
  frequency_level: 4
  senses:
    - sense_key: embarrass_oneself
      pos: phrase
      definitions:
        zh: 在别人面前做出让自己丢脸的事。
        vi: Làm điều khiến mình xấu hổ trước người khác.
        en: To do something humiliating in front of others.
      equivalents: {vi: [bẽ mặt, mất mặt], en: [look foolish]}
      examples:
        - zh: 我唱歌跑调，别让我上台出丑了。
          reading: Wǒ chànggē pǎodiào, bié ràng wǒ shàngtái chūchǒu le.
          vi: Tôi hát lạc giọng lắm, đừng bắt tôi lên sân khấu cho bẽ mặt.
          en: I can't carry a tune, so don't make me go on stage and look foolish.
  relations: {related: [出, 丑]}
- headword: 更糟糕的是
  traditional: 更糟糕的是
  reading: gèng zāo gāo de shì
  sino_vietnamese: cánh tao cao đích thị
  frequency_level: 4
  senses:
    - sense_key: worse_still
      pos: phrase
      definitions:
        zh: 说完一件坏事，再引出一件更坏的。
        vi: Dùng để kể tiếp một chuyện còn xấu hơn chuyện vừa nói.
        en: Used to add a greater misfortune to one just mentioned.
      equivalents: {vi: [tệ hơn nữa là], en: [worse still, to make matters worse]}
      examples:
        - zh: 车坏在了半路，更糟糕的是天快黑了。
          reading: Chē huài zàile bànlù, gèng zāogāo de shì tiān kuài hēi le.
          vi: Xe hỏng giữa đường, tệ hơn nữa là trời sắp tối.
          en: The car broke down halfway, and to make matters worse, it was getting dark.
  relations: {related: [更, 糟糕]}
- headword: 体检合格
  traditional: 體檢合格
  reading: tǐ jiǎn hé gé
  sino_vietnamese: thể kiểm hợp cách
  frequency_level: 4
  senses:
    - sense_key: pass_physical
      pos: phrase
      definitions:
        zh: 身体检查的结果达到要求。
        vi: Kết quả kiểm tra cơ thể đáp ứng yêu cầu.
        en: To be found fit in a medical examination.
      equivalents: {vi: [khám sức khỏe đạt], en: [pass a physical]}
      examples:
        - zh: 想学开飞机，首先得体检合格。
          reading: Xiǎng xué kāi fēijī, shǒuxiān děi tǐjiǎn hégé.
          vi: Muốn học lái máy bay thì trước hết phải qua vòng khám sức khỏe.
          en: To learn to fly, you first have to pass a physical.
  relations: {related: [合格, 检查]}
- headword: 发音准确
  traditional: 發音準確
  reading: fā yīn zhǔn què
  sino_vietnamese: phát âm chuẩn xác
  frequency_level: 4
  senses:
    - sense_key: accurate_pronunciation
      pos: phrase
      definitions:
        zh: 每个音都说得符合标准。
        vi: Âm nào cũng nói đúng như chuẩn mực.
        en: To say every sound the standard way.
      equivalents: {vi: [phát âm chuẩn], en: [pronounce accurately]}
      examples:
        - zh: 刚开始学，发音准确比说得快重要。
          reading: Gāng kāishǐ xué, fāyīn zhǔnquè bǐ shuō de kuài zhòngyào.
          vi: Khi mới học, phát âm chuẩn quan trọng hơn nói nhanh.
          en: For a beginner, pronouncing words accurately matters more than speaking fast.
  relations: {related: [准确, 发音]}
- headword: 详细地址
  traditional: 詳細地址
  reading: xiáng xì dì zhǐ
  sino_vietnamese: tường tế địa chỉ
  frequency_level: 4
  senses:
    - sense_key: full_address
      pos: phrase
      definitions:
        zh: 写明街道、门牌和房间号的地址。
        vi: Địa chỉ ghi rõ tên đường, số nhà và số phòng.
        en: An address that includes the street, building and unit.
      equivalents: {vi: [địa chỉ chi tiết], en: [full address]}
      examples:
        - zh: 叫救护车时，先说清楚详细地址。
          reading: Jiào jiùhùchē shí, xiān shuō qīngchu xiángxì dìzhǐ.
          vi: Khi gọi xe cấp cứu, trước hết hãy nói rõ địa chỉ chi tiết.
          en: When you call an ambulance, give the full address first.
  relations: {related: [详细, 地址]}
- headword: 具体时间
  traditional: 具體時間
  reading: jù tǐ shí jiān
  sino_vietnamese: cụ thể thời gian
  frequency_level: 4
  senses:
    - sense_key: exact_time
      pos: phrase
      definitions:
        zh: 明确到哪一天、几点的时间。
        vi: Thời điểm được nêu rõ ngày nào, mấy giờ.
        en: The particular day and hour of something.
      equivalents: {vi: [thời gian cụ thể], en: [exact time]}
      examples:
        - zh: 您还记得听到响声的具体时间吗？
          reading: Nín hái jìde tīngdào xiǎngshēng de jùtǐ shíjiān ma?
          vi: Bác còn nhớ thời gian cụ thể lúc nghe thấy tiếng động không?
          en: Do you remember the exact time you heard the noise?
  relations: {related: [具体, 时间]}
- headword: 实际上
  traditional: 實際上
  reading: shí jì shang
  sino_vietnamese: thực tế thượng
  frequency_level: 3
  senses:
    - sense_key: in_fact
      pos: phrase
      definitions:
        zh: 引出跟表面不同的真实情况。
        vi: Dùng để nêu sự thật khác với vẻ bề ngoài.
        en: Used to introduce the truth behind an appearance.
      equivalents: {vi: [trên thực tế, thực ra], en: [in fact, actually]}
      examples:
        - zh: 那座山看着很近，实际上要走一整天。
          reading: Nà zuò shān kànzhe hěn jìn, shíjìshang yào zǒu yī zhěng tiān.
          vi: Ngọn núi kia trông thì gần, thực ra phải đi bộ cả ngày.
          en: That mountain looks close, but in fact it's a full day's walk.
  relations: {related: [实际, 其实]}
- headword: 效果明显
  traditional: 效果明顯
  reading: xiào guǒ míng xiǎn
  sino_vietnamese: hiệu quả minh hiển
  frequency_level: 4
  senses:
    - sense_key: clear_effect
      pos: phrase
      definitions:
        zh: 起的作用很容易看出来。
        vi: Tác dụng rất dễ nhận thấy.
        en: To produce results that are easy to see.
      equivalents: {vi: [hiệu quả rõ rệt], en: [make a clear difference]}
      examples:
        - zh: 换了双层玻璃，隔音效果明显。
          reading: Huànle shuāngcéng bōli, géyīn xiàoguǒ míngxiǎn.
          vi: Thay kính hai lớp xong, hiệu quả cách âm thấy rõ.
          en: Switching to double glazing made a clear difference to the noise.
  relations: {related: [明显, 作用]}
- headword: 熟悉环境
  traditional: 熟悉環境
  reading: shú xī huán jìng
  sino_vietnamese: thục tất hoàn cảnh
  frequency_level: 4
  senses:
    - sense_key: get_oriented
      pos: phrase
      definitions:
        zh: 到了新地方，去了解那里的情况。
        vi: Tìm hiểu mọi thứ ở một nơi mình mới đến.
        en: To learn one's way around a new place.
      equivalents: {vi: [làm quen với môi trường], en: [get oriented]}
      examples:
        - zh: 第一天不用急着干活，先熟悉环境。
          reading: Dì-yī tiān bùyòng jízhe gànhuó, xiān shúxī huánjìng.
          vi: Ngày đầu chưa cần vội làm việc, cứ làm quen với môi trường đã.
          en: There's no rush to start work on your first day. Just get oriented.
  relations: {related: [熟悉, 环境]}
- headword: 陌生人
  traditional: 陌生人
  reading: mò shēng rén
  sino_vietnamese: mạch sinh nhân
  frequency_level: 3
  senses:
    - sense_key: stranger
      pos: phrase
      definitions:
        zh: 自己不认识的人。
        vi: Người mà mình không quen biết.
        en: A person one does not know.
      equivalents: {vi: [người lạ], en: [stranger]}
      examples:
        - zh: 宝宝一见陌生人就往妈妈怀里钻。
          reading: Bǎobao yī jiàn mòshēngrén jiù wǎng māma huái li zuān.
          vi: Em bé cứ thấy người lạ là rúc vào lòng mẹ.
          en: The baby burrows into her mother's arms whenever she sees a stranger.
  relations: {related: [陌生, 人]}
- headword: 友好相处
  traditional: 友好相處
  reading: yǒu hǎo xiāng chǔ
  sino_vietnamese: hữu hảo tương xử
  frequency_level: 4
  senses:
    - sense_key: get_along
      pos: phrase
      definitions:
        zh: 在一起生活或工作，关系好，不争吵。
        vi: Sống hay làm việc cùng nhau vui vẻ, không xích mích.
        en: To live or work together on good terms.
      equivalents: {vi: [sống hòa thuận], en: [get along]}
      examples:
        - zh: 要在一间宿舍住四年，希望大家友好相处。
          reading: Yào zài yī jiān sùshè zhù sì nián, xīwàng dàjiā yǒuhǎo xiāngchǔ.
          vi: Sẽ ở chung phòng bốn năm, mong mọi người sống hòa thuận.
          en: We'll be sharing a dorm room for four years, so I hope we all get along.
  relations: {related: [友好]}
- headword: 自由活动
  traditional: 自由活動
  reading: zì yóu huó dòng
  sino_vietnamese: tự do hoạt động
  frequency_level: 4
  senses:
    - sense_key: free_time
      pos: phrase
      definitions:
        zh: 集体活动中没有安排，各人做自己想做的事。
        vi: Mỗi người làm điều mình thích khi đoàn không có chương trình chung.
        en: To do as one likes during an unscheduled part of a group program.
      equivalents: {vi: [hoạt động tự do], en: [free time]}
      examples:
        - zh: 上午游览古城，下午自由活动。
          reading: Shàngwǔ yóulǎn gǔchéng, xiàwǔ zìyóu huódòng.
          vi: Buổi sáng thăm thành cổ, buổi chiều hoạt động tự do.
          en: We tour the old city in the morning and have free time in the afternoon.
  relations: {related: [自由, 活动]}
- headword: 公平竞争
  traditional: 公平競爭
  reading: gōng píng jìng zhēng
  sino_vietnamese: công bình cạnh tranh
  frequency_level: 4
  senses:
    - sense_key: compete_fairly
      pos: phrase
      definitions:
        zh: 在同样的规则下比高低。
        vi: So tài với nhau theo cùng một luật lệ.
        en: To try to win under rules that are the same for all.
      equivalents: {vi: [cạnh tranh công bằng], en: [compete fairly, fair competition]}
      examples:
        - zh: 名额只有一个，咱们公平竞争。
          reading: Míng'é zhǐ yǒu yī ge, zánmen gōngpíng jìngzhēng.
          vi: Chỉ có một suất thôi, chúng ta cạnh tranh công bằng nhé.
          en: There's only one spot, so let's compete for it fairly.
  relations: {related: [公平]}
- headword: 幸运的是
  traditional: 幸運的是
  reading: xìng yùn de shì
  sino_vietnamese: hạnh vận đích thị
  frequency_level: 4
  senses:
    - sense_key: fortunately
      pos: phrase
      definitions:
        zh: 引出坏事当中让人庆幸的一面。
        vi: Dùng để nêu điều đáng mừng trong một chuyện không hay.
        en: Used to introduce the good side of a bad event.
      equivalents: {vi: [may là, may thay], en: [fortunately, luckily]}
      examples:
        - zh: 背包被偷了，幸运的是护照不在里面。
          reading: Bēibāo bèi tōu le, xìngyùn de shì hùzhào bù zài lǐmiàn.
          vi: Ba lô bị lấy trộm, may là hộ chiếu không để trong đó.
          en: My backpack was stolen, but fortunately my passport wasn't in it.
  relations: {related: [幸运]}
- headword: 说得很流利
  traditional: 說得很流利
  reading: shuō de hěn liú lì
  sino_vietnamese: thuyết đắc ngận lưu lợi
  frequency_level: 4
  senses:
    - sense_key: speak_fluently
      pos: phrase
      definitions:
        zh: 讲某种语言时很顺，不费力。
        vi: Dùng một ngôn ngữ suôn sẻ, không phải gắng sức.
        en: To talk in a language smoothly and with ease.
      equivalents: {vi: [nói rất lưu loát], en: [speak fluently]}
      examples:
        - zh: 她在广州长大，粤语说得很流利。
          reading: Tā zài Guǎngzhōu zhǎngdà, Yuèyǔ shuō de hěn liúlì.
          vi: Cô ấy lớn lên ở Quảng Châu nên nói tiếng Quảng Đông rất lưu loát.
          en: She grew up in Guangzhou and speaks Cantonese fluently.
  relations: {related: [说, 流利]}
- headword: 摆放整齐
  traditional: 擺放整齊
  reading: bǎi fàng zhěng qí
  sino_vietnamese: bãi phóng chỉnh tề
  frequency_level: 4
  senses:
    - sense_key: arrange_neatly
      pos: phrase
      definitions:
        zh: 把东西按次序放好。
        vi: Đặt đồ vật theo hàng lối, đâu vào đấy.
        en: To set things out in good order.
      equivalents: {vi: [xếp ngay ngắn], en: [arrange neatly]}
      examples:
        - zh: 进寺前请脱鞋，并把鞋摆放整齐。
          reading: Jìn sì qián qǐng tuō xié, bìng bǎ xié bǎifàng zhěngqí.
          vi: Trước khi vào chùa, xin cởi giày dép và xếp ngay ngắn.
          en: Please remove your shoes and arrange them neatly before entering the temple.
  relations: {related: [摆, 放, 整齐]}
- headword: 绿色植物
  traditional: 綠色植物
  reading: lǜ sè zhí wù
  sino_vietnamese: lục sắc thực vật
  frequency_level: 4
  senses:
    - sense_key: green_plant
      pos: phrase
      definitions:
        zh: 长着绿叶的花草树木，常指养在屋里的。
        vi: Cây cỏ có lá xanh, thường chỉ loại trồng trong nhà.
        en: A leafy plant, often one kept indoors.
      equivalents: {vi: [cây xanh], en: [green plant, greenery]}
      examples:
        - zh: 添了几盆绿色植物，客厅看着舒服多了。
          reading: Tiānle jǐ pén lǜsè zhíwù, kètīng kànzhe shūfu duō le.
          vi: Thêm mấy chậu cây xanh, phòng khách trông dễ chịu hơn hẳn.
          en: A few green plants have made the living room look much nicer.
  relations: {related: [绿色, 植物]}
- headword: 深灰色
  traditional: 深灰色
  reading: shēn huī sè
  sino_vietnamese: thâm hôi sắc
  frequency_level: 4
  senses:
    - sense_key: dark_gray
      pos: phrase
      definitions:
        zh: 接近黑色的灰色。
        vi: Sắc xám gần với màu đen.
        en: A shade of gray close to black.
      equivalents: {vi: [màu xám đậm], en: [dark gray]}
      examples:
        - zh: 有人捡到一条深灰色的围巾吗？
          reading: Yǒu rén jiǎndào yī tiáo shēnhuīsè de wéijīn ma?
          vi: Có ai nhặt được chiếc khăn quàng màu xám đậm không?
          en: Has anyone found a dark gray scarf?
  relations: {related: [深, 灰色]}
