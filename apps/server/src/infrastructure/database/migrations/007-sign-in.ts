import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row per address, whether or not a user has that address.
    create table sign_in_states (
      email text primary key check (email = lower(btrim(email))),
      code_hash text,
      code_expires_at timestamptz check ((code_expires_at is null) = (code_hash is null)),
      consecutive_failure_count integer not null default 0,
      recent_failure_times timestamptz[] not null default '{}',
      locked_until timestamptz,
      updated_at timestamptz not null
    );

    create table rate_limit_windows (
      key text primary key,
      request_count integer not null,
      ends_at timestamptz not null
    );

    create table passkeys (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      credential_id text not null unique,
      public_key bytea not null,
      signature_count bigint not null,
      device_name text not null,
      created_at timestamptz not null,
      last_used_at timestamptz
    );
    create index on passkeys (user_id);

    create table passkey_challenges (
      id uuid primary key default gen_random_uuid(),
      challenge text not null,
      -- Set for a registration, null for a sign-in.
      user_id uuid references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on passkey_challenges (user_id);
  `.execute(database);
}
