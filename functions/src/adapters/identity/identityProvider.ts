import type { IdentityProviderName } from '@dangol/domain';

/** What both halves of one authorization code flow share. */
export interface AuthorizationParameters {
  redirectUri: string;
  /** The value that the ID token's `nonce` claim must have. */
  nonce: string;
  codeVerifier: string;
}

export interface VerifiedIdentity {
  idToken: string;
  subject: string;
  /** Set by a provider that requires revocation when the account is deleted. */
  refreshToken: string | null;
}

export interface IdentityProvider {
  createAuthorizationUrl(state: string, parameters: AuthorizationParameters): string;
  /** Rejects unless the ID token's signature, issuer, audience, expiry and nonce are all valid. */
  exchangeCode(code: string, parameters: AuthorizationParameters, nowMs: number): Promise<VerifiedIdentity>;
  revokeRefreshToken?(refreshToken: string, nowMs: number): Promise<void>;
}

/** A provider without configuration is absent. */
export type IdentityProviders = Partial<Record<IdentityProviderName, IdentityProvider>>;
