import type { EmptyObject } from '@dangol/domain';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { runOrderRequest } from './submitOrderRequest';

export async function markOrderRefunded(
  context: ServerContext,
  caller: StaffCaller,
  { orderId }: { orderId: string },
): Promise<EmptyObject> {
  await runOrderRequest(context, caller.storeId, { type: 'refund', orderId });
  return {};
}
