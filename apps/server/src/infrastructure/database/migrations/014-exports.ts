import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table exports (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null,
      created_by uuid not null,
      kind text not null check (kind in ('book', 'archive')),
      person_id uuid check ((person_id is not null) = (kind = 'book')),
      book_options jsonb check ((book_options is not null) = (kind = 'book')),
      status text not null default 'processing' check (status in ('processing', 'ready', 'failed')),
      progress_percent integer not null default 0 check (progress_percent between 0 and 100),
      -- Attempts started, so that the attempt of a killed worker is counted too.
      attempt_count integer not null default 0,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      unique nulls not distinct (created_by, family_id, person_id),
      foreign key (family_id, created_by) references memberships (family_id, user_id) on delete cascade,
      foreign key (family_id, person_id) references persons (family_id, id) on delete cascade
    );
    create index on exports (family_id, person_id);

    alter table media_files add foreign key (export_id) references exports on delete cascade;

    -- The token is stored as it is, because a reprint must carry the same QR code.
    create table qr_links (
      token text primary key,
      family_id uuid not null,
      created_by uuid not null,
      -- The person whose book the link is printed in.
      person_id uuid not null,
      story_id uuid not null,
      foreign key (family_id, created_by) references memberships (family_id, user_id) on delete cascade,
      foreign key (family_id, person_id) references persons (family_id, id) on delete cascade,
      foreign key (family_id, story_id) references stories (family_id, id) on delete cascade
    );
    create index on qr_links (family_id, person_id);
    create index on qr_links (story_id);
  `.execute(database);
}
