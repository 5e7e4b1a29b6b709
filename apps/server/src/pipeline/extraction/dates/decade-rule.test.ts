import { describe, expect, it } from 'vitest';
import { extractYears, TEXT_FORMS } from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('decades in %s text', (form) => {
  it.each([
    ["It was the fashion in the 1950's.", [1950, 1959]],
    ['That was in the early sixties.', [1960, 1963]],
    ["We left in the mid-'70s.", [1974, 1976]],
    ['It closed in the late 80s.', [1987, 1989]],
  ])('reads "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    'She was in her sixties.',
    'The temperature was in the nineties.',
    'We sang songs from the forties.',
  ])('finds no decade in "%s"', (text) => {
    expect(extractYears(form, text)).toBeNull();
  });
});
