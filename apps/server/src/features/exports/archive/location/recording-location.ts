import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { withTemporaryDirectory } from '../../../../infrastructure/temporary-directory';
import { findMp4Metadata } from './mp4-metadata';
import { applyOverwrites, type ByteSource, type Overwrite } from './overwrites';
import { hasDescriptiveTags, remuxWithoutTags } from './remux';
import { findWavMetadata } from './wav-metadata';

/** Returns null when the metadata can only be removed by remuxing. */
async function findMetadataOverwrites(filePath: string): Promise<Overwrite[] | null> {
  await using file = await open(filePath, 'r');
  const source: ByteSource = {
    sizeBytes: (await file.stat()).size,
    async readBytes(offset, length): Promise<Buffer> {
      const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
  };

  const mp4Metadata = await findMp4Metadata(source);
  if (mp4Metadata) return mp4Metadata.hasFragmentedDataTrack ? null : mp4Metadata.overwrites;
  return (await findWavMetadata(source)) ?? ((await hasDescriptiveTags(filePath)) ? null : []);
}

async function* readWithOverwrites(
  filePath: string,
  overwrites: Overwrite[],
): AsyncIterable<Uint8Array> {
  let offset = 0;
  for await (const chunk of createReadStream(filePath)) {
    applyOverwrites(chunk, offset, overwrites);
    offset += chunk.length;
    yield chunk;
  }
}

/**
 * Calls `use` with the recording at `filePath`, without the metadata that can hold a position. The
 * audio and video packets are unchanged. Rejects with `RemuxError`, before calling `use`, when a
 * damaged file's metadata cannot be removed.
 */
export async function withSanitizedRecording<Result>(
  filePath: string,
  use: (content: AsyncIterable<Uint8Array>) => Promise<Result>,
): Promise<Result> {
  const overwrites = await findMetadataOverwrites(filePath);
  if (overwrites) return use(readWithOverwrites(filePath, overwrites));

  return withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, 'remuxed');
    await remuxWithoutTags(filePath, outputPath);
    return use(readWithOverwrites(outputPath, []));
  });
}
