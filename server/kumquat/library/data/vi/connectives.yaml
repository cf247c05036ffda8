- headword: suốt
  frequency_level: 2
  senses:
    - sense_key: throughout
      pos: preposition
      definitions:
        vi: Đứng trước một khoảng thời gian hay quãng đường, chỉ ý từ đầu đến cuối.
        zh: 用在一段时间或路程前，表示从头到尾。
        en: Used before a period or a distance to mean from its start to its end.
      equivalents: {zh: [整整, 整个], en: [throughout, all through]}
      examples:
        - vi: Người ngồi sau đạp vào ghế tôi suốt buổi hòa nhạc.
          zh: 整场音乐会，后面的人一直在踢我的椅子。
          en: The person behind me kicked my seat throughout the concert.
    - sense_key: all_the_time
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ việc lặp đi lặp lại gần như không ngừng.
        zh: 用在动词后，表示几乎不停地反复发生。
        en: Used after a verb for something that happens again and again.
      equivalents: {zh: [老是, 一直], en: [all the time, constantly]}
      examples:
        - vi: Cái kính này lỏng quá, cứ tuột xuống mũi suốt.
          zh: 这副眼镜太松了，老是顺着鼻梁往下滑。
          en: These glasses are so loose that they slide down my nose all the time.
  relations:
    collocation: [suốt ngày, suốt đời]
    related: [cả, mãi, luôn]
- headword: thậm chí
  frequency_level: 3
  senses:
    - sense_key: even
      pos: adverb
      definitions:
        vi: Dùng để nêu thêm một trường hợp ở mức cao hơn, ít ai ngờ tới.
        zh: 用来补充一个程度更深、出人意料的情况。
        en: Used to add a case that goes further than anyone would expect.
      equivalents: {zh: [甚至], en: [even]}
      examples:
        - vi: Ông tôi không dùng máy tính, thậm chí không có cả điện thoại.
          zh: 我爷爷不用电脑，甚至连手机都没有。
          en: My grandfather doesn't use a computer and doesn't even own a phone.
  relations:
    related: [ngay cả, kể cả]
- headword: dù
  frequency_level: 2
  senses:
    - sense_key: even_if
      pos: conjunction
      definitions:
        vi: Nêu một điều có thật hoặc giả định nhưng không làm thay đổi kết quả.
        zh: 引出一个事实或假设，表示结果不因此改变。
        en: Introduces a real or imagined situation that does not change the outcome.
      equivalents: {zh: [即使, 虽然, 无论], en: [even if, although, no matter]}
      examples:
        - vi: Dù con chọn nghề gì, bố mẹ cũng ủng hộ.
          zh: 无论你选什么职业，爸妈都支持你。
          en: No matter what career you choose, your mom and I will support you.
    - sense_key: umbrella
      pos: noun
      classifier: cây
      definitions:
        vi: (Miền Nam) Vật có cán, xòe ra để che mưa nắng.
        zh: （南方）有柄、撑开后用来挡雨遮阳的用具。
        en: (Southern) A folding cover on a handle that keeps off rain or sun.
      equivalents: {zh: [伞, 雨伞], en: [umbrella]}
      examples:
        - vi: Gió mạnh quá, cây dù của má bị lật ngược luôn.
          zh: 风太大了，妈妈的伞都被吹翻了。
          en: The wind was so strong that Mom's umbrella blew inside out.
    - sense_key: parachute
      pos: noun
      classifier: chiếc
      definitions:
        vi: Tấm vải lớn bung ra để người hay vật rơi chậm từ trên cao xuống.
        zh: 张开后让人或物从高空慢慢落下的装备。
        en: A large cloth that opens to slow a fall from the sky.
      equivalents: {zh: [降落伞], en: [parachute]}
      examples:
        - vi: Nhảy khỏi máy bay gần một phút anh ấy mới mở dù.
          zh: 跳出飞机快一分钟，他才打开降落伞。
          en: He didn't open his parachute until nearly a minute after leaving the plane.
  relations:
    collocation: [cho dù]
    synonym: [mặc dù, tuy, ô]
    related: [dù sao]
- headword: dù sao
  frequency_level: 3
  senses:
    - sense_key: anyway
      pos: adverb
      definitions:
        vi: Thường đi với "cũng", nêu điều vẫn đúng trong mọi hoàn cảnh.
        zh: 常与“cũng”连用，表示不管情况如何，这一点不变。
        en: Often paired with "cũng" to state something that stays true whatever else happens.
      equivalents: {zh: [反正, 不管怎样, 毕竟], en: [anyway, after all]}
      examples:
        - vi: Ngồi thêm lát nữa đi, dù sao cũng lỡ xe rồi.
          zh: 再坐一会儿吧，反正车已经错过了。
          en: Stay a bit longer. You've missed the bus anyway.
  relations:
    related: [dù, mặc dù]
- headword: vì thế
  frequency_level: 2
  senses:
    - sense_key: therefore
      pos: conjunction
      definitions:
        vi: Dẫn ra kết quả của điều vừa nói.
        zh: 引出前面所说情况的结果。
        en: Introduces the result of what has just been said.
      equivalents: {zh: [所以, 因此], en: [so, therefore]}
      examples:
        - vi: Lan lớn lên ở Huế, vì thế cô ấy ăn cay rất giỏi.
          zh: 小兰在顺化长大，所以很能吃辣。
          en: Lan grew up in Hue, so she can handle very spicy food.
  relations:
    synonym: [vì vậy, do đó, cho nên]
- headword: do đó
  frequency_level: 3
  senses:
    - sense_key: consequently
      pos: conjunction
      definitions:
        vi: Dẫn ra kết quả hay kết luận, thường dùng trong văn viết.
        zh: 引出结果或结论，多用于书面语。
        en: Introduces a result or a conclusion, mostly in writing.
      equivalents: {zh: [因此, 因而], en: [therefore, consequently]}
      examples:
        - vi: Tranh lụa rất dễ phai màu, do đó phòng trưng bày luôn để đèn mờ.
          zh: 绢画很容易褪色，因此展厅的灯光总是很暗。
          en: Silk paintings fade easily, and the gallery is therefore kept dimly lit.
  relations:
    synonym: [vì thế, vì vậy]
    related: [do]
- headword: thế mà
  frequency_level: 3
  senses:
    - sense_key: and_yet
      pos: conjunction
      definitions:
        vi: Dẫn ra điều trái với mong đợi, có ý ngạc nhiên hoặc trách.
        zh: 引出与预料相反的情况，带有惊讶或责备的语气。
        en: Introduces something unexpected, with a note of surprise or blame.
      equivalents: {zh: [可是, 却, 居然], en: [and yet, yet]}
      examples:
        - vi: Tớ đặt ba cái báo thức, thế mà vẫn ngủ quên.
          zh: 我定了三个闹钟，居然还是睡过头了。
          en: I set three alarms, and yet I still overslept.
  relations:
    synonym: [vậy mà]
    related: [nhưng, tuy nhiên]
