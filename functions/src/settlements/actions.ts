import type { SettlementActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const settlementActions: SellerActionTable<SettlementActions> = {};
