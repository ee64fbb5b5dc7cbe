import type { ExpoConfig } from 'expo/config';

const NAVY = '#151D4F';

const POPPINS_FONTS = [
  { weight: 400, path: require.resolve('@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf') },
  { weight: 500, path: require.resolve('@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf') },
  { weight: 600, path: require.resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf') },
  { weight: 700, path: require.resolve('@expo-google-fonts/poppins/700Bold/Poppins_700Bold.ttf') },
];

const config: ExpoConfig = {
  name: 'Dangol',
  slug: 'dangol',
  scheme: 'dangol',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  ios: {
    bundleIdentifier: 'app.dangol.seller',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.dangol.seller',
    // The offline cache holds customer names, which must not enter a cloud backup.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NAVY }],
    [
      'expo-font',
      {
        ios: { fonts: POPPINS_FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Poppins', fontDefinitions: POPPINS_FONTS }] },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Dangol uses the camera to photograph your products.',
        photosPermission: 'Dangol uses your library to add product photos, covers and clips to your store.',
        microphonePermission: false,
      },
    ],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
  extra: {
    firebase: {
      apiKey: process.env.FIREBASE_API_KEY,
      projectId: process.env.FIREBASE_PROJECT_ID,
      appId: process.env.FIREBASE_APP_ID,
    },
    legalUrls: { terms: process.env.TERMS_URL, privacy: process.env.PRIVACY_URL },
  },
};

export default config;
