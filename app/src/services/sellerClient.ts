import {
  MINUTE_MS,
  SECOND_MS,
  type ErrorCode,
  type SellerActionInput,
  type SellerActionName,
  type SellerActionOutput,
  type SellerRequest,
  type SellerResponse,
} from '@dangol/domain';
import { httpsCallable, type Functions } from 'firebase/functions';
import { AppError, isOutcomeUnknown, type AppErrorCode } from '../lib/appError';
import { createClientId } from '../lib/clientId';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
/** After this long, an identical request is a new intention rather than a retry. */
const RETRY_WINDOW_MS = 10 * MINUTE_MS;

export interface SellerCallOptions {
  /** Overrides the generated idempotency key. */
  requestId?: string;
  timeoutMs?: number;
}

export interface SellerClient {
  /** Rejects with an AppError. */
  call: <Name extends SellerActionName>(
    name: Name,
    storeId: string | null,
    input: SellerActionInput<Name>,
    options?: SellerCallOptions,
  ) => Promise<SellerActionOutput<Name>>;
  /** The server's time, estimated from the fastest response so far. */
  getServerNowMs: () => number;
}

function getCallErrorCode(error: unknown): AppErrorCode {
  const { details } = error as { details?: { code?: ErrorCode } };
  // The server's refusals carry a code. Any other failure happened in transit.
  return details?.code ?? 'connection_failed';
}

export function createSellerClient(functions: Functions): SellerClient {
  const unresolvedAttempts = new Map<string, { requestId: string; expiresAtMs: number }>();
  let clockOffsetMs = 0;
  let shortestRoundTripMs = Infinity;

  function takeRequestId(attemptKey: string): string {
    const attempt = unresolvedAttempts.get(attemptKey);
    unresolvedAttempts.delete(attemptKey);
    return attempt && attempt.expiresAtMs > Date.now() ? attempt.requestId : createClientId();
  }

  function updateClockOffset(serverTimeMs: number, roundTripMs: number): void {
    const offsetMs = Math.round(serverTimeMs - (Date.now() - roundTripMs / 2));
    // A slower response is less precise, so it counts only when it shows that one of the clocks was changed.
    const hasClockChanged = Math.abs(offsetMs - clockOffsetMs) > roundTripMs;
    if (roundTripMs > shortestRoundTripMs && !hasClockChanged) return;
    shortestRoundTripMs = roundTripMs;
    clockOffsetMs = offsetMs;
  }

  async function callAction<Name extends SellerActionName>(
    name: Name,
    storeId: string | null,
    input: SellerActionInput<Name>,
    options: SellerCallOptions = {},
  ): Promise<SellerActionOutput<Name>> {
    const attemptKey = JSON.stringify([name, storeId, input]);
    const requestId = options.requestId ?? takeRequestId(attemptKey);
    const sendRequest = httpsCallable<SellerRequest, SellerResponse<SellerActionOutput<Name>>>(
      functions,
      'handleSellerRequest',
      {
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      },
    );
    const sentAtMs = Date.now();
    try {
      // The SDK encodes undefined as null. The JSON round trip omits unset optional fields instead.
      const { data } = await sendRequest(
        JSON.parse(JSON.stringify({ action: name, storeId, requestId, input })) as SellerRequest,
      );
      updateClockOffset(data.serverTimeMs, Date.now() - sentAtMs);
      return data.output;
    } catch (error) {
      const code = getCallErrorCode(error);
      if (isOutcomeUnknown(code) && !options.requestId) {
        unresolvedAttempts.set(attemptKey, { requestId, expiresAtMs: Date.now() + RETRY_WINDOW_MS });
      }
      throw new AppError(code, `Seller action failed: action=${name}, code=${code}`, { cause: error });
    }
  }

  return { call: callAction, getServerNowMs: () => Date.now() + clockOffsetMs };
}
