import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { groupBy } from '../../infrastructure/group-by';
import { listResidenceRows } from '../atlas/atlas-repository';
import { listEffectiveRows } from '../atlas/residence-rules';
import type { LifeRecord } from './life-record';

/** The whole family, or only `personIds`. */
export interface PersonScope {
  familyId: string;
  personIds?: string[];
}

export function isInScope(column: string, { personIds }: PersonScope): RawBuilder<boolean> {
  return personIds ? sql`${sql.ref(column)} = any(${personIds})` : sql`true`;
}

async function loadStories(
  database: Database,
  scope: PersonScope,
): Promise<Map<string, LifeRecord['stories']>> {
  const rows = await database
    .selectFrom('stories')
    .select(['tellerPersonId', 'yearStart'])
    .select(({ selectFrom }) =>
      selectFrom('storyPlaces')
        .innerJoin('places', 'places.id', 'storyPlaces.placeId')
        .select('places.name')
        .whereRef('storyPlaces.storyId', '=', 'stories.id')
        .where('isRemoved', '=', false)
        .orderBy('sortIndex')
        .orderBy('places.name')
        .limit(1)
        .as('placeName'),
    )
    .where('familyId', '=', scope.familyId)
    .where('deletedAt', 'is', null)
    .where(isInScope('tellerPersonId', scope))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return groupBy(rows, (row) => row.tellerPersonId);
}

async function loadMentions(
  database: Database,
  scope: PersonScope,
): Promise<Map<string, LifeRecord['mentions']>> {
  const rows = await database
    .selectFrom('storyPersons')
    .innerJoin('stories', 'stories.id', 'storyPersons.storyId')
    .innerJoin('persons as tellers', 'tellers.id', 'stories.tellerPersonId')
    .select(['personId', 'storyId', 'tellers.displayName as tellerName'])
    .where('stories.familyId', '=', scope.familyId)
    .where('deletedAt', 'is', null)
    .where('isRemoved', '=', false)
    .whereRef('personId', '!=', 'tellerPersonId')
    .where(isInScope('personId', scope))
    .orderBy('stories.createdAt', 'desc')
    .orderBy('storyId')
    .execute();
  return groupBy(rows, (row) => row.personId);
}

async function loadResidences(
  database: Database,
  scope: PersonScope,
): Promise<Map<string, LifeRecord['residences']>> {
  const rows = await listResidenceRows(database, scope);
  // The rows are not merged, because two stays in one place say nothing about the years between.
  const rowsByPlace = groupBy(rows, (row) => `${row.personId}:${row.placeId}`);
  const residences = [...rowsByPlace.values()].flatMap(listEffectiveRows);
  return groupBy(residences, (residence) => residence.personId);
}

/** Runs four queries, whatever the size of the scope. */
export async function loadLifeRecords(
  database: Database,
  scope: PersonScope,
): Promise<LifeRecord[]> {
  const persons = await database
    .selectFrom('persons')
    .select(['id', 'displayName', 'gender', 'birthYear', 'deathYear', 'isDeceased'])
    .where('familyId', '=', scope.familyId)
    .where(isInScope('id', scope))
    .execute();
  const stories = await loadStories(database, scope);
  const mentions = await loadMentions(database, scope);
  const residences = await loadResidences(database, scope);

  return persons.map((person) => ({
    ...person,
    stories: stories.get(person.id) ?? [],
    mentions: mentions.get(person.id) ?? [],
    residences: residences.get(person.id) ?? [],
  }));
}
