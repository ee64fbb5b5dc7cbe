import {
  DAY_MS,
  subtractStockDeltas,
  type Product,
  type ProductInput,
  type StockDeltas,
} from '@dangol/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { findDocument, setDocument } from '../core/documents';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';
import { enqueueMediaRemoval } from '../media/enqueueMediaRemoval';
import { buildUpdatedProduct } from './buildProduct';

/** What a form's latest save applied, and the variants that it left. */
interface AppliedSave extends StockDeltas {
  productId: string;
  variantIds: string[];
}

interface ProductSave {
  product: Product;
  input: ProductInput;
  previousSave: AppliedSave | null;
}

/** Every save of one form has the same request id. After a lost response the seller may edit and save again. */
export async function findPreviousSave(
  context: ServerContext,
  transaction: Transaction,
  { idempotencyKey }: StaffCaller,
): Promise<AppliedSave | null> {
  const receipt = await findDocument(context, 'request_receipts', idempotencyKey, transaction);
  return receipt && (receipt.result as AppliedSave);
}

/** Applies the values of `input`, and only the part of each stock difference that `previousSave` has not. */
export function writeProductSave(
  context: ServerContext,
  transaction: Transaction,
  { storeId, idempotencyKey }: StaffCaller,
  { product, input, previousSave }: ProductSave,
): void {
  const savedProduct = buildUpdatedProduct(
    product,
    previousSave ? subtractStockDeltas(input, previousSave) : input,
  );
  const appliedSave: AppliedSave = {
    productId: product.id,
    stockDelta: input.stockDelta,
    variants: input.variants,
    variantIds: savedProduct.variants.map(({ id }) => id),
  };
  setDocument(context, transaction, 'products', savedProduct);
  setDocument(context, transaction, 'request_receipts', {
    id: idempotencyKey,
    store_id: storeId,
    result: appliedSave,
    expires_at: context.clock.getNowMs() + DAY_MS,
  });
  const replacedImages = product.images.filter((url) => !input.images.includes(url));
  enqueueMediaRemoval(context, transaction, storeId, replacedImages);
}
