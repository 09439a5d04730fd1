import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APPLICATION_ID = "app.potright";
const NAVY = "#486284";
const LIGHT_BACKGROUND = "#FBFAF7";
const DARK_BACKGROUND = "#0F0E0B";

/** `appDirectory` is this file's directory, relative to the Expo project that uses the config. */
export function createAppConfig(appDirectory: string): ExpoConfig {
  const assetsDirectory = `${appDirectory}/assets`;
  // Optional because App Actions need a separate review by Google.
  const appActionsPlugins: ExpoConfig["plugins"] =
    process.env.ANDROID_APP_ACTIONS === "false"
      ? []
      : [[`${appDirectory}/plugins/with-app-actions.ts`, { applicationId: APPLICATION_ID }]];

  return {
    name: "Potright",
    slug: "potright",
    description: "Record your poker group's games and see at once whether the money adds up.",
    scheme: "potright",
    version,
    platforms: ["ios", "android", "web"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetsDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: "1",
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        // VoiceGroupStore.swift uses UserDefaults. CA92.1 means "data of this app only".
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
            NSPrivacyAccessedAPITypeReasons: ["CA92.1"],
          },
        ],
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: NAVY,
      },
      // Requested by the project template or by a library, for features that the app does not use.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
        "android.permission.WRITE_EXTERNAL_STORAGE",
      ],
    },
    web: { output: "single", favicon: `${assetsDirectory}/logo.png` },
    plugins: [
      ["expo-router", { sitemap: false }],
      "expo-apple-authentication",
      // The texts are English, so the layout must not be mirrored on a right-to-left device.
      ["expo-localization", { supportsRTL: false }],
      ["expo-secure-store", { faceIDPermission: false }],
      // An app built with Xcode 27 stops at launch without the scene life cycle.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-splash-screen",
        {
          image: `${assetsDirectory}/splash-icon.png`,
          imageWidth: 128,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: `${assetsDirectory}/splash-icon.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
      [`${appDirectory}/plugins/with-async-storage-size.ts`, { sizeMegabytes: 1024 }],
      ...appActionsPlugins,
    ],
    // App Intents are only discovered in the app target, which is where inline modules compile.
    experiments: { inlineModules: { watchedDirectories: [`${appDirectory}/native/voice-ios`] } },
  };
}

export default createAppConfig(".");
