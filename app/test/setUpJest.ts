import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-linking', () => ({ createURL: (path: string) => `dangol://${path.replace(/^\//, '')}` }));

declare const nodeGlobals: Record<string, unknown>;

for (const [name, value] of Object.entries(nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, writable: true, configurable: true });
}

configure({ asyncUtilTimeout: 20_000 });
// The SDK logs every dropped stream, and several tests cut the connection on purpose.
setLogLevel('silent');

// Listeners update React outside `act`, at times that a test cannot know. Tests wait with `findBy` and `waitFor`.
beforeEach(async () => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
});
