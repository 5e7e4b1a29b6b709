import type { Person } from '@oftentold/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useFamily } from '../../infrastructure/session/family-context';
import { IconButton, QueryFallback, Screen, TabHeader } from '../../shared/components';
import { commonText } from '../../shared/i18n';
import { useIsNarrowWindow } from '../../shared/theme';
import { formatStoryCount } from '../people/person-labels';
import { treeKeys, useTreeQuery } from '../people/person-queries';
import { EmptyTree } from './empty-tree';
import { TreeContent } from './tree-content';
import { openNewPerson } from './tree-navigation';
import { TreeSkeleton } from './tree-skeleton';
import { treeText } from './tree-text';

function formatTotals(persons: Person[], isNarrowWindow: boolean): string {
  if (persons.length === 0) return treeText('emptyEyebrow');
  const storyCount = persons.reduce((sum, person) => sum + person.storyCount, 0);
  const personTotal = treeText('personCount', { count: persons.length });
  return storyCount === 0 || isNarrowWindow
    ? personTotal
    : `${personTotal} · ${formatStoryCount(storyCount)}`;
}

/** The tab stays mounted and the graph has no pull to refresh, so returning to it refetches. */
function useRefetchOnFocus(familyId: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: treeKeys.tree(familyId), stale: true };
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, familyId]),
  );
}

export function TreeScreen(): ReactElement {
  const family = useFamily();
  const isNarrowWindow = useIsNarrowWindow();
  const treeQuery = useTreeQuery();
  const { data: tree, refetch } = treeQuery;
  const persons = tree?.persons ?? [];
  useRefetchOnFocus(family.id);

  const header = (
    <TabHeader
      eyebrow={formatTotals(persons, isNarrowWindow)}
      title={family.name}
      actions={
        <>
          {persons.length > 0 && (
            <IconButton
              icon="search"
              variant="tonal"
              label={commonText('search')}
              onPress={() => router.push('/search')}
            />
          )}
          <IconButton
            icon="personAdd"
            variant="tonal"
            label={treeText('addPerson')}
            onPress={() => openNewPerson()}
          />
        </>
      }
    />
  );

  if (tree && persons.length > 0) {
    return (
      <Screen
        isTab
        isScrollable={false}
        hasGutter={false}
        header={header}
        contentStyle={styles.content}
      >
        <TreeContent key={family.id} tree={tree} onRefresh={refetch} />
      </Screen>
    );
  }
  return (
    <Screen isTab header={header} onRefresh={refetch}>
      {tree ? <EmptyTree /> : <QueryFallback query={treeQuery} skeleton={<TreeSkeleton />} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 0,
  },
});
