import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from '../core-services';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveIntoStore(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

/** Fills a file in the cache directory first, so that `path` never holds partial content. */
async function writeThroughTemporaryFile(
  path: string,
  writeContent: (file: File) => unknown,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await writeContent(temporaryFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  await moveIntoStore(temporaryFile, path);
}

export const nativeFileStore: FileStore = {
  async getUri(path) {
    return getFile(path).uri;
  },

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  async listEntries(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  writeText(path, text) {
    return writeThroughTemporaryFile(path, (file) => {
      file.create();
      file.write(text);
    });
  },

  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async hashBytes(path, offset, length) {
    const bytes = await nativeFileStore.readBytes(path, offset, length);
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },

  importFile(sourceUri, path) {
    return moveIntoStore(new File(sourceUri), path);
  },

  downloadFile(url, path, { onProgress, signal } = {}) {
    return writeThroughTemporaryFile(path, (file) =>
      File.downloadFileAsync(url, file, {
        signal,
        onProgress: (progress) => onProgress?.(progress.bytesWritten),
      }),
    );
  },

  async removePath(path) {
    const file = getFile(path);
    const entry = file.exists ? file : new Directory(Paths.document, path);
    if (entry.exists) entry.delete();
  },

  async getFreeBytes() {
    // iOS returns null when it cannot read the volume's attributes, which is not a full disk.
    return (Paths.availableDiskSpace as number | null) ?? Infinity;
  },
};
