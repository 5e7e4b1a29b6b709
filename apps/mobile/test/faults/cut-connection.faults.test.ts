import { routes } from '@oftentold/contracts';
import axios from 'axios';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { addPerson, createFamily } from '../../../server/test/account-fixtures';
import { startTestServer } from '../../../server/test/test-server';
import { createKillablePhone } from './killable-phone';

const CUT_COUNT = 20;
const BYTES_BETWEEN_CUTS = 1_100_000;
const CONTENT = randomBytes(24_000_000);

const server = await startTestServer();
afterAll(() => server.close());

/** Forwards TCP to the API, and drops the connection after each `BYTES_BETWEEN_CUTS` bytes. */
async function startCuttingProxy() {
  const { hostname, port } = new URL(server.baseUrl);
  const statistics = { cutCount: 0, forwardedBytes: 0 };
  const proxy = createServer((client) => {
    const upstream = connect(Number(port), hostname);
    client.pipe(upstream).pipe(client);
    for (const socket of [client, upstream]) socket.on('error', () => client.destroy());
    client.on('close', () => upstream.end());
    client.on('data', (chunk) => {
      statistics.forwardedBytes += chunk.length;
      const isCutDue = statistics.forwardedBytes > (statistics.cutCount + 1) * BYTES_BETWEEN_CUTS;
      if (!isCutDue || statistics.cutCount === CUT_COUNT) return;
      statistics.cutCount += 1;
      client.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return { baseUrl: `http://127.0.0.1:${proxy.address().port}`, statistics };
}

it('delivers identical bytes and charges once when the connection is cut 20 times', async () => {
  const family = await createFamily(server, { plan: 'keepsake' });
  const { familyId, owner } = family;
  const tellerPersonId = await addPerson(server, family);
  const { baseUrl, statistics } = await startCuttingProxy();
  const phone = createKillablePhone({ ...owner, baseUrl, adapter: axios.getAdapter('http') });
  const file = {
    id: randomUUID(),
    path: 'clip',
    contentType: 'audio/aac',
    sizeBytes: CONTENT.length,
  };
  phone.disk.files.set(file.path, CONTENT);
  const { queue, uploadAllDrafts } = phone.launchApp();
  const details = { title: null, promptId: null, promptText: null };
  await queue.enqueueUpload({
    id: randomUUID(),
    familyId,
    files: [file],
    target: { kind: 'recording', tellerPersonId, mediaType: 'audio', durationSec: 600, ...details },
  });
  // Skips the back-off, as a reconnect does.
  queue.store.subscribe(({ uploads }) => {
    if (uploads[0]?.uploadStatus === 'retry_scheduled') queue.retryUploads();
  });

  await uploadAllDrafts();

  const storedBytes = await buffer(await server.dependencies.storage.readObject(file.id));
  expect(statistics.cutCount).toBe(CUT_COUNT);
  expect(storedBytes.equals(CONTENT)).toBe(true);
  expect(await owner.callRoute(routes.getEntitlement, {})).toMatchObject({ usedSec: 600 });
});
