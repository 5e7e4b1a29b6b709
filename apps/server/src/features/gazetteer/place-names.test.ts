import { expect, it } from 'vitest';
import { createFamily } from '../../../test/account-fixtures';
import { useTestServer } from '../../../test/use-test-server';
import { listFamilyPlaces } from '../places/place-repository';
import { findOrCreatePlace } from '../places/place-service';
import { updatePlaceNames } from './gazetteer-loader';

const server = useTestServer();
const POSITION = { kind: 'town', regionName: null, countryCode: 'IE', lat: 53, lng: -9 } as const;

it("gives a family's place the gazetteer's current name", async () => {
  const { database } = server;
  const { familyId } = await createFamily(server);
  await findOrCreatePlace(database, familyId, {
    ...POSITION,
    name: 'Gaillimh',
    gazetteerId: 'town:1',
  });
  await database
    .insertInto('gazetteerLocations')
    .values({ ...POSITION, id: 'town:1', name: 'Galway', areaCode: 'IE', population: 1 })
    .execute();

  await updatePlaceNames(database);

  expect(await listFamilyPlaces(database, familyId)).toMatchObject([{ name: 'Galway' }]);
});
