- headword: cũng
  frequency_level: 1
  senses:
    - sense_key: also
      pos: adverb
      definitions:
        vi: Đứng trước động từ hoặc tính từ, cho biết điều này giống trường hợp khác.
        zh: 用在动词或形容词前，表示跟别的情况相同。
        en: Placed before a verb or adjective to show that the same is true here.
      equivalents: {zh: [也], en: [also, too]}
      examples:
        - vi: Anh cũng quê ở Nam Định à?
          zh: 你老家也在南定啊？
          en: Are you from Nam Dinh too?
        - vi: Tôi không biết bơi, em tôi cũng không.
          zh: 我不会游泳，我弟弟也不会。
          en: I can't swim, and neither can my brother.
    - sense_key: without_exception
      pos: adverb
      definitions:
        vi: Đi sau “ai”, “gì”, “nào”, “đâu” để nói rằng không có ngoại lệ.
        zh: 用在疑问词后面，表示没有例外。
        en: Follows a question word to show that there is no exception.
      equivalents: {zh: [都], en: [all, any]}
      examples:
        - vi: Ở làng này ai cũng biết ông Tư.
          zh: 这个村里谁都认识四爷。
          en: Everyone in this village knows Mr. Tu.
    - sense_key: fairly
      pos: adverb
      definitions:
        vi: Làm nhẹ lời nhận xét, cho biết ở mức tạm chấp nhận.
        zh: 使评价的语气缓和，表示还过得去。
        en: Softens a judgment to show that something is acceptable.
      equivalents: {zh: [还, 还算], en: [fairly, kind of]}
      examples:
        - vi: Phim cũng hay, chỉ hơi dài.
          zh: 电影还算好看，就是有点儿长。
          en: The movie was fairly good, just a bit long.
  relations:
    collocation: [cũng được]
    related: [đều, cùng]
- headword: đều
  frequency_level: 2
  senses:
    - sense_key: all
      pos: adverb
      definitions:
        vi: Cho biết điều được nói đúng với tất cả những người hoặc vật vừa nêu.
        zh: 表示所说的情况适用于前面提到的全部对象。
        en: Shows that something is true of every person or thing just named.
      equivalents: {zh: [都], en: [all, both]}
      examples:
        - vi: Bố mẹ tôi đều là giáo viên.
          zh: 我父母都是老师。
          en: My parents are both teachers.
    - sense_key: even
      pos: adjective
      definitions:
        vi: Như nhau về kích thước, nhịp độ hoặc cách phân bố.
        zh: 大小、节奏或分布一致。
        en: Uniform in size, rhythm or spread.
      equivalents: {zh: [均匀, 整齐], en: [even, regular]}
      examples:
        - vi: Cho đường vào rồi khuấy thật đều.
          zh: 加糖以后搅拌均匀。
          en: Add the sugar and stir until it's evenly mixed.
  relations:
    related: [cũng, tất cả, cả]
- headword: vẫn
  frequency_level: 1
  senses:
    - sense_key: still
      pos: adverb
      definitions:
        vi: Cho biết một việc tiếp tục như trước, không thay đổi.
        zh: 表示情况照旧，没有改变。
        en: Shows that something continues just as before.
      equivalents: {zh: [还, 仍然], en: [still]}
      examples:
        - vi: Chị vẫn dùng số điện thoại cũ chứ?
          zh: 你还用原来的电话号码吧？
          en: You still use your old number, right?
        - vi: Mười năm rồi mà con phố vẫn như xưa.
          zh: 十年过去了，这条街仍然是老样子。
          en: Ten years on, the street still looks the same.
    - sense_key: nevertheless
      pos: adverb
      definitions:
        vi: Cho biết một việc xảy ra dù có điều cản trở.
        zh: 表示虽然有阻碍，事情照样发生。
        en: Shows that something happens in spite of an obstacle.
      equivalents: {zh: [还是, 照样], en: [anyway, nevertheless]}
      examples:
        - vi: Biết là đắt nhưng tôi vẫn mua.
          zh: 明知道贵，我还是买了。
          en: I knew it was expensive, but I bought it anyway.
  relations:
    collocation: [vẫn còn]
    synonym: [còn, cứ]
- headword: còn
  frequency_level: 1
  senses:
    - sense_key: still
      pos: adverb
      definitions:
        vi: Cho biết một trạng thái tiếp diễn, chưa kết thúc.
        zh: 表示某种状态在持续，没有结束。
        en: Shows that a state has not yet come to an end.
      equivalents: {zh: [还], en: [still]}
      examples:
        - vi: Còn sớm mà, ngồi chơi thêm chút nữa.
          zh: 还早呢，再坐一会儿吧。
          en: It's still early. Stay a little longer.
        - vi: Anh có còn làm ở ngân hàng không?
          zh: 你还在银行工作吗？
          en: Do you still work at the bank?
    - sense_key: remain
      pos: verb
      definitions:
        vi: Vẫn có, chưa dùng hết hoặc chưa mất đi.
        zh: 没有用完或没有消失。
        en: To be there after the rest has been used or has gone.
      equivalents: {zh: [剩, 还有], en: [remain, have left]}
      examples:
        - vi: Thẻ của anh còn bao nhiêu tiền?
          zh: 你的卡里还剩多少钱？
          en: How much money is left on your card?
    - sense_key: as_for
      pos: conjunction
      definitions:
        vi: Dùng để chuyển sang người hoặc việc khác nhằm đối chiếu.
        zh: 转到另一个人或另一件事上，用来对比。
        en: Turns to another person or thing for comparison.
      equivalents: {zh: [而, 至于], en: [and, as for]}
      examples:
        - vi: Tôi ăn phở bò, còn bạn?
          zh: 我吃牛肉河粉，你呢？
          en: I'm having beef pho. And you?
    - sense_key: even_more
      pos: adverb
      definitions:
        vi: Nhấn mạnh mức độ cao hơn nữa hoặc một điều thêm vào.
        zh: 强调程度更进一层或另有补充。
        en: Stresses a still higher degree or something in addition.
      equivalents: {zh: [还, 更], en: [even, also]}
      examples:
        - vi: Hôm nay còn nóng hơn hôm qua.
          zh: 今天比昨天还热。
          en: Today is even hotter than yesterday.
  relations:
    collocation: [vẫn còn, còn lại]
    synonym: [vẫn]
    antonym: [hết]
- headword: lại
  frequency_level: 1
  senses:
    - sense_key: again
      pos: adverb
      definitions:
        vi: Cho biết một việc xảy ra hoặc được làm thêm một lần.
        zh: 表示事情重复发生或重做一次。
        en: Shows that something happens or is done one more time.
      equivalents: {zh: [又, 再, 重新], en: [again]}
      examples:
        - vi: Sai mật khẩu rồi, anh nhập lại đi.
          zh: 密码错了，你重新输入吧。
          en: That's the wrong password. Enter it again.
        - vi: Anh lại quên tắt đèn rồi.
          zh: 你又忘了关灯。
          en: You forgot to turn off the light again.
    - sense_key: back
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ sự đáp trả hoặc trở về như cũ.
        zh: 用在动词后，表示回应或回到原处。
        en: Follows a verb to show a return or a response.
      equivalents: {zh: [回], en: [back]}
      examples:
        - vi: Dùng xong nhớ trả lại cho tôi nhé.
          zh: 用完记得还给我。
          en: Remember to give it back when you're done.
    - sense_key: contrary
      pos: adverb
      definitions:
        vi: Nhấn mạnh rằng một việc trái với lẽ thường hoặc điều mong đợi.
        zh: 强调事情不合常理或出乎意料。
        en: Stresses that something goes against what was expected.
      equivalents: {zh: [却, 反而], en: [yet, instead]}
      examples:
        - vi: Cả nhà thích sầu riêng, tôi thì lại không chịu nổi mùi ấy.
          zh: 全家都爱吃榴莲，我却受不了那个味道。
          en: My whole family loves durian, yet I can't stand the smell.
    - sense_key: come
      pos: verb
      definitions:
        vi: Di chuyển đến một chỗ ở gần.
        zh: 走到附近的某个地方。
        en: To move over to a nearby spot.
      equivalents: {zh: [来, 过来], en: [come, come over]}
      examples:
        - vi: Lại đây, bố cho xem cái này.
          zh: 过来，爸爸给你看样东西。
          en: Come here, Dad has something to show you.
    - sense_key: closing
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ sự khép vào, thu nhỏ hoặc ngừng hẳn.
        zh: 用在动词后，表示合拢、收缩或停住。
        en: Follows a verb to show closing, shrinking or halting.
      equivalents: {zh: [上, 住, 起来], en: [up, shut]}
      examples:
        - vi: Em nhắm mắt lại đi.
          zh: 你把眼睛闭上。
          en: Close your eyes.
  relations:
    collocation: [làm lại, còn lại, ở lại]
    related: [nữa, đến]
- headword: nữa
  frequency_level: 1
  senses:
    - sense_key: more
      pos: adverb
      definitions:
        vi: Cho biết có thêm hoặc tiếp tục ngoài phần đã có.
        zh: 表示在原有的基础上增加或继续。
        en: Shows that something is added or goes on further.
      equivalents: {zh: [再, 还], en: [more, another]}
      examples:
        - vi: Cháu ăn một bát nữa nhé?
          zh: 你再吃一碗吧？
          en: Will you have another bowl?
        - vi: Chị cần gì nữa không ạ?
          zh: 您还需要什么吗？
          en: Do you need anything else?
    - sense_key: anymore
      pos: adverb
      definitions:
        vi: Đi với từ phủ định, cho biết một việc thôi không tiếp diễn.
        zh: 跟否定词连用，表示事情不再继续。
        en: Used with a negative to show that something has stopped.
      equivalents: {zh: [再], en: [anymore]}
      examples:
        - vi: Gia đình họ không sống ở đây nữa.
          zh: 他们一家不再住这儿了。
          en: Their family doesn't live here anymore.
    - sense_key: from_now
      pos: adverb
      definitions:
        vi: Đứng sau một khoảng thời gian để tính từ bây giờ trở đi.
        zh: 用在一段时间后面，表示从现在往后算。
        en: Follows a length of time to count forward from the present.
      equivalents: {zh: [后, 再过], en: [in, from now]}
      examples:
        - vi: Mười phút nữa tàu chạy.
          zh: 火车十分钟后开。
          en: The train leaves in ten minutes.
  relations:
    collocation: [hơn nữa]
    synonym: [thêm]
    related: [lại, còn]
