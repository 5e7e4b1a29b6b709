import { stat } from 'node:fs/promises';
import type pg from 'pg';
import { loadGazetteer, updatePlaceNames } from '../features/gazetteer/gazetteer-loader';
import { isStorageHoldingMedia } from '../features/media/media-verification';
import { systemClock } from '../infrastructure/clock';
import {
  createDatabase,
  createPool,
  requireReachableDatabase,
} from '../infrastructure/database/database';
import { migrateDatabase } from '../infrastructure/database/migrate-database';
import { createLogger } from '../infrastructure/logger';
import { createSmtpMailer } from '../infrastructure/mail/mailer';
import type { ServerDependencies } from '../infrastructure/server-dependencies';
import { StartupError } from '../infrastructure/startup-error';
import { createDirectoryStorage } from '../infrastructure/storage/directory-storage';
import type { MediaStorage } from '../infrastructure/storage/media-storage';
import type { Configuration, StorageLocation } from './configuration';

export interface OpenDependencies extends ServerDependencies {
  /** The caller ends it on shutdown. */
  pool: pg.Pool;
}

function describeStorageLocation(location: StorageLocation): string {
  return 'directory' in location
    ? `STORAGE_DIRECTORY ${location.directory}`
    : `S3_BUCKET ${location.s3.bucket}`;
}

async function createStorage(location: StorageLocation): Promise<MediaStorage> {
  if ('s3' in location) {
    // Loading the AWS SDK takes about a second, so it is imported only for S3 storage.
    const { createS3Storage } = await import('../infrastructure/storage/s3-storage');
    return createS3Storage(location.s3);
  }
  if (!(await stat(location.directory)).isDirectory()) throw new Error('not a directory');
  return createDirectoryStorage(location.directory);
}

async function openStorage(location: StorageLocation): Promise<MediaStorage> {
  try {
    const storage = await createStorage(location);
    await storage.requireAccess();
    return storage;
  } catch (error) {
    const { code, name, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot use ${describeStorageLocation(location)} (${code ?? `${name}: ${message}`})`,
    );
  }
}

/** Connects to the storage and the database, and brings the schema and the gazetteer up to date. */
export async function openDependencies(configuration: Configuration): Promise<OpenDependencies> {
  const { databaseUrl, logLevel, storageLocation, mail, settings } = configuration;
  const logger = createLogger(logLevel);
  const storage = await openStorage(storageLocation);
  const pool = createPool(databaseUrl, logger);
  const database = createDatabase(pool);

  await requireReachableDatabase(pool);
  await migrateDatabase(pool, logger);
  if (!(await isStorageHoldingMedia({ database, storage }))) {
    throw new StartupError(
      `${describeStorageLocation(storageLocation)} holds none of the media files that the database lists. Mount or restore it.`,
    );
  }
  await loadGazetteer(database);
  await updatePlaceNames(database);
  return {
    pool,
    database,
    storage,
    logger,
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(mail),
  };
}
