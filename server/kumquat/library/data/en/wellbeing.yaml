- headword: throat
  reading: θroʊt
  frequency_level: 3
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The passage inside the neck that food and air go through.
        zh: 脖子里食物和空气经过的通道。
        vi: Đường bên trong cổ cho thức ăn và không khí đi qua.
      equivalents: {zh: [喉咙, 嗓子], vi: [cổ họng, họng]}
      examples:
        - en: After teaching five classes, my throat is dry.
          zh: 上完五节课，我的嗓子都干了。
          vi: Dạy xong năm tiết, cổ họng tôi khô khốc.
  relations:
    collocation: [sore throat]
    related: [neck, cough, voice]
- headword: chest
  reading: tʃɛst
  frequency_level: 3
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: The front of the body between the neck and the stomach.
        zh: 身体正面脖子和腹部之间的部分。
        vi: Phần trước của cơ thể, nằm giữa cổ và bụng.
      equivalents: {zh: [胸, 胸口], vi: [ngực]}
      examples:
        - en: The floodwater came up to my chest.
          zh: 洪水漫到了我的胸口。
          vi: Nước lũ dâng đến ngang ngực tôi.
    - sense_key: large_box
      pos: noun
      definitions:
        en: A large, strong box with a lid, used for storing things.
        zh: 存放东西用的又大又结实的带盖容器。
        vi: Thùng to, chắc, có nắp, dùng để cất đồ.
      equivalents: {zh: [箱子], vi: [rương, hòm]}
      examples:
        - en: We found Grandma's old letters in a wooden chest.
          zh: 我们在一个木箱里找到了奶奶的旧信。
          vi: Chúng tôi tìm thấy những lá thư cũ của bà trong một chiếc rương gỗ.
  relations:
    collocation: [chest pain]
    related: [heart, body, box]
- headword: toe
  reading: toʊ
  frequency_level: 3
  senses:
    - sense_key: body_part
      pos: noun
      definitions:
        en: One of the five small parts at the end of the foot.
        zh: 脚前端五个分开的小部分之一。
        vi: Một trong năm phần nhỏ ở đầu bàn chân.
      equivalents: {zh: [脚趾], vi: [ngón chân]}
      examples:
        - en: A tiny crab pinched my toe.
          zh: 一只小螃蟹夹了我的脚趾。
          vi: Một con cua bé tí kẹp vào ngón chân tôi.
  relations:
    collocation: [big toe, from head to toe]
    related: [foot, finger]
- headword: bone
  reading: boʊn
  frequency_level: 3
  senses:
    - sense_key: skeleton_part
      pos: noun
      definitions:
        en: One of the hard parts that form the frame inside a person or animal.
        zh: 人或动物体内构成支架的坚硬部分。
        vi: Phần cứng tạo thành bộ khung bên trong cơ thể người hay động vật.
      equivalents: {zh: [骨头, 刺], vi: [xương]}
      examples:
        - en: Chew slowly, because this fish has lots of little bones.
          zh: 慢点儿嚼，这种鱼小刺很多。
          vi: Nhai từ từ thôi, cá này nhiều xương dăm lắm.
  relations:
    collocation: [break a bone]
    related: [body, skin]
- headword: brain
  reading: breɪn
  frequency_level: 3
  senses:
    - sense_key: organ
      pos: noun
      definitions:
        en: The organ in the head that controls thought, feeling and movement.
        zh: 头部里面控制思维、感觉和动作的器官。
        vi: Cơ quan trong đầu điều khiển suy nghĩ, cảm giác và cử động.
      equivalents: {zh: [大脑, 脑子], vi: [não, bộ não]}
      examples:
        - en: A baby's brain doubles in size in the first year.
          zh: 婴儿的大脑在第一年里会长大一倍。
          vi: Não của em bé lớn gấp đôi trong năm đầu đời.
    - sense_key: intelligence
      pos: noun
      definitions:
        en: The ability to think and learn well, often used in the plural.
        zh: 善于思考和学习的能力，常用复数。
        vi: Khả năng suy nghĩ và học hỏi tốt, thường dùng ở số nhiều.
      equivalents: {zh: [头脑, 智力], vi: [đầu óc, trí thông minh]}
      examples:
        - en: She has the brains to run this company one day.
          zh: 她很有头脑，将来管得了这家公司。
          vi: Cô ấy có đầu óc, sau này đủ sức điều hành công ty.
  relations:
    collocation: [brain damage]
    related: [head, mind, think]
- headword: sore
  reading: sɔr
  frequency_level: 3
  senses:
    - sense_key: painful
      pos: adjective
      definitions:
        en: Painful because of an infection or too much use.
        zh: 因为发炎或使用过度而疼痛。
        vi: Bị đau do viêm hoặc vận động quá nhiều.
      equivalents: {zh: [酸痛, 疼], vi: [đau, nhức, ê ẩm]}
      examples:
        - en: My arms are sore from rowing yesterday.
          zh: 昨天划了船，我的胳膊又酸又痛。
          vi: Hôm qua chèo thuyền nên hai tay tôi ê ẩm.
  relations:
    collocation: [sore throat]
    related: [pain, hurt]
- headword: flu
  reading: flu
  frequency_level: 3
  senses:
    - sense_key: illness
      pos: noun
      definitions:
        en: An illness like a very bad cold, with fever and aches, that spreads easily.
        zh: 像重感冒一样、会发烧和浑身酸痛的传染病。
        vi: Bệnh dễ lây, giống cảm nặng, gây sốt và đau nhức người.
      equivalents: {zh: [流感], vi: [cúm, bệnh cúm]}
      examples:
        - en: Half the class is home with the flu.
          zh: 班上一半的人都得了流感，在家休息。
          vi: Nửa lớp đang nghỉ ở nhà vì cúm.
  relations:
    collocation: [flu shot]
    related: [fever, cold, sick]
- headword: pill
  reading: pɪl
  frequency_level: 3
  senses:
    - sense_key: medicine
      pos: noun
      definitions:
        en: A small, solid piece of medicine that you swallow.
        zh: 供吞服的小粒固体药物。
        vi: Thuốc ở dạng rắn, nhỏ, dùng để nuốt.
      equivalents: {zh: [药片, 药丸], vi: [viên thuốc]}
      examples:
        - en: We hide the dog's pill in a piece of sausage.
          zh: 我们把狗的药片藏在一块香肠里。
          vi: Chúng tôi giấu viên thuốc của con chó vào miếng xúc xích.
  relations:
    collocation: [sleeping pill]
    related: [medicine, pharmacy]
- headword: patient
  reading: ˈpeɪʃənt
  frequency_level: 2
  senses:
    - sense_key: sick_person
      pos: noun
      definitions:
        en: A person who is being treated by a doctor or in a hospital.
        zh: 正在接受医生或医院治疗的人。
        vi: Người đang được bác sĩ hay bệnh viện chữa trị.
      equivalents: {zh: [病人, 患者], vi: [bệnh nhân]}
      examples:
        - en: The patient in room six is asking for water.
          zh: 六号病房的病人想喝水。
          vi: Bệnh nhân phòng số sáu đang xin nước.
    - sense_key: able_to_wait
      pos: adjective
      definitions:
        en: Able to wait or deal with difficulties without getting annoyed.
        zh: 等待或遇到麻烦时不急躁。
        vi: Biết chờ đợi hay chịu đựng khó khăn mà không bực bội.
      equivalents: {zh: [耐心, 有耐心], vi: [kiên nhẫn]}
      examples:
        - en: You have to be very patient to photograph birds.
          zh: 拍鸟得非常有耐心。
          vi: Muốn chụp ảnh chim thì phải thật kiên nhẫn.
  relations:
    collocation: [treat a patient]
    related: [doctor, hospital, calm]
- headword: pharmacy
  reading: ˈfɑrməsi
  frequency_level: 3
  senses:
    - sense_key: medicine_store
      pos: noun
      definitions:
        en: A store, or part of a hospital, where you get medicine.
        zh: 可以买药或取药的商店或医院部门。
        vi: Cửa hàng hoặc bộ phận trong bệnh viện bán và phát thuốc.
      equivalents: {zh: [药店, 药房], vi: [hiệu thuốc, nhà thuốc]}
      examples:
        - en: Is any pharmacy still open at this time of night?
          zh: 这么晚了，还有药店开着门吗？
          vi: Khuya thế này còn hiệu thuốc nào mở cửa không?
  relations:
    collocation: [hospital pharmacy]
    related: [medicine, pill]
- headword: emergency
  reading: ɪˈmɝdʒənsi
  frequency_level: 3
  senses:
    - sense_key: urgent_situation
      pos: noun
      definitions:
        en: A sudden, serious situation that needs action right away.
        zh: 突然发生、必须马上处理的严重状况。
        vi: Việc nghiêm trọng xảy ra bất ngờ, cần xử lý ngay.
      equivalents: {zh: [紧急情况], vi: [trường hợp khẩn cấp, việc khẩn cấp]}
      examples:
        - en: Please let me use your phone. It's an emergency!
          zh: 请借我用一下电话，情况紧急！
          vi: Làm ơn cho tôi mượn điện thoại. Có việc khẩn cấp!
  relations:
    collocation: [emergency room]
    related: [accident, dangerous]
- headword: breathe
  reading: brið
  frequency_level: 3
  senses:
    - sense_key: take_air
      pos: verb
      definitions:
        en: To take air into your lungs and let it out again.
        zh: 把空气吸进肺里再排出来。
        vi: Đưa không khí vào phổi rồi đẩy ra.
      equivalents: {zh: [呼吸], vi: [thở, hít thở]}
      examples:
        - en: Whales have to come to the surface to breathe.
          zh: 鲸必须浮到水面上呼吸。
          vi: Cá voi phải ngoi lên mặt nước để thở.
  relations:
    collocation: [breathe in]
    related: [air, nose, deep breath]
- headword: weight
  reading: weɪt
  frequency_level: 2
  senses:
    - sense_key: heaviness
      pos: noun
      definitions:
        en: How heavy a person or thing is.
        zh: 人或物体轻重的程度。
        vi: Mức nặng nhẹ của người hay vật.
      equivalents: {zh: [重量, 体重], vi: [cân nặng, trọng lượng]}
      examples:
        - en: Will this hammock hold my weight?
          zh: 这张吊床撑得住我的体重吗？
          vi: Cái võng này có chịu nổi sức nặng của tôi không?
    - sense_key: exercise_object
      pos: noun
      definitions:
        en: A heavy piece of metal that people lift to get stronger.
        zh: 为锻炼力量而举的金属重物。
        vi: Khối kim loại nặng dùng để nâng khi tập luyện.
      equivalents: {zh: [哑铃, 杠铃], vi: [tạ]}
      examples:
        - en: Please put the weights back after you use them.
          zh: 哑铃用完请放回原处。
          vi: Tập xong vui lòng cất tạ về chỗ cũ.
  relations:
    collocation: [lose weight, put on weight]
    related: [heavy, kilogram]
