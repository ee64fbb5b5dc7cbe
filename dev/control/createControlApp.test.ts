import { expect, it, onTestFinished } from 'vitest';
import { findDocument } from '../../functions/src/core/documents';
import { startBackend } from '../backend/startBackend';
import { insertBroadcast } from '../fixtures/broadcastFixtures';
import { insertStore } from '../fixtures/storeFixtures';
import { startSimulator } from '../simulator/startSimulator';
import { createStreamTestSender } from '../simulator/streamTestSender';
import { createControlApp } from './createControlApp';

async function startControlApp() {
  const backend = await startBackend();
  const sender = createStreamTestSender(backend);
  const simulator = startSimulator(backend, 'off');
  onTestFinished(async () => {
    await Promise.all([sender.stop(), simulator.stop()]);
    await backend.stop();
  });
  const app = createControlApp({
    environment: backend,
    sender,
    simulator,
    appConfig: backend.appConfig,
    links: {},
  });
  return { app, backend, simulator };
}

it('takes a scheduled broadcast live', async () => {
  const { app, backend } = await startControlApp();
  const { store } = await insertStore(backend.context);
  const broadcast = await insertBroadcast(backend.context, store.id);

  await app.request(`/encoder/start/${broadcast.id}`, { method: 'POST' });

  expect(await findDocument(backend.context, 'broadcasts', broadcast.id)).toMatchObject({ state: 'live' });
});

it('sets the traffic level', async () => {
  const { app, simulator } = await startControlApp();

  await app.request('/settings/0', { method: 'POST', body: new URLSearchParams({ choice: 'busy' }) });

  expect(simulator.getTrafficLevel()).toBe('busy');
});

it('lists received text messages', async () => {
  const { app, backend } = await startControlApp();
  await backend.context.smsSender.send('+821023456789', 'Your code is 123456.', 'message1');

  const response = await app.request('/');

  expect(await response.text()).toContain('+821023456789: Your code is 123456.');
});
