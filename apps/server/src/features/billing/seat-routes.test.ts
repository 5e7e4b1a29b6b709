import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import {
  addMember,
  createFamily,
  createUser,
  type TestFamily,
  type TestUser,
} from '../../../test/account-fixtures';
import { chargeAudio, getEntitlement } from '../../../test/billing-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const server = useTestServer();

const assignSeat = ({ familyId, owner }: TestFamily, { userId }: TestUser) =>
  owner.callRoute(routes.assignSeat, { params: { familyId, userId } });
const withdrawSeat = ({ familyId, owner }: TestFamily, { userId }: TestUser) =>
  owner.callRoute(routes.withdrawSeat, { params: { familyId, userId } });

it("gives a seat holder the plan's minutes, apart from the owner's", async () => {
  const family = await createFamily(server, { plan: 'family_keepsake' });
  const member = await addMember(server, family);
  await assignSeat(family, member);
  await chargeAudio(server, family.owner, 600);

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
  await chargeAudio(server, firstHolder, 600);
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
