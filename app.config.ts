import "tsx/cjs";

import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from "expo/config-plugins";

import { parseApiUrl } from "./src/shared/domain/api-url";

const BACKGROUND_COLOR = "#111111";
const ACCENT_COLOR = "#975DFF";
const APPLICATION_ID = "app.waypost";
const CAMERA_REASON = "Waypost uses the camera to take photos and scan QR codes for your tasks.";

// Without a valid address the app stops at launch, so a store build fails here instead.
if (process.env.EAS_BUILD) parseApiUrl(process.env.EXPO_PUBLIC_API_URL as string | undefined);

const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY as string | undefined;

const config: ExpoConfig = {
  name: "Waypost",
  slug: "waypost",
  scheme: "waypost",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        "Waypost saves the photos and QR codes that you choose to keep.",
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: ACCENT_COLOR },
    // Libraries and the template declare these permissions, but the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-camera",
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Waypost uses the photos that you choose for tasks and for your hunts.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Waypost uses your location to guide you to a task and to check you in when you arrive.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

/** On a phone set to Arabic or Hebrew, Android would mirror the English screens and their codes. */
const withLeftToRightLayout: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return modConfig;
  });

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

// A mod that is added here runs after those of `plugins`.
export default withoutPushEntitlement(withLeftToRightLayout(config));
