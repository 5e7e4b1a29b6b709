import type { TextPart } from '@oftentold/contracts';
import { foldText } from '../gazetteer/name-key';

const LEADING_CONTEXT_LENGTH = 50;
const MAX_SNIPPET_LENGTH = 160;

// Splits words as the SQL function to_search_vector does.
const UNSPACED_CHARACTER = String.raw`[\u3040-\u30ff\u3400-\u9fff]`;
const WORD_PATTERN = new RegExp(
  String.raw`(${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{M}\p{N}])+)`,
  'u',
);

/** Returns words and the text between them in turn, with the words at the odd indexes. */
function splitAtWords(text: string): string[] {
  return text.split(WORD_PATTERN);
}

export function listFoldedWords(text: string): string[] {
  return splitAtWords(text)
    .filter((_part, index) => index % 2 === 1)
    .map(foldText)
    .filter((word) => word !== '');
}

/** Returns the first sentence that holds the most `terms`, or null when none holds any. */
export function findBestSentenceIndex(sentenceTexts: string[], terms: string[]): number | null {
  let bestIndex: number | null = null;
  let bestTermCount = 0;
  for (const [index, text] of sentenceTexts.entries()) {
    // Folding a sentence once costs far less than folding each of its words.
    const foldedText = foldText(text);
    if (!terms.some((term) => foldedText.includes(term))) continue;

    const words = listFoldedWords(text);
    const termCount = terms.filter((term) => words.some((word) => word.startsWith(term))).length;
    if (termCount === terms.length && termCount > 0) return index;
    if (termCount > bestTermCount) [bestIndex, bestTermCount] = [index, termCount];
  }
  return bestIndex;
}

function markMatches(text: string, terms: string[]): TextPart[] {
  return splitAtWords(text).map((part, index) => ({
    text: part,
    isMatch: index % 2 === 1 && terms.some((term) => foldText(part).startsWith(term)),
  }));
}

/** Returns the longest run at the start of `parts` that fits `maxLength`. */
function takeParts(parts: TextPart[], maxLength: number): TextPart[] {
  let length = 0;
  return parts.filter((part) => (length += part.text.length) <= maxLength);
}

function mergeAdjacentParts(parts: TextPart[]): TextPart[] {
  const mergedParts: TextPart[] = [];
  for (const part of parts.filter(({ text }) => text !== '')) {
    const previousPart = mergedParts.at(-1);
    if (previousPart?.isMatch === part.isMatch) previousPart.text += part.text;
    else mergedParts.push({ ...part });
  }
  return mergedParts;
}

/** Marks the words that start with one of `terms`, and shortens `text` around the first of them. */
export function createSnippet(text: string, terms: string[]): TextPart[] {
  const parts = markMatches(text, terms);
  if (text.length <= MAX_SNIPPET_LENGTH) return mergeAdjacentParts(parts);

  const matchIndex = Math.max(
    0,
    parts.findIndex((part) => part.isMatch),
  );
  const leadingParts = takeParts(parts.slice(0, matchIndex).reverse(), LEADING_CONTEXT_LENGTH);
  const startIndex = matchIndex - leadingParts.length;
  const shownParts = takeParts(parts.slice(startIndex), MAX_SNIPPET_LENGTH);
  const isEndOmitted = startIndex + shownParts.length < parts.length;

  return mergeAdjacentParts([
    { text: startIndex > 0 ? '…' : '', isMatch: false },
    ...shownParts,
    { text: isEndOmitted ? '…' : '', isMatch: false },
  ]);
}
