import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import type { ContractUser } from './contract-server';
import { describeContract } from './describe-contract';

describeContract('families', (server) => {
  async function createFamilyWithMember() {
    const family = await server.createFamily();
    return {
      owner: family.owner,
      member: await server.addMember(family),
      params: { familyId: family.familyId },
    };
  }

  it('makes the creator the owner', async () => {
    const user = await server.createUser();

    const family = await user.callRoute(routes.createFamily, { body: { name: ' Test ' } });

    expect(family).toMatchObject({
      name: 'Test',
      role: 'owner',
      ownerUserId: user.userId,
      personId: null,
    });
  });

  it('renames the family', async () => {
    const { owner, member, params } = await createFamilyWithMember();

    await owner.callRoute(routes.renameFamily, { params, body: { name: 'The Silvas' } });

    expect((await member.callRoute(routes.getAccount)).families).toMatchObject([
      { name: 'The Silvas' },
    ]);
  });

  it('lists a renamed member after the owner', async () => {
    const { owner, member, params } = await createFamilyWithMember();

    await member.callRoute(routes.renameUser, { body: { displayName: 'Rosa' } });

    expect((await owner.callRoute(routes.listMembers, { params })).members).toMatchObject([
      { role: 'owner' },
      { displayName: 'Rosa' },
    ]);
  });

  it("ends a removed member's access at once", async () => {
    const { owner, member, params } = await createFamilyWithMember();

    await owner.callRoute(routes.removeMember, { params: { ...params, userId: member.userId } });

    await expect(member.callRoute(routes.getTree, { params })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses a removal by a member', async () => {
    const { owner, member, params } = await createFamilyWithMember();

    const removal = member.callRoute(routes.removeMember, {
      params: { ...params, userId: owner.userId },
    });

    await expect(removal).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('does not let the owner leave', async () => {
    const { owner, params } = await createFamilyWithMember();

    await expect(owner.callRoute(routes.leaveFamily, { params })).rejects.toMatchObject({
      code: 'owner_cannot_leave',
    });
  });

  it('keeps the previous owner as a member after a transfer', async () => {
    const { owner, member, params } = await createFamilyWithMember();

    await owner.callRoute(routes.transferOwnership, { params, body: { userId: member.userId } });

    expect((await owner.callRoute(routes.getAccount)).families).toMatchObject([
      { role: 'member', ownerUserId: member.userId },
    ]);
  });
});

describeContract('invites', (server) => {
  async function createInviteFixture({ hasPerson = false } = {}) {
    const family = await server.createFamily();
    const params = { familyId: family.familyId };
    const personId = hasPerson ? await server.addPerson(family, { displayName: 'Ben' }) : null;
    const invite = await family.owner.callRoute(routes.createInvite, {
      params,
      body: { personId },
    });
    const invitee = await server.createUser();
    const redeemInvite = (user: ContractUser = invitee, code = invite.code) =>
      user.callRoute(routes.redeemInvite, { body: { code } });
    return { owner: family.owner, params, personId, invite, invitee, redeemInvite };
  }

  it('creates a code of 8 unambiguous characters', async () => {
    const { invite } = await createInviteFixture();

    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('ignores case, spaces and dashes in a code', async () => {
    const { invite, invitee, params, redeemInvite } = await createInviteFixture();
    const typedCode = ` ${invite.code.slice(0, 4)} – ${invite.code.slice(4)}-`.toLowerCase();

    expect(await redeemInvite(invitee, typedCode)).toMatchObject({
      id: params.familyId,
      role: 'member',
    });
  });

  it('marks a redeemed code as used', async () => {
    const { owner, params, redeemInvite } = await createInviteFixture();

    await redeemInvite();

    expect((await owner.callRoute(routes.listInvites, { params })).invites).toMatchObject([
      { status: 'used', usedByName: 'Clara' },
    ]);
  });

  it('returns the same family when the invitee repeats the request', async () => {
    const { redeemInvite } = await createInviteFixture();

    expect(await redeemInvite()).toEqual(await redeemInvite());
  });

  it('refuses a used code', async () => {
    const { redeemInvite } = await createInviteFixture();
    await redeemInvite();

    await expect(redeemInvite(await server.createUser())).rejects.toMatchObject({
      code: 'invite_used',
    });
  });

  it('refuses a code after 14 days', async () => {
    const { redeemInvite } = await createInviteFixture();

    server.advanceClock(14 * 24 * 60 * 60_000);

    await expect(redeemInvite()).rejects.toMatchObject({ code: 'invite_expired' });
  });

  it('refuses a revoked code', async () => {
    const { owner, params, invite, redeemInvite } = await createInviteFixture();

    await owner.callRoute(routes.revokeInvite, { params: { ...params, inviteId: invite.id } });

    await expect(redeemInvite()).rejects.toMatchObject({ code: 'invite_invalid' });
  });

  it('refuses a user who is already a member', async () => {
    const { owner, redeemInvite } = await createInviteFixture();

    await expect(redeemInvite(owner)).rejects.toMatchObject({ code: 'already_member' });
  });

  it('previews the named Person', async () => {
    const { invite, invitee } = await createInviteFixture({ hasPerson: true });

    expect(
      await invitee.callRoute(routes.previewInvite, { body: { code: invite.code } }),
    ).toMatchObject({ ownerName: 'Clara', personName: 'Ben' });
  });

  it('links the invitee to the named Person', async () => {
    const { personId, redeemInvite } = await createInviteFixture({ hasPerson: true });

    expect(await redeemInvite()).toMatchObject({ personId });
  });
});
