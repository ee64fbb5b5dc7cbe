import { randomUUID } from 'node:crypto';
import { REPLY_LIFETIME_MS, type SellerActionInput, type SocialReplyPayload } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { createChatScenario } from '../../test/createChatScenario';
import { getCollection, listDocuments } from '../core/documents';
import { recordReplyDelivery } from './recordReplyDelivery';

async function createReplyScenario() {
  const scenario = await createChatScenario();
  const { context, staff, broadcast, clock, callAction, listMessages } = scenario;
  return {
    ...scenario,
    sendReply: (overrides: Partial<SellerActionInput<'sendChatReply'>> = {}) =>
      callAction(staff, 'sendChatReply', {
        broadcastId: broadcast.id,
        replyId: randomUUID(),
        body: 'Fully lined',
        replyToMessageId: null,
        expiresAtMs: clock.getNowMs() + REPLY_LIFETIME_MS,
        ...overrides,
      }),
    getDeliveries: async () => (await listMessages()).find((message) => message.is_reply)?.deliveries,
    listEnqueuedReplies: async () => {
      const outboxMessages = await listDocuments(getCollection(context, 'outbox'));
      const payloads = outboxMessages.map((message) => message.payload as SocialReplyPayload);
      return payloads.sort((first, second) => first.source.localeCompare(second.source));
    },
  };
}

describe('sendChatReply', () => {
  it('sends a reply to all to the store and to each platform that has chat', async () => {
    const { sendReply, getDeliveries, listEnqueuedReplies } = await createReplyScenario();

    await sendReply();

    expect(await getDeliveries()).toEqual({
      store: { status: 'sent' },
      video_a: { status: 'sending' },
      video_b: { status: 'sending' },
    });
    expect(await listEnqueuedReplies()).toMatchObject([{ source: 'video_a' }, { source: 'video_b' }]);
  });

  it('sends a reply to a platform message to that platform only', async () => {
    const { insertMessage, sendReply, listEnqueuedReplies } = await createReplyScenario();
    const replyToMessageId = await insertMessage('comment-7', { source: 'video_b' });

    await sendReply({ replyToMessageId });

    expect(await listEnqueuedReplies()).toMatchObject([
      { source: 'video_b', replyTo: { externalId: 'comment-7', authorName: '민지맘' } },
    ]);
  });

  it('sends a reply to a store message to no platform', async () => {
    const { insertMessage, sendReply, getDeliveries } = await createReplyScenario();
    const replyToMessageId = await insertMessage('1', { source: 'store' });

    await sendReply({ replyToMessageId });

    expect(await getDeliveries()).toEqual({ store: { status: 'sent' } });
  });

  it('marks a question answered and lists the reply under questions', async () => {
    const { insertMessage, sendReply, listMessages } = await createReplyScenario();
    const replyToMessageId = await insertMessage('Is it lined?');

    await sendReply({ replyToMessageId });

    expect(await listMessages('questions')).toMatchObject([{ is_answered: true }, { body: 'Fully lined' }]);
  });

  it('accepts a repeated reply id after its expiry and sends nothing more', async () => {
    const { clock, sendReply, listBodies, listEnqueuedReplies } = await createReplyScenario();
    const input = { replyId: 'reply1', expiresAtMs: clock.getNowMs() + REPLY_LIFETIME_MS };
    await sendReply(input);
    clock.advance(2 * REPLY_LIFETIME_MS);

    await sendReply(input);

    expect(await listBodies()).toEqual(['Fully lined']);
    expect(await listEnqueuedReplies()).toHaveLength(2);
  });

  it('refuses a reply that arrives after its expiry', async () => {
    const { clock, sendReply, listBodies } = await createReplyScenario();

    const request = sendReply({ expiresAtMs: clock.getNowMs() - 1 });

    await expect(request).rejects.toMatchObject({ code: 'reply_expired' });
    expect(await listBodies()).toEqual([]);
  });

  it("limits a client's expiry to the reply lifetime", async () => {
    const { clock, sendReply, listEnqueuedReplies } = await createReplyScenario();

    await sendReply({ expiresAtMs: clock.getNowMs() + 10 * REPLY_LIFETIME_MS });

    expect((await listEnqueuedReplies())[0]?.expiresAtMs).toBe(clock.getNowMs() + REPLY_LIFETIME_MS);
  });

  it('refuses a blank body', async () => {
    const { sendReply } = await createReplyScenario();

    await expect(sendReply({ body: ' ' })).rejects.toMatchObject({ code: 'chat_message_empty' });
  });

  it('refuses a reply after the broadcast has ended', async () => {
    const { context, broadcast, sendReply } = await createReplyScenario();
    await getCollection(context, 'broadcasts').doc(broadcast.id).update({ state: 'ended' });

    await expect(sendReply()).rejects.toMatchObject({ code: 'chat_closed' });
  });
});

describe('recordReplyDelivery', () => {
  it('never replaces sent with failed', async () => {
    const { context, sendReply, getDeliveries } = await createReplyScenario();
    const destination = { ...(await sendReply()), source: 'video_a' } as const;
    await recordReplyDelivery(context, destination, { status: 'sent' });

    await recordReplyDelivery(context, destination, { status: 'failed', reason: 'unknown_outcome' });

    expect(await getDeliveries()).toMatchObject({ video_a: { status: 'sent' } });
  });
});

describe('retryChatReply', () => {
  it('enqueues only the failed destination, once, when two people retry', async () => {
    const { context, staff, callAction, sendReply, getDeliveries, listEnqueuedReplies } =
      await createReplyScenario();
    const { messageId } = await sendReply();
    await recordReplyDelivery(context, { messageId, source: 'video_a' }, { status: 'sent' });
    await recordReplyDelivery(
      context,
      { messageId, source: 'video_b' },
      { status: 'failed', reason: 'rejected' },
    );

    await callAction(staff, 'retryChatReply', { messageId });
    await callAction(staff, 'retryChatReply', { messageId });

    expect((await listEnqueuedReplies()).map(({ source }) => source)).toEqual([
      'video_a',
      'video_b',
      'video_b',
    ]);
    expect(await getDeliveries()).toMatchObject({ video_b: { status: 'sending' } });
  });
});
