import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { CoreServices, KeyValueStorage, NetworkMonitor, Sharing } from '../core-services';
import { appStateMonitor } from './app-state';
import { nativeFileStore } from './file-store';
import { createNativeHttpAdapter } from './http-adapter';

// An upload continues while the phone is locked, and a backup must not carry the session.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile(path, contentType) {
    await shareAsync(await nativeFileStore.getUri(path), { mimeType: contentType });
  },
};

function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  // NetInfo's default reachabilityUrl belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener({
          // Both fields are null until NetInfo knows, and an unknown state counts as online.
          isOnline: state.isConnected !== false && state.isInternetReachable !== false,
          isWifi: state.type === 'wifi',
        }),
      ),
  };
}

export function createNativeCoreServices(apiBaseUrl: string): CoreServices {
  return {
    apiBaseUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    httpAdapter: createNativeHttpAdapter(axios.getAdapter('xhr')),
    secureStorage,
    keyValueStorage: AsyncStorage,
    fileStore: nativeFileStore,
    network: createNetworkMonitor(apiBaseUrl),
    appState: appStateMonitor,
    sharing,
    clipboard: {
      async copyText(text) {
        await Clipboard.setStringAsync(text);
      },
    },
    openSettings: () => Linking.openSettings(),
    createId: randomUUID,
  };
}
