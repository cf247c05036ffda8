- headword: họng
  frequency_level: 3
  senses:
    - sense_key: throat
      pos: noun
      definitions:
        vi: Phần ở sâu sau miệng, nơi thức ăn và không khí đi qua.
        zh: 口腔后部食物和空气经过的地方。
        en: The passage at the back of the mouth that food and air go through.
      equivalents: {zh: [喉咙, 嗓子], en: [throat]}
      examples:
        - vi: Viên thuốc to quá, nuốt mãi vẫn vướng ở họng.
          zh: 药片太大了，怎么咽都卡在喉咙里。
          en: The pill is so big that it keeps sticking in my throat.
  relations:
    collocation: [viêm họng, cổ họng]
    related: [miệng, ho, giọng]
- headword: lưỡi
  frequency_level: 3
  senses:
    - sense_key: tongue
      pos: noun
      classifier: cái
      definitions:
        vi: Bộ phận mềm trong miệng, dùng để nếm và phát âm.
        zh: 嘴里用来辨味和发音的柔软器官。
        en: The soft organ in the mouth used for tasting and speaking.
      equivalents: {zh: [舌头], en: [tongue]}
      examples:
        - vi: Húp vội thìa cháo nóng, tôi bị bỏng lưỡi.
          zh: 急着喝了一勺热粥，我把舌头烫了。
          en: I gulped a spoonful of hot porridge and burned my tongue.
    - sense_key: blade
      pos: noun
      definitions:
        vi: Phần mỏng và sắc của dao, kéo hay dụng cụ khác.
        zh: 刀、剪等工具上薄而锋利的部分。
        en: The thin, sharp part of a knife or another tool.
      equivalents: {zh: [刃, 刀片], en: [blade]}
      examples:
        - vi: Cái kéo này lưỡi cùn rồi, cắt giấy cũng không đứt.
          zh: 这把剪刀的刃钝了，连纸都剪不断。
          en: The blades of these scissors are so dull that they won't even cut paper.
  relations:
    collocation: [uốn lưỡi]
    related: [miệng, nếm, răng]
- headword: môi
  frequency_level: 3
  senses:
    - sense_key: lip
      pos: noun
      definitions:
        vi: Một trong hai nếp thịt mềm tạo thành cửa miệng.
        zh: 嘴边上下两片柔软的部分。
        en: Either of the two soft edges of the mouth.
      equivalents: {zh: [嘴唇], en: [lip]}
      examples:
        - vi: Lên bờ đi con, môi tím hết rồi kìa.
          zh: 快上岸吧，你的嘴唇都紫了。
          en: Come out of the water. Your lips have turned blue.
  relations:
    collocation: [son môi]
    related: [miệng, lưỡi]
- headword: xương
  frequency_level: 3
  senses:
    - sense_key: bone
      pos: noun
      classifier: cái
      definitions:
        vi: Phần cứng làm thành bộ khung của cơ thể người và động vật.
        zh: 构成人和动物身体支架的坚硬部分。
        en: One of the hard parts that form the frame of a body.
      equivalents: {zh: [骨头, 鱼刺], en: [bone]}
      examples:
        - vi: Nước phở ngọt là nhờ ninh xương suốt đêm.
          zh: 河粉汤鲜，是因为骨头熬了一整夜。
          en: Pho broth gets its richness from bones simmered all night.
  relations:
    collocation: [hóc xương]
    related: [gãy, cơ, da]
- headword: đầu gối
  frequency_level: 3
  senses:
    - sense_key: knee
      pos: noun
      definitions:
        vi: Chỗ khớp nối đùi với cẳng chân.
        zh: 大腿和小腿相连的关节。
        en: The joint between the thigh and the lower leg.
      equivalents: {zh: [膝盖], en: [knee]}
      examples:
        - vi: Ghế xe chật đến mức đầu gối tôi chạm lưng ghế trước.
          zh: 车上座位太窄，我的膝盖都顶到前排椅背了。
          en: The bus was so cramped that my knees touched the seat in front.
  relations:
    collocation: [trầy đầu gối]
    synonym: [gối]
    related: [chân, xương]
- headword: dạ dày
  frequency_level: 3
  senses:
    - sense_key: stomach
      pos: noun
      definitions:
        vi: Cơ quan hình túi trong bụng, chứa và tiêu hóa thức ăn.
        zh: 腹中容纳并消化食物的袋状器官。
        en: The baglike organ in the belly that holds and digests food.
      equivalents: {zh: [胃], en: [stomach]}
      examples:
        - vi: Uống cà phê lúc đói hại dạ dày lắm.
          zh: 空腹喝咖啡很伤胃。
          en: Drinking coffee before you've eaten is hard on the stomach.
  relations:
    collocation: [đau dạ dày]
    related: [bụng, tiêu]
- headword: cúm
  frequency_level: 3
  senses:
    - sense_key: flu
      pos: noun
      definitions:
        vi: Bệnh dễ lây do vi rút, gây sốt, ho và đau mỏi khắp người.
        zh: 由病毒引起、易传染的病，症状有发烧、咳嗽和全身酸痛。
        en: A contagious viral illness that causes fever, coughing and body aches.
      equivalents: {zh: [流感], en: [flu, influenza]}
      examples:
        - vi: Một bé bị cúm là cả lớp mẫu giáo lây theo.
          zh: 一个孩子得了流感，幼儿园全班都跟着被传染。
          en: When one child gets the flu, the whole kindergarten class catches it.
  relations:
    collocation: [dịch cúm]
    related: [cảm, sốt, ho]
- headword: chóng mặt
  frequency_level: 3
  senses:
    - sense_key: dizzy
      pos: adjective
      definitions:
        vi: Có cảm giác mọi thứ quay tròn và mình sắp ngã.
        zh: 觉得周围在旋转，自己快要摔倒。
        en: Feeling that everything is spinning and that you may fall.
      equivalents: {zh: [头晕], en: [dizzy]}
      examples:
        - vi: Dừng đu quay lại đi bố, con chóng mặt rồi!
          zh: 爸爸，让转盘停下吧，我头晕了！
          en: Stop the merry-go-round, Dad! I'm dizzy!
    - sense_key: dizzying
      pos: adjective
      definitions:
        vi: Nhanh đến mức làm người ta choáng, không theo kịp.
        zh: 快得让人吃惊、跟不上。
        en: So fast that it is hard to keep up.
      equivalents: {zh: [惊人, 飞快], en: [dizzying]}
      examples:
        - vi: Tin đồn lan trên mạng với tốc độ chóng mặt.
          zh: 谣言在网上以惊人的速度传开了。
          en: The rumor spread online at a dizzying speed.
  relations:
    collocation: [tăng chóng mặt]
    related: [đau đầu, say, mệt]
- headword: ngứa
  frequency_level: 3
  senses:
    - sense_key: itchy
      pos: adjective
      definitions:
        vi: Có cảm giác khó chịu ngoài da khiến muốn gãi.
        zh: 皮肤不舒服，让人想抓。
        en: Having a feeling on the skin that makes you want to scratch.
      equivalents: {zh: [痒], en: [itchy]}
      examples:
        - vi: Cái áo len này ấm thật, nhưng mặc vào ngứa quá.
          zh: 这件毛衣是挺暖和，就是穿着太痒了。
          en: This sweater is really warm, but it's so itchy.
  relations:
    collocation: [ngứa họng]
    related: [da, dị ứng, muỗi]
- headword: dị ứng
  frequency_level: 3
  senses:
    - sense_key: be_allergic
      pos: verb
      definitions:
        vi: Có phản ứng xấu như nổi mẩn hay khó thở khi ăn hoặc chạm phải một chất.
        zh: 吃到或碰到某种物质后出现起疹、气喘等不良反应。
        en: To react badly, as with a rash or wheezing, to something eaten or touched.
      equivalents: {zh: [过敏], en: [be allergic, allergy]}
      examples:
        - vi: Anh có dị ứng với loại thuốc nào không?
          zh: 您对什么药物过敏吗？
          en: Are you allergic to any medications?
  relations:
    collocation: [dị ứng hải sản]
    related: [ngứa, bệnh]
- headword: tiêm
  frequency_level: 3
  senses:
    - sense_key: inject
      pos: verb
      definitions:
        vi: Dùng kim đưa thuốc vào cơ thể, hoặc được đưa thuốc vào theo cách ấy.
        zh: 用针把药液送进身体，也指接受这种处理。
        en: To put medicine into the body with a needle, or to receive it in this way.
      equivalents: {zh: [打针, 注射], en: [inject, give a shot, get a shot]}
      examples:
        - vi: Cô tiêm nhẹ lắm, chỉ như kiến cắn thôi.
          zh: 阿姨打针很轻的，就像蚂蚁咬一下。
          en: I'll give you the shot very gently. It'll feel like a tiny pinch.
  relations:
    collocation: [tiêm phòng]
    related: [thuốc, y tá]
- headword: mổ
  frequency_level: 3
  senses:
    - sense_key: operate
      pos: verb
      definitions:
        vi: Rạch một phần cơ thể để chữa bệnh, hoặc được chữa theo cách ấy.
        zh: 切开身体的某个部位来治病，也指接受这种治疗。
        en: To cut into the body to treat it, or to be treated in this way.
      equivalents: {zh: [开刀, 做手术], en: [operate, have surgery]}
      examples:
        - vi: Viêm ruột thừa thì phải mổ ngay trong đêm nay.
          zh: 是阑尾炎，今晚就得做手术。
          en: It's appendicitis, so we have to operate tonight.
    - sense_key: butcher
      pos: verb
      definitions:
        vi: Giết hoặc rạch bụng con vật để làm thịt.
        zh: 宰杀动物或剖开它的肚子，准备食用。
        en: To kill or cut open an animal for food.
      equivalents: {zh: [宰, 剖], en: [slaughter, gut]}
      examples:
        - vi: Cô mổ cá và đánh vảy giúp cháu luôn nhé.
          zh: 阿姨，顺便帮我把鱼剖了，鳞也刮掉。
          en: Could you gut and scale the fish for me too?
    - sense_key: peck
      pos: verb
      definitions:
        vi: Nói về chim hay gà, dùng mỏ nhặt thức ăn hoặc tấn công.
        zh: 鸟或鸡用嘴取食或攻击。
        en: Of a bird, to pick up food or strike with the beak.
      equivalents: {zh: [啄], en: [peck]}
      examples:
        - vi: Mấy con chim sẻ sà xuống mổ vụn bánh.
          zh: 几只麻雀飞下来啄面包屑。
          en: A few sparrows swooped down to peck at the crumbs.
  relations:
    collocation: [ca mổ]
    related: [bác sĩ, bệnh viện, chữa]
