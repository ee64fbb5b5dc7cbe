import { HOUR_MS, MINUTE_MS } from '@dangol/domain';
import { expect, it, vi } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { pushAlertHandler } from '../alerts/raiseAlert';
import { findDocument, getCollection } from '../core/documents';
import { deliverOutboxMessage } from './deliverOutboxMessage';
import { enqueueOutboxMessage } from './enqueueOutboxMessage';

const STAFF_COUNT = 2;

async function enqueueAlertPush() {
  const server = await createTestServer();
  const { context } = server;
  const { store } = await insertStore(context);
  const batch = context.firestore.batch();
  const messageId = enqueueOutboxMessage(context, batch, pushAlertHandler, store.id, {
    kind: 'channel_error',
    subject: 'YouTube',
  });
  await batch.commit();
  return {
    ...server,
    messageId,
    sendPush: vi.spyOn(context.notifier, 'send'),
    getMessage: () => findDocument(context, 'outbox', messageId),
  };
}

it('delivers once when the trigger and the scheduler race', async () => {
  const { context, messageId, deliverOutbox, sendPush } = await enqueueAlertPush();

  await Promise.all([deliverOutboxMessage(context, messageId), deliverOutbox()]);

  expect(sendPush).toHaveBeenCalledTimes(STAFF_COUNT);
});

it('does not retry before the backoff has passed', async () => {
  const { fakes, deliverOutbox, getMessage } = await enqueueAlertPush();
  fakes.gateway.setFailing(true);

  await deliverOutbox();
  await deliverOutbox();

  expect((await getMessage()).attempt_count).toBe(1);
});

it('delivers after the service recovers', async () => {
  const { fakes, clock, deliverOutbox } = await enqueueAlertPush();
  fakes.gateway.setFailing(true);
  await deliverOutbox();

  fakes.gateway.setFailing(false);
  clock.advance(MINUTE_MS);
  await deliverOutbox();

  expect(fakes.gateway.pushMessages).toHaveLength(STAFF_COUNT);
});

it("pushes to the other staff when one user's push fails", async () => {
  const { fakes, deliverOutbox, sendPush } = await enqueueAlertPush();
  sendPush.mockRejectedValueOnce(new Error('Injected push fault'));

  await deliverOutbox();

  expect(fakes.gateway.pushMessages).toHaveLength(STAFF_COUNT - 1);
});

it('takes over a message whose lease holder crashed', async () => {
  const { context, messageId, clock, deliverOutbox, getMessage } = await enqueueAlertPush();
  await getCollection(context, 'outbox')
    .doc(messageId)
    .update({ attempt_count: 1, next_attempt_at: clock.getNowMs() + MINUTE_MS });

  clock.advance(MINUTE_MS);
  await deliverOutbox();

  expect((await getMessage()).state).toBe('delivered');
});

it('does not repeat a last attempt whose outcome is unknown', async () => {
  const { context, messageId, deliverOutbox, sendPush } = await enqueueAlertPush();
  await getCollection(context, 'outbox')
    .doc(messageId)
    .update({ attempt_count: pushAlertHandler.maxAttempts });

  await deliverOutbox();

  expect(sendPush).not.toHaveBeenCalled();
});

it('marks a message failed after its last attempt', async () => {
  const { fakes, clock, deliverOutbox, getMessage } = await enqueueAlertPush();
  fakes.gateway.setFailing(true);

  for (let attempt = 0; attempt < pushAlertHandler.maxAttempts; attempt += 1) {
    await deliverOutbox();
    clock.advance(HOUR_MS);
  }

  expect((await getMessage()).state).toBe('failed');
});
