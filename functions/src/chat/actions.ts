import type { ChatActions } from '@dangol/domain';
import type { SellerActionTable } from '../core/sellerAction';

export const chatActions: SellerActionTable<ChatActions> = {};
