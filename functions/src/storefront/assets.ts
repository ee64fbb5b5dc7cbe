import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { Hono } from 'hono';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

interface Asset {
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
  gzippedBytes: Uint8Array<ArrayBuffer>;
  version: string;
}

let assetsByName: Map<string, Asset> | undefined;

/** The build writes `public` beside this module, both in the source tree and in the deployed bundle. */
function readAssets(): Map<string, Asset> {
  const directory = join(__dirname, 'public');
  const assets = new Map<string, Asset>();
  for (const name of readdirSync(directory)) {
    const contentType = CONTENT_TYPES[extname(name)];
    if (!contentType) continue;
    const bytes = readFileSync(join(directory, name));
    const version = createHash('sha256').update(bytes).digest('hex').slice(0, 12);
    assets.set(name, { contentType, bytes, gzippedBytes: gzipSync(bytes), version });
  }
  return assets;
}

function findAsset(name: string): Asset | undefined {
  assetsByName ??= readAssets();
  return assetsByName.get(name);
}

/** The version in the query lets browsers cache an asset for good. */
export function getAssetUrl(functionPath: string, name: 'store.js' | 'styles.css'): string {
  return `${functionPath}/assets/${name}?v=${findAsset(name)?.version}`;
}

export const assetRoutes = new Hono().get('/:name', (route) => {
  const asset = findAsset(route.req.param('name'));
  if (!asset) return route.notFound();
  const acceptsGzip = route.req.header('accept-encoding')?.includes('gzip') ?? false;
  return route.body(acceptsGzip ? asset.gzippedBytes : asset.bytes, 200, {
    'content-type': asset.contentType,
    'cache-control': 'public, max-age=31536000, immutable',
    vary: 'Accept-Encoding',
    ...(acceptsGzip && { 'content-encoding': 'gzip' }),
  });
});
