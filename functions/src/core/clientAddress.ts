import type { ServerContext } from './serverContext';

/**
 * Google's front end appends the client's address to `X-Forwarded-For`, and a load balancer appends its
 * own after that. Earlier entries come from the client and are not trusted.
 */
export function getClientAddress(
  { settings }: Pick<ServerContext, 'settings'>,
  forwardedForHeader: string | undefined,
): string {
  const addresses = forwardedForHeader?.split(',').map((address) => address.trim()) ?? [];
  const isBehindLoadBalancer = settings.loadBalancerAddresses.includes(addresses.at(-1) ?? '');
  return addresses.at(isBehindLoadBalancer ? -2 : -1) ?? 'unknown';
}
