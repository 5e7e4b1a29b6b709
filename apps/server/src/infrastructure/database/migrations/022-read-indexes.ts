import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Small enough to stay in the row, where search_vector is stored out of line.
    alter table stories add column title_vector tsvector
      generated always as (setweight(to_search_vector(title), 'A')) stored;

    -- Counts a teller's stories without reading their rows.
    create index on stories (teller_person_id) where deleted_at is null;
  `.execute(database);
}
