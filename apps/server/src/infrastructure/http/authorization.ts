import { ApiError, idSchema, type MembershipRole } from '@oftentold/contracts';
import type { Database } from '../database/database';
import type { ServerDependencies } from '../server-dependencies';
import { hashSessionToken, renewSessionIfDue } from './sessions';

export interface UserActor {
  userId: string;
  sessionTokenHash: string;
}

export interface MemberActor extends UserActor {
  familyId: string;
  role: MembershipRole;
}

/** Resolves an `Authorization` header to its user. */
export async function requireUser(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  authorizationHeader: string | null | undefined,
): Promise<UserActor> {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader ?? '')?.[1];
  if (!token) throw new ApiError('unauthenticated', 'Authorization header has no bearer token');

  const now = clock.getNow();
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'tokenHash', 'expiresAt'])
    .where('tokenHash', '=', hashSessionToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', 'Session is unknown, revoked or expired');

  await renewSessionIfDue(database, session, now);
  return { userId: session.userId, sessionTokenHash: session.tokenHash };
}

/** Every family-scoped request passes here. A missing family and a foreign one get the same answer. */
export async function requireMembership(
  database: Database,
  { userId, familyId }: { userId: string; familyId: string },
): Promise<MembershipRole> {
  const membership = idSchema.safeParse(familyId).success
    ? await database
        .selectFrom('memberships')
        .select('role')
        .where('familyId', '=', familyId)
        .where('userId', '=', userId)
        .executeTakeFirst()
    : undefined;
  if (!membership) throw new ApiError('not_found', 'familyId names no family of the caller');
  return membership.role;
}
