import {
  DAY_MS,
  subtractStockDeltas,
  type EmptyObject,
  type SellerActionInput,
  type StockDeltas,
} from '@dangol/domain';
import { findDocument, getStoreDocument, setDocument } from '../core/documents';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { assertProductImages, buildUpdatedProduct } from './buildProduct';

/** What a form's latest save applied, and the variants that it left. */
interface AppliedSave extends StockDeltas {
  variantIds: string[];
}

/**
 * Every save of one form has the same request id. After a lost response the seller may edit the form and
 * save again, so a repeat applies the new values, and only the part of each stock difference that is new.
 */
export async function updateProduct(
  context: ServerContext,
  { storeId, idempotencyKey }: StaffCaller,
  input: SellerActionInput<'updateProduct'>,
): Promise<EmptyObject> {
  await assertProductImages(context, storeId, input.images);
  await context.firestore.runTransaction(async (transaction) => {
    const receipt = await findDocument(context, 'request_receipts', idempotencyKey, transaction);
    const previousSave = receipt?.result as AppliedSave | undefined;
    const product = await getStoreDocument(context, 'products', storeId, input.productId, transaction);
    const expectedVariantIds = previousSave?.variantIds ?? input.openedVariantIds;
    if (product.variants.map(({ id }) => id).join() !== expectedVariantIds.join()) {
      throw new RequestError(
        'product_options_changed',
        `Variants changed after the form was opened: productId=${product.id}`,
      );
    }

    const updatedProduct = buildUpdatedProduct(
      product,
      previousSave ? subtractStockDeltas(input, previousSave) : input,
    );
    const appliedSave: AppliedSave = {
      stockDelta: input.stockDelta,
      variants: input.variants,
      variantIds: updatedProduct.variants.map(({ id }) => id),
    };
    setDocument(context, transaction, 'products', updatedProduct);
    setDocument(context, transaction, 'request_receipts', {
      id: idempotencyKey,
      store_id: storeId,
      result: appliedSave,
      expires_at: context.clock.getNowMs() + DAY_MS,
    });
    const replacedImages = product.images.filter((url) => !input.images.includes(url));
    enqueueMediaRemoval(context, transaction, storeId, replacedImages);
  });
  return {};
}
