import type { Person } from '@oftentold/contracts';
import { peopleText } from './people-text';

export type LifeYears = Pick<Person, 'birthYear' | 'deathYear'>;

/** Returns `b. 1940`, `d. 2019` or `1936–2019`, or null when both years are unknown. */
export function formatLifeYears({ birthYear, deathYear }: LifeYears): string | null {
  if (birthYear === null) {
    return deathYear === null ? null : peopleText('diedYear', { year: deathYear });
  }
  if (deathYear === null) return peopleText('bornYear', { year: birthYear });
  return peopleText('lifeYears', { birthYear, deathYear });
}

export function formatStoryCount(count: number): string {
  return peopleText('storyCount', { count });
}

/** Returns the accessibility label of a person: name, years and story count. */
export function describePerson({ displayName, birthYear, deathYear, storyCount }: Person): string {
  return [
    displayName,
    birthYear !== null && peopleText('spokenBornYear', { year: birthYear }),
    deathYear !== null && peopleText('spokenDiedYear', { year: deathYear }),
    formatStoryCount(storyCount),
  ]
    .filter(Boolean)
    .join(', ');
}
