- headword: 商店
  traditional: 商店
  reading: shāng diàn
  sino_vietnamese: thương điếm
  frequency_level: 1
  senses:
    - sense_key: store
      pos: noun
      classifier: 家
      definitions:
        zh: 在屋子里摆出商品来卖的地方。
        vi: Nơi bày và bán hàng hóa trong nhà.
        en: A building or room where goods are sold.
      equivalents: {vi: [cửa hàng, cửa hiệu], en: [store, shop]}
      examples:
        - zh: 这家商店卖电池吗？
          reading: Zhè jiā shāngdiàn mài diànchí ma?
          vi: Cửa hàng này có bán pin không?
          en: Does this store sell batteries?
        - zh: 镇上的商店天一黑就都关了。
          reading: Zhèn shang de shāngdiàn tiān yī hēi jiù dōu guān le.
          vi: Các cửa hàng trong thị trấn cứ tối là đóng hết.
          en: The shops in town all close as soon as it gets dark.
  relations:
    collocation: [逛商店, 百货商店, 免税商店]
    synonym: [店]
    related: [超市]
- headword: 超市
  traditional: 超市
  reading: chāo shì
  sino_vietnamese: siêu thị
  frequency_level: 2
  senses:
    - sense_key: supermarket
      pos: noun
      classifier: 家
      definitions:
        zh: 顾客自己挑选食品和日用品，最后一起付钱的商店。
        vi: Cửa hàng nơi khách tự chọn thực phẩm, đồ dùng rồi thanh toán một lượt.
        en: A self-service store that sells food and household goods.
      equivalents: {vi: [siêu thị], en: [supermarket]}
      examples:
        - zh: 我去超市买盐，却提回来三大袋零食。
          reading: Wǒ qù chāoshì mǎi yán, què tí huílai sān dà dài língshí.
          vi: Tôi đi siêu thị mua muối mà lại xách về ba túi to đồ ăn vặt.
          en: I went to the supermarket for salt and came back with three big bags of snacks.
  relations:
    collocation: [连锁超市]
    related: [商店, 市场]
- headword: 市场
  traditional: 市場
  reading: shì chǎng
  sino_vietnamese: thị trường
  frequency_level: 2
  senses:
    - sense_key: marketplace
      pos: noun
      classifier: 个
      definitions:
        zh: 很多摊位集中在一起做买卖的地方。
        vi: Nơi nhiều sạp hàng tụ lại để mua bán.
        en: A place where many sellers have stalls.
      equivalents: {vi: [chợ], en: [market]}
      examples:
        - zh: 早上市场里的虾都还是活的。
          reading: Zǎoshang shìchǎng li de xiā dōu hái shì huó de.
          vi: Buổi sáng tôm ngoài chợ đều còn sống.
          en: In the morning the shrimp at the market are still alive.
    - sense_key: demand
      pos: noun
      classifier: 个
      definitions:
        zh: 某种商品能卖出去的地区或人群。
        vi: Khu vực hay nhóm người tiêu thụ một loại hàng.
        en: The region or group of people that buys a product.
      equivalents: {vi: [thị trường], en: [market]}
      examples:
        - zh: 这个品牌刚进入东南亚市场。
          reading: Zhège pǐnpái gāng jìnrù Dōngnányà shìchǎng.
          vi: Thương hiệu này vừa vào thị trường Đông Nam Á.
          en: This brand has just entered the Southeast Asian market.
  relations:
    collocation: [菜市场]
    related: [超市, 卖]
- headword: 书店
  traditional: 書店
  reading: shū diàn
  sino_vietnamese: thư điếm
  frequency_level: 2
  senses:
    - sense_key: bookstore
      pos: noun
      classifier: 家
      definitions:
        zh: 卖书的商店。
        vi: Cửa hàng chuyên bán sách.
        en: A store that sells books.
      equivalents: {vi: [hiệu sách, nhà sách], en: [bookstore]}
      examples:
        - zh: 他在书店里一待就是一下午。
          reading: Tā zài shūdiàn li yī dāi jiù shì yī xiàwǔ.
          vi: Cậu ấy đã vào hiệu sách là ở lì cả buổi chiều.
          en: Once he's in a bookstore, he stays all afternoon.
  relations:
    collocation: [旧书店]
    related: [书, 图书馆]
- headword: 店
  traditional: 店
  reading: diàn
  sino_vietnamese: điếm
  frequency_level: 2
  senses:
    - sense_key: shop
      pos: noun
      classifier: 家
      definitions:
        zh: 卖东西或提供服务的地方。
        vi: Nơi bán hàng hoặc làm dịch vụ.
        en: A place of business that sells goods or services.
      equivalents: {vi: [tiệm, quán, cửa hàng], en: [shop, store]}
      examples:
        - zh: 店里就我一个人，走不开。
          reading: Diàn li jiù wǒ yī ge rén, zǒu bu kāi.
          vi: Trong tiệm có mỗi mình tôi, không đi đâu được.
          en: I'm the only one in the shop, so I can't get away.
  relations:
    collocation: [便利店, 面包店]
    synonym: [商店]
- headword: 价格
  traditional: 價格
  reading: jià gé
  sino_vietnamese: giá cách
  frequency_level: 2
  senses:
    - sense_key: price
      pos: noun
      classifier: 个
      definitions:
        zh: 买一样东西需要付的钱数。
        vi: Số tiền phải trả để mua một thứ.
        en: The amount of money that something costs.
      equivalents: {vi: [giá, giá cả], en: [price]}
      examples:
        - zh: 这个价格包括运费吗？
          reading: Zhège jiàgé bāokuò yùnfèi ma?
          vi: Giá này đã gồm phí vận chuyển chưa?
          en: Does this price include shipping?
  relations:
    collocation: [价格合理]
    related: [贵, 便宜]
- headword: 贵
  traditional: 貴
  reading: guì
  sino_vietnamese: quý
  frequency_level: 1
  senses:
    - sense_key: expensive
      pos: adjective
      definitions:
        zh: 价格高，要花很多钱。
        vi: Có giá cao, tốn nhiều tiền.
        en: Costing a lot of money.
      equivalents: {vi: [đắt, mắc], en: [expensive]}
      examples:
        - zh: 修手机比买新的还贵。
          reading: Xiū shǒujī bǐ mǎi xīn de hái guì.
          vi: Sửa điện thoại còn đắt hơn mua cái mới.
          en: Fixing the phone is more expensive than buying a new one.
        - zh: 贵的东西不一定就好。
          reading: Guì de dōngxi bù yīdìng jiù hǎo.
          vi: Đồ đắt chưa chắc đã tốt.
          en: Expensive things aren't always good.
    - sense_key: honorific
      pos: adjective
      definitions:
        zh: 放在跟对方有关的名词前，表示尊敬。
        vi: Đặt trước danh từ chỉ thứ thuộc về người nghe để tỏ ý tôn trọng.
        en: Put before a noun to speak respectfully of something that is the listener's.
      equivalents: {vi: [quý], en: [your]}
      examples:
        - zh: 我们很希望跟贵公司合作。
          reading: Wǒmen hěn xīwàng gēn guì gōngsī hézuò.
          vi: Chúng tôi rất mong được hợp tác với quý công ty.
          en: We very much hope to work with your company.
  relations:
    collocation: [太贵了, 不贵, 嫌贵]
    antonym: [便宜]
    related: [价格]
- headword: 便宜
  traditional: 便宜
  reading: pián yi
  sino_vietnamese: tiện nghi
  frequency_level: 2
  senses:
    - sense_key: cheap
      pos: adjective
      definitions:
        zh: 价格低，不用花很多钱。
        vi: Có giá thấp, không tốn nhiều tiền.
        en: Costing little money.
      equivalents: {vi: [rẻ], en: [cheap, inexpensive]}
      examples:
        - zh: 现在正是芒果最便宜的时候。
          reading: Xiànzài zhèng shì mángguǒ zuì piányi de shíhou.
          vi: Bây giờ đúng là lúc xoài rẻ nhất.
          en: This is when mangoes are cheapest.
    - sense_key: unfair_gain
      pos: noun
      definitions:
        zh: 本来不该得到的好处。
        vi: Cái lợi lẽ ra mình không được hưởng.
        en: A benefit that someone has not earned.
      equivalents: {vi: [món lợi, món hời], en: [advantage]}
      examples:
        - zh: 他从来不占朋友的便宜。
          reading: Tā cónglái bù zhàn péngyou de piányi.
          vi: Anh ấy không bao giờ lợi dụng bạn bè.
          en: He never takes advantage of his friends.
  relations:
    collocation: [便宜一点儿]
    antonym: [贵]
- headword: 付
  traditional: 付
  reading: fù
  sino_vietnamese: phó
  frequency_level: 2
  senses:
    - sense_key: pay
      pos: verb
      definitions:
        zh: 把该给的钱交给对方。
        vi: Đưa cho bên kia số tiền mình phải chi.
        en: To hand over the money that is owed.
      equivalents: {vi: [trả, thanh toán], en: [pay]}
      examples:
        - zh: 别跟我抢，这顿我来付。
          reading: Bié gēn wǒ qiǎng, zhè dùn wǒ lái fù.
          vi: Đừng giành với tôi, bữa này để tôi trả.
          en: Don't fight me for the check. I'm paying for this one.
  relations:
    collocation: [付钱, 付现金]
    antonym: [收]
    related: [买]
- headword: 花
  traditional: 花
  reading: huā
  sino_vietnamese: hoa
  frequency_level: 2
  senses:
    - sense_key: flower
      pos: noun
      classifier: 朵
      definitions:
        zh: 植物上有颜色、常有香味的部分，也指供观赏的植物。
        vi: Bộ phận có màu sắc, thường thơm của cây; cũng chỉ cây trồng làm cảnh.
        en: The colorful, often fragrant part of a plant, or a plant grown for it.
      equivalents: {vi: [hoa, bông], en: [flower]}
      examples:
        - zh: 这种花只在夜里开。
          reading: Zhè zhǒng huā zhǐ zài yè li kāi.
          vi: Loài hoa này chỉ nở về đêm.
          en: This flower blooms only at night.
    - sense_key: spend
      pos: verb
      definitions:
        zh: 用掉钱、时间或力气。
        vi: Dùng mất tiền bạc, thời gian hay công sức.
        en: To use up money, time or effort.
      equivalents: {vi: [tiêu, tốn, mất], en: [spend, take]}
      examples:
        - zh: 装修厨房一共花了多少？
          reading: Zhuāngxiū chúfáng yīgòng huā le duōshao?
          vi: Sửa bếp tốn tổng cộng bao nhiêu?
          en: How much did you spend in all on redoing the kitchen?
    - sense_key: patterned
      pos: adjective
      definitions:
        zh: 有很多种颜色或图案。
        vi: Có nhiều màu sắc hay họa tiết.
        en: Having many colors or designs.
      equivalents: {vi: [sặc sỡ, lòe loẹt], en: [colorful, patterned, loud]}
      examples:
        - zh: 这条领带太花了，不适合面试。
          reading: Zhè tiáo lǐngdài tài huā le, bù shìhé miànshì.
          vi: Cái cà vạt này lòe loẹt quá, không hợp đi phỏng vấn.
          en: This tie is too loud for an interview.
  relations:
    collocation: [花钱, 浇花]
    related: [花园, 付]
- headword: 换
  traditional: 換
  reading: huàn
  sino_vietnamese: hoán
  frequency_level: 2
  senses:
    - sense_key: replace
      pos: verb
      definitions:
        zh: 不用原来的，改用另一个。
        vi: Bỏ cái đang dùng để dùng cái khác.
        en: To stop using one thing and use another instead.
      equivalents: {vi: [thay, đổi], en: [change, replace, switch]}
      examples:
        - zh: 牙刷最好三个月换一次。
          reading: Yáshuā zuìhǎo sān ge yuè huàn yī cì.
          vi: Bàn chải nên ba tháng thay một lần.
          en: It's best to replace your toothbrush every three months.
    - sense_key: exchange
      pos: verb
      definitions:
        zh: 给别人一样东西，同时从他那里得到另一样。
        vi: Đưa cho người khác một thứ và nhận lại thứ khác.
        en: To give one thing and receive another in return.
      equivalents: {vi: [đổi, trao đổi], en: [exchange, trade, swap]}
      examples:
        - zh: 我想把这些越南盾换成人民币。
          reading: Wǒ xiǎng bǎ zhèxiē Yuènándùn huàn chéng rénmínbì.
          vi: Tôi muốn đổi số tiền Việt này sang nhân dân tệ.
          en: I'd like to exchange these Vietnamese dong for renminbi.
  relations:
    collocation: [换衣服]
    related: [变, 借]
- headword: 借
  traditional: 借
  reading: jiè
  sino_vietnamese: tá
  frequency_level: 2
  senses:
    - sense_key: borrow
      pos: verb
      definitions:
        zh: 暂时用别人的东西或钱，以后再还。
        vi: Tạm dùng đồ hay tiền của người khác rồi sẽ trả.
        en: To use someone else's things or money and return them later.
      equivalents: {vi: [mượn, vay], en: [borrow]}
      examples:
        - zh: 这身西装是我跟表哥借的。
          reading: Zhè shēn xīzhuāng shì wǒ gēn biǎogē jiè de.
          vi: Bộ com lê này tôi mượn của anh họ.
          en: I borrowed this suit from my cousin.
    - sense_key: lend
      pos: verb
      definitions:
        zh: 把自己的东西或钱暂时给别人用。
        vi: Để người khác tạm dùng đồ hay tiền của mình.
        en: To let someone use your things or money for a time.
      equivalents: {vi: [cho mượn, cho vay], en: [lend]}
      examples:
        - zh: 梯子借给邻居了，还没拿回来。
          reading: Tīzi jiè gěi línjū le, hái méi ná huílai.
          vi: Cái thang cho hàng xóm mượn rồi, chưa lấy về.
          en: I lent the ladder to a neighbor and haven't gotten it back.
  relations:
    collocation: [借钱]
    antonym: [还]
