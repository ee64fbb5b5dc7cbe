import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';
import { PhoneDateTimePicker } from '../../components/common/PhoneDateTimePicker';
import { waitForModalDismissal } from '../../lib/openModals';
import type { DeviceServices, SharedFile } from './deviceServices';
import { pickMedia } from './pickMedia';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

async function shareFile({ fileName, contentType, ...content }: SharedFile): Promise<void> {
  // Exports hold personal data. The receiving app may read the file after the sheet closes,
  // so each one is deleted by the next export or by sign-out.
  deleteExportedFiles();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  if ('contentBase64' in content) file.write(content.contentBase64, { encoding: 'base64' });
  else for await (const chunk of content.textChunks) file.write(chunk, { append: true });
  await Sharing.shareAsync(file.uri, { mimeType: contentType, dialogTitle: fileName });
}

export function createPhoneServices(): DeviceServices {
  return {
    getLaunchUrl: Linking.getLinkingURL,
    clearLaunchUrl: Linking.clearInitialURL,
    async openAuthSession(url, returnUrl) {
      await waitForModalDismissal();
      const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
    async openUrl(url) {
      await (/^https?:/.test(url) ? WebBrowser.openBrowserAsync(url) : Linking.openURL(url));
    },
    openSystemSettings: Linking.openSettings,
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile,
    pickMedia,
    async putFile(file, url, headers, { onProgress, signal }) {
      const result = await new File(file.uri).upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.BINARY_CONTENT,
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.sizeBytes),
      });
      return result.status;
    },
    async clearFileCaches() {
      deleteExportedFiles();
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    DateTimePicker: PhoneDateTimePicker,
  };
}
