import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The plan that a purchase replaced. It applies again from expires_at.
    alter table entitlements
      add column fallback_plan text
        check (fallback_plan in ('keepsake', 'legacy', 'family_keepsake', 'family_legacy')),
      add column fallback_expires_at timestamptz
        check (fallback_expires_at is null or fallback_plan is not null);
  `.execute(database);
}