- headword: chỉ
  frequency_level: 1
  senses:
    - sense_key: only
      pos: adverb
      definitions:
        vi: Giới hạn phạm vi, cho biết ngoài ra không có gì khác.
        zh: 限定范围，表示此外没有别的。
        en: Sets a limit and shows that there is nothing besides.
      equivalents: {zh: [只, 仅], en: [only, just]}
      examples:
        - vi: Quán này chỉ bán buổi sáng.
          zh: 这家店只在早上营业。
          en: This place is only open in the morning.
        - vi: Tôi chỉ muốn hỏi một câu thôi.
          zh: 我只想问一个问题。
          en: I just want to ask one question.
    - sense_key: point
      pos: verb
      definitions:
        vi: Hướng ngón tay hoặc một vật về phía cần chú ý.
        zh: 用手指或别的东西对着某个方向。
        en: To aim a finger or an object toward something.
      equivalents: {zh: [指], en: [point]}
      examples:
        - vi: Đứa bé chỉ vào con voi và cười.
          zh: 孩子指着大象笑了。
          en: The child pointed at the elephant and laughed.
    - sense_key: show
      pos: verb
      definitions:
        vi: Hướng dẫn cho ai biết cách làm hoặc đường đi.
        zh: 告诉别人怎么做或怎么走。
        en: To explain to someone how to do something or where to go.
      equivalents: {zh: [教, 指点], en: [show, teach]}
      examples:
        - vi: Chị chỉ em cách gói nem với.
          zh: 你教我怎么包春卷吧。
          en: Please show me how to wrap spring rolls.
    - sense_key: thread
      pos: noun
      classifier: sợi
      definitions:
        vi: Sợi dài và mảnh dùng để khâu vá.
        zh: 缝衣服用的细长的东西。
        en: A long, thin strand used for sewing.
      equivalents: {zh: [线], en: [thread]}
      examples:
        - vi: Nhà mình có kim và chỉ đen không?
          zh: 家里有针和黑线吗？
          en: Do we have a needle and some black thread?
  relations:
    collocation: [chỉ cần, không chỉ]
    related: [thôi, mới]
- headword: mới
  frequency_level: 1
  senses:
    - sense_key: new
      pos: adjective
      definitions:
        vi: Vừa được làm ra, vừa có hoặc chưa dùng bao lâu.
        zh: 刚做出来、刚出现或没用多久的。
        en: Recently made, recently acquired or hardly used.
      equivalents: {zh: [新], en: [new]}
      examples:
        - vi: Đôi giày mới làm tôi đau chân.
          zh: 这双新鞋磨得我脚疼。
          en: My new shoes hurt my feet.
        - vi: Công việc mới của em thế nào?
          zh: 你的新工作怎么样？
          en: How's your new job?
    - sense_key: just
      pos: adverb
      definitions:
        vi: Cho biết một việc xảy ra cách đây không lâu.
        zh: 表示事情发生在不久以前。
        en: Shows that something happened a short time ago.
      equivalents: {zh: [刚], en: [just, recently]}
      examples:
        - vi: Nhà tôi mới chuyển đến khu này.
          zh: 我们家刚搬到这一带。
          en: We've just moved to this neighborhood.
    - sense_key: not_until
      pos: adverb
      definitions:
        vi: Cho biết việc chỉ xảy ra khi đến một lúc hoặc có một điều kiện nào đó.
        zh: 表示事情要到某个时间或具备某个条件以后发生。
        en: Shows that something happens only at a late time or under a certain condition.
      equivalents: {zh: [才], en: [not until, only then]}
      examples:
        - vi: Nửa đêm anh ấy mới về đến nhà.
          zh: 他半夜才到家。
          en: He didn't get home until midnight.
    - sense_key: only_so_far
      pos: adverb
      definitions:
        vi: Cho biết thời gian còn sớm hoặc số lượng còn ít.
        zh: 表示时间还早或数量还少。
        en: Shows that it is still early or that an amount is still small.
      equivalents: {zh: [才], en: [only]}
      examples:
        - vi: Mới tám giờ mà phố đã vắng rồi.
          zh: 才八点，街上就没人了。
          en: It's only eight, and the streets are already empty.
  relations:
    collocation: [mới tinh, vừa mới, mới đây]
    synonym: [vừa]
    antonym: [cũ]
- headword: vừa
  frequency_level: 2
  senses:
    - sense_key: just
      pos: adverb
      definitions:
        vi: Cho biết một việc xảy ra ngay trước lúc nói.
        zh: 表示事情就发生在说话之前。
        en: Shows that something happened only moments before.
      equivalents: {zh: [刚, 刚刚], en: [just]}
      examples:
        - vi: Giám đốc vừa ra ngoài, anh chờ một lát nhé.
          zh: 经理刚出去，请稍等一下。
          en: The director has just stepped out. Please wait a moment.
    - sense_key: fit
      pos: adjective
      definitions:
        vi: Đúng cỡ hoặc đúng mức, không thừa không thiếu.
        zh: 大小或程度正好。
        en: Of exactly the right size or degree.
      equivalents: {zh: [合适, 合身], en: [fit, just right]}
      examples:
        - vi: Cái áo này em mặc có vừa không?
          zh: 这件衣服你穿着合身吗？
          en: Does this shirt fit you?
    - sense_key: both_and
      pos: conjunction
      definitions:
        vi: Dùng thành cặp để nối hai việc hoặc hai tính chất có cùng lúc.
        zh: 成对使用，连接同时存在的两个动作或性质。
        en: Used twice to link two actions or qualities that occur together.
      equivalents: {zh: [一边, 又], en: [both, while]}
      examples:
        - vi: Đừng vừa ăn vừa xem điện thoại.
          zh: 别一边吃饭一边看手机。
          en: Don't look at your phone while you eat.
    - sense_key: medium
      pos: adjective
      definitions:
        vi: Ở cỡ giữa, không lớn cũng không nhỏ.
        zh: 不大也不小的。
        en: Between large and small.
      equivalents: {zh: [中等], en: [medium]}
      examples:
        - vi: Cho mình một ly trà sữa cỡ vừa.
          zh: 我要一杯中杯奶茶。
          en: A medium milk tea, please.
  relations:
    collocation: [vừa mới, vừa đủ]
    synonym: [mới]
    related: [sắp]
- headword: sắp
  frequency_level: 2
  senses:
    - sense_key: about_to
      pos: adverb
      definitions:
        vi: Cho biết một việc sẽ xảy ra trong thời gian rất gần.
        zh: 表示事情很快就会发生。
        en: Shows that something is going to happen very shortly.
      equivalents: {zh: [快要, 即将], en: [about to, soon]}
      examples:
        - vi: Nhanh lên, phim sắp chiếu rồi!
          zh: 快点儿，电影快要开始了！
          en: Hurry up, the movie is about to start!
    - sense_key: arrange
      pos: verb
      definitions:
        vi: Bày các thứ ra theo thứ tự cho sẵn sàng.
        zh: 把东西按次序摆好备用。
        en: To lay things out in order, ready for use.
      equivalents: {zh: [摆, 排列], en: [arrange, set out]}
      examples:
        - vi: Con sắp bát đũa ra bàn giúp mẹ.
          zh: 帮妈妈把碗筷摆到桌上。
          en: Set out the bowls and chopsticks for me, dear.
  relations:
    collocation: [sắp tới]
    related: [sẽ, vừa]
- headword: quá
  frequency_level: 1
  senses:
    - sense_key: so
      pos: adverb
      definitions:
        vi: Đứng sau tính từ hoặc từ chỉ cảm xúc để thốt lên về mức độ cao.
        zh: 用在形容词或表示感情的词后面，感叹程度高。
        en: Follows an adjective or a word of feeling in an exclamation.
      equivalents: {zh: [真, 太], en: [so, how]}
      examples:
        - vi: Ôi, con mèo dễ thương quá!
          zh: 哇，这只猫真可爱！
          en: Oh, that cat is so cute!
        - vi: Con nhớ cơm mẹ nấu quá!
          zh: 我太想念妈妈做的饭了！
          en: I miss your cooking so much, Mom!
    - sense_key: too
      pos: adverb
      definitions:
        vi: Ở mức cao hơn mức thích hợp hoặc chấp nhận được.
        zh: 程度超出合适的范围。
        en: To a greater degree than is right or acceptable.
      equivalents: {zh: [太, 过于], en: [too]}
      examples:
        - vi: Đề thi quá khó nên cả lớp chỉ có ba người đỗ.
          zh: 考题太难，全班只有三个人及格。
          en: The exam was too hard, and only three people in the class passed.
    - sense_key: exceed
      pos: verb
      definitions:
        vi: Vượt qua một giới hạn hoặc một điểm nào đó.
        zh: 越过某个界限或地点。
        en: To go beyond a limit or a point.
      equivalents: {zh: [超过], en: [exceed, go past]}
      examples:
        - vi: Hành lý xách tay không được quá bảy cân.
          zh: 手提行李不能超过七公斤。
          en: Carry-on luggage must not exceed seven kilos.
  relations:
    synonym: [lắm, rất]
    related: [hơi]
- headword: lắm
  frequency_level: 1
  senses:
    - sense_key: very
      pos: adverb
      definitions:
        vi: Đứng sau tính từ hoặc động từ để cho người nghe biết mức độ cao.
        zh: 用在形容词或动词后面，告诉对方程度很高。
        en: Follows an adjective or verb to tell the listener that the degree is high.
      equivalents: {zh: [很, 非常], en: [very, very much]}
      examples:
        - vi: Ăn thử đi, xoài này ngọt lắm.
          zh: 尝尝吧，这芒果很甜。
          en: Try some. This mango is very sweet.
        - vi: Ông bà mong các cháu về lắm.
          zh: 爷爷奶奶非常盼望你们回来。
          en: Your grandparents are very much looking forward to your visit.
    - sense_key: not_very
      pos: adverb
      definitions:
        vi: Đi với “không” hoặc “chưa” để làm nhẹ lời phủ định.
        zh: 跟否定词连用，使否定的语气缓和。
        en: Used with a negative to make it milder.
      equivalents: {zh: [太, 怎么], en: [very, much]}
      examples:
        - vi: Tôi không rành đường ở đây lắm.
          zh: 我不太熟悉这里的路。
          en: I don't know the roads here very well.
    - sense_key: many
      pos: adjective
      definitions:
        vi: Trong khẩu ngữ, có số lượng lớn hơn bình thường.
        zh: 口语中指数量比一般的大。
        en: In casual speech, unusually large in number or amount.
      equivalents: {zh: [多], en: [many, a lot of]}
      examples:
        - vi: Sao chỗ này lắm muỗi thế!
          zh: 这儿怎么这么多蚊子！
          en: Why are there so many mosquitoes here?
  relations:
    synonym: [rất, quá, nhiều]
