import { randomBytes } from 'node:crypto';
import { appendFile, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { routes, TUS_CONTENT_TYPE } from '@oftentold/contracts';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addMember, addPerson, createFamily } from '../../../test/account-fixtures';
import { createRecordingInput, createUploadClient } from '../../../test/upload-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { createServer } from '../../application/create-server';
import { purgeAbandonedUploads } from './upload-service';

const server = useTestServer();
const CONTENT = randomBytes(1000);
const DAY_MS = 86_400_000;

/** Saves a recording and creates the upload of each segment. */
async function createFixture(segmentCount = 1) {
  const family = await createFamily(server, { plan: 'keepsake' });
  const tellerPersonId = await addPerson(server, family);
  const body = createRecordingInput({ tellerPersonId, files: Array(segmentCount).fill(CONTENT) });
  await family.owner.callRoute(routes.saveRecording, {
    params: { familyId: family.familyId },
    body,
  });
  const client = createUploadClient(server, family.owner);
  const ids = body.segments.map((segment) => segment.id);
  for (const id of ids) await client.createUpload(id, CONTENT.length);
  return { ...family, client, ids, id: ids[0], storyId: body.id };
}

async function getOffset({ client, id }) {
  return (await client.getUpload(id)).headers.get('upload-offset');
}

async function getStoryStatus({ storyId }) {
  const story = server.database.selectFrom('stories').select('status').where('id', '=', storyId);
  return (await story.executeTakeFirstOrThrow()).status;
}

async function countProcessingJobs({ storyId }) {
  const { rows } = await sql`
    select from graphile_worker.jobs where key = ${`processStory:${storyId}`}
  `.execute(server.database);
  return rows.length;
}

function setDeletedAt({ storyId }, deletedAt) {
  return server.database
    .updateTable('stories')
    .set({ deletedAt })
    .where('id', '=', storyId)
    .execute();
}

function getObjectPath({ id }) {
  return path.join(server.storageDirectory, id);
}

