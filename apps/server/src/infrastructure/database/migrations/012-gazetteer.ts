import { type Kysely, sql } from 'kysely';

// Reference data that loadGazetteer replaces in one transaction, so no foreign key is checked.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table gazetteer_locations (
      id text collate "C" primary key,
      name text not null,
      kind text not null check (kind in ('town', 'region', 'country')),
      area_code text not null,
      region_name text,
      country_code text not null,
      lat double precision not null,
      lng double precision not null,
      population integer not null
    );

    create table gazetteer_names (
      name_key text collate "C" not null,
      location_id text collate "C" not null,
      is_primary boolean not null,
      population integer not null
    );
    create index gazetteer_names_name_key_index on gazetteer_names (name_key);

    create table gazetteer_versions (version integer primary key);
  `.execute(database);
}
