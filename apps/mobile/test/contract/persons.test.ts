import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import type { ContractFamily } from './contract-server';
import { describeContract } from './describe-contract';
import { createPerson, getTree, updatePerson } from './person-requests';

function deletePerson(family: ContractFamily, personId: string, user = family.owner) {
  return user.callRoute(routes.deletePerson, { params: { familyId: family.familyId, personId } });
}

function mergePersons(
  family: ContractFamily,
  personId: string,
  duplicatePersonId: string,
  user = family.owner,
) {
  return user.callRoute(routes.mergePersons, {
    params: { familyId: family.familyId, personId },
    body: { version: 1, duplicatePersonId, duplicateVersion: 1 },
  });
}

describeContract('persons', (server) => {
  it('normalizes aliases and isDeceased', async () => {
    const family = await server.createFamily();

    const person = await createPerson(family, {
      aliases: ['Vovó', 'vovó', 'ADA'],
      deathYear: 2019,
    });

    expect(person).toMatchObject({ aliases: ['Vovó'], isDeceased: true });
  });

  it('stores one person with the newer values when createPerson is repeated', async () => {
    const family = await server.createFamily();
    const addedRelatives = [{ personId: await server.addPerson(family), role: 'parent' as const }];
    const { id } = await createPerson(family, { displayName: 'Rose', addedRelatives });

    await createPerson(family, { id, displayName: 'Rosa', addedRelatives });

    expect(await getTree(family)).toMatchObject({
      persons: [{ displayName: 'Ada' }, { displayName: 'Rosa' }],
      relations: [{ toPersonId: id }],
    });
  });

  it("refuses the id of another family's person", async () => {
    const id = await server.addPerson(await server.createFamily());

    await expect(createPerson(await server.createFamily(), { id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('refuses a relative from another family and stores nothing', async () => {
    const family = await server.createFamily();
    const personId = await server.addPerson(await server.createFamily());

    const request = createPerson(family, { addedRelatives: [{ personId, role: 'spouse' }] });

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
    expect((await getTree(family)).persons).toEqual([]);
  });

  it('leaves omitted fields unchanged', async () => {
    const family = await server.createFamily();
    const { id } = await createPerson(family, { birthYear: 1940, gender: 'female' });

    const person = await updatePerson(family, id, { gender: null });

    expect(person).toMatchObject({ birthYear: 1940, gender: null, version: 2 });
  });

  it('returns version_conflict for a stale edit', async () => {
    const family = await server.createFamily();
    const personId = await server.addPerson(family);
    await updatePerson(family, personId, { birthYear: 1940 });

    await expect(updatePerson(family, personId, { birthYear: 1941 })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it('checks a changed deathYear against the stored birthYear', async () => {
    const family = await server.createFamily();
    const personId = await server.addPerson(family, { birthYear: 1940 });

    await expect(updatePerson(family, personId, { deathYear: 1939 })).rejects.toMatchObject({
      code: 'death_before_birth',
    });
  });

  it('accepts only one of two concurrent relations that together form a cycle', async () => {
    const family = await server.createFamily();
    const first = await createPerson(family, {});
    const second = await createPerson(family, {
      addedRelatives: [{ personId: first.id, role: 'parent' }],
    });
    const third = await createPerson(family, {});

    const results = await Promise.allSettled([
      updatePerson(family, third.id, { addedRelatives: [{ personId: second.id, role: 'parent' }] }),
      updatePerson(family, first.id, { addedRelatives: [{ personId: third.id, role: 'parent' }] }),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'relation_cycle' } },
    ]);
  });

  it('replaces a spouse relation with a former one', async () => {
    const family = await server.createFamily();
    const spouseId = await server.addPerson(family);
    const { id } = await createPerson(family, {
      addedRelatives: [{ personId: spouseId, role: 'spouse' }],
    });

    await updatePerson(family, spouseId, {
      removedRelatives: [{ personId: id, role: 'spouse' }],
      addedRelatives: [{ personId: id, role: 'former_spouse' }],
    });

    expect((await getTree(family)).relations).toMatchObject([{ kind: 'spouse', isFormer: true }]);
  });

  it('deletes a person with their relations', async () => {
    const family = await server.createFamily();
    const personId = await server.addPerson(family);
    const { id } = await createPerson(family, { addedRelatives: [{ personId, role: 'child' }] });

    await deletePerson(family, id);

    expect(await getTree(family)).toMatchObject({ persons: [{ id: personId }], relations: [] });
  });

  it('refuses to delete a teller', async () => {
    const family = await server.createFamily();
    const personId = await server.addPerson(family);
    await server.addStory(family, { tellerPersonId: personId });

    await expect(deletePerson(family, personId)).rejects.toMatchObject({
      code: 'person_has_stories',
    });
  });

  it("refuses a member's deletion of another member's person", async () => {
    const family = await server.createFamily();
    const { id } = await createPerson(family, { isSelf: true });

    await expect(deletePerson(family, id, await server.addMember(family))).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });

  it('moves stories, relations, names and the link in a merge', async () => {
    const family = await server.createFamily();
    const targetId = await server.addPerson(family);
    const childId = await server.addPerson(family, { displayName: 'Rosa' });
    const duplicate = await createPerson(family, {
      displayName: 'Adelaide',
      isSelf: true,
      addedRelatives: [{ personId: childId, role: 'child' }],
    });
    await server.addStory(family, { tellerPersonId: duplicate.id });

    await mergePersons(family, targetId, duplicate.id);

    expect(await getTree(family)).toMatchObject({
      persons: [
        { id: targetId, aliases: ['Adelaide'], storyCount: 1, linkedUserId: family.owner.userId },
        { id: childId },
      ],
      relations: [{ fromPersonId: targetId, toPersonId: childId }],
    });
  });

  it('refuses a merge by a member', async () => {
    const family = await server.createFamily();
    const [targetId, duplicateId] = [
      await server.addPerson(family),
      await server.addPerson(family),
    ];

    const request = mergePersons(family, targetId, duplicateId, await server.addMember(family));

    await expect(request).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('refuses a merge when the duplicate changed after the preview', async () => {
    const family = await server.createFamily();
    const [targetId, duplicateId] = [
      await server.addPerson(family),
      await server.addPerson(family),
    ];
    await updatePerson(family, duplicateId, { birthYear: 1941 });

    await expect(mergePersons(family, targetId, duplicateId)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});
