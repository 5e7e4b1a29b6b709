import { describe, expect, it } from 'vitest';
import { extractYears, TEXT_FORMS, createTellerOverrides } from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('ages in %s text', (form) => {
  it.each([
    ['It happened when I was twelve.', [1952, 1952]],
    ['I must have been about 7 or 8.', [1947, 1948]],
    ['I began work at the age of fifteen.', [1955, 1955]],
    ['I left school at fourteen.', [1954, 1954]],
    ['It was my twenty-first birthday.', [1961, 1961]],
    ['I was in the third grade.', [1948, 1949]],
    ['I was in my early thirties.', [1970, 1973]],
    ['I was born in a snowstorm.', [1940, 1940]],
    ['When I was ten things changed.', [1950, 1950]],
    ["I don't know if I was five or six.", [1945, 1946]],
    ['I was eighteen, nineteen.', [1958, 1959]],
  ])('dates "%s" from the birth year', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    'She was only nineteen.',
    'He died at the age of forty.',
    'I was twenty miles from home.',
    'I was one of six.',
    'I was thirty points ahead.',
    'I wish I was twenty again.',
    'I was two years in the army.',
    'I am eighty-six years old.',
  ])('finds no age of the teller in "%s"', (text) => {
    expect(extractYears(form, text)).toBeNull();
  });

  it('leaves an age undated without a birth year', () => {
    expect(extractYears(form, 'I was twelve.', createTellerOverrides(null))).toBeNull();
  });

  it('counts from a birth year that the teller states', () => {
    const sentences = ['This happened when I was twenty.', 'I was born in 1934.'];

    expect(extractYears(form, sentences, createTellerOverrides(null))).toEqual([1954, 1954]);
  });
});
