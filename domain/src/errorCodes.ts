import type { AuthErrorCode } from './auth';
import type { BillingErrorCode } from './billing';
import type { BroadcastErrorCode } from './broadcasts';
import type { ChannelErrorCode } from './channels';
import type { ChatErrorCode } from './chat';
import type { CustomDomainErrorCode } from './customDomains';
import type { FulfillmentErrorCode } from './fulfillment';
import type { MarketingErrorCode } from './marketing';
import type { MediaErrorCode } from './media';
import type { MemberErrorCode } from './members';
import type { OrderErrorCode } from './orders';
import type { ProductErrorCode } from './products';
import type { PurchaseLinkErrorCode } from './purchaseLinks';
import type { SettlementErrorCode } from './settlements';
import type { StaffErrorCode } from './staff';
import type { StorefrontErrorCode } from './storefront';
import type { StoreErrorCode } from './stores';
import type { ViewerErrorCode } from './viewers';
import type { CommonErrorCode, VerificationErrorCode } from './common';

/** The stable codes of the server's refusals. The app and the web store translate them. */
export type ErrorCode =
  | CommonErrorCode
  | VerificationErrorCode
  | AuthErrorCode
  | BillingErrorCode
  | BroadcastErrorCode
  | ChannelErrorCode
  | ChatErrorCode
  | CustomDomainErrorCode
  | FulfillmentErrorCode
  | MarketingErrorCode
  | MediaErrorCode
  | MemberErrorCode
  | OrderErrorCode
  | ProductErrorCode
  | PurchaseLinkErrorCode
  | SettlementErrorCode
  | StaffErrorCode
  | StorefrontErrorCode
  | StoreErrorCode
  | ViewerErrorCode;
