import { KINSHIP_TERMS, KINSHIP_WORD } from '../people/kinship-terms';
import { createEndPattern, createPhrasePattern, createAlternation } from '../text/patterns';
import type { TokenRange } from '../text/token';
import { findMatches, getWord, getWordsBefore, type Transcript } from '../text/transcript';
import { DETERMINERS, MONTH, SEASON } from '../text/vocabulary';
import { EVENT_VERBS } from './event-verbs';
import { readComplement, readExtendedNounPhrase } from './phrase-reader';

/** A title is `prefix` followed by the teller's words in the token range. */
export interface TitleCandidate extends TokenRange {
  prefix: string;
  salience: number;
}

const MAX_TOPIC_WORD_COUNT = 7;
const ADVERBS = `(?:${createAlternation('first just then finally eventually actually all both also later always even soon had')} ){0,2}`;
const EVENT_VERB = `(?<verb>${[...EVENT_VERBS.keys()].toSorted((first, second) => second.length - first.length).join('|')})`;
const INCIDENT_VERB = `(?:${createAlternation(`
  died drowned emigrated disappeared proposed exploded collapsed flooded sank crashed escaped
  arrived closed opened ended froze burst`)}|had (?:polio|measles|pneumonia|malaria|scarlet fever)|went out(?= \\.)|passed away|burne?[dt] down|caught fire|blew (?:up|away|off)|
  broke (?:down|out)|ran (?:away|off)|got (?:out|loose|lost|stuck|married|sick)|came (?:home|back|down)|
  was (?:born|killed|shot|bombed|arrested|wounded|drafted|sold|stolen))`;
const SUBJECT = `(?:i|we|(?:my |our )?(?:\\w+ )??${KINSHIP_WORD}|(?:the|our|my) (?:\\w+ )?\\w+|(?!(?:he|she|they|it|you|that|who) )\\w+)`;

const TOPIC_PATTERN = createPhrasePattern(
  "(?:tell (?:you )?|talk |story |story (?:is|'s) |this is |this 1 (?:is|'s) )about|story of|(?<memory>never forget|(?<=i )(?:still |well |can |always )?remember)",
);
const OCCASION_PATTERN = createPhrasePattern(
  `(?<!(?:by|at|all|of|about) )the (?:day|night|time|year|summer|winter|morning|christmas)(?: that| when)? ${SUBJECT} (?:(?<incident>${INCIDENT_VERB}|(?:fell|came|stopped|left)(?= (?:\\.|we|i|it|and)(?![^ ])))|${EVENT_VERB})`,
);
const TELLER_EVENT_PATTERN = createPhrasePattern(
  `(?:(?:i|we|and i) ${ADVERBS}(?<passive>was |were )??|(?<=\\. |^)(?=born))${EVENT_VERB}`,
);
const INCIDENT_PATTERN = createPhrasePattern(
  `(?:(?:my |our )(?:\\w+ )??${KINSHIP_WORD}|(?:the|our|my) (?:\\w+ )?\\w+|${KINSHIP_WORD}|i(?= had [^b])) ${INCIDENT_VERB}`,
);
const RELATIVE_EVENT_PATTERN = createPhrasePattern(
  `(?:my |our |(?<=\\. |^))(?:\\w+ )??${KINSHIP_WORD} ${ADVERBS}${EVENT_VERB}`,
);
const DATED_EVENT_PATTERN = createPhrasePattern(
  `the (?:big |great )?(?!(?:${SEASON}|${MONTH}|end|start|beginning|middle|part|age|rest|year|day) )[a-z]+ of \\d{4}`,
);
const DETERMINER_PATTERN = createPhrasePattern('the|an?|my|our');
const HYPOTHETICAL_PATTERN = createEndPattern('if|unless|wish|wished|whether');

export function listTitleCandidates(transcript: Transcript): TitleCandidate[] {
  return [
    findTopics,
    findOccasions,
    findDatedEvents,
    findTellerEvents,
    findThirdPersonEvents,
    findNounPhrases,
  ].flatMap((findCandidates) => findCandidates(transcript));
}

