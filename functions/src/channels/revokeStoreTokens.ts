import type { ChannelCredential } from '@dangol/domain';
import { isPlatformError } from '../adapters/social/platformError';
import type { PlatformTokens } from '../adapters/social/socialPlatform';
import { getCollection, listDocuments, queryStoreDocuments } from '../core/documents';
import { decryptJson } from '../core/encryption';
import type { ServerContext } from '../core/serverContext';
import type { OutboxHandler } from '../outbox/outboxHandler';

/** Rejects only while the platform cannot answer. A token that it refuses is already useless. */
async function revokeCredential(context: ServerContext, credential: ChannelCredential): Promise<void> {
  const tokens = decryptJson<PlatformTokens>(context, credential.tokens_enc);
  try {
    await context.socialPlatforms[credential.kind]?.revokeTokens(tokens);
  } catch (error) {
    if (!isPlatformError(error, 'token_expired', 'permission_missing', 'rejected')) throw error;
  }
}

/**
 * Revoking drops the person's whole grant. So it is skipped while another store uses the same account,
 * or after this store has connected again, perhaps to another Page of the same person.
 */
async function revokeUnlessShared(context: ServerContext, credential: ChannelCredential): Promise<void> {
  const credentials = getCollection(context, 'channel_credentials');
  const relatedCredentials = [
    ...(await listDocuments(credentials.where('account_id', '==', credential.account_id))),
    ...(await listDocuments(credentials.where('id', '==', credential.id))),
  ];
  const isShared = relatedCredentials.some((other) => other.connection_id !== credential.connection_id);
  if (!isShared) await revokeCredential(context, credential);
}

/** Revokes the tokens of a credential that a disconnection has already deleted. */
export const revokeTokensHandler: OutboxHandler<ChannelCredential> = {
  kind: 'revoke_channel_tokens',
  maxAttempts: 8,
  deliver: revokeUnlessShared,
};

/** For the purge: revokes and deletes the store's tokens, and frees its messenger sender id and number. */
export async function revokeStoreTokens(context: ServerContext, storeId: string): Promise<void> {
  const credentials = await queryStoreDocuments(context, 'channel_credentials', storeId).get();
  const messengerClaims = await queryStoreDocuments(context, 'messenger_claims', storeId).get();
  for (const credential of credentials.docs) await revokeUnlessShared(context, credential.data());
  await Promise.all([...credentials.docs, ...messengerClaims.docs].map((document) => document.ref.delete()));
}
