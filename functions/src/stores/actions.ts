import type { StoreActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const storeActions: SellerActionTable<StoreActions> = {};
