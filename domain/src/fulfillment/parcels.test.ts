import { describe, expect, it } from 'vitest';
import type { OrderItem } from '../orders';
import { buildPickList, groupOrdersIntoParcels, type AddressedOrder } from './parcels';

const ADDRESS = {
  recipientName: '김소라',
  postalCode: '06236',
  addressLine: '테헤란로 152',
  detailLine: '101동 1203호',
};

function buildItem(variantId: string, qty: number): OrderItem {
  return {
    product_id: 'coat',
    variant_id: variantId,
    name: 'Coat',
    option_label: variantId,
    image_url: null,
    qty,
    unit_krw: 1000,
  };
}

function buildOrder(number: number, overrides: Partial<AddressedOrder> = {}): AddressedOrder {
  return { number, member_id: 'sora', items: [buildItem('M', 1)], address: ADDRESS, ...overrides };
}

function getOrderNumbersByParcel(orders: AddressedOrder[]): number[][] {
  return groupOrdersIntoParcels(orders).map((parcel) => parcel.orderNumbers);
}

describe('groupOrdersIntoParcels', () => {
  it('merges addresses that differ only in spacing', () => {
    const address = { ...ADDRESS, addressLine: '테헤란로152 101동', detailLine: '1203호' };

    expect(getOrderNumbersByParcel([buildOrder(1), buildOrder(2, { address })])).toEqual([[1, 2]]);
  });

  it("separates one buyer's two addresses", () => {
    const address = { ...ADDRESS, detailLine: '102동 1203호' };

    expect(getOrderNumbersByParcel([buildOrder(1), buildOrder(2, { address })])).toEqual([[1], [2]]);
  });

  it('separates two buyers at one address', () => {
    expect(getOrderNumbersByParcel([buildOrder(1), buildOrder(2, { member_id: 'jiwoo' })])).toEqual([
      [1],
      [2],
    ]);
  });
});

describe('buildPickList', () => {
  it('sums each variant separately', () => {
    expect(buildPickList([buildItem('S', 1), buildItem('M', 2), buildItem('S', 3)])).toEqual([
      { name: 'Coat', optionLabel: 'M', quantity: 2 },
      { name: 'Coat', optionLabel: 'S', quantity: 4 },
    ]);
  });
});
