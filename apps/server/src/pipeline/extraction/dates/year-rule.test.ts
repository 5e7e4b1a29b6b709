import { describe, expect, it } from 'vitest';
import {
  extractFromText,
  extractYears,
  TEXT_FORMS,
  createTellerOverrides,
} from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('years in %s text', (form) => {
  it.each([
    ['We met in 1962.', [1962, 1962]],
    ['She came over in 1908.', [1908, 1908]],
    ['It was 2008 when we sold up.', [2008, 2008]],
    ["That was the summer of '62.", [1962, 1962]],
    ["I retired in '05.", [2005, 2005]],
    ['It was nineteen and fifty-two.', [1952, 1952]],
    ['We married on May 19, 1961.', [1961, 1961]],
    ['The flood of 1974 filled our whole street.', [1974, 1974]],
  ])('reads the year in "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    ['I was there from 1956 to 1959.', [1956, 1959]],
    ["I taught from '98 until '03.", [1998, 2003]],
    ["It was 1961 or '58.", [1958, 1961]],
  ])('reads the range in "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    'We lived at 1942 Elm Street.',
    'The piano cost 1850 dollars.',
    'The train left at 19:30.',
    'There were about 2000 of us.',
    'We got there in 45 minutes.',
    'Our number was 1947.',
    'It was so hot, it was ninety-five.',
    'He drove a 1957 Chevy.',
    'They say it will flood in 2090.',
  ])('finds no year in "%s"', (text) => {
    expect(extractYears(form, text)).toBeNull();
  });

  it('expands a two-digit year into the life of the teller', () => {
    expect(extractYears(form, "We married in '98.", createTellerOverrides(1875))).toEqual([
      1898, 1898,
    ]);
  });

  it('expands a two-digit year into the life of a grandparent', () => {
    const text = "My grandfather came over in '24.";

    expect(extractYears(form, text, createTellerOverrides(1950))).toEqual([1924, 1924]);
  });

  it('marks a hedged year as approximate', () => {
    expect(extractFromText(form, 'That was in about 1962.').date?.isApproximate).toBe(true);
  });

  it('marks a plain year as exact', () => {
    expect(extractFromText(form, 'That was in 1962.').date?.isApproximate).toBe(false);
  });
});
