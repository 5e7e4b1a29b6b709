import { describeLocation } from './place-suggestions';

it.each([
  ['town', 'Sintra', 'Lisbon', 'Lisbon · Portugal'],
  ['town', 'Lisbon', 'Lisbon', 'Portugal'],
  ['region', 'Lisbon', null, 'Region · Portugal'],
  ['country', 'Portugal', null, 'Country'],
] as const)('describes the %s %s in region %s as "%s"', (kind, name, regionName, expectedText) => {
  const location = {
    kind,
    name,
    regionName,
    countryCode: 'PT',
    gazetteerId: null,
    lat: null,
    lng: null,
  };

  expect(describeLocation(location, 'Portugal')).toBe(expectedText);
});
