import { ApiError, type Family, type Member } from '@oftentold/contracts';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type FamilyRow = Selectable<Tables['families']>;

export interface MembershipKey {
  familyId: string;
  userId: string;
}

/** Serializes changes to the family's members, owner and invites. */
export function lockFamily(transaction: Database, familyId: string): Promise<FamilyRow> {
  return transaction
    .selectFrom('families')
    .selectAll()
    .where('id', '=', familyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `No family has id ${familyId}`));
}

/** In the order in which the user joined them. */
export function listUserFamilies(database: Database, userId: string): Promise<Family[]> {
  return database
    .selectFrom('memberships')
    .innerJoin('families', 'families.id', 'memberships.familyId')
    .leftJoin('persons', (join) =>
      join
        .onRef('persons.familyId', '=', 'memberships.familyId')
        .onRef('persons.linkedUserId', '=', 'memberships.userId'),
    )
    .select([
      'families.id',
      'families.name',
      'families.ownerUserId',
      'memberships.role',
      'persons.id as personId',
    ])
    .where('memberships.userId', '=', userId)
    .orderBy('memberships.joinedAt')
    .execute();
}

export async function listMembers(database: Database, familyId: string): Promise<Member[]> {
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('persons', (join) =>
      join
        .onRef('persons.familyId', '=', 'memberships.familyId')
        .onRef('persons.linkedUserId', '=', 'memberships.userId'),
    )
    .select([
      'memberships.userId',
      'users.displayName',
      'memberships.role',
      'memberships.joinedAt',
      'persons.id as personId',
    ])
    .where('memberships.familyId', '=', familyId)
    .orderBy((row) => row('memberships.role', '=', 'owner'), 'desc')
    .orderBy('memberships.joinedAt')
    .execute();
  return rows.map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export async function insertFamily(
  transaction: Database,
  family: { name: string; ownerUserId: string },
): Promise<string> {
  const { id } = await transaction
    .insertInto('families')
    .values(family)
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('memberships')
    .values({ familyId: id, userId: family.ownerUserId, role: 'owner' })
    .execute();
  return id;
}

export async function updateFamilyName(
  database: Database,
  familyId: string,
  name: string,
): Promise<void> {
  await database.updateTable('families').set({ name }).where('id', '=', familyId).execute();
}

export async function deleteFamily(database: Database, familyId: string): Promise<void> {
  await database.deleteFrom('families').where('id', '=', familyId).execute();
}

export async function insertMember(database: Database, membership: MembershipKey): Promise<void> {
  await database
    .insertInto('memberships')
    .values({ ...membership, role: 'member' })
    .execute();
}

/** The foreign keys also free the member's seat and unlink their Person. */
export async function deleteMember(
  database: Database,
  { familyId, userId }: MembershipKey,
): Promise<void> {
  await database
    .deleteFrom('memberships')
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .execute();
}

export async function updateOwner(
  transaction: Database,
  { familyId, userId }: MembershipKey,
): Promise<void> {
  const updateMemberships = transaction.updateTable('memberships').where('familyId', '=', familyId);
  // Two statements, because the unique index on the owner role is checked row by row.
  await updateMemberships.set({ role: 'member' }).where('role', '=', 'owner').execute();
  await updateMemberships.set({ role: 'owner' }).where('userId', '=', userId).execute();
  await transaction
    .updateTable('families')
    .set({ ownerUserId: userId })
    .where('id', '=', familyId)
    .execute();
}

/** Makes the owner the recorder of the user's stories, except those told by `retainedTellerPersonId`. */
export async function transferStoriesToOwner(
  database: Database,
  { familyId, userId }: MembershipKey,
  retainedTellerPersonId: string | null,
): Promise<void> {
  await database
    .updateTable('stories')
    .set({
      recordedByUserId: database
        .selectFrom('families')
        .select('ownerUserId')
        .where('id', '=', familyId),
    })
    .where('familyId', '=', familyId)
    .where('recordedByUserId', '=', userId)
    .where('tellerPersonId', 'is distinct from', retainedTellerPersonId)
    .execute();
}
