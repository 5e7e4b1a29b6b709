import { expect, it } from 'vitest';
import { createTranscriptionRequest } from '../../../test/fake-transcriber';
import { createSilence, readFixtureSamples } from '../../../test/media-fixtures';
import { createConfiguredTranscriber } from './configured-transcriber';

const transcriber = await createConfiguredTranscriber({
  ...process.env,
  TRANSCRIBER: 'pocketsphinx',
});
const lisbonSamples = await readFixtureSamples('audio/lisbon-1962.wav');
const nameSamples = await readFixtureSamples('audio/siobhan-anselmo.webm');

it('times sentences relative to the whole audio', async () => {
  const samples = Int16Array.from([...createSilence(20), ...lisbonSamples]);

  const [sentence] = await transcriber.transcribeAudio(createTranscriptionRequest({ samples }));

  expect(sentence.text).toContain('lisbon in nineteen sixty two');
  expect(Math.round(sentence.startMs / 1000)).toBe(20);
});

it('spells unusual names from the vocabulary, by letters and by soundsLike', async () => {
  const vocabulary = [
    { kind: 'person', spelling: 'Siobhán Murphy', soundsLike: 'Shivawn' },
    { kind: 'person', spelling: 'Anselmo', soundsLike: null },
  ] as const;

  const sentences = await transcriber.transcribeAudio(
    createTranscriptionRequest({ samples: nameSamples, vocabulary }),
  );

  expect(sentences.map(({ text }) => text).join(' ')).toMatch(/Siobhán.*Anselmo/);
});

it('accepts names that have no English letters or contain dictionary syntax', async () => {
  const vocabulary = ['李明', '-v', 'john(2)\nzz AA', 'Bjørn'].map(
    (spelling) => ({ kind: 'place', spelling, soundsLike: null }) as const,
  );

  const [sentence] = await transcriber.transcribeAudio(
    createTranscriptionRequest({ samples: lisbonSamples, vocabulary }),
  );

  expect(sentence.text).toContain('nineteen sixty two');
});

it('returns no words for a teller whose language is not English', async () => {
  expect(
    await transcriber.transcribeAudio(
      createTranscriptionRequest({ samples: lisbonSamples, language: 'pt' }),
    ),
  ).toEqual([]);
});
