import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { readZipFiles } from '../../../../test/archive-fixtures';
import { streamZip } from './zip-stream';

const MODIFIED_AT = new Date('2026-03-01T12:00:00Z');
const CHUNK = randomBytes(64 * 1024);

function createEndlessSource() {
  const source = { chunkCount: 0, isClosed: false, read };
  async function* read() {
    try {
      for (; ; source.chunkCount += 1) yield CHUNK;
    } finally {
      source.isClosed = true;
    }
  }
  return source;
}

async function readZipStart(source: ReturnType<typeof createEndlessSource>, chunkCount: number) {
  const zip = streamZip(MODIFIED_AT, (addEntry) =>
    addEntry({ path: 'endless', content: source.read(), isCompressed: false }),
  );
  let remainingCount = chunkCount;
  for await (const chunk of zip) {
    if (chunk.length > 0 && --remainingCount === 0) break;
  }
}

it('writes stored, compressed and empty entries under UTF-8 paths', async () => {
  const zip = streamZip(MODIFIED_AT, async (addEntry) => {
    await addEntry({ path: 'Tomás/story.m4a', content: [CHUNK, CHUNK], isCompressed: false });
    await addEntry({ path: '李/transcript.txt', content: 'Olá', isCompressed: true });
    await addEntry({ path: 'empty', content: [], isCompressed: false });
  });

  const files = await readZipFiles(await buffer(zip));

  expect([...files.keys()]).toEqual(['Tomás/story.m4a', '李/transcript.txt', 'empty']);
  expect(files.get('Tomás/story.m4a')?.equals(Buffer.concat([CHUNK, CHUNK]))).toBe(true);
  expect(files.get('李/transcript.txt')?.toString()).toBe('Olá');
});

it('reads a source only a few chunks ahead of the consumer', async () => {
  const source = createEndlessSource();

  await readZipStart(source, 5);

  expect(source.chunkCount).toBeLessThan(50);
});

it('closes the open source when the consumer stops', async () => {
  const source = createEndlessSource();

  await readZipStart(source, 5);

  expect(source.isClosed).toBe(true);
});

it('rejects with the error of a source', async () => {
  async function* readFailingSource() {
    yield CHUNK;
    throw new Error('Storage is unavailable');
  }
  const zip = streamZip(MODIFIED_AT, (addEntry) =>
    addEntry({ path: 'story.m4a', content: readFailingSource(), isCompressed: false }),
  );

  await expect(buffer(zip)).rejects.toThrow('Storage is unavailable');
});
