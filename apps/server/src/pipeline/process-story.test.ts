import { routes } from '@oftentold/contracts';
import { describe, expect, it, vi } from 'vitest';
import { addPerson } from '../../test/account-fixtures';
import { createFailingTranscriber, createFakeTranscriber } from '../../test/fake-transcriber';
import { createSilentWav, readFixture } from '../../test/media-fixtures';
import { runJobsWithRetries, uploadStory } from '../../test/pipeline-fixtures';
import { addStory, PORTO } from '../../test/story-fixtures';
import { useTestServer } from '../../test/use-test-server';
import { MAX_ATTEMPT_COUNT, processStory } from './process-story';
import type { TranscriptionRequest } from './transcription/transcriber';

const server = useTestServer();

describe('a new recording', () => {
  it('becomes a ready story with its transcript, chapter, place and title', async () => {
    const { getStory } = await uploadStory(server);

    await server.runJobs({ transcriber: createFakeTranscriber('We moved to Lisbon in 1962.') });

    expect(await getStory()).toMatchObject({
      status: 'ready',
      progressPercent: 100,
      title: 'Lisbon in 1962',
      chapterDecade: 1960,
      dateEvidence: 'in 1962',
      places: [{ name: 'Lisbon' }],
      sentences: [{ text: 'We moved to Lisbon in 1962.', startMs: 0 }],
    });
  });

  it('is undated and has no places when it holds no words', async () => {
    const { getStory } = await uploadStory(server, { promptText: 'What happened in the 1960s?' });

    await server.runJobs({ transcriber: createFakeTranscriber('') });

    expect(await getStory()).toMatchObject({
      status: 'ready',
      yearStart: null,
      sentences: [],
      places: [],
      persons: [],
    });
  });

  it("is transcribed with the family's names and places and the teller's language", async () => {
    const { family, tellerPersonId } = await uploadStory(server);
    await server.database
      .updateTable('persons')
      .set({ language: 'pt' })
      .where('id', '=', tellerPersonId)
      .execute();
    await addPerson(server, family, {
      displayName: 'Siobhan',
      aliases: ['Shiv'],
      soundsLike: 'Shivawn',
    });
    await addStory(server, family, { tellerPersonId, places: [PORTO] });
    const onRequest = vi.fn();

    await server.runJobs({ transcriber: Object.assign(createFakeTranscriber(), { onRequest }) });

    expect(onRequest.mock.calls[0][0]).toMatchObject({
      language: 'pt',
      vocabulary: [
        { spelling: 'Ada' },
        { spelling: 'Porto' },
        { spelling: 'Siobhan', soundsLike: 'Shivawn' },
        { spelling: 'Shiv' },
      ],
    });
  });

  it("shows the engine's progress", async () => {
    const { getStory } = await uploadStory(server);
    let actualPercent;
    const transcriber = createFakeTranscriber();
    transcriber.onRequest = async ({ onProgress }) => {
      onProgress(0.5);
      actualPercent = await vi.waitUntil(async () => {
        const { progressPercent } = await getStory();
        return progressPercent > 10 && progressPercent;
      }, 30_000);
    };

    await server.runJobs({ transcriber });

    expect(actualPercent).toBe(52);
  });

  it('drops characters that PostgreSQL cannot store from the transcript', async () => {
    const { getStory } = await uploadStory(server);

    await server.runJobs({ transcriber: createFakeTranscriber('We\u0000 moved\ud800.') });

    expect((await getStory()).sentences).toMatchObject([{ text: 'We moved.' }]);
  });
});

describe('a failing stage', () => {
  it('fails the story after three attempts and keeps it playable and charged', async () => {
    const { getStory, getChargedSec } = await uploadStory(server);
    const transcriber = createFailingTranscriber();

    await runJobsWithRetries(server, { transcriber });

    expect(transcriber.requestCount).toBe(3);
    expect(await getStory()).toMatchObject({
      status: 'failed',
      failureCode: 'transcription_failed',
      media: { files: [{ contentType: 'audio/mp4' }] },
    });
    expect(await getChargedSec()).toBe(2);
  });

  it('is retried without user action', async () => {
    const { getStory } = await uploadStory(server);
    const transcriber = createFakeTranscriber();
    transcriber.onRequest = vi.fn().mockRejectedValueOnce(new Error('Engine is busy'));

    await runJobsWithRetries(server, { transcriber });

    expect((await getStory()).status).toBe('ready');
  });

  it('resumes after transcription when the user retries a failed filing', async () => {
    const { getStory, reprocessStory } = await uploadStory(server);
    const transcriber = createFakeTranscriber();
    const geocoder = {
      geocodeMentions: () => Promise.reject(new Error('Geocoder is unreachable')),
    };
    await runJobsWithRetries(server, { transcriber, geocoder });
    expect((await getStory()).failureCode).toBe('filing_failed');

    await reprocessStory();
    await server.runJobs({ transcriber });

    expect((await getStory()).status).toBe('ready');
    expect(transcriber.requestCount).toBe(1);
  });

  it('stores the playback copy on a retry without transcribing again', async () => {
    const { getStory } = await uploadStory(server);
    const transcriber = createFakeTranscriber();
    const { storage } = server.dependencies;
    const writeObject = vi.fn(storage.writeObject).mockRejectedValueOnce(new Error('Disk is full'));

    await runJobsWithRetries(server, { transcriber, storage: { ...storage, writeObject } });

    expect(await getStory()).toMatchObject({
      status: 'ready',
      media: { files: [{ contentType: 'audio/mp4' }] },
    });
    expect(transcriber.requestCount).toBe(1);
  });

  it('fails the story when the worker was killed during the last attempt', async () => {
    const { storyId, getStory } = await uploadStory(server);
    await server.database
      .insertInto('processingRuns')
      .values({ storyId, attemptCount: MAX_ATTEMPT_COUNT })
      .execute();

    await server.runJobs();

    expect(await getStory()).toMatchObject({
      status: 'failed',
      failureCode: 'transcription_failed',
    });
  });
});

