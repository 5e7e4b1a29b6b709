import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { appStateMonitor } from './app-state';
import { createNativeCoreServices } from './core-services';

// Jest's environment has no XMLHttpRequest, and axios checks for it on import.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const API_BASE_URL = 'https://api.example';

it("tests reachability against the API's health route", () => {
  createNativeCoreServices(API_BASE_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example/health' }),
  );
});

it.each([
  { isConnected: null, isInternetReachable: null, isOnline: true },
  { isConnected: true, isInternetReachable: false, isOnline: false },
  { isConnected: false, isInternetReachable: null, isOnline: false },
])(
  'reports isOnline $isOnline for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ isOnline, ...netInfoState }) => {
    const listener = jest.fn();
    createNativeCoreServices(API_BASE_URL).network.subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ ...netInfoState, type: 'wifi' });

    expect(listener).toHaveBeenCalledWith({ isOnline, isWifi: true });
  },
);

it('does not report the inactive app state', () => {
  const listener = jest.fn();
  appStateMonitor.subscribe(listener);
  const reportState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  for (const state of ['inactive', 'background', 'active'] as const) reportState(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
