import type { MediaActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const mediaActions: SellerActionTable<MediaActions> = {};
