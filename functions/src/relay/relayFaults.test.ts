import { HOUR_MS, MINUTE_MS, SOCIAL_CHAT_KINDS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { createDevSocialPlatforms } from '../../../dev/fakes/social/createDevSocialPlatforms';
import { connectFixtureChannels } from '../../../dev/fixtures/channelFixtures';
import { createSimulcastTest } from '../../test/createSimulcastTest';
import { findDocument } from '../core/documents';

describe.each(SOCIAL_CHAT_KINDS)('when the tokens of %s expire', (source) => {
  async function expireDuringBroadcast() {
    const test = await createSimulcastTest();
    const platform = await test.startRelay(source);
    platform.postComment({ authorName: 'Sora', body: 'before' });
    await test.runStep(source);
    platform.expireTokens();
    await test.runStep(source);
    return { ...test, platform };
  }

  it('sets the channel to error, pauses its chat and keeps the broadcast live', async () => {
    const { getChannel, getRelay, context, broadcast } = await expireDuringBroadcast();

    expect(await getChannel(source)).toMatchObject({ status: 'error', last_error: 'token_expired' });
    expect(await getRelay(source)).toMatchObject({ status: 'paused', pause_reason: 'token_expired' });
    expect((await findDocument(context, 'broadcasts', broadcast.id))?.state).toBe('live');
  });

  it('alerts the owner once, although a reply fails too', async () => {
    const { sendReply, deliverOutbox, fakes, owner } = await expireDuringBroadcast();
    await sendReply('Hello');

    await deliverOutbox();
    await deliverOutbox();

    expect(fakes.gateway.pushMessages.filter(({ userId }) => userId === owner.userId)).toHaveLength(1);
  });

  it('stops polling until the owner reconnects', async () => {
    const { runStep, clock, platform } = await expireDuringBroadcast();
    const { chatReadCount } = platform;
    clock.advance(HOUR_MS);

    expect(await runStep(source)).toBeNull();
    expect(platform.chatReadCount).toBe(chatReadCount);
  });

  it('resumes the same platform broadcast where it stopped after a reconnection', async () => {
    const { runStep, platform, context, fakes, store, listBodies, getRelay } = await expireDuringBroadcast();
    platform.postComment({ authorName: 'Sora', body: 'missed' });

    await connectFixtureChannels(context, fakes.social, store.id, [source]);
    await runStep(source);

    expect(await listBodies()).toEqual(['before', 'missed']);
    expect(await getRelay(source)).toMatchObject({ status: 'active', pause_reason: null });
    expect(platform.broadcasts).toHaveLength(1);
  });
});

it('creates the platform broadcast after a reconnection if the tokens had expired before the start', async () => {
  const { runStep, context, fakes, store } = await createSimulcastTest();
  fakes.social.video_a.expireTokens();
  await runStep('video_a');

  await connectFixtureChannels(context, fakes.social, store.id, ['video_a']);
  await runStep('video_a');

  expect(fakes.social.video_a.broadcasts).toHaveLength(1);
});

it('refreshes a refused YouTube access token without pausing', async () => {
  const { startRelay, runStep, listBodies, getChannel } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  youtube.expireAccessTokens();
  youtube.postComment({ authorName: 'Sora', body: 'Hello' });

  await runStep('video_a');

  expect(await listBodies()).toEqual(['Hello']);
  expect((await getChannel('video_a'))?.status).toBe('connected');
});

it('refreshes a YouTube access token once when its hour is over', async () => {
  const { startRelay, runStep, clock } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  const secretCount = youtube.secrets.length;
  clock.advance(HOUR_MS);

  await runStep('video_a');
  await runStep('video_a');

  expect(youtube.secrets).toHaveLength(secretCount + 1);
});

it.each([
  ['video_a', 'quota', 'quota_exceeded'],
  ['video_a', 'throttle', 'throttled'],
  ['video_a', 'outage', 'outage'],
  ['video_b', 'throttle', 'throttled'],
  ['video_b', 'outage', 'outage'],
] as const)('pauses %s on %s as %s, without asking to reconnect', async (source, fault, expectedReason) => {
  const { startRelay, runStep, getRelay, getChannel, context, broadcast } = await createSimulcastTest();
  (await startRelay(source)).setFault(fault);

  await runStep(source);

  expect(await getRelay(source)).toMatchObject({ status: 'paused', pause_reason: expectedReason });
  expect(await getChannel(source)).toMatchObject({ status: 'connected', last_error: null });
  expect((await findDocument(context, 'broadcasts', broadcast.id))?.state).toBe('live');
});

it('doubles the wait during an outage, up to 30 seconds', async () => {
  const { startRelay, runStep } = await createSimulcastTest();
  (await startRelay('video_a')).setFault('outage');

  const delaysMs = [];
  while (delaysMs.length < 6) delaysMs.push((await runStep('video_a'))?.delayMs);

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it.each([
  ['video_a', 5],
  ['video_b', 3],
] as const)('leaves %s alone for %i minutes after its quota is exhausted', async (source, waitMinutes) => {
  const { startRelay, runStep, getRelay, clock } = await createSimulcastTest();
  const platform = await startRelay(source);
  platform.setFault('quota');
  await runStep(source);
  platform.setFault(null);

  clock.advance(waitMinutes * MINUTE_MS - 1);
  await runStep(source);
  expect((await getRelay(source))?.status).toBe('paused');

  clock.advance(1);
  await runStep(source);
  expect((await getRelay(source))?.status).toBe('active');
});

it('pauses a platform that stops answering, continues the other, and then stores missed messages once', async () => {
  const { startRelay, runStep, getRelay, listBodies, context, fakes, clock } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  const facebook = await startRelay('video_b');
  const { video_a: defaultAdapter } = context.socialPlatforms;
  context.socialPlatforms.video_a = createDevSocialPlatforms(`${fakes.url}/social`, {
    requestTimeoutMs: 200,
  }).video_a;
  youtube.setFault('stall');
  youtube.postComment({ authorName: 'Sora', body: 'missed' });
  facebook.postComment({ authorName: 'Hana', body: 'meanwhile' });

  await Promise.all([runStep('video_a'), runStep('video_b')]);
  expect(await getRelay('video_a')).toMatchObject({ status: 'paused', pause_reason: 'outage' });
  expect(await listBodies()).toEqual(['meanwhile']);

  clock.advance(30_000);
  context.socialPlatforms.video_a = defaultAdapter;
  youtube.setFault(null);
  await runStep('video_a');
  await runStep('video_a');
  expect((await getRelay('video_a'))?.status).toBe('active');
  expect(await listBodies()).toEqual(['meanwhile', 'missed']);
});

it.each(SOCIAL_CHAT_KINDS)('sets %s to error when the account may no longer go live', async (source) => {
  const { runStep, getChannel, fakes } = await createSimulcastTest();
  fakes.social[source].accounts[0]!.isEligible = false;

  await runStep(source);

  expect(await getChannel(source)).toMatchObject({ status: 'error', last_error: 'account_ineligible' });
});

it('stops for good when the chat is closed on YouTube', async () => {
  const { startRelay, runStep, getRelay } = await createSimulcastTest();
  (await startRelay('video_a')).broadcasts[0]!.status = 'ended';

  expect(await runStep('video_a')).toBeNull();
  expect(await getRelay('video_a')).toMatchObject({ status: 'paused', pause_reason: 'chat_closed' });
});
