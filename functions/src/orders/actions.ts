import type { OrderActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const orderActions: SellerActionTable<OrderActions> = {};
