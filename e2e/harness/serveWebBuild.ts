import { createServer } from 'node:http';
import { join } from 'node:path';
import express from 'express';
import { exportApp } from '../../dev/build/exportApp';
import { listenOnPort, LOOPBACK_HOST } from '../../dev/process/ports';
import { REPOSITORY_ROOT } from '../../dev/repositoryRoot';

/** Returns DANGOL_WEB_URL if it is set. Otherwise exports the dev entry and serves it until this process exits. */
export async function serveWebBuild(): Promise<string> {
  if (process.env.DANGOL_WEB_URL) return process.env.DANGOL_WEB_URL;
  console.log('Exporting the web build (set DANGOL_WEB_URL to use a running one)');
  exportApp('dev', 'dist/web', ['--platform', 'web', '--no-minify']);
  const root = join(REPOSITORY_ROOT, 'dev/dist/web');
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  return `http://${LOOPBACK_HOST}:${await listenOnPort(createServer(app).unref())}`;
}
