import type { StoreDocument } from '../common';

export interface LinkRequest extends StoreDocument {
  broadcast_id: string;
  phone_hash: string;
  text_body: string;
  matched: boolean;
  sent_at: number | null;
  result: 'pending' | 'sent' | 'failed' | 'ignored';
  created_at: number;
}
