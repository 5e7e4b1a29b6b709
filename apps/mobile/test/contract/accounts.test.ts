import { routes } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { describeContract } from './describe-contract';

describeContract('sign-in', (server) => {
  async function requestCode(email = `${randomUUID()}@example.com`) {
    await server.anonymous.callRoute(routes.requestSignInCode, { body: { email } });
    const code = server.getSignInCode(email.trim().toLowerCase());
    const verifyCode = (submittedCode: string) =>
      server.anonymous.callRoute(routes.verifySignInCode, { body: { email, code: submittedCode } });
    return { email, code, wrongCode: code === '000000' ? '111111' : '000000', verifyCode };
  }

  it('creates a user without a family at the first sign-in', async () => {
    const { email, code, verifyCode } = await requestCode();

    const { token, isNewUser } = await verifyCode(code);

    const account = await server.createClient(token).callRoute(routes.getAccount);
    expect({ isNewUser, ...account }).toMatchObject({
      isNewUser: true,
      user: { email },
      families: [],
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const user = await server.createUser();
    const { code, verifyCode } = await requestCode(` ${user.email.toUpperCase()} `);

    expect(await verifyCode(code)).toMatchObject({ isNewUser: false, user: { id: user.userId } });
  });

  it('refuses a wrong code', async () => {
    const { wrongCode, verifyCode } = await requestCode();

    await expect(verifyCode(wrongCode)).rejects.toMatchObject({ code: 'code_invalid' });
  });

  it('refuses a code after 10 minutes', async () => {
    const { code, verifyCode } = await requestCode();

    server.advanceClock(10 * 60_000);

    await expect(verifyCode(code)).rejects.toMatchObject({ code: 'code_expired' });
  });

  it('refuses the correct code after five failures', async () => {
    const { code, wrongCode, verifyCode } = await requestCode();

    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(wrongCode)));

    await expect(verifyCode(code)).rejects.toMatchObject({
      code: 'sign_in_locked',
      details: { lockedUntil: expect.any(String) },
    });
  });

  it('revokes the session at sign-out', async () => {
    const user = await server.createUser();

    await user.callRoute(routes.signOut);

    await expect(user.callRoute(routes.getAccount)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('asks for a discoverable passkey', async () => {
    const user = await server.createUser();

    const { options } = await user.callRoute(routes.startPasskeyRegistration);

    expect(options).toMatchObject({
      user: { name: user.email },
      authenticatorSelection: { residentKey: 'required' },
    });
  });

  it('refuses an unregistered passkey', async () => {
    const { challengeId } = await server.anonymous.callRoute(routes.startPasskeySignIn);
    const response = { clientDataJSON: 'AA', authenticatorData: 'AA', signature: 'AA' };

    const signIn = server.anonymous.callRoute(routes.finishPasskeySignIn, {
      body: { challengeId, credential: { id: 'AA', rawId: 'AA', type: 'public-key', response } },
    });

    await expect(signIn).rejects.toMatchObject({ code: 'passkey_unknown' });
  });
});

describeContract('billing', (server) => {
  it('gives a new user no plan', async () => {
    const user = await server.createUser();

    expect(await user.callRoute(routes.getEntitlement)).toMatchObject({
      plan: 'none',
      remainingSec: 0,
      periodEnd: null,
    });
  });

  it('refuses an unverified purchase token', async () => {
    const user = await server.createUser();

    await expect(
      user.callRoute(routes.redeemPurchase, { body: { purchaseToken: 'unknown' } }),
    ).rejects.toMatchObject({ code: 'purchase_invalid' });
  });

  async function assignSeat() {
    const family = await server.createFamily({ plan: 'family_legacy' });
    const member = await server.addMember(family);
    const params = { familyId: family.familyId, userId: member.userId };
    await family.owner.callRoute(routes.assignSeat, { params });
    return { owner: family.owner, member, params };
  }

  it("gives a seat holder the owner's plan", async () => {
    const { owner, member } = await assignSeat();

    expect(await member.callRoute(routes.getEntitlement)).toMatchObject({
      plan: 'family_legacy',
      seatOf: owner.userId,
      remainingSec: 54_000,
    });
  });

  it('frees a withdrawn seat', async () => {
    const { owner, params } = await assignSeat();

    await owner.callRoute(routes.withdrawSeat, { params });

    expect(await owner.callRoute(routes.getSeats, { params })).toEqual({
      seatCount: 6,
      assignedSeatCount: 1,
      holderUserIds: [owner.userId],
    });
  });
});

describeContract('account deletion', (server) => {
  const body = { storyDisposition: 'transfer' as const, successors: [] };

  it("counts a sole member's stories by teller", async () => {
    const family = await server.createFamily();
    const tellerPersonId = await server.addPerson(family, { displayName: 'Ada' });
    await server.addStory(family, { tellerPersonId });
    await server.addStory(family, { tellerPersonId });

    const { families } = await family.owner.callRoute(routes.previewAccountDeletion);

    expect(families).toMatchObject([
      { memberStatus: 'sole_member', storyCounts: [{ tellerName: 'Ada', storyCount: 2 }] },
    ]);
  });

  it('offers the other members as successors', async () => {
    const family = await server.createFamily();
    const { userId } = await server.addMember(family);

    const { families } = await family.owner.callRoute(routes.previewAccountDeletion);

    expect(families).toMatchObject([{ memberStatus: 'owner', successorCandidates: [{ userId }] }]);
  });

  it('refuses an owner who names no successor', async () => {
    const family = await server.createFamily();
    await server.addMember(family);

    await expect(family.owner.callRoute(routes.deleteAccount, { body })).rejects.toMatchObject({
      code: 'successor_required',
    });
  });

  it('ends the session', async () => {
    const { owner } = await server.createFamily();

    await owner.callRoute(routes.deleteAccount, { body });

    await expect(owner.callRoute(routes.getAccount)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