- headword: kẻo
  frequency_level: 3
  senses:
    - sense_key: or_else
      pos: conjunction
      definitions:
        vi: Đứng sau lời khuyên để nêu điều không hay cần tránh.
        zh: 用在劝告之后，引出要避免的不好结果。
        en: Follows a piece of advice and names the bad result to be avoided.
      equivalents: {zh: [免得, 以免, 不然], en: [or else, lest]}
      examples:
        - vi: Lấy cái cốc chặn xấp giấy lại kẻo gió thổi bay.
          zh: 拿杯子把那叠纸压住，免得被风吹跑。
          en: Put a cup on those papers, or else the wind will blow them away.
  relations:
    related: [nếu không, tránh]
- headword: miễn là
  frequency_level: 3
  senses:
    - sense_key: as_long_as
      pos: conjunction
      definitions:
        vi: Nêu điều kiện duy nhất cần có, còn những điều khác không quan trọng.
        zh: 引出唯一需要满足的条件，其他都不要紧。
        en: Introduces the only condition that matters.
      equivalents: {zh: [只要], en: [as long as, provided that]}
      examples:
        - vi: Phòng nhỏ cũng được, miễn là có cửa sổ.
          zh: 房间小点儿也行，只要有窗户。
          en: A small room is fine as long as it has a window.
  relations:
    synonym: [chỉ cần]
    related: [nếu, điều kiện]
- headword: trừ
  frequency_level: 2
  senses:
    - sense_key: except
      pos: preposition
      definitions:
        vi: Nêu người hay vật không được tính vào.
        zh: 引出不计算在内的人或事物。
        en: Introduces the person or thing that is left out.
      equivalents: {zh: [除了], en: [except]}
      examples:
        - vi: Rau gì tôi cũng ăn được, trừ diếp cá.
          zh: 除了鱼腥草，什么菜我都能吃。
          en: I can eat any greens except fish mint.
    - sense_key: subtract
      pos: verb
      definitions:
        vi: Lấy bớt một số ra khỏi số khác.
        zh: 从一个数里去掉另一个数。
        en: To take one number away from another.
      equivalents: {zh: [减], en: [subtract, minus]}
      examples:
        - vi: Đố con mười hai trừ năm còn mấy?
          zh: 考考你，十二减五等于几？
          en: Can you tell me what twelve minus five is?
    - sense_key: deduct
      pos: verb
      definitions:
        vi: Lấy bớt một phần tiền hay điểm của ai.
        zh: 从某人的钱或分数中拿掉一部分。
        en: To take off part of someone's money or points.
      equivalents: {zh: [扣, 扣除], en: [deduct, dock]}
      examples:
        - vi: Sao thẻ của tôi bị trừ tiền hai lần?
          zh: 我的卡怎么被扣了两次钱？
          en: Why was the money deducted from my card twice?
  relations:
    collocation: [trừ khi]
    antonym: [kể cả]
    related: [ngoài, chia, bớt]
- headword: kể cả
  frequency_level: 3
  senses:
    - sense_key: including
      pos: preposition
      definitions:
        vi: Nhấn mạnh rằng người hay vật nêu sau cũng được tính vào.
        zh: 强调后面的人或事物也算在内。
        en: Stresses that the person or thing named is counted too.
      equivalents: {zh: [包括], en: [including]}
      examples:
        - vi: Cá nhỏ chiên giòn thì ăn được hết, kể cả đầu.
          zh: 小鱼炸酥了全都能吃，包括鱼头。
          en: When small fish are fried crisp, you can eat every part, including the head.
    - sense_key: even_when
      pos: conjunction
      definitions:
        vi: Nêu một trường hợp đặc biệt mà điều đang nói vẫn đúng.
        zh: 举出一种特殊情况，表示所说的仍然成立。
        en: Introduces an extreme case in which the statement still holds.
      equivalents: {zh: [即使, 哪怕], en: [even, even if]}
      examples:
        - vi: Bác ấy sáng nào cũng tắm biển, kể cả khi trời rét.
          zh: 他每天早上都下海游泳，哪怕天很冷。
          en: He swims in the sea every morning, even when it's freezing.
  relations:
    synonym: [ngay cả]
    antonym: [trừ]
    related: [thậm chí]
- headword: thay vì
  frequency_level: 3
  senses:
    - sense_key: instead_of
      pos: preposition
      definitions:
        vi: Nêu việc hay vật không được chọn vì đã có cái khác thế vào.
        zh: 引出没有被选择、由别的做法取代的事物。
        en: Introduces the option that is dropped in favor of another.
      equivalents: {zh: [而不是, 与其], en: [instead of, rather than]}
      examples:
        - vi: Thay vì ngồi đoán, sao cậu không hỏi thẳng cô ấy?
          zh: 与其坐着瞎猜，你为什么不直接问她？
          en: Instead of sitting here guessing, why don't you just ask her?
  relations:
    related: [thay, thay vào đó]
- headword: đối với
  frequency_level: 2
  senses:
    - sense_key: from_viewpoint
      pos: preposition
      definitions:
        vi: Nêu người mà từ phía họ sự việc được nhìn nhận.
        zh: 引出从谁的角度来看问题。
        en: Introduces the person from whose point of view something is judged.
      equivalents: {zh: [对于, 对], en: [for, to]}
      examples:
        - vi: Đối với người mới học, sáu thanh điệu là phần khó nhất.
          zh: 对初学者来说，六个声调是最难的部分。
          en: For beginners, the six tones are the hardest part.
    - sense_key: toward
      pos: preposition
      definitions:
        vi: Nêu đối tượng mà một thái độ hay tác động hướng tới.
        zh: 引出态度或作用所针对的对象。
        en: Introduces the target of an attitude or an effect.
      equivalents: {zh: [对], en: [toward, regarding]}
      examples:
        - vi: Tôi không thích thái độ của anh ta đối với người phục vụ.
          zh: 我不喜欢他对服务员的态度。
          en: I don't like his attitude toward waiters.
  relations:
    related: [với, theo, về]
- headword: so với
  frequency_level: 2
  senses:
    - sense_key: compared_with
      pos: preposition
      definitions:
        vi: Nêu cái được lấy làm mốc để thấy sự hơn kém.
        zh: 引出用来比较的对象。
        en: Introduces the thing that something is measured against.
      equivalents: {zh: [比起, 相比], en: [compared with, compared to]}
      examples:
        - vi: So với Sài Gòn, tiền thuê nhà ở Cần Thơ dễ thở hơn nhiều.
          zh: 跟西贡相比，芹苴的房租压力小多了。
          en: Compared with Saigon, rent in Can Tho is far more manageable.
  relations:
    related: [so sánh, hơn]
