import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#921E3A';
const APPLICATION_ID = 'jp.machipit.app';
const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Machipit',
  slug: 'machipit',
  version: '1.0.0',
  scheme: 'machipit',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ja: './assets/locales/ja.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasAndroidMapsApiKey: Boolean(androidMapsApiKey) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Machipit uses your location to find repair shops near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Machipit adds the photos you choose to your shop and its work records.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
  ],
};

export default config;
