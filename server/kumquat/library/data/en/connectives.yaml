- headword: himself
  reading: hɪmˈsɛlf
  frequency_level: 2
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when a man or boy does something and is also the one it affects.
        zh: 表示某位男性既是动作的发出者，又是动作的对象。
        vi: Dùng khi một người nam vừa làm hành động vừa là đối tượng của hành động đó.
      equivalents: {zh: [他自己], vi: [bản thân anh ấy, mình]}
      examples:
        - en: Dad cut himself while shaving.
          zh: 爸爸刮胡子时把自己刮伤了。
          vi: Lúc cạo râu, bố lỡ tay tự làm mình chảy máu.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that he, and no one else, does something.
        zh: 强调是他本人而不是别人做某事。
        vi: Dùng để nhấn mạnh chính người nam đó làm chứ không phải ai khác.
      equivalents: {zh: [他本人, 亲自], vi: [chính anh ấy, đích thân]}
      examples:
        - en: The chef himself brought the fish to our table.
          zh: 主厨亲自把鱼端到了我们桌上。
          vi: Đích thân bếp trưởng mang món cá ra bàn chúng tôi.
    - sense_key: alone
      pos: pronoun
      definitions:
        en: Used after "by" to say that a man or boy is alone or has no help.
        zh: 用在 by 后，表示某位男性没有人陪伴或帮忙。
        vi: Đứng sau "by" để nói một người nam không có ai ở cùng hay giúp đỡ.
      equivalents: {zh: [独自, 他一个人], vi: [một mình]}
      examples:
        - en: My uncle lives by himself on a houseboat.
          zh: 我叔叔一个人住在船上。
          vi: Chú tôi sống một mình trên nhà thuyền.
  relations:
    related: [he, him, herself]
- headword: herself
  reading: hɚˈsɛlf
  frequency_level: 2
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when a woman or girl does something and is also the one it affects.
        zh: 表示某位女性既是动作的发出者，又是动作的对象。
        vi: Dùng khi một người nữ vừa làm hành động vừa là đối tượng của hành động đó.
      equivalents: {zh: [她自己], vi: [bản thân cô ấy, mình]}
      examples:
        - en: Lan bought herself a watch with her first paycheck.
          zh: 小兰用第一份工资给自己买了块表。
          vi: Lan dùng tháng lương đầu tiên mua cho mình một chiếc đồng hồ.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that she, and no one else, does something.
        zh: 强调是她本人而不是别人做某事。
        vi: Dùng để nhấn mạnh chính người nữ đó làm chứ không phải ai khác.
      equivalents: {zh: [她本人, 亲自], vi: [chính cô ấy, tự tay]}
      examples:
        - en: Did the bride really sew that gown herself?
          zh: 那件礼服真是新娘亲手缝的吗？
          vi: Có thật là cô dâu tự tay may chiếc váy đó không?
    - sense_key: alone
      pos: pronoun
      definitions:
        en: Used after "by" to say that a woman or girl is alone or has no help.
        zh: 用在 by 后，表示某位女性没有人陪伴或帮忙。
        vi: Đứng sau "by" để nói một người nữ không có ai ở cùng hay giúp đỡ.
      equivalents: {zh: [独自, 她一个人], vi: [một mình]}
      examples:
        - en: She's too young to cross that road by herself.
          zh: 她还太小，不能一个人过那条马路。
          vi: Con bé còn nhỏ quá, chưa qua con đường đó một mình được.
  relations:
    related: [she, her, himself]
- headword: itself
  reading: ɪtˈsɛlf
  frequency_level: 2
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when a thing or animal does something and is also the one it affects.
        zh: 表示事物或动物的动作作用于它自身。
        vi: Dùng khi một vật hay con vật tác động lên chính nó.
      equivalents: {zh: [它自己], vi: [chính nó, tự]}
      examples:
        - en: The kettle switches itself off when the water boils.
          zh: 水开了，水壶会自己断电。
          vi: Nước sôi là ấm tự ngắt.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that you mean this very thing, not the things around it.
        zh: 强调说的是这个事物，而不是与它相关的其他东西。
        vi: Dùng để nhấn mạnh đúng vật đó chứ không phải những thứ liên quan.
      equivalents: {zh: [本身], vi: [bản thân]}
      examples:
        - en: The printer itself is cheap, but the ink costs a fortune.
          zh: 打印机本身不贵，可墨水贵得要命。
          vi: Bản thân cái máy in thì rẻ, nhưng mực lại đắt kinh khủng.
  relations:
    collocation: [by itself]
    related: [it, its]
- headword: ourselves
  reading: ɑrˈsɛlvz
  frequency_level: 3
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when the speaker's group does something and is also the one it affects.
        zh: 表示说话人一方既是动作的发出者，又是动作的对象。
        vi: Dùng khi nhóm của người nói vừa làm hành động vừa là đối tượng của hành động đó.
      equivalents: {zh: [我们自己], vi: [bản thân chúng ta, bản thân chúng tôi]}
      examples:
        - en: Let's go around the room and introduce ourselves.
          zh: 我们轮流做一下自我介绍吧。
          vi: Chúng ta lần lượt giới thiệu bản thân nhé.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that we, and no one else, do something.
        zh: 强调是我们而不是别人做某事。
        vi: Dùng để nhấn mạnh chính nhóm mình làm chứ không nhờ ai khác.
      equivalents: {zh: [我们自己, 亲自], vi: [chính chúng tôi, tự]}
      examples:
        - en: We tiled the bathroom ourselves to save money.
          zh: 为了省钱，浴室的瓷砖是我们自己贴的。
          vi: Chúng tôi tự lát gạch phòng tắm cho đỡ tốn tiền.
    - sense_key: alone
      pos: pronoun
      definitions:
        en: Used after "by" to say that the speaker's group has no company or help.
        zh: 用在 by 后，表示说话人一方没有别人陪伴或帮忙。
        vi: Đứng sau "by" để nói nhóm của người nói không có ai khác ở cùng hay giúp đỡ.
      equivalents: {zh: [我们自己, 单独], vi: [tự mình, riêng chúng tôi]}
      examples:
        - en: We left the tour group and explored the old town by ourselves.
          zh: 我们离开旅行团，自己去逛了老城。
          vi: Chúng tôi tách đoàn rồi tự mình đi khám phá phố cổ.
  relations:
    related: [we, us, themselves]
- headword: themselves
  reading: ðəmˈsɛlvz
  frequency_level: 2
  senses:
    - sense_key: reflexive
      pos: pronoun
      definitions:
        en: Used when other people or things do something and are also the ones it affects.
        zh: 表示另一些人或事物既是动作的发出者，又是动作的对象。
        vi: Dùng khi những người hay vật khác vừa làm hành động vừa là đối tượng của hành động đó.
      equivalents: {zh: [他们自己, 它们自己], vi: [bản thân họ, mình]}
      examples:
        - en: The players blamed themselves for the loss.
          zh: 输了球，队员们都很自责。
          vi: Các cầu thủ tự trách mình vì trận thua.
    - sense_key: emphatic
      pos: pronoun
      definitions:
        en: Used to stress that they, and no one else, do something.
        zh: 强调是他们而不是别人做某事。
        vi: Dùng để nhấn mạnh chính những người đó làm chứ không phải ai khác.
      equivalents: {zh: [他们自己, 亲自], vi: [chính họ, tự]}
      examples:
        - en: The villagers dug this well themselves.
          zh: 这口井是村民们自己挖的。
          vi: Cái giếng này do chính dân làng tự đào.
    - sense_key: alone
      pos: pronoun
      definitions:
        en: Used after "by" to say that other people have no company or help.
        zh: 用在 by 后，表示另一些人没有别人陪伴或帮忙。
        vi: Đứng sau "by" để nói những người đó không có ai khác ở cùng hay giúp đỡ.
      equivalents: {zh: [独自, 单独], vi: [một mình, tự mình]}
      examples:
        - en: Never leave small children by themselves near a pond.
          zh: 千万别让小孩独自待在池塘边。
          vi: Đừng bao giờ để trẻ nhỏ chơi một mình gần ao.
  relations:
    related: [they, them, ourselves]
- headword: hers
  reading: hɝz
  frequency_level: 3
  senses:
    - sense_key: belonging_to_her
      pos: pronoun
      definitions:
        en: The one that belongs to a woman or girl, used without a noun after it.
        zh: 指属于某位女性的人或物，后面不接名词。
        vi: Chỉ thứ thuộc về một người nữ, không có danh từ theo sau.
      equivalents: {zh: [她的], vi: [của cô ấy, của chị ấy]}
      examples:
        - en: Ask Mai if this hair clip is hers.
          zh: 问问小梅这个发夹是不是她的。
          vi: Hỏi Mai xem cái kẹp tóc này có phải của bạn ấy không.
  relations:
    related: [her, his, mine]
