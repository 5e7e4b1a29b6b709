import { isDeepStrictEqual } from 'node:util';
import { lockTreeShared } from '../features/persons/person-repository';
import { PLACE_COLUMNS } from '../features/places/place-repository';
import { enqueueGapDetection } from '../features/prompts/prompt-jobs';
import type { Database } from '../infrastructure/database/database';
import { applyFiling } from './apply-filing';
import { listKnownPlaces, loadFamilyTree } from './family-context';
import { fileTranscript } from './file-transcript';
import type { Filing, FilingInput } from './filing';
import type { PipelineDependencies } from './pipeline-dependencies';
import { findStory, lockStory, markStoryReady, type StoryRow } from './processing-repository';

const MAX_FILING_PASS_COUNT = 5;

const EMPTY_FILING: Filing = {
  title: '',
  date: null,
  places: [],
  persons: [],
  nameSpans: [],
  personSuggestions: [],
  splitSentenceIndexes: [],
};

/** The part of `FilingInput` that makes a filing wrong when it changes. */
type StoryEvidence = Omit<FilingInput, 'knownPlaces'>;

/**
 * Files the current transcript. No lock is held while the stages run, so the evidence is read again
 * at commit, and the stages run again if a user has changed it.
 */
export async function fileStory(
  dependencies: PipelineDependencies,
  storyId: string,
  { shouldMarkReady }: { shouldMarkReady: boolean },
): Promise<void> {
  const { database } = dependencies;
  for (let passCount = 0; passCount < MAX_FILING_PASS_COUNT; passCount += 1) {
    const story = await findStory(database, storyId);
    if (!story) return;
    const evidence = await loadEvidence(database, story);
    const knownPlaces = await listKnownPlaces(database, story);
    const filing =
      evidence.sentences.length > 0
        ? await fileTranscript(dependencies, { ...evidence, knownPlaces })
        : EMPTY_FILING;

    const isCommitted = await database.transaction().execute(async (transaction) => {
      await lockTreeShared(transaction, story.familyId);
      const lockedStory = await lockStory(transaction, storyId);
      if (!lockedStory) return false;
      if (!isDeepStrictEqual(await loadEvidence(transaction, lockedStory), evidence)) return false;
      await applyFiling(transaction, lockedStory, filing);
      if (shouldMarkReady) await markStoryReady(transaction, storyId);
      await enqueueGapDetection(transaction, story.familyId);
      return true;
    });
    if (isCommitted) return;
  }
  throw new Error(
    `storyId ${storyId} changed during each of ${MAX_FILING_PASS_COUNT} filing passes`,
  );
}

async function loadEvidence(database: Database, story: StoryRow): Promise<StoryEvidence> {
  const revision = await database
    .selectFrom('transcriptRevisions')
    .select('sentences')
    .where('id', '=', story.revisionId)
    .executeTakeFirst();
  return {
    ...(await loadFamilyTree(database, story.familyId)),
    sentences: revision?.sentences ?? [],
    tellerPersonId: story.tellerPersonId,
    userTitle: story.titleSource === 'user' ? story.title : null,
    userDate: getUserDate(story),
    userPlace: await findUserPlace(database, story.id),
    promptText: story.promptText,
    recordedAt: story.createdAt,
  };
}

function getUserDate({
  dateSource,
  yearStart,
  yearEnd,
  isDateApproximate,
}: StoryRow): FilingInput['userDate'] {
  if (dateSource !== 'user') return undefined;
  if (yearStart === null || yearEnd === null) return null;
  return { yearStart, yearEnd, isApproximate: isDateApproximate };
}

/** Undefined unless a user has added or removed a place. */
async function findUserPlace(
  database: Database,
  storyId: string,
): Promise<FilingInput['userPlace']> {
  const places = await database
    .selectFrom('storyPlaces')
    .innerJoin('places', 'places.id', 'storyPlaces.placeId')
    .select([...PLACE_COLUMNS, 'source', 'isRemoved'])
    .where('storyId', '=', storyId)
    .orderBy('sortIndex')
    .execute();
  if (!places.some((place) => place.source === 'user')) return undefined;
  return places.find((place) => !place.isRemoved) ?? null;
}
