import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, it } from 'vitest';
import { readZipFiles } from '../../../../test/archive-fixtures';
import { streamZip } from './zip-stream';

const MODIFIED_AT = new Date('2026-03-01T12:00:00Z');
const CHUNK = randomBytes(64 * 1024);

async function collectGarbage() {
  // A WeakRef keeps its target until the current task ends.
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

function createEndlessSource() {
  const source = { chunkCount: 0, isClosed: false, generateChunks };
  async function* generateChunks() {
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
    addEntry({ path: 'endless', content: source.generateChunks(), isCompressed: false }),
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

it('releases the content of a written entry before the archive ends', async () => {
  let contentReference: WeakRef<Buffer[]>;
  let isRetained = true;
  function createContent() {
    const content = [CHUNK];
    contentReference = new WeakRef(content);
    return content;
  }
  const zip = streamZip(MODIFIED_AT, async (addEntry) => {
    await addEntry({ path: 'first', content: createContent(), isCompressed: false });
    await addEntry({ path: 'second', content: [CHUNK], isCompressed: false });
    await collectGarbage();
    isRetained = contentReference.deref() !== undefined;
  });

  await buffer(zip);

  expect(isRetained).toBe(false);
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
