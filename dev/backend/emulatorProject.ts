import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { CollectionName } from '@dangol/domain';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { DEFAULT_PROJECT_ID, getEmulatorHosts } from '../emulators/emulatorHosts';
import { REPOSITORY_ROOT } from '../repositoryRoot';

export interface EmulatorProject {
  projectId: string;
  firestore: Firestore;
  /** The client stays open, so that a running trigger finds its documents gone and returns by itself. */
  deleteDocuments: () => Promise<void>;
}

/**
 * Auth cannot be isolated by project, so tests use unique users. It lives on the default app, with
 * which callable functions verify ID tokens.
 */
export function getSharedAuth(): Auth {
  const defaultApp = getApps().find((app) => app.name === '[DEFAULT]');
  return getAuth(defaultApp ?? initializeApp({ projectId: DEFAULT_PROJECT_ID }));
}

async function callEmulatorApi(method: string, path: string, body?: object): Promise<void> {
  const url = `http://${getEmulatorHosts().firestore}/emulator/v1/projects/${path}`;
  const response = await fetch(url, { method, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`Emulator request failed: url=${url}, body=${await response.text()}`);
}

/** Makes the project enforce firestore.rules. Staff reads of `deniedCollections` then fail, as an injected fault. */
export function uploadRules(
  projectId: string,
  deniedCollections: readonly CollectionName[] = [],
): Promise<void> {
  const content = deniedCollections.reduce(
    (rules, collectionName) => rules.replace(`'${collectionName}'`, "'denied'"),
    readFileSync(join(REPOSITORY_ROOT, 'firestore.rules'), 'utf8'),
  );
  return callEmulatorApi('PUT', `${projectId}:securityRules`, { rules: { files: [{ content }] } });
}

/** Creates an empty Firestore project that enforces firestore.rules. */
export async function createEmulatorProject(): Promise<EmulatorProject> {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  await uploadRules(projectId);
  return {
    projectId,
    firestore: getFirestore(initializeApp({ projectId }, projectId)),
    deleteDocuments: () => callEmulatorApi('DELETE', `${projectId}/databases/(default)/documents`),
  };
}
