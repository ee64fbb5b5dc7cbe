import type { ExpoConfig } from 'expo/config';

/** Runs in a browser or in Expo Go, neither of which uses the app's native configuration. */
const config: ExpoConfig = {
  name: 'Dangol',
  slug: 'dangol-dev',
  scheme: 'dangol',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: '../app/assets/icon.png',
  web: { bundler: 'metro', output: 'single', favicon: '../app/assets/icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
