import {
  ApiError,
  type Location,
  type PlaceReference,
  type RouteResponse,
  type Routes,
} from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { findGazetteerLocation, searchGazetteer } from '../gazetteer/gazetteer-repository';
import { foldText } from '../gazetteer/name-key';
import { findMatchingPlace } from './place-matching';
import { hasPlace, insertPlace, listFamilyPlaces, lockFamilyPlaces } from './place-repository';

const COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const MAX_FAMILY_PLACE_SUGGESTION_COUNT = 5;

/** Returns the place's id. In a transaction, concurrent calls for one location create one place. */
export async function findOrCreatePlace(
  database: Database,
  familyId: string,
  location: Location,
): Promise<string> {
  await lockFamilyPlaces(database, familyId);
  const existingPlace = findMatchingPlace(await listFamilyPlaces(database, familyId), location);
  return existingPlace?.id ?? insertPlace(database, familyId, location);
}

function createUnpositionedLocation(name: string): Location {
  return {
    name,
    kind: 'town',
    gazetteerId: null,
    regionName: null,
    countryCode: null,
    lat: null,
    lng: null,
  };
}

/** Returns the id of the family's place for `reference`, and creates that place if needed. */
export async function resolvePlaceReference(
  database: Database,
  familyId: string,
  reference: PlaceReference,
): Promise<string> {
  if ('placeId' in reference) {
    if (await hasPlace(database, familyId, reference.placeId)) return reference.placeId;
    throw new ApiError('not_found', `No place has id ${reference.placeId}`);
  }
  if ('name' in reference)
    return findOrCreatePlace(database, familyId, createUnpositionedLocation(reference.name));

  const location = await findGazetteerLocation(database, reference.gazetteerId);
  if (!location) throw new ApiError('not_found', 'gazetteerId names no gazetteer entry');
  return findOrCreatePlace(database, familyId, location);
}

export async function searchPlaces(
  database: Database,
  familyId: string,
  text: string,
): Promise<RouteResponse<Routes['searchPlaces']>> {
  const [places, locations] = await Promise.all([
    listFamilyPlaces(database, familyId),
    searchGazetteer(database, text),
  ]);
  const foldedText = foldText(text);
  const familyPlaces = places
    .filter((place) => foldText(place.name).startsWith(foldedText))
    .slice(0, MAX_FAMILY_PLACE_SUGGESTION_COUNT);
  const countryCodes = [...familyPlaces, ...locations].flatMap(
    ({ countryCode }) => countryCode ?? [],
  );
  return {
    familyPlaces,
    countryNames: Object.fromEntries(
      countryCodes.map((code) => [code, COUNTRY_NAMES.of(code) ?? code]),
    ),
    gazetteerLocations: locations.filter((location) => !findMatchingPlace(familyPlaces, location)),
  };
}
