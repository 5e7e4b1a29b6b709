import type { Place, Position, Residence } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { PLACE_COLUMNS } from '../places/place-repository';
import type { AtlasInput } from './atlas-rules';
import type { ResidenceRow } from './residence-rules';

export interface PersonResidenceRow extends ResidenceRow {
  personId: string;
  placeId: string;
  placeName: string;
}

/** Omits what was said in a deleted story, or about a place that a user removed from the story. */
export function listResidenceRows(
  database: Database,
  { familyId, personIds }: { familyId: string; personIds?: string[] },
): Promise<PersonResidenceRow[]> {
  return database
    .selectFrom('personPlaces')
    .innerJoin('places', 'places.id', 'personPlaces.placeId')
    .leftJoin('stories', 'stories.id', 'personPlaces.sourceStoryId')
    .leftJoin('storyPlaces', (join) =>
      join
        .onRef('storyPlaces.storyId', '=', 'stories.id')
        .onRef('storyPlaces.placeId', '=', 'places.id'),
    )
    .select([
      'personId',
      'personPlaces.placeId',
      'places.name as placeName',
      'yearFrom',
      'yearTo',
      'sourceStoryId',
    ])
    .where('places.familyId', '=', familyId)
    .where('stories.deletedAt', 'is', null)
    .where('storyPlaces.isRemoved', 'is not', true)
    .$if(personIds !== undefined, (query) =>
      query.where(sql<boolean>`person_id = any(${personIds})`),
    )
    .orderBy('places.name')
    .execute();
}

/** Lists the stories that the person told, was present in, or that say where they lived. */
export async function listPlacedStories(
  database: Database,
  { familyId, personId }: { familyId: string; personId: string },
): Promise<AtlasInput['stories']> {
  const { rows } = await sql<AtlasInput['stories'][number]>`
    with person_story_places as (
      select id as story_id, unnest(place_ids) as place_id from stories where teller_person_id = ${personId}
      union
      select story_id, unnest(place_ids) from story_persons join stories on stories.id = story_id
      where person_id = ${personId} and role = 'present' and not is_removed
      union
      select source_story_id, place_id from person_places
      where person_id = ${personId} and not exists (
        select from story_places
        where story_id = source_story_id and place_id = person_places.place_id and is_removed
      )
    )
    select id, place_id, teller_person_id, title, duration_sec, year_start, year_end, is_date_approximate
    from person_story_places join stories on id = story_id
    where family_id = ${familyId} and deleted_at is null
    order by year_start nulls last, created_at
  `.execute(database);
  return rows;
}

export function listPlacesById(
  database: Database,
  { familyId, placeIds }: { familyId: string; placeIds: string[] },
): Promise<Place[]> {
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('familyId', '=', familyId)
    .where(sql<boolean>`id = any(${placeIds})`)
    .execute();
}

export async function upsertUserResidence(
  database: Database,
  residence: Residence & { personId: string; placeId: string },
): Promise<void> {
  await database
    .insertInto('personPlaces')
    .values(residence)
    .onConflict((conflict) =>
      conflict
        .columns(['personId', 'placeId', 'sourceStoryId'])
        .doUpdateSet({ yearFrom: residence.yearFrom, yearTo: residence.yearTo }),
    )
    .execute();
}

export async function setPlacePosition(
  database: Database,
  placeId: string,
  position: Position,
): Promise<void> {
  await database.updateTable('places').set(position).where('id', '=', placeId).execute();
}
