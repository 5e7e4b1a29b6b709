import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Both are small enough to stay in the row. search_vector and transcript are stored out of line.
    alter table stories
      add column title_vector tsvector generated always as (setweight(to_search_vector(title), 'A')) stored,
      add column transcript_start text generated always as (left(transcript, 161)) stored;

    -- Counts a teller's stories without reading their rows.
    create index on stories (teller_person_id) where deleted_at is null;
  `.execute(database);
}
