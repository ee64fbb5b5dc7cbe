import { APP_URL_PREFIX } from '../core/publicUrls';
import type { Configuration } from './configuration';
import { createSystemDnsResolver } from './dns/dnsResolver';
import { createHttpGateway } from './gateway/httpGateway';
import { createIdentityProviders } from './identity/createIdentityProviders';
import { createSmtpMailer } from './mail/smtpMailer';
import { createS3MediaStore } from './media/s3MediaStore';
import type { ServerAdapters } from './serverAdapters';
import { createSocialPlatforms } from './social/createSocialPlatforms';

export function createServerAdapters(configuration: Configuration): ServerAdapters {
  return {
    settings: {
      encryptionKeys: configuration.ENCRYPTION_KEYS,
      hashKey: configuration.HASH_KEY,
      ingestSecret: configuration.INGEST_SECRET,
      gatewaySecret: configuration.GATEWAY_SECRET,
      appBaseUrl: APP_URL_PREFIX,
      ingestUrl: configuration.INGEST_URL,
      webhookUrl: configuration.WEBHOOK_URL,
      storefrontUrl: configuration.STOREFRONT_URL,
      storefrontBaseDomain: configuration.STOREFRONT_BASE_DOMAIN ?? null,
      loadBalancerAddresses: configuration.LOAD_BALANCER_ADDRESSES ?? [],
    },
    clock: { getNowMs: Date.now },
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    mediaStore: createS3MediaStore({
      endpoint: configuration.S3_ENDPOINT,
      bucket: configuration.S3_BUCKET,
      region: configuration.S3_REGION,
      accessKeyId: configuration.S3_ACCESS_KEY_ID,
      secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
      publicBaseUrl: configuration.MEDIA_BASE_URL,
    }),
    ...createHttpGateway(configuration.GATEWAY_URL, configuration.GATEWAY_SECRET),
    socialPlatforms: createSocialPlatforms(configuration.OAUTH_CLIENTS),
    identityProviders: createIdentityProviders(configuration.OAUTH_CLIENTS),
    dnsResolver: createSystemDnsResolver(),
  };
}
