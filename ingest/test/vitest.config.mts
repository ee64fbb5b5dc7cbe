import { defineConfig } from 'vitest/config';

// These tests need ffmpeg, MediaMTX and SeaweedFS on PATH, so `npm test` leaves them out.
export default defineConfig({
  test: {
    include: ['ingest/test/*.test.ts'],
    globalSetup: ['dev/emulators/setUpEmulators.ts', 'dev/build/setUpStorefrontAssets.ts'],
    // Encoders run in real time, and fall behind when they compete for cores.
    fileParallelism: false,
    silent: 'passed-only',
    testTimeout: 180_000,
    hookTimeout: 300_000,
  },
});
