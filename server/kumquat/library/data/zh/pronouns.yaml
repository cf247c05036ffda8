- headword: 您
  traditional: 您
  reading: nín
  sino_vietnamese: nâm
  frequency_level: 1
  senses:
    - sense_key: polite_you
      pos: pronoun
      definitions:
        zh: 对长辈、客人等表示尊敬时用的“你”。
        vi: Cách gọi người nghe một cách kính trọng, dùng với người trên hoặc khách.
        en: The respectful way to address an elder, a customer or a stranger.
      equivalents: {vi: [ngài, ông, bà], en: [you]}
      examples:
        - zh: 奶奶，您坐我这儿吧。
          reading: Nǎinai, nín zuò wǒ zhèr ba.
          vi: Bà ơi, bà ngồi chỗ cháu đi ạ.
          en: Ma'am, please take my seat.
        - zh: 这是您的房卡，请收好。
          reading: Zhè shì nín de fángkǎ, qǐng shōuhǎo.
          vi: Đây là thẻ phòng của ông, xin ông giữ cẩn thận.
          en: Here is your room key. Please keep it safe.
  relations:
    collocation: [您好]
    synonym: [你]
- headword: 它
  traditional: 它
  reading: tā
  sino_vietnamese: tha
  frequency_level: 2
  senses:
    - sense_key: it
      pos: pronoun
      definitions:
        zh: 称人以外的一个动物或事物。
        vi: Từ thay cho một con vật hoặc sự vật đã nhắc đến.
        en: Used for one animal or thing already mentioned.
      equivalents: {vi: [nó], en: [it]}
      examples:
        - zh: 别怕这只狗，它不咬人。
          reading: Bié pà zhè zhī gǒu, tā bù yǎo rén.
          vi: Đừng sợ con chó này, nó không cắn đâu.
          en: Don't be afraid of the dog. It doesn't bite.
  relations:
    related: [它们, 他, 她]
- headword: 你们
  traditional: 你們
  reading: nǐ men
  sino_vietnamese: nhĩ môn
  frequency_level: 1
  senses:
    - sense_key: plural_you
      pos: pronoun
      definitions:
        zh: 称包括对方在内的几个人。
        vi: Từ gọi nhóm người có người nghe trong đó.
        en: Used for two or more people being spoken to.
      equivalents: {vi: [các bạn, các anh chị], en: [you, you all]}
      examples:
        - zh: 你们是怎么认识的？
          reading: Nǐmen shì zěnme rènshi de?
          vi: Các bạn quen nhau thế nào vậy?
          en: How did you two meet?
        - zh: 站近一点儿，我给你们拍张照。
          reading: Zhàn jìn yīdiǎnr, wǒ gěi nǐmen pāi zhāng zhào.
          vi: Đứng sát lại chút, mình chụp cho các bạn một kiểu.
          en: Stand closer together and I'll take a picture of you all.
  relations:
    related: [你, 我们, 他们]
- headword: 他们
  traditional: 他們
  reading: tā men
  sino_vietnamese: tha môn
  frequency_level: 1
  senses:
    - sense_key: they
      pos: pronoun
      definitions:
        zh: 称自己和对方以外的几个人，可以有男有女。
        vi: Từ chỉ nhóm người được nhắc đến, toàn nam hoặc có cả nam lẫn nữ.
        en: Used for a group being talked about, either male or mixed.
      equivalents: {vi: [họ], en: [they, them]}
      examples:
        - zh: 他们去年搬到南方去了。
          reading: Tāmen qùnián bāndào nánfāng qù le.
          vi: Năm ngoái họ chuyển vào miền Nam rồi.
          en: They moved south last year.
        - zh: 客人到了，快请他们进来。
          reading: Kèrén dào le, kuài qǐng tāmen jìnlai.
          vi: Khách đến rồi, mau mời họ vào.
          en: The guests are here. Invite them in.
  relations:
    related: [他, 她们, 它们]
- headword: 她们
  traditional: 她們
  reading: tā men
  sino_vietnamese: tha môn
  frequency_level: 2
  senses:
    - sense_key: they_female
      pos: pronoun
      definitions:
        zh: 称自己和对方以外的几个女性。
        vi: Từ chỉ một nhóm toàn nữ được nhắc đến.
        en: Used for a group of women or girls being talked about.
      equivalents: {vi: [họ, các cô ấy], en: [they, them]}
      examples:
        - zh: 她们是双胞胎，连老师都分不清。
          reading: Tāmen shì shuāngbāotāi, lián lǎoshī dōu fēn bu qīng.
          vi: Họ là chị em sinh đôi, đến giáo viên cũng không phân biệt nổi.
          en: They're twins, and even the teacher can't tell them apart.
  relations:
    related: [她, 他们]
- headword: 它们
  traditional: 它們
  reading: tā men
  sino_vietnamese: tha môn
  frequency_level: 3
  senses:
    - sense_key: they_nonhuman
      pos: pronoun
      definitions:
        zh: 称不止一个的动物或事物。
        vi: Từ thay cho nhiều con vật hoặc sự vật.
        en: Used for more than one animal or thing.
      equivalents: {vi: [chúng, chúng nó], en: [they, them]}
      examples:
        - zh: 这些花怕冷，把它们搬进屋吧。
          reading: Zhèxiē huā pà lěng, bǎ tāmen bānjìn wū ba.
          vi: Mấy chậu hoa này không chịu được lạnh, mang chúng vào nhà đi.
          en: These flowers can't take the cold, so bring them inside.
  relations:
    related: [它, 他们]
- headword: 咱们
  traditional: 咱們
  reading: zán men
  sino_vietnamese: cha môn
  frequency_level: 2
  senses:
    - sense_key: inclusive_we
      pos: pronoun
      definitions:
        zh: 口语里合称说话的人和听话的人。
        vi: Từ khẩu ngữ chỉ gộp cả người nói lẫn người nghe.
        en: An informal word for a group that includes both speaker and listener.
      equivalents: {vi: [chúng ta, chúng mình], en: [we, us]}
      examples:
        - zh: 咱们找个地方坐坐吧。
          reading: Zánmen zhǎo ge dìfang zuòzuo ba.
          vi: Chúng mình tìm chỗ nào ngồi một lát đi.
          en: Let's find somewhere to sit for a bit.
  relations:
    synonym: [我们]
- headword: 大家
  traditional: 大家
  reading: dà jiā
  sino_vietnamese: đại gia
  frequency_level: 1
  senses:
    - sense_key: everyone
      pos: pronoun
      definitions:
        zh: 一个范围里所有的人。
        vi: Tất cả những người trong một nhóm.
        en: All the people in a group.
      equivalents: {vi: [mọi người], en: [everyone, everybody]}
      examples:
        - zh: 大家都到齐了吗？
          reading: Dàjiā dōu dàoqí le ma?
          vi: Mọi người đến đủ cả chưa?
          en: Is everyone here?
        - zh: 我有个好消息要告诉大家。
          reading: Wǒ yǒu ge hǎo xiāoxi yào gàosu dàjiā.
          vi: Tôi có tin vui muốn báo với mọi người.
          en: I have some good news for everybody.
  relations:
    collocation: [大家好, 谢谢大家]
    related: [我们, 你们]
- headword: 自己
  traditional: 自己
  reading: zì jǐ
  sino_vietnamese: tự kỷ
  frequency_level: 1
  senses:
    - sense_key: oneself
      pos: pronoun
      definitions:
        zh: 指前面说到的那个人本人，不是别人。
        vi: Chỉ chính người vừa nói đến chứ không phải ai khác.
        en: Refers back to the person mentioned, and no one else.
      equivalents: {vi: [tự mình, bản thân, mình], en: [oneself, myself, yourself]}
      examples:
        - zh: 这个书架是我自己做的。
          reading: Zhège shūjià shì wǒ zìjǐ zuò de.
          vi: Cái giá sách này do tôi tự đóng đấy.
          en: I made this bookshelf myself.
        - zh: 别对自己要求太高。
          reading: Bié duì zìjǐ yāoqiú tài gāo.
          vi: Đừng đòi hỏi bản thân quá cao.
          en: Don't be too hard on yourself.
    - sense_key: own
      pos: pronoun
      definitions:
        zh: 和“的”一起用，表示属于本人。
        vi: Đi với 的 để chỉ cái thuộc về chính người đó.
        en: Used with 的 for what belongs to that very person.
      equivalents: {vi: [của mình, riêng], en: [own]}
      examples:
        - zh: 妹妹终于有了自己的房间。
          reading: Mèimei zhōngyú yǒu le zìjǐ de fángjiān.
          vi: Cuối cùng em gái tôi cũng có phòng riêng.
          en: My little sister finally has her own room.
  relations:
    collocation: [自己来]
    antonym: [别人]
- headword: 别人
  traditional: 別人
  reading: bié rén
  sino_vietnamese: biệt nhân
  frequency_level: 2
  senses:
    - sense_key: other_people
      pos: pronoun
      definitions:
        zh: 自己或某个人以外的人。
        vi: Những người ngoài mình hoặc ngoài người đang nói đến.
        en: People apart from yourself or the person in question.
      equivalents: {vi: [người khác, người ta], en: [others, someone else]}
      examples:
        - zh: 不要随便翻别人的包。
          reading: Bùyào suíbiàn fān biérén de bāo.
          vi: Đừng tự tiện lục túi của người khác.
          en: Don't go through other people's bags.
  relations:
    antonym: [自己]
    related: [别的, 其他人]
