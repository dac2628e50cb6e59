import type { PageText } from "./pageText.ts";

export const zhHans: PageText = {
  languageName: "简体中文",
  languageNavigationLabel: "语言",
  privacy: {
    title: "隐私政策",
    introduction: (operatorName) =>
      `Mebae 由 ${operatorName} 运营，并由其对你的数据负责。我们使用这些数据让你登录、在各设备间同步进度，并提供 VIP 服务。我们不会出售你的数据、展示广告，也不会跨应用跟踪你。`,
    storedData: {
      heading: "我们存储的数据",
      items: {
        account: {
          label: "账号：",
          body: "你的邮箱地址、注册时间，以及每台登录设备经哈希处理的令牌。如果通过 Apple 或 Google 登录，还包括对方提供的标识符和姓名，以及 Apple 提供的、用于解除 Apple 账号关联的令牌。",
        },
        studies: {
          label: "学习记录：",
          body: "你的设置、计划、水平诊断、森林、奖励和分数，以及作答的单词、时间、练习类型和是否答对。",
        },
        membership: {
          label: "会员：",
          body: "购买的商店、购买标识符、你的套餐和到期时间。我们不会获取你的支付信息。",
        },
        abusePrevention: {
          label: "防止滥用：",
          body: "经哈希处理的 IP 地址和邮箱地址，以及请求次数，最多保留约一天，用于限制重复尝试。",
        },
        crashReports: {
          label: "崩溃报告：",
          body: "错误内容、应用版本和设备的技术信息。我们不会附上你的作答或邮箱地址。",
        },
      },
    },
    permissions: {
      heading: "麦克风、相册和提醒",
      body: "用语音作答时，手机的语音识别会将声音转成文字，过程中可能将声音发送给 Apple 或 Google 等服务商。我们不会收到你的声音。Mebae 只会在你要求时将成绩卡保存到相册，不会读取你的照片。提醒是在你的手机上设定的。",
    },
    processors: {
      heading: "还有谁会处理你的数据",
      body: "托管和邮件服务商，以及处理崩溃报告的 Sentry，会受我们委托处理数据。Apple 和 Google 按各自的政策处理登录和支付。购买 VIP 时，商店会收到你的 Mebae 账号标识符。",
    },
    retention: {
      heading: "数据保留期限",
      body: "我们会保留你的数据，直到你注销账号。注销后，数据会立即从数据库中删除，并在 30 天内从备份中删除。如果无法立即解除 Apple 账号关联，我们会保留 Apple 的令牌最多 30 天，以便重试。",
    },
    choices: {
      heading: "你的选择",
      body: (deletionLink, contactLink) =>
        `你可以在应用的“设置”中导出数据或注销账号，也可以在本网站${deletionLink}。如需更正数据、反对数据的使用或咨询问题，请发邮件至 ${contactLink}。你也可以向当地的个人信息保护部门投诉。`,
    },
    children: {
      heading: "儿童",
      body: "Mebae 不面向未满 13 周岁的儿童。如果儿童未经家长同意创建了账号，请告诉我们，我们会将其删除。",
    },
  },
  terms: {
    title: "使用条款",
    introduction: (operatorName) =>
      `本条款是你与 Mebae 运营方 ${operatorName} 之间的协议。使用 Mebae 即表示你接受本条款。`,
    account: {
      heading: "你的账号",
      body: (deletionLink) =>
        `账号仅供你本人学习使用，请妥善保管你的邮箱和设备。请勿干扰服务、使用他人账号或转售 VIP 内容，否则我们可能会关闭账号。你可以随时${deletionLink}。`,
    },
    membership: {
      heading: "VIP 会员",
      items: {
        scope: "入门森林和你的 JLPT 森林均免费。VIP 另提供主题森林及其离线下载。",
        price:
          "VIP 为按月或按年的订阅，按购买前显示的价格，通过你的 App Store 或 Google Play 账号扣费。",
        renewal:
          "除非你在当期结束前至少 24 小时到商店的订阅设置中取消，否则会自动续订。卸载应用或注销账号不会取消订阅。",
        ownership: "每笔购买仅属于一个 Mebae 账号。退款由商店处理。",
        expiry: "VIP 到期后，主题森林会锁定，其中的进度仍会保留。",
      },
    },
    content: {
      heading: "学习内容",
      body: "释义、例句、测试题目和翻译由语言模型编写，可能有误。模拟测试的分数是词汇练习分数，不保证实际考试结果。Mebae 与 JLPT 主办方无关。第三方的词典数据、笔顺数据和录音适用各自的许可协议。",
    },
    liability: {
      heading: "我们的责任",
      body: "我们会尽力保持 Mebae 正常运行并保护你的进度，但服务按现状提供。在法律允许的范围内，我们不对间接损失负责。本条款不限制你作为消费者的权利。",
    },
    changes: {
      heading: "条款变更和联系方式",
      body: (contactLink) => `条款如有变更，会在本页公布。如有问题，请发邮件至 ${contactLink}。`,
    },
  },
  deletion: {
    title: "注销账号",
    linkLabel: "注销账号",
    subscriptionNotice:
      "注销账号不会取消 VIP。请在 App Store 或 Google Play 取消订阅，否则商店仍会继续扣费。",
    emailForm: {
      introduction:
        "这会永久删除你的 Mebae 账号，以及森林、答题记录、计划、奖励和分数，且无法恢复。我们会向你的邮箱发送验证码，以确认是你本人。",
      label: "邮箱地址",
      submitLabel: "发送验证码",
      alternatives: (operatorName, contactLink) =>
        `如果你使用 Apple 的“隐藏邮件地址”，请输入 Apple 为 Mebae 创建的地址。你也可以在应用的“设置”中注销账号，或发邮件至 ${contactLink} 联系 ${operatorName}。`,
    },
    codeForm: {
      title: "请查看邮箱",
      introduction: (email) => `我们已将六位验证码发送至 ${email}。`,
      label: "六位验证码",
      submitLabel: "永久注销我的账号",
      resendLabel: "重新发送验证码",
    },
    deleted: { heading: "你的账号已注销", body: "如需移除手机上的进度副本，请卸载 Mebae。" },
    notFound: {
      heading: "未找到账号",
      body: (contactLink) =>
        `没有 Mebae 账号使用这个地址。如果你通过 Apple 或 Google 登录，请在应用的“设置”中注销账号，或发邮件至 ${contactLink}。`,
    },
    errors: {
      invalidEmail: "请输入有效的邮箱地址。",
      invalidCode: "验证码不正确，请查看最新的邮件。",
      expiredCode: "验证码已失效，请重新发送。",
      rateLimited: "尝试次数过多，请稍后再试。",
      serverError: "我们这边出了点问题，请过几分钟再试。",
    },
  },
};
