import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SellerActionInput, SellerActionName, SellerActionOutput } from '@dangol/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { onTestFinished } from 'vitest';
import { startFakeServices } from '../../dev/fakes/startFakeServices';
import type { FixtureUser } from '../../dev/fixtures/storeFixtures';
import { createDevAdapters } from '../../dev/functions/createDevAdapters';
import { runSellerRequest } from '../src/core/runSellerRequest';
import { createServerContext } from '../src/core/serverContext';
import { createSignedRequest } from '../src/core/signing';
import { deliverDueOutboxMessages } from '../src/outbox/deliverOutboxMessage';
import { runScheduledJobs } from '../src/scheduledJobs';
import { createStorefrontApp } from '../src/storefront/createStorefrontApp';
import { createWebhookApp } from '../src/webhooks/createWebhookApp';

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/**
 * Gives the current test its own emulator project, fake services and stopped clock, and removes them
 * when the test finishes. Triggers do not fire: call `deliverOutbox` or `runScheduledJobs`.
 */
export async function createTestServer() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'dangol-test-'));
  const fakes = await startFakeServices({ mediaDirectory });
  const firebaseApp = initializeApp({ projectId }, projectId);
  let nowMs = Date.now();
  const clock = {
    getNowMs: () => nowMs,
    advance: (durationMs: number) => (nowMs += durationMs),
    setNowMs: (timestampMs: number) => (nowMs = timestampMs),
  };
  // Requests reach the HTTP functions in process, so nothing listens at functionsUrl.
  const adapters = createDevAdapters({
    fakeServicesUrl: fakes.url,
    smtpUrl: fakes.inbox.url,
    functionsUrl: `${fakes.url}/functions`,
  });
  const context = createServerContext(firebaseApp, { ...adapters, clock });
  const webhookApp = createWebhookApp(context);

  onTestFinished(async () => {
    await fetch(
      `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
      { method: 'DELETE' },
    );
    await Promise.all([context.firestore.terminate(), fakes.stop()]);
    await Promise.all([deleteApp(firebaseApp), rm(mediaDirectory, { recursive: true, force: true })]);
  });

  return {
    context,
    fakes,
    clock,
    webhookApp,
    storefrontApp: createStorefrontApp(context),

    /** Rejects with a RequestError on refusal: `.rejects.toMatchObject({ code })`. */
    async callAction<Name extends SellerActionName>(
      user: FixtureUser | null,
      action: Name,
      input: SellerActionInput<Name>,
      requestId: string = randomUUID(),
    ) {
      const body = JSON.stringify({ action, storeId: user?.storeId ?? null, requestId, input });
      const origin = { user, ipAddress: '127.0.0.1', bodyBytes: Buffer.byteLength(body) };
      const { output } = await runSellerRequest(context, origin, JSON.parse(body));
      return output as SellerActionOutput<Name>;
    },

    /** Posts a signed event, with a new `eventId` unless `event` has one. */
    async postWebhook(name: 'ingest' | 'inbound-text' | 'payment' | 'billing', event: object) {
      const secret = name === 'ingest' ? context.settings.ingestSecret : context.settings.gatewaySecret;
      const request = createSignedRequest(secret, { eventId: randomUUID(), ...event }, nowMs);
      const response = await webhookApp.request(`/${name}`, request);
      return { status: response.status, body: await response.json() };
    },

    deliverOutbox: () => deliverDueOutboxMessages(context),
    runScheduledJobs: () => runScheduledJobs(context),
  };
}
