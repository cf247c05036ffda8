- headword: shop
  reading: ʃɑp
  frequency_level: 2
  senses:
    - sense_key: small_store
      pos: noun
      definitions:
        en: A small place that sells goods or services.
        zh: 出售商品或提供服务的小场所。
        vi: Nơi bán hàng hay làm dịch vụ có quy mô nhỏ.
      equivalents: {zh: [商店, 店], vi: [cửa hàng, tiệm]}
      examples:
        - en: The shop on the corner repairs watches.
          zh: 街角那家店修手表。
          vi: Tiệm ở góc phố có sửa đồng hồ.
    - sense_key: look_and_buy
      pos: verb
      definitions:
        en: To look for and buy things.
        zh: 挑选并购买商品。
        vi: Tìm chọn và mua hàng.
      equivalents: {zh: [买东西, 购物], vi: [mua sắm]}
      examples:
        - en: I try not to shop when I'm hungry.
          zh: 我尽量不在饿的时候买东西。
          vi: Tôi cố không đi mua sắm lúc đang đói.
  relations:
    collocation: [gift shop, shop around]
    synonym: [store]
    related: [shopping]
- headword: store
  reading: stɔr
  frequency_level: 2
  senses:
    - sense_key: retail_place
      pos: noun
      definitions:
        en: A building or room where goods are sold.
        zh: 在室内出售商品的场所。
        vi: Ngôi nhà hay gian phòng dùng để bán hàng.
      equivalents: {zh: [商店], vi: [cửa hàng]}
      examples:
        - en: I'm going to the store. Do we need eggs?
          zh: 我要去商店，家里要买鸡蛋吗？
          vi: Anh ra cửa hàng đây, nhà mình có cần trứng không?
    - sense_key: keep_for_later
      pos: verb
      definitions:
        en: To keep something in a place until it is needed.
        zh: 把东西放在某处以备使用。
        vi: Để vật gì ở một chỗ cho đến khi cần dùng.
      equivalents: {zh: [存放, 储存], vi: [cất giữ, bảo quản, lưu trữ]}
      examples:
        - en: Store the tea in a cool, dry place.
          zh: 把茶叶存放在阴凉干燥处。
          vi: Bảo quản trà ở nơi khô ráo, thoáng mát.
  relations:
    collocation: [convenience store]
    synonym: [shop]
    related: [supermarket]
- headword: supermarket
  reading: ˈsupɚˌmɑrkɪt
  frequency_level: 2
  senses:
    - sense_key: large_food_store
      pos: noun
      definitions:
        en: A large store where you take food and household goods from shelves.
        zh: 顾客自己挑选食品和日用品的大型商店。
        vi: Cửa hàng lớn, nơi khách tự chọn thực phẩm và đồ gia dụng.
      equivalents: {zh: [超市], vi: [siêu thị]}
      examples:
        - en: This supermarket delivers for free.
          zh: 这家超市免费送货。
          vi: Siêu thị này giao hàng miễn phí.
  relations:
    collocation: [supermarket chain]
    related: [store, market]
- headword: market
  reading: ˈmɑrkɪt
  frequency_level: 2
  senses:
    - sense_key: trading_place
      pos: noun
      definitions:
        en: A place where many sellers offer goods from stalls.
        zh: 许多摊贩集中卖东西的地方。
        vi: Nơi nhiều người bày sạp để mua bán.
      equivalents: {zh: [市场, 集市], vi: [chợ]}
      examples:
        - en: Vegetables are fresher at the morning market.
          zh: 早市上的蔬菜更新鲜。
          vi: Rau ở chợ sáng tươi hơn.
    - sense_key: demand
      pos: noun
      definitions:
        en: The people or area that a product can be sold to.
        zh: 某种商品可以销往的人群或地区。
        vi: Nhóm người hay khu vực có thể tiêu thụ một mặt hàng.
      equivalents: {zh: [市场], vi: [thị trường]}
      examples:
        - en: China is our biggest market.
          zh: 中国是我们最大的市场。
          vi: Trung Quốc là thị trường lớn nhất của chúng tôi.
  relations:
    collocation: [night market]
    related: [supermarket, sell]
- headword: shopping
  reading: ˈʃɑpɪŋ
  frequency_level: 2
  senses:
    - sense_key: buying_activity
      pos: noun
      definitions:
        en: The activity of looking for and buying things.
        zh: 挑选和购买商品的活动。
        vi: Hoạt động tìm chọn và mua hàng.
      equivalents: {zh: [购物], vi: [mua sắm]}
      examples:
        - en: My feet hurt after a day of shopping.
          zh: 逛街买了一天东西，我的脚都疼了。
          vi: Mua sắm cả ngày nên chân tôi mỏi nhừ.
  relations:
    collocation: [go shopping, shopping mall]
    related: [shop, buy]
- headword: price
  reading: praɪs
  frequency_level: 2
  senses:
    - sense_key: amount_asked
      pos: noun
      definitions:
        en: The amount of money you must pay for something.
        zh: 买某样东西要付的钱数。
        vi: Số tiền phải trả để mua một thứ.
      equivalents: {zh: [价格, 价钱], vi: [giá]}
      examples:
        - en: The price of pork has gone up again.
          zh: 猪肉的价格又涨了。
          vi: Giá thịt lợn lại tăng rồi.
  relations:
    collocation: [price tag, half price]
    related: [cost, expensive, cheap]
- headword: cost
  reading: kɔst
  frequency_level: 2
  senses:
    - sense_key: have_price
      pos: verb
      definitions:
        en: To have a certain price.
        zh: 需要付一定数目的钱。
        vi: Cần một số tiền nhất định mới mua hay làm được.
      equivalents: {zh: [花费, 要], vi: [có giá, tốn]}
      examples:
        - en: The repair cost more than the phone itself.
          zh: 修手机花的钱比手机本身还多。
          vi: Tiền sửa còn tốn hơn cả cái điện thoại.
    - sense_key: expense
      pos: noun
      definitions:
        en: The money needed to buy, make or do something.
        zh: 购买、生产或做某事所需的钱。
        vi: Khoản tiền cần để mua, sản xuất hay làm việc gì.
      equivalents: {zh: [费用, 成本], vi: [chi phí]}
      examples:
        - en: The four of us shared the cost of gas.
          zh: 我们四个人分摊了油费。
          vi: Bốn chúng tôi chia nhau chi phí xăng xe.
  relations:
    collocation: [cost of living]
    related: [price, pay]
- headword: expensive
  reading: ɪkˈspɛnsɪv
  frequency_level: 2
  senses:
    - sense_key: high_priced
      pos: adjective
      definitions:
        en: Costing a lot of money.
        zh: 价格高的。
        vi: Có giá cao.
      equivalents: {zh: [贵, 昂贵], vi: [đắt, mắc]}
      examples:
        - en: Cherries are expensive because they come from abroad.
          zh: 樱桃是进口的，所以很贵。
          vi: Anh đào đắt vì là hàng nhập khẩu.
  relations:
    collocation: [too expensive]
    antonym: [cheap]
- headword: cheap
  reading: tʃip
  frequency_level: 2
  senses:
    - sense_key: low_priced
      pos: adjective
      definitions:
        en: Costing little money.
        zh: 价格低的。
        vi: Có giá thấp.
      equivalents: {zh: [便宜], vi: [rẻ]}
      examples:
        - en: Watermelons are cheap in summer.
          zh: 夏天西瓜很便宜。
          vi: Mùa hè dưa hấu rẻ lắm.
    - sense_key: low_quality
      pos: adjective
      definitions:
        en: Low in quality as well as price.
        zh: 价格低，质量也差的。
        vi: Vừa ít tiền vừa kém chất lượng.
      equivalents: {zh: [廉价, 劣质], vi: [rẻ tiền]}
      examples:
        - en: The plastic buttons make the coat look cheap.
          zh: 塑料扣子让这件大衣显得很廉价。
          vi: Hàng cúc nhựa làm chiếc áo trông rẻ tiền.
  relations:
    collocation: [cheap flight]
    antonym: [expensive]
- headword: pay
  reading: peɪ
  frequency_level: 1
  senses:
    - sense_key: give_money
      pos: verb
      definitions:
        en: To give money for goods, services or work.
        zh: 为商品、服务或劳动给出钱。
        vi: Đưa tiền để đổi lấy hàng hóa, dịch vụ hay công sức.
      equivalents: {zh: [付钱, 支付], vi: [trả tiền, thanh toán]}
      examples:
        - en: Do we pay now or after the meal?
          zh: 我们是现在付钱还是吃完再付？
          vi: Chúng tôi trả tiền luôn hay ăn xong mới trả?
        - en: They paid me fifty dollars to paint the fence.
          zh: 他们付给我五十美元，让我刷围栏。
          vi: Họ trả tôi năm mươi đô để sơn hàng rào.
    - sense_key: wages
      pos: noun
      definitions:
        en: The money you receive for doing your job.
        zh: 工作得到的报酬。
        vi: Tiền nhận được do làm việc.
      equivalents: {zh: [工资, 薪水], vi: [lương]}
      examples:
        - en: The hours are long, but the pay is good.
          zh: 工作时间长，不过工资不错。
          vi: Giờ làm dài nhưng lương khá.
  relations:
    collocation: [pay for, pay back, pay attention, pay in cash]
    related: [buy, money, spend]
- headword: spend
  reading: spɛnd
  frequency_level: 2
  senses:
    - sense_key: use_money
      pos: verb
      definitions:
        en: To use money to buy things.
        zh: 把钱用掉。
        vi: Dùng tiền để mua sắm.
      equivalents: {zh: [花, 花费], vi: [tiêu, chi]}
      examples:
        - en: I spent too much on books this month.
          zh: 这个月我买书花得太多了。
          vi: Tháng này tôi tiêu quá nhiều vào sách.
    - sense_key: use_time
      pos: verb
      definitions:
        en: To pass time in a place or activity.
        zh: 把时间用在某个地方或某件事上。
        vi: Dùng thời gian ở một nơi hay cho một việc.
      equivalents: {zh: [度过, 花], vi: [dành, trải qua]}
      examples:
        - en: She spent two years writing her first novel.
          zh: 她花了两年写第一部小说。
          vi: Chị ấy dành hai năm để viết cuốn tiểu thuyết đầu tay.
  relations:
    collocation: [spend money, spend time]
    antonym: [save]
