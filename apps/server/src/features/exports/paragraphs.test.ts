import { expect, it } from 'vitest';
import { groupIntoParagraphs } from './paragraphs';

function listParagraphLengths(sentenceLengths: number[], pauseMs: number) {
  const sentences = sentenceLengths.map((length, index) => ({
    text: 'a'.repeat(length),
    startMs: index * (1_000 + pauseMs),
    endMs: index * (1_000 + pauseMs) + 1_000,
    isExcluded: false,
  }));
  return groupIntoParagraphs(sentences).map((paragraph) => paragraph.length);
}

it('starts a paragraph after a long pause', () => {
  expect(listParagraphLengths([300, 100], 2_000)).toEqual([300, 100]);
});

it('keeps a short paragraph open across a long pause', () => {
  expect(listParagraphLengths([100, 100], 2_000)).toEqual([201]);
});

it('ends a full paragraph without a pause', () => {
  expect(listParagraphLengths([300, 300, 300], 0)).toEqual([601, 300]);
});
