import { randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_STORY, routes } from '@oftentold/contracts';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
} from '../../../test/account-fixtures';
import { uploadAttachment } from '../../../test/attachment-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { createUploadClient, declareFile } from '../../../test/upload-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { processAttachment } from './attachment-processing';
import { purgeAbandonedAttachments } from './attachment-service';

const DAY_MS = 24 * 60 * 60 * 1000;
const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

const server = useTestServer();
let family: TestFamily;
let params: { familyId: string; storyId: string };

beforeEach(async () => {
  family = await createFamily(server);
  const tellerPersonId = await addPerson(server, family);
  params = {
    familyId: family.familyId,
    storyId: await addStory(server, family, { tellerPersonId }),
  };
});

function createImage() {
  return sharp({ create: { width: 900, height: 600, channels: 3, background: 'tan' } }).jpeg();
}

function createDeclaration(bytes: Uint8Array = PDF_BYTES) {
  const file = declareFile(bytes, 'application/pdf');
  return { id: randomUUID(), kind: 'letter' as const, caption: '', file };
}

async function listAttachments() {
  return (await family.owner.callRoute(routes.listAttachments, { params })).attachments;
}

async function attachAndProcess(bytes: Uint8Array, contentType?: string) {
  await uploadAttachment(server, family, { storyId: params.storyId, bytes, contentType });
  await server.runJobs();
  return (await listAttachments())[0];
}

async function downloadFile(media: { url: string }) {
  return Buffer.from(await (await fetch(server.baseUrl + media.url)).arrayBuffer());
}

it('serves a 600 px thumbnail of a photo', async () => {
  const attachment = await attachAndProcess(await createImage().toBuffer());

  const metadata = await sharp(await downloadFile(attachment.thumbnail)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 600, height: 400 });
});

it('serves a rotated photo upright', async () => {
  const bytes = await createImage().withMetadata({ orientation: 6 }).toBuffer();

  const attachment = await attachAndProcess(bytes);

  const metadata = await sharp(await downloadFile(attachment.file)).metadata();
  expect(metadata).toMatchObject({ width: 600, height: 900 });
});

it('serves no GPS position for a photo that is declared as a PDF', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } };
  const bytes = await createImage().withExif(exif).toBuffer();

  const attachment = await attachAndProcess(bytes, 'application/pdf');

  expect((await sharp(await downloadFile(attachment.file)).metadata()).exif).toBeUndefined();
});

it('serves a PDF unchanged under its detected content type', async () => {
  const attachment = await attachAndProcess(PDF_BYTES, 'application/octet-stream');

  expect(attachment.file.contentType).toBe('application/pdf');
  expect(await downloadFile(attachment.file)).toEqual(PDF_BYTES);
});

it('marks a file that is neither an image nor a PDF as failed', async () => {
  const attachment = await attachAndProcess(Buffer.from('<html></html>'), 'application/pdf');

  expect(attachment).toMatchObject({ status: 'failed', file: null, thumbnail: null });
});

it('keeps the same copies when the job runs twice', async () => {
  const attachment = await attachAndProcess(await createImage().toBuffer());

  await processAttachment(server.dependencies, attachment.id);

  expect(await listAttachments()).toEqual([attachment]);
});

it('retries within a minute however long the storage has been failing', async () => {
  const fixture = { storyId: params.storyId, bytes: PDF_BYTES };
  const attachmentId = await uploadAttachment(server, family, fixture);
  const readObject = vi.spyOn(server.dependencies.storage, 'readObject');
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    readObject.mockRejectedValueOnce(new Error('EIO'));
    await server.skipJobDelays();
    await server.runJobs();
  }

  const { rows } = await sql`
    select from graphile_worker.jobs
    where key = ${`processAttachment:${attachmentId}`} and run_at <= now() + interval '1 minute'
  `.execute(server.database);

  expect(rows).toHaveLength(1);
});

it('accepts a declaration of exactly MAX_ATTACHMENT_BYTES', async () => {
  const body = createDeclaration();
  body.file.sizeBytes = MAX_ATTACHMENT_BYTES;

  const response = await family.owner.callRoute(routes.createAttachment, { params, body });

  expect(response).toEqual({ isFileComplete: false });
});

it('refuses an upload that is longer than its declaration', async () => {
  const body = createDeclaration();
  await family.owner.callRoute(routes.createAttachment, { params, body });
  const uploadClient = createUploadClient(server, family.owner);
  await uploadClient.createUpload(body.file.id, PDF_BYTES.length);

  const response = await uploadClient.sendChunk(body.file.id, 0, Buffer.alloc(1024));

  expect(response.status).toBe(413);
});

it('refuses a repeated id that declares other bytes', async () => {
  const body = createDeclaration();
  await family.owner.callRoute(routes.createAttachment, { params, body });
  const otherBody = { ...createDeclaration(Buffer.from('other')), id: body.id };

  const request = family.owner.callRoute(routes.createAttachment, { params, body: otherBody });

  await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
});

it('refuses an attachment beyond MAX_ATTACHMENTS_PER_STORY', async () => {
  const rows = Array.from({ length: MAX_ATTACHMENTS_PER_STORY }, () => ({
    ...params,
    id: randomUUID(),
    kind: 'photo' as const,
    caption: '',
  }));
  await server.database.insertInto('attachments').values(rows).execute();

  const body = createDeclaration();
  const request = family.owner.callRoute(routes.createAttachment, { params, body });

  await expect(request).rejects.toMatchObject({ code: 'limit_exceeded' });
});

it("returns not_found for another family's attachment", async () => {
  const attachment = await attachAndProcess(PDF_BYTES);
  const { familyId, owner } = await createFamily(server);

  const request = owner.callRoute(routes.deleteAttachment, {
    params: { familyId, attachmentId: attachment.id },
  });

  await expect(request).rejects.toMatchObject({ code: 'not_found' });
});

it('lets a member delete their own attachment', async () => {
  const member = await addMember(server, family);
  const fixture = { storyId: params.storyId, bytes: PDF_BYTES };
  const attachmentId = await uploadAttachment(server, { ...family, owner: member }, fixture);

  await member.callRoute(routes.deleteAttachment, { params: { ...params, attachmentId } });

  expect(await listAttachments()).toEqual([]);
});

it('deletes the stored objects with the attachment', async () => {
  const attachment = await attachAndProcess(PDF_BYTES);

  await family.owner.callRoute(routes.deleteAttachment, {
    params: { ...params, attachmentId: attachment.id },
  });
  await server.runJobs();

  expect(await server.dependencies.storage.getObjectSize(attachment.file.id)).toBeNull();
});

it('purges only the attachments whose upload never completed', async () => {
  const completed = await attachAndProcess(PDF_BYTES);
  await family.owner.callRoute(routes.createAttachment, { params, body: createDeclaration() });
  server.clock.setNow(new Date(Date.now() + 31 * DAY_MS).toISOString());

  await purgeAbandonedAttachments(server.dependencies);

  const rows = await server.database
    .selectFrom('attachments')
    .select('id')
    .where('storyId', '=', params.storyId)
    .execute();
  expect(rows).toEqual([{ id: completed.id }]);
});
