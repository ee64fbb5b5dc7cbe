import type { BroadcastActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const broadcastActions: SellerActionTable<BroadcastActions> = {};
