import { SIGN_IN_RETRY_DELAY_MS } from '@dangol/domain';
import { useEffect, useRef, useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../../lib/appError';
import { playHaptic } from '../../lib/haptics';

export interface AttemptControls {
  /** True once a retry has replaced this attempt, or the screen has closed. */
  isSuperseded: () => boolean;
  /** Runs a step that waits for the seller rather than the network, and so never counts as slow. */
  waitForUser: <Result>(step: () => Promise<Result>) => Promise<Result>;
}

export interface SignInAttempt {
  isPending: boolean;
  /** True once the network has kept a pending attempt waiting for SIGN_IN_RETRY_DELAY_MS. */
  isSlow: boolean;
  errorCode: AppErrorCode | null;
  start: (task: (controls: AttemptControls) => Promise<void>) => void;
  clearError: () => void;
}

/** The state of the latest sign-in attempt. Starting another one discards the outcome of the one before. */
export function useSignInAttempt(): SignInAttempt {
  const [status, setStatus] = useState<'idle' | 'pending' | 'slow'>('idle');
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  const latestAttemptId = useRef(0);
  const slowTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () => () => {
      latestAttemptId.current += 1;
      clearTimeout(slowTimer.current);
    },
    [],
  );

  function restartSlowTimer(): void {
    clearTimeout(slowTimer.current);
    slowTimer.current = setTimeout(() => setStatus('slow'), SIGN_IN_RETRY_DELAY_MS);
  }

  function waitForUser<Result>(step: () => Promise<Result>): Promise<Result> {
    clearTimeout(slowTimer.current);
    setStatus('pending');
    return step().finally(restartSlowTimer);
  }

  function startAttempt(task: (controls: AttemptControls) => Promise<void>): void {
    latestAttemptId.current += 1;
    const attemptId = latestAttemptId.current;
    const isSuperseded = (): boolean => attemptId !== latestAttemptId.current;

    function finishAttempt(failureCode: AppErrorCode | null): void {
      if (isSuperseded()) return;
      clearTimeout(slowTimer.current);
      setStatus('idle');
      setErrorCode(failureCode);
      if (failureCode) playHaptic('error');
    }

    setErrorCode(null);
    setStatus('pending');
    restartSlowTimer();
    task({ isSuperseded, waitForUser }).then(
      () => finishAttempt(null),
      (error: unknown) => finishAttempt(getErrorCode(error)),
    );
  }

  return {
    isPending: status !== 'idle',
    isSlow: status === 'slow',
    errorCode,
    start: startAttempt,
    clearError: () => setErrorCode(null),
  };
}
