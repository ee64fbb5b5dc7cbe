import { MAX_CHAT_MESSAGE_LENGTH, MAX_TRANSITION_BATCH_SIZE } from '@dangol/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildMessage, buildOrder } from '../../../test/consoleFixtures';
import { renderLiveConsole } from '../../../test/renderLiveConsole';
import { AppError } from '../../lib/appError';
import { en } from '../../locales/en';
import { probeStatusChanged } from '../../state/connectionSlice';

const REPLY_LABEL = 'Reply to all channels';

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openOrdersTab(): void {
  fireEvent.press(screen.getByRole('tab', { name: /Orders/ }));
}

function listOrderTestIds(): string[] {
  return screen.queryAllByTestId(/^console-order-\d/).map((card) => card.props.testID as string);
}

describe('chat', () => {
  it('keeps a draft above the length limit whole, and sends nothing', () => {
    const { call } = renderLiveConsole();
    const draft = `${'한'.repeat(MAX_CHAT_MESSAGE_LENGTH)}ㄱ`;
    fireEvent.changeText(screen.getByLabelText(REPLY_LABEL), draft);

    pressButton('Send');

    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue(draft);
    expect(screen.getByLabelText(REPLY_LABEL)).not.toHaveProp('maxLength');
    expect(screen.getByText('201 / 200 characters. Shorten it to send.')).toBeOnTheScreen();
    expect(call).not.toHaveBeenCalled();
  });

  it('keeps the draft across a visit to the Orders tab', () => {
    renderLiveConsole();
    fireEvent.changeText(screen.getByLabelText(REPLY_LABEL), 'Half a');

    openOrdersTab();
    fireEvent.press(screen.getByRole('tab', { name: 'Chat' }));

    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('Half a');
  });

  it('offers the default templates when the store has saved none', () => {
    renderLiveConsole();

    pressButton('Quick replies');
    pressButton('Thank you for your order!');

    expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('Thank you for your order!');
  });

  it('adds no message while a finger is on the list, and adds it after the finger leaves', async () => {
    const { receiveMessages } = renderLiveConsole();
    const firstMessage = buildMessage('first');
    receiveMessages([firstMessage]);
    fireEvent(screen.getByTestId('chat-list'), 'touchStart');

    receiveMessages([buildMessage('second'), firstMessage]);
    expect(screen.queryByText('second')).toBeNull();

    fireEvent(screen.getByTestId('chat-list'), 'touchEnd');
    expect(await screen.findByText('second')).toBeOnTheScreen();
  });

  it('restores a message whose hide is refused', async () => {
    const { call, receiveMessages } = renderLiveConsole();
    call.mockRejectedValue(new AppError('forbidden', 'Caller lacks the required role'));
    receiveMessages([buildMessage('spam')]);
    fireEvent.press(screen.getByTestId('chat-message'));

    pressButton('Hide');
    expect(screen.getByText('Hidden')).toBeOnTheScreen();

    expect(await screen.findByText(en.common.errors.forbidden)).toBeOnTheScreen();
    expect(screen.queryByText('Hidden')).toBeNull();
  });

  it('keeps the touched order in the bar over the chat when a newer one arrives', () => {
    const { receiveOrders } = renderLiveConsole();
    receiveOrders([buildOrder(1)]);
    fireEvent(screen.getByTestId('newest-order'), 'touchStart');

    receiveOrders([buildOrder(2), buildOrder(1)]);

    expect(screen.getByTestId('newest-order')).toHaveTextContent(/Buyer 1/);
  });
});

describe('orders', () => {
  it('shows a tap at once, and rolls it back with the reason when refused', async () => {
    const { call, receiveOrders } = renderLiveConsole();
    call.mockResolvedValue({ failures: [{ orderId: 'order1', orderNumber: 1, code: 'order_is_cancelled' }] });
    receiveOrders([buildOrder(1)]);
    openOrdersTab();

    pressButton('Mark paid');
    expect(screen.getByText('Paid')).toBeOnTheScreen();

    expect(await screen.findByText(en.orders.errors.order_is_cancelled)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('does not confirm an order on a double tap of Mark paid', () => {
    const { call, receiveOrders } = renderLiveConsole();
    receiveOrders([buildOrder(1)]);
    openOrdersTab();

    pressButton('Mark paid');
    pressButton('Confirm');

    expect(call).toHaveBeenCalledTimes(1);
  });

  it('asks before cancelling, and names the state that the seller saw', () => {
    const { call, receiveOrders } = renderLiveConsole();
    receiveOrders([buildOrder(1)]);
    openOrdersTab();

    pressButton('Cancel');
    expect(call).not.toHaveBeenCalled();
    pressButton('Cancel order');

    expect(call.mock.calls[0][2]).toEqual({
      orderIds: ['order1'],
      toState: 'cancelled',
      expectedState: 'pending',
    });
  });

  it('neither adds nor removes a row under a finger', () => {
    const { receiveOrders } = renderLiveConsole();
    const [first, second, third] = [1, 2, 3].map((number) => buildOrder(number, { state: 'paid' }));
    receiveOrders([second!, first!]);
    openOrdersTab();
    fireEvent.press(screen.getByRole('radio', { name: 'To confirm 2' }));
    fireEvent(screen.getByTestId('order-list'), 'touchStart');

    fireEvent.press(within(screen.getByTestId('console-order-2')).getByRole('button', { name: 'Confirm' }));
    receiveOrders([third!, second!, first!]);
    expect(listOrderTestIds()).toEqual(['console-order-2', 'console-order-1']);

    pressButton('1 new');
    expect(listOrderTestIds()).toEqual(['console-order-3', 'console-order-1']);
  });

  it('confirms more paid orders than one request may name', async () => {
    const { call, receiveOrders } = renderLiveConsole();
    receiveOrders(
      Array.from({ length: MAX_TRANSITION_BATCH_SIZE + 1 }, (_, index) =>
        buildOrder(index, { state: 'paid' }),
      ),
    );
    openOrdersTab();

    pressButton(/^Confirm all/);

    await waitFor(() =>
      expect(call.mock.calls.map(([, , input]) => input.orderIds.length)).toEqual([
        MAX_TRANSITION_BATCH_SIZE,
        1,
      ]),
    );
  });

  it('disables every write but replies while offline', () => {
    const { store, receiveOrders } = renderLiveConsole();
    receiveOrders([buildOrder(1, { state: 'paid' })]);

    act(() => void store.dispatch(probeStatusChanged('offline')));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    openOrdersTab();
    for (const name of ['Confirm', 'Cancel', 'Confirm all 1 paid', 'End broadcast']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});
