import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table entitlements (
      user_id uuid primary key references users on delete cascade,
      plan text not null check (plan in ('keepsake', 'legacy', 'family_keepsake', 'family_legacy')),
      -- Every period is a whole number of months after this instant.
      started_at timestamptz not null,
      -- Null for an operator's grant without an end.
      expires_at timestamptz,
      pending_plan text check (pending_plan in ('keepsake', 'legacy', 'family_keepsake', 'family_legacy')),
      pending_plan_starts_at timestamptz check ((pending_plan_starts_at is null) = (pending_plan is null))
    );

    create table purchases (
      -- The store's transaction id.
      id text primary key,
      user_id uuid references users on delete set null,
      created_at timestamptz not null default now()
    );
    create index on purchases (user_id);

    -- Seat 0 belongs to the purchaser and has no row.
    create table seats (
      purchaser_user_id uuid not null references entitlements on delete cascade,
      seat_index integer not null check (seat_index > 0),
      family_id uuid not null,
      user_id uuid not null check (user_id <> purchaser_user_id),
      primary key (purchaser_user_id, seat_index),
      unique (purchaser_user_id, user_id),
      foreign key (family_id, user_id) references memberships (family_id, user_id) on delete cascade
    );
    create index on seats (user_id, family_id);

    -- recording_id has no foreign key because deleting a recording refunds nothing.
    create table usage_entries (
      recording_id uuid primary key,
      purchaser_user_id uuid not null references users on delete cascade,
      seat_index integer not null check (seat_index >= 0),
      duration_sec integer not null check (duration_sec >= 0),
      media_type text not null default 'audio' check (media_type in ('audio', 'video')),
      charged_at timestamptz not null
    );
    create index on usage_entries (purchaser_user_id, seat_index, charged_at);
  `.execute(database);
}
