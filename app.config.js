const path = require("node:path");

const { light, dark } = require("./lib/theme/palette.json");

function resolveImage(name) {
  return path.join(__dirname, "assets/images", name);
}

/** The links that e-mails and equipment labels hold. */
const LINK_PATHS = ["/join", "/reset-password", "/equipment/"];
// With the server's APP_URL set at build time, its links open the app and not the browser.
const appUrl = process.env.APP_URL;
const linkHosts = appUrl?.startsWith("https://") ? [new URL(appUrl).hostname] : [];

/** Declared by Expo's template and by libraries, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // From Maven dependencies, whose manifests only Gradle merges: biometrics, the install referrer
  // and launchers' badge counts.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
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

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: "Crewmark",
  slug: "crewmark",
  scheme: "crewmark",
  version: "0.2.0",
  icon: resolveImage("icon.png"),
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.crewmark",
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: "app.crewmark",
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: LINK_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
    adaptiveIcon: {
      foregroundImage: resolveImage("adaptive-icon.png"),
      backgroundColor: light.primary,
    },
  },
  locales: { es: require("./lib/locales/es.native.json") },
  web: { output: "single", favicon: resolveImage("favicon.png") },
  plugins: [
    "expo-router",
    path.join(__dirname, "plugins/with-background-modes.js"),
    "expo-background-task",
    path.join(__dirname, "plugins/with-async-storage-size.js"),
    "expo-font",
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    // Android draws only a notification icon's alpha channel, so the app's icon would be a blank.
    ["expo-notifications", { icon: resolveImage("notification-icon.png"), color: light.primary }],
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      {
        cameraPermission:
          "Crewmark uses the camera to add photos and video to your forms and to scan QR codes.",
        microphonePermission: "Crewmark records sound with the videos you add to your forms.",
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Crewmark records where you are when a form asks for it.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-video", { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    [
      "expo-splash-screen",
      {
        image: resolveImage("splash.png"),
        imageWidth: 120,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
  ],
};
