import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';
import type { DeviceServices, UploadOptions } from '../../services/device/deviceServices';

const backend = setUpBackend();

const VIDEO = { uri: 'file:///clip.mov', contentType: 'video/quicktime', sizeBytes: 4096 };

async function pickVideo(putFile: DeviceServices['putFile']): Promise<void> {
  const { staff } = await backend.insertStore();
  const pickMedia = jest.fn().mockResolvedValue({ status: 'picked', files: [VIDEO] });
  await renderApp(backend, {
    user: staff,
    path: 'marketing/clips/form',
    deviceServices: { pickMedia, putFile },
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Coat styling');
  fireEvent.press(screen.getByRole('button', { name: /Choose a video/ }));
}

/** Starts an upload that never finishes, and returns the options that it was given. */
async function startEndlessUpload(): Promise<UploadOptions> {
  const putFile = jest.fn().mockReturnValue(new Promise(() => undefined));
  await pickVideo(putFile);
  await waitFor(() => expect(putFile).toHaveBeenCalled());
  return putFile.mock.calls[0][3] as UploadOptions;
}

it("shows the upload's progress", async () => {
  const { onProgress } = await startEndlessUpload();

  act(() => onProgress?.(0.42));

  expect(screen.getByText('Uploading 42%')).toBeOnTheScreen();
});

it('aborts a cancelled upload', async () => {
  const { signal } = await startEndlessUpload();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel upload' }));

  expect(signal?.aborted).toBe(true);
  expect(screen.getByRole('button', { name: /Choose a video/ })).toBeOnTheScreen();
});

it('keeps the title through a refused upload and its retry', async () => {
  await pickVideo(jest.fn().mockResolvedValueOnce(503).mockResolvedValue(200));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Video ready')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Coat styling');
});
