import { getVariantLabel, MAX_STOCK, type Product } from '@dangol/domain';
import { useState } from 'react';
import { useSellerAction } from '../useSellerAction';

export interface StockRow {
  variantId: string | null;
  label: string;
  /** The live stock. */
  stock: number;
  /** The seller's unsaved change. */
  stockDelta: number;
}

interface StockDraft {
  rows: StockRow[];
  setStock: (row: StockRow, stock: number) => void;
  /** Resolves with whether every change was saved. A change that was not stays in the draft. */
  save: () => Promise<boolean>;
  isSaving: boolean;
  canSave: boolean;
  errorMessage: string | null;
}

/** Keeps differences and not totals, so that units sold while the sheet is open stay sold. */
export function useStockDraft(product: Product): StockDraft {
  const adjustAction = useSellerAction('adjustStock', { shouldToastError: false });
  const [deltasByVariantId, setDeltasByVariantId] = useState<ReadonlyMap<string | null, number>>(new Map());

  const choices =
    product.variants.length === 0
      ? [{ variantId: null, label: product.name, stock: product.stock }]
      : product.variants.map((variant) => ({
          variantId: variant.id,
          label: getVariantLabel(variant),
          stock: variant.stock,
        }));
  const rows = choices.map((choice) => ({
    ...choice,
    stockDelta: Math.max(deltasByVariantId.get(choice.variantId) ?? 0, -choice.stock),
  }));
  const changedRows = rows.filter((row) => row.stockDelta !== 0);

  function setDelta(variantId: string | null, stockDelta: number): void {
    setDeltasByVariantId((deltas) => new Map(deltas).set(variantId, stockDelta));
  }

  async function saveStock(): Promise<boolean> {
    for (const { variantId, stockDelta } of changedRows) {
      const { isSuccess } = await adjustAction.run({ productId: product.id, variantId, stockDelta });
      if (!isSuccess) return false;
      setDelta(variantId, 0);
    }
    return true;
  }

  return {
    rows,
    setStock: (row, stock) => setDelta(row.variantId, Math.min(MAX_STOCK, Math.max(0, stock)) - row.stock),
    save: saveStock,
    isSaving: adjustAction.isPending,
    canSave: changedRows.length > 0 && !adjustAction.isDisabled,
    errorMessage: adjustAction.errorMessage,
  };
}
