import { HOUR_MS, MINUTE_MS, SOCIAL_CHAT_KINDS } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { createSimulcastTest } from '../../test/createSimulcastTest';

describe.each(SOCIAL_CHAT_KINDS)('a reply to %s', (source) => {
  it('is posted and marked as sent', async () => {
    const { startRelay, sendReply, deliverOutbox, getDeliveries } = await createSimulcastTest();
    const platform = await startRelay(source);
    const messageId = await sendReply('Fully lined!');

    await deliverOutbox();

    expect(platform.replies).toEqual([{ body: 'Fully lined!', replyToId: null }]);
    expect((await getDeliveries(messageId))?.[source]).toEqual({ status: 'sent' });
  });

  it('is not shown again when the relay reads it back', async () => {
    const { startRelay, sendReply, deliverOutbox, runStep, listBodies } = await createSimulcastTest();
    await startRelay(source);
    await sendReply('Fully lined!');
    await deliverOutbox();

    await runStep(source);

    expect(await listBodies()).toEqual(['Fully lined!']);
  });

  it('is neither repeated nor shown twice after an unknown outcome', async () => {
    const { startRelay, sendReply, deliverOutbox, getDeliveries, clock, runStep, listBodies } =
      await createSimulcastTest();
    const platform = await startRelay(source);
    platform.dropNextReplyResponse();
    const messageId = await sendReply('Fully lined!');
    await deliverOutbox();

    await runStep(source);
    clock.advance(HOUR_MS);
    await deliverOutbox();

    expect(platform.replies).toHaveLength(1);
    expect((await getDeliveries(messageId))?.[source]).toEqual({
      status: 'failed',
      reason: 'unknown_outcome',
    });
    expect(await listBodies()).toEqual(['Fully lined!']);
  });

  it('fails as unavailable when the tokens have expired', async () => {
    const { startRelay, sendReply, deliverOutbox, getDeliveries } = await createSimulcastTest();
    (await startRelay(source)).expireTokens();
    const messageId = await sendReply('Fully lined!');

    await deliverOutbox();

    expect((await getDeliveries(messageId))?.[source]).toEqual({
      status: 'failed',
      reason: 'channel_unavailable',
    });
  });
});

it("keeps a viewer's comment that repeats a reply, and what the seller typed on the platform", async () => {
  const { startRelay, sendReply, deliverOutbox, runStep, listBodies } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  await sendReply('감사합니다');
  await deliverOutbox();
  youtube.postComment({ authorName: 'Sora', body: '감사합니다' });
  youtube.postComment({ authorName: 'Mini Shop TV', body: 'Typed in Studio', isFromSeller: true });

  await runStep('video_a');

  expect(await listBodies()).toEqual(['감사합니다', '감사합니다', 'Typed in Studio']);
});

it.each([
  ['Yes!', '@sora_k Yes!'],
  ['가'.repeat(200), '가'.repeat(200)],
])('mentions the YouTube viewer if the limit allows (case %#)', async (body, expectedBody) => {
  const { startRelay, sendReply, deliverOutbox, runStep, listMessages } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  youtube.postComment({ authorName: '@sora_k', body: 'Is it lined?' });
  await runStep('video_a');
  await sendReply(body, (await listMessages())[0]!.id);

  await deliverOutbox();
  await runStep('video_a');

  expect(youtube.replies).toMatchObject([{ body: expectedBody }]);
  expect(await listMessages()).toHaveLength(2);
});

it('answers a Facebook comment in its thread', async () => {
  const { startRelay, sendReply, deliverOutbox, runStep, listMessages } = await createSimulcastTest();
  const facebook = await startRelay('video_b');
  facebook.postComment({ id: '1_2', authorName: 'Hana', body: 'Is it lined?' });
  await runStep('video_b');
  await sendReply('Yes!', (await listMessages())[0]!.id);

  await deliverOutbox();

  expect(facebook.replies).toEqual([{ body: 'Yes!', replyToId: '1_2' }]);
});

it('starts no send after the reply has expired', async () => {
  const { startRelay, sendReply, deliverOutbox, getDeliveries, clock } = await createSimulcastTest();
  const youtube = await startRelay('video_a');
  const messageId = await sendReply('Too late');
  clock.advance(2 * MINUTE_MS);

  await deliverOutbox();

  expect(youtube.replies).toEqual([]);
  expect((await getDeliveries(messageId))?.video_a).toEqual({ status: 'failed', reason: 'expired' });
});
