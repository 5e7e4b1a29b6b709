import type { Location } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { GazetteerLocationTable } from '../../infrastructure/database/tables/gazetteer-tables';
import { createNameKey, foldText } from './name-key';

export interface GazetteerMatch extends GazetteerLocationTable {
  nameKey: string;
  isPrimary: boolean;
}

const SEARCH_RESULT_COUNT = 10;
const SEARCH_CANDIDATE_COUNT = 300;
const EXACT_NAME_WEIGHT = 30;
/** An area's population includes its towns', so unweighted it would outrank its namesake city. */
const AREA_WEIGHT = 0.05;
const ALTERNATE_NAME_WEIGHT = 0.01;

/** Locations with a name that starts with `text`. "Paris, Tex" also filters by region or country. */
export async function searchGazetteer(database: Database, text: string): Promise<Location[]> {
  const [name = '', areaText = ''] = text.split(',');
  const nameKey = createNameKey(name);
  if (nameKey === '') return [];

  // Keys hold only letters, digits and spaces, so neither prefix contains a LIKE wildcard.
  const rank = sql<number>`(population + 1.0)
    * case when name_key = ${nameKey} then ${sql.lit(EXACT_NAME_WEIGHT)} else 1 end
    * case when location_id like 'town:%' then 1 else ${sql.lit(AREA_WEIGHT)} end
    * case when is_primary then 1 else ${sql.lit(ALTERNATE_NAME_WEIGHT)} end`;
  const candidates = database
    .selectFrom('gazetteerNames')
    .select(['locationId', rank.as('rank')])
    .where((where) =>
      where.or([nameKey, foldText(name)].map((prefix) => where('nameKey', 'like', `${prefix}%`))),
    )
    .orderBy('rank', 'desc')
    .limit(SEARCH_CANDIDATE_COUNT);
  const rows = await database
    .selectFrom(candidates.as('candidates'))
    .innerJoin('gazetteerLocations', 'gazetteerLocations.id', 'candidates.locationId')
    .selectAll('gazetteerLocations')
    .orderBy('candidates.rank', 'desc')
    .execute();

  const distinctRows = [...new Map(rows.map((row) => [row.id, row])).values()];
  return distinctRows
    .filter((row) => isInArea(row, foldText(areaText)))
    .slice(0, SEARCH_RESULT_COUNT)
    .map(convertToLocation);
}

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

function isInArea(row: GazetteerLocationTable, areaPrefix: string): boolean {
  const areaNames = [row.regionName, COUNTRY_NAMES.of(row.countryCode), ...row.areaCode.split('.')];
  return areaNames.some((areaName) => foldText(areaName ?? '').startsWith(areaPrefix));
}

export async function findGazetteerLocation(
  database: Database,
  gazetteerId: string,
): Promise<Location | null> {
  const row = await database
    .selectFrom('gazetteerLocations')
    .selectAll()
    .where('id', '=', gazetteerId)
    .executeTakeFirst();
  return row ? convertToLocation(row) : null;
}

export function listGazetteerMatches(
  database: Database,
  nameKeys: string[],
): Promise<GazetteerMatch[]> {
  return database
    .selectFrom('gazetteerNames')
    .innerJoin('gazetteerLocations', 'gazetteerLocations.id', 'gazetteerNames.locationId')
    .select(['nameKey', 'isPrimary'])
    .selectAll('gazetteerLocations')
    .where('nameKey', '=', sql<string>`any(${nameKeys}::text[])`)
    .execute();
}

export function convertToLocation(row: GazetteerLocationTable): Location {
  const { id: gazetteerId, name, kind, regionName, countryCode, lat, lng } = row;
  return { name, kind, gazetteerId, regionName, countryCode, lat, lng };
}
