import { describe, expect, it } from 'vitest';
import { extractFromText, TEXT_FORMS } from '../../../../test/filing-fixtures';

describe.each(TEXT_FORMS)('titles in %s text', (form) => {
  it.each([
    ['Well, let me tell you about the ferry. It was always late.', 'The ferry'],
    [
      'Oh, it was the night the barn burned down, and we all ran out.',
      'The night the barn burned down',
    ],
    ['So then we moved to Tulsa because there was no work at all.', 'Moving to Tulsa'],
    ['Well, I was only small when my father emigrated, you know.', 'When my father emigrated'],
    ['Nobody here has forgotten the flood of 1974, I can tell you.', 'The flood of 1974'],
    [
      'It was in Detroit, you know, and it was my first job, so I was keen.',
      'My first job in Detroit',
    ],
    ['The year Anna was born my husband lost his hat.', 'The year Anna was born'],
    ['Well, there was never such a thing as a fridge, you know.', 'The fridge'],
    ['Lisbon in 1962.', 'Lisbon in 1962'],
  ])('titles "%s"', (text, expectedTitle) => {
    expect(extractFromText(form, text).title).toBe(expectedTitle);
  });

  it('falls back to the most repeated word', () => {
    expect(
      extractFromText(form, 'Oh, it was just so cold, so very cold, and it was always cold.').title,
    ).toBe('Cold');
  });
});

describe('title length', () => {
  it('is at most 60 characters for one very long word', () => {
    expect(extractFromText('written', 'a'.repeat(5_000)).title).toHaveLength(60);
  });
});
