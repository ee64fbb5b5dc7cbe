import type { Broadcast, ChatMessage, Order } from '@dangol/domain';
import type { LiveListState } from '../src/services/database/liveList';

/** Belongs to the store of `renderScreen`. */
export const LIVE_BROADCAST: Broadcast = {
  id: 'broadcast',
  store_id: 'store',
  title: 'Winter coat night',
  cover_url: null,
  scheduled_at: 0,
  started_at: Date.now(),
  ended_at: null,
  state: 'live',
  stream_key: '',
  target_channel_ids: ['store_store'],
  featured_product_ids: [],
  pinned_product_id: null,
  peak_viewers: 0,
  vod_url: null,
  replay_status: 'none',
  replay_attempt: 0,
  replay_requested_at: null,
  latest_statement: null,
  created_at: 0,
};

export function buildMessage(body: string, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: body,
    store_id: LIVE_BROADCAST.store_id,
    broadcast_id: LIVE_BROADCAST.id,
    source: 'store',
    external_id: body,
    order_key: body,
    filters: ['store'],
    author_name: 'Jiwoo',
    body,
    sent_at: 0,
    hidden: false,
    member_id: null,
    is_returning_buyer: false,
    is_question: false,
    is_answered: false,
    is_reply: false,
    reply_to: null,
    deliveries: {},
    expires_at: null,
    ...overrides,
  };
}

/** A pending order of ₩29,000, with the fields that the console reads. */
export function buildOrder(number: number, overrides: Partial<Order> = {}): Order {
  const item = {
    product_id: 'coat',
    variant_id: null,
    name: 'Wool wrap coat',
    option_label: null,
    image_url: null,
    qty: 1,
    unit_krw: 29_000,
  };
  return {
    id: `order${number}`,
    number,
    member_name: `Buyer ${number}`,
    items: [item],
    total_krw: 29_000,
    refund_due_krw: 0,
    pay_method: 'bank_transfer',
    depositor_name: null,
    state: 'pending',
    ...overrides,
  } as Order;
}

export function createServerResult<Document>(documents: Document[]): LiveListState<Document> {
  return {
    documents,
    hasMore: false,
    isLoadingMore: false,
    origin: 'server',
    cachedAtMs: 0,
    isTruncated: false,
    errorCode: null,
  };
}
