import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createAppServices } from './src/services/appServices';
import { createPhoneServices } from './src/services/device/phoneServices';
import { createFirebaseClients, parseFirebaseOptions } from './src/services/firebaseClients';

void SplashScreen.preventAutoHideAsync();

const firebaseOptions = parseFirebaseOptions(
  Constants.expoConfig?.extra?.firebase as Record<string, unknown> | undefined,
);
const services = createAppServices(createFirebaseClients(firebaseOptions), createPhoneServices());

registerRootComponent(() => createElement(SafeAreaProvider, null, createElement(App, { services })));
