import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { FILE_EXTENSIONS_BY_CONTENT_TYPE } from '@dangol/domain';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';

export const FAKE_MEDIA_BUCKET = 'dangol';
const SLOW_UPLOAD_DELAY_MS = 6_000;

export type MediaFault = 'none' | 'fail' | 'slow';

export interface FakeMediaServer {
  routes: Hono;
  /** Applies to uploads only, so that stored images keep showing. */
  setFault(fault: MediaFault): void;
  getFault(): MediaFault;
  /** Stores an object without a presigned URL, for seed data. */
  putObject(objectKey: string, content: Uint8Array): Promise<void>;
  listObjectKeys(prefix: string): Promise<string[]>;
}

function getContentType(objectKey: string): string {
  const entry = Object.entries(FILE_EXTENSIONS_BY_CONTENT_TYPE).find(([, extension]) =>
    objectKey.endsWith(`.${extension}`),
  );
  return entry?.[0] ?? 'application/octet-stream';
}

function respondWithError(context: Context, status: 403 | 404 | 416 | 503, code: string): Response {
  const body = `<Error><Code>${code}</Code></Error>`;
  return context.body(body, status, { 'content-type': 'application/xml' });
}

function respondWithContent(context: Context, objectKey: string, content: Buffer): Response {
  const headers = { 'content-type': getContentType(objectKey), 'accept-ranges': 'bytes' };
  const range = /^bytes=(\d*)-(\d*)$/.exec(context.req.header('range') ?? '');
  if (!range) return context.body(new Uint8Array(content), 200, headers);

  const [, startText, endText] = range;
  const lastIndex = content.length - 1;
  const startIndex = startText ? Number(startText) : Math.max(0, content.length - Number(endText));
  const endIndex = startText && endText ? Math.min(Number(endText), lastIndex) : lastIndex;
  if (startIndex > endIndex) return respondWithError(context, 416, 'InvalidRange');
  return context.body(new Uint8Array(content.subarray(startIndex, endIndex + 1)), 206, {
    ...headers,
    'content-range': `bytes ${startIndex}-${endIndex}/${content.length}`,
  });
}

/**
 * The part of the S3 API that the media store uses. It verifies no signature: `npm run test:ingest`
 * covers signatures against a real S3 server.
 */
export function createFakeMediaServer(storageDirectory: string): FakeMediaServer {
  let currentFault: MediaFault = 'none';

  // One flat directory of percent-encoded keys, so that no key can name a file outside it.
  function getFilePath(objectKey: string): string {
    return path.join(storageDirectory, encodeURIComponent(objectKey));
  }

  async function putObject(objectKey: string, content: Uint8Array): Promise<void> {
    await mkdir(storageDirectory, { recursive: true });
    await writeFile(getFilePath(objectKey), content);
  }

  async function listObjectKeys(prefix: string): Promise<string[]> {
    await mkdir(storageDirectory, { recursive: true });
    const fileNames = await readdir(storageDirectory);
    return fileNames.map(decodeURIComponent).filter((objectKey) => objectKey.startsWith(prefix));
  }

  const routes = new Hono();
  const objectRoute = `/${FAKE_MEDIA_BUCKET}/:objectKey{.+}` as const;
  routes.use(cors());

  routes.get(`/${FAKE_MEDIA_BUCKET}`, async (context) => {
    const objectKeys = await listObjectKeys(context.req.query('prefix') ?? '');
    const contents = objectKeys
      .slice(0, Number(context.req.query('max-keys') ?? 1000))
      .map((objectKey) => `<Contents><Key>${objectKey}</Key></Contents>`);
    const body = `<ListBucketResult>${contents.join('')}</ListBucketResult>`;
    return context.body(body, 200, { 'content-type': 'application/xml' });
  });

  routes.put(objectRoute, async (context) => {
    const content = new Uint8Array(await context.req.arrayBuffer());
    if (!context.req.query('X-Amz-Signature')) {
      return respondWithError(context, 403, 'AccessDenied');
    }
    if (currentFault === 'fail') return respondWithError(context, 503, 'ServiceUnavailable');
    if (currentFault === 'slow') await delay(SLOW_UPLOAD_DELAY_MS);
    await putObject(context.req.param('objectKey'), content);
    return context.body(null, 200);
  });

  routes.get(objectRoute, async (context) => {
    const objectKey = context.req.param('objectKey');
    const content = await readFile(getFilePath(objectKey)).catch(() => null);
    if (!content) return respondWithError(context, 404, 'NoSuchKey');
    return respondWithContent(context, objectKey, content);
  });

  routes.delete(objectRoute, async (context) => {
    await rm(getFilePath(context.req.param('objectKey')), { force: true });
    return context.body(null, 204);
  });

  return {
    routes,
    putObject,
    listObjectKeys,
    getFault: () => currentFault,
    setFault(fault) {
      currentFault = fault;
    },
  };
}
