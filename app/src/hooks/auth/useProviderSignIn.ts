import { SIGN_IN_RETURN_URL, type IdentityProviderName } from '@dangol/domain';
import { useState } from 'react';
import { getErrorMessage } from '../../locales';
import { parseExchangeCode, signInWithProviderCredential } from '../../services/signIn';
import { useServices } from '../useServices';
import { useStrings } from '../useStrings';
import { useSignInAttempt } from './useSignInAttempt';

interface ProviderSignIn {
  pendingProvider: IdentityProviderName | null;
  isSlow: boolean;
  errorMessage: string | null;
  signIn: (provider: IdentityProviderName) => void;
  retry: () => void;
}

export function useProviderSignIn(): ProviderSignIn {
  const { auth, sellerClient, openAuthSession } = useServices();
  const strings = useStrings();
  const attempt = useSignInAttempt();
  const [latestProvider, setLatestProvider] = useState<IdentityProviderName>('google');

  function signIn(provider: IdentityProviderName): void {
    setLatestProvider(provider);
    attempt.start(async ({ isSuperseded, waitForUser }) => {
      const { authorizationUrl, secret } = await sellerClient.call('startProviderSignIn', null, { provider });
      if (isSuperseded()) return;
      const returnUrl = await waitForUser(() => openAuthSession(authorizationUrl, SIGN_IN_RETURN_URL));
      if (returnUrl === null) return;
      const credential = await sellerClient.call('finishProviderSignIn', null, {
        exchangeCode: parseExchangeCode(returnUrl),
        secret,
      });
      if (!isSuperseded()) await signInWithProviderCredential(auth, credential);
    });
  }

  const errorMessage =
    attempt.errorCode === 'not_configured'
      ? strings.auth.providerUnavailable(strings.auth.providerNames[latestProvider])
      : attempt.errorCode && getErrorMessage(strings, attempt.errorCode);
  return {
    pendingProvider: attempt.isPending ? latestProvider : null,
    isSlow: attempt.isSlow,
    errorMessage,
    signIn,
    retry: () => signIn(latestProvider),
  };
}