- headword: gym
  reading: dʒɪm
  frequency_level: 3
  senses:
    - sense_key: fitness_club
      pos: noun
      definitions:
        en: A place with machines and equipment for exercising.
        zh: 备有器械、供人锻炼身体的场所。
        vi: Nơi có máy móc và dụng cụ để rèn luyện cơ thể.
      equivalents: {zh: [健身房], vi: [phòng tập, phòng gym]}
      examples:
        - en: The gym is always packed in January.
          zh: 一月份的健身房总是挤满了人。
          vi: Tháng Một nào phòng tập cũng đông nghịt.
    - sense_key: school_hall
      pos: noun
      definitions:
        en: A large room for indoor sports at a school, or the sports class held there.
        zh: 学校里进行室内运动的大厅，也指在那里上的课。
        vi: Gian nhà lớn để chơi thể thao trong trường, hoặc giờ học ở đó.
      equivalents: {zh: [体育馆, 体育课], vi: [nhà thể chất, giờ thể dục]}
      examples:
        - en: If it rains, graduation will be held in the gym.
          zh: 如果下雨，毕业典礼就在体育馆举行。
          vi: Nếu trời mưa, lễ tốt nghiệp sẽ tổ chức trong nhà thể chất.
  relations:
    collocation: [gym membership]
    related: [exercise, work out]
- headword: habit
  reading: ˈhæbət
  frequency_level: 3
  senses:
    - sense_key: regular_behavior
      pos: noun
      definitions:
        en: Something that you do regularly, often without thinking.
        zh: 经常做、往往不用想就会做的行为。
        vi: Việc mình làm đều đặn, nhiều khi không cần nghĩ.
      equivalents: {zh: [习惯], vi: [thói quen]}
      examples:
        - en: Out of habit, I drove to my old office this morning.
          zh: 今天早上我习惯性地把车开到了以前的办公室。
          vi: Sáng nay theo thói quen, tôi lại lái xe đến văn phòng cũ.
  relations:
    collocation: [bad habit]
    related: [usually, used to]
- headword: energy
  reading: ˈɛnɚdʒi
  frequency_level: 2
  senses:
    - sense_key: vitality
      pos: noun
      definitions:
        en: The strength that lets you be active without getting tired.
        zh: 使人能够活动而不觉得累的体力和精神。
        vi: Sức giúp con người hoạt động mà không thấy mệt.
      equivalents: {zh: [精力, 力气], vi: [sức lực, năng lượng]}
      examples:
        - en: Where do these kids get all their energy?
          zh: 这些孩子哪来这么多精力？
          vi: Bọn trẻ lấy đâu ra lắm năng lượng thế nhỉ?
    - sense_key: power_source
      pos: noun
      definitions:
        en: Power from fuel, sun or wind that gives heat and runs machines.
        zh: 来自燃料、阳光或风，可以供热和驱动机器的动力。
        vi: Nguồn lực từ nhiên liệu, nắng hay gió, dùng để tạo nhiệt và chạy máy.
      equivalents: {zh: [能源, 能量], vi: [năng lượng]}
      examples:
        - en: The island gets most of its energy from the wind.
          zh: 这座岛的能源大部分来自风力。
          vi: Hòn đảo này chủ yếu dùng năng lượng gió.
  relations:
    collocation: [save energy]
    synonym: [power]
    related: [tired, electricity]
- headword: stress
  reading: strɛs
  frequency_level: 3
  senses:
    - sense_key: worry
      pos: noun
      definitions:
        en: The tense, worried feeling caused by problems or too much work.
        zh: 因困难或工作太多而产生的紧张和忧虑。
        vi: Trạng thái lo âu, nặng nề do gặp khó khăn hay quá nhiều việc.
      equivalents: {zh: [压力], vi: [căng thẳng, áp lực]}
      examples:
        - en: The stress of exams is making my hair fall out.
          zh: 考试的压力让我直掉头发。
          vi: Áp lực thi cử làm tôi rụng cả tóc.
    - sense_key: syllable_force
      pos: noun
      definitions:
        en: The extra force given to one part of a word when you say it.
        zh: 读一个词时某个音节上加重的读音。
        vi: Độ nhấn mạnh hơn vào một âm tiết khi đọc một từ.
      equivalents: {zh: [重音], vi: [trọng âm]}
      examples:
        - en: In the word "hotel", the stress is on the second syllable.
          zh: hotel 这个词的重音在第二个音节上。
          vi: Từ "hotel" có trọng âm rơi vào âm tiết thứ hai.
    - sense_key: emphasize
      pos: verb
      definitions:
        en: To say strongly that something is important.
        zh: 特别指出某事很重要。
        vi: Nói rõ rằng điều gì là quan trọng.
      equivalents: {zh: [强调], vi: [nhấn mạnh]}
      examples:
        - en: The ranger stressed that we must stay on the path.
          zh: 护林员强调我们不能离开步道。
          vi: Anh kiểm lâm nhấn mạnh rằng chúng tôi phải đi đúng đường mòn.
  relations:
    collocation: [under stress]
    related: [worry, relax, nervous]
- headword: calm
  reading: kɑm
  frequency_level: 3
  senses:
    - sense_key: not_upset
      pos: adjective
      definitions:
        en: Relaxed, and not angry, nervous or excited.
        zh: 情绪平稳，不生气也不慌张。
        vi: Thư thái, không giận dữ, lo lắng hay kích động.
      equivalents: {zh: [冷静, 镇定], vi: [bình tĩnh]}
      examples:
        - en: The pilot's calm voice made us all feel safer.
          zh: 机长镇定的声音让大家安心了不少。
          vi: Giọng nói bình tĩnh của phi công làm ai cũng thấy yên tâm hơn.
    - sense_key: still
      pos: adjective
      definitions:
        en: With no strong wind or big waves.
        zh: 没有大风，也没有大浪。
        vi: Không có gió mạnh hay sóng lớn.
      equivalents: {zh: [平静, 风平浪静], vi: [lặng, êm]}
      examples:
        - en: The bay is calm enough for kayaking today.
          zh: 今天海湾风平浪静，可以划皮划艇。
          vi: Hôm nay vịnh lặng sóng, chèo kayak được đấy.
    - sense_key: soothe
      pos: verb
      definitions:
        en: To make someone less upset or afraid.
        zh: 使激动或害怕的情绪平息下来。
        vi: Làm cho ai bớt kích động hay sợ hãi.
      equivalents: {zh: [安抚, 使平静], vi: [trấn an, làm dịu]}
      examples:
        - en: She spoke softly to calm the frightened horse.
          zh: 她轻声说话，安抚那匹受惊的马。
          vi: Cô ấy nói khẽ để trấn an con ngựa đang hoảng sợ.
  relations:
    collocation: [calm down]
    antonym: [nervous, upset]
    related: [quiet]
- headword: asleep
  reading: əˈslip
  frequency_level: 3
  senses:
    - sense_key: sleeping
      pos: adjective
      definitions:
        en: In a state of sleep; not used before a noun.
        zh: 处在睡眠状态，不用在名词前。
        vi: Ở trong giấc ngủ; không đứng trước danh từ.
      equivalents: {zh: [睡着], vi: [đang ngủ]}
      examples:
        - en: We'll wrap the presents once the kids are asleep.
          zh: 等孩子们睡着了，我们再包礼物。
          vi: Đợi bọn trẻ ngủ rồi mình sẽ gói quà.
    - sense_key: numb
      pos: adjective
      definitions:
        en: Without feeling, because an arm or leg has been in one position too long.
        zh: 手脚因长时间不动而失去感觉。
        vi: Tay hay chân mất cảm giác vì để yên một tư thế quá lâu.
      equivalents: {zh: [发麻], vi: [tê]}
      examples:
        - en: Help me up. My foot's asleep.
          zh: 拉我一把，我脚麻了。
          vi: Kéo tớ dậy với. Chân tớ tê rồi.
  relations:
    collocation: [fall asleep, fast asleep]
    antonym: [awake]
    related: [sleep]
- headword: awake
  reading: əˈweɪk
  frequency_level: 3
  senses:
    - sense_key: not_sleeping
      pos: adjective
      definitions:
        en: Not in a state of sleep; not used before a noun.
        zh: 没有在睡觉，不用在名词前。
        vi: Không ở trong giấc ngủ; không đứng trước danh từ.
      equivalents: {zh: [醒着], vi: [thức, tỉnh]}
      examples:
        - en: Are you awake? I heard something downstairs.
          zh: 你醒着吗？我听到楼下有动静。
          vi: Anh còn thức không? Em nghe có tiếng gì dưới nhà.
  relations:
    collocation: [stay awake]
    antonym: [asleep]
    related: [wake up]
- headword: sleepy
  reading: ˈslipi
  frequency_level: 3
  senses:
    - sense_key: drowsy
      pos: adjective
      definitions:
        en: Feeling that you want to sleep.
        zh: 觉得想睡觉。
        vi: Cảm thấy muốn đi ngủ.
      equivalents: {zh: [困], vi: [buồn ngủ]}
      examples:
        - en: He rubs his ears when he's sleepy.
          zh: 他一困就揉耳朵。
          vi: Cứ buồn ngủ là thằng bé lại dụi tai.
  relations:
    collocation: [feel sleepy]
    related: [tired, sleep, awake]
- headword: scared
  reading: skɛrd
  frequency_level: 2
  senses:
    - sense_key: frightened
      pos: adjective
      definitions:
        en: Feeling fear because something bad might happen.
        zh: 因为可能发生不好的事而心里恐惧。
        vi: Thấy hoảng vì điều không hay có thể xảy ra.
      equivalents: {zh: [害怕], vi: [sợ, sợ hãi]}
      examples:
        - en: I was too scared to look down from the glass bridge.
          zh: 我在玻璃桥上吓得不敢往下看。
          vi: Đứng trên cầu kính, tôi sợ đến mức không dám nhìn xuống.
  relations:
    collocation: [scared of]
    synonym: [afraid]
    antonym: [brave]
