import type { ChannelActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const channelActions: SellerActionTable<ChannelActions> = {};
