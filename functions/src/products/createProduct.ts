import type { ProductInput } from '@dangol/domain';
import { getStoreDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertProductImages, buildBlankProduct } from './buildProduct';
import { findPreviousSave, writeProductSave } from './productSaves';

/** A repeat of the request id updates the product that the first request created. */
export async function createProduct(
  context: ServerContext,
  caller: StaffCaller,
  input: ProductInput,
): Promise<{ productId: string }> {
  await assertProductImages(context, caller.storeId, input.images);
  return context.firestore.runTransaction(async (transaction) => {
    const previousSave = await findPreviousSave(context, transaction, caller);
    const product = previousSave
      ? await getStoreDocument(context, 'products', caller.storeId, previousSave.productId, transaction)
      : buildBlankProduct(context, caller.storeId);
    writeProductSave(context, transaction, caller, { product, input, previousSave });
    return { productId: product.id };
  });
}
