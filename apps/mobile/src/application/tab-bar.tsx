import { radius, sizes, spacing } from '@oftentold/tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../shared/components';
import { createThemedStyles } from '../shared/theme';
import { t } from './application-text';

const TAB_ICONS = {
  index: 'tree',
  record: 'microphone',
  prompts: 'prompts',
  me: 'me',
} as const satisfies Record<string, IconName>;

type TabName = keyof typeof TAB_ICONS;

export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

const MAX_BADGE_COUNT = 9;
// Four labels must fit side by side on a screen 320 points wide.
const MAX_LABEL_FONT_SCALE = 1.25;

interface TabButtonProps {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, badgeCount, isSelected, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={badgeCount > 0 ? t('tabWithBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={TAB_ICONS[name]} size={26} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  badgeCounts: Partial<Record<TabName, number>>;
}

export function TabBar({ state, navigation, insets, badgeCounts }: TabBarProps): ReactElement {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name) => (
        <TabButton
          key={name}
          name={name}
          badgeCount={badgeCounts[name] ?? 0}
          isSelected={name === selectedName}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: 22,
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primary,
    borderRadius: radius.pill,
  },
}));
