import {
  groupOrdersIntoParcels,
  MAX_COURIER_SHEET_ORDERS,
  type FulfillmentActions,
  type Order,
  type ShippingAddress,
} from '@dangol/domain';
import { findStoreDocuments, listDocuments, queryStoreDocuments } from '../core/documents';
import { decryptJson } from '../core/encryption';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { decryptMemberContact } from '../members/getMemberContact';
import { buildCourierWorkbook } from './buildCourierWorkbook';

type Action = FulfillmentActions['exportCourierSheet'];

/** Returns the oldest order first. */
async function listConfirmedOrders(
  context: ServerContext,
  storeId: string,
  broadcastId: string | null,
): Promise<Order[]> {
  const storeQuery = queryStoreDocuments(context, 'orders', storeId).where('state', '==', 'confirmed');
  const query = broadcastId === null ? storeQuery : storeQuery.where('broadcast_id', '==', broadcastId);
  const orders = await listDocuments(query.limit(MAX_COURIER_SHEET_ORDERS + 1));
  if (orders.length === 0) {
    throw new RequestError(
      'no_orders_to_export',
      `No confirmed orders: storeId=${storeId}, broadcastId=${broadcastId}`,
    );
  }
  if (orders.length > MAX_COURIER_SHEET_ORDERS) {
    throw new RequestError(
      'too_many_orders_to_export',
      `More than ${MAX_COURIER_SHEET_ORDERS} confirmed orders: storeId=${storeId}, broadcastId=${broadcastId}`,
    );
  }
  return orders.sort((left, right) => left.number - right.number);
}

export async function exportCourierSheet(
  context: ServerContext,
  { storeId }: StaffCaller,
  { broadcastId, language }: Action['input'],
): Promise<Action['output']> {
  const orders = await listConfirmedOrders(context, storeId, broadcastId);
  const membersById = await findStoreDocuments(
    context,
    'members',
    storeId,
    orders.map((order) => order.member_id),
  );
  // A member with a confirmed order cannot be erased, so every order has an address and a phone.
  const addressedOrders = orders.flatMap((order) =>
    order.address_enc === null
      ? []
      : { ...order, address: decryptJson<ShippingAddress>(context, order.address_enc) },
  );
  const parcels = groupOrdersIntoParcels(addressedOrders).map((parcel) => {
    const member = membersById.get(parcel.memberId);
    return {
      ...parcel,
      phoneNumber: (member && decryptMemberContact(context, member, null).phoneNumber) ?? '',
    };
  });
  const workbook = await buildCourierWorkbook(parcels, language);
  return {
    contentBase64: workbook.toString('base64'),
    orderCount: addressedOrders.length,
    parcelCount: parcels.length,
  };
}
