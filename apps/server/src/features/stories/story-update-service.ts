import { ApiError, canChangeTeller, type StoryUpdate } from '@oftentold/contracts';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import { resolvePlaceReference } from '../places/place-service';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import { requirePerson } from './book-service';
import { findLinkedUserId, lockStory, type StoryState, updateStoryRow } from './story-repository';
import { requestRefiling } from './story-service';
import {
  addStoryPerson,
  addStoryPlace,
  clearDateInheritedFromPlace,
  deleteStoryResidences,
  removeStoryPerson,
  removeStoryPlace,
} from './story-tag-repository';

type StoryValues = Updateable<Tables['stories']>;

function getDateValues(date: StoryUpdate['date']): StoryValues {
  if (date === undefined) return {};
  return {
    yearStart: date?.yearStart ?? null,
    yearEnd: date?.yearEnd ?? null,
    isDateApproximate: date?.isApproximate ?? false,
    dateEvidence: null,
    dateSource: 'user',
  };
}

async function requireTellerChangeAllowed(
  transaction: Database,
  actor: MemberActor,
  story: StoryState,
  nextTellerPersonId: string,
): Promise<void> {
  await requirePerson(transaction, { familyId: story.familyId, personId: nextTellerPersonId });
  const tellerUserId = await findLinkedUserId(transaction, story.tellerPersonId);
  const nextTellerUserId = await findLinkedUserId(transaction, nextTellerPersonId);
  if (canChangeTeller(actor, { ...story, tellerUserId }, nextTellerUserId)) return;
  throw new ApiError(
    'not_permitted',
    `userId ${actor.userId} cannot move storyId ${story.id} to or from a linked teller`,
  );
}

async function updatePlaces(
  transaction: Database,
  { id, familyId }: StoryState,
  update: StoryUpdate,
): Promise<void> {
  for (const placeId of update.removedPlaceIds) {
    await removeStoryPlace(
      transaction,
      id,
      await resolvePlaceReference(transaction, familyId, { placeId }),
    );
    await clearDateInheritedFromPlace(transaction, id, placeId);
  }
  for (const reference of update.addedPlaces) {
    await addStoryPlace(
      transaction,
      id,
      await resolvePlaceReference(transaction, familyId, reference),
    );
  }
}

async function updatePersons(
  transaction: Database,
  { id, familyId }: StoryState,
  update: StoryUpdate,
): Promise<void> {
  for (const personId of update.removedPersonIds) {
    await requirePerson(transaction, { familyId, personId });
    await removeStoryPerson(transaction, id, personId);
  }
  for (const storyPerson of update.addedPersons) {
    await requirePerson(transaction, { familyId, personId: storyPerson.personId });
    await addStoryPerson(transaction, id, storyPerson);
  }
}

/** Marks every changed value as the user's, which protects it from reprocessing. */
export async function updateStory(
  database: Database,
  actor: MemberActor,
  storyId: string,
  update: StoryUpdate,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const story = await lockStory(transaction, { familyId: actor.familyId, storyId });
    if (update.version !== story.version) {
      throw new ApiError(
        'version_conflict',
        `version ${update.version} is not the current version ${story.version}`,
      );
    }

    const { title, tellerPersonId } = update;
    if (tellerPersonId && tellerPersonId !== story.tellerPersonId) {
      await requireTellerChangeAllowed(transaction, actor, story, tellerPersonId);
      await deleteStoryResidences(transaction, story.id);
    }
    await updateStoryRow(transaction, story.id, {
      ...(title && { title, titleSource: 'user' }),
      ...getDateValues(update.date),
      tellerPersonId,
      dismissedSuggestionNames: [
        ...new Set([...story.dismissedSuggestionNames, ...update.dismissedSuggestionNames]),
      ],
      version: story.version + 1,
    });
    await updatePlaces(transaction, story, update);
    await updatePersons(transaction, story, update);

    // Every field is an input of filing, if only for the generated title.
    if (story.revisionId) await requestRefiling(transaction, story.id);
    await enqueueGapDetection(transaction, story.familyId);
  });
}
