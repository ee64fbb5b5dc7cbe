import { getChannelId, getChatRelayId, type SocialChatKind } from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { PlatformAccount } from '../adapters/social/socialPlatform';
import { findDocument, getStore, setDocument } from '../core/documents';
import { encryptJson } from '../core/encryption';
import { createRandomToken } from '../core/identifiers';
import { RequestError } from '../core/requestError';
import type { ServerContext } from '../core/serverContext';
import { resumeRelay, type RelayState } from '../relay/relayLease';
import { saveChannel } from './saveChannel';

/** Returns the platform's relay in the store's live broadcast, if there is one. */
export async function findLiveRelay(
  context: ServerContext,
  transaction: Transaction,
  storeId: string,
  kind: SocialChatKind,
): Promise<RelayState | null> {
  const { live_broadcast_id: broadcastId } = await getStore(context, storeId, transaction);
  if (broadcastId === null) return null;
  const relayId = getChatRelayId(broadcastId, kind);
  const lease = await findDocument(context, 'chat_relay_leases', relayId, transaction);
  const relay = await findDocument(context, 'chat_relays', relayId, transaction);
  return relay && lease && { relay, lease };
}

/** Stores the account's tokens, and resumes the platform's relay if the store is live. Only writes. */
export function connectPlatformAccount(
  context: ServerContext,
  transaction: Transaction,
  { storeId, kind, liveRelay }: { storeId: string; kind: SocialChatKind; liveRelay: RelayState | null },
  account: PlatformAccount | undefined,
): void {
  const liveAccountId = liveRelay?.lease.remote_broadcast?.account_id;
  if (liveAccountId !== undefined && liveAccountId !== account?.accountId) {
    throw new RequestError('account_mismatch', `The live broadcast runs on accountId=${liveAccountId}`);
  }
  if (!account) throw new RequestError('account_not_found', `The grant covers no such account: kind=${kind}`);
  if (!account.isEligible) {
    throw new RequestError('account_ineligible', `Account cannot broadcast: accountId=${account.accountId}`);
  }
  setDocument(context, transaction, 'channel_credentials', {
    id: getChannelId(storeId, kind),
    store_id: storeId,
    kind,
    account_id: account.accountId,
    connection_id: createRandomToken(),
    tokens_enc: encryptJson(context, account.tokens),
  });
  saveChannel(context, transaction, storeId, kind, {
    external_id: account.accountId,
    account_name: account.name,
  });
  if (liveRelay) resumeRelay(context, transaction, liveRelay.relay);
}