- headword: worried
  reading: ˈwɝid
  frequency_level: 2
  senses:
    - sense_key: anxious
      pos: adjective
      definitions:
        en: Unable to relax because you keep thinking about a problem.
        zh: 老想着某个问题，放不下心。
        vi: Không yên lòng vì cứ nghĩ mãi đến một vấn đề.
      equivalents: {zh: [担心], vi: [lo, lo lắng]}
      examples:
        - en: Farmers are worried that the rains will come late.
          zh: 农民们担心雨季会来得晚。
          vi: Nông dân lo mùa mưa sẽ đến muộn.
  relations:
    collocation: [worried sick]
    synonym: [nervous]
    antonym: [calm]
    related: [worry]
- headword: upset
  reading: əpˈsɛt
  frequency_level: 3
  senses:
    - sense_key: unhappy
      pos: adjective
      definitions:
        en: Sad or a little angry because something bad has happened.
        zh: 因为发生了不好的事而伤心或有些生气。
        vi: Không vui hoặc hơi giận vì có chuyện không hay.
      equivalents: {zh: [难过, 不高兴], vi: [buồn, buồn bực]}
      examples:
        - en: Mai is upset because nobody told her about the picnic.
          zh: 没人告诉小梅野餐的事，她很不高兴。
          vi: Mai buồn vì chẳng ai báo cho bạn ấy về buổi dã ngoại.
    - sense_key: make_unhappy
      pos: verb
      definitions:
        en: To make someone feel sad, worried or angry.
        zh: 使某人伤心、担忧或生气。
        vi: Khiến ai đó không vui, lo lắng hay tức giận.
      equivalents: {zh: [使难过, 使不快], vi: [làm buồn, làm phiền lòng]}
      examples:
        - en: Talking about the war still upsets my grandfather.
          zh: 提起那场战争，爷爷到现在还会难过。
          vi: Nhắc đến chiến tranh vẫn làm ông tôi buồn.
    - sense_key: stomach
      pos: adjective
      definitions:
        en: Describing a stomach that feels slightly sick.
        zh: 形容肠胃有点儿不舒服。
        vi: Nói về bụng dạ hơi khó chịu.
      equivalents: {zh: [肠胃不适], vi: [khó chịu trong bụng]}
      examples:
        - en: My stomach's been upset since I ate those oysters.
          zh: 吃了那些生蚝以后，我的肚子一直不舒服。
          vi: Từ lúc ăn mấy con hàu đó, bụng tôi cứ khó chịu.
  relations:
    collocation: [get upset, upset stomach]
    antonym: [calm]
    related: [sad, angry]
- headword: annoyed
  reading: əˈnɔɪd
  frequency_level: 3
  senses:
    - sense_key: slightly_angry
      pos: adjective
      definitions:
        en: A little angry because something is bothering you.
        zh: 因为受到打扰或事情不如意而有点儿生气。
        vi: Hơi giận vì có điều làm mình khó chịu.
      equivalents: {zh: [恼火, 烦], vi: [bực mình, bực]}
      examples:
        - en: The driver looked annoyed when I paid in coins.
          zh: 我用硬币付钱时，司机看起来有点儿恼火。
          vi: Bác tài có vẻ bực khi tôi trả bằng tiền xu.
  relations:
    collocation: [annoyed with]
    synonym: [angry]
    related: [upset]
- headword: disappointed
  reading: ˌdɪsəˈpɔɪntɪd
  frequency_level: 3
  senses:
    - sense_key: let_down
      pos: adjective
      definitions:
        en: Sad because something did not happen or was not as good as you hoped.
        zh: 因为希望落空或结果不如预期而不愉快。
        vi: Buồn vì điều mình mong không đến hoặc không được như ý.
      equivalents: {zh: [失望], vi: [thất vọng]}
      examples:
        - en: The kids were disappointed that the pandas slept the whole time.
          zh: 熊猫一直在睡觉，孩子们很失望。
          vi: Bọn trẻ thất vọng vì mấy con gấu trúc cứ ngủ suốt.
  relations:
    collocation: [disappointed in]
    related: [sad, expect, hope]
- headword: embarrassed
  reading: ɪmˈbɛrəst
  frequency_level: 3
  senses:
    - sense_key: self_conscious
      pos: adjective
      definitions:
        en: Shy and uncomfortable because of what others may think of you.
        zh: 因为在意别人怎么看自己而觉得难为情。
        vi: Thấy ngại và không thoải mái vì sợ người khác đánh giá.
      equivalents: {zh: [尴尬, 不好意思], vi: [xấu hổ, ngượng]}
      examples:
        - en: I was so embarrassed when my stomach growled in the meeting.
          zh: 开会时我的肚子咕咕叫，太尴尬了。
          vi: Đang họp mà bụng sôi ùng ục làm tôi ngượng chín mặt.
  relations:
    collocation: [feel embarrassed]
    related: [shy, proud]
- headword: confused
  reading: kənˈfjuzd
  frequency_level: 3
  senses:
    - sense_key: not_understanding
      pos: adjective
      definitions:
        en: Unable to understand something or think clearly about it.
        zh: 弄不明白，或理不清思路。
        vi: Không hiểu được hoặc không nghĩ cho rõ ràng được.
      equivalents: {zh: [困惑, 糊涂], vi: [bối rối, rối]}
      examples:
        - en: I'm confused. Is the test this Friday or next Friday?
          zh: 我糊涂了，考试到底是这周五还是下周五？
          vi: Tớ rối quá. Kiểm tra vào thứ Sáu này hay thứ Sáu sau?
  relations:
    collocation: [get confused]
    related: [understand, clear]
- headword: lonely
  reading: ˈloʊnli
  frequency_level: 3
  senses:
    - sense_key: without_company
      pos: adjective
      definitions:
        en: Sad because you have nobody to be with or talk to.
        zh: 因为没有人陪伴或说话而难过。
        vi: Buồn vì không có ai ở bên hay trò chuyện cùng.
      equivalents: {zh: [孤独, 寂寞], vi: [cô đơn]}
      examples:
        - en: We got a second rabbit so the first one wouldn't be lonely.
          zh: 我们又养了一只兔子，免得原来那只太孤单。
          vi: Nhà tôi nuôi thêm một con thỏ để con kia khỏi cô đơn.
  relations:
    collocation: [feel lonely]
    related: [alone, sad]
- headword: honest
  reading: ˈɑnəst
  frequency_level: 2
  senses:
    - sense_key: trustworthy
      pos: adjective
      definitions:
        en: Never lying, cheating or stealing.
        zh: 不说谎，不骗人，也不偷拿东西。
        vi: Không nói dối, không gian lận hay lấy cắp.
      equivalents: {zh: [诚实, 老实], vi: [trung thực, thật thà]}
      examples:
        - en: An honest vendor ran after me with my change.
          zh: 一位诚实的摊主追上来把找的钱给了我。
          vi: Một chị bán hàng thật thà chạy theo trả tôi tiền thừa.
    - sense_key: frank
      pos: adjective
      definitions:
        en: Saying what you really think, without hiding anything.
        zh: 说出真实的想法，不加隐瞒。
        vi: Nói đúng điều mình nghĩ, không giấu giếm.
      equivalents: {zh: [坦率, 坦诚], vi: [thành thật, thẳng thắn]}
      examples:
        - en: I want your honest opinion of my beard.
          zh: 你老实说，我这胡子怎么样？
          vi: Anh muốn em nhận xét thật lòng về bộ râu của anh.
  relations:
    collocation: [to be honest]
    related: [truth, trust, lie]
- headword: rude
  reading: rud
  frequency_level: 3
  senses:
    - sense_key: impolite
      pos: adjective
      definitions:
        en: Speaking or acting without respect for other people.
        zh: 说话或做事不尊重别人。
        vi: Nói năng hay cư xử thiếu tôn trọng người khác.
      equivalents: {zh: [没礼貌, 粗鲁], vi: [bất lịch sự, thô lỗ]}
      examples:
        - en: Is it rude to ask people their age here?
          zh: 在这里问别人的年龄不礼貌吗？
          vi: Ở đây hỏi tuổi người khác có bất lịch sự không?
  relations:
    collocation: [rude comment]
    antonym: [polite]
- headword: serious
  reading: ˈsɪriəs
  frequency_level: 2
  senses:
    - sense_key: severe
      pos: adjective
      definitions:
        en: Bad or dangerous enough to worry about.
        zh: 糟糕或危险到让人担心的程度。
        vi: Xấu hoặc nguy hiểm đến mức đáng lo.
      equivalents: {zh: [严重], vi: [nghiêm trọng, nặng]}
      examples:
        - en: The typhoon caused serious damage along the coast.
          zh: 台风给沿海地区造成了严重破坏。
          vi: Cơn bão gây thiệt hại nghiêm trọng ở vùng ven biển.
    - sense_key: not_joking
      pos: adjective
      definitions:
        en: Really meaning what you say or plan.
        zh: 说的话或做的打算是当真的。
        vi: Thật sự có ý như điều mình nói hay định làm.
      equivalents: {zh: [认真], vi: [nghiêm túc]}
      examples:
        - en: Are you serious about biking across Vietnam?
          zh: 你说要骑车穿越越南，是认真的吗？
          vi: Chuyện đạp xe xuyên Việt, cậu nói nghiêm túc đấy à?
    - sense_key: unsmiling
      pos: adjective
      definitions:
        en: Quiet and thoughtful, and not smiling much.
        zh: 神情庄重，很少说笑。
        vi: Trầm lặng, đăm chiêu và ít cười.
      equivalents: {zh: [严肃], vi: [nghiêm nghị]}
      examples:
        - en: Why does everyone look so serious in old photos?
          zh: 老照片里的人怎么都那么严肃？
          vi: Sao trong ảnh ngày xưa ai trông cũng nghiêm nghị thế nhỉ?
  relations:
    collocation: [nothing serious]
    antonym: [silly]
    related: [important, dangerous]
