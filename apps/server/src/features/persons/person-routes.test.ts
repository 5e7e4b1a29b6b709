import { randomUUID } from 'node:crypto';
import { type PersonChanges, routes } from '@oftentold/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../test/account-fixtures';
import { addStory, LISBON } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { findOrCreatePlace } from '../places/place-service';

const server = useTestServer();

async function createPhotoBase64() {
  const image = sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } });
  return (await image.png().toBuffer()).toString('base64');
}

function createPerson({ familyId, owner }: TestFamily, changes: PersonChanges) {
  const body = { id: randomUUID(), displayName: 'Ada', ...changes };
  return owner.callRoute(routes.createPerson, { params: { familyId }, body });
}

function getTree({ familyId, owner }: TestFamily) {
  return owner.callRoute(routes.getTree, { params: { familyId } });
}

function getStory({ familyId, owner }: TestFamily, storyId: string) {
  return owner.callRoute(routes.getStory, { params: { familyId, storyId } });
}

async function setNameSpan(storyId: string, personId: string) {
  const nameSpans = JSON.stringify([{ sentenceIndex: 0, startIndex: 0, endIndex: 2, personId }]);
  await server.database
    .updateTable('stories')
    .set({ nameSpans })
    .where('id', '=', storyId)
    .execute();
}

describe('person photos', () => {
  it('serves a square JPEG copy', async () => {
    const family = await createFamily(server);
    await createPerson(family, { photoBase64: await createPhotoBase64() });
    const { persons } = await getTree(family);

    const response = await fetch(server.baseUrl + persons[0].photo!.url);

    const metadata = await sharp(await response.arrayBuffer()).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
  });

  it('stops serving a photo that was replaced', async () => {
    const family = await createFamily(server);
    const photoBase64 = await createPhotoBase64();
    const person = await createPerson(family, { photoBase64 });

    await family.owner.callRoute(routes.updatePerson, {
      params: { familyId: family.familyId, personId: person.id },
      body: { version: 1, photoBase64 },
    });

    expect((await fetch(server.baseUrl + person.photo!.url)).status).toBe(404);
  });

  it('adds nobody when the photo is unreadable', async () => {
    const family = await createFamily(server);

    await expect(createPerson(family, { photoBase64: btoa('Dear Ada,') })).rejects.toMatchObject({
      code: 'image_unreadable',
    });
    expect((await getTree(family)).persons).toEqual([]);
  });
});

it('runs gap detection for a new person', async () => {
  const family = await createFamily(server);
  const { id } = await createPerson(family, { birthYear: 1940 });

  await server.runJobs();

  const prompts = await server.database
    .selectFrom('prompts')
    .select('kind')
    .where('targetPersonId', '=', id)
    .execute();
  expect(prompts).toEqual([{ kind: 'gap_decade' }]);
});

describe('a teller whose only story is deleted', () => {
  async function createTeller() {
    const family = await createFamily(server);
    const personId = await addPerson(server, family);
    await addStory(server, family, { tellerPersonId: personId, deletedAt: server.clock.getNow() });
    return { family, params: { familyId: family.familyId, personId } };
  }

  it('has storyCount 0', async () => {
    const { family } = await createTeller();

    expect((await getTree(family)).persons).toMatchObject([{ storyCount: 0 }]);
  });

  it('cannot be deleted while the story can be restored', async () => {
    const { family, params } = await createTeller();

    await expect(family.owner.callRoute(routes.deletePerson, { params })).rejects.toMatchObject({
      code: 'person_has_stories',
    });
  });
});

it('removes the name spans of a deleted person', async () => {
  const family = await createFamily(server);
  const personId = await addPerson(server, family);
  const storyId = await addStory(server, family, {
    tellerPersonId: await addPerson(server, family),
    mentionedPersonIds: [personId],
  });
  await setNameSpan(storyId, personId);

  await family.owner.callRoute(routes.deletePerson, {
    params: { familyId: family.familyId, personId },
  });

  const rows = await server.database
    .selectFrom('stories')
    .select('nameSpans')
    .where('id', '=', storyId)
    .execute();
  expect(rows).toEqual([{ nameSpans: [] }]);
});

