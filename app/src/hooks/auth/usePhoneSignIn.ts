import { VERIFICATION_CODE_LENGTH } from '@dangol/domain';
import { useRef, useState } from 'react';
import type { AppErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { signInWithPhoneToken } from '../../services/signIn';
import { useServices } from '../useServices';
import { useLanguage, useStrings } from '../useStrings';
import { useSignInAttempt } from './useSignInAttempt';

const FIELD_ERROR_CODES: readonly AppErrorCode[] = [
  'invalid_phone',
  'code_incorrect',
  'code_expired',
  'too_many_attempts',
];

export interface SentCode {
  formattedPhoneNumber: string;
  sentAtMs: number;
}

export interface PhoneSignIn {
  phoneNumber: string;
  setPhoneNumber: (phoneNumber: string) => void;
  /** Null until a code has been sent. */
  sentCode: SentCode | null;
  code: string;
  /** Verifies as soon as the code is complete. */
  setCode: (text: string) => void;
  isPending: boolean;
  isSlow: boolean;
  /** A refusal of what the seller typed. */
  fieldError: string | null;
  /** Any other failure. */
  requestError: string | null;
  sendCode: () => void;
  verifyCode: () => void;
  retry: () => void;
  changeNumber: () => void;
}

export function usePhoneSignIn(): PhoneSignIn {
  const { auth, sellerClient } = useServices();
  const strings = useStrings();
  const language = useLanguage();
  const attempt = useSignInAttempt();
  const [phoneNumber, setPhoneNumber] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [code, setCode] = useState('');
  // A code works once, so a retry after a failed Firebase sign-in reuses the token that the code gave.
  const customToken = useRef<string | null>(null);

  function sendCode(): void {
    setCode('');
    customToken.current = null;
    attempt.start(async () => {
      const { formattedPhoneNumber } = await sellerClient.call('sendSignInCode', null, {
        phoneNumber,
        language,
      });
      setSentCode({ formattedPhoneNumber, sentAtMs: sellerClient.getServerNowMs() });
    });
  }

  function verifyCode(completeCode: string): void {
    attempt.start(async () => {
      const token =
        customToken.current ??
        (await sellerClient.call('verifySignInCode', null, { phoneNumber, code: completeCode })).customToken;
      customToken.current = token;
      await signInWithPhoneToken(auth, token);
    });
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    attempt.clearError();
    if (digits.length === VERIFICATION_CODE_LENGTH) verifyCode(digits);
  }

  const errorMessage = attempt.errorCode && getErrorMessage(strings, attempt.errorCode);
  const isFieldError = attempt.errorCode !== null && FIELD_ERROR_CODES.includes(attempt.errorCode);
  return {
    phoneNumber,
    sentCode,
    code,
    isPending: attempt.isPending,
    isSlow: attempt.isSlow,
    fieldError: isFieldError ? errorMessage : null,
    requestError: isFieldError ? null : errorMessage,
    setPhoneNumber(text) {
      setPhoneNumber(text);
      attempt.clearError();
    },
    setCode: changeCode,
    sendCode,
    verifyCode: () => verifyCode(code),
    retry: () => (code.length === VERIFICATION_CODE_LENGTH ? verifyCode(code) : sendCode()),
    changeNumber() {
      setSentCode(null);
      setCode('');
      attempt.clearError();
    },
  };
}
