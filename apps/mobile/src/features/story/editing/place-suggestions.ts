import {
  type Location,
  placeNameSchema,
  type PlaceReference,
  type RouteResponse,
  routes,
} from '@oftentold/contracts';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../infrastructure/api/api-context';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import { joinLabels } from '../story-labels';
import { t } from './editing-text';

interface PlaceSuggestion {
  location: Location;
  reference: PlaceReference;
  /** The kind, region and country, which distinguish locations of the same name. */
  description: string;
}

export function describeLocation(
  { name, kind, regionName }: Location,
  countryName?: string,
): string {
  return joinLabels([
    kind !== 'town' && t(`places.${kind}`),
    regionName !== name && regionName,
    kind !== 'country' && countryName,
  ]);
}

/** The family's places come first, and hide the gazetteer entries that they were made from. */
function listSuggestions({
  familyPlaces,
  gazetteerLocations,
  countryNames,
}: RouteResponse<typeof routes.searchPlaces>): PlaceSuggestion[] {
  const usedGazetteerIds = new Set(familyPlaces.map((place) => place.gazetteerId));
  const suggestions: Omit<PlaceSuggestion, 'description'>[] = [
    ...familyPlaces.map((place) => ({ location: place, reference: { placeId: place.id } })),
    ...gazetteerLocations.flatMap((location) => {
      const { gazetteerId } = location;
      const isNew = gazetteerId !== null && !usedGazetteerIds.has(gazetteerId);
      return isNew ? [{ location, reference: { gazetteerId } }] : [];
    }),
  ];
  return suggestions.map(({ location, reference }) => ({
    location,
    reference,
    description: describeLocation(location, countryNames[location.countryCode ?? '']),
  }));
}

export function usePlaceSuggestionsQuery(text: string): UseQueryResult<PlaceSuggestion[]> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: ['families', familyId, 'place-suggestions', text],
    queryFn: ({ signal }) =>
      callRoute(routes.searchPlaces, { params: { familyId }, query: { text } }, { signal }),
    select: listSuggestions,
    enabled: placeNameSchema.safeParse(text).success,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}
