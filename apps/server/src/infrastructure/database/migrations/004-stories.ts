import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table recordings (
      id uuid primary key,
      family_id uuid not null references families on delete cascade,
      -- The user whose plan is charged. Stories can be transferred; this column is not.
      charged_user_id uuid references users on delete set null,
      media_type text not null check (media_type in ('audio', 'video')),
      declared_duration_sec integer not null check (declared_duration_sec > 0),
      measured_duration_ms integer check (measured_duration_ms >= 0),
      -- One byte per peak level (0 to 100), evenly spaced over the whole recording.
      waveform bytea,
      is_awaiting_quota boolean not null default false,
      created_at timestamptz not null default now(),
      unique (family_id, id)
    );
    create index on recordings (charged_user_id);
    create index on recordings (id) where is_awaiting_quota;

    create table stories (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      recording_id uuid not null,
      start_ms integer not null default 0 check (start_ms >= 0),
      end_ms integer check (end_ms > start_ms),
      duration_sec integer not null check (duration_sec >= 0),
      teller_person_id uuid not null,
      recorded_by_user_id uuid not null references users,
      prompt_id uuid,
      -- A copy, because a prompt can be reworded or deleted after it was answered.
      prompt_text text,
      status text not null check (status in ('uploading', 'processing', 'ready', 'failed')),
      progress_percent integer not null default 0 check (progress_percent between 0 and 100),
      failure_code text check ((failure_code is not null) = (status = 'failed')),
      is_refiling boolean not null default false,
      title text not null default '',
      title_source text not null default 'ai' check (title_source in ('ai', 'user')),
      -- The current revision, and its text.
      revision_id uuid,
      transcript text not null default '',
      year_start integer,
      year_end integer check (year_end >= year_start),
      is_date_approximate boolean not null default false,
      date_evidence text,
      date_source text not null default 'ai' check (date_source in ('ai', 'user')),
      chapter_decade integer generated always as (year_start / 10 * 10) stored,
      name_spans jsonb not null default '[]',
      person_suggestions jsonb not null default '[]',
      dismissed_suggestion_names text[] not null default '{}',
      split_sentence_indexes integer[] not null default '{}',
      version integer not null default 1,
      created_at timestamptz not null default now(),
      deleted_at timestamptz,
      check ((year_start is null) = (year_end is null)),
      unique (family_id, id),
      foreign key (family_id, recording_id) references recordings (family_id, id) on delete cascade,
      foreign key (family_id, teller_person_id) references persons (family_id, id)
        deferrable initially deferred
    );
    create index on stories (teller_person_id);
    create index on stories (recording_id);
    create index on stories (recorded_by_user_id);
    create index on stories (deleted_at) where deleted_at is not null;

    create table transcript_revisions (
      id uuid primary key default gen_random_uuid(),
      story_id uuid not null references stories on delete cascade,
      source text not null check (source in ('ai', 'user')),
      -- The speech engine that the text came from, and whether the text is still its rough draft.
      engine text,
      is_rough_draft boolean not null default false,
      sentences jsonb not null,
      created_by uuid references users on delete set null,
      created_at timestamptz not null default clock_timestamp()
    );
    create index on transcript_revisions (story_id);
    create index on transcript_revisions (created_by);
    alter table stories add foreign key (revision_id) references transcript_revisions;
    create index on stories (revision_id);

    create table places (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      name text not null check (name <> ''),
      kind text not null check (kind in ('town', 'region', 'country')),
      gazetteer_id text,
      region_name text,
      country_code text,
      lat double precision check (lat between -90 and 90),
      lng double precision check (lng between -180 and 180),
      check ((lat is null) = (lng is null)),
      unique (family_id, gazetteer_id)
    );

    -- Years of residence. A row with source_story_id was said in that story. A row without it was
    -- edited by a user and takes precedence.
    create table person_places (
      id uuid primary key default gen_random_uuid(),
      person_id uuid not null references persons on delete cascade,
      place_id uuid not null references places on delete cascade,
      year_from integer,
      year_to integer check (year_to >= year_from),
      source_story_id uuid references stories on delete cascade,
      unique nulls not distinct (person_id, place_id, source_story_id)
    );
    create index on person_places (place_id);
    create index on person_places (source_story_id);

    -- In both tables a user's removal stays as a row with is_removed, so reprocessing cannot undo it.
    create table story_places (
      id uuid primary key default gen_random_uuid(),
      story_id uuid not null references stories on delete cascade,
      place_id uuid not null references places on delete cascade,
      sort_index integer not null default 0,
      source text not null check (source in ('ai', 'user')),
      is_removed boolean not null default false check (source = 'user' or not is_removed),
      unique (story_id, place_id)
    );
    create index on story_places (place_id);

    create table story_persons (
      id uuid primary key default gen_random_uuid(),
      story_id uuid not null references stories on delete cascade,
      person_id uuid not null references persons on delete cascade,
      role text not null check (role in ('mentioned', 'present')),
      source text not null check (source in ('ai', 'user')),
      is_removed boolean not null default false check (source = 'user' or not is_removed),
      unique (story_id, person_id)
    );
    create index on story_persons (person_id);
  `.execute(database);
}