- headword: ours
  reading: ˈaʊɚz
  frequency_level: 3
  senses:
    - sense_key: belonging_to_us
      pos: pronoun
      definitions:
        en: The one that belongs to the speaker's group, used without a noun after it.
        zh: 指属于说话人一方的人或物，后面不接名词。
        vi: Chỉ thứ thuộc về nhóm của người nói, không có danh từ theo sau.
      equivalents: {zh: [我们的], vi: [của chúng tôi, của chúng ta]}
      examples:
        - en: One more payment and the house is ours!
          zh: 再还一期贷款，这房子就是我们的了！
          vi: Trả nốt một kỳ nữa là căn nhà thành của mình rồi!
  relations:
    related: [our, theirs, yours]
- headword: theirs
  reading: ðɛrz
  frequency_level: 3
  senses:
    - sense_key: belonging_to_them
      pos: pronoun
      definitions:
        en: The one that belongs to other people, used without a noun after it.
        zh: 指属于另一些人的人或物，后面不接名词。
        vi: Chỉ thứ thuộc về những người khác, không có danh từ theo sau.
      equivalents: {zh: [他们的], vi: [của họ]}
      examples:
        - en: We have no ladder, so the neighbors lent us theirs.
          zh: 我们没有梯子，邻居就把他们的借给了我们。
          vi: Nhà tôi không có thang nên hàng xóm cho mượn cái của họ.
  relations:
    related: [their, ours]
- headword: somebody
  reading: ˈsʌmˌbɑdi
  frequency_level: 2
  senses:
    - sense_key: some_person
      pos: pronoun
      definitions:
        en: A person who is not known or not named.
        zh: 指不知道是谁或不说出名字的一个人。
        vi: Chỉ một người không rõ là ai hoặc không được nêu tên.
      equivalents: {zh: [有人, 某人], vi: [ai đó, có người]}
      examples:
        - en: Somebody parked a scooter right in front of our gate.
          zh: 有人把电动车正好停在了我们家大门口。
          vi: Có ai đó dựng xe ngay trước cổng nhà mình.
  relations:
    collocation: [somebody else]
    synonym: [someone]
    antonym: [nobody]
- headword: anybody
  reading: ˈɛniˌbɑdi
  frequency_level: 2
  senses:
    - sense_key: in_questions
      pos: pronoun
      definitions:
        en: Used in questions and negative sentences to mean even one person.
        zh: 用在疑问句和否定句中，指哪怕一个人。
        vi: Dùng trong câu hỏi và câu phủ định để chỉ dù chỉ một người.
      equivalents: {zh: [有人, 任何人], vi: [ai, có ai]}
      examples:
        - en: Does anybody here have a safety pin?
          zh: 这儿有人带别针了吗？
          vi: Ở đây có ai mang kim băng không?
    - sense_key: no_matter_who
      pos: pronoun
      definitions:
        en: Any person at all, when it does not matter who.
        zh: 指随便哪一个人，不论是谁。
        vi: Chỉ một người tùy ý, là người nào cũng được.
      equivalents: {zh: [任何人, 谁都], vi: [bất cứ ai, ai cũng]}
      examples:
        - en: Anybody over sixty rides the bus for free.
          zh: 凡是六十岁以上的人都可以免费坐公交车。
          vi: Bất cứ ai trên sáu mươi tuổi đều được đi xe buýt miễn phí.
  relations:
    synonym: [anyone]
    related: [somebody, nobody]
- headword: everybody
  reading: ˈɛvriˌbɑdi
  frequency_level: 2
  senses:
    - sense_key: all_people
      pos: pronoun
      definitions:
        en: All the people in a group, used with a singular verb.
        zh: 指一个群体里所有的人，动词用单数。
        vi: Chỉ tất cả những người trong một nhóm, đi với động từ số ít.
      equivalents: {zh: [大家, 每个人], vi: [mọi người, ai nấy]}
      examples:
        - en: Squeeze in so that everybody is in the picture.
          zh: 挤一挤，让大家都能入镜。
          vi: Đứng sát vào để mọi người đều có mặt trong ảnh nào.
  relations:
    synonym: [everyone]
    antonym: [nobody]
- headword: none
  reading: nʌn
  frequency_level: 2
  senses:
    - sense_key: not_any
      pos: pronoun
      definitions:
        en: Not one of a group, or not any amount of something.
        zh: 表示一群人或物中一个也没有，或某物一点儿也没有。
        vi: Không một người, một vật nào trong nhóm, hoặc không một chút nào.
      equivalents: {zh: [没有一个, 一点也没有], vi: [không cái nào, không ai, không chút nào]}
      examples:
        - en: I tried five keys, and none of them fit.
          zh: 我试了五把钥匙，没有一把能打开。
          vi: Tôi thử năm cái chìa mà không cái nào vừa.
  relations:
    collocation: [none of your business]
    antonym: [all]
    related: [nothing, neither]
- headword: anywhere
  reading: ˈɛniˌwɛr
  frequency_level: 2
  senses:
    - sense_key: in_questions
      pos: adverb
      definitions:
        en: Used in questions and negative sentences to mean in or to some place.
        zh: 用在疑问句和否定句中，指某个或任何一个地方。
        vi: Dùng trong câu hỏi và câu phủ định để chỉ một nơi nào đó.
      equivalents: {zh: [哪里, 什么地方], vi: [đâu, chỗ nào]}
      examples:
        - en: Are you going anywhere for the holidays?
          zh: 假期你打算去哪儿玩吗？
          vi: Nghỉ lễ này chị có đi đâu không?
    - sense_key: no_matter_where
      pos: adverb
      definitions:
        en: In or to any place, when it does not matter which.
        zh: 指随便哪个地方，不论何处。
        vi: Ở hoặc đến một nơi tùy ý, chỗ nào cũng được.
      equivalents: {zh: [任何地方], vi: [bất cứ đâu, đâu cũng được]}
      examples:
        - en: Mint will grow almost anywhere.
          zh: 薄荷几乎在任何地方都能长。
          vi: Bạc hà thì gần như trồng ở đâu cũng sống.
  relations:
    collocation: [anywhere else]
    related: [somewhere, nowhere, everywhere]
- headword: nowhere
  reading: ˈnoʊˌwɛr
  frequency_level: 3
  senses:
    - sense_key: no_place
      pos: adverb
      definitions:
        en: Not in or to any place.
        zh: 表示不在、不到或没有任何地方。
        vi: Không ở, không đến hoặc không có một nơi nào.
      equivalents: {zh: [无处, 没有地方], vi: [không nơi nào, không đâu]}
      examples:
        - en: There's nowhere to dry clothes in this apartment.
          zh: 这套公寓里没有地方晾衣服。
          vi: Căn hộ này chẳng có chỗ nào phơi quần áo.
  relations:
    collocation: [out of nowhere, in the middle of nowhere]
    antonym: [everywhere]
    related: [anywhere]
- headword: whatever
  reading: wʌtˈɛvɚ
  frequency_level: 2
  senses:
    - sense_key: anything_that
      pos: pronoun
      definitions:
        en: Anything or everything of the kind that you go on to describe.
        zh: 指符合后面所说条件的任何事物。
        vi: Chỉ bất kỳ thứ gì thuộc loại được nói đến ngay sau đó.
      equivalents: {zh: [任何东西, 无论什么], vi: [bất cứ thứ gì]}
      examples:
        - en: Our parrot repeats whatever it hears.
          zh: 我家的鹦鹉听到什么就学什么。
          vi: Con vẹt nhà tôi nghe thấy gì là nhại lại nấy.
    - sense_key: no_matter_what
      pos: conjunction
      definitions:
        en: Used to say that the result is the same in every case.
        zh: 表示在任何情况下结果都一样。
        vi: Dùng để nói trong trường hợp nào thì kết quả cũng như nhau.
      equivalents: {zh: [不管, 无论], vi: [dù thế nào, bất kể]}
      examples:
        - en: Whatever the judges decide, you sang beautifully.
          zh: 不管评委怎么评，你都唱得很棒。
          vi: Dù giám khảo quyết định thế nào thì con cũng đã hát rất hay.
    - sense_key: do_not_care
      pos: interjection
      definitions:
        en: Said, sometimes rudely, to show that you do not care.
        zh: 表示不在乎，有时显得不礼貌。
        vi: Lời tỏ ý không quan tâm, đôi khi nghe thiếu lịch sự.
      equivalents: {zh: [随便, 无所谓], vi: [sao cũng được, kệ]}
      examples:
        - en: Fine, whatever! Paint it purple if you like.
          zh: 行，随便！你爱刷成紫色就刷吧。
          vi: Thôi, sao cũng được! Anh thích thì cứ sơn màu tím.
  relations:
    collocation: [whatever you want]
    related: [what, anything, whenever]
- headword: whenever
  reading: wɛnˈɛvɚ
  frequency_level: 3
  senses:
    - sense_key: every_time
      pos: conjunction
      definitions:
        en: Used to say that one thing happens each time another does.
        zh: 表示一件事每次发生，另一件事就跟着发生。
        vi: Dùng để nói cứ việc này xảy ra thì việc kia cũng xảy ra.
      equivalents: {zh: [每当], vi: [mỗi khi, hễ]}
      examples:
        - en: This alley floods whenever it rains hard.
          zh: 每当下大雨，这条巷子就会积水。
          vi: Hễ mưa to là con hẻm này lại ngập.
    - sense_key: any_time
      pos: conjunction
      definitions:
        en: At any time, when it does not matter which.
        zh: 表示不论在什么时间。
        vi: Vào một thời điểm tùy ý, lúc nào cũng được.
      equivalents: {zh: [随时, 无论何时], vi: [bất cứ khi nào]}
      examples:
        - en: You can use my sewing machine whenever you like.
          zh: 我的缝纫机你随时都可以用。
          vi: Máy may của cô đấy, cháu muốn dùng lúc nào cũng được.
  relations:
    collocation: [whenever possible]
    related: [when, whatever]
