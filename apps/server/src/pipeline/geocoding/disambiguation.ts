import { calculateDistanceKm } from '../../features/gazetteer/coordinates';
import type { GazetteerMatch } from '../../features/gazetteer/gazetteer-repository';
import {
  type DisambiguationContext,
  SAME_COUNTRY_BONUS,
  scoreAffinity,
  scoreFamiliarity,
  scoreProminence,
  isEnglishSpeaking,
} from './location-scores';
import type { PlaceReading } from './place-readings';

interface ScoredCandidate {
  location: GazetteerMatch;
  score: number;
  /** The part of `score` that already credits the location's country. */
  countryBonus: number;
}

const MAX_CONTEXT_BONUS = 3;
const MIN_CLEAR_MARGIN = 0.5;
const MIN_DECISIVE_MARGIN = 0.3;
const MIN_CITY_POPULATION = 100_000;
const MIN_UNSUPPORTED_POPULATION = 30_000;
const MIN_DISTINCT_DISTANCE_KM = 25;
const AMBIGUOUS_SUPPORT_FACTOR = 0.7;
const MAX_CANDIDATES_PER_NAME = 20;
const NEIGHBOUR_COUNT = 6;

/** Chooses one location for each name, so that the story's places lie together. Omits an undecided name. */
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
  const priors = [...readingByKey.values()].map(({ candidates }) =>
    rankCandidates(candidates, context),
  );
  // The second iteration lets several small towns that lie together outweigh their larger homonyms.
  const rankings = addSupport(priors, addSupport(priors, priors));
  const bestLocations = rankings.flatMap(([best]) => best?.location ?? []);
  return new Map(
    [...readingByKey.values()].flatMap(({ nameKey, statedArea }, index) => {
      const [best, second] = rankings[index] ?? [];
      if (!best || isTied(best, second)) return [];
      const otherLocations = bestLocations.filter((location) => location !== best.location);
      const lacksEvidence = !statedArea && isUnsupported(best.location, otherLocations, context);
      return lacksEvidence ? [] : [[nameKey, best.location] as const];
    }),
  );
}

/**
 * Almost any surname or misheard word is also the name of a small town somewhere. Such a town needs
 * evidence for its country, unless it is English-speaking and no other such country is in the story.
 */
function isUnsupported(
  location: GazetteerMatch,
  otherLocations: GazetteerMatch[],
  { knownPlaces, countryHints }: DisambiguationContext,
): boolean {
  if (location.kind !== 'town' || location.population >= MIN_UNSUPPORTED_POPULATION) return false;
  const hasCountryEvidence =
    countryHints.includes(location.countryCode) ||
    [...otherLocations, ...knownPlaces].some(
      ({ countryCode }) => countryCode === location.countryCode,
    );
  if (hasCountryEvidence) return false;
  return !isEnglishSpeaking(location) || otherLocations.some(isEnglishSpeaking);
}

/** Two distant towns score within `MIN_DECISIVE_MARGIN`. A wrong location is worse than none. */
function isTied(best: ScoredCandidate, second: ScoredCandidate | undefined): boolean {
  return (
    second !== undefined &&
    best.location.population < MIN_CITY_POPULATION &&
    best.score - second.score < MIN_DECISIVE_MARGIN &&
    calculateDistanceKm(best.location, second.location) > MIN_DISTINCT_DISTANCE_KM
  );
}

/** Ranks each name's candidates again, given how the names around it are ranked in `rankings`. */
function addSupport(
  priors: ScoredCandidate[][],
  rankings: ScoredCandidate[][],
): ScoredCandidate[][] {
  return priors.map((candidates, index) => {
    if (candidates.length < 2) return candidates;
    const neighbours = [
      ...rankings.slice(Math.max(index - NEIGHBOUR_COUNT, 0), index),
      ...rankings.slice(index + 1, index + 1 + NEIGHBOUR_COUNT),
    ];
    return candidates
      .map((candidate) => {
        const supports = neighbours.map((neighbour) =>
          calculateSupport(candidate.location, neighbour),
        );
        const bonus = Math.max(combineSupports(supports) - candidate.countryBonus, 0);
        return { ...candidate, score: candidate.score + bonus };
      })
      .toSorted(compareScores);
  });
}

function compareScores(first: ScoredCandidate, second: ScoredCandidate): number {
  return second.score - first.score;
}

function rankCandidates(
  candidates: GazetteerMatch[],
  context: DisambiguationContext,
): ScoredCandidate[] {
  return candidates
    .map((location) => {
      const familiarity = scoreFamiliarity(location, context);
      const score = scoreProminence(location, candidates) + familiarity;
      const countryBonus = Math.min(Math.max(familiarity, 0), SAME_COUNTRY_BONUS);
      return { location, score, countryBonus };
    })
    .toSorted(compareScores)
    .slice(0, MAX_CANDIDATES_PER_NAME);
}

/** How well another name fits `location`, minus the score that this reading of that name loses. */
function calculateSupport(location: GazetteerMatch, otherCandidates: ScoredCandidate[]): number {
  const bestScore = otherCandidates[0]?.score ?? 0;
  const isOtherAmbiguous = bestScore - (otherCandidates[1]?.score ?? -Infinity) < MIN_CLEAR_MARGIN;
  const supports = otherCandidates.map(
    (other) => scoreAffinity(location, other.location) - (bestScore - other.score),
  );
  return Math.max(0, ...supports) * (isOtherAmbiguous ? AMBIGUOUS_SUPPORT_FACTOR : 1);
}

/** The strongest support counts in full. Further ones count for proximity, not for sharing a country. */
function combineSupports(supports: number[]): number {
  const [maxSupport = 0, ...others] = supports.toSorted((first, second) => second - first);
  const additionalSupport = others.reduce(
    (sum, support) => sum + Math.max(support - SAME_COUNTRY_BONUS, 0) / 2,
    0,
  );
  return Math.min(maxSupport + additionalSupport, MAX_CONTEXT_BONUS);
}
