import type { LegalUrls } from '../../app/src/services/legalUrls';

export const DEV_LEGAL_URLS: LegalUrls = {
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};
