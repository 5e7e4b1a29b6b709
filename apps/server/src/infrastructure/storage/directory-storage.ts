import { constants, createWriteStream } from 'node:fs';
import { access, open, opendir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import type { MediaStorage, StoredObject } from './media-storage';

const READ_CHUNK_BYTES = 512 * 1024;
const WRITE_BUFFER_BYTES = 1024 * 1024;

/** FileStore waits for each 64 KiB socket read to be written. This store lets writes accumulate. */
class BatchingFileStore extends FileStore {
  override async write(content: Readable, id: string, offset: number): Promise<number> {
    const file = createWriteStream(path.join(this.directory, id), {
      flags: 'r+',
      start: offset,
      highWaterMark: WRITE_BUFFER_BYTES,
    });
    await pipeline(content, file);
    return offset + file.bytesWritten;
  }
}

async function syncPath(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function getStatsOrNull(filePath: string): Promise<{ size: number; mtime: Date } | null> {
  try {
    return await stat(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** `directory` must exist: FileStore would otherwise create it, and hide a missing mount. */
export function createDirectoryStorage(directory: string): MediaStorage {
  const getPath = (key: string): string => path.join(directory, key);

  async function syncObject(key: string): Promise<void> {
    await syncPath(getPath(key));
    await syncPath(directory);
  }

  return {
    uploadStore: new BatchingFileStore({ directory }),
    syncObject,

    async writeObject(key, content): Promise<void> {
      const temporaryPath = getPath(`${key}.tmp`);
      try {
        await pipeline(content, createWriteStream(temporaryPath));
        await rename(temporaryPath, getPath(key));
      } finally {
        await rm(temporaryPath, { force: true });
      }
      await syncObject(key);
    },

    async readObject(key, range): Promise<Readable> {
      const handle = await open(getPath(key), 'r');
      return handle.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES });
    },

    async getObjectSize(key): Promise<number | null> {
      return (await getStatsOrNull(getPath(key)))?.size ?? null;
    },

    withLocalFile: (key, use) => use(getPath(key)),

    async deleteObject(key): Promise<void> {
      for (const fileName of [key, `${key}.json`, `${key}.tmp`]) {
        await rm(getPath(fileName), { force: true });
      }
    },

    async *listObjects(): AsyncIterable<StoredObject> {
      for await (const entry of await opendir(directory)) {
        const stats = entry.isFile() ? await getStatsOrNull(getPath(entry.name)) : null;
        if (stats) yield { key: entry.name, modifiedAt: stats.mtime };
      }
    },

    requireAccess: () => access(directory, constants.R_OK | constants.W_OK),
  };
}
