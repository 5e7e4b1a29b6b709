import { createEndPattern, createStartPattern } from './patterns';
import { SENTENCE_END, type SentenceKind, type Token } from './token';

const DISCOURSE_MARKERS =
  '(?:(?:and|so|now|but|well|okay|ok|mum|mom|dad|grandma|grandpa|nan) ){0,2}';
const QUESTION_PATTERN = createStartPattern(`${DISCOURSE_MARKERS}(?:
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
const ANSWER_WORD_PATTERN = /^(?:yes|yeah|yep|no|nope|oh|well)$/;
const MIN_QUESTION_LENGTH = 3;
const MAX_UNPUNCTUATED_QUESTION_LENGTH = 14;

/** Sets `sentenceKind` on the tokens of a question. `nextTokens` are the following sentence's. */
export function markQuestion(tokens: Token[], nextTokens: Token[]): Token[] {
  const questionLength = countQuestionTokens(tokens);
  if (questionLength === 0) return tokens;
  const answerTokens = questionLength < tokens.length ? tokens.slice(questionLength) : nextTokens;
  const sentenceKind = classifyQuestion(joinWords(answerTokens.slice(0, 5)));
  return tokens.map((token, index) =>
    index < questionLength ? { ...token, sentenceKind } : token,
  );
}

function classifyQuestion(answer: string): SentenceKind {
  if (CONFIRMATION_PATTERN.test(answer)) return 'confirmed_question';
  return DENIAL_PATTERN.test(answer) ? 'denied_question' : 'question';
}

/** The number of leading tokens that form a question. Without punctuation, the answer can be in the same sentence. */
function countQuestionTokens(tokens: Token[]): number {
  const words = joinWords(tokens);
  if (!QUESTION_PATTERN.test(words)) {
    const reportsSpeech = /\b(?:said|says|asked|thought)\b/.test(words);
    const isQuestion =
      tokens.at(-1)?.text === '?' && !reportsSpeech && !TAG_QUESTION_PATTERN.test(words);
    return isQuestion ? tokens.length : 0;
  }
  const endIndex = tokens.findIndex(({ word }) => word === SENTENCE_END) + 1;
  if (tokens[0]?.isCased) return endIndex;
  const answerIndex = tokens.findIndex(
    ({ word }, index) => index >= MIN_QUESTION_LENGTH && ANSWER_WORD_PATTERN.test(word),
  );
  return Math.min(answerIndex < 0 ? endIndex : answerIndex, MAX_UNPUNCTUATED_QUESTION_LENGTH);
}

function joinWords(tokens: Token[]): string {
  return tokens.map((token) => token.word).join(' ');
}
