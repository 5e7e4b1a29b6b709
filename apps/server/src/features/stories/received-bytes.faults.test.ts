import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Upload } from '@tus/server';
import { expect, it } from 'vitest';
import { startS3Server } from '../../../test/faults/s3-server';
import { createS3Storage } from '../../infrastructure/storage/s3-storage';
import { readReceivedBytes } from './received-bytes';

const MIB = 1024 * 1024;

it('reads the stored parts of an incomplete S3 upload', async () => {
  const storage = createS3Storage(await startS3Server());
  const file = { id: randomUUID(), sizeBytes: 20 * MIB };
  const sentBytes = randomBytes(9 * MIB);
  await storage.uploadStore.create(new Upload({ id: file.id, size: file.sizeBytes, offset: 0 }));
  await storage.uploadStore.write(Readable.from([sentBytes], { objectMode: false }), file.id, 0);

  const receivedBytes = await buffer((await readReceivedBytes(storage, file))!);

  expect(receivedBytes.equals(sentBytes)).toBe(true);
});