- headword: 这
  traditional: 這
  reading: zhè
  sino_vietnamese: giá
  frequency_level: 1
  senses:
    - sense_key: this_pronoun
      pos: pronoun
      definitions:
        zh: 代替比较近的或刚说到的人、事、物。
        vi: Thay cho người, vật ở gần hoặc điều vừa nói đến.
        en: Stands for someone or something nearby or just mentioned.
      equivalents: {vi: [đây, điều này], en: [this]}
      examples:
        - zh: 这是我小时候的照片。
          reading: Zhè shì wǒ xiǎoshíhou de zhàopiàn.
          vi: Đây là ảnh tôi hồi bé.
          en: This is a picture of me as a child.
        - zh: 这跟你没关系。
          reading: Zhè gēn nǐ méi guānxi.
          vi: Chuyện này không liên quan đến cậu.
          en: This has nothing to do with you.
    - sense_key: this_determiner
      pos: determiner
      definitions:
        zh: 用在量词或名词前，指出较近的那一个。
        vi: Đứng trước lượng từ hoặc danh từ để chỉ ra cái ở gần.
        en: Used before a classifier or noun to pick out the one nearby.
      equivalents: {vi: [này], en: [this]}
      examples:
        - zh: 这趟车到市中心吗？
          reading: Zhè tàng chē dào shì zhōngxīn ma?
          vi: Chuyến xe này có đến trung tâm thành phố không?
          en: Does this bus go downtown?
  relations:
    antonym: [那]
    related: [这个, 这些]
- headword: 那
  traditional: 那
  reading: nà
  sino_vietnamese: na
  frequency_level: 1
  senses:
    - sense_key: that
      pos: pronoun
      definitions:
        zh: 指比较远的人或事物，也可以用在量词前。
        vi: Chỉ người hay vật ở xa; có thể đứng trước lượng từ.
        en: Points to someone or something farther away, alone or before a classifier.
      equivalents: {vi: [kia, đó, ấy], en: [that]}
      examples:
        - zh: 那是盐，不是糖！
          reading: Nà shì yán, bù shì táng!
          vi: Đó là muối chứ không phải đường đâu!
          en: That's salt, not sugar!
        - zh: 看见那座白色的楼了吗？
          reading: Kànjiàn nà zuò báisè de lóu le ma?
          vi: Thấy tòa nhà màu trắng kia không?
          en: Do you see that white building?
    - sense_key: in_that_case
      pos: conjunction
      definitions:
        zh: 接着前面的情况，说出结果或决定。
        vi: Dựa vào điều vừa nói để đưa ra kết luận hay quyết định.
        en: Introduces what follows from the situation just described.
      equivalents: {vi: [vậy thì, thế thì], en: [then]}
      examples:
        - zh: 你不舒服？那就别去了。
          reading: Nǐ bù shūfu? Nà jiù bié qù le.
          vi: Em không khỏe à? Vậy thì đừng đi nữa.
          en: You're not feeling well? Then don't go.
  relations:
    antonym: [这]
    related: [那个, 那些, 那么]
- headword: 哪
  traditional: 哪
  reading: nǎ
  sino_vietnamese: nả
  frequency_level: 1
  senses:
    - sense_key: which
      pos: determiner
      definitions:
        zh: 用在量词前，请对方从几个里指出一个。
        vi: Đứng trước lượng từ để hỏi cái nào hay người nào trong số đã có.
        en: Used before a classifier to ask for one out of several.
      equivalents: {vi: [nào], en: [which]}
      examples:
        - zh: 哪辆自行车是你的？
          reading: Nǎ liàng zìxíngchē shì nǐ de?
          vi: Chiếc xe đạp nào là của bạn?
          en: Which bike is yours?
        - zh: 我忘了他是哪年出生的。
          reading: Wǒ wàng le tā shì nǎ nián chūshēng de.
          vi: Tôi quên mất anh ấy sinh năm nào.
          en: I forget which year he was born.
    - sense_key: any
      pos: determiner
      definitions:
        zh: 和“都”或“也”一起用，指任何一个。
        vi: Đi với 都 hoặc 也 để chỉ bất cứ cái nào.
        en: Used with 都 or 也 to mean no matter which.
      equivalents: {vi: [nào cũng, bất kỳ], en: [any, whichever]}
      examples:
        - zh: 下周我都有空，你哪天来都行。
          reading: Xià zhōu wǒ dōu yǒu kòng, nǐ nǎ tiān lái dōu xíng.
          vi: Cả tuần sau mình đều rảnh, bạn đến hôm nào cũng được.
          en: I'm free all next week, so you can come any day.
    - sense_key: rhetorical_denial
      pos: adverb
      definitions:
        zh: 用在反问里，表示不可能或不是这样。
        vi: Dùng trong câu hỏi tu từ để phủ định.
        en: Used in a rhetorical question to deny something.
      equivalents: {vi: [đâu, làm gì], en: [how]}
      examples:
        - zh: 我哪有时间看电视啊！
          reading: Wǒ nǎ yǒu shíjiān kàn diànshì a!
          vi: Tôi làm gì có thời gian mà xem ti vi!
          en: How would I have time to watch TV?
  relations:
    collocation: [哪国人]
    related: [哪个, 哪儿]
- headword: 这儿
  traditional: 這兒
  reading: zhèr
  sino_vietnamese: giá nhi
  frequency_level: 1
  senses:
    - sense_key: here
      pos: pronoun
      definitions:
        zh: 口语里指说话人所在的或附近的地方。
        vi: Từ khẩu ngữ chỉ nơi người nói đang ở hoặc ngay gần đó.
        en: An informal word for the place where the speaker is.
      equivalents: {vi: [đây, ở đây, chỗ này], en: [here]}
      examples:
        - zh: 师傅，停在这儿就行。
          reading: Shīfu, tíng zài zhèr jiù xíng.
          vi: Bác tài ơi, dừng ở đây là được rồi.
          en: Driver, you can stop right here.
        - zh: 你的充电器在我这儿。
          reading: Nǐ de chōngdiànqì zài wǒ zhèr.
          vi: Cục sạc của cậu đang ở chỗ tớ đây.
          en: I have your charger here.
  relations:
    synonym: [这里]
    antonym: [那儿]
- headword: 那儿
  traditional: 那兒
  reading: nàr
  sino_vietnamese: na nhi
  frequency_level: 1
  senses:
    - sense_key: there
      pos: pronoun
      definitions:
        zh: 口语里指离说话人比较远的地方。
        vi: Từ khẩu ngữ chỉ nơi ở xa người nói.
        en: An informal word for a place away from the speaker.
      equivalents: {vi: [đó, ở đó, chỗ kia], en: [there]}
      examples:
        - zh: 你站在那儿别动，我过去找你。
          reading: Nǐ zhàn zài nàr bié dòng, wǒ guòqu zhǎo nǐ.
          vi: Em cứ đứng yên ở đó, anh qua tìm em.
          en: Stay right there and I'll come find you.
        - zh: 那儿的海鲜又便宜又新鲜。
          reading: Nàr de hǎixiān yòu piányi yòu xīnxiān.
          vi: Hải sản ở đó vừa rẻ vừa tươi.
          en: The seafood there is cheap and fresh.
  relations:
    synonym: [那里]
    antonym: [这儿]
- headword: 那里
  traditional: 那裡
  reading: nà lǐ
  sino_vietnamese: na lý
  frequency_level: 2
  senses:
    - sense_key: there
      pos: pronoun
      definitions:
        zh: 指比较远的或前面说过的地方。
        vi: Chỉ nơi ở xa hoặc nơi đã nhắc đến.
        en: Points to a place that is far off or already mentioned.
      equivalents: {vi: [ở đó, nơi đó], en: [there]}
      examples:
        - zh: 我喜欢昆明，那里四季都像春天。
          reading: Wǒ xǐhuan Kūnmíng, nàlǐ sìjì dōu xiàng chūntiān.
          vi: Tôi thích Côn Minh, ở đó bốn mùa đều như mùa xuân.
          en: I like Kunming, since it feels like spring there all year.
  relations:
    synonym: [那儿]
    antonym: [这里]
