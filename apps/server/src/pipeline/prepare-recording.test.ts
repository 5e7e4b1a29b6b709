import { routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addMember, addPerson, createFamily } from '../../test/account-fixtures';
import { createFakeTranscriber } from '../../test/fake-transcriber';
import { createSilentWav, readFixture } from '../../test/media-fixtures';
import { uploadStory } from '../../test/pipeline-fixtures';
import { uploadRecording } from '../../test/upload-fixtures';
import { useTestServer } from '../../test/use-test-server';
import { grantPlan } from '../features/billing/subscription-service';

const server = useTestServer();

describe('measurement', () => {
  it.each([1, 60])(
    'replaces a declared durationSec of %i with the measured one',
    async (durationSec) => {
      const { getStory, getChargedSec } = await uploadStory(server, {
        files: [createSilentWav(8)],
        durationSec,
      });

      await server.runJobs();

      expect((await getStory()).durationSec).toBe(8);
      expect(await getChargedSec()).toBe(8);
    },
  );

  it('charges the period of the save when the plan has renewed since', async () => {
    const { owner, getChargedSec } = await uploadStory(server, {
      files: [createSilentWav(8)],
      durationSec: 1,
    });
    server.clock.setNow('2027-02-11T12:00:00.000Z');

    await server.runJobs();

    expect(await getChargedSec()).toBe(8);
    expect((await owner.callRoute(routes.getEntitlement, {})).usedSec).toBe(0);
  });

  it('serves one playback copy and a waveform for several segments', async () => {
    const { getStory } = await uploadStory(server, {
      files: [readFixture('audio/tone.aac'), createSilentWav(2)],
    });

    await server.runJobs();

    const { media } = await getStory();
    expect(media.files).toMatchObject([{ contentType: 'audio/mp4' }]);
    expect([Math.max(...media.waveform), media.waveform.at(-1)]).toEqual([100, 0]);
  });

  it('serves a video with a poster', async () => {
    const files = [readFixture('video/h264.mp4')];
    const { getStory } = await uploadStory(server, {
      plan: 'legacy',
      files,
      contentType: 'video/mp4',
    });

    await server.runJobs();

    expect((await getStory()).media).toMatchObject({
      files: [{ contentType: 'video/mp4' }],
      poster: { contentType: 'image/jpeg' },
    });
  });
});

describe('rejected media', () => {
  it.each([
    ['a corrupt file', Buffer.from('not media'), 'media_unreadable'],
    ['a WAV file without samples', createSilentWav(0), 'media_unreadable'],
    ['a video without an audio track', readFixture('video/soundless.mp4'), 'audio_track_missing'],
  ])('fails %s at once and charges nothing', async (_, file, expectedCode) => {
    const { getStory, getChargedSec } = await uploadStory(server, {
      files: [file],
      durationSec: 60,
    });

    await server.runJobs();

    expect(await getStory()).toMatchObject({ status: 'failed', failureCode: expectedCode });
    expect(await getChargedSec()).toBe(0);
  });

  it('fails a video that is longer than 30 minutes', async () => {
    const files = [readFixture('video/31-minutes.mp4')];
    const { getStory } = await uploadStory(server, {
      plan: 'legacy',
      files,
      contentType: 'video/mp4',
    });

    await server.runJobs();

    expect((await getStory()).failureCode).toBe('video_too_long');
  });
});

describe('media that the plan cannot cover', () => {
  const videoDeclaredAsAudio = {
    files: [readFixture('video/h264.mp4')],
    contentType: 'audio/mp4',
  } as const;

  it('waits, untranscribed, when a video was declared as audio on a voice plan', async () => {
    const { getStory } = await uploadStory(server, videoDeclaredAsAudio);
    const transcriber = createFakeTranscriber();

    await server.runJobs({ transcriber });

    expect(await getStory()).toMatchObject({ status: 'processing', isAwaitingQuota: true });
    expect(transcriber.requestCount).toBe(0);
  });

  it('waits when the measured duration exceeds the remaining quota', async () => {
    const { storyId, getStory } = await uploadStory(server, {
      files: [createSilentWav(30)],
      durationSec: 1,
    });
    const entry = await server.database
      .selectFrom('usageEntries')
      .selectAll()
      .where('recordingId', '=', storyId)
      .executeTakeFirstOrThrow();
    const otherEntry = { ...entry, recordingId: crypto.randomUUID(), durationSec: 300 * 60 - 10 };
    await server.database.insertInto('usageEntries').values(otherEntry).execute();

    await server.runJobs();

    expect(await getStory()).toMatchObject({ status: 'processing', isAwaitingQuota: true });
  });

  it('becomes ready after an upgrade', async () => {
    const { owner, getStory } = await uploadStory(server, videoDeclaredAsAudio);
    await server.runJobs();

    await grantPlan(server.database, {
      userId: owner.userId,
      planId: 'legacy',
      now: server.clock.getNow(),
      expiresAt: null,
    });
    await server.runJobs();

    expect(await getStory()).toMatchObject({
      status: 'ready',
      isAwaitingQuota: false,
      mediaType: 'video',
    });
  });

  it("becomes ready after an upgrade of the plan that holds the recorder's seat", async () => {
    const family = await createFamily(server, { plan: 'family_keepsake' });
    const { familyId, owner } = family;
    const member = await addMember(server, family);
    await owner.callRoute(routes.assignSeat, { params: { familyId, userId: member.userId } });
    const storyId = await uploadRecording(
      server,
      { familyId, owner: member },
      {
        tellerPersonId: await addPerson(server, family),
        files: [readFixture('video/h264.mp4')],
        contentType: 'audio/mp4',
      },
    );
    await server.runJobs();

    await grantPlan(server.database, {
      userId: owner.userId,
      planId: 'family_legacy',
      now: server.clock.getNow(),
    });
    await server.runJobs();

    const story = await owner.callRoute(routes.getStory, { params: { familyId, storyId } });
    expect(story.status).toBe('ready');
  });
});