- headword: save
  reading: seɪv
  frequency_level: 2
  senses:
    - sense_key: keep_money
      pos: verb
      definitions:
        en: To keep money so that you can use it later.
        zh: 把钱留着以后用。
        vi: Giữ tiền lại để dùng về sau.
      equivalents: {zh: [存, 攒], vi: [để dành, dành dụm]}
      examples:
        - en: She's saving for a new motorcycle.
          zh: 她在攒钱买新摩托车。
          vi: Cô ấy đang để dành tiền mua xe máy mới.
    - sense_key: avoid_waste
      pos: verb
      definitions:
        en: To use less time, energy or other resources.
        zh: 少用时间、能源等。
        vi: Dùng ít thời gian, năng lượng hay của cải hơn.
      equivalents: {zh: [节省, 节约], vi: [tiết kiệm]}
      examples:
        - en: Shorter showers save water.
          zh: 洗澡快一点儿能节约用水。
          vi: Tắm nhanh hơn sẽ tiết kiệm nước.
    - sense_key: rescue
      pos: verb
      definitions:
        en: To get someone or something out of danger.
        zh: 使人或物脱离危险。
        vi: Đưa người hay vật ra khỏi nguy hiểm.
      equivalents: {zh: [救], vi: [cứu]}
      examples:
        - en: A fisherman saved the boy from drowning.
          zh: 一位渔民救起了溺水的男孩。
          vi: Một ngư dân đã cứu cậu bé khỏi chết đuối.
    - sense_key: store_data
      pos: verb
      definitions:
        en: To make a computer or phone keep your work.
        zh: 让电脑或手机把内容留下来。
        vi: Cho máy tính hay điện thoại giữ lại dữ liệu.
      equivalents: {zh: [保存], vi: [lưu]}
      examples:
        - en: The power went out before I could save the file.
          zh: 我还没来得及保存文件就停电了。
          vi: Tôi chưa kịp lưu tệp thì mất điện.
    - sense_key: reserve
      pos: verb
      definitions:
        en: To keep something for another person or for a later time.
        zh: 把东西留着给别人或以后用。
        vi: Giữ lại thứ gì cho người khác hoặc cho lúc khác.
      equivalents: {zh: [留], vi: [để phần, giữ]}
      examples:
        - en: Save me a slice of that cake!
          zh: 那个蛋糕给我留一块！
          vi: Để phần tớ một miếng bánh nhé!
  relations:
    collocation: [save money, save time]
    antonym: [spend]
    related: [keep]
- headword: borrow
  reading: ˈbɑroʊ
  frequency_level: 2
  senses:
    - sense_key: take_temporarily
      pos: verb
      definitions:
        en: To take something from someone with a promise to return it.
        zh: 暂时使用别人的东西，用后归还。
        vi: Lấy dùng tạm đồ hay tiền của người khác rồi sẽ trả.
      equivalents: {zh: [借, 借用], vi: [mượn, vay]}
      examples:
        - en: We borrowed a ladder from the neighbors.
          zh: 我们向邻居借了一把梯子。
          vi: Chúng tôi mượn hàng xóm cái thang.
  relations:
    collocation: [borrow money]
    antonym: [lend]
- headword: lend
  reading: lɛnd
  frequency_level: 2
  senses:
    - sense_key: give_temporarily
      pos: verb
      definitions:
        en: To let someone use something that they will return later.
        zh: 把东西暂时给别人用，以后收回。
        vi: Để người khác dùng tạm đồ hay tiền của mình rồi nhận lại sau.
      equivalents: {zh: [借给], vi: [cho mượn, cho vay]}
      examples:
        - en: I lent him my tent and never saw it again.
          zh: 我把帐篷借给了他，就再也没见着。
          vi: Tôi cho anh ta mượn cái lều rồi mất hút luôn.
  relations:
    collocation: [lend a hand]
    antonym: [borrow]
- headword: choose
  reading: tʃuz
  frequency_level: 2
  senses:
    - sense_key: select
      pos: verb
      definitions:
        en: To decide which one you want out of several.
        zh: 从几个当中决定要哪一个。
        vi: Quyết định lấy cái nào trong số nhiều cái.
      equivalents: {zh: [选择, 挑], vi: [chọn]}
      examples:
        - en: Help me choose a tie for the interview.
          zh: 帮我挑一条面试戴的领带。
          vi: Chọn giúp anh một cái cà vạt để đi phỏng vấn.
  relations:
    collocation: [choose between]
    synonym: [pick]
    related: [decide]
- headword: cash
  reading: kæʃ
  frequency_level: 2
  senses:
    - sense_key: physical_money
      pos: noun
      definitions:
        en: Money in the form of bills and coins.
        zh: 纸币和硬币形式的钱。
        vi: Tiền ở dạng tờ giấy và đồng xu.
      equivalents: {zh: [现金], vi: [tiền mặt]}
      examples:
        - en: I hardly ever carry cash anymore.
          zh: 我现在几乎不带现金了。
          vi: Giờ tôi hầu như không mang tiền mặt nữa.
  relations:
    collocation: [pay in cash]
    related: [money, card]
- headword: card
  reading: kɑrd
  frequency_level: 2
  senses:
    - sense_key: plastic_card
      pos: noun
      definitions:
        en: A small piece of plastic used to pay or to show who you are.
        zh: 用来付款或证明身份的小塑料片。
        vi: Miếng nhựa nhỏ dùng để thanh toán hay xác nhận danh tính.
      equivalents: {zh: [卡], vi: [thẻ]}
      examples:
        - en: The machine won't accept my card.
          zh: 这台机器刷不了我的卡。
          vi: Máy không nhận thẻ của tôi.
    - sense_key: greeting_card
      pos: noun
      definitions:
        en: Folded stiff paper with a picture, sent with a message on special days.
        zh: 在特别的日子写上祝福送人的硬纸片。
        vi: Tấm bìa có hình, ghi lời chúc để gửi vào dịp đặc biệt.
      equivalents: {zh: [贺卡], vi: [thiệp]}
      examples:
        - en: Everyone in the office signed her birthday card.
          zh: 办公室里每个人都在她的生日贺卡上签了名。
          vi: Cả văn phòng đều ký vào thiệp sinh nhật của chị ấy.
    - sense_key: playing_card
      pos: noun
      definitions:
        en: One of a set of printed pieces used in games such as poker.
        zh: 玩扑克等游戏用的一套纸片中的一张。
        vi: Một tấm trong bộ dùng để chơi các trò như tú lơ khơ.
      equivalents: {zh: [牌, 纸牌], vi: [lá bài, bài]}
      examples:
        - en: Pick a card, but don't show it to me.
          zh: 抽一张牌，但别给我看。
          vi: Rút một lá bài đi, nhưng đừng cho tôi xem.
  relations:
    collocation: [credit card]
    related: [cash, pay]
- headword: dollar
  reading: ˈdɑlɚ
  frequency_level: 2
  senses:
    - sense_key: currency_unit
      pos: noun
      definitions:
        en: The unit of money in the US and several other countries.
        zh: 美国等一些国家的货币单位。
        vi: Đơn vị tiền tệ của Mỹ và một số nước khác.
      equivalents: {zh: [美元, 元], vi: [đô la, đô]}
      examples:
        - en: Everything on this shelf is one dollar.
          zh: 这个货架上的东西都是一美元。
          vi: Mọi thứ trên kệ này đều có giá một đô la.
  relations:
    collocation: [dollar bill]
    related: [money, cash]
- headword: bill
  reading: bɪl
  frequency_level: 2
  senses:
    - sense_key: payment_request
      pos: noun
      definitions:
        en: A statement of how much you owe.
        zh: 写明应付多少钱的单据。
        vi: Giấy ghi số tiền phải trả.
      equivalents: {zh: [账单], vi: [hóa đơn]}
      examples:
        - en: Our electricity bill doubles in summer.
          zh: 夏天我们的电费账单会翻一倍。
          vi: Mùa hè hóa đơn tiền điện nhà tôi tăng gấp đôi.
    - sense_key: banknote
      pos: noun
      definitions:
        en: A piece of paper money.
        zh: 用纸印制的钱。
        vi: Tiền được in trên giấy.
      equivalents: {zh: [纸币, 钞票], vi: [tờ tiền]}
      examples:
        - en: Do you have any smaller bills?
          zh: 您有面值小一点儿的钞票吗？
          vi: Anh có tờ tiền nào nhỏ hơn không?
  relations:
    collocation: [split the bill, dollar bill]
    related: [pay, check]
- headword: gift
  reading: ɡɪft
  frequency_level: 2
  senses:
    - sense_key: present
      pos: noun
      definitions:
        en: Something you give to please or thank someone.
        zh: 为表示心意或感谢而送人的东西。
        vi: Vật đem tặng để tỏ tình cảm hay cảm ơn.
      equivalents: {zh: [礼物], vi: [quà, món quà]}
      examples:
        - en: Should we bring a gift for the host?
          zh: 我们要不要给主人带份礼物？
          vi: Mình có nên mang quà cho chủ nhà không?
    - sense_key: talent
      pos: noun
      definitions:
        en: A natural ability to do something well.
        zh: 生来就有的某种才能。
        vi: Khả năng bẩm sinh làm tốt một việc.
      equivalents: {zh: [天赋], vi: [năng khiếu]}
      examples:
        - en: Your daughter has a gift for languages.
          zh: 你女儿很有语言天赋。
          vi: Con gái chị có năng khiếu ngoại ngữ.
  relations:
    collocation: [gift shop]
    synonym: [present]
    related: [give]
- headword: customer
  reading: ˈkʌstəmɚ
  frequency_level: 2
  senses:
    - sense_key: buyer
      pos: noun
      definitions:
        en: Someone who buys from a store or business.
        zh: 到商店或企业购买东西的人。
        vi: Người mua của một cửa hàng hay doanh nghiệp.
      equivalents: {zh: [顾客, 客户], vi: [khách hàng]}
      examples:
        - en: The first ten customers get a free coffee.
          zh: 前十位顾客可以免费得到一杯咖啡。
          vi: Mười khách hàng đầu tiên được tặng một ly cà phê.
  relations:
    collocation: [customer service]
    related: [buy, store]
- headword: clothes
  reading: kloʊz
  frequency_level: 2
  senses:
    - sense_key: garments
      pos: noun
      definitions:
        en: The things people wear, such as shirts and pants.
        zh: 衬衫、裤子等穿在身上的东西。
        vi: Những thứ mặc trên người nói chung.
      equivalents: {zh: [衣服], vi: [quần áo]}
      examples:
        - en: Babies outgrow their clothes so quickly.
          zh: 宝宝长得快，衣服很快就小了。
          vi: Em bé lớn nhanh nên quần áo mau chật lắm.
  relations:
    collocation: [change clothes, wash clothes]
    related: [wear, shirt]
- headword: shirt
  reading: ʃɝt
  frequency_level: 2
  senses:
    - sense_key: upper_garment
      pos: noun
      definitions:
        en: A light piece of clothing for the upper body, often with a collar.
        zh: 穿在上身的单衣，多有领子。
        vi: Đồ mỏng mặc ở thân trên, thường có cổ.
      equivalents: {zh: [衬衫], vi: [áo sơ mi, áo]}
      examples:
        - en: A button is missing from your shirt.
          zh: 你的衬衫掉了一颗扣子。
          vi: Áo sơ mi của anh bị đứt một cái cúc.
  relations:
    collocation: [iron a shirt]
    related: [pants, jacket]
- headword: pants
  reading: pænts
  frequency_level: 2
  senses:
    - sense_key: trousers
      pos: noun
      definitions:
        en: Clothing for the lower body that covers each leg separately.
        zh: 穿在下身、有两条裤腿的衣服。
        vi: Đồ mặc ở thân dưới, có hai ống.
      equivalents: {zh: [裤子], vi: [quần]}
      examples:
        - en: We rolled up our pants and walked into the stream.
          zh: 我们卷起裤子走进了小溪。
          vi: Chúng tôi xắn quần lội xuống suối.
  relations:
    collocation: [long pants]
    related: [shirt, skirt]
