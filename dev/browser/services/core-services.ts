import mobilePackage from '@oftentold/mobile/package.json';
import type {
  CoreServices,
  KeyValueStorage,
  NetworkMonitor,
  Sharing,
} from '@oftentold/mobile/src/infrastructure/platform/core-services';
import { appStateMonitor } from '@oftentold/mobile/src/infrastructure/platform/native/app-state';
import { showToast } from '@oftentold/mobile/src/shared/feedback';
import axios from 'axios';
import { browserFileStore, readFile } from './file-store';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = (): void => listener({ isOnline: navigator.onLine, isWifi: true });
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

const sharing: Sharing = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast({ message: 'Copied. On a phone, the share sheet opens.' });
  },
  async shareFile(path) {
    const file = await readFile(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
  },
};

export function createBrowserCoreServices(apiBaseUrl: string): CoreServices {
  return {
    apiBaseUrl,
    appVersion: mobilePackage.version,
    httpAdapter: axios.getAdapter('xhr'),
    secureStorage: browserStorage,
    keyValueStorage: browserStorage,
    fileStore: browserFileStore,
    network,
    appState: appStateMonitor,
    sharing,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    openSettings: async () => showToast({ message: 'On a phone, Settings opens.' }),
    createId: () => crypto.randomUUID(),
  };
}
