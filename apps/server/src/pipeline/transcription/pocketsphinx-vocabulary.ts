import { findDictionaryPhones, listPlainWords, predictPhones } from './pronunciations';
import type { VocabularyEntry } from './transcriber';

// The language model cannot be extended, so each name is added as another pronunciation of a common
// name and takes over that word's probabilities.
const CARRIER_WORDS = { person: 'john', place: 'chicago' } as const;
const FIRST_VARIANT_NUMBER = 10;
// Every variant adds false matches, and short ones add the most.
const MAX_VARIANT_COUNT = 100;
const MIN_PHONE_COUNT = 4;
const MIN_DICTIONARY_WORD_PHONE_COUNT = 6;

export interface NameVariant {
  /** The dictionary headword, such as "john(10)". */
  headword: string;
  phones: string[];
  spelling: string;
}

export async function listNameVariants(
  vocabulary: VocabularyEntry[],
  dictionary: string,
  signal: AbortSignal,
): Promise<NameVariant[]> {
  const variants: NameVariant[] = [];
  const seenTexts = new Set<string>();
  for (const { kind, spelling, soundsLike } of vocabulary.flatMap(splitPersonName)) {
    if (variants.length === MAX_VARIANT_COUNT) break;
    const spokenText = soundsLike ?? spelling;
    if (seenTexts.has(spokenText)) continue;
    seenTexts.add(spokenText);

    const words = listPlainWords(spokenText);
    const phones = await findPhones(words, dictionary, signal);
    const isDictionaryWord =
      !soundsLike && words.every((word) => findDictionaryPhones(dictionary, word));
    if (phones.length < (isDictionaryWord ? MIN_DICTIONARY_WORD_PHONE_COUNT : MIN_PHONE_COUNT))
      continue;
    const headword = `${CARRIER_WORDS[kind]}(${FIRST_VARIANT_NUMBER + variants.length})`;
    variants.push({ headword, phones, spelling });
  }
  return variants;
}

/**
 * Each word of a name is spoken on its own. A respelling with as many words as the name is paired with it
 * word by word; any other respelling belongs to the first name.
 */
function splitPersonName(entry: VocabularyEntry): VocabularyEntry[] {
  if (entry.kind !== 'person') return [entry];
  const nameWords = entry.spelling.match(/[\p{L}\p{M}][\p{L}\p{M}'’-]*/gu) ?? [];
  const respelledWords = entry.soundsLike?.split(/\s+/) ?? [];
  const respellings =
    respelledWords.length === nameWords.length ? respelledWords : [entry.soundsLike];
  return nameWords.map((spelling, index) => ({
    kind: entry.kind,
    spelling,
    soundsLike: respellings[index] ?? null,
  }));
}

async function findPhones(
  words: string[],
  dictionary: string,
  signal: AbortSignal,
): Promise<string[]> {
  const phones: string[] = [];
  for (const word of words) {
    phones.push(...(findDictionaryPhones(dictionary, word) ?? (await predictPhones(word, signal))));
  }
  return phones;
}
