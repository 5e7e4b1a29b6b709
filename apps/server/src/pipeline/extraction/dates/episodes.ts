import type { Transcript } from '../text/transcript';
import type { DateCandidate } from './date-candidate';

/** A run of sentences about one period. */
interface Episode {
  sentenceIndex: number;
  tokenCount: number;
  candidates: DateCandidate[];
}

const MIN_ANCHOR_WEIGHT = 0.6;
const MIN_YEARS_APART = 8;
/** About a minute of speech. Anything shorter is an aside, not a story of its own. */
const MIN_EPISODE_TOKEN_COUNT = 140;

/** Divides a recording wherever it moves to a clearly different time and stays there. */
export function listEpisodes(transcript: Transcript, candidates: DateCandidate[]): Episode[] {
  const anchors = candidates.filter((candidate) => candidate.weight >= MIN_ANCHOR_WEIGHT);
  const startIndexes = [0];
  let period = anchors[0];
  for (const anchor of anchors) {
    if (!period || !areYearsApart(period, anchor)) continue;
    const currentPeriod = period;
    const startIndex = findEpisodeStart(transcript, anchor.startIndex);
    const returnIndex =
      anchors.find(
        (other) => other.startIndex > anchor.startIndex && !areYearsApart(currentPeriod, other),
      )?.startIndex ?? transcript.tokens.length;
    if (returnIndex - startIndex < MIN_EPISODE_TOKEN_COUNT) continue;
    if (startIndex - (startIndexes.at(-1) ?? 0) >= MIN_EPISODE_TOKEN_COUNT)
      startIndexes.push(startIndex);
    period = anchor;
  }

  return startIndexes.map((startIndex, index) => {
    const endIndex = startIndexes[index + 1] ?? transcript.tokens.length;
    return {
      sentenceIndex: transcript.tokens[startIndex]?.sentenceIndex ?? 0,
      tokenCount: endIndex - startIndex,
      candidates: candidates.filter(
        (candidate) => candidate.startIndex >= startIndex && candidate.startIndex < endIndex,
      ),
    };
  });
}

/** The first episode, unless another is more than twice as long. */
export function chooseMainEpisode(episodes: Episode[]): Episode | undefined {
  const longestEpisode = episodes.toSorted(
    (first, second) => second.tokenCount - first.tokenCount,
  )[0];
  return episodes.find((episode) => episode.tokenCount * 2 >= (longestEpisode?.tokenCount ?? 0));
}

function areYearsApart(first: DateCandidate, second: DateCandidate): boolean {
  const gap = Math.max(second.yearStart - first.yearEnd, first.yearStart - second.yearEnd);
  return gap >= MIN_YEARS_APART;
}

/** The start of the sentence at `tokenIndex`, or of the question that the sentence answers. */
function findEpisodeStart({ tokens }: Transcript, tokenIndex: number): number {
  const sentenceIndex = tokens[tokenIndex]?.sentenceIndex;
  const previousTokenIndex = tokens
    .slice(0, tokenIndex)
    .findLastIndex(
      (token) => token.sentenceIndex !== sentenceIndex && token.sentenceKind === 'statement',
    );
  return previousTokenIndex + 1;
}
