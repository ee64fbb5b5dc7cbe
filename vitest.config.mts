import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      { test: { name: 'unit', include: ['{domain,ingest}/src/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'server',
          include: ['{functions,dev}/**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', '**/dist/**', '**/.cache/**', 'dev/app/**'],
          globalSetup: ['dev/emulators/setUpEmulators.ts', 'dev/build/setUpStorefrontAssets.ts'],
          setupFiles: ['dev/indexes/checkIndexesAfterEachTest.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
