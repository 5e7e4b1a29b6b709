import type { NameSpan, PersonSuggestion, StoryPerson } from '@oftentold/contracts';
import type { Filing } from '../../filing';
import { createEndPattern, createStartPattern } from '../text/patterns';
import { getWordsAfter, getWordsBefore, type Transcript } from '../text/transcript';
import type { PersonMention } from './person-mention';

const MAX_SUGGESTION_COUNT = 6;
const MAX_SUGGESTED_CANDIDATE_COUNT = 8;

const PRESENT_PREFIX_PATTERN = createEndPattern(
  '(?:with|me and|i and|beside|next to|(?:i|we) (?:told|asked|begged|met|gave|took|helped|visited|married|found|saw|said to))(?: my| our)?(?: \\w+ and)?',
);
const PRESENT_SUFFIX_PATTERN = createStartPattern(`
  and (?:i|me|myself)|(?:and (?:my )?\\w+ )?(?:
  (?:would |used to )?(?:took|take|gave|drove|drive|brought|taught|showed|sent|met|picked|carried|woke|held|told|asked) (?:me|us)|
  said|shouted|laughed|cried|smiled|came|sat|stood|walked|ran|looked|(?:was|were) (?:there|with|sitting|standing|waiting|driving))`);

export function summarizePersons(
  transcript: Transcript,
  allMentions: PersonMention[],
  tellerPersonId: string,
): Pick<Filing, 'persons' | 'nameSpans' | 'personSuggestions'> {
  const mentions = allMentions.filter(
    ({ startIndex }) => transcript.tokens[startIndex]?.sentenceKind !== 'denied_question',
  );
  const personById = new Map<string, StoryPerson>();
  const nameSpans: NameSpan[] = [];
  for (const mention of mentions) {
    const personId = mention.candidates.length === 1 ? mention.candidates[0]?.id : undefined;
    if (personId === undefined || personId === tellerPersonId) continue;
    const isPresent =
      personById.get(personId)?.role === 'present' || isParticipant(transcript, mention);
    personById.set(personId, { personId, role: isPresent ? 'present' : 'mentioned' });
    const nameSpan = createNameSpan(transcript, mention, personId);
    if (nameSpan && !isOverlappingSpan(nameSpans.at(-1), nameSpan)) nameSpans.push(nameSpan);
  }
  return {
    persons: [...personById.values()],
    nameSpans,
    personSuggestions: listSuggestions(mentions, personById),
  };
}

function isParticipant(transcript: Transcript, { startIndex, endIndex }: PersonMention): boolean {
  const wordsAfter = getWordsAfter(transcript, endIndex);
  if (wordsAfter.startsWith("'s")) return false;
  return (
    PRESENT_SUFFIX_PATTERN.test(wordsAfter) ||
    PRESENT_PREFIX_PATTERN.test(getWordsBefore(transcript, startIndex))
  );
}

function createNameSpan(
  { tokens }: Transcript,
  mention: PersonMention,
  personId: string,
): NameSpan | null {
  const first = tokens[mention.startIndex];
  const last = tokens[mention.endIndex - 1];
  if (!first || !last) return null;
  return {
    sentenceIndex: first.sentenceIndex,
    startIndex: first.startOffset,
    endIndex: last.endOffset,
    personId,
  };
}

/** "My parents" is two mentions of the same words, and words can link to only one person. */
function isOverlappingSpan(previous: NameSpan | undefined, next: NameSpan): boolean {
  return previous?.sentenceIndex === next.sentenceIndex && next.startIndex < previous.endIndex;
}

/** Ambiguous references and unknown names, the most often mentioned first. */
function listSuggestions(
  mentions: PersonMention[],
  personById: Map<string, StoryPerson>,
): PersonSuggestion[] {
  const suggestionByGivenName = new Map<string, PersonSuggestion & { mentionCount: number }>();
  for (const { label, isName, candidates } of mentions) {
    if (candidates.length === 1 || (candidates.length === 0 && !isName)) continue;
    const isAlreadyFiled =
      candidates.length > 0 && candidates.every(({ id }) => personById.has(id));
    if (isAlreadyFiled) continue;
    const name = label.charAt(0).toUpperCase() + label.slice(1);
    const givenName = name.split(' ')[0] ?? name;
    const suggestion = suggestionByGivenName.get(givenName) ?? {
      name,
      candidatePersonIds: candidates.slice(0, MAX_SUGGESTED_CANDIDATE_COUNT).map(({ id }) => id),
      mentionCount: 0,
    };
    suggestionByGivenName.set(givenName, {
      ...suggestion,
      mentionCount: suggestion.mentionCount + 1,
    });
  }
  return [...suggestionByGivenName.values()]
    .toSorted((first, second) => second.mentionCount - first.mentionCount)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, candidatePersonIds }) => ({ name, candidatePersonIds }));
}
