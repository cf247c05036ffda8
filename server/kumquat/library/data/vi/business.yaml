- headword: sếp
  frequency_level: 2
  senses:
    - sense_key: boss
      pos: noun
      definitions:
        vi: Cách gọi thân mật người cấp trên ở nơi làm việc.
        zh: 对工作单位里上级的口语称呼。
        en: An informal word for the person you report to at work.
      equivalents: {zh: [老板, 上司, 领导], en: [boss]}
      examples:
        - vi: Sếp chưa về thì cả phòng chẳng ai dám về.
          zh: 老板不走，整个部门谁也不敢走。
          en: Nobody in the department dares to leave before the boss does.
  relations:
    collocation: [sếp tổng]
    related: [giám đốc, quản lý, nhân viên]
- headword: khách hàng
  frequency_level: 2
  senses:
    - sense_key: customer
      pos: noun
      definitions:
        vi: Người hay công ty mua hàng hoặc dùng dịch vụ.
        zh: 购买商品或使用服务的人或公司。
        en: A person or company that buys goods or services.
      equivalents: {zh: [顾客, 客户], en: [customer, client]}
      examples:
        - vi: Khách hàng muốn sửa bản thiết kế lần thứ năm.
          zh: 客户第五次要求修改设计稿。
          en: The client wants the design revised for the fifth time.
  relations:
    collocation: [chăm sóc khách hàng]
    synonym: [khách]
    related: [người mua, dịch vụ]
- headword: hợp đồng
  frequency_level: 3
  senses:
    - sense_key: contract
      pos: noun
      classifier: bản
      definitions:
        vi: Văn bản ghi những điều các bên đã thỏa thuận và phải làm theo.
        zh: 写明各方商定并必须遵守的事项的文件。
        en: A document setting out what the parties have agreed and must do.
      equivalents: {zh: [合同], en: [contract]}
      examples:
        - vi: Trong hợp đồng không hề nói đến khoản phí này.
          zh: 合同里根本没提到这笔费用。
          en: The contract says nothing at all about this fee.
  relations:
    collocation: [ký hợp đồng]
    related: [ký, luật sư, điều kiện]
- headword: dự án
  frequency_level: 3
  senses:
    - sense_key: project
      pos: noun
      definitions:
        vi: Công việc lớn có mục tiêu, kế hoạch và thời hạn riêng.
        zh: 有专门目标、计划和期限的一项较大的工作。
        en: A large piece of work with its own goal, plan and deadline.
      equivalents: {zh: [项目], en: [project]}
      examples:
        - vi: Dự án tàu điện đã chậm ba năm so với kế hoạch.
          zh: 地铁项目已经比计划晚了三年。
          en: The metro project is three years behind schedule.
  relations:
    collocation: [quản lý dự án]
    related: [kế hoạch, thực hiện]
- headword: báo cáo
  frequency_level: 3
  senses:
    - sense_key: written_report
      pos: noun
      classifier: bản
      definitions:
        vi: Bản trình bày tình hình hay kết quả của một công việc.
        zh: 说明工作情况或结果的文件。
        en: A written account of how some work is going or what it found.
      equivalents: {zh: [报告], en: [report]}
      examples:
        - vi: Số liệu ở trang ba của bản báo cáo lấy từ đâu vậy?
          zh: 报告第三页的数据是从哪儿来的？
          en: Where did the figures on page three of the report come from?
    - sense_key: report_to
      pos: verb
      definitions:
        vi: Trình bày cho cấp trên biết về tình hình công việc.
        zh: 向上级说明工作的情况。
        en: To tell a superior how things stand.
      equivalents: {zh: [汇报, 报告], en: [report]}
      examples:
        - vi: Máy hỏng từ tuần trước, sao giờ các anh mới báo cáo?
          zh: 机器上周就坏了，你们怎么现在才汇报？
          en: The machine broke last week. Why are you only reporting it now?
  relations:
    collocation: [viết báo cáo]
    related: [thông báo, tài liệu]
- headword: tài liệu
  frequency_level: 3
  senses:
    - sense_key: documents
      pos: noun
      definitions:
        vi: Sách, giấy hay tệp chứa thông tin dùng cho công việc hoặc học tập.
        zh: 供工作或学习使用的书面或电子材料。
        en: Papers or files containing information for work or study.
      equivalents: {zh: [资料, 文件], en: [document, material]}
      examples:
        - vi: Mọi người đọc trước tài liệu để mai họp cho nhanh.
          zh: 请大家先看资料，明天开会能快一些。
          en: Please read the documents beforehand so tomorrow's meeting goes quickly.
  relations:
    collocation: [tài liệu tham khảo, phim tài liệu]
    related: [hồ sơ, giấy tờ]
- headword: hồ sơ
  frequency_level: 3
  senses:
    - sense_key: file
      pos: noun
      classifier: bộ
      definitions:
        vi: Tập giấy tờ liên quan đến một người hay một việc.
        zh: 跟某个人或某件事有关的一整套材料。
        en: The set of papers concerning one person or one case.
      equivalents: {zh: [档案, 材料], en: [file, record, application]}
      examples:
        - vi: Hồ sơ của chị còn thiếu bản sao giấy khai sinh.
          zh: 您的材料还缺出生证明的复印件。
          en: Your file is still missing a copy of your birth certificate.
    - sense_key: profile
      pos: noun
      definitions:
        vi: Trang ghi tên, ảnh và thông tin của một người dùng trên mạng.
        zh: 网上显示用户名字、照片等信息的页面。
        en: The page that shows a user's name, photo and details online.
      equivalents: {zh: [个人资料], en: [profile]}
      examples:
        - vi: Ngoài đời anh ấy trông khác hẳn ảnh trên hồ sơ.
          zh: 他本人跟个人资料里的照片完全不一样。
          en: In person he looks nothing like the photo on his profile.
  relations:
    collocation: [nộp hồ sơ]
    related: [giấy tờ, đơn, thủ tục]
- headword: đơn
  frequency_level: 3
  senses:
    - sense_key: application
      pos: noun
      classifier: lá
      definitions:
        vi: Giấy nêu một yêu cầu, gửi tới người hay cơ quan có quyền giải quyết.
        zh: 向有关的人或机构提出请求的文书。
        en: A written request to a person or an office with the power to grant it.
      equivalents: {zh: [申请书, 申请表], en: [application, form]}
      examples:
        - vi: Muốn chuyển lớp, em phải viết đơn gửi hiệu trưởng.
          zh: 想转班的话，你得给校长写申请书。
          en: To change classes, you have to write an application to the principal.
    - sense_key: order
      pos: noun
      definitions:
        vi: Một lần đặt mua hàng được ghi lại.
        zh: 记录下来的一次订货。
        en: A recorded request to buy goods.
      equivalents: {zh: [订单], en: [order]}
      examples:
        - vi: Ngày mưa, anh ấy giao được hơn bốn mươi đơn.
          zh: 下雨天他能送四十多单。
          en: On rainy days he delivers more than forty orders.
    - sense_key: prescription
      pos: noun
      definitions:
        vi: Giấy bác sĩ ghi các thuốc người bệnh cần dùng.
        zh: 医生写明病人该用什么药的单子。
        en: A doctor's note of the medicines that a patient should take.
      equivalents: {zh: [处方], en: [prescription]}
      examples:
        - vi: Kháng sinh phải có đơn của bác sĩ mới bán được ạ.
          zh: 抗生素要有医生的处方才能卖。
          en: We can only sell antibiotics with a doctor's prescription.
    - sense_key: single
      pos: adjective
      definitions:
        vi: Chỉ gồm một hoặc dành cho một người.
        zh: 只有一个的，或供一个人用的。
        en: Consisting of one, or meant for one person.
      equivalents: {zh: [单, 单人], en: [single]}
      examples:
        - vi: Chúng tôi muốn lấy phòng có hai giường đơn.
          zh: 我们想要有两张单人床的房间。
          en: We'd like a room with two single beds.
  relations:
    collocation: [đơn xin việc, đơn hàng, hủy đơn]
    antonym: [đôi]
    related: [hồ sơ, điền, hóa đơn]
- headword: thủ tục
  frequency_level: 3
  senses:
    - sense_key: procedure
      pos: noun
      definitions:
        vi: Các bước bắt buộc phải làm để một việc được chính thức chấp nhận.
        zh: 正式办成一件事必须经过的步骤。
        en: The required steps for getting something officially done.
      equivalents: {zh: [手续], en: [procedure, formalities, paperwork]}
      examples:
        - vi: Thủ tục đổi bằng lái giờ làm trên mạng được rồi.
          zh: 换驾照的手续现在可以在网上办了。
          en: The paperwork for renewing a driver's license can now be done online.
  relations:
    collocation: [làm thủ tục, thủ tục phức tạp]
    related: [hồ sơ, quy định]
- headword: công tác
  frequency_level: 3
  senses:
    - sense_key: travel_for_work
      pos: verb
      definitions:
        vi: Làm việc được giao ở một nơi xa trong một thời gian.
        zh: 暂时到外地办理公事。
        en: To be away for a time doing a job for your employer.
      equivalents: {zh: [出差], en: [travel on business]}
      examples:
        - vi: Sang Thượng Hải công tác ba lần mà tôi chỉ biết mỗi phòng họp.
          zh: 去上海出差了三次，我却只见过会议室。
          en: I've been to Shanghai on business three times and seen nothing but meeting rooms.
    - sense_key: be_employed
      pos: verb
      definitions:
        vi: Làm việc ở một cơ quan, dùng trong lời nói trang trọng.
        zh: 在某个单位任职，是较正式的说法。
        en: To hold a post in an organization, in formal speech.
      equivalents: {zh: [工作, 任职], en: [work, serve]}
      examples:
        - vi: Trước khi nghỉ hưu, bác công tác ở đâu ạ?
          zh: 您退休前在哪儿工作？
          en: Where did you work before you retired?
    - sense_key: official_work
      pos: noun
      definitions:
        vi: Mảng công việc của nhà nước hay một tổ chức.
        zh: 政府或组织在某一方面的事务。
        en: An area of activity of a government or an organization.
      equivalents: {zh: [工作], en: [work, operations]}
      examples:
        - vi: Mưa lớn gây khó khăn cho công tác cứu hộ.
          zh: 大雨给救援工作带来了困难。
          en: Heavy rain is hampering the rescue work.
  relations:
    collocation: [đi công tác]
    related: [làm việc, công việc]
- headword: phỏng vấn
  frequency_level: 3
  senses:
    - sense_key: job_interview
      pos: verb
      definitions:
        vi: Hỏi hoặc trả lời trực tiếp để xét việc nhận vào làm, vào học.
        zh: 通过当面问答来决定是否录用或录取。
        en: To ask or answer questions in person when a job or a place is being decided.
      equivalents: {zh: [面试], en: [interview]}
      examples:
        - vi: Mai tớ đi phỏng vấn, cho tớ mượn cái cà vạt nhé.
          zh: 明天我去面试，借我一条领带吧。
          en: I have an interview tomorrow. Can I borrow a tie?
    - sense_key: press_interview
      pos: verb
      definitions:
        vi: Đặt câu hỏi cho một người để đưa lên báo, đài.
        zh: 向某人提问，以便在媒体上报道。
        en: To put questions to someone for the media.
      equivalents: {zh: [采访], en: [interview]}
      examples:
        - vi: Bà tôi đang đi chợ thì được đài truyền hình phỏng vấn.
          zh: 我奶奶买菜的时候被电视台采访了。
          en: My grandmother was interviewed for TV while she was at the market.
  relations:
    collocation: [buổi phỏng vấn]
    related: [tuyển, xin việc, hỏi]
