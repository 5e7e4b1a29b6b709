import { randomUUID } from 'node:crypto';
import { type PlanId, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addMember, createFamily, createUser, type TestUser } from '../../../test/account-fixtures';
import { chargeAudio, getEntitlement } from '../../../test/billing-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { createCli } from '../../application/create-cli';
import type { VerifiedPurchase } from './purchase-verifier';
import { type ChargeCorrection, correctCharge } from './quota-service';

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
const runCommand = (...commandArguments: string[]) =>
  createCli((use) => use(server.dependencies)).parseAsync(commandArguments, { from: 'user' });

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
    await chargeAudio(server, user, 600);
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

describe('a purchase on top of a grant', () => {
  async function purchaseLegacyUntilMarch(...grantOptions: string[]) {
    const user = await createUser(server);
    await runCommand('grant-plan', user.email, 'keepsake', ...grantOptions);
    await redeemPurchase(user, createPurchaseToken('legacy', '2027-03-10T12:00:00Z'));
    return user;
  }

  it('falls back to the grant when it expires', async () => {
    const user = await purchaseLegacyUntilMarch();
    server.clock.setNow('2027-03-10T12:00:00Z');

    expect((await getEntitlement(user)).plan).toBe('keepsake');
  });

  it('lasts as long as it is renewed', async () => {
    const user = await purchaseLegacyUntilMarch();
    await redeemPurchase(user, createPurchaseToken('legacy', '2027-04-10T12:00:00Z'));
    server.clock.setNow('2027-03-10T12:00:00Z');

    expect((await getEntitlement(user)).plan).toBe('legacy');
  });

  it('does not extend a grant that has an end', async () => {
    const user = await purchaseLegacyUntilMarch('--months', '3');
    server.clock.setNow('2027-04-10T12:00:00Z');

    expect((await getEntitlement(user)).plan).toBe('none');
  });

  it('ends together with the grant on revoke-plan', async () => {
    const user = await purchaseLegacyUntilMarch();
    await runCommand('revoke-plan', user.email);

    expect((await getEntitlement(user)).plan).toBe('none');
  });
});

describe('usage', () => {
  it('resets at a renewal across a month end, without carrying minutes over', async () => {
    server.clock.setNow('2027-01-31T09:00:00Z');
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(server, user, 600);
    server.clock.setNow('2027-02-28T09:00:00Z');

    expect(await getEntitlement(user)).toMatchObject({
      remainingSec: 18_000,
      periodEnd: '2027-03-31T09:00:00.000Z',
    });
  });

  it('charges one recording id once', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(server, user, 120, await chargeAudio(server, user, 120));

    expect((await getEntitlement(user)).usedSec).toBe(120);
  });

  it('accepts 2 s of encoder overshoot and clamps the balance at 0', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    await chargeAudio(server, user, 18_002);

    expect(await getEntitlement(user)).toMatchObject({ usedSec: 18_000, remainingSec: 0 });
  });

  it('refuses a duration beyond the overshoot', async () => {
    const user = await createUser(server, { plan: 'keepsake' });

    await expect(chargeAudio(server, user, 18_003)).rejects.toMatchObject({
      code: 'quota_exceeded',
    });
  });

  it.each([30, 300])(
    'corrects a declared 120 s to a measured %i s',
    async (measuredDurationSec) => {
      const user = await createUser(server, { plan: 'keepsake' });
      await correctUserCharge(user, {
        recordingId: await chargeAudio(server, user, 120),
        measuredDurationSec,
      });

      expect((await getEntitlement(user)).usedSec).toBe(measuredDurationSec);
    },
  );

  it('reports a measured duration that the plan cannot cover', async () => {
    const user = await createUser(server, { plan: 'keepsake' });

    expect(
      await correctUserCharge(user, {
        recordingId: await chargeAudio(server, user, 1),
        measuredDurationSec: 20_000,
      }),
    ).toBe(false);
  });

  it('reports video that was declared as audio on a voice plan', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    const recordingId = await chargeAudio(server, user, 10);

    expect(
      await correctUserCharge(user, { recordingId, measuredDurationSec: 10, mediaType: 'video' }),
    ).toBe(false);
  });

  it('covers a recording that was charged before the plan lapsed', async () => {
    const user = await createUser(server, { plan: 'keepsake' });
    const recordingId = await chargeAudio(server, user, 120);
    await runCommand('revoke-plan', user.email);

    expect(await correctUserCharge(user, { recordingId, measuredDurationSec: 121 })).toBe(true);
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