- headword: though
  reading: ðoʊ
  frequency_level: 2
  senses:
    - sense_key: although
      pos: conjunction
      definitions:
        en: Used to introduce a fact that makes the rest of the sentence surprising.
        zh: 引出一个事实，表示句子的另一部分与它形成转折。
        vi: Dùng để nêu một sự thật khiến phần còn lại của câu trở nên bất ngờ.
      equivalents: {zh: [虽然, 尽管], vi: [mặc dù, tuy]}
      examples:
        - en: Though the stall is tiny, it feeds hundreds of people a day.
          zh: 摊子虽然很小，每天却有几百人来吃。
          vi: Quán tuy bé tí nhưng mỗi ngày bán cho hàng trăm người.
    - sense_key: however
      pos: adverb
      definitions:
        en: Used at the end of a sentence to add a contrasting point.
        zh: 用在句末，补充与前面相反的一点。
        vi: Đặt ở cuối câu để thêm một ý trái với điều vừa nói.
      equivalents: {zh: [不过, 可是], vi: [nhưng mà, tuy vậy]}
      examples:
        - en: The hike was exhausting. The waterfall was worth it, though.
          zh: 这一路走得真累。不过能看到瀑布也值了。
          vi: Leo mệt rã rời. Nhưng mà được ngắm thác thì cũng đáng.
  relations:
    collocation: [even though, as though]
    synonym: [although, however]
- headword: unless
  reading: ənˈlɛs
  frequency_level: 2
  senses:
    - sense_key: except_if
      pos: conjunction
      definitions:
        en: Used to give the only condition that would change what you say.
        zh: 引出唯一能改变所说情况的条件。
        vi: Dùng để nêu điều kiện duy nhất có thể làm thay đổi điều đang nói.
      equivalents: {zh: [除非], vi: [trừ khi, nếu không]}
      examples:
        - en: The baby won't sleep unless someone rocks her.
          zh: 除非有人摇着，不然宝宝就不肯睡。
          vi: Nếu không có người đưa nôi thì em bé không chịu ngủ.
  relations:
    related: [if, except, otherwise]
- headword: anyway
  reading: ˈɛniˌweɪ
  frequency_level: 2
  senses:
    - sense_key: despite_that
      pos: adverb
      definitions:
        en: Used to say that something happens in spite of what was just mentioned.
        zh: 表示尽管有前面说的情况，事情照样发生。
        vi: Dùng để nói một việc cứ diễn ra bất chấp điều vừa nêu.
      equivalents: {zh: [还是, 照样], vi: [vẫn, vẫn cứ]}
      examples:
        - en: The sea was freezing, but we jumped in anyway.
          zh: 海水冰冷，可我们还是跳了下去。
          vi: Nước biển lạnh cóng nhưng bọn tôi vẫn cứ nhảy xuống.
    - sense_key: in_any_case
      pos: adverb
      definitions:
        en: Used to add a reason that shows something does not matter.
        zh: 补充一个理由，说明某事无关紧要。
        vi: Dùng để thêm một lý do cho thấy việc đó không thành vấn đề.
      equivalents: {zh: [反正], vi: [đằng nào cũng, dù sao]}
      examples:
        - en: I can mail that for you, since I'm going out anyway.
          zh: 我帮你寄吧，反正我也要出门。
          vi: Để tôi gửi giúp cho, đằng nào tôi cũng ra ngoài.
    - sense_key: change_topic
      pos: adverb
      definitions:
        en: Used to change the subject, return to it or end a conversation.
        zh: 用来转换话题、回到正题或结束谈话。
        vi: Dùng để đổi đề tài, quay lại chuyện chính hoặc kết thúc câu chuyện.
      equivalents: {zh: [总之, 好了], vi: [mà thôi, tóm lại]}
      examples:
        - en: Anyway, that's enough about me.
          zh: 好了，我的事就说到这儿吧。
          vi: Mà thôi, nói chuyện của tôi thế đủ rồi.
  relations:
    collocation: [thanks anyway]
    related: [still, however]
- headword: otherwise
  reading: ˈʌðɚˌwaɪz
  frequency_level: 3
  senses:
    - sense_key: if_not
      pos: adverb
      definitions:
        en: Used to say what will happen if something is not done.
        zh: 用来说明如果不这样做会有什么结果。
        vi: Dùng để nói điều sẽ xảy ra nếu không làm như vậy.
      equivalents: {zh: [否则, 不然], vi: [nếu không thì, kẻo]}
      examples:
        - en: Keep stirring; otherwise, the porridge will stick.
          zh: 要不停地搅，不然粥会粘锅。
          vi: Khuấy đều tay kẻo cháo bén nồi.
    - sense_key: apart_from_that
      pos: adverb
      definitions:
        en: In every way except the one just mentioned.
        zh: 表示除了刚提到的那一点以外。
        vi: Về mọi mặt khác, trừ điều vừa nêu.
      equivalents: {zh: [除此以外], vi: [ngoài ra thì, còn lại]}
      examples:
        - en: The bike has a rusty bell but is otherwise like new.
          zh: 这辆自行车铃铛生了锈，除此以外跟新的一样。
          vi: Chiếc xe đạp chỉ gỉ cái chuông, còn lại thì như mới.
    - sense_key: differently
      pos: adverb
      definitions:
        en: In a way that is different from what was just mentioned.
        zh: 表示与刚提到的情况不同或相反。
        vi: Theo cách không giống hoặc trái với điều vừa nêu.
      equivalents: {zh: [不是这样, 另外], vi: [khác, khác đi]}
      examples:
        - en: I thought the trip was a bargain, but my wife thought otherwise.
          zh: 我觉得这趟旅行很划算，可我太太不这么想。
          vi: Tôi thấy chuyến đi quá hời, nhưng vợ tôi lại nghĩ khác.
  relations:
    collocation: [or otherwise]
    related: [unless, or]
- headword: therefore
  reading: ˈðɛrˌfɔr
  frequency_level: 3
  senses:
    - sense_key: for_that_reason
      pos: adverb
      definitions:
        en: Used, mainly in formal language, to introduce a result or conclusion.
        zh: 引出结果或结论，多用于正式场合。
        vi: Dùng để nêu kết quả hay kết luận, chủ yếu trong lối nói trang trọng.
      equivalents: {zh: [因此, 所以], vi: [do đó, vì vậy]}
      examples:
        - en: The tower is unsafe and is therefore closed to visitors.
          zh: 该塔存在安全隐患，因此不对游客开放。
          vi: Ngọn tháp không an toàn, do đó không mở cửa cho khách tham quan.
  relations:
    synonym: [so, as a result]
    related: [because]
- headword: toward
  reading: tɔrd
  frequency_level: 2
  senses:
    - sense_key: direction
      pos: preposition
      definitions:
        en: Used to show the direction in which someone moves or faces.
        zh: 表示移动或面对的方向。
        vi: Dùng để chỉ hướng di chuyển hoặc hướng quay mặt.
      equivalents: {zh: [朝, 向], vi: [về phía, hướng về]}
      examples:
        - en: A buffalo was walking slowly toward us.
          zh: 一头水牛正慢慢地朝我们走来。
          vi: Một con trâu đang lững thững đi về phía chúng tôi.
    - sense_key: attitude
      pos: preposition
      definitions:
        en: Used to show who or what a feeling or behavior is directed at.
        zh: 表示态度或行为所针对的对象。
        vi: Dùng để chỉ đối tượng của một thái độ hay cách cư xử.
      equivalents: {zh: [对, 对于], vi: [đối với]}
      examples:
        - en: His attitude toward school has changed a lot.
          zh: 他对上学的态度变了很多。
          vi: Thái độ của cháu đối với việc học đã thay đổi nhiều.
    - sense_key: near_time
      pos: preposition
      definitions:
        en: Shortly before a particular time.
        zh: 表示快到某个时间。
        vi: Chỉ lúc sắp đến một thời điểm nào đó.
      equivalents: {zh: [接近, 将近], vi: [gần, gần đến]}
      examples:
        - en: Money gets tight toward the end of the month.
          zh: 快到月底时手头就紧了。
          vi: Cứ gần cuối tháng là tiền nong lại eo hẹp.
  relations:
    related: [to, forward, away]
