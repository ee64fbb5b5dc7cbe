import { applyStockDelta, getVariantStock, MAX_STOCK, type SellerActionInput } from '@dangol/domain';
import { getStoreDocument, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export function adjustStock(
  context: ServerContext,
  caller: StaffCaller,
  { productId, variantId, stockDelta }: SellerActionInput<'adjustStock'>,
): Promise<{ stock: number }> {
  return runTransactionOnce(context, caller, async (transaction) => {
    const product = await getStoreDocument(context, 'products', caller.storeId, productId, transaction);
    const variantStock = getVariantStock(product, variantId);
    if (variantStock === null) {
      throw new RequestError(
        'product_options_changed',
        `Unknown variant: productId=${productId}, variantId=${variantId}`,
      );
    }
    const adjustedProduct = applyStockDelta(product, variantId, stockDelta);
    if (!adjustedProduct || variantStock + stockDelta > MAX_STOCK) {
      throw new RequestError(
        'stock_out_of_range',
        `Stock out of range: productId=${productId}, stock=${variantStock}, stockDelta=${stockDelta}`,
      );
    }
    setDocument(context, transaction, 'products', adjustedProduct);
    return { stock: adjustedProduct.stock };
  });
}
