import { type Insertable, sql } from 'kysely';
import type { Database, Tables } from '../../../infrastructure/database/database';
import type { StoryKey } from '../../stories/story-repository';

/** Selects the links of one book. Without `createdBy`, it selects those of every creator. */
export interface QrLinkFilter {
  familyId: string;
  personId: string;
  createdBy?: string;
}

/** Blocks the export's deletion, and with it a revocation, until the transaction ends. */
export function lockBookExport(
  transaction: Database,
  exportId: string,
): Promise<Required<QrLinkFilter>> {
  return transaction
    .selectFrom('exports')
    .select(['familyId', 'createdBy', 'personId'])
    .where('id', '=', exportId)
    .where('kind', '=', 'book')
    .$narrowType<{ personId: string }>()
    .forKeyShare()
    .executeTakeFirstOrThrow();
}

export function listQrLinks(
  database: Database,
  filter: QrLinkFilter,
): Promise<{ token: string; storyId: string }[]> {
  return database
    .selectFrom('qrLinks')
    .select(['token', 'storyId'])
    .where((builder) => builder.and(filter))
    .execute();
}

export async function insertQrLinks(
  database: Database,
  links: Insertable<Tables['qrLinks']>[],
): Promise<void> {
  if (links.length > 0) await database.insertInto('qrLinks').values(links).execute();
}

export async function deleteQrLinks(database: Database, filter: QrLinkFilter): Promise<void> {
  await database
    .deleteFrom('qrLinks')
    .where((builder) => builder.and(filter))
    .execute();
}

export async function deleteExportsWithQrCodes(
  database: Database,
  filter: QrLinkFilter,
): Promise<void> {
  await database
    .deleteFrom('exports')
    .where((builder) => builder.and(filter))
    .where(sql<boolean>`book_options @> '{"hasQrCodes": true}'`)
    .execute();
}

/** Returns undefined for an unknown or revoked token, and while the story is deleted. */
export function findLinkedStoryKey(
  database: Database,
  token: string,
): Promise<StoryKey | undefined> {
  return database
    .selectFrom('qrLinks')
    .innerJoin('stories', 'stories.id', 'qrLinks.storyId')
    .select(['qrLinks.familyId', 'qrLinks.storyId'])
    .where('token', '=', token)
    .where('stories.deletedAt', 'is', null)
    .executeTakeFirst();
}
