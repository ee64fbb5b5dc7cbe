export const FUNCTIONS_REGION = 'asia-northeast3';
export const MAX_REQUEST_BODY_BYTES = 1024 * 1024;

/** The argument of the `handleSellerRequest` callable. */
export interface SellerRequest<Input = unknown> {
  action: string;
  /** Null for actions that run before the caller has a store. */
  storeId: string | null;
  /** Client-generated idempotency key. A retry of the same attempt repeats it. */
  requestId: string;
  input: Input;
}

export interface SellerResponse<Output = unknown> {
  output: Output;
  serverTimeMs: number;
}

/** The input or output of an action that has none. */
export type EmptyObject = Record<string, never>;

export interface CommonActions {
  /** Does nothing. The caller wants the response's `serverTimeMs`. */
  getServerTime: { input: EmptyObject; output: EmptyObject };
}

/** A refusal carries `{ code }` in the callable error's `details`. */
export type CommonErrorCode =
  | 'unauthenticated'
  | 'forbidden'
  | 'invalid_request'
  | 'not_found'
  | 'rate_limited'
  | 'service_unavailable'
  | 'not_configured'
  | 'internal';
