import { expect, it } from 'vitest';
import { getClientAddress } from './clientAddress';

const CONTEXT = { settings: { loadBalancerAddresses: ['192.0.2.1'] } };

it('ignores an address that the client supplied', () => {
  expect(getClientAddress(CONTEXT, '198.51.100.9, 203.0.113.7')).toBe('203.0.113.7');
});

it("skips the load balancer's own address", () => {
  expect(getClientAddress(CONTEXT, '198.51.100.9, 203.0.113.7,192.0.2.1')).toBe('203.0.113.7');
});
