// Builds what ships, and fails if it holds dev tooling, exceeds a size limit or cannot load by itself.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runMain } from '../process/runMain';
import { REPOSITORY_ROOT } from '../repositoryRoot';
import { buildFunctions, PRODUCTION_FUNCTIONS } from './buildFunctions';
import { exportApp } from './exportApp';

const MAX_HERMES_BUNDLE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 2_000_000;
const PLATFORMS = ['ios', 'android'] as const;
const FUNCTION_NAMES = [
  'deliverOutboxMessage',
  'handleSellerRequest',
  'handleWebhook',
  'relayChat',
  'runScheduledJobs',
  'serveStorefront',
];
const DEV_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|e2e|bench|(app|functions)\/test)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { path: string }[] }>;
}

function assertNoDevSources(label: string, sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const relativeSources = sources.map((source) => source.replace(REPOSITORY_ROOT, ''));
  // Guards the pattern below against a change in how source maps spell their paths.
  if (!relativeSources.some((source) => /^(\.\.\/|\/)*domain\/src\//.test(source))) {
    throw new Error(`Source map names no file in domain/src: sourceMapPath=${sourceMapPath}`);
  }
  const devSources = relativeSources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) throw new Error(`${label} holds dev tooling: ${devSources.join(', ')}`);
  console.log(`${label}: ${sources.length} modules, none from dev tooling`);
}

function assertSizeLimit(label: string, filePaths: string[], maxBytes: number): void {
  const sizeBytes = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  if (sizeBytes > maxBytes)
    throw new Error(`${label} is too large: sizeBytes=${sizeBytes}, maxBytes=${maxBytes}`);
  console.log(`${label}: ${(sizeBytes / 1e6).toFixed(2)} MB (limit ${maxBytes / 1e6} MB)`);
}

function checkAppBundles(): void {
  // The Hermes compiler for Linux is an x64 binary.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  exportApp('app', 'dist', [
    ...platformArgs,
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  const outputPath = join(REPOSITORY_ROOT, 'app/dist');
  const { fileMetadata } = JSON.parse(
    readFileSync(join(outputPath, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputPath, fileMetadata[platform].bundle);
    const assetPaths = new Set(fileMetadata[platform].assets.map((asset) => join(outputPath, asset.path)));
    assertNoDevSources(`${platform} bundle`, `${bundlePath}.map`);
    assertSizeLimit(`${platform} bundle`, [bundlePath], MAX_HERMES_BUNDLE_BYTES);
    assertSizeLimit(`${platform} assets`, [...assetPaths], MAX_ASSET_BYTES);
  }
}

async function checkFunctionsBundle(): Promise<void> {
  await buildFunctions(PRODUCTION_FUNCTIONS);
  const outputPath = join(REPOSITORY_ROOT, PRODUCTION_FUNCTIONS.outputDirectory);
  assertNoDevSources('functions bundle', join(outputPath, 'index.js.map'));

  // Outside the checkout, a dependency that the generated package.json lacks cannot be resolved by accident.
  const installDirectory = mkdtempSync(join(tmpdir(), 'dangol-functions-'));
  try {
    cpSync(outputPath, installDirectory, { recursive: true });
    execFileSync('npm', ['install', '--no-audit', '--no-fund', '--loglevel=error'], {
      cwd: installDirectory,
      stdio: 'inherit',
    });
    const exportedNames = execFileSync(
      process.execPath,
      ['--print', 'Object.keys(require(".")).sort().join()'],
      {
        cwd: installDirectory,
        env: { ...process.env, GCLOUD_PROJECT: 'demo-dangol', METADATA_SERVER_DETECTION: 'none' },
        encoding: 'utf8',
      },
    ).trim();
    if (exportedNames !== FUNCTION_NAMES.join()) {
      throw new Error(
        `Unexpected function exports: actual=${exportedNames}, expected=${FUNCTION_NAMES.join()}`,
      );
    }
    console.log('functions bundle: installs and loads outside the checkout');
  } finally {
    rmSync(installDirectory, { recursive: true, force: true });
  }
}

runMain(async () => {
  await checkFunctionsBundle();
  checkAppBundles();
});
