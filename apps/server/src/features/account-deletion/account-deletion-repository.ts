import type { FamilyDeletionPreview } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MembershipKey } from '../families/family-repository';
import { deleteRecordingsWithoutStories } from '../stories/deleted-story-repository';

export interface AffectedFamily {
  familyId: string;
  familyName: string;
  ownerName: string;
}

/** The user's families, and those they left that still hold their stories. Ordered by id for locking. */
export function listAffectedFamilies(
  database: Database,
  userId: string,
): Promise<AffectedFamily[]> {
  const familyIds = database
    .selectFrom('memberships')
    .select('familyId')
    .where('userId', '=', userId)
    .union(
      database.selectFrom('stories').select('familyId').where('recordedByUserId', '=', userId),
    );
  return database
    .selectFrom('families')
    .innerJoin('users as owners', 'owners.id', 'families.ownerUserId')
    .select([
      'families.id as familyId',
      'families.name as familyName',
      'owners.displayName as ownerName',
    ])
    .where('families.id', 'in', familyIds)
    .orderBy('families.id')
    .execute();
}

/** Counts all of the family's stories when `recordedByUserId` is null. */
export function countStoriesByTeller(
  database: Database,
  { familyId, recordedByUserId }: { familyId: string; recordedByUserId: string | null },
): Promise<FamilyDeletionPreview['storyCounts']> {
  return database
    .selectFrom('stories')
    .innerJoin('persons', 'persons.id', 'stories.tellerPersonId')
    .select([
      'persons.id as tellerPersonId',
      'persons.displayName as tellerName',
      (row) => row.fn.countAll<number>().as('storyCount'),
    ])
    .where('stories.familyId', '=', familyId)
    .where('stories.deletedAt', 'is', null)
    .$if(recordedByUserId !== null, (query) =>
      query.where('stories.recordedByUserId', '=', recordedByUserId),
    )
    .groupBy('persons.id')
    .orderBy('storyCount', 'desc')
    .orderBy('tellerName')
    .execute();
}

/**
 * Also deletes each recording that no other story uses, which cascades to its media files. Resolves
 * to the number of deleted stories.
 */
export async function deleteRecordedStories(
  transaction: Database,
  { familyId, userId }: MembershipKey,
): Promise<number> {
  const deletedStories = await transaction
    .deleteFrom('stories')
    .where('familyId', '=', familyId)
    .where('recordedByUserId', '=', userId)
    .returning('recordingId')
    .execute();
  const recordingIds = deletedStories.map(({ recordingId }) => recordingId);
  await deleteRecordingsWithoutStories(transaction, recordingIds);
  return deletedStories.length;
}

export async function deleteExports(database: Database, familyId: string): Promise<void> {
  await database.deleteFrom('exports').where('familyId', '=', familyId).execute();
}
