import type { VocabularyEntry } from './transcriber';

// Whisper keeps 223 tokens, and an unusual name takes about one token for every two bytes.
const MAX_PROMPT_SIZE_BYTES = 440;
const MIN_ECHOED_NAME_COUNT = 3;
const SEPARATOR = ', ';

/** Lists the names that fit. The most important come last, because Whisper truncates the start. */
export function buildWhisperPrompt(vocabulary: VocabularyEntry[]): string {
  // Whisper's tokenizer throws on text that spells a control token, such as <|endoftext|>.
  const names = new Set(vocabulary.map((entry) => entry.spelling.replaceAll('|', ' ')));
  const keptNames: string[] = [];
  let sizeBytes = 0;
  for (const name of names) {
    sizeBytes += Buffer.byteLength(name + SEPARATOR);
    if (sizeBytes > MAX_PROMPT_SIZE_BYTES) break;
    keptNames.unshift(name);
  }
  return keptNames.length > 0 ? `${keptNames.join(SEPARATOR)}.` : '';
}

/** Whisper sometimes repeats part of its prompt for a sound that is not a word. */
export function isPromptEcho(text: string, prompt: string): boolean {
  const names = text.trim().replace(/[.,]$/, '');
  return names.split(SEPARATOR).length >= MIN_ECHOED_NAME_COUNT && prompt.includes(names);
}