- headword: dress
  reading: drɛs
  frequency_level: 2
  senses:
    - sense_key: garment
      pos: noun
      definitions:
        en: A piece of clothing with a top and a skirt joined together.
        zh: 上衣和裙子连成一体的衣服。
        vi: Trang phục có phần áo và phần váy may liền nhau.
      equivalents: {zh: [连衣裙], vi: [váy liền, đầm]}
      examples:
        - en: I had this dress made in Hoi An.
          zh: 这条连衣裙是我在会安定做的。
          vi: Chiếc đầm này tôi đặt may ở Hội An.
    - sense_key: put_on_clothes
      pos: verb
      definitions:
        en: To put on clothes, or wear clothes of a certain kind.
        zh: 把衣服套在身上，或作某种打扮。
        vi: Khoác trang phục lên người, hoặc chọn trang phục theo kiểu nào đó.
      equivalents: {zh: [穿衣服, 穿], vi: [mặc đồ, ăn mặc]}
      examples:
        - en: Dress warmly, it's freezing outside.
          zh: 穿暖和点儿，外面冷极了。
          vi: Mặc ấm vào, ngoài trời rét lắm.
  relations:
    collocation: [wedding dress, get dressed]
    related: [skirt, wear]
- headword: skirt
  reading: skɝt
  frequency_level: 2
  senses:
    - sense_key: garment
      pos: noun
      definitions:
        en: A piece of clothing that hangs from the waist and has no separate legs.
        zh: 从腰部垂下、不分裤腿的衣服。
        vi: Đồ mặc từ eo trở xuống, không chia ống.
      equivalents: {zh: [裙子, 半身裙], vi: [váy, chân váy]}
      examples:
        - en: The waist on this skirt is a little tight.
          zh: 这条裙子的腰有点儿紧。
          vi: Cái chân váy này hơi chật ở eo.
  relations:
    collocation: [short skirt]
    related: [dress, pants]
- headword: coat
  reading: koʊt
  frequency_level: 2
  senses:
    - sense_key: outer_garment
      pos: noun
      definitions:
        en: A warm piece of clothing worn over other clothes outdoors.
        zh: 出门时穿在最外面的保暖衣服。
        vi: Áo ấm mặc ngoài cùng khi ra đường.
      equivalents: {zh: [大衣, 外套], vi: [áo khoác]}
      examples:
        - en: Let me hang up your coat.
          zh: 我帮你把大衣挂起来。
          vi: Để tôi treo áo khoác cho chị.
    - sense_key: layer
      pos: noun
      definitions:
        en: A layer of paint or similar material on a surface.
        zh: 涂在物体表面的油漆等。
        vi: Một lượt sơn hay chất tương tự phủ lên bề mặt.
      equivalents: {zh: [层, 涂层], vi: [lớp]}
      examples:
        - en: The gate needs a second coat of paint.
          zh: 大门还得再刷一层漆。
          vi: Cánh cổng cần sơn thêm một lớp nữa.
  relations:
    collocation: [winter coat]
    related: [jacket]
- headword: jacket
  reading: ˈdʒækɪt
  frequency_level: 2
  senses:
    - sense_key: short_coat
      pos: noun
      definitions:
        en: A short coat that reaches the waist or hips.
        zh: 长度到腰部或臀部的短外衣。
        vi: Áo mặc ngoài, chỉ dài đến eo hay hông.
      equivalents: {zh: [夹克, 外套], vi: [áo khoác]}
      examples:
        - en: The zipper on my jacket is stuck.
          zh: 我夹克的拉链卡住了。
          vi: Khóa kéo áo khoác của tôi bị kẹt.
  relations:
    collocation: [leather jacket]
    related: [coat, shirt]
- headword: shoe
  reading: ʃu
  frequency_level: 2
  senses:
    - sense_key: footwear
      pos: noun
      definitions:
        en: A covering with a firm bottom that you wear on your foot.
        zh: 穿在脚上、走路时着地的东西。
        vi: Đồ mang ở chân, có đế và che kín bàn chân.
      equivalents: {zh: [鞋], vi: [giày]}
      examples:
        - en: Hold on, there's a stone in my shoe.
          zh: 等等，我鞋里有颗石子。
          vi: Đợi chút, có hòn sỏi trong giày tôi.
  relations:
    collocation: [running shoes, pair of shoes, shoe size]
    related: [sock, foot]
- headword: sock
  reading: sɑk
  frequency_level: 2
  senses:
    - sense_key: foot_garment
      pos: noun
      definitions:
        en: A soft covering for your foot, worn inside a shoe.
        zh: 穿在鞋里、贴着脚的软织物。
        vi: Đồ dệt mềm bọc bàn chân, mang bên trong giày.
      equivalents: {zh: [袜子], vi: [tất, vớ]}
      examples:
        - en: Your socks don't match!
          zh: 你的两只袜子不是一对！
          vi: Bạn đi tất cọc cạch kìa!
  relations:
    collocation: [wool socks]
    related: [shoe, pair]
- headword: hat
  reading: hæt
  frequency_level: 2
  senses:
    - sense_key: headwear
      pos: noun
      definitions:
        en: A covering that you wear on your head.
        zh: 戴在头上保暖或遮阳的东西。
        vi: Đồ đội trên đầu để che nắng hay giữ ấm.
      equivalents: {zh: [帽子], vi: [mũ, nón]}
      examples:
        - en: Grandma knitted a hat for the baby.
          zh: 奶奶给宝宝织了一顶帽子。
          vi: Bà đan cho em bé một chiếc mũ.
  relations:
    collocation: [straw hat]
    related: [head, wear]
- headword: glasses
  reading: ˈɡlæsɪz
  frequency_level: 2
  senses:
    - sense_key: eyeglasses
      pos: noun
      definitions:
        en: Two lenses in a frame that you wear to see better.
        zh: 戴在眼前帮助看清东西的用具。
        vi: Hai tròng gắn trong gọng, đeo để nhìn rõ hơn.
      equivalents: {zh: [眼镜], vi: [kính, mắt kính]}
      examples:
        - en: Hot soup always fogs up my glasses.
          zh: 一喝热汤，我的眼镜就起雾。
          vi: Cứ ăn canh nóng là kính tôi mờ hơi nước.
  relations:
    collocation: [wear glasses]
    related: [eye, glass]
- headword: bag
  reading: bæɡ
  frequency_level: 2
  senses:
    - sense_key: soft_container
      pos: noun
      definitions:
        en: A soft container for carrying things.
        zh: 用软材料做成、可以装东西随身携带的用具。
        vi: Đồ đựng bằng vật liệu mềm để mang theo.
      equivalents: {zh: [包, 袋子], vi: [túi]}
      examples:
        - en: Could you watch my bag for a minute?
          zh: 能帮我看一下包吗？
          vi: Bạn trông giúp tôi cái túi một lát được không?
  relations:
    collocation: [plastic bag]
    related: [luggage, pocket]
- headword: umbrella
  reading: ʌmˈbrɛlə
  frequency_level: 2
  senses:
    - sense_key: rain_cover
      pos: noun
      definitions:
        en: A folding cover on a handle that keeps off rain or sun.
        zh: 有柄、能开合，用来挡雨或遮阳的用具。
        vi: Đồ có cán, xòe gập được, dùng che mưa nắng.
      equivalents: {zh: [伞, 雨伞], vi: [ô, dù]}
      examples:
        - en: Come under my umbrella. You're getting wet.
          zh: 到我伞下来吧，你都淋湿了。
          vi: Vào đây che chung ô đi, bạn ướt hết rồi.
  relations:
    collocation: [folding umbrella]
    related: [rain]
- headword: wear
  reading: wɛr
  frequency_level: 2
  senses:
    - sense_key: have_on_body
      pos: verb
      definitions:
        en: To have clothes, shoes or jewelry on your body.
        zh: 身上有衣服、鞋帽或饰物。
        vi: Có quần áo, giày mũ hay trang sức trên người.
      equivalents: {zh: [穿, 戴], vi: [mặc, đeo, đội]}
      examples:
        - en: The students wear white shirts on Mondays.
          zh: 学生们星期一穿白衬衫。
          vi: Học sinh mặc áo trắng vào thứ Hai.
  relations:
    collocation: [wear glasses, wear out]
    related: [put on, clothes]
- headword: put on
  reading: pʊt ˈɑn
  frequency_level: 2
  senses:
    - sense_key: start_wearing
      pos: verb
      definitions:
        en: To place clothing or something similar on your body.
        zh: 把衣物等加到身上。
        vi: Đưa quần áo hay vật tương tự lên người.
      equivalents: {zh: [穿上, 戴上], vi: [mặc vào, đeo vào]}
      examples:
        - en: The dentist put on a pair of gloves.
          zh: 牙医戴上了一副手套。
          vi: Nha sĩ đeo găng tay vào.
    - sense_key: start_playing
      pos: verb
      definitions:
        en: To start playing music or a video.
        zh: 开始播放音乐或影片。
        vi: Cho nhạc hay phim bắt đầu phát.
      equivalents: {zh: [放], vi: [bật, mở]}
      examples:
        - en: Shall I put on some jazz?
          zh: 我放点儿爵士乐好吗？
          vi: Tôi mở chút nhạc jazz nhé?
  relations:
    collocation: [put on weight]
    antonym: [take off]
    related: [wear]
- headword: take off
  reading: teɪk ˈɔf
  frequency_level: 2
  senses:
    - sense_key: remove_clothing
      pos: verb
      definitions:
        en: To remove something you are wearing.
        zh: 把穿戴的东西从身上取下。
        vi: Bỏ thứ đang mặc hay đeo ra khỏi người.
      equivalents: {zh: [脱, 摘], vi: [cởi, tháo]}
      examples:
        - en: She took off her ring to knead the dough.
          zh: 她摘下戒指来揉面。
          vi: Chị ấy tháo nhẫn ra để nhào bột.
    - sense_key: leave_ground
      pos: verb
      definitions:
        en: To leave the ground and begin flying.
        zh: 飞机离开地面升空。
        vi: Rời mặt đất và bắt đầu bay.
      equivalents: {zh: [起飞], vi: [cất cánh]}
      examples:
        - en: I was asleep before the plane took off.
          zh: 飞机还没起飞我就睡着了。
          vi: Máy bay chưa cất cánh tôi đã ngủ rồi.
    - sense_key: have_leave
      pos: verb
      definitions:
        en: To have a period of time away from work.
        zh: 一段时间不去上班。
        vi: Không đi làm trong một khoảng thời gian.
      equivalents: {zh: [请假, 休假], vi: [nghỉ, xin nghỉ]}
      examples:
        - en: Can I take Monday off?
          zh: 我星期一可以请假吗？
          vi: Tôi xin nghỉ thứ Hai được không?
  relations:
    collocation: [take off your shoes]
    antonym: [put on]
