import { expect, it, onTestFinished } from 'vitest';
import { insertStore } from '../fixtures/storeFixtures';
import { startBackend } from './startBackend';

async function startTestBackend() {
  const backend = await startBackend();
  onTestFinished(backend.stop);
  return backend;
}

it('runs a seller action as a signed-in user over HTTP', async () => {
  const backend = await startTestBackend();
  const { owner } = await insertStore(backend.context);

  await expect(backend.callAction(owner, 'markAlertsRead', {})).resolves.toEqual({});
});

it("rejects a refused action with the server's error code", async () => {
  const backend = await startTestBackend();
  const { owner } = await insertStore(backend.context);
  const { store: otherStore } = await insertStore(backend.context);

  const request = backend.callAction({ ...owner, storeId: otherStore.id }, 'markAlertsRead', {});

  await expect(request).rejects.toMatchObject({ code: 'forbidden' });
});

it("enforces firestore.rules at the app's Firestore address", async () => {
  const { appConfig } = await startTestBackend();
  const { firestoreHost, firestorePort, projectId } = appConfig;

  const response = await fetch(
    `http://${firestoreHost}:${firestorePort}/v1/projects/${projectId}/databases/(default)/documents/outbox`,
  );

  expect(response.status).toBe(403);
});

it("refuses the app's connections while its network is cut", async () => {
  const { appConfig, network } = await startTestBackend();

  network.cut();

  await expect(fetch(appConfig.authUrl)).rejects.toThrow();
});

it('answers a stalled request once the network is restored', async () => {
  const { appConfig, network } = await startTestBackend();
  network.stall();
  const response = fetch(appConfig.authUrl);

  network.restore();

  expect((await response).status).toBe(200);
});
