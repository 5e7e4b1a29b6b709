import type { Story } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../infrastructure/api/api-errors';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../shared/components';
import { useStoryQuery } from './story-queries';
import { t } from './story-text';

const SKELETON_LINE_WIDTHS = ['100%', '94%', '98%', '90%', '96%', '60%'] as const;

/** Loads the story of the route's `storyId`, and shows the loading and error screens until then. */
export function StoryLoader({ children }: { children(story: Story): ReactElement }): ReactElement {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const storyQuery = useStoryQuery(storyId);
  if (storyQuery.data) return children(storyQuery.data);

  return (
    <Screen header={<StackHeader />}>
      {storyQuery.isError ? (
        <StoryErrorState error={storyQuery.error} onRetry={() => void storyQuery.refetch()} />
      ) : (
        <StorySkeleton />
      )}
    </Screen>
  );
}

export function StoryErrorState(props: { error: Error; onRetry(): void }): ReactElement {
  const router = useRouter();
  if (!hasErrorCode(props.error, 'not_found')) return <ErrorState {...props} />;

  return (
    <EmptyState
      icon="book"
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('deleted.title'), onPress: () => router.replace('/deleted') }}
    />
  );
}

export function StorySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="45%" height={14} />
      <Skeleton width="85%" height={36} />
      <View style={styles.chips}>
        <Skeleton width="28%" height={38} radius={radius.pill} />
        <Skeleton width="34%" height={38} radius={radius.pill} />
      </View>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={20} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