- headword: size
  reading: saɪz
  frequency_level: 2
  senses:
    - sense_key: dimensions
      pos: noun
      definitions:
        en: How big or small something is.
        zh: 东西所占空间的多少。
        vi: Mức to hay nhỏ của một vật.
      equivalents: {zh: [大小, 尺寸], vi: [kích thước]}
      examples:
        - en: Their kitchen is twice the size of ours.
          zh: 他们的厨房有我们的两倍大。
          vi: Bếp nhà họ rộng gấp đôi bếp nhà mình.
    - sense_key: clothing_measure
      pos: noun
      definitions:
        en: One of the standard measurements for clothes and shoes.
        zh: 衣服和鞋的标准规格。
        vi: Một trong các số đo chuẩn của quần áo, giày dép.
      equivalents: {zh: [尺码, 号], vi: [cỡ, số]}
      examples:
        - en: Do you have this in a larger size?
          zh: 这个有大一号的吗？
          vi: Cái này có cỡ lớn hơn không?
  relations:
    collocation: [shoe size]
    related: [big, small, try on]
- headword: color
  reading: ˈkʌlɚ
  frequency_level: 2
  senses:
    - sense_key: hue
      pos: noun
      definitions:
        en: The quality of looking red, blue, green and so on.
        zh: 红、蓝、绿等由眼睛看到的特征。
        vi: Đặc điểm đỏ, xanh, vàng mà mắt nhìn thấy ở sự vật.
      equivalents: {zh: [颜色], vi: [màu, màu sắc]}
      examples:
        - en: What color is your suitcase?
          zh: 你的行李箱是什么颜色的？
          vi: Va li của bạn màu gì?
    - sense_key: add_color
      pos: verb
      definitions:
        en: To fill in a picture using crayons or paint.
        zh: 用蜡笔或颜料填满图画。
        vi: Dùng bút sáp hay màu vẽ phủ kín một hình.
      equivalents: {zh: [涂色], vi: [tô màu]}
      examples:
        - en: My niece colored the elephant purple.
          zh: 我侄女把大象涂成了紫色。
          vi: Cháu gái tôi tô con voi màu tím.
  relations:
    collocation: [change color]
    related: [red, blue, paint]
- headword: red
  reading: rɛd
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color of blood.
        zh: 像血那样的颜色。
        vi: Có màu như màu máu.
      equivalents: {zh: [红, 红色], vi: [đỏ]}
      examples:
        - en: Red lanterns hung along the street.
          zh: 街道两旁挂着红灯笼。
          vi: Đèn lồng đỏ treo dọc con phố.
  relations:
    collocation: [red envelope]
    related: [color, pink]
- headword: yellow
  reading: ˈjɛloʊ
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color of a ripe banana.
        zh: 像熟香蕉那样的颜色。
        vi: Có màu như chuối chín.
      equivalents: {zh: [黄, 黄色], vi: [vàng]}
      examples:
        - en: The rice fields are yellow at harvest time.
          zh: 收割的时候稻田一片金黄。
          vi: Đến mùa gặt, đồng lúa vàng rực.
  relations:
    collocation: [yellow card]
    related: [color, green]
- headword: blue
  reading: blu
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color of a clear sky.
        zh: 像晴朗的天空那样的颜色。
        vi: Có màu như bầu trời quang.
      equivalents: {zh: [蓝, 蓝色], vi: [xanh dương, xanh da trời]}
      examples:
        - en: The baby has her father's blue eyes.
          zh: 宝宝有一双跟爸爸一样的蓝眼睛。
          vi: Em bé có đôi mắt xanh giống bố.
  relations:
    collocation: [blue jeans]
    related: [color, sky]
- headword: green
  reading: ɡrin
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color of fresh grass.
        zh: 像青草那样的颜色。
        vi: Có màu như cỏ tươi.
      equivalents: {zh: [绿, 绿色], vi: [xanh lá, xanh]}
      examples:
        - en: Press the green button to start.
          zh: 按绿色按钮开始。
          vi: Bấm nút màu xanh lá để bắt đầu.
    - sense_key: eco_friendly
      pos: adjective
      definitions:
        en: Doing little harm to nature.
        zh: 对自然损害小的。
        vi: Ít gây hại cho thiên nhiên.
      equivalents: {zh: [环保], vi: [thân thiện với môi trường]}
      examples:
        - en: Cycling is a green way to get around.
          zh: 骑自行车是一种环保的出行方式。
          vi: Đạp xe là cách đi lại thân thiện với môi trường.
  relations:
    collocation: [green light, green tea]
    related: [color, grass]
- headword: white
  reading: waɪt
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color of snow or milk.
        zh: 像雪或牛奶那样的颜色。
        vi: Có màu như tuyết hay sữa.
      equivalents: {zh: [白, 白色], vi: [trắng]}
      examples:
        - en: White sneakers get dirty so easily.
          zh: 白色运动鞋太容易脏了。
          vi: Giày thể thao trắng rất dễ bẩn.
    - sense_key: light_skinned
      pos: adjective
      definitions:
        en: Belonging to a group of people with light skin, originally from Europe.
        zh: 属于肤色较浅、祖先来自欧洲的人群的。
        vi: Thuộc nhóm người có màu da sáng, gốc châu Âu.
      equivalents: {zh: [白人], vi: [da trắng]}
      examples:
        - en: Her mother is Vietnamese and her father is white.
          zh: 她妈妈是越南人，爸爸是白人。
          vi: Mẹ cô ấy là người Việt, còn bố là người da trắng.
  relations:
    collocation: [black and white]
    antonym: [black]
    related: [color]
- headword: black
  reading: blæk
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the darkest color, like coal.
        zh: 像煤那样最深的颜色。
        vi: Có màu tối nhất, như than.
      equivalents: {zh: [黑, 黑色], vi: [đen]}
      examples:
        - en: Black smoke was coming from the engine.
          zh: 发动机冒出了黑烟。
          vi: Khói đen bốc ra từ động cơ.
    - sense_key: without_milk
      pos: adjective
      definitions:
        en: Served without milk, when talking about coffee.
        zh: 指咖啡里没有加牛奶。
        vi: Không pha sữa, nói về cà phê.
      equivalents: {zh: [不加奶], vi: [đen]}
      examples:
        - en: I take my coffee black.
          zh: 我喝咖啡不加奶。
          vi: Tôi uống cà phê đen.
    - sense_key: dark_skinned
      pos: adjective
      definitions:
        en: Belonging to a group of people with dark skin, originally from Africa; often with a capital letter.
        zh: 属于肤色较深、祖先来自非洲的人群的，首字母常大写。
        vi: Thuộc nhóm người có màu da sẫm, gốc châu Phi; thường được viết hoa.
      equivalents: {zh: [黑人], vi: [da đen]}
      examples:
        - en: She became the city's first Black mayor.
          zh: 她成了这座城市的第一位黑人市长。
          vi: Bà trở thành thị trưởng da đen đầu tiên của thành phố.
  relations:
    collocation: [black and white]
    antonym: [white]
    related: [dark]
- headword: brown
  reading: braʊn
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color of soil or chocolate.
        zh: 像泥土或巧克力那样的颜色。
        vi: Có màu như đất hay sô-cô-la.
      equivalents: {zh: [棕色, 褐色], vi: [nâu]}
      examples:
        - en: Has anyone turned in a brown wallet?
          zh: 有人交来一个棕色的钱包吗？
          vi: Có ai nộp lại một chiếc ví màu nâu không?
  relations:
    collocation: [brown rice, brown sugar]
    related: [color, yellow]
- headword: gray
  reading: ɡreɪ
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having a color between black and white.
        zh: 介于黑和白之间的颜色。
        vi: Có màu ở giữa đen và trắng.
      equivalents: {zh: [灰, 灰色], vi: [xám]}
      examples:
        - en: The sky has been gray all week.
          zh: 整整一周，天空都是灰的。
          vi: Cả tuần nay trời xám xịt.
  relations:
    collocation: [gray hair]
    related: [black, white]
- headword: pink
  reading: pɪŋk
  frequency_level: 2
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having a color between red and white.
        zh: 红和白混合成的颜色。
        vi: Có màu pha giữa đỏ và trắng.
      equivalents: {zh: [粉色, 粉红色], vi: [hồng]}
      examples:
        - en: The peach tree is covered in pink blossoms.
          zh: 桃树上开满了粉色的花。
          vi: Cây đào nở đầy hoa màu hồng.
  relations:
    collocation: [pale pink]
    related: [red, color]
- headword: new
  reading: nu
  frequency_level: 1
  senses:
    - sense_key: recently_made
      pos: adjective
      definitions:
        en: Made, bought or started only a short time ago.
        zh: 刚做出、刚买来或刚出现的。
        vi: Vừa được làm ra, mua về hay bắt đầu.
      equivalents: {zh: [新], vi: [mới]}
      examples:
        - en: Is that a new haircut?
          zh: 你换新发型了？
          vi: Bạn vừa cắt kiểu tóc mới à?
        - en: These new boots are still a bit stiff.
          zh: 这双新靴子还有点儿硬。
          vi: Đôi bốt mới này đi vẫn còn hơi cứng.
    - sense_key: replacement
      pos: adjective
      definitions:
        en: Different from the one that you had or knew before.
        zh: 跟原来的不同，或以前不知道的。
        vi: Khác với cái mình có hoặc biết trước đây.
      equivalents: {zh: [新], vi: [mới]}
      examples:
        - en: This is my new number, so delete the old one.
          zh: 这是我的新号码，把旧的删了吧。
          vi: Đây là số mới của mình, cậu xóa số cũ đi nhé.
    - sense_key: unfamiliar
      pos: adjective
      definitions:
        en: Having just arrived and not yet used to a place or job.
        zh: 刚到某地或某个岗位，还不熟悉。
        vi: Vừa tới và chưa quen với một nơi hay công việc.
      equivalents: {zh: [新来的], vi: [mới đến]}
      examples:
        - en: I'm new here. Where's the cafeteria?
          zh: 我是新来的，请问食堂在哪儿？
          vi: Tôi mới đến, cho hỏi căng tin ở đâu?
  relations:
    collocation: [brand new, as good as new, new word, New Year]
    antonym: [old]
    related: [modern, fresh]
- headword: pocket
  reading: ˈpɑkɪt
  frequency_level: 2
  senses:
    - sense_key: clothing_pouch
      pos: noun
      definitions:
        en: A small bag sewn into clothing for carrying things.
        zh: 缝在衣服上用来装东西的部分。
        vi: Phần may vào quần áo để đựng đồ nhỏ.
      equivalents: {zh: [口袋], vi: [túi áo, túi quần]}
      examples:
        - en: Empty your pockets before you wash those jeans.
          zh: 洗牛仔裤之前把口袋掏空。
          vi: Lấy hết đồ trong túi quần ra rồi hãy giặt.
  relations:
    collocation: [pocket money]
    related: [bag, pants]
- headword: gift shop
  reading: ˈɡɪft ʃɑp
  frequency_level: 4
  senses:
    - sense_key: souvenir_store
      pos: phrase
      definitions:
        en: A store that sells souvenirs and small presents.
        zh: 卖纪念品和小礼物的商店。
        vi: Nơi bán đồ kỷ niệm và những món để tặng.
      equivalents: {zh: [礼品店], vi: [cửa hàng lưu niệm]}
      examples:
        - en: The museum gift shop has lovely postcards.
          zh: 博物馆的礼品店有很漂亮的明信片。
          vi: Cửa hàng lưu niệm của bảo tàng có bưu thiếp rất đẹp.
  relations: {related: [gift, shop]}
