import { DAY_MS, MINUTE_MS } from '@dangol/domain';
import { describe, expect, it, vi } from 'vitest';
import { createChatScenario } from '../../test/createChatScenario';
import { deleteExpiredDocuments } from '../core/deleteExpiredDocuments';
import { appendChatMessages, appendChatMessagesInTransaction } from './appendChatMessages';

describe('appendChatMessages', () => {
  it('stores a, b, c when polls return [a, b] and then [b, c]', async () => {
    const { context, store, buildIncoming, listBodies } = await createChatScenario();

    await appendChatMessages(context, store.id, [buildIncoming('a'), buildIncoming('b')]);
    await appendChatMessages(context, store.id, [buildIncoming('b'), buildIncoming('c')]);

    expect(await listBodies()).toEqual(['a', 'b', 'c']);
  });

  it('keeps both messages when two viewers write the same text', async () => {
    const { insertMessage, listBodies } = await createChatScenario();

    await Promise.all([insertMessage('first', { body: '저요' }), insertMessage('second', { body: '저요' })]);

    expect(await listBodies()).toEqual(['저요', '저요']);
  });

  it('keeps both messages when two sources use the same external id', async () => {
    const { insertMessage, listMessages } = await createChatScenario();

    await insertMessage('1', { source: 'video_a' });
    await insertMessage('1', { source: 'video_b' });

    expect((await listMessages()).map((message) => message.source)).toEqual(['video_a', 'video_b']);
  });

  it('keeps the first position of a message that one batch holds twice', async () => {
    const { context, store, buildIncoming, listBodies } = await createChatScenario();

    await appendChatMessages(context, store.id, [buildIncoming('a'), buildIncoming('b'), buildIncoming('a')]);

    expect(await listBodies()).toEqual(['a', 'b']);
  });

  it('leaves a hidden message hidden when it arrives again', async () => {
    const { callAction, staff, insertMessage, listMessages } = await createChatScenario();
    const messageId = await insertMessage('spam');
    await callAction(staff, 'setChatMessageHidden', { messageId, isHidden: true });

    await insertMessage('spam');

    expect(await listMessages()).toMatchObject([{ hidden: true }]);
  });

  it('orders a late platform message by arrival and not by its own time', async () => {
    const { clock, insertMessage, listBodies } = await createChatScenario();

    await insertMessage('store', { source: 'store' });
    await insertMessage('delayed', { sentAtMs: clock.getNowMs() - MINUTE_MS });

    expect(await listBodies()).toEqual(['store', 'delayed']);
  });

  it('commits 100 concurrent calls in one transaction, in call order', async () => {
    const { context, insertMessage, listBodies } = await createChatScenario();
    const runTransaction = vi.spyOn(context.firestore, 'runTransaction');
    const bodies = Array.from({ length: 100 }, (_, index) => `message ${index}`);

    await Promise.all(bodies.map((body) => insertMessage(body)));

    expect(runTransaction).toHaveBeenCalledTimes(1);
    expect(await listBodies()).toEqual(bodies);
  });

  it('lists a message under its source and a question under questions', async () => {
    const { insertMessage, listBodies } = await createChatScenario();

    await insertMessage('Lovely', { source: 'video_b' });
    await insertMessage('Is it lined?');

    expect(await listBodies('video_b')).toEqual(['Lovely']);
    expect(await listBodies('questions')).toEqual(['Is it lined?']);
  });

  it('expires platform messages within 30 days and keeps store messages', async () => {
    const { context, clock, insertMessage, listBodies } = await createChatScenario();
    await insertMessage('platform');
    await insertMessage('store', { source: 'store' });

    clock.advance(30 * DAY_MS);
    await deleteExpiredDocuments(context);

    expect(await listBodies()).toEqual(['store']);
  });

  it("stores nothing when the caller's transaction fails", async () => {
    const { context, store, buildIncoming, listBodies } = await createChatScenario();

    const commit = context.firestore.runTransaction(async (transaction) => {
      await appendChatMessagesInTransaction(context, transaction, store.id, [buildIncoming('a')]);
      throw new Error('Lease lost');
    });

    await expect(commit).rejects.toThrow('Lease lost');
    expect(await listBodies()).toEqual([]);
  });
});
