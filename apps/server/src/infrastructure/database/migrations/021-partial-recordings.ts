import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table recordings
      -- A copy of the bytes that an abandoned upload delivered.
      add column is_partial boolean not null default false,
      -- Set on the abandoned recording, whose stories use that copy until the upload completes.
      add column partial_recording_id uuid references recordings on delete cascade;
    create index on recordings (partial_recording_id) where partial_recording_id is not null;
  `.execute(database);
}