- headword: chữa
  frequency_level: 3
  senses:
    - sense_key: treat
      pos: verb
      definitions:
        vi: Dùng thuốc hay cách khác để làm cho khỏi bệnh.
        zh: 用药物或其他办法使病好起来。
        en: To use medicine or other means to end an illness.
      equivalents: {zh: [治, 治疗], en: [treat, cure]}
      examples:
        - vi: Có ai biết mẹo gì chữa nấc không?
          zh: 有人知道治打嗝的窍门吗？
          en: Does anyone know a trick to cure hiccups?
    - sense_key: correct
      pos: verb
      definitions:
        vi: Chỉ ra chỗ sai và làm lại cho đúng.
        zh: 指出错误并改正。
        en: To point out mistakes and put them right.
      equivalents: {zh: [改, 批改, 讲评], en: [correct, go over]}
      examples:
        - vi: Tiết sau cô sẽ chữa bài kiểm tra cho cả lớp.
          zh: 下节课老师给全班讲评试卷。
          en: Next period I'll go over the test with the whole class.
    - sense_key: repair
      pos: verb
      definitions:
        vi: (Miền Bắc) Làm cho đồ vật hỏng dùng lại được.
        zh: （北方）使坏了的东西又能用。
        en: (Northern) To make a broken thing work again.
      equivalents: {zh: [修, 修理], en: [repair, fix]}
      examples:
        - vi: Cái máy khâu này chữa đi chữa lại mà vẫn đứt chỉ.
          zh: 这台缝纫机修了又修，还是断线。
          en: This sewing machine has been repaired again and again, but it still snaps the thread.
  relations:
    collocation: [chữa bệnh, chữa cháy, sửa chữa]
    synonym: [sửa]
    related: [khỏi, khám]
- headword: nhà thuốc
  frequency_level: 3
  senses:
    - sense_key: pharmacy
      pos: noun
      definitions:
        vi: Cửa hàng bán thuốc và đồ y tế.
        zh: 卖药品和医疗用品的商店。
        en: A store that sells medicine and medical supplies.
      equivalents: {zh: [药店, 药房], en: [pharmacy, drugstore]}
      examples:
        - vi: Học dược xong, chị tôi về thị trấn mở nhà thuốc.
          zh: 读完药学，我姐回镇上开了家药店。
          en: After her pharmacy degree, my sister went back to our town and opened a drugstore.
  relations:
    collocation: [nhà thuốc bệnh viện]
    synonym: [hiệu thuốc]
    related: [thuốc, đơn]
- headword: đỡ
  frequency_level: 2
  senses:
    - sense_key: get_better
      pos: verb
      definitions:
        vi: Nói về bệnh hay điều khó chịu, trở nên nhẹ hơn.
        zh: 病痛或不好的状况变轻。
        en: Of an illness or a discomfort, to become less severe.
      equivalents: {zh: [好转, 减轻], en: [get better, ease]}
      examples:
        - vi: Uống thuốc ba ngày mà không đỡ thì chị quay lại nhé.
          zh: 吃三天药还不见好转的话，您再来一趟。
          en: If it doesn't get better after three days of medicine, come back.
    - sense_key: spare
      pos: verb
      definitions:
        vi: Giúp tránh được hay bớt được một việc phiền, một khoản tốn kém.
        zh: 使麻烦或花费得以避免或减少。
        en: To let someone avoid or lessen a bother or an expense.
      equivalents: {zh: [省得, 免得], en: [save, spare]}
      examples:
        - vi: Tôi mua toàn tất đen cho đỡ phải ghép đôi.
          zh: 我买的袜子全是黑的，省得配对。
          en: I buy only black socks to save having to match them.
    - sense_key: hold_up
      pos: verb
      definitions:
        vi: Dùng tay giữ cho người hay vật khỏi ngã, khỏi rơi.
        zh: 用手托住或搀住，使不倒下、不掉落。
        en: To hold someone or something so that they do not fall.
      equivalents: {zh: [扶, 托], en: [support, help up]}
      examples:
        - vi: Bế trẻ sơ sinh thì phải lấy tay đỡ đầu bé.
          zh: 抱新生儿时要用手托住头。
          en: When you hold a newborn, support the head with your hand.
    - sense_key: block
      pos: verb
      definitions:
        vi: Đón hoặc chặn một vật hay một đòn đang lao tới.
        zh: 接住或挡住飞来的东西或攻击。
        en: To meet or stop something that is coming at you.
      equivalents: {zh: [接, 挡], en: [block, catch, return]}
      examples:
        - vi: Cậu giao bóng mạnh thế thì ai mà đỡ nổi.
          zh: 你发球这么猛，谁接得住啊。
          en: Who could return a serve that hard?
  relations:
    collocation: [đỡ hơn, đỡ mệt]
    related: [khỏi, bớt, giúp đỡ]
- headword: chịu
  frequency_level: 2
  senses:
    - sense_key: endure
      pos: verb
      definitions:
        vi: Nhận lấy và gắng vượt qua điều khó khăn, khó chịu.
        zh: 承受困难或不舒服的事。
        en: To take and put up with something hard or unpleasant.
      equivalents: {zh: [忍受, 受, 耐], en: [bear, endure, stand]}
      examples:
        - vi: Tôi chịu nóng giỏi hơn chịu lạnh.
          zh: 我比较耐热，不太耐冷。
          en: I can stand heat better than cold.
    - sense_key: be_willing
      pos: verb
      definitions:
        vi: Bằng lòng làm một việc, thường sau khi được thuyết phục.
        zh: 同意做某事，多指经过劝说以后。
        en: To consent to do something, often after persuasion.
      equivalents: {zh: [肯, 愿意], en: [be willing, agree]}
      examples:
        - vi: Ho cả tháng rồi mà bố vẫn không chịu đi khám.
          zh: 都咳了一个月了，爸爸还是不肯去看病。
          en: Dad has been coughing for a month and still won't agree to see a doctor.
    - sense_key: give_up
      pos: verb
      definitions:
        vi: Nhận rằng mình không biết hay không làm nổi.
        zh: 承认自己不知道或做不到。
        en: To admit that you do not know or cannot manage.
      equivalents: {zh: [没办法, 认输], en: [give up]}
      examples:
        - vi: Chữ viết ngoáy thế này thì tôi chịu, không đọc ra.
          zh: 字写得这么潦草，我没办法，认不出来。
          en: I give up. I can't make out this scrawl.
    - sense_key: bear_cost
      pos: verb
      definitions:
        vi: Nhận phần phải trả về mình.
        zh: 由自己来付某项费用。
        en: To take on a cost as your own.
      equivalents: {zh: [承担], en: [cover, bear]}
      examples:
        - vi: Cậu lái xe thì tiền xăng để tớ chịu.
          zh: 你开车，油钱就由我来出。
          en: Since you're driving, I'll cover the gas.
    - sense_key: on_credit
      pos: adverb
      definitions:
        vi: Đứng sau "mua", "bán" hay "ăn", chỉ việc để sau mới trả tiền.
        zh: 用在“mua”“bán”或“ăn”后，表示以后再付钱。
        en: Used after "mua", "bán" or "ăn" to mean that payment comes later.
      equivalents: {zh: [赊, 赊账], en: [on credit]}
      examples:
        - vi: Bà chủ chỉ bán chịu cho người trong xóm.
          zh: 老板娘只给街坊赊账。
          en: The owner sells on credit only to her neighbors.
  relations:
    collocation: [chịu khó, không chịu nổi, chịu thua, chịu trách nhiệm]
    related: [chấp nhận, khó chịu]
- headword: say
  frequency_level: 3
  senses:
    - sense_key: drunk
      pos: adjective
      definitions:
        vi: Mất tỉnh táo vì uống nhiều rượu bia.
        zh: 因为喝多了酒而神志不清。
        en: No longer clearheaded after too much alcohol.
      equivalents: {zh: [醉], en: [drunk]}
      examples:
        - vi: Chú ấy cứ say là lại đòi hát.
          zh: 他一喝醉就吵着要唱歌。
          en: Whenever he's drunk, he insists on singing.
    - sense_key: queasy
      pos: adjective
      definitions:
        vi: Choáng váng, buồn nôn do tàu xe, nắng hay chất kích thích.
        zh: 因乘车船、日晒或刺激性饮食而头晕恶心。
        en: Dizzy and sick from motion, sun or a stimulant.
      equivalents: {zh: [晕], en: [sick, queasy]}
      examples:
        - vi: Biển động nên nửa số khách trên tàu bị say.
          zh: 海上浪大，船上一半的乘客都晕船了。
          en: The sea was rough, and half the passengers on the boat got sick.
    - sense_key: soundly
      pos: adverb
      definitions:
        vi: Đi với "ngủ", chỉ giấc ngủ sâu, không biết gì xung quanh.
        zh: 与“ngủ”连用，表示睡得很沉。
        en: Used with "ngủ" for sleep so deep that nothing is noticed.
      equivalents: {zh: [熟, 沉], en: [soundly]}
      examples:
        - vi: Tôi ngủ say đến mức sấm sét cũng không nghe thấy.
          zh: 我睡得太沉，连打雷都没听见。
          en: I slept so soundly that I didn't even hear the thunder.
  relations:
    collocation: [say xe, say nắng]
    related: [rượu, bia, chóng mặt]