- headword: 哪里
  traditional: 哪裡
  reading: nǎ lǐ
  sino_vietnamese: nả lý
  frequency_level: 2
  senses:
    - sense_key: where
      pos: pronoun
      definitions:
        zh: 用来问地点。
        vi: Dùng để hỏi địa điểm.
        en: Used to ask about a location.
      equivalents: {vi: [đâu, ở đâu, chỗ nào], en: [where]}
      examples:
        - zh: 请问，在哪里可以寄存行李？
          reading: Qǐngwèn, zài nǎlǐ kěyǐ jìcún xíngli?
          vi: Cho hỏi có thể gửi hành lý ở đâu ạ?
          en: Excuse me, where can I store my luggage?
    - sense_key: anywhere
      pos: pronoun
      definitions:
        zh: 和“都”或“也”一起用，表示不管什么地方。
        vi: Đi với 都 hoặc 也 để nói dù là nơi nào cũng vậy.
        en: Used with 都 or 也 to mean no matter where.
      equivalents: {vi: [bất cứ đâu, đâu cũng], en: [anywhere, wherever]}
      examples:
        - zh: 只要有网，我在哪里都能工作。
          reading: Zhǐyào yǒu wǎng, wǒ zài nǎlǐ dōu néng gōngzuò.
          vi: Chỉ cần có mạng là ở đâu tôi cũng làm việc được.
          en: As long as there's internet, I can work anywhere.
    - sense_key: modest_reply
      pos: interjection
      definitions:
        zh: 被人夸奖时表示谦虚的回答。
        vi: Lời đáp khiêm tốn khi được khen.
        en: A modest reply to a compliment.
      equivalents: {vi: [đâu có, không dám], en: [not at all]}
      examples:
        - zh: 哪里，我还差得远呢。
          reading: Nǎlǐ, wǒ hái chà de yuǎn ne.
          vi: Đâu có, tôi còn kém lắm.
          en: Not at all, I still have a long way to go.
  relations:
    collocation: [哪里哪里]
    synonym: [哪儿]
- headword: 这个
  traditional: 這個
  reading: zhè ge
  sino_vietnamese: giá cá
  frequency_level: 1
  senses:
    - sense_key: this_one
      pos: pronoun
      definitions:
        zh: 指比较近的一个人或事物，可以单用，也可以放在名词前。
        vi: Chỉ một người hay vật ở gần; dùng riêng hoặc đứng trước danh từ.
        en: Points to one nearby person or thing, alone or before a noun.
      equivalents: {vi: [cái này, này], en: [this, this one]}
      examples:
        - zh: 我就要这个，帮我包起来吧。
          reading: Wǒ jiù yào zhège, bāng wǒ bāo qǐlai ba.
          vi: Tôi lấy cái này, gói lại giúp tôi nhé.
          en: I'll take this one. Please wrap it up for me.
        - zh: 这个路口经常堵车。
          reading: Zhège lùkǒu jīngcháng dǔchē.
          vi: Ngã tư này hay tắc đường.
          en: Traffic often backs up at this intersection.
  relations:
    antonym: [那个]
    related: [这, 这些]
- headword: 那个
  traditional: 那個
  reading: nà ge
  sino_vietnamese: na cá
  frequency_level: 1
  senses:
    - sense_key: that_one
      pos: pronoun
      definitions:
        zh: 指比较远的或以前说过的一个人或事物。
        vi: Chỉ một người hay vật ở xa hoặc đã nhắc đến.
        en: Points to one person or thing farther away or mentioned earlier.
      equivalents: {vi: [cái kia, cái đó], en: [that, that one]}
      examples:
        - zh: 把最上面的那个递给我。
          reading: Bǎ zuì shàngmiàn de nàge dì gěi wǒ.
          vi: Đưa tôi cái ở trên cùng kia.
          en: Pass me that one on the very top.
        - zh: 昨天那个问题解决了吗？
          reading: Zuótiān nàge wèntí jiějué le ma?
          vi: Vấn đề hôm qua ấy giải quyết xong chưa?
          en: Has that problem from yesterday been solved?
    - sense_key: hesitation
      pos: interjection
      definitions:
        zh: 一时想不出怎么说时用来停顿。
        vi: Tiếng đệm khi người nói còn đang tìm lời.
        en: A filler used while searching for words.
      equivalents: {vi: [ờ, à], en: [um, well]}
      examples:
        - zh: 那个，我能早点儿走吗？
          reading: Nàge, wǒ néng zǎo diǎnr zǒu ma?
          vi: À, em xin về sớm một chút được không ạ?
          en: Um, could I leave a little early?
  relations:
    antonym: [这个]
    related: [那, 那些]
- headword: 哪个
  traditional: 哪個
  reading: nǎ ge
  sino_vietnamese: nả cá
  frequency_level: 2
  senses:
    - sense_key: which_one
      pos: pronoun
      definitions:
        zh: 用来提问，请对方从几个人或事物里选出一个。
        vi: Dùng để hỏi về một trong số nhiều người hay vật.
        en: Used to ask someone to identify one of several.
      equivalents: {vi: [cái nào, nào], en: [which, which one]}
      examples:
        - zh: 这两个书包，你更喜欢哪个？
          reading: Zhè liǎng ge shūbāo, nǐ gèng xǐhuan nǎge?
          vi: Hai cái cặp này, con thích cái nào hơn?
          en: Which of these two schoolbags do you like better?
  relations:
    related: [哪, 这个, 那个]
- headword: 这些
  traditional: 這些
  reading: zhè xiē
  sino_vietnamese: giá ta
  frequency_level: 2
  senses:
    - sense_key: these
      pos: pronoun
      definitions:
        zh: 指比较近的两个以上的人或事物。
        vi: Chỉ nhiều người hay vật ở gần.
        en: Points to several people or things nearby.
      equivalents: {vi: [những cái này, mấy cái này], en: [these]}
      examples:
        - zh: 这些旧杂志你还要吗？
          reading: Zhèxiē jiù zázhì nǐ hái yào ma?
          vi: Mấy cuốn tạp chí cũ này anh còn cần không?
          en: Do you still want these old magazines?
  relations:
    antonym: [那些]
    related: [这, 一些]
- headword: 那些
  traditional: 那些
  reading: nà xiē
  sino_vietnamese: na ta
  frequency_level: 2
  senses:
    - sense_key: those
      pos: pronoun
      definitions:
        zh: 指比较远的两个以上的人或事物。
        vi: Chỉ nhiều người hay vật ở xa.
        en: Points to several people or things farther away.
      equivalents: {vi: [những cái kia, những cái đó], en: [those]}
      examples:
        - zh: 那些人在排队买什么？
          reading: Nàxiē rén zài páiduì mǎi shénme?
          vi: Những người kia đang xếp hàng mua gì thế?
          en: What are those people lining up to buy?
  relations:
    antonym: [这些]
    related: [那]
- headword: 这样
  traditional: 這樣
  reading: zhè yàng
  sino_vietnamese: giá dạng
  frequency_level: 2
  senses:
    - sense_key: like_this
      pos: pronoun
      definitions:
        zh: 指眼前的或刚说到的方式、情况。
        vi: Chỉ cách thức hay tình trạng đang thấy hoặc vừa nói.
        en: Refers to the manner or situation in front of you or just described.
      equivalents: {vi: [thế này, như vậy], en: [like this, this way, such]}
      examples:
        - zh: 看好了，筷子要这样拿。
          reading: Kànhǎo le, kuàizi yào zhèyàng ná.
          vi: Nhìn kỹ nhé, đũa phải cầm thế này.
          en: Watch closely. You hold chopsticks like this.
  relations:
    collocation: [就这样]
    antonym: [那样]
    related: [这么]
- headword: 那样
  traditional: 那樣
  reading: nà yàng
  sino_vietnamese: na dạng
  frequency_level: 2
  senses:
    - sense_key: like_that
      pos: pronoun
      definitions:
        zh: 指别处的或以前的方式、情况。
        vi: Chỉ cách thức hay tình trạng ở nơi khác hoặc lúc khác.
        en: Refers to a manner or situation elsewhere or at another time.
      equivalents: {vi: [như thế, thế kia], en: [like that, that way]}
      examples:
        - zh: 你刚才不该那样跟妈妈说话。
          reading: Nǐ gāngcái bù gāi nàyàng gēn māma shuōhuà.
          vi: Lúc nãy con không nên nói với mẹ như thế.
          en: You shouldn't have talked to your mom like that.
  relations:
    antonym: [这样]
    related: [那么]
- headword: 这么
  traditional: 這麼
  reading: zhè me
  sino_vietnamese: giá ma
  frequency_level: 2
  senses:
    - sense_key: to_this_degree
      pos: pronoun
      definitions:
        zh: 用在形容词前，指眼前这种程度。
        vi: Đứng trước tính từ, chỉ mức độ đang thấy trước mắt.
        en: Used before an adjective for the degree that you see now.
      equivalents: {vi: [thế này, đến thế], en: [so, this]}
      examples:
        - zh: 我从来没见过这么大的鱼。
          reading: Wǒ cónglái méi jiàn guo zhème dà de yú.
          vi: Tôi chưa bao giờ thấy con cá nào to thế này.
          en: I've never seen a fish this big.
    - sense_key: in_this_way
      pos: pronoun
      definitions:
        zh: 用在动词前，指按这种方式。
        vi: Đứng trước động từ, chỉ cách làm vừa nêu.
        en: Used before a verb for the manner just shown or described.
      equivalents: {vi: [như vậy, thế này], en: [this way]}
      examples:
        - zh: 我这么做也是为你好。
          reading: Wǒ zhème zuò yě shì wèi nǐ hǎo.
          vi: Mẹ làm như vậy cũng là muốn tốt cho con.
          en: I'm doing it this way for your own good.
  relations:
    related: [那么, 这样]
