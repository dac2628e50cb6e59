import type { PageText } from "./pageText.ts";

export const ko: PageText = {
  languageName: "한국어",
  languageNavigationLabel: "언어",
  privacy: {
    title: "개인정보 처리방침",
    introduction: (operatorName) =>
      `Mebae는 ${operatorName}에서 운영하며 회원님의 데이터를 책임져요. 데이터는 로그인, 기기 간 학습 기록 동기화, VIP 제공에 사용해요. 데이터를 판매하거나 광고를 표시하거나 다른 앱에서의 활동을 추적하지 않아요.`,
    storedData: {
      heading: "저장하는 정보",
      items: {
        account: {
          label: "계정:",
          body: "이메일 주소, 가입 시각, 로그인한 기기별로 해시 처리한 토큰. Apple이나 Google로 로그인하면 해당 업체가 제공하는 식별자와 이름, Apple 계정 연결 해제에 쓰는 Apple 토큰도 저장해요.",
        },
        studies: {
          label: "학습:",
          body: "설정, 계획, 진단, 숲, 보상, 점수와 답한 단어, 시각, 연습 유형, 정답 여부.",
        },
        membership: {
          label: "멤버십:",
          body: "스토어, 구매 식별자, 요금제와 종료 시점. 결제 정보는 받지 않아요.",
        },
        abusePrevention: {
          label: "부정 이용 방지:",
          body: "해시 처리한 IP 주소와 이메일 주소, 요청 횟수. 반복 시도를 제한하기 위해 최대 하루 정도 보관해요.",
        },
        crashReports: {
          label: "오류 보고서:",
          body: "오류 내용, 앱 버전, 기기의 기술 정보. 답안이나 이메일 주소는 첨부하지 않아요.",
        },
      },
    },
    permissions: {
      heading: "마이크, 사진, 알림",
      body: "말로 답하면 휴대폰의 음성 인식이 음성을 글자로 바꾸며, 이때 음성이 Apple이나 Google 같은 제공업체로 전송될 수 있어요. 저희는 음성을 받지 않아요. Mebae는 요청할 때만 성적 카드를 사진 앨범에 저장하고, 사진을 읽지 않아요. 알림은 휴대폰에서 예약돼요.",
    },
    processors: {
      heading: "데이터를 처리하는 다른 업체",
      body: "호스팅 및 이메일 제공업체와 오류 보고서를 맡는 Sentry가 저희의 위탁을 받아 데이터를 처리해요. Apple과 Google은 각자의 정책에 따라 로그인과 결제를 처리해요. VIP를 구매하면 스토어에 Mebae 계정 식별자가 전달돼요.",
    },
    retention: {
      heading: "보관 기간",
      body: "데이터는 계정을 삭제할 때까지 보관해요. 삭제하면 데이터베이스에서는 즉시, 백업에서는 30일 이내에 지워져요. Apple 계정 연결을 바로 해제하지 못하면 다시 시도하기 위해 Apple 토큰을 최대 30일간 보관해요.",
    },
    choices: {
      heading: "회원님의 권리",
      body: (deletionLink, contactLink) =>
        `앱의 설정에서 데이터를 내보내거나 계정을 삭제할 수 있어요. 이 사이트에서도 ${deletionLink}할 수 있어요. 데이터 정정, 이용에 대한 이의 제기, 문의는 ${contactLink} 주소로 보내 주세요. 거주 지역의 개인정보 보호 기관에 민원을 제기할 수도 있어요.`,
    },
    children: {
      heading: "아동",
      body: "Mebae는 만 13세 미만 아동을 대상으로 하지 않아요. 아동이 보호자 동의 없이 만든 계정을 알려 주시면 삭제할게요.",
    },
  },
  terms: {
    title: "이용약관",
    introduction: (operatorName) =>
      `이 약관은 회원님과 Mebae 운영자인 ${operatorName} 사이의 계약이에요. Mebae를 이용하면 약관에 동의한 것으로 봐요.`,
    account: {
      heading: "계정",
      body: (deletionLink) =>
        `계정은 본인의 학습용이에요. 이메일과 기기를 안전하게 관리해 주세요. 서비스를 방해하거나 다른 사람의 계정을 쓰거나 VIP 콘텐츠를 재판매하면 안 되며, 이 경우 계정이 폐쇄될 수 있어요. 언제든지 ${deletionLink}할 수 있어요.`,
    },
    membership: {
      heading: "VIP 멤버십",
      items: {
        scope:
          "입문자의 숲과 JLPT 숲은 무료예요. VIP는 테마 숲과 테마 숲의 오프라인 다운로드를 추가로 제공해요.",
        price:
          "VIP는 월간 또는 연간 구독이며, 구매 전에 표시된 가격으로 App Store나 Google Play 계정에 청구돼요.",
        renewal:
          "기간 종료 24시간 전까지 스토어의 구독 설정에서 해지하지 않으면 자동으로 갱신돼요. 앱이나 계정을 삭제해도 해지되지 않아요.",
        ownership: "구매 한 건은 하나의 Mebae 계정에만 속해요. 환불은 스토어에서 처리해요.",
        expiry: "VIP가 끝나면 테마 숲은 잠기지만 학습 기록은 유지돼요.",
      },
    },
    content: {
      heading: "학습 콘텐츠",
      body: "뜻, 예문, 시험 문제, 번역은 언어 모델이 작성했으며 오류가 있을 수 있어요. 모의고사 점수는 어휘 연습 점수이며 시험 결과를 보장하지 않아요. Mebae는 JLPT 주최 기관과 관련이 없어요. 제3자의 사전 데이터, 획순 데이터, 녹음에는 각각의 라이선스가 적용돼요.",
    },
    liability: {
      heading: "운영자의 책임",
      body: "Mebae를 안정적으로 운영하고 학습 기록을 지키기 위해 노력하지만, 서비스는 있는 그대로 제공돼요. 법이 허용하는 범위에서 간접 손해는 책임지지 않아요. 이 약관은 소비자의 권리를 제한하지 않아요.",
    },
    changes: {
      heading: "변경 및 문의",
      body: (contactLink) =>
        `약관이 바뀌면 이 페이지에 게시해요. 문의는 ${contactLink} 주소로 보내 주세요.`,
    },
  },
  deletion: {
    title: "계정 삭제",
    linkLabel: "계정을 삭제",
    subscriptionNotice:
      "계정을 삭제해도 VIP는 해지되지 않아요. App Store나 Google Play에서 구독을 해지하지 않으면 요금이 계속 청구돼요.",
    emailForm: {
      introduction:
        "Mebae 계정과 숲, 답안, 계획, 보상, 점수가 영구적으로 삭제되며 되돌릴 수 없어요. 본인 확인을 위해 이메일로 코드를 보내 드려요.",
      label: "이메일 주소",
      submitLabel: "코드 받기",
      alternatives: (operatorName, contactLink) =>
        `Apple의 ‘나의 이메일 가리기’를 쓴다면 Apple이 Mebae용으로 만든 주소를 입력해 주세요. 앱의 설정에서 계정을 삭제하거나 ${operatorName}(${contactLink})에 문의할 수도 있어요.`,
    },
    codeForm: {
      title: "이메일을 확인해 주세요",
      introduction: (email) => `${email} 주소로 6자리 코드를 보냈어요.`,
      label: "6자리 코드",
      submitLabel: "내 계정 영구 삭제",
      resendLabel: "새 코드 받기",
    },
    deleted: {
      heading: "계정이 삭제됐어요",
      body: "휴대폰에 남은 학습 기록을 지우려면 Mebae 앱을 삭제해 주세요.",
    },
    notFound: {
      heading: "계정을 찾을 수 없어요",
      body: (contactLink) =>
        `이 주소를 쓰는 Mebae 계정이 없어요. Apple이나 Google로 로그인한다면 앱의 설정에서 계정을 삭제하거나 ${contactLink} 주소로 문의해 주세요.`,
    },
    errors: {
      invalidEmail: "올바른 이메일 주소를 입력해 주세요.",
      invalidCode: "코드가 맞지 않아요. 가장 최근 메일을 확인해 주세요.",
      expiredCode: "더 이상 쓸 수 없는 코드예요. 새 코드를 받아 주세요.",
      rateLimited: "시도 횟수가 너무 많아요. 나중에 다시 해 주세요.",
      serverError: "서버에 문제가 생겼어요. 몇 분 뒤에 다시 해 주세요.",
    },
  },
};
