import { describe, expect, it } from 'vitest';
import {
  extractFromText,
  extractYears,
  TEXT_FORMS,
  createTellerOverrides,
} from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('historic events in %s text', (form) => {
  it.each([
    ['We kept hens during the war.', [1940, 1945]],
    ['Then the war broke out.', [1939, 1939]],
    ['We came two years after the war.', [1947, 1948]],
    ['I remember the day Kennedy was shot.', [1963, 1963]],
    ['I was nursing during the Vietnam War.', [1965, 1975]],
  ])('dates "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    'He never talked about the war.',
    'I was too young to serve in World War II.',
    'I had terrible depression.',
  ])('ignores the passing mention in "%s"', (text) => {
    expect(extractYears(form, text)).toBeNull();
  });

  it('does not put the teller in a war before their birth', () => {
    const text = 'During the war we lived in the cellar.';

    expect(extractYears(form, text, createTellerOverrides(1978))).toBeNull();
  });

  it("dates a parent's story by a war before the teller's birth", () => {
    const text = 'During the war our father drove a tank.';

    expect(extractYears(form, text, createTellerOverrides(1958))).toEqual([1940, 1945]);
  });

  it.each([
    [1845, 1861],
    [1895, 1914],
    [1925, 1940],
  ])('takes "the war" of a teller born in %i to start in %i', (birthYear, expectedYear) => {
    const { date } = extractFromText(
      form,
      'It was hard during the war.',
      createTellerOverrides(birthYear),
    );

    expect(date?.yearStart).toBe(expectedYear);
  });
});
