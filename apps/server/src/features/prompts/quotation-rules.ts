import type { Prompt } from '@oftentold/contracts';

/**
 * Matches `formatPromptText` for the questions of `createMentionQuestion` and
 * `createVersionQuestion`. Quotation marks in a question that a member typed do not match.
 */
const QUOTING_PROMPT_PATTERN =
  /^(.+? (?:How do you remember it|What do you remember of (?:her|him|them))\?) “(.+)”$/s;

/** Separates a question from its quotation of another story. */
export function parsePromptText(promptText: string): Pick<Prompt, 'text' | 'quote'> {
  const [, text = promptText, quote = null] = QUOTING_PROMPT_PATTERN.exec(promptText) ?? [];
  return { text, quote };
}
