import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { setUpBackend } from '../../../test/setUpBackend';
import { AppError } from '../../lib/appError';
import { en } from '../../locales/en';

const backend = setUpBackend();

it('adds stock once when the form is edited and saved again after a lost response', async () => {
  const { owner, store } = await backend.insertStore();
  const product = await backend.insertProduct(store.id, { stock: 10 });
  const { sellerClient } = await renderApp(backend, {
    user: owner,
    path: `products/form?productId=${product.id}`,
  });
  fireEvent.changeText(await screen.findByLabelText('Stock'), '15');
  const callServer = sellerClient.call;
  jest.spyOn(sellerClient, 'call').mockImplementationOnce(async (...parameters) => {
    await callServer(...parameters);
    throw new AppError('connection_failed', 'Injected lost response');
  });
  fireEvent.press(screen.getByRole('button', { name: /^Save/ }));
  await screen.findByText(en.common.errors.connection_failed);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Long coat');
  fireEvent.press(screen.getByRole('button', { name: /^Save/ }));

  await waitFor(async () =>
    expect(await backend.findDocument('products', product.id)).toMatchObject({
      name: 'Long coat',
      stock: 15,
    }),
  );
});
