- headword: chợ
  frequency_level: 1
  senses:
    - sense_key: market
      pos: noun
      classifier: cái
      definitions:
        vi: Nơi nhiều người bày hàng ra mua bán, nhất là thực phẩm.
        zh: 许多人摆摊买卖东西的地方，多以食品为主。
        en: A place where many sellers set out goods, especially food.
      equivalents: {zh: [市场, 集市], en: [market]}
      examples:
        - vi: Ra chợ sớm thì mới có cá tươi.
          zh: 早点儿去市场才有新鲜的鱼。
          en: You have to get to the market early for fresh fish.
        - vi: Chợ vùng cao mỗi tuần chỉ họp một lần.
          zh: 山区的集市每周只开一次。
          en: The highland market is held only once a week.
  relations:
    collocation: [đi chợ, chợ đêm, chợ nổi]
    related: [siêu thị, mua bán]
- headword: cửa hàng
  frequency_level: 2
  senses:
    - sense_key: store
      pos: noun
      definitions:
        vi: Ngôi nhà hoặc gian phòng dùng để bày và bán hàng.
        zh: 陈列并出售商品的房屋。
        en: A building or room where goods are displayed and sold.
      equivalents: {zh: [商店], en: [store, shop]}
      examples:
        - vi: Tôi hỏi ba cửa hàng mới mua được loại pin này.
          zh: 我问了三家商店才买到这种电池。
          en: I tried three stores before I found this kind of battery.
  relations:
    collocation: [cửa hàng tiện lợi]
    related: [quán, siêu thị]
- headword: siêu thị
  frequency_level: 2
  senses:
    - sense_key: supermarket
      pos: noun
      definitions:
        vi: Cửa hàng lớn, nơi khách tự chọn đồ rồi trả tiền ở quầy.
        zh: 顾客自己选货、到收银台付款的大商店。
        en: A large store where you pick goods yourself and pay at a checkout.
      equivalents: {zh: [超市], en: [supermarket]}
      examples:
        - vi: Sau tám giờ tối, siêu thị bán bánh mì nửa giá.
          zh: 晚上八点以后，超市的面包半价。
          en: After eight at night the supermarket sells bread at half price.
  relations:
    collocation: [đi siêu thị]
    related: [chợ, cửa hàng]
- headword: hàng
  frequency_level: 2
  senses:
    - sense_key: goods
      pos: noun
      classifier: món
      definitions:
        vi: Những thứ được làm ra hoặc đem ra để bán.
        zh: 供出售的东西。
        en: Things made or offered for sale.
      equivalents: {zh: [货, 商品], en: [goods, merchandise]}
      examples:
        - vi: Mẫu đó hết hàng rồi, tuần sau mới về ạ.
          zh: 那款没货了，下周才到。
          en: That model is out of stock until next week.
    - sense_key: line
      pos: noun
      definitions:
        vi: Dãy người hay vật nối tiếp nhau.
        zh: 一个挨一个排成的人或物。
        en: People or things placed one after another.
      equivalents: {zh: [排, 队], en: [row, line]}
      examples:
        - vi: Ai thấp thì đứng lên hàng đầu.
          zh: 个子矮的站到第一排来。
          en: Shorter people, come and stand in the front row.
    - sense_key: stall
      pos: noun
      definitions:
        vi: Quầy hoặc quán nhỏ chuyên bán một thứ.
        zh: 专卖某样东西的摊子或小店。
        en: A stand or small shop that sells one kind of thing.
      equivalents: {zh: [摊, 铺子], en: [stall, shop]}
      examples:
        - vi: Hàng xôi đầu ngõ hôm nay nghỉ bán.
          zh: 巷口的糯米饭摊今天没出摊。
          en: The sticky rice stall at the top of the lane is closed today.
    - sense_key: multiples_of
      pos: determiner
      definitions:
        vi: Từ đứng trước số hoặc đơn vị để nói là rất nhiều.
        zh: 用在数词或单位前，表示数量很多。
        en: Goes before a number or unit to mean a great many.
      equivalents: {zh: [好几, 上], en: [many]}
      examples:
        - vi: Ông có thể ngồi ngắm bể cá hàng giờ.
          zh: 爷爷能坐着看鱼缸看上好几个小时。
          en: Grandpa can sit watching the fish tank for hours.
    - sense_key: every
      pos: determiner
      definitions:
        vi: Từ đứng trước ngày, tuần, tháng, năm để chỉ sự lặp lại đều đặn, cũng viết là “hằng”.
        zh: 用在日、周、月、年前，表示定期重复，也写作“hằng”。
        en: Goes before day, week, month or year to show regular repetition; also spelled “hằng”.
      equivalents: {zh: [每], en: [every]}
      examples:
        - vi: Phí gửi xe được thu hàng tháng.
          zh: 停车费每月收一次。
          en: The parking fee is collected every month.
  relations:
    collocation: [giao hàng, xếp hàng, cửa hàng]
    related: [đồ]
- headword: giá
  frequency_level: 1
  senses:
    - sense_key: price
      pos: noun
      definitions:
        vi: Số tiền phải trả để mua một thứ.
        zh: 买某样东西要付的钱数。
        en: The amount of money needed to buy something.
      equivalents: {zh: [价格, 价钱], en: [price, cost]}
      examples:
        - vi: Cái nón này giá bao nhiêu?
          zh: 这顶斗笠什么价钱？
          en: What's the price of this hat?
        - vi: Mùa thấp điểm, giá phòng chỉ còn một nửa.
          zh: 淡季的房价只有平时的一半。
          en: In low season, room prices drop by half.
    - sense_key: bean_sprouts
      pos: noun
      definitions:
        vi: Mầm non mọc từ hạt đậu xanh, dùng làm rau.
        zh: 绿豆长出的嫩芽，可当蔬菜吃。
        en: Young shoots of mung beans, eaten as a vegetable.
      equivalents: {zh: [豆芽], en: [bean sprouts]}
      examples:
        - vi: Người Sài Gòn ăn phở với giá và húng quế.
          zh: 西贡人吃河粉要配豆芽和罗勒。
          en: People in Saigon eat pho with bean sprouts and basil.
    - sense_key: rack
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng có khung hoặc ngăn để đặt, treo các thứ.
        zh: 用来放置或悬挂东西的框架。
        en: A frame or set of shelves for holding things.
      equivalents: {zh: [架子], en: [shelf, rack]}
      examples:
        - vi: Đọc xong xin để sách lại lên giá.
          zh: 看完请把书放回架子上。
          en: Please put books back on the shelf when you finish.
    - sense_key: if_only
      pos: conjunction
      definitions:
        vi: Thường đi với “mà” hoặc “như”, nêu điều mong ước trái với thực tế.
        zh: 常跟“mà”或“như”连用，提出与事实相反的愿望。
        en: Usually with “mà” or “như”, introduces a wish that is contrary to fact.
      equivalents: {zh: [要是], en: [if only]}
      examples:
        - vi: Giá mà hôm đó tôi nghe lời anh.
          zh: 那天我要是听你的话就好了。
          en: If only I had listened to you that day.
  relations:
    collocation: [trả giá, giá rẻ, giảm giá]
    related: [tiền, đắt]
- headword: đắt
  frequency_level: 2
  senses:
    - sense_key: expensive
      pos: adjective
      definitions:
        vi: Có giá cao hơn mức bình thường.
        zh: 价钱比一般的高。
        en: Costing more than usual.
      equivalents: {zh: [贵], en: [expensive]}
      examples:
        - vi: Vải đầu mùa bao giờ cũng đắt.
          zh: 刚上市的荔枝总是很贵。
          en: The first lychees of the season are always expensive.
    - sense_key: in_demand
      pos: adjective
      definitions:
        vi: Có nhiều người mua hoặc nhiều khách đến.
        zh: 买的人多，顾客不断。
        en: Attracting many buyers or customers.
      equivalents: {zh: [畅销, 生意好], en: [in demand, popular]}
      examples:
        - vi: Chúc chị khai trương đắt khách nhé!
          zh: 祝你开业大吉，顾客盈门！
          en: May your new shop be full of customers!
  relations:
    collocation: [đắt tiền]
    synonym: [mắc]
    antonym: [rẻ]
- headword: mắc
  frequency_level: 2
  senses:
    - sense_key: expensive
      pos: adjective
      definitions:
        vi: (Miền Nam) Phải trả nhiều tiền mới mua được.
        zh: （南方）要花很多钱才能买到。
        en: (Southern) Costing a lot of money.
      equivalents: {zh: [贵], en: [expensive]}
      examples:
        - vi: Mắc quá dì ơi, bớt cho con chút đi!
          zh: 阿姨，太贵了，便宜点儿吧！
          en: That's too expensive, auntie; take a little off!
    - sense_key: get_stuck
      pos: verb
      definitions:
        vi: Bị vướng vào vật gì nên không ra được.
        zh: 被东西挂住或卡住，出不来。
        en: To be caught on or in something.
      equivalents: {zh: [卡住, 挂住], en: [get stuck, get caught]}
      examples:
        - vi: Con diều mắc trên ngọn tre rồi.
          zh: 风筝挂在竹梢上了。
          en: The kite is stuck at the top of the bamboo.
    - sense_key: contract
      pos: verb
      definitions:
        vi: Bị một căn bệnh hoặc phạm phải một điều sai.
        zh: 得某种病或犯某种错。
        en: To come down with an illness or make an error.
      equivalents: {zh: [患, 犯], en: [contract, suffer from]}
      examples:
        - vi: Bà mắc bệnh tiểu đường nên phải kiêng đồ ngọt.
          zh: 奶奶患有糖尿病，得忌甜食。
          en: Grandma suffers from diabetes and has to avoid sweets.
    - sense_key: string_up
      pos: verb
      definitions:
        vi: Móc hoặc buộc một vật lên cho căng ra.
        zh: 把东西挂起或系起并拉开。
        en: To hook or tie something up so that it is stretched out.
      equivalents: {zh: [挂], en: [hang, string up]}
      examples:
        - vi: Ông mắc võng giữa hai cây dừa.
          zh: 爷爷把吊床挂在两棵椰子树之间。
          en: Grandpa hung a hammock between two coconut palms.
  relations:
    collocation: [mắc lỗi]
    synonym: [đắt]
    antonym: [rẻ]
- headword: rẻ
  frequency_level: 2
  senses:
    - sense_key: cheap
      pos: adjective
      definitions:
        vi: Có giá thấp hơn mức bình thường.
        zh: 价钱比一般的低。
        en: Costing less than usual.
      equivalents: {zh: [便宜], en: [cheap, inexpensive]}
      examples:
        - vi: Cơm căng tin vừa rẻ vừa nhiều.
          zh: 食堂的饭又便宜量又大。
          en: The cafeteria food is cheap, and you get a lot.
  relations:
    collocation: [giá rẻ]
    antonym: [đắt, mắc]
- headword: trả
  frequency_level: 2
  senses:
    - sense_key: pay
      pos: verb
      definitions:
        vi: Đưa tiền cho thứ mình mua hoặc cho công của người khác.
        zh: 为买的东西或别人的劳动给钱。
        en: To give money for goods or for someone's work.
      equivalents: {zh: [付, 支付], en: [pay]}
      examples:
        - vi: Ai ăn gì thì người nấy tự trả nhé.
          zh: 谁吃的谁自己付啊。
          en: Let's each pay for what we eat.
    - sense_key: give_back
      pos: verb
      definitions:
        vi: Đưa lại thứ mình đã mượn, thuê hoặc nhận.
        zh: 把借的、租的或收到的东西交回去。
        en: To hand back what you borrowed, rented or received.
      equivalents: {zh: [还, 退], en: [return, give back]}
      examples:
        - vi: Cậu cứ dùng đi, lúc nào trả cũng được.
          zh: 你先用吧，什么时候还都行。
          en: Go ahead and use it; give it back whenever you like.
  relations:
    collocation: [trả tiền, trả giá]
    related: [mượn, mua]