- headword: tuyển
  frequency_level: 3
  senses:
    - sense_key: recruit
      pos: verb
      definitions:
        vi: Tìm và chọn người vào làm việc hay vào học.
        zh: 寻找并挑选人来工作或入学。
        en: To look for and select people for a job or a school.
      equivalents: {zh: [招聘, 招收], en: [recruit, hire]}
      examples:
        - vi: Quán mình còn tuyển người làm buổi tối không chị?
          zh: 请问你们店还招晚班的人吗？
          en: Are you still hiring for the evening shift?
    - sense_key: national_team
      pos: noun
      definitions:
        vi: Cách nói gọn của "đội tuyển", đội được chọn để thi đấu cho một nước.
        zh: “đội tuyển”的简称，指选出来代表一个国家比赛的队伍。
        en: Short for "đội tuyển", the players picked to compete for a country.
      equivalents: {zh: [国家队], en: [national team]}
      examples:
        - vi: Mới mười chín tuổi, cậu ấy đã được gọi lên tuyển.
          zh: 才十九岁，他就入选了国家队。
          en: He was called up to the national team at just nineteen.
  relations:
    collocation: [tuyển nhân viên, đội tuyển]
    related: [chọn, phỏng vấn, thuê]
- headword: quản lý
  frequency_level: 3
  senses:
    - sense_key: manage
      pos: verb
      definitions:
        vi: Trông coi và điều hành người, tiền hay công việc.
        zh: 负责照看并安排人员、钱财或事务。
        en: To be in charge of people, money or work.
      equivalents: {zh: [管理], en: [manage, run]}
      examples:
        - vi: Ở nhà tôi, tiền nong do vợ quản lý hết.
          zh: 在我家，钱全由妻子管。
          en: In our house my wife manages all the money.
    - sense_key: manager
      pos: noun
      definitions:
        vi: Người phụ trách một cửa hàng, bộ phận hay nhóm nhân viên.
        zh: 负责一家店、一个部门或一组员工的人。
        en: The person in charge of a store, a department or a team.
      equivalents: {zh: [经理, 主管], en: [manager]}
      examples:
        - vi: Cho tôi gặp quản lý của nhà hàng.
          zh: 请叫你们餐厅的经理来。
          en: I'd like to speak to the restaurant manager.
  relations:
    collocation: [quản lý dự án, ban quản lý]
    related: [sếp, giám đốc]
- headword: kinh doanh
  frequency_level: 3
  senses:
    - sense_key: do_business
      pos: verb
      definitions:
        vi: Sản xuất, mua bán hay làm dịch vụ để kiếm lời.
        zh: 从事生产、买卖或服务来获取利润。
        en: To make, trade or provide things for profit.
      equivalents: {zh: [经营, 做生意], en: [do business, trade]}
      examples:
        - vi: Nhà chị ấy kinh doanh vải ở chợ này đã ba đời.
          zh: 她家在这个市场经营布料已经三代了。
          en: Her family has traded in fabric at this market for three generations.
  relations:
    collocation: [kinh doanh riêng]
    synonym: [làm ăn]
    related: [mua bán, công ty]
- headword: kinh tế
  frequency_level: 3
  senses:
    - sense_key: economy
      pos: noun
      classifier: nền
      definitions:
        vi: Toàn bộ việc sản xuất, mua bán và tiêu dùng của một nơi, cũng là ngành học về những việc ấy.
        zh: 一个地方生产、交易和消费活动的总和，也指研究这些活动的学科。
        en: All the producing, trading and spending in a place, or the study of it.
      equivalents: {zh: [经济], en: [economy, economics]}
      examples:
        - vi: Kinh tế của hòn đảo chủ yếu dựa vào du lịch.
          zh: 这座岛的经济主要靠旅游业。
          en: The island's economy depends mainly on tourism.
    - sense_key: finances
      pos: noun
      definitions:
        vi: Tình hình tiền bạc của một người hay một gia đình.
        zh: 个人或家庭在钱财方面的状况。
        en: The state of a person's or a family's money.
      equivalents: {zh: [经济条件], en: [finances]}
      examples:
        - vi: Đợi kinh tế ổn định rồi bọn em mới tính chuyện sinh con.
          zh: 等经济条件稳定了，我们再考虑要孩子。
          en: We'll think about having children once our finances are stable.
  relations:
    collocation: [phát triển kinh tế]
    related: [kinh doanh, xã hội, tiền]
- headword: sản phẩm
  frequency_level: 3
  senses:
    - sense_key: product
      pos: noun
      definitions:
        vi: Thứ được làm ra, thường để bán.
        zh: 制造出来的东西，多用于出售。
        en: Something that is made, usually to be sold.
      equivalents: {zh: [产品], en: [product]}
      examples:
        - vi: Sản phẩm này không dùng cho trẻ dưới ba tuổi.
          zh: 本产品不适用于三岁以下儿童。
          en: This product is not for children under three.
  relations:
    collocation: [ra mắt sản phẩm]
    related: [hàng, chất lượng, dịch vụ]
- headword: dịch vụ
  frequency_level: 3
  senses:
    - sense_key: service
      pos: noun
      definitions:
        vi: Công việc làm để đáp ứng nhu cầu của khách, thường có thu tiền.
        zh: 为满足顾客需要而做的工作，通常要收费。
        en: Work done to meet a customer's needs, usually for a fee.
      equivalents: {zh: [服务], en: [service]}
      examples:
        - vi: Khách sạn có dịch vụ giặt là trong ngày không?
          zh: 酒店有当天可取的洗衣服务吗？
          en: Does the hotel have a same-day laundry service?
  relations:
    collocation: [phí dịch vụ]
    related: [khách hàng, sản phẩm]
- headword: chất lượng
  frequency_level: 3
  senses:
    - sense_key: quality
      pos: noun
      definitions:
        vi: Mức độ tốt hay xấu của một thứ.
        zh: 事物好坏的程度。
        en: How good or bad something is.
      equivalents: {zh: [质量, 品质], en: [quality]}
      examples:
        - vi: Giá thì tăng mà chất lượng lại đi xuống.
          zh: 价格涨了，质量反而下降了。
          en: The price has gone up while the quality has gone down.
    - sense_key: high_quality
      pos: adjective
      definitions:
        vi: Trong lời nói, chỉ thứ được làm tốt, đáng đồng tiền.
        zh: 口语中形容东西做得好、物有所值。
        en: In speech, well made and worth the money.
      equivalents: {zh: [质量好, 优质], en: [high-quality, good]}
      examples:
        - vi: Cái tai nghe này rẻ mà chất lượng thật.
          zh: 这副耳机便宜，质量还真好。
          en: These headphones are cheap, but they're really good.
  relations:
    collocation: [chất lượng cao, kém chất lượng]
    related: [số lượng, sản phẩm]
- headword: quảng cáo
  frequency_level: 3
  senses:
    - sense_key: advertisement
      pos: noun
      definitions:
        vi: Hình ảnh, đoạn phim hay lời giới thiệu nhằm thu hút người mua.
        zh: 用来吸引人购买的图片、视频或文字。
        en: A picture, clip or message meant to attract buyers.
      equivalents: {zh: [广告], en: [advertisement, ad, commercial]}
      examples:
        - vi: Cứ đến đoạn hay là lại có quảng cáo.
          zh: 一到精彩的地方就插广告。
          en: Every time it gets to a good part, there's a commercial.
    - sense_key: advertise
      pos: verb
      definitions:
        vi: Giới thiệu rộng rãi để nhiều người biết và mua.
        zh: 广泛介绍，让更多人知道并购买。
        en: To make something widely known so that people will buy it.
      equivalents: {zh: [宣传, 做广告], en: [advertise]}
      examples:
        - vi: Họ quảng cáo là sát biển, nhưng đi bộ mất hai mươi phút.
          zh: 他们宣传说紧挨着海，其实要走二十分钟。
          en: They advertise it as beachfront, but it's a twenty-minute walk.
  relations:
    collocation: [biển quảng cáo]
    related: [khuyến mãi, giới thiệu]
- headword: nhà máy
  frequency_level: 3
  senses:
    - sense_key: factory
      pos: noun
      definitions:
        vi: Nơi dùng máy móc để sản xuất với số lượng lớn.
        zh: 用机器大量生产的地方。
        en: A place where machines are used to produce things in large amounts.
      equivalents: {zh: [工厂], en: [factory, plant]}
      examples:
        - vi: Thanh niên trong làng phần lớn vào làm ở nhà máy giày.
          zh: 村里的年轻人大多进了鞋厂上班。
          en: Most of the young people in the village work at the shoe factory.
  relations:
    collocation: [nhà máy điện]
    related: [công nhân, sản phẩm, máy]
- headword: kế toán
  frequency_level: 3
  senses:
    - sense_key: accountant
      pos: noun
      definitions:
        vi: Người ghi chép và tính toán các khoản thu chi của một tổ chức.
        zh: 负责记录和核算单位收支的人。
        en: A person who keeps track of an organization's income and spending.
      equivalents: {zh: [会计], en: [accountant]}
      examples:
        - vi: Anh giữ hóa đơn taxi để kế toán hoàn tiền nhé.
          zh: 把出租车发票留好，会计好给你报销。
          en: Keep your taxi receipt so the accountant can reimburse you.
    - sense_key: accounting
      pos: noun
      definitions:
        vi: Công việc và ngành học về ghi chép sổ sách tiền bạc.
        zh: 记账、核算方面的工作和学科。
        en: The work or study of keeping financial records.
      equivalents: {zh: [会计, 会计学], en: [accounting]}
      examples:
        - vi: Học kế toán bốn năm, ra trường nó lại đi làm đầu bếp.
          zh: 他学了四年会计，毕业后却当了厨师。
          en: He studied accounting for four years and then became a chef.
  relations:
    collocation: [phòng kế toán]
    related: [thuế, hóa đơn, tính toán]
- headword: luật sư
  frequency_level: 3
  senses:
    - sense_key: lawyer
      pos: noun
      definitions:
        vi: Người làm nghề tư vấn pháp luật và bảo vệ khách hàng trước tòa.
        zh: 以提供法律意见、替人出庭为职业的人。
        en: A person who gives legal advice and represents clients in court.
      equivalents: {zh: [律师], en: [lawyer, attorney]}
      examples:
        - vi: Chị đừng ký gì khi luật sư chưa xem qua.
          zh: 律师没看过之前，你什么都别签。
          en: Don't sign anything until a lawyer has looked it over.
  relations:
    collocation: [thuê luật sư]
    related: [luật, hợp đồng]