- headword: 那么
  traditional: 那麼
  reading: nà me
  sino_vietnamese: na ma
  frequency_level: 2
  senses:
    - sense_key: to_that_degree
      pos: pronoun
      definitions:
        zh: 指那种程度或那种方式。
        vi: Chỉ mức độ hay cách thức đã biết hoặc đã nói đến.
        en: Refers to a degree or manner known or mentioned earlier.
      equivalents: {vi: [như thế, đến vậy], en: [so, that]}
      examples:
        - zh: 考试没有我想的那么难。
          reading: Kǎoshì méiyǒu wǒ xiǎng de nàme nán.
          vi: Bài thi không khó như tôi tưởng.
          en: The exam wasn't as hard as I'd thought.
    - sense_key: then
      pos: conjunction
      definitions:
        zh: 引出根据前面的话得到的结果。
        vi: Dẫn ra kết luận từ điều vừa nói.
        en: Introduces the result of what was just said.
      equivalents: {vi: [vậy thì], en: [then]}
      examples:
        - zh: 如果没人反对，那么就定在周六。
          reading: Rúguǒ méi rén fǎnduì, nàme jiù dìng zài zhōuliù.
          vi: Nếu không ai phản đối thì chốt vào thứ Bảy nhé.
          en: If nobody objects, then Saturday it is.
  relations:
    related: [这么, 那样]
- headword: 谁
  traditional: 誰
  reading: shéi
  sino_vietnamese: thùy
  frequency_level: 1
  senses:
    - sense_key: who
      pos: pronoun
      definitions:
        zh: 用来问是什么人。
        vi: Dùng để hỏi về người.
        en: Used to ask about a person.
      equivalents: {vi: [ai], en: [who, whom]}
      examples:
        - zh: 你刚才在跟谁打电话？
          reading: Nǐ gāngcái zài gēn shéi dǎ diànhuà?
          vi: Lúc nãy anh nói chuyện điện thoại với ai thế?
          en: Who were you on the phone with just now?
        - zh: 谁能回答这道题？
          reading: Shéi néng huídá zhè dào tí?
          vi: Ai trả lời được câu này?
          en: Who can answer this question?
    - sense_key: anyone
      pos: pronoun
      definitions:
        zh: 和“都”或“也”一起用，指任何人。
        vi: Đi với 都 hoặc 也 để chỉ bất cứ người nào.
        en: Used with 都 or 也 to mean any person at all.
      equivalents: {vi: [ai cũng, bất cứ ai], en: [anyone, everyone]}
      examples:
        - zh: 谁都有犯错的时候。
          reading: Shéi dōu yǒu fàn cuò de shíhou.
          vi: Ai cũng có lúc mắc lỗi.
          en: Everyone makes mistakes sometimes.
  relations:
    collocation: [谁的, 谁知道]
    related: [什么]
- headword: 什么
  traditional: 什麼
  reading: shén me
  sino_vietnamese: thập ma
  frequency_level: 1
  senses:
    - sense_key: what
      pos: pronoun
      definitions:
        zh: 用来问事物或它的种类。
        vi: Dùng để hỏi về sự vật hoặc loại của nó.
        en: Used to ask about a thing or its kind.
      equivalents: {vi: [gì, cái gì], en: [what]}
      examples:
        - zh: 你们在笑什么？
          reading: Nǐmen zài xiào shénme?
          vi: Các cậu đang cười gì thế?
          en: What are you all laughing at?
        - zh: 猜猜我给你带了什么。
          reading: Cāicai wǒ gěi nǐ dài le shénme.
          vi: Đoán xem anh mang gì về cho em nào.
          en: Guess what I brought you.
    - sense_key: anything
      pos: pronoun
      definitions:
        zh: 和“都”或“也”一起用，指任何事物。
        vi: Đi với 都 hoặc 也 để chỉ bất cứ thứ gì.
        en: Used with 都 or 也 to mean any thing at all.
      equivalents: {vi: [gì cũng, bất cứ thứ gì], en: [anything, everything]}
      examples:
        - zh: 屋里太黑，我什么也看不见。
          reading: Wū li tài hēi, wǒ shénme yě kàn bu jiàn.
          vi: Trong phòng tối quá, tôi chẳng nhìn thấy gì cả.
          en: It's so dark in here that I can't see anything.
    - sense_key: something
      pos: pronoun
      definitions:
        zh: 指不确定的某个事物。
        vi: Chỉ một sự vật không xác định.
        en: Stands for a thing that is not specified.
      equivalents: {vi: [gì đó], en: [something]}
      examples:
        - zh: 她好像想起了什么，转身就跑。
          reading: Tā hǎoxiàng xiǎngqǐ le shénme, zhuǎnshēn jiù pǎo.
          vi: Hình như nhớ ra điều gì đó, cô ấy quay người chạy đi.
          en: She seemed to remember something, and turned and ran.
  relations:
    collocation: [什么时候, 没什么, 干什么]
    related: [为什么, 谁]
- headword: 怎么
  traditional: 怎麼
  reading: zěn me
  sino_vietnamese: chẩm ma
  frequency_level: 1
  senses:
    - sense_key: how
      pos: pronoun
      definitions:
        zh: 用在动词前，问做事的方法。
        vi: Đứng trước động từ để hỏi cách làm.
        en: Used before a verb to ask the way to do something.
      equivalents: {vi: [thế nào, làm sao], en: [how]}
      examples:
        - zh: 这台洗衣机怎么用？
          reading: Zhè tái xǐyījī zěnme yòng?
          vi: Cái máy giặt này dùng thế nào?
          en: How do you use this washing machine?
        - zh: 我真不知道该怎么感谢你。
          reading: Wǒ zhēn bù zhīdào gāi zěnme gǎnxiè nǐ.
          vi: Tôi thật không biết phải cảm ơn anh thế nào.
          en: I really don't know how to thank you.
    - sense_key: how_come
      pos: pronoun
      definitions:
        zh: 带着惊讶的语气问原因。
        vi: Dùng để hỏi lý do với vẻ ngạc nhiên.
        en: Used to ask for a reason with some surprise.
      equivalents: {vi: [sao], en: [how come, why]}
      examples:
        - zh: 都十点了，你怎么还没起床？
          reading: Dōu shí diǎn le, nǐ zěnme hái méi qǐchuáng?
          vi: Mười giờ rồi, sao con còn chưa dậy?
          en: It's already ten. How come you're not up yet?
    - sense_key: no_matter_how
      pos: pronoun
      definitions:
        zh: 和“都”或“也”一起用，表示不管用什么办法。
        vi: Đi với 都 hoặc 也 để nói dù dùng cách gì cũng vậy.
        en: Used with 都 or 也 to say that the method makes no difference.
      equivalents: {vi: [thế nào cũng, dù thế nào], en: [no matter how, however]}
      examples:
        - zh: 这块油怎么洗也洗不掉。
          reading: Zhè kuài yóu zěnme xǐ yě xǐ bu diào.
          vi: Vết dầu này giặt thế nào cũng không sạch.
          en: This grease spot won't come out no matter how I wash it.
  relations:
    collocation: [怎么了, 不怎么, 怎么说]
    related: [怎么样, 为什么]
- headword: 怎么样
  traditional: 怎麼樣
  reading: zěn me yàng
  sino_vietnamese: chẩm ma dạng
  frequency_level: 1
  senses:
    - sense_key: how_is
      pos: pronoun
      definitions:
        zh: 用来问情况好不好。
        vi: Dùng để hỏi về tình hình hay chất lượng.
        en: Used to ask what something is like or how it is going.
      equivalents: {vi: [thế nào, ra sao], en: [how]}
      examples:
        - zh: 你父母最近身体怎么样？
          reading: Nǐ fùmǔ zuìjìn shēntǐ zěnmeyàng?
          vi: Dạo này sức khỏe bố mẹ bạn thế nào?
          en: How have your parents been lately?
        - zh: 快说说，面试得怎么样？
          reading: Kuài shuōshuo, miànshì de zěnmeyàng?
          vi: Kể mau đi, phỏng vấn ra sao rồi?
          en: Come on, tell me, how did the interview go?
    - sense_key: how_about
      pos: pronoun
      definitions:
        zh: 放在建议后面，问对方同不同意。
        vi: Đặt sau lời đề nghị để hỏi ý người nghe.
        en: Put after a suggestion to ask for agreement.
      equivalents: {vi: [được không, thấy sao], en: [how about]}
      examples:
        - zh: 晚上去吃火锅，怎么样？
          reading: Wǎnshang qù chī huǒguō, zěnmeyàng?
          vi: Tối nay đi ăn lẩu, được không?
          en: How about hot pot tonight?
  relations:
    collocation: [不怎么样]
    related: [怎么]
- headword: 为什么
  traditional: 為什麼
  reading: wèi shén me
  sino_vietnamese: vị thập ma
  frequency_level: 1
  senses:
    - sense_key: why
      pos: adverb
      definitions:
        zh: 用来问原因或目的。
        vi: Dùng để hỏi nguyên nhân hoặc mục đích.
        en: Used to ask for a reason or purpose.
      equivalents: {vi: [tại sao, vì sao], en: [why]}
      examples:
        - zh: 爸爸，海水为什么是咸的？
          reading: Bàba, hǎishuǐ wèi shénme shì xián de?
          vi: Bố ơi, tại sao nước biển lại mặn?
          en: Dad, why is seawater salty?
        - zh: 他一直没说自己为什么辞职。
          reading: Tā yīzhí méi shuō zìjǐ wèi shénme cízhí.
          vi: Anh ấy vẫn không nói vì sao mình nghỉ việc.
          en: He never said why he quit.
  relations:
    related: [因为, 怎么, 原因]
