import { createSearchTokens, HOUR_MS } from '../common';
import type { Member } from '../members';
import {
  applyStockDelta,
  getVariantLabel,
  getVariantStock,
  isProductPublic,
  type Product,
} from '../products';
import { applyPointChange } from './applyPoints';
import { applyTransition, saveOrder } from './applyTransition';
import {
  getOrderSearchTexts,
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  type Order,
  type OrderActor,
  type OrderItem,
} from './order';
import type {
  OrderLineRequest,
  OrderRejectionCode,
  OrderResult,
  PlacementRequest,
  SalesState,
} from './orderRequest';

const BUYER_ACTOR: OrderActor = { kind: 'buyer', name: null };

interface StockReservation {
  items: OrderItem[];
  /** The products as they will be if the order is accepted. */
  reducedProducts: Map<string, Product>;
}

function hasValidAmounts({ lines, pointsToUse }: PlacementRequest): boolean {
  const hasValidQuantities = lines.every(
    ({ quantity }) => Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_LINE_QUANTITY,
  );
  return (
    hasValidQuantities &&
    lines.length >= 1 &&
    lines.length <= MAX_ORDER_LINES &&
    Number.isInteger(pointsToUse) &&
    pointsToUse >= 0
  );
}

function createOrderItem(product: Product, line: OrderLineRequest): OrderItem {
  const variant = product.variants.find(({ id }) => id === line.variantId);
  return {
    product_id: product.id,
    variant_id: line.variantId,
    name: product.name,
    option_label: variant ? getVariantLabel(variant) : null,
    image_url: product.images[0] ?? null,
    qty: line.quantity,
    unit_krw: variant?.price_krw ?? product.price_krw,
  };
}

/** Takes stock line by line from copies, so that a rejected order changes nothing. */
function reserveStock(
  products: ReadonlyMap<string, Product>,
  lines: readonly OrderLineRequest[],
): StockReservation | OrderRejectionCode {
  const reservation: StockReservation = { items: [], reducedProducts: new Map() };
  for (const line of lines) {
    const product = reservation.reducedProducts.get(line.productId) ?? products.get(line.productId);
    if (!product || !isProductPublic(product) || getVariantStock(product, line.variantId) === null)
      return 'product_unavailable';
    const reducedProduct = applyStockDelta(product, line.variantId, -line.quantity);
    if (!reducedProduct) return 'out_of_stock';
    reservation.reducedProducts.set(product.id, reducedProduct);
    reservation.items.push(createOrderItem(product, line));
  }
  return reservation;
}

function createOrder(
  state: SalesState,
  request: PlacementRequest,
  buyer: Member,
  items: OrderItem[],
  nowMs: number,
): Order {
  const searchedFields = {
    number: state.nextOrderNumber,
    member_name: buyer.name,
    phone_masked: buyer.phone_masked,
    depositor_name: request.depositorName,
  };
  return {
    ...searchedFields,
    id: request.orderId,
    store_id: state.store.id,
    broadcast_id: state.store.live_broadcast_id,
    member_id: buyer.id,
    items,
    image_urls: [...new Set(items.flatMap((item) => item.image_url ?? []))],
    points_used: request.pointsToUse,
    total_krw: items.reduce((sumKrw, item) => sumKrw + item.qty * item.unit_krw, 0) - request.pointsToUse,
    pay_method: request.payMethod,
    address_enc: request.encryptedAddress,
    carrier: null,
    tracking_number: null,
    state: 'pending',
    payment_due_at: nowMs + state.store.payment_deadline_hours * HOUR_MS,
    refund_status: 'none',
    refund_due_krw: 0,
    payment_event_ids: [],
    invite_award: null,
    history: [{ state: 'pending', at: nowMs, actor: BUYER_ACTOR }],
    search_tokens: createSearchTokens(getOrderSearchTexts(searchedFields)),
    created_at: nowMs,
  };
}

function rejectPlacement(errorCode: OrderRejectionCode): OrderResult {
  return { order: null, errorCode };
}

export function applyPlacement(state: SalesState, request: PlacementRequest, nowMs: number): OrderResult {
  if (!hasValidAmounts(request)) return rejectPlacement('invalid_request');
  if (state.store.deletion_requested_at !== null) return rejectPlacement('store_closed');
  const buyer = state.members.get(request.memberId);
  if (!buyer || buyer.erased_at !== null) return rejectPlacement('unauthenticated');
  if (request.pointsToUse > Math.max(buyer.points, 0)) return rejectPlacement('insufficient_points');
  const reservation = reserveStock(state.products, request.lines);
  if (typeof reservation === 'string') return rejectPlacement(reservation);
  const order = createOrder(state, request, buyer, reservation.items, nowMs);
  if (order.total_krw < 0) return rejectPlacement('invalid_request');
  if (order.total_krw > (request.maxTotalKrw ?? Infinity)) return rejectPlacement('price_increased');

  state.nextOrderNumber += 1;
  reservation.reducedProducts.forEach((product) => state.products.set(product.id, product));
  state.members.set(buyer.id, { ...buyer, address_enc: request.encryptedAddress });
  applyPointChange(
    state,
    order,
    { purpose: 'redeem', reason: 'redeem', member_id: buyer.id, delta: -order.points_used },
    nowMs,
  );
  // With nothing to pay, the order would otherwise wait for a payment and become overdue.
  return order.total_krw === 0
    ? applyTransition(state, order, { toState: 'paid', actor: BUYER_ACTOR }, nowMs)
    : saveOrder(state, order);
}
