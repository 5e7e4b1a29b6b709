import type { Selectable } from 'kysely';
import { PLACE_COLUMNS } from '../features/places/place-repository';
import type { Database, Tables } from '../infrastructure/database/database';
import type { FilingInput, FilingPerson, KnownPlace } from './filing';
import type { StoryRow } from './processing-repository';

type ContextPerson = FilingPerson & Pick<Selectable<Tables['persons']>, 'soundsLike' | 'language'>;

interface FamilyTree {
  persons: ContextPerson[];
  relations: FilingInput['relations'];
}

export async function loadFamilyTree(database: Database, familyId: string): Promise<FamilyTree> {
  const persons = await database
    .selectFrom('persons')
    .select([
      'id',
      'displayName',
      'aliases',
      'birthYear',
      'deathYear',
      'gender',
      'soundsLike',
      'language',
    ])
    .where('familyId', '=', familyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const relations = await database
    .selectFrom('relations')
    .select(['fromPersonId', 'toPersonId', 'kind', 'isFormer'])
    .where('familyId', '=', familyId)
    .orderBy('id')
    .execute();
  return { persons, relations };
}

/**
 * Lists the places that the family uses, the teller's first. What earlier runs concluded from this
 * story is left out, so that a wrong result cannot confirm itself.
 */
export async function listKnownPlaces(database: Database, story: StoryRow): Promise<KnownPlace[]> {
  const usages = await listPlaceUsages(database, story);
  const residences = await listResidences(database, story);
  const tellerResidences = residences.filter((row) => row.personId === story.tellerPersonId);
  const tellerUsages = usages.filter((row) => row.tellerPersonId === story.tellerPersonId);
  const placeIds = new Set(
    [...tellerResidences, ...tellerUsages, ...residences, ...usages].map((row) => row.placeId),
  );

  const places = await database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('familyId', '=', story.familyId)
    .execute();
  const locationsById = new Map(places.map(({ id, ...location }) => [id, location]));
  return [...placeIds].flatMap((placeId) => {
    const location = locationsById.get(placeId);
    const placeResidences = tellerResidences.filter((row) => row.placeId === placeId);
    return location ? [{ ...location, residences: listResidenceRanges(placeResidences) }] : [];
  });
}

function listPlaceUsages(
  database: Database,
  story: StoryRow,
): Promise<{ placeId: string; tellerPersonId: string }[]> {
  return database
    .selectFrom('storyPlaces')
    .innerJoin('stories', 'stories.id', 'storyPlaces.storyId')
    .select(['placeId', 'tellerPersonId'])
    .where('stories.familyId', '=', story.familyId)
    .where('stories.deletedAt', 'is', null)
    .where('isRemoved', '=', false)
    .where((builder) =>
      builder.or([builder('stories.id', '<>', story.id), builder('source', '=', 'user')]),
    )
    .groupBy(['placeId', 'tellerPersonId'])
    .orderBy((builder) => builder.fn.countAll(), 'desc')
    .orderBy('placeId')
    .execute();
}

type Residence = Selectable<Tables['personPlaces']>;

/** Omits the places that a user removed from `story`, so that it inherits no date from them. */
function listResidences(database: Database, story: StoryRow): Promise<Residence[]> {
  const removedPlaceIds = database
    .selectFrom('storyPlaces')
    .select('placeId')
    .where('storyId', '=', story.id)
    .where('isRemoved', '=', true);
  return database
    .selectFrom('personPlaces')
    .innerJoin('persons', 'persons.id', 'personPlaces.personId')
    .leftJoin('stories', 'stories.id', 'personPlaces.sourceStoryId')
    .selectAll('personPlaces')
    .where('persons.familyId', '=', story.familyId)
    .where('stories.deletedAt', 'is', null)
    .where('sourceStoryId', 'is distinct from', story.id)
    .where('personPlaces.placeId', 'not in', removedPlaceIds)
    .orderBy('yearFrom')
    .execute();
}

/** A user's edit replaces what the stories say. A range that several stories repeat counts once. */
function listResidenceRanges(residences: Residence[]): KnownPlace['residences'] {
  const editedResidences = residences.filter((row) => row.sourceStoryId === null);
  const ranges = (editedResidences.length > 0 ? editedResidences : residences)
    .filter(({ yearFrom, yearTo }) => yearFrom !== null || yearTo !== null)
    .map(({ yearFrom, yearTo }) => [`${yearFrom}-${yearTo}`, { yearFrom, yearTo }] as const);
  return [...new Map(ranges).values()];
}
