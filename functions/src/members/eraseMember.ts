import type { EmptyObject, Order } from '@dangol/domain';
import { getStoreDocument, listDocuments, queryStoreDocuments, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueOutboxMessage } from '../outbox/enqueueOutboxMessage';
import { eraseMemberRecordsHandler } from './eraseMemberRecords';

/** Whether the seller still needs the buyer's details to ship or refund `order`. */
function isOrderOpen(order: Order): boolean {
  return order.state === 'cancelled' ? order.refund_status === 'due' : order.state !== 'shipped';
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
    const orders = await listDocuments(
      queryStoreDocuments(context, 'orders', storeId).where('member_id', '==', memberId),
      transaction,
    );
    if (orders.some(isOrderOpen)) {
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
