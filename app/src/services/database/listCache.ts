import {
  clearSessionValues,
  readSessionValue,
  removeSessionValues,
  writeSessionValue,
} from '../deviceStorage';

/** At three UTF-8 bytes a character, a chunk stays under 1 MB. Android cannot read values near 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const MAX_CHUNKS_PER_LIST = 4;
/** Android caps the whole of AsyncStorage at 6 MB. */
const MAX_TOTAL_LENGTH = 3_000_000;
const MAX_LIST_COUNT = 200;
const INDEX_KEY = 'lists';

interface IndexEntry {
  cacheKey: string;
  cachedAtMs: number;
  chunkCount: number;
  jsonLength: number;
  isTruncated: boolean;
}

export interface CachedList<Document> {
  documents: Document[];
  cachedAtMs: number;
}

interface RestoredList<Document> extends CachedList<Document> {
  isTruncated: boolean;
}

let lastUpdate: Promise<void> = Promise.resolve();
let clearCount = 0;

/** Returns `document` without the secret and encrypted fields, which never enter device storage. */
export function omitSecretFields(document: object): object {
  return Object.fromEntries(
    Object.entries(document).filter(([name]) => name !== 'stream_key' && !name.endsWith('_enc')),
  );
}

function getChunkKeys({ cacheKey, chunkCount }: Pick<IndexEntry, 'cacheKey' | 'chunkCount'>): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `list:${cacheKey}:${chunkIndex}`);
}

/** Keeps the leading documents that fit in MAX_CHUNKS_PER_LIST chunks. */
function splitIntoChunks(documents: readonly object[]): { chunks: object[][]; jsonLength: number } {
  const chunks: object[][] = [];
  let chunkLength = Infinity;
  let jsonLength = 0;
  for (const document of documents) {
    const storedDocument = omitSecretFields(document);
    const documentLength = JSON.stringify(storedDocument).length + 1;
    if (documentLength > MAX_CHUNK_LENGTH) break;
    if (chunkLength + documentLength > MAX_CHUNK_LENGTH) {
      if (chunks.length === MAX_CHUNKS_PER_LIST) break;
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(storedDocument);
    chunkLength += documentLength;
    jsonLength += documentLength;
  }
  return { chunks, jsonLength };
}

/** Returns the entries, most recently written first. */
async function readIndex(): Promise<IndexEntry[]> {
  const index = await readSessionValue<IndexEntry[]>(INDEX_KEY);
  return Array.isArray(index) ? index : [];
}

function selectEntriesWithinBudget(entries: readonly IndexEntry[]): IndexEntry[] {
  let totalLength = 0;
  return entries.slice(0, MAX_LIST_COUNT).filter((entry) => {
    totalLength += entry.jsonLength;
    return totalLength <= MAX_TOTAL_LENGTH;
  });
}

async function replaceList(cacheKey: string, { documents, cachedAtMs }: CachedList<object>): Promise<void> {
  const { chunks, jsonLength } = splitIntoChunks(documents);
  const isTruncated = chunks.flat().length < documents.length;
  const entry = { cacheKey, cachedAtMs, chunkCount: chunks.length, jsonLength, isTruncated };
  const previousEntries = await readIndex();
  const entries = selectEntriesWithinBudget([
    entry,
    ...previousEntries.filter((other) => other.cacheKey !== cacheKey),
  ]);
  const keptKeys = new Set(entries.flatMap(getChunkKeys));
  await Promise.all([
    removeSessionValues(previousEntries.flatMap(getChunkKeys).filter((key) => !keptKeys.has(key))),
    ...getChunkKeys(entry).map((key, chunkIndex) => writeSessionValue(key, chunks[chunkIndex])),
    writeSessionValue(INDEX_KEY, entries),
  ]);
}

/**
 * Returns a function that stores a list, evicting the least recently written ones when the cache is full.
 * It does nothing after the next `clearCaches`, because a screen outlives its session until React unmounts it.
 */
export function createListWriter(cacheKey: string): (list: CachedList<object>) => Promise<void> {
  const clearCountAtCreation = clearCount;
  return (list) => {
    if (clearCount === clearCountAtCreation) lastUpdate = lastUpdate.then(() => replaceList(cacheKey, list));
    return lastUpdate;
  };
}

/** Deletes every session value, after the list writes that are under way. */
export function clearCaches(): Promise<void> {
  clearCount += 1;
  lastUpdate = lastUpdate.then(clearSessionValues);
  return lastUpdate;
}

/** Resolves with null when the list is not cached or any part of it is unreadable. */
export async function readCachedList<Document>(cacheKey: string): Promise<RestoredList<Document> | null> {
  await lastUpdate;
  const entry = (await readIndex()).find((candidate) => candidate.cacheKey === cacheKey);
  if (!entry) return null;
  const chunks = await Promise.all(getChunkKeys(entry).map((key) => readSessionValue<Document[]>(key)));
  return chunks.every((chunk) => Array.isArray(chunk))
    ? { documents: chunks.flat(), cachedAtMs: entry.cachedAtMs, isTruncated: entry.isTruncated }
    : null;
}
