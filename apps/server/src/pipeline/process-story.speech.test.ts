import { afterAll, expect, it } from 'vitest';
import { addPerson } from '../../test/account-fixtures';
import { connectGazetteerDatabase } from '../../test/gazetteer-database';
import { createWhiteNoise, createSilence, readFixture } from '../../test/media-fixtures';
import { uploadStory } from '../../test/pipeline-fixtures';
import { useTestServer } from '../../test/use-test-server';
import { encodeSpeechWav } from '../infrastructure/media/speech-audio';
import { createRuleExtractor } from './extraction/rule-extractor';
import { createGazetteerGeocoder } from './geocoding/gazetteer-geocoder';
import { createConfiguredTranscriber } from './transcription/configured-transcriber';

const gazetteerDatabase = await connectGazetteerDatabase();
afterAll(() => gazetteerDatabase.destroy());

const server = useTestServer({
  transcriber: await createConfiguredTranscriber({ TRANSCRIBER: 'pocketsphinx', ...process.env }),
  extractor: createRuleExtractor(),
  geocoder: createGazetteerGeocoder(gazetteerDatabase),
});

it.each([
  ['lisbon-1962.webm', 1962, { name: 'Lisbon', countryCode: 'PT' }],
  ['boston-1975.wav', 1975, { name: 'Boston', countryCode: 'US' }],
])('files the spoken clip %s by its year and town', async (name, expectedYear, expectedPlace) => {
  const { getStory } = await uploadStory(server, { files: [readFixture(`audio/${name}`)] });

  await server.runJobs();

  expect(await getStory()).toMatchObject({
    status: 'ready',
    yearStart: expectedYear,
    places: [expectedPlace],
  });
});

it('links a relative whose name is known only by how it sounds', async () => {
  const { family, getStory } = await uploadStory(server, {
    files: [readFixture('audio/siobhan-anselmo.webm')],
  });
  const personId = await addPerson(server, family, {
    displayName: 'Siobhan',
    soundsLike: 'Shivawn',
  });

  await server.runJobs();

  expect((await getStory()).personIds).toEqual([personId]);
});

it('gives a ready, undated story without words or mentions for silence and hiss', async () => {
  const { family, getStory } = await uploadStory(server, {
    files: [encodeSpeechWav([createSilence(5), createWhiteNoise(5)])],
  });
  await addPerson(server, family, { displayName: 'Siobhan', soundsLike: 'Shivawn' });

  await server.runJobs();

  expect(await getStory()).toMatchObject({
    status: 'ready',
    chapterDecade: null,
    sentences: [],
    persons: [],
    places: [],
  });
});
