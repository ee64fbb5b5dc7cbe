import {
  EDITABLE_PRODUCT_STATUSES,
  MAX_PRODUCT_VARIANTS,
  MAX_STOCK,
  type ProductActions,
} from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { addSupplierItem } from './addSupplierItem';
import { adjustStock } from './adjustStock';
import { createProduct } from './createProduct';
import { deleteProduct } from './deleteProduct';
import { productInputSchema, stockDeltaSchema } from './productInputSchema';
import { setProductStatus } from './setProductStatus';
import { updateProduct } from './updateProduct';

export const productActions: SellerActionTable<ProductActions> = {
  createProduct: { requiredRole: 'staff', schema: productInputSchema, run: createProduct },
  updateProduct: {
    requiredRole: 'staff',
    schema: productInputSchema.safeExtend({
      productId: documentIdSchema,
      openedVariantIds: z.array(z.string()).max(MAX_PRODUCT_VARIANTS),
    }),
    run: updateProduct,
  },
  adjustStock: {
    requiredRole: 'staff',
    schema: z.object({
      productId: documentIdSchema,
      variantId: z.string().max(200).nullable(),
      stockDelta: stockDeltaSchema,
    }),
    run: adjustStock,
  },
  setProductStatus: {
    requiredRole: 'staff',
    schema: z.object({ productId: documentIdSchema, status: z.enum(EDITABLE_PRODUCT_STATUSES) }),
    run: setProductStatus,
  },
  deleteProduct: {
    requiredRole: 'staff',
    schema: z.object({ productId: documentIdSchema }),
    run: deleteProduct,
  },
  addSupplierItem: {
    requiredRole: 'staff',
    schema: z.object({ supplierItemId: documentIdSchema, stock: z.int().min(0).max(MAX_STOCK) }),
    run: addSupplierItem,
  },
};
