import { PAID_PLAN_TIERS } from '@dangol/domain';
import { z } from 'zod';
import { createRandomToken } from '../../core/identifiers';
import { RequestError } from '../../core/requestError';
import { postSignedJson } from '../../core/signing';
import type { GatewayServices } from './gatewayServices';

const ownershipSchema = z.object({ accountName: z.string().nullable() });
const checkoutSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) });
const pricesSchema = z.object({
  prices: z.array(z.object({ tier: z.enum(PAID_PLAN_TIERS), monthlyKrw: z.int().nonnegative() })),
});

/** Implements push, SMS, messenger and billing over the signed HTTP contract of docs/gateway.md. */
export function createHttpGateway(gatewayUrl: string, gatewaySecret: string): GatewayServices {
  async function postToGateway(
    path: string,
    payload: object,
    eventId: string = createRandomToken(),
  ): Promise<unknown> {
    const response = await postSignedJson(
      gatewayUrl + path,
      gatewaySecret,
      { ...payload, eventId },
      Date.now(),
    ).catch((error: unknown) => {
      throw new RequestError(
        'service_unavailable',
        `Gateway request failed: path=${path}, error=${String(error)}`,
      );
    });
    if (response.ok) return response.json();
    await response.body?.cancel();
    throw new RequestError(
      'service_unavailable',
      `Gateway request failed: path=${path}, status=${response.status}`,
    );
  }

  return {
    notifier: {
      async send(userId, title, body, idempotencyKey) {
        await postToGateway('/push', { userId, title, body }, idempotencyKey);
      },
    },
    smsSender: {
      async send(phoneNumber, text, idempotencyKey) {
        await postToGateway('/sms', { phoneNumber, text }, idempotencyKey);
      },
    },
    messenger: {
      async confirmOwnership(storeSlug, account) {
        return ownershipSchema.parse(await postToGateway('/messenger/ownership', { storeSlug, ...account }))
          .accountName;
      },
      async sendPurchaseLink(message, idempotencyKey) {
        await postToGateway('/messenger/purchase-link', message, idempotencyKey);
      },
    },
    billingProvider: {
      async listPrices() {
        return pricesSchema.parse(await postToGateway('/billing/prices', {})).prices;
      },
      async createCheckoutUrl(request, idempotencyKey) {
        return checkoutSchema.parse(await postToGateway('/billing/checkout', request, idempotencyKey))
          .checkoutUrl;
      },
      async cancelSubscription(storeId, idempotencyKey) {
        await postToGateway('/billing/cancel', { storeId }, idempotencyKey);
      },
    },
  };
}