- headword: hơi
  frequency_level: 2
  senses:
    - sense_key: slightly
      pos: adverb
      definitions:
        vi: Chỉ mức độ nhẹ, thường nói về điều không vừa ý.
        zh: 表示程度轻，多用于不如意的事。
        en: To a small degree, usually about something unwelcome.
      equivalents: {zh: [有点儿, 稍微], en: [a bit, slightly]}
      examples:
        - vi: Canh hôm nay hơi mặn.
          zh: 今天的汤有点儿咸。
          en: The soup is a bit salty today.
    - sense_key: vapor
      pos: noun
      definitions:
        vi: Chất khí bốc lên từ chất lỏng, hoặc không khí được bơm vào vật gì.
        zh: 液体蒸发成的气体，或打进物体里的空气。
        en: Gas that rises from a liquid, or air pumped into something.
      equivalents: {zh: [蒸气, 气], en: [steam, vapor, air]}
      examples:
        - vi: Nồi xôi đang bốc hơi nghi ngút.
          zh: 那锅糯米饭正冒着腾腾的热气。
          en: Steam is billowing from the pot of sticky rice.
    - sense_key: breath
      pos: noun
      definitions:
        vi: Lượng không khí hít vào hoặc thở ra một lần.
        zh: 一次吸入或呼出的空气。
        en: The air taken in or let out at one time.
      equivalents: {zh: [气, 气息], en: [breath]}
      examples:
        - vi: Anh hít một hơi thật sâu nhé.
          zh: 请深深地吸一口气。
          en: Take a deep breath, please.
  relations:
    synonym: [một chút]
    related: [khá, quá, thở]
- headword: khá
  frequency_level: 2
  senses:
    - sense_key: quite
      pos: adverb
      definitions:
        vi: Chỉ mức độ cao hơn bình thường nhưng chưa phải rất cao.
        zh: 表示程度比一般高，但还不是特别高。
        en: To a degree above the ordinary but short of very.
      equivalents: {zh: [相当, 挺, 比较], en: [quite, fairly, rather]}
      examples:
        - vi: Cuốn này viết khá dễ hiểu.
          zh: 这本书写得挺好懂的。
          en: This book is quite easy to follow.
    - sense_key: fairly_good
      pos: adjective
      definitions:
        vi: Ở mức trên trung bình, tương đối tốt.
        zh: 处于中等以上的水平。
        en: Better than average.
      equivalents: {zh: [不错, 良好], en: [pretty good, decent]}
      examples:
        - vi: Phát âm của bạn khá hơn trước nhiều rồi.
          zh: 你的发音比以前好多了。
          en: Your pronunciation is much better than it was.
  relations:
    related: [hơi, rất, giỏi]
- headword: thật
  frequency_level: 1
  senses:
    - sense_key: really
      pos: adverb
      definitions:
        vi: Nhấn mạnh mức độ hoặc xác nhận rằng đúng là như vậy.
        zh: 强调程度，或确认情况的确如此。
        en: Stresses a quality or confirms that something is indeed so.
      equivalents: {zh: [真, 确实], en: [really, truly]}
      examples:
        - vi: Vịnh Hạ Long đẹp thật!
          zh: 下龙湾真美！
          en: Ha Long Bay really is beautiful!
        - vi: Chúc hai bạn có một chuyến đi thật vui.
          zh: 祝你们俩旅途愉快。
          en: I hope you two have a really nice trip.
    - sense_key: real
      pos: adjective
      definitions:
        vi: Đúng như vốn có, không phải giả hay bịa ra.
        zh: 符合实际，不是假造的。
        en: Not fake or made up.
      equivalents: {zh: [真, 真实], en: [real, true, genuine]}
      examples:
        - vi: Đây là hoa thật hay hoa nhựa?
          zh: 这是真花还是塑料花？
          en: Are these flowers real or plastic?
  relations:
    collocation: [thật sự, nói thật, thật ra]
    antonym: [giả]
    related: [rất]
- headword: luôn
  frequency_level: 1
  senses:
    - sense_key: always
      pos: adverb
      definitions:
        vi: Đứng trước động từ, cho biết lúc nào cũng như vậy.
        zh: 用在动词前，表示任何时候都这样。
        en: Placed before a verb to show that it is so at all times.
      equivalents: {zh: [总是, 一直], en: [always]}
      examples:
        - vi: Chị Mai luôn đến sớm nhất văn phòng.
          zh: 梅姐总是第一个到办公室。
          en: Mai is always the first to get to the office.
        - vi: Bố mẹ sẽ luôn ủng hộ con.
          zh: 爸爸妈妈会一直支持你。
          en: Mom and Dad will always support you.
    - sense_key: right_away
      pos: adverb
      definitions:
        vi: Đứng sau động từ, cho biết việc được làm liền, không chờ.
        zh: 用在动词后，表示不等待，紧接着就做。
        en: Follows a verb to show that it is done without waiting.
      equivalents: {zh: [马上, 直接], en: [right away]}
      examples:
        - vi: Nếu anh ưng thì mình ký hợp đồng luôn.
          zh: 您要是满意，我们就直接签合同。
          en: If you like it, we can sign the contract right away.
    - sense_key: as_well
      pos: adverb
      definitions:
        vi: Cho biết nhân tiện làm thêm một việc cùng lúc.
        zh: 表示趁着方便把另一件事一起做了。
        en: Shows that something else is done on the same occasion.
      equivalents: {zh: [顺便], en: [as well]}
      examples:
        - vi: Em đi chợ thì mua luôn cho chị bó rau nhé.
          zh: 你去菜市场的话，顺便帮我买把青菜。
          en: If you're going to the market, get me a bunch of greens as well.
    - sense_key: emphasis
      pos: particle
      definitions:
        vi: Trong khẩu ngữ, đặt cuối câu để nhấn mạnh mức độ hoặc kết quả.
        zh: 口语中用在句末，强调程度或结果。
        en: In casual speech, ends a sentence to stress a degree or a result.
      equivalents: {zh: [简直, 都], en: [totally, really]}
      examples:
        - vi: Phim cảm động quá, tớ khóc luôn.
          zh: 电影太感人了，我都看哭了。
          en: The movie was so moving that I actually cried.
  relations:
    collocation: [luôn luôn]
    antonym: [không bao giờ]
    related: [thường, ngay]
- headword: thường
  frequency_level: 1
  senses:
    - sense_key: usually
      pos: adverb
      definitions:
        vi: Cho biết một việc xảy ra trong phần lớn các trường hợp.
        zh: 表示多数情况下是这样。
        en: Shows that something happens most of the time.
      equivalents: {zh: [通常, 常常], en: [usually, often]}
      examples:
        - vi: Cuối tuần bạn thường làm gì?
          zh: 你周末通常做什么？
          en: What do you usually do on weekends?
        - vi: Mùa này Sài Gòn thường mưa vào buổi chiều.
          zh: 这个季节西贡常常在下午下雨。
          en: At this time of year it often rains in Saigon in the afternoon.
    - sense_key: ordinary
      pos: adjective
      definitions:
        vi: Không có gì đặc biệt so với số đông.
        zh: 跟大多数一样，没有特别之处。
        en: Not special in any way.
      equivalents: {zh: [普通, 一般], en: [ordinary, regular]}
      examples:
        - vi: Giá phòng ngày lễ cao gấp đôi ngày thường.
          zh: 节日的房价是平日的两倍。
          en: Rooms cost twice as much on holidays as on ordinary days.
  relations:
    collocation: [thường xuyên, bình thường]
    synonym: [hay]
    antonym: [ít khi, đặc biệt]
- headword: thỉnh thoảng
  frequency_level: 2
  senses:
    - sense_key: occasionally
      pos: adverb
      definitions:
        vi: Cách một thời gian mới có một lần, không đều đặn.
        zh: 隔一段时间才有一次，不固定。
        en: From time to time, with no regular pattern.
      equivalents: {zh: [偶尔, 有时], en: [occasionally, sometimes]}
      examples:
        - vi: Thỉnh thoảng chúng tôi vẫn rủ nhau đi uống cà phê.
          zh: 我们偶尔还会约着一起喝咖啡。
          en: We still get together for coffee occasionally.
  relations:
    synonym: [đôi khi]
    antonym: [thường xuyên]
- headword: đôi khi
  frequency_level: 2
  senses:
    - sense_key: sometimes
      pos: adverb
      definitions:
        vi: Có những lúc như vậy, tuy không nhiều.
        zh: 某些时候是这样，但次数不多。
        en: On some occasions, though not many.
      equivalents: {zh: [有时, 有时候], en: [sometimes, at times]}
      examples:
        - vi: Sống xa nhà, đôi khi tôi cũng thấy cô đơn.
          zh: 离家在外，我有时也会觉得孤单。
          en: Living far from home, I do feel lonely at times.
  relations:
    synonym: [thỉnh thoảng]
    related: [luôn]
- headword: ít khi
  frequency_level: 3
  senses:
    - sense_key: rarely
      pos: adverb
      definitions:
        vi: Cho biết một việc hiếm xảy ra.
        zh: 表示事情发生的次数不多。
        en: Shows that something does not happen often.
      equivalents: {zh: [很少], en: [rarely, seldom]}
      examples:
        - vi: Ông tôi ít khi kể về thời chiến tranh.
          zh: 我爷爷很少讲战争年代的事。
          en: My grandfather rarely talks about the war.
  relations:
    antonym: [thường, hay]
    related: [thỉnh thoảng]
- headword: không bao giờ
  frequency_level: 2
  senses:
    - sense_key: never
      pos: adverb
      definitions:
        vi: Không xảy ra vào bất cứ lúc nào.
        zh: 在任何时候都不发生。
        en: Not at any time.
      equivalents: {zh: [从不, 永远不], en: [never]}
      examples:
        - vi: Bà tôi không bao giờ bỏ phí thức ăn.
          zh: 我奶奶从不浪费食物。
          en: My grandmother never wastes food.
  relations:
    antonym: [luôn]
    related: [chưa bao giờ, bao giờ]
- headword: ngay
  frequency_level: 2
  senses:
    - sense_key: immediately
      pos: adverb
      definitions:
        vi: Liền lúc đó, không chậm trễ chút nào.
        zh: 一点儿也不耽搁。
        en: Without any delay.
      equivalents: {zh: [马上, 立刻], en: [immediately, right away]}
      examples:
        - vi: Anh đợi dưới sảnh nhé, em xuống ngay.
          zh: 你在大厅等着，我马上下去。
          en: Wait in the lobby. I'll be down right away.
    - sense_key: exactly_at
      pos: adverb
      definitions:
        vi: Nhấn mạnh đúng vào một chỗ hoặc một lúc nào đó.
        zh: 强调正好在某个地点或时间。
        en: Stresses that something is exactly at a place or time.
      equivalents: {zh: [就, 正], en: [right, just]}
      examples:
        - vi: Bến xe buýt ở ngay trước cửa nhà tôi.
          zh: 公交车站就在我家门口。
          en: The bus stop is right outside my door.
  relations:
    collocation: [ngay lập tức, ngay cả]
    synonym: [luôn]
