import { expect, it } from 'vitest';
import { formatWebVtt } from './transcript-files';

it('writes one cue per sentence', () => {
  const sentences = [
    { text: 'We left.', startMs: 0, endMs: 1_500 },
    { text: 'We came back.', startMs: 3_661_007, endMs: 3_662_000 },
  ];

  expect(formatWebVtt(sentences)).toBe(
    'WEBVTT\n\n00:00:00.000 --> 00:00:01.500\nWe left.\n\n01:01:01.007 --> 01:01:02.000\nWe came back.\n',
  );
});

it('keeps markup, arrows and blank lines inside the cue as text', () => {
  const webVtt = formatWebVtt([{ text: '<b>A & B</b>\n\n--> C', startMs: 0, endMs: 1_000 }]);

  expect(webVtt).toContain('\n&lt;b&gt;A &amp; B&lt;/b&gt; --&gt; C\n');
});

it('gives a sentence without duration a cue that ends after it starts', () => {
  const webVtt = formatWebVtt([{ text: 'Yes.', startMs: 2_000, endMs: 2_000 }]);

  expect(webVtt).toContain('00:00:02.000 --> 00:00:02.001');
});
