import { areSettlementTotalsEqual, getSettlementId } from '@dangol/domain';
import { getStoreDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { buildNextSettlement, writeSettlement } from './issueSettlement';

export async function reviseSettlement(
  context: ServerContext,
  caller: StaffCaller,
  { broadcastId }: { broadcastId: string },
): Promise<{ revision: number }> {
  const broadcast = await getStoreDocument(context, 'broadcasts', caller.storeId, broadcastId);
  if (broadcast.latest_statement === null) {
    throw new RequestError(
      'settlement_not_ready',
      `Broadcast has no statement yet: broadcastId=${broadcastId}`,
    );
  }
  const latestSettlementId = getSettlementId(broadcastId, broadcast.latest_statement.revision);
  const [latestSettlement, nextSettlement] = await Promise.all([
    getStoreDocument(context, 'settlements', caller.storeId, latestSettlementId),
    buildNextSettlement(context, broadcast),
  ]);

  // The comparison runs inside, so that a repeated request returns its first result instead of this refusal.
  return runTransactionOnce(context, caller, async (transaction) => {
    if (areSettlementTotalsEqual(latestSettlement, nextSettlement)) {
      throw new RequestError(
        'settlement_unchanged',
        `Totals are unchanged: settlementId=${latestSettlementId}`,
      );
    }
    await writeSettlement(context, transaction, nextSettlement);
    return { revision: nextSettlement.revision };
  });
}
