import { expect, it } from 'vitest';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { createChatScenario } from '../../test/createChatScenario';
import { createTestShop } from '../../test/createTestShop';
import { findDocument } from '../core/documents';

async function createScenario() {
  const shop = await createTestShop({ stock: 10, price_krw: 29_000 });
  const member = await insertMember(shop.context, shop.store.id, {
    name: '김민지',
    phoneNumber: '+821023456789',
  });
  async function eraseMember(): Promise<void> {
    await shop.callAction(shop.owner, 'eraseMember', { memberId: member.id });
    await shop.deliverOutbox();
  }
  return { ...shop, member, eraseMember };
}

it("removes the member's own personal fields", async () => {
  const { eraseMember, getMember, placeOrder, member } = await createScenario();
  await placeOrder({ memberId: member.id, state: 'shipped' });

  await eraseMember();

  expect(await getMember(member)).toMatchObject({
    name: '',
    phone_hash: '',
    phone_enc: '',
    phone_masked: '',
    address_enc: null,
    search_tokens: [],
  });
});

it('removes the personal fields of their orders', async () => {
  const { eraseMember, getOrder, placeOrder, member } = await createScenario();
  const order = await placeOrder({ memberId: member.id, state: 'shipped', depositorName: '김민지' });

  await eraseMember();

  const erasedOrder = await getOrder(order);
  expect(erasedOrder).toMatchObject({
    member_name: '',
    phone_masked: '',
    depositor_name: null,
    address_enc: null,
  });
  expect(JSON.stringify(erasedOrder)).not.toContain('민지');
});

it('keeps the items and amounts of their orders', async () => {
  const { eraseMember, getOrder, placeOrder, member } = await createScenario();
  const order = await placeOrder({ memberId: member.id, state: 'shipped' });

  await eraseMember();

  expect(await getOrder(order)).toMatchObject({ items: order.items, total_krw: 29_000, state: 'shipped' });
});

it("leaves another member's order untouched", async () => {
  const { eraseMember, getOrder, placeOrder } = await createScenario();
  const otherOrder = await placeOrder({ state: 'shipped' });

  await eraseMember();

  expect(await getOrder(otherOrder)).toEqual(otherOrder);
});

it.each(['pending', 'paid', 'confirmed'] as const)('refuses while an order is %s', async (state) => {
  const { eraseMember, placeOrder, member } = await createScenario();
  await placeOrder({ memberId: member.id, state });

  await expect(eraseMember()).rejects.toMatchObject({ code: 'member_has_open_orders' });
});

it('refuses while a refund is due', async () => {
  const { eraseMember, placeOrder, transitionOrder, member } = await createScenario();
  await transitionOrder(await placeOrder({ memberId: member.id, state: 'paid' }), 'cancelled');

  await expect(eraseMember()).rejects.toMatchObject({ code: 'member_has_open_orders' });
});

it('refuses staff', async () => {
  const { callAction, staff, member } = await createScenario();

  await expect(callAction(staff, 'eraseMember', { memberId: member.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it("deletes their chat messages and their name in the seller's replies", async () => {
  const chat = await createChatScenario();
  const { context, store } = chat;
  const member = await insertMember(context, store.id, { name: '김민지' });
  const messageId = await chat.insertMessage('question', {
    source: 'store',
    authorName: member.name,
    buyer: { memberId: member.id, isReturning: false },
  });
  await chat.callAction(chat.staff, 'sendChatReply', {
    broadcastId: chat.broadcast.id,
    replyId: 'reply-0001',
    body: 'Yes',
    replyToMessageId: messageId,
    expiresAtMs: context.clock.getNowMs() + 10_000,
  });

  await chat.callAction({ ...chat.staff, userId: store.owner_id }, 'eraseMember', { memberId: member.id });
  await chat.deliverOutbox();

  expect(await findDocument(context, 'chat_messages', messageId)).toBeNull();
  expect(await chat.listMessages()).toMatchObject([{ body: 'Yes', reply_to: { author_name: '' } }]);
});

it('deletes more chat messages than one query can name', async () => {
  const chat = await createChatScenario();
  const { context, store } = chat;
  const member = await insertMember(context, store.id);
  const buyer = { memberId: member.id, isReturning: false };
  await Promise.all(
    Array.from({ length: 31 }, (_, index) =>
      chat.insertMessage(`message${index}`, { source: 'store', buyer }),
    ),
  );

  await chat.callAction({ ...chat.staff, userId: store.owner_id }, 'eraseMember', { memberId: member.id });
  await chat.deliverOutbox();

  expect(await chat.listMessages()).toEqual([]);
});
