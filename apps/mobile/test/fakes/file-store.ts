import { createHash } from 'node:crypto';
import type { FileStore } from '../../src/infrastructure/platform/core-services';

export function createFakeFileStore(fetchBytes: (url: string) => Promise<Uint8Array>) {
  const files = new Map<string, Uint8Array>();

  function requireBytes(collection: Map<string, Uint8Array>, key: string) {
    const bytes = collection.get(key);
    if (!bytes) throw new Error(`No file exists at ${key}`);
    return bytes;
  }

  const fileStore = {
    /** Stored files, by relative path. */
    files,
    /** Files outside the store that `importFile` can take, by URI. */
    temporaryFiles: new Map<string, Uint8Array>(),
    rootUri: 'file:///documents',
    freeBytes: 64 * 1024 ** 3,

    getUri: async (path: string) => `${fileStore.rootUri}/${path}`,
    getSize: async (path: string) => files.get(path)?.length ?? null,
    getFreeBytes: async () => fileStore.freeBytes,

    async listEntries(directoryPath: string) {
      const prefix = `${directoryPath}/`;
      const paths = [...files.keys()].filter((path) => path.startsWith(prefix));
      return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))];
    },
    async readText(path: string) {
      return files.has(path) ? Buffer.from(requireBytes(files, path)).toString() : null;
    },
    async writeText(path: string, text: string) {
      files.set(path, new Uint8Array(Buffer.from(text)));
    },
    async readBytes(path: string, offset: number, length: number) {
      return new Uint8Array(requireBytes(files, path).subarray(offset, offset + length));
    },
    async hashBytes(path: string, offset: number, length: number) {
      const bytes = requireBytes(files, path).subarray(offset, offset + length);
      return new Uint8Array(createHash('sha256').update(bytes).digest());
    },
    async importFile(sourceUri: string, path: string) {
      const sourceKey = sourceUri.replace(`${fileStore.rootUri}/`, '');
      const collection = sourceKey === sourceUri ? fileStore.temporaryFiles : files;
      const bytes = requireBytes(collection, sourceKey);
      collection.delete(sourceKey);
      files.set(path, bytes);
    },
    async downloadFile(url: string, path: string) {
      files.set(path, await fetchBytes(url));
    },
    async removePath(removedPath: string) {
      for (const path of files.keys()) {
        if (path === removedPath || path.startsWith(`${removedPath}/`)) files.delete(path);
      }
    },
  };
  return fileStore satisfies FileStore;
}