- headword: 多少
  traditional: 多少
  reading: duō shao
  sino_vietnamese: đa thiểu
  frequency_level: 1
  senses:
    - sense_key: how_many
      pos: pronoun
      definitions:
        zh: 用来问数量或号码。
        vi: Dùng để hỏi số lượng hoặc con số.
        en: Used to ask about an amount or a number.
      equivalents: {vi: [bao nhiêu], en: [how many, how much]}
      examples:
        - zh: 你们的婚礼请了多少人？
          reading: Nǐmen de hūnlǐ qǐng le duōshao rén?
          vi: Đám cưới của hai bạn mời bao nhiêu người?
          en: How many people did you invite to your wedding?
        - zh: 您的房间号是多少？
          reading: Nín de fángjiān hào shì duōshao?
          vi: Phòng của chị số bao nhiêu ạ?
          en: What's your room number?
    - sense_key: unspecified_amount
      pos: pronoun
      definitions:
        zh: 指不确定的数量，常用在否定句里。
        vi: Chỉ một lượng không xác định, hay dùng trong câu phủ định.
        en: Stands for an unstated amount, often in a negative sentence.
      equivalents: {vi: [bao nhiêu, mấy], en: [much, many]}
      examples:
        - zh: 手机没多少电了。
          reading: Shǒujī méi duōshao diàn le.
          vi: Điện thoại chẳng còn bao nhiêu pin.
          en: My phone doesn't have much battery left.
  relations:
    collocation: [多少钱]
    related: [几, 多久]
- headword: 几
  traditional: 幾
  reading: jǐ
  sino_vietnamese: kỷ
  frequency_level: 1
  senses:
    - sense_key: how_many
      pos: pronoun
      definitions:
        zh: 用来问不太大的数目，也用来问时间和日期。
        vi: Dùng để hỏi số lượng nhỏ, cũng dùng để hỏi giờ và ngày.
        en: Used to ask about a small number, a time or a date.
      equivalents: {vi: [mấy], en: [how many]}
      examples:
        - zh: 欢迎光临，请问几位？
          reading: Huānyíng guānglín, qǐngwèn jǐ wèi?
          vi: Kính chào quý khách, mình đi mấy người ạ?
          en: Welcome! How many are in your party?
        - zh: 电影几点开始？
          reading: Diànyǐng jǐ diǎn kāishǐ?
          vi: Mấy giờ phim bắt đầu?
          en: What time does the movie start?
    - sense_key: several
      pos: numeral
      definitions:
        zh: 表示二到九之间不确定的数目。
        vi: Chỉ một số không xác định trong khoảng từ hai đến chín.
        en: An unspecified number between two and nine.
      equivalents: {vi: [vài, mấy], en: [a few, several]}
      examples:
        - zh: 好不容易来一趟，多住几天吧。
          reading: Hǎo bù róngyì lái yī tàng, duō zhù jǐ tiān ba.
          vi: Chẳng mấy khi đến được, ở thêm vài hôm đi.
          en: You so rarely get to visit, so stay a few more days.
  relations:
    collocation: [好几个]
    related: [多少, 一些]
- headword: 每
  traditional: 每
  reading: měi
  sino_vietnamese: mỗi
  frequency_level: 1
  senses:
    - sense_key: every
      pos: determiner
      definitions:
        zh: 指全体里的任何一个，常和“都”一起用。
        vi: Chỉ từng cái một trong toàn thể, thường đi với 都.
        en: Refers to all members of a group one by one, often with 都.
      equivalents: {vi: [mỗi, mọi], en: [every, each]}
      examples:
        - zh: 每个房间都有空调。
          reading: Měi ge fángjiān dōu yǒu kōngtiáo.
          vi: Phòng nào cũng có điều hòa.
          en: Every room has air conditioning.
        - zh: 地铁每五分钟来一趟。
          reading: Dìtiě měi wǔ fēnzhōng lái yī tàng.
          vi: Tàu điện ngầm cứ năm phút có một chuyến.
          en: The subway comes every five minutes.
  relations:
    collocation: [每个人, 每次]
    related: [各, 每天, 都]
- headword: 各
  traditional: 各
  reading: gè
  sino_vietnamese: các
  frequency_level: 2
  senses:
    - sense_key: each
      pos: determiner
      definitions:
        zh: 指一个范围里所有不同的个体。
        vi: Chỉ tất cả những cá thể khác nhau trong một phạm vi.
        en: Refers to all the different members of a group.
      equivalents: {vi: [các, mỗi], en: [each, various]}
      examples:
        - zh: 各国的饮食习惯都不同。
          reading: Gè guó de yǐnshí xíguàn dōu bùtóng.
          vi: Thói quen ăn uống của mỗi nước một khác.
          en: Each country has its own eating habits.
    - sense_key: apiece
      pos: adverb
      definitions:
        zh: 表示分别做某事或分别有某个数量。
        vi: Cho biết từng bên riêng rẽ làm gì hoặc có bao nhiêu.
        en: Shows that an action or amount applies to each one separately.
      equivalents: {vi: [mỗi loại, mỗi bên], en: [each, apiece]}
      examples:
        - zh: 肉包子和菜包子各要两个。
          reading: Ròu bāozi hé cài bāozi gè yào liǎng ge.
          vi: Bánh bao nhân thịt và nhân rau, cho tôi mỗi loại hai cái.
          en: I'll have two each of the meat buns and the vegetable buns.
  relations:
    collocation: [各位, 各种各样]
    related: [每]
- headword: 有的
  traditional: 有的
  reading: yǒu de
  sino_vietnamese: hữu đích
  frequency_level: 2
  senses:
    - sense_key: some_of
      pos: pronoun
      definitions:
        zh: 指人或事物里的一部分，常常连着用。
        vi: Chỉ một phần trong số người hay vật, thường dùng lặp lại để liệt kê.
        en: Refers to part of a group, often repeated to contrast the parts.
      equivalents: {vi: [có người, có cái, một số], en: [some]}
      examples:
        - zh: 这些橘子有的甜，有的酸。
          reading: Zhèxiē júzi yǒude tián, yǒude suān.
          vi: Chỗ quýt này có quả ngọt, có quả chua.
          en: Some of these tangerines are sweet and some are sour.
  relations:
    synonym: [有些]
- headword: 有些
  traditional: 有些
  reading: yǒu xiē
  sino_vietnamese: hữu ta
  frequency_level: 2
  senses:
    - sense_key: some
      pos: determiner
      definitions:
        zh: 指其中一部分，不是全部。
        vi: Chỉ một phần chứ không phải tất cả.
        en: Refers to a part, not all.
      equivalents: {vi: [một số, có những], en: [some]}
      examples:
        - zh: 有些话还是当面说比较好。
          reading: Yǒuxiē huà háishi dāngmiàn shuō bǐjiào hǎo.
          vi: Có những chuyện nói trực tiếp vẫn hơn.
          en: Some things are better said in person.
    - sense_key: somewhat
      pos: adverb
      definitions:
        zh: 表示程度不高。
        vi: Cho biết mức độ không cao.
        en: To a small degree.
      equivalents: {vi: [hơi, có phần], en: [somewhat, rather]}
      examples:
        - zh: 听到这个结果，他有些失望。
          reading: Tīngdào zhège jiéguǒ, tā yǒuxiē shīwàng.
          vi: Nghe kết quả này, anh ấy có phần thất vọng.
          en: He was somewhat disappointed to hear the result.
  relations:
    synonym: [有的, 有点儿]
- headword: 一些
  traditional: 一些
  reading: yī xiē
  sino_vietnamese: nhất ta
  frequency_level: 1
  senses:
    - sense_key: some
      pos: determiner
      definitions:
        zh: 表示不确定、不太多的数量。
        vi: Chỉ một lượng không xác định và không nhiều.
        en: An amount that is not exact and not large.
      equivalents: {vi: [một ít, một số, một vài], en: [some, a few]}
      examples:
        - zh: 我从老家带了一些特产。
          reading: Wǒ cóng lǎojiā dài le yīxiē tèchǎn.
          vi: Tôi mang ở quê lên một ít đặc sản.
          en: I brought some local treats from my hometown.
        - zh: 您能给我一些建议吗？
          reading: Nín néng gěi wǒ yīxiē jiànyì ma?
          vi: Thầy cho em vài lời khuyên được không ạ?
          en: Could you give me some advice?
    - sense_key: slightly_more
      pos: adverb
      definitions:
        zh: 用在形容词后，表示比较起来差别不大。
        vi: Đứng sau tính từ để chỉ mức chênh lệch nhỏ khi so sánh.
        en: Used after an adjective to show a small difference.
      equivalents: {vi: [hơn một chút], en: [a bit]}
      examples:
        - zh: 走小路会近一些。
          reading: Zǒu xiǎolù huì jìn yīxiē.
          vi: Đi đường tắt sẽ gần hơn một chút.
          en: The back road is a bit shorter.
  relations:
    synonym: [一点儿]
    related: [些, 几]
