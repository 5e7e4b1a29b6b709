import {
  ApiError,
  MAX_ALIASES_PER_PERSON,
  type Person,
  planPersonMerge,
} from '@oftentold/contracts';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { setLinkedUser } from './person-link-repository';
import { moveRowsToPerson, replaceStoryReferences } from './person-reference-repository';
import {
  deletePersonRow,
  lockPersonForDeletion,
  requireLockedPersonRow,
  requirePersonRow,
  updatePersonFields,
} from './person-repository';
import { requireVersion } from './person-service';
import { insertRelatives, listRelations } from './relation-repository';
import { enqueueAffectedStoryRefiling, refileToldStories } from './story-refiling-service';
import { changeTree, signPersonPhoto } from './tree-service';

interface MergeRequest {
  personId: string;
  version: number;
  duplicatePersonId: string;
  duplicateVersion: number;
}

export async function mergePersons(
  dependencies: ServerDependencies,
  actor: MemberActor,
  request: MergeRequest,
): Promise<Person> {
  const { familyId } = actor;
  const targetKey = { familyId, personId: request.personId };
  const duplicateKey = { familyId, personId: request.duplicatePersonId };

  const personRow = await changeTree(dependencies.database, familyId, async (transaction) => {
    const target = await requireLockedPersonRow(transaction, targetKey);
    const duplicate = await lockPersonForDeletion(transaction, duplicateKey);
    if (target.id === duplicate.id) {
      throw new ApiError('invalid_request', 'duplicatePersonId must differ from personId');
    }
    requireVersion(target, request.version);
    requireVersion(duplicate, request.duplicateVersion);

    const plan = planPersonMerge(target, duplicate, await listRelations(transaction, familyId));
    if (plan.errorCode) {
      throw new ApiError(plan.errorCode, `personId ${duplicate.id} cannot merge into ${target.id}`);
    }
    if (plan.fields.aliases.length > MAX_ALIASES_PER_PERSON) {
      throw new ApiError(
        'limit_exceeded',
        `The merged aliases exceed MAX_ALIASES_PER_PERSON ${MAX_ALIASES_PER_PERSON}`,
      );
    }

    for (const { id, birthYear } of [target, duplicate]) {
      if (birthYear !== plan.fields.birthYear) await refileToldStories(transaction, id);
    }
    await moveRowsToPerson(transaction, duplicate.id, target.id);
    await replaceStoryReferences(transaction, { familyId, personId: duplicate.id }, target.id);
    await deletePersonRow(transaction, duplicate.id);
    await insertRelatives(transaction, targetKey, plan.addedRelatives);
    await updatePersonFields(transaction, target.id, plan.fields);
    if (plan.linkedUserId) {
      await setLinkedUser(transaction, { ...targetKey, userId: plan.linkedUserId });
    }
    await enqueueAffectedStoryRefiling(transaction, familyId, [target.id]);
    return requirePersonRow(transaction, targetKey);
  });
  return signPersonPhoto(dependencies, actor, personRow);
}
