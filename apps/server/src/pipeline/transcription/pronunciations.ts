import { runCommand } from './run-command';

// Flite's letter-to-sound program.
export const LETTER_TO_SOUND_COMMAND = 't2p';

/** Returns the lower-case ASCII words of a name, which is all that the English models can spell. */
export function listPlainWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const plainText = unaccentedText.replace(
    /[øłđðæœßþı’]/g,
    (letter) => PLAIN_LETTERS[letter] ?? letter,
  );
  return plainText.match(/[a-z][a-z']*/g) ?? [];
}

const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'th',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ı: 'i',
  '’': "'",
};

/** `dictionary` is the text of a CMU dictionary, with lines such as "lisbon L IH Z B AH N". */
export function findDictionaryPhones(dictionary: string, word: string): string[] | null {
  const lineIndex = dictionary.indexOf(`\n${word} `);
  if (lineIndex === -1) return null;
  return dictionary
    .slice(lineIndex, dictionary.indexOf('\n', lineIndex + 1))
    .split(' ')
    .slice(1);
}

export async function predictPhones(word: string, signal: AbortSignal): Promise<string[]> {
  // The output has pauses, stress digits and a separate schwa: "pau l ih1 z b ax n pau".
  const { stdout } = await runCommand(LETTER_TO_SOUND_COMMAND, [word], { signal });
  const phones = stdout.toUpperCase().match(/[A-Z]+/g) ?? [];
  return phones.filter((phone) => phone !== 'PAU').map((phone) => (phone === 'AX' ? 'AH' : phone));
}
