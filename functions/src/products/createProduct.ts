import type { ProductInput } from '@dangol/domain';
import { setDocument } from '../core/documents';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { assertProductImages, buildNewProduct } from './buildProduct';

export async function createProduct(
  context: ServerContext,
  caller: StaffCaller,
  input: ProductInput,
): Promise<{ productId: string }> {
  await assertProductImages(context, caller.storeId, input.images);
  return runTransactionOnce(context, caller, async (transaction) => {
    const product = buildNewProduct(context, caller.storeId, input);
    setDocument(context, transaction, 'products', product);
    return { productId: product.id };
  });
}
