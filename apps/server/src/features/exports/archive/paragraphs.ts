import { joinSentences } from '@oftentold/contracts';
import { groupIntoParagraphs } from '../paragraphs';
import type { ArchiveSentence } from './archive-document';

/** Returns the sentences of each paragraph of the printed book. */
export function splitIntoParagraphs(sentences: ArchiveSentence[]): ArchiveSentence[][] {
  const texts = groupIntoParagraphs(sentences.map((entry) => ({ ...entry, isExcluded: false })));
  let endIndex = 0;
  return texts.map((text) => {
    const startIndex = endIndex;
    while (joinSentences(sentences.slice(startIndex, endIndex)) !== text) endIndex += 1;
    return sentences.slice(startIndex, endIndex);
  });
}
