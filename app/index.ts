import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createAppServices } from './src/services/appServices';
import { createPhoneServices } from './src/services/device/phoneServices';
import { createFirebaseClients, parseFirebaseOptions } from './src/services/firebaseClients';
import { parseLegalUrls } from './src/services/legalUrls';

void SplashScreen.preventAutoHideAsync();

const config: Partial<Record<string, Record<string, unknown>>> = Constants.expoConfig?.extra ?? {};
const services = createAppServices(
  createFirebaseClients(parseFirebaseOptions(config.firebase)),
  createPhoneServices(),
  parseLegalUrls(config.legalUrls),
);

registerRootComponent(() => createElement(SafeAreaProvider, null, createElement(App, { services })));
