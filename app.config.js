// Apple lets only one team sign an id, so a build for a device needs an id of its own.
const APP_ID = process.env.APP_ID ?? "app.remotemacscreenviewer";
const BLUE = "#013480";

const permissions = (...names) => names.map((name) => `android.permission.${name}`);

export default {
  name: "Remote Mac Screen Viewer",
  slug: "remote-mac-screen-viewer",
  version: "0.1.0",
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: BLUE,
  icon: "./assets/icon.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    deploymentTarget: "17.0",
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "To find your Mac and show its screen, and to let your phone act as a keyboard. " +
        "Nothing leaves your local network.",
      NSBonjourServices: ["_rfb._tcp", "_macscreenpad._tcp"],
      UIApplicationSupportsIndirectInputEvents: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      monochromeImage: "./assets/icon-foreground.png",
      backgroundColor: BLUE,
    },
    // React Native declares local-network access for debug builds only.
    permissions: permissions("ACCESS_LOCAL_NETWORK", "CAPTURE_KEYBOARD"),
    blockedPermissions: permissions(
      "RECORD_AUDIO",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ),
  },
  web: { output: "single", bundler: "metro", favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-build-properties", { android: { minSdkVersion: 30 } }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BLUE },
    ],
    "./plugins/withSteadyActivity.cjs",
  ],
};