- headword: cùng
  frequency_level: 1
  senses:
    - sense_key: together
      pos: adverb
      definitions:
        vi: Cho biết nhiều người làm chung một việc.
        zh: 表示几个人共同做一件事。
        en: Shows that people do something with one another.
      equivalents: {zh: [一起, 一同], en: [together, along]}
      examples:
        - vi: Cho em đi cùng được không?
          zh: 我可以一起去吗？
          en: Can I come along?
        - vi: Nào, cả lớp cùng hát nhé!
          zh: 来，全班一起唱！
          en: Come on, class, let's sing together!
    - sense_key: same
      pos: adjective
      definitions:
        vi: Có chung một đặc điểm, nơi chốn hoặc thời gian.
        zh: 特点、地点或时间彼此一致。
        en: Sharing one feature, place or time.
      equivalents: {zh: [同, 相同], en: [same]}
      examples:
        - vi: Hóa ra hai chúng tôi sinh cùng ngày.
          zh: 原来我们俩是同一天出生的。
          en: It turns out we were born on the same day.
    - sense_key: with
      pos: preposition
      definitions:
        vi: Nêu người có mặt và tham gia với mình.
        zh: 引出陪同或共同参与的人。
        en: Introduces the person who joins in.
      equivalents: {zh: [跟, 和], en: [with]}
      examples:
        - vi: Năm nay tôi đón Tết cùng gia đình vợ.
          zh: 今年我跟妻子的家人一起过年。
          en: This year I'm spending Tet with my wife's family.
  relations:
    collocation: [cùng nhau, cùng lúc]
    synonym: [với, chung]
    antonym: [khác]
- headword: cùng nhau
  frequency_level: 2
  senses:
    - sense_key: together
      pos: adverb
      definitions:
        vi: Người này với người kia chung sức hoặc chung một hoạt động.
        zh: 彼此合力或共同参加某项活动。
        en: With each other, in a shared effort or activity.
      equivalents: {zh: [一起, 共同], en: [together]}
      examples:
        - vi: Hai chị em cùng nhau mở một tiệm bánh.
          zh: 姐妹俩一起开了一家面包店。
          en: The two sisters opened a bakery together.
  relations:
    antonym: [một mình]
    related: [cùng, nhau]
- headword: một mình
  frequency_level: 2
  senses:
    - sense_key: alone
      pos: adverb
      definitions:
        vi: Không có ai ở bên hoặc giúp sức.
        zh: 没有别人陪伴或帮助。
        en: Without anyone else's company or help.
      equivalents: {zh: [独自, 一个人], en: [alone, by oneself]}
      examples:
        - vi: Khuya rồi, em đừng đi bộ về một mình.
          zh: 太晚了，你别一个人走回去。
          en: It's late. Don't walk home alone.
  relations:
    antonym: [cùng nhau]
    related: [tự, riêng]
- headword: có lẽ
  frequency_level: 2
  senses:
    - sense_key: perhaps
      pos: adverb
      definitions:
        vi: Dùng khi đoán một điều mà mình không dám khẳng định.
        zh: 表示推测，不敢肯定。
        en: Used when you think something is so but are not sure.
      equivalents: {zh: [也许, 大概], en: [perhaps, maybe]}
      examples:
        - vi: Có lẽ mình đi nhầm đường rồi.
          zh: 我们也许走错路了。
          en: Maybe we've taken the wrong road.
  relations:
    synonym: [chắc, có thể]
    antonym: [chắc chắn]
- headword: chắc
  frequency_level: 2
  senses:
    - sense_key: probably
      pos: adverb
      definitions:
        vi: Dùng khi đoán rằng một điều có nhiều khả năng đúng.
        zh: 表示推测某事的可能性很大。
        en: Used to guess that something is very likely.
      equivalents: {zh: [大概, 想必], en: [probably]}
      examples:
        - vi: Giờ này chắc bọn trẻ ngủ rồi.
          zh: 这个时间孩子们大概已经睡了。
          en: The kids are probably asleep by now.
    - sense_key: sure
      pos: adjective
      definitions:
        vi: Tin là đúng, không nghi ngờ.
        zh: 相信没有错，不怀疑。
        en: Having no doubt about something.
      equivalents: {zh: [确定, 肯定], en: [sure]}
      examples:
        - vi: Anh có chắc là đã khóa cửa không?
          zh: 你确定锁门了吗？
          en: Are you sure you locked the door?
    - sense_key: firm
      pos: adjective
      definitions:
        vi: Vững và bền, khó lung lay hay tuột ra.
        zh: 坚固，不容易松动。
        en: Strong and not likely to wobble or come loose.
      equivalents: {zh: [结实, 牢固], en: [firm, sturdy]}
      examples:
        - vi: Cái thang này cũ nhưng còn chắc lắm.
          zh: 这架梯子虽然旧，但还很结实。
          en: This ladder is old but still very sturdy.
  relations:
    collocation: [chưa chắc]
    synonym: [có lẽ, chắc chắn]
- headword: chắc chắn
  frequency_level: 2
  senses:
    - sense_key: certainly
      pos: adverb
      definitions:
        vi: Khẳng định một điều là đúng hoặc nhất định xảy ra.
        zh: 断定某事属实或必然发生。
        en: States that something is true or bound to happen.
      equivalents: {zh: [一定, 肯定], en: [certainly, definitely]}
      examples:
        - vi: Mẹ chắc chắn sẽ thích món quà này.
          zh: 妈妈一定会喜欢这份礼物。
          en: Mom will definitely like this present.
    - sense_key: sure
      pos: adjective
      definitions:
        vi: Tin hẳn là đúng, không còn nghi ngờ gì.
        zh: 完全相信，毫不怀疑。
        en: Completely free of doubt.
      equivalents: {zh: [确定, 有把握], en: [sure, certain]}
      examples:
        - vi: Em chưa chắc chắn lắm về đáp án này.
          zh: 我对这个答案还不太确定。
          en: I'm not very sure about this answer yet.
    - sense_key: solid
      pos: adjective
      definitions:
        vi: Được làm vững vàng, khó hỏng hay đổ.
        zh: 做得很坚固，不容易坏或倒。
        en: Strongly built and unlikely to break or fall.
      equivalents: {zh: [牢固, 结实], en: [solid, sturdy]}
      examples:
        - vi: Nhà ở vùng biển phải xây thật chắc chắn.
          zh: 沿海的房子必须盖得很牢固。
          en: Houses on the coast have to be solidly built.
  relations:
    synonym: [chắc, tất nhiên]
    antonym: [có lẽ]
- headword: tất nhiên
  frequency_level: 2
  senses:
    - sense_key: of_course
      pos: adverb
      definitions:
        vi: Cho biết điều đó là hiển nhiên, không cần bàn cãi.
        zh: 表示事情理应如此，不必怀疑。
        en: Shows that something is obvious or only to be expected.
      equivalents: {zh: [当然], en: [of course, naturally]}
      examples:
        - vi: Mới học thì tất nhiên là hay nói sai.
          zh: 刚开始学，当然会经常说错。
          en: Of course you make mistakes when you've only just started.
  relations:
    related: [chắc chắn, chứ]
- headword: hình như
  frequency_level: 2
  senses:
    - sense_key: seemingly
      pos: adverb
      definitions:
        vi: Dùng khi đoán dựa trên điều mình thấy, nghe hoặc nhớ không rõ.
        zh: 表示根据模糊的见闻或记忆作出推测。
        en: Used for a guess based on a vague impression or memory.
      equivalents: {zh: [好像, 似乎], en: [seem, apparently]}
      examples:
        - vi: Hình như có ai đang gõ cửa.
          zh: 好像有人在敲门。
          en: Someone seems to be knocking at the door.
  relations:
    synonym: [có lẽ]
    related: [chắc, như]
- headword: thật ra
  frequency_level: 2
  senses:
    - sense_key: actually
      pos: adverb
      definitions:
        vi: Dùng để nói điều đúng, khác với điều người ta tưởng.
        zh: 用来说出跟别人所想不同的实情。
        en: Introduces the truth when it differs from what people think.
      equivalents: {zh: [其实], en: [actually, in fact]}
      examples:
        - vi: Trông thầy nghiêm thế thôi, thật ra thầy rất vui tính.
          zh: 老师只是看着严肃，其实很风趣。
          en: The teacher only looks strict; he's actually very funny.
  relations:
    related: [thật, nói thật]
- headword: khoảng
  frequency_level: 2
  senses:
    - sense_key: approximately
      pos: adverb
      definitions:
        vi: Đứng trước con số để cho biết đó là ước chừng.
        zh: 用在数字前，表示是估计的数目。
        en: Placed before a number to show that it is an estimate.
      equivalents: {zh: [大约, 左右], en: [about, approximately]}
      examples:
        - vi: Đi bộ ra biển mất khoảng mười lăm phút.
          zh: 走到海边大约要十五分钟。
          en: It takes about fifteen minutes to walk to the beach.
    - sense_key: interval
      pos: noun
      definitions:
        vi: Phần không gian hoặc thời gian có giới hạn.
        zh: 有一定范围的空间或时间。
        en: A limited stretch of space or time.
      equivalents: {zh: [段, 间隔], en: [period, space, interval]}
      examples:
        - vi: Đó là khoảng thời gian vui nhất đời tôi.
          zh: 那是我一生中最快乐的一段时光。
          en: That was the happiest period of my life.
  relations:
    collocation: [khoảng cách]
    related: [gần, hơn]
- headword: hầu hết
  frequency_level: 2
  senses:
    - sense_key: most
      pos: determiner
      definitions:
        vi: Gần như toàn bộ, chỉ trừ một số rất ít.
        zh: 接近全部，只有极少数例外。
        en: Nearly the whole number, with few exceptions.
      equivalents: {zh: [绝大多数, 大部分], en: [most, almost all]}
      examples:
        - vi: Mùng một Tết, hầu hết các cửa hàng đều đóng cửa.
          zh: 大年初一，绝大多数商店都不营业。
          en: Almost all the shops are closed on the first day of Tet.
  relations:
    related: [tất cả, đều, một số]