- headword: among
  reading: əˈmʌŋ
  frequency_level: 2
  senses:
    - sense_key: surrounded_by
      pos: preposition
      definitions:
        en: In the middle of a number of people or things.
        zh: 表示处在许多人或物的中间。
        vi: Ở vị trí có nhiều người hay vật vây quanh.
      equivalents: {zh: [中间, 之中], vi: [giữa]}
      examples:
        - en: We spotted a small temple among the pines.
          zh: 我们发现松林中有一座小庙。
          vi: Chúng tôi thấy một ngôi chùa nhỏ giữa rừng thông.
    - sense_key: in_group
      pos: preposition
      definitions:
        en: Included in, or shared by, the members of a group.
        zh: 表示属于某个群体，或在群体成员之间。
        vi: Thuộc về một nhóm, hoặc diễn ra trong nội bộ nhóm đó.
      equivalents: {zh: [当中, 之间], vi: [trong số, trong]}
      examples:
        - en: Back pain is common among taxi drivers.
          zh: 腰疼在出租车司机当中很常见。
          vi: Đau lưng là bệnh thường gặp trong giới tài xế taxi.
  relations:
    collocation: [among other things]
    related: [between, middle]
- headword: beside
  reading: bɪˈsaɪd
  frequency_level: 3
  senses:
    - sense_key: next_to
      pos: preposition
      definitions:
        en: At the side of someone or something.
        zh: 表示紧挨在某人或某物的一侧。
        vi: Ở sát một bên của người hay vật nào đó.
      equivalents: {zh: [旁边], vi: [bên cạnh, cạnh]}
      examples:
        - en: Grandma keeps a flashlight beside her pillow.
          zh: 奶奶总在枕头旁边放一个手电筒。
          vi: Bà luôn để một cái đèn pin bên cạnh gối.
  relations:
    collocation: [beside the point]
    synonym: [next to]
    related: [near]
- headword: within
  reading: wɪˈðɪn
  frequency_level: 2
  senses:
    - sense_key: time_limit
      pos: preposition
      definitions:
        en: Before a period of time has passed.
        zh: 表示不超过某段时间。
        vi: Trước khi hết một khoảng thời gian.
      equivalents: {zh: [之内, 以内], vi: [trong vòng]}
      examples:
        - en: Once opened, the milk should be used within three days.
          zh: 牛奶开封后应在三天之内喝完。
          vi: Sữa đã mở nắp nên dùng hết trong vòng ba ngày.
    - sense_key: inside_limit
      pos: preposition
      definitions:
        en: Inside a certain area, distance or limit.
        zh: 表示不超出某个范围、距离或限度。
        vi: Không vượt ra ngoài một khu vực, khoảng cách hay giới hạn.
      equivalents: {zh: [以内, 范围内], vi: [trong phạm vi]}
      examples:
        - en: Delivery is free within five kilometers of the shop.
          zh: 离店五公里以内免费送货。
          vi: Cửa hàng giao miễn phí trong phạm vi năm cây số.
  relations:
    collocation: [within reach]
    related: [inside, in]
- headword: onto
  reading: ˈɑntu
  frequency_level: 3
  senses:
    - sense_key: to_surface
      pos: preposition
      definitions:
        en: Used to show movement to a position on something.
        zh: 表示移动到某物的表面上。
        vi: Dùng để chỉ sự di chuyển đến bề mặt của vật gì.
      equivalents: {zh: [上, 到], vi: [lên, lên trên]}
      examples:
        - en: A monkey jumped onto the roof of our car.
          zh: 一只猴子跳到了我们的车顶上。
          vi: Một con khỉ nhảy lên nóc xe chúng tôi.
  relations:
    antonym: [off]
    related: [on, into]
- headword: nearly
  reading: ˈnɪrli
  frequency_level: 2
  senses:
    - sense_key: close_to_amount
      pos: adverb
      definitions:
        en: Very close to an amount or state, but not quite there.
        zh: 表示很接近某个数量或状态，但还没达到。
        vi: Rất sát một con số hay trạng thái nhưng chưa tới hẳn.
      equivalents: {zh: [将近, 几乎], vi: [gần, gần như]}
      examples:
        - en: This jackfruit weighs nearly ten kilos.
          zh: 这个菠萝蜜将近十公斤重。
          vi: Quả mít này nặng gần mười cân.
    - sense_key: almost_happened
      pos: adverb
      definitions:
        en: Used to say that something came close to happening but did not.
        zh: 表示某事眼看要发生，结果没有发生。
        vi: Dùng để nói một việc chỉ chút nữa là xảy ra.
      equivalents: {zh: [差点儿], vi: [suýt]}
      examples:
        - en: I nearly sat on your sunglasses!
          zh: 我差点儿坐到你的墨镜上！
          vi: Tớ suýt ngồi lên kính râm của cậu!
  relations:
    collocation: [not nearly]
    synonym: [almost]
- headword: hardly
  reading: ˈhɑrdli
  frequency_level: 3
  senses:
    - sense_key: almost_not
      pos: adverb
      definitions:
        en: Almost not, or only with great difficulty.
        zh: 表示程度极低，接近于没有或做不到。
        vi: Ở mức rất ít, gần bằng không hoặc rất khó làm được.
      equivalents: {zh: [几乎不, 几乎没], vi: [hầu như không, gần như không]}
      examples:
        - en: The print is so small that I can hardly read it.
          zh: 字太小了，我几乎看不清。
          vi: Chữ nhỏ quá, tôi gần như không đọc nổi.
  relations:
    collocation: [hardly ever]
    related: [almost, nearly]
- headword: rather
  reading: ˈræðɚ
  frequency_level: 2
  senses:
    - sense_key: preference
      pos: adverb
      definitions:
        en: Used with "would" or "than" to show which of two things is preferred.
        zh: 与 would 或 than 连用，表示两者中更愿意选哪个。
        vi: Đi với "would" hoặc "than" để nói mình chọn điều nào trong hai điều.
      equivalents: {zh: [宁愿, 宁可], vi: [thà, thích hơn]}
      examples:
        - en: I'd rather climb ten floors than use that old elevator.
          zh: 我宁愿爬十层楼，也不坐那部旧电梯。
          vi: Tôi thà leo mười tầng còn hơn đi cái thang máy cũ đó.
    - sense_key: fairly
      pos: adverb
      definitions:
        en: To a noticeable degree, often more than you expected.
        zh: 表示达到一定程度，常常超出预料。
        vi: Ở mức đáng kể, thường là hơn mình nghĩ.
      equivalents: {zh: [相当, 有点儿], vi: [khá, hơi]}
      examples:
        - en: The principal's speech was rather long.
          zh: 校长的讲话相当长。
          vi: Bài phát biểu của thầy hiệu trưởng khá dài.
  relations:
    collocation: [would rather, rather than]
    synonym: [quite]
    related: [prefer]
- headword: recently
  reading: ˈrisəntli
  frequency_level: 2
  senses:
    - sense_key: not_long_ago
      pos: adverb
      definitions:
        en: At a time not long before now.
        zh: 在离现在不远的过去。
        vi: Vào thời gian cách hiện tại không lâu.
      equivalents: {zh: [最近, 不久前], vi: [gần đây, mới đây]}
      examples:
        - en: A bookstore recently opened on our street.
          zh: 我们这条街上最近新开了一家书店。
          vi: Mới đây có một hiệu sách khai trương ở phố tôi.
  relations:
    collocation: [until recently]
    synonym: [lately]
- headword: lately
  reading: ˈleɪtli
  frequency_level: 3
  senses:
    - sense_key: these_days
      pos: adverb
      definitions:
        en: During the last few days or weeks, up to now.
        zh: 在过去几天或几周直到现在的这段时间里。
        vi: Trong mấy ngày hay mấy tuần trở lại đây.
      equivalents: {zh: [最近, 近来], vi: [dạo này, gần đây]}
      examples:
        - en: I've been having strange dreams lately.
          zh: 我最近老做怪梦。
          vi: Dạo này tôi hay mơ những giấc mơ lạ.
  relations:
    synonym: [recently, these days]
- headword: certainly
  reading: ˈsɝtənli
  frequency_level: 2
  senses:
    - sense_key: without_doubt
      pos: adverb
      definitions:
        en: Used to stress that there is no doubt about something.
        zh: 强调某事毫无疑问。
        vi: Dùng để nhấn mạnh một điều không còn gì phải nghi ngờ.
      equivalents: {zh: [肯定, 确实], vi: [chắc chắn, quả thật]}
      examples:
        - en: Your aunt certainly knows how to bargain.
          zh: 你阿姨确实很会砍价。
          vi: Dì cậu quả thật rất khéo mặc cả.
    - sense_key: polite_yes
      pos: adverb
      definitions:
        en: Used to agree politely to a request.
        zh: 用来礼貌地答应别人的请求。
        vi: Dùng để nhận lời một cách lịch sự.
      equivalents: {zh: [当然, 好的], vi: [tất nhiên, được ạ]}
      examples:
        - en: Certainly, ma'am. I'll bring a high chair right away.
          zh: 好的，女士。我马上拿一把儿童椅来。
          vi: Dạ được ạ. Em mang ghế trẻ em ra ngay.
  relations:
    collocation: [certainly not]
    synonym: [definitely, of course]
- headword: definitely
  reading: ˈdɛfənətli
  frequency_level: 2
  senses:
    - sense_key: for_sure
      pos: adverb
      definitions:
        en: Used to show that you are completely sure or strongly agree.
        zh: 表示十分确定或非常赞同。
        vi: Dùng để tỏ ý hoàn toàn tin chắc hoặc rất đồng tình.
      equivalents: {zh: [一定, 肯定], vi: [chắc chắn, nhất định]}
      examples:
        - en: I definitely unplugged the iron before we left.
          zh: 出门前我肯定把熨斗的插头拔了。
          vi: Chắc chắn là em đã rút điện bàn là trước khi đi rồi.
  relations:
    synonym: [certainly, for sure]
    related: [maybe]
