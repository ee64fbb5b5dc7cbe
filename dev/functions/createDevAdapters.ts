import { parseConfiguration } from '../../functions/src/adapters/configuration';
import { createServerAdapters } from '../../functions/src/adapters/createServerAdapters';
import type { ServerAdapters } from '../../functions/src/adapters/serverAdapters';
import { DEV_SECRETS } from '../fakes/devSecrets';
import { createDevDnsResolver } from '../fakes/dns/createDevDnsResolver';
import { createDevIdentityProviders } from '../fakes/identity/createDevIdentityProviders';
import { FAKE_MEDIA_BUCKET } from '../fakes/media/createFakeMediaServer';
import { createDevSocialPlatforms } from '../fakes/social/createDevSocialPlatforms';

export interface DevAddresses {
  fakeServicesUrl: string;
  smtpUrl: string;
  /** The base to which a function's name is appended. */
  functionsUrl: string;
}

/** Returns the production adapters, pointed at the servers of `startFakeServices`. */
export function createDevAdapters({ fakeServicesUrl, smtpUrl, functionsUrl }: DevAddresses): ServerAdapters {
  const configuration = parseConfiguration({
    ...DEV_SECRETS,
    OAUTH_CLIENTS: '{}',
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@dangol.example',
    WEBHOOK_URL: `${functionsUrl}/handleWebhook`,
    STOREFRONT_URL: `${functionsUrl}/serveStorefront`,
    INGEST_URL: `rtmp://${new URL(functionsUrl).hostname}:1935/live`,
    GATEWAY_URL: `${fakeServicesUrl}/gateway`,
    S3_ENDPOINT: `${fakeServicesUrl}/media`,
    S3_BUCKET: FAKE_MEDIA_BUCKET,
    S3_REGION: 'local',
    S3_ACCESS_KEY_ID: 'dangol-dev',
    S3_SECRET_ACCESS_KEY: 'dangol-dev',
    MEDIA_BASE_URL: `${fakeServicesUrl}/media/${FAKE_MEDIA_BUCKET}`,
  });
  const adapters = createServerAdapters(configuration);
  return {
    ...adapters,
    // A browser cannot open dangol://, so redirects to the app go through a page that hands them over.
    settings: { ...adapters.settings, appBaseUrl: `${fakeServicesUrl}/identity/app/` },
    socialPlatforms: createDevSocialPlatforms(`${fakeServicesUrl}/social`),
    identityProviders: createDevIdentityProviders(`${fakeServicesUrl}/identity`),
    dnsResolver: createDevDnsResolver(`${fakeServicesUrl}/dns`),
  };
}
