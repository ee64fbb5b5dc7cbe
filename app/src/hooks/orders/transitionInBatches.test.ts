import type { Order, OrderState } from '@dangol/domain';
import { AppError } from '../../lib/appError';
import { transitionInBatches } from './transitionInBatches';

function buildOrders(orderCount: number, state: OrderState = 'pending'): Order[] {
  return Array.from({ length: orderCount }, (_, index) => ({ id: `${state}-${index}`, state }) as Order);
}

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await transitionInBatches(buildOrders(450), 'paid', async () => ({ failures: [] }), onProgress);

  expect(onProgress.mock.calls).toEqual([[200], [400], [450]]);
});

it('tells the server which state each order was seen in', async () => {
  const sendBatch = jest.fn().mockResolvedValue({ failures: [] });

  await transitionInBatches(
    [...buildOrders(1, 'paid'), ...buildOrders(1, 'pending')],
    'cancelled',
    sendBatch,
    jest.fn(),
  );

  expect(sendBatch.mock.calls).toEqual([
    [{ orderIds: ['pending-0'], toState: 'cancelled', expectedState: 'pending' }],
    [{ orderIds: ['paid-0'], toState: 'cancelled', expectedState: 'paid' }],
  ]);
});

it('returns the unsent orders when a request fails', async () => {
  const orders = buildOrders(450);
  const sendBatch = jest
    .fn()
    .mockResolvedValueOnce({ failures: [] })
    .mockRejectedValueOnce(new AppError('connection_failed', 'Connection reset'));

  const outcome = await transitionInBatches(orders, 'paid', sendBatch, jest.fn());

  expect(outcome).toEqual({
    changedCount: 200,
    refusals: [],
    interruption: { code: 'connection_failed', remainingOrders: orders.slice(200) },
  });
});
