import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type UploadedFile = Selectable<Tables['mediaFiles']>;

/** Only the user who declared a file can send it. */
export function findDeclaredFile(
  database: Database,
  { mediaFileId, userId }: { mediaFileId: string; userId: string },
): Promise<UploadedFile | undefined> {
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('id', '=', mediaFileId)
    .where('uploadedBy', '=', userId)
    .where('role', 'in', ['segment', 'attachment_original'])
    .executeTakeFirst();
}

/** Returns false when the row was deleted, or its checksum changed, during verification. */
export async function markFileCompleted(
  database: Database,
  { id, sha256 }: UploadedFile,
  completedAt: Date,
): Promise<boolean> {
  const result = await database
    .updateTable('mediaFiles')
    .set({ completedAt })
    .where('id', '=', id)
    .where('sha256', '=', sha256)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows > 0;
}

export async function isFileIncomplete(database: Database, mediaFileId: string): Promise<boolean> {
  const file = await database
    .selectFrom('mediaFiles')
    .select('completedAt')
    .where('id', '=', mediaFileId)
    .executeTakeFirst();
  return file?.completedAt === null;
}

/** Lists the incomplete files that have received no request since `cutoff`. */
export async function listIdleFileIds(database: Database, cutoff: Date): Promise<string[]> {
  const files = await database
    .selectFrom('mediaFiles')
    .leftJoin('uploadLocks', 'uploadLocks.mediaFileId', 'mediaFiles.id')
    .select('id')
    .where('completedAt', 'is', null)
    .where((builder) => builder(builder.fn.coalesce('lastRequestAt', 'createdAt'), '<', cutoff))
    .execute();
  return files.map((file) => file.id);
}
