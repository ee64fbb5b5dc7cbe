import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadAsync } from 'expo-font';
import * as Linking from 'expo-linking';
import { getReactNativePersistence } from 'firebase/auth';
import { FONT_FAMILY } from '../../app/src/constants';
import { createAppServices, type AppServices } from '../../app/src/services/appServices';
import { createPhoneServices } from '../../app/src/services/device/phoneServices';
import { signInOnFirstLaunch } from './autoSignIn';
import { DEV_LEGAL_URLS } from './devLegalUrls';
import { createEmulatorClients, fetchDevAppConfig } from './emulatorClients';

/** The production services, pointed at the emulators. */
export async function launchOnPhone(): Promise<AppServices> {
  // Expo Go lacks the fonts that a build embeds, and a font loaded at run time has one weight.
  await loadAsync({ [FONT_FAMILY]: Poppins_500Medium });
  const config = await fetchDevAppConfig(process.env.EXPO_PUBLIC_BACKEND_URL);
  const clients = createEmulatorClients(config, getReactNativePersistence(AsyncStorage));
  const initialPath = await signInOnFirstLaunch(clients.auth, config);
  const phoneServices = createPhoneServices();
  return createAppServices(
    clients,
    initialPath ? { ...phoneServices, getLaunchUrl: () => Linking.createURL(initialPath) } : phoneServices,
    DEV_LEGAL_URLS,
  );
}
