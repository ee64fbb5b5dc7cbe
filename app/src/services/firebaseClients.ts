import { FUNCTIONS_REGION } from '@dangol/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from './appServices';

const REQUIRED_OPTION_NAMES = ['apiKey', 'projectId', 'appId'] as const;

/** Validates `extra.firebase` of the Expo config, which app.config.ts fills from the environment. */
export function parseFirebaseOptions(config: Record<string, unknown> | undefined): FirebaseOptions {
  const missingNames = REQUIRED_OPTION_NAMES.filter(
    (name) => typeof config?.[name] !== 'string' || config[name] === '',
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Missing Firebase configuration: ${missingNames.join(', ')}. Set FIREBASE_API_KEY, FIREBASE_PROJECT_ID and FIREBASE_APP_ID at build time.`,
    );
  }
  return Object.fromEntries(REQUIRED_OPTION_NAMES.map((name) => [name, config?.[name]]));
}

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    // Eager collection frees a document once no listener needs it: a long chat stays bounded, and sign-out leaves nothing.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
