/** The operator's own pages. The app stores require the app to link to them. */
export interface LegalUrls {
  terms: string;
  privacy: string;
}

function requireHttpsUrl(variableName: string, value: unknown): string {
  if (typeof value === 'string' && value.startsWith('https://')) return value;
  throw new Error(`Missing or invalid configuration: set ${variableName} to an https URL at build time.`);
}

/** Validates `extra.legalUrls` of the Expo config, which app.config.ts fills from the environment. */
export function parseLegalUrls(config: Record<string, unknown> | undefined): LegalUrls {
  return {
    terms: requireHttpsUrl('TERMS_URL', config?.terms),
    privacy: requireHttpsUrl('PRIVACY_URL', config?.privacy),
  };
}
