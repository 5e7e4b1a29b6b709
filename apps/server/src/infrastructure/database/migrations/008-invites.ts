import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table invites (
      id uuid primary key default gen_random_uuid(),
      code text not null unique check (code ~ '^[A-Z0-9]{8}$'),
      family_id uuid not null references families on delete cascade,
      person_id uuid,
      created_by uuid references users on delete set null,
      created_at timestamptz not null default clock_timestamp(),
      expires_at timestamptz not null,
      -- used_at outlives used_by, so deleting an account does not reopen its invite.
      used_at timestamptz,
      used_by uuid references users on delete set null check (used_by is null or used_at is not null),
      foreign key (family_id, person_id) references persons (family_id, id)
        on delete set null (person_id)
    );
    create index on invites (family_id, person_id);
    create index on invites (created_by);
    create index on invites (used_by);
  `.execute(database);
}
