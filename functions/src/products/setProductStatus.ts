import { deriveProductStatus, type EmptyObject, type SellerActionInput } from '@dangol/domain';
import { getStoreDocument, setDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

export function setProductStatus(
  context: ServerContext,
  caller: StaffCaller,
  { productId, status }: SellerActionInput<'setProductStatus'>,
): Promise<EmptyObject> {
  return context.firestore.runTransaction(async (transaction) => {
    const product = await getStoreDocument(context, 'products', caller.storeId, productId, transaction);
    setDocument(context, transaction, 'products', {
      ...product,
      status: deriveProductStatus(status, product.stock),
    });
    return {};
  });
}
