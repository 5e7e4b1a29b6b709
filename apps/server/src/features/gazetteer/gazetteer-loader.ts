import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type {
  GazetteerLocationTable,
  GazetteerNameTable,
} from '../../infrastructure/database/tables/gazetteer-tables';
import type { GazetteerEntry } from './gazetteer-entries';
import { readGeonamesTowns } from './geonames-towns';
import { createNameKey } from './name-key';

/** Increase when the source data, the name tables or `createNameKey` change. */
const GAZETTEER_VERSION = 4;
const TOWNS_PER_BATCH = 5_000;

/** Fills the gazetteer tables unless they are current. Concurrent callers wait for the first. */
export async function loadGazetteer(database: Database): Promise<void> {
  if (await isGazetteerCurrent(database)) return;
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('gazetteer'))`.execute(transaction);
    if (await isGazetteerCurrent(transaction)) return;

    await sql`truncate gazetteer_locations, gazetteer_names, gazetteer_versions`.execute(
      transaction,
    );
    await insertAllEntries(transaction);
    await sql`analyze gazetteer_locations, gazetteer_names`.execute(transaction);
    await transaction
      .insertInto('gazetteerVersions')
      .values({ version: GAZETTEER_VERSION })
      .execute();
  });
}

/** A family's place holds a copy of the names that the gazetteer had when it was created. */
export async function updatePlaceNames(database: Database): Promise<void> {
  await sql`
    update places set name = location.name, region_name = location.region_name
    from gazetteer_locations as location
    where location.id = places.gazetteer_id
      and (places.name, places.region_name) is distinct from (location.name, location.region_name)
  `.execute(database);
}

async function isGazetteerCurrent(database: Database): Promise<boolean> {
  const row = await database.selectFrom('gazetteerVersions').select('version').executeTakeFirst();
  return row !== undefined && row.version >= GAZETTEER_VERSION;
}

async function insertAllEntries(database: Database): Promise<void> {
  // Imported here so that only the process that loads holds the division names in memory.
  const { createTownEntry, listAreaEntries } = await import('./gazetteer-entries');
  const towns = await readGeonamesTowns();
  await insertEntries(database, listAreaEntries(towns));
  for (let offset = 0; offset < towns.length; offset += TOWNS_PER_BATCH) {
    await insertEntries(
      database,
      towns.slice(offset, offset + TOWNS_PER_BATCH).map(createTownEntry),
    );
  }
}

async function insertEntries(database: Database, entries: GazetteerEntry[]): Promise<void> {
  const locations = entries.map((entry) => entry.location);
  await insertLocations(database, locations);
  await insertNames(database, entries.flatMap(listNameRows));
}

function listNameRows(entry: GazetteerEntry): GazetteerNameTable[] {
  const { id: locationId, population } = entry.location;
  const primaryKeys = new Set(entry.primaryNames.map(createNameKey));
  const nameKeys = new Set([...primaryKeys, ...entry.alternateNames.map(createNameKey)]);
  return [...nameKeys].map((nameKey) => ({
    nameKey,
    locationId,
    isPrimary: primaryKeys.has(nameKey),
    population,
  }));
}

async function insertLocations(database: Database, rows: GazetteerLocationTable[]): Promise<void> {
  await sql`
    insert into gazetteer_locations
      (id, name, kind, area_code, region_name, country_code, lat, lng, population)
    select * from json_to_recordset(${JSON.stringify(rows)}) as location (
      id text, name text, kind text, "areaCode" text, "regionName" text, "countryCode" text,
      lat double precision, lng double precision, population integer
    )
  `.execute(database);
}

async function insertNames(database: Database, rows: GazetteerNameTable[]): Promise<void> {
  await sql`
    insert into gazetteer_names (name_key, location_id, is_primary, population)
    select * from json_to_recordset(${JSON.stringify(rows)}) as name (
      "nameKey" text, "locationId" text, "isPrimary" boolean, population integer
    )
  `.execute(database);
}
