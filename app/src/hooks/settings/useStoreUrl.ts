import { useSellerQuery } from '../useSellerQuery';
import { useStore } from '../useSession';

/** The web store's public address, which depends on the server's configuration. Null until it has loaded. */
export function useStoreUrl(): string | null {
  return useSellerQuery('getStoreAddress', {}, useStore().custom_domain).output?.url ?? null;
}
