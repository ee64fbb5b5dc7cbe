import type { Language, PaidPlanTier, PlanPrice } from '@dangol/domain';

export interface Notifier {
  send(userId: string, title: string, body: string, idempotencyKey: string): Promise<void>;
}

export interface SmsSender {
  send(phoneNumber: string, text: string, idempotencyKey: string): Promise<void>;
}

export interface MessengerAccount {
  senderId: string;
  receivingNumber: string;
}

/** The variables of the messenger's approved purchase link template. */
export interface PurchaseLinkMessage {
  senderId: string;
  phoneNumber: string;
  language: Language;
  storeName: string;
  broadcastTitle: string;
  url: string;
}

export interface Messenger {
  /** Returns the account's name, or null unless the gateway confirms that the store owns the account. */
  confirmOwnership(storeSlug: string, account: MessengerAccount): Promise<string | null>;
  sendPurchaseLink(message: PurchaseLinkMessage, idempotencyKey: string): Promise<void>;
}

export interface CheckoutRequest {
  storeId: string;
  tier: PaidPlanTier;
  /** Where the provider's page sends the browser when it is done. */
  returnUrl: string;
}

/** Nothing here changes a plan. Only the provider's signed webhook does. */
export interface BillingProvider {
  listPrices(): Promise<PlanPrice[]>;
  createCheckoutUrl(request: CheckoutRequest, idempotencyKey: string): Promise<string>;
  cancelSubscription(storeId: string, idempotencyKey: string): Promise<void>;
}

export interface GatewayServices {
  notifier: Notifier;
  smsSender: SmsSender;
  messenger: Messenger;
  billingProvider: BillingProvider;
}
