import { type ColorName, radius, sizes } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Touchable } from './touchable';

const ICON_COLORS = {
  plain: 'textPrimary',
  tonal: 'primary',
  primary: 'onPrimary',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  color?: ColorName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.target,
  color = ICON_COLORS[variant],
  isBusy = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (sizes.target - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tonal: {
    borderWidth: 1,
    borderColor: colors.primaryContainerBorder,
    backgroundColor: colors.primaryContainer,
  },
  primary: {
    backgroundColor: colors.primary,
  },
  disabled: {
    opacity: 0.4,
  },
}));
