const path = require("node:path");

const { withEntitlementsPlist } = require("expo/config-plugins");

const { ios: purposeStrings } = require("./locales/en/permissions.json");
const { version } = require("./package.json");

const LOCALES = ["en", "zh-Hant", "zh-Hans", "ko", "th", "vi", "id"];

/** Reminders are local, but expo-notifications always adds the push entitlement. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
}

/**
 * @param {string} root The repository root, relative to the Expo project.
 * @returns {import("expo/config").ExpoConfig}
 */
function createConfig(root) {
  const applicationId = process.env.APPLICATION_ID ?? "app.mebae";
  const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const images = `${root}/assets/images`;

  const plugins = [
    // Listed first, because mods run in reverse order.
    withoutPushEntitlement,
    "expo-router",
    "expo-font",
    "expo-sqlite",
    "expo-apple-authentication",
    ["expo-localization", { supportedLocales: LOCALES }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: `${images}/splash.png`,
        imageWidth: 180,
        backgroundColor: "#EBE8DA",
        dark: { backgroundColor: "#151912" },
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: purposeStrings.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: purposeStrings.NSMicrophoneUsageDescription,
        speechRecognitionPermission: purposeStrings.NSSpeechRecognitionUsageDescription,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: false,
        savePhotosPermission: purposeStrings.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    ["expo-notifications", { icon: `${images}/notification-icon.png`, color: "#3D6B48" }],
  ];
  if (googleIosClientId) {
    const iosUrlScheme = googleIosClientId.split(".").reverse().join(".");
    plugins.push(["@react-native-google-signin/google-signin", { iosUrlScheme }]);
  }
  // This plugin only uploads source maps, and fails the build without a token.
  if (process.env.SENTRY_AUTH_TOKEN) {
    plugins.push("@sentry/react-native/expo");
  }

  return {
    name: "Mebae",
    slug: "mebae",
    scheme: "mebae",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${images}/icon.png`,
    locales: Object.fromEntries(
      LOCALES.map((locale) => [locale, `${root}/locales/${locale}/permissions.json`])
    ),
    ios: {
      bundleIdentifier: applicationId,
      usesAppleSignIn: true,
      infoPlist: {
        ITSAppUsesNonExemptEncryption: false,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${images}/adaptive-foreground.png`,
        monochromeImage: `${images}/adaptive-monochrome.png`,
        backgroundColor: "#EBE8DA",
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins,
    experiments: { reactCompiler: true },
  };
}

module.exports = ({ projectRoot }) => createConfig(path.relative(projectRoot, __dirname) || ".");
