import { getMaxSizeMegabytes, validateMedia, type SellerMediaKind } from '@dangol/domain';
import { useState } from 'react';
import type { LocalFile, MediaSource } from '../services/device/deviceServices';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

export interface MediaPickerIssue {
  message: string;
  isPermissionDenied: boolean;
}

interface MediaPicker {
  /** Resolves with the picked files that are within the limits of `kind`. Never rejects. */
  pickFiles: (source: MediaSource, maxCount?: number) => Promise<LocalFile[]>;
  /** Why the last pick gave fewer files than the seller chose. */
  issue: MediaPickerIssue | null;
}

export function useMediaPicker(kind: SellerMediaKind): MediaPicker {
  const { pickMedia } = useServices();
  const { media, errors } = useStrings().common;
  const [issue, setIssue] = useState<MediaPickerIssue | null>(null);

  async function pickFiles(source: MediaSource, maxCount: number = 1): Promise<LocalFile[]> {
    setIssue(null);
    const result = await pickMedia({
      source,
      mediaType: kind === 'clip' ? 'video' : 'image',
      maxCount,
    }).catch(() => null);
    if (!result) {
      setIssue({ message: media.pickFailed, isPermissionDenied: false });
      return [];
    }
    if (result.status === 'permissionDenied') {
      setIssue({
        message: source === 'camera' ? media.cameraDenied : media.libraryDenied,
        isPermissionDenied: true,
      });
      return [];
    }
    const errorCodes = result.files.map((file) => validateMedia({ ...file, kind }));
    const errorCode = errorCodes.find((code) => code !== null);
    if (errorCode) {
      setIssue({
        message:
          errorCode === 'media_too_large' ? media.tooLarge(getMaxSizeMegabytes(kind)) : errors[errorCode],
        isPermissionDenied: false,
      });
    }
    return result.files.filter((_file, index) => errorCodes[index] === null).slice(0, maxCount);
  }

  return { pickFiles, issue };
}
