import {
  MIN_SETTING_SCORE,
  type PlaceMention,
  UNLIKELY_POPULATION,
} from '../../geocoding/geocoder';
import { KINSHIP_TERMS } from '../people/kinship-terms';
import type { Token } from '../text/token';
import { countWords, getWord, type Transcript } from '../text/transcript';
import {
  FUNCTION_WORDS,
  IRREGULAR_VERB_FORMS,
  isProperNoun,
  PREPOSITIONS,
} from '../text/vocabulary';
import { GENERIC_NOUNS } from './event-verbs';
import { listTitleCandidates, type TitleCandidate } from './title-candidates';
import { capitalizeText, formatFirstSentence, formatWords, MAX_TITLE_LENGTH } from './title-format';

const MAX_WHOLE_TEXT_TOKEN_COUNT = 7;
const MAX_TOPIC_SCORE = 3;
const MAX_GENERIC_WORD_COUNT = 3;
const MIN_ANNOUNCED_SALIENCE = 5;
const LIFE_EVENT_SALIENCE = 4;
const MIN_EVENT_SALIENCE = 2;
const MIN_EVENT_SCORE = 2.25;
const MIN_TOPIC_COUNT = 3;
const NAME_BONUS = 0.75;
const LATE_POSITION_PENALTY = 2;
const QUESTION_PENALTY = 3;
const SINGLE_NOUN_PENALTY = 1;

interface StoryTitle {
  title: string;
  isTitleWeak: boolean;
}

/** A short phrase in the teller's words. Empty only for a transcript without words. */
export function createTitle(transcript: Transcript, placeMentions: PlaceMention[]): StoryTitle {
  const { tokens } = transcript;
  if (tokens.length === 0) return { title: '', isTitleWeak: false };
  const wholeText = tokens.length <= MAX_WHOLE_TEXT_TOKEN_COUNT && formatFirstSentence(transcript);
  if (wholeText && wholeText.length <= MAX_TITLE_LENGTH)
    return { title: capitalizeText(wholeText), isTitleWeak: false };

  const wordCounts = new Map<string, number>();
  for (const token of tokens.filter(isTopicWord)) {
    wordCounts.set(getStem(token), (wordCounts.get(getStem(token)) ?? 0) + 1);
  }
  const settings = placeMentions.filter((mention) => isNamedSetting(transcript, mention));
  const settingPhrase = formatOnlySetting(transcript, settings);
  const [best] = listTitleCandidates(transcript)
    .map((candidate) => {
      const setting = isGeneric(transcript, candidate) ? settingPhrase : '';
      const words = [candidate.prefix, formatWords(transcript, candidate), setting];
      const score = scoreCandidate(transcript, candidate, wordCounts);
      return { ...candidate, text: words.filter(Boolean).join(' '), score };
    })
    .filter(({ text }) => text.length <= MAX_TITLE_LENGTH)
    .toSorted((first, second) => second.score - first.score);
  return {
    title: capitalizeText(best?.text ?? formatKeyword(transcript, wordCounts)),
    isTitleWeak: !best || !(isSalientEvent(best) || isRecurringTopic(transcript, best, wordCounts)),
  };
}

function isSalientEvent({ salience, score }: { salience: number; score: number }): boolean {
  return (
    salience >= LIFE_EVENT_SALIENCE || (salience >= MIN_EVENT_SALIENCE && score >= MIN_EVENT_SCORE)
  );
}

/** The phrase's last word occurs `MIN_TOPIC_COUNT` times, and is not a name or a kinship word. */
function isRecurringTopic(
  { tokens }: Transcript,
  { endIndex }: TitleCandidate,
  wordCounts: Map<string, number>,
): boolean {
  const head = tokens[endIndex - 1];
  if (!head || isName(head) || KINSHIP_TERMS.has(head.word)) return false;
  return (wordCounts.get(getStem(head)) ?? 0) >= MIN_TOPIC_COUNT;
}

/** "Getting married" or "My first job" is not specific to one story. */
function isGeneric({ tokens }: Transcript, candidate: TitleCandidate): boolean {
  const words = tokens.slice(candidate.startIndex, candidate.endIndex);
  const isShort = words.length + countWords(candidate.prefix) <= MAX_GENERIC_WORD_COUNT;
  return (
    isShort &&
    candidate.salience < MIN_ANNOUNCED_SALIENCE &&
    !words.some((token) => isName(token) || PREPOSITIONS.has(token.word))
  );
}

function isNamedSetting(transcript: Transcript, mention: PlaceMention): boolean {
  const { startIndex, endIndex, settingScore, minPopulation } = mention;
  return (
    settingScore >= MIN_SETTING_SCORE &&
    minPopulation < UNLIKELY_POPULATION &&
    getWord(transcript, startIndex - 1) !== 'the' &&
    transcript.tokens.slice(startIndex, endIndex).every(isName)
  );
}

/** "in Leeds", when that is the only place that the teller says they were in. */
function formatOnlySetting(transcript: Transcript, settings: PlaceMention[]): string {
  const [name, ...otherNames] = new Set(
    settings.map((setting) => formatWords(transcript, setting)),
  );
  const isPlainSetting = settings.some(
    ({ startIndex }) => getWord(transcript, startIndex - 1) === 'in',
  );
  return isPlainSetting && otherNames.length === 0 ? `in ${name}` : '';
}

function isName({ word, isCased, isCapitalized }: Token): boolean {
  if (KINSHIP_TERMS.has(word) || FUNCTION_WORDS.has(word)) return false;
  return isCased ? isCapitalized : isProperNoun(word);
}

function isTopicWord({ word }: Token): boolean {
  return (
    /^\p{L}{3}/u.test(word) &&
    ![FUNCTION_WORDS, GENERIC_NOUNS, IRREGULAR_VERB_FORMS].some((words) => words.has(word))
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
  const hasName = topicWords.some(isName);
  const isSingleNoun = candidate.salience < 1 && topicWords.length < 2;
  return (
    candidate.salience +
    Math.min(topicScore * 0.8, MAX_TOPIC_SCORE) +
    (hasName ? NAME_BONUS : 0) -
    (isSingleNoun ? SINGLE_NOUN_PENALTY : 0) -
    (LATE_POSITION_PENALTY * candidate.startIndex) / tokens.length -
    (tokens[candidate.startIndex]?.sentenceKind === 'statement' ? 0 : QUESTION_PENALTY)
  );
}

/** The fallback: the most repeated word, and the longer one in a tie. */
function formatKeyword({ tokens }: Transcript, wordCounts: Map<string, number>): string {
  const scoreKeyword = (token: Token): number =>
    (wordCounts.get(getStem(token)) ?? 0) * MAX_TITLE_LENGTH + token.word.length;
  const [keyword] = tokens.toSorted((first, second) => scoreKeyword(second) - scoreKeyword(first));
  return [...(keyword?.text ?? '')].slice(0, MAX_TITLE_LENGTH).join('');
}
