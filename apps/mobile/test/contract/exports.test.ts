import { routes } from '@oftentold/contracts';
import { beforeEach, expect, it } from 'vitest';
import type { ContractFamily, ContractUser } from './contract-server';
import { describeContract } from './describe-contract';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

describeContract('exports', (server) => {
  let family: ContractFamily;
  let params: { familyId: string; personId: string };

  async function addBook() {
    const personId = await server.addPerson(family);
    await server.addStory(family, { tellerPersonId: personId });
    return { familyId: family.familyId, personId };
  }

  function createBookExport(bookParams = params, user: ContractUser = family.owner) {
    return user.callRoute(routes.createBookExport, {
      params: bookParams,
      body: { pageSize: 'a5' },
    });
  }

  async function listExports(user: ContractUser = family.owner) {
    return (await user.callRoute(routes.listExports, { params })).exports;
  }

  beforeEach(async () => {
    family = await server.createFamily();
    params = await addBook();
  });

  it('finishes a book for a member without a plan', async () => {
    const member = await server.addMember(family);
    await createBookExport(params, member);

    await server.runJobs();

    expect(await listExports(member)).toMatchObject([
      { status: 'ready', progressPercent: 100, file: { contentType: 'application/pdf' } },
    ]);
  });

  it('starts a book without QR codes and with rough draft text by default', async () => {
    expect(await createBookExport()).toMatchObject({
      status: 'processing',
      file: null,
      bookOptions: { pageSize: 'a5', hasQrCodes: false, hasRoughDraftText: true },
    });
  });

  it('refuses a book without stories', async () => {
    const personId = await server.addPerson(family);

    await expect(createBookExport({ ...params, personId })).rejects.toMatchObject({
      code: 'book_without_stories',
    });
  });

  it('replaces the previous export of the same book', async () => {
    await createBookExport();

    const { id } = await createBookExport();

    expect(await listExports()).toMatchObject([{ id }]);
  });

  it('refuses a third concurrent export', async () => {
    await createBookExport();
    await family.owner.callRoute(routes.createArchiveExport, { params });

    await expect(createBookExport(await addBook())).rejects.toMatchObject({
      code: 'too_many_exports',
    });
  });

  it("omits another member's exports", async () => {
    await createBookExport(params, await server.addMember(family));

    expect(await listExports()).toEqual([]);
  });

  it("refuses to delete another member's export", async () => {
    const { id: exportId } = await createBookExport(params, await server.addMember(family));

    await expect(
      family.owner.callRoute(routes.deleteExport, { params: { ...params, exportId } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it('deletes an export', async () => {
    const { id: exportId } = await createBookExport();

    await family.owner.callRoute(routes.deleteExport, { params: { ...params, exportId } });

    expect(await listExports()).toEqual([]);
  });

  it('omits an export after 7 days', async () => {
    await createBookExport();

    server.advanceClock(WEEK_MS);

    expect(await listExports()).toEqual([]);
  });

  it('counts told and mentioning stories in the print summary', async () => {
    const tellerPersonId = await server.addPerson(family, { displayName: 'Ben' });
    await server.addStory(family, { tellerPersonId, mentionedPersonIds: [params.personId] });

    expect(await family.owner.callRoute(routes.getPrintSummary, { params })).toEqual({
      storyCount: 2,
      unfinishedStoryCount: 0,
      roughDrafts: [],
      revocableQrLinkCount: 0,
    });
  });

  it('deletes a book that has QR codes when its links are revoked', async () => {
    const body = { pageSize: 'a5', hasQrCodes: true } as const;
    await family.owner.callRoute(routes.createBookExport, { params, body });

    await family.owner.callRoute(routes.revokeQrLinks, { params });

    expect(await listExports()).toEqual([]);
  });
});
