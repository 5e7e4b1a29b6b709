import type { Location } from '@oftentold/contracts';
import { calculateDistanceKm } from '../../features/gazetteer/coordinates';
import type { GazetteerMatch } from '../../features/gazetteer/gazetteer-repository';
import { isInside, type PlaceReading } from './place-readings';

export interface DisambiguationContext {
  knownPlaces: Location[];
  countryHints: string[];
}

interface ScoredCandidate {
  location: GazetteerMatch;
  score: number;
}

// Scores are powers of ten of population: a bonus of 1 outweighs a town that is ten times larger.
const ENGLISH_SPEAKING_COUNTRIES = new Set(['US', 'GB', 'AU', 'CA', 'IE', 'NZ']);
const ENGLISH_SPEAKING_BONUS = 0.5;
const ALTERNATE_NAME_PENALTY = 0.6;
const SMALL_TOWN_POPULATION = 10_000;
const SMALL_TOWN_PENALTY = 0.3;
const COUNTY_PENALTY = 0.7;
const NAMESAKE_CITY_POPULATION = 100_000;
const NAMESAKE_AREA_PENALTY = 1.5;
const KNOWN_PLACE_BONUS = 4;
const HINT_BONUS = 0.4;
const MAX_HINT_BONUS = 0.8;
const MAX_CONTEXT_BONUS = 2.2;
const MAX_CANDIDATES_PER_NAME = 12;

/** Chooses one location for each name, so that the story's places lie together. */
export function chooseLocations(
  readings: PlaceReading[],
  context: DisambiguationContext,
): Map<string, GazetteerMatch> {
  // A name that is qualified once means the same place throughout.
  const readingByKey = new Map<string, PlaceReading>();
  for (const reading of readings) {
    const previous = readingByKey.get(reading.nameKey);
    if (
      !previous ||
      (!previous.statedArea &&
        (reading.statedArea || reading.candidates.length > previous.candidates.length))
    ) {
      readingByKey.set(reading.nameKey, reading);
    }
  }
  const names = [...readingByKey].map(([nameKey, { candidates }]) => ({
    nameKey,
    candidates: rankCandidates(candidates, context),
  }));

  const locationByKey = new Map<string, GazetteerMatch>();
  for (const { nameKey, candidates } of names) {
    const otherNames = names.filter((other) => other.nameKey !== nameKey && candidates.length > 1);
    const [best] = candidates
      .map(({ location, score }) => {
        const supports = otherNames.map((other) => calculateSupport(location, other.candidates));
        return { location, score: score + combineSupports(supports) };
      })
      .toSorted(compareScores);
    if (best) locationByKey.set(nameKey, best.location);
  }
  return locationByKey;
}

function compareScores(first: ScoredCandidate, second: ScoredCandidate): number {
  return second.score - first.score;
}

function rankCandidates(
  candidates: GazetteerMatch[],
  context: DisambiguationContext,
): ScoredCandidate[] {
  return candidates
    .map((location) => ({
      location,
      score: scoreProminence(location, candidates) + scoreFamiliarity(location, context),
    }))
    .toSorted(compareScores)
    .slice(0, MAX_CANDIDATES_PER_NAME);
}

function scoreProminence(location: GazetteerMatch, namesakes: GazetteerMatch[]): number {
  const { kind, population, isPrimary, areaCode, countryCode } = location;
  // "Lisbon" and "Washington" mean the city sooner than the district or the state.
  const hasNamesakeTown = namesakes.some(
    (other) =>
      other.kind === 'town' &&
      other.isPrimary &&
      (isInside(other, location) ||
        (other.population >= NAMESAKE_CITY_POPULATION && other.countryCode === countryCode)),
  );
  const isLargeState =
    kind === 'region' &&
    ENGLISH_SPEAKING_COUNTRIES.has(countryCode) &&
    areaCode.split('.').length === 2;
  const isOutrankedByTown = isLargeState
    ? namesakes.some(
        (other) =>
          other.kind === 'town' &&
          other.countryCode === countryCode &&
          other.population >= NAMESAKE_CITY_POPULATION,
      )
    : kind === 'region' && hasNamesakeTown;
  return (
    Math.log10(population + 500) +
    (ENGLISH_SPEAKING_COUNTRIES.has(countryCode) || kind === 'country'
      ? ENGLISH_SPEAKING_BONUS
      : 0) -
    (isPrimary ? 0 : ALTERNATE_NAME_PENALTY) -
    (population < SMALL_TOWN_POPULATION ? SMALL_TOWN_PENALTY : 0) -
    (kind === 'region' && !isLargeState ? COUNTY_PENALTY : 0) -
    (isOutrankedByTown ? NAMESAKE_AREA_PENALTY : 0)
  );
}

function scoreFamiliarity(
  location: GazetteerMatch,
  { knownPlaces, countryHints }: DisambiguationContext,
): number {
  if (knownPlaces.some(({ gazetteerId }) => gazetteerId === location.id)) return KNOWN_PLACE_BONUS;
  const hintCount = countryHints.filter(
    (countryCode) => countryCode === location.countryCode,
  ).length;
  const nearness = knownPlaces.map(({ lat, lng, countryCode }) =>
    lat === null || lng === null || countryCode !== location.countryCode
      ? 0
      : scoreDistance(calculateDistanceKm(location, { lat, lng })),
  );
  return Math.max(Math.min(hintCount * HINT_BONUS, MAX_HINT_BONUS), ...nearness);
}

/** How well another name fits `location`, less what it costs to read that name in a less likely way. */
function calculateSupport(location: GazetteerMatch, otherCandidates: ScoredCandidate[]): number {
  const bestScore = otherCandidates[0]?.score ?? 0;
  return Math.max(
    0,
    ...otherCandidates.map(
      (other) => scoreAffinity(location, other.location) - (bestScore - other.score),
    ),
  );
}

/** The strongest support counts in full, and each further one a little. */
function combineSupports(supports: number[]): number {
  const strongest = Math.max(0, ...supports);
  const total = supports.reduce((sum, support) => sum + support, 0);
  return Math.min(strongest + (total - strongest) / 4, strongest * 1.5, MAX_CONTEXT_BONUS);
}

function scoreAffinity(first: GazetteerMatch, second: GazetteerMatch): number {
  if (first.countryCode !== second.countryCode || first.id === second.id) return 0;
  if (isInside(first, second) || isInside(second, first)) {
    return first.kind === 'country' || second.kind === 'country' ? 1.2 : 1.6;
  }
  return scoreDistance(
    first.kind === 'town' && second.kind === 'town' ? calculateDistanceKm(first, second) : Infinity,
  );
}

/** For two places in the same country. */
function scoreDistance(distanceKm: number): number {
  if (distanceKm <= 70) return 1.8;
  return distanceKm <= 250 ? 1 : 0.6;
}