- headword: mỏi
  frequency_level: 3
  senses:
    - sense_key: aching
      pos: adjective
      definitions:
        vi: Nói về một phần cơ thể, rã rời vì làm việc hay giữ một tư thế quá lâu.
        zh: 身体某个部位因用得太久而发酸无力。
        en: Of a part of the body, worn out from long use or from one position.
      equivalents: {zh: [酸, 累], en: [tired, sore, stiff]}
      examples:
        - vi: Anh bế con một lát đi, em mỏi tay quá.
          zh: 你抱一会儿孩子吧，我胳膊好酸。
          en: Hold the baby for a while. My arms are so tired.
  relations:
    collocation: [mỏi lưng, mỏi mắt]
    related: [mệt, đau]
- headword: vất vả
  frequency_level: 3
  senses:
    - sense_key: arduous
      pos: adjective
      definitions:
        vi: Phải bỏ ra nhiều sức lực trong thời gian dài.
        zh: 需要长时间付出很多力气。
        en: Taking a great deal of effort over a long time.
      equivalents: {zh: [辛苦], en: [hard, strenuous]}
      examples:
        - vi: Nghề làm muối vất vả lắm, càng nắng càng phải ra đồng.
          zh: 晒盐这行很辛苦，太阳越大越要下盐田。
          en: Salt farming is hard work. The hotter the sun, the more you have to be out in it.
  relations:
    collocation: [làm lụng vất vả]
    related: [mệt, khó khăn, chăm chỉ]
- headword: căng thẳng
  frequency_level: 3
  senses:
    - sense_key: stressed
      pos: adjective
      definitions:
        vi: Lo lắng và mệt óc vì chịu nhiều áp lực.
        zh: 因为压力大而精神不能放松。
        en: Worried and mentally strained under pressure.
      equivalents: {zh: [紧张, 压力大], en: [stressed, nervous]}
      examples:
        - vi: Gần ngày cưới, chị ấy căng thẳng đến mất ăn mất ngủ.
          zh: 婚期临近，她紧张得吃不下、睡不着。
          en: As the wedding neared, she was too stressed to eat or sleep.
    - sense_key: tense
      pos: adjective
      definitions:
        vi: Nói về tình hình hay quan hệ, có mâu thuẫn và dễ bùng nổ.
        zh: 局面或关系有矛盾，随时可能爆发冲突。
        en: Of a situation or a relationship, strained and close to conflict.
      equivalents: {zh: [紧张], en: [tense, strained]}
      examples:
        - vi: Vừa nhắc đến chuyện chia đất là không khí bữa cơm căng thẳng hẳn.
          zh: 一提到分地的事，饭桌上的气氛就紧张起来。
          en: Dinner turned tense as soon as someone brought up dividing the land.
  relations:
    collocation: [giảm căng thẳng]
    antonym: [thư giãn, thoải mái]
    related: [lo lắng]
- headword: thư giãn
  frequency_level: 3
  senses:
    - sense_key: relax
      pos: verb
      definitions:
        vi: Để cơ thể và đầu óc được thả lỏng, dễ chịu.
        zh: 让身体和头脑松弛下来。
        en: To let your body and mind loosen and rest.
      equivalents: {zh: [放松], en: [relax, unwind]}
      examples:
        - vi: Bố tôi thư giãn bằng cách tỉa cây cảnh.
          zh: 我爸靠修剪盆景来放松。
          en: My father relaxes by pruning his bonsai.
  relations:
    collocation: [thư giãn đầu óc]
    antonym: [căng thẳng]
    related: [nghỉ ngơi, thoải mái]
- headword: bình tĩnh
  frequency_level: 3
  senses:
    - sense_key: calm
      pos: adjective
      definitions:
        vi: Làm chủ được mình, không hoảng sợ hay nóng giận.
        zh: 能控制自己，不慌张也不发火。
        en: In control of yourself, without panic or anger.
      equivalents: {zh: [冷静, 镇定], en: [calm]}
      examples:
        - vi: Rắn bò vào lớp mà cô giáo vẫn bình tĩnh như không.
          zh: 蛇爬进了教室，老师却镇定得像没事一样。
          en: A snake slid into the classroom, but the teacher stayed perfectly calm.
  relations:
    collocation: [giữ bình tĩnh, mất bình tĩnh]
    antonym: [nóng tính]
    related: [kiên nhẫn, yên tâm]
- headword: bực
  frequency_level: 3
  senses:
    - sense_key: annoyed
      pos: adjective
      definitions:
        vi: Khó chịu trong lòng vì việc không như ý.
        zh: 因为事情不顺而心里烦躁。
        en: Irritated because things are not going your way.
      equivalents: {zh: [恼火, 烦], en: [annoyed, frustrated]}
      examples:
        - vi: Bực thật, vừa rửa xe xong thì bị bắn đầy bùn.
          zh: 真恼火，车刚洗完就被溅得全是泥。
          en: I'm so annoyed. I'd just washed my bike when it got splashed with mud.
  relations:
    collocation: [bực mình]
    synonym: [tức, khó chịu]
    related: [giận]
- headword: tức
  frequency_level: 3
  senses:
    - sense_key: angry
      pos: adjective
      definitions:
        vi: Rất khó chịu vì gặp điều sai trái hay vô lý mà không làm gì được.
        zh: 遇到不对或不公的事又没办法，心里很不痛快。
        en: Upset by something wrong or unfair that you can do little about.
      equivalents: {zh: [生气, 气], en: [angry, mad]}
      examples:
        - vi: Bị đổ oan, con bé tức đến phát khóc.
          zh: 被冤枉了，小姑娘气得直哭。
          en: The girl was so angry at being wrongly blamed that she burst into tears.
    - sense_key: that_is
      pos: conjunction
      definitions:
        vi: Dẫn ra cách nói khác của điều vừa nêu.
        zh: 引出对前面内容的另一种说法。
        en: Introduces another way of saying what was just mentioned.
      equivalents: {zh: [即, 也就是], en: [that is, namely]}
      examples:
        - vi: Công ty làm việc lại từ mùng sáu, tức thứ Hai tuần sau.
          zh: 公司初六复工，也就是下周一。
          en: The office reopens on the sixth day of the new year, that is, next Monday.
    - sense_key: tight_feeling
      pos: adjective
      definitions:
        vi: Có cảm giác bị dồn nén, nặng ở một chỗ trong người.
        zh: 身体某处有被压住、发胀的感觉。
        en: Having a feeling of pressure in a part of the body.
      equivalents: {zh: [闷, 胀], en: [tight, bloated]}
      examples:
        - vi: Uống liền hai lon nước có ga, tôi thấy tức bụng.
          zh: 一口气喝了两罐汽水，我觉得肚子胀。
          en: I felt bloated after two cans of soda in a row.
  relations:
    collocation: [tức giận, tức là]
    synonym: [giận, bực]
- headword: ngại
  frequency_level: 2
  senses:
    - sense_key: embarrassed
      pos: adjective
      definitions:
        vi: Thấy không tự nhiên vì sợ bị để ý hay sợ làm phiền người khác.
        zh: 怕被人注意或怕麻烦别人而感到不自在。
        en: Uneasy about drawing attention or troubling someone.
      equivalents: {zh: [不好意思, 害羞], en: [shy, embarrassed]}
      examples:
        - vi: Lần nào anh cũng trả tiền, em ngại lắm.
          zh: 每次都是你付钱，我太不好意思了。
          en: I feel embarrassed that you pay every time.
    - sense_key: reluctant
      pos: verb
      definitions:
        vi: Không muốn làm vì thấy khó, mệt hay phiền.
        zh: 因为觉得难、累或麻烦而不想做。
        en: To be unwilling because something seems hard or a bother.
      equivalents: {zh: [懒得, 怕], en: [be reluctant, mind]}
      examples:
        - vi: Tôi thích nấu ăn, chỉ ngại rửa bát thôi.
          zh: 我喜欢做饭，就是懒得洗碗。
          en: I like cooking. It's only the dishes that I mind.
  relations:
    collocation: [đừng ngại]
    related: [xấu hổ, sợ, lười]
- headword: cô đơn
  frequency_level: 3
  senses:
    - sense_key: lonely
      pos: adjective
      definitions:
        vi: Buồn vì không có ai bên cạnh để chia sẻ.
        zh: 因为身边没有可以交心的人而难过。
        en: Sad at having no one close to share things with.
      equivalents: {zh: [孤单, 孤独], en: [lonely]}
      examples:
        - vi: Có con mèo làm bạn, bà cũng bớt cô đơn.
          zh: 有猫做伴，奶奶也没那么孤单了。
          en: With the cat for company, Grandma is less lonely.
  relations:
    collocation: [nỗi cô đơn]
    related: [một mình, buồn, nhớ nhà]
- headword: thất vọng
  frequency_level: 3
  senses:
    - sense_key: disappointed
      pos: adjective
      definitions:
        vi: Buồn vì người hay việc không được như mình mong.
        zh: 因为人或事不如期待而难过。
        en: Unhappy that someone or something fell short of your hopes.
      equivalents: {zh: [失望], en: [disappointed]}
      examples:
        - vi: Đến nơi thấy thác cạn khô, cả nhóm thất vọng ra mặt.
          zh: 到了才发现瀑布干了，大家满脸失望。
          en: We arrived to find the waterfall dry, and everyone was visibly disappointed.
  relations:
    collocation: [đáng thất vọng]
    antonym: [hài lòng]
    related: [hy vọng, buồn]
- headword: tự hào
  frequency_level: 3
  senses:
    - sense_key: proud
      pos: adjective
      definitions:
        vi: Vui và hãnh diện về điều tốt đẹp của mình hay của người thân.
        zh: 为自己或亲近的人的优点、成就感到光荣。
        en: Pleased by something good in yourself or in those close to you.
      equivalents: {zh: [自豪, 骄傲], en: [proud]}
      examples:
        - vi: Không được giải cũng không sao, bố vẫn tự hào về con.
          zh: 没得奖也没关系，爸爸还是为你骄傲。
          en: It doesn't matter that you didn't win. I'm still proud of you.
  relations:
    collocation: [niềm tự hào]
    antonym: [xấu hổ]
