import type { ChannelActions, ErrorCode, SocialChatKind } from '@dangol/domain';
import * as logger from 'firebase-functions/logger';
import { PlatformError, type PlatformErrorKind } from '../adapters/social/platformError';
import type { PlatformAccount } from '../adapters/social/socialPlatform';
import { findDocument, getCollection, setDocument } from '../core/documents';
import { decryptText, encryptJson } from '../core/encryption';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { getChannelCallbackUrl, requireCallerAuthorization, requirePlatform } from './authorizations';
import { connectPlatformAccount, findLiveRelay } from './connectPlatformAccount';

type Action = ChannelActions['completeChannelConnection'];

const ERROR_CODES: Record<PlatformErrorKind, ErrorCode> = {
  token_expired: 'connection_expired',
  rejected: 'connection_expired',
  permission_missing: 'permission_missing',
  account_ineligible: 'account_ineligible',
  quota_exceeded: 'quota_exceeded',
  throttled: 'rate_limited',
  outage: 'service_unavailable',
  chat_closed: 'service_unavailable',
};

async function listGrantedAccounts(
  context: ServerContext,
  kind: SocialChatKind,
  code: string,
): Promise<PlatformAccount[]> {
  try {
    return await requirePlatform(context, kind).authorize(
      code,
      getChannelCallbackUrl(context),
      context.clock.getNowMs(),
    );
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    logger.warn(`Channel authorization failed: kind=${kind}, error=${error.message}`);
    throw new RequestError(ERROR_CODES[error.kind], error.message);
  }
}

export async function completeChannelConnection(
  context: ServerContext,
  caller: StaffCaller,
  { connectionCode }: Action['input'],
): Promise<Action['output']> {
  // A repeat after a lost response must not find its code consumed.
  const receipt = await findDocument(context, 'request_receipts', caller.idempotencyKey);
  if (receipt) return receipt.result as Action['output'];

  const authorization = await context.firestore.runTransaction(async (transaction) => {
    const found = await requireCallerAuthorization(
      context,
      transaction,
      caller,
      connectionCode,
      'awaiting_exchange',
    );
    transaction.delete(getCollection(context, 'channel_authorizations').doc(connectionCode));
    return found;
  });
  const { kind } = authorization;
  const accounts = await listGrantedAccounts(context, kind, decryptText(context, authorization.payload_enc));

  return runTransactionOnce(context, caller, async (transaction) => {
    const liveRelay = await findLiveRelay(context, transaction, caller.storeId, kind);
    const liveAccountId = liveRelay?.lease.remote_broadcast?.account_id;
    // During a broadcast only the account that carries it can be reconnected, so there is nothing to choose.
    const candidates = accounts.filter(({ accountId }) => accountId === (liveAccountId ?? accountId));
    if (candidates.length <= 1) {
      connectPlatformAccount(
        context,
        transaction,
        { storeId: caller.storeId, kind, liveRelay },
        candidates[0],
      );
      return { accountChoices: [] };
    }
    setDocument(context, transaction, 'channel_authorizations', {
      ...authorization,
      stage: 'awaiting_choice',
      payload_enc: encryptJson(context, candidates),
    });
    return {
      accountChoices: candidates.map(({ accountId, name, isEligible }) => ({ accountId, name, isEligible })),
    };
  });
}
