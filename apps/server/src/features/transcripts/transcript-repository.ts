import { joinSentences, type Sentence, type ValueSource } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';

export interface NewTranscriptRevision {
  storyId: string;
  source: ValueSource;
  engine: string | null;
  isRoughDraft: boolean;
  sentences: Sentence[];
  createdBy: string | null;
  createdAt?: Date;
}

/** Makes a revision the story's transcript. Name spans and split points index the previous one. */
export async function setCurrentRevision(
  database: Database,
  storyId: string,
  revision: { id: string; sentences: Sentence[] },
): Promise<void> {
  await database
    .updateTable('stories')
    .set({
      revisionId: revision.id,
      transcript: joinSentences(revision.sentences),
      nameSpans: '[]',
      splitSentenceIndexes: [],
    })
    .where('id', '=', storyId)
    .execute();
}

/** Returns the new revision's id. Unless `isCurrent` is false, it becomes the story's transcript. */
export async function insertTranscriptRevision(
  database: Database,
  revision: NewTranscriptRevision,
  { isCurrent = true } = {},
): Promise<string> {
  const { id } = await database
    .insertInto('transcriptRevisions')
    .values({ ...revision, sentences: JSON.stringify(revision.sentences) })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (isCurrent)
    await setCurrentRevision(database, revision.storyId, { id, sentences: revision.sentences });
  return id;
}

export type StoredRevision = NewTranscriptRevision & { id: string; createdAt: Date };

export function findRevision(
  database: Database,
  storyId: string,
  revisionId: string,
): Promise<StoredRevision | undefined> {
  return database
    .selectFrom('transcriptRevisions')
    .selectAll()
    .where('storyId', '=', storyId)
    .where('id', '=', revisionId)
    .executeTakeFirst();
}

/** Newest first. */
export function listRevisions(
  database: Database,
  storyId: string,
): Promise<(StoredRevision & { authorName: string | null })[]> {
  return database
    .selectFrom('transcriptRevisions')
    .leftJoin('users', 'users.id', 'transcriptRevisions.createdBy')
    .selectAll('transcriptRevisions')
    .select('users.displayName as authorName')
    .where('storyId', '=', storyId)
    .orderBy('transcriptRevisions.createdAt', 'desc')
    .execute();
}

export async function deleteRevisions(database: Database, revisionIds: string[]): Promise<void> {
  await database.deleteFrom('transcriptRevisions').where('id', 'in', revisionIds).execute();
}
