import { routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addMember, addPerson, createFamily } from '../../../test/account-fixtures';
import { getEntitlement } from '../../../test/billing-fixtures';
import { createFakeTranscriber } from '../../../test/fake-transcriber';
import { readFixture } from '../../../test/media-fixtures';
import {
  createRecordingInput,
  createUploadClient,
  uploadFile,
} from '../../../test/upload-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { purgeDeletedStories } from './deleted-story-service';
import { enqueueAbandonedRecordings } from './partial-recording-service';

const DAY_MS = 86_400_000;
const TWO_SECONDS = readFixture('audio/tone.aac');
const SEGMENT = Buffer.concat([TWO_SECONDS, TWO_SECONDS]);
const server = useTestServer();

/** A member saves two segments of 4 s, and sends the first `sentSec` seconds. */
async function startUpload(sentSec: 0 | 2 | 6) {
  const family = await createFamily(server);
  const { familyId, owner } = family;
  const member = await addMember(server, family, { plan: 'keepsake' });
  const tellerPersonId = await addPerson(server, family);
  const body = createRecordingInput({ tellerPersonId, files: [SEGMENT, SEGMENT], durationSec: 8 });
  const params = { familyId, storyId: body.id };
  const saveRecording = () => member.callRoute(routes.saveRecording, { params, body });
  await saveRecording();

  const [firstSegment, secondSegment] = body.segments;
  if (sentSec === 6) await uploadFile(server, member, firstSegment.id, SEGMENT);
  if (sentSec > 0) {
    const { id } = sentSec === 6 ? secondSegment : firstSegment;
    const client = createUploadClient(server, member);
    await client.createUpload(id, SEGMENT.length);
    await client.sendChunk(id, 0, TWO_SECONDS);
  }

  async function resumeUpload(overrides = {}) {
    const { completedSegmentIds } = await saveRecording();
    for (const { id } of body.segments) {
      if (!completedSegmentIds.includes(id)) await uploadFile(server, member, id, SEGMENT);
    }
    await server.runJobs(overrides);
  }
  const getStory = () => owner.callRoute(routes.getStory, { params });
  return { owner, member, params, getStory, resumeUpload };
}

async function runJobsAfterDays(dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await enqueueAbandonedRecordings(server.dependencies);
  await server.runJobs();
}

describe('an abandoned upload', () => {
  it('stays uploading for 10 days', async () => {
    const { getStory } = await startUpload(2);

    await runJobsAfterDays(10);

    expect((await getStory()).status).toBe('uploading');
  });

  it.each([2, 6] as const)('becomes a ready story of the %i s that arrived', async (sentSec) => {
    const { getStory } = await startUpload(sentSec);

    await runJobsAfterDays(11);

    expect(await getStory()).toMatchObject({
      status: 'ready',
      durationSec: sentSec,
      media: { isPartial: true, files: [{ contentType: 'audio/mp4' }] },
    });
  });

  it('fails when no byte arrived', async () => {
    const { getStory } = await startUpload(0);

    await runJobsAfterDays(11);

    expect(await getStory()).toMatchObject({ status: 'failed', failureCode: 'media_unreadable' });
  });

  it('is processed without the timeout when its uploader has left the family', async () => {
    const { member, params, getStory } = await startUpload(2);

    await member.callRoute(routes.leaveFamily, { params });
    await server.runJobs();

    expect((await getStory()).status).toBe('ready');
  });

  it("is processed without the timeout when its uploader's account is deleted", async () => {
    const { member, getStory } = await startUpload(2);

    await member.callRoute(routes.deleteAccount, {
      body: { storyDisposition: 'transfer', successors: [] },
    });
    await server.runJobs();

    expect(await getStory()).toMatchObject({ status: 'ready', durationSec: 2 });
  });

  it('is charged for the part that arrived', async () => {
    const { member } = await startUpload(6);

    await runJobsAfterDays(11);

    expect((await getEntitlement(member)).usedSec).toBe(6);
  });

  it('leaves no recording after its story is purged', async () => {
    const { owner, params } = await startUpload(6);
    await runJobsAfterDays(11);
    await owner.callRoute(routes.deleteStory, { params });
    server.clock.advance(30 * DAY_MS);

    await purgeDeletedStories(server.dependencies);

    const recordings = server.database.selectFrom('recordings').select('id');
    expect(await recordings.where('familyId', '=', params.familyId).execute()).toEqual([]);
  });
});

describe('an abandoned upload that the phone resumes', () => {
  it.each([0, 6] as const)('completes the story of which %i s had arrived', async (sentSec) => {
    const { getStory, resumeUpload } = await startUpload(sentSec);
    await runJobsAfterDays(11);

    await resumeUpload();

    expect(await getStory()).toMatchObject({
      status: 'ready',
      durationSec: 8,
      media: { isPartial: false },
    });
  });

  it('is charged once', async () => {
    const { member, resumeUpload } = await startUpload(6);
    await runJobsAfterDays(11);

    await resumeUpload();

    expect((await getEntitlement(member)).usedSec).toBe(8);
  });

  it('keeps an edit of the partial story', async () => {
    const { owner, params, getStory, resumeUpload } = await startUpload(6);
    await runJobsAfterDays(11);
    await owner.callRoute(routes.updateStory, { params, body: { version: 1, title: 'The ferry' } });

    await resumeUpload();

    expect((await getStory()).title).toBe('The ferry');
  });

  it('appends the rest of the story to a corrected transcript', async () => {
    const { owner, params, getStory, resumeUpload } = await startUpload(2);
    await runJobsAfterDays(11);
    const sentences = [{ text: 'Corrected.', startMs: 0, endMs: 2_000, isExcluded: false }];
    const body = { baseRevisionId: (await getStory()).revisionId, sentences };
    await owner.callRoute(routes.updateTranscript, { params, body });

    await resumeUpload({ transcriber: createFakeTranscriber('One. Two. Three. Four.') });

    const texts = (await getStory()).sentences.map((sentence) => sentence.text);
    expect(texts).toEqual(['Corrected.', 'Two.', 'Three.', 'Four.']);
  });

  it('extends the last part of a partial story that was split', async () => {
    const { owner, params, getStory, resumeUpload } = await startUpload(6);
    await runJobsAfterDays(11);
    const { revisionId } = await owner.callRoute(routes.updateTranscript, {
      params,
      body: {
        baseRevisionId: (await getStory()).revisionId,
        sentences: [
          { text: 'We left.', startMs: 0, endMs: 2_000, isExcluded: false },
          { text: 'We arrived.', startMs: 2_000, endMs: 6_000, isExcluded: false },
        ],
      },
    });
    const body = { baseRevisionId: revisionId, sentenceIndex: 1 };
    const { newStoryId } = await owner.callRoute(routes.splitStory, { params, body });

    await resumeUpload();

    const lastPart = await owner.callRoute(routes.getStory, {
      params: { ...params, storyId: newStoryId },
    });
    expect([await getStory(), lastPart]).toMatchObject([
      { status: 'ready', durationSec: 2 },
      { status: 'ready', durationSec: 6 },
    ]);
  });

  it('is cancelled when the partial story was deleted', async () => {
    const { owner, params, resumeUpload } = await startUpload(6);
    await runJobsAfterDays(11);
    await owner.callRoute(routes.deleteStory, { params });

    await expect(resumeUpload()).rejects.toThrow('upload_cancelled');
  });
});
