import { HOUR_MS, MINUTE_MS, type Store } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { connectFixtureChannels, FIXTURE_RECEIVING_NUMBER } from '../../../dev/fixtures/channelFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createTestServer } from '../../test/createTestServer';
import { findDocument, listDocuments, queryStoreDocuments } from '../core/documents';
import { getBroadcastUrl } from '../core/publicUrls';

async function setUpLiveStore(storeOverrides: Partial<Store> = {}) {
  const server = await createTestServer();
  const { context, fakes } = server;
  const { store, owner } = await insertStore(context, storeOverrides);
  await connectFixtureChannels(context, fakes.social, store.id, ['messenger']);
  const broadcast = await insertBroadcast(context, store.id, { state: 'live' });
  const listRequests = () => listDocuments(queryStoreDocuments(context, 'link_requests', store.id));
  return {
    ...server,
    store,
    owner,
    broadcast,
    sentLinks: fakes.gateway.purchaseLinks,
    listRequests,
    listResults: async () => (await listRequests()).map(({ result }) => result).sort(),
    getSummary: () => findDocument(context, 'link_summaries', broadcast.id),
    async receiveText(fields: object = {}) {
      const event = {
        receivingNumber: FIXTURE_RECEIVING_NUMBER,
        fromNumber: '010-2345-6789',
        text: 'MiniShop',
        ...fields,
      };
      return (await server.postWebhook('inbound-text', event)).body;
    },
  };
}

it("sends the broadcast's link from the store's messenger", async () => {
  const { receiveText, deliverOutbox, sentLinks, context, store, broadcast } = await setUpLiveStore();

  await receiveText();
  await deliverOutbox();

  expect(sentLinks).toEqual([
    {
      senderId: '@minishop',
      phoneNumber: '+821023456789',
      language: 'en',
      storeName: store.name,
      broadcastTitle: broadcast.title,
      url: `${getBroadcastUrl(context, store, broadcast.id)}#products`,
    },
  ]);
});

it('sends the first text of a phone and ignores the second', async () => {
  const { receiveText, deliverOutbox, sentLinks, listResults, getSummary } = await setUpLiveStore();
  await receiveText();
  await deliverOutbox();

  expect(await receiveText()).toEqual({ outcome: 'ignored' });
  await deliverOutbox();

  expect(await listResults()).toEqual(['ignored', 'sent']);
  expect(sentLinks).toHaveLength(1);
  expect(await getSummary()).toMatchObject({ sent_count: 1, failed_count: 0 });
});

it('sends one link for simultaneous texts of one phone', async () => {
  const { receiveText, deliverOutbox, listResults } = await setUpLiveStore();

  await Promise.all([receiveText(), receiveText(), receiveText()]);
  await deliverOutbox();

  expect(await listResults()).toEqual(['ignored', 'ignored', 'sent']);
});

it('counts every phone of a burst', async () => {
  const { receiveText, deliverOutbox, getSummary, sentLinks } = await setUpLiveStore();

  await Promise.all(
    Array.from({ length: 30 }, (_, index) => receiveText({ fromNumber: `010-2345-${1000 + index}` })),
  );
  await deliverOutbox();

  expect(sentLinks).toHaveLength(30);
  expect(await getSummary()).toMatchObject({ sent_count: 30, failed_count: 0 });
});

it('records a replayed event once', async () => {
  const { receiveText, listRequests } = await setUpLiveStore();

  await receiveText({ eventId: 'event-1' });
  await receiveText({ eventId: 'event-1' });

  expect(await listRequests()).toHaveLength(1);
});

it('gives three spellings of one phone one hash and one link', async () => {
  const { receiveText, deliverOutbox, listRequests, sentLinks } = await setUpLiveStore();

  for (const fromNumber of ['010-2345-6789', '01023456789', '+82 10-2345-6789'])
    await receiveText({ fromNumber });
  await deliverOutbox();

  const phoneHashes = (await listRequests()).map((request) => request.phone_hash);
  expect(phoneHashes).toEqual(Array(3).fill(phoneHashes[0]));
  expect(sentLinks).toHaveLength(1);
});

it('sends one link for a Korean nickname with a space, in decomposed Unicode', async () => {
  const { receiveText, deliverOutbox, sentLinks } = await setUpLiveStore({ sender_nickname: '미니샵' });

  await receiveText({ text: '미니 샵'.normalize('NFD') });
  await deliverOutbox();

  expect(sentLinks).toHaveLength(1);
});

it('sends the same phone a new link in the next broadcast', async () => {
  const { receiveText, deliverOutbox, sentLinks, callAction, owner, broadcast, context, store } =
    await setUpLiveStore();
  await receiveText();
  await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
  await insertBroadcast(context, store.id, { state: 'live' });

  await receiveText();
  await deliverOutbox();

  expect(sentLinks).toHaveLength(2);
});

it.each([
  [{ text: 'Hello' }, 'no_nickname'],
  [{ receivingNumber: '1588-0000' }, 'unknown_number'],
  [{ fromNumber: '02-345-6789' }, 'invalid_sender'],
])('stores nothing for %j', async (fields, outcome) => {
  const { receiveText, listRequests } = await setUpLiveStore();

  expect(await receiveText(fields)).toEqual({ outcome });
  expect(await listRequests()).toEqual([]);
});

it('stores nothing after the broadcast has ended', async () => {
  const { receiveText, listRequests, callAction, owner, broadcast } = await setUpLiveStore();
  await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });

  expect(await receiveText()).toEqual({ outcome: 'not_live' });
  expect(await listRequests()).toEqual([]);
});

it('refuses an unsigned text', async () => {
  const { webhookApp } = await setUpLiveStore();
  const event = {
    eventId: '1',
    receivingNumber: FIXTURE_RECEIVING_NUMBER,
    fromNumber: '010-2345-6789',
    text: 'minishop',
  };

  const response = await webhookApp.request('/inbound-text', { method: 'POST', body: JSON.stringify(event) });

  expect(response.status).toBe(401);
});

describe('after a failed send', () => {
  async function failFirstSend() {
    const test = await setUpLiveStore();
    test.fakes.gateway.setFailing(true);
    await test.receiveText();
    await test.deliverOutbox();
    return test;
  }

  it('counts the phone as failed once, however often the send fails', async () => {
    const { clock, deliverOutbox, getSummary, listResults } = await failFirstSend();

    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
      clock.advance(HOUR_MS);
      await deliverOutbox();
    }

    expect(await listResults()).toEqual(['failed']);
    expect(await getSummary()).toMatchObject({ sent_count: 0, failed_count: 1 });
  });

  it('retries by itself', async () => {
    const { fakes, clock, deliverOutbox, getSummary, listRequests } = await failFirstSend();
    fakes.gateway.setFailing(false);

    clock.advance(MINUTE_MS);
    await deliverOutbox();

    expect(await listRequests()).toMatchObject([{ result: 'sent', sent_at: clock.getNowMs() }]);
    expect(await getSummary()).toMatchObject({ sent_count: 1, failed_count: 0 });
  });

  it("sends on the phone's next text, and drops the pending retry", async () => {
    const { fakes, clock, deliverOutbox, getSummary, listResults, receiveText, sentLinks } =
      await failFirstSend();
    fakes.gateway.setFailing(false);

    await receiveText();
    await deliverOutbox();
    clock.advance(MINUTE_MS);
    await deliverOutbox();

    expect(await listResults()).toEqual(['failed', 'sent']);
    expect(sentLinks).toHaveLength(1);
    expect(await getSummary()).toMatchObject({ sent_count: 1, failed_count: 0 });
  });
});
