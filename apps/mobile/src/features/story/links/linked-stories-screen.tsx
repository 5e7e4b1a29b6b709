import { type LinkedStory, MAX_LINKED_STORY_COUNT } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  LabelledRule,
  ListSeparator,
  OfflineNotice,
  QueryListFallback,
  Screen,
  ScreenList,
  StackHeader,
  useRefreshControl,
} from '../../../shared/components';
import { usePersonsById } from '../../people/person-queries';
import { useLinkedStoriesQuery } from '../story-queries';
import { t } from '../story-text';
import { groupLinks } from './link-labels';
import { LinkedStoryCard } from './linked-story-card';

export function LinkedStoriesScreen(): ReactElement {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const linksQuery = useLinkedStoriesQuery(storyId, MAX_LINKED_STORY_COUNT);
  const refreshControl = useRefreshControl(linksQuery.refetch);
  const personsById = usePersonsById();
  const links = linksQuery.data?.links;
  const items = useMemo(
    () => groupLinks(links ?? [], personsById).flatMap((group) => [group.label, ...group.links]),
    [links, personsById],
  );

  return (
    <Screen
      header={<StackHeader title={t('links.related')} />}
      isScrollable={false}
      hasGutter={false}
    >
      <ScreenList<string | LinkedStory>
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.story.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <LabelledRule label={item} style={styles.heading} />
          ) : (
            <LinkedStoryCard storyId={storyId} link={item} />
          )
        }
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={<OfflineNotice />}
        ListEmptyComponent={
          <QueryListFallback
            query={linksQuery}
            emptyState={
              <EmptyState icon="link" title={t('links.noneTitle')} message={t('links.none')} />
            }
          />
        }
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.md,
  },
});
