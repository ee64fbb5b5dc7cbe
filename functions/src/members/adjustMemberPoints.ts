import { canAdjustPoints, type MemberActions } from '@dangol/domain';
import { getStoreDocument, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

type Action = MemberActions['adjustMemberPoints'];

export function adjustMemberPoints(
  context: ServerContext,
  caller: StaffCaller,
  { memberId, delta, note }: Action['input'],
): Promise<Action['output']> {
  return runTransactionOnce(context, caller, async (transaction) => {
    const member = await getStoreDocument(context, 'members', caller.storeId, memberId, transaction);
    if (member.erased_at !== null)
      throw new RequestError('member_erased', `Member is erased: memberId=${memberId}`);
    if (!canAdjustPoints(member.points, delta)) {
      throw new RequestError(
        'insufficient_points',
        `Deduction exceeds the balance: memberId=${memberId}, points=${member.points}, delta=${delta}`,
      );
    }
    const points = member.points + delta;
    setDocument(context, transaction, 'members', { ...member, points });
    setDocument(context, transaction, 'point_ledger', {
      id: caller.idempotencyKey,
      store_id: caller.storeId,
      member_id: memberId,
      delta,
      reason: 'adjust',
      order_id: null,
      note: note || null,
      created_at: context.clock.getNowMs(),
    });
    return { points };
  });
}
