import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../../app/src/services/appServices';
import type { DevAppConfig } from '../backend/appConfig';

export async function fetchDevAppConfig(backendUrl: string | null | undefined): Promise<DevAppConfig> {
  if (!backendUrl) throw new Error('No backend URL: set EXPO_PUBLIC_BACKEND_URL or pass ?backend=<url>');
  const response = await fetch(`${backendUrl}/app-config`);
  if (!response.ok) throw new Error(`GET ${backendUrl}/app-config failed: status=${response.status}`);
  return (await response.json()) as DevAppConfig;
}

export function createEmulatorClients(
  config: DevAppConfig,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp({ projectId: config.projectId, apiKey: 'emulator', appId: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, config.authUrl, { disableWarnings: true });
  const firestore = initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  connectFirestoreEmulator(firestore, config.firestoreHost, config.firestorePort);
  return { auth, firestore, functions: getFunctions(app, config.functionsUrl) };
}
