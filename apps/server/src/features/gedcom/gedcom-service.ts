import { ApiError, type GedcomSummary, MAX_PERSONS_PER_FAMILY } from '@oftentold/contracts';
import type { MemberActor } from '../../infrastructure/http/authorization';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { lockTree } from '../persons/person-repository';
import {
  enqueueAffectedStoryRefiling,
  refileStoriesSuggesting,
} from '../persons/story-refiling-service';
import { enqueueGapDetection } from '../prompts/prompt-jobs';
import { getExistingTree, insertPlannedRows } from './gedcom-repository';
import { type GedcomTree, parseGedcomTree } from './gedcom-tree';
import { type ExistingTree, type ImportPlan, planImport } from './import-plan';

const EMPTY_TREE: ExistingTree = { persons: [], relations: [], personIdsByImportKey: new Map() };

function planAllowedImport(
  existing: ExistingTree,
  imported: GedcomTree,
): { plan: ImportPlan; summary: GedcomSummary } {
  const plan = planImport(existing, imported);
  const totalCount = existing.persons.length + plan.newPersons.length;
  if (totalCount > MAX_PERSONS_PER_FAMILY) {
    throw new ApiError(
      'limit_exceeded',
      `personCount ${totalCount} would exceed MAX_PERSONS_PER_FAMILY ${MAX_PERSONS_PER_FAMILY}`,
    );
  }
  const summary = {
    personCount: imported.persons.length,
    newPersonCount: plan.newPersons.length,
    newRelationCount: plan.newRelations.length,
    skippedRelationCount: plan.skippedRelationCount,
    displayNames: imported.persons.map((person) => person.displayName),
  };
  return { plan, summary };
}

/** Lists the persons who were already in the tree and gain a relation. */
function listRelinkedPersonIds({ newPersons, newRelations }: ImportPlan): string[] {
  const newPersonIds = new Set(newPersons.map((person) => person.id));
  return newRelations
    .flatMap(({ fromPersonId, toPersonId }) => [fromPersonId, toPersonId])
    .filter((personId) => !newPersonIds.has(personId));
}

/** The preview for a family without persons. */
export function checkGedcom(content: Buffer, now: Date): GedcomSummary {
  return planAllowedImport(EMPTY_TREE, parseGedcomTree(content, now.getUTCFullYear())).summary;
}

export async function previewGedcomImport(
  { database, clock }: ServerDependencies,
  familyId: string,
  content: Buffer,
): Promise<GedcomSummary> {
  const imported = parseGedcomTree(content, clock.getNow().getUTCFullYear());
  return planAllowedImport(await getExistingTree(database, familyId), imported).summary;
}

export function importGedcom(
  { database, clock }: ServerDependencies,
  actor: MemberActor,
  content: Buffer,
): Promise<GedcomSummary> {
  const imported = parseGedcomTree(content, clock.getNow().getUTCFullYear());
  return database.transaction().execute(async (transaction) => {
    await lockTree(transaction, actor.familyId);
    const { plan, summary } = planAllowedImport(
      await getExistingTree(transaction, actor.familyId),
      imported,
    );
    await insertPlannedRows(transaction, actor, plan);
    await refileStoriesSuggesting(transaction, actor.familyId, plan.newPersons);
    await enqueueAffectedStoryRefiling(transaction, actor.familyId, listRelinkedPersonIds(plan));
    await enqueueGapDetection(transaction, actor.familyId);
    return summary;
  });
}
