import { routes } from '@oftentold/contracts';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../test/account-fixtures';
import { addStory, LISBON, PORTO } from '../../../test/story-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import { detectGaps } from './gap-detection';
import { nightlyGapDetectionJob } from './prompt-jobs';

const server = useTestServer();

async function createFamilyWithAda() {
  const family = await createFamily(server, { plan: 'keepsake' });
  return { family, adaId: await addPerson(server, family, { birthYear: 1940 }) };
}

async function createFamilyWithMention() {
  const family = await createFamily(server, { plan: 'keepsake' });
  const adaId = await addPerson(server, family);
  const benId = await addPerson(server, family, { displayName: 'Ben' });
  const storyId = await addStory(server, family, {
    tellerPersonId: adaId,
    mentionedPersonIds: [benId],
  });
  return { family, adaId, benId, storyId };
}

function listPrompts({ familyId }: TestFamily) {
  return server.database
    .selectFrom('prompts')
    .selectAll()
    .where('familyId', '=', familyId)
    .orderBy('decade')
    .execute();
}

async function runDetection(family: TestFamily) {
  await detectGaps(server.dependencies, family.familyId);
  return listPrompts(family);
}

function changeDismissal(
  route: typeof routes.dismissPrompt | typeof routes.restorePrompt,
  { owner, familyId }: TestFamily,
  promptId: string,
) {
  return owner.callRoute(route, { params: { familyId, promptId } });
}

function softDeleteStory(storyId: string) {
  return server.database
    .updateTable('stories')
    .set({ deletedAt: server.clock.getNow() })
    .where('id', '=', storyId)
    .execute();
}

describe('decade prompts', () => {
  it('opens one prompt for a person with nine gaps', async () => {
    const { family, adaId } = await createFamilyWithAda();

    expect(await runDetection(family)).toMatchObject([
      { kind: 'gap_decade', state: 'open', targetPersonId: adaId, decade: 1950 },
    ]);
  });

  it('changes nothing on a second run', async () => {
    const { family } = await createFamilyWithAda();
    const expectedPrompts = await runDetection(family);
    server.clock.advance(60_000);

    expect(await runDetection(family)).toEqual(expectedPrompts);
  });

  it('opens one prompt when runs overlap', async () => {
    const { family } = await createFamilyWithAda();

    await Promise.all([runDetection(family), runDetection(family), runDetection(family)]);

    expect(await listPrompts(family)).toHaveLength(1);
  });

  it('closes the prompt when any story fills its decade', async () => {
    const { family, adaId } = await createFamilyWithAda();
    await runDetection(family);
    await addStory(server, family, { tellerPersonId: adaId, yearStart: 1955 });

    expect(await runDetection(family)).toMatchObject([
      { decade: 1940, state: 'open' },
      { decade: 1950, state: 'answered' },
    ]);
  });

  it('opens the next decade when the answer is undated', async () => {
    const { family, adaId } = await createFamilyWithAda();
    const [prompt] = await runDetection(family);
    await addStory(server, family, { tellerPersonId: adaId, promptId: prompt.id });

    expect(await runDetection(family)).toMatchObject([
      { decade: 1940, state: 'open' },
      { decade: 1950, state: 'answered' },
    ]);
  });

  it('reopens the prompt when its story is deleted', async () => {
    const { family, adaId } = await createFamilyWithAda();
    const [prompt] = await runDetection(family);
    const storyId = await addStory(server, family, {
      tellerPersonId: adaId,
      promptId: prompt.id,
      yearStart: 1955,
    });
    await runDetection(family);
    await softDeleteStory(storyId);

    expect(await runDetection(family)).toMatchObject([{ id: prompt.id, state: 'open' }]);
  });

  it('removes the prompt when birthYear is cleared', async () => {
    const { family, adaId } = await createFamilyWithAda();
    await runDetection(family);
    await server.database
      .updateTable('persons')
      .set({ birthYear: null })
      .where('id', '=', adaId)
      .execute();

    expect(await runDetection(family)).toEqual([]);
  });

  it('never reopens a dismissed decade', async () => {
    const { family } = await createFamilyWithAda();
    const [prompt] = await runDetection(family);
    await changeDismissal(routes.dismissPrompt, family, prompt.id);

    expect(await runDetection(family)).toMatchObject([
      { decade: 1940, state: 'open' },
      { decade: 1950, state: 'dismissed' },
    ]);
  });

  it('restores a dismissed prompt after its successor has opened', async () => {
    const { family } = await createFamilyWithAda();
    const [prompt] = await runDetection(family);
    await changeDismissal(routes.dismissPrompt, family, prompt.id);
    await runDetection(family);

    await changeDismissal(routes.restorePrompt, family, prompt.id);

    expect(await listPrompts(family)).toMatchObject([{ id: prompt.id, state: 'open' }]);
  });

  it('builds the prompt text from the places of the stories on both sides', async () => {
    const { family, adaId } = await createFamilyWithAda();
    await addStory(server, family, { tellerPersonId: adaId, yearStart: 1955, places: [PORTO] });
    await addStory(server, family, {
      tellerPersonId: adaId,
      yearStart: 1972,
      places: [LISBON, PORTO],
    });

    const [prompt] = await runDetection(family);

    expect(prompt.text).toBe(
      'You were in Porto in 1955 and Lisbon by 1972. What happened in between, in the 1960s?',
    );
  });

  it('opens a prompt for each of 10,000 living persons', async () => {
    const family = await createFamily(server);
    await sql`
      insert into persons (family_id, display_name, birth_year)
      select ${family.familyId}, 'Person ' || index, 1930 + index % 90 from generate_series(1, 10000) index
    `.execute(server.database);

    expect(await runDetection(family)).toHaveLength(10_000);
    await server.database.deleteFrom('families').where('id', '=', family.familyId).execute();
  });
});

