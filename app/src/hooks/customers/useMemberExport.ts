import { getSeoulDateKey, type Language } from '@dangol/domain';
import { useState } from 'react';
import { showToast } from '../../components/common';
import { getErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { useCallSellerAction, type CallSellerAction } from '../useSellerAction';
import { useServices } from '../useServices';
import { useLanguage, useStrings } from '../useStrings';

async function* fetchCsvPages(callAction: CallSellerAction, language: Language): AsyncGenerator<string> {
  let cursor: string | null = null;
  do {
    const page: { csvText: string; nextCursor: string | null } = await callAction('exportMembers', {
      cursor,
      language,
    });
    yield page.csvText;
    cursor = page.nextCursor;
  } while (cursor !== null);
}

export function useMemberExport(): { shareMemberCsv: () => void; isExporting: boolean } {
  const { shareFile, sellerClient } = useServices();
  const callAction = useCallSellerAction();
  const strings = useStrings();
  const language = useLanguage();
  const [isExporting, setIsExporting] = useState(false);

  function shareMemberCsv(): void {
    const fileName = `${strings.customers.fileName}-${getSeoulDateKey(sellerClient.getServerNowMs())}.csv`;
    setIsExporting(true);
    void shareFile({ fileName, contentType: 'text/csv', textChunks: fetchCsvPages(callAction, language) })
      .catch((error: unknown) => showToast(getErrorMessage(strings, getErrorCode(error)), 'error'))
      .finally(() => setIsExporting(false));
  }

  return { shareMemberCsv, isExporting };
}
