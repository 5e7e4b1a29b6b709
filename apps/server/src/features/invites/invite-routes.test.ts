import { MAX_PENDING_INVITES, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  addPerson,
  createFamily,
  createUser,
  type TestFamily,
  type TestUser,
} from '../../../test/account-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { RATE_LIMITS } from '../auth/rate-limit';
import { purgeExpiredInvites } from './invite-service';

const DAY_MS = 24 * 60 * 60_000;

const server = useTestServer();

function createInvite({ familyId, owner }: TestFamily, personId: string | null = null) {
  return owner.callRoute(routes.createInvite, { params: { familyId }, body: { personId } });
}

function redeemInvite(user: TestUser, code: string) {
  return user.callRoute(routes.redeemInvite, { body: { code } });
}

describe('redeemInvite', () => {
  it('admits exactly one of several users who redeem one code concurrently', async () => {
    const { code } = await createInvite(await createFamily(server));
    const users = await Promise.all([1, 2, 3, 4].map(() => createUser(server)));

    const outcomes = await Promise.all(
      users.map((user) =>
        redeemInvite(user, code).then(
          () => 'joined',
          (error) => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(['invite_used', 'invite_used', 'invite_used', 'joined']);
  });

  it('leaves the link of a Person who was claimed after the invite was created', async () => {
    const family = await createFamily(server);
    const personId = await addPerson(server, family);
    const [firstInvite, secondInvite] = [
      await createInvite(family, personId),
      await createInvite(family, personId),
    ];
    await redeemInvite(await createUser(server), firstInvite.code);

    const joinedFamily = await redeemInvite(await createUser(server), secondInvite.code);

    expect(joinedFamily.personId).toBeNull();
  });

  it('does not readmit a removed member with their old code', async () => {
    const family = await createFamily(server);
    const { code } = await createInvite(family);
    const user = await createUser(server);
    await redeemInvite(user, code);

    await family.owner.callRoute(routes.removeMember, {
      params: { familyId: family.familyId, userId: user.userId },
    });

    await expect(redeemInvite(user, code)).rejects.toMatchObject({ code: 'invite_used' });
  });

  it("keeps a code used after its invitee's account is deleted", async () => {
    const { code } = await createInvite(await createFamily(server));
    const user = await createUser(server);
    await redeemInvite(user, code);

    await user.callRoute(routes.deleteAccount, {
      body: { storyDisposition: 'transfer', successors: [] },
    });

    await expect(redeemInvite(await createUser(server), code)).rejects.toMatchObject({
      code: 'invite_used',
    });
  });

  it('limits the number of codes that one user can try', async () => {
    const user = await createUser(server);
    const tryCode = () => redeemInvite(user, 'AAAAAAAA').catch((error) => error.code);

    await Promise.all(Array.from({ length: RATE_LIMITS.inviteLookupsPerUser }, tryCode));

    expect(await tryCode()).toBe('rate_limited');
  });
});

describe('createInvite', () => {
  it("refuses another family's Person", async () => {
    const foreignPersonId = await addPerson(server, await createFamily(server));

    await expect(createInvite(await createFamily(server), foreignPersonId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses an invite beyond MAX_PENDING_INVITES', async () => {
    const family = await createFamily(server);
    for (let count = 0; count < MAX_PENDING_INVITES; count++) await createInvite(family);

    await expect(createInvite(family)).rejects.toMatchObject({ code: 'too_many_invites' });
  });

  it('refuses a member', async () => {
    const family = await createFamily(server);
    const member = await addMember(server, family);

    await expect(createInvite({ ...family, owner: member })).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });
});

describe('purgeExpiredInvites', () => {
  it.each([
    [43, 1],
    [45, 0],
  ])('after %i days leaves %i invites', async (dayCount, expectedCount) => {
    const family = await createFamily(server);
    await createInvite(family);
    server.clock.advance(dayCount * DAY_MS);

    await purgeExpiredInvites(server.database, server.clock.getNow());

    const { invites } = await family.owner.callRoute(routes.listInvites, {
      params: { familyId: family.familyId },
    });
    expect(invites).toHaveLength(expectedCount);
  });
});

describe('GET /join', () => {
  it("links to the app's Join screen with the code", async () => {
    const { code, url } = await createInvite(await createFamily(server));
    const { pathname, search } = new URL(url);

    const response = await fetch(server.baseUrl + pathname + search);

    expect(await response.text()).toContain(`href="oftentold://join?code=${code}"`);
  });

  it('does not echo a malformed code', async () => {
    const response = await fetch(`${server.baseUrl}/join?code=${encodeURIComponent('<b>x</b>')}`);

    expect([response.status, (await response.text()).includes('<b>')]).toEqual([400, false]);
  });
});
