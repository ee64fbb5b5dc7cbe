import { PLAN_CHECKOUT_RETURN_URL, type BillingActions } from '@dangol/domain';
import { getStore } from '../core/documents';
import { getAppUrl } from '../core/publicUrls';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

type Action = BillingActions['startPlanCheckout'];

export async function startPlanCheckout(
  context: ServerContext,
  caller: StaffCaller,
  { tier }: Action['input'],
): Promise<Action['output']> {
  const store = await getStore(context, caller.storeId);
  if (store.deletion_requested_at !== null) {
    throw new RequestError(
      'store_deletion_requested',
      `Checkout refused while deletion is requested: storeId=${store.id}`,
    );
  }
  const checkout = { storeId: store.id, tier, returnUrl: getAppUrl(context, PLAN_CHECKOUT_RETURN_URL) };
  return { checkoutUrl: await context.billingProvider.createCheckoutUrl(checkout, caller.idempotencyKey) };
}
