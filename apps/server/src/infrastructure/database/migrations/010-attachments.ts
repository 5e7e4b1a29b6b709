import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table attachments (
      id uuid primary key,
      family_id uuid not null references families on delete cascade,
      story_id uuid not null,
      kind text not null check (kind in ('photo', 'letter', 'keepsake')),
      caption text not null,
      status text not null default 'uploading'
        check (status in ('uploading', 'processing', 'ready', 'failed')),
      created_by uuid references users on delete set null,
      created_at timestamptz not null default clock_timestamp(),
      foreign key (family_id, story_id) references stories (family_id, id) on delete cascade
    );
    create index on attachments (family_id, story_id);
    create index on attachments (created_by);

    alter table media_files
      add foreign key (attachment_id) references attachments on delete cascade;
  `.execute(database);
}
