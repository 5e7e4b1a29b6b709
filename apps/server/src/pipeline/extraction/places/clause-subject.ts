import { createWordSet } from '../text/patterns';
import { SENTENCE_END } from '../text/token';
import { FUNCTION_WORDS, IRREGULAR_VERB_FORMS } from '../text/vocabulary';

const TELLER_WORDS = createWordSet('i id ive im we wed weve me us our you youd here');
const THIRD_PERSON_WORDS = createWordSet('he hed she shed they theyd who mine');
const BE_FORMS = createWordSet('is are was were');
/** The teller usually went where these relatives went. */
const HOUSEHOLD_WORDS = createWordSet(`
  mother mum mom mam ma mama mamma mammy father dad daddy da pa papa pappy parents family husband wife`);

/**
 * Whether the clause that ends with `wordsBefore` is about someone or something other than the
 * teller: "the wheat went to", "she had a son in". A clause without a subject is the teller's.
 */
export function hasOtherSubject(wordsBefore: string): boolean {
  const words = wordsBefore.split(' ');
  // In "my first stop was Lima" the subject is the place itself.
  if (BE_FORMS.has(words.at(-1) ?? SENTENCE_END)) return false;
  for (let index = words.length - 1; index >= 0; index -= 1) {
    const word = words[index] ?? SENTENCE_END;
    const nextWord = words[index + 1] ?? SENTENCE_END;
    if (word === SENTENCE_END || TELLER_WORDS.has(word)) return false;
    if (THIRD_PERSON_WORDS.has(word)) return true;
    const isNounSubject = isVerb(nextWord) && !isVerb(word) && !FUNCTION_WORDS.has(word);
    if (isNounSubject) return !HOUSEHOLD_WORDS.has(word) || BE_FORMS.has(nextWord);
  }
  return false;
}

function isVerb(word: string): boolean {
  return (
    BE_FORMS.has(word) || IRREGULAR_VERB_FORMS.has(word) || /^(?:had|has|would|.{3,}ed)$/.test(word)
  );
}
