import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { registerOpenModal } from '../../lib/openModals';
import { createPhoneServices } from './phoneServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
  requestMediaLibraryPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  launchImageLibraryAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
}));

const services = createPhoneServices();

async function* createChunks(...chunks: string[]): AsyncGenerator<string> {
  for (const chunk of chunks) yield await Promise.resolve(chunk);
}

async function shareCsv(fileName: string, ...chunks: string[]): Promise<File> {
  await services.shareFile({ fileName, contentType: 'text/csv', textChunks: createChunks(...chunks) });
  return new File(jest.mocked(Sharing.shareAsync).mock.lastCall![0]);
}

afterEach(() => jest.useRealTimers());

it('shares a file that holds every chunk in order', async () => {
  const file = await shareCsv('고객.csv', 'name\n', '김민지\n');

  expect(await file.text()).toBe('name\n김민지\n');
});

it('deletes the previous export', async () => {
  const previousFile = await shareCsv('first.csv', 'name\n');

  await shareCsv('second.csv', 'name\n');

  expect(previousFile.exists).toBe(false);
});

it('opens an auth session only after a closing modal has gone', async () => {
  jest.useFakeTimers();
  const openBrowser = jest.mocked(WebBrowser.openAuthSessionAsync);
  openBrowser.mockResolvedValue({ type: 'success', url: 'dangol://sign-in?code=1' });
  const closeModal = registerOpenModal();
  closeModal();

  const returnedUrl = services.openAuthSession('https://consent.example', 'dangol://sign-in');
  await jest.advanceTimersByTimeAsync(100);
  expect(openBrowser).not.toHaveBeenCalled();
  await jest.runOnlyPendingTimersAsync();

  expect(await returnedUrl).toBe('dangol://sign-in?code=1');
});

it('reports a denied camera permission', async () => {
  expect(await services.pickMedia({ source: 'camera', mediaType: 'image', maxCount: 1 })).toEqual({
    status: 'permissionDenied',
  });
});

it('asks the picker to transcode a clip to H.264', async () => {
  await services.pickMedia({ source: 'library', mediaType: 'video', maxCount: 1 });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080 }),
  );
});
