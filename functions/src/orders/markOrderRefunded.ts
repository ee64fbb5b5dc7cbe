import type { EmptyObject, SellerActionInput } from '@dangol/domain';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { runOrderRequest } from './submitOrderRequest';

export async function markOrderRefunded(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'markOrderRefunded'>,
): Promise<EmptyObject> {
  await runOrderRequest(context, caller.storeId, { type: 'refund', ...input });
  return {};
}
