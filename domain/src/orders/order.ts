import type { StoreDocument } from '../common';

export const MAX_ORDER_LINES = 50;
export const MAX_LINE_QUANTITY = 999;
/** The most orders that one `transitionOrders` request may name. */
export const MAX_TRANSITION_BATCH_SIZE = 200;

export const ORDER_STATES = ['pending', 'paid', 'confirmed', 'shipped', 'cancelled'] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const PAY_METHODS = ['bank_transfer', 'card_external'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];

export interface ShippingAddress {
  recipientName: string;
  postalCode: string;
  addressLine: string;
  detailLine: string;
}

/** A line as it was sold. Later product edits do not change it. */
export interface OrderItem {
  product_id: string;
  variant_id: string | null;
  name: string;
  option_label: string | null;
  image_url: string | null;
  qty: number;
  unit_krw: number;
}

export interface OrderActor {
  kind: 'buyer' | 'staff' | 'payment_webhook';
  /** The staff member's display name. */
  name: string | null;
}

export interface OrderHistoryEntry {
  state: OrderState;
  at: number;
  actor: OrderActor;
}

export interface Order extends StoreDocument {
  number: number;
  broadcast_id: string | null;
  member_id: string;
  member_name: string;
  phone_masked: string;
  items: OrderItem[];
  /** The distinct `image_url` values of `items`, so that media removal can query for references. */
  image_urls: string[];
  points_used: number;
  /** The sum of the lines less `points_used`. */
  total_krw: number;
  pay_method: PayMethod;
  depositor_name: string | null;
  /** The encrypted JSON of a ShippingAddress. Null after the member's erasure. */
  address_enc: string | null;
  carrier: string | null;
  tracking_number: string | null;
  state: OrderState;
  payment_due_at: number;
  /** The gateway's payment events for this order, which tell a repeated event from a second payment. */
  payment_event_ids: string[];
  /** `due` when money was received for an order that is cancelled, or received twice. */
  refund_status: 'none' | 'due' | 'refunded';
  /** What the seller has yet to return. Zero unless `refund_status` is `due`. */
  refund_due_krw: number;
  /** The invite points that paying this order earned for the buyer's inviter. */
  invite_award: { inviter_id: string; points: number } | null;
  history: OrderHistoryEntry[];
  search_tokens: string[];
  created_at: number;
}

/** The texts that an order search matches. */
export function getOrderSearchTexts(
  order: Pick<Order, 'number' | 'member_name' | 'depositor_name' | 'phone_masked'>,
): string[] {
  return [String(order.number), order.member_name, order.depositor_name ?? '', order.phone_masked.slice(-4)];
}
