import type { EmptyObject } from '../common';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_SIZE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_CLIP_SIZE_BYTES = 200 * BYTES_PER_MEGABYTE;
/** Just under the largest object that S3 accepts in a single PUT. */
export const MAX_REPLAY_SIZE_BYTES = 5_000 * BYTES_PER_MEGABYTE;

/** The kinds that a seller uploads. Replays come from the ingest host only. */
export const SELLER_MEDIA_KINDS = ['product_image', 'cover', 'logo', 'clip'] as const;
export type SellerMediaKind = (typeof SELLER_MEDIA_KINDS)[number];
export type MediaKind = SellerMediaKind | 'replay';

export const FILE_EXTENSIONS_BY_CONTENT_TYPE: Readonly<Record<string, string>> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

interface MediaLimits {
  maxSizeBytes: number;
  contentTypes: readonly string[];
}

const IMAGE_LIMITS: MediaLimits = {
  maxSizeBytes: MAX_IMAGE_SIZE_BYTES,
  contentTypes: ['image/jpeg', 'image/png', 'image/webp'],
};

export const MEDIA_LIMITS: Record<MediaKind, MediaLimits> = {
  product_image: IMAGE_LIMITS,
  cover: IMAGE_LIMITS,
  logo: IMAGE_LIMITS,
  clip: { maxSizeBytes: MAX_CLIP_SIZE_BYTES, contentTypes: ['video/mp4', 'video/quicktime'] },
  replay: { maxSizeBytes: MAX_REPLAY_SIZE_BYTES, contentTypes: ['video/mp4'] },
};

export interface MediaDescriptor {
  kind: MediaKind;
  contentType: string;
  sizeBytes: number;
}

export interface MediaUpload {
  /** PUT exactly `sizeBytes` bytes here, with `headers`. */
  uploadUrl: string;
  headers: Record<string, string>;
  /** The object's permanent public address, which is both its id and its playback URL. */
  url: string;
}

export type MediaErrorCode = 'media_too_large' | 'media_type_unsupported' | 'media_url_invalid';

export interface MediaActions {
  createMediaUpload: {
    input: { kind: SellerMediaKind; contentType: string; sizeBytes: number };
    output: MediaUpload;
  };
  /** Queues the removal. An object that something still refers to is kept. */
  removeMedia: { input: { url: string }; output: EmptyObject };
}

export function getMaxSizeMegabytes(kind: MediaKind): number {
  return MEDIA_LIMITS[kind].maxSizeBytes / BYTES_PER_MEGABYTE;
}

/** Returns why the file cannot be uploaded, or null when it can. */
export function validateMedia({
  kind,
  contentType,
  sizeBytes,
}: MediaDescriptor): 'media_too_large' | 'media_type_unsupported' | null {
  const limits = MEDIA_LIMITS[kind];
  if (!limits.contentTypes.includes(contentType)) return 'media_type_unsupported';
  if (sizeBytes > limits.maxSizeBytes) return 'media_too_large';
  return null;
}
