import { countCharacters, normalizeText, type Language } from '../common';
import { MAX_MEMBER_NAME_LENGTH } from '../members';
import type { Order, OrderState, ShippingAddress } from '../orders';
import { MAX_ADDRESS_LINE_LENGTH, POSTAL_CODE_PATTERN } from '../storefront';

export const CARRIERS = ['cj', 'korea_post', 'hanjin', 'lotte', 'logen', 'other'] as const;
export type Carrier = (typeof CARRIERS)[number];

const CARRIER_NAMES: Record<Carrier, Record<Language, string>> = {
  cj: { en: 'CJ Logistics', ko: 'CJ대한통운' },
  korea_post: { en: 'Korea Post', ko: '우체국택배' },
  hanjin: { en: 'Hanjin', ko: '한진택배' },
  lotte: { en: 'Lotte', ko: '롯데택배' },
  logen: { en: 'Logen', ko: '로젠택배' },
  other: { en: 'Other carrier', ko: '기타 택배' },
};

export interface Tracking {
  carrier: Carrier;
  /** Empty to clear the order's tracking. */
  trackingNumber: string;
}

export type ShippingProblem = 'required' | 'too_long' | 'invalid_postal_code' | 'invalid_tracking_number';

export function toCarrier(storedCarrier: string | null): Carrier | null {
  return CARRIERS.find((carrier) => carrier === storedCarrier) ?? null;
}

export function getCarrierName(storedCarrier: string | null, language: Language): string {
  return CARRIER_NAMES[toCarrier(storedCarrier) ?? 'other'][language];
}

export function isOrderOverdue(order: Pick<Order, 'state' | 'payment_due_at'>, nowMs: number): boolean {
  return order.state === 'pending' && order.payment_due_at <= nowMs;
}

export function canEditOrderAddress(state: OrderState): boolean {
  return state !== 'shipped' && state !== 'cancelled';
}

export function canEditOrderTracking(state: OrderState): boolean {
  return state === 'confirmed' || state === 'shipped';
}

export function formatAddressLines({ addressLine, detailLine }: ShippingAddress): string {
  return `${addressLine} ${detailLine}`.trim();
}

function findLengthProblem(text: string, maxLength: number): ShippingProblem | null {
  return countCharacters(text.trim()) > maxLength ? 'too_long' : null;
}

function findRequiredTextProblem(text: string, maxLength: number): ShippingProblem | null {
  return normalizeText(text) === '' ? 'required' : findLengthProblem(text, maxLength);
}

export function validateShippingAddress(
  address: ShippingAddress,
): Record<keyof ShippingAddress, ShippingProblem | null> {
  return {
    recipientName: findRequiredTextProblem(address.recipientName, MAX_MEMBER_NAME_LENGTH),
    postalCode: POSTAL_CODE_PATTERN.test(address.postalCode.trim()) ? null : 'invalid_postal_code',
    addressLine: findRequiredTextProblem(address.addressLine, MAX_ADDRESS_LINE_LENGTH),
    detailLine: findLengthProblem(address.detailLine, MAX_ADDRESS_LINE_LENGTH),
  };
}

/** Labels print tracking numbers with hyphens and spaces, which carriers' search forms refuse. */
export function normalizeTrackingNumber(trackingNumber: string): string {
  return normalizeText(trackingNumber).replace(/-/g, '').toUpperCase();
}

export function validateTracking({ trackingNumber }: Tracking): { trackingNumber: ShippingProblem | null } {
  const isValid = /^([A-Z0-9]{6,30})?$/.test(normalizeTrackingNumber(trackingNumber));
  return { trackingNumber: isValid ? null : 'invalid_tracking_number' };
}
