import type { Person } from '@oftentold/contracts';
import { getPersonsById, useTreeQuery } from '../people/person-queries';

const NO_PERSONS: Person[] = [];

export function usePersonsById(): Map<string, Person> {
  return getPersonsById(useTreeQuery().data?.persons ?? NO_PERSONS);
}