- headword: completely
  reading: kəmˈplitli
  frequency_level: 2
  senses:
    - sense_key: totally
      pos: adverb
      definitions:
        en: In every way, with no part left out.
        zh: 表示各个方面都如此，没有例外。
        vi: Về mọi mặt, không sót phần nào.
      equivalents: {zh: [完全, 彻底], vi: [hoàn toàn, hẳn]}
      examples:
        - en: Let the glue dry completely before you move the vase.
          zh: 等胶水完全干了再挪花瓶。
          vi: Đợi keo khô hẳn rồi hãy nhấc cái bình đi.
  relations:
    collocation: [completely different]
    synonym: [absolutely]
    related: [whole]
- headword: absolutely
  reading: ˌæbsəˈlutli
  frequency_level: 3
  senses:
    - sense_key: emphasis
      pos: adverb
      definitions:
        en: Used to make a strong word or statement even stronger.
        zh: 用来进一步加强语气，表示程度达到极点。
        vi: Dùng để nhấn mạnh rằng mức độ là cao nhất.
      equivalents: {zh: [绝对, 完全], vi: [hoàn toàn, tuyệt đối, cực kỳ]}
      examples:
        - en: I know absolutely nothing about engines.
          zh: 我对发动机完全是一窍不通。
          vi: Tôi hoàn toàn không biết gì về động cơ.
    - sense_key: strong_yes
      pos: interjection
      definitions:
        en: Said to agree strongly or give a very clear yes.
        zh: 表示非常同意或痛快地答应。
        vi: Lời tỏ ý rất đồng tình hoặc nhận lời dứt khoát.
      equivalents: {zh: [当然, 没错], vi: [chắc chắn rồi, đúng vậy]}
      examples:
        - en: Would I go back to Hoi An? Absolutely!
          zh: 我还想再去会安吗？当然！
          vi: Tôi có muốn quay lại Hội An không à? Chắc chắn rồi!
  relations:
    synonym: [completely, definitely]
- headword: unfortunately
  reading: ʌnˈfɔrtʃənətli
  frequency_level: 3
  senses:
    - sense_key: sadly
      pos: adverb
      definitions:
        en: Used to introduce something that you wish were not true.
        zh: 引出令人失望或不希望发生的情况。
        vi: Dùng để mở đầu một điều mà mình không mong xảy ra.
      equivalents: {zh: [可惜, 不幸的是], vi: [tiếc là, không may]}
      examples:
        - en: Unfortunately, the clouds hid the eclipse.
          zh: 可惜云把日食挡住了。
          vi: Tiếc là mây che mất nhật thực.
  relations:
    related: [bad luck, sorry]
- headword: mostly
  reading: ˈmoʊstli
  frequency_level: 3
  senses:
    - sense_key: mainly
      pos: adverb
      definitions:
        en: For the largest part, or for most of the time.
        zh: 表示大部分或多数时候是这样。
        vi: Chiếm phần nhiều, hoặc đúng trong đa số trường hợp.
      equivalents: {zh: [主要, 大多], vi: [chủ yếu, phần lớn]}
      examples:
        - en: The people in my yoga class are mostly retirees.
          zh: 我那个瑜伽班上大多是退休的人。
          vi: Lớp yoga của tôi chủ yếu là các bác về hưu.
  relations:
    related: [most, usually, main]
- headword: easily
  reading: ˈizəli
  frequency_level: 2
  senses:
    - sense_key: without_effort
      pos: adverb
      definitions:
        en: Without difficulty or much effort.
        zh: 不费力，没有困难。
        vi: Không khó khăn, không tốn nhiều sức.
      equivalents: {zh: [轻松地, 轻易], vi: [dễ dàng]}
      examples:
        - en: The stroller folds easily with one hand.
          zh: 这辆婴儿车单手就能轻松折叠。
          vi: Chiếc xe đẩy này gấp lại dễ dàng chỉ bằng một tay.
    - sense_key: readily
      pos: adverb
      definitions:
        en: More quickly or more often than is usual.
        zh: 表示某种情况比一般更快或更常发生。
        vi: Nhanh xảy ra hoặc hay xảy ra hơn bình thường.
      equivalents: {zh: [容易], vi: [dễ]}
      examples:
        - en: Ripe peaches bruise easily.
          zh: 熟桃子很容易碰伤。
          vi: Đào chín rất dễ bị dập.
  relations:
    related: [easy, quickly]
- headword: forward
  reading: ˈfɔrwɚd
  frequency_level: 2
  senses:
    - sense_key: to_front
      pos: adverb
      definitions:
        en: In the direction that is in front of you.
        zh: 朝着自己面对的方向。
        vi: Theo hướng trước mặt mình.
      equivalents: {zh: [向前, 往前], vi: [về phía trước, lên trước]}
      examples:
        - en: Could you slide your seat forward a little?
          zh: 你能把座位往前挪一点儿吗？
          vi: Anh đẩy ghế lên trước một chút được không?
    - sense_key: progress
      pos: adverb
      definitions:
        en: Toward a later or more developed stage.
        zh: 朝着下一个或更好的阶段。
        vi: Hướng tới giai đoạn tiếp theo hoặc tốt hơn.
      equivalents: {zh: [向前, 推进], vi: [tiến lên, tiến triển]}
      examples:
        - en: The project can't move forward without a permit.
          zh: 没有许可证，项目就无法推进。
          vi: Chưa có giấy phép thì dự án không tiến triển được.
    - sense_key: send_on
      pos: verb
      definitions:
        en: To send a message that you received on to another person.
        zh: 把收到的信息再发给别人。
        vi: Gửi thư hay tin mình nhận được cho người khác.
      equivalents: {zh: [转发], vi: [chuyển tiếp]}
      examples:
        - en: Please forward me the email from the airline.
          zh: 请把航空公司的邮件转发给我。
          vi: Em chuyển tiếp cho chị email của hãng hàng không nhé.
  relations:
    collocation: [look forward to]
    synonym: [ahead]
    antonym: [back]
- headword: ahead
  reading: əˈhɛd
  frequency_level: 2
  senses:
    - sense_key: in_front
      pos: adverb
      definitions:
        en: Farther on in the direction you are going.
        zh: 在前进方向上更远的地方。
        vi: Ở xa hơn theo hướng mình đang đi.
      equivalents: {zh: [前面, 前方], vi: [phía trước]}
      examples:
        - en: There's a sharp bend ahead.
          zh: 前面有个急转弯。
          vi: Phía trước có khúc cua gấp.
    - sense_key: in_advance
      pos: adverb
      definitions:
        en: Before an event, or looking into the future.
        zh: 在事情发生之前，或着眼于将来。
        vi: Trước khi việc diễn ra, hoặc hướng về thời gian sắp tới.
      equivalents: {zh: [提前, 事先], vi: [trước]}
      examples:
        - en: Call ahead to see if the clinic is open.
          zh: 提前打个电话，问问诊所开不开门。
          vi: Gọi điện trước xem phòng khám có mở cửa không.
    - sense_key: winning
      pos: adverb
      definitions:
        en: Doing better than others in a game or contest.
        zh: 在比赛或竞争中处于优势。
        vi: Đang hơn đối thủ trong trận đấu hay cuộc đua.
      equivalents: {zh: [领先], vi: [dẫn trước]}
      examples:
        - en: We were six points ahead at halftime.
          zh: 半场结束时我们领先六分。
          vi: Đến giờ nghỉ giữa trận, đội tôi dẫn trước sáu điểm.
  relations:
    collocation: [go ahead, ahead of time, straight ahead]
    antonym: [behind]
    related: [forward]
- headword: apart
  reading: əˈpɑrt
  frequency_level: 3
  senses:
    - sense_key: separated
      pos: adverb
      definitions:
        en: Separated by distance or time.
        zh: 在空间或时间上彼此隔开。
        vi: Có khoảng cách với nhau về không gian hay thời gian.
      equivalents: {zh: [相隔, 分开], vi: [cách nhau, xa nhau]}
      examples:
        - en: Plant the seedlings about a foot apart.
          zh: 幼苗之间要相隔一英尺左右。
          vi: Trồng các cây con cách nhau khoảng ba mươi phân.
    - sense_key: into_pieces
      pos: adverb
      definitions:
        en: Into separate pieces.
        zh: 表示由整体变成零散的部分。
        vi: Thành từng phần riêng lẻ.
      equivalents: {zh: [拆开, 散开], vi: [rời ra]}
      examples:
        - en: He took the fan apart to clean it.
          zh: 他把电扇拆开来清洗。
          vi: Anh ấy tháo rời cái quạt ra để lau.
  relations:
    collocation: [apart from, fall apart]
    antonym: [together]