- headword: thợ
  frequency_level: 3
  senses:
    - sense_key: skilled_worker
      pos: noun
      classifier: người
      definitions:
        vi: Người làm một nghề chân tay cần có kỹ thuật.
        zh: 靠手艺或技术干活的人。
        en: A person who does skilled work with their hands.
      equivalents: {zh: [师傅, 工匠], en: [worker, repairman, craftsman]}
      examples:
        - vi: Thôi anh đừng tự sửa nữa, gọi thợ đi.
          zh: 你别自己修了，叫师傅来吧。
          en: Stop trying to fix it yourself and call a repairman.
  relations:
    collocation: [thợ điện, thợ may]
    related: [công nhân, nghề, sửa]
- headword: in
  frequency_level: 3
  senses:
    - sense_key: print
      pos: verb
      definitions:
        vi: Dùng máy đưa chữ hay hình lên giấy, vải.
        zh: 用机器把文字或图案留在纸、布上。
        en: To put words or pictures on paper or cloth with a machine.
      equivalents: {zh: [打印, 印刷, 印], en: [print]}
      examples:
        - vi: Thiệp cưới in sai tên cô dâu rồi!
          zh: 请帖上把新娘的名字印错了！
          en: They printed the bride's name wrong on the invitations!
  relations:
    collocation: [in màu, máy in]
    related: [giấy, mực]
- headword: máy in
  frequency_level: 3
  senses:
    - sense_key: printer
      pos: noun
      classifier: cái
      definitions:
        vi: Thiết bị đưa chữ và hình từ máy tính ra giấy.
        zh: 把电脑里的文字和图片输出到纸上的设备。
        en: A device that puts text and images from a computer onto paper.
      equivalents: {zh: [打印机], en: [printer]}
      examples:
        - vi: Ai để quên bảng lương trên máy in thế này?
          zh: 是谁把工资表忘在打印机上了？
          en: Who left the payroll sheet on the printer?
  relations:
    collocation: [mực máy in]
    related: [in, máy tính]
- headword: nộp
  frequency_level: 3
  senses:
    - sense_key: submit
      pos: verb
      definitions:
        vi: Đưa bài làm hay giấy tờ cho người có trách nhiệm thu.
        zh: 把作业或文件交给负责收取的人。
        en: To give work or papers to the person who collects them.
      equivalents: {zh: [交, 提交], en: [submit, hand in]}
      examples:
        - vi: Em nào làm xong có thể nộp bài trước.
          zh: 做完的同学可以提前交卷。
          en: Anyone who has finished may hand in their paper early.
    - sense_key: pay_dues
      pos: verb
      definitions:
        vi: Trả một khoản tiền theo quy định.
        zh: 按规定付出一笔钱。
        en: To pay a sum that is officially required.
      equivalents: {zh: [缴纳, 交], en: [pay]}
      examples:
        - vi: Người nhà xuống tầng một nộp viện phí nhé.
          zh: 请家属到一楼交住院费。
          en: A family member needs to go to the first floor to pay the hospital bill.
  relations:
    collocation: [nộp hồ sơ, nộp thuế]
    antonym: [nhận]
    related: [gửi, hạn]
- headword: điền
  frequency_level: 3
  senses:
    - sense_key: fill_in
      pos: verb
      definitions:
        vi: Viết thông tin vào chỗ để trống.
        zh: 在留空的地方写上内容。
        en: To write information in the spaces provided.
      equivalents: {zh: [填, 填写], en: [fill in, fill out]}
      examples:
        - vi: Ô này tôi điền địa chỉ khách sạn được không?
          zh: 这一栏我可以填酒店的地址吗？
          en: Can I fill in my hotel's address in this box?
  relations:
    collocation: [điền vào chỗ trống]
    related: [viết, đơn]
- headword: thưởng
  frequency_level: 3
  senses:
    - sense_key: reward
      pos: verb
      definitions:
        vi: Cho tiền hay quà để khen người đã làm tốt.
        zh: 给做得好的人钱或礼物以示鼓励。
        en: To give money or a gift to someone who has done well.
      equivalents: {zh: [奖励], en: [reward]}
      examples:
        - vi: Chạy xong mười cây số, tôi tự thưởng cho mình một bát phở.
          zh: 跑完十公里，我奖励了自己一碗河粉。
          en: After running ten kilometers, I rewarded myself with a bowl of pho.
    - sense_key: bonus
      pos: noun
      definitions:
        vi: Khoản tiền được nhận thêm ngoài lương.
        zh: 工资以外另发的钱。
        en: Money received on top of regular pay.
      equivalents: {zh: [奖金], en: [bonus]}
      examples:
        - vi: Lương bên đó thấp nhưng thưởng rất cao.
          zh: 那边工资低，但奖金很高。
          en: The pay there is low, but the bonuses are big.
  relations:
    collocation: [thưởng Tết, giải thưởng]
    antonym: [phạt]
    related: [lương, khen]
- headword: thuế
  frequency_level: 3
  senses:
    - sense_key: tax
      pos: noun
      definitions:
        vi: Khoản tiền người dân và doanh nghiệp phải đóng cho nhà nước.
        zh: 个人和企业必须交给国家的钱。
        en: Money that people and businesses must pay to the state.
      equivalents: {zh: [税], en: [tax]}
      examples:
        - vi: Hai mươi triệu là lương trước hay sau thuế ạ?
          zh: 两千万盾是税前还是税后工资？
          en: Is the twenty million dong salary before or after tax?
  relations:
    collocation: [nộp thuế, miễn thuế]
    related: [phí, chính phủ]
- headword: phí
  frequency_level: 3
  senses:
    - sense_key: fee
      pos: noun
      classifier: khoản
      definitions:
        vi: Tiền phải trả để dùng một dịch vụ.
        zh: 使用某项服务要付的钱。
        en: Money paid for the use of a service.
      equivalents: {zh: [费, 费用], en: [fee, charge]}
      examples:
        - vi: Trả phòng muộn có bị tính thêm phí không?
          zh: 晚退房要另外收费吗？
          en: Is there an extra fee for late checkout?
    - sense_key: waste
      pos: verb
      definitions:
        vi: Dùng hoặc bỏ đi một cách vô ích.
        zh: 白白地用掉或丢掉。
        en: To use up or throw away for no good purpose.
      equivalents: {zh: [浪费], en: [waste]}
      examples:
        - vi: Đừng phí thời gian tranh luận với người lạ trên mạng.
          zh: 别浪费时间跟网上的陌生人争论。
          en: Don't waste time arguing with strangers online.
  relations:
    collocation: [phí dịch vụ, học phí, chi phí, miễn phí]
    related: [giá, thuế, tốn]
- headword: bảo hiểm
  frequency_level: 3
  senses:
    - sense_key: insurance
      pos: noun
      definitions:
        vi: Việc đóng tiền trước để được chi trả khi ốm đau hay gặp rủi ro.
        zh: 事先交钱，生病或出意外时得到赔付的办法。
        en: An arrangement in which you pay in advance to be covered for illness or loss.
      equivalents: {zh: [保险], en: [insurance]}
      examples:
        - vi: Xe bị ngập nước thì bảo hiểm có đền không?
          zh: 车被水淹了，保险赔吗？
          en: Does insurance pay out if the car gets flooded?
  relations:
    collocation: [bảo hiểm y tế, mũ bảo hiểm]
    related: [tai nạn, hợp đồng]
- headword: tài khoản
  frequency_level: 3
  senses:
    - sense_key: bank_account
      pos: noun
      definitions:
        vi: Nơi ngân hàng ghi và giữ tiền của một khách hàng.
        zh: 银行为客户记录和存放钱款的户头。
        en: A bank's record of the money that it holds for a customer.
      equivalents: {zh: [账户], en: [account]}
      examples:
        - vi: Tiền vào tài khoản rồi, em cảm ơn chị.
          zh: 钱已经到账了，谢谢您。
          en: The money is in my account now. Thank you.
    - sense_key: user_account
      pos: noun
      definitions:
        vi: Tên và thông tin riêng để một người dùng dịch vụ trên mạng.
        zh: 个人使用网络服务时的名称和资料。
        en: The name and details with which someone uses an online service.
      equivalents: {zh: [账号], en: [account]}
      examples:
        - vi: Tài khoản của tớ bị hack rồi, ai nhắn vay tiền thì đừng tin.
          zh: 我的账号被盗了，有人发消息借钱千万别信。
          en: My account has been hacked, so don't believe any messages asking for money.
  relations:
    collocation: [số tài khoản, tài khoản ngân hàng]
    related: [ngân hàng, mật khẩu, chuyển khoản]
- headword: chuyển khoản
  frequency_level: 3
  senses:
    - sense_key: bank_transfer
      pos: verb
      definitions:
        vi: Gửi tiền từ tài khoản này sang tài khoản khác.
        zh: 把钱从一个账户划到另一个账户。
        en: To send money from one bank account to another.
      equivalents: {zh: [转账], en: [transfer money, pay by bank transfer]}
      examples:
        - vi: Cậu trả trước đi, tối về tớ chuyển khoản cho.
          zh: 你先付吧，晚上我转账给你。
          en: You pay for now, and I'll transfer the money tonight.
  relations:
    collocation: [chuyển khoản nhầm]
    related: [tài khoản, thanh toán, tiền mặt]
- headword: thanh toán
  frequency_level: 2
  senses:
    - sense_key: pay
      pos: verb
      definitions:
        vi: Trả số tiền phải trả cho hàng hóa hay dịch vụ.
        zh: 付清商品或服务的钱。
        en: To hand over what is owed for goods or services.
      equivalents: {zh: [付款, 支付, 结账], en: [pay, settle]}
      examples:
        - vi: Anh chị thanh toán chung hay riêng ạ?
          zh: 二位是一起结账还是分开付？
          en: Will you be paying together or separately?
  relations:
    collocation: [thanh toán bằng thẻ, quầy thanh toán]
    synonym: [trả tiền]
    related: [hóa đơn, chuyển khoản]
