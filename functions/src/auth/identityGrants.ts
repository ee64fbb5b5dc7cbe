import { IDENTITY_PROVIDER_NAMES, type IdentityProviderName } from '@dangol/domain';
import type { UserRecord } from 'firebase-admin/auth';
import type { VerifiedIdentity } from '../adapters/identity/identityProvider';
import { findDocument, getCollection } from '../core/documents';
import { computeKeyedHash, decryptText, encryptText } from '../core/encryption';
import type { ServerContext } from '../core/serverContext';

function getGrantId(context: ServerContext, providerName: IdentityProviderName, subject: string): string {
  return computeKeyedHash(context, 'identity_grant', providerName, subject);
}

export async function saveIdentityGrant(
  context: ServerContext,
  providerName: IdentityProviderName,
  { subject, refreshToken }: VerifiedIdentity,
): Promise<void> {
  if (refreshToken === null) return;
  const id = getGrantId(context, providerName, subject);
  await getCollection(context, 'identity_grants')
    .doc(id)
    .set({ id, refresh_token_enc: encryptText(context, refreshToken) });
}

/** The App Store requires that deleting an account revokes its Sign in with Apple grant. */
export async function revokeIdentityGrants(context: ServerContext, user: UserRecord): Promise<void> {
  for (const providerName of IDENTITY_PROVIDER_NAMES) {
    const linkedAccount = user.providerData.find(({ providerId }) => providerId === `${providerName}.com`);
    const grant =
      linkedAccount &&
      (await findDocument(context, 'identity_grants', getGrantId(context, providerName, linkedAccount.uid)));
    if (!grant) continue;
    const refreshToken = decryptText(context, grant.refresh_token_enc);
    await context.identityProviders[providerName]?.revokeRefreshToken?.(
      refreshToken,
      context.clock.getNowMs(),
    );
    await getCollection(context, 'identity_grants').doc(grant.id).delete();
  }
}
