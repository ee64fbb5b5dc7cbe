import type { Order, PlacementRequest, ShippingAddress } from '@dangol/domain';
import { encryptJson } from '../core/encryption';
import type { ServerContext } from '../core/serverContext';
import { runOrderRequest } from './submitOrderRequest';

export type NewOrder = Omit<PlacementRequest, 'type' | 'encryptedAddress'> & { address: ShippingAddress };

/** Prices come from the stored products. A repeat of `orderId` returns the existing order. */
export function placeOrder(
  context: ServerContext,
  storeId: string,
  { address, ...newOrder }: NewOrder,
): Promise<Order> {
  return runOrderRequest(context, storeId, {
    ...newOrder,
    type: 'place',
    encryptedAddress: encryptJson(context, address),
  });
}