- headword: 试
  traditional: 試
  reading: shì
  sino_vietnamese: thí
  frequency_level: 2
  senses:
    - sense_key: try
      pos: verb
      definitions:
        zh: 先做一下或用一下，看看行不行。
        vi: Làm hoặc dùng một lần để xem có được không.
        en: To do or use something to see whether it works or suits.
      equivalents: {vi: [thử], en: [try, try on, test]}
      examples:
        - zh: 她试了七八双鞋，一双也没买。
          reading: Tā shì le qī bā shuāng xié, yī shuāng yě méi mǎi.
          vi: Cô ấy thử bảy tám đôi giày mà chẳng mua đôi nào.
          en: She tried on seven or eight pairs of shoes and didn't buy any.
  relations:
    collocation: [试穿, 试一试]
    related: [合适, 选择]
- headword: 选择
  traditional: 選擇
  reading: xuǎn zé
  sino_vietnamese: tuyển trạch
  frequency_level: 2
  senses:
    - sense_key: choose
      pos: verb
      definitions:
        zh: 从几个里面挑出自己要的。
        vi: Lấy ra cái mình muốn trong số nhiều cái.
        en: To decide which of several you want.
      equivalents: {vi: [chọn, lựa chọn], en: [choose, select]}
      examples:
        - zh: 您可以选择到店自取或者送货上门。
          reading: Nín kěyǐ xuǎnzé dào diàn zì qǔ huòzhě sòng huò shàng mén.
          vi: Quý khách có thể chọn nhận tại cửa hàng hoặc giao tận nhà.
          en: You can choose store pickup or home delivery.
    - sense_key: option
      pos: noun
      classifier: 个
      definitions:
        zh: 可以挑的做法，或者已经挑定的结果。
        vi: Phương án có thể theo, hoặc điều đã quyết định theo.
        en: One of the possibilities, or the one decided on.
      equivalents: {vi: [lựa chọn], en: [choice, option]}
      examples:
        - zh: 我从没后悔过这个选择。
          reading: Wǒ cóng méi hòuhuǐ guo zhège xuǎnzé.
          vi: Tôi chưa từng hối hận về lựa chọn này.
          en: I've never regretted this choice.
  relations:
    collocation: [做出选择, 选择题]
    related: [决定]
- headword: 打折
  traditional: 打折
  reading: dǎ zhé
  sino_vietnamese: đả chiết
  frequency_level: 2
  senses:
    - sense_key: discount
      pos: verb
      definitions:
        zh: 按比原价低的价格卖，“打八折”就是只收原价的百分之八十。
        vi: Bán thấp hơn giá gốc; 打八折 nghĩa là chỉ lấy tám mươi phần trăm giá gốc.
        en: To sell below the regular price; 打八折 means charging eighty percent of it.
      equivalents: {vi: [giảm giá], en: [discount, be on sale]}
      examples:
        - zh: 这件大衣我想等打折了再买。
          reading: Zhè jiàn dàyī wǒ xiǎng děng dǎzhé le zài mǎi.
          vi: Chiếc áo khoác này tôi định đợi giảm giá rồi mới mua.
          en: I'll wait until this coat is on sale before I buy it.
  relations:
    collocation: [打折商品]
    related: [便宜, 价格]
- headword: 现金
  traditional: 現金
  reading: xiàn jīn
  sino_vietnamese: hiện kim
  frequency_level: 2
  senses:
    - sense_key: cash
      pos: noun
      definitions:
        zh: 可以当场拿出来用的纸币和硬币。
        vi: Tiền giấy và tiền xu có thể đưa ngay.
        en: Money in the form of bills and coins.
      equivalents: {vi: [tiền mặt], en: [cash]}
      examples:
        - zh: 身上别带太多现金。
          reading: Shēn shang bié dài tài duō xiànjīn.
          vi: Đừng mang nhiều tiền mặt trong người.
          en: Don't carry too much cash on you.
  relations:
    collocation: [付现金]
    related: [钱, 信用卡]
- headword: 信用卡
  traditional: 信用卡
  reading: xìn yòng kǎ
  sino_vietnamese: tín dụng tạp
  frequency_level: 3
  senses:
    - sense_key: credit_card
      pos: noun
      classifier: 张
      definitions:
        zh: 可以先买东西、以后再还钱给银行的卡。
        vi: Loại thẻ cho phép mua trước, trả tiền cho ngân hàng sau.
        en: A card that lets you buy now and repay the bank later.
      equivalents: {vi: [thẻ tín dụng], en: [credit card]}
      examples:
        - zh: 工资一到，我就先还信用卡。
          reading: Gōngzī yī dào, wǒ jiù xiān huán xìnyòngkǎ.
          vi: Lương vừa về là tôi trả nợ thẻ tín dụng trước.
          en: As soon as I'm paid, I pay off my credit card.
  relations:
    collocation: [刷信用卡]
    related: [现金, 银行卡]
- headword: 钱包
  traditional: 錢包
  reading: qián bāo
  sino_vietnamese: tiền bao
  frequency_level: 2
  senses:
    - sense_key: wallet
      pos: noun
      classifier: 个
      definitions:
        zh: 随身装钱和卡的小包。
        vi: Túi nhỏ mang theo người để đựng tiền và thẻ.
        en: A small case for carrying money and cards.
      equivalents: {vi: [ví, bóp], en: [wallet, purse]}
      examples:
        - zh: 他的钱包里一直放着女儿的照片。
          reading: Tā de qiánbāo li yīzhí fàng zhe nǚ'ér de zhàopiàn.
          vi: Trong ví anh ấy lúc nào cũng có ảnh con gái.
          en: He always keeps his daughter's photo in his wallet.
  relations:
    collocation: [电子钱包]
    related: [钱, 包]
- headword: 免费
  traditional: 免費
  reading: miǎn fèi
  sino_vietnamese: miễn phí
  frequency_level: 2
  senses:
    - sense_key: free_of_charge
      pos: adjective
      definitions:
        zh: 不用付钱。
        vi: Không phải trả tiền.
        en: Costing nothing.
      equivalents: {vi: [miễn phí], en: [free, free of charge]}
      examples:
        - zh: 米饭不够可以免费加。
          reading: Mǐfàn bù gòu kěyǐ miǎnfèi jiā.
          vi: Thiếu cơm thì được lấy thêm miễn phí.
          en: Extra rice is free if you need more.
  relations:
    collocation: [免费送货]
    related: [打折, 送]
- headword: 礼物
  traditional: 禮物
  reading: lǐ wù
  sino_vietnamese: lễ vật
  frequency_level: 2
  senses:
    - sense_key: gift
      pos: noun
      classifier: 件
      definitions:
        zh: 为了表示祝贺、感谢或喜爱送给别人的东西。
        vi: Thứ đem tặng để chúc mừng, cảm ơn hay tỏ lòng quý mến.
        en: Something given to celebrate, to thank or to show affection.
      equivalents: {vi: [quà, quà tặng], en: [gift, present]}
      examples:
        - zh: 第一次去她家，带什么礼物好呢？
          reading: Dì-yī cì qù tā jiā, dài shénme lǐwù hǎo ne?
          vi: Lần đầu đến nhà cô ấy, mang quà gì thì được nhỉ?
          en: What gift should I bring on my first visit to her home?
  relations:
    collocation: [生日礼物]
    related: [送]
- headword: 衣服
  traditional: 衣服
  reading: yī fu
  sino_vietnamese: y phục
  frequency_level: 1
  senses:
    - sense_key: clothes
      pos: noun
      classifier: 件
      definitions:
        zh: 穿在身上，用来遮住身体和保暖的东西。
        vi: Đồ mặc để che thân và giữ ấm.
        en: Things worn to cover the body and keep it warm.
      equivalents: {vi: [quần áo, áo], en: [clothes, clothing]}
      examples:
        - zh: 阳台上的衣服还没干。
          reading: Yángtái shang de yīfu hái méi gān.
          vi: Quần áo ngoài ban công vẫn chưa khô.
          en: The clothes on the balcony aren't dry yet.
        - zh: 孩子长得快，衣服不用买太多。
          reading: Háizi zhǎng de kuài, yīfu bùyòng mǎi tài duō.
          vi: Trẻ con lớn nhanh, không cần mua nhiều quần áo.
          en: Kids grow fast, so there's no need to buy many clothes.
  relations:
    collocation: [穿衣服, 换衣服, 洗衣服, 新衣服]
    related: [裤子, 外套]
- headword: 裤子
  traditional: 褲子
  reading: kù zi
  sino_vietnamese: khố tử
  frequency_level: 2
  senses:
    - sense_key: pants
      pos: noun
      classifier: 条
      definitions:
        zh: 穿在腰以下、分别套住两条腿的衣服。
        vi: Đồ mặc từ thắt lưng trở xuống, có hai ống.
        en: Clothing worn from the waist down, with a part for each leg.
      equivalents: {vi: [quần], en: [pants, trousers]}
      examples:
        - zh: 过完年，我的裤子都紧了。
          reading: Guòwán nián, wǒ de kùzi dōu jǐn le.
          vi: Ăn Tết xong, quần của tôi cái nào cũng chật.
          en: After New Year, all my pants are tight.
  relations:
    collocation: [改裤子]
    related: [裙子, 衣服]
- headword: 裙子
  traditional: 裙子
  reading: qún zi
  sino_vietnamese: quần tử
  frequency_level: 2
  senses:
    - sense_key: skirt
      pos: noun
      classifier: 条
      definitions:
        zh: 下面不分裤腿、围住下身的衣服。
        vi: Đồ mặc quây quanh thân dưới, không chia ống.
        en: A garment that hangs around the legs without dividing between them.
      equivalents: {vi: [váy, đầm], en: [skirt, dress]}
      examples:
        - zh: 这条裙子居然有口袋！
          reading: Zhè tiáo qúnzi jūrán yǒu kǒudai!
          vi: Cái váy này có cả túi cơ đấy!
          en: This dress actually has pockets!
  relations:
    collocation: [穿裙子]
    related: [裤子]
- headword: 衬衫
  traditional: 襯衫
  reading: chèn shān
  sino_vietnamese: sấn sam
  frequency_level: 2
  senses:
    - sense_key: shirt
      pos: noun
      classifier: 件
      definitions:
        zh: 有领子、前面有一排扣子的薄上衣。
        vi: Áo mỏng có cổ và hàng cúc phía trước.
        en: A light top with a collar and buttons down the front.
      equivalents: {vi: [áo sơ mi], en: [shirt, blouse]}
      examples:
        - zh: 你衬衫的扣子扣错了。
          reading: Nǐ chènshān de kòuzi kòucuò le.
          vi: Anh cài lệch cúc áo sơ mi rồi.
          en: Your shirt is buttoned wrong.
  relations:
    collocation: [白衬衫]
    related: [外套, 衣服]
- headword: 外套
  traditional: 外套
  reading: wài tào
  sino_vietnamese: ngoại sáo
  frequency_level: 2
  senses:
    - sense_key: coat
      pos: noun
      classifier: 件
      definitions:
        zh: 穿在最外面、用来挡风保暖的上衣。
        vi: Áo mặc ngoài cùng để chắn gió, giữ ấm.
        en: An outer garment worn over other clothes for warmth.
      equivalents: {vi: [áo khoác], en: [coat, jacket]}
      examples:
        - zh: 外套可以挂在门后面。
          reading: Wàitào kěyǐ guà zài mén hòumiàn.
          vi: Áo khoác có thể treo sau cửa.
          en: You can hang your coat behind the door.
  relations:
    collocation: [厚外套]
    related: [衬衫, 衣服]
- headword: 鞋
  traditional: 鞋
  reading: xié
  sino_vietnamese: hài
  frequency_level: 2
  senses:
    - sense_key: shoe
      pos: noun
      classifier: 双
      definitions:
        zh: 走路时穿在脚上、保护脚的东西。
        vi: Đồ mang ở chân để bảo vệ khi đi lại.
        en: A covering worn to protect the foot when walking.
      equivalents: {vi: [giày, dép], en: [shoe]}
      examples:
        - zh: 新鞋把我的脚磨破了。
          reading: Xīn xié bǎ wǒ de jiǎo mópò le.
          vi: Đôi giày mới cọ trầy cả chân tôi.
          en: My new shoes rubbed my feet raw.
  relations:
    collocation: [脱鞋]
    related: [袜子, 脚]
