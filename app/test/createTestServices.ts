import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { DEV_LEGAL_URLS } from '../../dev/app/devLegalUrls';
import { createEmulatorClients } from '../../dev/app/emulatorClients';
import type { DevAppConfig } from '../../dev/backend/appConfig';
import { AppError } from '../src/lib/appError';
import { createClientId } from '../src/lib/clientId';
import { createAppServices, type AppServices } from '../src/services/appServices';
import type { DeviceServices } from '../src/services/device/deviceServices';

let openServices: AppServices[] = [];

/** Unmounts everything and closes the Firebase clients, as quitting the app would. Device storage is kept. */
export async function quitApp(): Promise<void> {
  await cleanupAsync();
  const closingServices = openServices;
  openServices = [];
  await Promise.all(closingServices.map(({ auth }) => deleteApp(auth.app)));
}

afterEach(quitApp);

/** Real Firebase clients for `appConfig`, and a mock for each facility of the phone. */
export function createTestServices(
  appConfig: DevAppConfig,
  deviceServices: Partial<DeviceServices> = {},
  appName: string = createClientId(),
): AppServices {
  const services = createAppServices(
    createEmulatorClients(appConfig, getReactNativePersistence(AsyncStorage), appName),
    {
      getLaunchUrl: () => null,
      clearLaunchUrl: jest.fn(),
      openAuthSession: jest.fn().mockResolvedValue(null),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      pickMedia: jest.fn().mockResolvedValue({ status: 'picked', files: [] }),
      async putFile(file, url, headers) {
        return (await fetch(url, { method: 'PUT', headers, body: new Uint8Array(file.sizeBytes) })).status;
      },
      clearFileCaches: jest.fn().mockResolvedValue(undefined),
      DateTimePicker: () => null,
      ...deviceServices,
    },
    DEV_LEGAL_URLS,
  );
  openServices.push(services);
  return services;
}

/** Services that open no connection: queries stay loading, and seller actions reject. */
export function createOfflineServices(): AppServices {
  const unusedUrl = 'http://unused.invalid';
  const services = createTestServices({
    projectId: 'demo-offline',
    firestoreHost: 'unused.invalid',
    firestorePort: 1,
    authUrl: unusedUrl,
    functionsUrl: unusedUrl,
    autoSignInToken: null,
    initialPath: null,
  });
  void disableNetwork(services.firestore);
  services.sellerClient.call = (name) =>
    Promise.reject(new AppError('connection_failed', `No server in this test: action=${name}`));
  return services;
}
