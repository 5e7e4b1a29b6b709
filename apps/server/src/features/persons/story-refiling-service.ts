import type { Person } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { foldText } from '../gazetteer/name-key';
import { requestRefiling } from '../stories/story-service';
import {
  listStoriesWithExtractedDate,
  listStoriesWithSuggestions,
} from './story-refiling-repository';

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