- headword: nhân tiện
  frequency_level: 3
  senses:
    - sense_key: while_at_it
      pos: adverb
      definitions:
        vi: Chỉ việc làm luôn một việc khác vì đang có dịp thuận lợi.
        zh: 表示趁着做某事的方便，再做另一件事。
        en: Marks something extra that is done because the moment is convenient.
      equivalents: {zh: [顺便], en: [while at it, in passing]}
      examples:
        - vi: Cháu sang trả cái thang, nhân tiện biếu bác mấy quả xoài.
          zh: 我来还梯子，顺便给您带几个芒果。
          en: I came to return the ladder, and while I was at it I brought you some mangoes.
    - sense_key: by_the_way
      pos: adverb
      definitions:
        vi: Mở đầu một ý nói thêm, không thuộc chuyện chính đang bàn.
        zh: 用来引出正题以外附带要说的话。
        en: Introduces a remark that is apart from the main topic.
      equivalents: {zh: [对了, 顺便说一下], en: [by the way]}
      examples:
        - vi: Bữa tối ngon lắm. Nhân tiện, chị mua bộ đĩa này ở đâu thế?
          zh: 晚饭真好吃。对了，你这套盘子是在哪儿买的？
          en: Dinner was delicious. By the way, where did you get these plates?
  relations:
    related: [tiện, tiện đường, dịp]
- headword: tóm lại
  frequency_level: 3
  senses:
    - sense_key: in_short
      pos: adverb
      definitions:
        vi: Mở đầu câu nêu ý chính sau khi đã nói dài.
        zh: 说了很多之后，用来引出要点。
        en: Introduces the main point after a longer account.
      equivalents: {zh: [总之, 总而言之], en: [in short, in summary]}
      examples:
        - vi: Tóm lại, mình cần thêm hai người và một tuần nữa.
          zh: 总之，我们还需要两个人和一周时间。
          en: In short, we need two more people and one more week.
  relations:
    related: [nói chung, cuối cùng]
- headword: hầu như
  frequency_level: 3
  senses:
    - sense_key: almost
      pos: adverb
      definitions:
        vi: Chỉ mức gần như hoàn toàn, có rất ít ngoại lệ.
        zh: 表示接近全部，例外很少。
        en: Shows that something is true with very few exceptions.
      equivalents: {zh: [几乎], en: [almost, practically]}
      examples:
        - vi: Từ khi có con, vợ chồng tôi hầu như không đi xem phim nữa.
          zh: 有了孩子以后，我们俩几乎不去看电影了。
          en: Since we had the baby, we almost never go to the movies.
  relations:
    synonym: [gần như]
    related: [hầu hết]
- headword: có vẻ
  frequency_level: 2
  senses:
    - sense_key: seem
      pos: verb
      definitions:
        vi: Gây ấn tượng là như thế nào đó, xét theo bề ngoài.
        zh: 从表面看给人某种印象。
        en: To give a certain impression from the outside.
      equivalents: {zh: [看起来, 似乎], en: [seem, look]}
      examples:
        - vi: Con mèo có vẻ không ưa anh lắm.
          zh: 这只猫似乎不太喜欢你。
          en: The cat doesn't seem to like you much.
  relations:
    collocation: [có vẻ như]
    synonym: [hình như]
    related: [có lẽ]
- headword: chẳng hạn
  frequency_level: 3
  senses:
    - sense_key: for_instance
      pos: adverb
      definitions:
        vi: Đứng trước hoặc sau điều được nêu ra làm ví dụ.
        zh: 用在所举例子的前面或后面。
        en: Placed before or after something given as an example.
      equivalents: {zh: [比如, 例如], en: [for instance, for example, say]}
      examples:
        - vi: Mình tặng thầy cái gì nhỏ thôi, một hộp trà chẳng hạn.
          zh: 我们送老师一点儿小东西就行，比如一盒茶叶。
          en: Let's give our teacher something small, a box of tea for instance.
  relations:
    collocation: [chẳng hạn như]
    synonym: [ví dụ]
- headword: liệu
  frequency_level: 3
  senses:
    - sense_key: whether
      pos: particle
      definitions:
        vi: Mở đầu câu hỏi về điều mà người nói còn băn khoăn, chưa chắc.
        zh: 用在问句开头，表示对某事没有把握。
        en: Opens a question about something the speaker is unsure of.
      equivalents: {zh: [是否, 会不会], en: [whether]}
      examples:
        - vi: Hai mươi năm rồi, liệu cô giáo còn nhớ mình không?
          zh: 二十年了，不知道老师是否还记得我们。
          en: It's been twenty years. I wonder whether our teacher still remembers us.
    - sense_key: manage
      pos: verb
      definitions:
        vi: Xem xét tình hình để tự tìm cách lo cho ổn.
        zh: 看情况自己想办法处理。
        en: To size up a situation and find a way to handle it.
      equivalents: {zh: [看着办, 想办法], en: [manage, figure out]}
      examples:
        - vi: Chuyện tiền nong cứ để anh liệu.
          zh: 钱的事就让我来想办法。
          en: Leave the money side to me and I'll figure it out.
  relations:
    related: [có lẽ, lo]
- headword: hề
  frequency_level: 3
  senses:
    - sense_key: at_all
      pos: particle
      definitions:
        vi: Đứng sau "không", "chưa" hay "chẳng" để phủ định mạnh hơn.
        zh: 用在“không”“chưa”或“chẳng”后，加强否定。
        en: Follows "không", "chưa" or "chẳng" to make the negative stronger.
      equivalents: {zh: [根本, 丝毫], en: [at all, ever]}
      examples:
        - vi: Tôi chưa hề nghe đến cái tên này.
          zh: 我根本没听说过这个名字。
          en: I've never even heard that name.
    - sense_key: clown
      pos: noun
      classifier: chú
      definitions:
        vi: Người biểu diễn chuyên làm trò cho khán giả cười.
        zh: 专门做滑稽动作逗观众笑的演员。
        en: A performer who acts silly to make an audience laugh.
      equivalents: {zh: [小丑], en: [clown]}
      examples:
        - vi: Chú hề mũi đỏ vừa bước ra là bọn trẻ reo ầm lên.
          zh: 红鼻子小丑一出场，孩子们就欢呼起来。
          en: The children cheered the moment the red-nosed clown came on.
  relations:
    collocation: [không hề]
    related: [chẳng, không bao giờ]
