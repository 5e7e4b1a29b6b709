import type { Database } from '../../infrastructure/database/database';
import { listExistingMediaFileIds } from '../media/media-repository';

/** The family's data changed during the export, so that another attempt can succeed. */
export class StaleSnapshotError extends Error {
  override name = 'StaleSnapshotError';
}

/**
 * A member can delete an attachment or replace a portrait while an export reads them. Returns a
 * `StaleSnapshotError` when one of `mediaFileIds` is gone, and otherwise `error`.
 */
export async function classifyReadError(
  database: Database,
  mediaFileIds: string[],
  error: unknown,
): Promise<unknown> {
  const existingIds = await listExistingMediaFileIds(database, mediaFileIds);
  const deletedId = mediaFileIds.find((mediaFileId) => !existingIds.has(mediaFileId));
  if (!deletedId) return error;
  return new StaleSnapshotError(`mediaFileId ${deletedId} was deleted`, { cause: error });
}
