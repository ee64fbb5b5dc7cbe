import { MAX_IMAGE_SIZE_BYTES } from '@dangol/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';
import type { AppServices } from '../../services/appServices';
import type { DeviceServices } from '../../services/device/deviceServices';
import { pickMedia } from '../../services/device/pickMedia';

// Only the tests that pass the phone's own `pickMedia` reach these modules.
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
  requestMediaLibraryPermissionsAsync: () => Promise.resolve({ granted: false }),
}));

const backend = setUpBackend();

const PHOTO = { uri: 'file:///coat.jpg', contentType: 'image/jpeg', sizeBytes: 2048 };

function createPicker(file = PHOTO): DeviceServices['pickMedia'] {
  return () => Promise.resolve({ status: 'picked', files: [file] });
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openFilledForm(deviceServices: Partial<DeviceServices> = {}): Promise<AppServices> {
  const { owner } = await backend.insertStore();
  const services = await renderApp(backend, { user: owner, path: 'products', deviceServices });
  fireEvent.press(await screen.findByRole('button', { name: 'Add product' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Wrap coat');
  fireEvent.changeText(screen.getByLabelText('Price'), '29,000');
  fireEvent.changeText(screen.getByLabelText('Stock'), '20');
  return services;
}

describe('with permission denied', () => {
  it.each([
    ['Camera', /needs camera access/],
    ['Library', /needs photo access/],
  ])('%s explains why and links to Settings', async (buttonName, explanation) => {
    const services = await openFilledForm({ pickMedia });

    pressButton(buttonName);
    await screen.findByText(explanation);
    pressButton('Settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('still saves the product without images', async () => {
    await openFilledForm({ pickMedia });
    pressButton('Camera');
    await screen.findByText(/needs camera access/);

    pressButton('Save product');

    expect(await screen.findByTestId('product-row')).toHaveTextContent(/Wrap coat.*₩29,000/);
  });
});

it('keeps the draft through a failed upload, and saves after a retry', async () => {
  const putFile = jest.fn().mockRejectedValueOnce(new Error('Network request failed')).mockResolvedValue(200);
  await openFilledForm({ pickMedia: createPicker(), putFile });
  pressButton('Library');
  await screen.findByText("The upload didn't finish. Try again.");
  expect(screen.getByRole('button', { name: 'Save product' })).toBeDisabled();

  pressButton('Retry upload');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save product' })).toBeEnabled());
  pressButton('Save product');

  expect(await screen.findByTestId('product-row')).toHaveTextContent(/Wrap coat.*₩29,000/);
});

it('refuses an oversized photo before uploading, and states the limit', async () => {
  const putFile = jest.fn();
  await openFilledForm({
    pickMedia: createPicker({ ...PHOTO, sizeBytes: MAX_IMAGE_SIZE_BYTES + 1 }),
    putFile,
  });

  pressButton('Library');

  expect(await screen.findByText(/up to 10\sMB/)).toBeOnTheScreen();
  expect(putFile).not.toHaveBeenCalled();
});

it('shows the error of a variant that is beyond the first page of rows', async () => {
  await openFilledForm();
  pressButton('Add option');
  fireEvent.changeText(screen.getByLabelText('Option 1'), 'Size');
  const valuesField = screen.getByLabelText('Option 1 values');
  fireEvent.changeText(valuesField, 'XL');
  fireEvent.changeText(screen.getByLabelText('Stock of XL'), '1.5');
  fireEvent.changeText(valuesField, [...Array.from({ length: 30 }, (_, index) => index), 'XL'].join());
  expect(screen.queryByLabelText('Stock of XL')).toBeNull();

  pressButton('Save product');

  expect(screen.getByLabelText('Stock of XL')).toBeOnTheScreen();
  expect(screen.getByText('Enter stock from 0 to 1,000,000.')).toBeOnTheScreen();
});
