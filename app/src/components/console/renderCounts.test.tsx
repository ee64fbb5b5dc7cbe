import { writeFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildMessage, buildOrder } from '../../../test/consoleFixtures';
import { renderLiveConsole } from '../../../test/renderLiveConsole';
import * as consoleFeeds from '../../hooks/console/useConsoleFeeds';
import * as orderFeed from '../../hooks/console/useOrderFeed';
import * as replies from '../../hooks/console/useReplies';

const ROW_COUNT = 8;

// Each of these hooks is called once per render of its component.
const consoleRenders = jest.spyOn(consoleFeeds, 'useConsoleFeeds');
const composerRenders = jest.spyOn(replies, 'useReplyDraft');
const messageRowRenders = jest.spyOn(replies, 'useMessageSelection');
const orderRowRenders = jest.spyOn(orderFeed, 'useFeedOrder');
const totalsRenders = jest.spyOn(orderFeed, 'useBroadcastTotals');

const messages = Array.from({ length: ROW_COUNT }, (_, index) => buildMessage(`message ${index}`));
const orders = Array.from({ length: ROW_COUNT }, (_, index) => buildOrder(index));
const measurements: Record<string, ReturnType<typeof countRenders>> = {};

function countRenders(update: () => void) {
  [consoleRenders, composerRenders, messageRowRenders, orderRowRenders, totalsRenders].forEach((spy) =>
    spy.mockClear(),
  );
  update();
  return {
    console: consoleRenders.mock.calls.length,
    composer: composerRenders.mock.calls.length,
    messageRows: messageRowRenders.mock.calls.length,
    orderRows: orderRowRenders.mock.calls.length,
    totals: totalsRenders.mock.calls.length,
  };
}

// bench/console/renderCounts.bench.ts reports these figures, because only Jest can load React Native in Node.
afterAll(() => {
  if (process.env.RENDER_COUNTS_PATH)
    writeFileSync(process.env.RENDER_COUNTS_PATH, JSON.stringify(measurements));
});

it('renders only its own row for a new message', () => {
  const { receiveMessages, receiveOrders } = renderLiveConsole();
  receiveOrders(orders);
  measurements.firstMessages = countRenders(() => receiveMessages(messages));

  measurements.newMessage = countRenders(() => receiveMessages([buildMessage('new'), ...messages]));

  expect(measurements.newMessage).toEqual({
    console: 0,
    composer: 0,
    messageRows: 1,
    orderRows: 0,
    totals: 0,
  });
});

it('renders only its own row and the totals for a new order', () => {
  const { receiveOrders } = renderLiveConsole();
  fireEvent.press(screen.getByRole('tab', { name: 'Orders' }));
  measurements.firstOrders = countRenders(() => receiveOrders(orders));

  measurements.newOrder = countRenders(() => receiveOrders([buildOrder(ROW_COUNT), ...orders]));

  // The totals show twice: in the summary and in the filter chips.
  expect(measurements.newOrder).toEqual({ console: 0, composer: 0, messageRows: 0, orderRows: 1, totals: 2 });
});

it('renders no message for a new order', () => {
  const { receiveMessages, receiveOrders } = renderLiveConsole();
  receiveMessages(messages);

  expect(countRenders(() => receiveOrders(orders))).toMatchObject({
    console: 0,
    composer: 0,
    messageRows: 0,
  });
});

it('renders no message for a keystroke', () => {
  renderLiveConsole().receiveMessages(messages);

  const counts = countRenders(() =>
    fireEvent.changeText(screen.getByLabelText('Reply to all channels'), 'H'),
  );

  expect(counts).toEqual({ console: 0, composer: 1, messageRows: 0, orderRows: 0, totals: 0 });
});
