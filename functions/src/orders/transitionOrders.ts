import type { OrderActions, OrderActor } from '@dangol/domain';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { submitOrderRequest } from './submitOrderRequest';

type Action = OrderActions['transitionOrders'];

export async function transitionOrders(
  context: ServerContext,
  caller: StaffCaller,
  { orderIds, ...transition }: Action['input'],
): Promise<Action['output']> {
  const actor: OrderActor = { kind: 'staff', name: caller.staffName };
  const failuresPerOrder = await Promise.all(
    orderIds.map(async (orderId) => {
      const { order, errorCode } = await submitOrderRequest(context, caller.storeId, {
        type: 'transition',
        orderId,
        ...transition,
        actor,
      });
      return errorCode === null ? [] : [{ orderId, orderNumber: order?.number ?? null, code: errorCode }];
    }),
  );
  return { failures: failuresPerOrder.flat() };
}
