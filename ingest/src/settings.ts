import path from 'node:path';

import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const environmentSchema = z.object({
  INGEST_WEBHOOK_URL: httpUrlSchema,
  INGEST_WEBHOOK_SECRET: z.string().min(16),
  INGEST_PUBLIC_HLS_URL: httpUrlSchema,
  INGEST_DATA_DIRECTORY: z.string().min(1),
  INGEST_LISTEN_HOST: z.ipv4().default('127.0.0.1'),
  INGEST_RTMP_PORT: portSchema.default(1935),
  INGEST_HLS_PORT: portSchema.default(8888),
  INGEST_INTERNAL_HLS_PORT: portSchema.default(8887),
  INGEST_INTERNAL_API_PORT: portSchema.default(9997),
});

export interface IngestSettings {
  webhookUrl: string;
  webhookSecret: string;
  /** Where viewers reach `hlsPort`, usually through a CDN. */
  publicHlsUrl: string;
  dataDirectory: string;
  /** The interface of the two public listeners, `rtmpPort` and `hlsPort`. */
  listenHost: string;
  rtmpPort: number;
  hlsPort: number;
  internalHlsPort: number;
  internalApiPort: number;
}

export function parseIngestSettings(environment: NodeJS.ProcessEnv): IngestSettings {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid ingest settings:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    webhookUrl: variables.INGEST_WEBHOOK_URL,
    webhookSecret: variables.INGEST_WEBHOOK_SECRET,
    publicHlsUrl: variables.INGEST_PUBLIC_HLS_URL.replace(/\/$/, ''),
    dataDirectory: path.resolve(variables.INGEST_DATA_DIRECTORY),
    listenHost: variables.INGEST_LISTEN_HOST,
    rtmpPort: variables.INGEST_RTMP_PORT,
    hlsPort: variables.INGEST_HLS_PORT,
    internalHlsPort: variables.INGEST_INTERNAL_HLS_PORT,
    internalApiPort: variables.INGEST_INTERNAL_API_PORT,
  };
}
