import { isDeepStrictEqual } from 'node:util';
import type { Person, PersonFields } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { enqueueBackgroundJobs, enqueueJob } from '../../infrastructure/queue/jobs';
import { foldText } from '../gazetteer/name-key';
import { refileStoryJob } from '../stories/story-jobs';
import { requestRefiling } from '../stories/story-service';
import { refileAffectedStoriesJob } from './person-jobs';
import type { PersonKey } from './person-repository';
import {
  listAffectedStoryIds,
  listStoriesWithExtractedDate,
  listStoriesWithSuggestions,
} from './story-refiling-repository';

/** The fields that extraction reads. */
const FILING_FIELDS = ['displayName', 'aliases', 'gender', 'birthYear', 'deathYear'] as const;

type PersonNames = Pick<Person, 'displayName' | 'aliases'>;

/** Lists each whole name and each of its words, folded. */
function listNameKeys({ displayName, aliases }: PersonNames): string[] {
  return [displayName, ...aliases].map(foldText).flatMap((name) => [name, ...name.split(' ')]);
}

/** Without it, those stories would go on offering to add a person who is now in the tree. */
export async function refileStoriesSuggesting(
  transaction: Database,
  familyId: string,
  persons: PersonNames[],
): Promise<void> {
  const nameKeys = new Set(persons.flatMap(listNameKeys));
  for (const story of await listStoriesWithSuggestions(transaction, familyId)) {
    const isSuggested = story.personSuggestions.some(
      ({ name, candidatePersonIds }) =>
        candidatePersonIds.length === 0 &&
        nameKeys.has(foldText(name)) &&
        !story.dismissedSuggestionNames.includes(name),
    );
    if (isSuggested) await requestRefiling(transaction, story.id);
  }
}

/** Call it when `birthYear` changes, because a date such as "when I was twelve" depends on it. */
export async function refileToldStories(
  transaction: Database,
  tellerPersonId: string,
): Promise<void> {
  for (const story of await listStoriesWithExtractedDate(transaction, tellerPersonId)) {
    await requestRefiling(transaction, story.id);
  }
}

export function hasFilingChange(previous: PersonFields, next: PersonFields): boolean {
  return FILING_FIELDS.some((field) => !isDeepStrictEqual(previous[field], next[field]));
}

/** Call it for each person whose `FILING_FIELDS` or relations changed. */
export async function enqueueAffectedStoryRefiling(
  transaction: Database,
  familyId: string,
  personIds: string[],
): Promise<void> {
  for (const personId of new Set(personIds)) {
    await enqueueJob(transaction, refileAffectedStoriesJob, { familyId, personId });
  }
}

/** Does not set `isRefiling`, because no user waits for these stories and most will not change. */
export async function refileAffectedStories(database: Database, key: PersonKey): Promise<void> {
  const storyIds = await listAffectedStoryIds(database, key);
  const payloads = storyIds.map((storyId) => ({ storyId }));
  await enqueueBackgroundJobs(database, refileStoryJob, payloads);
}
