import { ApiError, type Location, type Place, type PlaceReference } from '@oftentold/contracts';
import { randomUUID } from 'node:crypto';
import type { Handlers } from './handler';
import type { ServerState } from './state';

const GAZETTEER: Location[] = [
  { name: 'Lisbon', gazetteerId: '2267057', lat: 38.72509, lng: -9.1498 },
  { name: 'Porto', gazetteerId: '2735943', lat: 41.14961, lng: -8.61099 },
].map((town) => ({ ...town, kind: 'town', regionName: town.name, countryCode: 'PT' }));

const UNKNOWN_LOCATION = {
  kind: 'town',
  gazetteerId: null,
  regionName: null,
  countryCode: null,
  lat: null,
  lng: null,
} as const;

function listFamilyPlaces(state: ServerState, familyId: string): Place[] {
  const places = state.stories.flatMap((story) =>
    story.familyId === familyId ? story.places : [],
  );
  return [...new Map(places.map((place) => [place.id, place])).values()];
}

export function resolvePlaceReference(
  state: ServerState,
  familyId: string,
  reference: PlaceReference,
): Place {
  const isMatch = (location: Location & { id?: string }) => {
    if ('placeId' in reference) return location.id === reference.placeId;
    if ('name' in reference) return location.name === reference.name;
    return location.gazetteerId === reference.gazetteerId;
  };
  const place = listFamilyPlaces(state, familyId).find(isMatch);
  if (place) return place;
  const location =
    'name' in reference ? { ...UNKNOWN_LOCATION, ...reference } : GAZETTEER.find(isMatch);
  if (!location) throw new ApiError('not_found', `No place for ${JSON.stringify(reference)}`);
  return { ...location, id: randomUUID() };
}

export const placeHandlers: Handlers = {
  searchPlaces({ state, params, query }) {
    const isMatch = ({ name }: Location) => name.toLowerCase().startsWith(query.text.toLowerCase());
    return {
      familyPlaces: listFamilyPlaces(state, params.familyId).filter(isMatch),
      gazetteerLocations: GAZETTEER.filter(isMatch),
      countryNames: { PT: 'Portugal' },
    };
  },
};
