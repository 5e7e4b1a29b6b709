import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ListSeparator,
  OfflineNotice,
  QueryListFallback,
  Screen,
  ScreenList,
  StackHeader,
  useRefreshControl,
} from '../../shared/components';
import { formatStoryCount } from '../people/person-labels';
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
        ListHeaderComponent={<OfflineNotice style={styles.notice} />}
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

const styles = StyleSheet.create({
  notice: {
    marginBottom: spacing.md,
  },
});
