import {
  findRelativeError,
  findYearError,
  MAX_ALIASES_PER_PERSON,
  personFieldsSchema,
  type Tree,
} from '@oftentold/contracts';
import type { Resolver } from 'react-hook-form';
import { getPersonsById } from '../person-queries';
import { formText } from './person-form-text';
import {
  listFormRelatives,
  parseYear,
  type PersonFormValues,
  splitAliases,
} from './person-form-values';

type FormMessages = Partial<Record<keyof PersonFormValues, string>>;

const { shape: fieldSchemas } = personFieldsSchema;

function validateNames({ displayName, aliases, soundsLike }: PersonFormValues): FormMessages {
  const messages: FormMessages = {};
  if (!fieldSchemas.displayName.safeParse(displayName).success) {
    messages.displayName = formText(
      displayName.trim() ? 'errors.nameInvalid' : 'errors.nameRequired',
    );
  }
  if (!fieldSchemas.aliases.safeParse(splitAliases(aliases)).success) {
    messages.aliases = formText('errors.aliasesInvalid', { count: MAX_ALIASES_PER_PERSON });
  }
  if (!fieldSchemas.soundsLike.safeParse(soundsLike.trim() || null).success) {
    messages.soundsLike = formText('errors.nameInvalid');
  }
  return messages;
}

function validateYears(values: PersonFormValues): FormMessages {
  const years = { birthYear: parseYear(values.birthYear), deathYear: parseYear(values.deathYear) };
  const messages: FormMessages = {};
  const code = findYearError(years, new Date().getFullYear());
  if (code)
    messages[code === 'birth_year_in_future' ? 'birthYear' : 'deathYear'] = formText(
      `errors.${code}`,
    );

  for (const name of ['birthYear', 'deathYear'] as const) {
    if (!fieldSchemas[name].safeParse(years[name]).success)
      messages[name] = formText('errors.yearInvalid');
  }
  return messages;
}

function validateRelatives(values: PersonFormValues, personId: string, tree: Tree): FormMessages {
  const error = findRelativeError({
    person: { id: personId, birthYear: parseYear(values.birthYear) || null },
    relatives: listFormRelatives(personId, tree, values),
    tree,
  });
  if (!error) return {};
  const name = getPersonsById(tree.persons).get(error.relative.personId)?.displayName ?? '';
  return { addedRelatives: formText(`errors.${error.code}`, { name }) };
}

/** Applies the contract's schemas and rules, so the form refuses what the server would. */
export function createPersonFormResolver(personId: string, tree: Tree): Resolver<PersonFormValues> {
  return (values) => {
    const messages = {
      ...validateNames(values),
      ...validateYears(values),
      ...validateRelatives(values, personId, tree),
    };
    const errorEntries = Object.entries(messages).map(([name, message]) => [
      name,
      { type: 'validate', message },
    ]);
    return errorEntries.length === 0
      ? { values, errors: {} }
      : { values: {}, errors: Object.fromEntries(errorEntries) };
  };
}
