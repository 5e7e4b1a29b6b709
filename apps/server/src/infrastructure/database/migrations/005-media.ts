import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row per stored object. The id is the storage key.
    create table media_files (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      role text not null check (role in (
        'segment', 'playback', 'poster', 'clip', 'person_photo',
        'attachment_original', 'attachment_display', 'attachment_thumbnail', 'export'
      )),
      recording_id uuid references recordings on delete cascade,
      segment_index integer check ((segment_index is not null) = (role = 'segment')),
      story_id uuid references stories on delete cascade,
      person_id uuid references persons on delete cascade,
      -- The foreign keys of these two columns are added with their tables.
      attachment_id uuid,
      export_id uuid,
      uploaded_by uuid references users on delete set null,
      content_type text not null,
      size_bytes bigint not null check (size_bytes >= 0),
      sha256 text not null,
      created_at timestamptz not null default now(),
      -- Null while the upload is incomplete.
      completed_at timestamptz,
      check (num_nonnulls(recording_id, story_id, person_id, attachment_id, export_id) = 1)
    );
    create index on media_files (family_id);
    create index on media_files (uploaded_by) where uploaded_by is not null;
    create unique index on media_files (recording_id, role, segment_index) nulls not distinct
      where recording_id is not null;
    create unique index on media_files (story_id) where story_id is not null;
    create unique index on media_files (person_id) where person_id is not null;
    create unique index on media_files (attachment_id, role) where attachment_id is not null;
    create unique index on media_files (export_id) where export_id is not null;

    -- Cascades reach media_files from several tables, so a trigger queues the deletion of the objects.
    create function enqueue_media_deletion() returns trigger language plpgsql as $$
    begin
      perform graphile_worker.add_job('deleteMediaObject', json_build_object('mediaFileId', old.id));
      return null;
    end $$;
    create trigger enqueue_media_deletion after delete on media_files
      for each row execute function enqueue_media_deletion();
  `.execute(database);
}
