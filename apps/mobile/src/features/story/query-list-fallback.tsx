import { radius, spacing } from '@oftentold/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState, Skeleton, SkeletonGroup } from '../../shared/components';

const SKELETON_CARD_HEIGHT = 112;

interface QueryListFallbackProps {
  query: UseQueryResult<unknown>;
  emptyState?: ReactElement;
}

/** What a list of cards shows while it has no items: a skeleton, an error or `emptyState`. */
export function QueryListFallback({
  query,
  emptyState,
}: QueryListFallbackProps): ReactElement | null {
  if (query.data !== undefined) return emptyState ?? null;
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;

  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={SKELETON_CARD_HEIGHT} radius={radius.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    paddingTop: spacing.md,
  },
});
