import {
  canEditOrderAddress,
  canEditOrderTracking,
  normalizeTrackingNumber,
  type EmptyObject,
  type FulfillmentActions,
  type Order,
  type OrderState,
} from '@dangol/domain';
import { getCollection, getStoreDocument } from '../core/documents';
import { encryptJson } from '../core/encryption';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

interface ShippingEdit {
  orderId: string;
  isAllowedInState: (state: OrderState) => boolean;
  fields: Partial<Pick<Order, 'address_enc' | 'carrier' | 'tracking_number'>>;
}

function applyShippingEdit(
  context: ServerContext,
  storeId: string,
  { orderId, isAllowedInState, fields }: ShippingEdit,
): Promise<EmptyObject> {
  return context.firestore.runTransaction(async (transaction) => {
    const { state, address_enc: encryptedAddress } = await getStoreDocument(
      context,
      'orders',
      storeId,
      orderId,
      transaction,
    );
    if (!isAllowedInState(state)) {
      throw new RequestError(
        `order_is_${state}`,
        `Shipping edit not allowed: orderId=${orderId}, state=${state}`,
      );
    }
    if (encryptedAddress === null)
      throw new RequestError('member_erased', `Order's member is erased: orderId=${orderId}`);
    transaction.update(getCollection(context, 'orders').doc(orderId), fields);
    return {};
  });
}

export function updateOrderAddress(
  context: ServerContext,
  caller: StaffCaller,
  { orderId, address }: FulfillmentActions['updateOrderAddress']['input'],
): Promise<EmptyObject> {
  return applyShippingEdit(context, caller.storeId, {
    orderId,
    isAllowedInState: canEditOrderAddress,
    fields: { address_enc: encryptJson(context, address) },
  });
}

export function setOrderTracking(
  context: ServerContext,
  caller: StaffCaller,
  { orderId, tracking }: FulfillmentActions['setOrderTracking']['input'],
): Promise<EmptyObject> {
  const trackingNumber = normalizeTrackingNumber(tracking.trackingNumber) || null;
  return applyShippingEdit(context, caller.storeId, {
    orderId,
    isAllowedInState: canEditOrderTracking,
    fields: { carrier: trackingNumber && tracking.carrier, tracking_number: trackingNumber },
  });
}
