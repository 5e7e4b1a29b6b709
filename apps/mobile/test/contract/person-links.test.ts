import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { describeContract } from './describe-contract';
import { createPerson, getTree, updatePerson } from './person-requests';

describeContract('person links', (server) => {
  async function createClaim() {
    const family = await server.createFamily();
    const member = await server.addMember(family);
    const personId = await server.addPerson(family);
    await server.addStory(family, { tellerPersonId: personId });
    await updatePerson(family, personId, { isSelf: true }, member);
    return {
      family,
      member,
      params: { familyId: family.familyId, personId, userId: member.userId },
    };
  }

  it("moves the caller's link to the person with isSelf", async () => {
    const family = await server.createFamily();
    await createPerson(family, { isSelf: true });

    await createPerson(family, { isSelf: true });

    const { persons } = await getTree(family);
    expect(persons.map(({ linkedUserId }) => linkedUserId)).toEqual([null, family.owner.userId]);
  });

  it('refuses isSelf for a person who is linked to another member', async () => {
    const family = await server.createFamily();
    const { id } = await createPerson(family, { isSelf: true });

    const request = updatePerson(family, id, { isSelf: true }, await server.addMember(family));

    await expect(request).rejects.toMatchObject({ code: 'person_already_linked' });
  });

  it('files a claim instead of linking a member to a teller', async () => {
    const { family, member } = await createClaim();

    expect(await getTree(family)).toMatchObject({
      persons: [{ linkedUserId: null }],
      claims: [{ userId: member.userId }],
    });
  });

  it('hides a claim from other members', async () => {
    const { family } = await createClaim();

    expect((await getTree(family, await server.addMember(family))).claims).toEqual([]);
  });

  it.each([true, false])('resolves a claim with isApproved %s', async (isApproved) => {
    const { family, member, params } = await createClaim();

    await family.owner.callRoute(routes.resolvePersonClaim, { params, body: { isApproved } });

    expect(await getTree(family)).toMatchObject({
      persons: [{ linkedUserId: isApproved ? member.userId : null }],
      claims: [],
    });
  });

  it('refuses approval by the claimant', async () => {
    const { member, params } = await createClaim();

    const request = member.callRoute(routes.resolvePersonClaim, {
      params,
      body: { isApproved: true },
    });

    await expect(request).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('lets the owner unlink a member', async () => {
    const family = await server.createFamily();
    const member = await server.addMember(family);
    const personId = await server.addPerson(family, { linkedUserId: member.userId });

    await family.owner.callRoute(routes.unlinkPerson, {
      params: { familyId: family.familyId, personId },
    });

    expect((await getTree(family)).persons).toMatchObject([{ linkedUserId: null }]);
  });
});
