import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Exists from a story's first processing attempt until it is ready, so a retry can resume.
    create table processing_runs (
      story_id uuid primary key references stories on delete cascade,
      -- Attempts started since the last stored result. A killed worker's attempt is counted too.
      attempt_count integer not null default 0 check (attempt_count >= 0),
      is_transcribed boolean not null default false
    );

    create table transcription_chunks (
      story_id uuid not null references processing_runs on delete cascade,
      engine text not null,
      start_ms integer not null,
      end_ms integer not null check (end_ms > start_ms),
      sentences jsonb not null,
      primary key (story_id, engine, start_ms)
    );
  `.execute(database);
}
