const path = require("node:path");

const { withEntitlementsPlist } = require("expo/config-plugins");

const { ios: purposeStrings } = require("./locales/en/permissions.json");
const { version } = require("./package.json");

const LOCALES = ["en", "zh-Hant", "zh-Hans", "ko", "th", "vi", "id"];

/** Libraries declare these for features that Mebae does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, from the ShortcutBadger dependency of expo-notifications.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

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
  const buildNumber = process.env.BUILD_NUMBER ?? "1";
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
      buildNumber,
      usesAppleSignIn: true,
      infoPlist: {
        ITSAppUsesNonExemptEncryption: false,
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: `${images}/adaptive-foreground.png`,
        monochromeImage: `${images}/adaptive-monochrome.png`,
        backgroundColor: "#EBE8DA",
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins,
    experiments: { reactCompiler: true },
  };
}

module.exports = ({ projectRoot }) => createConfig(path.relative(projectRoot, __dirname) || ".");
