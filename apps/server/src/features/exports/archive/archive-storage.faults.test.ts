import { expect, it, onTestFinished } from 'vitest';
import { downloadArchive } from '../../../../test/archive-fixtures';
import { uploadAttachment } from '../../../../test/attachment-fixtures';
import { startS3Server } from '../../../../test/faults/s3-server';
import { readFixture } from '../../../../test/media-fixtures';
import { uploadStory } from '../../../../test/pipeline-fixtures';
import { startTestServer } from '../../../../test/test-server';
import { createS3Storage } from '../../../infrastructure/storage/s3-storage';

it('writes an archive of several multipart parts from and to S3', async () => {
  const server = await startTestServer({ storage: createS3Storage(await startS3Server()) });
  onTestFinished(() => server.close());
  const audio = readFixture('audio/tone.aac');
  const pdf = Buffer.alloc(20 * 1024 * 1024, '%PDF-1.4\n');
  const { family, storyId } = await uploadStory(server, { files: [audio] });
  await uploadAttachment(server, family, { storyId, bytes: pdf });
  await server.runJobs();

  const { document, files } = await downloadArchive(server, family);

  const { originalPaths, attachments } = document.stories[0]!;
  expect(files.get(originalPaths[0]!)?.equals(audio)).toBe(true);
  expect(files.get(attachments[0]!.originalPath)?.equals(pdf)).toBe(true);
});
