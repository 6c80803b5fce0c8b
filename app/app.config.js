const BRAND_COLOR = '#DC2626';
const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'uk.keyrail.app';
const FACE_ID_TEXT = 'Keyrail uses Face ID to unlock your dealership’s stock.';

export default {
  name: 'Keyrail',
  slug: 'keyrail',
  scheme: 'keyrail',
  description: 'Every car, key and job in one place',
  version: '1.0.0',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: {
    output: 'single',
    lang: 'en-GB',
    favicon: './assets/favicon.png',
    themeColor: BRAND_COLOR,
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Keyrail uses the camera to photograph cars and read plates and VINs.',
        photosPermission: 'Keyrail adds the photos you choose to a car or to your dealership.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_TEXT }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 112, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { serverUrl: process.env.SERVER_URL, sentryDsn: process.env.SENTRY_DSN },
};