- headword: đổi
  frequency_level: 2
  senses:
    - sense_key: exchange
      pos: verb
      definitions:
        vi: Đưa thứ mình có để lấy một thứ khác.
        zh: 拿自己的东西去得到另一样东西。
        en: To give one thing and get another in its place.
      equivalents: {zh: [换, 交换], en: [exchange, swap]}
      examples:
        - vi: Anh đổi chỗ cho tôi ngồi cạnh con được không?
          zh: 你能跟我换个座位，让我坐在孩子旁边吗？
          en: Could you swap seats so I can sit next to my child?
    - sense_key: change
      pos: verb
      definitions:
        vi: Trở nên hoặc làm cho khác với trước.
        zh: 变得或使变得跟原来不同。
        en: To become or make different from before.
      equivalents: {zh: [改, 改变], en: [change]}
      examples:
        - vi: Ra đến quầy thì cô ấy lại đổi ý.
          zh: 走到收银台，她又改主意了。
          en: She changed her mind when she got to the checkout.
  relations:
    collocation: [đổi tiền]
    synonym: [thay, thay đổi]
- headword: mượn
  frequency_level: 2
  senses:
    - sense_key: borrow
      pos: verb
      definitions:
        vi: Xin dùng tạm đồ của người khác rồi sẽ trả lại.
        zh: 暂时使用别人的东西，以后归还。
        en: To use something of another person's for a while and then return it.
      equivalents: {zh: [借], en: [borrow]}
      examples:
        - vi: Bộ vest này tôi mượn của anh họ.
          zh: 这套西装是我跟表哥借的。
          en: I borrowed this suit from my cousin.
  relations:
    collocation: [cho mượn]
    antonym: [trả]
    related: [vay]
- headword: vay
  frequency_level: 3
  senses:
    - sense_key: borrow_money
      pos: verb
      definitions:
        vi: Nhận tiền của người khác để dùng và hẹn trả lại, có thể kèm lãi.
        zh: 向别人拿钱使用并约定归还，有时要付利息。
        en: To take money on a promise to repay it, sometimes with interest.
      equivalents: {zh: [借, 贷款], en: [borrow, take a loan]}
      examples:
        - vi: Bác ấy vay hai trăm triệu để nuôi tôm.
          zh: 他贷了两亿盾用来养虾。
          en: He borrowed two hundred million dong to farm shrimp.
  relations:
    collocation: [vay tiền]
    related: [mượn, ngân hàng]
- headword: thử
  frequency_level: 2
  senses:
    - sense_key: try
      pos: verb
      definitions:
        vi: Làm hoặc dùng một lần để xem kết quả ra sao.
        zh: 做一下或用一下，看看结果如何。
        en: To do or use something to see how it turns out.
      equivalents: {zh: [试, 尝试], en: [try]}
      examples:
        - vi: Đến Hà Nội thì phải thử cà phê trứng.
          zh: 到了河内一定要试试鸡蛋咖啡。
          en: When you're in Hanoi, you have to try egg coffee.
    - sense_key: test
      pos: verb
      definitions:
        vi: Dùng cách nào đó để kiểm tra tính chất hay tình trạng.
        zh: 用某种方法检验性质或状况。
        en: To check the quality or condition of something.
      equivalents: {zh: [测试, 化验], en: [test]}
      examples:
        - vi: Sáng mai thử máu nên bác đừng ăn gì nhé.
          zh: 明天早上要验血，您别吃东西。
          en: You have a blood test tomorrow morning, so don't eat anything.
  relations:
    collocation: [mặc thử]
    related: [kiểm tra]
- headword: chọn
  frequency_level: 2
  senses:
    - sense_key: choose
      pos: verb
      definitions:
        vi: Lấy ra cái mình thấy hợp nhất trong nhiều cái.
        zh: 从几个当中挑出最合意的。
        en: To decide on the one that suits you best out of several.
      equivalents: {zh: [选, 挑], en: [choose, pick]}
      examples:
        - vi: Con chỉ được chọn một món đồ chơi thôi.
          zh: 你只能选一个玩具。
          en: You can choose only one toy.
  relations:
    collocation: [lựa chọn]
    related: [quyết định]
- headword: giảm giá
  frequency_level: 2
  senses:
    - sense_key: discount
      pos: verb
      definitions:
        vi: Bán với giá thấp hơn trước.
        zh: 以比原来低的价格出售。
        en: To sell at a lower price than before.
      equivalents: {zh: [打折, 降价], en: [discount, be on sale]}
      examples:
        - vi: Đợi cuối mùa giảm giá rồi hãy mua.
          zh: 等季末打折再买吧。
          en: Wait until it's on sale at the end of the season.
  relations:
    collocation: [mã giảm giá]
    related: [rẻ, giảm]
- headword: tiền mặt
  frequency_level: 2
  senses:
    - sense_key: cash
      pos: noun
      definitions:
        vi: Tiền giấy, tiền xu trao tay, không qua thẻ hay tài khoản.
        zh: 直接交付的纸币和硬币，不通过卡或账户。
        en: Money in bills and coins rather than on a card or in an account.
      equivalents: {zh: [现金], en: [cash]}
      examples:
        - vi: Em không mang đủ tiền mặt, chuyển khoản được không ạ?
          zh: 我带的现金不够，可以转账吗？
          en: I don't have enough cash on me; can I pay by transfer?
  relations:
    collocation: [trả bằng tiền mặt]
    related: [thẻ, tiền]
- headword: thẻ
  frequency_level: 2
  senses:
    - sense_key: card
      pos: noun
      classifier: tấm
      definitions:
        vi: Miếng nhựa hoặc giấy cứng nhỏ dùng để thanh toán hay chứng nhận.
        zh: 用于付款或证明身份的小塑料片或硬纸片。
        en: A small piece of plastic or stiff paper used for payment or identification.
      equivalents: {zh: [卡], en: [card]}
      examples:
        - vi: Mất ví thì gọi ngân hàng khóa thẻ ngay.
          zh: 丢了钱包要马上给银行打电话把卡冻结。
          en: If you lose your wallet, call the bank right away to block your card.
  relations:
    collocation: [quẹt thẻ, thẻ sinh viên]
    related: [tiền mặt, ngân hàng]
- headword: ví
  frequency_level: 2
  senses:
    - sense_key: wallet
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ dùng nhỏ có ngăn để đựng tiền và giấy tờ mang theo người.
        zh: 随身装钱和证件的小包。
        en: A small case with pockets for carrying money and cards.
      equivalents: {zh: [钱包], en: [wallet, purse]}
      examples:
        - vi: Anh ấy luôn để ảnh con trong ví.
          zh: 他总把孩子的照片放在钱包里。
          en: He always keeps his child's photo in his wallet.
    - sense_key: liken
      pos: verb
      definitions:
        vi: So sánh vật này với vật khác có nét giống để dễ hình dung.
        zh: 用相似的事物来打比方。
        en: To describe one thing by comparing it to a similar one.
      equivalents: {zh: [比作], en: [liken, compare]}
      examples:
        - vi: Người ta hay ví Đà Lạt với một Paris thu nhỏ.
          zh: 人们常把大叻比作小巴黎。
          en: People often liken Da Lat to a miniature Paris.
  relations:
    collocation: [ví điện tử]
    related: [túi, tiền]
- headword: đồng
  frequency_level: 2
  senses:
    - sense_key: currency
      pos: noun
      definitions:
        vi: Đơn vị tiền của Việt Nam.
        zh: 越南的货币单位。
        en: The unit of money in Vietnam.
      equivalents: {zh: [越南盾, 盾], en: [dong]}
      examples:
        - vi: Của chị hết tám mươi nghìn đồng ạ.
          zh: 您一共是八万盾。
          en: That comes to eighty thousand dong.
    - sense_key: money_classifier
      pos: classifier
      definitions:
        vi: Từ đứng trước tên một loại tiền, hoặc chỉ từng đơn vị tiền nói chung.
        zh: 用在货币名称前，也泛指一个单位的钱。
        en: Goes before the name of a currency, or stands for any single unit of money.
      equivalents: {zh: [币], en: [currency]}
      examples:
        - vi: Dạo này đồng yên xuống nên đi Nhật rẻ hơn.
          zh: 最近日元跌了，去日本便宜了一些。
          en: The yen is down these days, so trips to Japan are cheaper.
    - sense_key: field
      pos: noun
      classifier: cánh
      definitions:
        vi: Khoảng đất rộng, bằng phẳng để cấy trồng.
        zh: 用来耕种的大片平地。
        en: A wide, flat stretch of farmland.
      equivalents: {zh: [田野, 田], en: [field]}
      examples:
        - vi: Nông dân ra đồng từ lúc trời còn tối.
          zh: 农民天还没亮就下田了。
          en: The farmers go out to the fields while it's still dark.
    - sense_key: copper
      pos: noun
      definitions:
        vi: Kim loại màu đỏ nâu, hoặc hợp kim làm từ nó.
        zh: 一种红褐色的金属，也指它的合金。
        en: A reddish-brown metal, or an alloy made from it.
      equivalents: {zh: [铜], en: [copper, bronze]}
      examples:
        - vi: Quả chuông được đúc bằng đồng.
          zh: 这口钟是用铜铸的。
          en: The bell is cast in bronze.
  relations:
    collocation: [đồng xu]
    related: [tiền, nghìn]
- headword: hóa đơn
  frequency_level: 2
  senses:
    - sense_key: bill
      pos: noun
      classifier: tờ
      definitions:
        vi: Giấy ghi những thứ đã mua hoặc đã dùng và số tiền phải trả.
        zh: 列明所买或所用的东西及金额的单据。
        en: A record of what was bought or used and what it cost.
      equivalents: {zh: [账单, 发票], en: [bill, receipt, invoice]}
      examples:
        - vi: Muốn đổi hàng thì chị mang theo hóa đơn nhé.
          zh: 要换货的话，请带上发票。
          en: Bring the receipt if you want to exchange it.
  relations:
    collocation: [xuất hóa đơn]
    related: [trả, giá]
- headword: miễn phí
  frequency_level: 2
  senses:
    - sense_key: free_of_charge
      pos: adjective
      definitions:
        vi: Không phải trả tiền.
        zh: 不需要付钱。
        en: Costing nothing.
      equivalents: {zh: [免费], en: [free, free of charge]}
      examples:
        - vi: Bình trà đá bên đường là miễn phí, ai khát cứ uống.
          zh: 路边那桶冰茶是免费的，谁渴了都可以喝。
          en: The iced tea by the road is free for anyone who's thirsty.
  relations:
    collocation: [miễn phí vận chuyển]
    related: [tặng, giảm giá]
- headword: quà
  frequency_level: 2
  senses:
    - sense_key: gift
      pos: noun
      classifier: món
      definitions:
        vi: Vật đem cho người khác để tỏ tình cảm.
        zh: 为表达心意而送给别人的东西。
        en: Something given to show affection or goodwill.
      equivalents: {zh: [礼物], en: [gift, present]}
      examples:
        - vi: Bố đi công tác về có quà cho con không?
          zh: 爸爸出差回来有没有给我带礼物？
          en: Did you bring me a present from your trip, Dad?
    - sense_key: snack
      pos: noun
      definitions:
        vi: Đồ ăn mua ngoài, dùng thêm ngoài bữa chính.
        zh: 正餐以外买来吃的东西。
        en: Food bought and eaten between main meals.
      equivalents: {zh: [零食, 小吃], en: [snack]}
      examples:
        - vi: Tan học, bọn trẻ rủ nhau ăn quà ở cổng trường.
          zh: 放学后，孩子们结伴在校门口吃零食。
          en: After school the kids get snacks together at the gate.
  relations:
    collocation: [tặng quà, quà lưu niệm]
    related: [sinh nhật]