- headword: crazy
  reading: ˈkreɪzi
  frequency_level: 2
  senses:
    - sense_key: not_sensible
      pos: adjective
      definitions:
        en: Very strange or not at all sensible.
        zh: 非常离谱，完全不合常理。
        vi: Rất kỳ quặc hoặc trái hẳn lẽ thường.
      equivalents: {zh: [疯狂, 离谱], vi: [điên, điên rồ]}
      examples:
        - en: It's crazy to wait three hours for a cup of milk tea.
          zh: 为一杯奶茶等三个小时，太疯狂了。
          vi: Chờ ba tiếng vì một ly trà sữa thì đúng là điên rồ.
    - sense_key: very_annoyed
      pos: adjective
      definitions:
        en: So annoyed or excited that you lose control.
        zh: 烦躁或兴奋得控制不住自己。
        vi: Bực bội hay phấn khích đến mức mất kiểm soát.
      equivalents: {zh: [发疯, 抓狂], vi: [phát điên, phát cuồng]}
      examples:
        - en: Waiting for the exam results is making me crazy.
          zh: 等考试成绩等得我都快疯了。
          vi: Chờ kết quả thi làm tôi sốt ruột phát điên.
    - sense_key: very_fond
      pos: adjective
      definitions:
        en: Extremely fond of someone or something.
        zh: 对某人或某事物喜欢到了极点。
        vi: Thích ai hay thứ gì vô cùng.
      equivalents: {zh: [着迷], vi: [mê, mê mẩn]}
      examples:
        - en: Anyone can see he's crazy about you.
          zh: 谁都看得出来他迷上你了。
          vi: Ai cũng thấy là anh ấy mê cậu lắm.
  relations:
    collocation: [go crazy]
    related: [strange, silly]
- headword: silly
  reading: ˈsɪli
  frequency_level: 3
  senses:
    - sense_key: foolish
      pos: adjective
      definitions:
        en: Not sensible, usually in a small or harmless way.
        zh: 不太明智，但通常没什么大碍。
        vi: Không khôn ngoan, nhưng thường chẳng gây hại gì.
      equivalents: {zh: [傻, 糊涂], vi: [ngớ ngẩn, ngốc]}
      examples:
        - en: This may be a silly question, but do penguins have knees?
          zh: 这个问题可能有点儿傻，企鹅有膝盖吗？
          vi: Hỏi thế này có thể hơi ngớ ngẩn, nhưng chim cánh cụt có đầu gối không?
    - sense_key: playful
      pos: adjective
      definitions:
        en: Funny in a playful, childish way.
        zh: 像孩子一样调皮好笑。
        vi: Buồn cười theo kiểu nghịch ngợm, trẻ con.
      equivalents: {zh: [滑稽, 搞怪], vi: [ngộ nghĩnh, nhí nhố]}
      examples:
        - en: Now let's take a silly one with our tongues out!
          zh: 现在来拍一张吐舌头的搞怪照吧！
          vi: Giờ chụp một kiểu nhí nhố lè lưỡi nào!
  relations:
    collocation: [silly mistake]
    antonym: [serious]
    related: [stupid, funny]
- headword: stupid
  reading: ˈstupəd
  frequency_level: 3
  senses:
    - sense_key: unintelligent
      pos: adjective
      definitions:
        en: Showing no good sense or intelligence; insulting when said about a person.
        zh: 缺乏头脑或判断力，用来说人时带有侮辱性。
        vi: Thiếu suy nghĩ hay kém thông minh; mang ý xúc phạm khi nói về người.
      equivalents: {zh: [愚蠢, 笨], vi: [ngu ngốc, dại dột]}
      examples:
        - en: It was stupid of me to leave my laptop in the car.
          zh: 我真笨，竟然把笔记本电脑留在了车里。
          vi: Tôi dại quá, lại đi để máy tính trong xe.
    - sense_key: annoying
      pos: adjective
      definitions:
        en: Used informally before a noun to show that something annoys you.
        zh: 口语中用在名词前，表示对某物很恼火。
        vi: Đặt trước danh từ trong khẩu ngữ để tỏ ý bực mình với thứ gì.
      equivalents: {zh: [破, 讨厌的], vi: [chết tiệt]}
      examples:
        - en: This stupid zipper is stuck again!
          zh: 这破拉链又卡住了！
          vi: Cái khóa kéo chết tiệt này lại kẹt rồi!
  relations:
    collocation: [stupid idea]
    antonym: [smart]
    related: [silly]
- headword: brave
  reading: breɪv
  frequency_level: 3
  senses:
    - sense_key: courageous
      pos: adjective
      definitions:
        en: Willing to face danger or pain even when you are afraid.
        zh: 即使害怕也敢面对危险或痛苦。
        vi: Dám đối mặt với nguy hiểm hay đau đớn dù có sợ.
      equivalents: {zh: [勇敢], vi: [dũng cảm, can đảm]}
      examples:
        - en: A brave teenager pulled the child out of the canal.
          zh: 一名勇敢的少年把孩子从水渠里救了上来。
          vi: Một thiếu niên dũng cảm đã kéo em bé dưới kênh lên.
  relations:
    collocation: [brave enough]
    antonym: [scared, afraid]
- headword: cute
  reading: kjut
  frequency_level: 3
  senses:
    - sense_key: adorable
      pos: adjective
      definitions:
        en: Pretty and easy to love, like a baby or a small animal.
        zh: 像婴儿或小动物那样招人喜欢。
        vi: Xinh xắn và khiến người ta yêu mến, như em bé hay con vật nhỏ.
      equivalents: {zh: [可爱], vi: [dễ thương, đáng yêu]}
      examples:
        - en: Look at those ducklings! Aren't they cute?
          zh: 快看那些小鸭子！多可爱啊！
          vi: Nhìn đàn vịt con kìa! Dễ thương chưa!
    - sense_key: attractive
      pos: adjective
      definitions:
        en: Used informally to say that you find a person attractive.
        zh: 口语中表示觉得某人长得有吸引力。
        vi: Dùng trong khẩu ngữ để nói mình thấy ai đó cuốn hút.
      equivalents: {zh: [好看, 帅], vi: [ưa nhìn, xinh]}
      examples:
        - en: Who's the cute guy you were dancing with?
          zh: 刚才跟你跳舞的那个帅哥是谁？
          vi: Anh chàng ưa nhìn vừa nhảy với cậu là ai thế?
  relations:
    collocation: [look cute]
    synonym: [pretty]
    antonym: [ugly]
- headword: handsome
  reading: ˈhænsəm
  frequency_level: 3
  senses:
    - sense_key: good_looking
      pos: adjective
      definitions:
        en: Having an attractive face, usually said of a man.
        zh: 相貌好看，多用于男性。
        vi: Có gương mặt ưa nhìn, thường nói về nam giới.
      equivalents: {zh: [英俊, 帅], vi: [đẹp trai]}
      examples:
        - en: Grandpa was so handsome in his navy uniform.
          zh: 爷爷当年穿着海军制服真帅。
          vi: Hồi xưa ông mặc quân phục hải quân đẹp trai quá.
  relations:
    collocation: [tall and handsome]
    antonym: [ugly]
    related: [beautiful]
- headword: ugly
  reading: ˈʌɡli
  frequency_level: 3
  senses:
    - sense_key: unattractive
      pos: adjective
      definitions:
        en: Unpleasant to look at.
        zh: 样子让人看了不舒服。
        vi: Có vẻ ngoài khó coi.
      equivalents: {zh: [丑, 难看], vi: [xấu, xấu xí]}
      examples:
        - en: These tomatoes are ugly, but they taste wonderful.
          zh: 这些西红柿长得难看，味道却好极了。
          vi: Mấy quả cà chua này xấu mã nhưng ăn rất ngon.
    - sense_key: hostile
      pos: adjective
      definitions:
        en: Describing a situation that is full of anger or violence.
        zh: 形容场面充满敌意或暴力。
        vi: Nói về tình huống đầy giận dữ hay bạo lực.
      equivalents: {zh: [难看, 充满敌意], vi: [căng thẳng, tồi tệ]}
      examples:
        - en: There was an ugly fight over the family land.
          zh: 为了家里那块地，大家闹得很难看。
          vi: Người trong nhà tranh giành nhau mảnh đất, căng thẳng lắm.
  relations:
    collocation: [turn ugly]
    antonym: [beautiful, handsome, pretty]
- headword: amazing
  reading: əˈmeɪzɪŋ
  frequency_level: 2
  senses:
    - sense_key: very_good
      pos: adjective
      definitions:
        en: So good that it impresses you very much.
        zh: 好得让人赞叹。
        vi: Hay hoặc tốt đến mức phải trầm trồ.
      equivalents: {zh: [太棒了, 了不起], vi: [tuyệt vời]}
      examples:
        - en: The acrobats we saw in Shanghai were amazing.
          zh: 我们在上海看到的那些杂技演员太棒了。
          vi: Các nghệ sĩ xiếc chúng tôi xem ở Thượng Hải thật tuyệt vời.
    - sense_key: surprising
      pos: adjective
      definitions:
        en: So surprising that it is hard to believe.
        zh: 让人非常意外，难以相信。
        vi: Bất ngờ đến mức khó tin.
      equivalents: {zh: [惊人, 不可思议], vi: [đáng kinh ngạc]}
      examples:
        - en: It's amazing that the phone still works after a night in the pond.
          zh: 手机在池塘里泡了一夜还能用，真不可思议。
          vi: Điện thoại nằm dưới ao cả đêm mà vẫn chạy, thật đáng kinh ngạc.
  relations:
    collocation: [amazing view]
    synonym: [wonderful, great]
    antonym: [awful]
- headword: awful
  reading: ˈɔfəl
  frequency_level: 3
  senses:
    - sense_key: very_bad
      pos: adjective
      definitions:
        en: Extremely bad or unpleasant.
        zh: 非常差，或让人很不舒服。
        vi: Rất dở hoặc rất khó chịu.
      equivalents: {zh: [糟糕, 糟透了], vi: [kinh khủng, tệ]}
      examples:
        - en: My handwriting is so awful that even I can't read it.
          zh: 我的字写得太糟糕，连自己都认不出来。
          vi: Chữ tôi xấu kinh khủng, đến tôi còn không đọc nổi.
    - sense_key: sick_or_guilty
      pos: adjective
      definitions:
        en: Feeling very sick, or very sorry about something.
        zh: 身体很不舒服，或心里十分过意不去。
        vi: Thấy rất mệt trong người, hoặc rất có lỗi.
      equivalents: {zh: [难受, 内疚], vi: [khó chịu, áy náy]}
      examples:
        - en: I feel awful about losing your book.
          zh: 把你的书弄丢了，我心里很过意不去。
          vi: Làm mất sách của cậu, tớ áy náy quá.
  relations:
    collocation: [an awful lot]
    synonym: [terrible]
    antonym: [amazing, excellent]
