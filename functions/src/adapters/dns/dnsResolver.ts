import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';

const QUERY_TIMEOUT_MS = 3000;

export interface DnsResolver {
  /** Resolves to an empty list when the name has no TXT record, and rejects when the lookup fails. */
  resolveTxtRecords(hostname: string): Promise<string[]>;
}

export function createSystemDnsResolver(
  resolver: Pick<Resolver, 'resolveTxt'> = new Resolver({ timeout: QUERY_TIMEOUT_MS, tries: 2 }),
): DnsResolver {
  return {
    async resolveTxtRecords(hostname) {
      try {
        // DNS splits a long record into chunks.
        return (await resolver.resolveTxt(hostname)).map((chunks) => chunks.join(''));
      } catch (error) {
        const { code } = error as NodeJS.ErrnoException;
        if (code === NOTFOUND || code === NODATA) return [];
        throw error;
      }
    },
  };
}
