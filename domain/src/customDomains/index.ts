import type { EmptyObject } from '../common';

export * from './hostname';

export type CustomDomainCollections = Record<never, never>;

export interface CustomDomainActions {
  getStoreAddresses: {
    input: EmptyObject;
    /** `defaultUrl` works with or without a custom domain, which must point at `routingHostname`. */
    output: { defaultUrl: string; routingHostname: string };
  };
  setCustomDomain: { input: { hostname: string }; output: EmptyObject };
  verifyCustomDomain: { input: EmptyObject; output: EmptyObject };
  removeCustomDomain: { input: EmptyObject; output: EmptyObject };
}

export type CustomDomainErrorCode = 'domain_invalid' | 'domain_taken' | 'domain_record_missing';