- headword: 别的
  traditional: 別的
  reading: bié de
  sino_vietnamese: biệt đích
  frequency_level: 2
  senses:
    - sense_key: other
      pos: pronoun
      definitions:
        zh: 口语里指已经说到的以外的人或事物。
        vi: Từ khẩu ngữ chỉ người hay vật ngoài cái đã nói đến.
        en: An everyday word for anything besides what was mentioned.
      equivalents: {vi: [khác, cái khác], en: [other, else]}
      examples:
        - zh: 这件毛衣有别的颜色吗？
          reading: Zhè jiàn máoyī yǒu biéde yánsè ma?
          vi: Áo len này có màu khác không?
          en: Does this sweater come in other colors?
  relations:
    synonym: [其他]
    related: [别人]
- headword: 其他
  traditional: 其他
  reading: qí tā
  sino_vietnamese: kỳ tha
  frequency_level: 2
  senses:
    - sense_key: other
      pos: pronoun
      definitions:
        zh: 指某个范围以外的或剩下的人、事物。
        vi: Chỉ những người hay vật còn lại, ngoài phạm vi đã nêu.
        en: Refers to the remaining people or things, beyond those named.
      equivalents: {vi: [khác, còn lại], en: [other, the rest]}
      examples:
        - zh: 除了周一，其他时间我都有空。
          reading: Chúle zhōuyī, qítā shíjiān wǒ dōu yǒu kòng.
          vi: Trừ thứ Hai ra, những lúc khác tôi đều rảnh.
          en: Apart from Monday, I'm free any other time.
  relations:
    collocation: [其他人]
    synonym: [别的]
- headword: 所有
  traditional: 所有
  reading: suǒ yǒu
  sino_vietnamese: sở hữu
  frequency_level: 2
  senses:
    - sense_key: all
      pos: determiner
      definitions:
        zh: 用在名词前，表示一个也不少。
        vi: Đứng trước danh từ, chỉ toàn bộ không trừ cái nào.
        en: Used before a noun to include every one without exception.
      equivalents: {vi: [tất cả, mọi], en: [all]}
      examples:
        - zh: 因为台风，所有航班都取消了。
          reading: Yīnwèi táifēng, suǒyǒu hángbān dōu qǔxiāo le.
          vi: Vì bão, tất cả các chuyến bay đều bị hủy.
          en: All flights have been canceled because of the typhoon.
  relations:
    synonym: [全部, 一切]
- headword: 一切
  traditional: 一切
  reading: yī qiè
  sino_vietnamese: nhất thiết
  frequency_level: 2
  senses:
    - sense_key: everything
      pos: pronoun
      definitions:
        zh: 全部的事情或东西。
        vi: Toàn bộ sự việc hay sự vật.
        en: All things or matters taken together.
      equivalents: {vi: [mọi thứ, tất cả], en: [everything, all]}
      examples:
        - zh: 妈，我在这边一切都好。
          reading: Mā, wǒ zài zhèbiān yīqiè dōu hǎo.
          vi: Mẹ ơi, con ở bên này mọi thứ đều ổn.
          en: Mom, everything is fine with me here.
  relations:
    collocation: [一切顺利]
    synonym: [所有, 全部]
- headword: 任何
  traditional: 任何
  reading: rèn hé
  sino_vietnamese: nhậm hà
  frequency_level: 2
  senses:
    - sense_key: any
      pos: determiner
      definitions:
        zh: 表示不管是哪一个。
        vi: Cho biết dù là cái nào cũng không ngoại lệ.
        en: No matter which one.
      equivalents: {vi: [bất kỳ, bất cứ], en: [any]}
      examples:
        - zh: 不要把验证码告诉任何人。
          reading: Bùyào bǎ yànzhèngmǎ gàosu rènhé rén.
          vi: Đừng cho bất kỳ ai biết mã xác minh.
          en: Don't give your verification code to anyone.
  relations:
    related: [所有, 每]
- headword: 多久
  traditional: 多久
  reading: duō jiǔ
  sino_vietnamese: đa cửu
  frequency_level: 2
  senses:
    - sense_key: how_long
      pos: pronoun
      definitions:
        zh: 用来问时间的长短。
        vi: Dùng để hỏi độ dài thời gian.
        en: Used to ask about duration.
      equivalents: {vi: [bao lâu], en: [how long]}
      examples:
        - zh: 你咳嗽多久了？
          reading: Nǐ késou duō jiǔ le?
          vi: Anh bị ho bao lâu rồi?
          en: How long have you had this cough?
  relations:
    synonym: [多长时间]
    related: [久]
- headword: 怎么办
  traditional: 怎麼辦
  reading: zěn me bàn
  sino_vietnamese: chẩm ma biện
  frequency_level: 2
  senses:
    - sense_key: what_to_do
      pos: pronoun
      definitions:
        zh: 遇到困难时用来问该做什么。
        vi: Dùng để hỏi cách xử lý khi gặp khó khăn.
        en: Used to ask how to deal with a difficulty.
      equivalents: {vi: [làm sao, làm thế nào], en: [what to do]}
      examples:
        - zh: 钥匙锁在屋里了，怎么办？
          reading: Yàoshi suǒ zài wū li le, zěnme bàn?
          vi: Cửa khóa rồi mà chìa lại ở trong nhà, làm sao bây giờ?
          en: The keys are locked inside. What do we do?
  relations:
    related: [怎么, 办法]
- headword: 这边
  traditional: 這邊
  reading: zhè biān
  sino_vietnamese: giá biên
  frequency_level: 2
  senses:
    - sense_key: this_side
      pos: pronoun
      definitions:
        zh: 指靠近说话人的一边或一带。
        vi: Chỉ phía hoặc khu vực gần người nói.
        en: Points to the side or area near the speaker.
      equivalents: {vi: [bên này, phía này], en: [this side, over here]}
      examples:
        - zh: 坐这边吧，晒不到太阳。
          reading: Zuò zhèbiān ba, shài bu dào tàiyáng.
          vi: Ngồi bên này đi, không bị nắng.
          en: Sit on this side, out of the sun.
  relations:
    collocation: [这边请]
    antonym: [那边]
    related: [这里]
- headword: 那边
  traditional: 那邊
  reading: nà biān
  sino_vietnamese: na biên
  frequency_level: 2
  senses:
    - sense_key: that_side
      pos: pronoun
      definitions:
        zh: 指离说话人较远的一边或一带。
        vi: Chỉ phía hoặc khu vực xa người nói.
        en: Points to the side or area away from the speaker.
      equivalents: {vi: [bên kia, bên đó, đằng kia], en: [that side, over there]}
      examples:
        - zh: 你那边现在几点？
          reading: Nǐ nàbiān xiànzài jǐ diǎn?
          vi: Bên đó bây giờ là mấy giờ?
          en: What time is it over there?
  relations:
    antonym: [这边]
    related: [那里]
- headword: 一点儿
  traditional: 一點兒
  reading: yī diǎnr
  sino_vietnamese: nhất điểm nhi
  frequency_level: 1
  senses:
    - sense_key: small_amount
      pos: determiner
      definitions:
        zh: 表示很少的量。
        vi: Chỉ một lượng rất nhỏ.
        en: A small amount of something.
      equivalents: {vi: [một chút, một ít], en: [a little, a bit]}
      examples:
        - zh: 汤里再放一点儿盐。
          reading: Tāng li zài fàng yīdiǎnr yán.
          vi: Cho thêm một chút muối vào canh.
          en: Add a little more salt to the soup.
        - zh: 我只会说一点儿越南语。
          reading: Wǒ zhǐ huì shuō yīdiǎnr Yuènányǔ.
          vi: Tôi chỉ nói được một ít tiếng Việt.
          en: I speak only a little Vietnamese.
    - sense_key: slightly_more
      pos: adverb
      definitions:
        zh: 用在形容词后，表示程度稍微增加。
        vi: Đứng sau tính từ để chỉ mức độ tăng thêm đôi chút.
        en: Used after an adjective to mean slightly more so.
      equivalents: {vi: [hơn một chút], en: [a bit, slightly]}
      examples:
        - zh: 画再挂高一点儿就好了。
          reading: Huà zài guà gāo yīdiǎnr jiù hǎo le.
          vi: Treo bức tranh cao hơn một chút là đẹp.
          en: Hang the picture a bit higher and it'll be just right.
  relations:
    collocation: [一点儿也不]
    synonym: [一些]
    related: [有点儿]
- headword: 有点儿
  traditional: 有點兒
  reading: yǒu diǎnr
  sino_vietnamese: hữu điểm nhi
  frequency_level: 2
  senses:
    - sense_key: slightly
      pos: adverb
      definitions:
        zh: 用在形容词或动词前，表示程度轻，多用于不如意的事。
        vi: Đứng trước tính từ hay động từ, chỉ mức độ nhẹ, thường về điều không vừa ý.
        en: Used before an adjective or verb for a slight degree, usually of something unwelcome.
      equivalents: {vi: [hơi], en: [a bit, slightly]}
      examples:
        - zh: 我有点儿晕车，能开一下窗吗？
          reading: Wǒ yǒudiǎnr yùnchē, néng kāi yīxià chuāng ma?
          vi: Tôi hơi say xe, mở cửa sổ một chút được không?
          en: I'm a bit carsick. Could you open the window?
  relations:
    synonym: [有些]
    related: [一点儿]
