import { LANGUAGES, type StoreActions } from '@dangol/domain';
import { z } from 'zod';
import { documentIdSchema, emptyInputSchema } from '../core/parseInput';
import type { SellerActionTable } from '../core/sellerAction';
import { checkSlug } from './checkSlug';
import { createStore } from './createStore';
import { exportStoreData, getExportSummary } from './exportStoreData';
import {
  businessDetailsSchema,
  emailSchema,
  newStoreSchema,
  paymentSettingsSchema,
  slugSchema,
} from './inputSchemas';
import { cancelStoreDeletion, requestStoreDeletion } from './storeDeletion';
import {
  getStoreAddress,
  updateBusinessDetails,
  updatePaymentSettings,
  updateStatementSettings,
} from './storeSettings';

const exportCursorSchema = z.strictObject({
  sectionIndex: z.int().min(0),
  lastDocumentId: documentIdSchema.nullable(),
});

export const storeActions: SellerActionTable<StoreActions> = {
  checkSlug: { requiredRole: 'signed_in', schema: z.strictObject({ slug: slugSchema }), run: checkSlug },
  createStore: { requiredRole: 'signed_in', schema: newStoreSchema, run: createStore },
  getStoreAddress: { requiredRole: 'staff', schema: emptyInputSchema, run: getStoreAddress },
  updateStatementSettings: {
    requiredRole: 'owner',
    schema: z.strictObject({ statementEmail: emailSchema, language: z.enum(LANGUAGES) }),
    run: updateStatementSettings,
  },
  updatePaymentSettings: { requiredRole: 'owner', schema: paymentSettingsSchema, run: updatePaymentSettings },
  updateBusinessDetails: { requiredRole: 'owner', schema: businessDetailsSchema, run: updateBusinessDetails },
  getExportSummary: { requiredRole: 'owner', schema: emptyInputSchema, run: getExportSummary },
  exportStoreData: {
    requiredRole: 'owner',
    schema: z.strictObject({ cursor: exportCursorSchema.nullable() }),
    run: exportStoreData,
  },
  requestStoreDeletion: { requiredRole: 'owner', schema: emptyInputSchema, run: requestStoreDeletion },
  cancelStoreDeletion: { requiredRole: 'owner', schema: emptyInputSchema, run: cancelStoreDeletion },
};