describe('mention prompts', () => {
  it('opens a prompt for a mentioned person without a story', async () => {
    const { family, benId, storyId } = await createFamilyWithMention();

    expect(await runDetection(family)).toMatchObject([
      { kind: 'gap_mention', state: 'open', targetPersonId: benId, sourceStoryId: storyId },
    ]);
  });

  it('closes the prompt when the person tells any story', async () => {
    const { family, benId } = await createFamilyWithMention();
    await runDetection(family);
    await addStory(server, family, { tellerPersonId: benId });

    expect(await runDetection(family)).toMatchObject([{ state: 'answered' }]);
  });

  it('stays open when someone else answers for a living person', async () => {
    const { family, adaId } = await createFamilyWithMention();
    const [prompt] = await runDetection(family);
    await addStory(server, family, { tellerPersonId: adaId, promptId: prompt.id });

    expect(await runDetection(family)).toMatchObject([{ state: 'open' }]);
  });

  it('closes when someone else answers for a deceased person', async () => {
    const { family, adaId, benId } = await createFamilyWithMention();
    await server.database
      .updateTable('persons')
      .set({ isDeceased: true })
      .where('id', '=', benId)
      .execute();
    const [prompt] = await runDetection(family);
    await addStory(server, family, { tellerPersonId: adaId, promptId: prompt.id });

    expect(await runDetection(family)).toMatchObject([{ state: 'answered' }]);
  });

  it('ignores a mention that a user removed', async () => {
    const { family, storyId } = await createFamilyWithMention();
    await server.database
      .updateTable('storyPersons')
      .set({ source: 'user', isRemoved: true })
      .where('storyId', '=', storyId)
      .execute();

    expect(await runDetection(family)).toEqual([]);
  });

  it('stays dismissed after its source story is purged', async () => {
    const { family, adaId, benId, storyId } = await createFamilyWithMention();
    const [prompt] = await runDetection(family);
    await changeDismissal(routes.dismissPrompt, family, prompt.id);
    await server.database.deleteFrom('stories').where('id', '=', storyId).execute();
    await addStory(server, family, { tellerPersonId: adaId, mentionedPersonIds: [benId] });

    expect(await runDetection(family)).toMatchObject([{ state: 'dismissed' }]);
  });

  it('has its source story again after undo', async () => {
    const { family, storyId } = await createFamilyWithMention();
    const [prompt] = await runDetection(family);
    await changeDismissal(routes.dismissPrompt, family, prompt.id);

    await changeDismissal(routes.restorePrompt, family, prompt.id);

    expect(await listPrompts(family)).toMatchObject([{ state: 'open', sourceStoryId: storyId }]);
  });
});

describe('nightly gap detection', () => {
  it('opens a prompt for a decade that has just begun', async () => {
    const family = await createFamily(server);
    const personId = await addPerson(server, family, { birthYear: 2020 });
    await addStory(server, family, { tellerPersonId: personId, yearStart: 2026 });
    server.clock.setNow('2030-01-01T03:15:00Z');

    await enqueueJob(server.database, nightlyGapDetectionJob, {});
    await server.runJobs();

    expect(await listPrompts(family)).toMatchObject([{ decade: 2030, state: 'open' }]);
  });
});