- headword: tặng
  frequency_level: 2
  senses:
    - sense_key: give_as_gift
      pos: verb
      definitions:
        vi: Cho ai một thứ để tỏ lòng quý mến hoặc chúc mừng.
        zh: 为表示喜爱或祝贺而把东西给人。
        en: To give something as a sign of affection or congratulation.
      equivalents: {zh: [送, 赠送], en: [give, present]}
      examples:
        - vi: Bé vẽ một bức tranh tặng mẹ.
          zh: 孩子画了一幅画送给妈妈。
          en: The child drew a picture to give to her mother.
  relations:
    collocation: [tặng quà]
    synonym: [cho]
    antonym: [nhận]
- headword: quần áo
  frequency_level: 2
  senses:
    - sense_key: clothes
      pos: noun
      classifier: bộ
      definitions:
        vi: Những thứ mặc trên người, nói chung.
        zh: 穿在身上的东西的总称。
        en: The things people wear, in general.
      equivalents: {zh: [衣服], en: [clothes, clothing]}
      examples:
        - vi: Trời ẩm, quần áo phơi ba ngày chưa khô.
          zh: 天气潮湿，衣服晾了三天还没干。
          en: It's so humid that the clothes still aren't dry after three days.
  relations:
    collocation: [quần áo cũ, tủ quần áo]
    related: [áo, quần, mặc]
- headword: áo
  frequency_level: 1
  senses:
    - sense_key: top_garment
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ mặc che phần thân trên.
        zh: 穿在上身的衣物。
        en: A garment for the upper body.
      equivalents: {zh: [上衣, 衣服], en: [shirt, top]}
      examples:
        - vi: Áo anh dính tương ớt kìa!
          zh: 你的上衣沾上辣椒酱了！
          en: You've got chili sauce on your shirt!
        - vi: Cái áo này mới giặt một lần đã co lại.
          zh: 这件衣服才洗一次就缩水了。
          en: This top shrank after just one wash.
  relations:
    collocation: [áo sơ mi, áo khoác, áo mưa, áo dài]
    related: [quần]
- headword: quần
  frequency_level: 2
  senses:
    - sense_key: pants
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ mặc từ thắt lưng trở xuống, có hai ống.
        zh: 穿在腰部以下、有两条裤腿的衣物。
        en: A garment with two legs, worn from the waist down.
      equivalents: {zh: [裤子], en: [pants, trousers]}
      examples:
        - vi: Quần hơi dài, chị lên gấu giúp em nhé.
          zh: 裤子有点儿长，帮我把裤脚改短吧。
          en: The pants are a bit long; could you hem them?
  relations:
    collocation: [quần đùi]
    related: [áo, váy]
- headword: váy
  frequency_level: 2
  senses:
    - sense_key: skirt_or_dress
      pos: noun
      classifier: chiếc
      definitions:
        vi: Đồ mặc che thân dưới mà không chia ống, có thể may liền với áo.
        zh: 不分裤腿的下装，也可以和上衣连成一件。
        en: A garment that hangs loose around the legs, alone or joined to a top.
      equivalents: {zh: [裙子], en: [skirt, dress]}
      examples:
        - vi: Bé xoay một vòng để khoe chiếc váy mới.
          zh: 小女孩转了一圈，炫耀她的新裙子。
          en: The little girl twirled to show off her new dress.
  relations:
    collocation: [váy cưới]
    related: [quần, áo]
- headword: áo dài
  frequency_level: 2
  senses:
    - sense_key: ao_dai
      pos: noun
      classifier: bộ
      definitions:
        vi: Trang phục truyền thống của Việt Nam, có hai tà dài, mặc với quần.
        zh: 越南传统服装，前后两片长摆，配长裤穿。
        en: The traditional Vietnamese long, split tunic worn over pants.
      equivalents: {zh: [奥黛], en: [ao dai]}
      examples:
        - vi: Sáng thứ Hai, nữ sinh mặc áo dài trắng đến trường.
          zh: 星期一早上，女学生穿着白色奥黛去上学。
          en: On Monday mornings the girls wear white ao dai to school.
  relations:
    collocation: [may áo dài]
    related: [áo, văn hóa]
- headword: giày
  frequency_level: 2
  senses:
    - sense_key: shoe
      pos: noun
      classifier: đôi
      definitions:
        vi: Đồ mang ở chân, có đế và che kín bàn chân.
        zh: 穿在脚上、有底并包住脚的东西。
        en: Footwear with a sole that encloses the foot.
      equivalents: {zh: [鞋], en: [shoe]}
      examples:
        - vi: Giày mới cọ làm tôi phồng cả gót chân.
          zh: 新鞋把我的脚后跟都磨起泡了。
          en: My new shoes rubbed blisters on my heels.
  relations:
    collocation: [giày thể thao]
    related: [dép, đôi]
- headword: dép
  frequency_level: 2
  senses:
    - sense_key: sandal
      pos: noun
      classifier: đôi
      definitions:
        vi: Đồ mang ở chân gồm đế và quai, không che kín bàn chân.
        zh: 只有底和带子、不包住脚的鞋。
        en: Open footwear made of a sole and straps.
      equivalents: {zh: [拖鞋, 凉鞋], en: [sandal, slipper]}
      examples:
        - vi: Hình như có người đi nhầm dép của tôi.
          zh: 好像有人穿错了我的拖鞋。
          en: I think someone took my sandals by mistake.
  relations:
    collocation: [dép lê]
    related: [giày]
- headword: mũ
  frequency_level: 2
  senses:
    - sense_key: hat
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đội trên đầu để che nắng hoặc giữ ấm, ở miền Nam gọi là nón.
        zh: 戴在头上遮阳或保暖的东西，南方叫“nón”。
        en: Something worn on the head for shade or warmth, called “nón” in the South.
      equivalents: {zh: [帽子], en: [hat, cap]}
      examples:
        - vi: Bà đan cho cháu một cái mũ len.
          zh: 奶奶给孙子织了一顶毛线帽子。
          en: Grandma knitted her grandson a wool hat.
  relations:
    collocation: [mũ bảo hiểm]
    related: [đội, đầu]
- headword: kính
  frequency_level: 2
  senses:
    - sense_key: glasses
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đeo trước mắt để nhìn rõ hơn hoặc để che nắng, bụi.
        zh: 戴在眼前用来看得更清楚或保护眼睛的用具。
        en: Lenses worn over the eyes to see better or to protect them.
      equivalents: {zh: [眼镜], en: [glasses]}
      examples:
        - vi: Bát phở nóng làm kính tôi mờ đi.
          zh: 热腾腾的河粉让我的眼镜起了雾。
          en: The hot bowl of pho fogged up my glasses.
    - sense_key: glass_pane
      pos: noun
      classifier: tấm
      definitions:
        vi: Tấm thủy tinh trong suốt dùng làm cửa, vách.
        zh: 用来做门窗、隔断的透明板材。
        en: A clear, hard sheet used for windows and partitions.
      equivalents: {zh: [玻璃], en: [glass]}
      examples:
        - vi: Cửa kính sạch đến nỗi tôi đâm sầm vào.
          zh: 玻璃门干净得让我一头撞了上去。
          en: The glass door was so clean that I walked right into it.
    - sense_key: respectfully
      pos: adverb
      definitions:
        vi: Từ đứng trước “gửi”, “chào”, “mời”, “chúc” để tỏ ý tôn trọng.
        zh: 用在表示致信、问候、邀请、祝愿的动词前，表示尊敬。
        en: Goes before verbs of addressing, greeting, inviting or wishing to show respect.
      equivalents: {zh: [敬], en: [respectfully]}
      examples:
        - vi: Kính mời quý khách lên máy bay.
          zh: 敬请各位旅客登机。
          en: We respectfully invite all passengers to board.
  relations:
    collocation: [đeo kính]
    related: [mắt, gương]
- headword: túi
  frequency_level: 2
  senses:
    - sense_key: bag
      pos: noun
      classifier: cái
      definitions:
        vi: Đồ đựng mềm bằng vải, da, giấy hay nhựa, để mang các thứ.
        zh: 用布、皮、纸或塑料做的装东西的用具。
        en: A soft container of cloth, leather, paper or plastic for carrying things.
      equivalents: {zh: [袋子, 包], en: [bag]}
      examples:
        - vi: Túi rách, cam lăn khắp đường.
          zh: 袋子破了，橙子滚了一地。
          en: The bag tore and oranges rolled all over the street.
    - sense_key: pocket
      pos: noun
      classifier: cái
      definitions:
        vi: Phần may liền vào quần áo để đựng vật nhỏ.
        zh: 缝在衣服上装小东西的部分。
        en: A pouch sewn into clothing for small items.
      equivalents: {zh: [口袋], en: [pocket]}
      examples:
        - vi: Anh ấy đút tay vào túi cho đỡ lạnh.
          zh: 他把手插进口袋里取暖。
          en: He put his hands in his pockets to keep them warm.
  relations:
    collocation: [túi xách]
    related: [ví, cặp]
- headword: ô
  frequency_level: 3
  senses:
    - sense_key: umbrella
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Bắc) Đồ cầm tay có thể xòe ra để che mưa, che nắng.
        zh: （北方）可以撑开挡雨遮阳的手持用具。
        en: (Northern) A folding cover held over you against rain or sun.
      equivalents: {zh: [伞], en: [umbrella]}
      examples:
        - vi: Đi chung ô với tớ này, ướt hết bây giờ.
          zh: 跟我打一把伞吧，不然全淋湿了。
          en: Share my umbrella or you'll get soaked.
    - sense_key: square
      pos: noun
      definitions:
        vi: Khoảng nhỏ được kẻ hoặc ngăn ra trên một bề mặt.
        zh: 在平面上画出或隔出的小块。
        en: A small space ruled or marked off on a surface.
      equivalents: {zh: [格, 方框], en: [box, square]}
      examples:
        - vi: Nếu đồng ý, anh đánh dấu vào ô này.
          zh: 如果同意，请在这个方框里打钩。
          en: If you agree, check this box.
  relations:
    collocation: [che ô]
    related: [mưa, áo mưa]
- headword: mặc
  frequency_level: 1
  senses:
    - sense_key: wear
      pos: verb
      definitions:
        vi: Khoác hoặc mang quần áo trên người.
        zh: 把衣服套在身上。
        en: To put on or have on clothing.
      equivalents: {zh: [穿], en: [wear, put on]}
      examples:
        - vi: Đi phỏng vấn thì nên mặc gì nhỉ?
          zh: 去面试该穿什么好呢？
          en: What should I wear to the interview?
        - vi: Bé ba tuổi đã tự mặc được quần áo.
          zh: 孩子三岁就会自己穿衣服了。
          en: At three she could already put on her own clothes.
    - sense_key: disregard
      pos: verb
      definitions:
        vi: Để kệ, không quan tâm hay can thiệp.
        zh: 听任不管，不去理会。
        en: To leave someone or something be and pay no attention.
      equivalents: {zh: [不管, 任凭], en: [ignore, let be]}
      examples:
        - vi: Ai nói gì thì mặc họ, em cứ làm đi.
          zh: 别人说什么随他们去，你只管做。
          en: Ignore what people say and just do it.
  relations:
    collocation: [mặc thử, mặc vừa, ăn mặc]
    related: [đeo, quần áo]
- headword: đeo
  frequency_level: 2
  senses:
    - sense_key: wear_accessory
      pos: verb
      definitions:
        vi: Mang trên người bằng cách móc, xỏ hay quàng, như kính, nhẫn, ba lô.
        zh: 把眼镜、戒指、背包等挂在或套在身上。
        en: To have something such as glasses, a ring or a backpack on your body.
      equivalents: {zh: [戴, 背], en: [wear]}
      examples:
        - vi: Mẹ đeo chiếc nhẫn này suốt ba mươi năm.
          zh: 这枚戒指妈妈戴了整整三十年。
          en: Mom has worn this ring for thirty years.
  relations:
    collocation: [đeo kính]
    related: [mặc, mang]
