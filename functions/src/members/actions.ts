import type { MemberActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const memberActions: SellerActionTable<MemberActions> = {};