- headword: perfect
  reading: ˈpɝfɪkt
  frequency_level: 2
  senses:
    - sense_key: flawless
      pos: adjective
      definitions:
        en: As good as possible, with nothing wrong.
        zh: 好到极点，没有任何缺点。
        vi: Tốt hết mức, không có khuyết điểm nào.
      equivalents: {zh: [完美], vi: [hoàn hảo]}
      examples:
        - en: Your grammar doesn't have to be perfect for people to understand you.
          zh: 语法不必完美，别人也能听懂你的话。
          vi: Ngữ pháp của bạn không cần hoàn hảo, người ta vẫn hiểu được.
    - sense_key: just_right
      pos: adjective
      definitions:
        en: Exactly right for a person or purpose.
        zh: 对某人或某种用途再合适不过。
        vi: Vô cùng thích hợp với một người hay một mục đích.
      equivalents: {zh: [正合适, 理想], vi: [lý tưởng, rất hợp]}
      examples:
        - en: This breeze is perfect for flying a kite.
          zh: 这样的微风正适合放风筝。
          vi: Gió thế này mà thả diều thì lý tưởng.
  relations:
    collocation: [perfect timing]
    related: [excellent, best]
- headword: excellent
  reading: ˈɛksələnt
  frequency_level: 2
  senses:
    - sense_key: very_good
      pos: adjective
      definitions:
        en: Of very high quality.
        zh: 水平或质量非常高。
        vi: Có trình độ hay chất lượng rất cao.
      equivalents: {zh: [优秀, 极好], vi: [xuất sắc, rất tốt]}
      examples:
        - en: At ninety, she still has an excellent memory.
          zh: 她九十岁了，记性还是极好。
          vi: Chín mươi tuổi mà trí nhớ của cụ vẫn rất tốt.
  relations:
    collocation: [in excellent condition]
    synonym: [great, wonderful]
    antonym: [awful, poor]
- headword: necessary
  reading: ˈnɛsəˌsɛri
  frequency_level: 2
  senses:
    - sense_key: needed
      pos: adjective
      definitions:
        en: Needed in order for something to happen or be done.
        zh: 要做成某事就不能缺少的。
        vi: Phải có thì việc gì đó mới xảy ra hay làm được.
      equivalents: {zh: [必要, 必需], vi: [cần thiết]}
      examples:
        - en: Is it really necessary to pack five pairs of shoes?
          zh: 真有必要带五双鞋吗？
          vi: Có thật sự cần thiết phải mang tới năm đôi giày không?
  relations:
    collocation: [if necessary]
    related: [need, important, must]
- headword: impossible
  reading: ɪmˈpɑsəbəl
  frequency_level: 2
  senses:
    - sense_key: not_possible
      pos: adjective
      definitions:
        en: Not able to happen or be done.
        zh: 不会发生，或没有办法做到。
        vi: Không có khả năng xảy ra hay thực hiện.
      equivalents: {zh: [不可能], vi: [không thể, bất khả thi]}
      examples:
        - en: It's impossible to eat a crab politely.
          zh: 吃螃蟹不可能吃得斯文。
          vi: Ăn cua thì không thể nào giữ ý được.
  relations:
    collocation: [almost impossible]
    antonym: [possible]
    related: [difficult]
- headword: similar
  reading: ˈsɪməlɚ
  frequency_level: 2
  senses:
    - sense_key: alike
      pos: adjective
      definitions:
        en: Alike in many ways, but not exactly the same.
        zh: 有很多地方一样，但不完全相同。
        vi: Có nhiều điểm chung nhưng không hoàn toàn như nhau.
      equivalents: {zh: [相似, 类似], vi: [tương tự, giống]}
      examples:
        - en: My roommate and I have similar taste in music.
          zh: 我和室友的音乐品味很相似。
          vi: Tôi và bạn cùng phòng có gu âm nhạc khá giống nhau.
  relations:
    collocation: [similar to]
    antonym: [different]
    related: [same, like]
- headword: wedding
  reading: ˈwɛdɪŋ
  frequency_level: 2
  senses:
    - sense_key: ceremony
      pos: noun
      definitions:
        en: The ceremony and party at which two people get married.
        zh: 两个人结婚时举行的仪式和宴会。
        vi: Buổi lễ và bữa tiệc khi hai người thành vợ chồng.
      equivalents: {zh: [婚礼], vi: [đám cưới, lễ cưới]}
      examples:
        - en: I've been invited to three weddings this month.
          zh: 这个月我收到了三场婚礼的邀请。
          vi: Tháng này tôi được mời đi ba đám cưới.
  relations:
    collocation: [wedding anniversary, wedding dress]
    related: [marry, couple]
- headword: relationship
  reading: rɪˈleɪʃənˌʃɪp
  frequency_level: 2
  senses:
    - sense_key: between_people
      pos: noun
      definitions:
        en: The way two people or groups feel about and treat each other.
        zh: 两个人或两个群体相处的状况。
        vi: Cách hai người hay hai nhóm nghĩ về nhau và đối xử với nhau.
      equivalents: {zh: [关系], vi: [mối quan hệ, quan hệ]}
      examples:
        - en: She has a very good relationship with her mother-in-law.
          zh: 她和婆婆的关系非常好。
          vi: Quan hệ giữa chị ấy với mẹ chồng rất tốt.
    - sense_key: romance
      pos: noun
      definitions:
        en: The state of being a romantic couple.
        zh: 两个人作为恋人交往的状态。
        vi: Việc hai người đang yêu nhau.
      equivalents: {zh: [恋爱关系, 恋情], vi: [mối tình, quan hệ yêu đương]}
      examples:
        - en: I'm not ready for a new relationship yet.
          zh: 我还没准备好开始一段新的恋情。
          vi: Tôi chưa sẵn sàng cho một mối tình mới.
    - sense_key: connection
      pos: noun
      definitions:
        en: The way in which two things are connected.
        zh: 两个事物之间相互影响的情形。
        vi: Cách hai sự việc gắn với nhau.
      equivalents: {zh: [关联, 关系], vi: [mối liên hệ]}
      examples:
        - en: The study looks at the relationship between sleep and grades.
          zh: 这项研究探讨睡眠和成绩之间的关系。
          vi: Nghiên cứu này xem xét mối liên hệ giữa giấc ngủ và điểm số.
  relations:
    collocation: [long-distance relationship]
    related: [friend, love, couple]
- headword: kiss
  reading: kɪs
  frequency_level: 3
  senses:
    - sense_key: touch_with_lips
      pos: verb
      definitions:
        en: To touch someone or something with your lips to show love or as a greeting.
        zh: 用嘴唇接触，表示喜爱或问候。
        vi: Chạm môi vào ai hay vật gì để tỏ tình cảm hoặc để chào.
      equivalents: {zh: [吻, 亲], vi: [hôn]}
      examples:
        - en: The captain kissed the trophy and held it high.
          zh: 队长吻了吻奖杯，把它高高举起。
          vi: Đội trưởng hôn chiếc cúp rồi giơ lên thật cao.
    - sense_key: act
      pos: noun
      definitions:
        en: A loving touch with the lips.
        zh: 用嘴唇表达爱意的动作。
        vi: Cái chạm môi âu yếm.
      equivalents: {zh: [吻], vi: [nụ hôn, cái hôn]}
      examples:
        - en: She blew us a kiss from the train window.
          zh: 她从火车车窗里给了我们一个飞吻。
          vi: Cô ấy gửi cho chúng tôi một nụ hôn gió qua cửa sổ tàu.
  relations:
    collocation: [goodnight kiss]
    related: [hug, love]
- headword: hug
  reading: hʌɡ
  frequency_level: 3
  senses:
    - sense_key: embrace
      pos: verb
      definitions:
        en: To put your arms around someone to show love or give comfort.
        zh: 用双臂搂住某人，表示关爱或安慰。
        vi: Vòng tay quanh ai để tỏ tình cảm hay an ủi.
      equivalents: {zh: [拥抱, 抱], vi: [ôm]}
      examples:
        - en: Strangers hugged each other in the street after the win.
          zh: 赢球以后，街上素不相识的人都互相拥抱。
          vi: Sau chiến thắng, những người không quen biết ôm chầm lấy nhau ngoài phố.
    - sense_key: act
      pos: noun
      definitions:
        en: The act of holding someone close in your arms.
        zh: 把人紧紧搂在怀里的动作。
        vi: Hành động giữ chặt ai trong vòng tay.
      equivalents: {zh: [拥抱], vi: [cái ôm]}
      examples:
        - en: You look like you need a hug.
          zh: 你看起来需要一个拥抱。
          vi: Trông cậu như đang cần một cái ôm đấy.
  relations:
    collocation: [big hug]
    related: [kiss, hold, arm]
- headword: sore throat
  reading: ˈsɔr ˈθroʊt
  frequency_level: 3
  senses:
    - sense_key: throat_pain
      pos: phrase
      definitions:
        en: Pain in the throat, especially when you swallow.
        zh: 喉咙疼痛，吞咽时尤其明显。
        vi: Tình trạng rát trong cổ, nhất là khi nuốt.
      equivalents: {zh: [嗓子疼, 喉咙痛], vi: [đau họng]}
      examples:
        - en: Mom's cure for a sore throat is kumquats in honey.
          zh: 妈妈治嗓子疼的办法是蜂蜜泡金橘。
          vi: Bài thuốc chữa đau họng của mẹ là quất ngâm mật ong.
  relations:
    related: [sore, throat]
- headword: chest pain
  reading: ˈtʃɛst peɪn
  frequency_level: 4
  senses:
    - sense_key: symptom
      pos: phrase
      definitions:
        en: Pain in the area of the heart and lungs.
        zh: 心肺所在部位的疼痛。
        vi: Cơn đau ở vùng tim và phổi.
      equivalents: {zh: [胸痛], vi: [đau ngực]}
      examples:
        - en: He gets chest pain when he climbs stairs.
          zh: 他一爬楼梯就胸口疼。
          vi: Ông ấy cứ leo cầu thang là bị đau ngực.
  relations:
    related: [chest, pain]
- headword: big toe
  reading: ˈbɪɡ ˈtoʊ
  frequency_level: 4
  senses:
    - sense_key: largest_toe
      pos: phrase
      definitions:
        en: The largest toe, on the inner side of the foot.
        zh: 脚内侧最粗大的那个脚趾。
        vi: Ngón to nhất, nằm ở mé trong bàn chân.
      equivalents: {zh: [大脚趾], vi: [ngón chân cái]}
      examples:
        - en: Your big toe is poking through your sock.
          zh: 你的大脚趾从袜子里露出来了。
          vi: Ngón chân cái của cậu thò ra khỏi tất kìa.
  relations:
    related: [big, toe]
