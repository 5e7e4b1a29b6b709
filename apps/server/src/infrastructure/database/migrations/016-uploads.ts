import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged, because every chunk writes here and a lost row only means a released lock.
    create unlogged table upload_locks (
      media_file_id uuid primary key references media_files on delete cascade,
      -- Null while no request holds the lock.
      token uuid,
      expires_at timestamptz not null,
      is_release_requested boolean not null default false,
      last_request_at timestamptz not null
    );

    create index on media_files (created_at) where completed_at is null;
  `.execute(database);
}
