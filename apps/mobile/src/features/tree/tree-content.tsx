import type { Person, Tree } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFamily } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { Card, Icon, OfflineNotice, Text } from '../../shared/components';
import { useLastCreatedPersonId } from '../people/person-mutations';
import { getPersonsById } from '../people/person-queries';
import { ClaimCard } from './claim-card';
import { MAX_LAYOUT_PERSONS } from './layout/neighborhood';
import { TreeGraph } from './tree-graph';
import { TreeList } from './tree-list';
import { openNewPerson } from './tree-navigation';
import { treeText } from './tree-text';

interface TreeContentProps {
  tree: Tree;
  onRefresh: () => unknown;
}

export function TreeContent({ tree, onRefresh }: TreeContentProps): ReactElement {
  const { role } = useFamily();
  const user = useUser();
  const createdPersonId = useLastCreatedPersonId();
  const [isListShown, setIsListShown] = useState(false);
  const [requestedFocusId, setRequestedFocusId] = useState<string | null>(null);
  const [shownCreatedPersonId, setShownCreatedPersonId] = useState(createdPersonId);

  if (createdPersonId && createdPersonId !== shownCreatedPersonId) {
    setShownCreatedPersonId(createdPersonId);
    setRequestedFocusId(createdPersonId);
  }

  const { persons, claims } = tree;
  const [firstPerson] = persons;
  const selfPerson = persons.find(({ linkedUserId }) => linkedUserId === user.id);
  const requestedPerson = requestedFocusId
    ? getPersonsById(persons).get(requestedFocusId)
    : undefined;
  const focusPerson =
    requestedPerson ??
    selfPerson ??
    (persons.length > MAX_LAYOUT_PERSONS ? firstPerson : undefined);
  const claim = role === 'owner' ? claims[0] : undefined;

  function showInGraph(personId: string): void {
    setRequestedFocusId(personId);
    setIsListShown(false);
  }

  return (
    <>
      <View style={styles.notices}>
        <OfflineNotice message={treeText('offline')} />
        {claim && <ClaimCard key={claim.userId} claim={claim} />}
        {firstPerson && persons.length === 1 && !isListShown && (
          <AddRelativeCard person={firstPerson} />
        )}
      </View>
      {isListShown ? (
        <TreeList
          persons={persons}
          onRefresh={onRefresh}
          onShowInGraph={showInGraph}
          onShowGraph={() => setIsListShown(false)}
        />
      ) : (
        <TreeGraph
          tree={tree}
          selfPersonId={selfPerson?.id ?? null}
          focusPersonId={focusPerson?.id ?? null}
          onFocus={setRequestedFocusId}
          onShowList={() => setIsListShown(true)}
        />
      )}
    </>
  );
}

function AddRelativeCard({ person }: { person: Person }): ReactElement {
  return (
    <Card
      variant="dashed"
      accessibilityLabel={treeText('single.action')}
      onPress={() => openNewPerson({ relativeId: person.id })}
      style={styles.addRelative}
    >
      <View style={styles.addRelativeText}>
        <Text variant="quote" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {treeText('single.question')}
        </Text>
        <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
          {treeText('single.action')}
        </Text>
      </View>
      <Icon name="chevronRight" color="primary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  addRelative: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  addRelativeText: {
    flex: 1,
    gap: spacing.xs,
  },
});
