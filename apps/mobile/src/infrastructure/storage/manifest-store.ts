import type { z } from 'zod';
import type { FileStore } from '../platform/core-services';
import { parseStoredJson } from './parse-stored-json';

// Replacing a file deletes it first. With two copies written in turn, a crash or a full disk can
// damage only one of them.
const COPY_NAMES = ['manifest.json', 'manifest-backup.json'];

export interface ManifestStore<Manifest> {
  readManifest(id: string): Promise<Manifest | null>;
  listManifests(): Promise<Manifest[]>;
  writeManifest(manifest: Manifest): Promise<void>;
  removeManifest(id: string): Promise<void>;
}

/** Stores each manifest in `directoryPath/<id>/`. One that fails `schema` is skipped, not deleted. */
export function createManifestStore<Manifest extends { id: string }>(
  fileStore: FileStore,
  directoryPath: string,
  schema: z.ZodType<Manifest>,
): ManifestStore<Manifest> {
  async function readManifest(id: string): Promise<Manifest | null> {
    for (const name of COPY_NAMES) {
      // iOS rejects a file that is not valid text. That must not hide the backup or other manifests.
      const text = await fileStore.readText(`${directoryPath}/${id}/${name}`).catch(() => null);
      const manifest = parseStoredJson(schema, text);
      if (manifest) return manifest;
    }
    return null;
  }

  return {
    readManifest,

    async listManifests() {
      const ids = await fileStore.listEntries(directoryPath);
      const manifests = await Promise.all(ids.map(readManifest));
      return manifests.filter((manifest) => manifest !== null);
    },

    async writeManifest(manifest) {
      const text = JSON.stringify(schema.parse(manifest));
      for (const name of COPY_NAMES) {
        await fileStore.writeText(`${directoryPath}/${manifest.id}/${name}`, text);
      }
    },

    removeManifest(id) {
      return fileStore.removePath(`${directoryPath}/${id}`);
    },
  };
}
