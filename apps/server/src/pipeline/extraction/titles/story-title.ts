import { AMBIGUOUS_NAMES, GIVEN_NAMES } from '../people/given-names';
import { KINSHIP_TERMS } from '../people/kinship-terms';
import { POSSESSIVE, SENTENCE_END, type Token, type TokenRange } from '../text/token';
import { getOriginalText, isSentenceStart, type Transcript } from '../text/transcript';
import { CALENDAR_WORDS, FUNCTION_WORDS, isDictionaryWord } from '../text/vocabulary';
import { IRREGULAR_VERB_FORMS, VAGUE_NOUNS } from './event-verbs';
import { listTitleCandidates, type TitleCandidate } from './title-candidates';

const MAX_TITLE_LENGTH = 60;
const MAX_WHOLE_TEXT_TOKEN_COUNT = 7;
const MAX_TOPIC_SCORE = 3;
const NAME_BONUS = 0.75;
const LATE_POSITION_PENALTY = 2;
const QUESTION_PENALTY = 3;
const BARE_TITLE_PENALTY = 1;

/** A short phrase in the teller's words. Empty only for a transcript without words. */
export function createTitle(transcript: Transcript): string {
  const { tokens } = transcript;
  if (tokens.length === 0) return '';
  const wordCounts = new Map<string, number>();
  for (const token of tokens.filter(isTopicWord)) {
    wordCounts.set(getStem(token), (wordCounts.get(getStem(token)) ?? 0) + 1);
  }

  const titles = listTitleCandidates(transcript)
    .map((candidate) => ({ candidate, score: scoreCandidate(transcript, candidate, wordCounts) }))
    .toSorted((first, second) => second.score - first.score)
    .map(({ candidate }) => `${candidate.prefix} ${formatWords(transcript, candidate)}`.trim());
  const wholeText =
    tokens.length <= MAX_WHOLE_TEXT_TOKEN_COUNT ? [formatFirstSentence(transcript)] : [];
  const keyword = formatKeyword(transcript, wordCounts);
  const title =
    [...wholeText, ...titles].find((text) => text.length <= MAX_TITLE_LENGTH) ?? keyword;
  return capitalize(title);
}

function isTopicWord({ word }: Token): boolean {
  return (
    /^\p{L}{3}/u.test(word) &&
    ![FUNCTION_WORDS, VAGUE_NOUNS, IRREGULAR_VERB_FORMS].some((words) => words.has(word))
  );
}

function getStem({ word }: Token): string {
  return word.replace(/s$/, '');
}

function scoreCandidate(
  transcript: Transcript,
  candidate: TitleCandidate,
  wordCounts: Map<string, number>,
): number {
  const { tokens } = transcript;
  const topicWords = tokens.slice(candidate.startIndex, candidate.endIndex).filter(isTopicWord);
  // Relatives are named in most stories, so repeating their kinship word does not make a topic.
  const topicScore = [
    ...new Set(topicWords.filter(({ word }) => !KINSHIP_TERMS.has(word)).map(getStem)),
  ]
    .map((stem) => Math.log2(wordCounts.get(stem) ?? 1))
    .reduce((sum, score) => sum + score, 0);
  const hasName = topicWords.some(
    ({ word, isCased, isCapitalized }) =>
      !KINSHIP_TERMS.has(word) && (isCased ? isCapitalized : !isDictionaryWord(word)),
  );
  const isBare = candidate.prefix === '' && topicWords.length < 2;
  return (
    candidate.salience +
    Math.min(topicScore * 0.8, MAX_TOPIC_SCORE) +
    (hasName ? NAME_BONUS : 0) -
    (isBare ? BARE_TITLE_PENALTY : 0) -
    (LATE_POSITION_PENALTY * candidate.startIndex) / tokens.length -
    (tokens[candidate.startIndex]?.sentenceKind === 'statement' ? 0 : QUESTION_PENALTY)
  );
}

function formatWords(transcript: Transcript, { startIndex, endIndex }: TokenRange): string {
  let text = '';
  for (const [offset, token] of transcript.tokens.slice(startIndex, endIndex).entries()) {
    const previous = transcript.tokens[startIndex + offset - 1];
    const gap =
      transcript.sentenceTexts[token.sentenceIndex]?.slice(
        previous?.endOffset,
        token.startOffset,
      ) ?? '';
    const separator = /^(?:-|\. |)$/.test(gap) ? gap : ' ';
    text +=
      (offset === 0 ? '' : separator) +
      formatWord(token, isSentenceStart(transcript, startIndex + offset));
  }
  return text;
}

function formatWord(token: Token, startsSentence: boolean): string {
  const { word, text } = token;
  if (word === 'i') return 'I';
  if (/^\d{4}s?$/.test(word)) return word;
  if (startsSentence && FUNCTION_WORDS.has(word)) return text.toLowerCase();
  if (token.isCased || word === POSSESSIVE || FUNCTION_WORDS.has(word) || KINSHIP_TERMS.has(word))
    return text;
  const isName =
    CALENDAR_WORDS.has(word) ||
    AMBIGUOUS_NAMES.has(word) ||
    (GIVEN_NAMES.has(word) && !isDictionaryWord(word));
  return isName ? capitalize(text) : text;
}

function formatFirstSentence(transcript: Transcript): string {
  const endIndex = transcript.tokens.findIndex(({ word }) => word === SENTENCE_END);
  const range = { startIndex: 0, endIndex };
  return transcript.tokens[0]?.isCased
    ? getOriginalText(transcript, range)
    : formatWords(transcript, range);
}

/** The last resort: the most repeated word, and the longer one in a tie. */
function formatKeyword({ tokens }: Transcript, wordCounts: Map<string, number>): string {
  const scoreKeyword = (token: Token): number =>
    (wordCounts.get(getStem(token)) ?? 0) * MAX_TITLE_LENGTH + token.word.length;
  const [keyword] = tokens.toSorted((first, second) => scoreKeyword(second) - scoreKeyword(first));
  return [...(keyword?.text ?? '')].slice(0, MAX_TITLE_LENGTH).join('');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
