import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { REPOSITORY_ROOT } from '../repositoryRoot';

const STOREFRONT_DIRECTORY = join(REPOSITORY_ROOT, 'functions/src/storefront');

/** Bundles the web store's scripts and style sheet into the `public` directory that the function serves. */
export async function buildStorefrontAssets(): Promise<void> {
  const outputDirectory = join(STOREFRONT_DIRECTORY, 'public');
  const { outputFiles } = await build({
    absWorkingDir: join(STOREFRONT_DIRECTORY, 'browser'),
    entryPoints: { store: 'store.ts', styles: 'styles/index.css' },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    minify: true,
    target: ['chrome100', 'safari15.4'],
    write: false,
  });
  await mkdir(outputDirectory, { recursive: true });
  for (const { path, contents } of outputFiles) {
    // Parallel test workers build at once, and a rename never exposes a half-written file to them.
    const temporaryPath = `${path}.${process.pid}.tmp`;
    await writeFile(temporaryPath, contents);
    await rename(temporaryPath, path);
  }
}
