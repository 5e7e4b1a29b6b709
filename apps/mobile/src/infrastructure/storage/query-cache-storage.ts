import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { FileStore, KeyValueStorage } from '../platform/core-services';

/** Holds what a user can fetch again. It is removed on sign-out, so recordings never go here. */
export function getUserCacheDirectory(userId: string): string {
  return `cache/${userId}`;
}

/** Stores one file per query, because a tree or a transcript can exceed AsyncStorage's limits. */
export function createQueryCacheStorage(fileStore: FileStore, userId: string): KeyValueStorage {
  function getPath(key: string): string {
    return `${getUserCacheDirectory(userId)}/queries/${bytesToHex(sha256(utf8ToBytes(key)))}.json`;
  }

  return {
    getItem: (key) => fileStore.readText(getPath(key)),
    // A full disk must not fail a request that succeeded. The query only loses its offline copy.
    setItem: (key, value) => fileStore.writeText(getPath(key), value).catch(() => undefined),
    removeItem: (key) => fileStore.removePath(getPath(key)),
  };
}
