import { NOTFOUND, SERVFAIL } from 'node:dns/promises';
import { createSystemDnsResolver, type DnsResolver } from '../../../functions/src/adapters/dns/dnsResolver';

/** Returns the production adapter over the fake's records, with the errors that `node:dns` would give. */
export function createDevDnsResolver(fakeServerUrl: string): DnsResolver {
  return createSystemDnsResolver({
    async resolveTxt(hostname) {
      const response = await fetch(`${fakeServerUrl}/txt/${encodeURIComponent(hostname)}`);
      if (response.ok) return ((await response.json()) as string[]).map((value) => [value]);
      const code = response.status === 404 ? NOTFOUND : SERVFAIL;
      throw Object.assign(new Error(`TXT query failed: hostname=${hostname}, code=${code}`), { code });
    },
  });
}
