import { MINUTE_MS, SECOND_MS, type EmptyObject, type Language } from '../common';

export const IDENTITY_PROVIDER_NAMES = ['google', 'apple'] as const;
export type IdentityProviderName = (typeof IDENTITY_PROVIDER_NAMES)[number];

export const SIGN_IN_RETURN_URL = 'dangol://sign-in';

/** How long a sign-in may run before the app offers a retry. */
export const SIGN_IN_RETRY_DELAY_MS = 15 * SECOND_MS;
export const AUTHORIZATION_LIFETIME_MS = 10 * MINUTE_MS;
export const EXCHANGE_CODE_LIFETIME_MS = 2 * MINUTE_MS;

/** One step of a provider sign-in. Its id is a keyed hash of the OAuth `state` or of the exchange code. */
export interface SignInRequest {
  id: string;
  /** A keyed hash of the secret that only the app which started the sign-in holds. */
  secret_hash: string;
  payload_enc: string;
  expires_at: number;
}

/** A provider's refresh token, kept only so that deleting the account can revoke it. */
export interface IdentityGrant {
  id: string;
  refresh_token_enc: string;
}

/** What the app passes to `signInWithCredential`. */
export interface ProviderCredential {
  provider: IdentityProviderName;
  idToken: string;
  rawNonce: string;
  /** Apple reports the name once, outside the ID token. */
  displayName: string | null;
}

export interface AuthCollections {
  sign_in_requests: SignInRequest;
  identity_grants: IdentityGrant;
}

export interface AuthActions {
  startProviderSignIn: {
    input: { provider: IdentityProviderName };
    output: { authorizationUrl: string; secret: string };
  };
  finishProviderSignIn: { input: { exchangeCode: string; secret: string }; output: ProviderCredential };
  sendSignInCode: {
    input: { phoneNumber: string; language: Language };
    output: { formattedPhoneNumber: string };
  };
  verifySignInCode: { input: { phoneNumber: string; code: string }; output: { customToken: string } };
  deleteAccount: { input: EmptyObject; output: EmptyObject };
}

/** The `error` parameter with which the sign-in callback returns to the app. */
export const SIGN_IN_CALLBACK_ERRORS = ['sign_in_denied', 'sign_in_expired', 'sign_in_failed'] as const;
export type SignInCallbackError = (typeof SIGN_IN_CALLBACK_ERRORS)[number];

export type AuthErrorCode = SignInCallbackError | 'account_owns_store';
