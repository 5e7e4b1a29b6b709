import type { Person } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  SearchField,
  useRefreshControl,
} from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { PersonRow } from '../people/person-row';
import { filterPersons, sortPersonsByName } from '../people/person-search';
import { FLOATING_BAR_INSET, FloatingBar } from './floating-bar';
import { openBook, openNewPerson, openTreeImport } from './tree-navigation';
import { treeText } from './tree-text';

interface TreeListProps {
  persons: Person[];
  onRefresh: () => unknown;
  onShowInGraph: (personId: string) => void;
  onShowGraph: () => void;
}

export function TreeList({
  persons,
  onRefresh,
  onShowInGraph,
  onShowGraph,
}: TreeListProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const [query, setQuery] = useState('');
  const sortedPersons = useMemo(() => sortPersonsByName(persons), [persons]);
  const matches = useMemo(() => filterPersons(sortedPersons, query), [sortedPersons, query]);

  function renderPerson({ item: person }: { item: Person }): ReactElement {
    return (
      <PersonRow
        person={person}
        style={styles.row}
        onPress={() => openBook(person.id)}
        trailing={
          <IconButton
            icon="tree"
            color="primary"
            label={treeText('list.showInTree', { name: person.displayName })}
            onPress={() => onShowInGraph(person.id)}
          />
        }
      />
    );
  }

  return (
    <View style={styles.container}>
      <SearchField
        label={treeText('list.search')}
        value={query}
        onChangeText={setQuery}
        containerStyle={styles.search}
      />
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={renderPerson}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <EmptyState
            title={treeText('list.noMatchTitle')}
            message={treeText('list.noMatchMessage')}
            action={{
              label: treeText('list.addName', { name: query.trim() }),
              icon: 'personAdd',
              variant: 'tonal',
              onPress: () => openNewPerson({ displayName: query.trim() }),
            }}
          />
        }
        ListFooterComponent={
          query === '' ? (
            <Button
              label={treeText('importTree')}
              icon="upload"
              variant="text"
              onPress={openTreeImport}
              style={styles.import}
            />
          ) : null
        }
      />
      <FloatingBar>
        <Button
          label={treeText('controls.showTree')}
          icon="tree"
          variant="text"
          size="compact"
          onPress={onShowGraph}
        />
      </FloatingBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
  },
  search: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  listContent: {
    paddingBottom: FLOATING_BAR_INSET + spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  import: {
    marginTop: spacing.sm,
  },
}));
