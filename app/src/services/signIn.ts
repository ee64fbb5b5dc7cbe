import { SIGN_IN_CALLBACK_ERRORS, type ProviderCredential } from '@dangol/domain';
import {
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  updateProfile,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import { AppError } from '../lib/appError';

function throwSignInError(error: unknown): never {
  const { code } = error as { code?: string };
  const isNetworkError = code === 'auth/network-request-failed' || code === 'auth/timeout';
  throw new AppError(
    isNetworkError ? 'connection_failed' : 'sign_in_failed',
    `Firebase sign-in failed: code=${code}`,
    { cause: error },
  );
}

/** Returns the exchange code in the callback's redirect, or throws the error that the redirect reports. */
export function parseExchangeCode(returnUrl: string): string {
  const parameters = new URL(returnUrl).searchParams;
  const exchangeCode = parameters.get('code');
  if (exchangeCode) return exchangeCode;
  const errorCode =
    SIGN_IN_CALLBACK_ERRORS.find((code) => code === parameters.get('error')) ?? 'sign_in_failed';
  throw new AppError(errorCode, `Sign-in callback returned no code: error=${errorCode}`);
}

function toAuthCredential({ provider, idToken, rawNonce }: ProviderCredential): AuthCredential {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

export async function signInWithProviderCredential(
  auth: Auth,
  credential: ProviderCredential,
): Promise<void> {
  const { user } = await signInWithCredential(auth, toAuthCredential(credential)).catch(throwSignInError);
  if (user.displayName || !credential.displayName) return;
  // The sign-in has already succeeded, and the setup form asks for a name that is missing.
  await updateProfile(user, { displayName: credential.displayName }).catch(() => undefined);
}

export async function signInWithPhoneToken(auth: Auth, customToken: string): Promise<void> {
  await signInWithCustomToken(auth, customToken).catch(throwSignInError);
}

/** Newer than the session's copy, which is taken before Apple's name is saved to the account. */
export function getAccountName(auth: Auth): string | null {
  return auth.currentUser?.displayName ?? null;
}
