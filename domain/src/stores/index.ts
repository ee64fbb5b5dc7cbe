import type { EmptyObject, Language, StoreDocument } from '../common';
import type { BrandingFields } from './branding';
import type { PaymentSettings } from './paymentSettings';
import type { SlugProblem } from './slug';
import type { BusinessDetails, Store } from './store';

export * from './branding';
export * from './businessDetails';
export * from './createStoreDocument';
export * from './deletion';
export * from './fieldRules';
export * from './paymentSettings';
export * from './slug';
export * from './store';
export * from './storeStatus';

export interface StoreCollections {
  stores: Store;
  /** The claim that makes a slug unique. Its id is the slug. */
  store_slugs: StoreDocument;
}

export interface NewStoreInput extends BrandingFields {
  slug: string;
  ownerName: string;
  language: Language;
  /** Null to use the account's verified address. */
  statementEmail: string | null;
}

/** Where the next page of a data export starts. */
export interface ExportCursor {
  sectionIndex: number;
  /** Null at the start of the section. */
  lastDocumentId: string | null;
}

export interface ExportPage {
  /** The texts of all pages, joined in order, are one JSON document. */
  text: string;
  recordCount: number;
  nextCursor: ExportCursor | null;
}

export interface ExportSummary {
  productCount: number;
  orderCount: number;
  memberCount: number;
  broadcastCount: number;
  /** The records of every exported collection. */
  totalRecordCount: number;
}

export interface StoreActions {
  checkSlug: { input: { slug: string }; output: { problem: SlugProblem | null; url: string } };
  createStore: { input: NewStoreInput; output: { storeId: string } };
  getStoreAddress: { input: EmptyObject; output: { url: string } };
  updateStatementSettings: { input: { statementEmail: string; language: Language }; output: EmptyObject };
  updatePaymentSettings: { input: PaymentSettings; output: EmptyObject };
  updateBusinessDetails: { input: BusinessDetails; output: EmptyObject };
  getExportSummary: { input: EmptyObject; output: ExportSummary };
  exportStoreData: { input: { cursor: ExportCursor | null }; output: ExportPage };
  requestStoreDeletion: { input: EmptyObject; output: EmptyObject };
  cancelStoreDeletion: { input: EmptyObject; output: EmptyObject };
}

export type StoreErrorCode = SlugProblem | 'already_in_store' | 'store_is_live' | 'purge_started';
