import type { MarketingActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const marketingActions: SellerActionTable<MarketingActions> = {};
