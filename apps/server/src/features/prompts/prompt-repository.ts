import { formatPromptText, type LibraryProgress, type PromptState } from '@oftentold/contracts';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import { HAS_ANSWER, selectQuote } from './prompt-expressions';

export interface OpenQuestion extends Pick<
  Tables['prompts'],
  'targetPersonId' | 'sourceStoryId' | 'text'
> {
  id: string;
}

/**
 * Finds a library prompt or one of the family's prompts, in any state. Inside a transaction the
 * row cannot be deleted before a story refers to it.
 */
export async function findAnsweredPrompt(
  database: Database,
  familyId: string,
  promptId: string,
): Promise<{ id: string; text: string } | null> {
  const prompt = await database
    .selectFrom('prompts')
    .select(({ ref }) => [
      'id',
      'text',
      selectQuote(ref('prompts.sourceStoryId'), ref('prompts.targetPersonId')).as('quote'),
    ])
    .where('id', '=', promptId)
    .where((builder) => builder('familyId', '=', familyId).or('kind', '=', 'library'))
    .forKeyShare()
    .executeTakeFirst();
  return prompt ? { id: prompt.id, text: formatPromptText(prompt) } : null;
}

export async function insertPrompt(
  database: Database,
  prompt: Insertable<Tables['prompts']>,
): Promise<string> {
  const { id } = await database
    .insertInto('prompts')
    .values(prompt)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updatePrompt(
  database: Database,
  promptId: string,
  fields: Updateable<Tables['prompts']>,
): Promise<void> {
  await database.updateTable('prompts').set(fields).where('id', '=', promptId).execute();
}

export function listOpenQuestions(
  database: Database,
  { familyId, userId }: { familyId: string; userId: string },
): Promise<OpenQuestion[]> {
  return database
    .selectFrom('prompts')
    .select(['id', 'targetPersonId', 'sourceStoryId', 'text'])
    .where('familyId', '=', familyId)
    .where('askedByUserId', '=', userId)
    .where('state', '=', 'open')
    .where(({ not }) => not(HAS_ANSWER))
    .execute();
}

/** Stores the state of the members' questions that a story has answered, or no longer answers. */
export async function updateQuestionStates(database: Database, familyId: string): Promise<void> {
  const state = sql<PromptState>`case when ${HAS_ANSWER} then 'answered' else 'open' end`;
  await database
    .updateTable('prompts')
    .set({ state })
    .where('familyId', '=', familyId)
    .where('kind', '=', 'member_question')
    .where('state', 'not in', ['dismissed', state])
    .execute();
}

export async function insertLibraryDismissal(
  database: Database,
  dismissal: Tables['promptDismissals'],
): Promise<void> {
  await database
    .insertInto('promptDismissals')
    .values(dismissal)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteLibraryDismissal(
  database: Database,
  { userId, promptId }: Tables['promptDismissals'],
): Promise<void> {
  await database
    .deleteFrom('promptDismissals')
    .where('userId', '=', userId)
    .where('promptId', '=', promptId)
    .execute();
}

export async function getLibraryProgress(
  database: Database,
  { familyId, userId }: { familyId: string; userId: string },
): Promise<LibraryProgress> {
  const [dismissals, answers] = await Promise.all([
    database
      .selectFrom('promptDismissals')
      .select('promptId')
      .where('userId', '=', userId)
      .execute(),
    // A request to be recorded copies the library's text, so its answer is matched by text.
    database
      .selectFrom('stories')
      .innerJoin('prompts as answered', 'answered.id', 'stories.promptId')
      .innerJoin('prompts as library', 'library.text', 'answered.text')
      .select(['library.id as promptId', 'tellerPersonId'])
      .distinct()
      .where('stories.familyId', '=', familyId)
      .where('deletedAt', 'is', null)
      .where('library.familyId', 'is', null)
      .execute(),
  ]);
  return { dismissedPromptIds: dismissals.map((dismissal) => dismissal.promptId), answers };
}

export async function findStoryTellerName(
  database: Database,
  familyId: string,
  storyId: string,
): Promise<string | undefined> {
  const teller = await database
    .selectFrom('stories')
    .innerJoin('persons', 'persons.id', 'stories.tellerPersonId')
    .select('displayName')
    .where('stories.familyId', '=', familyId)
    .where('stories.id', '=', storyId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return teller?.displayName;
}

export async function findLinkedPersonId(
  database: Database,
  { familyId, userId }: { familyId: string; userId: string },
): Promise<string | null> {
  const person = await database
    .selectFrom('persons')
    .select('id')
    .where('familyId', '=', familyId)
    .where('linkedUserId', '=', userId)
    .executeTakeFirst();
  return person?.id ?? null;
}

/** Returns false when `promptId` names no open prompt of the family. */
export async function markRecordingRequested(
  database: Database,
  { familyId, userId }: { familyId: string; userId: string },
  promptId: string,
): Promise<boolean> {
  const result = await database
    .updateTable('prompts')
    .set({ recordingRequestedByUserId: userId })
    .where('id', '=', promptId)
    .where('familyId', '=', familyId)
    .where('state', '=', 'open')
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows > 0;
}
