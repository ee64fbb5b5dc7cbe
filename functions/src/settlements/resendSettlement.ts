import { HOUR_MS, type EmptyObject } from '@dangol/domain';
import { getCollection, getStore, getStoreDocument } from '../core/documents';
import { enforceRateLimit } from '../core/rateLimit';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { sendStatementHandler } from './sendStatementHandler';

const RESEND_RATE_LIMIT = { name: 'resend_settlement', maxRequests: 20, windowMs: HOUR_MS };

export async function resendSettlement(
  context: ServerContext,
  caller: StaffCaller,
  { settlementId }: { settlementId: string },
): Promise<EmptyObject> {
  await enforceRateLimit(context, RESEND_RATE_LIMIT, caller.storeId);
  const store = await getStore(context, caller.storeId);
  return runTransactionOnce(context, caller, async (transaction) => {
    const settlement = await getStoreDocument(context, 'settlements', store.id, settlementId, transaction);
    if (settlement.mail_status === 'sending') return {};
    transaction.update(getCollection(context, 'settlements').doc(settlementId), {
      mail_status: 'sending',
      sent_to: store.statement_email,
    });
    enqueueOutboxMessage(context, transaction, sendStatementHandler, store.id, { settlementId });
    return {};
  });
}