- headword: càng
  frequency_level: 2
  senses:
    - sense_key: the_more
      pos: adverb
      definitions:
        vi: Cho biết mức độ tăng lên theo một điều khác, thường dùng thành cặp.
        zh: 表示程度随着另一情况加深，常成对使用。
        en: Shows that one thing increases along with another, often used twice.
      equivalents: {zh: [越, 更加], en: [the more, even more]}
      examples:
        - vi: Bài hát này càng nghe càng thấy hay.
          zh: 这首歌越听越好听。
          en: The more I listen to this song, the more I like it.
    - sense_key: pincer
      pos: noun
      classifier: cái
      definitions:
        vi: Chân lớn có kẹp của con cua hoặc con tôm.
        zh: 螃蟹或虾用来夹东西的大脚。
        en: The large gripping limb of a crab or lobster.
      equivalents: {zh: [螯, 钳子], en: [claw, pincer]}
      examples:
        - vi: Con cua này có hai cái càng to quá.
          zh: 这只螃蟹的两只钳子真大。
          en: This crab has two huge claws.
  relations:
    collocation: [ngày càng]
    related: [hơn, dần]
- headword: cứ
  frequency_level: 2
  senses:
    - sense_key: go_ahead
      pos: adverb
      definitions:
        vi: Dùng để bảo ai làm việc gì mà không cần ngại.
        zh: 用来让对方放心去做，不必顾虑。
        en: Tells someone to do something without hesitating.
      equivalents: {zh: [尽管, 只管], en: [just, go ahead]}
      examples:
        - vi: Chị cứ xem thoải mái, không mua cũng không sao.
          zh: 您尽管看，不买也没关系。
          en: Go ahead and look around. You don't have to buy anything.
    - sense_key: keep_on
      pos: adverb
      definitions:
        vi: Cho biết một việc tiếp diễn hoặc lặp lại không dứt.
        zh: 表示事情持续或反复，停不下来。
        en: Shows that something goes on or repeats persistently.
      equivalents: {zh: [老是, 一直], en: [keep, constantly]}
      examples:
        - vi: Máy tính của tôi cứ tự tắt.
          zh: 我的电脑老是自动关机。
          en: My computer keeps shutting itself off.
    - sense_key: whenever
      pos: conjunction
      definitions:
        vi: Nêu điều kiện mà lần nào có cũng dẫn đến một kết quả.
        zh: 表示每次出现某种条件都有同样的结果。
        en: Introduces a condition that always brings the same result.
      equivalents: {zh: [每逢, 一], en: [whenever, every]}
      examples:
        - vi: Cứ mưa to là ngõ này ngập.
          zh: 一下大雨，这条巷子就会被淹。
          en: This alley floods whenever it rains hard.
  relations:
    related: [vẫn, mãi, tiếp tục]
- headword: mãi
  frequency_level: 2
  senses:
    - sense_key: for_a_long_time
      pos: adverb
      definitions:
        vi: Cho biết một việc kéo dài rất lâu, hơn mức mong đợi.
        zh: 表示事情持续的时间比预想的长得多。
        en: Shows that something goes on much longer than expected.
      equivalents: {zh: [一直, 半天], en: [for ages, on and on]}
      examples:
        - vi: Tôi tìm mãi mà không thấy cái ví.
          zh: 我找了半天也没找到钱包。
          en: I looked for ages but couldn't find my wallet.
    - sense_key: forever
      pos: adverb
      definitions:
        vi: Kéo dài về sau, không bao giờ chấm dứt.
        zh: 一直延续下去，没有终止。
        en: For all the time to come.
      equivalents: {zh: [永远], en: [forever]}
      examples:
        - vi: Chúng em sẽ nhớ mãi lời cô dặn.
          zh: 我们会永远记住老师的嘱咐。
          en: We will remember your advice forever.
    - sense_key: as_late_as
      pos: particle
      definitions:
        vi: Đứng trước từ chỉ thời gian hoặc nơi chốn để nhấn mạnh là rất muộn hay rất xa.
        zh: 用在时间或地点前，强调很晚或很远。
        en: Placed before a time or place to stress how late or far it is.
      equivalents: {zh: [直到, 远在], en: [not until, as far as]}
      examples:
        - vi: Mãi hôm qua tôi mới biết tin.
          zh: 直到昨天我才知道这个消息。
          en: I didn't hear the news until yesterday.
  relations:
    collocation: [mãi mãi]
    related: [lâu, cứ, luôn]
- headword: bỗng
  frequency_level: 3
  senses:
    - sense_key: suddenly
      pos: adverb
      definitions:
        vi: Cho biết một việc xảy ra bất ngờ, không báo trước.
        zh: 表示事情来得很快，出人意料。
        en: Shows that something happens without warning.
      equivalents: {zh: [忽然, 突然], en: [suddenly]}
      examples:
        - vi: Trời đang nắng bỗng tối sầm lại.
          zh: 本来是大晴天，天色忽然暗了下来。
          en: The sun was shining when the sky suddenly went dark.
  relations:
    collocation: [bỗng nhiên]
    antonym: [dần]
- headword: dần
  frequency_level: 3
  senses:
    - sense_key: gradually
      pos: adverb
      definitions:
        vi: Từng chút một, qua một thời gian.
        zh: 随着时间一点儿一点儿地变化。
        en: Little by little over time.
      equivalents: {zh: [渐渐, 逐渐], en: [gradually]}
      examples:
        - vi: Tôi đã quen dần với giao thông ở đây.
          zh: 我已经渐渐习惯了这里的交通。
          en: I've gradually gotten used to the traffic here.
  relations:
    antonym: [bỗng]
    related: [chậm, ngày càng]
- headword: cuối cùng
  frequency_level: 2
  senses:
    - sense_key: finally
      pos: adverb
      definitions:
        vi: Sau một thời gian dài hoặc sau mọi việc khác.
        zh: 经过很长时间或在其他事情都过去之后。
        en: After a long wait or after everything else.
      equivalents: {zh: [终于, 最后], en: [finally, in the end]}
      examples:
        - vi: Cuối cùng tôi cũng lấy được bằng lái.
          zh: 我终于拿到驾照了。
          en: I finally got my driver's license.
    - sense_key: last
      pos: adjective
      definitions:
        vi: Ở sau tất cả, sau đó không còn gì nữa.
        zh: 排在所有的后面，再没有别的。
        en: Coming after all the others.
      equivalents: {zh: [最后], en: [last, final]}
      examples:
        - vi: Ai ăn miếng bánh cuối cùng rồi?
          zh: 谁把最后一块蛋糕吃了？
          en: Who ate the last piece of cake?
  relations:
    antonym: [đầu tiên]
    related: [cuối, kết thúc]
- headword: đầu tiên
  frequency_level: 2
  senses:
    - sense_key: first
      pos: adjective
      definitions:
        vi: Có trước tất cả những cái khác cùng loại.
        zh: 在同类中排在最前面的。
        en: Coming before all others of its kind.
      equivalents: {zh: [第一, 最初], en: [first]}
      examples:
        - vi: Tôi dùng tháng lương đầu tiên để mua quà cho bố mẹ.
          zh: 我用第一个月的工资给父母买了礼物。
          en: I spent my first paycheck on presents for my parents.
    - sense_key: firstly
      pos: adverb
      definitions:
        vi: Dùng để nêu việc cần làm trước mọi việc khác.
        zh: 用来引出最先要做的事。
        en: Introduces the step that comes before the rest.
      equivalents: {zh: [首先], en: [first, first of all]}
      examples:
        - vi: Đầu tiên, bạn ngâm gạo trong hai tiếng.
          zh: 首先，把米泡两个小时。
          en: First, soak the rice for two hours.
  relations:
    collocation: [lần đầu tiên]
    synonym: [thứ nhất]
    antonym: [cuối cùng]
- headword: đặc biệt
  frequency_level: 2
  senses:
    - sense_key: special
      pos: adjective
      definitions:
        vi: Khác hẳn và nổi bật so với những cái thông thường.
        zh: 跟一般的明显不同。
        en: Clearly different from what is usual.
      equivalents: {zh: [特别, 特殊], en: [special]}
      examples:
        - vi: Mẹ chỉ mặc áo dài vào những dịp đặc biệt.
          zh: 妈妈只在特别的场合穿奥黛。
          en: Mom wears her ao dai only on special occasions.
    - sense_key: especially
      pos: adverb
      definitions:
        vi: Ở mức cao hơn hẳn các trường hợp khác.
        zh: 程度明显高于其他情况。
        en: Much more than in other cases.
      equivalents: {zh: [特别, 尤其], en: [especially, particularly]}
      examples:
        - vi: Khách nước ngoài đặc biệt thích món nem rán.
          zh: 外国客人特别喜欢炸春卷。
          en: Foreign guests are especially fond of the fried spring rolls.
  relations:
    collocation: [đặc biệt là]
    antonym: [bình thường, thường]
- headword: hoàn toàn
  frequency_level: 2
  senses:
    - sense_key: completely
      pos: adverb
      definitions:
        vi: Trọn vẹn về mọi mặt, không trừ phần nào.
        zh: 表示各方面都如此，没有保留。
        en: In every respect, with nothing left out.
      equivalents: {zh: [完全], en: [completely, entirely]}
      examples:
        - vi: Hai anh em sinh đôi mà tính cách hoàn toàn khác nhau.
          zh: 兄弟俩是双胞胎，性格却完全不同。
          en: The brothers are twins, but their personalities are completely different.
  relations:
    related: [tất cả, hết]
- headword: có thể
  frequency_level: 1
  senses:
    - sense_key: can
      pos: auxiliary
      definitions:
        vi: Đứng trước động từ, cho biết có khả năng hoặc được phép làm.
        zh: 用在动词前，表示有能力或获得允许。
        en: Placed before a verb to show ability or permission.
      equivalents: {zh: [可以, 能], en: [can, be able to]}
      examples:
        - vi: Con vẹt này có thể bắt chước tiếng người.
          zh: 这只鹦鹉能模仿人说话。
          en: This parrot can imitate human speech.
        - vi: Anh có thể gửi hành lý ở quầy lễ tân.
          zh: 您可以把行李寄存在前台。
          en: You can leave your luggage at the front desk.
    - sense_key: may
      pos: adverb
      definitions:
        vi: Cho biết một việc có khả năng xảy ra nhưng chưa chắc.
        zh: 表示事情也许发生，但不确定。
        en: Shows that something is possible but not certain.
      equivalents: {zh: [可能], en: [may, might, possibly]}
      examples:
        - vi: Tối nay có thể em sẽ về muộn.
          zh: 今晚我可能会晚点儿回来。
          en: I might be home late tonight.
  relations:
    synonym: [được, có lẽ]
    antonym: [không thể]
