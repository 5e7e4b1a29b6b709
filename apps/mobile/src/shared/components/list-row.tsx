import { sizes, spacing, type TextVariant } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a check mark when true. */
  isSelected?: boolean;
  /** Presents the row as one option of a required choice, with a circle when it is not selected. */
  isRadio?: boolean;
  /** Defaults to true for a row with `onPress` and without `trailing` or `isSelected`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleVariant = 'body',
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
  isSelected,
  isRadio = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive && isSelected === undefined,
  accessibilityLabel,
  style,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value ? <Text variant="secondary">{value}</Text> : null;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={styles.labels}>
        <Text variant={titleVariant} color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText && <View style={styles.value}>{valueText}</View>}
      {isSelected && <Icon name={isRadio ? 'checkCircle' : 'check'} color="primary" />}
      {isRadio && !isSelected && <Icon name="circle" color="controlOutline" />}
      {hasChevron && <Icon name="chevronRight" size={22} color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, isDisabled && styles.disabled, style]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          {...(isRadio
            ? { role: 'radio', 'aria-checked': isSelected }
            : { 'aria-selected': isSelected })}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  disabled: {
    opacity: 0.45,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button + 2,
    paddingVertical: spacing.md,
  },
  labels: {
    flex: 1,
  },
  value: {
    maxWidth: '50%',
  },
});
