import type { SellerActionInput } from '@dangol/domain';
import { findDocument, queryStoreDocuments, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import { runTransactionOnce } from '../core/runTransactionOnce';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { buildBlankProduct, buildUpdatedProduct } from './buildProduct';

export function addSupplierItem(
  context: ServerContext,
  caller: StaffCaller,
  { supplierItemId, stock }: SellerActionInput<'addSupplierItem'>,
): Promise<{ productId: string }> {
  return runTransactionOnce(context, caller, async (transaction) => {
    const item = await findDocument(context, 'supplier_items', supplierItemId, transaction);
    if (!item?.available) {
      throw new RequestError(
        'supplier_item_unavailable',
        `Supplier item is unavailable: supplierItemId=${supplierItemId}`,
      );
    }
    const copies = await transaction.get(
      queryStoreDocuments(context, 'products', caller.storeId)
        .where('supplier_item_id', '==', item.id)
        .limit(1),
    );
    if (!copies.empty) {
      throw new RequestError(
        'supplier_item_already_added',
        `Supplier item is already a product: supplierItemId=${item.id}`,
      );
    }

    const product = buildUpdatedProduct(buildBlankProduct(context, caller.storeId), {
      name: item.name,
      description: '',
      priceKrw: item.suggested_price_krw,
      stockDelta: stock,
      status: 'on_sale',
      images: item.images,
      options: [],
      variants: [],
    });
    setDocument(context, transaction, 'products', { ...product, supplier_item_id: item.id });
    return { productId: product.id };
  });
}
