import { getDecade } from '@oftentold/contracts';
import type { FiledDate } from '../../filing';
import { getOriginalText, type Transcript } from '../text/transcript';
import type { DateCandidate } from './date-candidate';

/** Weaker evidence leaves the story undated, since a wrong chapter is worse than none. */
const MIN_WEIGHT = 0.45;
/** A story is dated by its beginning, so each later date counts for less than the one before. */
const ORDER_DECAY = 0.4;
const MIN_ORDER_FACTOR = 0.2;
const SUPPORT_FACTOR = 0.5;
const MAX_RESTATEMENT_DISTANCE = 25;

/** The date at which the story begins. `candidates` are in order of position. */
export function chooseStoryDate(
  transcript: Transcript,
  candidates: DateCandidate[],
): FiledDate | null {
  const usableCandidates = candidates.filter((candidate) => candidate.weight >= MIN_WEIGHT);
  const scoreByDecade = new Map<number, number>();
  let orderFactor = 1;
  for (const candidate of usableCandidates) {
    const decade = getDecade(candidate.yearStart);
    const score = candidate.weight * Math.max(orderFactor, MIN_ORDER_FACTOR);
    orderFactor *= 1 - ORDER_DECAY * candidate.weight;
    const previousScore = scoreByDecade.get(decade);
    scoreByDecade.set(decade, previousScore ? previousScore + score * SUPPORT_FACTOR : score);
  }
  const bestScore = Math.max(...scoreByDecade.values());
  const firstCandidate = usableCandidates.find(
    ({ yearStart }) => scoreByDecade.get(getDecade(yearStart)) === bestScore,
  );
  if (!firstCandidate) return null;

  const selectedCandidate =
    usableCandidates.find((candidate) => isMorePrecise(candidate, firstCandidate)) ??
    firstCandidate;
  const { yearStart, yearEnd, isApproximate } = selectedCandidate;
  return {
    yearStart,
    yearEnd,
    isApproximate,
    evidence: getOriginalText(transcript, selectedCandidate),
  };
}

/** "During the war, in 1943" and "I was five, so it was 1950" state one date twice. */
function isMorePrecise(candidate: DateCandidate, inferred: DateCandidate): boolean {
  const isNearby = Math.abs(candidate.startIndex - inferred.startIndex) <= MAX_RESTATEMENT_DISTANCE;
  const tolerance = isNearby ? 1 : 0;
  return (
    inferred.weight < 1 &&
    candidate.weight > inferred.weight &&
    candidate.yearStart >= inferred.yearStart - tolerance &&
    candidate.yearEnd <= inferred.yearEnd + tolerance
  );
}