- headword: màu
  frequency_level: 1
  senses:
    - sense_key: color
      pos: noun
      definitions:
        vi: Đặc điểm mắt nhìn thấy ở một vật, như đỏ, xanh, vàng.
        zh: 眼睛看到的红、绿、黄等特征。
        en: The quality you see in a thing, such as red, green or yellow.
      equivalents: {zh: [颜色], en: [color]}
      examples:
        - vi: Xe của anh màu gì để em ra tìm?
          zh: 你的车是什么颜色的？我出去找你。
          en: What color is your car, so I can look for it?
        - vi: Màu ngoài đời đậm hơn trong ảnh.
          zh: 实物的颜色比照片上的深。
          en: The color is darker in real life than in the photo.
  relations:
    collocation: [màu đỏ, màu vàng, màu nâu, màu tím]
    related: [xanh, trắng, đen]
- headword: đỏ
  frequency_level: 2
  senses:
    - sense_key: red
      pos: adjective
      definitions:
        vi: Có màu như máu hay quả ớt chín.
        zh: 像血或熟辣椒那样的颜色。
        en: Having the color of blood or a ripe chili.
      equivalents: {zh: [红], en: [red]}
      examples:
        - vi: Mới uống nửa cốc bia mà mặt anh đã đỏ rồi.
          zh: 才喝了半杯啤酒，你的脸就红了。
          en: Only half a beer and your face is already red.
    - sense_key: lucky
      pos: adjective
      definitions:
        vi: Gặp nhiều may mắn, dùng trong khẩu ngữ.
        zh: 口语中指运气好。
        en: Informally, having good luck.
      equivalents: {zh: [走运], en: [lucky]}
      examples:
        - vi: Hôm nay đỏ thật, thắng liền ba ván.
          zh: 今天真走运，连赢了三局。
          en: I'm really lucky today; that's three wins in a row.
  relations:
    collocation: [màu đỏ]
    related: [hồng, đen]
- headword: vàng
  frequency_level: 2
  senses:
    - sense_key: yellow
      pos: adjective
      definitions:
        vi: Có màu như nghệ hay vỏ chuối chín.
        zh: 像姜黄或熟香蕉皮那样的颜色。
        en: Having the color of turmeric or a ripe banana.
      equivalents: {zh: [黄], en: [yellow, golden]}
      examples:
        - vi: Rán đến khi đậu vàng đều hai mặt.
          zh: 把豆腐煎到两面金黄。
          en: Fry the tofu until it's golden on both sides.
    - sense_key: gold
      pos: noun
      definitions:
        vi: Kim loại quý, dùng làm trang sức hoặc để dành.
        zh: 一种贵金属，用来做首饰或保值。
        en: A precious metal used for jewelry or savings.
      equivalents: {zh: [黄金, 金子], en: [gold]}
      examples:
        - vi: Cứ dư đồng nào là bà lại mua vàng cất đi.
          zh: 奶奶一有余钱就买黄金存起来。
          en: Whenever Grandma has money to spare, she buys gold and puts it away.
  relations:
    collocation: [màu vàng]
    related: [màu, cam]
- headword: xanh
  frequency_level: 2
  senses:
    - sense_key: green
      pos: adjective
      definitions:
        vi: Có màu như lá cây.
        zh: 像树叶那样的颜色。
        en: Having the color of leaves.
      equivalents: {zh: [绿], en: [green]}
      examples:
        - vi: Đèn xanh rồi, đi thôi anh.
          zh: 绿灯了，走吧。
          en: The light's green; let's go.
    - sense_key: blue
      pos: adjective
      definitions:
        vi: Có màu như bầu trời quang hay nước biển.
        zh: 像晴空或海水那样的颜色。
        en: Having the color of a clear sky or the sea.
      equivalents: {zh: [蓝], en: [blue]}
      examples:
        - vi: Trời xanh không một gợn mây.
          zh: 天空湛蓝，一丝云也没有。
          en: The sky is blue, without a wisp of cloud.
    - sense_key: unripe
      pos: adjective
      definitions:
        vi: Chưa chín, nói về quả.
        zh: 果实还没成熟。
        en: Of fruit, not yet ripe.
      equivalents: {zh: [青, 生], en: [unripe, green]}
      examples:
        - vi: Đu đủ xanh dùng làm nộm rất giòn.
          zh: 青木瓜用来凉拌很脆。
          en: Unripe papaya makes a very crunchy salad.
  relations:
    collocation: [xanh lá cây, xanh da trời]
    antonym: [chín]
    related: [màu]
- headword: trắng
  frequency_level: 2
  senses:
    - sense_key: white
      pos: adjective
      definitions:
        vi: Có màu như sữa hay bông.
        zh: 像牛奶或棉花那样的颜色。
        en: Having the color of milk or cotton.
      equivalents: {zh: [白], en: [white]}
      examples:
        - vi: Cát ở bãi này trắng và mịn như bột.
          zh: 这片海滩的沙子像面粉一样又白又细。
          en: The sand on this beach is as white and fine as flour.
    - sense_key: blank
      pos: adjective
      definitions:
        vi: Không có gì được viết lên hoặc thêm vào.
        zh: 上面没写东西，或没加别的。
        en: With nothing written on it or added to it.
      equivalents: {zh: [空白], en: [blank, plain]}
      examples:
        - vi: Đề khó quá, có bạn đành nộp giấy trắng.
          zh: 题太难了，有的同学只好交白卷。
          en: The exam was so hard that some students handed in blank papers.
  relations:
    collocation: [đen trắng]
    antonym: [đen]
- headword: đen
  frequency_level: 2
  senses:
    - sense_key: black
      pos: adjective
      definitions:
        vi: Có màu như than.
        zh: 像煤那样的颜色。
        en: Having the color of coal.
      equivalents: {zh: [黑], en: [black, dark]}
      examples:
        - vi: Bác ngoài sáu mươi rồi mà tóc vẫn đen nhỉ.
          zh: 您都六十多了，头发还这么黑啊。
          en: You're over sixty and your hair is still black!
    - sense_key: unlucky
      pos: adjective
      definitions:
        vi: Gặp chuyện không may, dùng trong khẩu ngữ.
        zh: 口语中指运气不好。
        en: Informally, having bad luck.
      equivalents: {zh: [倒霉], en: [unlucky]}
      examples:
        - vi: Đen quá, vừa rửa xe xong thì mưa.
          zh: 真倒霉，刚洗完车就下雨了。
          en: How unlucky; it rained right after I washed the car.
  relations:
    collocation: [đen trắng]
    antonym: [trắng]
    related: [tối]
- headword: nâu
  frequency_level: 3
  senses:
    - sense_key: brown
      pos: adjective
      definitions:
        vi: Có màu như đất hay sô cô la.
        zh: 像泥土或巧克力那样的颜色。
        en: Having the color of earth or chocolate.
      equivalents: {zh: [棕色, 褐色], en: [brown]}
      examples:
        - vi: Em định nhuộm tóc nâu, chị thấy có hợp không?
          zh: 我想把头发染成棕色，你觉得合适吗？
          en: I'm thinking of dyeing my hair brown; would it suit me?
  relations:
    collocation: [màu nâu]
    related: [màu, đen]
- headword: hồng
  frequency_level: 2
  senses:
    - sense_key: pink
      pos: adjective
      definitions:
        vi: Có màu đỏ nhạt như hoa đào.
        zh: 像桃花那样的浅红色。
        en: Having the pale red color of peach blossom.
      equivalents: {zh: [粉红], en: [pink]}
      examples:
        - vi: Giặt chung với tất đỏ, áo trắng thành áo hồng.
          zh: 跟红袜子一起洗，白衬衫变成粉红的了。
          en: Washed with red socks, the white shirt turned pink.
    - sense_key: rose
      pos: noun
      classifier: bông
      definitions:
        vi: Loài cây có gai, hoa nhiều cánh và thơm.
        zh: 茎上有刺、花瓣多而芳香的植物。
        en: A thorny plant with fragrant, many-petaled flowers.
      equivalents: {zh: [玫瑰], en: [rose]}
      examples:
        - vi: Khóm hồng trước hiên đã ra nụ.
          zh: 门廊前那丛玫瑰已经长出花苞了。
          en: The rose bush by the porch is in bud.
    - sense_key: persimmon
      pos: noun
      classifier: quả
      definitions:
        vi: Loại quả mùa thu màu cam, khi chín có vị ngọt.
        zh: 秋天成熟的橙色甜味水果。
        en: An orange autumn fruit that is sweet when ripe.
      equivalents: {zh: [柿子], en: [persimmon]}
      examples:
        - vi: Quả hồng này chưa chín nên còn chát.
          zh: 这个柿子还没熟，所以有点儿涩。
          en: This persimmon isn't ripe, so it's still astringent.
  relations:
    collocation: [hoa hồng]
    related: [đỏ, màu]
- headword: tím
  frequency_level: 3
  senses:
    - sense_key: purple
      pos: adjective
      definitions:
        vi: Có màu pha giữa đỏ và xanh lam.
        zh: 红和蓝混合而成的颜色。
        en: Having a color between red and blue.
      equivalents: {zh: [紫], en: [purple, violet]}
      examples:
        - vi: Khoai lang tím nấu chè vừa đẹp vừa ngon.
          zh: 用紫薯煮甜汤又好看又好吃。
          en: Purple sweet potatoes make a dessert soup that's both pretty and tasty.
    - sense_key: bruised
      pos: adjective
      definitions:
        vi: Sẫm màu lại vì va đập hoặc vì lạnh, nói về da.
        zh: 皮肤因碰撞或寒冷而颜色变深。
        en: Of skin, darkened by a blow or by cold.
      equivalents: {zh: [青紫], en: [bruised, blue]}
      examples:
        - vi: Va vào cạnh bàn, chân tôi tím một mảng.
          zh: 撞到桌角，我的腿紫了一块。
          en: I bumped into the table edge and bruised my leg.
  relations:
    collocation: [màu tím]
    related: [màu, hồng]
- headword: thúy
  frequency_level: 6
  senses:
    - sense_key: jade_green
      pos: adjective
      definitions:
        vi: Xanh biếc như ngọc, là yếu tố Hán Việt chỉ gặp trong từ ghép và văn chương.
        zh: 像玉一样青绿，是只见于复合词和文学作品的汉越语素。
        en: Bright green like jade, a Sino-Vietnamese element found only in compounds and literature.
      equivalents: {zh: [翠], en: [jade green]}
      examples:
        - vi: Mặt hồ xanh như một khối phỉ thúy.
          zh: 湖面绿得像一块翡翠。
          en: The lake is as green as a block of jade.
    - sense_key: given_name
      pos: proper_noun
      definitions:
        vi: Một tên riêng phổ biến của phụ nữ Việt Nam, viết hoa là Thúy.
        zh: 越南女性常用的名字，首字母大写。
        en: A common Vietnamese given name for women, written with a capital letter.
      equivalents: {zh: [翠], en: [Thuy]}
      examples:
        - vi: Em tên Thúy, dấu sắc chứ không phải dấu hỏi ạ.
          zh: 我叫阿翠，名字标的是锐声，不是问声。
          en: My name is Thuy, with the rising tone, not the dipping one.
  relations:
    collocation: [ngọc phỉ thúy]
    related: [xanh]
- headword: cũ
  frequency_level: 2
  senses:
    - sense_key: worn
      pos: adjective
      definitions:
        vi: Đã dùng lâu hoặc có từ lâu, nói về đồ vật.
        zh: 东西用了很久或存在了很久。
        en: Of things, used or in existence for a long time.
      equivalents: {zh: [旧], en: [old, used]}
      examples:
        - vi: Cái ghế tuy cũ nhưng ông nhất định không chịu bỏ.
          zh: 椅子虽然旧了，爷爷却怎么也不肯扔。
          en: The chair is old, but Grandpa flatly refuses to throw it out.
    - sense_key: former
      pos: adjective
      definitions:
        vi: Thuộc về thời gian trước, nay đã thay bằng cái khác.
        zh: 属于过去、现在已被替换的。
        en: Belonging to an earlier time and since replaced.
      equivalents: {zh: [以前的, 原来的], en: [former, previous]}
      examples:
        - vi: Thư vẫn bị gửi về địa chỉ cũ của tôi.
          zh: 信还是被寄到了我以前的地址。
          en: My mail is still being sent to my previous address.
  relations:
    collocation: [quần áo cũ, người yêu cũ]
    antonym: [mới]
