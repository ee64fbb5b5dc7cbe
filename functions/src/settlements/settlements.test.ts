import { getSettlementId, MINUTE_MS, type Store } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createLiveScenario } from '../../test/createBroadcastScenario';
import { getCollection } from '../core/documents';
import { sendStatementHandler } from './sendStatementHandler';

/** An ended broadcast with ₩29,000 paid and ₩45,000 pending, whose mail is still in the outbox. */
async function createEndedScenario(storeOverrides: Partial<Store> = {}, productName?: string) {
  const scenario = await createLiveScenario(storeOverrides);
  const { callAction, staff, broadcastId } = scenario;
  await scenario.placeOrder(29_000, 'paid', productName);
  const pendingOrder = await scenario.placeOrder(45_000, 'pending');
  await scenario.endBroadcast();
  return {
    ...scenario,
    inbox: scenario.fakes.inbox,
    cancelPendingOrder: () =>
      callAction(staff, 'transitionOrders', { orderIds: [pendingOrder.id], toState: 'cancelled' }),
    reviseSettlement: (requestId?: string) =>
      callAction(staff, 'reviseSettlement', { broadcastId }, requestId),
    resendSettlement: (user = staff) =>
      callAction(user, 'resendSettlement', { settlementId: getSettlementId(broadcastId, 1) }),
  };
}

describe('statement mail', () => {
  it("goes to the store's statement address with the figures as HTML and text", async () => {
    const { deliverOutbox, inbox } = await createEndedScenario();

    await deliverOutbox();

    expect(inbox.mails).toMatchObject([
      {
        to: ['mina@minishop.example'],
        subject: '[Mini Shop] Settlement statement: Winter coat night · ₩74,000',
        text: expect.stringContaining('Commission: ₩0\nNet: ₩74,000'),
        html: expect.stringContaining('₩74,000'),
      },
    ]);
  });

  it("is written in the store's language", async () => {
    const { deliverOutbox, inbox } = await createEndedScenario({ language: 'ko' });

    await deliverOutbox();

    expect(inbox.mails[0]?.text).toContain('순매출: ₩74,000');
  });

  it("escapes the seller's text", async () => {
    const { deliverOutbox, inbox } = await createEndedScenario({ name: '<b>Shop</b>' }, '<img src=x> & coat');

    await deliverOutbox();

    expect(inbox.mails[0]?.html).toContain('&lt;img src=x&gt; &amp; coat');
    expect(inbox.mails[0]?.html).not.toMatch(/<img|<b>/);
  });

  it('is recorded as sent', async () => {
    const { clock, deliverOutbox, listSettlements } = await createEndedScenario();

    await deliverOutbox();

    expect(await listSettlements()).toMatchObject([{ mail_status: 'sent', sent_at: clock.getNowMs() }]);
  });

  it('is sent once the mail server recovers', async () => {
    const { clock, deliverOutbox, inbox } = await createEndedScenario();
    inbox.setFailing(true);
    await deliverOutbox();

    inbox.setFailing(false);
    clock.advance(MINUTE_MS);
    await deliverOutbox();

    expect(inbox.mails).toHaveLength(1);
  });

  it('is recorded as failed, with an alert, after the last attempt', async () => {
    const { clock, deliverOutbox, inbox, listSettlements, listAlertKinds } = await createEndedScenario();
    inbox.setFailing(true);

    for (let attempt = 0; attempt < sendStatementHandler.maxAttempts; attempt += 1) {
      await deliverOutbox();
      clock.advance(5 * MINUTE_MS);
    }

    expect(await listSettlements()).toMatchObject([{ mail_status: 'failed', sent_at: null }]);
    expect(await listAlertKinds()).toEqual(['statement_failed']);
  });
});

describe('resendSettlement', () => {
  it('mails the original figures to the current address', async () => {
    const { context, store, deliverOutbox, cancelPendingOrder, resendSettlement, inbox } =
      await createEndedScenario();
    await deliverOutbox();
    await cancelPendingOrder();
    await getCollection(context, 'stores')
      .doc(store.id)
      .update({ statement_email: 'books@minishop.example' });

    await resendSettlement();
    await deliverOutbox();

    expect(inbox.mails[1]).toMatchObject({ to: ['books@minishop.example'], text: inbox.mails[0]?.text });
  });

  it('adds no mail while one is being sent', async () => {
    const { deliverOutbox, resendSettlement, inbox } = await createEndedScenario();

    await resendSettlement();
    await deliverOutbox();

    expect(inbox.mails).toHaveLength(1);
  });

  it("refuses another store's owner", async () => {
    const { context, resendSettlement } = await createEndedScenario();

    await expect(resendSettlement((await insertStore(context)).owner)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('reviseSettlement', () => {
  it('adds a numbered statement and leaves the first unchanged', async () => {
    const { cancelPendingOrder, reviseSettlement, listSettlements } = await createEndedScenario();
    const [firstSettlement] = await listSettlements();
    await cancelPendingOrder();

    await reviseSettlement();

    expect(await listSettlements()).toEqual([
      firstSettlement,
      expect.objectContaining({ revision: 2, gross_krw: 74_000, cancelled_krw: 45_000, net_krw: 29_000 }),
    ]);
  });

  it('names the revision in its mail', async () => {
    const { deliverOutbox, cancelPendingOrder, reviseSettlement, inbox } = await createEndedScenario();
    await deliverOutbox();
    await cancelPendingOrder();

    await reviseSettlement();
    await deliverOutbox();

    expect(inbox.mails[1]?.subject).toContain('revision 2');
  });

  it('returns the same revision for a repeated request', async () => {
    const { cancelPendingOrder, reviseSettlement } = await createEndedScenario();
    await cancelPendingOrder();
    await reviseSettlement('same-request');

    expect(await reviseSettlement('same-request')).toEqual({ revision: 2 });
  });

  it('issues one revision when two people ask at once', async () => {
    const { cancelPendingOrder, reviseSettlement, listSettlements } = await createEndedScenario();
    await cancelPendingOrder();

    await Promise.allSettled([reviseSettlement(), reviseSettlement()]);

    expect((await listSettlements()).map(({ revision }) => revision)).toEqual([1, 2]);
  });

  it('refuses when nothing has changed', async () => {
    const { reviseSettlement } = await createEndedScenario();

    await expect(reviseSettlement()).rejects.toMatchObject({ code: 'settlement_unchanged' });
  });

  it('refuses while the broadcast is live', async () => {
    const { callAction, staff, broadcastId } = await createLiveScenario();

    await expect(callAction(staff, 'reviseSettlement', { broadcastId })).rejects.toMatchObject({
      code: 'settlement_not_ready',
    });
  });
});