- headword: 一下
  traditional: 一下
  reading: yī xià
  sino_vietnamese: nhất hạ
  frequency_level: 1
  senses:
    - sense_key: briefly
      pos: classifier
      definitions:
        zh: 用在动词后，表示动作时间短或试着做，语气比较客气。
        vi: Đứng sau động từ, cho biết việc làm nhanh hoặc làm thử, khiến lời nói nhẹ nhàng hơn.
        en: Used after a verb to make the action brief or tentative, softening a request.
      equivalents: {vi: [một chút, một lát], en: [a moment, briefly]}
      examples:
        - zh: 我能用一下你的笔吗？
          reading: Wǒ néng yòng yīxià nǐ de bǐ ma?
          vi: Cho mình mượn bút một chút được không?
          en: Can I use your pen for a second?
        - zh: 这件事我得跟家人商量一下。
          reading: Zhè jiàn shì wǒ děi gēn jiārén shāngliang yīxià.
          vi: Việc này tôi phải bàn với gia đình một chút.
          en: I need to talk this over with my family.
    - sense_key: all_at_once
      pos: adverb
      definitions:
        zh: 表示事情在很短的时间里发生。
        vi: Cho biết sự việc xảy ra trong khoảnh khắc.
        en: Shows that something happens in an instant.
      equivalents: {vi: [ngay, thoắt cái], en: [at once, suddenly]}
      examples:
        - zh: 十年没见，她一下就认出了我。
          reading: Shí nián méi jiàn, tā yīxià jiù rènchū le wǒ.
          vi: Mười năm không gặp mà cô ấy nhận ra tôi ngay.
          en: After ten years apart, she recognized me at once.
  relations:
    collocation: [看一下]
    related: [一会儿]
- headword: 您好
  traditional: 您好
  reading: nín hǎo
  sino_vietnamese: nâm hảo
  frequency_level: 3
  senses:
    - sense_key: polite_hello
      pos: phrase
      definitions:
        zh: 表示尊敬的问候语。
        vi: Lời chào thể hiện sự kính trọng.
        en: A respectful greeting.
      equivalents: {vi: [xin chào, kính chào], en: [hello]}
      examples:
        - zh: 您好，有什么可以帮您的？
          reading: Nín hǎo, yǒu shénme kěyǐ bāng nín de?
          vi: Xin chào, tôi có thể giúp gì cho quý khách ạ?
          en: Hello, how may I help you?
  relations:
    related: [您, 好, 你好]
- headword: 大家好
  traditional: 大家好
  reading: dà jiā hǎo
  sino_vietnamese: đại gia hảo
  frequency_level: 3
  senses:
    - sense_key: hello_everyone
      pos: phrase
      definitions:
        zh: 对一群人说的问候语。
        vi: Lời chào dành cho cả một nhóm người.
        en: A greeting to a group of people.
      equivalents: {vi: [chào mọi người], en: [hello everyone]}
      examples:
        - zh: 大家好，今天由我带各位参观。
          reading: Dàjiā hǎo, jīntiān yóu wǒ dài gèwèi cānguān.
          vi: Chào mọi người, hôm nay tôi sẽ dẫn các anh chị đi tham quan.
          en: Hello, everyone. I'll be showing you around today.
  relations:
    related: [大家, 好]
- headword: 自己来
  traditional: 自己來
  reading: zì jǐ lái
  sino_vietnamese: tự kỷ lai
  frequency_level: 4
  senses:
    - sense_key: do_it_oneself
      pos: phrase
      definitions:
        zh: 不用别人帮，本人动手做。
        vi: Tự tay làm, không cần ai giúp.
        en: To do something without anyone's help.
      equivalents: {vi: [tự làm], en: [do it myself, help yourself]}
      examples:
        - zh: 您别给我夹菜了，我自己来。
          reading: Nín bié gěi wǒ jiā cài le, wǒ zìjǐ lái.
          vi: Bác đừng gắp cho cháu nữa, cháu tự gắp được ạ.
          en: Please don't keep serving me. I'll help myself.
  relations:
    related: [自己, 来]
- headword: 哪国人
  traditional: 哪國人
  reading: nǎ guó rén
  sino_vietnamese: nả quốc nhân
  frequency_level: 3
  senses:
    - sense_key: what_nationality
      pos: phrase
      definitions:
        zh: 用来问一个人来自什么国家。
        vi: Dùng để hỏi quốc tịch của ai đó.
        en: Used to ask what country a person is from.
      equivalents: {vi: [người nước nào], en: [what nationality]}
      examples:
        - zh: 你的新同屋是哪国人？
          reading: Nǐ de xīn tóngwū shì nǎ guó rén?
          vi: Bạn cùng phòng mới của cậu là người nước nào?
          en: What country is your new roommate from?
  relations:
    related: [哪, 人]
- headword: 哪里哪里
  traditional: 哪裡哪裡
  reading: nǎ lǐ nǎ lǐ
  sino_vietnamese: nả lý nả lý
  frequency_level: 4
  senses:
    - sense_key: deflect_praise
      pos: phrase
      definitions:
        zh: 听到夸奖时说的客气话，表示自己没那么好。
        vi: Lời đáp lịch sự khi được khen, ý nói mình chưa được như thế.
        en: A polite answer to praise, saying that it is not deserved.
      equivalents: {vi: [đâu có, quá khen], en: [you flatter me]}
      examples:
        - zh: 哪里哪里，都是些家常菜。
          reading: Nǎlǐ nǎlǐ, dōu shì xiē jiāchángcài.
          vi: Anh quá khen, toàn món cơm nhà thôi mà.
          en: You flatter me. It's just home cooking.
  relations:
    related: [哪里]
- headword: 谁的
  traditional: 誰的
  reading: shéi de
  sino_vietnamese: thùy đích
  frequency_level: 3
  senses:
    - sense_key: whose
      pos: phrase
      definitions:
        zh: 用来问东西属于什么人。
        vi: Dùng để hỏi một vật thuộc về người nào.
        en: Used to ask who something belongs to.
      equivalents: {vi: [của ai], en: [whose]}
      examples:
        - zh: 谁的手机一直在响？
          reading: Shéi de shǒujī yīzhí zài xiǎng?
          vi: Điện thoại của ai cứ reo mãi thế?
          en: Whose phone keeps ringing?
  relations:
    related: [谁, 的]
- headword: 谁知道
  traditional: 誰知道
  reading: shéi zhī dào
  sino_vietnamese: thùy tri đạo
  frequency_level: 4
  senses:
    - sense_key: who_knew
      pos: phrase
      definitions:
        zh: 表示没有人知道，或者事情让人想不到。
        vi: Ý nói không ai biết được, hoặc sự việc xảy ra ngoài dự đoán.
        en: Says that nobody can tell, or that something was unexpected.
      equivalents: {vi: [ai ngờ, ai mà biết], en: [who knows, who knew]}
      examples:
        - zh: 刚洗完车，谁知道就下雨了。
          reading: Gāng xǐwán chē, shéi zhīdào jiù xiàyǔ le.
          vi: Vừa rửa xe xong, ai ngờ trời lại mưa.
          en: Who knew it would rain right after I washed the car?
  relations:
    related: [谁, 知道]
- headword: 什么时候
  traditional: 什麼時候
  reading: shén me shí hou
  sino_vietnamese: thập ma thời hậu
  frequency_level: 3
  senses:
    - sense_key: when
      pos: phrase
      definitions:
        zh: 用来问事情发生的时间。
        vi: Dùng để hỏi thời điểm xảy ra sự việc.
        en: Used to ask the time at which something happens.
      equivalents: {vi: [khi nào, bao giờ], en: [when]}
      examples:
        - zh: 我的签证什么时候能办好？
          reading: Wǒ de qiānzhèng shénme shíhou néng bànhǎo?
          vi: Bao giờ thì visa của tôi làm xong?
          en: When will my visa be ready?
  relations:
    related: [什么, 时候]
- headword: 干什么
  traditional: 幹什麼
  reading: gàn shén me
  sino_vietnamese: cán thập ma
  frequency_level: 3
  senses:
    - sense_key: do_what
      pos: phrase
      definitions:
        zh: 口语里问在做什么事，或者为了什么。
        vi: Cách nói khẩu ngữ để hỏi ai đang làm việc gì hoặc nhằm mục đích gì.
        en: An informal way to ask what someone is doing, or for what purpose.
      equivalents: {vi: [làm gì], en: [do what, what for]}
      examples:
        - zh: 你买这么多鸡蛋干什么？
          reading: Nǐ mǎi zhème duō jīdàn gàn shénme?
          vi: Anh mua nhiều trứng thế làm gì?
          en: What did you buy so many eggs for?
  relations:
    related: [干, 什么]