- headword: không thể
  frequency_level: 2
  senses:
    - sense_key: cannot
      pos: auxiliary
      definitions:
        vi: Đứng trước động từ, cho biết không có khả năng hoặc điều kiện để làm.
        zh: 用在动词前，表示没有能力或条件去做。
        en: Placed before a verb to show that something is impossible.
      equivalents: {zh: [不能, 无法], en: [cannot, be unable to]}
      examples:
        - vi: Thiếu cà phê là tôi không thể tập trung.
          zh: 没有咖啡，我就无法集中精神。
          en: I can't concentrate without coffee.
  relations:
    antonym: [có thể]
    related: [không]
- headword: phải
  frequency_level: 1
  senses:
    - sense_key: must
      pos: auxiliary
      definitions:
        vi: Đứng trước động từ, cho biết việc đó là bắt buộc.
        zh: 用在动词前，表示非这样做不可。
        en: Placed before a verb to show that there is no choice.
      equivalents: {zh: [必须, 得], en: [must, have to]}
      examples:
        - vi: Bốn giờ tôi phải đi đón con.
          zh: 我四点得去接孩子。
          en: I have to pick up my kid at four.
        - vi: Vào chùa có phải bỏ giày không?
          zh: 进寺庙必须脱鞋吗？
          en: Do we have to take off our shoes in the pagoda?
    - sense_key: be_the_case
      pos: adjective
      definitions:
        vi: Dùng trong “có phải … không” để hỏi một điều có đúng không, và để đáp là đúng.
        zh: 用在“có phải … không”中询问是否如此，也用作肯定的回答。
        en: Used in “có phải … không” to ask whether something is so, and to answer that it is.
      equivalents: {zh: [是], en: [be so, yes]}
      examples:
        - vi: Anh có phải là người Huế không?
          zh: 你是不是顺化人？
          en: Are you from Hue?
    - sense_key: correct
      pos: adjective
      definitions:
        vi: Đúng với sự thật hoặc hợp với lẽ thường.
        zh: 符合事实或合乎道理。
        en: In line with the facts or with good sense.
      equivalents: {zh: [对, 是], en: [right, correct]}
      examples:
        - vi: Bác nói phải, sức khỏe là quan trọng nhất.
          zh: 您说得对，健康最重要。
          en: You're right, health matters most.
    - sense_key: right_side
      pos: adjective
      definitions:
        vi: Ở cùng phía với tay mà đa số người dùng để viết.
        zh: 在多数人写字用的那只手的一边。
        en: On the side of the hand that most people write with.
      equivalents: {zh: [右], en: [right]}
      examples:
        - vi: Mắt phải của tôi kém hơn mắt trái.
          zh: 我的右眼视力比左眼差。
          en: My right eye is weaker than my left.
    - sense_key: by_mishap
      pos: verb
      definitions:
        vi: Đứng sau động từ, cho biết không may gặp đúng thứ có hại.
        zh: 用在动词后，表示不巧碰上不好的东西。
        en: Follows a verb to show that you met with something bad by accident.
      equivalents: {zh: [到, 着], en: [accidentally]}
      examples:
        - vi: Nó giẫm phải cái đinh ngoài sân.
          zh: 他在院子里踩到了一颗钉子。
          en: He accidentally stepped on a nail in the yard.
  relations:
    collocation: [phải không, không phải, bên phải]
    synonym: [cần, đúng]
    antonym: [trái, sai]
- headword: cần
  frequency_level: 1
  senses:
    - sense_key: need
      pos: verb
      definitions:
        vi: Phải có hoặc phải làm vì thiếu thì không được.
        zh: 应该有或应该做，缺了就不行。
        en: To have to have or do something because it is necessary.
      equivalents: {zh: [需要], en: [need]}
      examples:
        - vi: Xin thị thực cần những giấy tờ gì?
          zh: 申请签证需要哪些材料？
          en: What documents do I need to apply for a visa?
        - vi: Tôi cần suy nghĩ thêm vài ngày.
          zh: 我需要再考虑几天。
          en: I need to think it over for a few more days.
    - sense_key: rod
      pos: noun
      classifier: cái
      definitions:
        vi: Thanh dài dùng để câu cá, nâng hoặc điều khiển vật gì.
        zh: 用来钓鱼、起吊或操纵的长杆。
        en: A long stick or bar for fishing, lifting or working a machine.
      equivalents: {zh: [竿, 杆], en: [rod, lever]}
      examples:
        - vi: Sáng sớm ông đã vác cần ra hồ câu cá.
          zh: 爷爷一大早就扛着鱼竿去湖边钓鱼了。
          en: Grandpa took his rod to the lake to fish first thing this morning.
  relations:
    collocation: [chỉ cần, không cần, cần thiết]
    synonym: [phải]
    related: [muốn, nên]
- headword: xong
  frequency_level: 2
  senses:
    - sense_key: finished
      pos: verb
      definitions:
        vi: Đã làm trọn một việc, thường đứng sau động từ khác.
        zh: 把事情全部做好，常用在别的动词后面。
        en: To have completed a task, often placed after another verb.
      equivalents: {zh: [完, 完成], en: [finish, done]}
      examples:
        - vi: Đọc xong thì cho tớ mượn nhé.
          zh: 你看完了借给我吧。
          en: Lend it to me when you finish reading it, okay?
  relations:
    collocation: [làm xong]
    antonym: [bắt đầu]
    related: [hết, rồi, kết thúc]
- headword: hết
  frequency_level: 1
  senses:
    - sense_key: run_out
      pos: verb
      definitions:
        vi: Không còn chút nào vì đã dùng hoặc bán cả rồi.
        zh: 用光或卖光，一点儿不剩。
        en: To have none left because it has all been used or sold.
      equivalents: {zh: [用完, 没了], en: [run out, be out of]}
      examples:
        - vi: Nhà mình hết gạo rồi anh ạ.
          zh: 老公，家里的米吃完了。
          en: Honey, we've run out of rice.
        - vi: Xin lỗi chị, hôm nay khách sạn hết phòng.
          zh: 抱歉，今天酒店没房间了。
          en: I'm sorry, we have no rooms left today.
    - sense_key: end
      pos: verb
      definitions:
        vi: Đến điểm cuối, không tiếp diễn nữa.
        zh: 到了终点，不再继续。
        en: To come to a stop and go on no longer.
      equivalents: {zh: [结束, 完], en: [end, be over]}
      examples:
        - vi: Đợi hết mưa rồi hãy về.
          zh: 等雨停了再走吧。
          en: Wait until the rain is over before you go.
    - sense_key: all
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ toàn bộ, không chừa lại gì.
        zh: 用在动词后，表示全部，没有剩余。
        en: Follows a verb to show that it applies to the whole lot.
      equivalents: {zh: [全, 光], en: [all, entirely]}
      examples:
        - vi: Khách về hết rồi, mình dọn dẹp thôi.
          zh: 客人全走了，我们收拾吧。
          en: The guests have all gone, so let's clean up.
    - sense_key: cost
      pos: verb
      definitions:
        vi: Tốn tổng cộng một số tiền hoặc một lượng thời gian.
        zh: 总共用掉一定的钱或时间。
        en: To take a certain total of money or time.
      equivalents: {zh: [花], en: [cost, take]}
      examples:
        - vi: Sửa cái xe này hết bao nhiêu tiền?
          zh: 修这辆车要花多少钱？
          en: How much will it cost to fix this bike?
    - sense_key: at_all
      pos: particle
      definitions:
        vi: Đặt cuối câu phủ định để nhấn mạnh.
        zh: 用在否定句末尾，加强语气。
        en: Ends a negative sentence to make it stronger.
      equivalents: {zh: [根本], en: [at all]}
      examples:
        - vi: Yên tâm, không ai trách em hết.
          zh: 放心，根本没有人怪你。
          en: Don't worry, nobody blames you at all.
  relations:
    collocation: [hết pin, hết hạn, hết giờ]
    antonym: [còn]
    related: [xong, hầu hết]
- headword: đủ
  frequency_level: 2
  senses:
    - sense_key: enough
      pos: adjective
      definitions:
        vi: Đạt tới số lượng hoặc mức cần có.
        zh: 达到所需的数量或程度。
        en: As much or as many as needed.
      equivalents: {zh: [够, 足够], en: [enough, sufficient]}
      examples:
        - vi: Có đủ ghế cho mọi người không?
          zh: 椅子够大家坐吗？
          en: Are there enough chairs for everyone?
    - sense_key: all_kinds
      pos: adjective
      definitions:
        vi: Có tất cả các thứ, không thiếu loại nào.
        zh: 各种都有，一样也不缺。
        en: Including every kind, with none missing.
      equivalents: {zh: [齐全, 各种], en: [all sorts of, complete]}
      examples:
        - vi: Chợ đêm bán đủ thứ, từ quần áo đến đồ ăn.
          zh: 夜市里从衣服到小吃，各种东西都有卖。
          en: The night market sells all sorts of things, from clothes to food.
  relations:
    collocation: [vừa đủ]
    antonym: [thiếu]
- headword: thêm
  frequency_level: 2
  senses:
    - sense_key: more
      pos: adverb
      definitions:
        vi: Đứng sau động từ, chỉ phần nhiều hơn so với cái đã có.
        zh: 用在动词后，表示在原有之外再多一些。
        en: Follows a verb to show an amount beyond what there already is.
      equivalents: {zh: [再, 多], en: [more, extra]}
      examples:
        - vi: Chúng tôi muốn ở thêm hai đêm.
          zh: 我们想再住两晚。
          en: We'd like to stay two more nights.
    - sense_key: add
      pos: verb
      definitions:
        vi: Cho vào để số lượng nhiều lên.
        zh: 放进去使数量增多。
        en: To put something in so that there is more.
      equivalents: {zh: [加, 添], en: [add]}
      examples:
        - vi: Thấy nhạt thì bạn thêm chút nước mắm.
          zh: 觉得淡就加点儿鱼露。
          en: If it tastes bland, add a little fish sauce.
  relations:
    synonym: [nữa]
    related: [tăng, giảm]
- headword: cũng được
  frequency_level: 3
  senses:
    - sense_key: fine_too
      pos: phrase
      definitions:
        vi: Dùng để chấp nhận một cách dễ dãi, không tỏ ra thích hay chê.
        zh: 表示可以接受，没有特别的好恶。
        en: Said to accept something without strong feelings either way.
      equivalents: {zh: [也行, 还可以], en: [fine, okay]}
      examples:
        - vi: Không có trà thì nước lọc cũng được.
          zh: 没有茶的话，白水也行。
          en: If there's no tea, water is fine.
  relations:
    related: [cũng, được]
