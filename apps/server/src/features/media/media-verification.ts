import { idSchema } from '@oftentold/contracts';
import dayjs from 'dayjs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { calculateChecksum } from '../../infrastructure/storage/checksum';
import {
  listExistingMediaFileIds,
  listMediaFileChecksums,
  type MediaFileChecksum,
} from './media-repository';

const BATCH_SIZE = 1_000;
const STARTUP_SAMPLE_SIZE = 20;
/** A younger object may still be waiting for its row, or for the job that deletes it. */
const MIN_ORPHAN_AGE_HOURS = 48;

type StorageDependencies = Pick<ServerDependencies, 'database' | 'storage'>;

export interface MediaReport {
  checkedFileCount: number;
  missingKeys: string[];
  corruptKeys: string[];
  orphanedKeys: string[];
}

/** Decides whether a file is read in full and hashed. Its size is compared either way. */
export type ChecksumFilter = (mediaFileId: string) => boolean;

/** False when the database lists media and a sample finds none of it, as on an unmounted volume. */
export async function isStorageHoldingMedia({
  database,
  storage,
}: StorageDependencies): Promise<boolean> {
  const files = await listMediaFileChecksums(database, undefined, STARTUP_SAMPLE_SIZE);
  const sizes = await Promise.all(files.map((file) => storage.getObjectSize(file.id)));
  return files.length === 0 || sizes.some((sizeBytes) => sizeBytes !== null);
}

async function checkFile(
  { storage }: StorageDependencies,
  file: MediaFileChecksum,
  shouldHash: boolean,
): Promise<'intact' | 'missing' | 'corrupt'> {
  const sizeBytes = await storage.getObjectSize(file.id);
  if (sizeBytes === null) return 'missing';
  if (sizeBytes !== file.sizeBytes) return 'corrupt';
  if (!shouldHash) return 'intact';
  // A read error, such as a bad sector, is the kind of damage that the report is for.
  const sha256 = await storage
    .readObject(file.id)
    .then(calculateChecksum)
    .catch(() => null);
  return sha256 === file.sha256 ? 'intact' : 'corrupt';
}

/** The key of an upload's sidecar is the media file id plus an extension. */
function getMediaFileId(key: string): string {
  return key.split('.')[0] ?? key;
}

async function filterUnreferencedKeys(
  { database }: StorageDependencies,
  keys: string[],
): Promise<string[]> {
  const mediaFileIds = keys.map(getMediaFileId).filter((id) => idSchema.safeParse(id).success);
  const existingIds = await listExistingMediaFileIds(database, mediaFileIds);
  return keys.filter((key) => !existingIds.has(getMediaFileId(key)));
}

async function listOrphanedKeys(dependencies: ServerDependencies): Promise<string[]> {
  const cutoff = dayjs(dependencies.clock.getNow()).subtract(MIN_ORPHAN_AGE_HOURS, 'hour').toDate();
  const orphanedKeys: string[] = [];
  let batch: string[] = [];
  for await (const { key, modifiedAt } of dependencies.storage.listObjects()) {
    if (modifiedAt < cutoff) batch.push(key);
    if (batch.length < BATCH_SIZE) continue;
    orphanedKeys.push(...(await filterUnreferencedKeys(dependencies, batch)));
    batch = [];
  }
  return [...orphanedKeys, ...(await filterUnreferencedKeys(dependencies, batch))];
}

/** Compares the storage with the database. It changes neither. */
export async function verifyMedia(
  dependencies: ServerDependencies,
  shouldHash: ChecksumFilter = () => true,
): Promise<MediaReport> {
  const { database } = dependencies;
  const report: MediaReport = {
    checkedFileCount: 0,
    missingKeys: [],
    corruptKeys: [],
    orphanedKeys: await listOrphanedKeys(dependencies),
  };

  let files = await listMediaFileChecksums(database, undefined, BATCH_SIZE);
  while (files.length > 0) {
    for (const file of files) {
      const result = await checkFile(dependencies, file, shouldHash(file.id));
      report.checkedFileCount += 1;
      // A user may have deleted the file since its batch was listed.
      if (result === 'intact' || (await listExistingMediaFileIds(database, [file.id])).size === 0)
        continue;
      (result === 'missing' ? report.missingKeys : report.corruptKeys).push(file.id);
    }
    files = await listMediaFileChecksums(database, files.at(-1)?.id, BATCH_SIZE);
  }
  return report;
}

export function hasProblems({ missingKeys, corruptKeys, orphanedKeys }: MediaReport): boolean {
  return missingKeys.length + corruptKeys.length + orphanedKeys.length > 0;
}
