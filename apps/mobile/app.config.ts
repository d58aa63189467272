import type { ExpoConfig } from 'expo/config';

import { runtimeSettings } from './buildSettings';
import { version } from './package.json';

const APP_ID = 'app.steadwell';
const BRAND_BLUE = '#2D6A9F';
const LIGHT_PAGE = '#F2F7F6';
const DARK_PAGE = '#101A1C';
const FACE_ID_REASON = 'Steadwell uses Face ID to unlock the app, if you switch its lock on.';

const SHARED_TYPES = ['application/pdf', 'image/*'];
// The ready-made rule for files would offer the app for a file of any type.
const SHARES_A_PDF_OR_PICTURE = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $file,
  ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf" OR
  ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "public.image").@count > 0).@count > 0`;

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
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    // Its backup rules also keep records and files out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          extensionBundleIdentifier: `${APP_ID}.share`,
          activationRule: SHARES_A_PDF_OR_PICTURE,
        },
        android: { enabled: true, singleShareMimeTypes: SHARED_TYPES, multipleShareMimeTypes: SHARED_TYPES },
      },
    ],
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
    [
      'expo-build-properties',
      {
        // The PDF viewer and React Native each bring the C++ runtime.
        android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } },
        // Built with Xcode 27, an app without scenes is stopped as it launches.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/withBackgroundStart',
    './plugins/withNotificationIcon',
    './plugins/withTimeToAnswer',
    './plugins/withAlarmsAfterUpdate',
    './plugins/withPrivateStorage',
  ],
};

export default config;
