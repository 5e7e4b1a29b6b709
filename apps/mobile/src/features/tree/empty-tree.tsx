import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, Icon } from '../../shared/components';
import { createThemedStyles, useIsHeightLimited } from '../../shared/theme';
import { openNewPerson, openTreeImport } from './tree-navigation';
import { treeText } from './tree-text';

/** Two parents who are not added yet, above the user. */
function EmptyTreeIllustration(): ReactElement {
  const styles = useStyles();
  const parent = (
    <View style={[styles.node, styles.parent]}>
      <Icon name="person" size={28} color="controlOutline" />
    </View>
  );
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.parents}>
        {parent}
        <View style={styles.partnerLine} />
        {parent}
      </View>
      <View style={styles.childLine} />
      <View style={[styles.node, styles.self]}>
        <Icon name="personAdd" size={36} color="primary" />
      </View>
    </View>
  );
}

export function EmptyTree(): ReactElement {
  const isHeightLimited = useIsHeightLimited();
  return (
    <EmptyState
      illustration={!isHeightLimited && <EmptyTreeIllustration />}
      title={treeText('empty.title')}
      message={treeText('empty.message')}
      action={{ label: treeText('empty.action'), onPress: () => openNewPerson({ isSelf: 'true' }) }}
      secondaryAction={{ label: treeText('importTree'), onPress: openTreeImport }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: {
    alignItems: 'center',
  },
  parents: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
  parent: {
    width: 68,
    height: 80,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
  self: {
    width: 84,
    height: 98,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  partnerLine: {
    width: 40,
    height: 2,
    backgroundColor: colors.connector,
  },
  childLine: {
    width: 2,
    height: 60,
    marginTop: -40,
    backgroundColor: colors.connector,
  },
}));
