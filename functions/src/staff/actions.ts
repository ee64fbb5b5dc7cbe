import type { StaffActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const staffActions: SellerActionTable<StaffActions> = {};
