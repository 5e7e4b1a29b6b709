import { describe, expect, it } from 'vitest';
import {
  createPerson,
  extractPersonIds,
  createParentRelations,
  TEXT_FORMS,
} from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('kinship words in %s text', (form) => {
  it.each([
    ['My mother sewed it.', ['Edith']],
    ['Then Dad came home.', ['Walter']],
    ['My parents disagreed.', ['Edith', 'Walter']],
    ['My father and mother disagreed.', ['Walter', 'Edith']],
    ['Nan baked it.', ['Nora']],
    ['My brother Tom fell in.', ['Tom']],
    ['My little brother fell in.', ['Benjamin Reed']],
    ['My husband laughed.', ['Hugo']],
    ['My first husband left.', ['Carl']],
    ['My mother-in-law knew.', ['Ines']],
    ["My father's mother knew.", ['Walter', 'Olga']],
    ['My paternal grandmother knew.', ['Olga']],
    ['My aunt and my cousin came.', ['May', 'Georgia']],
  ])('resolves "%s" through the tree', (text, expected) => {
    expect(extractPersonIds(form, text)).toEqual(expected);
  });

  it.each([
    'His mother and father never liked me.',
    'She was like a mother to me.',
    'My host mother cooked.',
    "Father O'Brien blessed it.",
    'My sister would have known.',
  ])('resolves nobody in "%s"', (text) => {
    expect(extractPersonIds(form, text)).toEqual([]);
  });

  it('does not take a named relative for the only one in the tree', () => {
    expect(extractPersonIds(form, 'My daughter Lucy rang.')).toEqual([]);
  });

  it('resolves "your mother" in a question', () => {
    expect(extractPersonIds(form, ['Was your mother there?', 'Yes.'])).toEqual(['Edith']);
  });

  it("ignores the interviewer's own mother", () => {
    expect(extractPersonIds(form, ['Did you tell my mother?', 'Yes.'])).toEqual([]);
  });

  it('accepts a relative of unknown gender', () => {
    const family = {
      persons: [createPerson('Ada'), createPerson('Kim')],
      relations: createParentRelations('Kim', 'Ada'),
    };

    expect(extractPersonIds(form, 'My mother sewed it.', family)).toEqual(['Kim']);
  });
});
