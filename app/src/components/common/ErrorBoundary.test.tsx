import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { renderScreen } from '../../../test/renderScreen';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

it('mounts a crashed subtree again on Retry', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const readText = jest.fn((): string => {
    throw new Error('Render failed');
  });
  function Content(): ReactElement {
    return <AppText>{readText()}</AppText>;
  }
  renderScreen(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  readText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