- headword: shop around
  reading: ʃɑp əˈraʊnd
  frequency_level: 4
  senses:
    - sense_key: compare_sellers
      pos: phrase
      definitions:
        en: To compare several sellers before you buy.
        zh: 买之前比较几家的价格和质量。
        vi: So sánh vài nơi bán trước khi mua.
      equivalents: {zh: [货比三家], vi: [khảo giá]}
      examples:
        - en: Laptop prices vary, so shop around.
          zh: 笔记本电脑价格差别很大，要货比三家。
          vi: Giá máy tính mỗi nơi một khác, nên đi khảo giá đã.
  relations: {related: [shop, around]}
- headword: convenience store
  reading: kənˈvinjəns stɔr
  frequency_level: 3
  senses:
    - sense_key: small_grocery
      pos: phrase
      definitions:
        en: A small store with long hours that sells snacks and everyday items.
        zh: 营业时间长、卖零食和日用品的小商店。
        vi: Cửa hàng nhỏ mở đến khuya, bán đồ ăn vặt và đồ dùng hằng ngày.
      equivalents: {zh: [便利店], vi: [cửa hàng tiện lợi]}
      examples:
        - en: Only the convenience store is open at this hour.
          zh: 这个时候只有便利店还开着。
          vi: Giờ này chỉ còn cửa hàng tiện lợi mở cửa.
  relations: {related: [store]}
- headword: supermarket chain
  reading: ˈsupɚˌmɑrkɪt tʃeɪn
  frequency_level: 4
  senses:
    - sense_key: retail_group
      pos: phrase
      definitions:
        en: A group of supermarkets with the same name and owner.
        zh: 名称相同、由同一家公司经营的多家超市。
        vi: Nhiều siêu thị cùng tên và cùng chủ.
      equivalents: {zh: [连锁超市], vi: [chuỗi siêu thị]}
      examples:
        - en: Our farm supplies eggs to a supermarket chain.
          zh: 我们农场给一家连锁超市供应鸡蛋。
          vi: Trang trại chúng tôi cung cấp trứng cho một chuỗi siêu thị.
  relations: {related: [supermarket]}
- headword: night market
  reading: ˈnaɪt ˌmɑrkɪt
  frequency_level: 3
  senses:
    - sense_key: evening_market
      pos: phrase
      definitions:
        en: An outdoor market that opens after dark.
        zh: 天黑以后营业的露天集市。
        vi: Khu mua bán ngoài trời họp vào buổi tối.
      equivalents: {zh: [夜市], vi: [chợ đêm]}
      examples:
        - en: We tried grilled octopus at the night market.
          zh: 我们在夜市尝了烤章鱼。
          vi: Chúng tôi ăn thử bạch tuộc nướng ở chợ đêm.
  relations: {related: [night, market]}
- headword: go shopping
  reading: ɡoʊ ˈʃɑpɪŋ
  frequency_level: 3
  senses:
    - sense_key: visit_stores
      pos: phrase
      definitions:
        en: To visit stores in order to buy things.
        zh: 到商店去买东西。
        vi: Đến các cửa hàng để mua đồ.
      equivalents: {zh: [去购物, 逛街], vi: [đi mua sắm]}
      examples:
        - en: My sisters go shopping together on payday.
          zh: 发工资那天，我的姐姐们会一起去逛街。
          vi: Cứ đến ngày lĩnh lương là các chị tôi rủ nhau đi mua sắm.
  relations: {related: [go, shopping]}
- headword: shopping mall
  reading: ˈʃɑpɪŋ mɔl
  frequency_level: 3
  senses:
    - sense_key: retail_center
      pos: phrase
      definitions:
        en: A large building with many stores and restaurants inside.
        zh: 里面有许多商店和餐厅的大型建筑。
        vi: Tòa nhà lớn có nhiều cửa hàng và quán ăn.
      equivalents: {zh: [购物中心, 商场], vi: [trung tâm thương mại]}
      examples:
        - en: There's an ice rink inside the shopping mall.
          zh: 购物中心里有一个溜冰场。
          vi: Trong trung tâm thương mại có sân trượt băng.
  relations: {related: [shopping, mall]}
- headword: price tag
  reading: ˈpraɪs tæɡ
  frequency_level: 4
  senses:
    - sense_key: label
      pos: phrase
      definitions:
        en: A label that shows how much an item costs.
        zh: 标明商品卖多少钱的小牌子。
        vi: Miếng nhãn ghi số tiền của món hàng.
      equivalents: {zh: [价签], vi: [mác giá, nhãn giá]}
      examples:
        - en: Remove the price tag before you wrap it.
          zh: 包装之前先把价签撕掉。
          vi: Bóc mác giá ra trước khi gói nhé.
  relations: {related: [price]}
- headword: cost of living
  reading: ˈkɔst əv ˈlɪvɪŋ
  frequency_level: 4
  senses:
    - sense_key: living_expenses
      pos: phrase
      definitions:
        en: The money needed for food, housing and other basic things.
        zh: 吃、住等基本需要所花的钱。
        vi: Số tiền cần cho ăn, ở và các nhu cầu cơ bản.
      equivalents: {zh: [生活成本], vi: [chi phí sinh hoạt]}
      examples:
        - en: Wages haven't kept up with the cost of living.
          zh: 工资跟不上生活成本的上涨。
          vi: Tiền lương không theo kịp chi phí sinh hoạt.
  relations: {related: [cost, live]}
- headword: too expensive
  reading: tu ɪkˈspɛnsɪv
  frequency_level: 3
  senses:
    - sense_key: overpriced
      pos: phrase
      definitions:
        en: Costing more than you can or want to pay.
        zh: 价格超过了自己能付或愿意付的。
        vi: Có giá cao hơn mức mình có thể hay muốn trả.
      equivalents: {zh: [太贵], vi: [đắt quá, mắc quá]}
      examples:
        - en: That's too expensive, can you lower the price?
          zh: 太贵了，能便宜点儿吗？
          vi: Đắt quá, bớt chút được không?
  relations: {related: [too, expensive]}
- headword: cheap flight
  reading: tʃip ˈflaɪt
  frequency_level: 4
  senses:
    - sense_key: low_airfare
      pos: phrase
      definitions:
        en: A plane journey that costs little.
        zh: 票价很低的航班。
        vi: Chuyến bay có giá vé thấp.
      equivalents: {zh: [便宜机票, 廉价航班], vi: [vé máy bay giá rẻ]}
      examples:
        - en: I found a cheap flight, but it leaves at four in the morning.
          zh: 我找到一张便宜机票，不过是凌晨四点起飞。
          vi: Tôi tìm được vé máy bay giá rẻ, nhưng bay lúc bốn giờ sáng.
  relations: {related: [cheap, flight]}
- headword: pay for
  reading: ˈpeɪ fɔr
  frequency_level: 3
  senses:
    - sense_key: cover_cost
      pos: phrase
      definitions:
        en: To give the money that something costs.
        zh: 为某样东西出钱。
        vi: Bỏ tiền ra để mua hay dùng một thứ gì.
      equivalents: {zh: [付钱, 买单], vi: [trả tiền]}
      examples:
        - en: You bought the tickets, so let me pay for dinner.
          zh: 票是你买的，晚饭就让我来付吧。
          vi: Bạn mua vé rồi thì để tôi trả tiền bữa tối.
  relations: {related: [pay]}
- headword: pay back
  reading: peɪ ˈbæk
  frequency_level: 3
  senses:
    - sense_key: repay
      pos: phrase
      definitions:
        en: To return money that you borrowed.
        zh: 把借来的钱交回去。
        vi: Hoàn lại số tiền đã vay.
      equivalents: {zh: [还钱, 偿还], vi: [trả nợ, trả lại]}
      examples:
        - en: It took them five years to pay back the loan.
          zh: 他们用了五年才还清贷款。
          vi: Họ mất năm năm mới trả xong khoản vay.
  relations: {related: [pay, borrow]}
- headword: pay attention
  reading: peɪ əˈtɛnʃən
  frequency_level: 3
  senses:
    - sense_key: concentrate
      pos: phrase
      definitions:
        en: To watch or listen carefully.
        zh: 集中精神看或听。
        vi: Tập trung nhìn hay nghe.
      equivalents: {zh: [注意], vi: [chú ý]}
      examples:
        - en: Pay attention. I'll only show you once.
          zh: 注意看，我只演示一遍。
          vi: Chú ý nhé, tôi chỉ làm mẫu một lần thôi.
  relations: {related: [pay, listen]}
- headword: pay in cash
  reading: peɪ ɪn ˈkæʃ
  frequency_level: 3
  senses:
    - sense_key: use_cash
      pos: phrase
      definitions:
        en: To use bills and coins rather than a card or phone.
        zh: 用纸币和硬币结账，而不是刷卡或用手机。
        vi: Thanh toán bằng tiền giấy, tiền xu thay vì thẻ hay điện thoại.
      equivalents: {zh: [付现金], vi: [trả tiền mặt]}
      examples:
        - en: Is there a discount if I pay in cash?
          zh: 付现金有折扣吗？
          vi: Trả tiền mặt thì có được giảm giá không?
  relations: {related: [pay, cash]}
- headword: spend time
  reading: spɛnd ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: devote_time
      pos: phrase
      definitions:
        en: To use your hours on a person or activity.
        zh: 把工夫用在某个人或某件事上。
        vi: Dùng thì giờ của mình cho một người hay một việc.
      equivalents: {zh: [花时间], vi: [dành thời gian]}
      examples:
        - en: He changed jobs so he could spend time with his kids.
          zh: 他换了工作，好花时间陪孩子。
          vi: Anh ấy đổi việc để có thể dành thời gian cho con.
  relations: {related: [spend, time]}
- headword: save time
  reading: seɪv ˈtaɪm
  frequency_level: 3
  senses:
    - sense_key: be_quicker
      pos: phrase
      definitions:
        en: To get something done sooner by doing it a better way.
        zh: 用更好的办法少花工夫。
        vi: Làm theo cách tốt hơn để đỡ tốn thì giờ.
      equivalents: {zh: [节省时间], vi: [tiết kiệm thời gian]}
      examples:
        - en: Check in online to save time at the airport.
          zh: 网上值机可以节省在机场的时间。
          vi: Làm thủ tục trực tuyến để tiết kiệm thời gian ở sân bay.
  relations: {related: [save, time]}
- headword: borrow money
  reading: ˈbɑroʊ ˈmʌni
  frequency_level: 3
  senses:
    - sense_key: take_loan
      pos: phrase
      definitions:
        en: To get money that you must return later.
        zh: 从别人那里拿到以后要还的钱。
        vi: Nhận một khoản tiền mà sau này phải trả.
      equivalents: {zh: [借钱], vi: [vay tiền]}
      examples:
        - en: She had to borrow money to open her salon.
          zh: 她不得不借钱开美发店。
          vi: Chị ấy phải vay tiền để mở tiệm tóc.
  relations: {related: [borrow, money]}
- headword: lend a hand
  reading: lɛnd ə ˈhænd
  frequency_level: 4
  senses:
    - sense_key: assist
      pos: phrase
      definitions:
        en: To help with a job that someone is doing.
        zh: 帮别人做手头的事。
        vi: Góp sức vào việc người khác đang làm.
      equivalents: {zh: [搭把手, 帮忙], vi: [giúp một tay]}
      examples:
        - en: At harvest time even the children lend a hand.
          zh: 农忙时连孩子们都来搭把手。
          vi: Vào mùa gặt, cả trẻ con cũng giúp một tay.
  relations: {related: [lend, hand, help]}
