import { KINSHIP_TERMS } from '../people/kinship-terms';
import { createWordSet } from '../text/patterns';
import { SENTENCE_END, type TokenRange } from '../text/token';
import { getWord, type Transcript } from '../text/transcript';

const MAX_SUBJECT_DISTANCE = 7;
const FIRST_PERSON_WORDS = createWordSet('i id ive we wed weve us our');
const THIRD_PERSON_WORDS = createWordSet('he hed she shed they theyd');

/** Searches from `startIndex` in the direction of `step`, within one sentence. */
function findPersonIndex(transcript: Transcript, startIndex: number, step: 1 | -1): number | null {
  for (let distance = 0; distance < MAX_SUBJECT_DISTANCE; distance += 1) {
    const index = startIndex + step * distance;
    const word = getWord(transcript, index);
    if (word === SENTENCE_END) return null;
    if (FIRST_PERSON_WORDS.has(word) || THIRD_PERSON_WORDS.has(word) || KINSHIP_TERMS.has(word)) {
      return index;
    }
  }
  return null;
}

/** The pronoun or kinship word that a date is about: the nearest one before it, or else after it. */
function getSubjectWord(transcript: Transcript, { startIndex, endIndex }: TokenRange): string {
  const index =
    findPersonIndex(transcript, startIndex - 1, -1) ?? findPersonIndex(transcript, endIndex, 1);
  if (index === null) return '';
  // In "our father" the subject is the relative.
  const nextWord = getWord(transcript, index + 1);
  return KINSHIP_TERMS.has(nextWord) ? nextWord : getWord(transcript, index);
}

export function hasFirstPersonSubject(transcript: Transcript, range: TokenRange): boolean {
  return FIRST_PERSON_WORDS.has(getSubjectWord(transcript, range));
}

/** 1 for a date about a parent, 2 for a grandparent, and 0 when the subject is not an ancestor. */
export function countSubjectGenerations(transcript: Transcript, range: TokenRange): number {
  const [path = []] = KINSHIP_TERMS.get(getSubjectWord(transcript, range))?.paths ?? [];
  return path.every((step) => step === 'parent') ? path.length : 0;
}