- headword: đẹp
  frequency_level: 1
  senses:
    - sense_key: beautiful
      pos: adjective
      definitions:
        vi: Có hình dáng, màu sắc khiến người ta thích nhìn.
        zh: 样子或色彩让人爱看。
        en: Pleasing to look at.
      equivalents: {zh: [漂亮, 好看, 美], en: [beautiful, pretty]}
      examples:
        - vi: Cô dâu hôm nay đẹp quá!
          zh: 新娘今天真漂亮！
          en: The bride looks so beautiful today!
        - vi: Ruộng bậc thang đẹp nhất vào mùa lúa chín.
          zh: 梯田在稻子成熟的时候最美。
          en: The terraced fields are most beautiful when the rice is ripe.
    - sense_key: fine
      pos: adjective
      definitions:
        vi: Tốt lành, dễ chịu hoặc đáng quý.
        zh: 美好、宜人或值得珍惜。
        en: Good, agreeable or worth treasuring.
      equivalents: {zh: [好, 美好], en: [fine, lovely]}
      examples:
        - vi: Trời đẹp thế này mà ở nhà thì phí.
          zh: 天气这么好，待在家里太可惜了。
          en: It's a waste to stay home on such a fine day.
  relations:
    collocation: [cảnh đẹp, làm đẹp, đẹp trai]
    synonym: [xinh]
    antonym: [xấu]
- headword: cỡ
  frequency_level: 2
  senses:
    - sense_key: size
      pos: noun
      definitions:
        vi: Mức lớn nhỏ của quần áo, giày dép hay đồ vật.
        zh: 衣服、鞋子或物品的大小等级。
        en: How large or small a garment, shoe or object is.
      equivalents: {zh: [尺码, 号], en: [size]}
      examples:
        - vi: Chân tôi đi cỡ ba mươi chín.
          zh: 我穿三十九码的鞋。
          en: I wear a size thirty-nine shoe.
    - sense_key: roughly
      pos: adverb
      definitions:
        vi: Vào khoảng, theo ước chừng, dùng trong khẩu ngữ.
        zh: 口语中表示大致的估计。
        en: In speech, marks a rough estimate.
      equivalents: {zh: [大约], en: [about, roughly]}
      examples:
        - vi: Cỡ mười phút nữa là tôi tới.
          zh: 大约再过十分钟我就到。
          en: I'll be there in about ten minutes.
  relations:
    collocation: [kích cỡ]
    related: [số, khoảng, vừa]
- headword: loại
  frequency_level: 2
  senses:
    - sense_key: kind
      pos: noun
      definitions:
        vi: Nhóm người hay vật có chung một số đặc điểm.
        zh: 具有某些共同特点的一类人或物。
        en: A group of people or things that share certain features.
      equivalents: {zh: [种, 种类], en: [kind, type]}
      examples:
        - vi: Loại gạo nào nấu lên dẻo hơn hả chị?
          zh: 哪种米煮出来更软糯？
          en: Which kind of rice cooks up softer?
    - sense_key: eliminate
      pos: verb
      definitions:
        vi: Bỏ ra vì không đạt yêu cầu hoặc vì thua cuộc.
        zh: 因不合要求或比赛失败而除去。
        en: To remove for failing a standard or losing a contest.
      equivalents: {zh: [淘汰], en: [eliminate, reject]}
      examples:
        - vi: Đội chủ nhà bị loại ngay vòng đầu.
          zh: 东道主队第一轮就被淘汰了。
          en: The home team was eliminated in the very first round.
  relations:
    collocation: [phân loại]
    synonym: [thứ]
- headword: đi chợ
  frequency_level: 3
  senses:
    - sense_key: shop_for_food
      pos: phrase
      definitions:
        vi: Ra chợ mua thức ăn và đồ dùng hằng ngày.
        zh: 到市场买食物和日用品。
        en: To go to the market for food and daily needs.
      equivalents: {zh: [买菜, 赶集], en: [go to the market, buy groceries]}
      examples:
        - vi: Mẹ đi chợ đây, trưa nay con thích ăn gì?
          zh: 妈妈去买菜了，你中午想吃什么？
          en: I'm off to the market; what would you like for lunch?
  relations: {related: [đi, chợ]}
- headword: chợ đêm
  frequency_level: 3
  senses:
    - sense_key: night_market
      pos: phrase
      definitions:
        vi: Chợ họp vào buổi tối, thường bán đồ ăn và hàng lưu niệm.
        zh: 晚上开的市场，多卖小吃和纪念品。
        en: A market held in the evening, often selling food and souvenirs.
      equivalents: {zh: [夜市], en: [night market]}
      examples:
        - vi: Ăn ít thôi, lát nữa còn ra chợ đêm ăn mực nướng.
          zh: 少吃点儿，一会儿还要去夜市吃烤鱿鱼。
          en: Don't eat too much; we're having grilled squid at the night market later.
  relations: {related: [chợ, đêm]}
- headword: chợ nổi
  frequency_level: 4
  senses:
    - sense_key: floating_market
      pos: phrase
      definitions:
        vi: Chợ họp trên sông, người mua và người bán đều đi thuyền.
        zh: 开在河上、买卖双方都乘船的市场。
        en: A market on a river where buyers and sellers are in boats.
      equivalents: {zh: [水上市场], en: [floating market]}
      examples:
        - vi: Chợ nổi Cái Răng nhộn nhịp nhất lúc rạng sáng.
          zh: 丐冷水上市场在黎明时最热闹。
          en: Cai Rang floating market is liveliest at dawn.
  relations: {related: [chợ, thuyền]}
- headword: cửa hàng tiện lợi
  frequency_level: 3
  senses:
    - sense_key: convenience_store
      pos: phrase
      definitions:
        vi: Cửa hàng nhỏ bán đồ ăn và đồ thiết yếu, thường mở cả đêm.
        zh: 卖食品和日用品的小店，常通宵营业。
        en: A small shop for food and essentials, often open all night.
      equivalents: {zh: [便利店], en: [convenience store]}
      examples:
        - vi: Quên bàn chải thì xuống cửa hàng tiện lợi mà mua.
          zh: 忘带牙刷就下楼去便利店买吧。
          en: If you forgot your toothbrush, get one at the convenience store downstairs.
  relations: {related: [cửa hàng, tiện]}
- headword: đi siêu thị
  frequency_level: 3
  senses:
    - sense_key: go_to_supermarket
      pos: phrase
      definitions:
        vi: Đến siêu thị để mua đồ.
        zh: 到超市去买东西。
        en: To make a shopping trip to a supermarket.
      equivalents: {zh: [去超市, 逛超市], en: [go to the supermarket]}
      examples:
        - vi: Đừng đi siêu thị lúc đang đói.
          zh: 别在饿的时候逛超市。
          en: Never go to the supermarket hungry.
  relations: {related: [đi, siêu thị]}
- headword: giao hàng
  frequency_level: 3
  senses:
    - sense_key: deliver
      pos: phrase
      definitions:
        vi: Mang hàng đến tận nơi cho người mua.
        zh: 把商品送到买家那里。
        en: To bring goods to the buyer's location.
      equivalents: {zh: [送货], en: [deliver]}
      examples:
        - vi: Anh giao hàng sau năm giờ chiều giúp em nhé.
          zh: 麻烦下午五点以后再送货。
          en: Please deliver after five in the afternoon.
  relations: {related: [hàng]}
- headword: xếp hàng
  frequency_level: 3
  senses:
    - sense_key: line_up
      pos: phrase
      definitions:
        vi: Đứng nối nhau theo thứ tự để chờ đến lượt.
        zh: 按次序一个接一个站着等。
        en: To stand one behind another and wait your turn.
      equivalents: {zh: [排队], en: [line up, wait in line]}
      examples:
        - vi: Anh có đang xếp hàng không ạ?
          zh: 请问您是在排队吗？
          en: Are you waiting in line?
  relations: {related: [hàng]}
- headword: trả giá
  frequency_level: 3
  senses:
    - sense_key: bargain
      pos: phrase
      definitions:
        vi: Đề nghị một mức giá thấp hơn giá người bán nói.
        zh: 提出比卖家要价更低的价钱。
        en: To offer less than the seller is asking.
      equivalents: {zh: [还价, 砍价], en: [bargain, haggle]}
      examples:
        - vi: Dì tôi trả giá khéo lắm, lần nào cũng được bớt.
          zh: 我小姨很会砍价，每次都能便宜一些。
          en: My aunt is great at haggling and gets something off every time.
    - sense_key: suffer_consequences
      pos: phrase
      definitions:
        vi: Chịu hậu quả của một việc mình đã làm.
        zh: 承受自己的行为带来的后果。
        en: To suffer the results of something you did.
      equivalents: {zh: [付出代价], en: [pay the price]}
      examples:
        - vi: Họ đã phải trả giá vì coi thường đối thủ.
          zh: 他们为轻视对手付出了代价。
          en: They paid the price for underestimating their opponent.
  relations: {related: [trả, giá]}
- headword: giá rẻ
  frequency_level: 3
  senses:
    - sense_key: low_cost
      pos: phrase
      definitions:
        vi: Được bán với mức tiền thấp.
        zh: 以低价出售的。
        en: Sold for little money.
      equivalents: {zh: [廉价, 低价], en: [low-cost, budget]}
      examples:
        - vi: Hãng bay giá rẻ tính thêm phí hành lý.
          zh: 廉价航空公司要另收行李费。
          en: Budget airlines charge extra for baggage.
  relations: {related: [giá, rẻ]}
- headword: đắt tiền
  frequency_level: 3
  senses:
    - sense_key: high_priced
      pos: phrase
      definitions:
        vi: Thuộc loại cao cấp, phải tốn nhiều tiền mới có.
        zh: 档次高，要花很多钱。
        en: Of a high-end kind that costs a lot.
      equivalents: {zh: [昂贵], en: [expensive, costly]}
      examples:
        - vi: Quà không cần đắt tiền, có lòng là được.
          zh: 礼物不必昂贵，有心意就行。
          en: A gift needn't be expensive; it's the thought that counts.
  relations: {related: [đắt, tiền]}
- headword: mắc lỗi
  frequency_level: 3
  senses:
    - sense_key: make_mistake
      pos: phrase
      definitions:
        vi: Làm điều gì đó không đúng.
        zh: 做出不对的事。
        en: To do something wrong.
      equivalents: {zh: [犯错], en: [make a mistake]}
      examples:
        - vi: Thủ môn mắc lỗi ở đúng phút cuối.
          zh: 守门员偏偏在最后一分钟犯了错。
          en: The goalkeeper made a mistake in the very last minute.
  relations: {related: [mắc, lỗi]}
- headword: trả tiền
  frequency_level: 3
  senses:
    - sense_key: make_payment
      pos: phrase
      definitions:
        vi: Đưa tiền cho món hàng hay dịch vụ mình đã chọn.
        zh: 为所选的商品或服务交钱。
        en: To hand over money for goods or a service.
      equivalents: {zh: [付钱], en: [pay]}
      examples:
        - vi: Quán này trả tiền trước hay ăn xong mới trả?
          zh: 这家店是先付钱还是吃完再付？
          en: Do we pay first here, or after we eat?
  relations: {related: [trả, tiền]}
- headword: đổi tiền
  frequency_level: 3
  senses:
    - sense_key: change_money
      pos: phrase
      definitions:
        vi: Đưa loại tiền này để lấy loại tiền khác có cùng giá trị.
        zh: 用一种货币或面额兑换等值的另一种。
        en: To swap one currency or denomination for another of equal value.
      equivalents: {zh: [换钱], en: [change money]}
      examples:
        - vi: Đổi tiền ở ngân hàng thì tỷ giá tốt hơn.
          zh: 在银行换钱，汇率更划算。
          en: You get a better rate if you change money at a bank.
  relations: {related: [đổi, tiền]}
