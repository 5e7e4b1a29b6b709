import { LIBRARY_PROMPTS } from '@oftentold/contracts';
import { type Kysely, sql } from 'kysely';

/** A release that changes `LIBRARY_PROMPTS` calls this again from a new migration. */
export async function upsertLibraryPrompts(database: Kysely<unknown>): Promise<void> {
  const rows = LIBRARY_PROMPTS.map(
    (prompt) => sql`(${prompt.id}, 'library', ${prompt.lifeStage}, ${prompt.text})`,
  );
  await sql`
    insert into prompts (id, kind, life_stage, text) values ${sql.join(rows)}
    on conflict (id) do update set life_stage = excluded.life_stage, text = excluded.text
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table prompts (
      id uuid primary key default gen_random_uuid(),
      family_id uuid references families on delete cascade,
      kind text not null check (kind in ('library', 'gap_decade', 'gap_mention', 'member_question')),
      state text not null default 'open' check (state in ('open', 'answered', 'dismissed')),
      -- Never holds words of the source story. The quotation is read from the story itself.
      text text not null check (text <> ''),
      life_stage text check ((life_stage is not null) = (kind = 'library')),
      decade integer check ((decade is not null) = (kind = 'gap_decade')),
      target_person_id uuid,
      -- The target has died, so a story by any teller answers the prompt.
      is_remembrance boolean not null default false,
      source_story_id uuid references stories on delete cascade,
      asked_by_user_id uuid check ((asked_by_user_id is not null) = (kind = 'member_question')),
      recording_requested_by_user_id uuid,
      created_at timestamptz not null default now(),
      check ((family_id is null) = (kind = 'library')),
      check (target_person_id is not null or kind in ('library', 'member_question')),
      foreign key (family_id, target_person_id) references persons (family_id, id) on delete cascade,
      foreign key (family_id, asked_by_user_id) references memberships (family_id, user_id)
        on delete cascade,
      foreign key (family_id, recording_requested_by_user_id) references memberships (family_id, user_id)
        on delete set null (recording_requested_by_user_id)
    );
    create index on prompts (family_id, target_person_id);
    create index on prompts (source_story_id) where source_story_id is not null;
    create unique index prompts_one_row_per_gap on prompts (target_person_id, kind, decade)
      nulls not distinct where kind in ('gap_decade', 'gap_mention');
    create unique index prompts_one_open_gap on prompts (target_person_id, kind)
      where kind in ('gap_decade', 'gap_mention') and state = 'open';

    -- Library prompts only. A family's prompt is dismissed through its state.
    create table prompt_dismissals (
      user_id uuid not null references users on delete cascade,
      prompt_id uuid not null references prompts on delete cascade,
      primary key (user_id, prompt_id)
    );
    create index on prompt_dismissals (prompt_id);

    alter table stories add foreign key (prompt_id) references prompts on delete set null;
    create index on stories (prompt_id) where prompt_id is not null;
  `.execute(database);
  await upsertLibraryPrompts(database);
}
