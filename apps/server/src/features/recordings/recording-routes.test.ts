import { randomUUID } from 'node:crypto';
import { LIBRARY_PROMPTS, MAX_RECORDING_SIZE_BYTES, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addMember, addPerson, createFamily } from '../../../test/account-fixtures';
import { createRecordingInput, uploadFile } from '../../../test/upload-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();
const SEGMENT_BYTES = Buffer.from('segment content');

async function createFixture(options = { plan: 'keepsake' }) {
  const family = await createFamily(server, options);
  const tellerPersonId = await addPerson(server, family);
  return {
    ...family,
    createInput: (fields = {}) =>
      createRecordingInput({ tellerPersonId, files: [SEGMENT_BYTES], ...fields }),
    saveRecording: (body, user = family.owner) =>
      user.callRoute(routes.saveRecording, { params: { familyId: family.familyId }, body }),
    getUsedSec: async () => (await family.owner.callRoute(routes.getEntitlement, {})).usedSec,
  };
}

function findStory(id) {
  return server.database.selectFrom('stories').selectAll().where('id', '=', id).executeTakeFirst();
}

describe('saveRecording', () => {
  it('creates an uploading story with the id of the recording', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput({ title: 'The ferry', durationSec: 120 });

    await fixture.saveRecording(input);

    expect(await findStory(input.id)).toMatchObject({
      status: 'uploading',
      title: 'The ferry',
      titleSource: 'user',
      durationSec: 120,
    });
  });

  it('charges a repeated request once', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput({ durationSec: 120 });

    await fixture.saveRecording(input);
    await fixture.saveRecording(input);

    expect(await fixture.getUsedSec()).toBe(120);
  });

  it('lists the verified segments in the response to a repeated request', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput({ files: [SEGMENT_BYTES, SEGMENT_BYTES] });
    await fixture.saveRecording(input);
    await uploadFile(server, fixture.owner, input.segments[0].id, SEGMENT_BYTES);

    const response = await fixture.saveRecording(input);

    expect(response).toEqual({ status: 'uploading', completedSegmentIds: [input.segments[0].id] });
  });

  it('accepts a corrected checksum for an incomplete segment', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput();
    const [segment] = input.segments;
    await fixture.saveRecording({ ...input, segments: [{ ...segment, sha256: '0'.repeat(64) }] });

    await fixture.saveRecording(input);
    await uploadFile(server, fixture.owner, segment.id, SEGMENT_BYTES);

    expect((await findStory(input.id)).status).toBe('processing');
  });

  it('returns 402 and creates no story when durationSec exceeds remainingSec', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput({ durationSec: 18_003 });

    await expect(fixture.saveRecording(input)).rejects.toMatchObject({ code: 'quota_exceeded' });
    expect(await findStory(input.id)).toBeUndefined();
  });

  it.each([
    ['plan_required', {}, {}],
    ['video_plan_required', { plan: 'keepsake' }, { contentType: 'video/mp4' }],
    ['video_too_long', { plan: 'legacy' }, { contentType: 'video/mp4', durationSec: 1803 }],
    ['invalid_request', { plan: 'keepsake' }, { contentType: 'video/mp4', mediaType: 'audio' }],
    ['invalid_request', { plan: 'keepsake' }, { contentType: 'text/html' }],
    ['invalid_request', { plan: 'keepsake' }, { files: Array(1001).fill(SEGMENT_BYTES) }],
    ['teller_not_found', { plan: 'keepsake' }, { tellerPersonId: randomUUID() }],
  ])('refuses with %s and charges nothing (case %#)', async (code, options, fields) => {
    const fixture = await createFixture(options);

    await expect(fixture.saveRecording(fixture.createInput(fields))).rejects.toMatchObject({
      code,
    });
    expect(await fixture.getUsedSec()).toBe(0);
  });

  it('refuses segments whose total size exceeds MAX_RECORDING_SIZE_BYTES', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput({ files: [SEGMENT_BYTES, SEGMENT_BYTES] });
    input.segments[0].sizeBytes = MAX_RECORDING_SIZE_BYTES;

    await expect(fixture.saveRecording(input)).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  it("refuses the id of another member's recording", async () => {
    const fixture = await createFixture();
    const input = fixture.createInput();
    await fixture.saveRecording(input);
    const member = await addMember(server, fixture, { plan: 'keepsake' });

    await expect(fixture.saveRecording(input, member)).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });

  it('refuses a segment id that another recording uses', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput();
    await fixture.saveRecording(input);

    await expect(fixture.saveRecording({ ...input, id: randomUUID() })).rejects.toMatchObject({
      code: 'id_conflict',
    });
  });

  it('does not create a purged story again', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput();
    await fixture.saveRecording(input);
    await server.database.deleteFrom('recordings').where('id', '=', input.id).execute();

    await expect(fixture.saveRecording(input)).rejects.toMatchObject({ code: 'upload_cancelled' });
  });

  it("copies the prompt's text to the story", async () => {
    const fixture = await createFixture();
    const [prompt] = LIBRARY_PROMPTS;
    const input = fixture.createInput({ promptId: prompt.id });

    await fixture.saveRecording(input);

    expect(await findStory(input.id)).toMatchObject({
      promptId: prompt.id,
      promptText: prompt.text,
    });
  });

  it('keeps promptText when the prompt no longer exists', async () => {
    const fixture = await createFixture();
    const input = fixture.createInput({ promptId: randomUUID(), promptText: 'Who taught you?' });

    await fixture.saveRecording(input);

    expect(await findStory(input.id)).toMatchObject({
      promptId: null,
      promptText: 'Who taught you?',
    });
  });
});
