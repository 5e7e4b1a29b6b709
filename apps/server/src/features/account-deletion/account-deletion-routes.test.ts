import { type AccountDeletion, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
  type TestUser,
} from '../../../test/account-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

function deleteAccount(user: TestUser, deletion: Partial<AccountDeletion> = {}) {
  return user.callRoute(routes.deleteAccount, {
    body: { storyDisposition: 'transfer', successors: [], ...deletion },
  });
}

async function addRecordedStory(
  family: TestFamily,
  recorder: TestUser,
  linkedUserId: string | null = null,
) {
  const tellerPersonId = await addPerson(server, family, { linkedUserId });
  const storyId = await addStory(server, family, {
    tellerPersonId,
    recordedByUserId: recorder.userId,
    audio: Buffer.from('audio'),
  });
  const mediaFiles = await server.database
    .selectFrom('mediaFiles')
    .select('id')
    .where('recordingId', '=', storyId)
    .execute();

  async function getObjectSizes() {
    await server.runJobs();
    return Promise.all(mediaFiles.map(({ id }) => server.dependencies.storage.getObjectSize(id)));
  }
  return { storyId, tellerPersonId, getObjectSizes };
}

function listRecorderIds({ familyId }: TestFamily) {
  return server.database
    .selectFrom('stories')
    .select('recordedByUserId')
    .where('familyId', '=', familyId)
    .execute()
    .then((stories) => stories.map(({ recordedByUserId }) => recordedByUserId));
}

async function createFamilyWithMemberStory() {
  const family = await createFamily(server);
  const member = await addMember(server, family);
  return { family, member, ...(await addRecordedStory(family, member, member.userId)) };
}

describe('deleteAccount by a member', () => {
  it("deletes the user's row", async () => {
    const { member } = await createFamilyWithMemberStory();

    await deleteAccount(member);

    expect(
      await server.database
        .selectFrom('users')
        .select('id')
        .where('email', '=', member.email)
        .execute(),
    ).toEqual([]);
  });

  it('transfers their stories to the owner', async () => {
    const { family, member } = await createFamilyWithMemberStory();

    await deleteAccount(member, { storyDisposition: 'transfer' });

    expect(await listRecorderIds(family)).toEqual([family.owner.userId]);
  });

  it('keeps the media of transferred stories', async () => {
    const { member, getObjectSizes } = await createFamilyWithMemberStory();

    await deleteAccount(member, { storyDisposition: 'transfer' });

    expect(await getObjectSizes()).toEqual([5, 5]);
  });

  it("deletes their stories and no other member's", async () => {
    const { family, member } = await createFamilyWithMemberStory();
    await addRecordedStory(family, family.owner);

    await deleteAccount(member, { storyDisposition: 'delete' });

    expect(await listRecorderIds(family)).toEqual([family.owner.userId]);
  });

  it('deletes the stored objects of deleted stories', async () => {
    const { member, getObjectSizes } = await createFamilyWithMemberStory();

    await deleteAccount(member, { storyDisposition: 'delete' });

    expect(await getObjectSizes()).toEqual([null, null]);
  });

  it("keeps a recording that another user's split story uses", async () => {
    const { family, member, storyId, tellerPersonId, getObjectSizes } =
      await createFamilyWithMemberStory();
    await addStory(server, family, { tellerPersonId, recordingId: storyId, startMs: 2_000 });

    await deleteAccount(member, { storyDisposition: 'delete' });

    expect(await getObjectSizes()).toEqual([5, 5]);
  });

  it("deletes another member's archive, which holds the deleted stories", async () => {
    const { family, member } = await createFamilyWithMemberStory();
    const { familyId, owner } = family;
    const now = server.clock.getNow();
    await server.database
      .insertInto('exports')
      .values({
        familyId,
        createdBy: owner.userId,
        kind: 'archive',
        createdAt: now,
        expiresAt: now,
      })
      .execute();

    await deleteAccount(member, { storyDisposition: 'delete' });

    expect(
      await server.database
        .selectFrom('exports')
        .select('id')
        .where('familyId', '=', familyId)
        .execute(),
    ).toEqual([]);
  });

  it('deletes the stories that they told in a family they have left', async () => {
    const { family, member } = await createFamilyWithMemberStory();
    await member.callRoute(routes.leaveFamily, { params: { familyId: family.familyId } });

    await deleteAccount(member, { storyDisposition: 'delete' });

    expect(await listRecorderIds(family)).toEqual([]);
  });
});

describe('deleteAccount by an owner', () => {
  it('transfers their stories to the successor', async () => {
    const family = await createFamily(server, { plan: 'family_legacy' });
    const { userId } = await addMember(server, family);
    await addRecordedStory(family, family.owner);

    await deleteAccount(family.owner, { successors: [{ familyId: family.familyId, userId }] });

    expect(await listRecorderIds(family)).toEqual([userId]);
  });

  it("deletes a sole member's family with its stored objects", async () => {
    const family = await createFamily(server);
    const { getObjectSizes } = await addRecordedStory(family, family.owner);

    await deleteAccount(family.owner);

    expect(await getObjectSizes()).toEqual([null, null]);
  });

  it('does not delete the family when the named successor has left it', async () => {
    const family = await createFamily(server);
    const member = await addMember(server, family);
    await member.callRoute(routes.leaveFamily, { params: { familyId: family.familyId } });

    const deletion = deleteAccount(family.owner, {
      successors: [{ familyId: family.familyId, userId: member.userId }],
    });

    await expect(deletion).rejects.toMatchObject({ code: 'successor_required' });
  });

  it('changes no family when one of them lacks a successor', async () => {
    const family = await createFamily(server);
    await addMember(server, family);
    await family.owner.callRoute(routes.createFamily, { body: { name: 'Second' } });

    await expect(deleteAccount(family.owner)).rejects.toMatchObject({ code: 'successor_required' });

    expect((await family.owner.callRoute(routes.getAccount, {})).families).toHaveLength(2);
  });
});
