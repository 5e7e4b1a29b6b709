import type { FiledPlace } from '../src/pipeline/filing';
import type { Geocoder } from '../src/pipeline/geocoding/geocoder';

export const LISBON: FiledPlace = {
  name: 'Lisbon',
  kind: 'town',
  gazetteerId: 'town:2267057',
  regionName: 'Lisbon',
  countryCode: 'PT',
  lat: 38.71667,
  lng: -9.13333,
  residence: null,
};

/** Returns `places` for every query that has a mention. */
export function createFakeGeocoder(places: FiledPlace[] = [LISBON]): Geocoder {
  return { geocodeMentions: async ({ mentions }) => (mentions.length > 0 ? places : []) };
}
