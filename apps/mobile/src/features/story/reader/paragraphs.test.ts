import { findSentenceIndex, groupIntoParagraphs, splitIntoRuns } from './paragraphs';

function createSentence(length: number, startMs: number) {
  return { text: 'a'.repeat(length), startMs, endMs: startMs + 1_000, isExcluded: false };
}

function listParagraphStarts(sentences: ReturnType<typeof createSentence>[]) {
  return groupIntoParagraphs(sentences, []).map((paragraph) => paragraph.firstSentenceIndex);
}

describe('groupIntoParagraphs', () => {
  it('starts a paragraph after a long pause', () => {
    expect(listParagraphStarts([createSentence(130, 0), createSentence(10, 3_000)])).toEqual([
      0, 1,
    ]);
  });

  it('continues a short paragraph after a long pause', () => {
    expect(listParagraphStarts([createSentence(20, 0), createSentence(10, 3_000)])).toEqual([0]);
  });

  it('limits the length of a paragraph without pauses', () => {
    const sentences = [0, 1_000, 2_000].map((startMs) => createSentence(130, startMs));

    expect(listParagraphStarts(sentences)).toEqual([0, 2]);
  });
});

describe('splitIntoRuns', () => {
  it('ignores a span that overlaps an earlier one', () => {
    const runs = splitIntoRuns('With Ben Costa.', [
      { sentenceIndex: 0, startIndex: 9, endIndex: 14, personId: 'ada' },
      { sentenceIndex: 0, startIndex: 5, endIndex: 14, personId: 'ben' },
    ]);

    expect(runs).toEqual([
      { text: 'With ', personId: null },
      { text: 'Ben Costa', personId: 'ben' },
      { text: '.', personId: null },
    ]);
  });
});

describe('findSentenceIndex', () => {
  it.each([
    [0, null],
    [2_500, 0],
    [4_000, 1],
    [99_000, 1],
  ])('maps position %s ms to index %s', (positionMs, expectedIndex) => {
    const sentences = [createSentence(5, 500), createSentence(5, 4_000)];

    expect(findSentenceIndex(sentences, positionMs)).toBe(expectedIndex);
  });
});