- headword: hối hận
  frequency_level: 3
  senses:
    - sense_key: regret
      pos: verb
      definitions:
        vi: Thấy day dứt và ước mình đã làm khác đi.
        zh: 心里难受，希望自己当初没有那样做。
        en: To feel bad and wish that you had acted differently.
      equivalents: {zh: [后悔], en: [regret]}
      examples:
        - vi: Tôi hối hận vì đã không về thăm ông thường xuyên hơn.
          zh: 我后悔当初没有多回去看看爷爷。
          en: I regret not having visited my grandfather more often.
  relations:
    collocation: [vô cùng hối hận]
    related: [tiếc, xin lỗi, cảm thấy có lỗi]
- headword: ghen
  frequency_level: 3
  senses:
    - sense_key: be_jealous
      pos: verb
      definitions:
        vi: Khó chịu vì sợ người mình yêu có tình cảm với người khác.
        zh: 担心自己爱的人喜欢别人而不高兴。
        en: To be upset for fear that the one you love cares for someone else.
      equivalents: {zh: [吃醋], en: [be jealous]}
      examples:
        - vi: Đấy là em họ anh mà, em ghen cái gì?
          zh: 那是我表妹啊，你吃什么醋？
          en: That's my cousin! What are you jealous about?
    - sense_key: envy
      pos: verb
      definitions:
        vi: Khó chịu vì thấy người khác được hơn mình.
        zh: 看到别人得到的比自己多而不舒服。
        en: To resent someone for having more than you.
      equivalents: {zh: [嫉妒], en: [envy]}
      examples:
        - vi: Cậu được nghỉ hè tận ba tháng, tớ phát ghen lên được.
          zh: 你暑假能休整整三个月，真让我嫉妒。
          en: You get three whole months off in summer. How I envy you!
  relations:
    collocation: [ghen tị]
    related: [yêu, nghi ngờ, giận]
- headword: cảm giác
  frequency_level: 2
  senses:
    - sense_key: feeling
      pos: noun
      definitions:
        vi: Điều mình nhận thấy trong lòng trước một sự việc.
        zh: 面对某件事时心里产生的体会。
        en: What you experience inwardly in some situation.
      equivalents: {zh: [感觉], en: [feeling]}
      examples:
        - vi: Tôi có cảm giác đã gặp chị ở đâu rồi.
          zh: 我感觉在哪儿见过您。
          en: I have a feeling we've met somewhere before.
    - sense_key: sensation
      pos: noun
      definitions:
        vi: Sự nhận biết của cơ thể về nóng, lạnh, đau hay va chạm.
        zh: 身体对冷、热、疼痛或触碰的反应。
        en: The body's awareness of heat, cold, pain or touch.
      equivalents: {zh: [知觉, 感觉], en: [sensation, feeling]}
      examples:
        - vi: Nhổ răng xong, nửa bên má tôi không còn cảm giác gì.
          zh: 拔完牙，我半边脸一点儿知觉都没有。
          en: After the tooth was pulled, I had no sensation in half my face.
  relations:
    collocation: [cảm giác an toàn]
    related: [cảm thấy, tình cảm]
- headword: tính cách
  frequency_level: 3
  senses:
    - sense_key: personality
      pos: noun
      definitions:
        vi: Những nét riêng trong cách nghĩ và cách cư xử của một người.
        zh: 一个人在想法和待人处事上的特点。
        en: The traits that mark how a person thinks and behaves.
      equivalents: {zh: [性格], en: [personality, character]}
      examples:
        - vi: Nó giống mẹ ở khuôn mặt, còn tính cách thì y hệt bố.
          zh: 他长得像妈妈，性格却跟爸爸一模一样。
          en: He has his mother's face but his father's personality.
  relations:
    collocation: [tính cách trái ngược]
    synonym: [tính]
    related: [thói quen, hiền]
- headword: kiên nhẫn
  frequency_level: 3
  senses:
    - sense_key: patient
      pos: adjective
      definitions:
        vi: Chờ đợi hay làm mãi một việc mà không nản, không cáu.
        zh: 长时间等待或做一件事，不灰心也不急躁。
        en: Able to wait or keep trying without giving up or getting cross.
      equivalents: {zh: [耐心], en: [patient]}
      examples:
        - vi: Tôi hỏi đến lần thứ tư, cô vẫn kiên nhẫn giảng lại.
          zh: 我问到第四遍，老师仍然耐心地再讲一次。
          en: Even when I asked a fourth time, the teacher was patient and explained again.
  relations:
    collocation: [hết kiên nhẫn]
    related: [bình tĩnh, chờ đợi, vội vàng]
- headword: nhiệt tình
  frequency_level: 3
  senses:
    - sense_key: enthusiastic
      pos: adjective
      definitions:
        vi: Hăng hái và hết lòng với công việc hay với người khác.
        zh: 对事情或对别人积极而尽心。
        en: Eager and wholehearted toward a task or toward other people.
      equivalents: {zh: [热情, 热心], en: [enthusiastic, helpful]}
      examples:
        - vi: Tôi chỉ hỏi đường, vậy mà bác ấy nhiệt tình dẫn tới tận nơi.
          zh: 我只是问个路，大叔却热心地把我带到了地方。
          en: I only asked for directions, but he was so helpful that he took me all the way there.
  relations:
    collocation: [cổ vũ nhiệt tình]
    related: [thân thiện, tốt bụng]
- headword: thật thà
  frequency_level: 3
  senses:
    - sense_key: honest
      pos: adjective
      definitions:
        vi: Có sao nói vậy, không gian dối, không tham của người khác.
        zh: 有什么说什么，不骗人，也不贪别人的东西。
        en: Saying things as they are and never cheating anyone.
      equivalents: {zh: [老实, 诚实], en: [honest, sincere]}
      examples:
        - vi: Chị bán cá thật thà lắm, con nào không tươi là bảo ngay.
          zh: 卖鱼的大姐很老实，哪条不新鲜她会直说。
          en: The fish seller is so honest that she tells you which ones aren't fresh.
  relations:
    collocation: [tính thật thà]
    related: [thật, hiền, lừa]
- headword: dở
  frequency_level: 3
  senses:
    - sense_key: bad
      pos: adjective
      definitions:
        vi: Không hay, không ngon hoặc không giỏi.
        zh: 不精彩、不好吃或水平不高。
        en: Not enjoyable, not tasty or not skillful.
      equivalents: {zh: [差, 难吃, 糟糕], en: [bad, lousy]}
      examples:
        - vi: Tôi hát dở lắm, mọi người đừng cười nhé.
          zh: 我唱得很差，大家别笑话。
          en: I'm a lousy singer, so please don't laugh.
    - sense_key: unfinished
      pos: adjective
      definitions:
        vi: Đang ở giữa chừng, chưa xong.
        zh: 做到中途，还没有结束。
        en: Partway through and not yet done.
      equivalents: {zh: [没完成, 到一半], en: [unfinished, half-done]}
      examples:
        - vi: Cuốn truyện tôi đang đọc dở đâu mất rồi?
          zh: 我看到一半的那本小说哪儿去了？
          en: Where's the novel I was halfway through?
  relations:
    collocation: [dở tệ, bỏ dở]
    synonym: [tệ, kém]
    antonym: [hay, ngon, xong]
- headword: kinh khủng
  frequency_level: 3
  senses:
    - sense_key: terrible
      pos: adjective
      definitions:
        vi: Tệ hoặc đáng sợ đến mức khó mà chịu nổi.
        zh: 糟糕或吓人到难以忍受。
        en: So bad or frightening that it is hard to bear.
      equivalents: {zh: [可怕, 恐怖], en: [terrible, horrible, awful]}
      examples:
        - vi: Đó là chuyến xe khách kinh khủng nhất đời tôi.
          zh: 那是我这辈子坐过的最可怕的一趟长途车。
          en: That was the most horrible bus ride of my life.
    - sense_key: extremely
      pos: adverb
      definitions:
        vi: Đứng sau tính từ trong lời nói, chỉ mức độ rất cao.
        zh: 口语中用在形容词后，表示程度极高。
        en: Used after an adjective in speech for a very high degree.
      equivalents: {zh: [要命, 极了], en: [terribly, incredibly]}
      examples:
        - vi: Giẫm phải đồ chơi xếp hình của con đau kinh khủng.
          zh: 踩到孩子的积木疼得要命。
          en: Stepping on my kid's building blocks is incredibly painful.
  relations:
    collocation: [đông kinh khủng]
    synonym: [đáng sợ, tồi tệ]
    antonym: [tuyệt vời]
- headword: phù hợp
  frequency_level: 3
  senses:
    - sense_key: suitable
      pos: adjective
      definitions:
        vi: Đúng với yêu cầu, hoàn cảnh hay đối tượng nào đó.
        zh: 跟某种要求、情况或对象相称。
        en: Right for a particular need, situation or person.
      equivalents: {zh: [适合, 合适, 符合], en: [suitable, appropriate]}
      examples:
        - vi: Bài tập này nhẹ, phù hợp với người cao tuổi.
          zh: 这套操强度低，适合老年人。
          en: This exercise is gentle and suitable for older people.
  relations:
    collocation: [thời điểm phù hợp]
    synonym: [hợp]
    related: [đúng, vừa]
