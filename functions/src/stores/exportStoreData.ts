import type {
  CollectionName,
  ExportCursor,
  ExportPage,
  ExportSummary,
  SellerActionInput,
  StoreDocument,
} from '@dangol/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { queryStoreDocuments } from '../core/documents';
import { decryptJson, decryptText } from '../core/encryption';
import { RequestError } from '../core/requestError';
import type { StaffCaller } from '../core/sellerAction';
import type { ServerContext } from '../core/serverContext';

/** An allow-list, so that a new collection of tokens or sessions is never exported by default. */
const EXPORTED_COLLECTIONS = [
  'stores',
  'staff_members',
  'subscriptions',
  'channels',
  'main_page_sections',
  'products',
  'short_clips',
  'members',
  'point_ledger',
  'orders',
  'daily_sales',
  'broadcasts',
  'settlements',
  'link_requests',
  'chat_messages',
] as const satisfies readonly CollectionName[];

type ExportedCollectionName = (typeof EXPORTED_COLLECTIONS)[number];

const QUERY_LIMIT = 500;
const MAX_PAGE_RECORDS = 2000;
/** At three bytes for a Hangul character, this stays far below the callable response limit. */
const MAX_PAGE_CHARACTERS = 2_000_000;
const OMITTED_FIELD_PATTERN = /_(enc|hash|token|tokens)$|^(stream_key|order_key|search_index)$/;

/** Decrypts the personal data that belongs to the seller, and leaves out secrets and search indexes. */
function serializeRecord(context: ServerContext, document: StoreDocument): string {
  const record: Record<string, unknown> = { ...document };
  if (typeof record.phone_enc === 'string' && record.phone_enc !== '')
    record.phone = decryptText(context, record.phone_enc);
  if (typeof record.address_enc === 'string') record.address = decryptJson(context, record.address_enc);
  return JSON.stringify(record, (fieldName, value: unknown) =>
    OMITTED_FIELD_PATTERN.test(fieldName) ? undefined : value,
  );
}

/** Appends one query's records after `cursor` to `page`, stopping early if that fills it. Returns the next cursor. */
async function appendRecords(
  context: ServerContext,
  storeId: string,
  cursor: ExportCursor,
  page: ExportPage,
): Promise<ExportCursor> {
  const { sectionIndex } = cursor;
  const collectionName = EXPORTED_COLLECTIONS[sectionIndex];
  if (!collectionName)
    throw new RequestError('invalid_request', `No such section: sectionIndex=${sectionIndex}`);
  let { lastDocumentId } = cursor;
  const query = queryStoreDocuments(context, collectionName, storeId)
    .orderBy(FieldPath.documentId())
    .limit(QUERY_LIMIT);
  const snapshot = await (lastDocumentId === null ? query : query.startAfter(lastDocumentId)).get();

  if (lastDocumentId === null) page.text += `,\n"${collectionName}": [`;
  for (const document of snapshot.docs) {
    page.text += `${lastDocumentId === null ? '' : ','}\n${serializeRecord(context, document.data())}`;
    page.recordCount += 1;
    lastDocumentId = document.id;
    if (page.text.length >= MAX_PAGE_CHARACTERS) return { sectionIndex, lastDocumentId };
  }
  if (snapshot.size === QUERY_LIMIT) return { sectionIndex, lastDocumentId };
  page.text += '\n]';
  return { sectionIndex: sectionIndex + 1, lastDocumentId: null };
}

/** Stops well short of the limits, because the rest of a query that overfills a page has to be read again. */
function hasRoomForQuery(page: ExportPage): boolean {
  return page.recordCount + QUERY_LIMIT <= MAX_PAGE_RECORDS && page.text.length < MAX_PAGE_CHARACTERS / 2;
}

/** Returns one page of the export, so that neither the server's memory nor the phone's grows with the store. */
export async function exportStoreData(
  context: ServerContext,
  caller: StaffCaller,
  input: SellerActionInput<'exportStoreData'>,
): Promise<ExportPage> {
  const header = `{\n"format_version": 1,\n"exported_at": ${context.clock.getNowMs()}`;
  const page: ExportPage = { text: input.cursor ? '' : header, recordCount: 0, nextCursor: null };
  let cursor = input.cursor ?? { sectionIndex: 0, lastDocumentId: null };
  do {
    cursor = await appendRecords(context, caller.storeId, cursor, page);
    if (cursor.sectionIndex === EXPORTED_COLLECTIONS.length) return { ...page, text: `${page.text}\n}\n` };
  } while (hasRoomForQuery(page));
  return { ...page, nextCursor: cursor };
}

export async function getExportSummary(context: ServerContext, caller: StaffCaller): Promise<ExportSummary> {
  const counts = await Promise.all(
    EXPORTED_COLLECTIONS.map(async (collectionName) => {
      const snapshot = await queryStoreDocuments(context, collectionName, caller.storeId).count().get();
      return snapshot.data().count;
    }),
  );
  const getCount = (collectionName: ExportedCollectionName): number =>
    counts[EXPORTED_COLLECTIONS.indexOf(collectionName)] ?? 0;
  return {
    productCount: getCount('products'),
    orderCount: getCount('orders'),
    memberCount: getCount('members'),
    broadcastCount: getCount('broadcasts'),
    totalRecordCount: counts.reduce((total, count) => total + count, 0),
  };
}
