import { radius, spacing } from '@oftentold/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from './query-fallback';
import { Skeleton, SkeletonGroup } from './skeleton';

const SKELETON_CARD_HEIGHT = 112;

interface QueryListFallbackProps {
  query: UseQueryResult<unknown>;
  emptyState?: ReactElement;
}

/** Renders a list without items: `emptyState` once `query` has data, else its error or a skeleton. */
export function QueryListFallback({
  query,
  emptyState,
}: QueryListFallbackProps): ReactElement | null {
  if (query.data !== undefined) return emptyState ?? null;
  return <QueryFallback query={query} skeleton={<CardListSkeleton />} />;
}

function CardListSkeleton(): ReactElement {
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
