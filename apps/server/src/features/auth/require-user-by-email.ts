import { ApiError, emailSchema } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { findUserByEmail, type UserRow } from './user-repository';

/** Resolves an address as an operator types it. */
export async function requireUserByEmail(database: Database, email: string): Promise<UserRow> {
  const user = await findUserByEmail(database, emailSchema.safeParse(email).data ?? email);
  if (!user) throw new ApiError('not_found', `No user has email ${email}`);
  return user;
}
