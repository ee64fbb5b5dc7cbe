import { z } from 'zod';

const AES_256_KEY_BYTES = 32;

const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const signingSecretSchema = z.string().min(32);
const oauthClientSchema = z.object({ clientId: z.string().min(1), clientSecret: z.string().min(1) });

const encryptionKeysSchema = z
  .string()
  .transform((keyList) => keyList.split(',').map((key) => Buffer.from(key.trim(), 'base64')))
  .refine(
    (keys) => keys.every((key) => key.length === AES_256_KEY_BYTES),
    `Expected comma-separated base64 keys of ${AES_256_KEY_BYTES} bytes`,
  );

const addressListSchema = z
  .string()
  .transform((addressList) => addressList.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6()])));

const oauthClientsSchema = z
  .string()
  .transform((jsonText, refinement): unknown => {
    try {
      return JSON.parse(jsonText);
    } catch {
      refinement.addIssue('Expected a JSON object, such as {}');
      return z.NEVER;
    }
  })
  .pipe(
    z.strictObject({
      youtube: oauthClientSchema.optional(),
      facebook: oauthClientSchema.optional(),
      google: oauthClientSchema.optional(),
      apple: z
        .object({
          clientId: z.string().min(1),
          teamId: z.string().min(1),
          keyId: z.string().min(1),
          privateKey: z.string().min(1),
        })
        .optional(),
    }),
  );

const secretsSchema = z.object({
  ENCRYPTION_KEYS: encryptionKeysSchema,
  HASH_KEY: signingSecretSchema,
  INGEST_SECRET: signingSecretSchema,
  GATEWAY_SECRET: signingSecretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
  OAUTH_CLIENTS: oauthClientsSchema,
});

const configurationSchema = secretsSchema
  .extend({
    WEBHOOK_URL: baseUrlSchema,
    STOREFRONT_URL: baseUrlSchema,
    STOREFRONT_BASE_DOMAIN: z.hostname().toLowerCase().optional(),
    LOAD_BALANCER_ADDRESSES: addressListSchema.optional(),
    INGEST_URL: z.url({ protocol: /^rtmps?$/ }),
    GATEWAY_URL: baseUrlSchema,
    MAIL_FROM: z.email(),
    S3_ENDPOINT: baseUrlSchema,
    S3_BUCKET: z.string().min(1),
    S3_REGION: z.string().min(1),
    S3_ACCESS_KEY_ID: z.string().min(1),
    MEDIA_BASE_URL: baseUrlSchema,
  })
  .refine((configuration) => !configuration.STOREFRONT_BASE_DOMAIN || configuration.LOAD_BALANCER_ADDRESSES, {
    path: ['LOAD_BALANCER_ADDRESSES'],
    message: 'Required with STOREFRONT_BASE_DOMAIN, or all buyers would share one rate limit',
  });

export type Configuration = z.infer<typeof configurationSchema>;
export type OAuthClients = Configuration['OAUTH_CLIENTS'];

/** The variables that come from Secret Manager. Every function builds the same adapters, so each declares all. */
export const SECRET_NAMES: string[] = Object.keys(secretsSchema.shape);

/** Throws one error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseConfiguration(environment: Record<string, string | undefined>): Configuration {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configurationSchema.safeParse(definedVariables);
  if (result.success) return result.data;
  throw new Error(`Invalid server configuration (see docs/deployment.md):\n${z.prettifyError(result.error)}`);
}
