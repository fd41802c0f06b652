const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const APPLICATION_ID = "com.floorlark.app";
const BRAND_COLOR = "#0f766e";

// Android draws no map without this key, even when a tile URL is configured.
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

// Android would mirror the app's English screens on a phone that is set to Arabic or Hebrew.
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return manifestConfig;
  });
}

module.exports = {
  name: "Floorlark",
  slug: "floorlark",
  version: "1.0.0",
  scheme: "floorlark",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only for a development server on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Cached chats and drafts belong to the signed-in account and stay out of device backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // The template or a library declares these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_CALENDAR",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_CALENDAR",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Floorlark uses your location to show spaces near you and to place your listing on the map.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Floorlark adds the photos that you choose to your listing.",
        cameraPermission: "Floorlark uses the camera to take photos for your listing.",
        microphonePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        // Only iOS 16 asks. The other options remove the purpose strings for iOS 17 and later.
        calendarPermission: "Floorlark adds the viewings that you choose to your calendar.",
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    withLeftToRightLayout,
  ],
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
};
