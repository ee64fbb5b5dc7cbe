import { onSnapshot, type Query } from 'firebase/firestore';
import { listenToQuery } from './listenToQuery';

// The emulator cannot be made to fail a listener, so this file drives the SDK's callbacks itself.
jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => jest.fn()), setLogLevel: jest.fn() }));

const onSnapshotMock = onSnapshot as jest.Mock;
const onUpdate = jest.fn();
const onDropChange = jest.fn();
let stopListening: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stopListening = listenToQuery({} as Query, { onUpdate }, onDropChange);
});

afterEach(() => jest.useRealTimers());

function emitSnapshot(ids: string[], fromCache: boolean = false): void {
  const [, , handleSnapshot] = onSnapshotMock.mock.lastCall;
  handleSnapshot({ metadata: { fromCache }, docs: ids.map((id) => ({ id, data: () => ({ id }) })) });
}

function emitError(code: string): void {
  const [, , , handleError] = onSnapshotMock.mock.lastCall;
  handleError({ code });
}

it("ignores the SDK's empty cached snapshot", () => {
  emitSnapshot([], true);

  expect(onUpdate).not.toHaveBeenCalled();
});

it('doubles the delay before each resubscription', () => {
  emitError('resource-exhausted');
  jest.advanceTimersByTime(1000);
  emitError('resource-exhausted');

  jest.advanceTimersByTime(1999);
  expect(onSnapshotMock).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(1);
  expect(onSnapshotMock).toHaveBeenCalledTimes(3);
});

it('is dropped from an error until the next server result', () => {
  emitError('resource-exhausted');
  jest.runOnlyPendingTimers();
  emitSnapshot([]);

  expect(onDropChange.mock.calls).toEqual([[true], [false]]);
});

it('reports the documents that were removed while it was dropped', () => {
  emitSnapshot(['kept', 'removed']);
  emitError('resource-exhausted');
  jest.runOnlyPendingTimers();

  emitSnapshot(['kept']);

  expect(onUpdate.mock.lastCall[0].changes).toContainEqual({ type: 'removed', document: { id: 'removed' } });
});

it('does not resubscribe after it is stopped', () => {
  emitError('resource-exhausted');

  stopListening();
  jest.runOnlyPendingTimers();

  expect(onSnapshotMock).toHaveBeenCalledTimes(1);
});
