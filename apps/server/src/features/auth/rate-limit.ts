import { ApiError } from '@oftentold/contracts';
import dayjs from 'dayjs';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';

const RATE_LIMIT_WINDOW_MINUTES = 15;

/** The number of requests that one subject may make in a window. */
export const RATE_LIMITS = {
  codeRequestsPerEmail: 10,
  codeRequestsPerIpAddress: 200,
  signInAttemptsPerIpAddress: 400,
  inviteLookupsPerUser: 30,
  inviteLookupsPerIpAddress: 400,
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** Counts one request of `subject` in PostgreSQL, so the limit holds across API processes. */
export async function consumeRateLimit(
  { database, clock }: ServerDependencies,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  const endsAt = dayjs(now).add(RATE_LIMIT_WINDOW_MINUTES, 'minute').toDate();
  const isWindowOpen = sql`rate_limit_windows.ends_at > ${now}`;
  const { requestCount } = await database
    .insertInto('rateLimitWindows')
    .values({ key: `${limitName}:${subject}`, requestCount: 1, endsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isWindowOpen} then rate_limit_windows.request_count + 1 else 1 end`,
        endsAt: sql`case when ${isWindowOpen} then rate_limit_windows.ends_at else excluded.ends_at end`,
      }),
    )
    .returning('requestCount')
    .executeTakeFirstOrThrow();

  if (requestCount > RATE_LIMITS[limitName]) {
    throw new ApiError(
      'rate_limited',
      `requestCount ${requestCount} exceeds ${limitName} ${RATE_LIMITS[limitName]}`,
    );
  }
}

/** Reverses one `consumeRateLimit` for a request that the server failed to carry out. */
export async function refundRateLimit(
  database: Database,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rateLimitWindows')
    .set((builder) => ({ requestCount: builder('requestCount', '-', 1) }))
    .where('key', '=', `${limitName}:${subject}`)
    .execute();
}
