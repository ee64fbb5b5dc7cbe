import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setLogFunction } from 'firebase-admin/firestore';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { findMissingIndexes, type CompositeIndex, type StructuredQuery } from './findMissingIndexes';

const ADMIN_REQUEST_LOG_MARKER = 'Sending request: ';

/** The body of a RunQuery, RunAggregationQuery or Listen request. */
interface FirestoreRequest {
  structuredQuery?: StructuredQuery;
  structuredAggregationQuery?: {
    structuredQuery: StructuredQuery;
    aggregations: Partial<Record<'sum' | 'avg', { field: { fieldPath: string } }>>[];
  };
  addTarget?: { query?: { structuredQuery: StructuredQuery } };
}

export interface IndexChecker {
  /** Checks every query that firebase-admin sends from this process from now on. */
  watchAdminQueries: () => void;
  /** Checks the body of an HTTP request from the Firestore web SDK. */
  checkWebRequest: (requestBody: string) => void;
  /** Throws if a query since the previous call lacked its index. */
  assertNoMissingIndexes: () => void;
}

function readDeclaredIndexes(): CompositeIndex[] {
  const fileText = readFileSync(join(REPOSITORY_ROOT, 'firestore.indexes.json'), 'utf8');
  return (JSON.parse(fileText) as { indexes: CompositeIndex[] }).indexes;
}

export function createIndexChecker(declaredIndexes = readDeclaredIndexes()): IndexChecker {
  const missingIndexJsons = new Set<string>();

  function checkRequest(requestJson: string): void {
    if (!requestJson.includes('"structuredQuery"')) return;
    const request = JSON.parse(requestJson) as FirestoreRequest;
    const aggregationQuery = request.structuredAggregationQuery;
    const query = (aggregationQuery ?? request.addTarget?.query ?? request).structuredQuery;
    if (!query) return;
    const aggregatedPaths = (aggregationQuery?.aggregations ?? []).flatMap(
      ({ sum, avg }) => (sum ?? avg)?.field.fieldPath ?? [],
    );
    for (const index of findMissingIndexes(query, declaredIndexes, aggregatedPaths)) {
      missingIndexJsons.add(JSON.stringify(index));
    }
  }

  return {
    watchAdminQueries() {
      setLogFunction((logLine) => {
        const markerIndex = logLine.indexOf(ADMIN_REQUEST_LOG_MARKER);
        if (markerIndex >= 0) checkRequest(logLine.slice(markerIndex + ADMIN_REQUEST_LOG_MARKER.length));
      });
    },
    checkWebRequest(requestBody) {
      // One-off queries are plain JSON. Listeners use WebChannel, which form-encodes several requests.
      if (requestBody.startsWith('{')) checkRequest(requestBody);
      else for (const requestJson of new URLSearchParams(requestBody).values()) checkRequest(requestJson);
    },
    assertNoMissingIndexes() {
      const indexJsons = [...missingIndexJsons];
      missingIndexJsons.clear();
      if (indexJsons.length > 0) {
        throw new Error(`Queries need indexes that firestore.indexes.json lacks:\n${indexJsons.join('\n')}`);
      }
    },
  };
}
