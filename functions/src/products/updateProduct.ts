import type { EmptyObject, SellerActionInput } from '@dangol/domain';
import { getStoreDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertProductImages } from './buildProduct';
import { findPreviousSave, writeProductSave } from './productSaves';

export async function updateProduct(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'updateProduct'>,
): Promise<EmptyObject> {
  await assertProductImages(context, caller.storeId, input.images);
  await context.firestore.runTransaction(async (transaction) => {
    const previousSave = await findPreviousSave(context, transaction, caller);
    const product = await getStoreDocument(context, 'products', caller.storeId, input.productId, transaction);
    const expectedVariantIds = previousSave?.variantIds ?? input.openedVariantIds;
    if (product.variants.map(({ id }) => id).join() !== expectedVariantIds.join()) {
      throw new RequestError(
        'product_options_changed',
        `Variants changed after the form was opened: productId=${product.id}`,
      );
    }
    writeProductSave(context, transaction, caller, { product, input, previousSave });
  });
  return {};
}
