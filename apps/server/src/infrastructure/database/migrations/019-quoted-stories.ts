import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The story in which the quotation in prompt_text was last found.
    alter table stories add column quoted_story_id uuid references stories on delete set null;
    create index on stories (quoted_story_id) where quoted_story_id is not null;
  `.execute(database);
}
