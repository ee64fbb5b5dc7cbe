import type { ComponentType } from 'react';

export interface LocalFile {
  uri: string;
  contentType: string;
  sizeBytes: number;
}

export type MediaSource = 'camera' | 'library';

export interface PickMediaRequest {
  source: MediaSource;
  mediaType: 'image' | 'video';
  maxCount: number;
}

/** `files` is empty when the seller cancels. */
export type PickMediaResult = { status: 'picked'; files: LocalFile[] } | { status: 'permissionDenied' };

export interface UploadOptions {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** `textChunks` are written one at a time, so a large export is never in memory as a whole. */
export type SharedFile = { fileName: string; contentType: string } & (
  { contentBase64: string } | { textChunks: AsyncIterable<string> }
);

export interface DateTimePickerProps {
  title: string;
  valueMs: number;
  minimumMs?: number;
  onConfirm: (valueMs: number) => void;
  onCancel: () => void;
}

/** The phone's facilities. */
export interface DeviceServices {
  /** The deep link that opened the app, if any. */
  getLaunchUrl: () => string | null;
  /** Keeps the next user's session from opening the previous user's link. */
  clearLaunchUrl: () => void;
  /** Resolves with the `dangol://` URL that ended the flow, or null if the seller closed the browser. */
  openAuthSession: (url: string, returnUrl: string) => Promise<string | null>;
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  pickMedia: (request: PickMediaRequest) => Promise<PickMediaResult>;
  /** Sends `file` as the body of a PUT request and resolves with the HTTP status. */
  putFile: (
    file: LocalFile,
    url: string,
    headers: Record<string, string>,
    options: UploadOptions,
  ) => Promise<number>;
  /** Deletes cached images and exported files. */
  clearFileCaches: () => Promise<void>;
  /** Opens when it is mounted, and edits an Asia/Seoul date and time. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
