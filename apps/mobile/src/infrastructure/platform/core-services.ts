import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface DownloadOptions {
  onProgress?: (receivedBytes: number) => void;
  signal?: AbortSignal;
}

/**
 * Durable files. Every `path` is relative to the app's document directory, whose absolute location
 * changes when iOS updates the app. Writes create parent directories and replace an existing file.
 */
export interface FileStore {
  /** A URI that players and image views can open. It is valid for this launch only. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null when no file exists at `path`. */
  getSize(path: string): Promise<number | null>;
  /** Returns the names of the files and subdirectories, or [] when the directory is missing. */
  listEntries(directoryPath: string): Promise<string[]>;
  /** Returns null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  /** An interrupted write never leaves partial text at `path`. */
  writeText(path: string, text: string): Promise<void>;
  /** Reads up to `length` bytes without loading the rest of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns the SHA-256 of the range, calculated natively: Hermes has no JIT compiler. */
  hashBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Moves a temporary file, such as a picker's or the camera's output, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** The file appears at `path` only after the whole response has arrived. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Opens the system share sheet for the `FileStore` file at `path`. */
  shareFile(path: string, contentType: string): Promise<void>;
}

export interface CoreServices {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  httpAdapter: AxiosAdapter;
  secureStorage: KeyValueStorage;
  /** For small values only: Android limits it to about 2 MB a value and 6 MB in total. */
  keyValueStorage: KeyValueStorage;
  fileStore: FileStore;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  sharing: Sharing;
  clipboard: { copyText(text: string): Promise<void> };
  openSettings(): Promise<void>;
  /** Returns a random UUID. */
  createId(): string;
}
