import { normalizeText } from '../common';
import type { Order, OrderItem, ShippingAddress } from '../orders';
import { formatAddressLines } from './shipping';

export interface PickLine {
  name: string;
  optionLabel: string | null;
  quantity: number;
}

export interface AddressedOrder extends Pick<Order, 'number' | 'member_id' | 'items'> {
  address: ShippingAddress;
}

/** All the orders that one buyer has sent to one recipient and address. */
export interface Parcel {
  memberId: string;
  address: ShippingAddress;
  orderNumbers: number[];
  items: OrderItem[];
}

function getParcelKey({ member_id: memberId, address }: AddressedOrder): string {
  const addressParts = [address.recipientName, address.postalCode, formatAddressLines(address)];
  return JSON.stringify([memberId, ...addressParts.map(normalizeText)]);
}

/** Returns the parcels in the order of their first orders. */
export function groupOrdersIntoParcels(orders: readonly AddressedOrder[]): Parcel[] {
  const parcelsByKey = new Map<string, Parcel>();
  for (const order of orders) {
    const key = getParcelKey(order);
    const parcel = parcelsByKey.get(key) ?? {
      memberId: order.member_id,
      address: order.address,
      orderNumbers: [],
      items: [],
    };
    parcel.orderNumbers.push(order.number);
    parcel.items.push(...order.items);
    parcelsByKey.set(key, parcel);
  }
  return [...parcelsByKey.values()];
}

/** Sums the quantities of each variant, sorted by product name and option. */
export function buildPickList(items: readonly OrderItem[]): PickLine[] {
  const linesByVariant = new Map<string, PickLine>();
  for (const item of items) {
    const variantKey = `${item.product_id}/${item.variant_id}`;
    const quantity = (linesByVariant.get(variantKey)?.quantity ?? 0) + item.qty;
    linesByVariant.set(variantKey, { name: item.name, optionLabel: item.option_label, quantity });
  }
  return [...linesByVariant.values()].sort(
    (left, right) =>
      left.name.localeCompare(right.name) || (left.optionLabel ?? '').localeCompare(right.optionLabel ?? ''),
  );
}
