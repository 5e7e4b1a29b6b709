import type { Person, Residence } from '@oftentold/contracts';

/** A person born longer ago than this is treated as deceased, and their decades end there. */
export const ASSUMED_LIFESPAN_YEARS = 120;

export type Lifespan = Pick<Person, 'birthYear' | 'deathYear' | 'isDeceased'>;

/** What gap detection knows about one person. Deleted stories are not in it. */
export interface LifeRecord extends Lifespan, Pick<Person, 'id' | 'displayName' | 'gender'> {
  /** The stories that the person told. `placeName` is a story's first place. */
  stories: { yearStart: number | null; placeName: string | null }[];
  /** Other tellers' stories that name the person, newest first. */
  mentions: { storyId: string; tellerName: string }[];
  residences: (Residence & { placeName: string })[];
}

export function isRemembrance({ isDeceased, birthYear }: Lifespan, currentYear: number): boolean {
  return isDeceased || (birthYear !== null && currentYear - birthYear > ASSUMED_LIFESPAN_YEARS);
}
