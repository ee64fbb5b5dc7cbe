import { getSeoulDateKey, MINUTE_MS, type ExportCursor, type ExportPage, type Store } from '@dangol/domain';
import type { AppServices } from './appServices';
import type { SellerClient } from './sellerClient';

const PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (exportedRecordCount: number) => void;
}

async function* fetchExportTexts(
  sellerClient: SellerClient,
  storeId: string,
  { signal, onProgress }: ExportOptions,
): AsyncGenerator<string> {
  let cursor: ExportCursor | null = null;
  let exportedRecordCount = 0;
  do {
    const page: ExportPage = await sellerClient.call(
      'exportStoreData',
      storeId,
      { cursor },
      { timeoutMs: PAGE_TIMEOUT_MS },
    );
    // Throwing rather than returning keeps an incomplete file from reaching the share sheet.
    if (signal.aborted) throw new Error('Data export was aborted');
    exportedRecordCount += page.recordCount;
    onProgress(exportedRecordCount);
    yield page.text;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Writes the export to a file one page at a time, and opens the share sheet with it. */
export function shareStoreExport(
  { sellerClient, shareFile }: AppServices,
  store: Store,
  options: ExportOptions,
): Promise<void> {
  return shareFile({
    fileName: `${store.slug}-${getSeoulDateKey(sellerClient.getServerNowMs())}.json`,
    contentType: 'application/json',
    textChunks: fetchExportTexts(sellerClient, store.id, options),
  });
}
