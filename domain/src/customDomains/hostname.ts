import { normalizeText } from '../common';
import type { CustomDomain } from '../stores';

const VERIFICATION_RECORD_PREFIX = '_dangol.';
const MAX_DNS_NAME_LENGTH = 253;
const LABEL_PATTERN = /^[a-z0-9가-힣]([a-z0-9가-힣-]{0,61}[a-z0-9가-힣])?$/;

export interface DnsRecord {
  type: 'CNAME' | 'TXT';
  name: string;
  value: string;
}

/** Returns the hostname in what a seller typed or pasted, such as `https://Shop.example.com/`, or null. */
export function parseHostname(addressText: string): string | null {
  const hostname = normalizeText(addressText)
    .replace(/^https?:\/\//, '')
    .replace(/\.?\/?$/, '');
  const labels = hostname.split('.');
  const isIpAddress = /^\d+$/.test(labels.at(-1) ?? '');
  const isValid =
    labels.length >= 2 &&
    labels.every((label) => LABEL_PATTERN.test(label)) &&
    !isIpAddress &&
    (VERIFICATION_RECORD_PREFIX + hostname).length <= MAX_DNS_NAME_LENGTH;
  return isValid ? hostname : null;
}

/** The record has a name of its own, because a name that holds a CNAME record can hold no other. */
export function getVerificationRecord(domain: CustomDomain): DnsRecord {
  return {
    type: 'TXT',
    name: VERIFICATION_RECORD_PREFIX + domain.hostname,
    value: `dangol=${domain.verification_token}`,
  };
}
