import type { SellerMediaKind } from '@dangol/domain';
import { useEffect, useMemo, useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../lib/appError';
import { createClientId } from '../lib/clientId';
import { getErrorMessage } from '../locales';
import type { LocalFile, MediaSource } from '../services/device/deviceServices';
import { useMediaPicker, type MediaPickerIssue } from './useMediaPicker';
import { useServices } from './useServices';
import { useStore } from './useSession';
import { useStrings } from './useStrings';

/** Longer than a save can take, so that one still in flight refers to its uploads before they are checked. */
const UNUSED_UPLOAD_REMOVAL_DELAY_MS = 60_000;

export interface MediaItem {
  id: string;
  status: 'uploading' | 'uploaded' | 'failed';
  progress: number;
  /** Null for an item that was already stored when the form opened. */
  file: LocalFile | null;
  /** Null until uploaded. */
  url: string | null;
  errorCode: AppErrorCode | null;
}

export interface MediaUploadState {
  items: MediaItem[];
  /** The uploaded items' URLs, in order. */
  urls: string[];
  maxCount: number;
  isUploading: boolean;
  /** Whether an item is uploading or has failed. Saving now would leave it out. */
  isIncomplete: boolean;
  isDirty: boolean;
  uploadErrorMessage: string | null;
  pickerIssue: MediaPickerIssue | null;
  /** With a `maxCount` of 1, the picked file replaces the current item. */
  pick: (source: MediaSource) => Promise<void>;
  /** Also cancels the item's upload. */
  remove: (itemId: string) => void;
  retry: (itemId: string) => void;
  move: (itemId: string, toIndex: number) => void;
  /** Replaces the items with stored URLs. Call it after a save that keeps the form open. */
  reset: (urls?: readonly string[]) => void;
}

interface MediaUploadOptions {
  kind: SellerMediaKind;
  /** Read on mount. */
  initialUrls?: readonly string[];
  maxCount?: number;
}

function createStoredItem(url: string): MediaItem {
  return { id: url, status: 'uploaded', progress: 1, file: null, url, errorCode: null };
}

/** The media of one form field. Each file starts uploading as soon as it is picked. */
export function useMediaUpload({
  kind,
  initialUrls = [],
  maxCount = 1,
}: MediaUploadOptions): MediaUploadState {
  const { getMediaStore } = useServices();
  const storeId = useStore().id;
  const mediaStore = useMemo(() => getMediaStore(storeId), [getMediaStore, storeId]);
  const strings = useStrings();
  const picker = useMediaPicker(kind);
  const [savedUrls, setSavedUrls] = useState(initialUrls);
  const [items, setItems] = useState(() => initialUrls.map(createStoredItem));
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  const [uploadedUrls] = useState(() => new Set<string>());

  useEffect(
    () => () => {
      abortControllers.forEach((controller) => controller.abort());
      // The server keeps each object that a document refers to, so only the discarded uploads go.
      for (const url of uploadedUrls) {
        setTimeout(() => void mediaStore.remove(url).catch(() => undefined), UNUSED_UPLOAD_REMOVAL_DELAY_MS);
      }
    },
    [abortControllers, uploadedUrls, mediaStore],
  );

  function updateItem(itemId: string, changes: Partial<MediaItem>): void {
    setItems((currentItems) =>
      currentItems.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
    );
  }

  function startUpload(itemId: string, file: LocalFile): void {
    const controller = new AbortController();
    abortControllers.set(itemId, controller);
    updateItem(itemId, { status: 'uploading', progress: 0, errorCode: null });
    mediaStore
      .upload(file, kind, {
        signal: controller.signal,
        onProgress: (progress) => updateItem(itemId, { progress }),
      })
      .then(
        (url) => {
          uploadedUrls.add(url);
          updateItem(itemId, { status: 'uploaded', progress: 1, url });
        },
        (error: unknown) => updateItem(itemId, { status: 'failed', errorCode: getErrorCode(error) }),
      );
  }

  function removeItem(itemId: string): void {
    abortControllers.get(itemId)?.abort();
    setItems((currentItems) => currentItems.filter(({ id }) => id !== itemId));
  }

  async function pickItems(source: MediaSource): Promise<void> {
    const files = await picker.pickFiles(source, Math.max(1, maxCount - items.length));
    if (maxCount === 1 && files.length > 0) items.forEach(({ id }) => removeItem(id));
    for (const file of files) {
      const item: MediaItem = {
        id: createClientId(),
        status: 'uploading',
        progress: 0,
        file,
        url: null,
        errorCode: null,
      };
      setItems((currentItems) => [...currentItems, item]);
      startUpload(item.id, file);
    }
  }

  function retryItem(itemId: string): void {
    const file = items.find(({ id }) => id === itemId)?.file;
    if (file) startUpload(itemId, file);
  }

  function moveItem(itemId: string, toIndex: number): void {
    setItems((currentItems) => {
      const otherItems = currentItems.filter(({ id }) => id !== itemId);
      return [
        ...otherItems.slice(0, toIndex),
        ...currentItems.filter(({ id }) => id === itemId),
        ...otherItems.slice(toIndex),
      ];
    });
  }

  function resetItems(nextUrls: readonly string[] = []): void {
    abortControllers.forEach((controller) => controller.abort());
    setSavedUrls(nextUrls);
    setItems(nextUrls.map(createStoredItem));
  }

  const urls = items.flatMap(({ url }) => url ?? []);
  const isIncomplete = urls.length < items.length;
  const errorCode = items.find(({ status }) => status === 'failed')?.errorCode;
  return {
    items,
    urls,
    maxCount,
    isUploading: items.some(({ status }) => status === 'uploading'),
    isIncomplete,
    isDirty: isIncomplete || urls.join() !== savedUrls.join(),
    uploadErrorMessage: errorCode ? getErrorMessage(strings, errorCode) : null,
    pickerIssue: picker.issue,
    pick: pickItems,
    remove: removeItem,
    retry: retryItem,
    move: moveItem,
    reset: resetItems,
  };
}
