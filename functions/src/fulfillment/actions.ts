import type { FulfillmentActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const fulfillmentActions: SellerActionTable<FulfillmentActions> = {};
