import { routes } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createRecordingInput } from '../../../server/test/upload-fixtures';
import { createTusClient } from '../../src/features/uploads/tus-client';
import { describeContract } from './describe-contract';

const CONTENT = new Uint8Array(100).fill(7);

describeContract('recordings', (server) => {
  async function createFixture(fields = {}) {
    const family = await server.createFamily({ plan: 'keepsake' });
    const { familyId, owner } = family;
    const tellerPersonId = await server.addPerson(family);
    const body = createRecordingInput({ tellerPersonId, files: [CONTENT], ...fields });
    const [segment] = body.segments;
    const tusClient = createTusClient(owner.http, new AbortController().signal);
    return {
      owner,
      segment,
      saveRecording: () => owner.callRoute(routes.saveRecording, { params: { familyId }, body }),
      deleteStory: () =>
        owner.callRoute(routes.deleteStory, { params: { familyId, storyId: body.id } }),
      openUpload: () => tusClient.openUpload(segment),
      sendChunk: (offset, bytes) =>
        tusClient.sendChunk({ fileId: segment.id, offset, bytes, onProgress: () => {} }),
    };
  }

  async function createOpenUpload() {
    const fixture = await createFixture();
    await fixture.saveRecording();
    await fixture.openUpload();
    return fixture;
  }

  it('charges a repeated saveRecording once', async () => {
    const { saveRecording, owner } = await createFixture({ durationSec: 120 });

    await saveRecording();
    await saveRecording();

    expect(await owner.callRoute(routes.getEntitlement)).toMatchObject({ remainingSec: 17_880 });
  });

  it.each([
    ['quota_exceeded', { durationSec: 18_003 }],
    ['video_plan_required', { contentType: 'video/mp4' }],
    ['teller_not_found', { tellerPersonId: randomUUID() }],
  ])('refuses a recording with %s', async (code, fields) => {
    const { saveRecording } = await createFixture(fields);

    await expect(saveRecording()).rejects.toMatchObject({ code });
  });

  it('opens a partial upload at its offset', async () => {
    const { sendChunk, openUpload } = await createOpenUpload();

    await sendChunk(0, CONTENT.subarray(0, 40));

    expect(await openUpload()).toBe(40);
  });

  it('starts processing after the last byte', async () => {
    const { sendChunk, saveRecording, segment } = await createOpenUpload();

    await sendChunk(0, CONTENT);

    expect(await saveRecording()).toEqual({
      status: 'processing',
      completedSegmentIds: [segment.id],
    });
  });

  it('restarts at offset 0 after a checksum mismatch', async () => {
    const { sendChunk, openUpload } = await createOpenUpload();

    await expect(sendChunk(0, new Uint8Array(100))).rejects.toMatchObject({
      code: 'checksum_mismatch',
    });

    expect(await openUpload()).toBe(0);
  });

  it('cancels the upload of a deleted story', async () => {
    const { deleteStory, openUpload } = await createOpenUpload();

    await deleteStory();

    await expect(openUpload()).rejects.toMatchObject({ code: 'upload_cancelled' });
  });
});
