import { spacing } from '@oftentold/tokens';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { QueryFallback } from './query-fallback';
import { Skeleton, SkeletonGroup } from './skeleton';

const SKELETON_TITLE_WIDTHS = ['75%', '55%', '65%'] as const;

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
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <Skeleton width={width} height={22} />
          <Skeleton width="90%" height={14} />
          <Skeleton width="40%" height={14} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    paddingTop: spacing.md,
  },
  card: {
    gap: spacing.md,
  },
});