- headword: chả
  frequency_level: 3
  senses:
    - sense_key: not
      pos: adverb
      definitions:
        vi: Từ phủ định dùng trong lời nói thân mật, mạnh hơn "không".
        zh: 口语中的否定词，语气比“không”强。
        en: A casual spoken negative that is stronger than "không".
      equivalents: {zh: [不, 没], en: [not]}
      examples:
        - vi: Ngồi câu từ sáng đến giờ mà chả được con nào.
          zh: 从早上钓到现在，一条也没钓着。
          en: I've been fishing since morning and haven't caught a thing.
    - sense_key: meat_patty
      pos: noun
      classifier: miếng
      definitions:
        vi: Món làm từ thịt hay cá băm, giã hoặc thái miếng, ướp rồi rán, nướng hay hấp.
        zh: 把肉或鱼剁碎、调味后煎、烤或蒸成的食品。
        en: Seasoned meat or fish, usually ground, that is fried, grilled or steamed.
      equivalents: {zh: [肉饼, 鱼饼], en: [patty, Vietnamese sausage]}
      examples:
        - vi: Chả nướng than bao giờ cũng thơm hơn.
          zh: 炭火烤的肉饼总是更香。
          en: Patties always smell better grilled over charcoal.
  relations:
    synonym: [chẳng, không]
    related: [bún chả, nem]
- headword: nha
  frequency_level: 2
  senses:
    - sense_key: friendly_request
      pos: particle
      definitions:
        vi: (Miền Nam) Đặt cuối câu để dặn dò hay rủ một cách thân mật.
        zh: （南方）用在句末，使叮嘱或提议显得亲切。
        en: (Southern) Ends a reminder or a suggestion on a friendly note.
      equivalents: {zh: [哦, 啊], en: [okay]}
      examples:
        - vi: Tới nơi nhớ gọi cho má nha con.
          zh: 到了记得给妈打个电话啊。
          en: Call me when you get there, okay, honey?
  relations:
    synonym: [nhé]
    related: [nè]
- headword: nè
  frequency_level: 3
  senses:
    - sense_key: look_here
      pos: particle
      definitions:
        vi: (Miền Nam) Đặt đầu hoặc cuối câu để người nghe chú ý tới cái ở ngay gần.
        zh: （南方）用在句首或句末，让对方注意眼前的事物。
        en: (Southern) Starts or ends a sentence to draw attention to something close by.
      equivalents: {zh: [喏, 呢], en: [here, hey, look]}
      examples:
        - vi: Khỏi kiếm nữa, mắt kính của ba đây nè.
          zh: 爸，别找了，您的眼镜在这儿呢。
          en: You can stop looking, Dad. Your glasses are right here.
  relations:
    synonym: [này]
    related: [nha, kìa]
- headword: cơ
  frequency_level: 3
  senses:
    - sense_key: insisting
      pos: particle
      definitions:
        vi: (Miền Bắc) Đặt cuối câu để nhấn mạnh điều khác với ý người nghe, có khi mang vẻ nũng nịu hay khoe.
        zh: （北方）用在句末，强调与对方所想的不同，有时带撒娇或夸耀的语气。
        en: (Northern) Ends a sentence to insist on something the listener did not expect, sometimes in a pleading or boasting tone.
      equivalents: {zh: [嘛, 呢], en: []}
      examples:
        - vi: Không, con thích quả bóng màu đỏ cơ!
          zh: 不，我就要红色的球嘛！
          en: No, it's the red ball I want!
    - sense_key: muscle
      pos: noun
      definitions:
        vi: Phần thịt trong người co giãn được để tạo ra cử động.
        zh: 身体里能收缩、产生动作的组织。
        en: Body tissue that tightens and relaxes to produce movement.
      equivalents: {zh: [肌肉], en: [muscle]}
      examples:
        - vi: Không khởi động kỹ là dễ bị căng cơ lắm.
          zh: 不好好热身很容易拉伤肌肉。
          en: It's easy to pull a muscle if you don't warm up properly.
  relations:
    collocation: [cơ mà]
    related: [chứ, xương]
- headword: kìa
  frequency_level: 3
  senses:
    - sense_key: look_there
      pos: particle
      definitions:
        vi: Đặt đầu hoặc cuối câu để chỉ cho người nghe điều họ chưa để ý, thường ở xa.
        zh: 用在句首或句末，提醒对方看还没注意到的事物，多在远处。
        en: Starts or ends a sentence to point out something the listener has not noticed, often at a distance.
      equivalents: {zh: [瞧, 你看], en: [look, over there]}
      examples:
        - vi: Mẹ ơi, cầu vồng kìa!
          zh: 妈妈，你看，彩虹！
          en: Look, Mom, a rainbow!
    - sense_key: three_away
      pos: determiner
      definitions:
        vi: Đứng sau "ngày", "hôm" hay "năm" để chỉ thời điểm xa hơn "kia" một bậc.
        zh: 用在“ngày”“hôm”或“năm”后，表示比“kia”再远一天或一年。
        en: Follows "ngày", "hôm" or "năm" for a time three days or years away, one step beyond "kia".
      equivalents: {zh: [], en: []}
      examples:
        - vi: Ngày kia tôi còn ở Huế, ngày kìa mới về.
          zh: 后天我还在顺化，大后天才回来。
          en: I'll still be in Hue the day after tomorrow and won't be back until the day after that.
  relations:
    related: [kia, nè]
- headword: ủa
  frequency_level: 3
  senses:
    - sense_key: surprise
      pos: interjection
      definitions:
        vi: (Miền Nam) Tiếng thốt ra khi thấy điều khác với mình nghĩ.
        zh: （南方）发现情况跟自己想的不一样时发出的声音。
        en: (Southern) Said on noticing that things are not as you thought.
      equivalents: {zh: [咦], en: [huh, oh]}
      examples:
        - vi: Ủa, bữa nay anh không đi làm hả?
          zh: 咦，你今天不上班吗？
          en: Huh, aren't you working today?
  relations:
    related: [ôi, hả, ngạc nhiên]
- headword: a lô
  frequency_level: 2
  senses:
    - sense_key: phone_greeting
      pos: interjection
      definitions:
        vi: Tiếng mở đầu khi nghe điện thoại hoặc nói qua loa.
        zh: 接电话或用喇叭讲话时开头说的话。
        en: Said when answering the phone or starting to speak over a loudspeaker.
      equivalents: {zh: [喂], en: [hello]}
      examples:
        - vi: A lô, chị Mai phải không ạ? Chị xuống nhận hàng giúp em.
          zh: 喂，是梅姐吗？麻烦下来取一下快递。
          en: Hello, is this Mai? Could you come down for your package?
  relations:
    related: [điện thoại, nghe máy, chào]