- headword: cho mượn
  frequency_level: 3
  senses:
    - sense_key: lend
      pos: phrase
      definitions:
        vi: Để người khác dùng tạm đồ của mình mà không lấy tiền.
        zh: 让别人暂时免费使用自己的东西。
        en: To let someone use something of yours for a while at no charge.
      equivalents: {zh: [借给], en: [lend]}
      examples:
        - vi: Xe đạp là của bác chủ nhà cho mượn.
          zh: 自行车是房东借给我的。
          en: The landlord lent me the bicycle.
  relations: {related: [cho, mượn]}
- headword: vay tiền
  frequency_level: 3
  senses:
    - sense_key: borrow_money
      pos: phrase
      definitions:
        vi: Nhận một khoản tiền với lời hẹn sẽ trả.
        zh: 拿到一笔钱并约定以后偿还。
        en: To receive a sum on a promise to pay it back.
      equivalents: {zh: [借钱], en: [borrow money]}
      examples:
        - vi: Tôi rất ngại mở miệng vay tiền bạn bè.
          zh: 我很不好意思开口跟朋友借钱。
          en: I hate having to ask to borrow money from friends.
  relations: {related: [vay, tiền]}
- headword: mặc thử
  frequency_level: 3
  senses:
    - sense_key: try_on
      pos: phrase
      definitions:
        vi: Mặc quần áo vào để xem có vừa, có hợp không.
        zh: 把衣服穿上，看看合不合适。
        en: To put on a garment to see whether it fits and suits you.
      equivalents: {zh: [试穿], en: [try on]}
      examples:
        - vi: Cái váy này em mặc thử ở đâu được ạ?
          zh: 请问这条裙子在哪儿可以试穿？
          en: Where can I try on this dress?
  relations: {related: [mặc, thử]}
- headword: mặc vừa
  frequency_level: 4
  senses:
    - sense_key: fit_into
      pos: phrase
      definitions:
        vi: Mặc vào thấy không chật cũng không rộng.
        zh: 穿上后不紧也不松。
        en: To find a garment neither too tight nor too loose.
      equivalents: {zh: [合身, 穿得下], en: [fit, fit into]}
      examples:
        - vi: Bố vẫn mặc vừa bộ vest ngày cưới.
          zh: 爸爸还穿得下结婚时的那套西装。
          en: Dad still fits into his wedding suit.
  relations: {related: [mặc, vừa]}
- headword: ăn mặc
  frequency_level: 3
  senses:
    - sense_key: dress
      pos: phrase
      definitions:
        vi: Chọn và mặc quần áo theo một kiểu nào đó.
        zh: 按某种风格穿衣服。
        en: To choose and wear clothes in a certain way.
      equivalents: {zh: [穿着, 打扮], en: [dress]}
      examples:
        - vi: Giàu thế mà ông ấy ăn mặc rất giản dị.
          zh: 他那么有钱，穿着却很朴素。
          en: Rich as he is, he dresses very simply.
  relations: {related: [mặc]}
- headword: lựa chọn
  frequency_level: 3
  senses:
    - sense_key: choice
      pos: phrase
      definitions:
        vi: Cân nhắc để lấy một trong nhiều khả năng, hoặc chính khả năng ấy.
        zh: 在几种可能中考虑取舍，也指可供挑选的对象。
        en: To weigh several options and take one, or one such option.
      equivalents: {zh: [选择], en: [choice, select]}
      examples:
        - vi: Thực đơn có ít lựa chọn cho người ăn chay quá.
          zh: 菜单上给吃素的人的选择太少了。
          en: The menu has too few choices for vegetarians.
  relations: {related: [chọn]}
- headword: mã giảm giá
  frequency_level: 4
  senses:
    - sense_key: discount_code
      pos: phrase
      definitions:
        vi: Dãy chữ và số nhập khi mua hàng để được bớt tiền.
        zh: 购物时输入后可以少付钱的一串字符。
        en: A string you enter when buying to get money off.
      equivalents: {zh: [优惠码], en: [discount code]}
      examples:
        - vi: Thanh toán xong tôi mới nhớ ra là có mã giảm giá.
          zh: 付完款我才想起来有优惠码。
          en: I remembered my discount code only after paying.
  relations: {related: [giảm giá]}
- headword: trả bằng tiền mặt
  frequency_level: 3
  senses:
    - sense_key: pay_cash
      pos: phrase
      definitions:
        vi: Thanh toán bằng cách đưa trực tiếp tiền giấy.
        zh: 直接用纸币付款。
        en: To settle a bill by handing over banknotes.
      equivalents: {zh: [付现金], en: [pay in cash]}
      examples:
        - vi: Máy đang lỗi, phiền anh trả bằng tiền mặt ạ.
          zh: 机器出故障了，麻烦您付现金。
          en: The machine is down, so would you mind paying in cash?
  relations: {related: [trả, bằng, tiền mặt]}
- headword: quẹt thẻ
  frequency_level: 3
  senses:
    - sense_key: pay_by_card
      pos: phrase
      definitions:
        vi: Đưa thẻ qua máy để thanh toán hoặc để ra vào.
        zh: 把卡在机器上过一下，用来付款或进出。
        en: To pass a card through a reader to pay or gain entry.
      equivalents: {zh: [刷卡], en: [swipe a card, pay by card]}
      examples:
        - vi: Quẹt thẻ thì tiện, nhưng dễ tiêu quá tay.
          zh: 刷卡是方便，可是容易花过头。
          en: Paying by card is handy, but it's easy to overspend.
  relations: {related: [thẻ]}
- headword: ví điện tử
  frequency_level: 4
  senses:
    - sense_key: digital_wallet
      pos: phrase
      definitions:
        vi: Ứng dụng giữ tiền và thanh toán trên điện thoại.
        zh: 在手机上存钱、付款的应用。
        en: A phone app that holds money and makes payments.
      equivalents: {zh: [电子钱包], en: [digital wallet, e-wallet]}
      examples:
        - vi: Đến cô bán rau giờ cũng dùng ví điện tử.
          zh: 现在连卖菜的阿姨都用电子钱包。
          en: Even the vegetable seller uses a digital wallet now.
  relations: {related: [ví]}
- headword: đồng xu
  frequency_level: 4
  senses:
    - sense_key: coin
      pos: phrase
      definitions:
        vi: Tiền nhỏ, tròn, làm bằng kim loại.
        zh: 金属做的圆形小额货币。
        en: A small, round piece of metal money.
      equivalents: {zh: [硬币], en: [coin]}
      examples:
        - vi: Tung đồng xu xem ai đi trước nhé.
          zh: 抛硬币决定谁先来吧。
          en: Let's toss a coin to see who goes first.
  relations: {related: [đồng]}
- headword: xuất hóa đơn
  frequency_level: 4
  senses:
    - sense_key: issue_invoice
      pos: phrase
      definitions:
        vi: Lập và giao hóa đơn chính thức cho người mua.
        zh: 给买方开具正式的票据。
        en: To prepare an official invoice and give it to the buyer.
      equivalents: {zh: [开发票], en: [issue an invoice]}
      examples:
        - vi: Em xuất hóa đơn theo tên công ty giúp chị.
          zh: 请按公司的名称给我开发票。
          en: Please issue the invoice in the company's name.
  relations: {related: [hóa đơn]}
- headword: miễn phí vận chuyển
  frequency_level: 4
  senses:
    - sense_key: free_shipping
      pos: phrase
      definitions:
        vi: Không thu tiền chở hàng đến cho người mua.
        zh: 不向买家收取送货的费用。
        en: With no charge for sending goods to the buyer.
      equivalents: {zh: [包邮, 免运费], en: [free shipping]}
      examples:
        - vi: Tôi mua thêm đôi tất chỉ để được miễn phí vận chuyển.
          zh: 我多买了一双袜子，就为了包邮。
          en: I added a pair of socks just to get free shipping.
  relations: {related: [miễn phí, giao hàng]}
- headword: tặng quà
  frequency_level: 3
  senses:
    - sense_key: give_gift
      pos: phrase
      definitions:
        vi: Trao cho ai một món quà.
        zh: 把礼物给别人。
        en: To hand someone a present.
      equivalents: {zh: [送礼物], en: [give a gift]}
      examples:
        - vi: Trung thu, nhóm tôi vào viện tặng quà cho các bé.
          zh: 中秋节，我们小组去医院给孩子们送礼物。
          en: At Mid-Autumn our group visits the hospital to give gifts to the children.
  relations: {related: [tặng, quà]}
- headword: quà lưu niệm
  frequency_level: 4
  senses:
    - sense_key: souvenir
      pos: phrase
      definitions:
        vi: Vật mua hoặc tặng để nhớ về một nơi, một dịp.
        zh: 为记住某地或某件事而买或送的东西。
        en: Something bought or given as a reminder of a place or occasion.
      equivalents: {zh: [纪念品], en: [souvenir]}
      examples:
        - vi: Chuồn chuồn tre là món quà lưu niệm vừa rẻ vừa xinh.
          zh: 竹蜻蜓是又便宜又可爱的纪念品。
          en: Bamboo dragonflies make cheap, charming souvenirs.
  relations: {related: [quà]}
- headword: quần áo cũ
  frequency_level: 4
  senses:
    - sense_key: used_clothes
      pos: phrase
      definitions:
        vi: Đồ mặc đã qua sử dụng.
        zh: 已经穿过的衣物。
        en: Garments that have already been worn.
      equivalents: {zh: [旧衣服], en: [old clothes, secondhand clothes]}
      examples:
        - vi: Quần áo cũ còn lành thì đem cho, đừng vứt.
          zh: 旧衣服没破就送人，别扔。
          en: If old clothes are still in good shape, give them away instead of tossing them.
  relations: {related: [quần áo, cũ]}
- headword: áo sơ mi
  frequency_level: 3
  senses:
    - sense_key: dress_shirt
      pos: phrase
      definitions:
        vi: Áo có cổ bẻ và hàng cúc phía trước.
        zh: 有翻领、前面系扣的上衣。
        en: A top with a collar and buttons down the front.
      equivalents: {zh: [衬衫], en: [shirt, dress shirt]}
      examples:
        - vi: Áo sơ mi của anh bị đứt một cái cúc.
          zh: 你的衬衫掉了一颗扣子。
          en: Your shirt is missing a button.
  relations: {related: [áo]}
- headword: áo khoác
  frequency_level: 3
  senses:
    - sense_key: jacket
      pos: phrase
      definitions:
        vi: Áo mặc ngoài cùng để giữ ấm hoặc che nắng.
        zh: 穿在最外面保暖或防晒的衣服。
        en: An outer garment worn for warmth or against the sun.
      equivalents: {zh: [外套], en: [jacket, coat]}
      examples:
        - vi: Trong rạp lạnh lắm, cầm theo áo khoác đi.
          zh: 电影院里很冷，带上外套吧。
          en: It's cold in the theater, so take a jacket.
  relations: {related: [áo]}
- headword: quần đùi
  frequency_level: 4
  senses:
    - sense_key: shorts
      pos: phrase
      definitions:
        vi: Quần ngắn, ống không quá đầu gối.
        zh: 裤腿不过膝盖的裤子。
        en: Pants with legs that end above the knee.
      equivalents: {zh: [短裤], en: [shorts]}
      examples:
        - vi: Mặc quần đùi thì không được vào đền đâu.
          zh: 穿短裤是不能进庙的。
          en: You can't enter the temple in shorts.
  relations: {related: [quần]}
- headword: váy cưới
  frequency_level: 4
  senses:
    - sense_key: wedding_dress
      pos: phrase
      definitions:
        vi: Chiếc váy cô dâu mặc trong lễ thành hôn.
        zh: 新娘在婚礼上穿的裙子。
        en: The gown a bride wears to be married.
      equivalents: {zh: [婚纱], en: [wedding dress]}
      examples:
        - vi: Váy cưới chỉ mặc một lần nên em định đi thuê.
          zh: 婚纱只穿一次，所以我打算租。
          en: You wear a wedding dress only once, so I plan to rent one.
  relations: {related: [váy, cưới]}
