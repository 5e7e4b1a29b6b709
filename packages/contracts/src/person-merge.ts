import {
  convertToRelation,
  findYearError,
  listRelatives,
  normalizePersonFields,
  type YearErrorCode,
} from './person-rules';
import type { Person, PersonFields, Relative } from './persons';
import { type RelationFields, RelationGraph } from './relation-graph';

export type MergeErrorCode = YearErrorCode | 'relation_cycle' | 'person_already_linked';

export type MergedPerson = PersonFields & Pick<Person, 'id' | 'linkedUserId'>;

export interface PersonMergePlan {
  fields: PersonFields;
  linkedUserId: string | null;
  /** The relatives that the target gains from the duplicate. */
  addedRelatives: Relative[];
  errorCode: MergeErrorCode | null;
}

function mergeFields(target: PersonFields, duplicate: PersonFields): PersonFields {
  return normalizePersonFields({
    displayName: target.displayName,
    aliases: [...target.aliases, duplicate.displayName, ...duplicate.aliases],
    birthYear: target.birthYear ?? duplicate.birthYear,
    deathYear: target.deathYear ?? duplicate.deathYear,
    gender: target.gender ?? duplicate.gender,
    isDeceased: target.isDeceased || duplicate.isDeceased,
    soundsLike: target.soundsLike ?? duplicate.soundsLike,
    language: target.language ?? duplicate.language,
  });
}

/** The app previews this plan and the server applies it. Where both have a value, `target` wins. */
export function planPersonMerge(
  target: MergedPerson,
  duplicate: MergedPerson,
  relations: RelationFields[],
): PersonMergePlan {
  const fields = mergeFields(target, duplicate);
  const areBothLinked = target.linkedUserId !== null && duplicate.linkedUserId !== null;
  let errorCode: MergeErrorCode | null = areBothLinked
    ? 'person_already_linked'
    : findYearError(fields, Infinity);

  const retainedRelations = relations.filter(
    ({ fromPersonId, toPersonId }) => fromPersonId !== duplicate.id && toPersonId !== duplicate.id,
  );
  const graph = new RelationGraph(retainedRelations);
  const addedRelatives: Relative[] = [];
  for (const relative of listRelatives(duplicate.id, relations)) {
    const relation = convertToRelation(target.id, relative);
    const relationError = graph.findError(relation);
    const isOwnAncestor = relationError === 'relation_to_self' && relation.kind === 'parent';
    if (relationError === 'relation_cycle' || isOwnAncestor) errorCode ??= 'relation_cycle';
    if (relationError) continue;
    graph.addRelation(relation);
    addedRelatives.push(relative);
  }

  const linkedUserId = target.linkedUserId ?? duplicate.linkedUserId;
  return { fields, linkedUserId, addedRelatives, errorCode };
}
