import type { SellerActionInput, SellerActionName, SellerActionOutput } from '@dangol/domain';
import { useCallback, useState } from 'react';
import { showToast } from '../components/common/Toast';
import { getErrorCode, type AppErrorCode } from '../lib/appError';
import { getErrorMessage } from '../locales';
import type { SellerCallOptions } from '../services/sellerClient';
import { callSellerAction } from '../state/serverAccess';
import { useAppDispatch } from './useAppState';
import { useIsOffline } from './useConnection';
import { useStrings } from './useStrings';

export type CallSellerAction = <Name extends SellerActionName>(
  name: Name,
  input: SellerActionInput<Name>,
  options?: SellerCallOptions,
) => Promise<SellerActionOutput<Name>>;

/** Returns a stable function that rejects with an AppError, for forms and multi-step flows. */
export function useCallSellerAction(): CallSellerAction {
  const dispatch = useAppDispatch();
  return useCallback((name, input, options) => dispatch(callSellerAction(name, input, options)), [dispatch]);
}

type ActionResult<Output> =
  { isSuccess: true; output: Output } | { isSuccess: false; errorCode: AppErrorCode; errorMessage: string };

export interface SellerActionState<Name extends SellerActionName> {
  /** Never rejects. */
  run: (input: SellerActionInput<Name>) => Promise<ActionResult<SellerActionOutput<Name>>>;
  isPending: boolean;
  /** True while pending or offline. */
  isDisabled: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

interface SellerActionOptions {
  /** Set to false when the screen shows `errorMessage` itself. */
  shouldToastError?: boolean;
  timeoutMs?: number;
}

/** The state of one button's seller action. */
export function useSellerAction<Name extends SellerActionName>(
  name: Name,
  { shouldToastError = true, timeoutMs }: SellerActionOptions = {},
): SellerActionState<Name> {
  const callAction = useCallSellerAction();
  const strings = useStrings();
  const isOffline = useIsOffline();
  const [pendingCount, setPendingCount] = useState(0);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  function handleFailure(error: unknown): ActionResult<never> {
    const code = getErrorCode(error);
    const errorMessage = getErrorMessage(strings, code);
    setErrorCode(code);
    if (shouldToastError) showToast(errorMessage, 'error');
    return { isSuccess: false, errorCode: code, errorMessage };
  }

  function runAction(input: SellerActionInput<Name>): Promise<ActionResult<SellerActionOutput<Name>>> {
    setErrorCode(null);
    setPendingCount((count) => count + 1);
    return callAction(name, input, { timeoutMs })
      .then((output) => ({ isSuccess: true as const, output }), handleFailure)
      .finally(() => setPendingCount((count) => count - 1));
  }

  return {
    run: runAction,
    isPending: pendingCount > 0,
    isDisabled: pendingCount > 0 || isOffline,
    errorMessage: errorCode && getErrorMessage(strings, errorCode),
    clearError: () => setErrorCode(null),
  };
}
