import { describe, expect, it } from 'vitest';
import { extractFromText, extractYears, TEXT_FORMS } from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('the date of a story in %s text', (form) => {
  it.each([
    ['We came in 1958, no, sorry, 1962.', [1962, 1962]],
    ["It was in '68, I mean in '71.", [1971, 1971]],
  ])('takes the correction in "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    ['The house was built in 1890, and we took it in 1972.', [1972, 1972]],
    ['We had bought the house in 1951, and it flooded in 1972.', [1972, 1972]],
    ['The design went back to 1951, and we replaced it in 1972.', [1972, 1972]],
    ['I had the 1950 Morris then, and I was twenty-two.', [1962, 1962]],
    ['She said, I was twelve when I started. That was in 1961.', [1961, 1961]],
    ['I have been here since 1985, but this was when I was six.', [1946, 1946]],
  ])('skips the year named in passing in "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each([
    ['We got a television for the Coronation.', [1953, 1953]],
    ['I went down the pit at fifteen, in the winter.', [1955, 1955]],
    ['They lost the farm in twenty-nine.', [1929, 1929]],
  ])('reads the date in "%s"', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it('is the date at which the events begin', () => {
    expect(extractYears(form, ['We opened the shop in 1968.', 'We sold it in 1991.'])).toEqual([
      1968, 1968,
    ]);
  });

  it('prefers a stated year to the event that contains it', () => {
    expect(extractYears(form, 'It was during the war, in 1944.')).toEqual([1944, 1944]);
  });

  it("ignores the interviewer's own age", () => {
    expect(extractYears(form, ['Was that when I was twelve?', 'Yes, it was.'])).toBeNull();
  });

  it('ignores a year in an unanswered question', () => {
    expect(extractYears(form, ['Was that in 1962?', 'I could not say.'])).toBeNull();
  });

  it('accepts a year that the teller confirms', () => {
    expect(extractYears(form, ['Was that in 1962?', 'Yes, it was.'])).toEqual([1962, 1962]);
  });

  it('reads an answer that runs on from the question', () => {
    expect(extractYears(form, 'Was that in 1962? No, it was in 1975.')).toEqual([1975, 1975]);
  });
});

describe('date evidence', () => {
  it.each([
    ["It was in the summer of '62, I think.", "in the summer of '62"],
    ['we met in nineteen sixty two', 'in nineteen sixty two'],
    ['We left when I was twelve and never went back.', 'when I was twelve'],
  ])('quotes the words of "%s"', (text, expectedEvidence) => {
    expect(extractFromText('written', text).date?.evidence).toBe(expectedEvidence);
  });
});
