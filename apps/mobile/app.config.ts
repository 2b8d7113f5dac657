import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "id.tiba.app";
const BRAND_COLOR = "#0B5CE0";
const CAMERA_DESCRIPTIONS = {
  en: "Tiba uses the camera to scan waybill and IMEI barcodes.",
  id: "Tiba memakai kamera untuk memindai barcode resi dan IMEI.",
};

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.TIBA_BUILD_TYPE === "release" && !apiUrl?.startsWith("https://")) {
  throw new Error(`A release build needs an https API address (EXPO_PUBLIC_API_URL=${apiUrl})`);
}

const config: ExpoConfig = {
  name: "Tiba",
  slug: "tiba",
  scheme: "tiba",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_DESCRIPTIONS.en } },
    id: { ios: { NSCameraUsageDescription: CAMERA_DESCRIPTIONS.id } },
  },
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { RCTAsyncStorageExcludeFromBackup: true } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WRITE_EXTERNAL_STORAGE",
      "WRITE_SETTINGS",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_DESCRIPTIONS.id,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["id", "en"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 112,
        backgroundColor: "#F8FAFC",
        dark: { backgroundColor: "#0D131D" },
      },
    ],
    "./plugins/withoutMlKitUploads.js",
  ],
};

export default config;