- headword: break a bone
  reading: ˈbreɪk ə ˈboʊn
  frequency_level: 4
  senses:
    - sense_key: fracture
      pos: phrase
      definitions:
        en: To be hurt so that a bone cracks or snaps.
        zh: 受伤导致骨头裂开或断开。
        vi: Bị thương đến mức xương nứt hoặc lìa ra.
      equivalents: {zh: [骨折], vi: [gãy xương]}
      examples:
        - en: At her age, even a small fall can break a bone.
          zh: 到了她这个年纪，轻轻摔一下都可能骨折。
          vi: Ở tuổi của bà, chỉ ngã nhẹ cũng có thể gãy xương.
  relations:
    related: [break, bone]
- headword: brain damage
  reading: ˈbreɪn ˌdæmɪdʒ
  frequency_level: 4
  senses:
    - sense_key: injury
      pos: phrase
      definitions:
        en: Harm to the brain caused by an accident or illness.
        zh: 事故或疾病对大脑造成的伤害。
        vi: Tình trạng não bị hại do tai nạn hay bệnh tật.
      equivalents: {zh: [脑损伤], vi: [tổn thương não]}
      examples:
        - en: Doctors say the helmet saved him from brain damage.
          zh: 医生说，多亏了头盔，他的大脑才没有受到损伤。
          vi: Bác sĩ nói nhờ mũ bảo hiểm mà anh ấy không bị tổn thương não.
  relations:
    related: [brain, head injury]
- headword: flu shot
  reading: ˈflu ʃɑt
  frequency_level: 4
  senses:
    - sense_key: vaccine
      pos: phrase
      definitions:
        en: An injection that helps protect you from the flu.
        zh: 用来预防流感的注射。
        vi: Mũi tiêm giúp phòng bệnh cúm.
      equivalents: {zh: [流感疫苗], vi: [mũi tiêm phòng cúm]}
      examples:
        - en: Our company pays for a flu shot every fall.
          zh: 我们公司每年秋天都出钱给员工打流感疫苗。
          vi: Mùa thu nào công ty tôi cũng trả tiền tiêm phòng cúm cho nhân viên.
  relations:
    related: [flu]
- headword: sleeping pill
  reading: ˈslipɪŋ pɪl
  frequency_level: 4
  senses:
    - sense_key: sleep_medicine
      pos: phrase
      definitions:
        en: A piece of medicine that helps you fall asleep.
        zh: 帮助人入睡的药片。
        vi: Viên thuốc giúp dễ đi vào giấc ngủ.
      equivalents: {zh: [安眠药], vi: [thuốc ngủ]}
      examples:
        - en: Never drive after taking a sleeping pill.
          zh: 吃了安眠药千万不要开车。
          vi: Tuyệt đối không lái xe sau khi uống thuốc ngủ.
  relations:
    related: [sleep, pill]
- headword: treat a patient
  reading: ˈtrit ə ˈpeɪʃənt
  frequency_level: 4
  senses:
    - sense_key: give_care
      pos: phrase
      definitions:
        en: To give medical care to a sick or injured person.
        zh: 给生病或受伤的人提供医疗。
        vi: Chăm sóc y tế cho người ốm hay bị thương.
      equivalents: {zh: [治疗病人], vi: [điều trị cho bệnh nhân]}
      examples:
        - en: The village doctor once crossed a river at night to treat a patient.
          zh: 那位村医曾经连夜过河去给病人看病。
          vi: Vị bác sĩ trong làng từng vượt sông trong đêm để chữa cho một bệnh nhân.
  relations:
    related: [patient, doctor]
- headword: hospital pharmacy
  reading: ˈhɑˌspɪtəl ˈfɑrməsi
  frequency_level: 4
  senses:
    - sense_key: dispensary
      pos: phrase
      definitions:
        en: The place inside a hospital where patients collect their medicine.
        zh: 医院里供病人取药的地方。
        vi: Nơi người bệnh nhận thuốc ngay trong bệnh viện.
      equivalents: {zh: [医院药房], vi: [nhà thuốc bệnh viện]}
      examples:
        - en: Pay first, then take this slip to the hospital pharmacy.
          zh: 先去缴费，再拿这张单子到医院药房取药。
          vi: Bác đóng tiền trước rồi cầm phiếu này ra nhà thuốc bệnh viện.
  relations:
    related: [hospital, pharmacy]
- headword: emergency room
  reading: ɪˈmɝdʒənsi rum
  frequency_level: 3
  senses:
    - sense_key: urgent_care
      pos: phrase
      definitions:
        en: The part of a hospital that treats people who need help immediately.
        zh: 医院里救治需要马上处理的病人的部门。
        vi: Khu trong bệnh viện chữa cho những người cần được cứu chữa ngay.
      equivalents: {zh: [急诊室], vi: [phòng cấp cứu]}
      examples:
        - en: Our son swallowed a coin, so we spent the night in the emergency room.
          zh: 儿子吞了一枚硬币，我们在急诊室待了一夜。
          vi: Con trai nuốt phải đồng xu nên chúng tôi ở phòng cấp cứu cả đêm.
  relations:
    related: [emergency, room, hospital]
- headword: breathe in
  reading: brið ˈɪn
  frequency_level: 4
  senses:
    - sense_key: inhale
      pos: phrase
      definitions:
        en: To pull air into your lungs.
        zh: 使空气进入肺里。
        vi: Đưa không khí vào phổi.
      equivalents: {zh: [吸气, 吸入], vi: [hít vào]}
      examples:
        - en: Breathe in as you raise your arms.
          zh: 抬起双臂的同时吸气。
          vi: Vừa nâng hai tay lên vừa hít vào.
  relations:
    related: [breathe, air]
- headword: gym membership
  reading: ˈdʒɪm ˌmɛmbɚʃɪp
  frequency_level: 4
  senses:
    - sense_key: fitness_pass
      pos: phrase
      definitions:
        en: The right to use a gym, paid for by the month or year.
        zh: 按月或按年付费取得的使用健身房的资格。
        vi: Quyền sử dụng phòng tập, trả tiền theo tháng hay năm.
      equivalents: {zh: [健身卡, 健身房会员], vi: [thẻ tập gym]}
      examples:
        - en: I paid for a year's gym membership and went twice.
          zh: 我办了一年的健身卡，只去了两次。
          vi: Tôi mua thẻ tập gym cả năm mà đi được hai buổi.
  relations:
    related: [gym, club]
- headword: bad habit
  reading: ˈbæd ˈhæbət
  frequency_level: 3
  senses:
    - sense_key: harmful_routine
      pos: phrase
      definitions:
        en: Something harmful or annoying that you keep doing.
        zh: 经常做的有害或惹人烦的事。
        vi: Việc có hại hay gây khó chịu mà mình cứ lặp lại.
      equivalents: {zh: [坏习惯], vi: [thói quen xấu, tật xấu]}
      examples:
        - en: He has a bad habit of finishing other people's sentences.
          zh: 他有个坏习惯，总爱抢着替别人把话说完。
          vi: Anh ấy có tật xấu là hay cướp lời người khác.
  relations:
    related: [bad, habit]
- headword: save energy
  reading: ˈseɪv ˈɛnɚdʒi
  frequency_level: 4
  senses:
    - sense_key: use_less_power
      pos: phrase
      definitions:
        en: To use less electricity or fuel.
        zh: 少用电或燃料。
        vi: Dùng ít điện hay nhiên liệu hơn.
      equivalents: {zh: [节能, 节约能源], vi: [tiết kiệm năng lượng]}
      examples:
        - en: To save energy, the escalator stops when no one is on it.
          zh: 为了节能，扶梯没人乘坐时会停下来。
          vi: Để tiết kiệm năng lượng, thang cuốn tự dừng khi không có người.
  relations:
    related: [save, energy]
- headword: under stress
  reading: ˈʌndɚ ˈstrɛs
  frequency_level: 4
  senses:
    - sense_key: pressured
      pos: phrase
      definitions:
        en: Feeling tense because of problems or heavy demands.
        zh: 因为困难或负担重而处在紧张的状态。
        vi: Đang thấy nặng nề vì khó khăn hay đòi hỏi quá nhiều.
      equivalents: {zh: [有压力, 压力大], vi: [bị căng thẳng, chịu áp lực]}
      examples:
        - en: I bite my nails when I'm under stress.
          zh: 我压力大的时候会咬指甲。
          vi: Mỗi khi bị căng thẳng là tôi cắn móng tay.
  relations:
    related: [under, stress]
- headword: calm down
  reading: kɑm ˈdaʊn
  frequency_level: 3
  senses:
    - sense_key: become_calm
      pos: phrase
      definitions:
        en: To stop being angry, upset or excited.
        zh: 不再生气、难过或激动。
        vi: Thôi giận dữ, hoảng hốt hay kích động.
      equivalents: {zh: [冷静下来], vi: [bình tĩnh lại]}
      examples:
        - en: I walked around the block to calm down before answering.
          zh: 我先在附近走了一圈，冷静下来才回话。
          vi: Tôi đi một vòng quanh phố cho bình tĩnh lại rồi mới trả lời.
  relations:
    related: [calm, relax]
- headword: fast asleep
  reading: ˈfæst əˈslip
  frequency_level: 4
  senses:
    - sense_key: sleeping_deeply
      pos: phrase
      definitions:
        en: Sleeping so deeply that you are hard to wake.
        zh: 睡得很沉，不容易叫醒。
        vi: Ngủ sâu đến mức khó đánh thức.
      equivalents: {zh: [熟睡], vi: [ngủ say]}
      examples:
        - en: We found the guard fast asleep in his hammock.
          zh: 我们发现保安正在吊床上熟睡。
          vi: Chúng tôi thấy bác bảo vệ đang ngủ say trên võng.
  relations:
    related: [asleep]
- headword: stay awake
  reading: ˈsteɪ əˈweɪk
  frequency_level: 3
  senses:
    - sense_key: avoid_sleep
      pos: phrase
      definitions:
        en: To keep yourself from falling asleep.
        zh: 不让自己睡着。
        vi: Giữ cho mình không ngủ thiếp đi.
      equivalents: {zh: [保持清醒], vi: [giữ tỉnh táo, thức]}
      examples:
        - en: I chew gum to stay awake during long lectures.
          zh: 遇到很长的课，我就靠嚼口香糖保持清醒。
          vi: Tôi nhai kẹo cao su để giữ tỉnh táo trong những buổi học dài.
  relations:
    antonym: [fall asleep]
    related: [stay, awake]
