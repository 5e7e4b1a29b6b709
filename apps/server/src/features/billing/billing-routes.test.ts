import { randomUUID } from 'node:crypto';
import { type PlanId, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createFamily,
  createUser,
  type TestFamily,
  type TestUser,
} from '../../../test/account-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { createCli } from '../../application/create-cli';
import type { VerifiedPurchase } from './purchase-verifier';
import { type ChargeCorrection, chargeRecording, correctCharge } from './quota-service';

const purchasesByToken = new Map<string, VerifiedPurchase>();
const server = useTestServer({
  purchaseVerifier: { verifyPurchase: async (token) => purchasesByToken.get(token) ?? null },
});

function createPurchaseToken(planId: PlanId, expiresAt = '2027-12-01T00:00:00Z') {
  const token = randomUUID();
  purchasesByToken.set(token, {
    purchaseId: token,
    planId,
    purchasedAt: server.clock.getNow(),
    expiresAt: new Date(expiresAt),
  });
  return token;
}

const redeemPurchase = (user: TestUser, purchaseToken: string) =>
  user.callRoute(routes.redeemPurchase, { body: { purchaseToken } });
const getEntitlement = (user: TestUser) => user.callRoute(routes.getEntitlement, {});
const assignSeat = ({ familyId, owner }: TestFamily, { userId }: TestUser) =>
  owner.callRoute(routes.assignSeat, { params: { familyId, userId } });
const withdrawSeat = ({ familyId, owner }: TestFamily, { userId }: TestUser) =>
  owner.callRoute(routes.withdrawSeat, { params: { familyId, userId } });
const runCommand = (...commandArguments: string[]) =>
  createCli((use) => use(server.dependencies)).parseAsync(commandArguments, { from: 'user' });

async function chargeAudio(
  { userId }: TestUser,
  durationSec: number,
  recordingId: string = randomUUID(),
) {
  const charge = {
    userId,
    recordingId,
    durationSec,
    mediaType: 'audio' as const,
    now: server.clock.getNow(),
  };
  await server.database
    .transaction()
    .execute((transaction) => chargeRecording(transaction, charge));
  return recordingId;
}

function correctUserCharge(
  { userId }: TestUser,
  fields: Pick<ChargeCorrection, 'recordingId' | 'measuredDurationSec'> & Partial<ChargeCorrection>,
) {
  const correction = { userId, mediaType: 'audio' as const, now: server.clock.getNow(), ...fields };
  return server.database
    .transaction()
    .execute((transaction) => correctCharge(transaction, correction));
}

