import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table media_files
      drop constraint media_files_role_check,
      add constraint media_files_role_check check (role in (
        'segment', 'playback', 'poster', 'clip', 'masked_copy', 'person_photo',
        'attachment_original', 'attachment_display', 'attachment_thumbnail', 'export'
      ));
    drop index media_files_story_id_idx;
    create unique index on media_files (story_id, role) where story_id is not null;
  `.execute(database);
}