- headword: rút
  frequency_level: 3
  senses:
    - sense_key: withdraw_money
      pos: verb
      definitions:
        vi: Lấy tiền ra khỏi nơi đang gửi.
        zh: 把存着的钱拿出来。
        en: To take money out of an account.
      equivalents: {zh: [取, 提取], en: [withdraw]}
      examples:
        - vi: Máy này mỗi lần chỉ cho rút ba triệu.
          zh: 这台机器每次只能取三百万盾。
          en: This machine lets you withdraw only three million dong at a time.
    - sense_key: pull_out
      pos: verb
      definitions:
        vi: Kéo một vật ra khỏi chỗ nó đang nằm hay đang cắm.
        zh: 把东西从插着或夹着的地方拉出来。
        en: To draw something out of where it is held.
      equivalents: {zh: [拔, 抽], en: [pull out, unplug, draw]}
      examples:
        - vi: Sấm to quá, con rút phích ti vi ra đi.
          zh: 雷打得太响了，把电视插头拔了吧。
          en: That thunder is really loud. Go unplug the TV.
    - sense_key: back_out
      pos: verb
      definitions:
        vi: Thôi không tham gia nữa hoặc lấy lại điều đã đưa ra.
        zh: 不再参加，或收回已经提出的东西。
        en: To stop taking part, or to take back what was put forward.
      equivalents: {zh: [退出, 撤回], en: [withdraw, pull out]}
      examples:
        - vi: Tay vợt số một rút khỏi giải vì chấn thương.
          zh: 头号选手因伤退出了比赛。
          en: The top player pulled out of the tournament with an injury.
    - sense_key: draw_conclusion
      pos: verb
      definitions:
        vi: Tìm ra bài học hay kết luận từ điều đã biết, đã trải qua.
        zh: 从已知的或经历过的事情中总结出道理或结论。
        en: To reach a lesson or a conclusion from what you know or have been through.
      equivalents: {zh: [得出, 吸取], en: [draw, derive]}
      examples:
        - vi: Qua câu chuyện này, các em rút ra được bài học gì?
          zh: 从这个故事里，你们能得出什么道理？
          en: What lesson can you draw from this story?
    - sense_key: recede
      pos: verb
      definitions:
        vi: Nói về nước, hạ xuống sau khi dâng cao.
        zh: 水涨高以后又降下去。
        en: Of water, to go down after rising.
      equivalents: {zh: [退], en: [recede]}
      examples:
        - vi: Lũ rút, để lại một lớp bùn dày trong nhà.
          zh: 洪水退了，屋里留下厚厚一层泥。
          en: The flood receded, leaving a thick layer of mud in the house.
  relations:
    collocation: [rút tiền, rút kinh nghiệm, rút ngắn]
    antonym: [gửi, cắm]
    related: [kéo]
- headword: tiết kiệm
  frequency_level: 3
  senses:
    - sense_key: use_less
      pos: verb
      definitions:
        vi: Dùng vừa đủ, tránh lãng phí.
        zh: 只用需要的量，避免浪费。
        en: To use no more of something than is needed.
      equivalents: {zh: [节约, 节省], en: [save, economize]}
      examples:
        - vi: Đi tàu đêm thì tiết kiệm được một đêm khách sạn.
          zh: 坐夜车能省一晚的住宿费。
          en: Taking the night train saves you a night in a hotel.
    - sense_key: save_up
      pos: verb
      definitions:
        vi: Để dành tiền cho sau này.
        zh: 把钱留下来以后用。
        en: To set money aside for later.
      equivalents: {zh: [存钱, 储蓄, 攒], en: [save, save up]}
      examples:
        - vi: Nó tiết kiệm suốt hai năm mới mua nổi cây đàn piano.
          zh: 他攒了整整两年钱才买得起那架钢琴。
          en: He saved up for two whole years to afford the piano.
    - sense_key: thrifty
      pos: adjective
      definitions:
        vi: Có thói quen chi tiêu cẩn thận.
        zh: 习惯于谨慎花钱。
        en: In the habit of spending carefully.
      equivalents: {zh: [节俭], en: [thrifty, frugal]}
      examples:
        - vi: Bố tôi rất tiết kiệm, một đôi dép đi cả chục năm.
          zh: 我爸很节俭，一双拖鞋能穿十来年。
          en: My father is so thrifty that he wears the same sandals for ten years.
  relations:
    collocation: [tiết kiệm điện, gửi tiết kiệm]
    synonym: [để dành]
    antonym: [phí, tốn]
- headword: tốn
  frequency_level: 2
  senses:
    - sense_key: cost
      pos: verb
      definitions:
        vi: Phải dùng hết một lượng tiền, thời gian hay sức lực, thường là nhiều.
        zh: 需要用掉一定的钱、时间或力气，多指用得多。
        en: To take an amount of money, time or effort, often a large one.
      equivalents: {zh: [花费, 费, 耗], en: [cost, take, use up]}
      examples:
        - vi: Sửa lại cái mái này tốn khoảng bao nhiêu hả anh?
          zh: 翻修这个屋顶大概要花多少钱？
          en: About how much would it cost to redo this roof?
  relations:
    collocation: [tốn tiền, tốn công]
    synonym: [mất]
    antonym: [tiết kiệm]
- headword: kiếm
  frequency_level: 2
  senses:
    - sense_key: earn
      pos: verb
      definitions:
        vi: Làm việc để có được tiền.
        zh: 靠工作得到钱。
        en: To get money by working.
      equivalents: {zh: [挣, 赚], en: [earn, make]}
      examples:
        - vi: Dạy thêm buổi tối, mỗi tháng cô ấy kiếm được năm triệu.
          zh: 她晚上做家教，每月能挣五百万盾。
          en: She earns five million dong a month tutoring in the evenings.
    - sense_key: look_for
      pos: verb
      definitions:
        vi: (Miền Nam) Cố tìm cho ra người hay vật mình cần.
        zh: （南方）设法寻到需要的人或东西。
        en: (Southern) To try to find someone or something.
      equivalents: {zh: [找], en: [look for, find]}
      examples:
        - vi: Tụi mình kiếm chỗ nào mát mát ngồi đi.
          zh: 我们找个凉快点儿的地方坐吧。
          en: Let's find somewhere cool to sit.
    - sense_key: sword
      pos: noun
      classifier: thanh
      definitions:
        vi: Vũ khí có lưỡi dài, sắc và cán ngắn.
        zh: 刃长而锋利、柄短的兵器。
        en: A weapon with a long, sharp blade and a short handle.
      equivalents: {zh: [剑], en: [sword]}
      examples:
        - vi: Tương truyền vua Lê đã trả thanh kiếm cho rùa vàng ở hồ này.
          zh: 相传黎王在这个湖把剑还给了金龟。
          en: Legend says King Le returned the sword to the golden turtle at this lake.
  relations:
    collocation: [kiếm tiền, kiếm sống]
    synonym: [tìm]
    related: [lương, tiêu]
- headword: nợ
  frequency_level: 3
  senses:
    - sense_key: owe
      pos: verb
      definitions:
        vi: Chưa trả thứ mình đã vay hay phải trả cho ai.
        zh: 借了或该给别人的东西还没有给。
        en: To have yet to give back or pay something to someone.
      equivalents: {zh: [欠], en: [owe]}
      examples:
        - vi: Cậu vẫn nợ tớ một bữa lẩu đấy nhé.
          zh: 你还欠我一顿火锅呢。
          en: You still owe me a hot pot dinner.
    - sense_key: debt
      pos: noun
      classifier: khoản
      definitions:
        vi: Số tiền đã vay mà chưa trả.
        zh: 借了还没有还的钱。
        en: Money that was borrowed and has not been repaid.
      equivalents: {zh: [债, 债务], en: [debt]}
      examples:
        - vi: Quán đóng cửa, để lại cho anh ấy một khoản nợ lớn.
          zh: 店倒闭了，给他留下一大笔债。
          en: The restaurant closed and left him with a large debt.
  relations:
    collocation: [trả nợ]
    related: [vay, mượn]
- headword: bớt
  frequency_level: 3
  senses:
    - sense_key: reduce
      pos: verb
      definitions:
        vi: Làm cho hoặc trở nên ít hơn, nhẹ hơn.
        zh: 使数量或程度降低，或自己降低。
        en: To make or become less.
      equivalents: {zh: [减少, 减轻], en: [reduce, lessen]}
      examples:
        - vi: Đợi trời bớt nắng rồi mình hãy đi.
          zh: 等太阳没那么晒了，我们再走。
          en: Let's wait until the sun lets up before we go.
    - sense_key: lower_price
      pos: verb
      definitions:
        vi: Hạ giá một ít cho người mua.
        zh: 给买的人少算一些钱。
        en: To take a little off the price for a buyer.
      equivalents: {zh: [便宜, 少算], en: [knock off, discount]}
      examples:
        - vi: Em lấy ba cái, chị bớt cho em hai chục nhé.
          zh: 我买三个，便宜两万盾吧。
          en: I'll take three, so could you knock off twenty thousand?
  relations:
    collocation: [bỏ bớt]
    synonym: [giảm]
    antonym: [thêm]
    related: [mặc cả]
- headword: mặc cả
  frequency_level: 3
  senses:
    - sense_key: haggle
      pos: verb
      definitions:
        vi: Nói qua nói lại với người bán để mua được rẻ hơn.
        zh: 跟卖的人来回商量，争取更低的价钱。
        en: To go back and forth with a seller to get a lower price.
      equivalents: {zh: [讨价还价, 砍价], en: [haggle, bargain]}
      examples:
        - vi: Mẹ tôi mặc cả từ ba trăm xuống còn một trăm rưỡi.
          zh: 我妈从三十万盾砍到了十五万。
          en: My mother haggled the price down from three hundred thousand to one fifty.
  relations:
    collocation: [miễn mặc cả]
    synonym: [trả giá]
    related: [bớt, chợ]
- headword: khuyến mãi
  frequency_level: 3
  senses:
    - sense_key: offer_promotion
      pos: verb
      definitions:
        vi: Giảm giá hay tặng thêm để khách mua nhiều hơn.
        zh: 用降价或赠送的办法吸引顾客多买。
        en: To cut prices or give extras so that customers buy more.
      equivalents: {zh: [促销], en: [run a promotion, be on sale]}
      examples:
        - vi: Sữa chua đang khuyến mãi mua bốn tặng một.
          zh: 酸奶正在促销，买四送一。
          en: Yogurt is on sale. Buy four and get one free.
    - sense_key: special_offer
      pos: noun
      definitions:
        vi: Phần giảm giá hay quà tặng mà người bán dành cho khách.
        zh: 商家给顾客的折扣或赠品。
        en: A discount or a gift that a seller gives to customers.
      equivalents: {zh: [优惠], en: [promotion, special offer]}
      examples:
        - vi: Khách mua lần đầu có khuyến mãi gì không em?
          zh: 第一次买有什么优惠吗？
          en: Are there any special offers for first-time customers?
  relations:
    collocation: [chương trình khuyến mãi, đợt khuyến mãi]
    related: [giảm giá, quảng cáo]
- headword: giao
  frequency_level: 3
  senses:
    - sense_key: deliver
      pos: verb
      definitions:
        vi: Mang tới và trao cho người nhận.
        zh: 把东西送到并交给接收的人。
        en: To bring something and hand it to the person it is for.
      equivalents: {zh: [送, 交付], en: [deliver, hand over]}
      examples:
        - vi: Tôi đặt màu đen mà cửa hàng lại giao màu hồng.
          zh: 我订的是黑色，店家却送来了粉色的。
          en: I ordered black, but the store delivered pink.
    - sense_key: assign
      pos: verb
      definitions:
        vi: Đưa một việc cho ai và để người đó chịu trách nhiệm.
        zh: 把一件事分给某人负责。
        en: To give someone a task to be responsible for.
      equivalents: {zh: [交给, 布置], en: [assign, entrust]}
      examples:
        - vi: Việc này giao cho Hùng là tôi yên tâm nhất.
          zh: 这件事交给阿雄，我最放心。
          en: I'd feel best assigning this job to Hung.
    - sense_key: intersect
      pos: verb
      definitions:
        vi: Nói về hai con đường hay hai đường thẳng, gặp và cắt nhau.
        zh: 两条路或两条线相遇并穿过。
        en: Of two roads or lines, to meet and cross.
      equivalents: {zh: [相交, 交叉], en: [intersect, cross]}
      examples:
        - vi: Cây xăng nằm ngay chỗ quốc lộ giao với đường sắt.
          zh: 加油站就在国道和铁路交叉的地方。
          en: The gas station is right where the highway crosses the railroad.
  relations:
    collocation: [giao hàng, giao việc]
    antonym: [nhận]
    related: [gửi, đưa]
