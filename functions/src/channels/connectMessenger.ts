import {
  HOUR_MS,
  parseMessengerSenderId,
  parseReceivingNumber,
  type ChannelActions,
  type EmptyObject,
} from '@dangol/domain';
import { findDocument, getStore, queryStoreDocuments, setDocument } from '../core/documents';
import { deriveDocumentId } from '../core/identifiers';
import { enforceRateLimit } from '../core/rateLimit';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { saveChannel } from './saveChannel';

const OWNERSHIP_RATE_LIMIT = { name: 'messenger_ownership', maxRequests: 20, windowMs: HOUR_MS };

/** `value` is a sender id or a receiving number. The two cannot collide, because only a sender id starts with `@`. */
export function getMessengerClaimId(value: string): string {
  return deriveDocumentId('messenger', value);
}

export async function connectMessenger(
  context: ServerContext,
  { storeId }: Pick<StaffCaller, 'storeId'>,
  input: ChannelActions['connectMessenger']['input'],
): Promise<EmptyObject> {
  const senderId = parseMessengerSenderId(input.senderId);
  const receivingNumber = parseReceivingNumber(input.receivingNumber);
  if (senderId === null) throw new RequestError('invalid_request', 'senderId is not a messenger sender id');
  if (receivingNumber === null)
    throw new RequestError('invalid_request', 'receivingNumber is not a Korean number');

  await enforceRateLimit(context, OWNERSHIP_RATE_LIMIT, storeId);
  const store = await getStore(context, storeId);
  const accountName = await context.messenger.confirmOwnership(store.slug, { senderId, receivingNumber });
  if (accountName === null) {
    throw new RequestError(
      'messenger_not_owned',
      `Gateway denied ownership: storeId=${storeId}, senderId=${senderId}`,
    );
  }

  const claimIds = [senderId, receivingNumber].map(getMessengerClaimId);
  await context.firestore.runTransaction(async (transaction) => {
    for (const claimId of claimIds) {
      const claim = await findDocument(context, 'messenger_claims', claimId, transaction);
      if (claim && claim.store_id !== storeId) {
        throw new RequestError(
          'messenger_taken',
          `Another store uses senderId=${senderId} or its receivingNumber`,
        );
      }
    }
    const previousClaims = await transaction.get(queryStoreDocuments(context, 'messenger_claims', storeId));
    for (const claim of previousClaims.docs) {
      if (!claimIds.includes(claim.id)) transaction.delete(claim.ref);
    }
    for (const id of claimIds)
      setDocument(context, transaction, 'messenger_claims', { id, store_id: storeId });
    saveChannel(context, transaction, storeId, 'messenger', {
      external_id: senderId,
      account_name: accountName,
      receiving_number: receivingNumber,
    });
  });
  return {};
}
