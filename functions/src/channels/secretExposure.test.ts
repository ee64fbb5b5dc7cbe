import { SOCIAL_CHAT_KINDS } from '@dangol/domain';
import * as logger from 'firebase-functions/logger';
import { expect, it, vi } from 'vitest';
import { FIXTURE_RECEIVING_NUMBER } from '../../../dev/fixtures/channelFixtures';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { giveConsent } from '../../test/giveConsent';

vi.mock('firebase-functions/logger', () => ({
  debug: vi.fn(),
  info: vi.fn(),
  log: vi.fn(),
  warn: vi.fn(),
  error: vi.fn(),
}));

const INSTAGRAM_KEY = 'instagram-key-1234';
const PHONE_NUMBER_PARTS = ['23456789', '2345-6789'];

/** Makes every platform and the gateway fail while tokens, stream keys and a phone number are in use. */
async function runFailingBroadcast() {
  const test = await createSimulcastTest();
  const { fakes, owner, broadcast, callAction } = test;
  const streamUrl = 'rtmps://live-upload.instagram.com:443/rtmp/';
  await callAction(owner, 'saveInstagramDestination', {
    broadcastId: broadcast.id,
    streamUrl,
    streamKey: INSTAGRAM_KEY,
  });
  for (const source of SOCIAL_CHAT_KINDS) {
    const platform = await test.startRelay(source);
    for (const fault of ['throttle', 'outage'] as const) {
      platform.setFault(fault);
      await test.runStep(source);
    }
    const { connectionCode } = await giveConsent(test, owner, source);
    await expect(callAction(owner, 'completeChannelConnection', { connectionCode })).rejects.toThrow();
    platform.setFault(null);
    platform.expireTokens();
    await test.runStep(source);
  }
  fakes.gateway.setFailing(true);
  await test.postWebhook('inbound-text', {
    receivingNumber: FIXTURE_RECEIVING_NUMBER,
    fromNumber: '010-2345-6789',
    text: 'minishop 010-2345-6789',
  });
  await test.sendReply('Hello');
  await test.deliverOutbox();
  const secrets = [
    ...fakes.social.video_a.secrets,
    ...fakes.social.video_b.secrets,
    INSTAGRAM_KEY,
    ...PHONE_NUMBER_PARTS,
  ];
  return { ...test, findSecrets: (text: string) => secrets.filter((secret) => text.includes(secret)) };
}

it('logs no token, stream key or phone number', async () => {
  const { findSecrets, callAction, owner, broadcast, deliverOutbox } = await runFailingBroadcast();
  await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
  await deliverOutbox();

  const logText = [logger.debug, logger.info, logger.log, logger.warn, logger.error]
    .flatMap((logFunction) => vi.mocked(logFunction).mock.calls.flat())
    .map((argument) => (argument instanceof Error ? argument.stack : JSON.stringify(argument)))
    .join('\n');

  for (const expectedEntry of [
    'Relay paused',
    'authorization failed',
    'kind=purchase_link',
    'kind=end_simulcast',
  ]) {
    expect(logText).toContain(expectedEntry);
  }
  expect(findSecrets(logText)).toEqual([]);
});

it('stores no token, stream key or phone number in the clear, in last_error or anywhere else', async () => {
  const { findSecrets, context } = await runFailingBroadcast();

  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const storedText = JSON.stringify(snapshots.flatMap(({ docs }) => docs.map((document) => document.data())));

  expect(storedText).toContain('"last_error":"token_expired"');
  expect(findSecrets(storedText)).toEqual([]);
});