- headword: hợp
  frequency_level: 2
  senses:
    - sense_key: suit
      pos: adjective
      definitions:
        vi: Đi cùng với người hay vật nào đó thì đẹp, thì đúng.
        zh: 跟某人或某物放在一起很相称。
        en: Going well with someone or something.
      equivalents: {zh: [适合, 配], en: [suit, match]}
      examples:
        - vi: Bộ ghế gỗ to thế này không hợp với căn hộ nhỏ.
          zh: 这么大的一套木椅不适合小公寓。
          en: Wooden chairs this big don't suit a small apartment.
    - sense_key: compatible
      pos: adjective
      definitions:
        vi: Có tính tình, sở thích gần nhau nên dễ sống hay làm cùng.
        zh: 性情、爱好相近，容易相处。
        en: Close enough in nature or tastes to get along easily.
      equivalents: {zh: [合得来], en: [compatible, get along]}
      examples:
        - vi: Trong mấy anh chị, tôi hợp với chị cả nhất.
          zh: 几个哥哥姐姐里，我跟大姐最合得来。
          en: Of all my siblings, I get along best with my oldest sister.
  relations:
    collocation: [hợp nhau, hợp khẩu vị, hợp lý]
    synonym: [phù hợp]
- headword: phổ biến
  frequency_level: 3
  senses:
    - sense_key: common
      pos: adjective
      definitions:
        vi: Có ở nhiều nơi, được nhiều người biết hay dùng.
        zh: 很多地方都有，很多人知道或使用。
        en: Found in many places and known or used by many people.
      equivalents: {zh: [普遍, 常见, 流行], en: [common, popular, widespread]}
      examples:
        - vi: Nguyễn là họ phổ biến nhất ở Việt Nam.
          zh: 阮是越南最常见的姓。
          en: Nguyen is the most common surname in Vietnam.
    - sense_key: make_known
      pos: verb
      definitions:
        vi: Truyền đạt cho đông người cùng biết.
        zh: 向很多人传达，让大家都知道。
        en: To pass information on to a large group.
      equivalents: {zh: [普及, 传达], en: [disseminate, explain]}
      examples:
        - vi: Trước khi xuống thuyền, trưởng đoàn phổ biến các quy tắc an toàn.
          zh: 上船前，领队向大家讲解了安全规则。
          en: Before we boarded, the group leader explained the safety rules to everyone.
  relations:
    collocation: [ngày càng phổ biến]
    related: [nổi tiếng, bình thường]
- headword: họ hàng
  frequency_level: 3
  senses:
    - sense_key: relatives
      pos: noun
      definitions:
        vi: Những người có cùng dòng máu với mình, ngoài gia đình gần nhất.
        zh: 自己小家庭以外有血缘关系的人。
        en: The people related to you beyond your immediate family.
      equivalents: {zh: [亲戚], en: [relative, relatives]}
      examples:
        - vi: Tết nào họ hàng cũng hỏi bao giờ tôi lấy vợ.
          zh: 每年春节亲戚都问我什么时候结婚。
          en: Every Tet my relatives ask when I'm getting married.
  relations:
    collocation: [họ hàng xa]
    related: [gia đình, họ, anh em]
- headword: anh em
  frequency_level: 2
  senses:
    - sense_key: siblings
      pos: noun
      definitions:
        vi: Những người con của cùng một cha mẹ.
        zh: 同一对父母所生的孩子。
        en: Children of the same parents.
      equivalents: {zh: [兄弟, 兄弟姐妹], en: [brothers, siblings]}
      examples:
        - vi: Nhà bạn có mấy anh em?
          zh: 你家有几个兄弟姐妹？
          en: How many siblings are there in your family?
    - sense_key: buddies
      pos: noun
      definitions:
        vi: Cách gọi thân mật những người cùng nhóm, cùng làm hay cùng chơi.
        zh: 对一起工作或来往的伙伴的亲切称呼。
        en: A friendly word for the people you work or spend time with.
      equivalents: {zh: [弟兄们, 哥们儿], en: [guys, buddies]}
      examples:
        - vi: Anh em nghỉ tay uống nước đã!
          zh: 弟兄们，先歇歇手喝口水！
          en: Take a break and have a drink, guys!
  relations:
    collocation: [anh em họ, anh em ruột]
    related: [anh trai, em trai, bạn bè]
- headword: nuôi
  frequency_level: 2
  senses:
    - sense_key: bring_up
      pos: verb
      definitions:
        vi: Cho ăn, chăm sóc và lo tiền bạc để một người sống và lớn lên.
        zh: 供给吃穿并照顾，使人能生活、成长。
        en: To feed, care for and provide for a person.
      equivalents: {zh: [养, 抚养, 养活], en: [raise, support, bring up]}
      examples:
        - vi: Gánh bún của mẹ đã nuôi ba chị em tôi ăn học.
          zh: 妈妈靠一副米线担子养大我们三姐妹，供我们读书。
          en: Mom's noodle stall supported the three of us all through school.
    - sense_key: keep_animals
      pos: verb
      definitions:
        vi: Giữ và chăm con vật để làm bạn hay để lấy thịt, trứng, sữa.
        zh: 照料动物，当作宠物或为了得到肉、蛋、奶。
        en: To look after animals as pets or for food.
      equivalents: {zh: [养, 饲养], en: [keep, raise, farm]}
      examples:
        - vi: Nhiều nhà ở Cà Mau đã bỏ trồng lúa để nuôi tôm.
          zh: 金瓯很多人家不种水稻，改养虾了。
          en: Many families in Ca Mau have given up rice to farm shrimp.
    - sense_key: grow_out
      pos: verb
      definitions:
        vi: Để tóc, râu hay móng mọc dài ra.
        zh: 让头发、胡子或指甲长长。
        en: To let hair, a beard or nails get long.
      equivalents: {zh: [留], en: [grow, grow out]}
      examples:
        - vi: Em đang nuôi tóc dài để tặng bệnh nhân ung thư.
          zh: 我在留长头发，准备捐给癌症病人。
          en: I'm growing my hair out to donate it to cancer patients.
  relations:
    collocation: [nuôi con, con nuôi, nuôi mèo]
    related: [chăm sóc, dạy]
- headword: viêm họng
  frequency_level: 4
  senses:
    - sense_key: sore_throat
      pos: phrase
      definitions:
        vi: Bệnh làm họng sưng đỏ và đau khi nuốt.
        zh: 喉咙红肿、吞咽时疼痛的病。
        en: An illness in which the throat is swollen and hurts on swallowing.
      equivalents: {zh: [嗓子发炎, 咽炎], en: [sore throat]}
      examples:
        - vi: Đang viêm họng mà con còn đòi uống nước đá à?
          zh: 嗓子正发炎，你还要喝冰水？
          en: You have a sore throat and you still want ice water?
  relations:
    related: [họng, đau]
- headword: uốn lưỡi
  frequency_level: 4
  senses:
    - sense_key: curl_tongue
      pos: phrase
      definitions:
        vi: Cong đầu lưỡi lên khi phát âm.
        zh: 发音时把舌尖向上翘。
        en: To bend the tip of the tongue upward to make a sound.
      equivalents: {zh: [卷舌], en: [curl the tongue]}
      examples:
        - vi: Học tiếng Trung, tôi sợ nhất những âm phải uốn lưỡi.
          zh: 学中文，我最怕那些要卷舌的音。
          en: In Chinese, I dread the sounds that make you curl your tongue.
  relations:
    related: [lưỡi, phát âm]
- headword: son môi
  frequency_level: 4
  senses:
    - sense_key: lipstick
      pos: phrase
      definitions:
        vi: Mỹ phẩm dùng để tô màu lên môi.
        zh: 给嘴唇上色的化妆品。
        en: A cosmetic for coloring the lips.
      equivalents: {zh: [口红], en: [lipstick]}
      examples:
        - vi: Con bé lấy son môi của mẹ vẽ đầy lên gương.
          zh: 小丫头拿妈妈的口红把镜子画满了。
          en: She took her mom's lipstick and drew all over the mirror.
  relations:
    related: [môi, làm đẹp]
- headword: hóc xương
  frequency_level: 4
  senses:
    - sense_key: choke_on_bone
      pos: phrase
      definitions:
        vi: Bị xương mắc trong họng khi ăn.
        zh: 吃东西时骨头或鱼刺卡在喉咙里。
        en: To get a bone caught in the throat while eating.
      equivalents: {zh: [卡鱼刺], en: [choke on a bone]}
      examples:
        - vi: Ăn cá đừng nói chuyện, dễ hóc xương lắm.
          zh: 吃鱼别说话，很容易卡鱼刺。
          en: Don't talk while eating fish, or you could choke on a bone.
  relations:
    related: [xương, họng]
- headword: trầy đầu gối
  frequency_level: 4
  senses:
    - sense_key: skin_knee
      pos: phrase
      definitions:
        vi: Bị xước da ở đầu gối do ngã hay va quệt.
        zh: 因摔倒或刮蹭而弄破膝部的皮肤。
        en: To scrape the skin off a knee in a fall.
      equivalents: {zh: [擦破膝盖], en: [skin a knee]}
      examples:
        - vi: Tập xe đạp thì ai chẳng trầy đầu gối vài lần.
          zh: 学骑自行车，谁没擦破过几次膝盖呢。
          en: Everyone skins a knee a few times when learning to ride a bike.
  relations:
    related: [đầu gối, ngã]
- headword: đau dạ dày
  frequency_level: 4
  senses:
    - sense_key: stomach_trouble
      pos: phrase
      definitions:
        vi: Bị đau ở vùng bụng trên do dạ dày có bệnh.
        zh: 因为胃有毛病而上腹部疼痛。
        en: To have pain in the upper belly from a gastric problem.
      equivalents: {zh: [胃疼, 胃病], en: [stomachache, stomach trouble]}
      examples:
        - vi: Tài xế đường dài ăn uống thất thường nên hay đau dạ dày.
          zh: 长途司机吃饭不规律，所以常常胃疼。
          en: Long-haul drivers eat at odd hours, so they often have stomach trouble.
  relations:
    related: [đau, dạ dày]
- headword: dịch cúm
  frequency_level: 4
  senses:
    - sense_key: flu_outbreak
      pos: phrase
      definitions:
        vi: Tình trạng bệnh cúm lây cho rất nhiều người cùng lúc.
        zh: 流感在同一时期传染很多人的情况。
        en: A period when influenza spreads to many people at once.
      equivalents: {zh: [流感疫情], en: [flu outbreak]}
      examples:
        - vi: Đang có dịch cúm nên viện dưỡng lão hạn chế khách thăm.
          zh: 因为有流感疫情，养老院限制探访。
          en: The nursing home is limiting visitors because of the flu outbreak.
  relations:
    related: [dịch, cúm]
