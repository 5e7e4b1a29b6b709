import type { Location, Place } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

export const PLACE_COLUMNS = [
  'places.id',
  'places.name',
  'places.kind',
  'places.gazetteerId',
  'places.regionName',
  'places.countryCode',
  'places.lat',
  'places.lng',
] as const;

/** Serializes the creation of places in one family until the transaction ends. */
export async function lockFamilyPlaces(database: Database, familyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`places:${familyId}`}, 0))`.execute(
    database,
  );
}

export function listFamilyPlaces(database: Database, familyId: string): Promise<Place[]> {
  return database
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where('familyId', '=', familyId)
    .orderBy('name')
    .execute();
}

export async function insertPlace(
  database: Database,
  familyId: string,
  location: Location,
): Promise<string> {
  const { name, kind, gazetteerId, regionName, countryCode, lat, lng } = location;
  const place = await database
    .insertInto('places')
    .values({ familyId, name, kind, gazetteerId, regionName, countryCode, lat, lng })
    .returning('id')
    .executeTakeFirstOrThrow();
  return place.id;
}

export async function hasPlace(
  database: Database,
  familyId: string,
  placeId: string,
): Promise<boolean> {
  const place = await database
    .selectFrom('places')
    .select('id')
    .where('familyId', '=', familyId)
    .where('id', '=', placeId)
    .executeTakeFirst();
  return place !== undefined;
}
