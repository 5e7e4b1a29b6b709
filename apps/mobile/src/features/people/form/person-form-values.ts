import {
  type Gender,
  includesRelative,
  listRelatives,
  type Person,
  type PersonChanges,
  type Relative,
  type Tree,
} from '@oftentold/contracts';

/** `path` is a `FileStore` path. */
export type PhotoChange =
  { kind: 'unchanged' } | { kind: 'removed' } | { kind: 'picked'; path: string; uri: string };

/** The photo and the relatives are held as changes, so they apply on top of other members' edits. */
export interface PersonFormValues {
  displayName: string;
  aliases: string;
  birthYear: string;
  deathYear: string;
  gender: Gender | null;
  isDeceased: boolean;
  isSelf: boolean;
  soundsLike: string;
  language: string | null;
  photo: PhotoChange;
  addedRelatives: Relative[];
  removedRelatives: Relative[];
}

export const EMPTY_FORM_VALUES: PersonFormValues = {
  displayName: '',
  aliases: '',
  birthYear: '',
  deathYear: '',
  gender: null,
  isDeceased: false,
  isSelf: false,
  soundsLike: '',
  language: null,
  photo: { kind: 'unchanged' },
  addedRelatives: [],
  removedRelatives: [],
};

export function splitAliases(text: string): string[] {
  return text
    .split(/[,;\n，、；،]/)
    .map((alias) => alias.trim())
    .filter(Boolean);
}

/** Returns null for empty text, and NaN for anything but four digits. */
export function parseYear(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  return /^\d{4}$/.test(digits) ? Number(digits) : NaN;
}

function formatYear(year: number | null): string {
  return year === null ? '' : String(year).padStart(4, '0');
}

export function createFormValues(person: Person, tree: Tree, userId: string): PersonFormValues {
  const hasClaim = tree.claims.some(
    (claim) => claim.personId === person.id && claim.userId === userId,
  );
  return {
    ...EMPTY_FORM_VALUES,
    displayName: person.displayName,
    aliases: person.aliases.join(', '),
    birthYear: formatYear(person.birthYear),
    deathYear: formatYear(person.deathYear),
    gender: person.gender,
    isDeceased: person.isDeceased,
    isSelf: person.linkedUserId === userId || hasClaim,
    soundsLike: person.soundsLike ?? '',
    language: person.language,
  };
}

/** True when the form describes the user, who is then not asked about their death. */
export function isLivingUser({ isSelf, isDeceased, deathYear }: PersonFormValues): boolean {
  return isSelf && !isDeceased && deathYear === '';
}

export function pickChangedValues(
  values: PersonFormValues,
  baseline: PersonFormValues,
): Partial<PersonFormValues> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(baseline[name as keyof PersonFormValues]),
  );
  return Object.fromEntries(changedEntries);
}

/** The relatives that `personId` has once the form's changes are applied to `tree`. */
export function listFormRelatives(
  personId: string,
  tree: Tree,
  {
    addedRelatives,
    removedRelatives,
  }: Pick<PersonFormValues, 'addedRelatives' | 'removedRelatives'>,
): Relative[] {
  const keptRelatives = listRelatives(personId, tree.relations).filter(
    (relative) => !includesRelative(removedRelatives, relative),
  );
  const newRelatives = addedRelatives.filter(
    (relative) =>
      !includesRelative(keptRelatives, relative) &&
      tree.persons.some(({ id }) => id === relative.personId),
  );
  return [...keptRelatives, ...newRelatives];
}

/** Returns the changes that turn the stored relatives of `personId` into `relatives`. */
export function diffRelatives(
  personId: string,
  tree: Tree,
  relatives: Relative[],
): Pick<PersonFormValues, 'addedRelatives' | 'removedRelatives'> {
  const storedRelatives = listRelatives(personId, tree.relations);
  return {
    addedRelatives: relatives.filter((relative) => !includesRelative(storedRelatives, relative)),
    removedRelatives: storedRelatives.filter((relative) => !includesRelative(relatives, relative)),
  };
}

/** Converts the changed text and choice fields. An unchanged field stays undefined. */
export function convertToPersonChanges(changed: Partial<PersonFormValues>): PersonChanges {
  const {
    displayName,
    aliases,
    birthYear,
    deathYear,
    gender,
    isDeceased,
    isSelf,
    soundsLike,
    language,
  } = changed;
  return {
    displayName,
    gender,
    isDeceased,
    isSelf,
    language,
    aliases: aliases === undefined ? undefined : splitAliases(aliases),
    birthYear: birthYear === undefined ? undefined : parseYear(birthYear),
    deathYear: deathYear === undefined ? undefined : parseYear(deathYear),
    soundsLike: soundsLike === undefined ? undefined : soundsLike.trim() || null,
  };
}
