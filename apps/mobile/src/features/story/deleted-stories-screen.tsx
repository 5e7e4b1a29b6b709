import { DELETED_STORY_RETENTION_DAYS, type DeletedStory } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  ListSeparator,
  OfflineNotice,
  QueryListFallback,
  Screen,
  ScreenList,
  StackHeader,
  Text,
  useRefreshControl,
} from '../../shared/components';
import { showToast } from '../../shared/feedback';
import { formatDayMonth } from '../../shared/i18n';
import { usePerson } from '../people/person-queries';
import { formatStoryDetails, getPersonName, getStoryTitle, joinLabels } from './story-labels';
import { useRestoreStoryMutation } from './story-mutations';
import { useDeletedStoriesQuery } from './story-queries';
import { t } from './story-text';

export function DeletedStoriesScreen(): ReactElement {
  const storiesQuery = useDeletedStoriesQuery();
  const refreshControl = useRefreshControl(storiesQuery.refetch);
  const stories = storiesQuery.data ?? [];
  const intro = t('deleted.intro', { count: DELETED_STORY_RETENTION_DAYS });

  return (
    <Screen
      header={<StackHeader title={t('deleted.title')} />}
      isScrollable={false}
      hasGutter={false}
    >
      <ScreenList
        data={stories}
        keyExtractor={(story) => story.id}
        renderItem={({ item }) => <DeletedStoryCard key={item.id} story={item} />}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={
          <View style={styles.intro}>
            <OfflineNotice />
            {stories.length > 0 && <Text variant="secondary">{intro}</Text>}
          </View>
        }
        ListEmptyComponent={
          <QueryListFallback
            query={storiesQuery}
            emptyState={
              <EmptyState icon="delete" title={t('deleted.emptyTitle')} message={intro} />
            }
          />
        }
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

function DeletedStoryCard({ story }: { story: DeletedStory }): ReactElement {
  const teller = usePerson(story.tellerPersonId);
  const restoreMutation = useRestoreStoryMutation();
  const title = getStoryTitle(story);

  return (
    <Card>
      <View accessible style={styles.titles}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary">
          {joinLabels([getPersonName(teller), formatStoryDetails(story, true)])}
        </Text>
      </View>
      <View style={styles.footer}>
        <Text variant="mono">
          {t('deleted.purgeDate', { date: formatDayMonth(story.purgeAt) })}
        </Text>
        {story.canRestore && (
          <Button
            variant="tonal"
            size="compact"
            label={t('deleted.restore')}
            accessibilityLabel={t('deleted.restoreLabel', { title })}
            isBusy={restoreMutation.isPending}
            onPress={() =>
              restoreMutation.mutate(story.id, {
                onSuccess: () => showToast({ message: t('deleted.restored') }),
              })
            }
          />
        )}
      </View>
      {!story.canRestore && <Text variant="caption">{t('deleted.cannotRestore')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  titles: {
    gap: spacing.xs,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