- headword: vẫn còn
  frequency_level: 3
  senses:
    - sense_key: still
      pos: phrase
      definitions:
        vi: Nhấn mạnh rằng một thứ chưa hết hoặc chưa thay đổi.
        zh: 强调某事物没有消失或改变。
        en: Stresses that something has not run out or changed.
      equivalents: {zh: [仍然, 还], en: [still]}
      examples:
        - vi: Ăn đi, bánh vẫn còn nóng đấy.
          zh: 快吃吧，饼还热着呢。
          en: Eat up, the cakes are still warm.
  relations:
    related: [vẫn, còn]
- headword: còn lại
  frequency_level: 3
  senses:
    - sense_key: remaining
      pos: phrase
      definitions:
        vi: Chưa được dùng hoặc tính đến sau khi đã bớt đi một phần.
        zh: 去掉一部分之后留下来的。
        en: Left over after a part has been taken away.
      equivalents: {zh: [剩下, 其余], en: [remaining, the rest]}
      examples:
        - vi: Số tiền còn lại tôi sẽ trả vào tuần sau.
          zh: 剩下的钱我下周付。
          en: I'll pay the rest of the money next week.
  relations:
    related: [còn, lại]
- headword: làm lại
  frequency_level: 3
  senses:
    - sense_key: redo
      pos: phrase
      definitions:
        vi: Thực hiện thêm một lần vì lần trước chưa đạt.
        zh: 因为上次没做好而再做一次。
        en: To do something once more because it was not right.
      equivalents: {zh: [重做], en: [redo, start over]}
      examples:
        - vi: Quên lưu tệp nên tôi phải làm lại từ đầu.
          zh: 我忘了保存文件，只好从头重做。
          en: I forgot to save the file, so I had to start over.
  relations:
    related: [làm, lại]
- headword: hơn nữa
  frequency_level: 3
  senses:
    - sense_key: moreover
      pos: phrase
      definitions:
        vi: Dùng để nêu thêm một lý do hoặc một ý bổ sung.
        zh: 用来进一步补充理由或情况。
        en: Introduces a further reason or point.
      equivalents: {zh: [而且, 再说], en: [moreover, besides]}
      examples:
        - vi: Đi xe đạp rất tốt cho sức khỏe, hơn nữa lại không tốn xăng.
          zh: 骑自行车能锻炼身体，而且不费油。
          en: Cycling keeps you fit, and besides, it uses no gas.
    - sense_key: even_more
      pos: phrase
      definitions:
        vi: Ở mức cao hơn cả mức đã có.
        zh: 程度比现有的更进一步。
        en: To a still greater degree than now.
      equivalents: {zh: [更加], en: [even more]}
      examples:
        - vi: Học kỳ tới em sẽ cố gắng hơn nữa.
          zh: 下学期我会更加努力。
          en: I'll try even harder next semester.
  relations:
    related: [hơn, nữa]
- headword: chỉ cần
  frequency_level: 3
  senses:
    - sense_key: only_need
      pos: phrase
      definitions:
        vi: Nêu điều kiện duy nhất, có nó là đủ.
        zh: 提出唯一的条件，有它就够了。
        en: Introduces the one thing that is required.
      equivalents: {zh: [只要, 只需], en: [only need, as long as]}
      examples:
        - vi: Bác chỉ cần bấm nút này là máy chạy.
          zh: 您只要按这个按钮，机器就会启动。
          en: You only need to press this button and the machine starts.
  relations:
    related: [chỉ, cần]
- headword: không chỉ
  frequency_level: 3
  senses:
    - sense_key: not_only
      pos: phrase
      definitions:
        vi: Cho biết ngoài điều này còn có điều khác, thường đi với “mà còn”.
        zh: 表示除此之外还有别的，常跟“mà còn”搭配。
        en: Shows that there is more to add, usually paired with “mà còn”.
      equivalents: {zh: [不仅, 不但], en: [not only]}
      examples:
        - vi: Cô ấy không chỉ hát hay mà còn tự viết nhạc.
          zh: 她不仅唱得好，还自己作曲。
          en: She not only sings well but also writes her own music.
  relations:
    related: [không, chỉ]
- headword: mới tinh
  frequency_level: 4
  senses:
    - sense_key: brand_new
      pos: phrase
      definitions:
        vi: Còn nguyên như lúc vừa làm ra, chưa hề dùng.
        zh: 跟刚做出来一样，完全没用过。
        en: In perfect condition and never used.
      equivalents: {zh: [崭新, 全新], en: [brand new]}
      examples:
        - vi: Bé mặc bộ đồng phục mới tinh đến trường.
          zh: 孩子穿着崭新的校服去上学。
          en: She went to school in a brand new uniform.
  relations:
    related: [mới]
- headword: vừa mới
  frequency_level: 3
  senses:
    - sense_key: only_just
      pos: phrase
      definitions:
        vi: Nhấn mạnh rằng việc xảy ra cách đây rất ít thời gian.
        zh: 强调事情发生在极短的时间以前。
        en: Stresses that something happened a very short time ago.
      equivalents: {zh: [刚刚], en: [just, only just]}
      examples:
        - vi: Mẹ vừa mới lau nhà, đi cẩn thận nhé.
          zh: 妈妈刚刚拖过地，走路小心点儿。
          en: I've only just mopped the floor, so watch your step.
  relations:
    related: [vừa, mới]
- headword: mới đây
  frequency_level: 3
  senses:
    - sense_key: not_long_ago
      pos: phrase
      definitions:
        vi: Vào một lúc cách hiện tại không lâu.
        zh: 在离现在不远的某个时候。
        en: At a time only a little before now.
      equivalents: {zh: [不久前, 最近], en: [recently, not long ago]}
      examples:
        - vi: Mới đây, thành phố đã mở thêm một tuyến xe buýt.
          zh: 不久前，市里新开了一条公交线路。
          en: The city recently opened another bus route.
  relations:
    related: [mới, đây, gần đây]
- headword: vừa đủ
  frequency_level: 3
  senses:
    - sense_key: just_enough
      pos: phrase
      definitions:
        vi: Đúng bằng mức cần, không dư ra.
        zh: 正好达到需要的量，没有多余。
        en: Exactly as much as is needed, with nothing to spare.
      equivalents: {zh: [刚好够], en: [just enough]}
      examples:
        - vi: Lương của tôi chỉ vừa đủ trả tiền nhà và tiền ăn.
          zh: 我的工资刚好够付房租和饭钱。
          en: My salary is just enough for rent and food.
  relations:
    related: [vừa, đủ]
- headword: sắp tới
  frequency_level: 3
  senses:
    - sense_key: upcoming
      pos: phrase
      definitions:
        vi: Thuộc về khoảng thời gian ngay sau hiện tại.
        zh: 在不久以后就要到来的。
        en: Due to happen in the near future.
      equivalents: {zh: [即将到来, 接下来], en: [upcoming, coming]}
      examples:
        - vi: Cả đội đang tập cho giải đấu sắp tới.
          zh: 全队正在为即将到来的比赛训练。
          en: The team is training for the upcoming tournament.
  relations:
    related: [sắp, tới]
- headword: thật sự
  frequency_level: 3
  senses:
    - sense_key: truly
      pos: phrase
      definitions:
        vi: Nhấn mạnh rằng điều được nói là đúng, không hề phóng đại.
        zh: 强调所说的属实，毫不夸张。
        en: Stresses that you mean what you say.
      equivalents: {zh: [真的, 实在], en: [really, truly]}
      examples:
        - vi: Tôi thật sự không biết chuyện đó.
          zh: 我真的不知道那件事。
          en: I really didn't know about that.
  relations:
    related: [thật, sự]
- headword: nói thật
  frequency_level: 3
  senses:
    - sense_key: tell_the_truth
      pos: phrase
      definitions:
        vi: Nói đúng điều đã xảy ra hoặc điều mình nghĩ.
        zh: 照实说出发生的事或心里的想法。
        en: To say what really happened or what you really think.
      equivalents: {zh: [说实话], en: [tell the truth, to be honest]}
      examples:
        - vi: Con nói thật đi, ai làm vỡ cái bình?
          zh: 你说实话，花瓶是谁打碎的？
          en: Tell the truth. Who broke the vase?
  relations:
    related: [nói, thật]
- headword: luôn luôn
  frequency_level: 3
  senses:
    - sense_key: always
      pos: phrase
      definitions:
        vi: Nhấn mạnh rằng lần nào, lúc nào cũng như vậy.
        zh: 强调每时每刻或每一次都如此。
        en: Stresses that something is so every single time.
      equivalents: {zh: [总是, 始终], en: [always]}
      examples:
        - vi: Cửa nhà bác luôn luôn rộng mở với các cháu.
          zh: 伯伯家的门始终为你们敞开。
          en: My door is always open to you children.
  relations:
    related: [luôn]
- headword: thường xuyên
  frequency_level: 3
  senses:
    - sense_key: regularly
      pos: phrase
      definitions:
        vi: Nhiều lần và đều đặn, không bị ngắt quãng lâu.
        zh: 次数多而且不间断。
        en: Many times and without long gaps.
      equivalents: {zh: [经常], en: [regularly, frequently]}
      examples:
        - vi: Anh ấy thường xuyên đi công tác ở Đà Nẵng.
          zh: 他经常去岘港出差。
          en: He frequently travels to Da Nang on business.
  relations:
    related: [thường]
- headword: ngay lập tức
  frequency_level: 3
  senses:
    - sense_key: at_once
      pos: phrase
      definitions:
        vi: Liền tức khắc, không chậm một giây nào.
        zh: 一秒钟也不拖延。
        en: Without a second's delay.
      equivalents: {zh: [立即, 立刻], en: [at once, immediately]}
      examples:
        - vi: Nghe chuông báo cháy thì phải ra ngoài ngay lập tức.
          zh: 听到火警铃声必须立即撤到室外。
          en: If you hear the fire alarm, you must get out at once.
  relations:
    related: [ngay]
- headword: ngay cả
  frequency_level: 3
  senses:
    - sense_key: even
      pos: phrase
      definitions:
        vi: Nêu trường hợp khó ngờ nhất để nhấn mạnh, thường đi với “cũng”.
        zh: 举出最想不到的例子来强调，常跟“cũng”搭配。
        en: Introduces the least expected case for emphasis, usually with “cũng”.
      equivalents: {zh: [连, 甚至], en: [even]}
      examples:
        - vi: Từ này ngay cả người Việt cũng hay viết sai.
          zh: 这个词连越南人也常写错。
          en: Even Vietnamese people often misspell this word.
  relations:
    related: [ngay, cả]