describe('purchases', () => {
  it('gives a new user no plan', async () => {
    expect(await getEntitlement(await createUser(server))).toMatchObject({
      plan: 'none',
      remainingSec: 0,
    });
  });

  it('starts the plan that the verifier names', async () => {
    const entitlement = await redeemPurchase(
      await createUser(server),
      createPurchaseToken('legacy'),
    );

    expect(entitlement).toMatchObject({
      plan: 'legacy',
      remainingSec: 54_000,
      video: true,
      periodEnd: '2027-02-10T12:00:00.000Z',
    });
  });

  it('refuses a token that the verifier rejects', async () => {
    await expect(redeemPurchase(await createUser(server), 'forged')).rejects.toMatchObject({
      code: 'purchase_invalid',
    });
  });

  it('refuses a token that another user has redeemed', async () => {
    const token = createPurchaseToken('keepsake');
    await redeemPurchase(await createUser(server), token);

    await expect(redeemPurchase(await createUser(server), token)).rejects.toMatchObject({
      code: 'purchase_bound_to_other_user',
    });
  });

  it('refuses a family plan for a user who owns no family', async () => {
    const member = await addMember(server, await createFamily(server));

    await expect(
      redeemPurchase(member, createPurchaseToken('family_legacy')),
    ).rejects.toMatchObject({ code: 'family_plan_requires_owner' });
  });

  it('applies an upgrade at once and keeps the usage', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(user, 600);
    server.clock.setNow('2027-01-20T00:00:00Z');

    expect(await redeemPurchase(user, createPurchaseToken('legacy'))).toMatchObject({
      plan: 'legacy',
      usedSec: 600,
    });
  });

  it('holds a downgrade as pending until renewal', async () => {
    const user = await createUser(server, { plan: 'legacy' });

    expect(await redeemPurchase(user, createPurchaseToken('keepsake'))).toMatchObject({
      plan: 'legacy',
      pendingPlan: 'keepsake',
    });
  });

  it('applies a downgrade at renewal', async () => {
    const user = await createUser(server, { plan: 'legacy' });
    await redeemPurchase(user, createPurchaseToken('keepsake'));
    server.clock.setNow('2027-02-10T12:00:00Z');

    expect(await getEntitlement(user)).toMatchObject({ plan: 'keepsake', pendingPlan: null });
  });

  it('ends the plan when the last paid period ends', async () => {
    const user = await createUser(server);
    await redeemPurchase(user, createPurchaseToken('keepsake', '2027-02-10T12:00:00Z'));
    server.clock.setNow('2027-02-10T12:00:00Z');

    expect((await getEntitlement(user)).plan).toBe('none');
  });

  it('keeps the running plan when an expired purchase is restored', async () => {
    const user = await createUser(server, { plan: 'keepsake' });

    expect(
      (await redeemPurchase(user, createPurchaseToken('legacy', '2026-01-01T00:00:00Z'))).plan,
    ).toBe('keepsake');
  });
});

describe('usage', () => {
  it('resets at a renewal across a month end, without carrying minutes over', async () => {
    server.clock.setNow('2027-01-31T09:00:00Z');
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(user, 600);
    server.clock.setNow('2027-02-28T09:00:00Z');

    expect(await getEntitlement(user)).toMatchObject({
      remainingSec: 18_000,
      periodEnd: '2027-03-31T09:00:00.000Z',
    });
  });

  it('charges one recording id once', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(user, 120, await chargeAudio(user, 120));

    expect((await getEntitlement(user)).usedSec).toBe(120);
  });

  it('accepts 2 s of encoder overshoot and clamps the balance at 0', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(user, 18_002);

    expect(await getEntitlement(user)).toMatchObject({ usedSec: 18_000, remainingSec: 0 });
  });

  it('refuses a duration beyond the overshoot', async () => {
    const user = await createUser(server, { plan: 'keepsake' });

    await expect(chargeAudio(user, 18_003)).rejects.toMatchObject({ code: 'quota_exceeded' });
  });

  it.each([30, 300])(
    'corrects a declared 120 s to a measured %i s',
    async (measuredDurationSec) => {
      const user = await createUser(server, { plan: 'keepsake' });
      await correctUserCharge(user, {
        recordingId: await chargeAudio(user, 120),
        measuredDurationSec,
      });

      expect((await getEntitlement(user)).usedSec).toBe(measuredDurationSec);
    },
  );

  it('reports a measured duration that the plan cannot cover', async () => {
    const user = await createUser(server, { plan: 'keepsake' });

    expect(
      await correctUserCharge(user, {
        recordingId: await chargeAudio(user, 1),
        measuredDurationSec: 20_000,
      }),
    ).toBe(false);
  });

  it('reports video that was declared as audio on a voice plan', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    const recordingId = await chargeAudio(user, 10);

    expect(
      await correctUserCharge(user, { recordingId, measuredDurationSec: 10, mediaType: 'video' }),
    ).toBe(false);
  });

  it('covers a recording that was charged before the plan lapsed', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    const recordingId = await chargeAudio(user, 120);
    await runCommand('revoke-plan', user.email);

    expect(await correctUserCharge(user, { recordingId, measuredDurationSec: 121 })).toBe(true);
  });
});

