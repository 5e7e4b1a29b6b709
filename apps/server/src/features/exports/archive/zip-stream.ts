import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Iterable<string | Uint8Array> | AsyncIterable<Uint8Array>;
  /** False for media, which deflate would not make smaller. */
  isCompressed: boolean;
}

/** Resolves when `entry.content` has been read to its end. */
export type AddZipEntry = (entry: ZipEntry) => Promise<void>;

/**
 * Streams the entries that `addEntries` adds. It advances only as fast as the result is read, so
 * one source is open at a time. yazl switches to ZIP64 at 4 GiB and at 65,535 entries.
 */
export async function* streamZip(
  modifiedAt: Date,
  addEntries: (addEntry: AddZipEntry) => Promise<void>,
): AsyncIterable<Uint8Array> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const controller = new AbortController();
  zipFile.on('error', (error: Error) => output.destroy(error));

  // yazl keeps each entry's callback to the end. One that captured its input would keep the content.
  const pendingInputs: Readable[] = [];
  function dequeueInput(callback: (error: null, input: Readable) => void): void {
    const input = pendingInputs.shift();
    if (input) callback(null, input);
  }

  async function addEntry({ path, content, isCompressed }: ZipEntry): Promise<void> {
    const input = addAbortSignal(controller.signal, Readable.from(content, { objectMode: false }));
    pendingInputs.push(input);
    zipFile.addReadStreamLazy(path, { mtime: modifiedAt, compress: isCompressed }, dequeueInput);
    await finished(input);
  }

  const entriesPromise = addEntries(addEntry).then(
    () => zipFile.end(),
    (error: Error) => output.destroy(error),
  );
  try {
    yield* output;
  } finally {
    controller.abort();
    await entriesPromise;
  }
}
