/** Public values for local use only. */
export const DEV_SECRETS = {
  ENCRYPTION_KEYS: Buffer.alloc(32, 'dangol-dev').toString('base64'),
  HASH_KEY: 'dangol-dev-hash-key-for-local-use-only',
  INGEST_SECRET: 'dangol-dev-ingest-secret-for-local-use-only',
  GATEWAY_SECRET: 'dangol-dev-gateway-secret-for-local-use-only',
};
