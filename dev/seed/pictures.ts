// The pictures are Fluent Emoji (Microsoft, MIT licence) on tinted backgrounds.
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { FAKE_MEDIA_BUCKET } from '../fakes/media/createFakeMediaServer';
import type { FakeServices } from '../fakes/startFakeServices';
import { REPOSITORY_ROOT } from '../repositoryRoot';

const CACHE_DIRECTORY = join(REPOSITORY_ROOT, '.cache/seed-pictures');
const EMOJI_GRID_SIZE = 32;

const PICTURE_FORMATS = {
  square: { width: 640, height: 640, emojiSize: 440 },
  portrait: { width: 540, height: 960, emojiSize: 420 },
  /** Small enough for a heartbeat's `thumbnailDataUri`. */
  thumbnail: { width: 126, height: 224, emojiSize: 104 },
};

const BACKGROUND_GRADIENTS = {
  sand: ['#FBEEE0', '#F3DCC3'],
  peach: ['#FBD9C0', '#CF9080'],
  rose: ['#FFE9EA', '#FCD0D6'],
  lilac: ['#F4EAFF', '#E0CFF8'],
  lemon: ['#FFF6D6', '#FBE7A6'],
  sky: ['#E6F0FF', '#C8DDFA'],
  mint: ['#E4F8EC', '#C3EAD4'],
};

export interface Picture {
  emoji: string;
  background: keyof typeof BACKGROUND_GRADIENTS;
}

type PictureFormat = keyof typeof PICTURE_FORMATS;
type EmojiSet = Record<string, { body: string } | undefined>;

let emojiSet: EmojiSet | undefined;

function createSvg({ emoji, background }: Picture, format: PictureFormat): string {
  // The set is about 100 MB of JSON, so it is read only when a picture is not in the cache.
  emojiSet ??= (
    JSON.parse(readFileSync(require.resolve('@iconify-json/fluent-emoji/icons.json'), 'utf8')) as {
      icons: EmojiSet;
    }
  ).icons;
  const emojiSvg = emojiSet[emoji]?.body;
  if (!emojiSvg) throw new Error(`Unknown Fluent Emoji: emoji=${emoji}`);
  const { width, height, emojiSize } = PICTURE_FORMATS[format];
  const [topColor, bottomColor] = BACKGROUND_GRADIENTS[background];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <g transform="translate(${(width - emojiSize) / 2} ${(height - emojiSize) / 2}) scale(${emojiSize / EMOJI_GRID_SIZE})">
      ${emojiSvg}
    </g>
  </svg>`;
}

/** Returns a PNG. */
export function renderPicture(picture: Picture, format: PictureFormat): Buffer {
  const cachePath = join(CACHE_DIRECTORY, `${picture.emoji}-${picture.background}-${format}.png`);
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    // Renamed into position, so that a parallel test worker never reads a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    writeFileSync(
      temporaryPath,
      new Resvg(createSvg(picture, format), { font: { loadSystemFonts: false } }).render().asPng(),
    );
    renameSync(temporaryPath, cachePath);
  }
  return readFileSync(cachePath);
}

/** Three seconds of a still picture, which stands in for clips and replays. */
export function readSampleVideo(): Buffer {
  return readFileSync(join(__dirname, 'sample.mp4'));
}

/** Stores an object in the fake media store and returns its public URL. */
export async function storeMedia(fakes: FakeServices, objectKey: string, content: Buffer): Promise<string> {
  await fakes.media.putObject(objectKey, content);
  return `${fakes.url}/media/${FAKE_MEDIA_BUCKET}/${objectKey}`;
}
