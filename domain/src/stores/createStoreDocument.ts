import { VIEWER_CAPS } from '../billing';
import type { Store } from './store';
import { TRIAL_DURATION_MS } from './storeStatus';

const DEFAULT_PAYMENT_DEADLINE_HOURS = 24;
const DEFAULT_INVITE_POINTS = 1000;

type NewStoreFields = Pick<
  Store,
  | 'id'
  | 'owner_id'
  | 'name'
  | 'slug'
  | 'logo_url'
  | 'brand_color'
  | 'sender_nickname'
  | 'language'
  | 'statement_email'
>;

/** Returns a store at the start of its trial. */
export function createStoreDocument(fields: NewStoreFields, nowMs: number): Store {
  return {
    ...fields,
    store_id: fields.id,
    plan_tier: 'trial',
    trial_ends_at: nowMs + TRIAL_DURATION_MS,
    paid_until: null,
    viewer_cap: VIEWER_CAPS.trial,
    status: 'trial',
    created_at: nowMs,
    deletion_requested_at: null,
    purge_started_at: null,
    bank_account: null,
    card_payment_url: null,
    business_details: null,
    custom_domain: null,
    payment_deadline_hours: DEFAULT_PAYMENT_DEADLINE_HOURS,
    invite_points_enabled: true,
    invite_points_amount: DEFAULT_INVITE_POINTS,
    reply_templates: [],
    live_broadcast_id: null,
  };
}