- headword: upstairs
  reading: əpˈstɛrz
  frequency_level: 3
  senses:
    - sense_key: higher_floor
      pos: adverb
      definitions:
        en: On or to a higher floor of a building.
        zh: 在或到建筑物较高的一层。
        vi: Ở hoặc lên tầng cao hơn trong nhà.
      equivalents: {zh: [楼上, 上楼], vi: [tầng trên, trên lầu, lên lầu]}
      examples:
        - en: Run upstairs and tell your brother dinner's ready.
          zh: 快上楼叫你哥哥吃饭。
          vi: Con chạy lên lầu gọi anh xuống ăn cơm đi.
    - sense_key: on_higher_floor
      pos: adjective
      definitions:
        en: Used before a noun for a room or person on a higher floor.
        zh: 用在名词前，表示位于或住在较高楼层的。
        vi: Đứng trước danh từ để chỉ căn phòng hay người ở tầng cao hơn.
      equivalents: {zh: [楼上的], vi: [tầng trên, trên lầu]}
      examples:
        - en: You can see the river from the upstairs windows.
          zh: 从楼上的窗户能看到那条河。
          vi: Từ cửa sổ tầng trên có thể nhìn thấy sông.
  relations:
    antonym: [downstairs]
    related: [stairs, floor]
- headword: downstairs
  reading: ˌdaʊnˈstɛrz
  frequency_level: 3
  senses:
    - sense_key: lower_floor
      pos: adverb
      definitions:
        en: On or to a lower floor of a building.
        zh: 在或到建筑物较低的一层。
        vi: Ở hoặc xuống tầng thấp hơn trong nhà.
      equivalents: {zh: [楼下, 下楼], vi: [tầng dưới, dưới nhà, xuống lầu]}
      examples:
        - en: Stop jumping, or the people downstairs will complain.
          zh: 别蹦了，不然楼下的人该有意见了。
          vi: Đừng nhảy nữa kẻo nhà tầng dưới lại phàn nàn.
    - sense_key: on_lower_floor
      pos: adjective
      definitions:
        en: Used before a noun for a room or person on a lower floor.
        zh: 用在名词前，表示位于或住在较低楼层的。
        vi: Đứng trước danh từ để chỉ căn phòng hay người ở tầng thấp hơn.
      equivalents: {zh: [楼下的], vi: [tầng dưới, dưới nhà]}
      examples:
        - en: We gave Grandpa the downstairs bedroom because of his knees.
          zh: 爷爷膝盖不好，我们就让他住楼下的卧室。
          vi: Ông đau đầu gối nên chúng tôi dành cho ông phòng ngủ tầng dưới.
  relations:
    antonym: [upstairs]
    related: [stairs, ground floor]
- headword: nearby
  reading: ˌnɪrˈbaɪ
  frequency_level: 3
  senses:
    - sense_key: not_far
      pos: adverb
      definitions:
        en: A short distance away.
        zh: 在距离不远的地方。
        vi: Ở cách một quãng ngắn.
      equivalents: {zh: [附近, 在附近], vi: [ở gần, gần đây]}
      examples:
        - en: My in-laws live nearby and often help with the kids.
          zh: 我公公婆婆就住在附近，常来帮忙带孩子。
          vi: Bố mẹ chồng tôi ở gần nên hay sang trông cháu giúp.
    - sense_key: close
      pos: adjective
      definitions:
        en: Used before a noun to describe a place that is not far away.
        zh: 用在名词前，形容某处离得不远。
        vi: Đứng trước danh từ để tả một nơi cách đó không xa.
      equivalents: {zh: [附近的], vi: [gần đó, lân cận]}
      examples:
        - en: The honey comes from a nearby farm.
          zh: 这蜂蜜产自附近的一家农场。
          vi: Mật ong này lấy từ một trang trại gần đây.
  relations:
    synonym: [near, close]
    antonym: [far]
- headword: forever
  reading: fɚˈɛvɚ
  frequency_level: 3
  senses:
    - sense_key: for_all_time
      pos: adverb
      definitions:
        en: For all future time, without ending.
        zh: 表示时间一直延续，没有尽头。
        vi: Suốt về sau, không bao giờ chấm dứt.
      equivalents: {zh: [永远], vi: [mãi mãi]}
      examples:
        - en: I'll keep this letter forever.
          zh: 这封信我会永远留着。
          vi: Em sẽ giữ lá thư này mãi mãi.
    - sense_key: very_long
      pos: adverb
      definitions:
        en: Used informally to exaggerate how long something lasts.
        zh: 口语中夸张地表示时间很长。
        vi: Dùng trong khẩu ngữ để nói quá rằng việc gì kéo dài rất lâu.
      equivalents: {zh: [老半天, 很久], vi: [lâu lắm, mãi]}
      examples:
        - en: We've been stuck at this red light forever.
          zh: 我们在这个红灯前等了老半天了。
          vi: Mình chờ cái đèn đỏ này lâu lắm rồi đấy.
  relations:
    collocation: [take forever]
    related: [always, never]
- headword: extra
  reading: ˈɛkstrə
  frequency_level: 2
  senses:
    - sense_key: additional
      pos: adjective
      definitions:
        en: Added to the usual or expected amount.
        zh: 在通常或原定的数量之外增加的。
        vi: Được cộng vào ngoài số lượng thường có.
      equivalents: {zh: [额外的, 多加的], vi: [thêm, phụ]}
      examples:
        - en: Could we have an extra bowl for the little one?
          zh: 能给孩子多拿一个碗吗？
          vi: Cho chị xin thêm một cái bát cho bé được không?
    - sense_key: more_money
      pos: adverb
      definitions:
        en: In addition to the usual price.
        zh: 表示在原价之外另外收费或付费。
        vi: Ngoài mức giá thông thường.
      equivalents: {zh: [另外, 额外], vi: [thêm]}
      examples:
        - en: We paid extra for a room with a balcony.
          zh: 我们另外加钱要了一间带阳台的房间。
          vi: Chúng tôi trả thêm tiền để lấy phòng có ban công.
    - sense_key: especially
      pos: adverb
      definitions:
        en: To a greater degree than usual.
        zh: 表示程度比平时更高。
        vi: Ở mức cao hơn bình thường.
      equivalents: {zh: [格外, 特别], vi: [đặc biệt, hết sức]}
      examples:
        - en: Be extra gentle with the box of wine glasses.
          zh: 搬那箱酒杯时要格外轻一点儿。
          vi: Thùng ly rượu thì phải hết sức nhẹ tay nhé.
  relations:
    collocation: [extra charge, extra large]
    related: [more, another]
- headword: plenty
  reading: ˈplɛnti
  frequency_level: 3
  senses:
    - sense_key: more_than_enough
      pos: pronoun
      definitions:
        en: A large amount that is enough or more than enough.
        zh: 指数量很多，足够甚至有余。
        vi: Số lượng lớn, đủ hoặc hơn mức cần.
      equivalents: {zh: [很多, 充足], vi: [nhiều, dư dả]}
      examples:
        - en: Have another spring roll. We made plenty!
          zh: 再吃一个春卷吧，我们做了很多！
          vi: Ăn thêm cái nem nữa đi. Nhà làm nhiều lắm!
  relations:
    collocation: [plenty of]
    synonym: [a lot]
    related: [enough]
- headword: couple
  reading: ˈkʌpəl
  frequency_level: 2
  senses:
    - sense_key: about_two
      pos: noun
      definitions:
        en: Two, or a small number, of people or things.
        zh: 两个或为数不多的几个人或物。
        vi: Hai hoặc một số ít người hay vật.
      equivalents: {zh: [两三个, 几个], vi: [một vài, đôi ba]}
      examples:
        - en: If they have limes, get me a couple.
          zh: 要是有青柠，就帮我买两三个。
          vi: Nếu có chanh thì mua cho mẹ vài quả.
    - sense_key: partners
      pos: noun
      definitions:
        en: Two people who are married or in love.
        zh: 结了婚或正在恋爱的两个人。
        vi: Hai người là vợ chồng hoặc đang yêu nhau.
      equivalents: {zh: [夫妻, 情侣], vi: [cặp đôi, cặp vợ chồng]}
      examples:
        - en: An elderly couple runs the guesthouse.
          zh: 这家民宿是一对老夫妻开的。
          vi: Nhà nghỉ này do một cặp vợ chồng già quản lý.
  relations:
    collocation: [a couple of, married couple]
    related: [pair, few]
- headword: by itself
  reading: baɪ ɪtˈsɛlf
  frequency_level: 3
  senses:
    - sense_key: without_help
      pos: phrase
      definitions:
        en: Alone, or without anyone making it happen.
        zh: 单独地，或没有人操作就发生。
        vi: Một mình, hoặc không cần ai tác động.
      equivalents: {zh: [自己, 自动], vi: [tự, tự nó]}
      examples:
        - en: The rash should clear up by itself in a week.
          zh: 这疹子过一个星期应该就会自己消掉。
          vi: Chỗ phát ban này chừng một tuần là tự hết.
  relations:
    related: [by, itself]
