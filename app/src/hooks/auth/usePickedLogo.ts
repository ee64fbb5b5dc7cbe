import { useState } from 'react';
import type { LocalFile } from '../../services/device/deviceServices';
import { useMediaPicker } from '../useMediaPicker';
import type { MediaUploadState } from '../useMediaUpload';

/** A logo field for ImageSlot that keeps its file on the phone, because an upload needs a store to belong to. */
export function usePickedLogo(): { file: LocalFile | null; media: MediaUploadState } {
  const picker = useMediaPicker('logo');
  const [file, setFile] = useState<LocalFile | null>(null);
  const media: MediaUploadState = {
    items: file ? [{ id: file.uri, status: 'uploaded', progress: 1, file, url: null, errorCode: null }] : [],
    urls: [],
    maxCount: 1,
    isUploading: false,
    isIncomplete: false,
    isDirty: file !== null,
    uploadErrorMessage: null,
    pickerIssue: picker.issue,
    async pick(source) {
      const [pickedFile] = await picker.pickFiles(source);
      if (pickedFile) setFile(pickedFile);
    },
    remove: () => setFile(null),
    reset: () => setFile(null),
    retry: () => undefined,
    move: () => undefined,
  };
  return { file, media };
}
