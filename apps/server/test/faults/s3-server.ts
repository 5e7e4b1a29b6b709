import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { findFreePort } from '../../../../dev/server/free-port';
import type { S3Settings } from '../../src/infrastructure/storage/s3-storage';
import { startProcess } from './child-process';
import { createTemporaryDirectory } from './deployment';
import { waitUntil } from './wait-until';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

async function allocatePorts(): Promise<Record<string, number>> {
  const ports = new Set<number>();
  while (ports.size < PORT_FLAGS.length) ports.add(await findFreePort());
  return Object.fromEntries([...ports].map((port, index) => [PORT_FLAGS[index], port]));
}

/** Starts SeaweedFS (`weed` on PATH) on loopback for the calling test, with one empty bucket. */
export async function startS3Server(): Promise<Required<S3Settings>> {
  const directory = await createTemporaryDirectory();
  const configurationPath = path.join(directory, 's3.json');
  const credentials = [
    { accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey },
  ];
  await writeFile(
    configurationPath,
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );

  const ports = await allocatePorts();
  startProcess('weed', [
    'server',
    '-s3',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=100',
    '-volume.max=32',
    '-volume.minFreeSpace=10MiB',
    '-s3.port.iceberg=0',
    `-dir=${directory}`,
    `-s3.config=${configurationPath}`,
    ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
  ]);

  const settings = {
    ...CREDENTIALS,
    bucket: 'media',
    region: 'us-east-1',
    endpoint: `http://127.0.0.1:${ports['s3.port']}`,
  };
  const client = new S3({ ...settings, credentials: CREDENTIALS, forcePathStyle: true });
  await waitUntil('SeaweedFS creates a bucket', () =>
    client.createBucket({ Bucket: settings.bucket }),
  );
  return settings;
}