describe('resumable upload', () => {
  it('reports the number of stored bytes as the offset', async () => {
    const fixture = await createFixture();

    await fixture.client.sendChunk(fixture.id, 0, CONTENT.subarray(0, 400));

    expect(await getOffset(fixture)).toBe('400');
  });

  it('joins the chunks into the original bytes', async () => {
    const fixture = await createFixture();

    await fixture.client.sendChunk(fixture.id, 0, CONTENT.subarray(0, 400));
    await fixture.client.sendChunk(fixture.id, 400, CONTENT.subarray(400));

    expect(await readFile(getObjectPath(fixture))).toEqual(CONTENT);
  });

  it('refuses a chunk at the wrong offset', async () => {
    const { client, id } = await createFixture();

    const response = await client.sendChunk(id, 400, CONTENT.subarray(400));

    expect(await response.json()).toMatchObject({ code: 'upload_offset_mismatch' });
  });

  it('refuses more bytes than were declared', async () => {
    const { client, id } = await createFixture();

    expect((await client.sendChunk(id, 0, randomBytes(1001))).status).toBe(413);
  });

  it('refuses an Upload-Length that differs from the declared size', async () => {
    const { client, id } = await createFixture();

    expect((await client.createUpload(id, 2000)).status).toBe(400);
  });

  it('continues in another API process while a stalled request holds the lock', async () => {
    const fixture = await createFixture();
    const otherApp = await createServer(server.dependencies);
    const baseUrl = await otherApp.listen({ host: '127.0.0.1', port: 0 });
    onTestFinished(() => otherApp.close());
    const stalledRequest = request(`${server.baseUrl}/media/${fixture.id}`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${fixture.owner.token}`,
        'tus-resumable': '1.0.0',
        'content-type': TUS_CONTENT_TYPE,
        'content-length': CONTENT.length,
        'upload-offset': 0,
      },
    });
    const disconnection = new Promise((resolve) => stalledRequest.on('error', resolve));
    stalledRequest.write(CONTENT.subarray(0, 400));
    await expect
      .poll(() => server.dependencies.storage.getObjectSize(fixture.id), { timeout: 30_000 })
      .toBe(400);

    const otherClient = createUploadClient({ baseUrl }, fixture.owner);
    await otherClient.sendChunk(fixture.id, 400, CONTENT.subarray(400));
    await disconnection;

    expect(await getStoryStatus(fixture)).toBe('processing');
  });

  it('takes over the expired lock of a crashed process', async () => {
    const fixture = await createFixture();
    await server.database
      .updateTable('uploadLocks')
      .set({ token: fixture.id, expiresAt: new Date(0) })
      .where('mediaFileId', '=', fixture.id)
      .execute();

    expect(await getOffset(fixture)).toBe('0');
  });
});

describe('completion', () => {
  it('keeps the story uploading while a segment is missing', async () => {
    const fixture = await createFixture(2);

    await fixture.client.sendChunk(fixture.id, 0, CONTENT);

    expect(await getStoryStatus(fixture)).toBe('uploading');
  });

  it('enqueues one job when the last segments complete concurrently', async () => {
    const fixture = await createFixture(5);

    await Promise.all(fixture.ids.map((id) => fixture.client.sendChunk(id, 0, CONTENT)));

    expect(await countProcessingJobs(fixture)).toBe(1);
  });

  it('completes on HEAD after a crash between the last byte and the commit', async () => {
    const fixture = await createFixture();
    await appendFile(getObjectPath(fixture), CONTENT);

    await fixture.client.getUpload(fixture.id);

    expect(await getStoryStatus(fixture)).toBe('processing');
  });

  it('discards bytes whose checksum differs', async () => {
    const { client, id } = await createFixture();

    const response = await client.sendChunk(id, 0, randomBytes(1000));

    expect(await response.json()).toMatchObject({ code: 'checksum_mismatch' });
    expect((await client.getUpload(id)).status).toBe(404);
  });

  it('accepts a restart after a checksum mismatch', async () => {
    const fixture = await createFixture();
    await fixture.client.sendChunk(fixture.id, 0, randomBytes(1000));

    await fixture.client.createUpload(fixture.id, CONTENT.length);
    await fixture.client.sendChunk(fixture.id, 0, CONTENT);

    expect(await getStoryStatus(fixture)).toBe('processing');
  });

  it('never alters a completed file', async () => {
    const fixture = await createFixture();
    await fixture.client.sendChunk(fixture.id, 0, CONTENT);

    await fixture.client.createUpload(fixture.id, CONTENT.length);
    await fixture.client.sendChunk(fixture.id, 0, randomBytes(1000));

    expect(await readFile(getObjectPath(fixture))).toEqual(CONTENT);
  });
});

describe('access', () => {
  it('returns 401 without a valid session', async () => {
    const { id } = await createFixture();

    expect((await createUploadClient(server, { token: 'unknown' }).getUpload(id)).status).toBe(401);
  });

  it('returns 404 to a member who did not declare the file', async () => {
    const fixture = await createFixture();
    const client = createUploadClient(server, await addMember(server, fixture));

    expect((await client.sendChunk(fixture.id, 0, CONTENT)).status).toBe(404);
  });

  it('returns 404 to an uploader who has left the family', async () => {
    const { client, id, familyId } = await createFixture();
    await server.database.deleteFrom('memberships').where('familyId', '=', familyId).execute();

    expect((await client.sendChunk(id, 0, CONTENT)).status).toBe(404);
  });

  it('returns 404 for an id that is not a UUID', async () => {
    const { client } = await createFixture();

    expect((await client.createUpload('../segment', 1000)).status).toBe(404);
  });

  it('does not serve a file on GET', async () => {
    const { client, id, owner } = await createFixture();
    await client.sendChunk(id, 0, CONTENT);

    expect((await owner.sendRequest({ method: 'GET', path: `/media/${id}` })).status).toBe(404);
  });
});

describe('deletion', () => {
  it('refuses chunks of a deleted story', async () => {
    const fixture = await createFixture();
    await setDeletedAt(fixture, new Date());

    const response = await fixture.client.sendChunk(fixture.id, 0, CONTENT);

    expect(await response.json()).toMatchObject({ code: 'upload_cancelled' });
  });

  it('continues at the same offset after the story is restored', async () => {
    const fixture = await createFixture();
    await fixture.client.sendChunk(fixture.id, 0, CONTENT.subarray(0, 400));

    await setDeletedAt(fixture, new Date());
    await setDeletedAt(fixture, null);

    expect(await getOffset(fixture)).toBe('400');
  });
});

describe('purgeAbandonedUploads', () => {
  async function purgeAfterDays(dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    await purgeAbandonedUploads(server.dependencies);
  }

  it('deletes the partial bytes of an idle upload', async () => {
    const { client, id } = await createFixture();
    await client.sendChunk(id, 0, CONTENT.subarray(0, 400));

    await purgeAfterDays(15);

    expect(await server.dependencies.storage.getObjectSize(id)).toBeNull();
  });

  it('keeps an old upload that received a recent chunk', async () => {
    const fixture = await createFixture();
    server.clock.advance(10 * DAY_MS);
    await fixture.client.sendChunk(fixture.id, 0, CONTENT.subarray(0, 400));

    await purgeAfterDays(10);

    expect(await getOffset(fixture)).toBe('400');
  });

  it('lets the client finish the recording after a purge', async () => {
    const fixture = await createFixture(2);
    const [completedId, abandonedId] = fixture.ids;
    await fixture.client.sendChunk(completedId, 0, CONTENT);
    await purgeAfterDays(15);

    await fixture.client.createUpload(abandonedId, CONTENT.length);
    await fixture.client.sendChunk(abandonedId, 0, CONTENT);

    expect(await getStoryStatus(fixture)).toBe('processing');
    expect(await readFile(getObjectPath({ id: completedId }))).toEqual(CONTENT);
  });
});
