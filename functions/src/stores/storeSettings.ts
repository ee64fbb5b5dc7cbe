import type {
  BusinessDetails,
  EmptyObject,
  PaymentSettings,
  SellerActionInput,
  SellerActionOutput,
  Store,
} from '@dangol/domain';
import { getCollection, getStore } from '../core/documents';
import { getStoreUrl } from '../core/publicUrls';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

async function updateStore(
  context: ServerContext,
  storeId: string,
  changes: Partial<Store>,
): Promise<EmptyObject> {
  await getCollection(context, 'stores').doc(storeId).update(changes);
  return {};
}

export async function getStoreAddress(
  context: ServerContext,
  caller: StaffCaller,
): Promise<SellerActionOutput<'getStoreAddress'>> {
  return { url: getStoreUrl(context, await getStore(context, caller.storeId)) };
}

export function updateStatementSettings(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'updateStatementSettings'>,
): Promise<EmptyObject> {
  return updateStore(context, caller.storeId, {
    statement_email: input.statementEmail,
    language: input.language,
  });
}

export function updatePaymentSettings(
  context: ServerContext,
  caller: StaffCaller,
  input: PaymentSettings,
): Promise<EmptyObject> {
  return updateStore(context, caller.storeId, {
    bank_account: input.bankAccount,
    card_payment_url: input.cardPaymentUrl,
    payment_deadline_hours: input.paymentDeadlineHours,
  });
}

export function updateBusinessDetails(
  context: ServerContext,
  caller: StaffCaller,
  input: BusinessDetails,
): Promise<EmptyObject> {
  return updateStore(context, caller.storeId, { business_details: input });
}
