import { resolveTxt } from 'node:dns/promises';

export interface DnsResolver {
  resolveTxtRecords(hostname: string): Promise<string[]>;
}

export function createSystemDnsResolver(): DnsResolver {
  return {
    resolveTxtRecords: async (hostname) => (await resolveTxt(hostname)).map((chunks) => chunks.join('')),
  };
}
