import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen, StackHeader, useRefreshControl } from '../../shared/components';
import { formatStoryCount } from '../people/person-labels';
import { QueryListFallback } from '../story/query-list-fallback';
import { ListSeparator, ScreenList } from '../story/screen-list';
import { StoryCard } from '../story/story-card';
import { usePlaceStoriesQuery } from './search-queries';
import { t } from './search-text';

export function PlaceStoriesScreen(): ReactElement {
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const placeQuery = usePlaceStoriesQuery(placeId);
  const refreshControl = useRefreshControl(placeQuery.refetch);
  const stories = placeQuery.data?.stories ?? [];

  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      header={
        <StackHeader
          eyebrow={formatStoryCount(stories.length)}
          title={placeQuery.data?.placeName}
        />
      }
    >
      <ScreenList
        data={stories}
        keyExtractor={(story) => story.id}
        renderItem={({ item }) => <StoryCard story={item} showTeller />}
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={
          <QueryListFallback
            query={placeQuery}
            emptyState={<EmptyState icon="place" title={t('noPlaceStories')} />}
          />
        }
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
