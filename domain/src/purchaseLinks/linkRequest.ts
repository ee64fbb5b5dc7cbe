import type { StoreDocument } from '../common';

/** One inbound text that contained the store's nickname during a live broadcast. */
export interface LinkRequest extends StoreDocument {
  broadcast_id: string;
  phone_hash: string;
  /** Shortened, and with long runs of digits masked. */
  text_body: string;
  matched: boolean;
  sent_at: number | null;
  /** A `failed` request becomes `sent` if a retry succeeds. */
  result: 'pending' | 'sent' | 'failed' | 'ignored';
  created_at: number;
}

/** One phone's single link in one broadcast. Server only. */
export interface LinkClaim extends StoreDocument {
  /** The latest request that tried to send the link. */
  link_request_id: string;
  state: 'pending' | 'sent' | 'failed';
  /** Whether the phone is included in `failed_count`. */
  is_counted_as_failed: boolean;
}

/** Counts phones. Its id is the broadcast id, and it exists from the first send. */
export interface LinkSummary extends StoreDocument {
  sent_count: number;
  /** A phone moves to `sent_count` when a later attempt succeeds. */
  failed_count: number;
}
