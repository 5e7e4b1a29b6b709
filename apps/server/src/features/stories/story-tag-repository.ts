import type { Place, StoryPerson } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { PLACE_COLUMNS } from '../places/place-repository';

const ADDED_BY_USER = { source: 'user', isRemoved: false } as const;
const REMOVED_BY_USER = { source: 'user', isRemoved: true } as const;

export function listStoryPlaces(database: Database, storyId: string): Promise<Place[]> {
  return database
    .selectFrom('storyPlaces')
    .innerJoin('places', 'places.id', 'storyPlaces.placeId')
    .select(PLACE_COLUMNS)
    .where('storyId', '=', storyId)
    .where('isRemoved', '=', false)
    .orderBy('sortIndex')
    .execute();
}

export function listStoryPersons(database: Database, storyId: string): Promise<StoryPerson[]> {
  return database
    .selectFrom('storyPersons')
    .innerJoin('persons', 'persons.id', 'storyPersons.personId')
    .select(['personId', 'role'])
    .where('storyId', '=', storyId)
    .where('isRemoved', '=', false)
    .orderBy('persons.displayName')
    .execute();
}

export async function addStoryPlace(
  database: Database,
  storyId: string,
  placeId: string,
): Promise<void> {
  const sortIndex = sql<number>`(select coalesce(max(sort_index) + 1, 0) from story_places where story_id = ${storyId})`;
  await database
    .insertInto('storyPlaces')
    .values({ storyId, placeId, sortIndex, ...ADDED_BY_USER })
    .onConflict((conflict) => conflict.columns(['storyId', 'placeId']).doUpdateSet(ADDED_BY_USER))
    .execute();
}

/** Also removes the years of residence that the story gave for the place. */
export async function removeStoryPlace(
  database: Database,
  storyId: string,
  placeId: string,
): Promise<void> {
  await database
    .insertInto('storyPlaces')
    .values({ storyId, placeId, ...REMOVED_BY_USER })
    .onConflict((conflict) => conflict.columns(['storyId', 'placeId']).doUpdateSet(REMOVED_BY_USER))
    .execute();
  await database
    .deleteFrom('personPlaces')
    .where('sourceStoryId', '=', storyId)
    .where('placeId', '=', placeId)
    .execute();
}

/** A date that was inherited from a range of residence has the place's name as its evidence. */
export async function clearDateInheritedFromPlace(
  database: Database,
  storyId: string,
  placeId: string,
): Promise<void> {
  await database
    .updateTable('stories')
    .set({ yearStart: null, yearEnd: null, isDateApproximate: false, dateEvidence: null })
    .where('id', '=', storyId)
    .where(
      'dateEvidence',
      '=',
      database.selectFrom('places').select('name').where('id', '=', placeId),
    )
    .execute();
}

export async function addStoryPerson(
  database: Database,
  storyId: string,
  { personId, role }: StoryPerson,
): Promise<void> {
  await database
    .insertInto('storyPersons')
    .values({ storyId, personId, role, ...ADDED_BY_USER })
    .onConflict((conflict) =>
      conflict.columns(['storyId', 'personId']).doUpdateSet({ role, ...ADDED_BY_USER }),
    )
    .execute();
}

export async function removeStoryPerson(
  database: Database,
  storyId: string,
  personId: string,
): Promise<void> {
  await database
    .insertInto('storyPersons')
    .values({ storyId, personId, role: 'mentioned', ...REMOVED_BY_USER })
    .onConflict((conflict) =>
      conflict.columns(['storyId', 'personId']).doUpdateSet(REMOVED_BY_USER),
    )
    .execute();
}

export async function deleteStoryResidences(database: Database, storyId: string): Promise<void> {
  await database.deleteFrom('personPlaces').where('sourceStoryId', '=', storyId).execute();
}