- headword: choose between
  reading: ˈtʃuz bɪˌtwin
  frequency_level: 4
  senses:
    - sense_key: select_from_two
      pos: phrase
      definitions:
        en: To decide on one of two possible things.
        zh: 在两样当中决定要一样。
        vi: Quyết định lấy một trong hai thứ.
      equivalents: {zh: [二选一], vi: [chọn giữa]}
      examples:
        - en: Passengers can choose between chicken and fish.
          zh: 乘客可以在鸡肉和鱼肉中选一种。
          vi: Hành khách có thể chọn giữa gà và cá.
  relations: {related: [choose, between]}
- headword: credit card
  reading: ˈkrɛdɪt kɑrd
  frequency_level: 3
  senses:
    - sense_key: payment_card
      pos: phrase
      definitions:
        en: A bank card that lets you buy now and pay later.
        zh: 可以先消费、后还款的银行卡。
        vi: Thẻ ngân hàng cho phép mua trước, trả sau.
      equivalents: {zh: [信用卡], vi: [thẻ tín dụng]}
      examples:
        - en: I'd like to report a lost credit card.
          zh: 我要挂失一张信用卡。
          vi: Tôi muốn báo mất thẻ tín dụng.
  relations: {related: [card, pay]}
- headword: dollar bill
  reading: ˈdɑlɚ ˈbɪl
  frequency_level: 4
  senses:
    - sense_key: banknote
      pos: phrase
      definitions:
        en: A piece of paper money worth one dollar.
        zh: 面值为一美元的钞票。
        vi: Tờ tiền giấy có mệnh giá một đô la.
      equivalents: {zh: [一美元纸币], vi: [tờ một đô la]}
      examples:
        - en: He dropped a dollar bill into the singer's hat.
          zh: 他往歌手的帽子里放了一张一美元纸币。
          vi: Anh ấy thả tờ một đô la vào mũ của người hát rong.
  relations: {related: [dollar, bill]}
- headword: split the bill
  reading: splɪt ðə ˈbɪl
  frequency_level: 4
  senses:
    - sense_key: share_payment
      pos: phrase
      definitions:
        en: To divide the total so that each person pays a share.
        zh: 每个人各付总数的一部分。
        vi: Mỗi người trả một phần của tổng số tiền.
      equivalents: {zh: [分摊账单, 平摊], vi: [chia tiền]}
      examples:
        - en: When we eat with friends, we usually split the bill.
          zh: 跟朋友吃饭，我们一般都平摊。
          vi: Đi ăn với bạn bè, chúng tôi thường chia tiền.
  relations: {related: [bill, share]}
- headword: customer service
  reading: ˈkʌstəmɚ ˈsɝvɪs
  frequency_level: 3
  senses:
    - sense_key: support
      pos: phrase
      definitions:
        en: The help a business gives its buyers, or the staff who give it.
        zh: 企业为顾客提供的帮助，也指负责这项工作的人员。
        vi: Sự hỗ trợ của doanh nghiệp cho người mua, hoặc bộ phận làm việc đó.
      equivalents: {zh: [客服], vi: [chăm sóc khách hàng]}
      examples:
        - en: Contact customer service to get a refund.
          zh: 要退款请联系客服。
          vi: Hãy liên hệ bộ phận chăm sóc khách hàng để được hoàn tiền.
  relations: {related: [customer]}
- headword: change clothes
  reading: tʃeɪndʒ ˈkloʊz
  frequency_level: 3
  senses:
    - sense_key: switch_outfit
      pos: phrase
      definitions:
        en: To take off what you are wearing and put on something else.
        zh: 脱下身上穿的，改穿别的。
        vi: Cởi đồ đang mặc ra để mặc đồ khác.
      equivalents: {zh: [换衣服], vi: [thay quần áo, thay đồ]}
      examples:
        - en: Do I have time to change clothes before dinner?
          zh: 晚饭前我有时间换衣服吗？
          vi: Tôi có kịp thay đồ trước bữa tối không?
  relations: {related: [change, clothes]}
- headword: iron a shirt
  reading: ˈaɪɚn ə ˈʃɝt
  frequency_level: 4
  senses:
    - sense_key: press_shirt
      pos: phrase
      definitions:
        en: To make a shirt smooth with a hot iron.
        zh: 用熨斗把衬衫弄平整。
        vi: Dùng bàn là làm cho áo phẳng.
      equivalents: {zh: [熨衬衫], vi: [là áo, ủi áo]}
      examples:
        - en: He can iron a shirt in three minutes.
          zh: 他三分钟就能熨好一件衬衫。
          vi: Anh ấy chỉ mất ba phút để ủi xong một chiếc áo sơ mi.
  relations: {related: [shirt]}
- headword: long pants
  reading: lɔŋ ˈpænts
  frequency_level: 4
  senses:
    - sense_key: full_length_trousers
      pos: phrase
      definitions:
        en: Pants that reach down to the ankles.
        zh: 长度到脚踝的裤子。
        vi: Loại quần có ống tới mắt cá chân.
      equivalents: {zh: [长裤], vi: [quần dài]}
      examples:
        - en: Visitors to the temple must wear long pants.
          zh: 参观寺庙必须穿长裤。
          vi: Khách vào chùa phải mặc quần dài.
  relations: {related: [long, pants]}
- headword: wedding dress
  reading: ˈwɛdɪŋ drɛs
  frequency_level: 4
  senses:
    - sense_key: bridal_gown
      pos: phrase
      definitions:
        en: The special dress that a bride wears.
        zh: 新娘在婚礼上穿的礼服。
        vi: Lễ phục cô dâu mặc trong hôn lễ.
      equivalents: {zh: [婚纱], vi: [váy cưới]}
      examples:
        - en: Her father cried when he saw her in her wedding dress.
          zh: 看到她穿着婚纱，她父亲哭了。
          vi: Bố cô ấy bật khóc khi thấy con mặc váy cưới.
  relations: {related: [dress, marry]}
- headword: get dressed
  reading: ɡɛt ˈdrɛst
  frequency_level: 3
  senses:
    - sense_key: put_clothes_on
      pos: phrase
      definitions:
        en: To put your clothes on.
        zh: 把衣服穿到身上。
        vi: Khoác trang phục lên người.
      equivalents: {zh: [穿好衣服], vi: [mặc quần áo]}
      examples:
        - en: My three-year-old can get dressed without help.
          zh: 我三岁的孩子不用帮忙就能穿好衣服。
          vi: Đứa con ba tuổi của tôi đã tự mặc quần áo được.
  relations: {related: [get, dress]}
- headword: short skirt
  reading: ʃɔrt ˈskɝt
  frequency_level: 4
  senses:
    - sense_key: above_knee_skirt
      pos: phrase
      definitions:
        en: A skirt that ends above the knee.
        zh: 长度不到膝盖的裙子。
        vi: Loại váy có gấu ở trên đầu gối.
      equivalents: {zh: [短裙], vi: [váy ngắn]}
      examples:
        - en: Her tennis outfit is a white top and a short skirt.
          zh: 她的网球服是白上衣配短裙。
          vi: Bộ đồ quần vợt của chị ấy là áo trắng và váy ngắn.
  relations: {related: [short, skirt]}
- headword: winter coat
  reading: ˈwɪntɚ ˈkoʊt
  frequency_level: 4
  senses:
    - sense_key: heavy_coat
      pos: phrase
      definitions:
        en: A thick coat for very cold weather.
        zh: 天气很冷时穿的厚外衣。
        vi: Áo ngoài dày để mặc khi trời rất lạnh.
      equivalents: {zh: [冬季大衣], vi: [áo rét, áo khoác mùa đông]}
      examples:
        - en: My winter coat takes up half the suitcase.
          zh: 我冬天穿的大衣占了半个箱子。
          vi: Riêng cái áo rét của tôi đã chiếm nửa va li.
  relations: {related: [winter, coat]}
- headword: leather jacket
  reading: ˈlɛðɚ ˈdʒækɪt
  frequency_level: 4
  senses:
    - sense_key: jacket_of_leather
      pos: phrase
      definitions:
        en: A short coat made from treated animal skin.
        zh: 用皮革做的短外衣。
        vi: Áo ngoài dáng ngắn may bằng da thuộc.
      equivalents: {zh: [皮夹克], vi: [áo khoác da]}
      examples:
        - en: This leather jacket is older than I am.
          zh: 这件皮夹克比我的年纪还大。
          vi: Chiếc áo khoác da này còn nhiều tuổi hơn tôi.
  relations: {related: [jacket]}
- headword: running shoes
  reading: ˈrʌnɪŋ ʃuz
  frequency_level: 4
  senses:
    - sense_key: athletic_footwear
      pos: phrase
      definitions:
        en: Light shoes with soft soles, made for runners.
        zh: 为跑步设计的轻便软底鞋。
        vi: Loại giày nhẹ, đế êm, làm riêng cho người chạy.
      equivalents: {zh: [跑鞋], vi: [giày chạy bộ]}
      examples:
        - en: I keep running shoes under my desk.
          zh: 我在办公桌下放着一双跑鞋。
          vi: Tôi để sẵn đôi giày chạy bộ dưới bàn làm việc.
  relations: {related: [run, shoe]}
- headword: shoe size
  reading: ˈʃu saɪz
  frequency_level: 4
  senses:
    - sense_key: footwear_measure
      pos: phrase
      definitions:
        en: The number that shows how big a shoe is.
        zh: 表示鞋子大小的号数。
        vi: Con số cho biết chiếc giày to hay nhỏ.
      equivalents: {zh: [鞋码], vi: [cỡ giày]}
      examples:
        - en: Tell them your shoe size when you rent the skates.
          zh: 租溜冰鞋的时候告诉他们你的鞋码。
          vi: Khi thuê giày trượt, hãy báo cỡ giày của bạn.
  relations: {related: [shoe, size]}
- headword: wool socks
  reading: wʊl ˈsɑks
  frequency_level: 4
  senses:
    - sense_key: warm_socks
      pos: phrase
      definitions:
        en: Warm socks made from the hair of sheep.
        zh: 用羊毛织的保暖袜子。
        vi: Loại tất ấm dệt từ lông cừu.
      equivalents: {zh: [羊毛袜], vi: [tất len]}
      examples:
        - en: Wool socks kept my feet warm on the hike.
          zh: 徒步时羊毛袜让我的脚一直很暖和。
          vi: Nhờ đôi tất len mà chân tôi ấm suốt chuyến leo núi.
  relations: {related: [sock]}
- headword: straw hat
  reading: strɔ ˈhæt
  frequency_level: 4
  senses:
    - sense_key: woven_hat
      pos: phrase
      definitions:
        en: A light hat woven from dried plant stems.
        zh: 用干草茎编成的轻便帽子。
        vi: Loại mũ nhẹ đan bằng thân cây phơi khô.
      equivalents: {zh: [草帽], vi: [mũ rơm, mũ cói]}
      examples:
        - en: The gardener fanned himself with his straw hat.
          zh: 园丁用草帽给自己扇风。
          vi: Bác làm vườn lấy mũ rơm quạt cho mát.
  relations: {related: [hat]}
