import type { SellerActions } from '@dangol/domain';
import { emptyInputSchema } from './core/parseInput';
import type { SellerActionTable } from './core/sellerAction';
import { alertActions } from './alerts/actions';
import { authActions } from './auth/actions';
import { billingActions } from './billing/actions';
import { broadcastActions } from './broadcasts/actions';
import { channelActions } from './channels/actions';
import { chatActions } from './chat/actions';
import { customDomainActions } from './customDomains/actions';
import { fulfillmentActions } from './fulfillment/actions';
import { marketingActions } from './marketing/actions';
import { mediaActions } from './media/actions';
import { memberActions } from './members/actions';
import { orderActions } from './orders/actions';
import { productActions } from './products/actions';
import { settlementActions } from './settlements/actions';
import { staffActions } from './staff/actions';
import { storeActions } from './stores/actions';

/** Every action of `handleSellerRequest`, each with its schema and required role. */
export const SELLER_ACTIONS: SellerActionTable<SellerActions> = {
  getServerTime: { requiredRole: 'signed_in', schema: emptyInputSchema, run: async () => ({}) },
  ...alertActions,
  ...authActions,
  ...billingActions,
  ...broadcastActions,
  ...channelActions,
  ...chatActions,
  ...customDomainActions,
  ...fulfillmentActions,
  ...marketingActions,
  ...mediaActions,
  ...memberActions,
  ...orderActions,
  ...productActions,
  ...settlementActions,
  ...staffActions,
  ...storeActions,
};