- headword: 袜子
  traditional: 襪子
  reading: wà zi
  sino_vietnamese: miệt tử
  frequency_level: 3
  senses:
    - sense_key: sock
      pos: noun
      classifier: 双
      definitions:
        zh: 套在脚上、穿在鞋里面的软东西。
        vi: Đồ dệt mềm bọc bàn chân, mang bên trong giày.
        en: A soft covering for the foot, worn inside a shoe.
      equivalents: {vi: [tất, vớ], en: [sock]}
      examples:
        - zh: 我的袜子破了一个洞。
          reading: Wǒ de wàzi pò le yī ge dòng.
          vi: Tất của tôi thủng một lỗ.
          en: There's a hole in my sock.
  relations:
    collocation: [臭袜子]
    related: [鞋]
- headword: 帽子
  traditional: 帽子
  reading: mào zi
  sino_vietnamese: mạo tử
  frequency_level: 2
  senses:
    - sense_key: hat
      pos: noun
      classifier: 顶
      definitions:
        zh: 戴在头上，用来保暖或挡太阳的东西。
        vi: Đồ đội trên đầu để giữ ấm hay che nắng.
        en: Something worn on the head for warmth or shade.
      equivalents: {vi: [mũ, nón], en: [hat, cap]}
      examples:
        - zh: 导游给每人发了一顶黄帽子。
          reading: Dǎoyóu gěi měi rén fā le yī dǐng huáng màozi.
          vi: Hướng dẫn viên phát cho mỗi người một chiếc mũ vàng.
          en: The guide handed everyone a yellow cap.
  relations:
    collocation: [戴帽子]
    related: [头]
- headword: 眼镜
  traditional: 眼鏡
  reading: yǎn jìng
  sino_vietnamese: nhãn kính
  frequency_level: 2
  senses:
    - sense_key: glasses
      pos: noun
      classifier: 副
      definitions:
        zh: 戴在眼睛前面，帮人看清楚或保护眼睛的东西。
        vi: Vật đeo trước mắt để nhìn rõ hơn hoặc bảo vệ mắt.
        en: Lenses in a frame, worn to see better or protect the eyes.
      equivalents: {vi: [kính, kính mắt], en: [glasses]}
      examples:
        - zh: 一吃热汤面，我的眼镜就起雾。
          reading: Yī chī rè tāngmiàn, wǒ de yǎnjìng jiù qǐ wù.
          vi: Cứ ăn bát mì nóng là kính của tôi mờ hết.
          en: My glasses fog up whenever I eat hot noodle soup.
  relations:
    collocation: [配眼镜]
    related: [眼睛, 戴]
- headword: 手表
  traditional: 手錶
  reading: shǒu biǎo
  sino_vietnamese: thủ biểu
  frequency_level: 2
  senses:
    - sense_key: wristwatch
      pos: noun
      classifier: 块
      definitions:
        zh: 戴在手腕上、用来看时间的东西。
        vi: Vật đeo ở cổ tay để xem giờ.
        en: A small timepiece worn on the wrist.
      equivalents: {vi: [đồng hồ đeo tay], en: [watch, wristwatch]}
      examples:
        - zh: 我的手表慢了五分钟。
          reading: Wǒ de shǒubiǎo màn le wǔ fēnzhōng.
          vi: Đồng hồ của tôi chậm năm phút.
          en: My watch is five minutes slow.
  relations:
    collocation: [智能手表]
    related: [时间, 戴]
- headword: 包
  traditional: 包
  reading: bāo
  sino_vietnamese: bao
  frequency_level: 2
  senses:
    - sense_key: bag
      pos: noun
      classifier: 个
      definitions:
        zh: 可以提着或背着、用来装东西的袋子。
        vi: Đồ đựng có thể xách hoặc đeo theo người.
        en: A soft container carried in the hand or on the shoulder.
      equivalents: {vi: [túi, túi xách], en: [bag]}
      examples:
        - zh: 你的包拉链没拉好。
          reading: Nǐ de bāo lāliàn méi lāhǎo.
          vi: Túi của chị chưa kéo khóa kìa.
          en: Your bag isn't zipped.
    - sense_key: wrap
      pos: verb
      definitions:
        zh: 用纸、布、叶子等把东西裹起来。
        vi: Dùng giấy, vải hay lá phủ kín quanh một vật.
        en: To fold paper, cloth or leaves around something.
      equivalents: {vi: [gói, bọc], en: [wrap]}
      examples:
        - zh: 粽子是用竹叶包的。
          reading: Zòngzi shì yòng zhúyè bāo de.
          vi: Bánh ú được gói bằng lá tre.
          en: Zongzi are wrapped in bamboo leaves.
    - sense_key: packet
      pos: classifier
      definitions:
        zh: 用于装成袋或裹好的东西。
        vi: Lượng từ dùng cho thứ đã đóng túi hay bọc sẵn.
        en: Used to count things sold or kept in packets.
      equivalents: {vi: [gói, bao], en: [pack, packet, bag]}
      examples:
        - zh: 他一个人吃了两包饼干。
          reading: Tā yī ge rén chī le liǎng bāo bǐnggān.
          vi: Một mình nó ăn hết hai gói bánh quy.
          en: He ate two packs of cookies by himself.
    - sense_key: include
      pos: verb
      definitions:
        zh: 把某项费用算在里面，或者由一方全部负责。
        vi: Tính sẵn một khoản vào giá, hoặc nhận lo toàn bộ.
        en: To cover something as part of a deal.
      equivalents: {vi: [bao, bao gồm], en: [include, cover]}
      examples:
        - zh: 这份工作包吃包住。
          reading: Zhè fèn gōngzuò bāo chī bāo zhù.
          vi: Công việc này bao ăn ở.
          en: This job includes room and board.
  relations:
    collocation: [手提包, 包饺子]
    related: [书包, 钱包]
- headword: 伞
  traditional: 傘
  reading: sǎn
  sino_vietnamese: tản
  frequency_level: 2
  senses:
    - sense_key: umbrella
      pos: noun
      classifier: 把
      definitions:
        zh: 可以撑开来挡雨或挡太阳的用具。
        vi: Đồ có cán, xòe ra được để che mưa nắng.
        en: A folding cover on a handle that keeps off rain or sun.
      equivalents: {vi: [ô, dù], en: [umbrella]}
      examples:
        - zh: 这把伞太小，遮不住两个人。
          reading: Zhè bǎ sǎn tài xiǎo, zhē bu zhù liǎng ge rén.
          vi: Cái ô này nhỏ quá, không che đủ hai người.
          en: This umbrella is too small to cover two people.
  relations:
    collocation: [打伞]
    related: [雨, 下雨]
- headword: 穿
  traditional: 穿
  reading: chuān
  sino_vietnamese: xuyên
  frequency_level: 1
  senses:
    - sense_key: wear
      pos: verb
      definitions:
        zh: 把衣服、鞋、袜子套在身上或脚上。
        vi: Xỏ quần áo vào người hay giày tất vào chân.
        en: To put on or have on clothes, shoes or socks.
      equivalents: {vi: [mặc, đi, mang], en: [wear, put on]}
      examples:
        - zh: 明天参加婚礼，我穿什么好？
          reading: Míngtiān cānjiā hūnlǐ, wǒ chuān shénme hǎo?
          vi: Mai đi dự đám cưới, em mặc gì thì đẹp?
          en: What should I wear to the wedding tomorrow?
        - zh: 宝贝，你的鞋穿反了。
          reading: Bǎobèi, nǐ de xié chuān fǎn le.
          vi: Con ơi, con đi giày trái chân rồi.
          en: Sweetie, you've put your shoes on the wrong feet.
    - sense_key: pass_through
      pos: verb
      definitions:
        zh: 从孔或某个地方的中间通过。
        vi: Đi qua một lỗ hay qua giữa một nơi.
        en: To go in one side of something and out the other.
      equivalents: {vi: [xuyên, băng qua], en: [pass through, cross]}
      examples:
        - zh: 一条小河从城中间穿过。
          reading: Yī tiáo xiǎo hé cóng chéng zhōngjiān chuān guò.
          vi: Một dòng sông nhỏ chảy xuyên qua thành phố.
          en: A small river passes through the middle of the town.
  relations:
    collocation: [穿衣服, 穿裙子, 试穿]
    related: [戴]
- headword: 戴
  traditional: 戴
  reading: dài
  sino_vietnamese: đái
  frequency_level: 2
  senses:
    - sense_key: wear_accessory
      pos: verb
      definitions:
        zh: 把帽子、眼镜、手表等放在头、脸或手上。
        vi: Mang mũ, kính, đồng hồ hay trang sức lên đầu, mặt, tay.
        en: To put on or have on an accessory such as a hat, glasses or a watch.
      equivalents: {vi: [đeo, đội], en: [wear, put on]}
      examples:
        - zh: 你戴着口罩，我差点儿没认出来。
          reading: Nǐ dài zhe kǒuzhào, wǒ chàdiǎnr méi rèn chūlai.
          vi: Bạn đeo khẩu trang nên mình suýt không nhận ra.
          en: I almost didn't recognize you with your mask on.
  relations:
    collocation: [戴帽子]
    related: [穿, 眼镜]
- headword: 颜色
  traditional: 顏色
  reading: yán sè
  sino_vietnamese: nhan sắc
  frequency_level: 2
  senses:
    - sense_key: color
      pos: noun
      classifier: 种
      definitions:
        zh: 眼睛看到的红、黄、蓝等不同的样子。
        vi: Đặc điểm mắt nhìn thấy ở sự vật như đỏ, vàng, xanh.
        en: The quality of looking red, yellow, blue and so on.
      equivalents: {vi: [màu, màu sắc], en: [color]}
      examples:
        - zh: 收到的窗帘跟图片上的颜色差很多。
          reading: Shōudào de chuānglián gēn túpiàn shang de yánsè chà hěn duō.
          vi: Rèm nhận được có màu khác hẳn trong ảnh.
          en: The curtains I received are a very different color from the picture.
  relations:
    collocation: [什么颜色]
    related: [红色, 白色, 黑色]
- headword: 红
  traditional: 紅
  reading: hóng
  sino_vietnamese: hồng
  frequency_level: 2
  senses:
    - sense_key: red
      pos: adjective
      definitions:
        zh: 颜色像血一样。
        vi: Có màu như máu.
        en: Having the color of blood.
      equivalents: {vi: [đỏ], en: [red]}
      examples:
        - zh: 你眼睛这么红，是不是哭过？
          reading: Nǐ yǎnjing zhème hóng, shì bu shì kū guo?
          vi: Mắt em đỏ thế, vừa khóc phải không?
          en: Your eyes are so red. Have you been crying?
    - sense_key: popular
      pos: adjective
      definitions:
        zh: 很有名，受到很多人喜欢。
        vi: Có tiếng và được nhiều người ưa thích.
        en: Famous and widely liked.
      equivalents: {vi: [nổi tiếng, nổi], en: [popular, famous]}
      examples:
        - zh: 他因为一首歌一夜之间就红了。
          reading: Tā yīnwèi yī shǒu gē yī yè zhī jiān jiù hóng le.
          vi: Anh ấy nổi tiếng chỉ sau một đêm nhờ một bài hát.
          en: One song made him famous overnight.
  relations:
    collocation: [红绿灯, 红包]
    related: [红色, 颜色]
- headword: 黄
  traditional: 黃
  reading: huáng
  sino_vietnamese: hoàng
  frequency_level: 2
  senses:
    - sense_key: yellow
      pos: adjective
      definitions:
        zh: 颜色像熟了的香蕉一样。
        vi: Có màu như chuối chín.
        en: Having the color of a ripe banana.
      equivalents: {vi: [vàng], en: [yellow]}
      examples:
        - zh: 田里的稻子黄了，该收了。
          reading: Tián li de dàozi huáng le, gāi shōu le.
          vi: Lúa ngoài đồng đã vàng, đến lúc gặt rồi.
          en: The rice in the fields has turned yellow and is ready to harvest.
    - sense_key: surname
      pos: proper_noun
      reading: Huáng
      sino_vietnamese: Hoàng
      definitions:
        zh: 一个常见的姓，在中国南方尤其多。
        vi: Một họ phổ biến, nhất là ở miền Nam Trung Quốc.
        en: A common family name, especially in southern China.
      equivalents: {vi: [Hoàng, Huỳnh], en: [Huang]}
      examples:
        - zh: 这个项目由黄经理负责。
          reading: Zhège xiàngmù yóu Huáng jīnglǐ fùzé.
          vi: Dự án này do giám đốc Hoàng phụ trách.
          en: Mr. Huang, the manager, is in charge of this project.
  relations:
    collocation: [发黄]
    related: [颜色, 红]
- headword: 蓝
  traditional: 藍
  reading: lán
  sino_vietnamese: lam
  frequency_level: 2
  senses:
    - sense_key: blue
      pos: adjective
      definitions:
        zh: 颜色像晴天的天空一样。
        vi: Có màu như bầu trời lúc quang đãng.
        en: Having the color of a clear sky.
      equivalents: {vi: [xanh lam, xanh dương], en: [blue]}
      examples:
        - zh: 岛边的海水蓝得像宝石。
          reading: Dǎo biān de hǎishuǐ lán de xiàng bǎoshí.
          vi: Nước biển quanh đảo xanh như ngọc.
          en: The water around the island is as blue as a jewel.
  relations:
    collocation: [蓝天]
    related: [颜色, 绿]
