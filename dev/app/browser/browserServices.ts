import { showToast } from '../../../app/src/components/common';
import type {
  DeviceServices,
  LocalFile,
  PickMediaRequest,
  PickMediaResult,
  SharedFile,
  UploadOptions,
} from '../../../app/src/services/device/deviceServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const POPUP_POLL_INTERVAL_MS = 500;

/** Set this sessionStorage key to see what the app does when the camera or photo permission is denied. */
const DENY_MEDIA_PERMISSION_KEY = 'dangol-dev:deny-media-permission';

function pickMedia({ mediaType, maxCount }: PickMediaRequest): Promise<PickMediaResult> {
  if (sessionStorage.getItem(DENY_MEDIA_PERMISSION_KEY))
    return Promise.resolve({ status: 'permissionDenied' });
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: `${mediaType}/*`,
      multiple: maxCount > 1,
    });
    function resolveWithSelection(): void {
      const files = Array.from(input.files ?? [], (file) => ({
        uri: URL.createObjectURL(file),
        contentType: file.type,
        sizeBytes: file.size,
      }));
      resolve({ status: 'picked', files });
    }
    input.addEventListener('change', resolveWithSelection);
    input.addEventListener('cancel', resolveWithSelection);
    input.click();
  });
}

async function putFile(
  file: LocalFile,
  url: string,
  headers: Record<string, string>,
  { onProgress, signal }: UploadOptions,
): Promise<number> {
  const body = await (await fetch(file.uri)).blob();
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers)
      // A browser sets the length itself and refuses an explicit one.
      .filter(([name]) => name.toLowerCase() !== 'content-length')
      .forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = (event) => onProgress?.(event.loaded / event.total);
    request.onload = () => resolve(request.status);
    request.onerror = () => reject(new Error('PUT request failed'));
    request.onabort = () => reject(new Error('PUT request aborted'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function downloadFile({ fileName, contentType, ...content }: SharedFile): Promise<void> {
  const parts: BlobPart[] = [];
  if ('contentBase64' in content)
    parts.push(Uint8Array.from(atob(content.contentBase64), (character) => character.charCodeAt(0)));
  else for await (const chunk of content.textChunks) parts.push(chunk);
  const href = URL.createObjectURL(new Blob(parts, { type: contentType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A browser cannot follow the app's scheme, so the dev backend's last page posts the return URL to its opener. */
function openAuthSession(url: string): Promise<string | null> {
  const popup = window.open(url, '_blank', 'popup,width=430,height=760');
  return new Promise((resolve) => {
    const listeners = new AbortController();
    let wasClosed = false;
    // Waits one more interval after the pop-up closes, because its message may still be queued.
    const closeTimer = setInterval(() => {
      if (wasClosed) finishSession(null);
      wasClosed = popup?.closed ?? true;
    }, POPUP_POLL_INTERVAL_MS);

    function finishSession(returnUrl: string | null): void {
      clearInterval(closeTimer);
      listeners.abort();
      resolve(returnUrl);
    }

    window.addEventListener(
      'message',
      (event: MessageEvent<{ appReturnUrl?: string } | null>) => {
        if (event.data?.appReturnUrl) finishSession(event.data.appReturnUrl);
      },
      { signal: listeners.signal },
    );
  });
}

/** Stand-ins for the phone's facilities. */
export function createBrowserServices(): DeviceServices {
  return {
    getLaunchUrl: () => window.location.href,
    clearLaunchUrl: () => window.history.replaceState(null, '', '/'),
    openAuthSession,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    async openSystemSettings() {
      showToast('On a phone, this opens the system settings.', 'info');
    },
    async shareText(text) {
      await navigator.clipboard.writeText(text).catch(() => undefined);
      showToast(`Copied: ${text}`, 'info');
    },
    shareFile: downloadFile,
    pickMedia,
    putFile,
    clearFileCaches: () => Promise.resolve(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
