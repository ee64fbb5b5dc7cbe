import { randomUUID } from 'node:crypto';
import { DAY_MS, formatWon, type PaidPlanTier, type Subscription } from '@dangol/domain';
import { Hono } from 'hono';
import { html } from 'hono/html';
import type { CheckoutRequest } from '../../../functions/src/adapters/gateway/gatewayServices';
import { postSignedJson } from '../../../functions/src/core/signing';
import { DEV_SECRETS } from '../devSecrets';

const MONTHLY_PRICES_KRW: Record<PaidPlanTier, number> = { basic: 49_000, pro: 149_000, max: 490_000 };
const BILLING_PERIOD_MS = 30 * DAY_MS;

export interface WebhookTarget {
  webhookUrl: string;
  getNowMs(): number;
}

interface PaidPeriod {
  tier: PaidPlanTier;
  paidUntilMs: number;
}

export interface FakeBilling {
  apiRoutes: Hono;
  checkoutRoutes: Hono;
  cancelledStoreIds: string[];
  setWebhookTarget(target: WebhookTarget): void;
}

/** A billing provider whose checkout page has one Pay button, which sends the signed webhook. */
export function createFakeBilling(): FakeBilling {
  const checkoutsById = new Map<string, CheckoutRequest>();
  const paidPeriodsByStoreId = new Map<string, PaidPeriod>();
  const cancelledStoreIds: string[] = [];
  let webhookTarget: WebhookTarget | null = null;

  async function reportSubscription(storeId: string, state: Subscription['state']): Promise<void> {
    const paidPeriod = paidPeriodsByStoreId.get(storeId);
    if (!webhookTarget || !paidPeriod) return;
    const nowMs = webhookTarget.getNowMs();
    const event = { eventId: randomUUID(), storeId, state, ...paidPeriod, reportedAtMs: nowMs };
    const response = await postSignedJson(
      `${webhookTarget.webhookUrl}/billing`,
      DEV_SECRETS.GATEWAY_SECRET,
      event,
      nowMs,
    );
    if (!response.ok) throw new Error(`Billing webhook refused: status=${response.status}`);
  }

  const apiRoutes = new Hono()
    .post('/prices', (route) =>
      route.json({
        prices: Object.entries(MONTHLY_PRICES_KRW).map(([tier, monthlyKrw]) => ({ tier, monthlyKrw })),
      }),
    )
    .post('/checkout', async (route) => {
      const { eventId, ...checkout } = await route.req.json<CheckoutRequest & { eventId: string }>();
      checkoutsById.set(eventId, checkout);
      return route.json({ checkoutUrl: new URL(`../checkout/${eventId}`, route.req.url).href });
    })
    .post('/cancel', async (route) => {
      const { storeId } = await route.req.json<{ storeId: string }>();
      cancelledStoreIds.push(storeId);
      await reportSubscription(storeId, 'cancelled');
      return route.json({});
    });

  const checkoutRoutes = new Hono().on(['GET', 'POST'], '/:checkoutId', async (route) => {
    const checkout = checkoutsById.get(route.req.param('checkoutId'));
    if (!checkout || !webhookTarget) return route.notFound();
    if (route.req.method === 'GET') {
      return route.html(
        html`<!doctype html><meta name="viewport" content="width=device-width" /><title>Test checkout</title>
          <form method="post" style="font: 16px system-ui; margin: 32px">
            <h1>Test checkout</h1>
            <p>
              Dangol ${checkout.tier}: ${formatWon(MONTHLY_PRICES_KRW[checkout.tier])} a month. No money
              moves.
            </p>
            <button style="font: inherit; padding: 12px 32px">Pay</button>
          </form>`,
      );
    }
    paidPeriodsByStoreId.set(checkout.storeId, {
      tier: checkout.tier,
      paidUntilMs: webhookTarget.getNowMs() + BILLING_PERIOD_MS,
    });
    await reportSubscription(checkout.storeId, 'active');
    return route.redirect(checkout.returnUrl, 303);
  });

  return {
    apiRoutes,
    checkoutRoutes,
    cancelledStoreIds,
    setWebhookTarget(target) {
      webhookTarget = target;
    },
  };
}
