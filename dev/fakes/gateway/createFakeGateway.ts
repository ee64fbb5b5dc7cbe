import { Hono, type MiddlewareHandler } from 'hono';
import type {
  MessengerAccount,
  PurchaseLinkMessage,
} from '../../../functions/src/adapters/gateway/gatewayServices';
import { computeSignature, SIGNATURE_HEADER, TIMESTAMP_HEADER } from '../../../functions/src/core/signing';
import { DEV_SECRETS } from '../devSecrets';
import { createFakeBilling, type FakeBilling, type WebhookTarget } from './createFakeBilling';

/** The fake refuses ownership of a sender id that starts with this, and confirms every other. */
export const UNOWNED_SENDER_ID_PREFIX = '@unowned';

export interface FakeGateway {
  routes: Hono;
  pushMessages: { userId: string; title: string; body: string }[];
  smsMessages: { phoneNumber: string; text: string }[];
  purchaseLinks: PurchaseLinkMessage[];
  billing: FakeBilling;
  /** Returns the six-digit code in the latest SMS to an E.164 number. */
  getLatestCode(phoneNumber: string): string;
  setFailing(isFailing: boolean): void;
  /** Tells the billing fake where `handleWebhook` is. */
  setWebhookTarget(target: WebhookTarget): void;
}

/** Implements docs/gateway.md, recording each message once per `eventId`. */
export function createFakeGateway(): FakeGateway {
  const pushMessages: FakeGateway['pushMessages'] = [];
  const smsMessages: FakeGateway['smsMessages'] = [];
  const purchaseLinks: PurchaseLinkMessage[] = [];
  const seenEventIds = new Set<string>();
  const billing = createFakeBilling();
  const routes = new Hono();
  let isFailing = false;

  const checkSignature: MiddlewareHandler = async (route, next) => {
    const expectedSignature = computeSignature(
      DEV_SECRETS.GATEWAY_SECRET,
      route.req.header(TIMESTAMP_HEADER) ?? '',
      await route.req.text(),
    );
    if (route.req.header(SIGNATURE_HEADER) !== expectedSignature) return route.json({}, 401);
    return isFailing ? route.json({}, 503) : next();
  };

  function recordMessages<Message>(path: string, messages: Message[]): void {
    routes.post(path, async (route) => {
      const { eventId, ...message } = await route.req.json<{ eventId: string }>();
      if (!seenEventIds.has(eventId)) messages.push(message as Message);
      seenEventIds.add(eventId);
      return route.json({});
    });
  }

  routes.route('/checkout', billing.checkoutRoutes);
  routes.post('*', checkSignature);
  routes.route('/billing', billing.apiRoutes);
  recordMessages('/push', pushMessages);
  recordMessages('/sms', smsMessages);
  recordMessages('/messenger/purchase-link', purchaseLinks);
  routes.post('/messenger/ownership', async (route) => {
    const { senderId } = await route.req.json<MessengerAccount>();
    return route.json({ accountName: senderId.startsWith(UNOWNED_SENDER_ID_PREFIX) ? null : senderId });
  });

  return {
    routes,
    pushMessages,
    smsMessages,
    purchaseLinks,
    billing,
    getLatestCode(phoneNumber) {
      const code = smsMessages
        .findLast((message) => message.phoneNumber === phoneNumber)
        ?.text.match(/\d{6}(?!.*\d{6})/)?.[0];
      if (!code) throw new Error(`No verification code was sent: phoneNumber=${phoneNumber}`);
      return code;
    },
    setFailing(shouldFail) {
      isFailing = shouldFail;
    },
    setWebhookTarget: billing.setWebhookTarget,
  };
}
