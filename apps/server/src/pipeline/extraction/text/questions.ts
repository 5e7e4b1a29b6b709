import { createEndPattern, createStartPattern } from './patterns';
import type { SentenceKind, Token } from './token';

const OPENER = '(?:(?:and|so|now|but|well|okay|ok|mum|mom|dad|grandma|grandpa|nan) ){0,2}';
const QUESTION_PATTERN = createStartPattern(`${OPENER}(?:
  (?:did|didnt|do|dont|were|werent|have|can|could|would|are) you|
  (?:was|wasnt|is|isnt|did|didnt) (?:that|it|this|there|your|he|she)|
  (?:what|when|where|who|why|how)(?: old| long| many| year| else)? (?:did|do|was|were|is|about)|
  tell (?:me|us))`);
const TAG_QUESTION_PATTERN = createEndPattern(
  '(?:you know|you see|right|see|wasnt it|isnt it|didnt (?:we|i)|werent we|remember) \\.',
);
const CONFIRMATION_PATTERN = createStartPattern(
  "(?:oh |well )?(?:yes|yeah|yep|aye|right|exactly|correct|that (?:'s|is) right|thats right|it was \\.)",
);
const DENIAL_PATTERN = createStartPattern('(?:oh |well )?(?:no|nope|never|not)');
const MAX_UNPUNCTUATED_QUESTION_LENGTH = 25;

/** Classifies a sentence from its own tokens and those of the sentence that follows it. */
export function classifySentence(tokens: Token[], answerTokens: Token[]): SentenceKind {
  if (!isQuestion(tokens)) return 'statement';
  const answer = joinWords(answerTokens.slice(0, 5));
  if (CONFIRMATION_PATTERN.test(answer)) return 'confirmed_question';
  return DENIAL_PATTERN.test(answer) ? 'denied_question' : 'question';
}

function isQuestion(tokens: Token[]): boolean {
  const words = joinWords(tokens);
  if (QUESTION_PATTERN.test(words)) return tokens.length <= MAX_UNPUNCTUATED_QUESTION_LENGTH;
  const reportsSpeech = /\b(?:said|says|asked|thought)\b/.test(words);
  return tokens.at(-1)?.text === '?' && !reportsSpeech && !TAG_QUESTION_PATTERN.test(words);
}

function joinWords(tokens: Token[]): string {
  return tokens.map((token) => token.word).join(' ');
}
