import { describe, expect, it } from 'vitest';
import { extractYears, TEXT_FORMS } from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('family events in %s text', (form) => {
  it.each([
    ['We moved the year Anna was born.', [1965, 1965]],
    ['It was two years before my father died.', [1979, 1979]],
    ['We got the dog when Anna was six.', [1971, 1971]],
  ])('dates "%s" from the tree', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each(['We moved the year Will was born.', 'Tom was twelve and could drive.'])(
    'finds no date in "%s"',
    (text) => {
      expect(extractYears(form, text)).toBeNull();
    },
  );
});
