import { createTranslator, formatDuration, formatTimer, getErrorMessage } from '.';

describe('createTranslator', () => {
  const translateMessage = createTranslator({
    greeting: { pair: '%{first} and %{second}' },
    storyCount: { one: '1 story', other: '%{count} stories' },
  });

  it.each([
    [1, '1 story'],
    [0, '0 stories'],
    [14, '14 stories'],
  ])('selects the plural form for count %d', (count, expectedText) => {
    expect(translateMessage('storyCount', { count })).toBe(expectedText);
  });

  it('does not expand a placeholder or a replacement pattern inside a value', () => {
    expect(translateMessage('greeting.pair', { first: '%{second}', second: '$&' })).toBe(
      '%{second} and $&',
    );
  });
});

describe('getErrorMessage', () => {
  it('prefers an override for the code', () => {
    expect(getErrorMessage({ code: 'not_found' }, { not_found: 'No such story.' })).toBe(
      'No such story.',
    );
  });

  it('returns the general message instead of a technical one', () => {
    expect(getErrorMessage(new Error('ECONNRESET'))).toBe(
      'Something went wrong on our side. Please try again.',
    );
  });
});

it.each([
  [45, '45\u00A0sec'],
  [59.6, '1\u00A0min'],
  [3599, '1\u00A0h'],
  [7500, '2\u00A0h 5\u00A0min'],
])('formats a duration of %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  [72.9, '1:12'],
  [3725, '1:02:05'],
  [-3, '0:00'],
])('formats a position of %d seconds as %s', (elapsedSec, expectedText) => {
  expect(formatTimer(elapsedSec)).toBe(expectedText);
});
