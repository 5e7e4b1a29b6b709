import type { Person } from '@oftentold/contracts';

const nameCollator = new Intl.Collator();

function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function sortPersonsByName(persons: Person[]): Person[] {
  return [...persons].sort((first, second) =>
    nameCollator.compare(first.displayName, second.displayName),
  );
}

/** Keeps the persons whose names and aliases contain every word of `query`, ignoring accents. */
export function filterPersons(persons: Person[], query: string): Person[] {
  const queryWords = foldName(query).split(/\s+/).filter(Boolean);
  if (queryWords.length === 0) return persons;
  return persons.filter(({ displayName, aliases }) => {
    const names = foldName([displayName, ...aliases].join(' '));
    return queryWords.every((word) => names.includes(word));
  });
}

export function findPersonWithSameName(persons: Person[], name: string): Person | undefined {
  const foldedName = foldName(name.trim());
  return persons.find(({ displayName }) => foldName(displayName) === foldedName);
}