- headword: tăng chóng mặt
  frequency_level: 4
  senses:
    - sense_key: skyrocket
      pos: phrase
      definitions:
        vi: Lên cao nhanh đến mức làm người ta choáng.
        zh: 上升得快到让人吃惊。
        en: To rise at a startling speed.
      equivalents: {zh: [飞涨, 猛增], en: [skyrocket]}
      examples:
        - vi: Từ khi có tin xây sân bay, giá đất ở đây tăng chóng mặt.
          zh: 自从传出要建机场，这里的地价就飞涨。
          en: Land prices here have skyrocketed since word of the new airport got out.
  relations:
    related: [tăng, chóng mặt]
- headword: ngứa họng
  frequency_level: 4
  senses:
    - sense_key: scratchy_throat
      pos: phrase
      definitions:
        vi: Thấy khó chịu trong họng khiến muốn ho.
        zh: 喉咙不舒服，让人想咳嗽。
        en: Having a tickle that makes you want to cough.
      equivalents: {zh: [嗓子痒], en: [scratchy throat]}
      examples:
        - vi: Mới hơi ngứa họng là bà đã bắt tôi ngậm quất mật ong.
          zh: 嗓子刚有点儿痒，奶奶就让我含蜂蜜金橘。
          en: At the first hint of a scratchy throat, Grandma makes me suck on honeyed kumquats.
  relations:
    related: [ngứa, họng]
- headword: dị ứng hải sản
  frequency_level: 4
  senses:
    - sense_key: seafood_allergy
      pos: phrase
      definitions:
        vi: Có phản ứng xấu khi ăn tôm, cua hay cá biển.
        zh: 吃虾、蟹或海鱼后身体出现不良反应。
        en: To react badly to eating shrimp, crab or sea fish.
      equivalents: {zh: [海鲜过敏], en: [seafood allergy]}
      examples:
        - vi: Sinh ra ở làng chài mà anh ấy lại dị ứng hải sản.
          zh: 他生在渔村，却偏偏对海鲜过敏。
          en: He was born in a fishing village, yet he has a seafood allergy.
  relations:
    related: [dị ứng, hải sản]
- headword: tiêm phòng
  frequency_level: 3
  senses:
    - sense_key: vaccinate
      pos: phrase
      definitions:
        vi: Đưa vắc xin vào cơ thể để tránh mắc bệnh.
        zh: 注射疫苗来预防疾病。
        en: To give or get a shot that prevents a disease.
      equivalents: {zh: [打疫苗, 打预防针], en: [vaccinate]}
      examples:
        - vi: Con chó nhà bác đã tiêm phòng dại chưa ạ?
          zh: 您家的狗打过狂犬疫苗了吗？
          en: Has your dog been vaccinated against rabies?
  relations:
    related: [tiêm, bệnh]
- headword: ca mổ
  frequency_level: 4
  senses:
    - sense_key: operation
      pos: phrase
      definitions:
        vi: Một lần bác sĩ phẫu thuật cho bệnh nhân.
        zh: 医生给病人开刀的一次过程。
        en: One session of surgery on a patient.
      equivalents: {zh: [手术], en: [operation, surgery]}
      examples:
        - vi: Bác phải nhịn ăn từ tối nay để chuẩn bị cho ca mổ.
          zh: 为了准备手术，您从今晚起不能吃东西。
          en: You'll need to fast from tonight to prepare for the operation.
  relations:
    related: [ca, mổ]
- headword: chữa bệnh
  frequency_level: 3
  senses:
    - sense_key: treat_illness
      pos: phrase
      definitions:
        vi: Dùng thuốc và các cách của y học để người ốm khỏe lại.
        zh: 用药物和医疗手段让病人恢复健康。
        en: To use medical care to make a sick person well.
      equivalents: {zh: [治病], en: [treat an illness]}
      examples:
        - vi: Anh ấy bán cả đàn bò lấy tiền chữa bệnh cho vợ.
          zh: 他把整群牛都卖了，筹钱给妻子治病。
          en: He sold his whole herd of cattle to pay for his wife's treatment.
  relations:
    related: [chữa, bệnh]
- headword: nhà thuốc bệnh viện
  frequency_level: 4
  senses:
    - sense_key: hospital_pharmacy
      pos: phrase
      definitions:
        vi: Nơi bán thuốc nằm ngay trong một bệnh viện.
        zh: 设在医院里面卖药的地方。
        en: The place inside a hospital where medicine is sold.
      equivalents: {zh: [医院药房], en: [hospital pharmacy]}
      examples:
        - vi: Loại này bên ngoài không có, chị thử hỏi nhà thuốc bệnh viện xem.
          zh: 这种药外面没有，您去医院药房问问吧。
          en: You won't find this one outside, so try the hospital pharmacy.
  relations:
    related: [nhà thuốc, bệnh viện]
- headword: đỡ hơn
  frequency_level: 3
  senses:
    - sense_key: better
      pos: phrase
      definitions:
        vi: Không còn nặng hay tệ như trước.
        zh: 不像之前那么严重或糟糕。
        en: Not as bad as before.
      equivalents: {zh: [好些], en: [better]}
      examples:
        - vi: Khóc được một trận, tớ thấy đỡ hơn nhiều rồi.
          zh: 哭了一场，我觉得好多了。
          en: I feel much better after a good cry.
  relations:
    related: [đỡ, hơn]
- headword: chịu khó
  frequency_level: 3
  senses:
    - sense_key: diligent
      pos: phrase
      definitions:
        vi: Cố gắng đều đặn, không ngại vất vả.
        zh: 肯坚持下功夫，不怕辛苦。
        en: Making a steady effort without minding hard work.
      equivalents: {zh: [勤快, 肯下功夫], en: [hardworking, diligent]}
      examples:
        - vi: Cậu ấy không nhanh nhẹn lắm nhưng được cái chịu khó.
          zh: 他不算机灵，好在肯下功夫。
          en: He isn't very quick, but at least he's hardworking.
    - sense_key: bear_with
      pos: phrase
      definitions:
        vi: Dùng khi nhờ ai chấp nhận một điều bất tiện nhỏ.
        zh: 请别人接受一点儿不便时用的话。
        en: Used to ask someone to put up with a small inconvenience.
      equivalents: {zh: [麻烦, 将就], en: [bear with]}
      examples:
        - vi: Thang máy đang sửa, bác chịu khó đi cầu thang bộ nhé.
          zh: 电梯在维修，麻烦您走一下楼梯。
          en: The elevator is being repaired, so please bear with us and take the stairs.
  relations:
    synonym: [chăm chỉ]
    related: [chịu, khó]
