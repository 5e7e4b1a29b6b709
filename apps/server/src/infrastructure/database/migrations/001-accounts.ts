import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      -- The opaque WebAuthn user handle.
      auth_id text not null unique default gen_random_uuid()::text,
      email text not null unique check (email = lower(btrim(email))),
      display_name text not null,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null default now(),
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table families (
      id uuid primary key default gen_random_uuid(),
      name text not null check (name <> ''),
      owner_user_id uuid not null references users,
      created_at timestamptz not null default now()
    );
    create index on families (owner_user_id);

    create table memberships (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('owner', 'member')),
      joined_at timestamptz not null default now(),
      unique (family_id, user_id)
    );
    create index on memberships (user_id);
    create unique index memberships_one_owner on memberships (family_id) where role = 'owner';
  `.execute(database);
}
