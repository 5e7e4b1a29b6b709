import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { createDirectoryStorage } from '../../infrastructure/storage/directory-storage';
import { insertMediaFile } from './media-repository';
import { writeMediaObject } from './media-service';
import { isStorageHoldingMedia, verifyMedia } from './media-verification';

const server = useTestServer();
let key: string;

const getPath = (objectKey: string) => path.join(server.storageDirectory, objectKey);

async function writeObjectAt(objectKey: string, modifiedAt: string) {
  await writeFile(getPath(objectKey), 'x');
  await utimes(getPath(objectKey), new Date(modifiedAt), new Date(modifiedAt));
}

beforeEach(async () => {
  const family = await createFamily(server);
  const personId = await addPerson(server, family);
  const object = await writeMediaObject(server.dependencies, Buffer.from('photo'));
  await insertMediaFile(server.database, {
    ...object,
    familyId: family.familyId,
    personId,
    role: 'person_photo',
    contentType: 'image/jpeg',
  });
  key = object.id;
});

describe('verifyMedia', () => {
  it('does not report an intact file', async () => {
    expect(JSON.stringify(await verifyMedia(server.dependencies))).not.toContain(key);
  });

  it('reports a missing file', async () => {
    await rm(getPath(key));

    expect((await verifyMedia(server.dependencies)).missingKeys).toContain(key);
  });

  it('reports a file whose bytes changed at the same size', async () => {
    await writeFile(getPath(key), 'phot0');

    expect((await verifyMedia(server.dependencies)).corruptKeys).toContain(key);
  });

  it('reports an old object without a row', async () => {
    await writeObjectAt('old-object', '2026-01-01');

    expect((await verifyMedia(server.dependencies)).orphanedKeys).toContain('old-object');
  });

  it('does not report a new object without a row', async () => {
    await writeObjectAt('new-object', '2027-01-10');

    expect((await verifyMedia(server.dependencies)).orphanedKeys).not.toContain('new-object');
  });

  it("does not report an upload's sidecar", async () => {
    await writeObjectAt(`${key}.json`, '2026-01-01');

    expect((await verifyMedia(server.dependencies)).orphanedKeys).not.toContain(`${key}.json`);
  });
});

describe('isStorageHoldingMedia', () => {
  it('is true for the storage that the database describes', async () => {
    expect(await isStorageHoldingMedia(server.dependencies)).toBe(true);
  });

  it('is false for an empty directory', async () => {
    const storage = createDirectoryStorage(await mkdtemp(getPath('empty-')));

    expect(await isStorageHoldingMedia({ database: server.database, storage })).toBe(false);
  });
});
