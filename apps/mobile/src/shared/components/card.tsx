import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import { Touchable } from './touchable';

interface CardProps {
  /** `dashed` marks content that has not been recorded yet. */
  variant?: 'solid' | 'dashed' | 'muted';
  /** Makes the card one accessibility element, so it must not contain other controls. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'solid',
  onPress,
  accessibilityLabel,
  isSelected,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isSelected && styles.selected, style];

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md + spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  solid: {
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dashed: {
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
  },
  muted: {
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
}));
