import type { Updateable } from 'kysely';
import { findOrCreatePlace } from '../features/places/place-service';
import type { Database, Tables } from '../infrastructure/database/database';
import type { Filing } from './filing';
import type { StoryRow } from './processing-repository';

/** Replaces the earlier filing and keeps every value that a user set. `story` must be locked. */
export async function applyFiling(
  transaction: Database,
  story: StoryRow,
  filing: Filing,
): Promise<void> {
  await replacePlaces(transaction, story, filing);
  await replacePersons(transaction, story, filing);
  await transaction
    .updateTable('stories')
    .set({
      ...(story.titleSource === 'ai' && { title: filing.title }),
      ...(story.dateSource === 'ai' && getDateColumns(filing)),
      nameSpans: JSON.stringify(filing.nameSpans),
      personSuggestions: JSON.stringify(filing.personSuggestions),
      splitSentenceIndexes: filing.splitSentenceIndexes,
      isRefiling: false,
    })
    .where('id', '=', story.id)
    .execute();
}

function getDateColumns({ date }: Filing): Updateable<Tables['stories']> {
  return {
    yearStart: date?.yearStart ?? null,
    yearEnd: date?.yearEnd ?? null,
    isDateApproximate: date?.isApproximate ?? false,
    dateEvidence: date?.evidence ?? null,
  };
}

/** A user's row, also one that marks a removal, stays and makes the insert do nothing. */
async function replacePlaces(
  transaction: Database,
  story: StoryRow,
  { places }: Filing,
): Promise<void> {
  await transaction
    .deleteFrom('storyPlaces')
    .where('storyId', '=', story.id)
    .where('source', '=', 'ai')
    .execute();
  await transaction.deleteFrom('personPlaces').where('sourceStoryId', '=', story.id).execute();
  const removedPlaces = await transaction
    .selectFrom('storyPlaces')
    .select('placeId')
    .where('storyId', '=', story.id)
    .where('isRemoved', '=', true)
    .execute();

  for (const [sortIndex, { residence, ...location }] of places.entries()) {
    const placeId = await findOrCreatePlace(transaction, story.familyId, location);
    if (removedPlaces.some((removedPlace) => removedPlace.placeId === placeId)) continue;
    await transaction
      .insertInto('storyPlaces')
      .values({ storyId: story.id, placeId, sortIndex, source: 'ai' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (!residence) continue;
    await transaction
      .insertInto('personPlaces')
      .values({ ...residence, personId: story.tellerPersonId, placeId, sourceStoryId: story.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function replacePersons(
  transaction: Database,
  story: StoryRow,
  { persons }: Filing,
): Promise<void> {
  await transaction
    .deleteFrom('storyPersons')
    .where('storyId', '=', story.id)
    .where('source', '=', 'ai')
    .execute();
  if (persons.length === 0) return;
  await transaction
    .insertInto('storyPersons')
    .values(
      persons.map(({ personId, role }) => ({ storyId: story.id, personId, role, source: 'ai' })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
