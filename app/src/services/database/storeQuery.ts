import type { CollectionDocuments, STAFF_READABLE_COLLECTIONS } from '@dangol/domain';
import {
  collection,
  documentId,
  endAt,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
  type WhereFilterOp,
} from 'firebase/firestore';

/** The platform's catalogue, which belongs to no store. */
const SHARED_COLLECTIONS = ['supplier_items', 'supplier_brands'] as const;

export type ReadableCollection = Extract<
  keyof CollectionDocuments,
  (typeof STAFF_READABLE_COLLECTIONS)[number] | (typeof SHARED_COLLECTIONS)[number]
>;

export type DocumentOf<Name extends ReadableCollection> = CollectionDocuments[Name] & { id: string };

type FieldName<Name extends ReadableCollection> = 'id' | (keyof CollectionDocuments[Name] & string);

export type QueryFilter<Name extends ReadableCollection> = readonly [
  field: FieldName<Name> | `${FieldName<Name>}.${string}`,
  operator: WhereFilterOp,
  value: unknown,
];

/** A query as plain data. The `store_id` filter is added when it runs. */
export interface StoreQuery<Name extends ReadableCollection> {
  collection: Name;
  filters?: readonly QueryFilter<Name>[];
  orderBy?: readonly (readonly [field: FieldName<Name>, direction: 'asc' | 'desc'])[];
  limit?: number;
}

/** The `orderBy` values of a document, followed by its id. */
export type QueryCursor = readonly unknown[];

export interface QueryRange {
  startAfter?: QueryCursor;
  endAt?: QueryCursor;
}

export function getQueryCursor<Name extends ReadableCollection>(
  storeQuery: StoreQuery<Name>,
  document: DocumentOf<Name>,
): QueryCursor {
  return [...(storeQuery.orderBy ?? []).map(([field]) => document[field]), document.id];
}

export function buildFirestoreQuery<Name extends ReadableCollection>(
  firestore: Firestore,
  storeId: string,
  storeQuery: StoreQuery<Name>,
  range: QueryRange = {},
): Query {
  const { filters = [], orderBy: orders = [] } = storeQuery;
  const constraints: QueryConstraint[] = [
    ...(SHARED_COLLECTIONS.some((name) => name === storeQuery.collection)
      ? []
      : [where('store_id', '==', storeId)]),
    ...filters.map(([field, operator, value]) => where(field, operator, value)),
    ...orders.map(([field, direction]) => orderBy(field, direction)),
  ];
  // Firestore breaks ties by id in the last direction anyway. Naming that order lets a cursor include the id.
  if (range.startAfter ?? range.endAt) constraints.push(orderBy(documentId(), orders.at(-1)?.[1] ?? 'asc'));
  if (range.startAfter) constraints.push(startAfter(...range.startAfter));
  if (range.endAt) constraints.push(endAt(...range.endAt));
  if (storeQuery.limit !== undefined) constraints.push(limit(storeQuery.limit));
  return query(collection(firestore, storeQuery.collection), ...constraints);
}
