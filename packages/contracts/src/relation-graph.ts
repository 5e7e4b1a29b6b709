import type { Relation } from './persons';

export type RelationFields = Omit<Relation, 'id'>;

export type RelationErrorCode =
  'relation_to_self' | 'relation_duplicate' | 'relation_cycle' | 'parent_not_older';

/** A spouse relation has the same key in both directions. */
function getRelationKey({ kind, fromPersonId, toPersonId }: RelationFields): string {
  const personIds = [fromPersonId, toPersonId];
  return `${kind}:${(kind === 'spouse' ? personIds.sort() : personIds).join()}`;
}

/** An index of relations, for validating new ones one after another. */
export class RelationGraph {
  private readonly relationKeys = new Set<string>();
  private readonly childIdsByParentId = new Map<string, string[]>();

  constructor(relations: RelationFields[]) {
    for (const relation of relations) this.addRelation(relation);
  }

  addRelation(relation: RelationFields): void {
    const { kind, fromPersonId, toPersonId } = relation;
    this.relationKeys.add(getRelationKey(relation));
    if (kind !== 'parent') return;
    const childIds = this.childIdsByParentId.get(fromPersonId) ?? [];
    childIds.push(toPersonId);
    this.childIdsByParentId.set(fromPersonId, childIds);
  }

  /** Returns the reason why `candidate` cannot be added, ignoring birth years. */
  findError(candidate: RelationFields): RelationErrorCode | null {
    const { kind, fromPersonId, toPersonId } = candidate;
    if (fromPersonId === toPersonId) return 'relation_to_self';
    if (this.relationKeys.has(getRelationKey(candidate))) return 'relation_duplicate';
    return kind === 'parent' && this.isAncestor(toPersonId, fromPersonId) ? 'relation_cycle' : null;
  }

  private isAncestor(ancestorId: string, personId: string): boolean {
    const visitedIds = new Set([ancestorId]);
    // Iterating a Set also visits the entries that are added during the iteration.
    for (const parentId of visitedIds) {
      if (parentId === personId) return true;
      this.childIdsByParentId.get(parentId)?.forEach((childId) => visitedIds.add(childId));
    }
    return false;
  }
}
