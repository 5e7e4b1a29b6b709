import type { Extraction } from '../src/pipeline/extraction/extractor';
import { extractStory } from '../src/pipeline/extraction/rule-extractor';
import type { FilingInput, FilingPerson } from '../src/pipeline/filing';
import { toSpokenForm } from './spoken-form';

type FilingRelation = FilingInput['relations'][number];
export type TextForm = 'written' | 'spoken';

export const TEXT_FORMS: TextForm[] = ['written', 'spoken'];

/** A person whose id is their display name. */
export function createPerson(
  displayName: string,
  details: Partial<FilingPerson> = {},
): FilingPerson {
  const defaults = { aliases: [], birthYear: null, deathYear: null, gender: null };
  return { id: displayName, displayName, ...defaults, ...details };
}

export function createParentRelations(parentId: string, ...childIds: string[]): FilingRelation[] {
  return childIds.map((toPersonId) => ({
    kind: 'parent',
    fromPersonId: parentId,
    toPersonId,
    isFormer: false,
  }));
}

function createSpouseRelation(
  fromPersonId: string,
  toPersonId: string,
  isFormer = false,
): FilingRelation {
  return { kind: 'spouse', fromPersonId, toPersonId, isFormer };
}

/** Ada, born 1940, tells every story. */
export const FAMILY = {
  persons: [
    createPerson('Ada', { gender: 'female', birthYear: 1940 }),
    createPerson('Edith', { gender: 'female' }),
    createPerson('Walter', { gender: 'male', deathYear: 1981 }),
    createPerson('Tom', { gender: 'male', birthYear: 1936 }),
    createPerson('Benjamin Reed', { gender: 'male', birthYear: 1944, aliases: ['Benny'] }),
    createPerson('Hugo', { gender: 'male' }),
    createPerson('Carl', { gender: 'male' }),
    createPerson('Anna', { gender: 'female', birthYear: 1965 }),
    createPerson('Will', { gender: 'male' }),
    createPerson('Nora', { gender: 'female', aliases: ['Nan'] }),
    createPerson('Olga', { gender: 'female' }),
    createPerson('May', { gender: 'female' }),
    createPerson('Georgia', { gender: 'female' }),
    createPerson('Ines', { gender: 'female' }),
  ],
  relations: [
    ...createParentRelations('Edith', 'Ada', 'Tom', 'Benjamin Reed'),
    ...createParentRelations('Walter', 'Ada', 'Tom', 'Benjamin Reed'),
    ...createParentRelations('Ada', 'Anna', 'Will'),
    ...createParentRelations('Nora', 'Edith', 'May'),
    ...createParentRelations('Olga', 'Walter'),
    ...createParentRelations('May', 'Georgia'),
    ...createParentRelations('Ines', 'Hugo'),
    createSpouseRelation('Ada', 'Hugo'),
    createSpouseRelation('Ada', 'Carl', true),
  ],
};

/** `text` is one sentence, or a list of them. */
export function createStoryInput(
  form: TextForm,
  text: string | string[],
  overrides: Partial<FilingInput> = {},
): FilingInput {
  return {
    sentences: [text].flat().map((sentence) => ({
      text: form === 'spoken' ? toSpokenForm(sentence) : sentence,
      isExcluded: false,
    })),
    tellerPersonId: 'Ada',
    ...FAMILY,
    knownPlaces: [],
    userTitle: null,
    promptText: null,
    recordedAt: new Date('2026-10-01T12:00:00Z'),
    ...overrides,
  };
}

export function extractFromText(...parameters: Parameters<typeof createStoryInput>): Extraction {
  return extractStory(createStoryInput(...parameters));
}

/** The story's first and last year, or null when it is undated. */
export function extractYears(...parameters: Parameters<typeof createStoryInput>): number[] | null {
  const { date } = extractFromText(...parameters);
  return date && [date.yearStart, date.yearEnd];
}

export function extractPersonIds(...parameters: Parameters<typeof createStoryInput>): string[] {
  return extractFromText(...parameters).persons.map(({ personId }) => personId);
}

export function createTellerOverrides(birthYear: number | null): Partial<FilingInput> {
  return { persons: [createPerson('Ada', { birthYear })], relations: [] };
}
