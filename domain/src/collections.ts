import type { AlertCollections } from './alerts';
import type { AuthCollections } from './auth';
import type { BillingCollections } from './billing';
import type { BroadcastCollections } from './broadcasts';
import type { ChannelCollections } from './channels';
import type { ChatCollections } from './chat';
import type { CustomDomainCollections } from './customDomains';
import type { MarketingCollections } from './marketing';
import type { MemberCollections } from './members';
import type { OrderCollections } from './orders';
import type { ProductCollections } from './products';
import type { PurchaseLinkCollections } from './purchaseLinks';
import type { SettlementCollections } from './settlements';
import type { StaffCollections } from './staff';
import type { StorefrontCollections } from './storefront';
import type { StoreCollections } from './stores';
import type { ViewerCollections } from './viewers';
import type { ServerCollections } from './common/serverDocuments';

/** The document type of every Firestore collection, by collection name. */
export type CollectionDocuments = ServerCollections &
  AlertCollections &
  AuthCollections &
  BillingCollections &
  BroadcastCollections &
  ChannelCollections &
  ChatCollections &
  CustomDomainCollections &
  MarketingCollections &
  MemberCollections &
  OrderCollections &
  ProductCollections &
  PurchaseLinkCollections &
  SettlementCollections &
  StaffCollections &
  StorefrontCollections &
  StoreCollections &
  ViewerCollections;

export type CollectionName = keyof CollectionDocuments;

/** The collections whose documents accepted staff may read for their own store. firestore.rules lists the same names. */
export const STAFF_READABLE_COLLECTIONS = [
  'alerts',
  'broadcast_statuses',
  'broadcasts',
  'channels',
  'chat_messages',
  'chat_mutes',
  'chat_relays',
  'daily_sales',
  'link_requests',
  'link_summaries',
  'main_page_sections',
  'members',
  'order_summaries',
  'orders',
  'point_ledger',
  'products',
  'settlements',
  'short_clips',
  'staff_members',
  'stores',
  'subscriptions',
] as const;
