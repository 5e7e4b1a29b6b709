import type { Person } from '@oftentold/contracts';
import { radius, spacing } from '@oftentold/tokens';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Text, Touchable } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { PersonAvatar } from '../people/person-avatar';
import { describePerson, formatLifeYears, formatStoryCount } from '../people/person-labels';
import { NODE_HEIGHT, NODE_WIDTH } from './layout/geometry';
import { showPersonMenu } from './tree-navigation';
import { treeText } from './tree-text';

const MAX_SINGLE_LINE_NAME_LENGTH = 10;
const MARKER_HEIGHT = 30;

export const NODE_SHAPE = {
  width: NODE_WIDTH,
  height: NODE_HEIGHT,
  borderTopLeftRadius: 48,
  borderTopRightRadius: 48,
  borderBottomLeftRadius: radius.card,
  borderBottomRightRadius: radius.card,
} satisfies ViewStyle;

interface TreeNodeProps {
  person: Person;
  x: number;
  y: number;
  isSelf: boolean;
  isFocused: boolean;
  hiddenRelativeCount: number;
  onOpen: (personId: string) => void;
  onFocus: (personId: string) => void;
}

/** The node has a fixed size, so its text ignores the font scale. The camera's zoom follows it. */
export const TreeNode = memo(function TreeNode({
  person,
  x,
  y,
  isSelf,
  isFocused,
  hiddenRelativeCount,
  onOpen,
  onFocus,
}: TreeNodeProps): ReactElement {
  const styles = useStyles();
  const description = describePerson(person);
  const years = formatLifeYears(person);
  const hasLongName = person.displayName.length > MAX_SINGLE_LINE_NAME_LENGTH;
  const hasStories = person.storyCount > 0;

  return (
    <View style={[styles.node, isFocused && styles.focused, { left: x, top: y }]}>
      <Touchable
        aria-label={isSelf ? treeText('node.selfLabel', { description }) : description}
        accessibilityHint={treeText('node.hint')}
        onPress={() => onOpen(person.id)}
        onLongPress={() => showPersonMenu(person)}
        style={styles.content}
      >
        <PersonAvatar person={person} size={58} />
        <View style={styles.labels}>
          <Text
            variant="cardTitle"
            align="center"
            numberOfLines={hasLongName ? 2 : 1}
            maxFontSizeMultiplier={1}
            style={hasLongName && styles.longName}
          >
            {person.displayName}
          </Text>
          {years && (
            <Text variant="mono" align="center" maxFontSizeMultiplier={1} style={styles.years}>
              {years}
            </Text>
          )}
        </View>
        <View style={[styles.storyCount, hasStories ? styles.withStories : styles.withoutStories]}>
          <Text
            variant={hasStories ? 'captionStrong' : 'caption'}
            color={hasStories ? 'onPrimaryContainer' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {formatStoryCount(person.storyCount)}
          </Text>
        </View>
      </Touchable>
      {hiddenRelativeCount > 0 && (
        <Touchable
          aria-label={treeText('node.showRelatives', {
            count: hiddenRelativeCount,
            name: person.displayName,
          })}
          hitSlop={spacing.md}
          onPress={() => onFocus(person.id)}
          style={styles.marker}
        >
          <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
            {treeText('node.hiddenRelatives', { count: hiddenRelativeCount })}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  node: {
    ...NODE_SHAPE,
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  content: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 10,
    paddingHorizontal: spacing.xs,
  },
  labels: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  longName: {
    fontSize: 16,
    lineHeight: 19,
  },
  years: {
    lineHeight: 18,
  },
  storyCount: {
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  withStories: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  withoutStories: {
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
  marker: {
    position: 'absolute',
    top: 0,
    right: -spacing.sm,
    justifyContent: 'center',
    height: MARKER_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