- headword: bất cứ
  frequency_level: 3
  senses:
    - sense_key: any
      pos: determiner
      definitions:
        vi: Đi với "ai", "gì", "nào" hay "đâu" để nói không loại trừ trường hợp nào.
        zh: 与“ai”“gì”“nào”或“đâu”连用，表示没有例外。
        en: Used with "ai", "gì", "nào" or "đâu" to show that nothing is ruled out.
      equivalents: {zh: [任何], en: [any]}
      examples:
        - vi: Đừng đọc mã này cho bất cứ ai.
          zh: 不要把这个验证码告诉任何人。
          en: Don't give this code to anyone.
  relations:
    collocation: [bất cứ lúc nào]
    related: [mọi, tất cả]
- headword: bao
  frequency_level: 3
  senses:
    - sense_key: sack
      pos: noun
      classifier: cái
      definitions:
        vi: Túi hoặc vỏ dùng để đựng hay bọc đồ.
        zh: 用来装东西或套在东西外面的袋子。
        en: A bag or cover that holds or wraps something.
      equivalents: {zh: [袋子, 袋, 包], en: [sack, bag, pack]}
      examples:
        - vi: Anh khiêng giúp em bao xi măng này vào sân với.
          zh: 帮我把这袋水泥抬进院子吧。
          en: Help me carry this sack of cement into the yard, will you?
    - sense_key: so_many
      pos: determiner
      definitions:
        vi: Đứng trước danh từ để nhấn mạnh số lượng rất lớn.
        zh: 用在名词前，强调数量很多。
        en: Used before a noun to stress how large the amount is.
      equivalents: {zh: [多少, 许多], en: [so many, so much]}
      examples:
        - vi: Bao năm rồi mà con ngõ này vẫn y như cũ.
          zh: 多少年了，这条巷子还是老样子。
          en: After so many years, this alley is still just the same.
    - sense_key: how
      pos: pronoun
      definitions:
        vi: Đứng trước "lâu", "xa" để hỏi về mức độ, ở miền Nam còn đi với các tính từ khác.
        zh: 用在“lâu”“xa”前询问程度，在南方也用在别的形容词前。
        en: Used before "lâu" or "xa", and in the South before other adjectives too, to ask about degree.
      equivalents: {zh: [多], en: [how]}
      examples:
        - vi: Cái bàn chị cần bao lớn?
          zh: 你要的桌子多大？
          en: How big a table do you need?
    - sense_key: treat
      pos: verb
      definitions:
        vi: Trả tiền ăn uống hay vui chơi cho người khác.
        zh: 替别人付吃喝玩乐的钱。
        en: To pay for someone else's food, drink or fun.
      equivalents: {zh: [请客, 请], en: [treat]}
      examples:
        - vi: Cứ gọi thoải mái, hôm nay tớ bao.
          zh: 随便点，今天我请客。
          en: Order whatever you like. It's my treat today.
    - sense_key: cover_cost
      pos: verb
      definitions:
        vi: Tính luôn một khoản vào giá hay vào lương, không phải trả riêng.
        zh: 把某项费用算在价钱或待遇里，不用另付。
        en: To include a cost in a price or a job offer so that it is not paid separately.
      equivalents: {zh: [包], en: [include, cover]}
      examples:
        - vi: Giá thuê này đã bao điện nước chưa cô?
          zh: 阿姨，这个租金包水电吗？
          en: Does this rent include utilities, ma'am?
  relations:
    collocation: [bao xa, biết bao]
    related: [túi, bao nhiêu, mời]
- headword: mỗi khi
  frequency_level: 3
  senses:
    - sense_key: whenever
      pos: conjunction
      definitions:
        vi: Nêu hoàn cảnh mà lần nào xảy ra cũng kéo theo cùng một việc.
        zh: 引出一种情况，它每次出现都伴随同一件事。
        en: Introduces a situation that brings the same result each time.
      equivalents: {zh: [每当], en: [whenever, every time]}
      examples:
        - vi: Mỗi khi ngửi thấy mùi hoa sữa, tôi lại nhớ Hà Nội.
          zh: 每当闻到糖胶树的花香，我就想起河内。
          en: Whenever I smell milkwood blossoms, I miss Hanoi.
  relations:
    synonym: [hễ]
    related: [khi, mỗi]
- headword: hễ
  frequency_level: 4
  senses:
    - sense_key: as_soon_as
      pos: conjunction
      definitions:
        vi: Đi với "là" hoặc "thì", nêu điều kiện cứ có là kết quả xảy ra ngay.
        zh: 与“là”或“thì”连用，表示条件一出现，结果就必然发生。
        en: Paired with "là" or "thì" for a condition that always triggers the same result.
      equivalents: {zh: [只要, 一旦], en: [whenever, as soon as]}
      examples:
        - vi: Em trai tôi hễ nói dối là đỏ tai.
          zh: 我弟弟只要一撒谎，耳朵就红。
          en: Whenever my little brother tells a lie, his ears turn red.
  relations:
    synonym: [mỗi khi]
    related: [cứ, nếu]
- headword: hẳn
  frequency_level: 3
  senses:
    - sense_key: completely
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ việc diễn ra trọn vẹn, dứt khoát.
        zh: 用在动词后，表示彻底、不再反复。
        en: Used after a verb to show that something is total and final.
      equivalents: {zh: [完全, 彻底], en: [completely, for good]}
      examples:
        - vi: Đợi xe dừng hẳn rồi hãy xuống.
          zh: 等车完全停稳了再下。
          en: Wait until the bus has stopped completely before you get off.
    - sense_key: noticeably
      pos: adverb
      definitions:
        vi: Đứng sau tính từ, chỉ sự khác biệt dễ nhận thấy.
        zh: 用在形容词后，表示差别很容易看出来。
        en: Used after an adjective for a difference that is easy to see.
      equivalents: {zh: [明显], en: [noticeably, much]}
      examples:
        - vi: Cạo râu xong trông anh trẻ hẳn ra.
          zh: 刮了胡子，你看起来明显年轻了。
          en: You look much younger now that you've shaved.
    - sense_key: surely
      pos: adverb
      definitions:
        vi: Dùng khi đoán một điều mà mình khá tin là đúng.
        zh: 用于很有把握的推测。
        en: Used for a guess that the speaker is confident about.
      equivalents: {zh: [想必, 一定], en: [surely, must]}
      examples:
        - vi: Nuôi năm đứa con một mình, hẳn bà đã vất vả lắm.
          zh: 一个人养大五个孩子，她想必吃了很多苦。
          en: Raising five children alone must have been very hard on her.
  relations:
    collocation: [không hẳn]
    synonym: [hoàn toàn]
    related: [chắc]
