import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';

import { findFreePort, LOOPBACK_HOST } from '../../../dev/process/ports';
import { startProcess } from '../../../dev/process/startProcess';
import type { S3Settings } from '../../../functions/src/adapters/media/s3MediaStore';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const IDENTITIES = [
  { name: 'anonymous', actions: ['Read'] },
  {
    name: 'functions',
    credentials: [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }],
    actions: ['Admin', 'Read', 'List', 'Write'],
  },
];
const INTERNAL_PORT_FLAGS = [
  ...['master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]),
  's3.port.grpc',
];

export interface S3Server {
  settings: S3Settings;
  stop(): Promise<void>;
}

/** SeaweedFS with one bucket that anyone can read, as in production. */
export async function startS3Server(): Promise<S3Server> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dangol-s3-'));
  const identityPath = path.join(dataDirectory, 'identities.json');
  await writeFile(identityPath, JSON.stringify({ identities: IDENTITIES }));

  const port = await findFreePort();
  const portFlags: string[] = [];
  for (const flag of INTERNAL_PORT_FLAGS) portFlags.push(`-${flag}=${await findFreePort()}`);
  const endpoint = `http://${LOOPBACK_HOST}:${port}`;
  const bucketUrl = `${endpoint}/dangol`;
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', region: 'us-east-1', retries: 0 });

  async function canWriteObject(): Promise<boolean> {
    await client.fetch(bucketUrl, { method: 'PUT' });
    return (await client.fetch(`${bucketUrl}/ready`, { method: 'PUT', body: 'ready' })).ok;
  }

  const server = await startProcess({
    command: 'weed',
    args: [
      ...['server', `-dir=${dataDirectory}`, `-ip=${LOOPBACK_HOST}`, `-ip.bind=${LOOPBACK_HOST}`],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=32'],
      ...['-s3', `-s3.port=${port}`, '-s3.port.iceberg=0', `-s3.config=${identityPath}`],
      ...portFlags,
    ],
    cwd: dataDirectory,
    logPath: path.join(dataDirectory, 'weed.log'),
    isReady: () => canWriteObject().catch(() => false),
  });

  return {
    settings: { ...CREDENTIALS, endpoint, bucket: 'dangol', region: 'us-east-1', publicBaseUrl: bucketUrl },
    async stop() {
      await server.kill();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
