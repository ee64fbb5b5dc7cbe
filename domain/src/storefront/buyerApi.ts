import type { OrderState, PayMethod, ShippingAddress } from '../orders';

/** `POST api/codes` */
export interface SendBuyerCodeRequest {
  phoneNumber: string;
}

/** `POST api/verify` */
export interface VerifyBuyerRequest {
  phoneNumber: string;
  code: string;
}

export interface VerifyBuyerResponse {
  /** Null when the phone belongs to a member, who is now signed in. Otherwise pass it to `api/join`. */
  joinToken: string | null;
}

/** `POST api/join`, which answers with a BuyerProfile. */
export interface JoinStoreRequest {
  joinToken: string;
  name: string;
  hasConsented: true;
  isLoyalOptIn: boolean;
  inviteCode: string | null;
}

/** `GET api/member` */
export interface BuyerProfile {
  id: string;
  name: string;
  maskedPhone: string;
  points: number;
  inviteCode: string;
  isLoyalOptIn: boolean;
}

/** `POST api/member`, which answers with a BuyerProfile. */
export interface UpdateBuyerRequest {
  isLoyalOptIn: boolean;
}

/** `POST api/orders`, which answers with a BuyerOrder. Prices and the member come from the server. */
export interface BuyerOrderRequest {
  /** Client-generated idempotency key. A retry of the same order repeats it. */
  requestId: string;
  lines: { productId: string; variantId: string | null; quantity: number }[];
  pointsToUse: number;
  /** The total that the buyer was shown. An order that would cost more is refused with `price_increased`. */
  maxTotalKrw?: number;
  payMethod: PayMethod;
  depositorName: string | null;
  address: ShippingAddress;
}

/** `GET api/orders/<orderId>`. `GET api/orders` answers with `{ orders }`, newest first. */
export interface BuyerOrder {
  id: string;
  number: number;
  state: OrderState;
  items: { name: string; optionLabel: string | null; quantity: number; unitKrw: number }[];
  pointsUsed: number;
  totalKrw: number;
  payMethod: PayMethod;
  paymentDueAtMs: number;
  carrier: string | null;
  trackingNumber: string | null;
  createdAtMs: number;
}

/** `POST api/live/<broadcastId>/chat` */
export interface BuyerChatRequest {
  /** Client-generated idempotency key. */
  requestId: string;
  body: string;
}

/** `POST api/live/<broadcastId>/lease` joins or renews. `POST api/live/<broadcastId>/release` leaves. */
export interface BuyerLeaseRequest {
  /** Client-generated, unguessable, and the same for one viewer. */
  viewerId: string;
  /** From the viewer's last lease, or null. */
  shardIndex: number | null;
}

export type BuyerLeaseResponse =
  | { status: 'admitted'; shardIndex: number; playbackUrl: string }
  | { status: 'full' }
  | { status: 'not_live' };