- headword: may áo dài
  frequency_level: 4
  senses:
    - sense_key: tailor_ao_dai
      pos: phrase
      definitions:
        vi: Cắt và khâu áo dài theo số đo, hoặc đặt thợ làm việc đó.
        zh: 按尺寸缝制奥黛，或请裁缝来做。
        en: To sew an ao dai to measure, or have a tailor do so.
      equivalents: {zh: [做奥黛], en: [have an ao dai made]}
      examples:
        - vi: May áo dài cần khoảng mấy mét lụa?
          zh: 做一件奥黛大概需要几米丝绸？
          en: About how many meters of silk does it take to make an ao dai?
  relations: {related: [áo dài]}
- headword: giày thể thao
  frequency_level: 3
  senses:
    - sense_key: sneakers
      pos: phrase
      definitions:
        vi: Giày nhẹ, đế mềm, hợp với việc vận động.
        zh: 轻便软底、适合活动的鞋。
        en: Light, soft-soled shoes suited to exercise.
      equivalents: {zh: [运动鞋], en: [sneakers]}
      examples:
        - vi: Mai phải leo nhiều, mọi người nên đi giày thể thao.
          zh: 明天要爬很多山路，大家最好穿运动鞋。
          en: There's a lot of climbing tomorrow, so everyone should wear sneakers.
  relations: {related: [giày, thể thao]}
- headword: dép lê
  frequency_level: 4
  senses:
    - sense_key: slides
      pos: phrase
      definitions:
        vi: Loại dép không có quai sau, chỉ cần xỏ chân vào.
        zh: 后面没有带子、一伸脚就能穿的鞋。
        en: Sandals with no back strap that you simply slip on.
      equivalents: {zh: [拖鞋], en: [slippers, flip-flops]}
      examples:
        - vi: Đến cơ quan tôi mới biết mình vẫn đi dép lê.
          zh: 到了单位我才发现自己还穿着拖鞋。
          en: Only at the office did I realize I was still in my slippers.
  relations: {related: [dép, lê]}
- headword: mũ bảo hiểm
  frequency_level: 3
  senses:
    - sense_key: helmet
      pos: phrase
      definitions:
        vi: Mũ cứng bảo vệ đầu khi đi xe hai bánh.
        zh: 骑车时保护头部的硬帽子。
        en: A hard hat that protects the head when riding.
      equivalents: {zh: [头盔], en: [helmet]}
      examples:
        - vi: Nhờ có mũ bảo hiểm mà anh ấy chỉ bị xây xát nhẹ.
          zh: 多亏戴了头盔，他只受了点儿擦伤。
          en: Thanks to his helmet, he got away with a few scrapes.
  relations: {related: [mũ, xe máy]}
- headword: đeo kính
  frequency_level: 3
  senses:
    - sense_key: wear_glasses
      pos: phrase
      definitions:
        vi: Mang kính trước mắt.
        zh: 把眼镜架在眼前。
        en: To have a pair of lenses over your eyes.
      equivalents: {zh: [戴眼镜], en: [wear glasses]}
      examples:
        - vi: Cậu không đeo kính nên tớ suýt không nhận ra.
          zh: 你没戴眼镜，我差点儿没认出来。
          en: You aren't wearing glasses, so I almost didn't recognize you.
  relations: {related: [đeo, kính]}
- headword: túi xách
  frequency_level: 3
  senses:
    - sense_key: handbag
      pos: phrase
      definitions:
        vi: Túi có quai cầm tay để đựng đồ cá nhân.
        zh: 有提手、装随身物品的包。
        en: A bag with handles for personal items.
      equivalents: {zh: [手提包], en: [handbag, purse]}
      examples:
        - vi: Điện thoại đang reo trong túi xách của chị đấy.
          zh: 你手提包里的手机在响。
          en: Your phone is ringing in your handbag.
  relations: {related: [túi]}
- headword: che ô
  frequency_level: 4
  senses:
    - sense_key: hold_umbrella
      pos: phrase
      definitions:
        vi: (Miền Bắc) Giương ô lên để tránh mưa hoặc nắng.
        zh: （北方）撑起伞来挡雨或遮阳。
        en: (Northern) To hold up an umbrella against rain or sun.
      equivalents: {zh: [打伞], en: [hold an umbrella]}
      examples:
        - vi: Bố che ô cho con, còn vai mình thì ướt sũng.
          zh: 爸爸给孩子打着伞，自己的肩膀却湿透了。
          en: The father held the umbrella over his child while his own shoulder got soaked.
  relations: {related: [ô]}
- headword: màu đỏ
  frequency_level: 3
  senses:
    - sense_key: color_red
      pos: phrase
      definitions:
        vi: Màu của máu và của quả cà chua chín.
        zh: 血和熟西红柿的颜色。
        en: The color of blood and ripe tomatoes.
      equivalents: {zh: [红色], en: [red]}
      examples:
        - vi: Phong bao lì xì có màu đỏ để cầu may.
          zh: 装压岁钱的纸袋是红色的，图个吉利。
          en: Lucky money envelopes are red for good fortune.
  relations: {related: [màu, đỏ]}
- headword: màu vàng
  frequency_level: 3
  senses:
    - sense_key: color_yellow
      pos: phrase
      definitions:
        vi: Màu của lòng đỏ trứng và của lúa chín.
        zh: 蛋黄和成熟稻子的颜色。
        en: The color of egg yolk and ripe rice.
      equivalents: {zh: [黄色], en: [yellow]}
      examples:
        - vi: Bánh xèo có màu vàng là nhờ bột nghệ.
          zh: 越南煎饼的黄色来自姜黄粉。
          en: Banh xeo gets its yellow color from turmeric.
  relations: {related: [màu, vàng]}
- headword: màu nâu
  frequency_level: 3
  senses:
    - sense_key: color_brown
      pos: phrase
      definitions:
        vi: Màu của gỗ và của hạt cà phê rang.
        zh: 木头和烘过的咖啡豆的颜色。
        en: The color of wood and roasted coffee beans.
      equivalents: {zh: [棕色, 褐色], en: [brown]}
      examples:
        - vi: Khi đường chuyển màu nâu thì cho thịt vào.
          zh: 等糖变成褐色，就把肉放进去。
          en: Add the meat when the sugar turns brown.
  relations: {related: [màu, nâu]}
- headword: màu tím
  frequency_level: 3
  senses:
    - sense_key: color_purple
      pos: phrase
      definitions:
        vi: Màu có được khi trộn đỏ với xanh lam.
        zh: 把红和蓝调在一起得到的颜色。
        en: The color made by mixing red and blue.
      equivalents: {zh: [紫色], en: [purple]}
      examples:
        - vi: Nhắc đến Huế, người ta nghĩ ngay tới màu tím.
          zh: 一提到顺化，人们就会想到紫色。
          en: Mention the city of Hue and people immediately think of purple.
  relations: {related: [màu, tím]}
- headword: xanh lá cây
  frequency_level: 3
  senses:
    - sense_key: leaf_green
      pos: phrase
      definitions:
        vi: Màu xanh của lá, nói rõ để phân biệt với xanh lam.
        zh: 叶子的那种颜色，用来跟蓝色区分。
        en: The color of leaves, named in full to distinguish it from blue.
      equivalents: {zh: [绿色], en: [green]}
      examples:
        - vi: Bà bấm nút xanh lá cây để nghe máy nhé.
          zh: 奶奶，按绿色的键就能接电话。
          en: Press the green button to answer, Grandma.
  relations: {related: [xanh, lá, cây]}
- headword: xanh da trời
  frequency_level: 3
  senses:
    - sense_key: sky_blue
      pos: phrase
      definitions:
        vi: Màu xanh nhạt của bầu trời lúc quang đãng.
        zh: 晴朗天空的那种浅蓝色。
        en: The light blue of a clear sky.
      equivalents: {zh: [天蓝色], en: [sky blue, blue]}
      examples:
        - vi: Các bạn mặc áo xanh da trời kia là tình nguyện viên.
          zh: 穿天蓝色上衣的是志愿者。
          en: The volunteers are the ones in sky blue shirts.
  relations: {related: [xanh, trời]}
- headword: đen trắng
  frequency_level: 4
  senses:
    - sense_key: black_and_white
      pos: phrase
      definitions:
        vi: Chỉ có đen, trắng và xám, không có màu khác.
        zh: 只有黑、白、灰，没有别的颜色。
        en: Having only black, white and gray.
      equivalents: {zh: [黑白], en: [black-and-white]}
      examples:
        - vi: Ngày ấy cả xóm chỉ có một cái ti vi đen trắng.
          zh: 那时候全村只有一台黑白电视机。
          en: Back then the whole hamlet had just one black-and-white TV.
  relations: {related: [đen, trắng]}
- headword: hoa hồng
  frequency_level: 3
  senses:
    - sense_key: rose
      pos: phrase
      definitions:
        vi: Loài hoa thơm, cành có gai, hay được tặng để tỏ tình yêu.
        zh: 枝上有刺的香花，常用来表达爱情。
        en: A fragrant flower on a thorny stem, often given as a sign of love.
      equivalents: {zh: [玫瑰], en: [rose]}
      examples:
        - vi: Ai gửi bó hoa hồng này mà không ghi tên nhỉ?
          zh: 这束玫瑰是谁送的，怎么没留名字？
          en: Who sent these roses without leaving a name?
    - sense_key: commission
      pos: phrase
      definitions:
        vi: Khoản tiền người bán hoặc môi giới được hưởng theo giá trị giao dịch.
        zh: 销售或中介按成交额得到的报酬。
        en: Pay that a seller or agent receives as a share of a deal.
      equivalents: {zh: [佣金, 提成], en: [commission]}
      examples:
        - vi: Lương cứng thấp, thu nhập chủ yếu là hoa hồng.
          zh: 底薪很低，收入主要靠提成。
          en: The base salary is low, and most of the income is commission.
  relations: {related: [hoa, hồng]}
- headword: ngọc phỉ thúy
  frequency_level: 4
  senses:
    - sense_key: jadeite
      pos: phrase
      definitions:
        vi: Loại đá quý cứng, thường có màu xanh biếc, dùng làm trang sức.
        zh: 质地坚硬、多为青绿色的宝石，用来做首饰。
        en: A hard, usually bright green gemstone used in jewelry.
      equivalents: {zh: [翡翠], en: [jadeite, jade]}
      examples:
        - vi: Chiếc vòng ngọc phỉ thúy này đã truyền qua ba đời.
          zh: 这只翡翠手镯已经传了三代。
          en: This jadeite bangle has been handed down for three generations.
  relations: {related: [thúy]}
- headword: cảnh đẹp
  frequency_level: 3
  senses:
    - sense_key: beautiful_scenery
      pos: phrase
      definitions:
        vi: Khung cảnh thiên nhiên hay phố phường khiến người ta thích ngắm.
        zh: 让人爱看的自然或城市风光。
        en: A natural or city view that is a pleasure to look at.
      equivalents: {zh: [美景], en: [beautiful scenery]}
      examples:
        - vi: Mải ngủ trên xe, tôi bỏ lỡ bao nhiêu cảnh đẹp.
          zh: 在车上光顾着睡觉，我错过了好多美景。
          en: I slept through the drive and missed so much beautiful scenery.
  relations: {related: [đẹp]}
- headword: làm đẹp
  frequency_level: 4
  senses:
    - sense_key: beautify
      pos: phrase
      definitions:
        vi: Chăm chút da, tóc hay vẻ ngoài cho ưa nhìn hơn.
        zh: 打理皮肤、头发或外表，使更好看。
        en: To care for your skin, hair or looks so as to be more attractive.
      equivalents: {zh: [美容, 打扮], en: [beautify, beauty care]}
      examples:
        - vi: Trước Tết, các tiệm làm đẹp đều kín lịch.
          zh: 春节前，美容店的预约都排满了。
          en: Before Tet, the beauty salons are all fully booked.
  relations: {related: [làm, đẹp]}
