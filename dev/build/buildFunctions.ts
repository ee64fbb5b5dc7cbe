import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, context, type BuildOptions } from 'esbuild';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { buildStorefrontAssets } from './buildStorefrontAssets';

interface FunctionsTarget {
  /** Relative to the repository root, like `outputDirectory`. */
  entryPath: string;
  outputDirectory: string;
}

export const PRODUCTION_FUNCTIONS: FunctionsTarget = {
  entryPath: 'functions/src/index.ts',
  outputDirectory: 'functions/dist',
};
// Inside functions/, so that the bundle resolves that workspace's node_modules.
export const DEV_FUNCTIONS: FunctionsTarget = {
  entryPath: 'dev/functions/index.ts',
  outputDirectory: 'functions/dist-dev',
};

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(REPOSITORY_ROOT, path), 'utf8')) as Content;
}

/** The functions' npm dependencies, each at the exact version in the lockfile. */
function getLockedDependencies(): Record<string, string> {
  const { dependencies } = readJson<{ dependencies: Record<string, string> }>('functions/package.json');
  const { packages } = readJson<{ packages: Record<string, { version: string } | undefined> }>(
    'package-lock.json',
  );
  const lockedDependencies: Record<string, string> = {};
  for (const name of Object.keys(dependencies).filter((name) => !name.startsWith('@dangol/'))) {
    const lockedPackage = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    if (!lockedPackage) throw new Error(`Dependency is not in package-lock.json: name=${name}`);
    lockedDependencies[name] = lockedPackage.version;
  }
  return lockedDependencies;
}

function getBuildOptions({ entryPath, outputDirectory }: FunctionsTarget): BuildOptions {
  return {
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(getLockedDependencies()),
  };
}

/** Rebuilds the bundle when a source file changes. The Functions emulator then reloads it. */
export async function watchFunctions(target: FunctionsTarget): Promise<void> {
  await (await context(getBuildOptions(target))).watch();
}

/**
 * Writes a directory that Cloud Functions can install by itself. It cannot resolve workspace packages,
 * so those are bundled, and npm packages stay external.
 */
export async function buildFunctions(target: FunctionsTarget): Promise<void> {
  const outputPath = join(REPOSITORY_ROOT, target.outputDirectory);
  const dependencies = getLockedDependencies();
  rmSync(outputPath, { recursive: true, force: true });
  mkdirSync(outputPath, { recursive: true });
  await build(getBuildOptions(target));
  await buildStorefrontAssets();
  cpSync(join(REPOSITORY_ROOT, 'functions/src/storefront/public'), join(outputPath, 'public'), {
    recursive: true,
  });
  const manifest = {
    name: 'dangol-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  writeFileSync(join(outputPath, 'package.json'), JSON.stringify(manifest, null, 2));
}
