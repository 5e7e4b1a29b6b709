import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { NotFound, paginateListObjectsV2, S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { type MetadataValue, S3Store } from '@tus/s3-store';
import type { KvStore } from '@tus/server';
import { withTemporaryDirectory } from '../temporary-directory';
import type { ByteRange, MediaStorage, StoredObject } from './media-storage';

const PART_SIZE_BYTES = 8 * 1024 * 1024;

export interface S3Settings {
  bucket: string;
  region: string;
  /** Omitted for Amazon S3 itself. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** S3Store's default cache is per process, and goes stale when another process restarts an upload. */
const disabledMetadataCache: KvStore<MetadataValue> = {
  get: () => Promise.resolve(undefined),
  set: () => Promise.resolve(),
  delete: () => Promise.resolve(),
};

export function createS3Storage(settings: S3Settings): MediaStorage {
  const { bucket, region, endpoint, accessKeyId, secretAccessKey } = settings;
  const clientConfig: S3ClientConfig = {
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    credentials: { accessKeyId, secretAccessKey },
    // Several S3-compatible stores reject the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Every listener holds a socket for as long as their download lasts.
    requestHandler: {
      connectionTimeout: 10_000,
      httpAgent: { maxSockets: 1_000 },
      httpsAgent: { maxSockets: 1_000 },
    },
  };
  const client = new S3(clientConfig);

  async function readObject(key: string, range?: ByteRange): Promise<Readable> {
    const rangeHeader = range && `bytes=${range.start}-${range.end}`;
    const { Body } = await client.getObject({ Bucket: bucket, Key: key, Range: rangeHeader });
    return Body as Readable;
  }

  return {
    uploadStore: new S3Store({
      s3ClientConfig: { ...clientConfig, bucket },
      partSize: PART_SIZE_BYTES,
      useTags: false,
      cache: disabledMetadataCache,
    }),
    readObject,

    // S3 acknowledges a write only when it is durable.
    syncObject: () => Promise.resolve(),

    async writeObject(key, content): Promise<void> {
      const params = { Bucket: bucket, Key: key, Body: content };
      await new Upload({ client, params, partSize: PART_SIZE_BYTES, queueSize: 2 }).done();
    },

    async getObjectSize(key): Promise<number | null> {
      try {
        return (await client.headObject({ Bucket: bucket, Key: key })).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },

    withLocalFile: (key, use) =>
      withTemporaryDirectory(async (directory) => {
        const filePath = path.join(directory, key);
        await pipeline(await readObject(key), createWriteStream(filePath));
        return use(filePath);
      }),

    async deleteObject(key): Promise<void> {
      const { Uploads = [] } = await client.listMultipartUploads({ Bucket: bucket, Prefix: key });
      for (const { Key, UploadId } of Uploads) {
        await client.abortMultipartUpload({ Bucket: bucket, Key, UploadId });
      }
      for (const objectKey of [key, `${key}.info`, `${key}.part`]) {
        await client.deleteObject({ Bucket: bucket, Key: objectKey });
      }
    },

    async *listObjects(): AsyncIterable<StoredObject> {
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket })) {
        for (const { Key, LastModified } of page.Contents ?? []) {
          if (Key && LastModified) yield { key: Key, modifiedAt: LastModified };
        }
      }
    },

    async requireAccess(): Promise<void> {
      await client.headBucket({ Bucket: bucket });
    },
  };
}
