import type { CollectionDocuments, CollectionName, StoreDocument } from '@dangol/domain';
import type { CollectionReference, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { RequestError } from './requestError';
import type { ServerContext } from './serverContext';

type FirestoreContext = Pick<ServerContext, 'firestore'>;

type StoreCollectionName = {
  [Name in CollectionName]: CollectionDocuments[Name] extends StoreDocument ? Name : never;
}[CollectionName];

/** A transaction or a write batch. */
export interface DocumentWriter {
  set<Document>(reference: DocumentReference<Document>, document: NoInfer<Document>): unknown;
}

export function getCollection<Name extends CollectionName>(
  context: FirestoreContext,
  collectionName: Name,
): CollectionReference<CollectionDocuments[Name]> {
  return context.firestore.collection(collectionName) as CollectionReference<CollectionDocuments[Name]>;
}

export function queryStoreDocuments<Name extends CollectionName>(
  context: FirestoreContext,
  collectionName: Name,
  storeId: string,
): Query<CollectionDocuments[Name]> {
  return getCollection(context, collectionName).where('store_id', '==', storeId);
}

export async function findDocument<Name extends CollectionName>(
  context: FirestoreContext,
  collectionName: Name,
  documentId: string,
  transaction?: Transaction,
): Promise<CollectionDocuments[Name] | null> {
  const reference = getCollection(context, collectionName).doc(documentId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

/** Reads a document of `storeId`. Another store's document is reported as `not_found`, like a missing one. */
export async function getStoreDocument<Name extends StoreCollectionName>(
  context: FirestoreContext,
  collectionName: Name,
  storeId: string,
  documentId: string,
  transaction?: Transaction,
): Promise<CollectionDocuments[Name]> {
  const document = await findDocument(context, collectionName, documentId, transaction);
  if (document?.store_id === storeId) return document;
  throw new RequestError(
    'not_found',
    `Document not found: collection=${collectionName}, storeId=${storeId}, documentId=${documentId}`,
  );
}

export function getStore(
  context: FirestoreContext,
  storeId: string,
  transaction?: Transaction,
): Promise<CollectionDocuments['stores']> {
  return getStoreDocument(context, 'stores', storeId, storeId, transaction);
}

/** Reads documents of `storeId` in one request, keyed by id. Missing ones and other stores' are left out. */
export async function findStoreDocuments<Name extends StoreCollectionName>(
  context: FirestoreContext,
  collectionName: Name,
  storeId: string,
  documentIds: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, CollectionDocuments[Name]>> {
  const documentsById = new Map<string, CollectionDocuments[Name]>();
  if (documentIds.length === 0) return documentsById;
  const collection = getCollection(context, collectionName);
  const references = [...new Set(documentIds)].map((documentId) => collection.doc(documentId));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : context.firestore.getAll(...references));
  for (const snapshot of snapshots) {
    const document = snapshot.data() as CollectionDocuments[Name] | undefined;
    if (document?.store_id === storeId) documentsById.set(snapshot.id, document);
  }
  return documentsById;
}

export async function listDocuments<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((documentSnapshot) => documentSnapshot.data());
}

/** Writes `document` whole, at its own `id`. */
export function setDocument<Name extends CollectionName>(
  context: FirestoreContext,
  writer: DocumentWriter,
  collectionName: Name,
  document: CollectionDocuments[Name],
): void {
  writer.set(getCollection(context, collectionName).doc(document.id), document);
}