- headword: tiệm
  frequency_level: 3
  senses:
    - sense_key: shop
      pos: noun
      definitions:
        vi: (Miền Nam) Nơi bán hàng hay làm dịch vụ cỡ nhỏ.
        zh: （南方）卖东西或提供服务的小铺子。
        en: (Southern) A small place that sells goods or services.
      equivalents: {zh: [店, 店铺], en: [shop, store]}
      examples:
        - vi: Tiệm bánh đó mới chín giờ sáng đã bán hết sạch.
          zh: 那家面包店早上九点就卖光了。
          en: That bakery sells out by nine in the morning.
  relations:
    collocation: [tiệm tạp hóa, tiệm cắt tóc]
    synonym: [cửa hàng]
    related: [quán]
- headword: quầy
  frequency_level: 3
  senses:
    - sense_key: counter
      pos: noun
      definitions:
        vi: Bàn dài hay gian nhỏ nơi khách được phục vụ hoặc mua hàng.
        zh: 接待顾客或卖东西的长台子或小摊位。
        en: A long desk or a small stand where customers are served.
      equivalents: {zh: [柜台, 摊位], en: [counter, stall]}
      examples:
        - vi: Cậu bé kiễng chân đặt mấy tờ tiền lên quầy.
          zh: 小男孩踮起脚，把几张钞票放在柜台上。
          en: The boy stood on tiptoe to put his money on the counter.
  relations:
    collocation: [quầy lễ tân, quầy thanh toán]
    related: [bàn, cửa hàng]
- headword: tải
  frequency_level: 3
  senses:
    - sense_key: download
      pos: verb
      definitions:
        vi: Chuyển dữ liệu qua mạng, thường là về máy của mình.
        zh: 通过网络传输数据，多指传到自己的设备上。
        en: To move data over a network, usually onto your own device.
      equivalents: {zh: [下载, 加载], en: [download, load]}
      examples:
        - vi: Trên núi không có sóng, nhớ tải bản đồ trước.
          zh: 山上没信号，记得提前下载地图。
          en: There's no signal in the mountains, so download the map beforehand.
    - sense_key: carry_load
      pos: verb
      definitions:
        vi: Chở hoặc chịu được một sức nặng.
        zh: 运载或承受一定的重量。
        en: To transport or bear a weight.
      equivalents: {zh: [载, 承载], en: [carry, bear]}
      examples:
        - vi: Thang máy này chỉ tải được sáu trăm cân.
          zh: 这部电梯只能载六百公斤。
          en: This elevator can carry only six hundred kilos.
  relations:
    collocation: [tải ứng dụng, tải lên, xe tải]
    related: [mạng, chở]
- headword: ứng dụng
  frequency_level: 3
  senses:
    - sense_key: app
      pos: noun
      definitions:
        vi: Chương trình cài trên điện thoại hay máy tính để làm một việc.
        zh: 装在手机或电脑上、用来做某件事的程序。
        en: A program on a phone or a computer that does a particular job.
      equivalents: {zh: [应用, 应用程序], en: [app, application]}
      examples:
        - vi: Ứng dụng báo xe còn ba phút nữa tới.
          zh: 应用显示车还有三分钟到。
          en: The app says the car is three minutes away.
    - sense_key: apply
      pos: verb
      definitions:
        vi: Đem kiến thức hay kỹ thuật dùng vào thực tế.
        zh: 把知识或技术用到实际中。
        en: To put knowledge or technology to practical use.
      equivalents: {zh: [应用, 运用], en: [apply]}
      examples:
        - vi: Nhờ ứng dụng công nghệ mới, trang trại dùng ít nước hơn hẳn.
          zh: 由于应用了新技术，农场的用水量明显减少。
          en: By applying new technology, the farm uses far less water.
  relations:
    collocation: [tải ứng dụng]
    related: [điện thoại, chương trình, sử dụng]
- headword: bấm
  frequency_level: 3
  senses:
    - sense_key: press
      pos: verb
      definitions:
        vi: Ấn ngón tay lên nút hay màn hình.
        zh: 用手指压按钮或点屏幕。
        en: To push a button or touch a screen with a finger.
      equivalents: {zh: [按, 点击], en: [press, tap, click]}
      examples:
        - vi: Cháu bấm hộ bác tầng mười hai.
          zh: 帮我按一下十二楼。
          en: Could you press twelve for me, dear?
    - sense_key: clip
      pos: verb
      definitions:
        vi: Dùng dụng cụ kẹp mạnh để cắt, ghim hay tạo lỗ.
        zh: 用工具一夹，把东西剪断、钉住或打出孔。
        en: To squeeze a tool so that it cuts, fastens or makes a hole.
      equivalents: {zh: [剪, 钉, 打孔], en: [clip, staple, pierce]}
      examples:
        - vi: Bấm lỗ tai có đau không chị?
          zh: 姐，打耳洞疼吗？
          en: Does it hurt to get your ears pierced?
  relations:
    collocation: [bấm chuông, bấm còi]
    related: [gõ, màn hình]
- headword: sếp tổng
  frequency_level: 4
  senses:
    - sense_key: top_boss
      pos: phrase
      definitions:
        vi: Cách gọi thân mật người đứng đầu cả công ty.
        zh: 对整个公司最高负责人的口语称呼。
        en: An informal name for the head of a whole company.
      equivalents: {zh: [老总, 大老板], en: [big boss, CEO]}
      examples:
        - vi: Tôi tán chuyện với bác ấy cả buổi mà không biết đó là sếp tổng.
          zh: 我跟他聊了半天，都不知道他就是老总。
          en: I chatted with him for ages without knowing he was the big boss.
  relations:
    synonym: [tổng giám đốc]
    related: [sếp]
- headword: chăm sóc khách hàng
  frequency_level: 4
  senses:
    - sense_key: customer_service
      pos: phrase
      definitions:
        vi: Việc giải đáp và hỗ trợ người mua trước và sau khi bán.
        zh: 在售前售后为顾客解答问题、提供帮助的工作。
        en: The work of helping buyers before and after a sale.
      equivalents: {zh: [客服, 客户服务], en: [customer service]}
      examples:
        - vi: Gọi tổng đài chăm sóc khách hàng mãi mà chỉ nghe nhạc chờ.
          zh: 打了半天客服电话，只听到等待音乐。
          en: I keep calling customer service and getting nothing but hold music.
  relations:
    related: [chăm sóc, khách hàng]
- headword: ký hợp đồng
  frequency_level: 3
  senses:
    - sense_key: sign_contract
      pos: phrase
      definitions:
        vi: Ghi tên vào văn bản thỏa thuận để nó có hiệu lực.
        zh: 在协议上署名，使它生效。
        en: To put your name to an agreement and make it binding.
      equivalents: {zh: [签合同], en: [sign a contract]}
      examples:
        - vi: Hết hai tháng thử việc, em sẽ được ký hợp đồng chính thức.
          zh: 两个月试用期满后，你就可以签正式合同。
          en: After two months' probation you'll sign a regular contract.
  relations:
    related: [ký, hợp đồng]
- headword: quản lý dự án
  frequency_level: 4
  senses:
    - sense_key: manage_projects
      pos: phrase
      definitions:
        vi: Điều hành người, tiền và tiến độ của một dự án, cũng chỉ người làm việc ấy.
        zh: 掌控一个项目的人员、资金和进度，也指做这项工作的人。
        en: To direct the people, money and schedule of a project, or the person who does so.
      equivalents: {zh: [项目管理, 项目经理], en: [project management, project manager]}
      examples:
        - vi: Vị trí này cần ít nhất ba năm kinh nghiệm quản lý dự án.
          zh: 这个职位需要至少三年项目管理经验。
          en: This position requires at least three years of project management experience.
  relations:
    related: [quản lý, dự án]
- headword: viết báo cáo
  frequency_level: 4
  senses:
    - sense_key: write_report
      pos: phrase
      definitions:
        vi: Soạn bản trình bày về một công việc đã hay đang làm.
        zh: 把工作情况整理成书面材料。
        en: To prepare a written account of some work.
      equivalents: {zh: [写报告], en: [write a report]}
      examples:
        - vi: Thí nghiệm chỉ mất một giờ, còn viết báo cáo mất cả tuần.
          zh: 实验只用了一个小时，写报告却花了一整周。
          en: The experiment took an hour, but writing the report took a week.
  relations:
    related: [viết, báo cáo]
- headword: tài liệu tham khảo
  frequency_level: 4
  senses:
    - sense_key: references
      pos: phrase
      definitions:
        vi: Sách báo được đọc thêm hay dẫn ra khi học và nghiên cứu.
        zh: 学习或研究时查阅、引用的书刊。
        en: Books and articles consulted or cited in study and research.
      equivalents: {zh: [参考资料, 参考文献], en: [references, reference material]}
      examples:
        - vi: Cuối bài luận các em nhớ ghi tài liệu tham khảo.
          zh: 论文最后记得列出参考文献。
          en: Remember to list your references at the end of the essay.
  relations:
    related: [tài liệu, nghiên cứu]
- headword: phim tài liệu
  frequency_level: 4
  senses:
    - sense_key: documentary
      pos: phrase
      definitions:
        vi: Phim ghi lại người thật, việc thật.
        zh: 记录真人真事的影片。
        en: A film about real people and events.
      equivalents: {zh: [纪录片], en: [documentary]}
      examples:
        - vi: Xem xong bộ phim tài liệu về rùa biển, tôi bỏ hẳn ống hút nhựa.
          zh: 看完那部海龟纪录片，我再也不用塑料吸管了。
          en: After that documentary on sea turtles, I gave up plastic straws for good.
  relations:
    related: [phim, tài liệu]
- headword: nộp hồ sơ
  frequency_level: 3
  senses:
    - sense_key: apply
      pos: phrase
      definitions:
        vi: Gửi bộ giấy tờ để xin việc, xin học hay xin cấp phép.
        zh: 递交求职、入学或办证所需的材料。
        en: To send in the papers needed for a job, a school or a permit.
      equivalents: {zh: [提交申请, 投简历], en: [apply, submit an application]}
      examples:
        - vi: Tôi nộp hồ sơ vào mười công ty, mới có một nơi gọi lại.
          zh: 我给十家公司投了简历，只有一家回了电话。
          en: I applied to ten companies, and only one has called back so far.
  relations:
    related: [nộp, hồ sơ]
