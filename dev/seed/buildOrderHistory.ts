import {
  createEmptyOrderSummary,
  createSearchTokens,
  DAY_MS,
  getOrderSearchTexts,
  getVariantLabel,
  HOUR_MS,
  isPaymentReceived,
  isProductPublic,
  MINUTE_MS,
  type Broadcast,
  type Member,
  type Order,
  type OrderHistoryEntry,
  type OrderItem,
  type OrderState,
  type Product,
} from '@dangol/domain';
import { createFixtureId } from '../fixtures/storeFixtures';
import { pickCyclically, type SeedContext } from './seedContext';
import type { SeededProducts } from './seedProducts';

/** Orders outside broadcasts in each 24 hours, the latest first. */
const STORE_ORDER_COUNTS = [9, 4, 6, 3, 4, 2, 5, 3, 2, 4, 3, 4, 2, 3];
/** When a broadcast's orders arrive, as a percentage of its duration. */
const BROADCAST_ORDER_PERCENTS = [
  4, 11, 14, 21, 27, 29, 33, 41, 43, 45, 46, 47, 48, 49, 52, 54, 61, 66, 68, 75, 81, 83, 92,
];

const RECENT_STATES: OrderState[] = [
  'paid',
  'pending',
  'confirmed',
  'paid',
  'pending',
  'confirmed',
  'pending',
  'cancelled',
];
const SHIPPING_STATES: OrderState[] = [
  'confirmed',
  'shipped',
  'confirmed',
  'paid',
  'shipped',
  'confirmed',
  'pending',
  'shipped',
  'cancelled',
];
const PAST_STATES: OrderState[] = [...Array<OrderState>(12).fill('shipped'), 'cancelled'];

const STATE_PATHS: Record<OrderState, OrderState[]> = {
  pending: ['pending'],
  paid: ['pending', 'paid'],
  confirmed: ['pending', 'paid', 'confirmed'],
  shipped: ['pending', 'paid', 'confirmed', 'shipped'],
  cancelled: ['pending', 'cancelled'],
};

interface OrderTime {
  createdAtMs: number;
  broadcastId: string | null;
}

function listOrderTimes(nowMs: number, broadcasts: Broadcast[]): OrderTime[] {
  const storeTimes = STORE_ORDER_COUNTS.flatMap((orderCount, daysAgo) =>
    Array.from({ length: orderCount }, (_, index) => ({
      createdAtMs: nowMs - daysAgo * DAY_MS - (6 + index * 23) * MINUTE_MS,
      broadcastId: null,
    })),
  );
  const broadcastTimes = broadcasts.flatMap(({ id, started_at: startMs, ended_at: endMs }) =>
    startMs === null || endMs === null
      ? []
      : BROADCAST_ORDER_PERCENTS.map((percent) => ({
          createdAtMs: startMs + Math.round(((endMs - startMs) * percent) / 100),
          broadcastId: id,
        })),
  );
  return [...storeTimes, ...broadcastTimes].sort((left, right) => right.createdAtMs - left.createdAtMs);
}

function getOrderState(ageMs: number, orderIndex: number): OrderState {
  if (ageMs < DAY_MS) return pickCyclically(RECENT_STATES, orderIndex);
  return pickCyclically(ageMs < 4 * DAY_MS ? SHIPPING_STATES : PAST_STATES, orderIndex);
}

function buildItem(product: Product, orderIndex: number): OrderItem {
  const variant = product.variants.length > 0 ? pickCyclically(product.variants, orderIndex + 1) : null;
  return {
    product_id: product.id,
    variant_id: variant?.id ?? null,
    name: product.name,
    option_label: variant && getVariantLabel(variant),
    image_url: product.images[0] ?? null,
    qty: orderIndex % 7 === 1 ? 2 : 1,
    unit_krw: product.price_krw,
  };
}

function buildHistory(state: OrderState, createdAtMs: number, ageMs: number): OrderHistoryEntry[] {
  const stepMs = Math.min(5 * HOUR_MS, Math.floor(ageMs / 4));
  return STATE_PATHS[state].map((pastState, stepIndex) => ({
    state: pastState,
    at: createdAtMs + stepIndex * stepMs,
    actor:
      stepIndex === 0
        ? { kind: 'buyer', name: null }
        : { kind: 'staff', name: stepIndex === 3 ? 'Joon' : 'Mina' },
  }));
}

/** Returns 14 days of orders, the latest first. */
export function buildOrderHistory(
  seed: SeedContext,
  products: SeededProducts,
  members: Member[],
  broadcasts: Broadcast[],
): Order[] {
  const { coat, scarf, bag } = products;
  // Repeated entries make best sellers and regular customers.
  const soldProducts = [coat, scarf, bag, coat, ...Object.values(products).filter(isProductPublic), coat];
  const buyers = [...members, ...members.slice(0, 7), ...members.slice(0, 3)];
  const orderTimes = listOrderTimes(seed.nowMs, broadcasts);
  const firstNumber = createEmptyOrderSummary(seed.storeId).next_order_number;

  return orderTimes.map(({ createdAtMs, broadcastId }, orderIndex): Order => {
    const member = pickCyclically(buyers, orderIndex);
    const ageMs = seed.nowMs - createdAtMs;
    const state = getOrderState(ageMs, orderIndex);
    const items = [buildItem(pickCyclically(soldProducts, orderIndex), orderIndex)];
    if (orderIndex % 5 === 3) items.push(buildItem(pickCyclically(soldProducts, orderIndex + 5), orderIndex));
    const isCardPayment = orderIndex % 3 === 0 && isPaymentReceived(state);
    const searchedFields = {
      number: firstNumber + orderTimes.length - 1 - orderIndex,
      member_name: member.name,
      phone_masked: member.phone_masked,
      depositor_name: isCardPayment ? null : member.name,
    };
    return {
      ...searchedFields,
      id: createFixtureId('order'),
      store_id: seed.storeId,
      broadcast_id: broadcastId,
      member_id: member.id,
      items,
      image_urls: [...new Set(items.flatMap((item) => item.image_url ?? []))],
      points_used: 0,
      total_krw: items.reduce((totalKrw, item) => totalKrw + item.qty * item.unit_krw, 0),
      pay_method: isCardPayment ? 'card_external' : 'bank_transfer',
      address_enc: member.address_enc,
      carrier: state === 'shipped' ? 'cj' : null,
      tracking_number: state === 'shipped' ? String(680_012_340_000 + searchedFields.number) : null,
      state,
      payment_due_at: createdAtMs + DAY_MS,
      refund_status: 'none',
      refund_due_krw: 0,
      payment_event_ids: [],
      invite_award: null,
      history: buildHistory(state, createdAtMs, ageMs),
      search_tokens: createSearchTokens(getOrderSearchTexts(searchedFields)),
      created_at: createdAtMs,
    };
  });
}
