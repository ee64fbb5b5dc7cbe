import {
  getPayMethods,
  MAX_ADDRESS_LINE_LENGTH,
  MAX_LINE_QUANTITY,
  MAX_MEMBER_NAME_LENGTH,
  MAX_ORDER_LINES,
  MINUTE_MS,
  parseWholeNumber,
  PAY_METHODS,
  POSTAL_CODE_PATTERN,
  type BuyerOrder,
  type BuyerOrderRequest,
  type Order,
} from '@dangol/domain';
import { Hono } from 'hono';
import { z } from 'zod';
import { deriveDocumentId } from '../../core/identifiers';
import { documentIdSchema } from '../../core/parseInput';
import { createInstanceRateLimiter, type RateLimit } from '../../core/rateLimit';
import { RequestError } from '../../core/requestError';
import type { ServerContext } from '../../core/serverContext';
import { placeOrder } from '../../orders/placeOrder';
import { requireSessionMember, requireSessionMemberId } from '../buyerSession';
import { getMemberOrder, listMemberOrders } from '../memberOrders';
import type { StoreEnv } from '../storeSite';
import { createTextSchema, getPathId, readJsonBody } from './requestInput';

export const ORDER_LIMIT: RateLimit = { name: 'buyer_order', maxRequests: 20, windowMs: MINUTE_MS };

const lineSchema = z.strictObject({
  productId: documentIdSchema,
  variantId: z.string().min(1).max(200).nullable(),
  quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
});

const orderSchema: z.ZodType<BuyerOrderRequest> = z.strictObject({
  requestId: documentIdSchema,
  lines: z.array(lineSchema).min(1).max(MAX_ORDER_LINES),
  pointsToUse: z.int().min(0),
  maxTotalKrw: z.int().min(0).optional(),
  payMethod: z.enum(PAY_METHODS),
  depositorName: createTextSchema(1, MAX_MEMBER_NAME_LENGTH).nullable(),
  address: z.strictObject({
    recipientName: createTextSchema(1, MAX_MEMBER_NAME_LENGTH),
    postalCode: z.string().regex(POSTAL_CODE_PATTERN),
    addressLine: createTextSchema(1, MAX_ADDRESS_LINE_LENGTH),
    detailLine: createTextSchema(0, MAX_ADDRESS_LINE_LENGTH),
  }),
});

function toBuyerOrder(order: Order): BuyerOrder {
  return {
    id: order.id,
    number: order.number,
    state: order.state,
    items: order.items.map((item) => ({
      name: item.name,
      optionLabel: item.option_label,
      quantity: item.qty,
      unitKrw: item.unit_krw,
    })),
    pointsUsed: order.points_used,
    totalKrw: order.total_krw,
    payMethod: order.pay_method,
    paymentDueAtMs: order.payment_due_at,
    carrier: order.carrier,
    trackingNumber: order.tracking_number,
    createdAtMs: order.created_at,
  };
}

export function createOrderRoutes(context: ServerContext): Hono<StoreEnv> {
  const limitOrders = createInstanceRateLimiter(ORDER_LIMIT);
  const routes = new Hono<StoreEnv>();

  // The hot path: Firestore is touched only by the order group, which also refuses an erased member.
  routes.post('/', async (route) => {
    const { store } = route.env;
    const memberId = requireSessionMemberId(context, route);
    limitOrders(memberId, context.clock.getNowMs());
    const { requestId, ...request } = await readJsonBody(route, orderSchema);
    if (!getPayMethods(store).includes(request.payMethod)) {
      throw new RequestError(
        'pay_method_unavailable',
        `Store does not offer payMethod=${request.payMethod}: storeId=${store.id}`,
      );
    }
    const orderId = deriveDocumentId('order', store.id, memberId, requestId);
    return route.json(toBuyerOrder(await placeOrder(context, store.id, { ...request, orderId, memberId })));
  });

  routes.get('/', async (route) => {
    const member = await requireSessionMember(context, route);
    const orders = await listMemberOrders(context, member, parseWholeNumber(route.req.query('before') ?? ''));
    return route.json({ orders: orders.map(toBuyerOrder) });
  });

  routes.get('/:id', async (route) => {
    const member = await requireSessionMember(context, route);
    return route.json(toBuyerOrder(await getMemberOrder(context, member, getPathId(route))));
  });

  return routes;
}
