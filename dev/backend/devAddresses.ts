import { FUNCTIONS_REGION } from '@dangol/domain';
import firebaseConfig from '../../firebase.dev.json';
import { DEFAULT_PROJECT_ID } from '../emulators/emulatorHosts';

const { auth, firestore, functions, hub } = firebaseConfig.emulators;

/** The fixed ports of `npm run dev`. Tests use free ports instead. */
export const DEV_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  emulatorHub: hub.port,
  control: 4100,
  fakeServices: 4101,
  expo: 8081,
};

export function getDevFunctionsUrl(host: string): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEFAULT_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