- headword: feel sleepy
  reading: ˈfil ˈslipi
  frequency_level: 4
  senses:
    - sense_key: become_drowsy
      pos: phrase
      definitions:
        en: To notice that your body wants to sleep.
        zh: 感觉到身体想要睡觉。
        vi: Nhận ra cơ thể đang muốn ngủ.
      equivalents: {zh: [犯困], vi: [thấy buồn ngủ]}
      examples:
        - en: This allergy medicine may make you feel sleepy.
          zh: 这种抗过敏药吃了可能会犯困。
          vi: Thuốc dị ứng này có thể làm anh thấy buồn ngủ.
  relations:
    related: [feel, sleepy]
- headword: scared of
  reading: ˈskɛrd əv
  frequency_level: 3
  senses:
    - sense_key: fearing
      pos: phrase
      definitions:
        en: Feeling fear toward a particular person or thing.
        zh: 对某个人或事物感到恐惧。
        vi: Thấy hãi trước một người hay một thứ cụ thể.
      equivalents: {zh: [怕, 害怕], vi: [sợ]}
      examples:
        - en: Our huge dog is scared of the vacuum cleaner.
          zh: 我家那条大狗居然怕吸尘器。
          vi: Con chó to đùng nhà tôi lại sợ máy hút bụi.
  relations:
    synonym: [afraid of]
    related: [scared]
- headword: worried sick
  reading: ˈwɝid ˈsɪk
  frequency_level: 4
  senses:
    - sense_key: extremely_anxious
      pos: phrase
      definitions:
        en: Extremely anxious, especially about someone's safety.
        zh: 极其不安，多指挂念某人的安全。
        vi: Vô cùng bất an, nhất là về sự an toàn của ai đó.
      equivalents: {zh: [担心死了, 急坏了], vi: [lo phát ốm, lo sốt vó]}
      examples:
        - en: Why didn't you call? We've been worried sick!
          zh: 你怎么不打个电话？我们都担心死了！
          vi: Sao con không gọi về? Cả nhà lo sốt vó!
  relations:
    related: [worried, sick]
- headword: get upset
  reading: ɡɛt əpˈsɛt
  frequency_level: 4
  senses:
    - sense_key: become_unhappy
      pos: phrase
      definitions:
        en: To become sad or angry about something.
        zh: 因为某事而变得难过或生气。
        vi: Trở nên buồn hay giận vì điều gì.
      equivalents: {zh: [不高兴, 生气], vi: [phật ý, buồn bực]}
      examples:
        - en: Grandma gets upset if we don't take second helpings.
          zh: 我们要是不再添一碗，奶奶就不高兴。
          vi: Chúng tôi mà không ăn thêm bát nữa là bà phật ý.
  relations:
    related: [get, upset]
- headword: annoyed with
  reading: əˈnɔɪd wɪð
  frequency_level: 4
  senses:
    - sense_key: cross_with
      pos: phrase
      definitions:
        en: A little angry at a particular person.
        zh: 对某个人有点儿生气。
        vi: Hơi giận một người nào đó.
      equivalents: {zh: [生气, 恼火], vi: [bực với]}
      examples:
        - en: I'm annoyed with myself for believing that ad.
          zh: 我居然信了那个广告，真生自己的气。
          vi: Tôi bực với chính mình vì đã tin quảng cáo đó.
  relations:
    synonym: [angry with]
    related: [annoyed]
- headword: disappointed in
  reading: ˌdɪsəˈpɔɪntɪd ɪn
  frequency_level: 4
  senses:
    - sense_key: let_down_by
      pos: phrase
      definitions:
        en: Sad because someone behaved worse than you expected.
        zh: 因为某人的表现不如自己的期望而难过。
        vi: Buồn vì ai đó cư xử kém hơn mình mong đợi.
      equivalents: {zh: [感到失望], vi: [thất vọng về]}
      examples:
        - en: You copied the answers? I'm disappointed in you.
          zh: 你抄了答案？我对你很失望。
          vi: Em chép đáp án à? Cô thất vọng về em quá.
  relations:
    antonym: [proud of]
    related: [disappointed]
- headword: feel embarrassed
  reading: ˈfil ɪmˈbɛrəst
  frequency_level: 4
  senses:
    - sense_key: be_self_conscious
      pos: phrase
      definitions:
        en: To be uncomfortable because you think you look foolish.
        zh: 觉得自己出了丑而不自在。
        vi: Không thoải mái vì nghĩ mình trông ngớ ngẩn.
      equivalents: {zh: [觉得难为情, 感到尴尬], vi: [thấy ngại, thấy xấu hổ]}
      examples:
        - en: There's no need to feel embarrassed about your accent.
          zh: 不必因为有口音而觉得难为情。
          vi: Không việc gì phải thấy ngại vì giọng của mình cả.
  relations:
    related: [feel, embarrassed]
- headword: get confused
  reading: ɡɛt kənˈfjuzd
  frequency_level: 4
  senses:
    - sense_key: lose_track
      pos: phrase
      definitions:
        en: To become unable to understand or tell things apart.
        zh: 变得弄不明白或分不清楚。
        vi: Trở nên không hiểu hoặc không phân biệt được.
      equivalents: {zh: [搞糊涂, 弄混], vi: [bị rối, bị nhầm]}
      examples:
        - en: Tourists get confused by all the zeros on the bills.
          zh: 钞票上那么多零，常把游客搞糊涂。
          vi: Du khách hay bị rối vì tờ tiền có quá nhiều số không.
  relations:
    related: [get, confused]
- headword: feel lonely
  reading: ˈfil ˈloʊnli
  frequency_level: 4
  senses:
    - sense_key: miss_company
      pos: phrase
      definitions:
        en: To be unhappy because you miss having people close to you.
        zh: 因为身边缺少亲近的人而不快乐。
        vi: Không vui vì thiếu người thân thiết bên cạnh.
      equivalents: {zh: [感到孤独], vi: [thấy cô đơn]}
      examples:
        - en: Students abroad often feel lonely during the holidays.
          zh: 留学生过节时常常感到孤独。
          vi: Du học sinh thường thấy cô đơn vào dịp lễ tết.
  relations:
    related: [feel, lonely]
- headword: to be honest
  reading: tə bi ˈɑnəst
  frequency_level: 3
  senses:
    - sense_key: frankly
      pos: phrase
      definitions:
        en: Used before saying what you really think.
        zh: 准备说出真实想法时的开头语。
        vi: Dùng trước khi nói ra điều mình thật sự nghĩ.
      equivalents: {zh: [说实话, 老实说], vi: [nói thật là, thú thật]}
      examples:
        - en: To be honest, I only came for the free food.
          zh: 说实话，我就是因为有免费的东西吃才来的。
          vi: Thú thật, tôi đến chỉ vì có đồ ăn miễn phí.
  relations:
    related: [honest, actually]
- headword: rude comment
  reading: ˈrud ˈkɑmɛnt
  frequency_level: 4
  senses:
    - sense_key: offensive_remark
      pos: phrase
      definitions:
        en: Something said or written that shows no respect for someone.
        zh: 说出来或写出来的不尊重人的话。
        vi: Lời nói hay câu viết thiếu tôn trọng người khác.
      equivalents: {zh: [无礼的评论, 难听话], vi: [bình luận khiếm nhã]}
      examples:
        - en: Someone left a rude comment under my cooking video.
          zh: 有人在我的做菜视频下面留了一条很无礼的评论。
          vi: Có người để lại một bình luận khiếm nhã dưới video nấu ăn của tôi.
  relations:
    related: [rude]
- headword: nothing serious
  reading: ˈnʌθɪŋ ˈsɪriəs
  frequency_level: 4
  senses:
    - sense_key: minor
      pos: phrase
      definitions:
        en: Used to say that a problem or illness is not worth worrying about.
        zh: 表示问题或病情不值得担心。
        vi: Dùng để nói một vấn đề hay bệnh tình không đáng lo.
      equivalents: {zh: [没什么大事, 不要紧], vi: [không có gì nghiêm trọng]}
      examples:
        - en: The X-ray shows it's nothing serious, just a sprain.
          zh: 片子显示没什么大事，只是扭伤。
          vi: Phim chụp cho thấy không có gì nghiêm trọng, chỉ bong gân thôi.
  relations:
    related: [nothing, serious]
- headword: go crazy
  reading: ɡoʊ ˈkreɪzi
  frequency_level: 4
  senses:
    - sense_key: lose_control
      pos: phrase
      definitions:
        en: To become wildly excited, angry or bored.
        zh: 变得极度兴奋、生气或烦闷。
        vi: Trở nên phấn khích, tức giận hay bức bối tột độ.
      equivalents: {zh: [发疯, 疯狂起来], vi: [phát cuồng, phát điên]}
      examples:
        - en: The crowd went crazy when the band came back on stage.
          zh: 乐队返场时，全场观众都疯狂了。
          vi: Khán giả phát cuồng khi ban nhạc trở lại sân khấu.
  relations:
    related: [go, crazy]
- headword: silly mistake
  reading: ˈsɪli mɪˈsteɪk
  frequency_level: 4
  senses:
    - sense_key: careless_error
      pos: phrase
      definitions:
        en: An error made through carelessness, not because the task was hard.
        zh: 不是因为难，而是因为粗心犯的错。
        vi: Lỗi mắc phải do bất cẩn chứ không phải vì khó.
      equivalents: {zh: [低级错误], vi: [lỗi ngớ ngẩn]}
      examples:
        - en: One silly mistake cost me a perfect score.
          zh: 一个低级错误让我没拿到满分。
          vi: Chỉ vì một lỗi ngớ ngẩn mà tôi mất điểm tuyệt đối.
  relations:
    related: [silly, mistake]
- headword: stupid idea
  reading: ˈstupəd aɪˈdiə
  frequency_level: 4
  senses:
    - sense_key: foolish_plan
      pos: phrase
      definitions:
        en: A plan or suggestion that shows no good sense.
        zh: 很不明智的打算或提议。
        vi: Dự định hay đề xuất thiếu suy nghĩ.
      equivalents: {zh: [馊主意, 蠢主意], vi: [ý tưởng ngu ngốc]}
      examples:
        - en: Whose stupid idea was it to hike in flip-flops?
          zh: 穿人字拖爬山是谁出的馊主意？
          vi: Ai nghĩ ra cái trò ngu ngốc đi dép tông leo núi thế?
  relations:
    antonym: [good idea]
    related: [stupid, idea]