- headword: toàn
  frequency_level: 2
  senses:
    - sense_key: nothing_but
      pos: adverb
      definitions:
        vi: Chỉ ý tất cả đều cùng một loại, không có thứ gì khác.
        zh: 表示全部是同一类，没有别的。
        en: Shows that everything is of one kind, with nothing else.
      equivalents: {zh: [全是, 净], en: [nothing but, all]}
      examples:
        - vi: Con cá này toàn xương, chẳng có mấy thịt.
          zh: 这条鱼全是刺，没多少肉。
          en: This fish is all bones, with hardly any meat.
    - sense_key: whole
      pos: determiner
      definitions:
        vi: Đứng trước danh từ, chỉ hết cả phạm vi được nói tới.
        zh: 用在名词前，表示整个范围。
        en: Used before a noun to cover every part of it.
      equivalents: {zh: [全, 整个], en: [whole, entire]}
      examples:
        - vi: Thư riêng mà tôi lại bấm gửi cho toàn công ty.
          zh: 明明是私人邮件，我却发给了全公司。
          en: It was a private email, and I sent it to the whole company.
    - sense_key: always
      pos: adverb
      definitions:
        vi: Đứng trước động từ trong lời nói, chỉ việc lần nào cũng làm như thế.
        zh: 口语中用在动词前，表示每次都这样。
        en: Used before a verb in speech for something done the same way every time.
      equivalents: {zh: [总是, 老是], en: [always]}
      examples:
        - vi: Anh toàn hứa rồi quên thôi.
          zh: 你总是答应了又忘。
          en: You always make promises and then forget them.
  relations:
    collocation: [toàn bộ]
    related: [tất cả, cả, chỉ]
- headword: sẵn
  frequency_level: 3
  senses:
    - sense_key: in_advance
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ việc làm xong từ trước để khi cần là dùng được.
        zh: 用在动词后，表示事先做好，需要时就能用。
        en: Used after a verb for something done ahead of the time it is needed.
      equivalents: {zh: [事先, 预先], en: [in advance, ready]}
      examples:
        - vi: Mẹ ướp sẵn thịt rồi, con chỉ việc nướng thôi.
          zh: 妈妈事先把肉腌好了，你烤一下就行。
          en: I marinated the meat in advance, so all you have to do is grill it.
    - sense_key: on_hand
      pos: adjective
      definitions:
        vi: Đang có ngay đó, không phải tìm hay chờ.
        zh: 手边就有，不用找也不用等。
        en: Already there, with no need to search or wait.
      equivalents: {zh: [现成, 现有], en: [available, on hand]}
      examples:
        - vi: Nhà đang sẵn chuối chín, hay mình làm bánh đi.
          zh: 家里有现成的熟香蕉，我们做蛋糕吧。
          en: We have ripe bananas on hand, so why don't we bake a cake?
  relations:
    collocation: [có sẵn, chuẩn bị sẵn]
    related: [sẵn sàng, trước]
- headword: kịp
  frequency_level: 2
  senses:
    - sense_key: in_time
      pos: adverb
      definitions:
        vi: Có đủ thời gian để làm việc gì trước khi quá muộn.
        zh: 还有足够的时间做某事，不至于太晚。
        en: With enough time to do something before it is too late.
      equivalents: {zh: [来得及, 及时], en: [in time]}
      examples:
        - vi: Bây giờ bắt taxi ra ga thì vẫn kịp đấy.
          zh: 现在打车去火车站还来得及。
          en: If you take a taxi now, you'll still get to the station in time.
    - sense_key: keep_up
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ việc đạt ngang mức của người hay vật đi trước.
        zh: 用在动词后，表示达到前面的人或事物的速度、水平。
        en: Used after a verb for drawing level with someone or something ahead.
      equivalents: {zh: [跟上, 赶上], en: [keep up, catch up]}
      examples:
        - vi: Nghỉ học hai tuần, em sợ khó theo kịp các bạn.
          zh: 缺了两周课，我怕很难跟上同学们。
          en: After missing two weeks of school, I'm afraid it'll be hard to catch up.
  relations:
    collocation: [không kịp, kịp giờ]
    antonym: [lỡ, muộn]
- headword: suýt
  frequency_level: 3
  senses:
    - sense_key: nearly
      pos: adverb
      definitions:
        vi: Đứng trước động từ, chỉ việc chỉ thiếu chút nữa là xảy ra.
        zh: 用在动词前，表示事情眼看要发生却没有发生。
        en: Used before a verb for something that came close to happening but did not.
      equivalents: {zh: [差点儿, 险些], en: [nearly, almost]}
      examples:
        - vi: Hai lọ giống nhau quá, tôi suýt cho muối vào cà phê.
          zh: 两个罐子太像了，我差点儿把盐放进咖啡里。
          en: The two jars look so alike that I nearly put salt in my coffee.
  relations:
    collocation: [suýt nữa]
    related: [gần, sắp]
- headword: liền
  frequency_level: 3
  senses:
    - sense_key: right_away
      pos: adverb
      definitions:
        vi: Chỉ việc xảy ra ngay, không chậm chút nào.
        zh: 表示马上发生，一点儿也不耽搁。
        en: Shows that something happens without any delay.
      equivalents: {zh: [马上, 立刻], en: [right away, at once]}
      examples:
        - vi: Chị ngồi đi, em bưng ra liền.
          zh: 您先坐，我马上端过来。
          en: Have a seat and I'll bring it out right away.
    - sense_key: thereupon
      pos: adverb
      definitions:
        vi: Đứng trước động từ khi kể chuyện, chỉ việc xảy ra ngay sau một việc khác.
        zh: 叙述时用在动词前，表示一件事紧接着另一件事发生。
        en: Used before a verb in a story for an action that directly follows another.
      equivalents: {zh: [就, 便, 随即], en: [promptly, immediately]}
      examples:
        - vi: Nghe tiếng xe của chủ, con chó liền chạy ra cổng.
          zh: 一听到主人的车声，狗就跑到了大门口。
          en: Hearing its owner's bike, the dog promptly ran to the gate.
    - sense_key: in_a_row
      pos: adverb
      definitions:
        vi: Nối tiếp nhau, không bị ngắt quãng.
        zh: 一个接一个，中间不间断。
        en: One after another without a break.
      equivalents: {zh: [连续, 一连], en: [in a row, straight]}
      examples:
        - vi: Ăn bánh chưng năm ngày liền thì ai mà chẳng ngán.
          zh: 一连吃五天粽子，谁不腻啊。
          en: Anyone would get sick of sticky rice cake after five days in a row.
    - sense_key: adjoining
      pos: adjective
      definitions:
        vi: Ở sát bên nhau, không có khoảng cách.
        zh: 紧靠在一起，中间没有间隔。
        en: Side by side with no gap between.
      equivalents: {zh: [相连, 紧挨], en: [adjoining, next to]}
      examples:
        - vi: Suất bảy giờ còn ba ghế liền nhau không em?
          zh: 七点那场还有三个相连的座位吗？
          en: Are there three seats next to each other for the seven o'clock show?
  relations:
    synonym: [ngay, lập tức]
    related: [suốt, bên cạnh]
