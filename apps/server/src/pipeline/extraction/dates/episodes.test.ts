import { describe, expect, it } from 'vitest';
import { extractFromText, extractYears, TEXT_FORMS } from '../../../../test/filing-fixtures';

/** 100 sentences and 1,400 words that name no date. */
const NARRATIVE = Array(100).fill(
  'We carried the boxes up the stairs and then we went down for more.',
);

describe.each(TEXT_FORMS)('long recordings in %s text', (form) => {
  it('suggests a split at each move to a different time', () => {
    const sentences = [
      'This was in 1952.',
      ...NARRATIVE,
      'Then in 1975 we sold up.',
      ...NARRATIVE,
      'In 1998 I retired.',
      ...NARRATIVE,
    ];

    expect(extractFromText(form, sentences).splitSentenceIndexes).toEqual([101, 202]);
  });

  it('splits before the question that changes the subject', () => {
    const sentences = [
      'This was in 1952.',
      ...NARRATIVE,
      'How did you meet him?',
      'That was in 1975.',
      ...NARRATIVE,
    ];

    expect(extractFromText(form, sentences).splitSentenceIndexes).toEqual([101]);
  });

  it('suggests no split for an aside', () => {
    const sentences = [
      'This was in 1952.',
      ...NARRATIVE,
      'I saw it again in 1990.',
      'But in 1952 it was new.',
      ...NARRATIVE,
    ];

    expect(extractFromText(form, sentences).splitSentenceIndexes).toEqual([]);
  });

  it('suggests no split between neighbouring years', () => {
    const sentences = ['This was in 1958.', ...NARRATIVE, 'Then in 1961 we sold up.', ...NARRATIVE];

    expect(extractFromText(form, sentences).splitSentenceIndexes).toEqual([]);
  });

  it('keeps the date through many questions about other years', () => {
    const interview = NARRATIVE.flatMap((answer) => [
      'Was that in 1980, when I was twelve?',
      answer,
      answer,
    ]);

    expect(extractYears(form, ['This was in 1952.', ...interview])).toEqual([1952, 1952]);
  });

  it('dates the recording by its longest part', () => {
    const sentences = [
      'I was born in 1940.',
      ...NARRATIVE.slice(0, 15),
      'In 1975 we sold up.',
      ...NARRATIVE,
    ];

    expect(extractYears(form, sentences)).toEqual([1975, 1975]);
  });
});
