import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ServerAdapters } from '../adapters/serverAdapters';

/** Everything that an operation needs from outside. It is the first argument of every operation. */
export interface ServerContext extends ServerAdapters {
  firestore: Firestore;
  auth: Auth;
}

export function createServerContext(firebaseApp: App, adapters: ServerAdapters): ServerContext {
  return { ...adapters, firestore: getFirestore(firebaseApp), auth: getAuth(firebaseApp) };
}
