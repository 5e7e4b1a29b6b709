import type { PersonClaim } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { PersonKey } from './person-repository';

export interface PersonLink extends PersonKey {
  userId: string;
}

export function listClaims(database: Database, familyId: string): Promise<PersonClaim[]> {
  return database
    .selectFrom('personClaims')
    .innerJoin('users', 'users.id', 'personClaims.userId')
    .innerJoin('persons', 'persons.id', 'personClaims.personId')
    .select(['personId', 'userId', 'users.displayName as userDisplayName'])
    .where('personClaims.familyId', '=', familyId)
    .where('persons.linkedUserId', 'is', null)
    .orderBy('userId')
    .execute();
}

/** A member has one claim in a family, so a new claim replaces the earlier one. */
export async function upsertClaim(database: Database, claim: PersonLink): Promise<void> {
  await database
    .insertInto('personClaims')
    .values(claim)
    .onConflict((conflict) =>
      conflict.columns(['familyId', 'userId']).doUpdateSet({ personId: claim.personId }),
    )
    .execute();
}

/** Returns false when the claim does not exist. */
export async function deleteClaim(database: Database, claim: PersonLink): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('personClaims')
    .where((builder) => builder.and(claim))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function clearLinkedUser(database: Database, personId: string): Promise<void> {
  await database
    .updateTable('persons')
    .set({ linkedUserId: null })
    .where('id', '=', personId)
    .execute();
}

/** Moves the user's link to `personId`, and deletes the claims by that user and for that person. */
export async function setLinkedUser(
  transaction: Database,
  { familyId, personId, userId }: PersonLink,
): Promise<void> {
  await transaction
    .updateTable('persons')
    .set({ linkedUserId: null })
    .where('familyId', '=', familyId)
    .where('linkedUserId', '=', userId)
    .execute();
  await transaction
    .updateTable('persons')
    .set({ linkedUserId: userId })
    .where('id', '=', personId)
    .execute();
  await transaction
    .deleteFrom('personClaims')
    .where('familyId', '=', familyId)
    .where((builder) => builder.or({ userId, personId }))
    .execute();
}
