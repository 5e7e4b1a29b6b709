import { radius, sizes, spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
} from '../../shared/components';
import { formText } from './form/person-form-text';
import { useTreeQuery } from './person-queries';

/** Shown while the tree is loading or has failed, or when it lacks the screen's person. */
export function PersonScreenFallback({ title }: { title: string }): ReactElement {
  const { data: tree, error, isFetching, refetch } = useTreeQuery();

  function renderState(): ReactElement {
    if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
    if (tree && !isFetching) {
      return (
        <EmptyState
          icon="personRemove"
          title={formText('missing.title')}
          message={formText('missing.message')}
          action={{ label: formText('missing.action'), onPress: () => router.dismissTo('/') }}
        />
      );
    }
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width={80} height={80} radius={radius.pill} />
        <Skeleton height={sizes.button} />
        <Skeleton height={sizes.button} />
        <Skeleton height={sizes.button * 2} />
      </SkeletonGroup>
    );
  }

  return <Screen header={<StackHeader title={title} backIcon="close" />}>{renderState()}</Screen>;
}

const styles = StyleSheet.create({
  skeleton: {
    gap: spacing.xl,
  },
});
