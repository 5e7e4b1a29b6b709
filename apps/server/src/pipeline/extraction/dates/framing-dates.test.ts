import { describe, expect, it } from 'vitest';
import { extractYears, TEXT_FORMS } from '../../../../test/filing-fixtures';

/** 42 words that name no date. */
const NARRATIVE = Array(3).fill(
  'We carried the boxes up the stairs and then we went down for more.',
);

describe.each(TEXT_FORMS)('framing dates in %s text', (form) => {
  it.each(['Today is the 3rd of June 1991.', "This is Ada, and it's March 2026."])(
    'skips the date of the recording in "%s"',
    (text) => {
      expect(extractYears(form, [text, 'I was twelve.'])).toEqual([1952, 1952]);
    },
  );

  it('keeps an earlier year that is told in the present tense', () => {
    expect(extractYears(form, "It's 1962 and I am on the boat.")).toEqual([1962, 1962]);
  });

  it('skips the year of birth that introduces one later event', () => {
    const sentences = ['I was born in 1940.', 'When I was twenty-two I took the boat.'];

    expect(extractYears(form, sentences)).toEqual([1962, 1962]);
  });

  it('keeps the year of birth that begins a summary of several periods', () => {
    const sentences = ['I was born in 1940.', 'I married in 1962.', 'I retired in 2000.'];

    expect(extractYears(form, sentences)).toEqual([1940, 1940]);
  });

  it.each(['She died in 1979.', 'They pulled it down in 1984.', 'I went back last year.'])(
    'leaves a story undated that ends with "%s"',
    (text) => {
      expect(extractYears(form, [...NARRATIVE, text])).toBeNull();
    },
  );

  it('leaves a childhood story undated that ends in adult life', () => {
    const sentences = [
      'When I was a girl we had a shop.',
      ...NARRATIVE,
      'I found the till in 1990.',
    ];

    expect(extractYears(form, sentences)).toBeNull();
  });

  it('keeps a last remark that dates the story itself', () => {
    expect(extractYears(form, [...NARRATIVE, 'That was in 1979.'])).toEqual([1979, 1979]);
  });
});
