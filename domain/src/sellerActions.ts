import type { AlertActions } from './alerts';
import type { AuthActions } from './auth';
import type { BillingActions } from './billing';
import type { BroadcastActions } from './broadcasts';
import type { ChannelActions } from './channels';
import type { ChatActions } from './chat';
import type { CommonActions } from './common';
import type { CustomDomainActions } from './customDomains';
import type { FulfillmentActions } from './fulfillment';
import type { MarketingActions } from './marketing';
import type { MediaActions } from './media';
import type { MemberActions } from './members';
import type { OrderActions } from './orders';
import type { ProductActions } from './products';
import type { PurchaseLinkActions } from './purchaseLinks';
import type { SettlementActions } from './settlements';
import type { StaffActions } from './staff';
import type { StorefrontActions } from './storefront';
import type { StoreActions } from './stores';
import type { ViewerActions } from './viewers';

/** Every action of the `handleSellerRequest` callable, by name. */
export type SellerActions = CommonActions &
  AlertActions &
  AuthActions &
  BillingActions &
  BroadcastActions &
  ChannelActions &
  ChatActions &
  CustomDomainActions &
  FulfillmentActions &
  MarketingActions &
  MediaActions &
  MemberActions &
  OrderActions &
  ProductActions &
  PurchaseLinkActions &
  SettlementActions &
  StaffActions &
  StorefrontActions &
  StoreActions &
  ViewerActions;

export type SellerActionName = keyof SellerActions;
export type SellerActionInput<Name extends SellerActionName> = SellerActions[Name]['input'];
export type SellerActionOutput<Name extends SellerActionName> = SellerActions[Name]['output'];
