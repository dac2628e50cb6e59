import type { PageText } from "./pageText.ts";

export const vi: PageText = {
  languageName: "Tiếng Việt",
  languageNavigationLabel: "Ngôn ngữ",
  privacy: {
    title: "Chính sách quyền riêng tư",
    introduction: (operatorName) =>
      `${operatorName} vận hành Mebae và chịu trách nhiệm về dữ liệu của bạn. Chúng tôi dùng dữ liệu để bạn đăng nhập, đồng bộ tiến độ trên mọi thiết bị và cung cấp VIP. Chúng tôi không bán dữ liệu, không hiển thị quảng cáo và không theo dõi bạn trên ứng dụng khác.`,
    storedData: {
      heading: "Dữ liệu chúng tôi lưu",
      items: {
        account: {
          label: "Tài khoản:",
          body: "địa chỉ email, thời điểm đăng ký và một mã xác thực đã băm cho mỗi thiết bị bạn đăng nhập. Nếu bạn đăng nhập bằng Apple hoặc Google, chúng tôi còn lưu mã định danh và tên do họ cung cấp, cùng một mã xác thực của Apple để hủy liên kết tài khoản Apple.",
        },
        studies: {
          label: "Việc học:",
          body: "cài đặt, kế hoạch, bài đánh giá, các khu rừng, phần thưởng và điểm số, cùng những từ bạn đã trả lời, thời điểm, dạng bài và kết quả đúng sai.",
        },
        membership: {
          label: "Gói thành viên:",
          body: "cửa hàng, mã giao dịch, gói của bạn và ngày hết hạn. Chúng tôi không bao giờ thấy thông tin thanh toán của bạn.",
        },
        abusePrevention: {
          label: "Chống lạm dụng:",
          body: "địa chỉ IP và địa chỉ email ở dạng băm, cùng số lượt yêu cầu, lưu tối đa khoảng một ngày để giới hạn số lần thử.",
        },
        crashReports: {
          label: "Báo cáo sự cố:",
          body: "lỗi, phiên bản ứng dụng và thông tin kỹ thuật của thiết bị. Chúng tôi không đính kèm câu trả lời hay địa chỉ email của bạn.",
        },
      },
    },
    permissions: {
      heading: "Micrô, ảnh và lời nhắc",
      body: "Khi bạn nói câu trả lời, tính năng nhận dạng giọng nói của điện thoại chuyển lời nói thành chữ và có thể gửi âm thanh đến nhà cung cấp như Apple hoặc Google. Chúng tôi không nhận âm thanh đó. Mebae chỉ lưu thẻ điểm vào thư viện ảnh khi bạn yêu cầu và không đọc ảnh của bạn. Lời nhắc được hẹn giờ trên điện thoại.",
    },
    processors: {
      heading: "Những bên khác xử lý dữ liệu",
      body: "Nhà cung cấp máy chủ và email, cùng Sentry cho báo cáo sự cố, xử lý dữ liệu thay mặt chúng tôi. Apple và Google xử lý việc đăng nhập và thanh toán theo chính sách riêng. Khi bạn mua VIP, cửa hàng nhận mã định danh tài khoản Mebae của bạn.",
    },
    retention: {
      heading: "Thời gian lưu giữ",
      body: "Chúng tôi giữ dữ liệu cho đến khi bạn xóa tài khoản. Khi đó, dữ liệu bị xóa ngay khỏi cơ sở dữ liệu và khỏi các bản sao lưu trong vòng 30 ngày. Nếu chưa thể hủy liên kết tài khoản Apple ngay, chúng tôi giữ mã xác thực của Apple tối đa 30 ngày để thử lại.",
    },
    choices: {
      heading: "Quyền của bạn",
      body: (deletionLink, contactLink) =>
        `Bạn có thể xuất dữ liệu hoặc xóa tài khoản trong phần Cài đặt của ứng dụng. Bạn cũng có thể ${deletionLink} trên trang web này. Để sửa dữ liệu, phản đối việc sử dụng dữ liệu hoặc đặt câu hỏi, hãy gửi thư đến ${contactLink}. Bạn cũng có thể khiếu nại với cơ quan bảo vệ dữ liệu nơi bạn sống.`,
    },
    children: {
      heading: "Trẻ em",
      body: "Mebae không dành cho trẻ dưới 13 tuổi. Nếu trẻ có tài khoản mà chưa được cha mẹ đồng ý, hãy báo để chúng tôi xóa tài khoản đó.",
    },
  },
  terms: {
    title: "Điều khoản sử dụng",
    introduction: (operatorName) =>
      `Các điều khoản này là thỏa thuận giữa bạn và ${operatorName}, bên vận hành Mebae. Khi dùng Mebae, bạn chấp nhận các điều khoản này.`,
    account: {
      heading: "Tài khoản của bạn",
      body: (deletionLink) =>
        `Tài khoản dành cho việc học của chính bạn. Hãy giữ an toàn email và thiết bị. Không gây gián đoạn dịch vụ, dùng tài khoản của người khác hay bán lại nội dung VIP; chúng tôi có thể đóng tài khoản vi phạm. Bạn có thể ${deletionLink} bất cứ lúc nào.`,
    },
    membership: {
      heading: "Gói thành viên VIP",
      items: {
        scope:
          "Rừng nhập môn và rừng JLPT của bạn đều miễn phí. VIP có thêm các rừng chủ đề và cho phép tải chúng về để học ngoại tuyến.",
        price:
          "VIP là gói đăng ký theo tháng hoặc năm, thanh toán qua tài khoản App Store hoặc Google Play theo giá hiển thị trước khi mua.",
        renewal:
          "Gói tự động gia hạn, trừ khi bạn hủy trong phần gói đăng ký của cửa hàng ít nhất 24 giờ trước khi hết kỳ. Xóa ứng dụng hay tài khoản không hủy gói.",
        ownership:
          "Mỗi giao dịch mua thuộc về một tài khoản Mebae. Việc hoàn tiền do cửa hàng xử lý.",
        expiry: "Khi VIP hết hạn, các rừng chủ đề sẽ bị khóa nhưng tiến độ của bạn vẫn được giữ.",
      },
    },
    content: {
      heading: "Nội dung học",
      body: "Nghĩa, câu ví dụ, câu hỏi thi và bản dịch do mô hình ngôn ngữ viết và có thể có sai sót. Điểm thi thử là điểm luyện từ vựng, không bảo đảm kết quả thi. Mebae không liên kết với đơn vị tổ chức JLPT. Dữ liệu từ điển, dữ liệu nét chữ và bản ghi âm của bên khác tuân theo giấy phép riêng.",
    },
    liability: {
      heading: "Trách nhiệm của chúng tôi",
      body: "Chúng tôi nỗ lực duy trì Mebae và giữ an toàn tiến độ của bạn, nhưng dịch vụ được cung cấp nguyên trạng. Trong phạm vi pháp luật cho phép, chúng tôi không chịu trách nhiệm về thiệt hại gián tiếp. Không điều nào ở đây hạn chế quyền người tiêu dùng của bạn.",
    },
    changes: {
      heading: "Thay đổi và liên hệ",
      body: (contactLink) =>
        `Mọi thay đổi điều khoản được đăng trên trang này. Nếu có câu hỏi, hãy gửi thư đến ${contactLink}.`,
    },
  },
  deletion: {
    title: "Xóa tài khoản",
    linkLabel: "xóa tài khoản",
    subscriptionNotice:
      "Xóa tài khoản không hủy VIP. Hãy hủy gói trong App Store hoặc Google Play, nếu không bạn vẫn bị tính phí.",
    emailForm: {
      introduction:
        "Việc này xóa vĩnh viễn tài khoản Mebae cùng các khu rừng, câu trả lời, kế hoạch, phần thưởng và điểm số của bạn, và không thể hoàn tác. Chúng tôi sẽ gửi mã qua email để xác nhận đó là bạn.",
      label: "Địa chỉ email",
      submitLabel: "Gửi mã",
      alternatives: (operatorName, contactLink) =>
        `Nếu dùng tính năng Ẩn địa chỉ email của Apple, hãy nhập địa chỉ Apple đã tạo cho Mebae. Bạn cũng có thể xóa tài khoản trong phần Cài đặt của ứng dụng hoặc liên hệ ${operatorName} qua ${contactLink}.`,
    },
    codeForm: {
      title: "Hãy kiểm tra email",
      introduction: (email) => `Chúng tôi đã gửi mã gồm 6 chữ số đến ${email}.`,
      label: "Mã gồm 6 chữ số",
      submitLabel: "Xóa vĩnh viễn tài khoản của tôi",
      resendLabel: "Gửi mã mới",
    },
    deleted: {
      heading: "Tài khoản của bạn đã được xóa",
      body: "Để xóa bản sao tiến độ trên điện thoại, hãy gỡ cài đặt Mebae.",
    },
    notFound: {
      heading: "Không tìm thấy tài khoản",
      body: (contactLink) =>
        `Không có tài khoản Mebae nào dùng địa chỉ này. Nếu bạn đăng nhập bằng Apple hoặc Google, hãy xóa tài khoản trong phần Cài đặt của ứng dụng hoặc gửi thư đến ${contactLink}.`,
    },
    errors: {
      invalidEmail: "Hãy nhập địa chỉ email hợp lệ.",
      invalidCode: "Mã không đúng. Hãy xem email mới nhất.",
      expiredCode: "Mã này không còn hiệu lực. Hãy gửi mã mới.",
      rateLimited: "Bạn đã thử quá nhiều lần. Vui lòng thử lại sau.",
      serverError: "Hệ thống của chúng tôi gặp lỗi. Vui lòng thử lại sau vài phút.",
    },
  },
};
