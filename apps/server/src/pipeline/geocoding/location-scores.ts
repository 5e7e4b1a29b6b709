import type { Location } from '@oftentold/contracts';
import { calculateDistanceKm } from '../../features/gazetteer/coordinates';
import type { GazetteerMatch } from '../../features/gazetteer/gazetteer-repository';
import { isInside } from './place-readings';

export interface DisambiguationContext {
  knownPlaces: Location[];
  countryHints: string[];
}

// Scores are powers of ten of population: a bonus of 1 outweighs a town that is ten times larger.
export const SAME_COUNTRY_BONUS = 0.6;
const ENGLISH_SPEAKING_COUNTRIES = new Set(['US', 'GB', 'AU', 'CA', 'IE', 'NZ']);
const SAME_FOREIGN_COUNTRY_BONUS = 1.2;
const ENGLISH_SPEAKING_BONUS = 0.5;
const ALTERNATE_NAME_PENALTY = 1;
const SMALL_TOWN_POPULATION = 10_000;
const SMALL_TOWN_PENALTY = 0.3;
const MINOR_REGION_PENALTY = 0.7;
const HOMONYM_CITY_POPULATION = 100_000;
const HOMONYM_AREA_PENALTY = 1.5;
const KNOWN_PLACE_BONUS = 4;
const HINT_BONUS = 0.4;
const MAX_HINT_BONUS = 1;
/** Said alone, "Rome" is the capital even to a teller who lives near Rome, Georgia. */
const WORLD_CITY_POPULATION = 1_000_000;
const WORLD_CITY_BONUS = 0.7;

/** How likely the name is to mean `location`, with no context. */
export function scoreProminence(location: GazetteerMatch, homonyms: GazetteerMatch[]): number {
  const { kind, population, isPrimary } = location;
  return (
    Math.log10(population + 500) +
    (kind === 'town' && !isEnglishSpeaking(location) && population >= WORLD_CITY_POPULATION
      ? WORLD_CITY_BONUS
      : 0) +
    (isEnglishSpeaking(location) || kind === 'country' ? ENGLISH_SPEAKING_BONUS : 0) -
    (isPrimary ? 0 : ALTERNATE_NAME_PENALTY) -
    (population < SMALL_TOWN_POPULATION ? SMALL_TOWN_PENALTY : 0) -
    (kind === 'region' ? calculateRegionPenalty(location, homonyms) : 0)
  );
}

export function isEnglishSpeaking({ countryCode }: GazetteerMatch): boolean {
  return ENGLISH_SPEAKING_COUNTRIES.has(countryCode);
}

/** "Lisbon" and "Washington" mean the city more often than the district or the state. */
function calculateRegionPenalty(region: GazetteerMatch, homonyms: GazetteerMatch[]): number {
  const isState = isEnglishSpeaking(region) && region.areaCode.split('.').length === 2;
  const hasHomonymTown = homonyms.some(
    (other) =>
      other.kind === 'town' &&
      other.countryCode === region.countryCode &&
      (other.population >= HOMONYM_CITY_POPULATION || (!isState && isInside(other, region))),
  );
  return (isState ? 0 : MINOR_REGION_PENALTY) + (hasHomonymTown ? HOMONYM_AREA_PENALTY : 0);
}

/** How well `location` fits the family's other places and the teller's variety of English. */
export function scoreFamiliarity(
  location: GazetteerMatch,
  { knownPlaces, countryHints }: DisambiguationContext,
): number {
  if (knownPlaces.some(({ gazetteerId }) => gazetteerId === location.id)) return KNOWN_PLACE_BONUS;
  const hintCount = countryHints.filter(
    (countryCode) => countryCode === location.countryCode,
  ).length;
  const proximity = knownPlaces.map(({ lat, lng, countryCode }) =>
    lat === null || lng === null || countryCode !== location.countryCode
      ? 0
      : scoreDistance(calculateDistanceKm(location, { lat, lng })),
  );
  const familiarity = Math.max(Math.min(hintCount * HINT_BONUS, MAX_HINT_BONUS), ...proximity);
  // A small English-speaking town is unlikely when all hints are for other countries.
  const isContradicted =
    familiarity === 0 &&
    countryHints.length > 0 &&
    isEnglishSpeaking(location) &&
    location.population < HOMONYM_CITY_POPULATION;
  return isContradicted ? -ENGLISH_SPEAKING_BONUS : familiarity;
}

/** How likely two locations are to appear in one story. */
export function scoreAffinity(first: GazetteerMatch, second: GazetteerMatch): number {
  if (first.countryCode !== second.countryCode || first.id === second.id) return 0;
  if (isInside(first, second) || isInside(second, first)) {
    return first.kind === 'country' || second.kind === 'country' ? 1.2 : 1.6;
  }
  const areTowns = first.kind === 'town' && second.kind === 'town';
  const proximity = scoreDistance(areTowns ? calculateDistanceKm(first, second) : Infinity);
  return Math.max(proximity, isEnglishSpeaking(first) ? 0 : SAME_FOREIGN_COUNTRY_BONUS);
}

/** For two places in the same country. */
function scoreDistance(distanceKm: number): number {
  if (distanceKm <= 70) return 1.8;
  return distanceKm <= 250 ? 1.1 : SAME_COUNTRY_BONUS;
}
