import { MINUTE_MS, SOCIAL_CHAT_KINDS } from '@dangol/domain';
import { expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { findDocument } from '../core/documents';
import { getBroadcastUrl } from '../core/publicUrls';
import { listSimulcastDestinations } from './simulcast';

const instagram = {
  streamUrl: 'rtmps://edgetee-upload-icn2-1.xx.fbcdn.net:443/rtmp/',
  streamKey: '179?s_bl=1&a=Ab',
};

it('lists all three destinations with their stream keys', async () => {
  const { runStep, callAction, staff, broadcast, context, fakes } = await createSimulcastTest();
  await callAction(staff, 'saveInstagramDestination', { broadcastId: broadcast.id, ...instagram });

  for (const source of SOCIAL_CHAT_KINDS) await runStep(source);

  expect(await listSimulcastDestinations(context, broadcast)).toEqual([
    {
      kind: 'video_a',
      url: expect.stringMatching(`/live2/${fakes.social.video_a.broadcasts[0]?.streamKey}$`),
    },
    {
      kind: 'video_b',
      url: expect.stringMatching(`/rtmp/${fakes.social.video_b.broadcasts[0]?.streamKey}$`),
    },
    { kind: 'video_c', url: instagram.streamUrl + instagram.streamKey },
  ]);
});

it('lists the other platform while one fails to start', async () => {
  const { runStep, broadcast, context, fakes } = await createSimulcastTest();
  fakes.social.video_a.setFault('outage');

  for (const source of SOCIAL_CHAT_KINDS) await runStep(source);

  expect(await listSimulcastDestinations(context, broadcast)).toMatchObject([{ kind: 'video_b' }]);
});

it('tells a pause before the start from a pause of chat alone', async () => {
  const { startRelay, runStep, getRelay, fakes } = await createSimulcastTest();
  await startRelay('video_b');
  for (const source of SOCIAL_CHAT_KINDS) fakes.social[source].setFault('outage');

  for (const source of SOCIAL_CHAT_KINDS) await runStep(source);

  expect(await getRelay('video_a')).toMatchObject({ status: 'paused', has_remote_broadcast: false });
  expect(await getRelay('video_b')).toMatchObject({ status: 'paused', has_remote_broadcast: true });
});

it('keeps forwarding video after the tokens expire', async () => {
  const { startRelay, runStep, broadcast, context } = await createSimulcastTest();
  (await startRelay('video_a')).expireTokens();

  await runStep('video_a');

  expect(await listSimulcastDestinations(context, broadcast)).toMatchObject([{ kind: 'video_a' }]);
});

it.each(SOCIAL_CHAT_KINDS)("gives %s the title and the store's link", async (source) => {
  const { startRelay, broadcast, context, store } = await createSimulcastTest();

  expect((await startRelay(source)).broadcasts).toMatchObject([
    {
      title: broadcast.title,
      description: expect.stringContaining(getBroadcastUrl(context, store, broadcast.id)),
    },
  ]);
});

it("fits a title to YouTube's length and characters", async () => {
  const { startRelay } = await createSimulcastTest(`<특가> ${'코'.repeat(120)}`);

  expect((await startRelay('video_a')).broadcasts[0]?.title).toBe(`‹특가› ${'코'.repeat(95)}`);
});

it.each(SOCIAL_CHAT_KINDS)(
  'ends the broadcast on %s, stops its relay and deletes its key',
  async (source) => {
    const { startRelay, callAction, owner, broadcast, deliverOutbox, getRelay, runStep, context } =
      await createSimulcastTest();
    const platform = await startRelay(source);
    platform.receiveVideo();

    await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
    await deliverOutbox();

    expect(platform.broadcasts).toMatchObject([{ status: 'ended' }]);
    expect(await runStep(source)).toBeNull();
    expect((await getRelay(source))?.status).toBe('ended');
    expect(await findDocument(context, 'simulcasts', broadcast.id)).toBeNull();
  },
);

it('retries the end after an outage', async () => {
  const { startRelay, callAction, owner, broadcast, deliverOutbox, clock } = await createSimulcastTest();
  const facebook = await startRelay('video_b');
  facebook.setFault('outage');
  await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
  await deliverOutbox();
  facebook.setFault(null);

  clock.advance(MINUTE_MS);
  await deliverOutbox();

  expect(facebook.broadcasts).toMatchObject([{ status: 'ended' }]);
});

it('deletes a YouTube broadcast that never aired', async () => {
  const { startRelay, callAction, owner, broadcast, deliverOutbox } = await createSimulcastTest();
  const youtube = await startRelay('video_a');

  await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
  await deliverOutbox();

  expect(youtube.broadcasts).toEqual([]);
});

it('reports when an Instagram key was saved, and never the key', async () => {
  const { callAction, staff, broadcast, clock } = await createSimulcastTest();
  const broadcastId = broadcast.id;
  expect(await callAction(staff, 'getInstagramDestinationStatus', { broadcastId })).toEqual({
    savedAt: null,
  });

  await callAction(staff, 'saveInstagramDestination', { broadcastId, ...instagram });

  expect(await callAction(staff, 'getInstagramDestinationStatus', { broadcastId })).toEqual({
    savedAt: clock.getNowMs(),
  });
});

it('refuses an Instagram URL on another host', async () => {
  const { callAction, staff, broadcast } = await createSimulcastTest();
  const input = { broadcastId: broadcast.id, ...instagram, streamUrl: 'rtmp://video.example/live' };

  await expect(callAction(staff, 'saveInstagramDestination', input)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

it("refuses an Instagram key for another store's broadcast", async () => {
  const { callAction, staff, context } = await createSimulcastTest();
  const otherBroadcast = await insertBroadcast(context, (await insertStore(context)).store.id);
  const input = { broadcastId: otherBroadcast.id, ...instagram };

  await expect(callAction(staff, 'saveInstagramDestination', input)).rejects.toMatchObject({
    code: 'not_found',
  });
});
