import type { Sentence, StorySummary } from '@oftentold/contracts';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import { createStoryNotFoundError, type StoryKey } from './story-repository';
import { selectStorySummaries } from './story-summaries';

const DETAIL_COLUMNS = [
  'recordingId',
  'startMs',
  'endMs',
  'recordedByUserId',
  'failureCode',
  'isRefiling',
  'dateSource',
  'dateEvidence',
  'personSuggestions',
  'dismissedSuggestionNames',
  'revisionId',
  'nameSpans',
  'splitSentenceIndexes',
  'promptText',
  'version',
] as const;

export interface StoryDetailRow
  extends StorySummary, Pick<Selectable<Tables['stories']>, (typeof DETAIL_COLUMNS)[number]> {
  tellerUserId: string | null;
  sentences: Sentence[] | null;
  isRoughDraft: boolean | null;
}

export async function requireStoryDetail(
  database: Database,
  storyKey: StoryKey,
): Promise<StoryDetailRow> {
  const { summary, ...details } = await selectStorySummaries(database, storyKey.familyId)
    .innerJoin('persons', 'persons.id', 'stories.tellerPersonId')
    .leftJoin('transcriptRevisions', 'transcriptRevisions.id', 'stories.revisionId')
    .select(DETAIL_COLUMNS.map((column) => `stories.${column}` as const))
    .select([
      'persons.linkedUserId as tellerUserId',
      'transcriptRevisions.sentences',
      'transcriptRevisions.isRoughDraft',
    ])
    .where('stories.id', '=', storyKey.storyId)
    .where('stories.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createStoryNotFoundError(storyKey));
  return { ...summary, ...details };
}
