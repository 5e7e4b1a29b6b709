import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import type { CoreServices, NetworkState } from '../../src/infrastructure/platform/core-services';
import { createFakeFileStore } from './file-store';

export const API_BASE_URL = 'https://api.oftentold.test';

function createFakeKeyValueStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(state: NetworkState) => void>();
  const network = {
    state: { isOnline: true, isWifi: true },
    subscribe(listener: (state: NetworkState) => void) {
      listeners.add(listener);
      listener(network.state);
      return () => void listeners.delete(listener);
    },
    setState(change: Partial<NetworkState>) {
      network.state = { ...network.state, ...change };
      listeners.forEach((listener) => listener(network.state));
    },
  };
  return network;
}

function createFakeAppState() {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(isForeground: boolean) {
      listeners.forEach((listener) => listener(isForeground));
    },
  };
}

/** While `network.state.isOnline` is false, no request reaches `serverAdapter`. */
export function createFakeCoreServices(serverAdapter: AxiosAdapter) {
  const network = createFakeNetwork();
  const httpAdapter: AxiosAdapter = async (config) => {
    if (network.state.isOnline) return serverAdapter(config);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };

  return {
    apiBaseUrl: API_BASE_URL,
    appVersion: '1.0.0',
    httpAdapter,
    secureStorage: createFakeKeyValueStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    fileStore: createFakeFileStore(
      async (url) => (await axios.get(url, { adapter: httpAdapter })).data,
    ),
    network,
    appState: createFakeAppState(),
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      shareFile: jest.fn(async (_path: string, _contentType: string) => {}),
    },
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    openSettings: jest.fn(async () => {}),
    createId: () => randomUUID(),
  } satisfies CoreServices;
}

export type FakeCoreServices = ReturnType<typeof createFakeCoreServices>;
