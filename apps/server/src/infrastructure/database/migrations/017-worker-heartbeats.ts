import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table worker_heartbeats (
      worker_pool_id text primary key,
      updated_at timestamptz not null default now()
    );
  `.execute(database);
}