- headword: brave enough
  reading: ˈbreɪv ɪˈnʌf
  frequency_level: 4
  senses:
    - sense_key: daring
      pos: phrase
      definitions:
        en: Having the courage that is needed to do something.
        zh: 有做某事所需要的胆量。
        vi: Có sự gan dạ cần thiết để làm việc gì.
      equivalents: {zh: [敢, 有勇气], vi: [đủ can đảm, dám]}
      examples:
        - en: Who's brave enough to try the fried crickets?
          zh: 谁敢尝尝炸蟋蟀？
          vi: Ai dám thử món dế chiên nào?
  relations:
    related: [brave, enough]
- headword: look cute
  reading: ˈlʊk ˈkjut
  frequency_level: 4
  senses:
    - sense_key: appear_adorable
      pos: phrase
      definitions:
        en: To have a sweet, pretty appearance.
        zh: 样子好看，招人喜欢。
        vi: Có vẻ ngoài xinh xắn, dễ mến.
      equivalents: {zh: [看起来很可爱], vi: [trông dễ thương]}
      examples:
        - en: You two look cute in those matching hats.
          zh: 你们俩戴着同款帽子真可爱。
          vi: Hai đứa đội mũ đôi trông dễ thương ghê.
  relations:
    related: [look, cute]
- headword: tall and handsome
  reading: ˈtɔl ən ˈhænsəm
  frequency_level: 4
  senses:
    - sense_key: attractive_man
      pos: phrase
      definitions:
        en: A common way to describe a good-looking man of above-average height.
        zh: 形容男子个子高、相貌好的常用说法。
        vi: Cách thường dùng để tả người đàn ông có chiều cao và gương mặt ưa nhìn.
      equivalents: {zh: [又高又帅], vi: [cao ráo đẹp trai]}
      examples:
        - en: In these dramas, the boss is always tall and handsome.
          zh: 这类电视剧里的老板总是又高又帅。
          vi: Trong mấy bộ phim này, ông sếp lúc nào cũng cao ráo đẹp trai.
  relations:
    related: [tall, handsome]
- headword: turn ugly
  reading: ˈtɝn ˈʌɡli
  frequency_level: 4
  senses:
    - sense_key: become_hostile
      pos: phrase
      definitions:
        en: To become angry or violent, said of a situation.
        zh: 指场面变得充满火药味或出现暴力。
        vi: Nói về tình huống chuyển sang gay gắt hay bạo lực.
      equivalents: {zh: [恶化, 闹僵], vi: [trở nên căng thẳng, xấu đi]}
      examples:
        - en: Things turned ugly when a fan threw a bottle.
          zh: 一名球迷扔了个瓶子，场面顿时恶化。
          vi: Tình hình trở nên căng thẳng khi một cổ động viên ném chai.
  relations:
    related: [turn, ugly]
- headword: amazing view
  reading: əˈmeɪzɪŋ ˈvju
  frequency_level: 4
  senses:
    - sense_key: impressive_scenery
      pos: phrase
      definitions:
        en: A very impressive scene that you can see from a place.
        zh: 从某处能看到的令人赞叹的景色。
        vi: Khung cảnh đẹp đến trầm trồ nhìn từ một nơi.
      equivalents: {zh: [绝美的景色], vi: [cảnh đẹp tuyệt vời]}
      examples:
        - en: Five hundred steps later, we had an amazing view of the rice fields.
          zh: 爬完五百级台阶，绝美的稻田景色尽收眼底。
          vi: Leo hết năm trăm bậc, chúng tôi được ngắm cảnh đồng lúa đẹp tuyệt vời.
  relations:
    synonym: [beautiful view]
    related: [amazing, view]
- headword: an awful lot
  reading: ən ˈɔfəl ˈlɑt
  frequency_level: 4
  senses:
    - sense_key: very_much
      pos: phrase
      definitions:
        en: An informal way to say a very large amount.
        zh: 口语中表示数量非常大。
        vi: Cách nói thân mật chỉ số lượng rất lớn.
      equivalents: {zh: [非常多, 特别多], vi: [nhiều kinh khủng, quá nhiều]}
      examples:
        - en: That's an awful lot of luggage for one weekend.
          zh: 就去一个周末，这行李也太多了吧。
          vi: Đi có hai ngày cuối tuần mà hành lý nhiều kinh khủng.
  relations:
    related: [awful, a lot]
- headword: perfect timing
  reading: ˈpɝfɪkt ˈtaɪmɪŋ
  frequency_level: 4
  senses:
    - sense_key: right_moment
      pos: phrase
      definitions:
        en: Said when something happens at exactly the right moment.
        zh: 事情恰好发生在最合适的时刻时说的话。
        vi: Câu nói khi việc gì xảy ra vào thời điểm thích hợp nhất.
      equivalents: {zh: [正是时候], vi: [đúng lúc quá]}
      examples:
        - en: Perfect timing! The pizza just arrived.
          zh: 你来得正是时候！比萨刚送到。
          vi: Đúng lúc quá! Pizza vừa tới xong.
  relations:
    related: [perfect, time]
- headword: in excellent condition
  reading: ɪn ˈɛksələnt kənˈdɪʃən
  frequency_level: 4
  senses:
    - sense_key: undamaged
      pos: phrase
      definitions:
        en: Showing almost no damage or signs of use.
        zh: 几乎没有损坏或用过的痕迹。
        vi: Hầu như không hư hại hay có dấu vết đã dùng.
      equivalents: {zh: [状况极好, 保存完好], vi: [còn rất tốt]}
      examples:
        - en: I'm selling a used piano in excellent condition.
          zh: 我有一架二手钢琴要卖，状况极好。
          vi: Tôi cần bán một cây piano cũ, còn rất tốt.
  relations:
    related: [excellent, as good as new]
- headword: if necessary
  reading: ɪf ˈnɛsəˌsɛri
  frequency_level: 3
  senses:
    - sense_key: if_needed
      pos: phrase
      definitions:
        en: Only if the situation requires it.
        zh: 表示只在情况需要时才这样做。
        vi: Chỉ khi hoàn cảnh đòi hỏi.
      equivalents: {zh: [必要的话, 如有必要], vi: [nếu cần]}
      examples:
        - en: I can sleep on the floor if necessary.
          zh: 必要的话，我可以打地铺。
          vi: Nếu cần thì tôi ngủ dưới sàn cũng được.
  relations:
    related: [if, necessary]
- headword: almost impossible
  reading: ˈɔlˌmoʊst ɪmˈpɑsəbəl
  frequency_level: 4
  senses:
    - sense_key: extremely_hard
      pos: phrase
      definitions:
        en: So difficult that there is very little chance of success.
        zh: 难到成功的希望非常小。
        vi: Khó đến mức rất ít cơ hội thành công.
      equivalents: {zh: [几乎不可能], vi: [gần như không thể]}
      examples:
        - en: Getting a taxi on New Year's Eve is almost impossible.
          zh: 除夕夜想打到车几乎不可能。
          vi: Đêm giao thừa gần như không thể bắt được taxi.
  relations:
    related: [almost, impossible]
- headword: similar to
  reading: ˈsɪməlɚ tu
  frequency_level: 3
  senses:
    - sense_key: resembling
      pos: phrase
      definitions:
        en: Much like the person or thing that is named.
        zh: 和所说的人或事物很像。
        vi: Có nhiều điểm như người hay vật được nêu ra.
      equivalents: {zh: [类似于, 相似], vi: [gần giống, tương tự như]}
      examples:
        - en: Many Vietnamese words sound similar to Cantonese ones.
          zh: 很多越南语词听起来和粤语词很相似。
          vi: Nhiều từ tiếng Việt nghe gần giống tiếng Quảng Đông.
  relations:
    antonym: [different from]
    related: [similar]
- headword: wedding anniversary
  reading: ˈwɛdɪŋ ˌænəˈvɝsəri
  frequency_level: 4
  senses:
    - sense_key: yearly_date
      pos: phrase
      definitions:
        en: The day each year when a couple remembers getting married.
        zh: 夫妻每年纪念成婚的那一天。
        vi: Ngày vợ chồng nhớ lại lễ thành hôn của mình mỗi năm.
      equivalents: {zh: [结婚纪念日], vi: [kỷ niệm ngày cưới]}
      examples:
        - en: They go back to the same noodle stall on every wedding anniversary.
          zh: 每年结婚纪念日，他们都会回到同一个面摊。
          vi: Kỷ niệm ngày cưới năm nào họ cũng quay lại đúng quán mì ấy.
  relations:
    related: [wedding, celebrate]
- headword: long-distance relationship
  reading: ˈlɔŋ ˌdɪstəns rɪˈleɪʃənˌʃɪp
  frequency_level: 4
  senses:
    - sense_key: romance_apart
      pos: phrase
      definitions:
        en: A romance between two people who live far from each other.
        zh: 住得相隔很远的两个人之间的恋情。
        vi: Mối tình giữa hai người sống cách xa nhau.
      equivalents: {zh: [异地恋], vi: [yêu xa]}
      examples:
        - en: Nightly video calls keep our long-distance relationship going.
          zh: 我们的异地恋全靠每晚的视频通话维持。
          vi: Bọn mình yêu xa được là nhờ tối nào cũng gọi video.
  relations:
    related: [distance, relationship]
- headword: goodnight kiss
  reading: ɡʊdˈnaɪt ˈkɪs
  frequency_level: 4
  senses:
    - sense_key: bedtime_kiss
      pos: phrase
      definitions:
        en: A kiss given at bedtime or when parting in the evening.
        zh: 睡前或晚上分别时的亲吻。
        vi: Cái hôn trước khi đi ngủ hoặc khi tạm biệt nhau vào buổi tối.
      equivalents: {zh: [晚安吻], vi: [nụ hôn chúc ngủ ngon]}
      examples:
        - en: My daughter says her teddy bear needs a goodnight kiss too.
          zh: 女儿说她的小熊也要一个晚安吻。
          vi: Con gái tôi bảo gấu bông cũng cần được hôn chúc ngủ ngon.
  relations:
    related: [kiss, good night]
- headword: big hug
  reading: ˈbɪɡ ˈhʌɡ
  frequency_level: 4
  senses:
    - sense_key: warm_embrace
      pos: phrase
      definitions:
        en: A long, tight hug that shows a lot of love.
        zh: 充满感情的、紧紧的拥抱。
        vi: Cái ôm lâu và đầy tình cảm.
      equivalents: {zh: [大大的拥抱], vi: [cái ôm thật chặt]}
      examples:
        - en: Give the kids a big hug from me.
          zh: 替我好好抱抱孩子们。
          vi: Ôm bọn trẻ thật chặt giúp chị nhé.
  relations:
    related: [big, hug]
