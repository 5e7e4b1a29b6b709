import type { Location } from '@oftentold/contracts';
import { calculateDistanceKm } from '../gazetteer/coordinates';
import { foldText } from '../gazetteer/name-key';

const SAME_PLACE_RADIUS_KM = 25;

function isNearby(first: Location, second: Location): boolean {
  if (first.lat === null || first.lng === null || second.lat === null || second.lng === null) {
    // A name without coordinates cannot be told apart from another entry that no gazetteer knows.
    return first.gazetteerId === null && second.gazetteerId === null;
  }
  const distanceKm = calculateDistanceKm(
    { lat: first.lat, lng: first.lng },
    { lat: second.lat, lng: second.lng },
  );
  return distanceKm <= SAME_PLACE_RADIUS_KM;
}

/** Finds the place with the same gazetteer id, or else the same name and kind within 25 km. */
export function findMatchingPlace<Place extends Location>(
  places: Place[],
  location: Location,
): Place | undefined {
  const foldedName = foldText(location.name);
  return (
    places.find(
      (place) => place.gazetteerId !== null && place.gazetteerId === location.gazetteerId,
    ) ??
    places.find(
      (place) =>
        place.kind === location.kind &&
        foldText(place.name) === foldedName &&
        isNearby(place, location),
    )
  );
}
