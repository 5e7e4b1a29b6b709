import { MAX_FAMILIES_PER_USER, routes } from '@oftentold/contracts';
import { Command } from 'commander';
import { describe, expect, it, vi } from 'vitest';
import { addMember, addPerson, createFamily, createUser } from '../../../test/account-fixtures';
import { addStory } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { registerFamilyCommands } from './family-commands';

const server = useTestServer();

async function createFamilyWithSeatHolder() {
  const family = await createFamily(server, { plan: 'family_keepsake' });
  const member = await addMember(server, family);
  const params = { familyId: family.familyId, userId: member.userId };
  await family.owner.callRoute(routes.assignSeat, { params });
  return { ...family, family, member, params };
}

async function getRecorderId(storyId: string) {
  const story = await server.database
    .selectFrom('stories')
    .select('recordedByUserId')
    .where('id', '=', storyId)
    .executeTakeFirstOrThrow();
  return story.recordedByUserId;
}

describe('createFamily', () => {
  it('refuses more than MAX_FAMILIES_PER_USER families', async () => {
    const user = await createUser(server);
    const sendCreateFamily = () => user.callRoute(routes.createFamily, { body: { name: 'Test' } });

    await Promise.all(Array.from({ length: MAX_FAMILIES_PER_USER }, sendCreateFamily));

    await expect(sendCreateFamily()).rejects.toMatchObject({ code: 'too_many_families' });
  });
});

describe('removeMember', () => {
  it('transfers a story that the member recorded to the owner', async () => {
    const { family, owner, member, params } = await createFamilyWithSeatHolder();
    const storyId = await addStory(server, family, {
      tellerPersonId: await addPerson(server, family),
      recordedByUserId: member.userId,
    });

    await owner.callRoute(routes.removeMember, { params });

    expect(await getRecorderId(storyId)).toBe(owner.userId);
  });

  it('leaves a story that the member told with the member', async () => {
    const { family, owner, member, params } = await createFamilyWithSeatHolder();
    const tellerPersonId = await addPerson(server, family, { linkedUserId: member.userId });
    const storyId = await addStory(server, family, {
      tellerPersonId,
      recordedByUserId: member.userId,
    });

    await owner.callRoute(routes.removeMember, { params });

    expect(await getRecorderId(storyId)).toBe(member.userId);
  });

  it("frees the member's seat", async () => {
    const { owner, member, params } = await createFamilyWithSeatHolder();

    await owner.callRoute(routes.removeMember, { params });

    expect(await member.callRoute(routes.getEntitlement, {})).toMatchObject({ plan: 'none' });
  });
});

describe('transferOwnership', () => {
  it("withdraws the previous owner's seats", async () => {
    const { familyId, owner, member } = await createFamilyWithSeatHolder();

    await owner.callRoute(routes.transferOwnership, {
      params: { familyId },
      body: { userId: member.userId },
    });

    expect(await member.callRoute(routes.getEntitlement, {})).toMatchObject({ plan: 'none' });
  });

  it('applies one of two concurrent transfers', async () => {
    const family = await createFamily(server);
    const members = [await addMember(server, family), await addMember(server, family)];

    const results = await Promise.allSettled(
      members.map(({ userId }) =>
        family.owner.callRoute(routes.transferOwnership, {
          params: { familyId: family.familyId },
          body: { userId },
        }),
      ),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a user outside the family', async () => {
    const { familyId, owner } = await createFamily(server);
    const { userId } = await createUser(server);

    const transfer = owner.callRoute(routes.transferOwnership, {
      params: { familyId },
      body: { userId },
    });

    await expect(transfer).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('transfer-ownership', () => {
  function runCommand(...commandArguments: string[]) {
    vi.spyOn(console, 'log').mockImplementation(() => {});
    const program = new Command();
    registerFamilyCommands(program, (runWithDependencies) =>
      runWithDependencies(server.dependencies),
    );
    return program.parseAsync(['transfer-ownership', ...commandArguments], { from: 'user' });
  }

  it('makes the member with that address the owner', async () => {
    const member = await addMember(server, await createFamily(server));

    await runCommand(member.email.toUpperCase());

    expect(await member.callRoute(routes.getAccount, {})).toMatchObject({
      families: [{ role: 'owner', ownerUserId: member.userId }],
    });
  });

  it('lists the families when the user has several and --family is missing', async () => {
    const family = await createFamily(server);
    const member = await addMember(server, family);
    await member.callRoute(routes.createFamily, { body: { name: 'Second' } });

    await expect(runCommand(member.email)).rejects.toThrow(family.familyId);
  });
});
