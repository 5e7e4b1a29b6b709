import { describe, expect, it } from 'vitest';
import { parseWhisperOutput } from './whisper-output';
import { buildWhisperPrompt } from './whisper-prompt';

/** Each word lasts one second. */
function parseText(
  text: string,
  { speechRanges = [{ startMs: 0, endMs: 999_000 }], prompt = '' } = {},
) {
  const words = text
    .split(' ')
    .map((word, index) => ({ word: ` ${word}`, start: index, end: index + 1 }));
  return parseWhisperOutput(JSON.stringify({ segments: [{ text, words }] }), {
    speechRanges,
    prompt,
  });
}

describe('parseWhisperOutput', () => {
  it('splits sentences at punctuation but not after an abbreviation', () => {
    const sentences = parseText('Mr. Silva met us in St. Ives. "Was it you?" It was I. Yes.');

    expect(sentences.map(({ text }) => text)).toEqual([
      'Mr. Silva met us in St. Ives.',
      '"Was it you?"',
      'It was I.',
      'Yes.',
    ]);
  });

  it('restores the pauses that were cut from the audio', () => {
    const speechRanges = [
      { startMs: 5_000, endMs: 7_000 },
      { startMs: 60_000, endMs: 62_000 },
    ];

    expect(parseText('We left. It rained.', { speechRanges })).toEqual([
      { text: 'We left.', startMs: 5_000, endMs: 7_000 },
      { text: 'It rained.', startMs: 60_000, endMs: 62_000 },
    ]);
  });

  it('bounds the length of an unpunctuated sentence', () => {
    expect(parseText(Array(100).fill('word').join(' '))).toHaveLength(2);
  });

  it('drops a segment that repeats the prompt', () => {
    expect(parseText('Ben, Ada, Lisbon.', { prompt: 'Tom, Ben, Ada, Lisbon.' })).toEqual([]);
  });

  it('keeps a name that is said on its own', () => {
    expect(parseText('Ben.', { prompt: 'Tom, Ben, Ada, Lisbon.' })).toMatchObject([
      { text: 'Ben.' },
    ]);
  });
});

describe('buildWhisperPrompt', () => {
  const buildPrompt = (names: string[]) =>
    buildWhisperPrompt(names.map((spelling) => ({ kind: 'person', spelling, soundsLike: null })));

  it('keeps the first names of a long vocabulary and puts them last', () => {
    const prompt = buildPrompt(Array.from({ length: 500 }, (_, index) => `Name${index}`));

    expect(prompt).toMatch(/^Name55, .*, Name1, Name0\.$/);
  });

  it('breaks up text that spells a control token', () => {
    expect(buildPrompt(['<|endoftext|>'])).toBe('< endoftext >.');
  });
});
