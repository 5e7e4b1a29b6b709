import { describe, expect, it } from 'vitest';
import {
  createPerson,
  extractFromText,
  extractPersonIds,
  FAMILY,
  TEXT_FORMS,
} from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('the people of a story in %s text', (form) => {
  it('marks someone who takes part as present', () => {
    expect(extractFromText(form, 'Tom and I ran home.').persons).toEqual([
      { personId: 'Tom', role: 'present' },
    ]);
  });

  it('marks someone who is spoken of as mentioned', () => {
    expect(extractFromText(form, "It was Tom's coat.").persons).toEqual([
      { personId: 'Tom', role: 'mentioned' },
    ]);
  });

  it('gives the character range of each reference', () => {
    expect(extractFromText(form, ['It rained.', 'So my mother rang Tom.']).nameSpans).toEqual([
      { sentenceIndex: 1, startIndex: 3, endIndex: 12, personId: 'Edith' },
      { sentenceIndex: 1, startIndex: 18, endIndex: 21, personId: 'Tom' },
    ]);
  });

  it('gives "my parents" a single span', () => {
    expect(extractFromText(form, 'My parents disagreed.').nameSpans).toHaveLength(1);
  });

  it('suggests a name that is not in the tree', () => {
    expect(extractFromText(form, 'I went with Lucy.').personSuggestions).toEqual([
      { name: 'Lucy', candidatePersonIds: [] },
    ]);
  });

  it('suggests an unusual name after a kinship word', () => {
    expect(extractFromText(form, 'My cousin Siobhan came.').personSuggestions).toEqual([
      { name: 'Siobhan', candidatePersonIds: [] },
    ]);
  });

  it('asks which relative an ambiguous word means', () => {
    expect(extractFromText(form, 'My brother fell in.').personSuggestions).toEqual([
      { name: 'Brother', candidatePersonIds: ['Tom', 'Benjamin Reed'] },
    ]);
  });

  it('asks which of two namesakes is meant', () => {
    const persons = [...FAMILY.persons, createPerson('Tom Price')];

    expect(extractFromText(form, 'Then Tom fell in.', { persons }).personSuggestions).toEqual([
      { name: 'Tom', candidatePersonIds: ['Tom', 'Tom Price'] },
    ]);
  });

  it('takes a bare name for the namesake whom the story identified', () => {
    const persons = [...FAMILY.persons, createPerson('Tom Price')];

    expect(
      extractPersonIds(form, ['My brother Tom came.', 'Then Tom fell in.'], { persons }),
    ).toEqual(['Tom']);
  });
});