- headword: đơn xin việc
  frequency_level: 4
  senses:
    - sense_key: job_application
      pos: phrase
      definitions:
        vi: Thư gửi nơi tuyển người để bày tỏ mong muốn được vào làm.
        zh: 写给招聘单位、表示希望入职的信。
        en: A letter asking an employer to consider you for a post.
      equivalents: {zh: [求职信], en: [job application, cover letter]}
      examples:
        - vi: Đơn xin việc chỉ nên dài một trang thôi.
          zh: 求职信写一页就够了。
          en: A cover letter should be no longer than a page.
  relations:
    related: [đơn, xin việc]
- headword: đơn hàng
  frequency_level: 3
  senses:
    - sense_key: purchase_order
      pos: phrase
      definitions:
        vi: Những món khách đặt mua trong một lần.
        zh: 顾客一次订购的商品。
        en: The goods that a customer asks for in one purchase.
      equivalents: {zh: [订单], en: [order]}
      examples:
        - vi: Đơn hàng của bạn đã rời kho và đang trên đường tới.
          zh: 您的订单已出库，正在配送途中。
          en: Your order has left the warehouse and is on its way.
  relations:
    related: [đơn, hàng]
- headword: làm thủ tục
  frequency_level: 3
  senses:
    - sense_key: complete_formalities
      pos: phrase
      definitions:
        vi: Thực hiện các bước giấy tờ bắt buộc, như ở sân bay hay bệnh viện.
        zh: 在机场、医院等处完成规定的登记步骤。
        en: To go through required official steps, as at an airport or a hospital.
      equivalents: {zh: [办手续], en: [check in, do the paperwork]}
      examples:
        - vi: Mẹ ngồi đây nghỉ, con đi làm thủ tục ra viện.
          zh: 妈，您坐这儿歇着，我去办出院手续。
          en: Sit here and rest, Mom, while I do the discharge paperwork.
  relations:
    related: [làm, thủ tục]
- headword: đi công tác
  frequency_level: 3
  senses:
    - sense_key: go_on_business_trip
      pos: phrase
      definitions:
        vi: Đến nơi khác ít ngày vì công việc.
        zh: 因为工作到外地去几天。
        en: To travel somewhere for a few days for your job.
      equivalents: {zh: [出差], en: [go on a business trip]}
      examples:
        - vi: Đi công tác thì tiền ăn ở do công ty lo.
          zh: 出差的食宿费用由公司承担。
          en: When you go on a business trip, the company covers meals and lodging.
  relations:
    related: [đi, công tác]
- headword: buổi phỏng vấn
  frequency_level: 4
  senses:
    - sense_key: interview_session
      pos: phrase
      definitions:
        vi: Một lần gặp để hỏi và trả lời khi tuyển người hay làm báo.
        zh: 为招聘或报道而进行的一次问答会面。
        en: One meeting at which a candidate or a guest is asked questions.
      equivalents: {zh: [面试, 访谈], en: [interview]}
      examples:
        - vi: Buổi phỏng vấn sẽ diễn ra hoàn toàn bằng tiếng Trung.
          zh: 面试将全程用中文进行。
          en: The interview will be conducted entirely in Chinese.
  relations:
    related: [buổi, phỏng vấn]
- headword: tuyển nhân viên
  frequency_level: 4
  senses:
    - sense_key: hire_staff
      pos: phrase
      definitions:
        vi: Tìm người mới vào làm cho cửa hàng hay công ty.
        zh: 为商店或公司寻找新的工作人员。
        en: To look for new people to work for a business.
      equivalents: {zh: [招聘员工], en: [hire staff]}
      examples:
        - vi: Sau Tết là lúc khó tuyển nhân viên nhất.
          zh: 春节过后是最难招聘员工的时候。
          en: Right after Tet is the hardest time to hire staff.
  relations:
    related: [tuyển, nhân viên]
- headword: ban quản lý
  frequency_level: 4
  senses:
    - sense_key: management_office
      pos: phrase
      definitions:
        vi: Nhóm người trông coi một tòa nhà, khu chợ hay công trình.
        zh: 负责管理楼宇、市场或工程的一组人。
        en: The group that runs a building, a market or a site.
      equivalents: {zh: [管理处, 物业], en: [management, management office]}
      examples:
        - vi: Mất thẻ thang máy thì xuống ban quản lý làm lại.
          zh: 电梯卡丢了就去物业补办。
          en: If you lose your elevator card, get a new one from the management office.
  relations:
    related: [quản lý, chung cư]
- headword: kinh doanh riêng
  frequency_level: 4
  senses:
    - sense_key: run_own_business
      pos: phrase
      definitions:
        vi: Tự mở cơ sở làm ăn thay vì làm thuê.
        zh: 不给别人打工，自己开店或办公司。
        en: To work for yourself instead of for an employer.
      equivalents: {zh: [自己做生意, 创业], en: [run your own business]}
      examples:
        - vi: Ra kinh doanh riêng rồi tôi mới thấy nhớ ngày lĩnh lương.
          zh: 自己做生意以后，我才怀念起发工资的日子。
          en: Only after starting my own business did I begin to miss payday.
  relations:
    related: [kinh doanh, riêng]
- headword: ra mắt sản phẩm
  frequency_level: 4
  senses:
    - sense_key: launch_product
      pos: phrase
      definitions:
        vi: Lần đầu giới thiệu một mặt hàng với công chúng.
        zh: 第一次向公众介绍一种商品。
        en: To present something for sale to the public for the first time.
      equivalents: {zh: [发布产品], en: [launch a product]}
      examples:
        - vi: Chúng ta phải ra mắt sản phẩm trước mùa tựu trường.
          zh: 我们必须在开学季之前发布产品。
          en: We have to launch the product before the back-to-school season.
  relations:
    related: [sản phẩm, giới thiệu]
- headword: phí dịch vụ
  frequency_level: 4
  senses:
    - sense_key: service_charge
      pos: phrase
      definitions:
        vi: Khoản tiền tính thêm cho việc phục vụ.
        zh: 因提供服务而另收的钱。
        en: An amount added to a bill for being served.
      equivalents: {zh: [服务费], en: [service charge]}
      examples:
        - vi: Giá trên thực đơn chưa gồm năm phần trăm phí dịch vụ.
          zh: 菜单上的价格不含百分之五的服务费。
          en: Menu prices do not include a five percent service charge.
  relations:
    related: [phí, dịch vụ]
- headword: chất lượng cao
  frequency_level: 3
  senses:
    - sense_key: high_quality
      pos: phrase
      definitions:
        vi: Tốt hơn hẳn mức thông thường.
        zh: 明显好于一般水平。
        en: Well above the usual standard.
      equivalents: {zh: [高质量, 优质], en: [high-quality]}
      examples:
        - vi: Cà phê chất lượng cao ở đây phần lớn để xuất khẩu.
          zh: 这里的优质咖啡大部分用于出口。
          en: Most of the high-quality coffee here is grown for export.
  relations:
    related: [chất lượng, cao]
- headword: biển quảng cáo
  frequency_level: 4
  senses:
    - sense_key: billboard
      pos: phrase
      definitions:
        vi: Tấm bảng lớn đặt nơi công cộng để giới thiệu hàng hóa.
        zh: 立在公共场所、介绍商品的大牌子。
        en: A large board in a public place that promotes goods.
      equivalents: {zh: [广告牌], en: [billboard]}
      examples:
        - vi: Tấm biển quảng cáo mới dựng che kín cửa sổ nhà tôi.
          zh: 新立的广告牌把我家窗户全挡住了。
          en: The new billboard completely blocks my window.
  relations:
    related: [biển, quảng cáo]
- headword: phòng kế toán
  frequency_level: 4
  senses:
    - sense_key: accounting_department
      pos: phrase
      definitions:
        vi: Bộ phận lo sổ sách và thu chi của một cơ quan.
        zh: 单位里负责账目和收支的部门。
        en: The part of an organization that handles its books and payments.
      equivalents: {zh: [财务部, 会计室], en: [accounting department]}
      examples:
        - vi: Cuối quý, đèn phòng kế toán sáng đến nửa đêm.
          zh: 每到季末，财务部的灯都亮到半夜。
          en: At the end of the quarter, the lights in the accounting department stay on until midnight.
  relations:
    related: [phòng, kế toán]
- headword: thuê luật sư
  frequency_level: 4
  senses:
    - sense_key: hire_lawyer
      pos: phrase
      definitions:
        vi: Trả tiền để người hành nghề luật lo việc cho mình.
        zh: 花钱请法律专业人士替自己办事。
        en: To pay a legal professional to act for you.
      equivalents: {zh: [请律师], en: [hire a lawyer]}
      examples:
        - vi: Tiền thuê luật sư còn nhiều hơn số tiền đòi lại được.
          zh: 请律师的钱比要回来的钱还多。
          en: Hiring a lawyer cost more than the money we got back.
  relations:
    related: [thuê, luật sư]
- headword: thợ điện
  frequency_level: 4
  senses:
    - sense_key: electrician
      pos: phrase
      definitions:
        vi: Người làm nghề lắp và sửa đường dây, đồ điện.
        zh: 以安装、修理电路为职业的人。
        en: A person whose job is to install and repair wiring.
      equivalents: {zh: [电工], en: [electrician]}
      examples:
        - vi: Anh thợ điện bảo dây trong tường bị chuột cắn.
          zh: 电工说墙里的电线被老鼠咬了。
          en: The electrician says rats have chewed the wires in the wall.
  relations:
    related: [thợ, điện]
- headword: thợ may
  frequency_level: 4
  senses:
    - sense_key: tailor
      pos: phrase
      definitions:
        vi: Người làm nghề cắt và khâu quần áo.
        zh: 以裁剪、缝制衣服为职业的人。
        en: A person whose job is to cut and sew clothes.
      equivalents: {zh: [裁缝], en: [tailor, dressmaker]}
      examples:
        - vi: Thợ may ở Hội An làm xong bộ vest chỉ trong một ngày.
          zh: 会安的裁缝一天就能做好一套西装。
          en: Tailors in Hoi An can finish a suit in a single day.
  relations:
    related: [thợ, quần áo]
- headword: in màu
  frequency_level: 4
  senses:
    - sense_key: print_in_color
      pos: phrase
      definitions:
        vi: In bằng nhiều màu mực chứ không chỉ đen trắng.
        zh: 用多种颜色而不是只用黑白来打印。
        en: To print with colored inks rather than black alone.
      equivalents: {zh: [彩印, 彩色打印], en: [print in color]}
      examples:
        - vi: Chỉ những trang có biểu đồ mới cần in màu.
          zh: 只有带图表的那几页需要彩印。
          en: Only the pages with charts need to be printed in color.
  relations:
    related: [in, màu]
- headword: mực máy in
  frequency_level: 4
  senses:
    - sense_key: printer_ink
      pos: phrase
      definitions:
        vi: Chất màu dạng lỏng hay bột mà máy in dùng.
        zh: 打印机使用的墨水或墨粉。
        en: The liquid or powder that a printer puts on paper.
      equivalents: {zh: [打印机墨水, 墨粉], en: [printer ink, toner]}
      examples:
        - vi: Thay mực máy in xong, tay tôi đen sì.
          zh: 换完打印机的墨，我的手黑乎乎的。
          en: My hands were black after I changed the printer ink.
  relations:
    related: [mực, máy in]
