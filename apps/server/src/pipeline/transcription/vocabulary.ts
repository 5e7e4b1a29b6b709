import type { Person, Relation } from '@oftentold/contracts';
import type { VocabularyEntry } from './transcriber';

// Reaches the teller's siblings, grandparents and grandchildren.
const CLOSE_RELATIVE_DISTANCE = 2;
const PRIORITY_PLACE_COUNT = 10;

interface VocabularyInput {
  tellerPersonId: string;
  persons: Pick<Person, 'id' | 'displayName' | 'aliases' | 'soundsLike'>[];
  relations: Pick<Relation, 'fromPersonId' | 'toPersonId'>[];
  /** Most relevant first. */
  placeNames: string[];
}

/** Orders close relatives, then the main places, then everyone and everywhere else. */
export function buildVocabulary(input: VocabularyInput): VocabularyEntry[] {
  const distances = calculateDistances(input.tellerPersonId, input.relations);
  const getDistance = (person: { id: string }): number =>
    distances.get(person.id) ?? Number.MAX_SAFE_INTEGER;
  const persons = input.persons.toSorted(
    (first, second) => getDistance(first) - getDistance(second),
  );
  const closeCount = persons.filter(
    (person) => getDistance(person) <= CLOSE_RELATIVE_DISTANCE,
  ).length;
  const places = input.placeNames.map((spelling): VocabularyEntry => ({
    kind: 'place',
    spelling,
    soundsLike: null,
  }));
  return [
    ...persons.slice(0, closeCount).flatMap(listPersonEntries),
    ...places.slice(0, PRIORITY_PLACE_COUNT),
    ...persons.slice(closeCount).flatMap(listPersonEntries),
    ...places.slice(PRIORITY_PLACE_COUNT),
  ];
}

function listPersonEntries(person: VocabularyInput['persons'][number]): VocabularyEntry[] {
  return [
    { kind: 'person', spelling: person.displayName, soundsLike: person.soundsLike },
    ...person.aliases.map((spelling): VocabularyEntry => ({
      kind: 'person',
      spelling,
      soundsLike: null,
    })),
  ];
}

/** Counts the relations between the teller and each connected person, breadth first. */
function calculateDistances(
  tellerPersonId: string,
  relations: VocabularyInput['relations'],
): Map<string, number> {
  const neighborIds = new Map<string, string[]>();
  for (const { fromPersonId, toPersonId } of relations) {
    neighborIds.set(fromPersonId, [...(neighborIds.get(fromPersonId) ?? []), toPersonId]);
    neighborIds.set(toPersonId, [...(neighborIds.get(toPersonId) ?? []), fromPersonId]);
  }
  const distances = new Map([[tellerPersonId, 0]]);
  // Iterating a Map also visits the entries that are added on the way.
  for (const [personId, distance] of distances) {
    for (const neighborId of neighborIds.get(personId) ?? []) {
      if (!distances.has(neighborId)) distances.set(neighborId, distance + 1);
    }
  }
  return distances;
}
