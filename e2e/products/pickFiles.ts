import type { Locator } from '@playwright/test';
import { readSampleVideo, renderPicture, type Picture } from '../../dev/seed/pictures';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPhotoFile(picture: Picture = { emoji: 'coat', background: 'sand' }): PickedFile {
  return { name: `${picture.emoji}.png`, mimeType: 'image/png', buffer: renderPicture(picture, 'square') };
}

export function createVideoFile(): PickedFile {
  return { name: 'clip.mp4', mimeType: 'video/mp4', buffer: readSampleVideo() };
}

/** Presses `button` and answers the file chooser that stands in for the phone's library. */
export async function pickFiles(button: Locator, ...files: PickedFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(files);
}