- headword: 绿
  traditional: 綠
  reading: lǜ
  sino_vietnamese: lục
  frequency_level: 2
  senses:
    - sense_key: green
      pos: adjective
      definitions:
        zh: 颜色像草和树叶一样。
        vi: Có màu như cỏ và lá cây.
        en: Having the color of grass and leaves.
      equivalents: {vi: [xanh lá, xanh lục], en: [green]}
      examples:
        - zh: 香蕉还是绿的，放两天再吃。
          reading: Xiāngjiāo hái shì lǜ de, fàng liǎng tiān zài chī.
          vi: Chuối còn xanh, để vài hôm nữa hãy ăn.
          en: The bananas are still green, so leave them a couple of days.
  relations:
    collocation: [红绿灯, 绿茶]
    related: [颜色, 蓝]
- headword: 白
  traditional: 白
  reading: bái
  sino_vietnamese: bạch
  frequency_level: 2
  senses:
    - sense_key: white
      pos: adjective
      definitions:
        zh: 颜色像雪一样。
        vi: Có màu như tuyết.
        en: Having the color of snow.
      equivalents: {vi: [trắng, bạc], en: [white]}
      examples:
        - zh: 几年不见，爸爸的胡子全白了。
          reading: Jǐ nián bù jiàn, bàba de húzi quán bái le.
          vi: Mấy năm không gặp, râu bố đã bạc trắng.
          en: In the few years since I'd seen him, Dad's beard had gone completely white.
    - sense_key: in_vain
      pos: adverb
      definitions:
        zh: 表示做了却没有效果。
        vi: Cho biết đã làm mà không được kết quả gì.
        en: Shows that an effort brought no result.
      equivalents: {vi: [uổng công, vô ích], en: [in vain, for nothing]}
      examples:
        - zh: 博物馆今天不开，我们白跑了一趟。
          reading: Bówùguǎn jīntiān bù kāi, wǒmen bái pǎo le yī tàng.
          vi: Hôm nay bảo tàng không mở, chúng tôi đi một chuyến uổng công.
          en: The museum is closed today, so we made the trip for nothing.
    - sense_key: without_paying
      pos: adverb
      definitions:
        zh: 表示得到好处却不付出什么。
        vi: Cho biết được hưởng mà không phải bỏ ra gì.
        en: Shows that something is had without giving anything back.
      equivalents: {vi: [không, không mất tiền], en: [for free]}
      examples:
        - zh: 我不能白拿你的东西。
          reading: Wǒ bù néng bái ná nǐ de dōngxi.
          vi: Tôi không thể lấy không đồ của anh được.
          en: I can't take your things for free.
  relations:
    collocation: [白衬衫]
    antonym: [黑]
    related: [白色]
- headword: 黑
  traditional: 黑
  reading: hēi
  sino_vietnamese: hắc
  frequency_level: 2
  senses:
    - sense_key: black
      pos: adjective
      definitions:
        zh: 颜色像煤或墨一样。
        vi: Có màu như than hay mực tàu.
        en: Having the color of coal.
      equivalents: {vi: [đen], en: [black]}
      examples:
        - zh: 面包都烤黑了，别吃了。
          reading: Miànbāo dōu kǎo hēi le, bié chī le.
          vi: Bánh mì nướng cháy đen rồi, đừng ăn nữa.
          en: The toast is burned black, so don't eat it.
    - sense_key: dark
      pos: adjective
      definitions:
        zh: 没有光，看不清东西。
        vi: Thiếu ánh sáng, không nhìn rõ được.
        en: Having little or no light.
      equivalents: {vi: [tối], en: [dark]}
      examples:
        - zh: 妹妹怕黑，睡觉要留一盏灯。
          reading: Mèimei pà hēi, shuìjiào yào liú yī zhǎn dēng.
          vi: Em gái tôi sợ tối, lúc ngủ phải để một ngọn đèn.
          en: My little sister is afraid of the dark and sleeps with a light on.
  relations:
    collocation: [黑咖啡]
    antonym: [白, 亮]
    related: [黑色]
- headword: 红色
  traditional: 紅色
  reading: hóng sè
  sino_vietnamese: hồng sắc
  frequency_level: 2
  senses:
    - sense_key: red_color
      pos: noun
      definitions:
        zh: 血和熟西红柿的那种颜色。
        vi: Màu của máu và cà chua chín.
        en: The color of blood and ripe tomatoes.
      equivalents: {vi: [màu đỏ], en: [red]}
      examples:
        - zh: 在中国，红色代表好运。
          reading: Zài Zhōngguó, hóngsè dàibiǎo hǎoyùn.
          vi: Ở Trung Quốc, màu đỏ tượng trưng cho may mắn.
          en: In China, red stands for good luck.
  relations:
    collocation: [深红色]
    related: [红, 颜色]
- headword: 白色
  traditional: 白色
  reading: bái sè
  sino_vietnamese: bạch sắc
  frequency_level: 2
  senses:
    - sense_key: white_color
      pos: noun
      definitions:
        zh: 雪和牛奶的那种颜色。
        vi: Màu của tuyết và sữa.
        en: The color of snow and milk.
      equivalents: {vi: [màu trắng], en: [white]}
      examples:
        - zh: 白色好看是好看，就是容易脏。
          reading: Báisè hǎokàn shì hǎokàn, jiùshì róngyì zāng.
          vi: Màu trắng đẹp thì đẹp thật nhưng dễ bẩn.
          en: White does look nice, but it gets dirty easily.
  relations:
    collocation: [纯白色]
    antonym: [黑色]
    related: [白]
- headword: 黑色
  traditional: 黑色
  reading: hēi sè
  sino_vietnamese: hắc sắc
  frequency_level: 2
  senses:
    - sense_key: black_color
      pos: noun
      definitions:
        zh: 煤和墨的那种颜色，是最深的颜色。
        vi: Màu của than và mực tàu, sẫm nhất trong các màu.
        en: The darkest color, that of coal.
      equivalents: {vi: [màu đen], en: [black]}
      examples:
        - zh: 黑色跟什么衣服都好搭配。
          reading: Hēisè gēn shénme yīfu dōu hǎo dāpèi.
          vi: Màu đen phối với đồ gì cũng dễ.
          en: Black goes with any outfit.
  relations:
    collocation: [黑色西装]
    antonym: [白色]
    related: [黑]
- headword: 新
  traditional: 新
  reading: xīn
  sino_vietnamese: tân
  frequency_level: 1
  senses:
    - sense_key: new
      pos: adjective
      definitions:
        zh: 刚出现的，或者还没用过的。
        vi: Vừa xuất hiện hoặc chưa qua sử dụng.
        en: Recently made or begun, or not yet used.
      equivalents: {vi: [mới], en: [new]}
      examples:
        - zh: 这是我的新号码，你存一下。
          reading: Zhè shì wǒ de xīn hàomǎ, nǐ cún yīxià.
          vi: Đây là số mới của mình, bạn lưu lại nhé.
          en: This is my new number, so save it.
        - zh: 这辆车开了五年，看着还很新。
          reading: Zhè liàng chē kāi le wǔ nián, kàn zhe hái hěn xīn.
          vi: Chiếc xe này đi năm năm rồi mà trông vẫn còn mới.
          en: This car is five years old and still looks new.
    - sense_key: newly
      pos: adverb
      definitions:
        zh: 用在动词前，表示不久以前才发生。
        vi: Đứng trước động từ, cho biết việc xảy ra chưa lâu.
        en: Used before a verb to say that it happened only recently.
      equivalents: {vi: [mới, vừa], en: [newly, just]}
      examples:
        - zh: 尝尝我新学的菜。
          reading: Chángchang wǒ xīn xué de cài.
          vi: Nếm thử món em mới học đi.
          en: Try this dish I've just learned to make.
  relations:
    collocation: [新衣服, 新朋友, 新同事]
    antonym: [旧, 老]
- headword: 旧
  traditional: 舊
  reading: jiù
  sino_vietnamese: cựu
  frequency_level: 2
  senses:
    - sense_key: worn
      pos: adjective
      definitions:
        zh: 东西用了很久，不再像新的。
        vi: Đã dùng lâu, không còn như lúc đầu.
        en: Showing signs of long use.
      equivalents: {vi: [cũ], en: [old, worn]}
      examples:
        - zh: 这个玩具熊虽然旧了，我还是舍不得扔。
          reading: Zhège wánjù xióng suīrán jiù le, wǒ háishi shěbude rēng.
          vi: Con gấu bông này tuy cũ rồi nhưng tôi vẫn không nỡ vứt.
          en: This teddy bear is old, but I can't bring myself to throw it out.
    - sense_key: former
      pos: adjective
      definitions:
        zh: 以前的，现在已经不用的。
        vi: Thuộc về trước đây, nay không dùng nữa.
        en: Belonging to the past and since replaced.
      equivalents: {vi: [cũ, trước đây], en: [former, old]}
      examples:
        - zh: 快递寄到我的旧地址去了。
          reading: Kuàidì jìdào wǒ de jiù dìzhǐ qù le.
          vi: Gói hàng bị gửi đến địa chỉ cũ của tôi rồi.
          en: The package was sent to my old address.
  relations:
    collocation: [旧书店]
    antonym: [新]
    related: [老]
- headword: 漂亮
  traditional: 漂亮
  reading: piào liang
  sino_vietnamese: phiêu lượng
  frequency_level: 1
  senses:
    - sense_key: pretty
      pos: adjective
      definitions:
        zh: 样子美，让人看了喜欢。
        vi: Có vẻ ngoài ưa nhìn, khiến người ta thích.
        en: Pleasing to look at.
      equivalents: {vi: [đẹp, xinh], en: [pretty, beautiful]}
      examples:
        - zh: 新娘今天真漂亮！
          reading: Xīnniáng jīntiān zhēn piàoliang!
          vi: Hôm nay cô dâu xinh quá!
          en: The bride looks so beautiful today!
        - zh: 蛋糕做得这么漂亮，我都不舍得切。
          reading: Dàngāo zuò de zhème piàoliang, wǒ dōu bù shěde qiē.
          vi: Bánh làm đẹp thế này, tôi chẳng nỡ cắt.
          en: The cake is so pretty that I hate to cut it.
    - sense_key: well_done
      pos: adjective
      definitions:
        zh: 事情做得非常好。
        vi: Được thực hiện rất giỏi.
        en: Done with great skill.
      equivalents: {vi: [đẹp, xuất sắc], en: [brilliant, excellent]}
      examples:
        - zh: 这场比赛赢得太漂亮了。
          reading: Zhè chǎng bǐsài yíng de tài piàoliang le.
          vi: Trận này thắng đẹp quá.
          en: That was a brilliant win.
  relations:
    collocation: [长得漂亮, 干得漂亮, 变漂亮]
    synonym: [好看, 美]
- headword: 好看
  traditional: 好看
  reading: hǎo kàn
  sino_vietnamese: hảo khán
  frequency_level: 2
  senses:
    - sense_key: good_looking
      pos: adjective
      definitions:
        zh: 样子让人看着舒服。
        vi: Có hình thức vừa mắt.
        en: Having an attractive appearance.
      equivalents: {vi: [đẹp, ưa nhìn], en: [good-looking, nice]}
      examples:
        - zh: 你笑起来特别好看。
          reading: Nǐ xiào qǐlai tèbié hǎokàn.
          vi: Em cười lên trông đẹp lắm.
          en: You look especially nice when you smile.
    - sense_key: entertaining
      pos: adjective
      definitions:
        zh: 书、电影等内容精彩，吸引人。
        vi: Có nội dung cuốn hút, nói về sách hay phim.
        en: Enjoyable to read or watch.
      equivalents: {vi: [hay, hấp dẫn], en: [good, interesting]}
      examples:
        - zh: 我觉得小说比电影好看。
          reading: Wǒ juéde xiǎoshuō bǐ diànyǐng hǎokàn.
          vi: Tôi thấy truyện hay hơn phim.
          en: I think the novel is better than the movie.
  relations:
    collocation: [不好看]
    synonym: [漂亮]
- headword: 合适
  traditional: 合適
  reading: hé shì
  sino_vietnamese: hợp thích
  frequency_level: 2
  senses:
    - sense_key: suitable
      pos: adjective
      definitions:
        zh: 大小、条件等正好符合需要。
        vi: Có kích cỡ hay điều kiện đúng với nhu cầu.
        en: Right in size or kind for the purpose.
      equivalents: {vi: [vừa, phù hợp, thích hợp], en: [suitable, right, fitting]}
      examples:
        - zh: 我一直没找到合适的机会跟他说。
          reading: Wǒ yīzhí méi zhǎodào héshì de jīhuì gēn tā shuō.
          vi: Tôi vẫn chưa tìm được dịp thích hợp để nói với anh ấy.
          en: I still haven't found the right moment to tell him.
  relations:
    collocation: [大小合适]
    related: [试, 方便]
