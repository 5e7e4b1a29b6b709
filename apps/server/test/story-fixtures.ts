import { randomUUID } from 'node:crypto';
import type { Location, Sentence } from '@oftentold/contracts';
import type { Insertable } from 'kysely';
import { insertMediaFile } from '../src/features/media/media-repository';
import { writeMediaObject } from '../src/features/media/media-service';
import { findOrCreatePlace } from '../src/features/places/place-service';
import { insertTranscriptRevision } from '../src/features/transcripts/transcript-repository';
import type { Tables } from '../src/infrastructure/database/database';
import type { FixtureServer, TestFamily } from './account-fixtures';

const SENTENCE_DURATION_MS = 5_000;

export const LISBON: Location = {
  name: 'Lisbon',
  kind: 'town',
  gazetteerId: '2267057',
  regionName: 'Lisbon',
  countryCode: 'PT',
  lat: 38.72509,
  lng: -9.1498,
};
export const PORTO: Location = {
  name: 'Porto',
  kind: 'town',
  gazetteerId: '2735943',
  regionName: 'Porto',
  countryCode: 'PT',
  lat: 41.14961,
  lng: -8.61099,
};

export interface StoryFixture extends Partial<Insertable<Tables['stories']>> {
  tellerPersonId: string;
  /** One sentence each, five seconds apart. */
  sentenceTexts?: string[];
  isRoughDraft?: boolean;
  places?: Location[];
  mentionedPersonIds?: string[];
  /** Stored as the recording's only segment and as its playback copy. */
  audio?: Buffer;
}

export function createSentences(texts: string[]): Sentence[] {
  return texts.map((text, index) => ({
    text,
    startMs: index * SENTENCE_DURATION_MS,
    endMs: (index + 1) * SENTENCE_DURATION_MS - 1_000,
    isExcluded: false,
  }));
}

async function storeAudio(
  server: FixtureServer,
  familyId: string,
  recordingId: string,
  audio: Buffer,
): Promise<void> {
  for (const roleFields of [{ role: 'segment', segmentIndex: 0 }, { role: 'playback' }] as const) {
    const object = await writeMediaObject(server.dependencies, audio);
    await insertMediaFile(server.dependencies.database, {
      ...object,
      ...roleFields,
      familyId,
      recordingId,
      contentType: 'audio/mp4',
    });
  }
}

/** Inserts a ready story without running the pipeline, and returns its id. */
export async function addStory(
  server: FixtureServer,
  { familyId, owner }: TestFamily,
  fixture: StoryFixture,
): Promise<string> {
  const { database } = server.dependencies;
  const {
    sentenceTexts = ['We came down in the summer.'],
    isRoughDraft = false,
    places = [],
    mentionedPersonIds = [],
    audio,
    ...fields
  } = fixture;
  const storyId = fields.id ?? randomUUID();
  const durationSec =
    fields.durationSec ?? Math.max(1, (sentenceTexts.length * SENTENCE_DURATION_MS) / 1000);

  await database
    .insertInto('recordings')
    .values({
      id: storyId,
      familyId,
      chargedUserId: owner.userId,
      mediaType: 'audio',
      declaredDurationSec: durationSec,
      measuredDurationMs: durationSec * 1000,
    })
    .execute();
  await database
    .insertInto('stories')
    .values({
      id: storyId,
      familyId,
      recordingId: storyId,
      durationSec,
      recordedByUserId: owner.userId,
      status: 'ready',
      progressPercent: 100,
      title: 'The summer trunk',
      yearEnd: fields.yearStart,
      ...fields,
    })
    .execute();
  await insertTranscriptRevision(database, {
    storyId,
    source: 'ai',
    engine: 'fixture',
    isRoughDraft,
    sentences: createSentences(sentenceTexts),
    createdBy: null,
  });

  for (const [sortIndex, location] of places.entries()) {
    const placeId = await findOrCreatePlace(database, familyId, location);
    await database
      .insertInto('storyPlaces')
      .values({ storyId, placeId, sortIndex, source: 'ai' })
      .execute();
  }
  for (const personId of mentionedPersonIds) {
    await database
      .insertInto('storyPersons')
      .values({ storyId, personId, role: 'mentioned', source: 'ai' })
      .execute();
  }
  if (audio) await storeAudio(server, familyId, storyId, audio);
  return storyId;
}
