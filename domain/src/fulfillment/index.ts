import type { EmptyObject, Language } from '../common';
import type { MemberContact } from '../members';
import type { ShippingAddress } from '../orders';
import type { Tracking } from './shipping';

export * from './parcels';
export * from './shipping';

/** Keeps a courier sheet within one callable response. */
export const MAX_COURIER_SHEET_ORDERS = 10_000;

export interface FulfillmentActions {
  updateOrderAddress: { input: { orderId: string; address: ShippingAddress }; output: EmptyObject };
  setOrderTracking: { input: { orderId: string; tracking: Tracking }; output: EmptyObject };
  /** The member's phone and this order's address. */
  getOrderContact: { input: { orderId: string }; output: MemberContact };
  /** An XLSX of the confirmed orders, of one broadcast or of the whole store. */
  exportCourierSheet: {
    input: { broadcastId: string | null; language: Language };
    output: { contentBase64: string; orderCount: number; parcelCount: number };
  };
}

export type FulfillmentErrorCode = 'no_orders_to_export' | 'too_many_orders_to_export';
