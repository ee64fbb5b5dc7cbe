import { useEffect, useRef, useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { shareStoreExport } from '../../services/dataExport';
import { useServices } from '../useServices';
import { useStore } from '../useSession';
import { useStrings } from '../useStrings';

interface DataExport {
  status: 'idle' | 'exporting' | 'finished';
  exportedRecordCount: number;
  errorMessage: string | null;
  start: () => void;
  cancel: () => void;
}

export function useDataExport(): DataExport {
  const services = useServices();
  const store = useStore();
  const strings = useStrings();
  const [status, setStatus] = useState<DataExport['status']>('idle');
  const [exportedRecordCount, setExportedRecordCount] = useState(0);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function startExport(): void {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setStatus('exporting');
    setExportedRecordCount(0);
    setErrorCode(null);
    shareStoreExport(services, store, { signal, onProgress: setExportedRecordCount }).then(
      () => setStatus('finished'),
      (error: unknown) => {
        if (signal.aborted) return;
        setStatus('idle');
        setErrorCode(getErrorCode(error));
      },
    );
  }

  function cancelExport(): void {
    abortController.current?.abort();
    setStatus('idle');
  }

  return {
    status,
    exportedRecordCount,
    errorMessage: errorCode && getErrorMessage(strings, errorCode),
    start: startExport,
    cancel: cancelExport,
  };
}
