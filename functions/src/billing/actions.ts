import type { BillingActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const billingActions: SellerActionTable<BillingActions> = {};
