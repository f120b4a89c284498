import type { ExpoConfig } from "expo/config";

const APP_ID = "com.example.minesaker";
const NAVY = "#151D4F";

const TEXTS = {
  en: {
    name: "My cases",
    camera: "The camera is used to take photos of the fault, which you send to the shop.",
    photos: "You choose photos of the fault, which you send to the shop.",
  },
  nb: {
    name: "Mine saker",
    camera: "Kameraet brukes til å ta bilder av feilen, som du sender til butikken.",
    photos: "Du velger bilder av feilen, som du sender til butikken.",
  },
};

function localised({ name, camera, photos }: typeof TEXTS.en): object {
  return {
    ios: { CFBundleDisplayName: name, NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos },
    android: { app_name: name },
  };
}

// Android 7 to 9 open the camera only with WRITE_EXTERNAL_STORAGE, so that one stays.
const UNWANTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_MEDIA_LOCATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_IMAGES",
  "android.permission.READ_MEDIA_VIDEO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.VIBRATE",
  "com.google.android.gms.permission.AD_ID",
];

const config: ExpoConfig = {
  name: TEXTS.en.name,
  slug: "complaint-tracker",
  scheme: "minesaker",
  version: "1.1.0",
  icon: "./assets/icon.png",
  locales: { en: localised(TEXTS.en), nb: localised(TEXTS.nb), nn: localised(TEXTS.nb), no: localised(TEXTS.nb) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: "light",
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNWANTED_PERMISSIONS,
    adaptiveIcon: { foregroundImage: "./assets/adaptiveIcon.png", backgroundColor: NAVY },
  },
  web: { name: TEXTS.nb.name, output: "single", favicon: "./assets/favicon.png", themeColor: NAVY },
  plugins: [
    [
      "expo-image-picker",
      { cameraPermission: TEXTS.en.camera, photosPermission: TEXTS.en.photos, microphonePermission: false },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 160, backgroundColor: NAVY }],
    // Android would otherwise mirror the English screens on a phone that is set to Arabic, Persian or Urdu.
    ["expo-localization", { supportsRTL: false }],
  ],
};

export default config;
