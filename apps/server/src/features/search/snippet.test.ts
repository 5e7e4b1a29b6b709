import { expect, it } from 'vitest';
import { createSnippet, findBestSentenceIndex } from './snippet';

it('chooses the sentence that holds the most terms', () => {
  const sentences = ['The trunk.', 'Ben took the trunk.', 'Ben.'];

  expect(findBestSentenceIndex(sentences, ['ben', 'trunk', 'hill'])).toBe(1);
});

it('chooses no sentence when a term is only inside a word', () => {
  expect(findBestSentenceIndex(['We left Canada.'], ['ada'])).toBeNull();
});

it('keeps a short sentence whole', () => {
  expect(createSnippet('We met Tomás there.', ['tomas'])).toEqual([
    { text: 'We met ', isMatch: false },
    { text: 'Tomás', isMatch: true },
    { text: ' there.', isMatch: false },
  ]);
});

it('shortens a long sentence on both sides of the match', () => {
  const filler = 'word '.repeat(100);

  const snippet = createSnippet(`${filler}ferry ${filler}`, ['ferry']);

  expect(snippet).toEqual([
    { text: `…${'word '.repeat(10)}`, isMatch: false },
    { text: 'ferry', isMatch: true },
    { text: `${' word'.repeat(21)}…`, isMatch: false },
  ]);
});
