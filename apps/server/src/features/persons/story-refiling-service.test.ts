import { randomUUID } from 'node:crypto';
import { type PersonChanges, routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily } from '../../../test/account-fixtures';
import { addStory, type StoryFixture } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { createRuleExtractor } from '../../pipeline/extraction/rule-extractor';
import { removeStoryPerson } from '../stories/story-tag-repository';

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

describe('a story that is already filed', () => {
  const MOTHER_STORY = { sentenceTexts: ['My mother carried the trunk.'] };
  const runFilingJobs = () => server.runJobs({ extractor: createRuleExtractor() });

  it('resolves "my mother" when the relation is added', async () => {
    const { family, tellerPersonId, getStory, updatePerson } =
      await createFamilyWithStory(MOTHER_STORY);
    const personId = await addPerson(server, family, { displayName: 'Rosa', gender: 'female' });

    await updatePerson(personId, { addedRelatives: [{ personId: tellerPersonId, role: 'child' }] });
    await runFilingJobs();

    expect((await getStory()).personIds).toEqual([personId]);
  });

  it('resolves "my mother" when one of two parents gets a gender', async () => {
    const { family, tellerPersonId, getStory, updatePerson } =
      await createFamilyWithStory(MOTHER_STORY);
    const motherId = await addPerson(server, family, { displayName: 'Rosa' });
    const fatherId = await addPerson(server, family, { displayName: 'Tomas' });
    const addedRelatives = [motherId, fatherId].map((personId) => ({
      personId,
      role: 'parent' as const,
    }));
    await updatePerson(tellerPersonId, { addedRelatives });
    await runFilingJobs();

    await updatePerson(motherId, { gender: 'female' });
    await runFilingJobs();

    expect((await getStory()).personIds).toEqual([motherId]);
  });

  it('resolves a name that becomes an alias of an unrelated person', async () => {
    const { family, getStory, updatePerson } = await createFamilyWithStory({
      sentenceTexts: ['Then Zeca carried the trunk.'],
    });
    const personId = await addPerson(server, family, { displayName: 'José' });

    await updatePerson(personId, { aliases: ['Zeca'] });
    await runFilingJobs();

    expect((await getStory()).personIds).toEqual([personId]);
  });

  it('does not regain a person whom a user removed', async () => {
    const { family, tellerPersonId, getStory, updatePerson } =
      await createFamilyWithStory(MOTHER_STORY);
    const personId = await addPerson(server, family, { displayName: 'Rosa', gender: 'female' });
    await removeStoryPerson(server.database, (await getStory()).id, personId);

    await updatePerson(personId, { addedRelatives: [{ personId: tellerPersonId, role: 'child' }] });
    await runFilingJobs();

    expect((await getStory()).personIds).toEqual([]);
  });

  it('is not filed again for a person whom it cannot refer to', async () => {
    const { getStory, createPerson } = await createFamilyWithStory(MOTHER_STORY);

    await createPerson('Benedita');
    await runFilingJobs();

    expect((await getStory()).title).toBe('The summer trunk');
  });
});