describe('seats', () => {
  it("gives a seat holder the plan's minutes, apart from the owner's", async () => {
    const family = await createFamily(server, { plan: 'family_keepsake' });
    const member = await addMember(server, family);
    await assignSeat(family, member);
    await chargeAudio(family.owner, 600);

    expect(await getEntitlement(member)).toMatchObject({
      seatOf: family.owner.userId,
      remainingSec: 18_000,
    });
  });

  it('keeps usage with a seat that is reassigned', async () => {
    const family = await createFamily(server, { plan: 'family_keepsake' });
    const [firstHolder, nextHolder] = [
      await addMember(server, family),
      await addMember(server, family),
    ];
    await assignSeat(family, firstHolder);
    await chargeAudio(firstHolder, 600);
    await withdrawSeat(family, firstHolder);
    await assignSeat(family, nextHolder);

    expect((await getEntitlement(nextHolder)).usedSec).toBe(600);
  });

  it('ends the entitlement when the seat is withdrawn', async () => {
    const family = await createFamily(server, { plan: 'family_keepsake' });
    const member = await addMember(server, family);
    await assignSeat(family, member);
    await withdrawSeat(family, member);

    expect((await getEntitlement(member)).plan).toBe('none');
  });

  it("uses the larger of a seat and the user's own plan", async () => {
    const family = await createFamily(server, { plan: 'family_legacy' });
    const member = await addMember(server, family, { plan: 'keepsake' });
    await assignSeat(family, member);

    expect((await getEntitlement(member)).plan).toBe('family_legacy');
  });

  it('gives the last seat to exactly one of two concurrent assignments', async () => {
    const family = await createFamily(server, { plan: 'family_keepsake' });
    for (let index = 0; index < 3; index += 1)
      await assignSeat(family, await addMember(server, family));
    const candidates = [await addMember(server, family), await addMember(server, family)];

    const results = await Promise.all(
      candidates.map((member) =>
        assignSeat(family, member).then(
          () => 'assigned',
          (error) => error.code,
        ),
      ),
    );

    expect(results.sort()).toEqual(['assigned', 'seats_full']);
  });

  it("counts the owner's own seat", async () => {
    const { familyId, owner } = await createFamily(server, { plan: 'family_legacy' });

    expect(await owner.callRoute(routes.getSeats, { params: { familyId } })).toEqual({
      seatCount: 6,
      assignedSeatCount: 1,
      holderUserIds: [owner.userId],
    });
  });

  it('refuses a seat without a family plan', async () => {
    const family = await createFamily(server, { plan: 'legacy' });

    await expect(assignSeat(family, await addMember(server, family))).rejects.toMatchObject({
      code: 'family_plan_required',
    });
  });

  it('refuses a seat for a user outside the family', async () => {
    const family = await createFamily(server, { plan: 'family_legacy' });

    await expect(assignSeat(family, await createUser(server))).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses an assignment by a member', async () => {
    const family = await createFamily(server, { plan: 'family_legacy' });
    const member = await addMember(server, family);

    await expect(assignSeat({ ...family, owner: member }, member)).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });
});

describe('operator commands', () => {
  it('grant-plan starts a plan for an address in any case', async () => {
    const user = await createUser(server);
    await runCommand('grant-plan', user.email.toUpperCase(), 'legacy');

    expect((await getEntitlement(user)).plan).toBe('legacy');
  });

  it('grant-plan --months ends the plan after that many months', async () => {
    const user = await createUser(server);
    await runCommand('grant-plan', user.email, 'legacy', '--months', '2');
    server.clock.setNow('2027-03-10T12:00:00Z');

    expect((await getEntitlement(user)).plan).toBe('none');
  });

  it('grant-plan names an unknown address', async () => {
    await expect(runCommand('grant-plan', 'nobody@example.com', 'legacy')).rejects.toThrow(
      'No user has email nobody@example.com',
    );
  });

  it('revoke-plan ends a plan', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    await runCommand('revoke-plan', user.email);

    expect((await getEntitlement(user)).plan).toBe('none');
  });
});
