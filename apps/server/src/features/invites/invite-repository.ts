import type { Insertable, Selectable } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export interface InviteRow extends Selectable<Tables['invites']> {
  familyName: string;
  ownerName: string;
  personName: string | null;
  usedByName: string | null;
}

/** Newest first. */
export function listInviteRows(
  database: Database,
  filter: { familyId: string } | { code: string },
): Promise<InviteRow[]> {
  return database
    .selectFrom('invites')
    .innerJoin('families', 'families.id', 'invites.familyId')
    .innerJoin('users as owners', 'owners.id', 'families.ownerUserId')
    .leftJoin('persons', 'persons.id', 'invites.personId')
    .leftJoin('users as invitees', 'invitees.id', 'invites.usedBy')
    .selectAll('invites')
    .select([
      'families.name as familyName',
      'owners.displayName as ownerName',
      'persons.displayName as personName',
      'invitees.displayName as usedByName',
    ])
    .where((row) =>
      'code' in filter
        ? row('invites.code', '=', filter.code)
        : row('invites.familyId', '=', filter.familyId),
    )
    .orderBy('invites.createdAt', 'desc')
    .execute();
}

export async function insertInvite(
  database: Database,
  invite: Insertable<Tables['invites']>,
): Promise<void> {
  await database.insertInto('invites').values(invite).execute();
}

export async function markInviteUsed(
  database: Database,
  inviteId: string,
  usage: { usedBy: string; usedAt: Date },
): Promise<void> {
  await database.updateTable('invites').set(usage).where('id', '=', inviteId).execute();
}

export async function deleteInvite(database: Database, inviteId: string): Promise<void> {
  await database.deleteFrom('invites').where('id', '=', inviteId).execute();
}

export async function deleteInvitesExpiredBefore(
  database: Database,
  cutoffTime: Date,
): Promise<void> {
  await database.deleteFrom('invites').where('expiresAt', '<', cutoffTime).execute();
}

export function findPersonLink(
  database: Database,
  familyId: string,
  personId: string,
): Promise<{ linkedUserId: string | null } | undefined> {
  return database
    .selectFrom('persons')
    .select('linkedUserId')
    .where('familyId', '=', familyId)
    .where('id', '=', personId)
    .executeTakeFirst();
}
