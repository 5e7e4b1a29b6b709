import { radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { triggerHaptic } from '../haptics';
import { createThemedStyles } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;

interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` switches between views. `radio` sets a value. */
  segmentRole?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  segmentRole = 'tab',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTab = segmentRole === 'tab';

  return (
    <View role={isTab ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role={segmentRole}
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isTab ? isSelected : undefined}
            aria-checked={isTab ? undefined : isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => {
              triggerHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target - TRACK_PADDING,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: {
    backgroundColor: colors.primary,
  },
}));
