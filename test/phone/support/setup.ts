import { beforeAll, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

// A wait can include compiling the screen that it waits for.
configure({ asyncUtilTimeout: 120_000 });

// The app's own timers run in real time, so some fire between one `act` and the next.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// Native modules, each replaced by the mock that its own package ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