- headword: không chịu nổi
  frequency_level: 3
  senses:
    - sense_key: cannot_stand
      pos: phrase
      definitions:
        vi: Không còn đủ sức để chịu đựng.
        zh: 没有办法再忍下去。
        en: To be unable to put up with something.
      equivalents: {zh: [受不了], en: [can't stand]}
      examples:
        - vi: Anh ngáy to quá, em không chịu nổi nữa rồi.
          zh: 你呼噜打得太响，我实在受不了了。
          en: You snore so loudly that I can't stand it anymore.
  relations:
    related: [không, chịu]
- headword: say xe
  frequency_level: 3
  senses:
    - sense_key: carsick
      pos: phrase
      definitions:
        vi: Chóng mặt, buồn nôn khi đi ô tô.
        zh: 坐汽车时头晕、想吐。
        en: Dizzy and nauseous when riding in a car or a bus.
      equivalents: {zh: [晕车], en: [carsick]}
      examples:
        - vi: Lạ thật, tự cầm lái thì tôi không say xe bao giờ.
          zh: 真奇怪，自己开车时我从来不晕车。
          en: Oddly enough, I never get carsick when I'm the one driving.
  relations:
    related: [say, xe]
- headword: say nắng
  frequency_level: 4
  senses:
    - sense_key: sunstroke
      pos: phrase
      definitions:
        vi: Choáng váng, kiệt sức vì ở ngoài nắng quá lâu.
        zh: 在太阳下待得太久而头晕虚脱。
        en: To become faint and ill from too long in the sun.
      equivalents: {zh: [中暑], en: [get sunstroke]}
      examples:
        - vi: Có người say nắng, đưa chị ấy vào bóng râm mau!
          zh: 有人中暑了，快把她扶到阴凉处！
          en: She's got sunstroke! Get her into the shade, quick!
    - sense_key: have_a_crush
      pos: phrase
      definitions:
        vi: Bất chợt thấy thích một người, thường không lâu dài.
        zh: 一时对某人产生好感，通常不长久。
        en: To feel a sudden and usually brief attraction to someone.
      equivalents: {zh: [一时心动], en: [have a crush]}
      examples:
        - vi: Nó say nắng cô pha chế nên ngày nào cũng ra quán.
          zh: 他对那个咖啡师动了心，天天往店里跑。
          en: He has a crush on the barista, so he goes to the café every day.
  relations:
    related: [say, nắng]
- headword: mỏi lưng
  frequency_level: 4
  senses:
    - sense_key: stiff_back
      pos: phrase
      definitions:
        vi: Thấy lưng rã rời vì ngồi, đứng hay cúi lâu.
        zh: 因久坐、久站或久弯腰而腰背发酸。
        en: Having a tired back from sitting, standing or bending too long.
      equivalents: {zh: [腰酸], en: [stiff back, sore back]}
      examples:
        - vi: Cấy thử một hàng lúa mà tôi đã mỏi lưng rồi.
          zh: 才试着插了一行秧，我就腰酸了。
          en: I tried planting just one row of rice and already had a sore back.
  relations:
    related: [mỏi, lưng]
- headword: làm lụng vất vả
  frequency_level: 4
  senses:
    - sense_key: toil
      pos: phrase
      definitions:
        vi: Lao động nặng nhọc ngày này qua ngày khác.
        zh: 日复一日地干很累的活儿。
        en: To labor hard day after day.
      equivalents: {zh: [辛苦劳作], en: [toil, work hard]}
      examples:
        - vi: Làm lụng vất vả mấy tháng, đến lúc thu hoạch thì thanh long rớt giá.
          zh: 辛苦劳作了几个月，到了收获时火龙果却跌价了。
          en: They toiled for months, only for dragon fruit prices to crash at harvest.
  relations:
    related: [làm, vất vả]
- headword: giảm căng thẳng
  frequency_level: 4
  senses:
    - sense_key: reduce_stress
      pos: phrase
      definitions:
        vi: Làm cho đầu óc bớt áp lực.
        zh: 使精神上的压力变小。
        en: To lessen the pressure on your mind.
      equivalents: {zh: [减压, 缓解压力], en: [reduce stress]}
      examples:
        - vi: Nghe thì lạ, nhưng rửa bát giúp tôi giảm căng thẳng.
          zh: 听起来奇怪，但洗碗能帮我减压。
          en: It sounds odd, but doing the dishes helps me reduce stress.
  relations:
    related: [giảm, căng thẳng]
- headword: thư giãn đầu óc
  frequency_level: 4
  senses:
    - sense_key: clear_head
      pos: phrase
      definitions:
        vi: Tạm ngừng suy nghĩ về công việc cho tinh thần nhẹ nhõm.
        zh: 暂时不想工作，让精神轻松一下。
        en: To stop thinking about work for a while and feel refreshed.
      equivalents: {zh: [放松头脑, 散心], en: [clear your head]}
      examples:
        - vi: Gấp sách lại, ra hồ một vòng cho thư giãn đầu óc đi.
          zh: 把书合上，去湖边转一圈散散心吧。
          en: Close your books and walk around the lake to clear your head.
  relations:
    related: [thư giãn, đầu]
- headword: giữ bình tĩnh
  frequency_level: 4
  senses:
    - sense_key: keep_calm
      pos: phrase
      definitions:
        vi: Không để mình hoảng hay nóng lên khi gặp chuyện.
        zh: 遇到事情时不让自己慌乱或发火。
        en: To stop yourself from panicking or flaring up.
      equivalents: {zh: [保持冷静], en: [keep calm]}
      examples:
        - vi: Bị sóng cuốn ra xa thì điều quan trọng nhất là giữ bình tĩnh.
          zh: 被海浪卷远时，最重要的是保持冷静。
          en: If the waves pull you out to sea, the most important thing is to keep calm.
  relations:
    antonym: [mất bình tĩnh]
    related: [giữ, bình tĩnh]
- headword: mất bình tĩnh
  frequency_level: 4
  senses:
    - sense_key: lose_composure
      pos: phrase
      definitions:
        vi: Không còn làm chủ được mình vì sợ hay giận.
        zh: 因为害怕或生气而控制不住自己。
        en: To lose control of yourself from fear or anger.
      equivalents: {zh: [失去冷静, 沉不住气], en: [lose your cool]}
      examples:
        - vi: Xin lỗi mọi người, lúc nãy tôi hơi mất bình tĩnh.
          zh: 对不起各位，刚才我有点儿不冷静。
          en: Sorry, everyone. I lost my cool a little just now.
  relations:
    antonym: [giữ bình tĩnh]
    related: [mất, bình tĩnh]
- headword: bực mình
  frequency_level: 3
  senses:
    - sense_key: irritated
      pos: phrase
      definitions:
        vi: Thấy khó chịu, muốn cáu vì bị làm phiền.
        zh: 因为受到打扰而心烦想发火。
        en: Cross because something keeps bothering you.
      equivalents: {zh: [心烦, 恼火], en: [irritated, annoyed]}
      examples:
        - vi: Ngày nào cũng có người gọi mời vay tiền, bực mình ghê.
          zh: 天天都有人打电话推销贷款，真让人心烦。
          en: I get calls offering me loans every day, and it's so annoying.
  relations:
    related: [bực, mình]
- headword: tức giận
  frequency_level: 3
  senses:
    - sense_key: furious
      pos: phrase
      definitions:
        vi: Rất giận và thường để lộ ra ngoài.
        zh: 非常生气，而且常表现出来。
        en: Very angry, usually in a way that shows.
      equivalents: {zh: [愤怒, 气愤], en: [angry, furious]}
      examples:
        - vi: Ca sĩ không xuất hiện, khán giả tức giận đòi lại tiền vé.
          zh: 歌手没有露面，观众气愤地要求退票。
          en: The singer never showed up, and the furious crowd demanded refunds.
  relations:
    related: [tức, giận]
- headword: đừng ngại
  frequency_level: 3
  senses:
    - sense_key: do_not_hesitate
      pos: phrase
      definitions:
        vi: Lời bảo ai cứ tự nhiên, không cần e dè.
        zh: 请别人放开一些、不必拘束的话。
        en: Said to tell someone to feel free and at ease.
      equivalents: {zh: [别客气, 别不好意思], en: [don't be shy, don't hesitate]}
      examples:
        - vi: Cháu cứ coi như ở nhà, đừng ngại nhé.
          zh: 你就当在自己家，别客气。
          en: Make yourself at home, and don't be shy.
  relations:
    related: [đừng, ngại]
- headword: nỗi cô đơn
  frequency_level: 4
  senses:
    - sense_key: loneliness
      pos: phrase
      definitions:
        vi: Tâm trạng buồn khi thấy chỉ có một mình.
        zh: 觉得只有自己一个人时的难过心情。
        en: The sadness of feeling that you are on your own.
      equivalents: {zh: [孤独感, 孤独], en: [loneliness]}
      examples:
        - vi: Bài hát nói về nỗi cô đơn của người trẻ giữa thành phố.
          zh: 这首歌唱的是年轻人在城市里的孤独。
          en: The song is about the loneliness of young people in the city.
  relations:
    related: [cô đơn, nỗi buồn]
- headword: đáng thất vọng
  frequency_level: 4
  senses:
    - sense_key: disappointing
      pos: phrase
      definitions:
        vi: Kém xa mức người ta trông đợi.
        zh: 远远不如人们的期待。
        en: Far below what people were hoping for.
      equivalents: {zh: [令人失望], en: [disappointing]}
      examples:
        - vi: Phim hay suốt ba mươi tập, vậy mà cái kết thật đáng thất vọng.
          zh: 这部剧前三十集都很好看，结局却令人失望。
          en: The series was great for thirty episodes, but the ending was disappointing.
  relations:
    related: [thất vọng]
- headword: niềm tự hào
  frequency_level: 4
  senses:
    - sense_key: pride
      pos: phrase
      definitions:
        vi: Sự hãnh diện, hoặc người hay vật mang lại điều ấy.
        zh: 光荣的感觉，也指带来这种感觉的人或事物。
        en: A feeling of honor, or the person or thing that inspires it.
      equivalents: {zh: [骄傲, 自豪感], en: [pride]}
      examples:
        - vi: Ngôi đình ba trăm năm tuổi là niềm tự hào của cả làng.
          zh: 这座有三百年历史的村亭是全村的骄傲。
          en: The three-hundred-year-old communal house is the pride of the village.
  relations:
    related: [tự hào]
- headword: vô cùng hối hận
  frequency_level: 4
  senses:
    - sense_key: deeply_regret
      pos: phrase
      definitions:
        vi: Hết sức day dứt về việc mình đã làm.
        zh: 对自己做过的事感到极其懊悔。
        en: To be extremely sorry for what you have done.
      equivalents: {zh: [非常后悔, 后悔莫及], en: [deeply regret]}
      examples:
        - vi: Trước tòa, người tài xế nói mình vô cùng hối hận.
          zh: 在法庭上，司机说自己非常后悔。
          en: In court, the driver said he deeply regretted what he had done.
  relations:
    related: [hối hận]
- headword: ghen tị
  frequency_level: 3
  senses:
    - sense_key: envious
      pos: phrase
      definitions:
        vi: So bì và muốn có điều mà người khác đang có.
        zh: 跟别人比较，想得到别人拥有的东西。
        en: Wishing that you had what someone else has.
      equivalents: {zh: [嫉妒, 羡慕], en: [envious, jealous]}
      examples:
        - vi: Mua hai món giống hệt nhau đi, kẻo bọn trẻ lại ghen tị.
          zh: 买两个一模一样的吧，免得孩子们互相嫉妒。
          en: Buy two of the same, or the kids will get jealous.
  relations:
    related: [ghen, so sánh]
- headword: cảm giác an toàn
  frequency_level: 4
  senses:
    - sense_key: sense_of_security
      pos: phrase
      definitions:
        vi: Sự yên tâm vì thấy không có gì đe dọa mình.
        zh: 觉得没有危险而产生的踏实心情。
        en: The peace of mind that comes from feeling free of danger.
      equivalents: {zh: [安全感], en: [sense of security]}
      examples:
        - vi: Phải có một khoản để dành thì tôi mới có cảm giác an toàn.
          zh: 手里有笔存款，我才有安全感。
          en: I only have a sense of security when I have some savings.
  relations:
    related: [cảm giác, an toàn]
- headword: tính cách trái ngược
  frequency_level: 4
  senses:
    - sense_key: opposite_personalities
      pos: phrase
      definitions:
        vi: Cách nghĩ và cách sống khác hẳn nhau giữa hai người.
        zh: 两个人的想法和处事方式完全不同。
        en: Ways of thinking and behaving that could not be more different.
      equivalents: {zh: [性格相反], en: [opposite personalities]}
      examples:
        - vi: Chúng tôi tính cách trái ngược mà lại chơi thân từ lớp một.
          zh: 我们性格相反，却从一年级起就是好朋友。
          en: We have opposite personalities, yet we've been close since first grade.
  relations:
    related: [tính cách, khác nhau]
- headword: hết kiên nhẫn
  frequency_level: 4
  senses:
    - sense_key: lose_patience
      pos: phrase
      definitions:
        vi: Không thể chờ hay chịu đựng thêm được nữa.
        zh: 再也等不下去或忍不下去。
        en: To be unable to wait or put up with any more.
      equivalents: {zh: [失去耐心], en: [lose patience]}
      examples:
        - vi: Gỡ mãi không xong cuộn len, tôi hết kiên nhẫn và lấy kéo cắt.
          zh: 毛线团怎么也解不开，我失去耐心，拿剪刀剪了。
          en: I couldn't untangle the yarn, so I lost patience and took scissors to it.
  relations:
    related: [hết, kiên nhẫn]
- headword: cổ vũ nhiệt tình
  frequency_level: 4
  senses:
    - sense_key: cheer_heartily
      pos: phrase
      definitions:
        vi: Hò reo, vỗ tay hết mình để động viên ai.
        zh: 尽情呐喊、鼓掌来鼓励别人。
        en: To shout and clap with all your energy to encourage someone.
      equivalents: {zh: [热情助威], en: [cheer enthusiastically]}
      examples:
        - vi: Người về đích cuối cùng cũng được khán giả cổ vũ nhiệt tình.
          zh: 最后一个到终点的人也得到了观众的热情助威。
          en: The crowd cheered enthusiastically even for the last runner to finish.
  relations:
    related: [nhiệt tình, ủng hộ]
- headword: tính thật thà
  frequency_level: 4
  senses:
    - sense_key: honesty
      pos: phrase
      definitions:
        vi: Nết ngay thẳng, không gian dối của một người.
        zh: 一个人正直、不说谎的品性。
        en: A person's habit of being truthful and fair.
      equivalents: {zh: [诚实], en: [honesty]}
      examples:
        - vi: Ông chủ quý anh ấy ở tính thật thà nên giao cả két tiền.
          zh: 老板看重他的诚实，连钱柜都交给他管。
          en: The owner values his honesty so much that he trusts him with the safe.
  relations:
    related: [tính, thật thà]
- headword: dở tệ
  frequency_level: 4
  senses:
    - sense_key: awful
      pos: phrase
      definitions:
        vi: Kém đến mức không thể khen được điểm nào.
        zh: 差得没有一点儿可取之处。
        en: So poor that there is nothing good to say.
      equivalents: {zh: [糟透了, 难吃极了], en: [awful, terrible]}
      examples:
        - vi: Cái bánh nhìn thì đẹp mà ăn dở tệ.
          zh: 这蛋糕看着漂亮，却难吃极了。
          en: The cake looks lovely but tastes awful.
  relations:
    related: [dở, tệ]
- headword: bỏ dở
  frequency_level: 4
  senses:
    - sense_key: leave_unfinished
      pos: phrase
      definitions:
        vi: Ngừng một việc giữa chừng, không làm tiếp.
        zh: 事情做到中途就不再继续。
        en: To stop something partway and not go on.
      equivalents: {zh: [中途放下, 半途而废], en: [leave unfinished]}
      examples:
        - vi: Có ca cấp cứu, bác sĩ bỏ dở bát cơm chạy đi.
          zh: 来了急诊，医生放下吃到一半的饭就跑了。
          en: An emergency came in, and the doctor ran off, leaving her meal unfinished.
  relations:
    antonym: [hoàn thành]
    related: [bỏ, dở]
- headword: đông kinh khủng
  frequency_level: 4
  senses:
    - sense_key: terribly_crowded
      pos: phrase
      definitions:
        vi: Có nhiều người đến mức đáng sợ.
        zh: 人多得吓人。
        en: Filled with an overwhelming number of people.
      equivalents: {zh: [挤得要命], en: [terribly crowded]}
      examples:
        - vi: Đừng đi Vũng Tàu dịp lễ, đông kinh khủng.
          zh: 别在节假日去头顿，挤得要命。
          en: Don't go to Vung Tau on a holiday. It's terribly crowded.
  relations:
    related: [đông, kinh khủng]
- headword: thời điểm phù hợp
  frequency_level: 4
  senses:
    - sense_key: right_time
      pos: phrase
      definitions:
        vi: Lúc thuận lợi và đúng nhất để làm một việc.
        zh: 做某件事最恰当的时候。
        en: The best moment for doing something.
      equivalents: {zh: [合适的时机], en: [right time]}
      examples:
        - vi: Sếp đang bực, giờ không phải thời điểm phù hợp để xin tăng lương.
          zh: 老板正在气头上，现在不是提加薪的合适时机。
          en: The boss is in a bad mood, so this isn't the right time to ask for a raise.
  relations:
    related: [phù hợp, lúc]
- headword: hợp nhau
  frequency_level: 3
  senses:
    - sense_key: well_matched
      pos: phrase
      definitions:
        vi: Nói về hai người hay hai thứ, ăn ý hoặc đi cùng nhau rất ổn.
        zh: 两个人或两样东西彼此相配。
        en: Of two people or things, fitting each other well.
      equivalents: {zh: [合得来, 相配], en: [get along, be a good match]}
      examples:
        - vi: Cứ đi du lịch chung một chuyến là biết có hợp nhau không.
          zh: 一起旅行一次，就知道合不合得来。
          en: Take one trip together and you'll know whether you're a good match.
  relations:
    related: [hợp, nhau]
- headword: hợp lý
  frequency_level: 3
  senses:
    - sense_key: reasonable
      pos: phrase
      definitions:
        vi: Đúng lẽ, vừa phải, khiến người ta thấy có thể đồng ý.
        zh: 符合道理，让人觉得可以接受。
        en: Making good sense and easy to agree with.
      equivalents: {zh: [合理], en: [reasonable, sensible]}
      examples:
        - vi: Ai ở phòng to thì trả nhiều hơn, thế là hợp lý.
          zh: 谁住大房间谁多付，这样很合理。
          en: Whoever takes the big room pays more. That's only reasonable.
  relations:
    related: [hợp, đúng]
- headword: ngày càng phổ biến
  frequency_level: 4
  senses:
    - sense_key: increasingly_common
      pos: phrase
      definitions:
        vi: Được thêm nhiều người biết và dùng theo thời gian.
        zh: 随着时间推移，知道和使用的人不断增多。
        en: Known and used by more people as time goes on.
      equivalents: {zh: [越来越普遍], en: [increasingly common]}
      examples:
        - vi: Quét mã trả tiền ngày càng phổ biến, cả ở chợ quê.
          zh: 扫码付款越来越普遍，连乡下集市也不例外。
          en: Paying by QR code is increasingly common, even at village markets.
  relations:
    related: [ngày càng, phổ biến]
- headword: họ hàng xa
  frequency_level: 4
  senses:
    - sense_key: distant_relative
      pos: phrase
      definitions:
        vi: Người cùng dòng họ nhưng cách nhau nhiều đời.
        zh: 同一家族但血缘较远的人。
        en: Someone related to you, but not closely.
      equivalents: {zh: [远亲], en: [distant relative]}
      examples:
        - vi: Cậu bé ấy là họ hàng xa, vậy mà tôi phải gọi bằng chú.
          zh: 那个小男孩是我的远亲，按辈分我还得叫他叔叔。
          en: That little boy is a distant relative, yet I have to call him uncle.
  relations:
    related: [họ hàng, xa]
- headword: anh em họ
  frequency_level: 3
  senses:
    - sense_key: cousins
      pos: phrase
      definitions:
        vi: Những người cùng thế hệ trong họ, như con của cô, dì, chú, bác.
        zh: 同辈的亲戚，如叔伯、姑姑、舅舅或姨妈的孩子。
        en: Relatives of your own generation, such as the children of your aunts and uncles.
      equivalents: {zh: [堂兄弟, 表兄弟], en: [cousins]}
      examples:
        - vi: Hè nào mấy anh em họ chúng tôi cũng tụ tập ở nhà bà.
          zh: 每年暑假我们几个表兄弟都聚在外婆家。
          en: Every summer my cousins and I get together at Grandma's house.
  relations:
    related: [anh em, họ hàng]
- headword: anh em ruột
  frequency_level: 4
  senses:
    - sense_key: full_siblings
      pos: phrase
      definitions:
        vi: Những người do cùng một cha mẹ sinh ra, phân biệt với anh em họ.
        zh: 同父同母所生的人，区别于堂表亲。
        en: People born to the same parents, as opposed to cousins.
      equivalents: {zh: [亲兄弟], en: [full siblings, brothers]}
      examples:
        - vi: Thủ môn của hai đội hôm nay là anh em ruột.
          zh: 今天两队的守门员是亲兄弟。
          en: The two goalkeepers in today's match are brothers.
  relations:
    related: [anh em, gia đình]
- headword: nuôi con
  frequency_level: 3
  senses:
    - sense_key: raise_children
      pos: phrase
      definitions:
        vi: Chăm sóc và lo cho con tới khi lớn.
        zh: 照顾孩子，直到他长大。
        en: To care and provide for your children as they grow.
      equivalents: {zh: [养孩子], en: [raise a child]}
      examples:
        - vi: Tôi với mẹ chồng mỗi người một kiểu nuôi con.
          zh: 我和婆婆养孩子的方式各不相同。
          en: My mother-in-law and I have different ideas on how to raise a child.
  relations:
    related: [nuôi, con]
- headword: con nuôi
  frequency_level: 4
  senses:
    - sense_key: adopted_child
      pos: phrase
      definitions:
        vi: Người không do mình sinh ra nhưng được nhận làm con.
        zh: 不是亲生而是收养来的孩子。
        en: A child taken into a family and brought up as its own.
      equivalents: {zh: [养子, 养女], en: [adopted child]}
      examples:
        - vi: Là con nuôi của một gia đình Pháp, chị về Việt Nam tìm mẹ ruột.
          zh: 她是一个法国家庭的养女，这次回越南寻找生母。
          en: The adopted child of a French family, she came back to Vietnam to find her birth mother.
  relations:
    related: [con, nuôi, bố mẹ nuôi]
