import type { ProductActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const productActions: SellerActionTable<ProductActions> = {};
