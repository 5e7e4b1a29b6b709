import { MAX_ALIASES_PER_PERSON, personNameSchema } from '@oftentold/contracts';
import { type GedcomRecord, getChildValue, listChildren } from './gedcom-records';

const UNNAMED_PERSON_NAME = 'Unknown';
/** Our extension under NAME. It holds a name that contains the surname delimiter, a slash. */
export const LITERAL_NAME_TAG = '_TEXT';

function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, personNameSchema.maxLength ?? undefined)
    .trim();
}

function removeSurnameDelimiters(name: string): string {
  return normalizeName(name.replaceAll('/', ' ').replace(/ +,/g, ','));
}

function readFullName(name: GedcomRecord): string {
  return (
    normalizeName(getChildValue(name, LITERAL_NAME_TAG)) ||
    removeSurnameDelimiters(name.value ?? '') ||
    normalizeName(`${getChildValue(name, 'GIVN')} ${getChildValue(name, 'SURN')}`)
  );
}

function listNicknames(record: GedcomRecord): string[] {
  const nicknameRecords = [...listChildren(record, 'NICK'), ...listChildren(record, '_AKA')];
  return nicknameRecords
    .flatMap((nickname) => nickname.value?.split(',') ?? [])
    .map(removeSurnameDelimiters);
}

/** The first NAME is the display name. Further names and all nicknames become aliases. */
export function readGedcomNames(individual: GedcomRecord): {
  displayName: string;
  aliases: string[];
} {
  const nameRecords = listChildren(individual, 'NAME');
  const names = [
    ...nameRecords.map(readFullName),
    ...[individual, ...nameRecords].flatMap(listNicknames),
  ];
  const [displayName = UNNAMED_PERSON_NAME, ...aliases] = new Set(
    names.filter((name) => name !== ''),
  );
  return { displayName, aliases: aliases.slice(0, MAX_ALIASES_PER_PERSON) };
}