- headword: wear glasses
  reading: wɛr ˈɡlæsɪz
  frequency_level: 3
  senses:
    - sense_key: use_eyeglasses
      pos: phrase
      definitions:
        en: To have lenses in a frame on your face to help you see.
        zh: 把眼镜架在脸上帮助看东西。
        vi: Mang kính trên mặt để nhìn cho rõ.
      equivalents: {zh: [戴眼镜], vi: [đeo kính]}
      examples:
        - en: I only wear glasses for driving.
          zh: 我只有开车时才戴眼镜。
          vi: Tôi chỉ đeo kính khi lái xe.
  relations: {related: [wear, glasses]}
- headword: plastic bag
  reading: ˈplæstɪk ˈbæɡ
  frequency_level: 3
  senses:
    - sense_key: carrier_bag
      pos: phrase
      definitions:
        en: A thin, light bag of the kind that stores put goods in.
        zh: 商店装货用的又薄又轻的袋子。
        vi: Loại túi nhựa mỏng, nhẹ mà cửa hàng dùng đựng đồ.
      equivalents: {zh: [塑料袋], vi: [túi ni lông]}
      examples:
        - en: Put your wet swimsuit in a plastic bag.
          zh: 把湿泳衣装进塑料袋里。
          vi: Bỏ đồ bơi ướt vào túi ni lông đi.
  relations: {related: [bag]}
- headword: folding umbrella
  reading: ˈfoʊldɪŋ ʌmˈbrɛlə
  frequency_level: 4
  senses:
    - sense_key: compact_umbrella
      pos: phrase
      definitions:
        en: An umbrella that can be made short enough to fit in a bag.
        zh: 可以收短、放进包里的伞。
        vi: Loại ô có thể thu ngắn để bỏ vừa túi.
      equivalents: {zh: [折叠伞], vi: [ô gấp, dù gấp]}
      examples:
        - en: A folding umbrella is no use in wind like this.
          zh: 这么大的风，折叠伞根本不管用。
          vi: Gió thế này thì ô gấp chẳng ăn thua.
  relations: {related: [umbrella]}
- headword: wear out
  reading: wɛr ˈaʊt
  frequency_level: 4
  senses:
    - sense_key: become_unusable
      pos: phrase
      definitions:
        en: To become thin or damaged through long use.
        zh: 因为用得久而变薄或损坏。
        vi: Trở nên mỏng hay hỏng vì dùng lâu.
      equivalents: {zh: [磨损, 穿破], vi: [mòn, sờn]}
      examples:
        - en: Tires wear out faster on rough roads.
          zh: 路不平，轮胎就磨损得更快。
          vi: Đi đường xấu thì lốp mau mòn hơn.
    - sense_key: exhaust
      pos: phrase
      definitions:
        en: To make someone very tired.
        zh: 使人非常疲劳。
        vi: Làm cho ai đó rất mệt.
      equivalents: {zh: [累坏], vi: [làm kiệt sức, làm mệt lử]}
      examples:
        - en: Looking after three grandchildren wears me out.
          zh: 照看三个孙子可把我累坏了。
          vi: Trông ba đứa cháu làm tôi mệt lử.
  relations: {related: [wear]}
- headword: put on weight
  reading: pʊt ɑn ˈweɪt
  frequency_level: 3
  senses:
    - sense_key: gain_weight
      pos: phrase
      definitions:
        en: To become heavier in your body.
        zh: 身体变得比以前重。
        vi: Trở nên nặng hơn trước, nói về cơ thể.
      equivalents: {zh: [长胖, 增重], vi: [tăng cân]}
      examples:
        - en: I always put on weight over the holidays.
          zh: 每逢过节我都会长胖。
          vi: Cứ nghỉ lễ là tôi lại tăng cân.
  relations: {related: [put on, fat]}
- headword: take off your shoes
  reading: teɪk ɔf jɚ ˈʃuz
  frequency_level: 4
  senses:
    - sense_key: remove_footwear
      pos: phrase
      definitions:
        en: To remove your footwear, often before going indoors.
        zh: 把鞋从脚上取下，多在进屋之前。
        vi: Bỏ giày ra khỏi chân, thường là trước khi vào nhà.
      equivalents: {zh: [脱鞋], vi: [cởi giày]}
      examples:
        - en: In Vietnam it's polite to take off your shoes at the door.
          zh: 在越南，进门脱鞋是一种礼貌。
          vi: Ở Việt Nam, cởi giày trước khi vào nhà là phép lịch sự.
  relations: {related: [take off, shoe]}
- headword: try on
  reading: traɪ ˈɑn
  frequency_level: 3
  senses:
    - sense_key: test_fit
      pos: phrase
      definitions:
        en: To put on clothing to see whether it fits or suits you.
        zh: 把衣物穿上，看看是否合适。
        vi: Mặc đồ vào để xem có vừa và hợp không.
      equivalents: {zh: [试穿], vi: [mặc thử, thử]}
      examples:
        - en: Where can I try on these jeans?
          zh: 我可以在哪儿试穿这条牛仔裤？
          vi: Tôi có thể mặc thử chiếc quần bò này ở đâu?
  relations: {related: [try, size]}
- headword: change color
  reading: tʃeɪndʒ ˈkʌlɚ
  frequency_level: 4
  senses:
    - sense_key: alter_hue
      pos: phrase
      definitions:
        en: To become a different color.
        zh: 颜色变得跟原来不同。
        vi: Chuyển sang một màu khác.
      equivalents: {zh: [变色], vi: [đổi màu]}
      examples:
        - en: The shrimp are done when they change color.
          zh: 虾一变色就熟了。
          vi: Tôm đổi màu là chín rồi.
  relations: {related: [change, color]}
- headword: red envelope
  reading: rɛd ˈɛnvəˌloʊp
  frequency_level: 4
  senses:
    - sense_key: money_gift
      pos: phrase
      definitions:
        en: A gift of money in a red paper cover, given at Lunar New Year or weddings.
        zh: 过年或婚礼时装在红纸袋里送人的钱。
        vi: Tiền mừng đựng trong phong bao đỏ, tặng dịp Tết hay đám cưới.
      equivalents: {zh: [红包], vi: [bao lì xì]}
      examples:
        - en: Grandpa handed each child a red envelope.
          zh: 爷爷给每个孩子发了一个红包。
          vi: Ông đưa cho mỗi cháu một bao lì xì.
  relations: {related: [red, gift]}
- headword: yellow card
  reading: ˈjɛloʊ ˈkɑrd
  frequency_level: 4
  senses:
    - sense_key: referee_warning
      pos: phrase
      definitions:
        en: A card that a referee shows to warn a player.
        zh: 裁判用来警告球员的牌子。
        vi: Tấm thẻ trọng tài giơ ra để cảnh cáo cầu thủ.
      equivalents: {zh: [黄牌], vi: [thẻ vàng]}
      examples:
        - en: The goalkeeper got a yellow card for wasting time.
          zh: 守门员因为拖延时间吃了一张黄牌。
          vi: Thủ môn nhận thẻ vàng vì câu giờ.
  relations: {related: [yellow, card, soccer]}
- headword: blue jeans
  reading: ˈblu dʒinz
  frequency_level: 4
  senses:
    - sense_key: denim_pants
      pos: phrase
      definitions:
        en: Casual pants made of strong blue cotton cloth.
        zh: 用结实的蓝色棉布做的休闲裤。
        vi: Loại quần may bằng vải bông dày màu xanh.
      equivalents: {zh: [牛仔裤], vi: [quần bò, quần jean]}
      examples:
        - en: Even the boss comes to work in blue jeans.
          zh: 连老板都穿牛仔裤来上班。
          vi: Đến sếp cũng mặc quần bò đi làm.
  relations: {related: [blue, pants]}
- headword: green light
  reading: ɡrin ˈlaɪt
  frequency_level: 3
  senses:
    - sense_key: go_signal
      pos: phrase
      definitions:
        en: The traffic signal that means you may go.
        zh: 表示可以通行的交通信号。
        vi: Tín hiệu giao thông báo được phép đi.
      equivalents: {zh: [绿灯], vi: [đèn xanh]}
      examples:
        - en: The green light only lasts fifteen seconds.
          zh: 绿灯只亮十五秒。
          vi: Đèn xanh chỉ kéo dài mười lăm giây.
    - sense_key: permission
      pos: phrase
      definitions:
        en: Permission to begin a plan.
        zh: 对开始某项计划的同意。
        vi: Sự đồng ý cho bắt đầu một kế hoạch.
      equivalents: {zh: [许可, 批准], vi: [sự cho phép]}
      examples:
        - en: The city gave the project the green light.
          zh: 市里批准了这个项目。
          vi: Thành phố đã bật đèn xanh cho dự án.
  relations: {related: [green, traffic light]}
- headword: black and white
  reading: ˈblæk ənd ˈwaɪt
  frequency_level: 3
  senses:
    - sense_key: monochrome
      pos: phrase
      definitions:
        en: Showing no colors except black, white and gray.
        zh: 除了黑、白、灰以外没有别的颜色。
        vi: Không có màu nào ngoài đen, trắng và xám.
      equivalents: {zh: [黑白], vi: [đen trắng]}
      examples:
        - en: It costs less to print in black and white.
          zh: 黑白打印更省钱。
          vi: In đen trắng thì đỡ tốn hơn.
  relations: {related: [black, white]}
- headword: brown rice
  reading: braʊn ˈraɪs
  frequency_level: 4
  senses:
    - sense_key: whole_grain_rice
      pos: phrase
      definitions:
        en: Rice that still has its darker outer layer.
        zh: 去壳后还保留着外皮的米。
        vi: Gạo chỉ xay bỏ trấu, còn nguyên lớp cám.
      equivalents: {zh: [糙米], vi: [gạo lứt]}
      examples:
        - en: Brown rice takes longer to cook.
          zh: 糙米要煮得更久。
          vi: Gạo lứt nấu lâu chín hơn.
  relations: {related: [brown, rice]}
- headword: gray hair
  reading: ɡreɪ ˈhɛr
  frequency_level: 4
  senses:
    - sense_key: aged_hair
      pos: phrase
      definitions:
        en: Hair that has lost its color with age.
        zh: 随年龄增长而失去原有颜色的头发。
        vi: Tóc đã mất màu do tuổi tác.
      equivalents: {zh: [白头发], vi: [tóc bạc]}
      examples:
        - en: I found my first gray hair this morning.
          zh: 今天早上我发现了自己的第一根白头发。
          vi: Sáng nay tôi phát hiện sợi tóc bạc đầu tiên.
  relations: {related: [gray, hair]}
- headword: pale pink
  reading: peɪl ˈpɪŋk
  frequency_level: 4
  senses:
    - sense_key: light_pink
      pos: phrase
      definitions:
        en: A very light shade of pink.
        zh: 很浅的粉红颜色。
        vi: Sắc hồng rất nhẹ.
      equivalents: {zh: [淡粉色], vi: [hồng nhạt]}
      examples:
        - en: One red sock turned all my shirts pale pink.
          zh: 一只红袜子把我的衬衫全染成了淡粉色。
          vi: Một chiếc tất đỏ làm cả mớ áo của tôi ngả màu hồng nhạt.
  relations: {related: [pink]}