- headword: somebody else
  reading: ˈsʌmˌbɑdi ˈɛls
  frequency_level: 3
  senses:
    - sense_key: another_person
      pos: phrase
      definitions:
        en: A person other than the one mentioned.
        zh: 所提到的人以外的某个人。
        vi: Một người không phải là người đang được nói đến.
      equivalents: {zh: [别人], vi: [người khác]}
      examples:
        - en: I waved back, but she was waving at somebody else.
          zh: 我也挥了挥手，结果她是在跟别人打招呼。
          vi: Tôi vẫy tay đáp lại, hóa ra cô ấy đang vẫy người khác.
  relations:
    related: [somebody, else]
- headword: none of your business
  reading: ˈnʌn əv jɚ ˈbɪznəs
  frequency_level: 4
  senses:
    - sense_key: private_matter
      pos: phrase
      definitions:
        en: A blunt way to tell someone that a matter is private.
        zh: 不客气地告诉对方不要过问某事。
        vi: Cách nói thẳng thừng rằng người kia không nên xen vào.
      equivalents: {zh: [不关你的事], vi: [không phải việc của bạn]}
      examples:
        - en: Who I had lunch with is none of your business.
          zh: 我跟谁吃午饭不关你的事。
          vi: Tôi ăn trưa với ai không phải việc của anh.
  relations:
    related: [none, business]
- headword: anywhere else
  reading: ˈɛniˌwɛr ˈɛls
  frequency_level: 4
  senses:
    - sense_key: any_other_place
      pos: phrase
      definitions:
        en: In or to any place other than this one.
        zh: 在或到此处以外的任何地方。
        vi: Ở hoặc đến bất kỳ chỗ nào ngoài chỗ này.
      equivalents: {zh: [别的地方, 别处], vi: [nơi nào khác]}
      examples:
        - en: These monkeys don't live anywhere else in the world.
          zh: 世界上别的地方都没有这种猴子。
          vi: Loài khỉ này không sống ở nơi nào khác trên thế giới.
  relations:
    related: [anywhere, else]
- headword: out of nowhere
  reading: aʊt əv ˈnoʊˌwɛr
  frequency_level: 4
  senses:
    - sense_key: unexpectedly
      pos: phrase
      definitions:
        en: Suddenly and with no warning.
        zh: 毫无预兆地突然出现或发生。
        vi: Xuất hiện hay xảy ra đột ngột, không báo trước.
      equivalents: {zh: [突然, 不知从哪儿], vi: [bất thình lình, không biết từ đâu]}
      examples:
        - en: A seagull came out of nowhere and grabbed my fries.
          zh: 不知从哪儿飞来一只海鸥，抢走了我的薯条。
          vi: Một con mòng biển không biết từ đâu lao tới cướp mất khoai tây chiên của tôi.
  relations:
    synonym: [suddenly]
    related: [nowhere]
- headword: in the middle of nowhere
  reading: ɪn ðə ˈmɪdəl əv ˈnoʊˌwɛr
  frequency_level: 4
  senses:
    - sense_key: remote
      pos: phrase
      definitions:
        en: In a place far from any town or people.
        zh: 在远离城镇、人烟稀少的地方。
        vi: Ở một nơi xa phố xá, vắng người.
      equivalents: {zh: [在荒郊野外], vi: [giữa đồng không mông quạnh, ở nơi hẻo lánh]}
      examples:
        - en: The night bus dropped us in the middle of nowhere.
          zh: 夜班大巴把我们扔在了荒郊野外。
          vi: Chuyến xe đêm thả chúng tôi xuống giữa đồng không mông quạnh.
  relations:
    related: [nowhere, middle]
- headword: whenever possible
  reading: wɛnˈɛvɚ ˈpɑsəbəl
  frequency_level: 4
  senses:
    - sense_key: at_every_chance
      pos: phrase
      definitions:
        en: Every time that the situation allows it.
        zh: 每逢条件允许的时候。
        vi: Vào mọi lúc mà hoàn cảnh cho phép.
      equivalents: {zh: [尽可能, 只要有可能], vi: [bất cứ khi nào có thể]}
      examples:
        - en: We reuse glass jars whenever possible.
          zh: 玻璃罐我们都尽可能重复使用。
          vi: Lọ thủy tinh hễ còn dùng lại được là nhà tôi dùng lại.
  relations:
    related: [whenever, possible]
- headword: as though
  reading: æz ˈðoʊ
  frequency_level: 4
  senses:
    - sense_key: as_if
      pos: phrase
      definitions:
        en: Used to describe how something seems, even if it is not so.
        zh: 用来描述看上去的样子，实际未必如此。
        vi: Dùng để tả vẻ bề ngoài của sự việc, dù thực tế có thể không phải vậy.
      equivalents: {zh: [好像, 仿佛], vi: [như thể, cứ như]}
      examples:
        - en: She greeted me as though we were old friends.
          zh: 她跟我打招呼的样子，好像我们是老朋友似的。
          vi: Bà ấy chào tôi như thể hai người là bạn lâu năm.
  relations:
    synonym: [as if]
    related: [as, though]
- headword: thanks anyway
  reading: ˈθæŋks ˈɛniˌweɪ
  frequency_level: 4
  senses:
    - sense_key: thanks_for_trying
      pos: phrase
      definitions:
        en: Said to thank someone whose help was not needed or did not work.
        zh: 对方没帮上忙或自己不需要帮忙时，仍然表示感谢。
        vi: Lời cảm ơn khi người kia không giúp được hoặc mình không cần giúp.
      equivalents: {zh: [还是谢谢你], vi: [dù sao cũng cảm ơn]}
      examples:
        - en: I've already got a ride, but thanks anyway.
          zh: 已经有人送我了，不过还是谢谢你。
          vi: Mình có người chở rồi, dù sao cũng cảm ơn cậu.
  relations:
    related: [thank, anyway, thanks]
- headword: or otherwise
  reading: ɔr ˈʌðɚˌwaɪz
  frequency_level: 4
  senses:
    - sense_key: or_other_kind
      pos: phrase
      definitions:
        en: Used to include any other kind or way besides the one named.
        zh: 表示也包括所说的以外的种类或方式。
        vi: Dùng để gộp cả những loại hay cách khác ngoài cái vừa nêu.
      equivalents: {zh: [或其他], vi: [hay cách khác]}
      examples:
        - en: The shelter welcomes any help, financial or otherwise.
          zh: 收容所欢迎各种帮助，捐款或其他方式都可以。
          vi: Trạm cứu hộ đón nhận mọi sự giúp đỡ, dù bằng tiền hay cách khác.
  relations:
    related: [or, otherwise]
- headword: among other things
  reading: əˈmʌŋ ˈʌðɚ θɪŋz
  frequency_level: 4
  senses:
    - sense_key: not_only_this
      pos: phrase
      definitions:
        en: Used to show that you are naming only some of many things.
        zh: 表示所提到的只是其中一部分。
        vi: Dùng để cho biết điều vừa kể chỉ là một phần trong nhiều thứ.
      equivalents: {zh: [等等, 其中包括], vi: [cùng nhiều thứ khác]}
      examples:
        - en: The province exports coffee and cashews, among other things.
          zh: 这个省出口咖啡、腰果等产品。
          vi: Tỉnh này xuất khẩu cà phê, hạt điều cùng nhiều mặt hàng khác.
  relations:
    related: [among, other, thing]
- headword: beside the point
  reading: bɪˈsaɪd ðə ˈpɔɪnt
  frequency_level: 4
  senses:
    - sense_key: not_relevant
      pos: phrase
      definitions:
        en: Not connected with the main thing being discussed.
        zh: 与正在讨论的主要问题无关。
        vi: Không liên quan đến điều chính đang bàn.
      equivalents: {zh: [不是重点, 不相干], vi: [không phải vấn đề chính]}
      examples:
        - en: You took it without asking, so the price is beside the point.
          zh: 你没问就拿走了，值多少钱不是重点。
          vi: Con lấy mà không xin phép, nên đắt hay rẻ không phải vấn đề chính.
  relations:
    related: [beside, point]
- headword: within reach
  reading: wɪˈðɪn ˈritʃ
  frequency_level: 4
  senses:
    - sense_key: close_enough
      pos: phrase
      definitions:
        en: Close enough to touch or to achieve.
        zh: 近得伸手就能拿到，或有希望实现。
        vi: Đủ gần để với tới hoặc đạt được.
      equivalents: {zh: [伸手可及, 够得着], vi: [trong tầm tay, trong tầm với]}
      examples:
        - en: The nurse left the call button within reach.
          zh: 护士把呼叫器放在了伸手就够得着的地方。
          vi: Cô y tá để nút gọi ngay trong tầm với.
  relations:
    related: [within, reach]
- headword: not nearly
  reading: nɑt ˈnɪrli
  frequency_level: 4
  senses:
    - sense_key: far_from
      pos: phrase
      definitions:
        en: Used to say that something falls far short of an amount or degree.
        zh: 表示与所需的或所比较的相差很多。
        vi: Còn kém nhiều so với mức cần có hay cái được so sánh.
      equivalents: {zh: [远远不], vi: [còn lâu mới, kém xa]}
      examples:
        - en: Two days is not nearly enough to see Beijing.
          zh: 想逛完北京，两天远远不够。
          vi: Hai ngày thì còn lâu mới đủ để thăm hết Bắc Kinh.
  relations:
    related: [not, nearly]
