import { describe, expect, it } from 'vitest';
import { extractYears, TEXT_FORMS } from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('relative dates in %s text', (form) => {
  it.each([
    ['We went back two summers ago.', [2024, 2024]],
    ['It turned up last Christmas.', [2025, 2025]],
  ])('counts "%s" back from the recording', (text, expected) => {
    expect(extractYears(form, text)).toEqual(expected);
  });

  it.each(['It was my last year at the mill.'])('finds no date in "%s"', (text) => {
    expect(extractYears(form, text)).toBeNull();
  });

  it('ignores "ago" in a recording imported after the death of the teller', () => {
    expect(extractYears(form, 'That was ten years ago.', { tellerPersonId: 'Walter' })).toBeNull();
  });
});
