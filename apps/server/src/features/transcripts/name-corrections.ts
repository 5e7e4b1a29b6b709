import { diffArrays } from 'diff';
import { foldText } from '../gazetteer/name-key';

const MAX_HEARD_WORD_COUNT = 4;
const MAX_HEARD_LENGTH = 120;
/** An edit with more changed words than this is a rewrite, and comparing it would be slow. */
const MAX_CHANGED_WORD_COUNT = 500;

export interface NamedPerson {
  id: string;
  displayName: string;
  aliases: string[];
}

interface PhraseReplacement {
  heardAs: string;
  correctName: string;
}

export interface NameReplacement extends PhraseReplacement {
  personId: string;
}

/** Lists words without surrounding punctuation or a possessive ending. */
function listWords(text: string): string[] {
  const words = text.match(/[\p{L}\p{M}\p{N}]+(?:['’-][\p{L}\p{M}\p{N}]+)*/gu) ?? [];
  return words.map((word) => word.replace(/['’]s$/, ''));
}

function indexPersonIdsByName(persons: NamedPerson[]): Map<string, Set<string>> {
  const personIdsByName = new Map<string, Set<string>>();
  for (const person of persons) {
    const [givenName = person.displayName] = listWords(person.displayName);
    for (const name of [person.displayName, givenName, ...person.aliases].map(foldText)) {
      personIdsByName.set(name, (personIdsByName.get(name) ?? new Set<string>()).add(person.id));
    }
  }
  return personIdsByName;
}

/** Lists where an edit replaced a few words with others. */
export function listPhraseReplacements(previousText: string, text: string): PhraseReplacement[] {
  const changes =
    diffArrays(listWords(previousText), listWords(text), {
      comparator: (first, second) => first.toLowerCase() === second.toLowerCase(),
      maxEditLength: MAX_CHANGED_WORD_COUNT,
    }) ?? [];
  return changes.flatMap((removal, index) => {
    const addition = changes[index + 1];
    if (!removal.removed || !addition?.added) return [];
    const heardAs = removal.value.join(' ');
    if (removal.value.length > MAX_HEARD_WORD_COUNT || heardAs.length > MAX_HEARD_LENGTH) return [];
    return [{ heardAs, correctName: addition.value.join(' ') }];
  });
}

/** Finds where an edit replaced a few words that name nobody with the name of exactly one person. */
export function findNameReplacements(
  previousText: string,
  text: string,
  persons: NamedPerson[],
): NameReplacement[] {
  const personIdsByName = indexPersonIdsByName(persons);
  const replacementsByHeardAs = new Map<string, NameReplacement>();
  for (const { heardAs, correctName } of listPhraseReplacements(previousText, text)) {
    const [personId, otherPersonId] = personIdsByName.get(foldText(correctName)) ?? [];
    if (!personId || otherPersonId || personIdsByName.has(foldText(heardAs))) continue;
    replacementsByHeardAs.set(heardAs.toLowerCase(), { personId, heardAs, correctName });
  }
  return [...replacementsByHeardAs.values()];
}

/** Matches `phrase` literally, as whole words and in any case. */
export function createPhrasePattern(phrase: string): RegExp {
  const literal = phrase.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
  return new RegExp(`(?<![\\p{L}\\p{N}])${literal}(?![\\p{L}\\p{N}])`, 'giu');
}

export function replacePhrase(text: string, phrase: string, replacement: string): string {
  return text.replace(createPhrasePattern(phrase), () => replacement);
}
