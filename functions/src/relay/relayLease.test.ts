import { getChatRelayId, MINUTE_MS } from '@dangol/domain';
import { expect, it } from 'vitest';
import { waitUntil } from '../../../dev/process/waitUntil';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { RELAY_HANDOVER_AFTER_MS, relayChat } from './relayChat';
import { claimRelayLease } from './relayLease';
import { runRelayStep } from './runRelayStep';

it('gives the lease to one of two simultaneous invocations', async () => {
  const { context, broadcast } = await createSimulcastTest();
  const relayId = getChatRelayId(broadcast.id, 'video_a');

  const claims = await Promise.all([claimRelayLease(context, relayId), claimRelayLease(context, relayId)]);

  expect(claims.filter(Boolean)).toHaveLength(1);
});

it('returns at once while another invocation holds the lease', async () => {
  const { context, broadcast, startRelay } = await createSimulcastTest();
  const youtube = await startRelay('video_a');

  await relayChat(context, getChatRelayId(broadcast.id, 'video_a'));

  expect(youtube.chatReadCount).toBe(1);
});

it('invokes a crashed relay again once its lease has expired', async () => {
  const { startRelay, clock, runScheduledJobs, getRelay } = await createSimulcastTest();
  await startRelay('video_a');
  await runScheduledJobs();
  expect((await getRelay('video_a'))?.restart_count).toBe(0);

  clock.advance(2 * MINUTE_MS);
  await runScheduledJobs();

  expect((await getRelay('video_a'))?.restart_count).toBe(1);
});

it('continues from the saved cursor after a crash', async () => {
  const { startRelay, runStep, crashInvocation, clock, listBodies } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  youtube.maxPageSize = 1;
  for (const body of ['before', 'after']) youtube.postComment({ authorName: 'Sora', body });
  await runStep('video_a');
  crashInvocation('video_a');

  clock.advance(2 * MINUTE_MS);
  await runStep('video_a');

  expect(await listBodies()).toEqual(['before', 'after']);
  expect(youtube.broadcasts).toHaveLength(1);
});

it('lets an invocation that lost its lease write nothing', async () => {
  const { startRelay, runStep, context, broadcast, clock, listBodies } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  clock.advance(2 * MINUTE_MS);
  await claimRelayLease(context, getChatRelayId(broadcast.id, 'video_a'));
  youtube.postComment({ authorName: 'Sora', body: 'Hello' });

  expect(await runStep('video_a')).toBeNull();
  expect(await listBodies()).toEqual([]);
});

it('hands over before the function timeout, with no loss or duplicate', async () => {
  const { context, broadcast, fakes, clock, listBodies, getRelay, runStep } = await createSimulcastTest();
  const youtube = fakes.social.video_a;
  const invocation = relayChat(context, getChatRelayId(broadcast.id, 'video_a'));
  await waitUntil(() => youtube.postComment({ authorName: 'Sora', body: 'before' }), {
    description: 'the chat is open',
  });
  await waitUntil(async () => (await listBodies()).length === 1, { description: 'the comment is stored' });

  clock.advance(RELAY_HANDOVER_AFTER_MS);
  await invocation;
  youtube.postComment({ authorName: 'Sora', body: 'after' });
  await runStep('video_a');

  expect((await getRelay('video_a'))?.restart_count).toBe(1);
  expect(await listBodies()).toEqual(['before', 'after']);
});

it('ends a platform broadcast whose creation finished after the end', async () => {
  const { context, broadcast, fakes, callAction, owner, deliverOutbox } = await createSimulcastTest();
  const state = await claimRelayLease(context, getChatRelayId(broadcast.id, 'video_b'));
  await callAction(owner, 'endBroadcast', { broadcastId: broadcast.id });
  await deliverOutbox();

  await runRelayStep(context, state!);

  expect(fakes.social.video_b.broadcasts).toMatchObject([{ status: 'ended' }]);
});
