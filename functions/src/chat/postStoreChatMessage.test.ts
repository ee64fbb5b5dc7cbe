import { randomUUID } from 'node:crypto';
import { MAX_CHAT_MESSAGE_LENGTH, type Member } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createChatScenario } from '../../test/createChatScenario';
import { postStoreChatMessage, type StoreChatRequest } from './postStoreChatMessage';

async function createBuyerScenario(memberOverrides: Partial<Member> = {}) {
  const scenario = await createChatScenario();
  const { context, store, broadcast } = scenario;
  const member = await insertMember(context, store.id, memberOverrides);
  const postMessage = (overrides: Partial<StoreChatRequest> = {}) =>
    postStoreChatMessage(context, store.id, {
      broadcastId: broadcast.id,
      memberId: member.id,
      requestId: randomUUID(),
      body: '저요',
      ...overrides,
    });
  return { ...scenario, member, postMessage };
}

describe('postStoreChatMessage', () => {
  it("stores the trimmed body under the member's name", async () => {
    const { member, postMessage, listMessages } = await createBuyerScenario();

    await postMessage({ body: ' Hello ' });

    expect(await listMessages()).toMatchObject([
      { source: 'store', body: 'Hello', author_name: member.name, is_returning_buyer: false },
    ]);
  });

  it('marks a member with a paid order as a returning buyer', async () => {
    const { postMessage, listMessages } = await createBuyerScenario({ paid_order_count: 1 });

    await postMessage();

    expect(await listMessages()).toMatchObject([{ is_returning_buyer: true }]);
  });

  it('stores one message for a repeated request id', async () => {
    const { postMessage, listBodies } = await createBuyerScenario();

    await Promise.all([postMessage({ requestId: 'same' }), postMessage({ requestId: 'same' })]);

    expect(await listBodies()).toEqual(['저요']);
  });

  it('refuses a body above the length limit', async () => {
    const { postMessage } = await createBuyerScenario();

    const request = postMessage({ body: 'a'.repeat(MAX_CHAT_MESSAGE_LENGTH + 1) });

    await expect(request).rejects.toMatchObject({ code: 'chat_message_too_long' });
  });

  it('refuses the eleventh message in ten seconds', async () => {
    const { postMessage } = await createBuyerScenario();
    await Promise.all(Array.from({ length: 10 }, () => postMessage()));

    await expect(postMessage()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('refuses a broadcast that is not live', async () => {
    const { context, store, postMessage } = await createBuyerScenario();
    const endedBroadcast = await insertBroadcast(context, store.id, { state: 'ended' });

    await expect(postMessage({ broadcastId: endedBroadcast.id })).rejects.toMatchObject({
      code: 'chat_closed',
    });
  });

  it("refuses another store's broadcast", async () => {
    const { context, postMessage } = await createBuyerScenario();
    const { store: otherStore } = await insertStore(context);
    const otherBroadcast = await insertBroadcast(context, otherStore.id, { state: 'live' });

    await expect(postMessage({ broadcastId: otherBroadcast.id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses a muted viewer without failing the others in the batch', async () => {
    const { context, store, staff, member, callAction, postMessage, listBodies } =
      await createBuyerScenario();
    const otherMember = await insertMember(context, store.id);
    await callAction(staff, 'setViewerMuted', { memberId: member.id, isMuted: true });

    const results = await Promise.allSettled([
      postMessage({ memberId: otherMember.id, body: 'first' }),
      postMessage({ body: 'muted' }),
      postMessage({ memberId: otherMember.id, body: 'second' }),
    ]);

    expect(results[1]).toMatchObject({ reason: { code: 'chat_muted' } });
    expect(await listBodies()).toEqual(['first', 'second']);
  });

  it('accepts a viewer again after unmuting', async () => {
    const { staff, member, callAction, postMessage, listBodies } = await createBuyerScenario();
    await callAction(staff, 'setViewerMuted', { memberId: member.id, isMuted: true });
    await callAction(staff, 'setViewerMuted', { memberId: member.id, isMuted: false });

    await postMessage();

    expect(await listBodies()).toEqual(['저요']);
  });
});