- headword: brand new
  reading: brænd ˈnu
  frequency_level: 3
  senses:
    - sense_key: unused
      pos: phrase
      definitions:
        en: Completely new and never used.
        zh: 完全没有用过的。
        vi: Hoàn toàn chưa qua sử dụng.
      equivalents: {zh: [全新, 崭新], vi: [mới tinh]}
      examples:
        - en: The camera is brand new and still in its box.
          zh: 这台相机是全新的，还装在盒子里。
          vi: Chiếc máy ảnh mới tinh, vẫn còn nguyên hộp.
  relations: {related: [new]}
- headword: as good as new
  reading: əz ˈɡʊd əz ˈnu
  frequency_level: 4
  senses:
    - sense_key: restored
      pos: phrase
      definitions:
        en: In perfect condition again after being cleaned or repaired.
        zh: 清洗或修理后又变得完好。
        vi: Lại hoàn hảo sau khi được làm sạch hay sửa chữa.
      equivalents: {zh: [完好如新], vi: [như mới]}
      examples:
        - en: With a little polish, these boots will be as good as new.
          zh: 擦点儿鞋油，这双靴子就跟新的一样了。
          vi: Đánh chút xi là đôi bốt này lại như mới.
  relations: {related: [good, new]}
- headword: pocket money
  reading: ˈpɑkɪt ˌmʌni
  frequency_level: 4
  senses:
    - sense_key: allowance
      pos: phrase
      definitions:
        en: A small amount for personal spending, often given to children by parents.
        zh: 供个人随意花的少量的钱，多由父母给孩子。
        vi: Khoản nhỏ để chi dùng riêng, thường do cha mẹ cho con.
      equivalents: {zh: [零花钱], vi: [tiền tiêu vặt]}
      examples:
        - en: All his pocket money goes on stickers.
          zh: 他的零花钱全用来买贴纸了。
          vi: Bao nhiêu tiền tiêu vặt cậu bé đều đem mua hình dán.
  relations: {related: [pocket, money]}
- headword: T-shirt
  reading: ˈtiˌʃɝt
  frequency_level: 3
  senses:
    - sense_key: casual_top
      pos: noun
      definitions:
        en: A soft, casual top with short sleeves and no collar or buttons.
        zh: 短袖、没有领子和扣子的柔软休闲上衣。
        vi: Áo vải mềm mặc thường ngày, ngắn tay, không có cổ bẻ và cúc.
      equivalents: {zh: [T恤, 短袖], vi: [áo phông, áo thun]}
      examples:
        - en: It's just a barbecue, so jeans and a T-shirt are fine.
          zh: 只是吃烧烤，穿牛仔裤和T恤就行。
          vi: Chỉ là tiệc nướng thôi, mặc quần jean với áo phông là được.
  relations:
    collocation: [cotton T-shirt]
    related: [shirt, jeans, clothes]
- headword: purple
  reading: ˈpɝpəl
  frequency_level: 3
  senses:
    - sense_key: color
      pos: adjective
      definitions:
        en: Having the color made by mixing red and blue.
        zh: 像红和蓝调在一起的那种颜色。
        vi: Có màu tạo ra khi pha đỏ với xanh dương.
      equivalents: {zh: [紫色, 紫], vi: [tím]}
      examples:
        - en: The grape juice turned his tongue purple.
          zh: 葡萄汁把他的舌头染成了紫色。
          vi: Nước nho làm lưỡi thằng bé tím cả lên.
  relations:
    collocation: [dark purple]
    related: [color, red, blue]
- headword: wallet
  reading: ˈwɑlət
  frequency_level: 3
  senses:
    - sense_key: money_holder
      pos: noun
      definitions:
        en: A small, flat folding case for money and cards.
        zh: 装钱和卡的可折叠的小扁包。
        vi: Vật nhỏ, dẹt, gập lại được, dùng đựng tiền và thẻ.
      equivalents: {zh: [钱包], vi: [ví, bóp]}
      examples:
        - en: Can you pay? I left my wallet in my other jacket.
          zh: 你能先付一下吗？我把钱包落在另一件外套里了。
          vi: Cậu trả giúp được không? Tớ để quên ví trong cái áo khoác kia rồi.
  relations:
    collocation: [digital wallet]
    related: [money, card, pocket]
- headword: cotton T-shirt
  reading: ˈkɑtən ˈtiˌʃɝt
  frequency_level: 5
  senses:
    - sense_key: cotton_top
      pos: phrase
      definitions:
        en: A T-shirt made of cloth from the cotton plant.
        zh: 用棉布做的短袖圆领上衣。
        vi: Áo phông may bằng vải sợi bông.
      equivalents: {zh: [纯棉T恤], vi: [áo phông cotton]}
      examples:
        - en: I usually sleep in an old cotton T-shirt.
          zh: 我一般穿一件旧的纯棉T恤睡觉。
          vi: Tôi thường mặc một cái áo phông cotton cũ đi ngủ.
  relations:
    related: [T-shirt]
- headword: dark purple
  reading: ˈdɑrk ˈpɝpəl
  frequency_level: 4
  senses:
    - sense_key: deep_shade
      pos: phrase
      definitions:
        en: A deep shade of purple that is close to black.
        zh: 很深的、接近黑色的紫色。
        vi: Sắc tím đậm, gần với màu đen.
      equivalents: {zh: [深紫色], vi: [tím sẫm]}
      examples:
        - en: Pick the plums when they turn dark purple.
          zh: 李子变成深紫色就可以摘了。
          vi: Khi mận chuyển sang màu tím sẫm thì hái được.
  relations:
    related: [dark, purple]
- headword: digital wallet
  reading: ˈdɪdʒətəl ˈwɑlət
  frequency_level: 5
  senses:
    - sense_key: payment_app
      pos: phrase
      definitions:
        en: An app that stores money or card details for making payments.
        zh: 存放钱或银行卡信息、用来付款的应用。
        vi: Ứng dụng lưu tiền hoặc thông tin thẻ để thanh toán.
      equivalents: {zh: [电子钱包], vi: [ví điện tử]}
      examples:
        - en: Even the fruit sellers here accept digital wallets.
          zh: 这里连卖水果的都能用电子钱包收款。
          vi: Ở đây đến người bán trái cây cũng nhận ví điện tử.
  relations:
    related: [wallet, pay]
- headword: shorts
  reading: ʃɔrts
  frequency_level: 3
  senses:
    - sense_key: short_pants
      pos: noun
      definitions:
        en: Pants that end at or above the knee; always plural.
        zh: 长度不过膝盖的裤子；总是用复数。
        vi: Loại quần chỉ dài đến đầu gối hoặc ngắn hơn; luôn ở dạng số nhiều.
      equivalents: {zh: [短裤], vi: [quần soóc, quần đùi]}
      examples:
        - en: You can't go into the temple wearing shorts.
          zh: 穿短裤不能进寺庙。
          vi: Mặc quần soóc thì không được vào chùa.
  relations:
    collocation: [pair of shorts]
    related: [pants, T-shirt, short]
- headword: scarf
  reading: skɑrf
  frequency_level: 3
  senses:
    - sense_key: neck_or_head_cloth
      pos: noun
      definitions:
        en: A piece of cloth worn around the neck or over the hair, for warmth or style.
        zh: 围在脖子上或包在头上、用来保暖或装饰的织物。
        vi: Tấm vải hoặc len quấn quanh cổ hay trùm đầu để giữ ấm, làm đẹp.
      equivalents: {zh: [围巾, 头巾], vi: [khăn quàng, khăn]}
      examples:
        - en: He pulled his scarf up over his nose to keep out the cold.
          zh: 他把围巾拉到鼻子上挡寒。
          vi: Anh ấy kéo khăn quàng lên che mũi cho đỡ lạnh.
  relations:
    collocation: [silk scarf]
    related: [hat, glove, neck]
- headword: belt
  reading: bɛlt
  frequency_level: 3
  senses:
    - sense_key: waist_strap
      pos: noun
      definitions:
        en: A strip of leather or cloth worn around the waist.
        zh: 系在腰上的皮的或布的带子。
        vi: Dải da hoặc vải đeo quanh eo.
      equivalents: {zh: [腰带, 皮带], vi: [thắt lưng, dây nịt]}
      examples:
        - en: These pants won't stay up without a belt.
          zh: 这条裤子不系皮带就往下掉。
          vi: Cái quần này không đeo thắt lưng là tụt.
    - sense_key: moving_band
      pos: noun
      definitions:
        en: A moving loop that carries things along or turns part of a machine.
        zh: 用来运送物品或带动机器的环形带子。
        vi: Vòng dây chuyển động để đưa đồ vật đi hoặc kéo bộ phận của máy.
      equivalents: {zh: [传送带, 传动带], vi: [băng chuyền, dây curoa]}
      examples:
        - en: Please put your suitcase on the belt.
          zh: 请把行李箱放到传送带上。
          vi: Xin đặt va li lên băng chuyền.
  relations:
    collocation: [seat belt]
    related: [pants, jeans]
- headword: mall
  reading: mɔl
  frequency_level: 3
  senses:
    - sense_key: shopping_center
      pos: noun
      definitions:
        en: A large building with many stores and restaurants inside.
        zh: 里面有很多商店和餐厅的大型建筑。
        vi: Tòa nhà lớn có nhiều cửa hàng và quán ăn bên trong.
      equivalents: {zh: [商场, 购物中心], vi: [trung tâm thương mại]}
      examples:
        - en: On hot days we go to the mall just for the air conditioning.
          zh: 天热的时候，我们去商场就是为了吹空调。
          vi: Hôm nào nóng, chúng tôi vào trung tâm thương mại chỉ để hưởng máy lạnh.
  relations:
    collocation: [shopping mall]
    related: [store, supermarket]
- headword: pair of shorts
  reading: ˈpɛr əv ˈʃɔrts
  frequency_level: 4
  senses:
    - sense_key: one_garment
      pos: phrase
      definitions:
        en: One item of short pants; the way that shorts are counted.
        zh: 指单独的一条短裤；英语数短裤时要这样说。
        vi: Một chiếc quần ngắn; đây là cách đếm loại quần này trong tiếng Anh.
      equivalents: {zh: [一条短裤], vi: [chiếc quần soóc]}
      examples:
        - en: Pack an extra pair of shorts in case you get wet.
          zh: 多带一条短裤，万一弄湿了可以换。
          vi: Mang thêm một chiếc quần soóc phòng khi bị ướt.
  relations:
    related: [pair, shorts]
- headword: silk scarf
  reading: ˈsɪlk ˈskɑrf
  frequency_level: 5
  senses:
    - sense_key: scarf_of_silk
      pos: phrase
      definitions:
        en: A light, smooth scarf woven from silk.
        zh: 用丝绸做的又轻又滑的围巾。
        vi: Khăn quàng mỏng nhẹ, mềm mịn, dệt bằng tơ tằm.
      equivalents: {zh: [丝巾], vi: [khăn lụa]}
      examples:
        - en: I brought my mom a silk scarf from Hoi An.
          zh: 我从会安给妈妈带了一条丝巾。
          vi: Tôi mua một chiếc khăn lụa ở Hội An về tặng mẹ.
  relations:
    related: [scarf]
