import { type ColorName, radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  tonal: 'onPrimaryContainer',
  text: 'primary',
  destructive: 'onError',
  destructiveText: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** `compact` is a pill for use beside other content. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={22} isScaled color={contentColor} />}
      <Text
        variant={size === 'compact' ? 'label' : 'bodyStrong'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={1.7}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  compact: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.md + spacing.xs,
    borderRadius: radius.sheet,
  },
  primary: {
    backgroundColor: colors.primary,
  },
  secondary: {
    borderWidth: 1,
    borderColor: colors.primary,
  },
  tonal: {
    backgroundColor: colors.primaryContainer,
  },
  text: {
    paddingHorizontal: spacing.md,
  },
  destructive: {
    backgroundColor: colors.error,
  },
  destructiveText: {
    paddingHorizontal: spacing.md,
  },
  disabled: {
    opacity: 0.45,
  },
  label: {
    flexShrink: 1,
  },
}));
