import type { EmptyObject, SellerActionInput } from '@dangol/domain';
import { getStoreDocument, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { assertProductImages, buildUpdatedProduct } from './buildProduct';

export async function updateProduct(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'updateProduct'>,
): Promise<EmptyObject> {
  await assertProductImages(context, caller.storeId, input.images);
  return runTransactionOnce(context, caller, async (transaction) => {
    const product = await getStoreDocument(context, 'products', caller.storeId, input.productId, transaction);
    if (product.variants.map(({ id }) => id).join() !== input.openedVariantIds.join()) {
      throw new RequestError(
        'product_options_changed',
        `Variants changed after the form was opened: productId=${product.id}`,
      );
    }
    setDocument(context, transaction, 'products', buildUpdatedProduct(product, input));
    const replacedImages = product.images.filter((url) => !input.images.includes(url));
    enqueueMediaRemoval(context, transaction, caller.storeId, replacedImages);
    return {};
  });
}