describe('an interrupted job', () => {
  it('transcribes only the remaining chunks after a shutdown', async () => {
    const segment = readFixture('audio/tone.aac');
    const files = [Buffer.concat(Array.from({ length: 160 }, () => segment))];
    const { storyId, getStory } = await uploadStory(server, { files, durationSec: 327 });
    const shutdown = new AbortController();
    const transcriber = createFakeTranscriber('Before the restart.');
    transcriber.onRequest = async ({ signal }: TranscriptionRequest) => {
      if (transcriber.requestCount === 2) shutdown.abort();
      signal.throwIfAborted();
    };
    await processStory({ ...server.dependencies, transcriber }, storyId, shutdown.signal);

    await server.runJobs({ transcriber: createFakeTranscriber('After the restart.') });

    const { sentences } = await getStory();
    expect(sentences.map((sentence) => sentence.text)).toEqual([
      'Before the restart.',
      'After the restart.',
    ]);
    expect(sentences[1].startMs).toBe(sentences[0].endMs);
  });

  it('counts no attempt for a shutdown', async () => {
    const { storyId, getStory } = await uploadStory(server);
    for (let count = 0; count <= MAX_ATTEMPT_COUNT; count += 1) {
      await processStory(server.dependencies, storyId, AbortSignal.abort());
    }

    await server.runJobs();

    expect((await getStory()).status).toBe('ready');
  });

  it('stores one revision when two jobs process the same story', async () => {
    const { storyId, owner, params } = await uploadStory(server);

    await Promise.all([
      server.runJobs(),
      processStory(server.dependencies, storyId, new AbortController().signal),
    ]);

    const { revisions } = await owner.callRoute(routes.listTranscriptRevisions, { params });
    expect(revisions).toHaveLength(1);
  });
});

describe('a deleted story', () => {
  it('is not transcribed', async () => {
    const { owner, params } = await uploadStory(server);
    const transcriber = createFakeTranscriber();
    await owner.callRoute(routes.deleteStory, { params });

    await server.runJobs({ transcriber });

    expect(transcriber.requestCount).toBe(0);
  });

  it('becomes ready after it was deleted mid-run and restored', async () => {
    const { owner, params, getStory } = await uploadStory(server);
    const transcriber = createFakeTranscriber();
    transcriber.onRequest = () => owner.callRoute(routes.deleteStory, { params });
    await server.runJobs({ transcriber });

    await owner.callRoute(routes.restoreStory, { params });
    await server.runJobs({ transcriber });

    expect((await getStory()).status).toBe('ready');
  });
});

describe('a split story', () => {
  it('is transcribed again from its own time range only', async () => {
    const recording = {
      files: [createSilentWav(10)],
      contentType: 'audio/wav',
      durationSec: 10,
    } as const;
    const { owner, params, getStory } = await uploadStory(server, recording);
    await server.runJobs({ transcriber: createFakeTranscriber('First part. Second part.') });
    const body = { baseRevisionId: (await getStory()).revisionId, sentenceIndex: 1 };
    const { newStoryId } = await owner.callRoute(routes.splitStory, { params, body });
    const newParams = { ...params, storyId: newStoryId };

    await owner.callRoute(routes.reprocessStory, { params: newParams });
    await server.runJobs({ transcriber: createFakeTranscriber('Heard again.') });

    expect(await owner.callRoute(routes.getStory, { params: newParams })).toMatchObject({
      durationSec: 5,
      sentences: [{ text: 'Heard again.', startMs: 5_000, endMs: 10_000 }],
    });
  });
});
