import type { ExpoConfig } from 'expo/config';

import { runtimeSettings } from './buildSettings';
import { version } from './package.json';

const APP_ID = 'app.steadwell';
const BRAND_BLUE = '#2D6A9F';
const LIGHT_PAGE = '#F2F7F6';
const DARK_PAGE = '#101A1C';

function androidPermissions(...names: string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

const config: ExpoConfig = {
  name: 'Steadwell',
  slug: 'steadwell',
  scheme: 'steadwell',
  description: 'Follow a health plan, keep medical records and understand lab results.',
  version,
  icon: './assets/icon.png',
  primaryColor: BRAND_BLUE,
  userInterfaceStyle: 'automatic',
  extra: runtimeSettings(process.env),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a dose reminder through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    permissions: androidPermissions(
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
    ),
    // Libraries declare these for features that the app doesn't use.
    blockedPermissions: androidPermissions(
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    // Its backup rules also keep records and files out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Steadwell uses the camera to photograph your documents and lab reports.',
        photosPermission: 'Steadwell adds the photos that you choose to your medical record.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: LIGHT_PAGE,
        dark: { image: './assets/logo.png', backgroundColor: DARK_PAGE },
      },
    ],
    // The PDF viewer and React Native each bring the C++ runtime.
    ['expo-build-properties', { android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } } }],
    './plugins/withPrivateStorage',
    './plugins/withNotificationIcon',
    './plugins/withTimeToAnswer',
    './plugins/withAlarmsAfterUpdate',
  ],
};

export default config;
