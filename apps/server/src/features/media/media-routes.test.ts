import { describe, expect, it } from 'vitest';
import { addMember, addPerson, createFamily } from '../../../test/account-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { insertMediaFile } from './media-repository';
import { writeMediaObject } from './media-service';
import { signMedia } from './media-urls';

const server = useTestServer();

async function storeFile(contentType = 'audio/mp4') {
  const family = await createFamily(server);
  const personId = await addPerson(server, family);
  const object = await writeMediaObject(server.dependencies, Buffer.from('0123456789'));
  const file = {
    ...object,
    contentType,
    familyId: family.familyId,
    personId,
    role: 'person_photo' as const,
  };
  await insertMediaFile(server.database, file);
  const getUrl = (userId: string) =>
    server.baseUrl + signMedia(server.dependencies, userId, file).url;
  return { family, file, getUrl, url: getUrl(family.owner.userId) };
}

describe('GET /files/:mediaFileId', () => {
  it('returns the whole file without a Range header', async () => {
    const response = await fetch((await storeFile()).url);

    expect([response.status, await response.text()]).toEqual([200, '0123456789']);
  });

  it.each([
    ['bytes=0-1', 'bytes 0-1/10', '01'],
    ['bytes=-3', 'bytes 7-9/10', '789'],
    ['bytes=-30', 'bytes 0-9/10', '0123456789'],
    ['bytes=4-', 'bytes 4-9/10', '456789'],
    ['bytes=8-99', 'bytes 8-9/10', '89'],
  ])('returns 206 for %s', async (range, expectedContentRange, expectedBody) => {
    const response = await fetch((await storeFile()).url, { headers: { range } });

    expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual(
      [206, expectedContentRange, expectedBody],
    );
  });

  it('returns 416 for a range past the end', async () => {
    const response = await fetch((await storeFile()).url, { headers: { range: 'bytes=10-' } });

    expect([response.status, response.headers.get('content-range')]).toEqual([416, 'bytes */10']);
  });

  it('reports the size in answer to HEAD', async () => {
    const response = await fetch((await storeFile()).url, { method: 'HEAD' });

    expect(response.headers.get('content-length')).toBe('10');
  });

  it('refuses an expired URL', async () => {
    const { url } = await storeFile();
    server.clock.advance(2 * 60 * 60 * 1000);

    expect((await fetch(url)).status).toBe(403);
  });

  it('refuses a URL whose expiry was altered', async () => {
    const { url } = await storeFile();

    expect((await fetch(url.replace('expires=', 'expires=1'))).status).toBe(403);
  });

  it("refuses one file's signature for another file", async () => {
    const [own, foreign] = [await storeFile(), await storeFile()];

    expect((await fetch(own.url.replace(own.file.id, foreign.file.id))).status).toBe(403);
  });

  it('refuses a URL that was signed for a member who has since been removed', async () => {
    const { family, getUrl } = await storeFile();
    const member = await addMember(server, family);
    const url = getUrl(member.userId);
    await server.database.deleteFrom('memberships').where('userId', '=', member.userId).execute();

    expect((await fetch(url)).status).toBe(404);
  });

  it.each(['text/html', 'image/svg+xml'])('sends %s as an opaque download', async (contentType) => {
    const response = await fetch((await storeFile(contentType)).url);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('media object deletion', () => {
  it('deletes the object when a cascade deletes its row', async () => {
    const { file } = await storeFile();
    await server.database.deleteFrom('persons').where('id', '=', file.personId).execute();
    await server.runJobs();

    expect(await server.dependencies.storage.getObjectSize(file.id)).toBeNull();
  });

  it('deletes a written object that never gets a row', async () => {
    const object = await writeMediaObject(server.dependencies, Buffer.from('x'));
    await server.skipJobDelays();
    await server.runJobs();

    expect(await server.dependencies.storage.getObjectSize(object.id)).toBeNull();
  });

  it('keeps a written object that has a row', async () => {
    const { file } = await storeFile();
    await server.skipJobDelays();
    await server.runJobs();

    expect(await server.dependencies.storage.getObjectSize(file.id)).toBe(10);
  });
});
