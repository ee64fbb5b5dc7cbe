import { createServer } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import { buildStorefrontAssets } from '../../dev/build/buildStorefrontAssets';
import { exportApp } from '../../dev/build/exportApp';
import setUpEmulators from '../../dev/emulators/setUpEmulators';
import { listenOnPort, LOOPBACK_HOST } from '../../dev/process/ports';
import { REPOSITORY_ROOT } from '../../dev/repositoryRoot';

/** Exports the dev entry for the browser, serves it, and sets DANGOL_WEB_URL for the workers. */
async function serveWebBuild(): Promise<void> {
  console.log('Exporting the web build (set DANGOL_WEB_URL to use a running one)');
  exportApp('dev', 'dist/web', ['--platform', 'web', '--no-minify']);
  const root = join(REPOSITORY_ROOT, 'dev/dist/web');
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  process.env.DANGOL_WEB_URL = `http://${LOOPBACK_HOST}:${await listenOnPort(createServer(app).unref())}`;
}

export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  await buildStorefrontAssets();
  if (!process.env.DANGOL_WEB_URL) await serveWebBuild();
  return setUpEmulators();
}