- headword: 够
  traditional: 夠
  reading: gòu
  sino_vietnamese: cấu
  frequency_level: 2
  senses:
    - sense_key: suffice
      pos: verb
      definitions:
        zh: 数量能满足需要。
        vi: Có số lượng đáp ứng được nhu cầu.
        en: To be as much as is needed.
      equivalents: {vi: [đủ], en: [enough, suffice]}
      examples:
        - zh: 这袋米够我们吃一个月。
          reading: Zhè dài mǐ gòu wǒmen chī yī ge yuè.
          vi: Bao gạo này đủ cho nhà mình ăn một tháng.
          en: This bag of rice is enough to last us a month.
    - sense_key: really
      pos: adverb
      definitions:
        zh: 用在形容词前，表示程度已经很高。
        vi: Đứng trước tính từ, cho biết mức độ đã rất cao.
        en: Used before an adjective to show an already high degree.
      equivalents: {vi: [đủ, thật là], en: [quite, enough]}
      examples:
        - zh: 她已经够忙了，别再去麻烦她。
          reading: Tā yǐjīng gòu máng le, bié zài qù máfan tā.
          vi: Chị ấy đã bận lắm rồi, đừng làm phiền thêm nữa.
          en: She's busy enough already, so don't bother her.
    - sense_key: reach
      pos: verb
      definitions:
        zh: 伸手去碰或拿比较远的东西。
        vi: Vươn tay để chạm hay lấy vật ở xa.
        en: To stretch out a hand to touch or get something.
      equivalents: {vi: [với, với tới], en: [reach]}
      examples:
        - zh: 架子太高了，我够不着。
          reading: Jiàzi tài gāo le, wǒ gòu bu zháo.
          vi: Cái kệ cao quá, tôi không với tới.
          en: The shelf is too high for me to reach.
  relations:
    collocation: [够用]
    related: [多, 少]
- headword: 逛商店
  traditional: 逛商店
  reading: guàng shāng diàn
  sino_vietnamese: cuống thương điếm
  frequency_level: 4
  senses:
    - sense_key: browse_stores
      pos: phrase
      definitions:
        zh: 在商店里随便看，不一定买。
        vi: Vào các cửa hàng ngắm đồ, không nhất thiết mua.
        en: To look around shops, with or without buying.
      equivalents: {vi: [dạo cửa hàng], en: [browse the shops]}
      examples:
        - zh: 离登机还早，我们去逛商店吧。
          reading: Lí dēngjī hái zǎo, wǒmen qù guàng shāngdiàn ba.
          vi: Còn lâu mới lên máy bay, mình dạo qua mấy cửa hàng đi.
          en: Boarding isn't for a while, so let's browse the shops.
  relations:
    related: [商店]
- headword: 百货商店
  traditional: 百貨商店
  reading: bǎi huò shāng diàn
  sino_vietnamese: bách hóa thương điếm
  frequency_level: 4
  senses:
    - sense_key: department_store
      pos: phrase
      definitions:
        zh: 分区卖衣服、日用品等很多种商品的大商店。
        vi: Cửa hàng lớn chia thành nhiều quầy, bán đủ loại hàng.
        en: A large store with sections for many kinds of goods.
      equivalents: {vi: [cửa hàng bách hóa], en: [department store]}
      examples:
        - zh: 百货商店的一楼都是化妆品。
          reading: Bǎihuò shāngdiàn de yī lóu dōu shì huàzhuāngpǐn.
          vi: Tầng một của cửa hàng bách hóa toàn là mỹ phẩm.
          en: The first floor of the department store is all cosmetics.
  relations:
    related: [百, 商店]
- headword: 免税商店
  traditional: 免稅商店
  reading: miǎn shuì shāng diàn
  sino_vietnamese: miễn thuế thương điếm
  frequency_level: 4
  senses:
    - sense_key: duty_free_shop
      pos: phrase
      definitions:
        zh: 机场等地向旅客卖不含税商品的店。
        vi: Cửa hàng ở sân bay, cửa khẩu bán hàng không tính thuế cho hành khách.
        en: A store, often in an airport, that sells untaxed goods to travelers.
      equivalents: {vi: [cửa hàng miễn thuế], en: [duty-free shop]}
      examples:
        - zh: 同事托我在免税商店带瓶香水。
          reading: Tóngshì tuō wǒ zài miǎnshuì shāngdiàn dài píng xiāngshuǐ.
          vi: Đồng nghiệp nhờ tôi mua hộ lọ nước hoa ở cửa hàng miễn thuế.
          en: A coworker asked me to pick up some perfume at the duty-free shop.
  relations:
    related: [商店, 机场]
- headword: 连锁超市
  traditional: 連鎖超市
  reading: lián suǒ chāo shì
  sino_vietnamese: liên tỏa siêu thị
  frequency_level: 4
  senses:
    - sense_key: supermarket_chain
      pos: phrase
      definitions:
        zh: 用同一个名字在很多地方开的超市。
        vi: Hệ thống siêu thị cùng tên mở ở nhiều nơi.
        en: Supermarkets run under one name in many places.
      equivalents: {vi: [chuỗi siêu thị], en: [supermarket chain]}
      examples:
        - zh: 他家农场的菜直接卖给连锁超市。
          reading: Tā jiā nóngchǎng de cài zhíjiē mài gěi liánsuǒ chāoshì.
          vi: Rau ở trang trại nhà anh ấy bán thẳng cho chuỗi siêu thị.
          en: His family's farm sells vegetables directly to a supermarket chain.
  relations:
    related: [超市]
- headword: 菜市场
  traditional: 菜市場
  reading: cài shì chǎng
  sino_vietnamese: thái thị trường
  frequency_level: 3
  senses:
    - sense_key: food_market
      pos: phrase
      definitions:
        zh: 卖新鲜蔬菜、肉和鱼的市场。
        vi: Chợ bán rau, thịt, cá tươi.
        en: A market that sells fresh vegetables, meat and fish.
      equivalents: {vi: [chợ, chợ thực phẩm], en: [food market, wet market]}
      examples:
        - zh: 菜市场的阿姨总会多送我两根葱。
          reading: Càishìchǎng de āyí zǒng huì duō sòng wǒ liǎng gēn cōng.
          vi: Cô bán hàng ngoài chợ lúc nào cũng cho tôi thêm vài cọng hành.
          en: The lady at the food market always throws in a couple of scallions.
  relations:
    related: [菜, 市场]
- headword: 旧书店
  traditional: 舊書店
  reading: jiù shū diàn
  sino_vietnamese: cựu thư điếm
  frequency_level: 4
  senses:
    - sense_key: used_bookstore
      pos: phrase
      definitions:
        zh: 买卖别人看过的书的店。
        vi: Cửa hàng mua bán sách đã qua tay người khác.
        en: A shop that deals in previously owned books.
      equivalents: {vi: [hiệu sách cũ], en: [used bookstore]}
      examples:
        - zh: 我在旧书店找到了小时候的课本。
          reading: Wǒ zài jiùshūdiàn zhǎodào le xiǎoshíhou de kèběn.
          vi: Tôi tìm thấy cuốn sách giáo khoa hồi nhỏ ở hiệu sách cũ.
          en: I found a textbook from my childhood in a used bookstore.
  relations:
    related: [旧, 书店]
- headword: 便利店
  traditional: 便利店
  reading: biàn lì diàn
  sino_vietnamese: tiện lợi điếm
  frequency_level: 3
  senses:
    - sense_key: convenience_store
      pos: phrase
      definitions:
        zh: 营业时间很长、卖食品和日用品的小店。
        vi: Cửa hàng nhỏ mở cửa nhiều giờ, bán đồ ăn và đồ dùng hằng ngày.
        en: A small shop with long hours that sells snacks and everyday items.
      equivalents: {vi: [cửa hàng tiện lợi], en: [convenience store]}
      examples:
        - zh: 凌晨两点，只有便利店还开着。
          reading: Língchén liǎng diǎn, zhǐyǒu biànlìdiàn hái kāi zhe.
          vi: Hai giờ sáng, chỉ còn cửa hàng tiện lợi là mở.
          en: At two in the morning, only the convenience store is still open.
  relations:
    related: [店]
- headword: 价格合理
  traditional: 價格合理
  reading: jià gé hé lǐ
  sino_vietnamese: giá cách hợp lý
  frequency_level: 4
  senses:
    - sense_key: reasonably_priced
      pos: phrase
      definitions:
        zh: 要的钱和东西的质量相配。
        vi: Có mức giá xứng với chất lượng.
        en: Costing a fair amount for the quality.
      equivalents: {vi: [giá cả phải chăng], en: [reasonably priced]}
      examples:
        - zh: 只要价格合理，我们就长期合作。
          reading: Zhǐyào jiàgé hélǐ, wǒmen jiù chángqī hézuò.
          vi: Chỉ cần giá cả phải chăng, chúng tôi sẽ hợp tác lâu dài.
          en: As long as the price is reasonable, we'll work with you long term.
  relations:
    related: [价格]
- headword: 太贵了
  traditional: 太貴了
  reading: tài guì le
  sino_vietnamese: thái quý liễu
  frequency_level: 3
  senses:
    - sense_key: too_expensive
      pos: phrase
      definitions:
        zh: 表示价格高得不能接受，常在讲价时说。
        vi: Ý nói giá cao không chấp nhận được; hay dùng khi mặc cả.
        en: Says that a price is unacceptably high, often when bargaining.
      equivalents: {vi: [đắt quá, mắc quá], en: [too expensive]}
      examples:
        - zh: 一个椰子三十块？太贵了！
          reading: Yī ge yēzi sānshí kuài? Tài guì le!
          vi: Một quả dừa ba mươi tệ á? Đắt quá!
          en: Thirty yuan for a coconut? That's too expensive!
  relations:
    related: [太, 贵]
- headword: 不贵
  traditional: 不貴
  reading: bù guì
  sino_vietnamese: bất quý
  frequency_level: 4
  senses:
    - sense_key: inexpensive
      pos: phrase
      definitions:
        zh: 价格不高，可以接受。
        vi: Có giá vừa phải, chấp nhận được.
        en: Not costing much.
      equivalents: {vi: [không đắt], en: [inexpensive]}
      examples:
        - zh: 这口锅能用十年，算下来真不贵。
          reading: Zhè kǒu guō néng yòng shí nián, suàn xiàlai zhēn bù guì.
          vi: Cái nồi này dùng được mười năm, tính ra không đắt chút nào.
          en: This pot will last ten years, so it really isn't expensive in the long run.
  relations:
    related: [不, 贵]
- headword: 嫌贵
  traditional: 嫌貴
  reading: xián guì
  sino_vietnamese: hiềm quý
  frequency_level: 4
  senses:
    - sense_key: find_too_costly
      pos: phrase
      definitions:
        zh: 觉得价格高，不满意。
        vi: Không vừa lòng vì thấy giá cao.
        en: To be put off by a high price.
      equivalents: {vi: [chê đắt], en: [find too expensive]}
      examples:
        - zh: 妈妈明明很喜欢，却嫌贵不肯买。
          reading: Māma míngmíng hěn xǐhuan, què xián guì bù kěn mǎi.
          vi: Mẹ rõ ràng rất thích nhưng lại chê đắt không chịu mua.
          en: Mom clearly loved it but found it too expensive to buy.
  relations:
    related: [贵]
- headword: 便宜一点儿
  traditional: 便宜一點兒
  reading: pián yi yī diǎnr
  sino_vietnamese: tiện nghi nhất điểm nhi
  frequency_level: 3
  senses:
    - sense_key: slightly_cheaper
      pos: phrase
      definitions:
        zh: 价格稍微低一些，常用来讲价。
        vi: Có giá thấp hơn đôi chút; hay dùng để mặc cả.
        en: At a slightly lower price; often used in bargaining.
      equivalents: {vi: [rẻ hơn một chút, bớt một chút], en: [a bit cheaper]}
      examples:
        - zh: 我买三件，能便宜一点儿吗？
          reading: Wǒ mǎi sān jiàn, néng piányi yīdiǎnr ma?
          vi: Tôi lấy ba cái, bớt một chút được không?
          en: If I buy three, can you make it a bit cheaper?
  relations:
    related: [便宜, 一点儿]
- headword: 付钱
  traditional: 付錢
  reading: fù qián
  sino_vietnamese: phó tiền
  frequency_level: 3
  senses:
    - sense_key: pay_money
      pos: phrase
      definitions:
        zh: 为买的东西或得到的服务给钱。
        vi: Đưa tiền cho món hàng hay dịch vụ mình nhận.
        en: To give money for goods or a service.
      equivalents: {vi: [trả tiền], en: [pay]}
      examples:
        - zh: 在这家店要先付钱再取餐。
          reading: Zài zhè jiā diàn yào xiān fù qián zài qǔ cān.
          vi: Ở quán này phải trả tiền trước rồi mới lấy đồ ăn.
          en: At this place you pay first and then pick up your food.
  relations:
    related: [付, 钱]
- headword: 付现金
  traditional: 付現金
  reading: fù xiàn jīn
  sino_vietnamese: phó hiện kim
  frequency_level: 4
  senses:
    - sense_key: pay_cash
      pos: phrase
      definitions:
        zh: 用纸币或硬币付钱。
        vi: Thanh toán bằng tiền giấy hoặc tiền xu.
        en: To pay with bills or coins.
      equivalents: {vi: [trả tiền mặt], en: [pay cash]}
      examples:
        - zh: 您扫码还是付现金？
          reading: Nín sǎo mǎ háishi fù xiànjīn?
          vi: Anh quét mã hay trả tiền mặt ạ?
          en: Will you scan the code or pay cash?
  relations:
    related: [付, 现金]
- headword: 花钱
  traditional: 花錢
  reading: huā qián
  sino_vietnamese: hoa tiền
  frequency_level: 3
  senses:
    - sense_key: spend_money
      pos: phrase
      definitions:
        zh: 把钱用掉。
        vi: Dùng tiền vào việc gì đó.
        en: To use money to get things.
      equivalents: {vi: [tiêu tiền, tốn tiền], en: [spend money]}
      examples:
        - zh: 他对自己很省，给孩子花钱却很大方。
          reading: Tā duì zìjǐ hěn shěng, gěi háizi huā qián què hěn dàfang.
          vi: Anh ấy tằn tiện với bản thân nhưng tiêu tiền cho con thì rất rộng rãi.
          en: He's frugal with himself but spends freely on his kids.
  relations:
    related: [花, 钱]
