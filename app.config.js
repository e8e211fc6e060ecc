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

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: "Crewmark",
  slug: "crewmark",
  scheme: "crewmark",
  version: "0.1.0",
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
    // Declared by Expo's template and by libraries, for features that the app does not use.
    blockedPermissions: [
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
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
    "expo-sqlite",
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-camera",
      {
        cameraPermission:
          "Crewmark uses the camera to add photos and video to your forms and to scan equipment tags.",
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