describe('mergePersons', () => {
  async function createDuplicates(duplicateChanges: PersonChanges = {}) {
    const family = await createFamily(server);
    const targetId = await addPerson(server, family);
    const { id: duplicateId } = await createPerson(family, duplicateChanges);
    const mergePersons = () =>
      family.owner.callRoute(routes.mergePersons, {
        params: { familyId: family.familyId, personId: targetId },
        body: { version: 1, duplicatePersonId: duplicateId, duplicateVersion: 1 },
      });
    return { family, targetId, duplicateId, mergePersons };
  }

  it('leaves one mention in a story that mentioned both', async () => {
    const { family, targetId, duplicateId, mergePersons } = await createDuplicates();
    const storyId = await addStory(server, family, {
      tellerPersonId: await addPerson(server, family),
      mentionedPersonIds: [targetId, duplicateId],
    });
    await setNameSpan(storyId, duplicateId);

    await mergePersons();

    expect(await getStory(family, storyId)).toMatchObject({
      persons: [{ personId: targetId }],
      nameSpans: [{ personId: targetId }],
    });
  });

  it("keeps a user's mention of the duplicate over an extracted mention of the target", async () => {
    const { family, targetId, duplicateId, mergePersons } = await createDuplicates();
    const storyId = await addStory(server, family, {
      tellerPersonId: await addPerson(server, family),
      mentionedPersonIds: [targetId],
    });
    await family.owner.callRoute(routes.updateStory, {
      params: { familyId: family.familyId, storyId },
      body: { version: 1, addedPersons: [{ personId: duplicateId, role: 'present' }] },
    });

    await mergePersons();
    await server.runJobs();

    expect((await getStory(family, storyId)).persons).toEqual([
      { personId: targetId, role: 'present' },
    ]);
  });

  it('does not list the teller as mentioned in their own story', async () => {
    const { family, targetId, duplicateId, mergePersons } = await createDuplicates();
    const storyId = await addStory(server, family, {
      tellerPersonId: duplicateId,
      mentionedPersonIds: [targetId],
    });

    await mergePersons();

    expect(await getStory(family, storyId)).toMatchObject({
      tellerPersonId: targetId,
      persons: [],
    });
  });

  it("keeps the duplicate's photo when the target has none", async () => {
    const { mergePersons } = await createDuplicates({ photoBase64: await createPhotoBase64() });

    const { photo } = await mergePersons();

    expect((await fetch(server.baseUrl + photo!.url)).status).toBe(200);
  });

  it("keeps the duplicate's years of residence", async () => {
    const { family, targetId, duplicateId, mergePersons } = await createDuplicates();
    const placeId = await findOrCreatePlace(server.database, family.familyId, LISBON);
    await server.database
      .insertInto('personPlaces')
      .values({ personId: duplicateId, placeId, yearFrom: 1962 })
      .execute();

    await mergePersons();

    const rows = await server.database
      .selectFrom('personPlaces')
      .select('yearFrom')
      .where('personId', '=', targetId)
      .execute();
    expect(rows).toEqual([{ yearFrom: 1962 }]);
  });

  it("keeps a member's question to the duplicate", async () => {
    const { family, targetId, duplicateId, mergePersons } = await createDuplicates();
    const { familyId, owner } = family;
    await server.database
      .insertInto('prompts')
      .values({
        familyId,
        kind: 'member_question',
        text: 'Why Lisbon?',
        targetPersonId: duplicateId,
        askedByUserId: owner.userId,
      })
      .execute();

    await mergePersons();

    const rows = await server.database
      .selectFrom('prompts')
      .select('text')
      .where('targetPersonId', '=', targetId)
      .execute();
    expect(rows).toEqual([{ text: 'Why Lisbon?' }]);
  });
});
