/** A side effect that is written in the same transaction as its cause and delivered afterwards. */
export interface OutboxMessage {
  id: string;
  store_id: string;
  kind: string;
  payload: unknown;
  state: 'pending' | 'delivered' | 'failed';
  attempt_count: number;
  /** While pending, no delivery starts before this time. It serves as both the lease and the backoff. */
  next_attempt_at: number;
  created_at: number;
  /** Null while pending. */
  expires_at: number | null;
}

/** The stored result of a request, which a repeat of the request returns. */
export interface RequestReceipt {
  id: string;
  store_id: string | null;
  result: unknown;
  expires_at: number;
}

export interface VerificationCode {
  id: string;
  store_id: string | null;
  /** Null once the code has been used. */
  code_hash: string | null;
  issued_at: number;
  attempt_count: number;
  expires_at: number;
}

/** The number of requests in one fixed window. */
export interface RateLimitWindow {
  id: string;
  request_count: number;
  expires_at: number;
}

/** Collections that no feature owns and no client reads. */
export interface ServerCollections {
  outbox: OutboxMessage;
  request_receipts: RequestReceipt;
  verification_codes: VerificationCode;
  rate_limits: RateLimitWindow;
}