- headword: hardly ever
  reading: ˈhɑrdli ˈɛvɚ
  frequency_level: 3
  senses:
    - sense_key: almost_never
      pos: phrase
      definitions:
        en: On very few occasions.
        zh: 表示某事发生的次数极少。
        vi: Chỉ xảy ra rất ít lần.
      equivalents: {zh: [几乎从不, 很少], vi: [hiếm khi, chẳng mấy khi]}
      examples:
        - en: People hardly ever send postcards anymore.
          zh: 现在很少有人寄明信片了。
          vi: Bây giờ người ta chẳng mấy khi gửi bưu thiếp nữa.
  relations:
    antonym: [often]
    related: [hardly, ever]
- headword: until recently
  reading: ənˈtɪl ˈrisəntli
  frequency_level: 4
  senses:
    - sense_key: up_to_short_time_ago
      pos: phrase
      definitions:
        en: Used for a situation that ended only a short time ago.
        zh: 表示某种情况不久前才结束。
        vi: Dùng để nói một tình trạng chỉ mới chấm dứt cách đây không lâu.
      equivalents: {zh: [直到不久前], vi: [cho đến gần đây]}
      examples:
        - en: Until recently, the only way to the village was by boat.
          zh: 直到不久前，去那个村子还只能坐船。
          vi: Cho đến gần đây, muốn vào làng vẫn chỉ có cách đi thuyền.
  relations:
    related: [until, recently]
- headword: certainly not
  reading: ˈsɝtənli ˈnɑt
  frequency_level: 4
  senses:
    - sense_key: strong_no
      pos: phrase
      definitions:
        en: Used to refuse or deny something firmly.
        zh: 用来坚决地拒绝或否认。
        vi: Dùng để từ chối hay phủ nhận một cách dứt khoát.
      equivalents: {zh: [当然不, 绝对不行], vi: [chắc chắn là không, nhất định không]}
      examples:
        - en: Lend you my car after last time? Certainly not!
          zh: 出了上次那事还想借我的车？绝对不行！
          vi: Sau vụ lần trước mà còn đòi mượn xe anh à? Nhất định không!
  relations:
    related: [certainly, not]
- headword: go ahead
  reading: ɡoʊ əˈhɛd
  frequency_level: 3
  senses:
    - sense_key: permission
      pos: phrase
      definitions:
        en: Said to give someone permission to do or start something.
        zh: 允许别人做某事或请人先开始时说的话。
        vi: Lời cho phép hoặc mời ai làm việc gì.
      equivalents: {zh: [请便, 尽管], vi: [cứ tự nhiên, cứ việc]}
      examples:
        - en: If you want the last dumpling, go ahead.
          zh: 最后一个饺子你想吃就尽管吃吧。
          vi: Cậu muốn ăn cái sủi cảo cuối cùng thì cứ tự nhiên.
    - sense_key: proceed
      pos: phrase
      definitions:
        en: To happen or continue as planned.
        zh: 按原计划举行或继续。
        vi: Diễn ra hoặc tiếp tục như đã định.
      equivalents: {zh: [照常进行], vi: [tiến hành, vẫn diễn ra]}
      examples:
        - en: The boat race went ahead despite the drizzle.
          zh: 虽然下着小雨，划船比赛还是照常进行了。
          vi: Dù mưa phùn, cuộc đua thuyền vẫn diễn ra.
  relations:
    related: [go, ahead]
- headword: ahead of time
  reading: əˈhɛd əv ˈtaɪm
  frequency_level: 4
  senses:
    - sense_key: in_advance
      pos: phrase
      definitions:
        en: Before something happens or is needed.
        zh: 在事情发生或需要之前。
        vi: Trước khi việc diễn ra hay trước lúc cần đến.
      equivalents: {zh: [提前, 事先], vi: [từ trước, trước]}
      examples:
        - en: You can make the filling ahead of time.
          zh: 馅儿可以提前调好。
          vi: Phần nhân thì có thể làm sẵn từ trước.
  relations:
    related: [ahead, time, early]
- headword: apart from
  reading: əˈpɑrt frəm
  frequency_level: 3
  senses:
    - sense_key: except_for
      pos: phrase
      definitions:
        en: Not counting the person or thing named.
        zh: 表示不把所说的人或物计算在内。
        vi: Không tính người hay vật được nêu ra.
      equivalents: {zh: [除了], vi: [ngoài, ngoại trừ]}
      examples:
        - en: Apart from one fisherman, the beach was deserted.
          zh: 除了一个渔夫，海滩上空无一人。
          vi: Ngoài một ngư dân ra, bãi biển chẳng có ai.
    - sense_key: in_addition_to
      pos: phrase
      definitions:
        en: As well as the person or thing named.
        zh: 表示在所说的人或物之外还有别的。
        vi: Không chỉ có người hay vật được nêu mà còn có thêm nữa.
      equivalents: {zh: [除了], vi: [ngoài, bên cạnh]}
      examples:
        - en: Apart from English, what languages do you speak?
          zh: 除了英语，你还会说什么语言？
          vi: Ngoài tiếng Anh, bạn còn nói được tiếng gì nữa?
  relations:
    synonym: [except]
    related: [apart, from]
- headword: fall apart
  reading: fɔl əˈpɑrt
  frequency_level: 4
  senses:
    - sense_key: break_into_pieces
      pos: phrase
      definitions:
        en: To break into pieces because of age or poor quality.
        zh: 因为老旧或质量差而散开。
        vi: Rời ra từng mảnh vì cũ hoặc kém chất lượng.
      equivalents: {zh: [散架], vi: [bung ra, rã ra]}
      examples:
        - en: Those cheap sandals fell apart after a week.
          zh: 那双便宜凉鞋穿了一个星期就散架了。
          vi: Đôi xăng đan rẻ tiền đó đi được một tuần đã bung ra.
  relations:
    related: [fall, apart]
- headword: take forever
  reading: teɪk fɚˈɛvɚ
  frequency_level: 4
  senses:
    - sense_key: be_very_slow
      pos: phrase
      definitions:
        en: To need an annoyingly long time.
        zh: 花的时间长得让人不耐烦。
        vi: Tốn nhiều thời gian đến phát sốt ruột.
      equivalents: {zh: [要花老半天], vi: [mãi mới xong, lâu kinh khủng]}
      examples:
        - en: Peeling all these chestnuts will take forever.
          zh: 这么多栗子，得剥上老半天。
          vi: Bóc hết chỗ hạt dẻ này thì lâu kinh khủng.
  relations:
    related: [take, forever]
- headword: extra charge
  reading: ˈɛkstrə ˈtʃɑrdʒ
  frequency_level: 4
  senses:
    - sense_key: added_cost
      pos: phrase
      definitions:
        en: Money that you must pay on top of the basic price.
        zh: 在基本价格之外另收的钱。
        vi: Khoản tiền phải trả ngoài giá gốc.
      equivalents: {zh: [额外费用, 附加费], vi: [phụ phí, phụ thu]}
      examples:
        - en: Is there an extra charge for checking out late?
          zh: 延迟退房要另外收费吗？
          vi: Trả phòng muộn có bị tính phụ phí không?
  relations:
    related: [extra, charge, fee]
- headword: plenty of
  reading: ˈplɛnti əv
  frequency_level: 3
  senses:
    - sense_key: lots_of
      pos: phrase
      definitions:
        en: Used before a noun to mean as much as is needed, or more.
        zh: 用在名词前，表示数量足够或有余。
        vi: Đứng trước danh từ để chỉ số lượng đủ hoặc thừa.
      equivalents: {zh: [大量的, 充足的], vi: [nhiều, thừa]}
      examples:
        - en: Chili plants need plenty of sunlight.
          zh: 辣椒需要充足的阳光。
          vi: Cây ớt cần nhiều nắng.
  relations:
    synonym: [a lot of]
    related: [plenty]
- headword: a couple of
  reading: ə ˈkʌpəl əv
  frequency_level: 3
  senses:
    - sense_key: two_or_so
      pos: phrase
      definitions:
        en: Used before a plural noun to mean two or about two.
        zh: 用在复数名词前，表示两个或两个左右。
        vi: Đứng trước danh từ số nhiều để chỉ số lượng hai hoặc khoảng hai.
      equivalents: {zh: [两三个, 几个], vi: [vài, một hai]}
      examples:
        - en: Soak the beans for a couple of hours first.
          zh: 先把豆子泡上两三个小时。
          vi: Ngâm đậu vài tiếng trước đã.
  relations:
    synonym: [a few]
    related: [couple]
- headword: married couple
  reading: ˈmɛrid ˈkʌpəl
  frequency_level: 4
  senses:
    - sense_key: spouses
      pos: phrase
      definitions:
        en: Two people who are married to each other.
        zh: 彼此有婚姻关系的两个人。
        vi: Hai người đã kết hôn với nhau.
      equivalents: {zh: [夫妻, 夫妇], vi: [vợ chồng, cặp vợ chồng]}
      examples:
        - en: You two bicker like an old married couple.
          zh: 你们俩斗起嘴来像老夫老妻似的。
          vi: Hai cậu chí chóe cứ như cặp vợ chồng già.
  relations:
    related: [married, couple]
