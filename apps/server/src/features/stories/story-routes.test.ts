import { routes, type storyUpdateSchema } from '@oftentold/contracts';
import { beforeEach, describe, expect, it } from 'vitest';
import type { z } from 'zod';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
  type TestUser,
} from '../../../test/account-fixtures';
import { addStory, LISBON } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = useTestServer();
let family: TestFamily;
let adaId: string;
let params: { familyId: string; storyId: string };

beforeEach(async () => {
  family = await createFamily(server);
  adaId = await addPerson(server, family);
  const storyId = await addStory(server, family, {
    tellerPersonId: adaId,
    yearStart: 1962,
    places: [LISBON],
    audio: Buffer.from('audio'),
  });
  params = { familyId: family.familyId, storyId };
});

const getStory = () => family.owner.callRoute(routes.getStory, { params });
const deleteStory = () => family.owner.callRoute(routes.deleteStory, { params });
const updateStory = (update: Partial<z.input<typeof storyUpdateSchema>>) =>
  family.owner.callRoute(routes.updateStory, { params, body: { version: 1, ...update } });

async function purgeAfterDays(dayCount: number) {
  server.clock.advance(dayCount * DAY_MS);
  await server.dependencies.pool.query("select graphile_worker.add_job('purgeDeletedStories')");
  await server.runJobs();
}

describe('getStory', () => {
  it('returns a signed URL that serves the playback copy', async () => {
    const response = await fetch(server.baseUrl + (await getStory()).media.files[0]?.url);

    expect(await response.text()).toBe('audio');
  });

  it('offers the original segments while no playback copy exists', async () => {
    await server.database
      .deleteFrom('mediaFiles')
      .where('recordingId', '=', params.storyId)
      .where('role', '=', 'playback')
      .execute();

    expect((await getStory()).media.files).toHaveLength(1);
  });
});

describe('updateStory', () => {
  it('moves the story to the chapter of a corrected date', async () => {
    expect(await updateStory({ date: { yearStart: 1971, yearEnd: 1972 } })).toMatchObject({
      chapterDecade: 1970,
      dateSource: 'user',
    });
  });

  it('makes the story undated for a null date', async () => {
    expect(await updateStory({ date: null })).toMatchObject({
      chapterDecade: null,
      dateSource: 'user',
    });
  });

  it('refuses a range that ends before it starts', async () => {
    await expect(updateStory({ date: { yearStart: 1972, yearEnd: 1971 } })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses a title that contains U+0000', async () => {
    await expect(updateStory({ title: 'a\u0000b' })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('returns 409 for a stale version', async () => {
    await updateStory({ title: 'First edit' });

    await expect(updateStory({ title: 'Stale edit' })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('lets a member without a plan edit', async () => {
    const member = await addMember(server, family);
    const story = await member.callRoute(routes.updateStory, {
      params,
      body: { version: 1, title: 'The trunk' },
    });

    expect(story.title).toBe('The trunk');
  });

  it('adds a freely typed place without coordinates', async () => {
    const story = await updateStory({ addedPlaces: [{ name: "O'Hara's <farm>" }] });

    expect(story.places).toMatchObject([
      { name: 'Lisbon' },
      { name: "O'Hara's <farm>", lat: null },
    ]);
  });

  it('removes a place', async () => {
    const removedPlaceIds = (await getStory()).places.map((place) => place.id);

    expect((await updateStory({ removedPlaceIds })).places).toEqual([]);
  });

  it('settles a suggestion when one of its candidates is added', async () => {
    const personId = await addPerson(server, family, { displayName: 'Ben' });
    const personSuggestions = JSON.stringify([{ name: 'Ben', candidatePersonIds: [personId] }]);
    await server.database
      .updateTable('stories')
      .set({ personSuggestions })
      .where('id', '=', params.storyId)
      .execute();

    expect(
      (await updateStory({ addedPersons: [{ personId, role: 'present' }] })).personSuggestions,
    ).toEqual([]);
  });

  it("refuses another family's person as the teller", async () => {
    const tellerPersonId = await addPerson(server, await createFamily(server));

    await expect(updateStory({ tellerPersonId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('changes nothing when one part of the update is refused', async () => {
    const personId = await addPerson(server, await createFamily(server));
    await expect(
      updateStory({ title: 'Changed', addedPersons: [{ personId, role: 'present' }] }),
    ).rejects.toThrow();

    expect((await getStory()).title).toBe('The summer trunk');
  });
});

describe('changing the teller', () => {
  async function addLinkedMember() {
    const member = await addMember(server, family);
    return { member, personId: await addPerson(server, family, { linkedUserId: member.userId }) };
  }

  function changeTeller(user: TestUser, tellerPersonId: string, version = 1) {
    return user.callRoute(routes.updateStory, { params, body: { version, tellerPersonId } });
  }

  it('lets any member move a story between unlinked persons', async () => {
    const tellerPersonId = await addPerson(server, family);

    const story = await changeTeller(await addMember(server, family), tellerPersonId);

    expect(story).toMatchObject({ tellerPersonId, canDelete: false });
  });

  it('lets the owner move a story to a linked person', async () => {
    const { personId } = await addLinkedMember();

    expect((await changeTeller(family.owner, personId)).tellerPersonId).toBe(personId);
  });

  it("refuses a member who moves another member's story away from them", async () => {
    await changeTeller(family.owner, (await addLinkedMember()).personId);

    const request = changeTeller(await addMember(server, family), adaId, 2);

    await expect(request).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('refuses a member who empties a book, links to its person and moves the story back', async () => {
    const member = await addMember(server, family);
    await changeTeller(member, await addPerson(server, family));
    await member.callRoute(routes.updatePerson, {
      params: { familyId: family.familyId, personId: adaId },
      body: { version: 1, isSelf: true },
    });

    await expect(changeTeller(member, adaId, 2)).rejects.toMatchObject({ code: 'not_permitted' });
  });
});

describe('deleting a story', () => {
  it('lists the story as deleted, with its purge date', async () => {
    await deleteStory();
    const { stories } = await family.owner.callRoute(routes.listDeletedStories, { params });

    expect(stories).toMatchObject([{ id: params.storyId, purgeAt: '2027-02-09T12:00:00.000Z' }]);
  });

  it('refuses a member who neither recorded nor told it', async () => {
    const member = await addMember(server, family);

    await expect(member.callRoute(routes.deleteStory, { params })).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });

  it('allows the linked teller', async () => {
    const member = await addMember(server, family);
    await server.database
      .updateTable('persons')
      .set({ linkedUserId: member.userId })
      .where('id', '=', adaId)
      .execute();
    await member.callRoute(routes.deleteStory, { params });

    await expect(getStory()).rejects.toMatchObject({ code: 'not_found' });
  });

  it('can be undone after 29 days', async () => {
    await deleteStory();
    await purgeAfterDays(29);
    await family.owner.callRoute(routes.restoreStory, { params });

    expect((await getStory()).media.files).toHaveLength(1);
  });

  it('removes the media from storage after 30 days', async () => {
    const mediaFileId = (await getStory()).media.files[0]!.id;
    await deleteStory();
    await purgeAfterDays(30);

    expect(await server.dependencies.storage.getObjectSize(mediaFileId)).toBeNull();
  });
});
