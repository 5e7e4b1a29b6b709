import type { Person } from '@oftentold/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useFamily } from '../../../infrastructure/session/family-context';
import { useStoredValue } from '../../../infrastructure/storage/use-stored-value';
import { getPersonsById } from '../../people/person-queries';

interface TellerChoice {
  /** Undefined only while the tree has no person. */
  teller: Person | undefined;
  chooseTeller(personId: string): void;
}

/** Prefers the route's teller, then the last one used, the user's own person, and anyone living. */
export function useTellerChoice(persons: Person[]): TellerChoice {
  const family = useFamily();
  const { tellerPersonId } = useLocalSearchParams<{ tellerPersonId?: string }>();
  const lastTeller = useStoredValue(`recording.lastTellerPersonId.${family.id}`);
  const personsById = getPersonsById(persons);
  const preferredTeller = [tellerPersonId, lastTeller.value, family.personId]
    .map((id) => (id ? personsById.get(id) : undefined))
    .find((person) => person !== undefined);

  return {
    teller: preferredTeller ?? persons.find((person) => !person.isDeceased) ?? persons[0],
    chooseTeller(personId) {
      lastTeller.setValue(personId);
      router.setParams({ tellerPersonId: undefined });
    },
  };
}
