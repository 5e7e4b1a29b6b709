import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetFeedback } from '../src/shared/feedback/feedback-service';

// Babel inlines this variable, but expo-router is not transformed and reads it at run time.
Object.assign(process.env, { EXPO_OS: Platform.OS });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's test library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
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
// FlashList renders no items until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(4_000),
    measureFirstChildLayout: createLayout(4_000),
    measureItemLayout: createLayout(100),
  };
});
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

// The first test of a file also loads the app, which is slow when the transform cache is empty.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 5_000 });

afterEach(resetFeedback);
