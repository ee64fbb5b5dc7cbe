import type { PlanTier } from '../billing';
import type { Language, StoreDocument } from '../common';

export type StoreStatus = 'trial' | 'active' | 'suspended' | 'deleted_requested';

export interface BankAccount {
  bank_name: string;
  account_number: string;
  holder_name: string;
}

/** What the E-Commerce Act requires a web store to show. */
export interface BusinessDetails {
  trade_name: string;
  representative_name: string;
  address: string;
  phone: string;
  email: string;
  registration_number: string;
  mail_order_number: string;
}

export interface CustomDomain {
  hostname: string;
  verification_token: string;
  verified: boolean;
}

export interface Store extends StoreDocument {
  owner_id: string;
  name: string;
  slug: string;
  logo_url: string | null;
  brand_color: string;
  sender_nickname: string;
  plan_tier: PlanTier;
  trial_ends_at: number;
  /** End of the paid period, or null if the store has never paid. */
  paid_until: number | null;
  viewer_cap: number;
  status: StoreStatus;
  created_at: number;
  deletion_requested_at: number | null;
  purge_started_at: number | null;
  /** Language of the statement mail, alerts and purchase links. */
  language: Language;
  statement_email: string;
  bank_account: BankAccount | null;
  card_payment_url: string | null;
  business_details: BusinessDetails | null;
  custom_domain: CustomDomain | null;
  payment_deadline_hours: number;
  invite_points_enabled: boolean;
  invite_points_amount: number;
  reply_templates: string[];
  /** The store's one live broadcast. Order transactions read it to attribute orders. */
  live_broadcast_id: string | null;
}
