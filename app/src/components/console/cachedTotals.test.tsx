import { act, screen } from '@testing-library/react-native';
import { buildOrder, createServerResult } from '../../../test/consoleFixtures';
import { renderLiveConsole } from '../../../test/renderLiveConsole';
import { ordersReceived } from '../../state/console/orderFeed';

function renderCachedOrders(isTruncated: boolean): void {
  const { store } = renderLiveConsole();
  const list = createServerResult([buildOrder(1, { total_krw: 29_000 })]);
  act(() => void store.dispatch(ordersReceived({ ...list, origin: 'cache', isTruncated })));
}

it('shows net sales from a complete cached list of orders', () => {
  renderCachedOrders(false);

  expect(screen.getByTestId('console-net-sales')).toHaveTextContent('₩29,000');
});

it('shows no net sales from a cached list that lacks the older orders', () => {
  renderCachedOrders(true);

  expect(screen.getByTestId('console-net-sales')).not.toHaveTextContent(/₩/);
});
