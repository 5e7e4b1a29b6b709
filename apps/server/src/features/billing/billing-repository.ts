import type { MediaType } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { BillingPeriod } from './billing-periods';
import type { Subscription } from './subscription-rules';

const SUBSCRIPTION_COLUMNS = [
  'plan',
  'startedAt',
  'expiresAt',
  'pendingPlan',
  'pendingPlanStartsAt',
  'fallbackPlan',
  'fallbackExpiresAt',
] as const;

/** Seat 0 is the purchaser's own. */
export interface SeatKey {
  purchaserUserId: string;
  seatIndex: number;
}

export type HeldSeat = SeatKey & Subscription & { holderUserId: string };

export interface UsageEntry extends SeatKey {
  recordingId: string;
  durationSec: number;
  mediaType: MediaType;
  chargedAt: Date;
}

export function findSubscription(
  database: Database,
  userId: string,
): Promise<Subscription | undefined> {
  return database
    .selectFrom('entitlements')
    .select(SUBSCRIPTION_COLUMNS)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function saveSubscription(
  database: Database,
  userId: string,
  subscription: Subscription,
): Promise<void> {
  await database
    .insertInto('entitlements')
    .values({ userId, ...subscription })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(subscription))
    .execute();
}

/** Locks, in a fixed order, every subscription that the user holds a seat of. */
export async function lockHeldSubscriptions(database: Database, userId: string): Promise<void> {
  await sql`
    select from entitlements
    where user_id = any(${userId}::uuid || array(select purchaser_user_id from seats where user_id = ${userId}))
    order by user_id
    for no key update
  `.execute(database);
}

/** Lists the users' own subscriptions and their seats on others', lapsed ones included. */
export async function listHeldSeats(
  database: Database,
  holderUserIds: string[],
): Promise<HeldSeat[]> {
  const { rows } = await sql<HeldSeat>`
    select held.*, ${sql.join(SUBSCRIPTION_COLUMNS.map((column) => sql.ref(column)))}
    from (
      select holder_user_id, holder_user_id as purchaser_user_id, 0 as seat_index
      from unnest(${holderUserIds}::uuid[]) as holder_user_id
      union all
      select user_id, purchaser_user_id, seat_index from seats where user_id = any(${holderUserIds}::uuid[])
    ) as held
    join entitlements on entitlements.user_id = held.purchaser_user_id
    order by held.seat_index, held.purchaser_user_id
  `.execute(database);
  return rows;
}

export async function sumUsageSec(
  database: Database,
  seat: SeatKey,
  period: BillingPeriod,
): Promise<number> {
  const { usedSec } = await database
    .selectFrom('usageEntries')
    .select(sql<number>`coalesce(sum(duration_sec), 0)`.as('usedSec'))
    .where('purchaserUserId', '=', seat.purchaserUserId)
    .where('seatIndex', '=', seat.seatIndex)
    .where('chargedAt', '>=', period.start)
    .where('chargedAt', '<', period.end)
    .executeTakeFirstOrThrow();
  return usedSec;
}

export function findUsageEntry(
  database: Database,
  recordingId: string,
): Promise<UsageEntry | undefined> {
  return database
    .selectFrom('usageEntries')
    .selectAll()
    .where('recordingId', '=', recordingId)
    .executeTakeFirst();
}

export async function saveUsageEntry(database: Database, entry: UsageEntry): Promise<void> {
  await database
    .insertInto('usageEntries')
    .values(entry)
    .onConflict((conflict) => conflict.column('recordingId').doUpdateSet(entry))
    .execute();
}

/** Binds an unbound purchase to `userId`. Returns false when it belongs to another user. */
export async function bindPurchase(
  database: Database,
  purchaseId: string,
  userId: string,
): Promise<boolean> {
  const purchase = await database
    .insertInto('purchases')
    .values({ id: purchaseId, userId })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ userId: sql`coalesce(purchases.user_id, excluded.user_id)` }),
    )
    .returning('userId')
    .executeTakeFirstOrThrow();
  return purchase.userId === userId;
}

export async function isFamilyOwner(database: Database, userId: string): Promise<boolean> {
  const family = await database
    .selectFrom('families')
    .select('id')
    .where('ownerUserId', '=', userId)
    .executeTakeFirst();
  return family !== undefined;
}

export async function listMemberUserIds(database: Database, familyId: string): Promise<string[]> {
  const memberships = await database
    .selectFrom('memberships')
    .select('userId')
    .where('familyId', '=', familyId)
    .execute();
  return memberships.map((membership) => membership.userId);
}

/** Lists the stories whose processing waits for a plan. `userId` includes that user's seat holders. */
export function listStoriesAwaitingQuota(
  database: Database,
  userId?: string,
): Promise<{ id: string }[]> {
  const query = database
    .selectFrom('recordings')
    .innerJoin('stories', 'stories.recordingId', 'recordings.id')
    .select('stories.id')
    .where('recordings.isAwaitingQuota', '=', true)
    .where('stories.status', '=', 'processing')
    .where('stories.deletedAt', 'is', null);
  if (!userId) return query.execute();

  const seatHolderIds = database
    .selectFrom('seats')
    .select('userId')
    .where('purchaserUserId', '=', userId);
  return query
    .where((builder) =>
      builder('recordings.chargedUserId', '=', userId).or(
        'recordings.chargedUserId',
        'in',
        seatHolderIds,
      ),
    )
    .execute();
}
