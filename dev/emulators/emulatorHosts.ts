/** The Auth emulator routes every client to this project, whatever project id the client names. */
export const DEFAULT_PROJECT_ID = 'demo-dangol';

/** Each value is `host:port`. */
export interface EmulatorHosts {
  firestore: string;
  auth: string;
}

/** Points firebase-admin at the emulators, in this process and in the processes that it starts. */
export function exportEmulatorHosts(hosts: EmulatorHosts): void {
  process.env.FIRESTORE_EMULATOR_HOST = hosts.firestore;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = hosts.auth;
  // Without it, Google's auth library probes the cloud metadata server for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
}

export function findEmulatorHosts(): EmulatorHosts | undefined {
  const { FIRESTORE_EMULATOR_HOST: firestore, FIREBASE_AUTH_EMULATOR_HOST: auth } = process.env;
  return firestore && auth ? { firestore, auth } : undefined;
}

export function getEmulatorHosts(): EmulatorHosts {
  const hosts = findEmulatorHosts();
  if (!hosts) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST are not set. Use an npm script.',
    );
  }
  return hosts;
}
