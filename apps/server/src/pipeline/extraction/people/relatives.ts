import type { FilingPerson } from '../../filing';
import type { FamilyGraph } from './family-graph';
import type { KinshipTerm } from './kinship-terms';

/** The relatives of `ownerId` whom the term can mean. A person of unknown gender may be either. */
export function listRelatives(
  graph: FamilyGraph,
  ownerId: string,
  term: KinshipTerm,
): FilingPerson[] {
  const excludedIds = term.excludedPath ? graph.followPath(ownerId, term.excludedPath) : [];
  return [...new Set(term.paths.flatMap((path) => graph.followPath(ownerId, path)))]
    .filter((id) => !excludedIds.includes(id))
    .flatMap((id) => graph.personById.get(id) ?? [])
    .filter(({ gender }) => term.gender === null || gender === null || gender === term.gender);
}

/** Applies `isMatch` unless it would leave nobody. */
export function narrowCandidates(
  candidates: FilingPerson[],
  isMatch: (person: FilingPerson) => boolean,
): FilingPerson[] {
  const matches = candidates.filter(isMatch);
  return matches.length > 0 ? matches : candidates;
}

/** Uses "older", "youngest", "first" or "maternal" to choose among several relatives. */
export function narrowByModifiers(
  graph: FamilyGraph,
  ownerId: string,
  modifiers: string,
  relatives: FilingPerson[],
): FilingPerson[] {
  const hasModifier = (words: string): boolean => new RegExp(`\\b(?:${words})\\b`).test(modifiers);
  const formerSpouseIds = graph.followPath(ownerId, ['former_spouse']);
  const isFormerMeant = hasModifier('first|former');
  const candidates = narrowCandidates(
    relatives,
    ({ id }) => formerSpouseIds.includes(id) === isFormerMeant,
  );

  if (hasModifier('maternal|paternal')) {
    const parentGender = hasModifier('maternal') ? 'female' : 'male';
    const sideIds = graph
      .followPath(ownerId, ['parent'])
      .filter((id) => graph.personById.get(id)?.gender === parentGender)
      .flatMap((id) => [...graph.followPath(id, ['parent']), ...graph.followPath(id, ['sibling'])]);
    return narrowCandidates(candidates, ({ id }) => sideIds.includes(id));
  }

  const birthYears = candidates.flatMap(({ birthYear }) => birthYear ?? []);
  if (birthYears.length < candidates.length) return candidates;
  const ownerBirthYear = graph.personById.get(ownerId)?.birthYear ?? NaN;
  const narrowByBirthYear = (isMatch: (birthYear: number) => boolean): FilingPerson[] =>
    narrowCandidates(candidates, ({ birthYear }) => birthYear !== null && isMatch(birthYear));
  if (hasModifier('oldest|eldest|first'))
    return narrowByBirthYear((year) => year === Math.min(...birthYears));
  if (hasModifier('youngest')) return narrowByBirthYear((year) => year === Math.max(...birthYears));
  if (hasModifier('older|elder|big')) return narrowByBirthYear((year) => year < ownerBirthYear);
  if (hasModifier('younger|little|baby|kid'))
    return narrowByBirthYear((year) => year > ownerBirthYear);
  return hasModifier('twin') ? narrowByBirthYear((year) => year === ownerBirthYear) : candidates;
}
