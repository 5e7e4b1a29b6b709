import { type RouteResponse, routes, type SearchResults } from '@oftentold/contracts';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';

const DEBOUNCE_DELAY_MS = 250;

function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** The result carries its own `text`, because the previous result stays while the next one loads. */
export function useSearchQuery(
  typedText: string,
): UseQueryResult<SearchResults & { text: string }> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const text = useDebouncedValue(typedText.trim());

  return useQuery({
    queryKey: ['families', familyId, 'search', text],
    async queryFn({ signal }) {
      const input = { params: { familyId }, query: { text } };
      return { ...(await callRoute(routes.searchFamily, input, { signal })), text };
    },
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function usePlaceStoriesQuery(
  placeId: string,
): UseQueryResult<RouteResponse<typeof routes.listPlaceStories>> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: ['families', familyId, 'place-stories', placeId],
    queryFn: () => callRoute(routes.listPlaceStories, { params: { familyId, placeId } }),
  });
}