- headword: 怎么了
  traditional: 怎麼了
  reading: zěn me le
  sino_vietnamese: chẩm ma liễu
  frequency_level: 3
  senses:
    - sense_key: what_is_wrong
      pos: phrase
      definitions:
        zh: 用来问出了什么事。
        vi: Dùng để hỏi có chuyện gì xảy ra.
        en: Used to ask what has happened.
      equivalents: {vi: [sao thế, sao vậy], en: [what's wrong]}
      examples:
        - zh: 你怎么了？脸色这么差。
          reading: Nǐ zěnme le? Liǎnsè zhème chà.
          vi: Cậu sao thế? Trông xanh xao quá.
          en: What's wrong? You look so pale.
  relations:
    related: [怎么, 了]
- headword: 不怎么
  traditional: 不怎麼
  reading: bù zěn me
  sino_vietnamese: bất chẩm ma
  frequency_level: 3
  senses:
    - sense_key: not_very
      pos: phrase
      definitions:
        zh: 表示程度不高或次数不多。
        vi: Cho biết mức độ thấp hoặc ít khi xảy ra.
        en: Shows a low degree or frequency.
      equivalents: {vi: [không mấy, ít khi], en: [not very, not much]}
      examples:
        - zh: 我跟楼上的邻居不怎么熟。
          reading: Wǒ gēn lóu shàng de línjū bù zěnme shú.
          vi: Tôi không thân lắm với hàng xóm tầng trên.
          en: I don't know the upstairs neighbors very well.
  relations:
    related: [不, 怎么]
- headword: 不怎么样
  traditional: 不怎麼樣
  reading: bù zěn me yàng
  sino_vietnamese: bất chẩm ma dạng
  frequency_level: 4
  senses:
    - sense_key: not_great
      pos: phrase
      definitions:
        zh: 很一般，不太好。
        vi: Rất bình thường, không được tốt lắm.
        en: Ordinary or rather poor.
      equivalents: {vi: [chẳng ra sao, thường thôi], en: [not great, mediocre]}
      examples:
        - zh: 那家酒店很贵，服务却不怎么样。
          reading: Nà jiā jiǔdiàn hěn guì, fúwù què bù zěnmeyàng.
          vi: Khách sạn đó đắt mà phục vụ lại chẳng ra sao.
          en: That hotel is expensive, yet the service isn't great.
  relations:
    related: [不, 怎么样]
- headword: 多少钱
  traditional: 多少錢
  reading: duō shao qián
  sino_vietnamese: đa thiểu tiền
  frequency_level: 3
  senses:
    - sense_key: how_much_money
      pos: phrase
      definitions:
        zh: 用来问价格。
        vi: Dùng để hỏi giá.
        en: Used to ask a price.
      equivalents: {vi: [bao nhiêu tiền], en: [how much]}
      examples:
        - zh: 这个包裹寄到越南要多少钱？
          reading: Zhège bāoguǒ jìdào Yuènán yào duōshao qián?
          vi: Gửi bưu kiện này về Việt Nam hết bao nhiêu tiền?
          en: How much is it to send this package to Vietnam?
  relations:
    related: [多少, 钱]
- headword: 好几个
  traditional: 好幾個
  reading: hǎo jǐ ge
  sino_vietnamese: hảo kỷ cá
  frequency_level: 4
  senses:
    - sense_key: quite_several
      pos: phrase
      definitions:
        zh: 不止一两个，说话人觉得不少。
        vi: Không chỉ một hai, người nói thấy là khá nhiều.
        en: More than one or two, and felt to be quite a lot.
      equivalents: {vi: [mấy cái liền, khá nhiều], en: [several, quite a few]}
      examples:
        - zh: 我给你打了好几个电话，你都没接。
          reading: Wǒ gěi nǐ dǎ le hǎo jǐ ge diànhuà, nǐ dōu méi jiē.
          vi: Em gọi cho anh mấy cuộc liền mà anh không nghe máy.
          en: I called you several times and you never picked up.
  relations:
    related: [好, 几, 个]
- headword: 每个人
  traditional: 每個人
  reading: měi ge rén
  sino_vietnamese: mỗi cá nhân
  frequency_level: 3
  senses:
    - sense_key: each_person
      pos: phrase
      definitions:
        zh: 一群人里的任何一个。
        vi: Từng người một trong một nhóm.
        en: All the people in a group, taken one by one.
      equivalents: {vi: [mỗi người], en: [everyone, each person]}
      examples:
        - zh: 每个人只能带一件行李。
          reading: Měi ge rén zhǐ néng dài yī jiàn xíngli.
          vi: Mỗi người chỉ được mang một kiện hành lý.
          en: Each person may bring only one bag.
  relations:
    related: [每, 个, 人]
- headword: 每次
  traditional: 每次
  reading: měi cì
  sino_vietnamese: mỗi thứ
  frequency_level: 3
  senses:
    - sense_key: every_time
      pos: phrase
      definitions:
        zh: 事情发生的任何一回。
        vi: Bất cứ lần nào sự việc xảy ra.
        en: On all the occasions that something happens.
      equivalents: {vi: [mỗi lần, lần nào cũng], en: [every time]}
      examples:
        - zh: 每次听到这首歌，我都会想起她。
          reading: Měi cì tīngdào zhè shǒu gē, wǒ dōu huì xiǎngqǐ tā.
          vi: Mỗi lần nghe bài hát này tôi lại nhớ đến cô ấy.
          en: Every time I hear this song, I think of her.
  relations:
    related: [每, 次]
- headword: 各位
  traditional: 各位
  reading: gè wèi
  sino_vietnamese: các vị
  frequency_level: 3
  senses:
    - sense_key: all_present
      pos: phrase
      definitions:
        zh: 对在场所有人的礼貌称呼。
        vi: Cách gọi lịch sự tất cả những người có mặt.
        en: A polite way to address everyone present.
      equivalents: {vi: [quý vị, các vị], en: [everyone, ladies and gentlemen]}
      examples:
        - zh: 各位乘客，请系好安全带。
          reading: Gèwèi chéngkè, qǐng jìhǎo ānquándài.
          vi: Xin quý vị hành khách thắt dây an toàn.
          en: Ladies and gentlemen, please fasten your seat belts.
  relations:
    related: [各, 位]
- headword: 各种各样
  traditional: 各種各樣
  reading: gè zhǒng gè yàng
  sino_vietnamese: các chủng các dạng
  frequency_level: 3
  senses:
    - sense_key: all_kinds
      pos: phrase
      definitions:
        zh: 种类和样子很多。
        vi: Có rất nhiều chủng loại, kiểu dáng.
        en: Of many different types.
      equivalents: {vi: [đủ loại, đa dạng], en: [all kinds of, various]}
      examples:
        - zh: 夜市上有各种各样的小吃。
          reading: Yèshì shang yǒu gè zhǒng gè yàng de xiǎochī.
          vi: Chợ đêm có đủ loại món ăn vặt.
          en: The night market has all kinds of snacks.
  relations:
    related: [各, 种]
- headword: 其他人
  traditional: 其他人
  reading: qí tā rén
  sino_vietnamese: kỳ tha nhân
  frequency_level: 3
  senses:
    - sense_key: the_others
      pos: phrase
      definitions:
        zh: 除了已经说到的人以外，剩下的人。
        vi: Những người còn lại ngoài người đã nói đến.
        en: The people who remain besides those mentioned.
      equivalents: {vi: [những người khác], en: [the others, everyone else]}
      examples:
        - zh: 怎么就你一个？其他人呢？
          reading: Zěnme jiù nǐ yī ge? Qítā rén ne?
          vi: Sao có mỗi mình cậu? Những người khác đâu?
          en: Why is it just you? Where are the others?
  relations:
    related: [其他, 人]
- headword: 一切顺利
  traditional: 一切順利
  reading: yī qiè shùn lì
  sino_vietnamese: nhất thiết thuận lợi
  frequency_level: 4
  senses:
    - sense_key: all_goes_well
      pos: phrase
      definitions:
        zh: 所有事情都没有困难，常用来祝福别人。
        vi: Mọi việc đều không gặp trở ngại; hay dùng làm lời chúc.
        en: With nothing going wrong; often said as a good wish.
      equivalents: {vi: [mọi việc suôn sẻ], en: [all the best]}
      examples:
        - zh: 希望你在国外一切顺利。
          reading: Xīwàng nǐ zài guówài yīqiè shùnlì.
          vi: Mong bạn ở nước ngoài mọi việc suôn sẻ.
          en: I hope everything goes well for you abroad.
  relations:
    related: [一切]
- headword: 这边请
  traditional: 這邊請
  reading: zhè biān qǐng
  sino_vietnamese: giá biên thỉnh
  frequency_level: 4
  senses:
    - sense_key: this_way_please
      pos: phrase
      definitions:
        zh: 给客人带路时说的礼貌话。
        vi: Lời nói lịch sự khi dẫn đường cho khách.
        en: Said politely when showing a guest the way.
      equivalents: {vi: [mời đi lối này], en: [this way please]}
      examples:
        - zh: 经理正在等您，这边请。
          reading: Jīnglǐ zhèngzài děng nín, zhèbiān qǐng.
          vi: Giám đốc đang đợi anh, mời anh đi lối này.
          en: The manager is expecting you. This way, please.
  relations:
    related: [这边, 请]
- headword: 一点儿也不
  traditional: 一點兒也不
  reading: yī diǎnr yě bù
  sino_vietnamese: nhất điểm nhi dã bất
  frequency_level: 3
  senses:
    - sense_key: not_at_all
      pos: phrase
      definitions:
        zh: 表示完全否定。
        vi: Dùng để phủ định hoàn toàn.
        en: Used to deny something completely.
      equivalents: {vi: [không hề, không chút nào], en: [not at all]}
      examples:
        - zh: 放心吃吧，这个菜一点儿也不辣。
          reading: Fàngxīn chī ba, zhège cài yīdiǎnr yě bù là.
          vi: Cứ yên tâm ăn đi, món này không cay chút nào.
          en: Go ahead and try it. This dish isn't spicy at all.
  relations:
    related: [一点儿, 也, 不]
