import { createWordSet } from '../text/patterns';
import { POSSESSIVE, type Token, type TokenRange } from '../text/token';
import type { Transcript } from '../text/transcript';
import { CALENDAR_WORDS, FUNCTION_WORDS } from '../text/vocabulary';

const MAX_NAME_TOKEN_COUNT = 4;
const CONNECTORS = createWordSet('upon on of de del la le do da am el es al and sur');
const NAME_ENDINGS = createWordSet(`${POSSESSIVE} county`);

/** Every run of words that could be a place name: capitalized ones, or any in uncased text. */
export function listNameRanges({ tokens }: Transcript, excludedIndexes: Set<number>): TokenRange[] {
  const ranges: TokenRange[] = [];
  for (const [startIndex, firstToken] of tokens.entries()) {
    const canStart =
      isNameWord(firstToken) ||
      (firstToken.word === 'us' && tokens[startIndex - 1]?.word === 'the');
    if (!canStart) continue;
    for (const [offset, token] of tokens
      .slice(startIndex, startIndex + MAX_NAME_TOKEN_COUNT)
      .entries()) {
      const index = startIndex + offset;
      if (excludedIndexes.has(index)) break;
      if (offset === 0 || isNameWord(token) || NAME_ENDINGS.has(token.word))
        ranges.push({ startIndex, endIndex: index + 1 });
      else if (!CONNECTORS.has(token.word)) break;
      if (token.hasPauseAfter) break;
    }
  }
  return ranges;
}

export function isNameWord(token: Token | undefined): boolean {
  if (!token || (token.isCased && !token.isCapitalized)) return false;
  return (
    /^\p{L}/u.test(token.word) && !FUNCTION_WORDS.has(token.word) && !CALENDAR_WORDS.has(token.word)
  );
}
