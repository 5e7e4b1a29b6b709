import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { SignableMedia } from './media-urls';

export type NewMediaFile = Insertable<Tables['mediaFiles']>;

export async function insertMediaFile(database: Database, file: NewMediaFile): Promise<void> {
  await database.insertInto('mediaFiles').values(file).execute();
}

export function findCompletedMediaFile(
  database: Database,
  mediaFileId: string,
): Promise<(SignableMedia & { familyId: string }) | undefined> {
  return database
    .selectFrom('mediaFiles')
    .select(['id', 'familyId', 'contentType', 'sizeBytes'])
    .where('id', '=', mediaFileId)
    .where('completedAt', 'is not', null)
    .executeTakeFirst();
}

export async function listExistingMediaFileIds(
  database: Database,
  mediaFileIds: string[],
): Promise<Set<string>> {
  const rows = await database
    .selectFrom('mediaFiles')
    .select('id')
    .where((builder) => builder('id', '=', builder.fn.any(builder.val(mediaFileIds))))
    .execute();
  return new Set(rows.map((row) => row.id));
}

export interface MediaFileChecksum {
  id: string;
  sizeBytes: number;
  sha256: string;
}

/** Lists completed files in order of id, starting after `afterId`. */
export function listMediaFileChecksums(
  database: Database,
  afterId: string | undefined,
  limit: number,
): Promise<MediaFileChecksum[]> {
  const query = database
    .selectFrom('mediaFiles')
    .select(['id', 'sizeBytes', 'sha256'])
    .where('completedAt', 'is not', null)
    .orderBy('id')
    .limit(limit);
  return (afterId ? query.where('id', '>', afterId) : query).execute();
}
