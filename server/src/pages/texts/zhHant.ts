import type { PageText } from "./pageText.ts";

export const zhHant: PageText = {
  languageName: "繁體中文",
  languageNavigationLabel: "語言",
  privacy: {
    title: "隱私權政策",
    introduction: (operatorName) =>
      `Mebae 由 ${operatorName} 營運，並由其對你的資料負責。我們使用這些資料讓你登入、在各裝置間同步進度，並提供 VIP 服務。我們不會販售你的資料、顯示廣告，也不會跨 App 追蹤你。`,
    storedData: {
      heading: "我們儲存的資料",
      items: {
        account: {
          label: "帳號：",
          body: "你的電子郵件地址、註冊時間，以及每部登入裝置經雜湊處理的權杖。若使用 Apple 或 Google 登入，還包括對方提供的識別碼與姓名，以及 Apple 提供、用來解除 Apple 帳號連結的權杖。",
        },
        studies: {
          label: "學習紀錄：",
          body: "你的設定、計畫、程度診斷、森林、獎勵與分數，以及作答的單字、時間、練習類型和是否答對。",
        },
        membership: {
          label: "會員：",
          body: "購買的商店、購買識別碼、你的方案與到期時間。我們不會取得你的付款資訊。",
        },
        abusePrevention: {
          label: "防止濫用：",
          body: "經雜湊處理的 IP 位址與電子郵件地址，以及請求次數，最多保留約一天，用來限制重複嘗試。",
        },
        crashReports: {
          label: "當機報告：",
          body: "錯誤內容、App 版本與裝置的技術資訊。我們不會附上你的作答或電子郵件地址。",
        },
      },
    },
    permissions: {
      heading: "麥克風、照片與提醒",
      body: "以語音作答時，手機的語音辨識會將聲音轉成文字，過程中可能將聲音傳送給 Apple 或 Google 等服務供應商。我們不會收到你的聲音。Mebae 只會在你要求時將成績卡儲存到照片，不會讀取你的照片。提醒是在你的手機上排定的。",
    },
    processors: {
      heading: "還有誰會處理你的資料",
      body: "主機與電子郵件服務供應商，以及處理當機報告的 Sentry，會受我們委託處理資料。Apple 與 Google 依各自的政策處理登入與付款。購買 VIP 時，商店會收到你的 Mebae 帳號識別碼。",
    },
    retention: {
      heading: "資料保留期間",
      body: "我們會保留你的資料，直到你刪除帳號。刪除後，資料會立即從資料庫移除，並在 30 天內從備份中移除。若無法立即解除 Apple 帳號連結，我們會保留 Apple 的權杖最多 30 天，以便重試。",
    },
    choices: {
      heading: "你的選擇",
      body: (deletionLink, contactLink) =>
        `你可以在 App 的「設定」中匯出資料或刪除帳號，也可以在本網站${deletionLink}。如要更正資料、反對資料的使用或提出問題，請來信 ${contactLink}。你也可以向當地的個人資料保護主管機關申訴。`,
    },
    children: {
      heading: "兒童",
      body: "Mebae 並非以未滿 13 歲的兒童為對象。若兒童未經家長同意建立帳號，請告訴我們，我們會將其刪除。",
    },
  },
  terms: {
    title: "使用條款",
    introduction: (operatorName) =>
      `本條款是你與 Mebae 營運者 ${operatorName} 之間的協議。使用 Mebae 即表示你接受本條款。`,
    account: {
      heading: "你的帳號",
      body: (deletionLink) =>
        `帳號僅供你本人學習使用，請妥善保管你的電子郵件信箱與裝置。請勿干擾服務、使用他人帳號或轉售 VIP 內容，否則我們可能會關閉帳號。你可以隨時${deletionLink}。`,
    },
    membership: {
      heading: "VIP 會員",
      items: {
        scope: "入門森林與你的 JLPT 森林皆為免費。VIP 另提供主題森林及其離線下載。",
        price:
          "VIP 為按月或按年的訂閱，依購買前顯示的價格，透過你的 App Store 或 Google Play 帳號扣款。",
        renewal:
          "除非你在當期結束前至少 24 小時到商店的訂閱設定中取消，否則會自動續訂。刪除 App 或帳號不會取消訂閱。",
        ownership: "每筆購買僅屬於一個 Mebae 帳號。退款由商店處理。",
        expiry: "VIP 到期後，主題森林會鎖定，其中的進度仍會保留。",
      },
    },
    content: {
      heading: "學習內容",
      body: "字義、例句、測驗題目與翻譯由語言模型撰寫，可能有誤。模擬測驗的分數是字彙練習分數，不保證實際考試結果。Mebae 與 JLPT 主辦單位無關。第三方的字典資料、筆順資料與錄音適用各自的授權條款。",
    },
    liability: {
      heading: "我們的責任",
      body: "我們會盡力維持 Mebae 正常運作並保護你的進度，但服務依現狀提供。在法律允許的範圍內，我們不對間接損失負責。本條款不限制你身為消費者的權利。",
    },
    changes: {
      heading: "條款變更與聯絡方式",
      body: (contactLink) => `條款如有變更，會公布於本頁。如有問題，請來信 ${contactLink}。`,
    },
  },
  deletion: {
    title: "刪除帳號",
    linkLabel: "刪除帳號",
    subscriptionNotice:
      "刪除帳號不會取消 VIP。請在 App Store 或 Google Play 取消訂閱，否則商店仍會持續扣款。",
    emailForm: {
      introduction:
        "這會永久刪除你的 Mebae 帳號，以及森林、作答紀錄、計畫、獎勵與分數，且無法復原。我們會寄送驗證碼給你，以確認是你本人。",
      label: "電子郵件地址",
      submitLabel: "寄送驗證碼",
      alternatives: (operatorName, contactLink) =>
        `若你使用 Apple 的「隱藏我的電子郵件」，請輸入 Apple 為 Mebae 建立的地址。你也可以在 App 的「設定」中刪除帳號，或來信 ${contactLink} 聯絡 ${operatorName}。`,
    },
    codeForm: {
      title: "請查看電子郵件",
      introduction: (email) => `我們已將六位數驗證碼寄到 ${email}。`,
      label: "六位數驗證碼",
      submitLabel: "永久刪除我的帳號",
      resendLabel: "重新寄送驗證碼",
    },
    deleted: { heading: "你的帳號已刪除", body: "如要移除手機上的進度副本，請解除安裝 Mebae。" },
    notFound: {
      heading: "找不到帳號",
      body: (contactLink) =>
        `沒有 Mebae 帳號使用這個地址。若你使用 Apple 或 Google 登入，請在 App 的「設定」中刪除帳號，或來信 ${contactLink}。`,
    },
    errors: {
      invalidEmail: "請輸入有效的電子郵件地址。",
      invalidCode: "驗證碼不正確，請查看最新的郵件。",
      expiredCode: "驗證碼已失效，請重新寄送。",
      rateLimited: "嘗試次數過多，請稍後再試。",
      serverError: "我們這邊發生問題，請過幾分鐘再試。",
    },
  },
};
