import { MAX_REQUEST_BODY_BYTES, MINUTE_MS } from '@dangol/domain';
import { expect, it } from 'vitest';
import { createTestServer } from '../../test/createTestServer';
import { createSignedRequest } from '../core/signing';

const EVENT = { eventId: 'event', storeId: 'store', orderId: 'order', amountKrw: 1000 };

async function postPayment(createRequest) {
  const { webhookApp, context, clock } = await createTestServer();
  const response = await webhookApp.request('/payment', createRequest(context.settings, clock.getNowMs()));
  return (await response.json()).error;
}

it('passes a correctly signed event to its handler', async () => {
  const error = await postPayment((settings, nowMs) =>
    createSignedRequest(settings.gatewaySecret, EVENT, nowMs),
  );

  expect(error.code).toBe('not_found');
});

it("refuses a gateway event signed with the ingest host's secret", async () => {
  const error = await postPayment((settings, nowMs) =>
    createSignedRequest(settings.ingestSecret, EVENT, nowMs),
  );

  expect(error.code).toBe('unauthenticated');
});

it('refuses a body that changed after signing', async () => {
  const error = await postPayment((settings, nowMs) => ({
    ...createSignedRequest(settings.gatewaySecret, EVENT, nowMs),
    body: JSON.stringify({ ...EVENT, amountKrw: 1 }),
  }));

  expect(error.code).toBe('unauthenticated');
});

it('refuses a signature older than five minutes', async () => {
  const error = await postPayment((settings, nowMs) =>
    createSignedRequest(settings.gatewaySecret, EVENT, nowMs - 5 * MINUTE_MS - 1),
  );

  expect(error.message).toContain('Signature expired');
});

it('refuses a body above the limit', async () => {
  const error = await postPayment((settings, nowMs) =>
    createSignedRequest(
      settings.gatewaySecret,
      { ...EVENT, padding: 'x'.repeat(MAX_REQUEST_BODY_BYTES) },
      nowMs,
    ),
  );

  expect(error.message).toContain('too large');
});
