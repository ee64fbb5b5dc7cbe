import type { Member, PointLedgerEntry } from '../members';
import type { Product } from '../products';
import type { Store } from '../stores';
import type { Order, OrderActor, OrderState, PayMethod } from './order';

export interface OrderLineRequest {
  productId: string;
  variantId: string | null;
  quantity: number;
}

export interface PlacementRequest {
  type: 'place';
  /** The idempotency key: if the order exists, it is the result. */
  orderId: string;
  memberId: string;
  lines: OrderLineRequest[];
  pointsToUse: number;
  /** The total that the buyer was shown. An order that would cost more is refused. */
  maxTotalKrw?: number;
  payMethod: PayMethod;
  depositorName: string | null;
  encryptedAddress: string;
}

export interface TransitionRequest {
  type: 'transition';
  orderId: string;
  toState: OrderState;
  /** When set, an order that has since moved to another state is refused. */
  expectedState?: OrderState;
  actor: OrderActor;
}

export interface PaymentRequest {
  type: 'payment';
  orderId: string;
  eventId: string;
  amountKrw: number;
}

export interface RefundRequest {
  type: 'refund';
  orderId: string;
  /** The amount due that the seller saw. It may have grown since. */
  amountKrw: number;
}

export type OrderRequest = PlacementRequest | TransitionRequest | PaymentRequest | RefundRequest;

export type OrderErrorCode =
  | 'out_of_stock'
  | 'product_unavailable'
  | 'price_increased'
  | 'insufficient_points'
  | 'store_closed'
  | `order_is_${OrderState}`
  | 'payment_amount_mismatch'
  | 'no_refund_due'
  | 'refund_amount_changed';

export type OrderRejectionCode = OrderErrorCode | 'not_found' | 'unauthenticated' | 'invalid_request';

export type OrderResult =
  { order: Order; errorCode: null } | { order: Order | null; errorCode: OrderRejectionCode };

/** The part of one store's data that a group of order requests reads and changes. */
export interface SalesState {
  store: Pick<
    Store,
    | 'id'
    | 'live_broadcast_id'
    | 'deletion_requested_at'
    | 'payment_deadline_hours'
    | 'invite_points_enabled'
    | 'invite_points_amount'
  >;
  nextOrderNumber: number;
  orders: Map<string, Order>;
  products: Map<string, Product>;
  members: Map<string, Member>;
  /** The `phone_hash` values that have already made a first paid order. */
  claimedPhoneHashes: Set<string>;
  newLedgerEntries: PointLedgerEntry[];
}
