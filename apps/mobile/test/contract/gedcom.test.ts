import { routes } from '@oftentold/contracts';
import { beforeEach, expect, it } from 'vitest';
import {
  CYCLIC_GEDCOM,
  FAMILY_GEDCOM,
  TRUNCATED_GEDCOM,
} from '../../../server/test/gedcom-fixtures';
import type { ContractFamily } from './contract-server';
import { describeContract } from './describe-contract';

describeContract('GEDCOM import', (server) => {
  let family: ContractFamily;

  beforeEach(async () => {
    family = await server.createFamily();
  });

  function sendFile(routeName: 'previewGedcomImport' | 'importGedcom', text: string) {
    return family.owner.callRoute(routes[routeName], {
      params: { familyId: family.familyId },
      body: { fileBase64: Buffer.from(text).toString('base64') },
    });
  }

  function getTree() {
    return family.owner.callRoute(routes.getTree, { params: { familyId: family.familyId } });
  }

  it('previews names and counts without changing the tree', async () => {
    expect(await sendFile('previewGedcomImport', FAMILY_GEDCOM)).toEqual({
      personCount: 3,
      newPersonCount: 3,
      newRelationCount: 3,
      skippedRelationCount: 0,
      displayNames: ['Åse Søndergård', 'Tomás Costa', 'Rosa Costa'],
    });
    expect((await getTree()).persons).toEqual([]);
  });

  it('adds the persons and relations', async () => {
    await sendFile('importGedcom', FAMILY_GEDCOM);

    const { persons, relations } = await getTree();

    expect([persons.length, relations.length]).toEqual([3, 3]);
  });

  it('adds nothing on a second import of the same file', async () => {
    await sendFile('importGedcom', FAMILY_GEDCOM);

    expect(await sendFile('importGedcom', FAMILY_GEDCOM)).toMatchObject({
      personCount: 3,
      newPersonCount: 0,
      newRelationCount: 0,
    });
  });

  it('counts a relation of a person to themselves as skipped', async () => {
    const summary = await sendFile('previewGedcomImport', CYCLIC_GEDCOM);

    expect(summary.skippedRelationCount).toBe(1);
  });

  it.each([
    ['gedcom_wrong_file_type', '%PDF-1.4'],
    ['gedcom_truncated', TRUNCATED_GEDCOM],
    ['gedcom_without_persons', '0 HEAD\n0 TRLR'],
    ['gedcom_too_many_persons', `0 HEAD\n${'0 @I1@ INDI\n'.repeat(10_001)}0 TRLR`],
  ])('refuses a file with %s', async (code, text) => {
    await expect(sendFile('importGedcom', text)).rejects.toMatchObject({ code });
  });
});