- headword: 浇花
  traditional: 澆花
  reading: jiāo huā
  sino_vietnamese: kiêu hoa
  frequency_level: 4
  senses:
    - sense_key: water_flowers
      pos: phrase
      definitions:
        zh: 给花草倒水或洒水。
        vi: Rưới nước cho cây hoa.
        en: To pour or sprinkle water on plants.
      equivalents: {vi: [tưới hoa], en: [water the flowers]}
      examples:
        - zh: 洗菜的水可以留着浇花。
          reading: Xǐ cài de shuǐ kěyǐ liú zhe jiāo huā.
          vi: Nước rửa rau có thể giữ lại để tưới hoa.
          en: You can save the water from rinsing vegetables to water the flowers.
  relations:
    related: [花]
- headword: 换衣服
  traditional: 換衣服
  reading: huàn yī fu
  sino_vietnamese: hoán y phục
  frequency_level: 3
  senses:
    - sense_key: change_clothes
      pos: phrase
      definitions:
        zh: 脱下身上的衣服，穿上别的。
        vi: Cởi đồ đang mặc để mặc đồ khác.
        en: To take off what you are wearing and put on something else.
      equivalents: {vi: [thay quần áo, thay đồ], en: [change clothes]}
      examples:
        - zh: 演员只有一分钟时间换衣服。
          reading: Yǎnyuán zhǐ yǒu yī fēnzhōng shíjiān huàn yīfu.
          vi: Diễn viên chỉ có một phút để thay đồ.
          en: The actors have only one minute to change clothes.
  relations:
    related: [换, 衣服]
- headword: 借钱
  traditional: 借錢
  reading: jiè qián
  sino_vietnamese: tá tiền
  frequency_level: 3
  senses:
    - sense_key: borrow_or_lend_money
      pos: phrase
      definitions:
        zh: 暂时用别人的钱，或者把钱暂时给别人用。
        vi: Tạm dùng tiền của người khác, hoặc để người khác tạm dùng tiền của mình.
        en: To take or give money that is to be paid back.
      equivalents: {vi: [vay tiền, cho vay tiền], en: [borrow money, lend money]}
      examples:
        - zh: 他宁可多打一份工，也不向亲戚借钱。
          reading: Tā nìngkě duō dǎ yī fèn gōng, yě bù xiàng qīnqi jiè qián.
          vi: Anh ấy thà làm thêm một việc nữa chứ không vay tiền họ hàng.
          en: He'd rather take a second job than borrow money from relatives.
  relations:
    related: [借, 钱]
- headword: 试穿
  traditional: 試穿
  reading: shì chuān
  sino_vietnamese: thí xuyên
  frequency_level: 3
  senses:
    - sense_key: try_on
      pos: phrase
      definitions:
        zh: 买以前先穿上，看看合不合适。
        vi: Mặc hoặc đi vào xem có vừa không trước khi mua.
        en: To put on clothes or shoes to check the fit before buying.
      equivalents: {vi: [mặc thử, đi thử], en: [try on]}
      examples:
        - zh: 喜欢的话可以试穿，镜子在那边。
          reading: Xǐhuan dehuà kěyǐ shìchuān, jìngzi zài nàbiān.
          vi: Chị thích thì cứ mặc thử, gương ở đằng kia ạ.
          en: Feel free to try it on if you like it. The mirror is over there.
  relations:
    related: [试, 穿]
- headword: 试一试
  traditional: 試一試
  reading: shì yi shì
  sino_vietnamese: thí nhất thí
  frequency_level: 3
  senses:
    - sense_key: give_it_a_try
      pos: phrase
      definitions:
        zh: 做一下，看看结果怎么样。
        vi: Làm một lần để biết kết quả ra sao.
        en: To make an attempt and see what happens.
      equivalents: {vi: [thử xem], en: [give it a try]}
      examples:
        - zh: 不试一试，怎么知道自己不行？
          reading: Bù shì yi shì, zěnme zhīdào zìjǐ bù xíng?
          vi: Không thử thì sao biết mình không làm được?
          en: How do you know you can't unless you give it a try?
  relations:
    related: [试]
- headword: 做出选择
  traditional: 做出選擇
  reading: zuò chū xuǎn zé
  sino_vietnamese: tố xuất tuyển trạch
  frequency_level: 4
  senses:
    - sense_key: make_choice
      pos: phrase
      definitions:
        zh: 考虑以后决定要哪一个。
        vi: Quyết định theo phương án nào sau khi cân nhắc.
        en: To settle on one option after thinking.
      equivalents: {vi: [đưa ra lựa chọn], en: [make a choice]}
      examples:
        - zh: 两所大学都录取了她，她很难做出选择。
          reading: Liǎng suǒ dàxué dōu lùqǔ le tā, tā hěn nán zuòchū xuǎnzé.
          vi: Đỗ cả hai trường đại học, cô ấy rất khó đưa ra lựa chọn.
          en: Both universities accepted her, and she's finding it hard to make a choice.
  relations:
    related: [做, 选择]
- headword: 打折商品
  traditional: 打折商品
  reading: dǎ zhé shāng pǐn
  sino_vietnamese: đả chiết thương phẩm
  frequency_level: 4
  senses:
    - sense_key: sale_item
      pos: phrase
      definitions:
        zh: 比原价卖得便宜的东西。
        vi: Hàng bán rẻ hơn giá gốc.
        en: Goods sold below their regular price.
      equivalents: {vi: [hàng giảm giá], en: [sale item]}
      examples:
        - zh: 贴黄色标签的都是打折商品。
          reading: Tiē huángsè biāoqiān de dōu shì dǎzhé shāngpǐn.
          vi: Những món dán nhãn vàng đều là hàng giảm giá.
          en: Everything with a yellow tag is a sale item.
  relations:
    related: [打折]
- headword: 刷信用卡
  traditional: 刷信用卡
  reading: shuā xìn yòng kǎ
  sino_vietnamese: loát tín dụng tạp
  frequency_level: 4
  senses:
    - sense_key: pay_by_credit_card
      pos: phrase
      definitions:
        zh: 在机器上用信用卡付款。
        vi: Đưa thẻ tín dụng qua máy để thanh toán.
        en: To use a credit card at a payment terminal.
      equivalents: {vi: [quẹt thẻ tín dụng], en: [pay by credit card]}
      examples:
        - zh: 在国外刷信用卡有手续费吗？
          reading: Zài guówài shuā xìnyòngkǎ yǒu shǒuxùfèi ma?
          vi: Quẹt thẻ tín dụng ở nước ngoài có mất phí không?
          en: Is there a fee for paying by credit card abroad?
  relations:
    related: [信用卡]
- headword: 电子钱包
  traditional: 電子錢包
  reading: diàn zǐ qián bāo
  sino_vietnamese: điện tử tiền bao
  frequency_level: 4
  senses:
    - sense_key: digital_wallet
      pos: phrase
      definitions:
        zh: 在手机上存钱和付款的软件。
        vi: Ứng dụng giữ tiền và thanh toán trên điện thoại.
        en: An app for holding money and making payments.
      equivalents: {vi: [ví điện tử], en: [digital wallet]}
      examples:
        - zh: 退款会直接退到您的电子钱包。
          reading: Tuìkuǎn huì zhíjiē tuìdào nín de diànzǐ qiánbāo.
          vi: Tiền sẽ được hoàn thẳng vào ví điện tử của quý khách.
          en: The refund will go straight to your digital wallet.
  relations:
    related: [钱包]
- headword: 免费送货
  traditional: 免費送貨
  reading: miǎn fèi sòng huò
  sino_vietnamese: miễn phí tống hóa
  frequency_level: 4
  senses:
    - sense_key: free_delivery
      pos: phrase
      definitions:
        zh: 把商品送到顾客那里，不另外收钱。
        vi: Chuyển hàng tới khách mà không thu thêm tiền.
        en: To bring goods to the buyer at no extra charge.
      equivalents: {vi: [giao hàng miễn phí], en: [free delivery]}
      examples:
        - zh: 三公里以内，本店免费送货。
          reading: Sān gōnglǐ yǐnèi, běn diàn miǎnfèi sòng huò.
          vi: Cửa hàng giao hàng miễn phí trong vòng ba cây số.
          en: We offer free delivery within three kilometers.
  relations:
    related: [免费, 送]
- headword: 生日礼物
  traditional: 生日禮物
  reading: shēng rì lǐ wù
  sino_vietnamese: sinh nhật lễ vật
  frequency_level: 3
  senses:
    - sense_key: birthday_present
      pos: phrase
      definitions:
        zh: 在某人生日时送给他的东西。
        vi: Thứ tặng cho ai vào dịp sinh nhật của họ.
        en: Something given to a person on their birthday.
      equivalents: {vi: [quà sinh nhật], en: [birthday present]}
      examples:
        - zh: 我把给儿子的生日礼物藏在床底下了。
          reading: Wǒ bǎ gěi érzi de shēngrì lǐwù cáng zài chuáng dǐxia le.
          vi: Tôi giấu quà sinh nhật của con trai dưới gầm giường.
          en: I hid my son's birthday present under the bed.
  relations:
    related: [生日, 礼物]
- headword: 穿衣服
  traditional: 穿衣服
  reading: chuān yī fu
  sino_vietnamese: xuyên y phục
  frequency_level: 3
  senses:
    - sense_key: get_dressed
      pos: phrase
      definitions:
        zh: 把上衣、裤子等穿在身上。
        vi: Mặc áo, quần hay váy lên người.
        en: To put clothes on.
      equivalents: {vi: [mặc quần áo], en: [get dressed]}
      examples:
        - zh: 女儿三岁就会自己穿衣服了。
          reading: Nǚ'ér sān suì jiù huì zìjǐ chuān yīfu le.
          vi: Con gái tôi ba tuổi đã biết tự mặc quần áo.
          en: My daughter could dress herself at three.
  relations:
    related: [穿, 衣服]
- headword: 新衣服
  traditional: 新衣服
  reading: xīn yī fu
  sino_vietnamese: tân y phục
  frequency_level: 4
  senses:
    - sense_key: new_clothes
      pos: phrase
      definitions:
        zh: 刚买或刚做好的衣服。
        vi: Quần áo vừa mua hoặc vừa may.
        en: Clothes that were just bought or made.
      equivalents: {vi: [quần áo mới], en: [new clothes]}
      examples:
        - zh: 小时候只有过年才有新衣服。
          reading: Xiǎoshíhou zhǐyǒu guònián cái yǒu xīn yīfu.
          vi: Hồi nhỏ chỉ đến Tết mới có quần áo mới.
          en: When I was little, we got new clothes only at New Year.
  relations:
    related: [新, 衣服]
- headword: 改裤子
  traditional: 改褲子
  reading: gǎi kù zi
  sino_vietnamese: cải khố tử
  frequency_level: 4
  senses:
    - sense_key: alter_pants
      pos: phrase
      definitions:
        zh: 调整裤子的长短或肥瘦。
        vi: Chỉnh độ dài hay độ rộng của quần.
        en: To change the length or width of a pair of pants.
      equivalents: {vi: [sửa quần], en: [alter pants]}
      examples:
        - zh: 路口的裁缝改裤子只收十块。
          reading: Lùkǒu de cáifeng gǎi kùzi zhǐ shōu shí kuài.
          vi: Bác thợ may đầu phố sửa quần chỉ lấy mười tệ.
          en: The tailor on the corner charges only ten yuan to alter pants.
  relations:
    related: [裤子]
- headword: 穿裙子
  traditional: 穿裙子
  reading: chuān qún zi
  sino_vietnamese: xuyên quần tử
  frequency_level: 4
  senses:
    - sense_key: wear_skirt
      pos: phrase
      definitions:
        zh: 身上穿的是裙子。
        vi: Có trên người chiếc váy hay chiếc đầm.
        en: To have on a skirt or dress.
      equivalents: {vi: [mặc váy], en: [wear a skirt, wear a dress]}
      examples:
        - zh: 穿裙子爬山不太方便。
          reading: Chuān qúnzi páshān bù tài fāngbiàn.
          vi: Mặc váy leo núi không tiện lắm.
          en: Wearing a skirt isn't very practical for hiking.
  relations:
    related: [穿, 裙子]
- headword: 白衬衫
  traditional: 白襯衫
  reading: bái chèn shān
  sino_vietnamese: bạch sấn sam
  frequency_level: 4
  senses:
    - sense_key: white_shirt
      pos: phrase
      definitions:
        zh: 白颜色的衬衫，常在正式场合穿。
        vi: Áo sơ mi màu trắng, hay mặc ở dịp trang trọng.
        en: A white collared shirt, often worn on formal occasions.
      equivalents: {vi: [áo sơ mi trắng], en: [white shirt]}
      examples:
        - zh: 拍毕业照那天，全班都穿白衬衫。
          reading: Pāi bìyèzhào nà tiān, quán bān dōu chuān bái chènshān.
          vi: Hôm chụp ảnh kỷ yếu, cả lớp đều mặc áo sơ mi trắng.
          en: The whole class wore white shirts for the graduation photo.
  relations:
    related: [白, 衬衫]
