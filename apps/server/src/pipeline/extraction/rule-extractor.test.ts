import { describe, expect, it } from 'vitest';
import { extractFromText, extractYears } from '../../../test/filing-fixtures';

describe('extractStory', () => {
  it('returns nothing for a story without words, despite its prompt', () => {
    expect(extractFromText('written', [], { promptText: 'What was Lisbon like in 1962?' })).toEqual(
      {
        title: '',
        isTitleWeak: false,
        date: null,
        placeMentions: [],
        countryHints: [],
        persons: [],
        nameSpans: [],
        personSuggestions: [],
        splitSentenceIndexes: [],
      },
    );
  });

  it('takes no evidence from an excluded sentence', () => {
    const sentences = [
      { text: 'Tom was in Lisbon in 1962.', isExcluded: true },
      { text: 'It rained.', isExcluded: false },
    ];

    expect(extractFromText('written', [], { sentences })).toMatchObject({
      date: null,
      persons: [],
      placeMentions: [],
    });
  });

  it('counts excluded sentences in sentenceIndex', () => {
    const sentences = [
      { text: 'Is it recording?', isExcluded: true },
      { text: 'Tom fell in.', isExcluded: false },
    ];

    expect(extractFromText('written', [], { sentences }).nameSpans[0].sentenceIndex).toBe(1);
  });

  it("dates an undated story approximately from the user's title", () => {
    expect(
      extractFromText('written', 'It rained.', { userTitle: 'Summer 1962' }).date,
    ).toMatchObject({
      yearStart: 1962,
      isApproximate: true,
    });
  });

  it('dates an undated story from the prompt', () => {
    expect(
      extractYears('written', 'It rained.', {
        promptText: 'You were ten in 1950. Who were your friends?',
      }),
    ).toEqual([1950, 1950]);
  });

  it('takes the decade that a prompt asks about over the years around it', () => {
    const promptText = 'You were in Porto in 1955 and Lisbon by 1972. What happened in the 1960s?';

    expect(extractYears('written', 'It rained.', { promptText })).toEqual([1960, 1969]);
  });

  it('prefers the transcript to the title and the prompt', () => {
    expect(
      extractYears('written', 'It was 1975.', {
        userTitle: '1962',
        promptText: 'What about the 1950s?',
      }),
    ).toEqual([1975, 1975]);
  });
});
