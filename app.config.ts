import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.evenweek';
// The server's PASSKEY_DOMAIN. Android finds the app through that domain's assetlinks.json and needs no entry here.
const PASSKEY_DOMAIN = process.env.PASSKEY_DOMAIN;

// Libraries declare these for features that the app does not use. scripts/check-permissions.js lists the rest.
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Evenweek',
  slug: 'evenweek',
  scheme: 'evenweek',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#F8994F',
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-sqlite',
    'expo-status-bar',
    ['./plugins/with-notification-icon', { iconPath: './assets/images/notification-icon.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Evenweek uses the photo that you choose as the picture of your recipe.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 140,
        backgroundColor: '#FDF7EC',
        dark: { backgroundColor: '#1F1915' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