- headword: 厚外套
  traditional: 厚外套
  reading: hòu wài tào
  sino_vietnamese: hậu ngoại sáo
  frequency_level: 4
  senses:
    - sense_key: heavy_coat
      pos: phrase
      definitions:
        zh: 天冷时穿的、很保暖的外衣。
        vi: Áo ngoài rất ấm, mặc khi trời lạnh.
        en: A warm outer garment for cold weather.
      equivalents: {vi: [áo khoác dày], en: [heavy coat]}
      examples:
        - zh: 在胡志明市根本用不着厚外套。
          reading: Zài Húzhìmíng Shì gēnběn yòng bu zháo hòu wàitào.
          vi: Ở Thành phố Hồ Chí Minh chẳng bao giờ cần đến áo khoác dày.
          en: You have no use at all for a heavy coat in Ho Chi Minh City.
  relations:
    related: [外套]
- headword: 脱鞋
  traditional: 脫鞋
  reading: tuō xié
  sino_vietnamese: thoát hài
  frequency_level: 4
  senses:
    - sense_key: remove_shoes
      pos: phrase
      definitions:
        zh: 把鞋从脚上拿下来。
        vi: Tháo giày dép ra khỏi chân.
        en: To take your shoes off your feet.
      equivalents: {vi: [cởi giày], en: [take off shoes]}
      examples:
        - zh: 进屋需要脱鞋吗？
          reading: Jìn wū xūyào tuō xié ma?
          vi: Vào nhà có phải cởi giày không ạ?
          en: Should I take off my shoes before coming in?
  relations:
    related: [鞋]
- headword: 臭袜子
  traditional: 臭襪子
  reading: chòu wà zi
  sino_vietnamese: xú miệt tử
  frequency_level: 4
  senses:
    - sense_key: smelly_socks
      pos: phrase
      definitions:
        zh: 穿过没洗、气味难闻的袜子。
        vi: Tất đã đi mà chưa giặt, có mùi khó chịu.
        en: Socks that have been worn and smell bad.
      equivalents: {vi: [tất hôi], en: [smelly socks]}
      examples:
        - zh: 谁又把臭袜子扔在沙发上了？
          reading: Shéi yòu bǎ chòu wàzi rēng zài shāfā shang le?
          vi: Ai lại vứt tất hôi lên ghế sô pha thế này?
          en: Who left smelly socks on the sofa again?
  relations:
    related: [袜子]
- headword: 戴帽子
  traditional: 戴帽子
  reading: dài mào zi
  sino_vietnamese: đái mạo tử
  frequency_level: 4
  senses:
    - sense_key: wear_hat
      pos: phrase
      definitions:
        zh: 把帽子放在头上。
        vi: Đặt mũ lên đầu để che nắng hoặc giữ ấm.
        en: To put on or have on a hat.
      equivalents: {vi: [đội mũ, đội nón], en: [wear a hat]}
      examples:
        - zh: 头发剪坏了，我只好天天戴帽子。
          reading: Tóufa jiǎnhuài le, wǒ zhǐhǎo tiāntiān dài màozi.
          vi: Tóc bị cắt hỏng nên ngày nào tôi cũng phải đội mũ.
          en: I got a bad haircut, so I have to wear a hat every day.
  relations:
    related: [戴, 帽子]
- headword: 配眼镜
  traditional: 配眼鏡
  reading: pèi yǎn jìng
  sino_vietnamese: phối nhãn kính
  frequency_level: 4
  senses:
    - sense_key: get_glasses
      pos: phrase
      definitions:
        zh: 检查视力以后，请人做合适的眼镜。
        vi: Đo mắt rồi đặt làm cặp kính phù hợp.
        en: To have glasses made to suit your eyesight.
      equivalents: {vi: [cắt kính], en: [get glasses]}
      examples:
        - zh: 孩子看不清黑板，该带他去配眼镜了。
          reading: Háizi kàn bu qīng hēibǎn, gāi dài tā qù pèi yǎnjìng le.
          vi: Con không nhìn rõ bảng, phải đưa con đi cắt kính thôi.
          en: He can't see the blackboard clearly, so it's time to get him glasses.
  relations:
    related: [眼镜]
- headword: 智能手表
  traditional: 智能手錶
  reading: zhì néng shǒu biǎo
  sino_vietnamese: trí năng thủ biểu
  frequency_level: 4
  senses:
    - sense_key: smartwatch
      pos: phrase
      definitions:
        zh: 能连接手机、记录运动等的手表。
        vi: Đồng hồ đeo tay có thể kết nối điện thoại và ghi lại vận động.
        en: A watch that connects to a phone and tracks activity.
      equivalents: {vi: [đồng hồ thông minh], en: [smartwatch]}
      examples:
        - zh: 智能手表提醒我该站起来活动了。
          reading: Zhìnéng shǒubiǎo tíxǐng wǒ gāi zhàn qǐlai huódòng le.
          vi: Đồng hồ thông minh nhắc tôi đến lúc đứng dậy vận động.
          en: My smartwatch is reminding me to get up and move.
  relations:
    related: [手表]
- headword: 手提包
  traditional: 手提包
  reading: shǒu tí bāo
  sino_vietnamese: thủ đề bao
  frequency_level: 4
  senses:
    - sense_key: handbag
      pos: phrase
      definitions:
        zh: 有提手、用手拿着的包。
        vi: Loại túi có quai để cầm tay.
        en: A bag with handles, carried in the hand.
      equivalents: {vi: [túi xách], en: [handbag]}
      examples:
        - zh: 手提包也要过安检。
          reading: Shǒutíbāo yě yào guò ānjiǎn.
          vi: Túi xách cũng phải qua kiểm tra an ninh.
          en: Handbags have to go through security too.
  relations:
    related: [手, 包]
- headword: 打伞
  traditional: 打傘
  reading: dǎ sǎn
  sino_vietnamese: đả tản
  frequency_level: 4
  senses:
    - sense_key: use_umbrella
      pos: phrase
      definitions:
        zh: 把伞撑开举在头上。
        vi: Xòe ô ra và giơ trên đầu.
        en: To hold an open umbrella overhead.
      equivalents: {vi: [che ô, che dù], en: [use an umbrella]}
      examples:
        - zh: 这点儿小雨，不用打伞。
          reading: Zhè diǎnr xiǎo yǔ, bùyòng dǎ sǎn.
          vi: Mưa lất phất thế này không cần che ô.
          en: You don't need an umbrella for this little drizzle.
  relations:
    related: [打, 伞]
- headword: 什么颜色
  traditional: 什麼顏色
  reading: shén me yán sè
  sino_vietnamese: thập ma nhan sắc
  frequency_level: 3
  senses:
    - sense_key: what_color
      pos: phrase
      definitions:
        zh: 用来问东西是哪种颜色。
        vi: Dùng để hỏi màu của một vật.
        en: Used to ask about the color of something.
      equivalents: {vi: [màu gì], en: [what color]}
      examples:
        - zh: 您丢的箱子是什么颜色的？
          reading: Nín diū de xiāngzi shì shénme yánsè de?
          vi: Chiếc va li anh bị mất màu gì?
          en: What color is the suitcase you lost?
  relations:
    related: [什么, 颜色]
- headword: 红绿灯
  traditional: 紅綠燈
  reading: hóng lǜ dēng
  sino_vietnamese: hồng lục đăng
  frequency_level: 3
  senses:
    - sense_key: traffic_light
      pos: phrase
      definitions:
        zh: 路口告诉车和行人该停还是该走的灯。
        vi: Đèn ở giao lộ báo cho xe và người đi bộ dừng hay đi.
        en: The signal at an intersection that tells traffic to stop or go.
      equivalents: {vi: [đèn giao thông], en: [traffic light]}
      examples:
        - zh: 过了第二个红绿灯就到了。
          reading: Guò le dì-èr ge hónglǜdēng jiù dào le.
          vi: Qua cột đèn giao thông thứ hai là tới.
          en: It's just past the second traffic light.
  relations:
    related: [红, 绿, 灯]
- headword: 红包
  traditional: 紅包
  reading: hóng bāo
  sino_vietnamese: hồng bao
  frequency_level: 3
  senses:
    - sense_key: red_envelope
      pos: phrase
      definitions:
        zh: 过年或有喜事时送人的、装着钱的红纸袋。
        vi: Phong bao đỏ đựng tiền, tặng vào dịp Tết hay việc vui.
        en: A red packet of money given at New Year or on happy occasions.
      equivalents: {vi: [lì xì, bao lì xì], en: [red envelope]}
      examples:
        - zh: 奶奶给每个孙子都准备了红包。
          reading: Nǎinai gěi měi ge sūnzi dōu zhǔnbèi le hóngbāo.
          vi: Bà nội chuẩn bị lì xì cho từng đứa cháu.
          en: Grandma has a red envelope ready for each grandchild.
  relations:
    related: [红, 包, 春节]
- headword: 发黄
  traditional: 發黃
  reading: fā huáng
  sino_vietnamese: phát hoàng
  frequency_level: 4
  senses:
    - sense_key: turn_yellow
      pos: phrase
      definitions:
        zh: 因为时间久或不健康，颜色变得有点儿黄。
        vi: Chuyển dần sang sắc vàng do lâu ngày hoặc không khỏe.
        en: To take on a yellow tint from age or poor health.
      equivalents: {vi: [ngả vàng, ố vàng], en: [turn yellow]}
      examples:
        - zh: 爷爷的日记本已经发黄了。
          reading: Yéye de rìjìběn yǐjīng fā huáng le.
          vi: Cuốn nhật ký của ông nội đã ố vàng.
          en: Grandpa's diary has yellowed with age.
  relations:
    related: [发, 黄]
- headword: 蓝天
  traditional: 藍天
  reading: lán tiān
  sino_vietnamese: lam thiên
  frequency_level: 3
  senses:
    - sense_key: blue_sky
      pos: phrase
      definitions:
        zh: 晴朗时蓝色的天空。
        vi: Bầu trời có màu xanh lúc quang mây.
        en: The sky as it looks on a clear day.
      equivalents: {vi: [trời xanh], en: [blue sky]}
      examples:
        - zh: 阴了半个月，总算看到蓝天了。
          reading: Yīn le bàn ge yuè, zǒngsuàn kàndào lántiān le.
          vi: Âm u nửa tháng, cuối cùng cũng thấy trời xanh.
          en: After two weeks of clouds, we can finally see blue sky.
  relations:
    related: [蓝, 天]
- headword: 黑咖啡
  traditional: 黑咖啡
  reading: hēi kā fēi
  sino_vietnamese: hắc ca phê
  frequency_level: 4
  senses:
    - sense_key: black_coffee
      pos: phrase
      definitions:
        zh: 不加奶的咖啡。
        vi: Cà phê không pha sữa.
        en: Coffee with no milk in it.
      equivalents: {vi: [cà phê đen], en: [black coffee]}
      examples:
        - zh: 黑咖啡这么苦，你怎么喝得下去？
          reading: Hēi kāfēi zhème kǔ, nǐ zěnme hē de xiàqù?
          vi: Cà phê đen đắng thế, sao cậu uống nổi?
          en: Black coffee is so bitter. How can you drink it?
  relations:
    related: [黑, 咖啡]
- headword: 深红色
  traditional: 深紅色
  reading: shēn hóng sè
  sino_vietnamese: thâm hồng sắc
  frequency_level: 4
  senses:
    - sense_key: dark_red
      pos: phrase
      definitions:
        zh: 比较暗、比较浓的红色。
        vi: Sắc đỏ đậm và tối.
        en: A deep shade of red.
      equivalents: {vi: [màu đỏ sẫm], en: [dark red]}
      examples:
        - zh: 挑深红色的樱桃，那种最甜。
          reading: Tiāo shēn hóngsè de yīngtao, nà zhǒng zuì tián.
          vi: Chọn quả anh đào màu đỏ sẫm ấy, loại đó ngọt nhất.
          en: Pick the dark red cherries, since they're the sweetest.
  relations:
    related: [深, 红色]
- headword: 纯白色
  traditional: 純白色
  reading: chún bái sè
  sino_vietnamese: thuần bạch sắc
  frequency_level: 4
  senses:
    - sense_key: pure_white
      pos: phrase
      definitions:
        zh: 没有一点儿别的颜色的白色。
        vi: Sắc trắng không lẫn màu nào khác.
        en: White with no trace of another color.
      equivalents: {vi: [màu trắng tinh], en: [pure white]}
      examples:
        - zh: 这窝小兔子里只有一只是纯白色的。
          reading: Zhè wō xiǎo tùzi li zhǐ yǒu yī zhī shì chún báisè de.
          vi: Trong đàn thỏ con này chỉ có một con màu trắng tinh.
          en: Only one bunny in this litter is pure white.
  relations:
    related: [白色]
- headword: 黑色西装
  traditional: 黑色西裝
  reading: hēi sè xī zhuāng
  sino_vietnamese: hắc sắc tây trang
  frequency_level: 4
  senses:
    - sense_key: black_suit
      pos: phrase
      definitions:
        zh: 黑颜色的成套正式上衣和裤子。
        vi: Bộ áo vét và quần âu màu đen.
        en: A matching formal jacket and pants in black.
      equivalents: {vi: [com lê đen], en: [black suit]}
      examples:
        - zh: 新郎穿着黑色西装在门口迎接客人。
          reading: Xīnláng chuān zhe hēisè xīzhuāng zài ménkǒu yíngjiē kèrén.
          vi: Chú rể mặc com lê đen đứng đón khách ở cửa.
          en: The groom, in a black suit, greeted guests at the door.
  relations:
    related: [黑色, 西装]
