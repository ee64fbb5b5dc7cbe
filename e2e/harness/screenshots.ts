import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page, ViewportSize } from '@playwright/test';
import { REPOSITORY_ROOT } from '../../dev/repositoryRoot';

export const PHONE_VIEWPORT: ViewportSize = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT: ViewportSize = { width: 360, height: 640 };
const MAX_CAPTURE_ATTEMPTS = 4;

function getViewports(): ViewportSize[] {
  const selectedWidth = process.env.SCREENSHOT_WIDTH;
  return [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].filter(
    ({ width }) => !selectedWidth || String(width) === selectedWidth,
  );
}

/** Captures until two images in a row match, so that a transition finishes. A spinner never settles. */
async function captureSettledImage(page: Page, fullPage: boolean): Promise<Buffer> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  let image = await page.screenshot({ animations: 'disabled', fullPage });
  for (let attemptCount = 1; attemptCount < MAX_CAPTURE_ATTEMPTS; attemptCount += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled', fullPage });
    if (image.equals(previousImage)) break;
  }
  return image;
}

/** Writes `screenshots/<language>-<width>/<fileName>.png` for each phone size. */
export async function captureScreenshots(
  page: Page,
  language: string,
  fileName: string,
  fullPage: boolean,
): Promise<void> {
  for (const viewport of getViewports()) {
    const outputDirectory = join(REPOSITORY_ROOT, 'screenshots', `${language}-${viewport.width}`);
    mkdirSync(outputDirectory, { recursive: true });
    await page.setViewportSize(viewport);
    writeFileSync(join(outputDirectory, `${fileName}.png`), await captureSettledImage(page, fullPage));
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
