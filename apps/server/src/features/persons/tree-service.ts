import type { Person, Tree } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { signMedia } from '../media/media-urls';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import { listClaims } from './person-link-repository';
import { listPersonRows, lockTree, type PersonRow } from './person-repository';
import { listRelations } from './relation-repository';

/** Runs `change` in a transaction under `lockTree`, and enqueues gap detection with it. */
export function changeTree<Result>(
  database: Database,
  familyId: string,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockTree(transaction, familyId);
    const result = await change(transaction);
    await enqueueGapDetection(transaction, familyId);
    return result;
  });
}

export function signPersonPhoto(
  dependencies: ServerDependencies,
  { userId }: MemberActor,
  person: PersonRow,
): Person {
  return { ...person, photo: person.photo && signMedia(dependencies, userId, person.photo) };
}

/** Reads one snapshot, so that no relation refers to a missing person. */
export function getTree(dependencies: ServerDependencies, actor: MemberActor): Promise<Tree> {
  return dependencies.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const personRows = await listPersonRows(transaction, actor.familyId);
      const claims = await listClaims(transaction, actor.familyId);
      return {
        persons: personRows.map((person) => signPersonPhoto(dependencies, actor, person)),
        relations: await listRelations(transaction, actor.familyId),
        claims: claims.filter(({ userId }) => actor.role === 'owner' || userId === actor.userId),
      };
    });
}
