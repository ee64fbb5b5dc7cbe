type Direction = 'ASCENDING' | 'DESCENDING';

interface FieldReference {
  fieldPath: string;
}

interface FieldCondition {
  field: FieldReference;
  op: string;
}

interface QueryFilter {
  fieldFilter?: FieldCondition;
  unaryFilter?: FieldCondition;
  compositeFilter?: { op: string; filters: QueryFilter[] };
}

/** The part of the Firestore API's `StructuredQuery` that decides which index serves it. */
export interface StructuredQuery {
  from: { collectionId: string }[];
  where?: QueryFilter;
  orderBy?: { field: FieldReference; direction?: Direction }[];
}

interface IndexField extends FieldReference {
  order?: Direction;
  arrayConfig?: 'CONTAINS';
}

/** An entry of firestore.indexes.json. */
export interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: IndexField[];
}

const DOCUMENT_ID_FIELD = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** Converts `filter` to disjunctive normal form. Firestore runs each conjunction as its own query. */
function getConjunctions(filter: QueryFilter | undefined): FieldCondition[][] {
  if (!filter?.compositeFilter) {
    const condition = filter?.fieldFilter ?? filter?.unaryFilter;
    return [condition ? [condition] : []];
  }
  const operands = filter.compositeFilter.filters.map(getConjunctions);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((lefts, rights) =>
    lefts.flatMap((left) => rights.map((right) => [...left, ...right])),
  );
}

function getFieldPaths(conditions: FieldCondition[], isMatch: (operator: string) => boolean): string[] {
  return [...new Set(conditions.filter(({ op }) => isMatch(op)).map(({ field }) => field.fieldPath))];
}

/** The explicit sort order, then the inequality and aggregated fields, which Firestore sorts by implicitly. */
function getSortFields(
  query: StructuredQuery,
  conditions: FieldCondition[],
  aggregatedPaths: string[],
): IndexField[] {
  const constantPaths = getFieldPaths(conditions, (operator) => operator === 'EQUAL');
  const inequalityPaths = getFieldPaths(
    conditions,
    (operator) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator),
  );
  const sortFields = (query.orderBy ?? []).map(({ field, direction }) => ({
    fieldPath: field.fieldPath,
    order: direction ?? 'ASCENDING',
  }));
  for (const fieldPath of [...inequalityPaths.sort(), ...aggregatedPaths]) {
    if (sortFields.some((field) => field.fieldPath === fieldPath)) continue;
    sortFields.push({ fieldPath, order: sortFields.at(-1)?.order ?? 'ASCENDING' });
  }
  // Every index ends with the document id, in the direction of its last field.
  const isImplicit = (field: IndexField, fieldIndex: number): boolean =>
    field.fieldPath === DOCUMENT_ID_FIELD &&
    (fieldIndex === 0 || sortFields[fieldIndex - 1]?.order === field.order);
  return sortFields.filter(
    (field, fieldIndex) => !isImplicit(field, fieldIndex) && !constantPaths.includes(field.fieldPath),
  );
}

function getMatchFields(conditions: FieldCondition[], sortFields: IndexField[]): IndexField[] {
  const equalityFields = getFieldPaths(conditions, (operator) => EQUALITY_OPERATORS.includes(operator))
    .filter(
      (fieldPath) =>
        fieldPath !== DOCUMENT_ID_FIELD && !sortFields.some((field) => field.fieldPath === fieldPath),
    )
    .map((fieldPath): IndexField => ({ fieldPath, order: 'ASCENDING' }));
  const arrayFields = getFieldPaths(conditions, (operator) => ARRAY_OPERATORS.includes(operator)).map(
    (fieldPath): IndexField => ({ fieldPath, arrayConfig: 'CONTAINS' }),
  );
  return [...equalityFields, ...arrayFields];
}

/** A matched field can be indexed in either direction, so its key leaves the direction out. */
function getMatchKey(field: IndexField): string {
  return `${field.fieldPath} ${field.arrayConfig ?? ''}`;
}

function getSortKey(fields: IndexField[]): string {
  return fields.map((field) => `${field.fieldPath} ${field.order}`).join();
}

/** Firestore merges indexes that end with the query's sort order and together cover its matched fields. */
function canServeQuery(
  indexes: CompositeIndex[],
  matchFields: IndexField[],
  sortFields: IndexField[],
): boolean {
  const matchKeys = matchFields.map(getMatchKey);
  const usablePrefixes = indexes
    .filter(({ fields }) => getSortKey(fields.slice(-sortFields.length)) === getSortKey(sortFields))
    .map(({ fields }) => fields.slice(0, -sortFields.length).map(getMatchKey))
    .filter((prefixKeys) => prefixKeys.every((key) => matchKeys.includes(key)));
  return usablePrefixes.length > 0 && matchKeys.every((key) => usablePrefixes.flat().includes(key));
}

/**
 * Returns the composite indexes that production Firestore would demand for `query` and that
 * `declaredIndexes` lacks. The emulator runs any query, so it never reports them.
 */
export function findMissingIndexes(
  query: StructuredQuery,
  declaredIndexes: CompositeIndex[],
  aggregatedPaths: string[] = [],
): CompositeIndex[] {
  const collectionGroup = query.from[0]?.collectionId ?? '';
  const collectionIndexes = declaredIndexes.filter((index) => index.collectionGroup === collectionGroup);
  return getConjunctions(query.where).flatMap((conditions): CompositeIndex[] => {
    const sortFields = getSortFields(query, conditions, aggregatedPaths);
    const matchFields = getMatchFields(conditions, sortFields);
    const fields = [...matchFields, ...sortFields];
    const usesSingleFieldIndexes = sortFields.length === 0 || fields.length === 1;
    if (usesSingleFieldIndexes || canServeQuery(collectionIndexes, matchFields, sortFields)) return [];
    return [{ collectionGroup, queryScope: 'COLLECTION', fields }];
  });
}