- headword: kích cỡ
  frequency_level: 4
  senses:
    - sense_key: dimensions
      pos: phrase
      definitions:
        vi: Độ lớn của một vật, tính theo các số đo.
        zh: 按各项尺寸衡量的物体大小。
        en: How big something is according to its measurements.
      equivalents: {zh: [尺寸], en: [size]}
      examples:
        - vi: Mua nệm qua mạng thì phải xem kỹ kích cỡ.
          zh: 在网上买床垫要看清尺寸。
          en: Check the size carefully when you buy a mattress online.
  relations: {related: [cỡ]}
- headword: phân loại
  frequency_level: 4
  senses:
    - sense_key: sort
      pos: phrase
      definitions:
        vi: Chia ra thành từng nhóm theo đặc điểm.
        zh: 按特点分成不同的类别。
        en: To divide things into groups by their features.
      equivalents: {zh: [分类], en: [sort, classify]}
      examples:
        - vi: Công nhân phân loại xoài theo độ chín.
          zh: 工人按成熟度给芒果分类。
          en: The workers sort the mangoes by ripeness.
  relations: {related: [loại]}
- headword: tất
  frequency_level: 3
  senses:
    - sense_key: sock
      pos: noun
      classifier: đôi
      definitions:
        vi: (Miền Bắc) Đồ dệt mềm đi vào bàn chân; miền Nam gọi là “vớ”.
        zh: （北方）穿在脚上的柔软织物，南方叫“vớ”。
        en: (Northern) A soft knitted covering for the foot; called “vớ” in the South.
      equivalents: {zh: [袜子], en: [sock]}
      examples:
        - vi: Sao con đi mỗi chân một chiếc tất khác màu thế?
          zh: 你怎么两只脚穿的袜子颜色不一样？
          en: Why are you wearing a different color sock on each foot?
    - sense_key: all
      pos: pronoun
      definitions:
        vi: (Khẩu ngữ) Toàn bộ, không chừa lại gì.
        zh: （口语）全部，一点儿不剩。
        en: (Informal) The whole lot, with nothing left out.
      equivalents: {zh: [全部, 都], en: [all, everything]}
      examples:
        - vi: Còn mấy bó rau này, cô lấy tất cho.
          zh: 剩下这几把菜，我全要了。
          en: I'll take all of these last few bunches of greens.
  relations:
    collocation: [đi tất]
    related: [giày, chân, tất cả]
- headword: xám
  frequency_level: 3
  senses:
    - sense_key: gray
      pos: adjective
      definitions:
        vi: Có màu như tro, ở giữa đen và trắng.
        zh: 像灰那样，颜色介于黑白之间。
        en: Having the color of ash, between black and white.
      equivalents: {zh: [灰色, 灰], en: [gray]}
      examples:
        - vi: Trời xám thế kia, chắc sắp mưa rồi.
          zh: 天这么灰，大概快下雨了。
          en: The sky is so gray that it must be about to rain.
  relations:
    collocation: [màu xám]
    related: [đen, trắng]
- headword: đô la
  frequency_level: 3
  senses:
    - sense_key: dollar
      pos: noun
      definitions:
        vi: Đơn vị tiền của Mỹ và một số nước khác, hay nói tắt là đô.
        zh: 美国等一些国家的货币单位。
        en: The unit of money in the United States and some other countries.
      equivalents: {zh: [美元], en: [dollar]}
      examples:
        - vi: Một trăm đô la đổi được bao nhiêu tiền Việt?
          zh: 一百美元能换多少越南盾？
          en: How much Vietnamese money do I get for a hundred dollars?
  relations:
    collocation: [đô la Mỹ]
    related: [đồng, tiền]
- headword: nón
  frequency_level: 3
  senses:
    - sense_key: conical_hat
      pos: noun
      classifier: chiếc
      definitions:
        vi: Đồ đội đầu hình chóp, làm bằng lá, để che nắng mưa.
        zh: 用叶子编的尖顶帽子，用来遮阳挡雨。
        en: A cone-shaped head covering of leaves that keeps off sun and rain.
      equivalents: {zh: [斗笠], en: [conical hat]}
      examples:
        - vi: Bà bỏ nón ra, ngồi quạt dưới gốc cây.
          zh: 老奶奶摘下斗笠，坐在树下扇风。
          en: The old woman took off her conical hat and sat fanning herself under a tree.
    - sense_key: hat
      pos: noun
      classifier: cái
      definitions:
        vi: (Miền Nam) Đồ đội đầu nói chung.
        zh: （南方）各种戴在头上的东西。
        en: (Southern) Any kind of covering worn on the head.
      equivalents: {zh: [帽子], en: [hat, cap]}
      examples:
        - vi: Nắng lắm, đội nón vô đi con.
          zh: 太阳很大，孩子，把帽子戴上。
          en: It's really sunny. Put your hat on, sweetie.
  relations:
    collocation: [nón lá]
    synonym: [mũ]
    related: [đội]
- headword: đi tất
  frequency_level: 4
  senses:
    - sense_key: wear_socks
      pos: phrase
      definitions:
        vi: (Miền Bắc) Xỏ hoặc mang tất ở chân.
        zh: （北方）把袜子套在脚上。
        en: (Northern) To put socks on or have them on.
      equivalents: {zh: [穿袜子], en: [wear socks, put on socks]}
      examples:
        - vi: Sàn lạnh lắm, đi tất vào kẻo ốm.
          zh: 地上很凉，穿上袜子，别着凉了。
          en: The floor is freezing. Put some socks on before you get sick.
  relations:
    related: [đi, tất]
- headword: màu xám
  frequency_level: 3
  senses:
    - sense_key: gray_color
      pos: phrase
      definitions:
        vi: Màu có được khi pha đen với trắng.
        zh: 黑色和白色调在一起的颜色。
        en: The color made by mixing black and white.
      equivalents: {zh: [灰色], en: [gray]}
      examples:
        - vi: Lấy cái ghế màu xám đi, đỡ lộ vết bẩn.
          zh: 买灰色的那把椅子吧，比较耐脏。
          en: Get the gray chair. It won't show the dirt as much.
  relations:
    related: [màu, xám]
- headword: xanh dương
  frequency_level: 3
  senses:
    - sense_key: blue
      pos: phrase
      definitions:
        vi: Có màu xanh của nước biển, phân biệt với màu xanh của lá.
        zh: 像海水那样的颜色，区别于叶子的绿色。
        en: Having the color of the sea, as opposed to the green of leaves.
      equivalents: {zh: [蓝色, 蓝], en: [blue]}
      examples:
        - vi: Chị muốn áo xanh dương hay xanh lá cây?
          zh: 你要蓝色的还是绿色的上衣？
          en: Would you like the blue shirt or the green one?
  relations:
    related: [xanh, xanh lá cây, màu]
- headword: đô la Mỹ
  frequency_level: 4
  senses:
    - sense_key: us_dollar
      pos: phrase
      definitions:
        vi: Đồng tiền do nước Mỹ phát hành.
        zh: 美国发行的货币。
        en: The currency issued by the United States.
      equivalents: {zh: [美元], en: [US dollar]}
      examples:
        - vi: Giá trong hợp đồng được tính bằng đô la Mỹ.
          zh: 合同里的价格按美元计算。
          en: The prices in the contract are in US dollars.
  relations:
    related: [đô la, Mỹ]
- headword: nón lá
  frequency_level: 4
  senses:
    - sense_key: leaf_hat
      pos: phrase
      definitions:
        vi: Loại nón truyền thống của Việt Nam, khâu bằng lá cọ trên khung tre.
        zh: 越南传统的帽子，用棕榈叶缝在竹架上做成。
        en: The traditional Vietnamese hat of palm leaves sewn onto a bamboo frame.
      equivalents: {zh: [斗笠], en: [conical hat]}
      examples:
        - vi: Tôi mua một chiếc nón lá ở Huế về làm quà.
          zh: 我在顺化买了一顶斗笠带回去当礼物。
          en: I bought a conical hat in Hue to take home as a gift.
  relations:
    related: [nón, lá, áo dài]
- headword: áo len
  frequency_level: 3
  senses:
    - sense_key: sweater
      pos: noun
      classifier: chiếc
      definitions:
        vi: Áo đan hoặc dệt bằng sợi len, mặc cho ấm.
        zh: 用毛线织成的保暖上衣。
        en: A warm top knitted from yarn.
      equivalents: {zh: [毛衣], en: [sweater]}
      examples:
        - vi: Tối ở Đà Lạt lạnh đấy, con nhớ mặc thêm áo len.
          zh: 大叻晚上挺冷的，你记得加件毛衣。
          en: Da Lat gets cold at night, so remember to put on a sweater.
  relations:
    collocation: [áo len cổ lọ]
    related: [áo, áo khoác, mùa đông]
- headword: áo phông
  frequency_level: 3
  senses:
    - sense_key: t_shirt
      pos: noun
      classifier: chiếc
      definitions:
        vi: (Miền Bắc) Áo chui đầu bằng vải mềm, co giãn, thường ngắn tay; miền Nam gọi là “áo thun”.
        zh: （北方）柔软有弹性的套头上衣，多为短袖，南方叫“áo thun”。
        en: (Northern) A soft, stretchy pullover top, usually with short sleeves; called “áo thun” in the South.
      equivalents: {zh: [T恤], en: [T-shirt]}
      examples:
        - vi: Công ty tôi thoải mái lắm, mặc áo phông đi làm cũng được.
          zh: 我们公司很随意，穿T恤上班也行。
          en: My company is very relaxed. You can even wear a T-shirt to work.
  relations:
    collocation: [áo phông trơn]
    related: [áo, áo sơ mi]
- headword: thời trang
  frequency_level: 3
  senses:
    - sense_key: fashion
      pos: noun
      definitions:
        vi: Cách ăn mặc được ưa chuộng trong một thời kỳ; cũng chỉ ngành tạo ra các kiểu quần áo.
        zh: 某个时期流行的穿着，也指设计服装的行业。
        en: The styles of dress popular at a given time, or the business of creating them.
      equivalents: {zh: [时尚, 时装], en: [fashion]}
      examples:
        - vi: Tôi không chạy theo thời trang, cứ thoải mái là mặc.
          zh: 我不追求时尚，怎么舒服怎么穿。
          en: I don't follow fashion. I wear whatever is comfortable.
  relations:
    collocation: [tạp chí thời trang]
    related: [quần áo, ăn mặc]
- headword: áo len cổ lọ
  frequency_level: 5
  senses:
    - sense_key: turtleneck
      pos: phrase
      definitions:
        vi: Áo len có phần cổ cao, ôm sát và gập xuống được.
        zh: 领子高、贴着脖子、可以翻折的毛衣。
        en: A sweater with a high, close collar that folds over.
      equivalents: {zh: [高领毛衣], en: [turtleneck]}
      examples:
        - vi: Mặc áo len cổ lọ rồi thì khỏi cần quàng khăn.
          zh: 穿了高领毛衣就不用围围巾了。
          en: With a turtleneck on, you don't need a scarf.
  relations:
    related: [áo len, cổ]
- headword: áo phông trơn
  frequency_level: 5
  senses:
    - sense_key: plain_t_shirt
      pos: phrase
      definitions:
        vi: (Miền Bắc) Áo phông một màu, không in hình hay chữ.
        zh: （北方）只有一种颜色、没有图案和文字的短袖衫。
        en: (Northern) A T-shirt in one color, with no picture or lettering.
      equivalents: {zh: [纯色T恤], en: [plain T-shirt]}
      examples:
        - vi: Áo phông trơn thì mặc với quần nào cũng hợp.
          zh: 纯色T恤配什么裤子都合适。
          en: A plain T-shirt goes with any pair of pants.
  relations:
    related: [áo phông]
