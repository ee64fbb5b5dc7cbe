import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { DeviceServices } from './device/deviceServices';
import type { LegalUrls } from './legalUrls';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createSellerClient, type SellerClient } from './sellerClient';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything outside the app's own code. The entry point builds it and passes it to `<App>`. */
export interface AppServices extends FirebaseClients, DeviceServices {
  legalUrls: LegalUrls;
  sellerClient: SellerClient;
  getMediaStore: (storeId: string) => MediaStore;
}

export function createAppServices(
  clients: FirebaseClients,
  deviceServices: DeviceServices,
  legalUrls: LegalUrls,
): AppServices {
  const sellerClient = createSellerClient(clients.functions);
  return {
    ...clients,
    ...deviceServices,
    legalUrls,
    sellerClient,
    getMediaStore: (storeId) => createMediaStore(sellerClient, storeId, deviceServices.putFile),
  };
}
