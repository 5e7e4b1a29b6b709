import { type ColorName, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { commonText } from '../i18n';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_HEIGHTS = { regular: 40, small: 30 };

const TONES = {
  tonal: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  accent: { fill: 'accentContainer', content: 'onAccentContainer' },
  error: { fill: 'errorContainer', content: 'error' },
  muted: { fill: 'surfaceMuted', content: 'textSecondary' },
  plain: { fill: null, content: 'onPrimaryContainer' },
  dashed: { fill: null, content: 'textSecondary' },
  selected: { fill: 'primary', content: 'onPrimary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Exclude<keyof typeof TONES, 'selected'>;
  size?: keyof typeof MIN_HEIGHTS;
  isSelected?: boolean;
  onPress?: () => void;
  onRemove?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  tone = 'tonal',
  size = 'regular',
  isSelected,
  onPress,
  onRemove,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content: contentColor } = TONES[isSelected ? 'selected' : tone];
  const isSmall = size === 'small';
  const contentStyle = [
    styles.content,
    { minHeight: MIN_HEIGHTS[size] },
    onRemove && styles.removableContent,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} size={isSmall ? 18 : 20} isScaled color={contentColor} />}
      <Text
        variant={isSmall ? 'captionStrong' : 'label'}
        color={contentColor}
        maxFontSizeMultiplier={1.7}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  return (
    <View
      style={[
        styles.chip,
        fill && { backgroundColor: colors[fill] },
        tone === 'dashed' && !isSelected && styles.dashed,
        style,
      ]}
    >
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel ?? label}
          aria-selected={isSelected}
          hitSlop={(sizes.target - MIN_HEIGHTS[size]) / 2}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View aria-label={accessibilityLabel} style={contentStyle}>
          {content}
        </View>
      )}
      {onRemove && (
        <IconButton
          icon="close"
          label={commonText('removeItem', { name: label })}
          size={MIN_HEIGHTS[size]}
          color={contentColor}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: MIN_HEIGHTS.regular / 2,
  },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
  },
  removableContent: {
    paddingRight: 0,
  },
  label: {
    flexShrink: 1,
  },
}));
