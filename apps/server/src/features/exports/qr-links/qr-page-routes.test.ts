import { routes } from '@oftentold/contracts';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { beforeEach, expect, it } from 'vitest';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
  type TestUser,
} from '../../../../test/account-fixtures';
import { listPdfUrls, printBook } from '../../../../test/export-fixtures';
import { readFixture } from '../../../../test/media-fixtures';
import { addStory } from '../../../../test/story-fixtures';
import { TEST_SETTINGS } from '../../../../test/test-server';
import { useTestServer } from '../../../../test/use-test-server';
import { getOrCreateQrUrls } from './qr-link-service';

const TEN_YEARS_MS = 10 * 365 * 24 * 60 * 60 * 1000;

const server = useTestServer();
let family: TestFamily;
let member: TestUser;
let params: { familyId: string; personId: string; storyId: string };

beforeEach(async () => {
  await server.database.deleteFrom('exports').execute();
  family = await createFamily(server);
  member = await addMember(server, family);
  const personId = await addPerson(server, family, { displayName: '<i>Ada</i>' });
  const storyId = await addStory(server, family, {
    tellerPersonId: personId,
    title: '<script>"trunk"</script>',
    audio: Buffer.from('voice'),
  });
  params = { familyId: family.familyId, personId, storyId };
});

/** Creates the link as the export job does, without typesetting the book. */
async function createLink(user = member, storyId = params.storyId) {
  const body = { pageSize: 'a5', hasQrCodes: true } as const;
  const { id } = await user.callRoute(routes.createBookExport, { params, body });
  return (await getOrCreateQrUrls(server.dependencies, id, [storyId])).get(storyId)!;
}

function fetchLink(url: string) {
  return fetch(url.replace(TEST_SETTINGS.publicUrl, server.baseUrl));
}

async function getStatuses(url: string) {
  return { page: (await fetchLink(url)).status, media: (await fetchLink(`${url}/media`)).status };
}

it('plays the story from the link in the PDF without a session', async () => {
  const pdf = await printBook(server, family, params.personId, { hasQrCodes: true });

  const response = await fetchLink(`${listPdfUrls(pdf)[0]}/media`);

  expect(await response.text()).toBe('voice');
});

it("serves only the story's range of a recording", async () => {
  const audio = readFixture('video/h264.mp4');
  const storyId = await addStory(server, family, {
    tellerPersonId: params.personId,
    audio,
    endMs: 500,
  });

  const response = await fetchLink(`${await createLink(member, storyId)}/media`);

  const clip = new Input({
    source: new BufferSource(await response.arrayBuffer()),
    formats: ALL_FORMATS,
  });
  expect(await clip.computeDuration()).toBeCloseTo(0.5, 0);
});

it('escapes the title and the name', async () => {
  const html = await (await fetchLink(await createLink())).text();

  expect(html).toContain('&#60;script&#62;&#34;trunk&#34;');
  expect(html).not.toMatch(/<script>|<i>/);
});

it('forbids scripts and foreign resources on the page', async () => {
  const response = await fetchLink(await createLink());

  expect(response.headers.get('content-security-policy')).toMatch(
    /^default-src 'none'; media-src 'self';/,
  );
});

it('keeps the link after the export has expired', async () => {
  const url = await createLink();

  server.clock.advance(TEN_YEARS_MS);
  await server.database.deleteFrom('exports').execute();

  expect(await getStatuses(url)).toEqual({ page: 200, media: 200 });
});

it('prints the same link again', async () => {
  expect(await createLink()).toBe(await createLink());
});

it.each(['A'.repeat(22), 'short', '%00'])('answers 404 for the token %s', async (token) => {
  expect(await getStatuses(`${server.baseUrl}/listen/${token}`)).toEqual({ page: 404, media: 404 });
});

it('ends the link when the story is deleted', async () => {
  const url = await createLink();

  await family.owner.callRoute(routes.deleteStory, { params });

  expect(await getStatuses(url)).toEqual({ page: 404, media: 404 });
});

it('resumes the link when the story is restored', async () => {
  const url = await createLink();
  await family.owner.callRoute(routes.deleteStory, { params });

  await family.owner.callRoute(routes.restoreStory, { params });

  expect(await getStatuses(url)).toEqual({ page: 200, media: 200 });
});

it('ends the link when its creator is removed', async () => {
  const url = await createLink();

  await family.owner.callRoute(routes.removeMember, {
    params: { ...params, userId: member.userId },
  });

  expect(await getStatuses(url)).toEqual({ page: 404, media: 404 });
});

it("lets the owner revoke a member's link", async () => {
  const url = await createLink();

  await family.owner.callRoute(routes.revokeQrLinks, { params });

  expect(await getStatuses(url)).toEqual({ page: 404, media: 404 });
});

it("lets the book's person revoke another member's link", async () => {
  const url = await createLink(family.owner);
  await server.database
    .updateTable('persons')
    .set({ linkedUserId: member.userId })
    .where('id', '=', params.personId)
    .execute();

  await member.callRoute(routes.revokeQrLinks, { params });

  expect(await getStatuses(url)).toEqual({ page: 404, media: 404 });
});

it('lets any other member revoke only their own links', async () => {
  const ownUrl = await createLink();
  const foreignUrl = await createLink(family.owner);

  await member.callRoute(routes.revokeQrLinks, { params });

  expect((await fetchLink(ownUrl)).status).toBe(404);
  expect((await fetchLink(foreignUrl)).status).toBe(200);
});
