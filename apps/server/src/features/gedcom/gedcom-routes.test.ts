import { routes, type Tree } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { addPerson, createFamily, type TestFamily } from '../../../test/account-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { formatGedcom } from './gedcom-writer';

const server = useTestServer();

const GEDCOM = `0 HEAD
0 @I1@ INDI
1 NAME Ada /Costa/
2 NICK Nan
1 SEX F
1 BIRT
2 DATE ABT 1940
0 @I2@ INDI
1 NAME Ben /Costa/
1 SEX M
1 DEAT Y
0 @I3@ INDI
1 NAME Rosa
0 @I4@ INDI
1 NAME Rosa
0 @F1@ FAM
1 HUSB @I2@
1 WIFE @I1@
1 CHIL @I3@
1 DIV Y
0 @F2@ FAM
1 HUSB @I2@
1 CHIL @I4@
0 @F3@ FAM
1 WIFE @I1@
1 CHIL @I4@
0 TRLR`;

function sendFile(
  route: typeof routes.importGedcom | typeof routes.previewGedcomImport,
  { familyId, owner }: TestFamily,
  text: string,
) {
  return owner.callRoute(route, {
    params: { familyId },
    body: { fileBase64: Buffer.from(text).toString('base64') },
  });
}

const importFile = (family: TestFamily, text = GEDCOM) =>
  sendFile(routes.importGedcom, family, text);
const getTree = ({ familyId, owner }: TestFamily) =>
  owner.callRoute(routes.getTree, { params: { familyId } });

/** Describes a tree without its ids, in a fixed order. */
function describeTree({ persons, relations }: Tree) {
  const getName = (id: string) => persons.find((person) => person.id === id)?.displayName;
  return {
    persons: persons.map((person) => JSON.stringify({ ...person, id: undefined })).sort(),
    relations: relations
      .map(
        ({ fromPersonId, toPersonId, kind, isFormer }) =>
          `${getName(fromPersonId)} ${isFormer ? 'former ' : ''}${kind} ${getName(toPersonId)}`,
      )
      .sort(),
  };
}

describe('GEDCOM import', () => {
  it('previews names and counts', async () => {
    expect(await sendFile(routes.previewGedcomImport, await createFamily(server), GEDCOM)).toEqual({
      personCount: 4,
      newPersonCount: 4,
      newRelationCount: 5,
      skippedRelationCount: 0,
      displayNames: ['Ada Costa', 'Ben Costa', 'Rosa', 'Rosa'],
    });
  });

  it('adds nobody in a preview', async () => {
    const family = await createFamily(server);
    await sendFile(routes.previewGedcomImport, family, GEDCOM);

    expect((await getTree(family)).persons).toEqual([]);
  });

  it('carries over parents, spouses and divorces', async () => {
    const family = await createFamily(server);
    await importFile(family);

    expect(describeTree(await getTree(family)).relations).toEqual([
      'Ada Costa parent Rosa',
      'Ada Costa parent Rosa',
      'Ben Costa former spouse Ada Costa',
      'Ben Costa parent Rosa',
      'Ben Costa parent Rosa',
    ]);
  });

  it('adds nobody the second time, also after everyone was renamed', async () => {
    const family = await createFamily(server);
    await importFile(family);
    await server.database
      .updateTable('persons')
      .set({ displayName: 'Renamed' })
      .where('familyId', '=', family.familyId)
      .execute();

    expect(await importFile(family)).toMatchObject({ newPersonCount: 0, newRelationCount: 0 });
  });

  it('adds nobody the second time after an imported person was merged', async () => {
    const family = await createFamily(server);
    const personId = await addPerson(server, family, { displayName: 'Benjamin' });
    await importFile(family);
    const duplicatePersonId = (await getTree(family)).persons.find(
      (person) => person.displayName === 'Ben Costa',
    )!.id;
    const body = { version: 1, duplicatePersonId, duplicateVersion: 1 };
    await family.owner.callRoute(routes.mergePersons, {
      params: { familyId: family.familyId, personId },
      body,
    });

    expect((await importFile(family)).newPersonCount).toBe(0);
  });

  it('adds each person once when two imports run at the same time', async () => {
    const family = await createFamily(server);
    await Promise.all([importFile(family), importFile(family)]);

    expect((await getTree(family)).persons).toHaveLength(4);
  });

  it('reuses a person with the same name and birth year', async () => {
    const family = await createFamily(server);
    await addPerson(server, family, { displayName: 'ada costa', birthYear: 1940 });

    expect((await importFile(family)).newPersonCount).toBe(3);
  });

  it('skips a relation that would make a person their own ancestor', async () => {
    const cyclicGedcom = GEDCOM.replace('0 TRLR', '0 @F4@ FAM\n1 WIFE @I3@\n1 CHIL @I1@\n0 TRLR');

    expect(await importFile(await createFamily(server), cyclicGedcom)).toMatchObject({
      newRelationCount: 5,
      skippedRelationCount: 1,
    });
  });

  it('changes nothing when the file is refused', async () => {
    const family = await createFamily(server);
    await expect(importFile(family, GEDCOM.replace('0 TRLR', ''))).rejects.toMatchObject({
      code: 'gedcom_truncated',
    });

    expect((await getTree(family)).persons).toEqual([]);
  });
});

describe('GEDCOM export', () => {
  async function createExportedFamily() {
    const family = await createFamily(server);
    await importFile(family);
    await addPerson(server, family, {
      displayName: 'Lǐ @I1@ AC/DC',
      aliases: ['Lee, Jr.'],
      gender: 'other',
      birthYear: 1950,
      deathYear: 1999,
    });
    const tree = await getTree(family);
    return { family, tree, text: formatGedcom(tree.persons, tree.relations) };
  }

  it('imports into a new family as the same tree', async () => {
    const { tree, text } = await createExportedFamily();
    const newFamily = await createFamily(server);
    await importFile(newFamily, text);

    expect(describeTree(await getTree(newFamily))).toEqual(describeTree(tree));
  });

  it('adds nothing to the family that exported it', async () => {
    const { family, text } = await createExportedFamily();

    expect(await importFile(family, text)).toMatchObject({
      newPersonCount: 0,
      newRelationCount: 0,
    });
  });
});