- headword: suốt ngày
  frequency_level: 3
  senses:
    - sense_key: all_day_long
      pos: phrase
      definitions:
        vi: Từ sáng đến tối, thường có ý chê là quá nhiều.
        zh: 从早到晚，常带有嫌太多的意思。
        en: From morning to night, often said as a complaint.
      equivalents: {zh: [整天, 成天], en: [all day long]}
      examples:
        - vi: Suốt ngày dán mắt vào màn hình thì cận là phải.
          zh: 整天盯着屏幕，难怪会近视。
          en: No wonder you're nearsighted, staring at a screen all day long.
  relations:
    related: [suốt, ngày]
- headword: suốt đời
  frequency_level: 4
  senses:
    - sense_key: for_life
      pos: phrase
      definitions:
        vi: Trong toàn bộ thời gian một người còn sống.
        zh: 在一个人活着的全部时间里。
        en: For as long as a person lives.
      equivalents: {zh: [一辈子, 终生], en: [for life]}
      examples:
        - vi: Ơn này của bác, cháu sẽ nhớ suốt đời.
          zh: 您的这份恩情，我会记一辈子。
          en: I'll remember your kindness for the rest of my life.
  relations:
    related: [suốt, mãi mãi]
- headword: cho dù
  frequency_level: 3
  senses:
    - sense_key: even_if
      pos: phrase
      definitions:
        vi: Nêu một giả thiết bất lợi để nhấn mạnh kết quả vẫn không đổi.
        zh: 提出不利的假设，强调结果仍然不变。
        en: Introduces an unfavorable possibility to stress that the outcome stays the same.
      equivalents: {zh: [就算, 即使], en: [even if]}
      examples:
        - vi: Cho dù họ trả gấp ba, ông cũng không bán mảnh vườn.
          zh: 就算他们出三倍的价钱，爷爷也不卖那个园子。
          en: Grandpa won't sell the garden even if they offer triple.
  relations:
    related: [dù, cho]
- headword: vậy mà
  frequency_level: 3
  senses:
    - sense_key: and_yet
      pos: phrase
      definitions:
        vi: Nối hai ý trái nhau, tỏ vẻ bất ngờ.
        zh: 连接两个相反的意思，表示意外。
        en: Links two clashing facts with a sense of surprise.
      equivalents: {zh: [竟然, 可是], en: [and yet]}
      examples:
        - vi: Quán không có cả biển hiệu, vậy mà khách xếp hàng dài.
          zh: 这家店连招牌都没有，顾客竟然排着长队。
          en: The place doesn't even have a sign, and yet there's a long line.
  relations:
    synonym: [thế mà]
    related: [vậy, mà]
- headword: trừ khi
  frequency_level: 3
  senses:
    - sense_key: unless
      pos: phrase
      definitions:
        vi: Nêu trường hợp duy nhất khiến điều đang nói không còn đúng.
        zh: 引出唯一的例外条件。
        en: Introduces the one case in which the statement would not hold.
      equivalents: {zh: [除非], en: [unless]}
      examples:
        - vi: Đừng đánh thức tôi, trừ khi có việc gấp.
          zh: 除非有急事，否则别叫醒我。
          en: Don't wake me unless it's urgent.
  relations:
    related: [trừ, khi]
- headword: thay vào đó
  frequency_level: 4
  senses:
    - sense_key: instead
      pos: phrase
      definitions:
        vi: Dẫn ra cái được dùng để thế chỗ điều vừa nói.
        zh: 引出用来代替前面所说事物的做法。
        en: Introduces what takes the place of the thing just mentioned.
      equivalents: {zh: [取而代之, 改为], en: [instead]}
      examples:
        - vi: Siêu thị bỏ túi ni lông và thay vào đó gói rau bằng lá chuối.
          zh: 超市不再用塑料袋，改为用香蕉叶包菜。
          en: The supermarket has dropped plastic bags and wraps vegetables in banana leaves instead.
  relations:
    related: [thay, thay vì]
- headword: gần như
  frequency_level: 3
  senses:
    - sense_key: nearly
      pos: phrase
      definitions:
        vi: Chỉ còn thiếu rất ít là đạt tới mức nào đó.
        zh: 只差一点儿就达到某种程度。
        en: Falling only a little short of a certain state.
      equivalents: {zh: [几乎, 差不多], en: [nearly, almost]}
      examples:
        - vi: Đôi giày này em mới đi hai lần, còn gần như mới.
          zh: 这双鞋我只穿过两次，几乎是新的。
          en: I've only worn these shoes twice, so they're nearly new.
  relations:
    synonym: [hầu như]
    related: [gần, như]
- headword: có vẻ như
  frequency_level: 3
  senses:
    - sense_key: it_seems
      pos: phrase
      definitions:
        vi: Mở đầu một nhận xét dựa trên điều quan sát được.
        zh: 引出根据观察得出的推测。
        en: Opens a guess based on what can be observed.
      equivalents: {zh: [看来, 看样子], en: [it seems, apparently]}
      examples:
        - vi: Có vẻ như chúng ta là những người đến sớm nhất.
          zh: 看来我们是到得最早的。
          en: It seems we're the first to arrive.
  relations:
    related: [có vẻ, như]
- headword: chẳng hạn như
  frequency_level: 3
  senses:
    - sense_key: such_as
      pos: phrase
      definitions:
        vi: Dẫn ra một hay vài ví dụ cho điều vừa nói.
        zh: 为前面的话引出一个或几个例子。
        en: Introduces one or more examples of what was just mentioned.
      equivalents: {zh: [比如说, 例如], en: [such as]}
      examples:
        - vi: Tiếng Việt mượn nhiều từ tiếng Pháp, chẳng hạn như tên các bộ phận xe đạp.
          zh: 越南语借用了不少法语词，比如说自行车零件的名称。
          en: Vietnamese borrowed many French words, such as the names of bicycle parts.
  relations:
    related: [chẳng hạn, như]
