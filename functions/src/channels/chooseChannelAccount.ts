import type { ChannelActions, EmptyObject } from '@dangol/domain';
import type { PlatformAccount } from '../adapters/social/socialPlatform';
import { getCollection } from '../core/documents';
import { decryptJson } from '../core/encryption';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { requireCallerAuthorization } from './authorizations';
import { connectPlatformAccount, findLiveRelay } from './connectPlatformAccount';

export function chooseChannelAccount(
  context: ServerContext,
  caller: StaffCaller,
  { connectionCode, accountId }: ChannelActions['chooseChannelAccount']['input'],
): Promise<EmptyObject> {
  return runTransactionOnce(context, caller, async (transaction) => {
    const authorization = await requireCallerAuthorization(
      context,
      transaction,
      caller,
      connectionCode,
      'awaiting_choice',
    );
    const { kind } = authorization;
    const liveRelay = await findLiveRelay(context, transaction, caller.storeId, kind);
    const accounts = decryptJson<PlatformAccount[]>(context, authorization.payload_enc);
    const account = accounts.find((candidate) => candidate.accountId === accountId);
    connectPlatformAccount(context, transaction, { storeId: caller.storeId, kind, liveRelay }, account);
    transaction.delete(getCollection(context, 'channel_authorizations').doc(connectionCode));
    return {};
  });
}
