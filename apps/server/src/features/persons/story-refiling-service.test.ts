import { randomUUID } from 'node:crypto';
import { type PersonChanges, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { addStory, type StoryFixture } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';

const BEN_SUGGESTION = {
  personSuggestions: JSON.stringify([{ name: 'Ben', candidatePersonIds: [] }]),
};
const server = useTestServer();

async function createFamilyWithStory(fixture: Partial<StoryFixture> = {}) {
  const family = await createFamily(server);
  const { familyId, owner } = family;
  const tellerPersonId = await addPerson(server, family);
  const storyId = await addStory(server, family, { tellerPersonId, ...fixture });
  return {
    family,
    tellerPersonId,
    getStory: () => owner.callRoute(routes.getStory, { params: { familyId, storyId } }),
    createPerson: (displayName: string) =>
      owner.callRoute(routes.createPerson, {
        params: { familyId },
        body: { id: randomUUID(), displayName },
      }),
    updatePerson: (personId: string, changes: PersonChanges) =>
      owner.callRoute(routes.updatePerson, {
        params: { familyId, personId },
        body: { version: 1, ...changes },
      }),
  };
}

describe('a story that suggests a name', () => {
  it('is filed again when a person with that given name is added', async () => {
    const { getStory, createPerson } = await createFamilyWithStory(BEN_SUGGESTION);

    await createPerson('Ben Okafor');

    expect((await getStory()).isRefiling).toBe(true);
  });

  it('is filed again when a person gets that name as an alias', async () => {
    const { family, getStory, updatePerson } = await createFamilyWithStory(BEN_SUGGESTION);
    const personId = await addPerson(server, family, { displayName: 'Reuben' });

    await updatePerson(personId, { aliases: ['Ben'] });

    expect((await getStory()).isRefiling).toBe(true);
  });

  it('is not filed again for a person with another name', async () => {
    const { getStory, createPerson } = await createFamilyWithStory(BEN_SUGGESTION);

    await createPerson('Benedita');

    expect((await getStory()).isRefiling).toBe(false);
  });

  it('is not filed again when the suggestion was dismissed', async () => {
    const { getStory, createPerson } = await createFamilyWithStory({
      ...BEN_SUGGESTION,
      dismissedSuggestionNames: ['Ben'],
    });

    await createPerson('Ben');

    expect((await getStory()).isRefiling).toBe(false);
  });
});

describe("a teller's story", () => {
  it('is dated again when birthYear changes', async () => {
    const { tellerPersonId, getStory, updatePerson } = await createFamilyWithStory();

    await updatePerson(tellerPersonId, { birthYear: 1950 });
    await server.runJobs();

    expect((await getStory()).yearStart).toBe(1962);
  });

  it('is dated again when the teller is merged into a person with a birthYear', async () => {
    const { family, tellerPersonId, getStory } = await createFamilyWithStory();
    const personId = await addPerson(server, family, { birthYear: 1950 });

    await family.owner.callRoute(routes.mergePersons, {
      params: { familyId: family.familyId, personId },
      body: { version: 1, duplicatePersonId: tellerPersonId, duplicateVersion: 1 },
    });
    await server.runJobs();

    expect((await getStory()).yearStart).toBe(1962);
  });

  it('is not filed again when another field changes', async () => {
    const { tellerPersonId, getStory, updatePerson } = await createFamilyWithStory();

    await updatePerson(tellerPersonId, { isDeceased: true });

    expect((await getStory()).isRefiling).toBe(false);
  });
});
