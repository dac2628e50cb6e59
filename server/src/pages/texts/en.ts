import type { PageText } from "./pageText.ts";

export const en: PageText = {
  languageName: "English",
  languageNavigationLabel: "Language",
  privacy: {
    title: "Privacy Policy",
    introduction: (operatorName) =>
      `${operatorName} runs Mebae and is responsible for your data. We use it to sign you in, keep your progress on all your devices and provide VIP. We don’t sell it, show ads or track you across other apps.`,
    storedData: {
      heading: "What we store",
      items: {
        account: {
          label: "Your account:",
          body: "your email address, when you joined and a scrambled (hashed) token for each device you sign in on. If you sign in with Apple or Google, also the identifier and name they share with us, and a token from Apple that lets us disconnect your Apple account.",
        },
        studies: {
          label: "Your studies:",
          body: "your settings, plan, diagnosis, forests, rewards and scores, and which words you answered, when, in what kind of exercise and whether you were right.",
        },
        membership: {
          label: "Your membership:",
          body: "the store, its purchase identifier, your plan and when it ends. We never see your payment details.",
        },
        abusePrevention: {
          label: "Abuse prevention:",
          body: "hashed forms of your IP address and email address, and request counts, for about a day at most, to limit repeated attempts.",
        },
        crashReports: {
          label: "Crash reports:",
          body: "the error, the app version and technical details of your device. We don’t attach your answers or email address.",
        },
      },
    },
    permissions: {
      heading: "Microphone, photos and reminders",
      body: "When you speak an answer, your phone’s speech recognition turns it into text, and may send the sound to its provider, such as Apple or Google, to do so. We never receive it. Mebae adds a score card to your photos only when you ask, and doesn’t read your photos. Reminders are scheduled on your phone.",
    },
    processors: {
      heading: "Who else handles your data",
      body: "Our hosting and email providers, and Sentry for crash reports, process data on our behalf. Apple and Google handle their own sign-in and payments under their own policies. When you buy VIP, the store receives your Mebae account’s identifier.",
    },
    retention: {
      heading: "How long we keep it",
      body: "We keep your data until you delete your account. It then leaves our database at once, and our backups within 30 days. If we can’t disconnect your Apple account right away, we keep Apple’s token for up to 30 days to try again.",
    },
    choices: {
      heading: "Your choices",
      body: (deletionLink, contactLink) =>
        `In the app’s Settings you can export your data or delete your account. You can also ${deletionLink} on this site. To correct your data, object to its use or ask a question, write to ${contactLink}. You can also complain to your local data protection authority.`,
    },
    children: {
      heading: "Children",
      body: "Mebae isn’t directed at children under 13. If a child has an account without a parent’s consent, tell us and we’ll delete it.",
    },
  },
  terms: {
    title: "Terms of Use",
    introduction: (operatorName) =>
      `These terms are an agreement between you and ${operatorName}, who runs Mebae. By using Mebae you accept them.`,
    account: {
      heading: "Your account",
      body: (deletionLink) =>
        `Your account is for your own study. Keep your email and your devices secure. Don’t disrupt the service, use someone else’s account or resell VIP content; we may close an account that does. You can ${deletionLink} at any time.`,
    },
    membership: {
      heading: "VIP membership",
      items: {
        scope:
          "The Beginner Forest and your JLPT forest are free. VIP adds the themed forests and their offline downloads.",
        price:
          "VIP is a monthly or yearly subscription, charged to your App Store or Google Play account at the price shown before you buy.",
        renewal:
          "It renews automatically unless you cancel in your store’s subscription settings at least 24 hours before the period ends. Deleting the app or your account doesn’t cancel it.",
        ownership: "A purchase belongs to one Mebae account. Refunds are handled by the store.",
        expiry: "When VIP ends, the themed forests lock and your progress in them is kept.",
      },
    },
    content: {
      heading: "Study content",
      body: "Meanings, example sentences, test questions and translations were written by a language model and can contain mistakes. Mock test scores are vocabulary practice scores and don’t promise an exam result. Mebae isn’t affiliated with the organizers of the JLPT. Dictionary data, stroke data and recordings from others stay under their own licenses.",
    },
    liability: {
      heading: "Our responsibility",
      body: "We work to keep Mebae available and your progress safe, but provide it as is. As far as the law allows, we aren’t liable for indirect losses. Nothing here limits your rights as a consumer.",
    },
    changes: {
      heading: "Changes and contact",
      body: (contactLink) =>
        `We publish changes to these terms on this page. If you have a question, write to ${contactLink}.`,
    },
  },
  deletion: {
    title: "Delete your account",
    linkLabel: "delete your account",
    subscriptionNotice:
      "Deleting your account doesn’t cancel VIP. Cancel it in your App Store or Google Play subscriptions, or the store will keep billing you.",
    emailForm: {
      introduction:
        "This permanently deletes your Mebae account with your forests, answers, plan, rewards and scores. It can’t be undone. We’ll email you a code to confirm it’s you.",
      label: "Email address",
      submitLabel: "Send code",
      alternatives: (operatorName, contactLink) =>
        `If you use Apple’s Hide My Email, enter the address Apple made for Mebae. You can also delete your account in the app’s Settings, or write to ${operatorName} at ${contactLink}.`,
    },
    codeForm: {
      title: "Check your email",
      introduction: (email) => `We sent a six-digit code to ${email}.`,
      label: "Six-digit code",
      submitLabel: "Delete my account for good",
      resendLabel: "Send a new code",
    },
    deleted: {
      heading: "Your account has been deleted",
      body: "To remove the copy of your progress on your phone, uninstall Mebae.",
    },
    notFound: {
      heading: "No account found",
      body: (contactLink) =>
        `No Mebae account uses this address. If you sign in with Apple or Google, delete your account in the app’s Settings, or write to ${contactLink}.`,
    },
    errors: {
      invalidEmail: "Enter a valid email address.",
      invalidCode: "That code isn’t right. Check the newest email.",
      expiredCode: "That code no longer works. Send a new one.",
      rateLimited: "Too many tries. Please try again later.",
      serverError: "Something went wrong on our side. Please try again in a few minutes.",
    },
  },
};
