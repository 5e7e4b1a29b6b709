import {
  ApiError,
  MAX_ALIASES_PER_PERSON,
  MAX_SENTENCE_LENGTH,
  type NameCorrection,
  type ParsedRouteInput,
  type Routes,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import { lockTree } from '../persons/person-repository';
import { enqueueAffectedStoryRefiling } from '../persons/story-refiling-service';
import { lockStory } from '../stories/story-repository';
import { requestRefiling } from '../stories/story-service';
import { createExcerpt } from './excerpt';
import {
  listNamedPersons,
  listStoriesContaining,
  lockNamedPerson,
  setAliases,
} from './name-correction-repository';
import {
  createPhrasePattern,
  findNameReplacements,
  type NamedPerson,
  type NameReplacement,
  replacePhrase,
} from './name-corrections';
import { findRevision, insertTranscriptRevision } from './transcript-repository';

const MAX_OFFERED_CORRECTION_COUNT = 10;
const EXCERPT_PREFIX_LENGTH = 40;

interface TranscriptEdit {
  familyId: string;
  storyId: string;
  previousText: string;
  text: string;
}

function createExcerptAround(text: string, matchIndex: number): string {
  if (matchIndex <= EXCERPT_PREFIX_LENGTH) return createExcerpt(text);
  const startIndex = text.lastIndexOf(' ', matchIndex - EXCERPT_PREFIX_LENGTH) + 1;
  return `…${createExcerpt(text.slice(startIndex))}`;
}

async function listOtherStories(
  database: Database,
  edit: TranscriptEdit,
  heardAs: string,
): Promise<NameCorrection['otherStories']> {
  const stories = await listStoriesContaining(database, edit.familyId, heardAs);
  return stories.flatMap(({ id, title, transcript }) => {
    const matchIndex = transcript.search(createPhrasePattern(heardAs));
    return id === edit.storyId || matchIndex < 0
      ? []
      : [{ id, title, excerpt: createExcerptAround(transcript, matchIndex) }];
  });
}

export async function listNameCorrections(
  database: Database,
  edit: TranscriptEdit,
): Promise<NameCorrection[]> {
  const persons = await listNamedPersons(database, edit.familyId);
  const replacements = findNameReplacements(edit.previousText, edit.text, persons).slice(
    0,
    MAX_OFFERED_CORRECTION_COUNT,
  );
  return Promise.all(
    replacements.map(async (replacement) => ({
      ...replacement,
      otherStories: await listOtherStories(database, edit, replacement.heardAs),
    })),
  );
}

async function addAlias(transaction: Database, person: NamedPerson, alias: string): Promise<void> {
  if (person.aliases.some((existingAlias) => existingAlias.toLowerCase() === alias.toLowerCase()))
    return;
  if (person.aliases.length >= MAX_ALIASES_PER_PERSON) {
    throw new ApiError(
      'limit_exceeded',
      `personId ${person.id} has MAX_ALIASES_PER_PERSON ${MAX_ALIASES_PER_PERSON} aliases`,
    );
  }
  await setAliases(transaction, person.id, [...person.aliases, alias]);
}

/** Returns false when the story is deleted or its transcript does not contain `heardAs`. */
async function replaceNameInStory(
  transaction: Database,
  actor: MemberActor,
  storyId: string,
  { heardAs, correctName }: NameReplacement,
): Promise<boolean> {
  const storyKey = { familyId: actor.familyId, storyId };
  const { revisionId, deletedAt } = await lockStory(transaction, storyKey, {
    includeDeleted: true,
  });
  if (deletedAt) return false;
  const revision = revisionId ? await findRevision(transaction, storyId, revisionId) : undefined;
  if (!revision?.sentences.some((sentence) => createPhrasePattern(heardAs).test(sentence.text)))
    return false;

  const sentences = revision.sentences.map((sentence) => ({
    ...sentence,
    text: replacePhrase(sentence.text, heardAs, correctName),
  }));
  if (sentences.some((sentence) => sentence.text.length > MAX_SENTENCE_LENGTH)) {
    throw new ApiError(
      'limit_exceeded',
      `A corrected sentence of storyId ${storyId} exceeds MAX_SENTENCE_LENGTH ${MAX_SENTENCE_LENGTH}`,
    );
  }

  await insertTranscriptRevision(transaction, {
    storyId,
    source: 'user',
    engine: revision.engine,
    // Replacing one name does not verify the rest of the text.
    isRoughDraft: revision.isRoughDraft,
    sentences,
    createdBy: actor.userId,
  });
  await requestRefiling(transaction, storyId);
  return true;
}

/** Returns the number of corrected stories. */
export function applyNameCorrection(
  database: Database,
  actor: MemberActor,
  correction: ParsedRouteInput<Routes['applyNameCorrection']>['body'],
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    await lockTree(transaction, actor.familyId);
    const person = await lockNamedPerson(transaction, actor.familyId, correction.personId);
    if (!person) throw new ApiError('not_found', `No person has id ${correction.personId}`);
    if (correction.shouldSaveAlias) {
      await addAlias(transaction, person, correction.heardAs);
      await enqueueAffectedStoryRefiling(transaction, actor.familyId, [person.id]);
    }

    let correctedStoryCount = 0;
    // Sorted, so that concurrent corrections lock stories in the same order.
    for (const storyId of correction.storyIds.toSorted()) {
      if (await replaceNameInStory(transaction, actor, storyId, correction))
        correctedStoryCount += 1;
    }
    return correctedStoryCount;
  });
}
