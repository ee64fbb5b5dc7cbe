import type { EmptyObject, Member, OrderState } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getStoreDocument, queryStoreDocuments, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { eraseMemberRecordsHandler } from './eraseMemberRecords';

const UNFINISHED_STATES: readonly OrderState[] = ['pending', 'paid', 'confirmed'];

/** Whether the seller still needs the member's details to ship or refund an order. */
async function hasOpenOrder(
  context: ServerContext,
  transaction: Transaction,
  member: Member,
): Promise<boolean> {
  const orders = queryStoreDocuments(context, 'orders', member.store_id)
    .where('member_id', '==', member.id)
    .limit(1);
  const snapshots = await Promise.all([
    transaction.get(orders.where('state', 'in', UNFINISHED_STATES)),
    transaction.get(orders.where('refund_status', '==', 'due')),
  ]);
  return snapshots.some((snapshot) => !snapshot.empty);
}

/** Erases the member's own document at once. The outbox then erases the copies in other collections. */
export function eraseMember(
  context: ServerContext,
  { storeId }: StaffCaller,
  { memberId }: { memberId: string },
): Promise<EmptyObject> {
  return context.firestore.runTransaction(async (transaction) => {
    const member = await getStoreDocument(context, 'members', storeId, memberId, transaction);
    if (member.erased_at !== null) return {};
    if (await hasOpenOrder(context, transaction, member)) {
      throw new RequestError(
        'member_has_open_orders',
        `Member has orders to ship or refund: memberId=${memberId}`,
      );
    }
    setDocument(context, transaction, 'members', {
      ...member,
      name: '',
      phone_hash: '',
      phone_enc: '',
      phone_masked: '',
      address_enc: null,
      invite_code: '',
      loyal_opt_in: false,
      search_tokens: [],
      erased_at: context.clock.getNowMs(),
    });
    enqueueOutboxMessage(context, transaction, eraseMemberRecordsHandler, storeId, {
      memberId,
      phoneHash: member.phone_hash,
    });
    return {};
  });
}
