import type { FileStore } from '@oftentold/mobile/src/infrastructure/platform/core-services';

async function getDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

function splitPath(path: string): { directoryNames: string[]; name: string } {
  const directoryNames = path.split('/').filter(Boolean);
  return { name: directoryNames.pop() ?? '', directoryNames };
}

async function ignoreMissing<Value>(operation: Promise<Value>): Promise<Value | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}

export async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  const { directoryNames, name } = splitPath(path);
  return (await getDirectory(directoryNames, create)).getFileHandle(name, { create });
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function writeFile(path: string, content: Blob | string): Promise<void> {
  const writable = await (await getFileHandle(path, true)).createWritable();
  await writable.write(content);
  await writable.close();
}

async function fetchBlob(url: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

async function listDirectory(directoryPath: string): Promise<string[]> {
  const directory = await getDirectory(directoryPath.split('/').filter(Boolean), false);
  return Array.fromAsync(directory.keys());
}

async function removeEntry(path: string): Promise<void> {
  const { directoryNames, name } = splitPath(path);
  await (await getDirectory(directoryNames, false)).removeEntry(name, { recursive: true });
}

/** Keeps files in the browser's origin private file system, which survives a reload. */
export const browserFileStore: FileStore = {
  getUri: async (path) => URL.createObjectURL(await readFile(path)),
  getSize: async (path) => (await ignoreMissing(readFile(path)))?.size ?? null,
  listEntries: async (directoryPath) => (await ignoreMissing(listDirectory(directoryPath))) ?? [],
  readText: (path) => ignoreMissing(readFile(path).then((file) => file.text())),
  writeText: writeFile,

  async readBytes(path, offset, length) {
    const file = await readFile(path);
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },

  async hashBytes(path, offset, length) {
    const bytes = await browserFileStore.readBytes(path, offset, length);
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  },

  async importFile(sourceUri, path) {
    await writeFile(path, await fetchBlob(sourceUri));
  },

  async downloadFile(url, path, { onProgress, signal } = {}) {
    const blob = await fetchBlob(url, signal);
    await writeFile(path, blob);
    onProgress?.(blob.size);
  },

  async removePath(path) {
    await ignoreMissing(removeEntry(path));
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
