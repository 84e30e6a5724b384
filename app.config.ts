import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/theme/palette.json';

const APPLICATION_ID = 'app.dewline';
const CAMERA_PERMISSION = 'Dewline uses the camera to photograph issues on the course.';

const config: ExpoConfig = {
  name: 'Dewline',
  slug: 'dewline',
  scheme: 'dewline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP reaches only the local network, where the development server runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // The template and the libraries add these. The system's pickers and share sheet need none.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: palette.forest,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: palette.forest },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dewline uses your location when you clock in, pin an issue or open the map.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Dewline uses the photos you choose for issues and the course logo.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palette.forest }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    'expo-background-task',
    'expo-font',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