- headword: cùng lúc
  frequency_level: 3
  senses:
    - sense_key: simultaneously
      pos: phrase
      definitions:
        vi: Vào đúng một thời điểm với việc khác.
        zh: 跟别的事在同一个时间。
        en: At the very moment that something else happens.
      equivalents: {zh: [同时], en: [at the same time, at once]}
      examples:
        - vi: Hai người nói cùng lúc thì tôi nghe sao được?
          zh: 你们俩同时说，我怎么听得清？
          en: How can I listen when you both talk at the same time?
  relations:
    related: [cùng, lúc]
- headword: chưa chắc
  frequency_level: 3
  senses:
    - sense_key: not_necessarily
      pos: phrase
      definitions:
        vi: Cho biết điều được nói có thể không đúng.
        zh: 表示所说的情况有可能不成立。
        en: Shows that something may turn out not to be so.
      equivalents: {zh: [不一定, 未必], en: [not necessarily]}
      examples:
        - vi: Hàng đắt chưa chắc đã tốt.
          zh: 贵的东西不一定就好。
          en: Expensive things aren't necessarily good.
  relations:
    related: [chưa, chắc]
- headword: khoảng cách
  frequency_level: 3
  senses:
    - sense_key: distance
      pos: phrase
      definitions:
        vi: Độ xa giữa hai điểm, hai người hoặc hai vật.
        zh: 两点、两人或两物之间相隔的长度。
        en: The amount of space between two points, people or things.
      equivalents: {zh: [距离], en: [distance, gap]}
      examples:
        - vi: Đường trơn, anh nhớ giữ khoảng cách với xe trước.
          zh: 路滑，记得跟前车保持距离。
          en: The road is slippery, so keep your distance from the car ahead.
  relations:
    related: [khoảng, cách]
- headword: ngày càng
  frequency_level: 3
  senses:
    - sense_key: increasingly
      pos: phrase
      definitions:
        vi: Có mức độ tăng lên theo thời gian.
        zh: 程度随着时间不断加深。
        en: To a greater degree as time passes.
      equivalents: {zh: [越来越], en: [more and more, increasingly]}
      examples:
        - vi: Giá nhà ở thành phố ngày càng cao.
          zh: 城里的房价越来越高。
          en: Housing in the city is getting more and more expensive.
  relations:
    related: [ngày, càng]
- headword: mãi mãi
  frequency_level: 3
  senses:
    - sense_key: forever
      pos: phrase
      definitions:
        vi: Suốt về sau, không có lúc kết thúc.
        zh: 从今往后，没有尽头。
        en: For all time, without end.
      equivalents: {zh: [永远], en: [forever]}
      examples:
        - vi: Chúng mình mãi mãi là bạn nhé!
          zh: 我们永远做朋友吧！
          en: Let's be friends forever!
  relations:
    related: [mãi]
- headword: bỗng nhiên
  frequency_level: 3
  senses:
    - sense_key: all_of_a_sudden
      pos: phrase
      definitions:
        vi: Một cách bất ngờ, không rõ vì sao.
        zh: 来得意外，不知道是什么原因。
        en: Unexpectedly and for no clear reason.
      equivalents: {zh: [忽然, 突然], en: [all of a sudden, suddenly]}
      examples:
        - vi: Nửa đêm con chó bỗng nhiên sủa ầm lên.
          zh: 半夜里狗忽然大叫起来。
          en: In the middle of the night the dog suddenly started barking.
  relations:
    related: [bỗng]
- headword: lần đầu tiên
  frequency_level: 3
  senses:
    - sense_key: first_time
      pos: phrase
      definitions:
        vi: Dịp một việc xảy ra mà trước đó chưa từng có.
        zh: 以前从没有过的那一回。
        en: The occasion when something happens that never has before.
      equivalents: {zh: [第一次], en: [first time]}
      examples:
        - vi: Đây là lần đầu tiên tôi nhìn thấy tuyết.
          zh: 这是我第一次看到雪。
          en: This is the first time I've seen snow.
  relations:
    related: [lần, đầu tiên]
- headword: đặc biệt là
  frequency_level: 3
  senses:
    - sense_key: in_particular
      pos: phrase
      definitions:
        vi: Dùng để nêu riêng trường hợp đáng chú ý nhất.
        zh: 用来单独指出最值得注意的一项。
        en: Singles out the case that deserves the most attention.
      equivalents: {zh: [特别是, 尤其是], en: [especially, in particular]}
      examples:
        - vi: Trời lạnh rất dễ ốm, đặc biệt là người già.
          zh: 天冷很容易生病，特别是老人。
          en: People get sick easily in cold weather, especially the elderly.
  relations:
    related: [đặc biệt, là, nhất là]
- headword: phải không
  frequency_level: 3
  senses:
    - sense_key: tag_question
      pos: phrase
      definitions:
        vi: Đặt cuối câu để hỏi xem điều mình nghĩ có đúng không.
        zh: 用在句末，确认自己的想法是否正确。
        en: Ends a sentence to check whether what you think is correct.
      equivalents: {zh: [是吗, 对吗], en: [right, is that so]}
      examples:
        - vi: Chị đặt bàn lúc bảy giờ, phải không ạ?
          zh: 您订的是七点的位子，对吗？
          en: You booked a table for seven o'clock, right?
  relations:
    related: [phải, không]
- headword: không phải
  frequency_level: 3
  senses:
    - sense_key: is_not
      pos: phrase
      definitions:
        vi: Dùng để phủ định một danh từ hoặc bác bỏ một nhận định.
        zh: 用来否定名词或某个判断。
        en: Used to negate a noun or to deny a statement.
      equivalents: {zh: [不是], en: [not, be not]}
      examples:
        - vi: Đây không phải là va li của tôi.
          zh: 这不是我的行李箱。
          en: This is not my suitcase.
    - sense_key: not_obliged
      pos: phrase
      definitions:
        vi: Đứng trước động từ, cho biết việc đó không bắt buộc.
        zh: 用在动词前，表示没有必要做。
        en: Placed before a verb to show that it is not required.
      equivalents: {zh: [不用, 不必], en: [not have to]}
      examples:
        - vi: Mai được nghỉ nên con không phải dậy sớm.
          zh: 明天放假，你不用早起。
          en: There's no school tomorrow, so you don't have to get up early.
  relations:
    related: [không, phải]
- headword: không cần
  frequency_level: 3
  senses:
    - sense_key: no_need
      pos: phrase
      definitions:
        vi: Cho biết thiếu thứ đó hoặc không làm việc đó cũng được.
        zh: 表示没有某物或不做某事也可以。
        en: Shows that you can do without something.
      equivalents: {zh: [不用, 不需要], en: [no need]}
      examples:
        - vi: Em không cần túi ni lông đâu ạ.
          zh: 我不需要塑料袋。
          en: I don't need a plastic bag, thanks.
  relations:
    related: [không, cần]
- headword: cần thiết
  frequency_level: 3
  senses:
    - sense_key: necessary
      pos: phrase
      definitions:
        vi: Quan trọng đến mức không thể thiếu.
        zh: 重要到不能缺少。
        en: So important that you cannot do without it.
      equivalents: {zh: [必要, 必需], en: [necessary, essential]}
      examples:
        - vi: Leo núi thì chỉ mang những đồ cần thiết thôi.
          zh: 爬山只带必需的东西就行了。
          en: Bring only what's necessary on the climb.
  relations:
    related: [cần]
- headword: hết pin
  frequency_level: 3
  senses:
    - sense_key: battery_dead
      pos: phrase
      definitions:
        vi: Không còn điện trong pin để máy chạy.
        zh: 电池里的电用光了。
        en: To have no charge left to run on.
      equivalents: {zh: [没电], en: [out of battery, dead]}
      examples:
        - vi: Máy tớ sắp hết pin, cậu có sạc không?
          zh: 我手机快没电了，你有充电器吗？
          en: My phone is almost dead. Do you have a charger?
  relations:
    related: [hết]
- headword: hết hạn
  frequency_level: 3
  senses:
    - sense_key: expire
      pos: phrase
      definitions:
        vi: Đã qua ngày cuối cùng còn dùng được hoặc còn hiệu lực.
        zh: 过了可以使用或有效的期限。
        en: To pass the last date of being valid or usable.
      equivalents: {zh: [过期, 到期], en: [expire]}
      examples:
        - vi: Hộp sữa này hết hạn từ hôm kia rồi.
          zh: 这盒牛奶前天就过期了。
          en: This carton of milk expired two days ago.
  relations:
    related: [hết]
- headword: hết giờ
  frequency_level: 3
  senses:
    - sense_key: time_is_up
      pos: phrase
      definitions:
        vi: Thời gian dành cho một việc đã kết thúc.
        zh: 规定的时间用完了。
        en: The time allowed for something has ended.
      equivalents: {zh: [时间到], en: [time is up]}
      examples:
        - vi: Hết giờ rồi, các em nộp bài đi.
          zh: 时间到了，请大家交卷。
          en: Time is up. Hand in your papers.
  relations:
    related: [hết, giờ]
- headword: làm xong
  frequency_level: 3
  senses:
    - sense_key: finish_doing
      pos: phrase
      definitions:
        vi: Thực hiện trọn vẹn một việc, không còn phần nào dở.
        zh: 把一件事全部完成。
        en: To get a task completely done.
      equivalents: {zh: [做完], en: [finish, complete]}
      examples:
        - vi: Bao giờ thợ mới làm xong cái mái nhà?
          zh: 工人什么时候才能把屋顶盖好？
          en: When will the builders finish the roof?
  relations:
    related: [làm, xong]
- headword: nhất định
  frequency_level: 3
  senses:
    - sense_key: definitely
      pos: adverb
      definitions:
        vi: Cho biết điều gì chắc chắn xảy ra, hoặc ai đó quyết không đổi ý.
        zh: 表示事情必然发生，或某人坚决不改主意。
        en: Says that something is sure to happen or that someone is set on it.
      equivalents: {zh: [一定], en: [definitely, certainly]}
      examples:
        - vi: Lần sau ra Hà Nội, nhất định tôi sẽ ghé thăm anh.
          zh: 下次去河内，我一定去看你。
          en: Next time I'm in Hanoi, I'll definitely come and see you.
    - sense_key: particular
      pos: adjective
      definitions:
        vi: Ở một mức hoặc một thời điểm đã được xác định.
        zh: 已经确定的某种程度或时间。
        en: Fixed at some particular level or time.
      equivalents: {zh: [一定的, 固定], en: [certain, fixed]}
      examples:
        - vi: Nên đi ngủ vào một giờ nhất định.
          zh: 最好在固定的时间睡觉。
          en: It's best to go to bed at a fixed time.
  relations:
    synonym: [chắc chắn]
    related: [phải]
