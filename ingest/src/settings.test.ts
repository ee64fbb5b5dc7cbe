import { describe, expect, it } from 'vitest';

import { parseIngestSettings } from './settings';

const REQUIRED_VARIABLES = {
  INGEST_WEBHOOK_URL: 'https://functions.example/handleWebhook/ingest',
  INGEST_WEBHOOK_SECRET: 'a-secret-of-sufficient-length',
  INGEST_PUBLIC_HLS_URL: 'https://video.example/',
  INGEST_DATA_DIRECTORY: '/var/lib/dangol',
};

describe('parseIngestSettings', () => {
  it('listens on loopback unless INGEST_LISTEN_HOST is set', () => {
    expect(parseIngestSettings(REQUIRED_VARIABLES).listenHost).toBe('127.0.0.1');
  });

  it('names the invalid variable', () => {
    expect(() => parseIngestSettings({ ...REQUIRED_VARIABLES, INGEST_RTMP_PORT: '70000' })).toThrow(
      'INGEST_RTMP_PORT',
    );
  });
});
