import type { DnsResolver } from '../../../functions/src/adapters/dns/dnsResolver';

/** `fakeServerUrl` is where the routes of createFakeDnsServer are mounted. */
export function createDevDnsResolver(_fakeServerUrl: string): DnsResolver {
  return { resolveTxtRecords: async () => [] };
}
