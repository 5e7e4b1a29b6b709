import {
  ApiError,
  convertToRelative,
  findRelativeError,
  includesRelative,
  listRelatives,
  type Person,
  type PersonChanges,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { listBirthYears } from './person-repository';
import { deleteRelations, insertRelatives, listRelations } from './relation-repository';
import { enqueueAffectedStoryRefiling } from './story-refiling-service';

/** The caller holds `lockTree`, and has not yet stored a changed `person.birthYear`. */
export async function applyRelativeChanges(
  transaction: Database,
  familyId: string,
  person: Pick<Person, 'id' | 'birthYear'>,
  { addedRelatives = [], removedRelatives = [] }: PersonChanges,
): Promise<void> {
  const persons = await listBirthYears(transaction, familyId);
  const relations = await listRelations(transaction, familyId);

  const personIds = new Set(persons.map(({ id }) => id));
  const unknownRelative = addedRelatives.find(({ personId }) => !personIds.has(personId));
  if (unknownRelative) {
    throw new ApiError('not_found', `Relative ${unknownRelative.personId} is not in this family`);
  }

  const removedRelations = relations.filter((relation) => {
    const relative = convertToRelative(person.id, relation);
    return relative !== null && includesRelative(removedRelatives, relative);
  });
  const remainingRelations = relations.filter((relation) => !removedRelations.includes(relation));

  const error = findRelativeError({
    person,
    relatives: [...listRelatives(person.id, remainingRelations), ...addedRelatives],
    tree: { persons, relations: remainingRelations },
  });
  if (error) {
    const { personId, role } = error.relative;
    const message = `personId ${personId} cannot be the ${role} of personId ${person.id}`;
    throw new ApiError(error.code, message, error.relative);
  }

  await deleteRelations(
    transaction,
    removedRelations.map(({ id }) => id),
  );
  await insertRelatives(transaction, { familyId, personId: person.id }, addedRelatives);

  const relativeIds = [...addedRelatives, ...removedRelatives]
    .map(({ personId }) => personId)
    .filter((personId) => personIds.has(personId));
  if (relativeIds.length === 0) return;
  await enqueueAffectedStoryRefiling(transaction, familyId, [person.id, ...relativeIds]);
}
