import { MAX_ATTACHMENT_BYTES, routes } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { declareFile } from '../../../server/test/upload-fixtures';
import { createTusClient } from '../../src/features/uploads/tus-client';
import type { ContractFamily } from './contract-server';
import { describeContract } from './describe-contract';

const PDF_BYTES = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

describeContract('attachments', (server) => {
  let family: ContractFamily;
  let params: { familyId: string; storyId: string; attachmentId: string };

  beforeEach(async () => {
    family = await server.createFamily();
    const storyId = await server.addStory(family, {
      tellerPersonId: await server.addPerson(family),
    });
    params = { familyId: family.familyId, storyId, attachmentId: randomUUID() };
  });

  function createBody() {
    const file = declareFile(PDF_BYTES, 'application/pdf');
    return { id: params.attachmentId, kind: 'letter' as const, caption: 'From Ben', file };
  }

  async function attachLetter(body = createBody()) {
    await family.owner.callRoute(routes.createAttachment, { params, body });
    const tusClient = createTusClient(family.owner.http, new AbortController().signal);
    const offset = await tusClient.openUpload(body.file);
    await tusClient.sendChunk({ fileId: body.file.id, offset, bytes: PDF_BYTES, onProgress() {} });
    await server.runJobs();
  }

  async function listAttachments() {
    return (await family.owner.callRoute(routes.listAttachments, { params })).attachments;
  }

  it('lists an uploaded PDF as ready', async () => {
    await attachLetter();

    expect(await listAttachments()).toMatchObject([
      { caption: 'From Ben', status: 'ready', thumbnail: null, file: { sizeBytes: 15 } },
    ]);
  });

  it('omits an attachment whose file has not arrived', async () => {
    await family.owner.callRoute(routes.createAttachment, { params, body: createBody() });

    expect(await listAttachments()).toEqual([]);
  });

  it('reports a complete file when the declaration is repeated', async () => {
    const body = createBody();
    await attachLetter(body);

    const response = await family.owner.callRoute(routes.createAttachment, { params, body });

    expect(response).toEqual({ isFileComplete: true });
  });

  it('refuses a file over MAX_ATTACHMENT_BYTES', async () => {
    const body = createBody();
    body.file.sizeBytes = MAX_ATTACHMENT_BYTES + 1;

    const request = family.owner.callRoute(routes.createAttachment, { params, body });

    await expect(request).rejects.toMatchObject({ code: 'attachment_too_large' });
  });

  it('lets any member change the caption without changing the kind', async () => {
    await attachLetter();
    const member = await server.addMember(family);

    await member.callRoute(routes.updateAttachment, { params, body: { caption: 'From Ada' } });

    expect(await listAttachments()).toMatchObject([{ kind: 'letter', caption: 'From Ada' }]);
  });

  it("refuses to delete another member's attachment", async () => {
    await attachLetter();
    const member = await server.addMember(family);

    const request = member.callRoute(routes.deleteAttachment, { params });

    await expect(request).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('omits a deleted attachment', async () => {
    await attachLetter();

    await family.owner.callRoute(routes.deleteAttachment, { params });

    expect(await listAttachments()).toEqual([]);
  });
});
