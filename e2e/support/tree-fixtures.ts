import { randomUUID } from 'node:crypto';
import type { RelationFields } from '@oftentold/contracts';
import { createSyntheticTree } from '../../apps/server/test/synthetic-tree';
import {
  addPerson,
  createFamily,
  type FixtureServer,
  type TestFamily,
} from '../../apps/server/test/account-fixtures';
import { addStory } from '../../apps/server/test/story-fixtures';

const GIVEN_NAMES = [
  'Ada',
  'Ben',
  'Inês',
  'Rui',
  'Marta',
  'Nuno',
  'Lia',
  'Paulo',
  'Eva',
  'Duarte',
  'Sara',
];

export async function addRelations(
  server: FixtureServer,
  { familyId }: TestFamily,
  relations: RelationFields[],
): Promise<void> {
  const rows = relations.map((relation) => ({ ...relation, familyId }));
  await server.dependencies.database.insertInto('relations').values(rows).execute();
}

/** Returns the relations of a couple and their children. */
export function createCoupleRelations(
  [firstId, secondId]: [string, string],
  childIds: string[],
  isFormer = false,
): RelationFields[] {
  const parentRelations = childIds.flatMap((toPersonId) =>
    [firstId, secondId].map((fromPersonId): RelationFields => ({
      fromPersonId,
      toPersonId,
      kind: 'parent',
      isFormer: false,
    })),
  );
  return [
    { fromPersonId: firstId, toPersonId: secondId, kind: 'spouse', isFormer },
    ...parentRelations,
  ];
}

/** Three generations. The owner is Clara. */
export async function createCostaFamily(server: FixtureServer) {
  const family = await createFamily(server, { name: 'The Costas' });
  const ada = await addPerson(server, family, {
    displayName: 'Ada',
    birthYear: 1940,
    gender: 'female',
    aliases: ['Vovó', 'Adelaide'],
  });
  const ben = await addPerson(server, family, {
    displayName: 'Ben',
    birthYear: 1936,
    deathYear: 2019,
  });
  const rosa = await addPerson(server, family, { displayName: 'Rosa', birthYear: 1964 });
  const tomas = await addPerson(server, family, { displayName: 'Tomás', birthYear: 1961 });
  const clara = await addPerson(server, family, {
    displayName: 'Clara',
    birthYear: 1990,
    linkedUserId: family.owner.userId,
  });
  await addRelations(server, family, [
    ...createCoupleRelations([ada, ben], [rosa]),
    ...createCoupleRelations([rosa, tomas], [clara]),
  ]);
  for (const tellerPersonId of [ada, ada, ada, ada, rosa, rosa, tomas, clara]) {
    await addStory(server, family, { tellerPersonId });
  }
  return { ...family, personIds: { ada, ben, rosa, tomas, clara } };
}

/** The owner is linked to a person in the middle of the family. */
export async function createLargeFamily(
  server: FixtureServer,
  personCount: number,
): Promise<TestFamily> {
  const family = await createFamily(server, { name: 'The Almeidas' });
  const { persons, relations } = createSyntheticTree(personCount, () => randomUUID());
  const rows = persons.map((person, index) => ({
    ...person,
    familyId: family.familyId,
    displayName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]}`,
    linkedUserId: index === Math.floor(personCount / 2) ? family.owner.userId : null,
  }));
  await server.dependencies.database.insertInto('persons').values(rows).execute();
  await addRelations(server, family, relations);
  return family;
}
