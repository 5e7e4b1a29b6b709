import { type Account, ApiError, type Family, MAX_FAMILIES_PER_USER } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { convertToUser, getUser, lockUser } from '../auth/user-repository';
import { insertFamily, listUserFamilies, type MembershipKey } from './family-repository';

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const user = await getUser(database, userId);
  return { user: convertToUser(user), families: await listUserFamilies(database, userId) };
}

export async function getUserFamily(
  database: Database,
  { familyId, userId }: MembershipKey,
): Promise<Family> {
  const family = (await listUserFamilies(database, userId)).find(({ id }) => id === familyId);
  if (!family)
    throw new ApiError('not_found', `userId ${userId} is not a member of familyId ${familyId}`);
  return family;
}

export function requireFamilyCapacity(families: Family[]): void {
  if (families.length >= MAX_FAMILIES_PER_USER) {
    throw new ApiError(
      'too_many_families',
      `The user has reached MAX_FAMILIES_PER_USER ${MAX_FAMILIES_PER_USER}`,
    );
  }
}

export function createFamily(database: Database, userId: string, name: string): Promise<Family> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    requireFamilyCapacity(await listUserFamilies(transaction, userId));
    const familyId = await insertFamily(transaction, { name, ownerUserId: userId });
    return getUserFamily(transaction, { familyId, userId });
  });
}
