import type { AuthActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const authActions: SellerActionTable<AuthActions> = {};
