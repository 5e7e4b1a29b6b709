import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Remembers which person a GEDCOM record became, also after that person is renamed or merged.
    create table imported_persons (
      family_id uuid not null,
      import_key text not null,
      person_id uuid not null,
      primary key (family_id, import_key),
      foreign key (family_id, person_id) references persons (family_id, id) on delete cascade
    );
    create index on imported_persons (family_id, person_id);
  `.execute(database);
}
