export interface SupplierItem {
  id: string;
  brand: string;
  name: string;
  wholesale_krw: number;
  suggested_price_krw: number;
  images: string[];
  available: boolean;
}

/** One for each distinct `SupplierItem.brand`, so that the app can list brands without reading items. */
export interface SupplierBrand {
  id: string;
  name: string;
}

/** The percentage is of the suggested price, rounded down so that it never overstates. */
export function getSupplierMargin(item: SupplierItem): { marginKrw: number; marginPercent: number } {
  const marginKrw = item.suggested_price_krw - item.wholesale_krw;
  const marginPercent =
    item.suggested_price_krw === 0 ? 0 : Math.floor((marginKrw * 100) / item.suggested_price_krw);
  return { marginKrw, marginPercent };
}
