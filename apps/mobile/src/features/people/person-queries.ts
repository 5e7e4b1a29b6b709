import { type Person, routes, type Tree } from '@oftentold/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';

export const treeKeys = {
  tree: (familyId: string) => ['families', familyId, 'tree'] as const,
};

const NO_PERSONS: Person[] = [];

// A screen can hold many usePerson calls, so they share one index per response.
const personIndexes = new WeakMap<Person[], Map<string, Person>>();

export function getPersonsById(persons: Person[]): Map<string, Person> {
  const index = personIndexes.get(persons) ?? new Map(persons.map((person) => [person.id, person]));
  personIndexes.set(persons, index);
  return index;
}

export function useTreeQuery(): UseQueryResult<Tree> {
  const familyId = useFamilyId();
  const { callRoute } = useApi();
  return useQuery({
    queryKey: treeKeys.tree(familyId),
    queryFn: () => callRoute(routes.getTree, { params: { familyId } }),
  });
}

export function usePersonsById(): Map<string, Person> {
  return getPersonsById(useTreeQuery().data?.persons ?? NO_PERSONS);
}

/** Returns undefined while the tree is loading, and when it has no person with `personId`. */
export function usePerson(personId: string | null | undefined): Person | undefined {
  const personsById = usePersonsById();
  return personId ? personsById.get(personId) : undefined;
}
