import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** The server's time, refreshed every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const { sellerClient } = useServices();
  const [nowMs, setNowMs] = useState(sellerClient.getServerNowMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(sellerClient.getServerNowMs()), intervalMs);
    return () => clearInterval(timer);
  }, [sellerClient, intervalMs]);

  return nowMs;
}
