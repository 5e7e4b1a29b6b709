import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table persons (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      display_name text not null check (display_name <> ''),
      aliases text[] not null default '{}',
      birth_year integer,
      death_year integer check (death_year >= birth_year),
      gender text check (gender in ('female', 'male', 'other')),
      is_deceased boolean not null default false check (is_deceased or death_year is null),
      sounds_like text,
      language text,
      linked_user_id uuid,
      created_by uuid references users on delete set null,
      version integer not null default 1,
      created_at timestamptz not null default clock_timestamp(),
      unique (family_id, id),
      -- With family_id first, the planner can pick this index for lookups by (family_id, id).
      unique (linked_user_id, family_id),
      foreign key (family_id, linked_user_id) references memberships (family_id, user_id)
        on delete set null (linked_user_id)
    );
    create index on persons (created_by);

    create table relations (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      from_person_id uuid not null,
      to_person_id uuid not null check (to_person_id <> from_person_id),
      kind text not null check (kind in ('parent', 'spouse')),
      is_former boolean not null default false check (kind = 'spouse' or not is_former),
      foreign key (family_id, from_person_id) references persons (family_id, id) on delete cascade,
      foreign key (family_id, to_person_id) references persons (family_id, id) on delete cascade
    );
    create index on relations (family_id, from_person_id);
    create index on relations (family_id, to_person_id);
    create unique index relations_unique_pair
      on relations (least(from_person_id, to_person_id), greatest(from_person_id, to_person_id), kind);

    create table person_claims (
      family_id uuid not null,
      user_id uuid not null,
      person_id uuid not null,
      primary key (family_id, user_id),
      foreign key (family_id, user_id) references memberships (family_id, user_id) on delete cascade,
      foreign key (family_id, person_id) references persons (family_id, id) on delete cascade
    );
    create index on person_claims (family_id, person_id);
  `.execute(database);
}