- headword: 新朋友
  traditional: 新朋友
  reading: xīn péng you
  sino_vietnamese: tân bằng hữu
  frequency_level: 4
  senses:
    - sense_key: new_friend
      pos: phrase
      definitions:
        zh: 刚认识不久的朋友。
        vi: Người bạn vừa quen chưa lâu.
        en: A friend you have only recently met.
      equivalents: {vi: [bạn mới], en: [new friend]}
      examples:
        - zh: 有了新朋友，可别忘了我啊。
          reading: Yǒu le xīn péngyou, kě bié wàng le wǒ a.
          vi: Có bạn mới rồi thì đừng quên tớ đấy nhé.
          en: Don't forget me now that you have new friends.
  relations:
    related: [新, 朋友]
- headword: 长得漂亮
  traditional: 長得漂亮
  reading: zhǎng de piào liang
  sino_vietnamese: trưởng đắc phiêu lượng
  frequency_level: 4
  senses:
    - sense_key: be_pretty
      pos: phrase
      definitions:
        zh: 外貌好看。
        vi: Có ngoại hình ưa nhìn.
        en: To have attractive looks.
      equivalents: {vi: [xinh đẹp], en: [be pretty]}
      examples:
        - zh: 当演员光长得漂亮可不行。
          reading: Dāng yǎnyuán guāng zhǎng de piàoliang kě bù xíng.
          vi: Làm diễn viên mà chỉ xinh đẹp thôi thì không đủ đâu.
          en: Being pretty isn't enough to make it as an actor.
  relations:
    related: [长, 漂亮]
- headword: 干得漂亮
  traditional: 幹得漂亮
  reading: gàn de piào liang
  sino_vietnamese: cán đắc phiêu lượng
  frequency_level: 4
  senses:
    - sense_key: well_done
      pos: phrase
      definitions:
        zh: 夸别人把事情做得非常好。
        vi: Lời khen ai đó làm việc gì rất giỏi.
        en: Praise for doing something very well.
      equivalents: {vi: [làm tốt lắm], en: [well done, nice work]}
      examples:
        - zh: 合同签下来了？干得漂亮！
          reading: Hétong qiān xiàlai le? Gàn de piàoliang!
          vi: Ký được hợp đồng rồi à? Làm tốt lắm!
          en: You got the contract signed? Nice work!
  relations:
    related: [干, 漂亮]
- headword: 变漂亮
  traditional: 變漂亮
  reading: biàn piào liang
  sino_vietnamese: biến phiêu lượng
  frequency_level: 4
  senses:
    - sense_key: become_prettier
      pos: phrase
      definitions:
        zh: 样子比以前好看。
        vi: Trở nên ưa nhìn hơn trước.
        en: To come to look better than before.
      equivalents: {vi: [đẹp lên, xinh ra], en: [get prettier]}
      examples:
        - zh: 种上花以后，整个院子都变漂亮了。
          reading: Zhòngshang huā yǐhòu, zhěnggè yuànzi dōu biàn piàoliang le.
          vi: Trồng hoa vào, cả khoảng sân đẹp hẳn lên.
          en: The whole yard got prettier once we planted flowers.
  relations:
    related: [变, 漂亮]
- headword: 不好看
  traditional: 不好看
  reading: bù hǎo kàn
  sino_vietnamese: bất hảo khán
  frequency_level: 4
  senses:
    - sense_key: unattractive
      pos: phrase
      definitions:
        zh: 样子不美，或者内容不吸引人。
        vi: Có hình thức kém hoặc nội dung không cuốn hút.
        en: Not pleasing to look at, read or watch.
      equivalents: {vi: [không đẹp, không hay], en: [unattractive, not good]}
      examples:
        - zh: 这张我闭眼了，不好看，删了吧。
          reading: Zhè zhāng wǒ bì yǎn le, bù hǎokàn, shān le ba.
          vi: Tấm này mình nhắm mắt, không đẹp, xóa đi.
          en: My eyes are closed in this one and it doesn't look good, so delete it.
  relations:
    related: [不, 好看]
- headword: 大小合适
  traditional: 大小合適
  reading: dà xiǎo hé shì
  sino_vietnamese: đại tiểu hợp thích
  frequency_level: 4
  senses:
    - sense_key: right_size
      pos: phrase
      definitions:
        zh: 不大也不小，正好。
        vi: Không to cũng không nhỏ.
        en: Neither too big nor too small.
      equivalents: {vi: [vừa cỡ, vừa vặn], en: [the right size]}
      examples:
        - zh: 戒指大小合适，不用改了。
          reading: Jièzhi dàxiǎo héshì, bùyòng gǎi le.
          vi: Chiếc nhẫn vừa vặn, không cần sửa nữa.
          en: The ring is the right size and doesn't need adjusting.
  relations:
    related: [大, 小, 合适]
- headword: 够用
  traditional: 夠用
  reading: gòu yòng
  sino_vietnamese: cấu dụng
  frequency_level: 4
  senses:
    - sense_key: sufficient_for_use
      pos: phrase
      definitions:
        zh: 数量或功能可以满足使用的需要。
        vi: Có số lượng hay tính năng đáp ứng được việc sử dụng.
        en: Adequate for what it is needed for.
      equivalents: {vi: [đủ dùng], en: [enough, sufficient]}
      examples:
        - zh: 钱够用吗？不够就跟妈说。
          reading: Qián gòu yòng ma? Bù gòu jiù gēn mā shuō.
          vi: Tiền có đủ dùng không? Thiếu thì bảo mẹ nhé.
          en: Do you have enough money? Tell me if you don't, dear.
  relations:
    related: [够, 用]
- headword: 商场
  traditional: 商場
  reading: shāng chǎng
  sino_vietnamese: thương trường
  frequency_level: 2
  senses:
    - sense_key: mall
      pos: noun
      classifier: 家
      definitions:
        zh: 里面有很多店、卖各种商品的大楼。
        vi: Tòa nhà lớn có nhiều gian bán đủ loại hàng.
        en: A large building with many shops selling all kinds of goods.
      equivalents: {vi: [trung tâm thương mại], en: [mall, department store]}
      examples:
        - zh: 电影院就在这家商场的五楼。
          reading: Diànyǐngyuàn jiù zài zhè jiā shāngchǎng de wǔ lóu.
          vi: Rạp phim ở ngay tầng năm của trung tâm thương mại này.
          en: The movie theater is on the fifth floor of this mall.
  relations:
    collocation: [逛商场]
    related: [商店, 超市]
- headword: 毛衣
  traditional: 毛衣
  reading: máo yī
  sino_vietnamese: mao y
  frequency_level: 3
  senses:
    - sense_key: sweater
      pos: noun
      classifier: 件
      definitions:
        zh: 用毛线织成的暖和的上衣。
        vi: Áo đan bằng sợi len để giữ ấm.
        en: A warm top knitted from yarn.
      equivalents: {vi: [áo len], en: [sweater]}
      examples:
        - zh: 这件毛衣不能用热水洗，会缩水。
          reading: Zhè jiàn máoyī bù néng yòng rè shuǐ xǐ, huì suōshuǐ.
          vi: Cái áo len này không giặt nước nóng được, sẽ bị co.
          en: Don't wash this sweater in hot water or it'll shrink.
  relations:
    collocation: [织毛衣]
    related: [衣服, 外套]
- headword: 美元
  traditional: 美元
  reading: měi yuán
  sino_vietnamese: Mỹ nguyên
  frequency_level: 3
  senses:
    - sense_key: us_dollar
      pos: noun
      definitions:
        zh: 美国使用的货币。
        vi: Đơn vị tiền của nước Mỹ.
        en: The currency of the United States.
      equivalents: {vi: [đô la, đô la Mỹ], en: [dollar, US dollar]}
      examples:
        - zh: 签证费是二十五美元，只收现金。
          reading: Qiānzhèngfèi shì èrshíwǔ měiyuán, zhǐ shōu xiànjīn.
          vi: Phí thị thực là hai mươi lăm đô la, chỉ nhận tiền mặt.
          en: The visa fee is twenty-five dollars, cash only.
  relations:
    collocation: [换美元]
    related: [人民币, 元, 钱]
- headword: 逛商场
  traditional: 逛商場
  reading: guàng shāng chǎng
  sino_vietnamese: cuống thương trường
  frequency_level: 4
  senses:
    - sense_key: browse_mall
      pos: phrase
      definitions:
        zh: 在商场里边走边看，不一定买东西。
        vi: Đi lòng vòng xem hàng trong khu mua sắm, không nhất thiết phải mua.
        en: To wander around a shopping center, with or without buying.
      equivalents: {vi: [dạo trung tâm thương mại], en: [walk around the mall]}
      examples:
        - zh: 外面太热了，咱们去逛商场吧。
          reading: Wàimiàn tài rè le, zánmen qù guàng shāngchǎng ba.
          vi: Ngoài trời nóng quá, mình đi dạo trung tâm thương mại đi.
          en: It's too hot outside. Let's go walk around the mall.
  relations:
    related: [逛, 商场]
- headword: 织毛衣
  traditional: 織毛衣
  reading: zhī máo yī
  sino_vietnamese: chức mao y
  frequency_level: 4
  senses:
    - sense_key: knit_sweater
      pos: phrase
      definitions:
        zh: 用针和毛线做毛衣。
        vi: Dùng que và sợi len để làm thành áo.
        en: To make a sweater with needles and yarn.
      equivalents: {vi: [đan áo len], en: [knit a sweater]}
      examples:
        - zh: 外婆喜欢一边看电视一边织毛衣。
          reading: Wàipó xǐhuan yībiān kàn diànshì yībiān zhī máoyī.
          vi: Bà ngoại thích vừa xem ti vi vừa đan áo len.
          en: Grandma likes to knit sweaters while she watches TV.
  relations:
    related: [毛衣]
- headword: 换美元
  traditional: 換美元
  reading: huàn měi yuán
  sino_vietnamese: hoán Mỹ nguyên
  frequency_level: 4
  senses:
    - sense_key: exchange_for_dollars
      pos: phrase
      definitions:
        zh: 把别的货币换成美国的钱。
        vi: Đổi tiền nước khác lấy tiền Mỹ.
        en: To trade another currency for American money.
      equivalents: {vi: [đổi đô la], en: [change money into dollars]}
      examples:
        - zh: 去银行换美元要带护照吗？
          reading: Qù yínháng huàn měiyuán yào dài hùzhào ma?
          vi: Ra ngân hàng đổi đô la có cần mang hộ chiếu không?
          en: Do I need my passport to get dollars at the bank?
  relations:
    related: [换, 美元]
- headword: 大衣
  traditional: 大衣
  reading: dà yī
  sino_vietnamese: đại y
  frequency_level: 3
  senses:
    - sense_key: overcoat
      pos: noun
      classifier: 件
      definitions:
        zh: 天冷时穿在最外面的长外套。
        vi: Áo dáng dài mặc ngoài cùng khi trời lạnh.
        en: A long outer garment for cold weather.
      equivalents: {vi: [áo khoác dài, áo măng tô], en: [coat, overcoat]}
      examples:
        - zh: 屋里热，把大衣脱了吧。
          reading: Wū li rè, bǎ dàyī tuōle ba.
          vi: Trong nhà nóng đấy, cởi áo khoác ra đi.
          en: It's warm in here. Take your coat off.
  relations:
    collocation: [羊毛大衣]
    related: [外套, 毛衣, 衣服]
- headword: 西装
  traditional: 西裝
  reading: xī zhuāng
  sino_vietnamese: tây trang
  frequency_level: 3
  senses:
    - sense_key: suit
      pos: noun
      classifier: 套
      definitions:
        zh: 正式场合穿的西式上衣和配套的裤子或裙子。
        vi: Bộ trang phục kiểu Âu mặc trong dịp trang trọng.
        en: A Western-style jacket with matching pants or skirt, for formal occasions.
      equivalents: {vi: [com lê, vest], en: [suit]}
      examples:
        - zh: 明天面试要不要穿西装？
          reading: Míngtiān miànshì yào bu yào chuān xīzhuāng?
          vi: Mai đi phỏng vấn có cần mặc com lê không?
          en: Should I wear a suit to tomorrow's interview?
  relations:
    collocation: [黑色西装]
    related: [衬衫, 衣服]
- headword: 羊毛大衣
  traditional: 羊毛大衣
  reading: yáng máo dà yī
  sino_vietnamese: dương mao đại y
  frequency_level: 5
  senses:
    - sense_key: wool_coat
      pos: phrase
      definitions:
        zh: 用羊毛料子做的长外套。
        vi: Áo khoác dài may bằng vải lông cừu.
        en: A long coat made of woolen cloth.
      equivalents: {vi: [áo khoác dạ], en: [wool coat]}
      examples:
        - zh: 这件羊毛大衣只能干洗。
          reading: Zhè jiàn yángmáo dàyī zhǐ néng gānxǐ.
          vi: Chiếc áo khoác dạ này chỉ giặt khô được thôi.
          en: This wool coat is dry-clean only.
  relations:
    related: [羊, 大衣]