- headword: không hề
  frequency_level: 3
  senses:
    - sense_key: not_at_all
      pos: phrase
      definitions:
        vi: Phủ định hoàn toàn, dù chỉ một chút cũng không.
        zh: 表示完全否定，连一点儿也没有。
        en: Denies something completely, down to the smallest degree.
      equivalents: {zh: [毫不, 一点儿也不], en: [not at all]}
      examples:
        - vi: Món này nhìn đỏ thế thôi chứ không hề cay.
          zh: 这道菜只是看着红，其实一点儿也不辣。
          en: This dish looks very red, but it's not at all spicy.
  relations:
    related: [không, hề]
- headword: cơ mà
  frequency_level: 4
  senses:
    - sense_key: reminder
      pos: phrase
      definitions:
        vi: (Miền Bắc) Đặt cuối câu để nhắc lại một điều trái với việc đang thấy.
        zh: （北方）用在句末，提起与眼前情况不符的事实。
        en: (Northern) Ends a sentence that recalls a fact at odds with what is happening.
      equivalents: {zh: [嘛, 明明], en: []}
      examples:
        - vi: Lại trà sữa à? Cậu bảo đang giảm cân cơ mà.
          zh: 又喝奶茶？你不是说在减肥嘛。
          en: Bubble tea again? But you said you were on a diet.
    - sense_key: but
      pos: phrase
      definitions:
        vi: (Miền Bắc) Nối hai ý trái nhau trong lời nói thân mật.
        zh: （北方）口语中用来表示转折。
        en: (Northern) Links two contrasting ideas in casual speech.
      equivalents: {zh: [不过], en: [but]}
      examples:
        - vi: Tớ cũng muốn đi, cơ mà chẳng ai trông con cho.
          zh: 我也想去，不过没人帮我看孩子。
          en: I'd like to go too, but there's no one to watch the kids.
  relations:
    related: [cơ, mà, nhưng]
- headword: bất cứ lúc nào
  frequency_level: 3
  senses:
    - sense_key: anytime
      pos: phrase
      definitions:
        vi: Vào thời điểm nào cũng được hoặc cũng có thể.
        zh: 不论什么时候。
        en: At whatever moment it may be.
      equivalents: {zh: [随时], en: [anytime, at any time]}
      examples:
        - vi: Cành cây mục này có thể gãy bất cứ lúc nào.
          zh: 这根枯树枝随时可能断。
          en: This rotten branch could snap at any time.
  relations:
    related: [bất cứ, lúc, nào]
- headword: biết bao
  frequency_level: 4
  senses:
    - sense_key: how_very
      pos: phrase
      definitions:
        vi: Dùng để cảm thán về mức độ hay số lượng rất lớn.
        zh: 用来感叹程度很深或数量很多。
        en: Used to exclaim over a great degree or amount.
      equivalents: {zh: [多么], en: [how, so much]}
      examples:
        - vi: Giá có bố ở đây thì vui biết bao!
          zh: 要是爸爸在这儿，该多么开心啊！
          en: How lovely it would be if Dad were here!
  relations:
    related: [biết, bao]
- headword: không hẳn
  frequency_level: 3
  senses:
    - sense_key: not_exactly
      pos: phrase
      definitions:
        vi: Chỉ đúng một phần chứ không đúng hoàn toàn.
        zh: 表示只对一部分，并非完全如此。
        en: Says that something is only partly true.
      equivalents: {zh: [不完全是, 未必], en: [not entirely, not exactly, not necessarily]}
      examples:
        - vi: Tôi đổi việc không hẳn vì lương.
          zh: 我换工作不完全是为了工资。
          en: My decision to change jobs wasn't entirely about the pay.
  relations:
    related: [không, hẳn]
- headword: toàn bộ
  frequency_level: 3
  senses:
    - sense_key: entire
      pos: phrase
      definitions:
        vi: Hết mọi phần, không sót phần nào.
        zh: 所有的部分，一点儿不漏。
        en: Every part of something, with nothing left out.
      equivalents: {zh: [全部], en: [all, entire]}
      examples:
        - vi: Toàn bộ tiền bán vé sẽ được gửi tới vùng lũ.
          zh: 门票收入将全部捐给洪灾地区。
          en: All the ticket money will go to the flooded areas.
  relations:
    related: [toàn, tất cả]
- headword: có sẵn
  frequency_level: 3
  senses:
    - sense_key: available
      pos: phrase
      definitions:
        vi: Đã có từ trước, dùng hoặc mua được ngay.
        zh: 本来就有，可以马上用或买到。
        en: Already there and ready to be used or bought.
      equivalents: {zh: [备有, 现成], en: [available, in stock]}
      examples:
        - vi: Không cần mang khăn đâu, ở bể bơi có sẵn rồi.
          zh: 不用带毛巾，游泳池那儿有现成的。
          en: There's no need to bring a towel. They're available at the pool.
  relations:
    related: [có, sẵn]
- headword: không kịp
  frequency_level: 3
  senses:
    - sense_key: not_in_time
      pos: phrase
      definitions:
        vi: Thiếu thời gian nên không làm được việc gì.
        zh: 因为时间不够而做不了某事。
        en: Unable to do something because there is too little time.
      equivalents: {zh: [来不及], en: [too late, have no time]}
      examples:
        - vi: Thầy xóa bảng nhanh quá, em không kịp chép.
          zh: 老师黑板擦得太快，我来不及抄。
          en: The teacher erased the board so fast that I had no time to copy it down.
  relations:
    related: [không, kịp]
- headword: kịp giờ
  frequency_level: 4
  senses:
    - sense_key: in_time_for
      pos: phrase
      definitions:
        vi: Không muộn hơn thời điểm đã định.
        zh: 不晚于规定的时间。
        en: Early enough for a set time.
      equivalents: {zh: [赶得上, 按时], en: [in time]}
      examples:
        - vi: Nhà trai phải đi từ năm giờ sáng cho kịp giờ đón dâu.
          zh: 为了按时接亲，男方家早上五点就得出发。
          en: The groom's family had to leave at five in the morning to fetch the bride in time.
  relations:
    related: [kịp, giờ]
- headword: suýt nữa
  frequency_level: 3
  senses:
    - sense_key: very_nearly
      pos: phrase
      definitions:
        vi: Nói về việc tưởng đã xảy ra nhưng cuối cùng thì không.
        zh: 表示某事眼看就要发生，最后却没发生。
        en: Said of something that was about to happen but in the end did not.
      equivalents: {zh: [差一点儿], en: [almost, very nearly]}
      examples:
        - vi: May mà em gọi, suýt nữa anh đi quá bến.
          zh: 幸亏你叫我，我差一点儿就坐过站了。
          en: Good thing you called out. I almost missed my stop.
  relations:
    related: [suýt, nữa]
