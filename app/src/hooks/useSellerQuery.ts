import type { SellerActionInput, SellerActionName, SellerActionOutput } from '@dangol/domain';
import { useEffect, useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../lib/appError';
import { getErrorMessage } from '../locales';
import { useIsOffline } from './useConnection';
import type { QueryState } from './useQuery';
import { useCallSellerAction } from './useSellerAction';
import { useStrings } from './useStrings';

interface SettledCall<Output> {
  callKey: string;
  output: Output | null;
  errorCode: AppErrorCode | null;
}

/**
 * The output of a read-only seller action, held in memory only. It is fetched again when `input` or
 * `revision` changes, on retry and on reconnection. A null `input` switches it off.
 */
export function useSellerQuery<Name extends SellerActionName>(
  name: Name,
  input: SellerActionInput<Name> | null,
  revision: unknown = null,
): QueryState & { output: SellerActionOutput<Name> | null } {
  const callAction = useCallSellerAction();
  const strings = useStrings();
  const isOffline = useIsOffline();
  const [retryCount, setRetryCount] = useState(0);
  const [settledCall, setSettledCall] = useState<SettledCall<SellerActionOutput<Name>> | null>(null);
  // Callers build inputs inline, so the call is keyed by their value rather than their identity.
  const inputJson = JSON.stringify(input);
  const callKey = JSON.stringify([name, inputJson, revision, retryCount]);

  useEffect(() => {
    const parsedInput = JSON.parse(inputJson) as SellerActionInput<Name> | null;
    if (parsedInput === null || isOffline) return undefined;
    let isCurrent = true;
    callAction(name, parsedInput).then(
      (output) => isCurrent && setSettledCall({ callKey, output, errorCode: null }),
      (error: unknown) =>
        isCurrent && setSettledCall({ callKey, output: null, errorCode: getErrorCode(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [callAction, name, inputJson, callKey, isOffline]);

  const currentCall = settledCall?.callKey === callKey ? settledCall : null;
  return {
    output: currentCall?.output ?? null,
    isLoading: input !== null && currentCall === null,
    isFromCache: false,
    cachedAtMs: null,
    errorMessage: currentCall?.errorCode ? getErrorMessage(strings, currentCall.errorCode) : null,
    retry: () => setRetryCount(retryCount + 1),
  };
}
