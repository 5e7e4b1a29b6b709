import { describe, expect, it } from 'vitest';
import {
  createPerson,
  extractPersonIds,
  FAMILY,
  TEXT_FORMS,
} from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('names in %s text', (form) => {
  it.each([
    ['We waited for Anna.', ['Anna']],
    ['Benjamin Reed signed it.', ['Benjamin Reed']],
    ['Benjamin signed it.', ['Benjamin Reed']],
    ["It was Benny's bicycle.", ['Benjamin Reed']],
    ['Will said it was fine.', ['Will']],
    ['I went with May.', ['May']],
    ['Georgia and I sang.', ['Georgia']],
  ])('finds the person in "%s"', (text, expected) => {
    expect(extractPersonIds(form, text)).toEqual(expected);
  });

  it.each([
    'I will never know.',
    'It was in May.',
    'It may rain.',
    'We moved to Georgia.',
    'We were in Athens, Georgia.',
    'It was on Anna Street.',
    'Then came Hurricane Hugo.',
    'They called me Ada.',
  ])('finds nobody in "%s"', (text) => {
    expect(extractPersonIds(form, text)).toEqual([]);
  });

  it('matches a name without its accents', () => {
    expect(extractPersonIds(form, 'We saw Jose.', { persons: [createPerson('José')] })).toEqual([
      'José',
    ]);
  });

  it('finds one name among 20,000 persons', () => {
    const strangers = Array.from({ length: 20_000 }, (_value, index) =>
      createPerson(`Kin${index}`),
    );
    const persons = [...strangers, ...FAMILY.persons];

    expect(extractPersonIds(form, 'We waited for Anna.', { persons })).toEqual(['Anna']);
  });
});

describe('names with a surname', () => {
  it('does not take a stranger for the relative with the same given name', () => {
    expect(extractPersonIds('written', 'We saw Tom Jones sing.')).toEqual([]);
  });
});
