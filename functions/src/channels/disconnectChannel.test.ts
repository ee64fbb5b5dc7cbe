import { getChannelId, MINUTE_MS, SOCIAL_CHAT_KINDS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { connectFixtureChannels } from '../../../dev/fixtures/channelFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { createTestServer } from '../../test/createTestServer';
import { findDocument, listDocuments, queryStoreDocuments } from '../core/documents';
import { revokeStoreTokens } from './revokeStoreTokens';

async function setUpConnectedStore() {
  const server = await createTestServer();
  const { store, owner } = await insertStore(server.context);
  await connectFixtureChannels(server.context, server.fakes.social, store.id);
  return { ...server, store, owner };
}

describe.each(SOCIAL_CHAT_KINDS)('disconnecting %s', (kind) => {
  it('deletes and revokes its tokens', async () => {
    const { callAction, owner, deliverOutbox, fakes, context, store } = await setUpConnectedStore();

    await callAction(owner, 'disconnectChannel', { kind });
    await deliverOutbox();

    const channelId = getChannelId(store.id, kind);
    expect(await findDocument(context, 'channels', channelId)).toMatchObject({
      status: 'disconnected',
      account_name: null,
    });
    expect(await findDocument(context, 'channel_credentials', channelId)).toBeNull();
    expect(fakes.social[kind].grants).toMatchObject([{ isRevoked: true }]);
  });

  it('revokes later if the platform is down', async () => {
    const { callAction, owner, deliverOutbox, fakes, clock } = await setUpConnectedStore();
    fakes.social[kind].setFault('outage');
    await callAction(owner, 'disconnectChannel', { kind });
    await deliverOutbox();
    expect(fakes.social[kind].grants).toMatchObject([{ isRevoked: false }]);

    fakes.social[kind].setFault(null);
    clock.advance(MINUTE_MS);
    await deliverOutbox();

    expect(fakes.social[kind].grants).toMatchObject([{ isRevoked: true }]);
  });
});

it('does not revoke a grant after the store has connected again', async () => {
  const { callAction, owner, deliverOutbox, fakes, context, store } = await setUpConnectedStore();
  await callAction(owner, 'disconnectChannel', { kind: 'video_a' });
  await connectFixtureChannels(context, fakes.social, store.id, ['video_a']);

  await deliverOutbox();

  expect(fakes.social.video_a.grants).toMatchObject([{ isRevoked: false }, { isRevoked: false }]);
});

it('refuses to disconnect a channel that carries the live broadcast', async () => {
  const { callAction, owner } = await createSimulcastTest();

  await expect(callAction(owner, 'disconnectChannel', { kind: 'video_a' })).rejects.toMatchObject({
    code: 'channel_in_use',
  });
});

it("deletes a scheduled broadcast's Instagram key", async () => {
  const { callAction, owner, context, store } = await setUpConnectedStore();
  const broadcastId = (await insertBroadcast(context, store.id)).id;
  const destination = { streamUrl: 'rtmps://live-upload.instagram.com:443/rtmp/', streamKey: 'key' };
  await callAction(owner, 'saveInstagramDestination', { broadcastId, ...destination });

  await callAction(owner, 'disconnectChannel', { kind: 'video_c' });

  expect(await callAction(owner, 'getInstagramDestinationStatus', { broadcastId })).toEqual({
    savedAt: null,
  });
});

it("revokes a purged store's tokens, dead ones included, and frees its messenger", async () => {
  const { fakes, context, store } = await setUpConnectedStore();
  fakes.social.video_b.expireTokens();

  await revokeStoreTokens(context, store.id);

  expect(fakes.social.video_a.grants).toMatchObject([{ isRevoked: true }]);
  expect(await listDocuments(queryStoreDocuments(context, 'channel_credentials', store.id))).toEqual([]);
  expect(await listDocuments(queryStoreDocuments(context, 'messenger_claims', store.id))).toEqual([]);
});