/** "Let me tell you about the flood", "I'll never forget my first job". */
function findTopics(transcript: Transcript): TitleCandidate[] {
  return findMatches(transcript, TOPIC_PATTERN).flatMap(({ endIndex: startIndex, groups }) => {
    if (transcript.tokens[startIndex - 1]?.hasPauseAfter) return [];
    const endIndex = getWord(transcript, startIndex).endsWith('ing')
      ? readComplement(transcript, startIndex + 1)
      : readExtendedNounPhrase(transcript, startIndex, startIndex + MAX_TOPIC_WORD_COUNT);
    if (
      endIndex === null ||
      (KINSHIP_TERMS.has(getWord(transcript, endIndex - 1)) && groups.memory)
    )
      return [];
    return { startIndex, endIndex, prefix: '', salience: groups.memory ? 4.5 : 7 };
  });
}

/** "The night the barn burned down". */
function findOccasions(transcript: Transcript): TitleCandidate[] {
  return findMatches(transcript, OCCASION_PATTERN).flatMap((match) => {
    if (
      match.groups.incident === 'was born' &&
      getWord(transcript, match.startIndex + 1) === 'time'
    )
      return [];
    const isComplete =
      match.groups.incident !== undefined || EVENT_VERBS.get(match.groups.verb ?? '')?.isComplete;
    // An incident takes no object: "the year Anna was born my husband" ends at "born".
    const startsNextClause =
      match.groups.incident !== undefined && DETERMINERS.has(getWord(transcript, match.endIndex));
    const complementEndIndex = startsNextClause ? null : readComplement(transcript, match.endIndex);
    const endIndex = complementEndIndex ?? (isComplete ? match.endIndex : null);
    return endIndex === null
      ? []
      : { startIndex: match.startIndex, endIndex, prefix: '', salience: 6 };
  });
}

/** "The flood of 1955". */
function findDatedEvents(transcript: Transcript): TitleCandidate[] {
  return findMatches(transcript, DATED_EVENT_PATTERN).map(({ startIndex, endIndex }) => ({
    startIndex,
    endIndex,
    prefix: '',
    salience: 5,
  }));
}

/** "We moved to Athens" gives "Moving to Athens". */
function findTellerEvents(transcript: Transcript): TitleCandidate[] {
  return findMatches(transcript, TELLER_EVENT_PATTERN).flatMap((match) => {
    const { verb: past = '', passive } = match.groups;
    const verb = EVENT_VERBS.get(past);
    if (!verb || HYPOTHETICAL_PATTERN.test(getWordsBefore(transcript, match.startIndex))) return [];
    // A verb whose title form is its participle ("Posted to Aden") needs the passive voice.
    const isParticiple = verb.gerund === past;
    if (isParticiple && !passive && past !== 'born') return [];
    const endIndex =
      readComplement(transcript, match.endIndex) ?? (verb.isComplete ? match.endIndex : null);
    if (endIndex === null) return [];
    return {
      startIndex: match.endIndex,
      endIndex,
      prefix: passive ? past : verb.gerund,
      salience: verb.salience,
    };
  });
}

/** "My father emigrated" gives "When my father emigrated". */
function findThirdPersonEvents(transcript: Transcript): TitleCandidate[] {
  const incidents = findMatches(transcript, INCIDENT_PATTERN).map(({ startIndex, endIndex }) => ({
    startIndex,
    endIndex,
    prefix: 'when',
    salience: 3.5,
  }));
  const events = findMatches(transcript, RELATIVE_EVENT_PATTERN).flatMap((match) => {
    const endIndex = readComplement(transcript, match.endIndex);
    const salience = (EVENT_VERBS.get(match.groups.verb ?? '')?.salience ?? 0) - 1;
    return endIndex === null
      ? []
      : { startIndex: match.startIndex, endIndex, prefix: '', salience };
  });
  return [...incidents, ...events];
}

/** "The steam trains". These score highest only when the transcript repeats their words. */
function findNounPhrases(transcript: Transcript): TitleCandidate[] {
  return findMatches(transcript, DETERMINER_PATTERN).flatMap(({ startIndex }) => {
    const endIndex = readExtendedNounPhrase(
      transcript,
      startIndex,
      startIndex + MAX_TOPIC_WORD_COUNT,
    );
    if (endIndex === null) return [];
    const isFirst =
      getWord(transcript, startIndex + 1) === 'first' &&
      /^(?:my|our)$/.test(getWord(transcript, startIndex));
    if (isFirst) return { startIndex, endIndex, prefix: '', salience: 3 };
    // A story introduces "a fridge", and its title is "The fridge".
    return /^an?$/.test(getWord(transcript, startIndex))
      ? { startIndex: startIndex + 1, endIndex, prefix: 'the', salience: 0.5 }
      : { startIndex, endIndex, prefix: '', salience: 0.5 };
  });
}