- headword: nộp thuế
  frequency_level: 4
  senses:
    - sense_key: pay_taxes
      pos: phrase
      definitions:
        vi: Đóng cho nhà nước khoản tiền mà luật quy định.
        zh: 依法向国家交钱。
        en: To give the state the money that the law requires.
      equivalents: {zh: [交税, 纳税], en: [pay taxes]}
      examples:
        - vi: Bán hàng trên mạng có phải nộp thuế không?
          zh: 在网上卖东西要交税吗？
          en: Do you have to pay taxes if you sell things online?
  relations:
    related: [nộp, thuế]
- headword: điền vào chỗ trống
  frequency_level: 4
  senses:
    - sense_key: fill_in_blanks
      pos: phrase
      definitions:
        vi: Viết phần còn thiếu vào câu trong một bài tập.
        zh: 在练习的句子里补上缺少的部分。
        en: To supply the missing words in an exercise.
      equivalents: {zh: [填空], en: [fill in the blanks]}
      examples:
        - vi: Nghe đoạn hội thoại hai lần rồi điền vào chỗ trống.
          zh: 听两遍对话，然后填空。
          en: Listen to the dialogue twice and fill in the blanks.
  relations:
    related: [điền, chỗ trống]
- headword: thưởng Tết
  frequency_level: 4
  senses:
    - sense_key: new_year_bonus
      pos: phrase
      definitions:
        vi: Khoản tiền người lao động được nhận thêm trước năm mới âm lịch.
        zh: 员工在农历新年前额外领到的钱。
        en: Extra pay that workers receive before the Lunar New Year.
      equivalents: {zh: [年终奖], en: [Tet bonus, year-end bonus]}
      examples:
        - vi: Cô ấy định nhận thưởng Tết xong mới xin nghỉ.
          zh: 她打算领完年终奖再辞职。
          en: She plans to collect her Tet bonus before she quits.
  relations:
    related: [thưởng, Tết]
- headword: giải thưởng
  frequency_level: 3
  senses:
    - sense_key: prize
      pos: phrase
      definitions:
        vi: Tiền, vật hay danh hiệu trao cho người thắng hoặc có thành tích.
        zh: 授予获胜者或有成绩的人的钱物或荣誉。
        en: Money, an object or an honor given to a winner.
      equivalents: {zh: [奖, 奖项, 奖品], en: [prize, award]}
      examples:
        - vi: Cuốn tiểu thuyết đầu tay của chị ấy đã giành hai giải thưởng lớn.
          zh: 她的第一部小说就拿了两个大奖。
          en: Her first novel won two major awards.
  relations:
    related: [thưởng, cuộc thi]
- headword: miễn thuế
  frequency_level: 4
  senses:
    - sense_key: tax_free
      pos: phrase
      definitions:
        vi: Không phải chịu khoản tiền đóng cho nhà nước.
        zh: 不需要向国家交税。
        en: Not subject to any tax or duty.
      equivalents: {zh: [免税], en: [duty-free, tax-exempt]}
      examples:
        - vi: Lọ nước hoa này tôi mua ở cửa hàng miễn thuế.
          zh: 这瓶香水是我在免税店买的。
          en: I bought this perfume at the duty-free shop.
  relations:
    related: [thuế]
- headword: học phí
  frequency_level: 3
  senses:
    - sense_key: tuition
      pos: phrase
      definitions:
        vi: Tiền phải trả cho trường hay lớp để được học.
        zh: 上学或上课要交的钱。
        en: The money paid to a school for being taught.
      equivalents: {zh: [学费], en: [tuition]}
      examples:
        - vi: Anh ấy chạy bàn buổi tối để tự lo học phí.
          zh: 他晚上端盘子，自己挣学费。
          en: He waits tables at night to pay his own tuition.
  relations:
    related: [học, phí]
- headword: chi phí
  frequency_level: 3
  senses:
    - sense_key: expenses
      pos: phrase
      definitions:
        vi: Toàn bộ số tiền phải bỏ ra cho một việc.
        zh: 做一件事需要花的全部钱。
        en: All the money that has to be spent on something.
      equivalents: {zh: [费用, 成本], en: [cost, expense]}
      examples:
        - vi: Chi phí chuyến đi sẽ chia đều cho sáu người.
          zh: 这次旅行的费用由六个人平摊。
          en: The cost of the trip will be split evenly among the six of us.
  relations:
    related: [phí, tốn]
- headword: bảo hiểm y tế
  frequency_level: 3
  senses:
    - sense_key: health_insurance
      pos: phrase
      definitions:
        vi: Loại bảo hiểm trả tiền khám và chữa bệnh.
        zh: 支付看病和治疗费用的保险。
        en: Coverage that pays for medical care.
      equivalents: {zh: [医疗保险, 医保], en: [health insurance]}
      examples:
        - vi: Nhờ có bảo hiểm y tế, bà chỉ phải trả một phần nhỏ tiền mổ.
          zh: 多亏有医保，奶奶只需付一小部分手术费。
          en: Thanks to her health insurance, Grandma paid only a small part of the cost of surgery.
  relations:
    related: [bảo hiểm, bệnh viện]
- headword: số tài khoản
  frequency_level: 3
  senses:
    - sense_key: account_number
      pos: phrase
      definitions:
        vi: Dãy số riêng của mỗi tài khoản ngân hàng.
        zh: 每个银行账户特有的一串数字。
        en: The string of digits that identifies a bank account.
      equivalents: {zh: [账号, 银行账号], en: [account number]}
      examples:
        - vi: Số tài khoản của quán dán ngay trên tường kia anh.
          zh: 我们店的银行账号就贴在那边墙上。
          en: Our account number is posted right there on the wall.
  relations:
    related: [số, tài khoản]
- headword: chuyển khoản nhầm
  frequency_level: 4
  senses:
    - sense_key: transfer_by_mistake
      pos: phrase
      definitions:
        vi: Gửi tiền qua ngân hàng sai người hoặc sai số tiền.
        zh: 转钱时弄错了收款人或金额。
        en: To send money to the wrong account or in the wrong amount.
      equivalents: {zh: [转错账], en: [transfer by mistake]}
      examples:
        - vi: Có người lạ chuyển khoản nhầm cho tôi năm triệu.
          zh: 有个陌生人错转了五百万盾给我。
          en: A stranger transferred five million dong to me by mistake.
  relations:
    related: [chuyển khoản, nhầm]
- headword: thanh toán bằng thẻ
  frequency_level: 3
  senses:
    - sense_key: pay_by_card
      pos: phrase
      definitions:
        vi: Trả tiền qua thẻ ngân hàng thay cho tiền mặt.
        zh: 不用现金，用银行卡付钱。
        en: To use a bank card instead of cash.
      equivalents: {zh: [刷卡支付], en: [pay by card]}
      examples:
        - vi: Hóa đơn từ một trăm nghìn mới thanh toán bằng thẻ được ạ.
          zh: 消费满十万盾才能刷卡支付。
          en: You can pay by card only for bills of a hundred thousand dong or more.
  relations:
    related: [thanh toán, thẻ]
- headword: quầy thanh toán
  frequency_level: 4
  senses:
    - sense_key: checkout
      pos: phrase
      definitions:
        vi: Nơi khách trả tiền trong cửa hàng, siêu thị.
        zh: 商店或超市里顾客付钱的地方。
        en: The place in a store where customers pay.
      equivalents: {zh: [收银台], en: [checkout]}
      examples:
        - vi: Ra đến quầy thanh toán tôi mới nhớ là chưa lấy trứng.
          zh: 到了收银台我才想起还没拿鸡蛋。
          en: I was already at the checkout when I remembered the eggs.
  relations:
    related: [quầy, thanh toán]
- headword: rút ngắn
  frequency_level: 4
  senses:
    - sense_key: shorten
      pos: phrase
      definitions:
        vi: Làm cho thời gian hay khoảng cách ít đi.
        zh: 使时间或距离变少。
        en: To make a time or a distance smaller.
      equivalents: {zh: [缩短], en: [shorten, cut]}
      examples:
        - vi: Đường cao tốc rút ngắn hành trình xuống còn hai tiếng.
          zh: 高速公路把车程缩短到了两个小时。
          en: The expressway has cut the journey to two hours.
  relations:
    antonym: [kéo dài]
    related: [rút, ngắn]
- headword: tiết kiệm điện
  frequency_level: 4
  senses:
    - sense_key: save_electricity
      pos: phrase
      definitions:
        vi: Dùng ít điện, không để hao phí.
        zh: 少用电，不浪费。
        en: To use as little power as possible.
      equivalents: {zh: [省电, 节约用电], en: [save electricity, energy-efficient]}
      examples:
        - vi: Mẫu tủ lạnh này đắt hơn một chút nhưng rất tiết kiệm điện.
          zh: 这款冰箱贵一点儿，但是很省电。
          en: This refrigerator costs a bit more, but it's very energy-efficient.
  relations:
    related: [tiết kiệm, điện]
- headword: gửi tiết kiệm
  frequency_level: 4
  senses:
    - sense_key: deposit_savings
      pos: phrase
      definitions:
        vi: Để tiền ở ngân hàng một thời gian để lấy lãi.
        zh: 把钱在银行放一段时间以获得利息。
        en: To leave money in a bank for a time to earn interest.
      equivalents: {zh: [存款, 存定期], en: [put into savings]}
      examples:
        - vi: Có một trăm triệu thì nên mua vàng hay gửi tiết kiệm?
          zh: 有一亿盾的话，该买黄金还是存定期？
          en: With a hundred million dong, should I buy gold or put it into savings?
  relations:
    related: [gửi, tiết kiệm]
- headword: tốn tiền
  frequency_level: 3
  senses:
    - sense_key: cost_money
      pos: phrase
      definitions:
        vi: Làm mất nhiều tiền, thường là không cần thiết.
        zh: 要花不少钱，常指没有必要。
        en: To take a lot of money, often needlessly.
      equivalents: {zh: [费钱, 破费], en: [cost money, waste money]}
      examples:
        - vi: Đến chơi là quý rồi, mua quà làm gì cho tốn tiền.
          zh: 人来就好了，还破费买什么礼物。
          en: It's enough that you came. You shouldn't have spent money on a gift.
  relations:
    related: [tốn, tiền]
- headword: tốn công
  frequency_level: 4
  senses:
    - sense_key: take_effort
      pos: phrase
      definitions:
        vi: Đòi hỏi nhiều sức và thời gian.
        zh: 需要花很多力气和时间。
        en: To demand a lot of work and time.
      equivalents: {zh: [费工夫, 费事], en: [take effort, laborious]}
      examples:
        - vi: Bún thang ngon nhưng nấu tốn công lắm.
          zh: 鸡丝汤米线好吃，就是做起来很费工夫。
          en: Bun thang is delicious, but it takes a lot of effort to make.
  relations:
    related: [tốn, vất vả]
