import { INGEST_IDLE_TIMEOUT_MS, type Order } from '@dangol/domain';
import { describe, expect, it } from 'vitest';
import { insertBroadcast } from '../../../dev/fixtures/broadcastFixtures';
import { insertMember } from '../../../dev/fixtures/memberFixtures';
import { placeFixtureOrder } from '../../../dev/fixtures/orderFixtures';
import { insertProduct } from '../../../dev/fixtures/productFixtures';
import { insertStore } from '../../../dev/fixtures/storeFixtures';
import { createBroadcastScenario, createLiveScenario } from '../../test/createBroadcastScenario';

describe('endBroadcast', () => {
  it('settles paid, pending and cancelled orders to the won', async () => {
    const { placeOrder, endBroadcast, listSettlements } = await createLiveScenario();
    await placeOrder(29_000, 'paid');
    await placeOrder(45_000, 'pending');
    await placeOrder(12_000, 'cancelled');

    await endBroadcast();

    expect(await listSettlements()).toMatchObject([
      {
        revision: 1,
        order_count: 3,
        gross_krw: 86_000,
        cancelled_krw: 12_000,
        net_krw: 74_000,
        received_krw: 29_000,
        pending_krw: 45_000,
      },
    ]);
  });

  it('leaves out an order placed before the start', async () => {
    const { placeOrder, sendHeartbeat, endBroadcast, listSettlements } = await createBroadcastScenario();
    await placeOrder(29_000, 'paid');
    await sendHeartbeat();

    await endBroadcast();

    expect(await listSettlements()).toMatchObject([{ order_count: 0, net_krw: 0 }]);
  });

  it("lets the store's next broadcast start", async () => {
    const { context, store, endBroadcast, isPublishAuthorized } = await createLiveScenario();
    const nextBroadcast = await insertBroadcast(context, store.id);

    await endBroadcast();

    expect(await isPublishAuthorized(nextBroadcast)).toBe(true);
  });

  it('does not disturb the next live broadcast when it is repeated', async () => {
    const { context, store, endBroadcast, getStore } = await createLiveScenario();
    await endBroadcast();
    const nextBroadcast = await insertBroadcast(context, store.id, { state: 'live' });

    await endBroadcast();

    expect((await getStore()).live_broadcast_id).toBe(nextBroadcast.id);
  });

  it('refuses a broadcast that has not started', async () => {
    const { endBroadcast } = await createBroadcastScenario();

    await expect(endBroadcast()).rejects.toMatchObject({ code: 'broadcast_not_started' });
  });

  it("refuses another store's owner", async () => {
    const { context, endBroadcast } = await createLiveScenario();
    const { owner } = await insertStore(context);

    await expect(endBroadcast(owner)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('gives one settlement and one mail when owner, staff and the idle timeout end it at once', async () => {
    const scenario = await createLiveScenario();
    await scenario.placeOrder(29_000, 'paid');
    scenario.clock.advance(INGEST_IDLE_TIMEOUT_MS);

    await Promise.all([
      scenario.endBroadcast(scenario.owner),
      scenario.endBroadcast(scenario.staff),
      scenario.runScheduledJobs(),
    ]);
    await scenario.deliverOutbox();

    expect(await scenario.listSettlements()).toHaveLength(1);
    expect(scenario.fakes.inbox.mails).toHaveLength(1);
  });

  it('makes each order that races the end either part of the statement or a plain store order', async () => {
    const { context, store, broadcastId, endBroadcast, listSettlements } = await createLiveScenario();
    const product = await insertProduct(context, store.id, { price_krw: 1000, stock: 100_000 });
    const { id: memberId } = await insertMember(context, store.id);
    const orders: Order[] = [await placeFixtureOrder(context, product, { memberId })];
    async function orderUntilEnded(): Promise<void> {
      while (orders.every((order) => order.broadcast_id !== null)) {
        orders.push(await placeFixtureOrder(context, product, { memberId }));
      }
    }

    await Promise.all([orderUntilEnded(), orderUntilEnded(), orderUntilEnded(), endBroadcast()]);

    const orderCount = orders.filter((order) => order.broadcast_id === broadcastId).length;
    expect(await listSettlements()).toMatchObject([
      { order_count: orderCount, gross_krw: orderCount * 1000 },
    ]);
  });
});
