import { ApiError } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import {
  clearLinkedUser,
  deleteClaim,
  type PersonLink,
  setLinkedUser,
  upsertClaim,
} from './person-link-repository';
import {
  hasToldStories,
  type PersonKey,
  type PersonRow,
  requireLockedPersonRow,
} from './person-repository';
import { changeTree } from './tree-service';

function requireUnlinked({ id, linkedUserId }: PersonRow): void {
  if (linkedUserId === null) return;
  throw new ApiError('person_already_linked', `personId ${id} is linked to another member`);
}

/** A linked teller may delete their stories, so that link needs the owner's approval. */
export async function applySelfLink(
  transaction: Database,
  { familyId, userId, role }: MemberActor,
  person: PersonRow,
  isSelf: boolean,
): Promise<void> {
  const link = { familyId, userId, personId: person.id };
  const isLinked = person.linkedUserId === userId;

  if (!isSelf) {
    await deleteClaim(transaction, link);
    if (isLinked) await clearLinkedUser(transaction, person.id);
    return;
  }
  if (isLinked) return;

  requireUnlinked(person);
  const needsApproval = role !== 'owner' && (await hasToldStories(transaction, person.id));
  await (needsApproval ? upsertClaim(transaction, link) : setLinkedUser(transaction, link));
}

export function resolvePersonClaim(
  { database }: ServerDependencies,
  claim: PersonLink,
  isApproved: boolean,
): Promise<void> {
  return changeTree(database, claim.familyId, async (transaction) => {
    const person = await requireLockedPersonRow(transaction, claim);
    if (!(await deleteClaim(transaction, claim))) {
      throw new ApiError('not_found', `userId ${claim.userId} has no claim to ${claim.personId}`);
    }
    if (!isApproved) return;
    requireUnlinked(person);
    await setLinkedUser(transaction, claim);
  });
}

export function unlinkPerson({ database }: ServerDependencies, key: PersonKey): Promise<void> {
  return changeTree(database, key.familyId, async (transaction) => {
    const person = await requireLockedPersonRow(transaction, key);
    await clearLinkedUser(transaction, person.id);
  });
}