- headword: kiếm tiền
  frequency_level: 3
  senses:
    - sense_key: make_money
      pos: phrase
      definitions:
        vi: Làm việc hay buôn bán để có thu nhập.
        zh: 通过工作或买卖获得收入。
        en: To get an income from work or trade.
      equivalents: {zh: [赚钱, 挣钱], en: [make money]}
      examples:
        - vi: Mải kiếm tiền, anh ấy không để ý con đã lớn từ lúc nào.
          zh: 只顾着赚钱，他都没注意孩子是什么时候长大的。
          en: He was so busy making money that he didn't notice his children growing up.
  relations:
    related: [kiếm, tiền]
- headword: trả nợ
  frequency_level: 3
  senses:
    - sense_key: repay_debt
      pos: phrase
      definitions:
        vi: Đưa lại số tiền đã vay.
        zh: 把借的钱还回去。
        en: To give back money that you borrowed.
      equivalents: {zh: [还债, 还款], en: [repay a debt, pay off]}
      examples:
        - vi: Còn ba tháng nữa là nhà mình trả nợ xong rồi em ạ.
          zh: 老婆，再过三个月我们就还完债了。
          en: Three more months, honey, and we'll have paid off our debt.
  relations:
    related: [trả, nợ]
- headword: bỏ bớt
  frequency_level: 4
  senses:
    - sense_key: remove_some
      pos: phrase
      definitions:
        vi: Lấy đi một phần cho ít hơn hay nhẹ hơn.
        zh: 去掉一部分，使变少或变轻。
        en: To take part of something away so that there is less.
      equivalents: {zh: [去掉一些], en: [take some out, cut down]}
      examples:
        - vi: Va li quá hai cân, chị bỏ bớt đồ ra giúp em.
          zh: 行李箱超重两公斤，请您拿出一些东西。
          en: Your suitcase is two kilos over, so please take some things out.
  relations:
    related: [bỏ, bớt]
- headword: miễn mặc cả
  frequency_level: 4
  senses:
    - sense_key: no_haggling
      pos: phrase
      definitions:
        vi: Lời người bán cho biết giá đã cố định.
        zh: 卖方表示价格固定的用语。
        en: A seller's notice that the price is fixed.
      equivalents: {zh: [谢绝还价], en: [no haggling]}
      examples:
        - vi: Áo đồng giá năm mươi nghìn, miễn mặc cả!
          zh: 上衣一律五万盾，谢绝还价！
          en: All shirts fifty thousand dong, no haggling!
  relations:
    related: [mặc cả, giá]
- headword: chương trình khuyến mãi
  frequency_level: 4
  senses:
    - sense_key: sales_campaign
      pos: phrase
      definitions:
        vi: Các ưu đãi mà người bán tổ chức theo điều kiện và thời hạn nhất định.
        zh: 商家按一定条件和期限推出的优惠。
        en: A set of offers that a seller runs under stated terms.
      equivalents: {zh: [优惠活动], en: [promotion]}
      examples:
        - vi: Chương trình khuyến mãi không áp dụng vào ngày lễ.
          zh: 优惠活动节假日不适用。
          en: The promotion does not apply on public holidays.
  relations:
    related: [chương trình, khuyến mãi]
- headword: giao việc
  frequency_level: 4
  senses:
    - sense_key: assign_work
      pos: phrase
      definitions:
        vi: Bảo ai nhận làm một phần công việc.
        zh: 把任务分给某人去做。
        en: To tell someone which tasks are theirs.
      equivalents: {zh: [派活, 分配任务], en: [assign work]}
      examples:
        - vi: Trưởng phòng toàn giao việc lúc năm giờ chiều thứ Sáu.
          zh: 主管老是在周五下午五点派活。
          en: Our department head always assigns work at five on a Friday.
  relations:
    related: [giao, việc]
- headword: tiệm tạp hóa
  frequency_level: 4
  senses:
    - sense_key: corner_store
      pos: phrase
      definitions:
        vi: (Miền Nam) Cửa hàng nhỏ bán đủ thứ đồ dùng hằng ngày.
        zh: （南方）卖各种日用品的小店。
        en: (Southern) A small shop selling all kinds of everyday goods.
      equivalents: {zh: [杂货店, 小卖部], en: [corner store, grocery store]}
      examples:
        - vi: Con chạy ra tiệm tạp hóa mua cho má chai nước tương.
          zh: 你去杂货店给妈买瓶酱油。
          en: Run to the corner store and get me a bottle of soy sauce.
  relations:
    related: [tiệm]
- headword: tiệm cắt tóc
  frequency_level: 4
  senses:
    - sense_key: barbershop
      pos: phrase
      definitions:
        vi: (Miền Nam) Nơi khách đến để được cắt và tạo kiểu tóc.
        zh: （南方）给顾客剪发、做发型的店。
        en: (Southern) A place where people go to have their hair done.
      equivalents: {zh: [理发店], en: [barbershop, hair salon]}
      examples:
        - vi: Muốn biết chuyện trong xóm thì cứ ra tiệm cắt tóc.
          zh: 想知道街坊的新鲜事，去理发店就行。
          en: If you want the neighborhood news, just go to the barbershop.
  relations:
    related: [tiệm, cắt tóc]
- headword: quầy lễ tân
  frequency_level: 3
  senses:
    - sense_key: front_desk
      pos: phrase
      definitions:
        vi: Nơi đón và hướng dẫn khách ở lối vào khách sạn hay công ty.
        zh: 酒店或公司入口处接待客人的地方。
        en: The place where visitors are received at a hotel or an office.
      equivalents: {zh: [前台], en: [front desk, reception]}
      examples:
        - vi: Cần thêm chăn thì anh bấm số không để gọi quầy lễ tân.
          zh: 需要加被子的话，请按零呼叫前台。
          en: If you need an extra blanket, dial zero for the front desk.
  relations:
    related: [quầy, khách sạn]
- headword: tải ứng dụng
  frequency_level: 4
  senses:
    - sense_key: download_app
      pos: phrase
      definitions:
        vi: Lấy một chương trình từ mạng về điện thoại.
        zh: 从网上把程序装到手机里。
        en: To get a program from the internet onto your phone.
      equivalents: {zh: [下载应用], en: [download an app]}
      examples:
        - vi: Gọi mỗi cốc cà phê mà cũng phải tải ứng dụng à?
          zh: 点杯咖啡也得下载应用吗？
          en: Do I really have to download an app just to order a coffee?
  relations:
    related: [tải, ứng dụng]
- headword: tải lên
  frequency_level: 4
  senses:
    - sense_key: upload
      pos: phrase
      definitions:
        vi: Gửi tệp từ máy của mình lên mạng.
        zh: 把文件从自己的设备传到网上。
        en: To send a file from your device to the internet.
      equivalents: {zh: [上传], en: [upload]}
      examples:
        - vi: Ảnh nặng quá nên không tải lên được.
          zh: 照片太大了，上传不了。
          en: The photo is too large to upload.
  relations:
    related: [tải, lên]
- headword: xe tải
  frequency_level: 3
  senses:
    - sense_key: truck
      pos: phrase
      definitions:
        vi: Ô tô lớn có thùng phía sau để chở hàng.
        zh: 后面有车厢、用来运货的汽车。
        en: A large motor vehicle for carrying goods.
      equivalents: {zh: [卡车, 货车], en: [truck]}
      examples:
        - vi: Đừng đi sát xe tải, tài xế không nhìn thấy mình đâu.
          zh: 别紧挨着卡车骑，司机看不见我们。
          en: Don't ride close to the truck. The driver can't see us.
  relations:
    related: [xe, tải]
- headword: bấm chuông
  frequency_level: 4
  senses:
    - sense_key: ring_doorbell
      pos: phrase
      definitions:
        vi: Ấn nút cho chuông kêu để gọi người.
        zh: 按下按钮让铃响起来叫人。
        en: To push a button that sounds to call someone.
      equivalents: {zh: [按门铃, 按铃], en: [ring the bell]}
      examples:
        - vi: Em bé đang ngủ, anh tới thì nhắn tin chứ đừng bấm chuông.
          zh: 宝宝在睡觉，你到了发消息，别按门铃。
          en: The baby's asleep, so text me when you arrive instead of ringing the bell.
  relations:
    related: [bấm, cửa]
- headword: bấm còi
  frequency_level: 4
  senses:
    - sense_key: honk
      pos: phrase
      definitions:
        vi: Làm cho còi xe kêu để báo hiệu.
        zh: 让车喇叭发出声音来提醒别人。
        en: To sound a vehicle's horn as a signal.
      equivalents: {zh: [按喇叭], en: [honk]}
      examples:
        - vi: Đèn còn ba giây mới xanh mà phía sau đã bấm còi inh ỏi.
          zh: 还有三秒才变绿灯，后面就开始猛按喇叭了。
          en: With three seconds to go before the green light, the people behind were already honking.
  relations:
    related: [bấm, xe]
- headword: nhà máy điện
  frequency_level: 4
  senses:
    - sense_key: power_plant
      pos: phrase
      definitions:
        vi: Nơi tạo ra điện từ than, nước, gió hay nguồn khác.
        zh: 利用煤、水、风等产生电力的地方。
        en: A place that generates electricity from coal, water, wind or another source.
      equivalents: {zh: [发电厂], en: [power plant]}
      examples:
        - vi: Hai cái ống khói bên kia sông là của nhà máy điện.
          zh: 河对岸那两根烟囱是发电厂的。
          en: Those two smokestacks across the river belong to the power plant.
  relations:
    related: [nhà máy, điện]
- headword: phục vụ
  frequency_level: 3
  senses:
    - sense_key: serve
      pos: verb
      definitions:
        vi: Làm việc để đáp ứng nhu cầu của khách hoặc của mọi người.
        zh: 为满足顾客或大家的需要而工作。
        en: To work to meet the needs of customers or the public.
      equivalents: {zh: [服务, 供应], en: [serve]}
      examples:
        - vi: Khách sạn phục vụ bữa sáng từ sáu giờ đến chín giờ.
          zh: 酒店六点到九点供应早餐。
          en: The hotel serves breakfast from six to nine.
    - sense_key: server
      pos: noun
      definitions:
        vi: Người bưng bê và tiếp khách trong quán ăn, quán nước.
        zh: 在餐馆或咖啡馆端菜、招呼客人的人。
        en: A person who waits on customers in a restaurant or cafe.
      equivalents: {zh: [服务员], en: [waiter, server]}
      examples:
        - vi: Hồi sinh viên tôi làm phục vụ ở một quán cà phê.
          zh: 上大学时我在一家咖啡馆当服务员。
          en: In college I worked as a server at a cafe.
  relations:
    collocation: [nhân viên phục vụ]
    related: [dịch vụ, khách hàng]
- headword: nhân viên phục vụ
  frequency_level: 3
  senses:
    - sense_key: service_staff
      pos: phrase
      definitions:
        vi: Người được thuê để tiếp và giúp khách ở nhà hàng, khách sạn.
        zh: 餐厅或酒店里负责接待客人的员工。
        en: An employee who attends to guests in a restaurant or hotel.
      equivalents: {zh: [服务员], en: [waiter, waitress, attendant]}
      examples:
        - vi: Quán đông thế mà chỉ có hai nhân viên phục vụ.
          zh: 店里这么多人，却只有两个服务员。
          en: The place is packed and there are only two waiters.
  relations:
    related: [nhân viên, phục vụ]
