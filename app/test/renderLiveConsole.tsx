import type { ChatMessage, Order } from '@dangol/domain';
import { act } from '@testing-library/react-native';
import { LiveConsole } from '../src/components/console/LiveConsole';
import { chatWindowReceived } from '../src/state/console/chatFeed';
import { ordersReceived } from '../src/state/console/orderFeed';
import { createServerResult, LIVE_BROADCAST } from './consoleFixtures';
import { renderScreen } from './renderScreen';

/** Renders the console without a server. The test delivers its listeners' results, newest first. */
export function renderLiveConsole() {
  const { store, services } = renderScreen(<LiveConsole broadcast={LIVE_BROADCAST} />);
  const call = jest.fn().mockResolvedValue({ failures: [] });
  services.sellerClient.call = call;
  return {
    store,
    call,
    receiveMessages: (messages: ChatMessage[]) =>
      act(() => void store.dispatch(chatWindowReceived(createServerResult(messages)))),
    receiveOrders: (orders: Order[]) =>
      act(() => void store.dispatch(ordersReceived(createServerResult(orders)))),
  };
}
