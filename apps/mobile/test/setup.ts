import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetFeedback } from '../src/shared/feedback';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

// The first test of a file also loads the app.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: 5_000 });

afterEach(resetFeedback);
