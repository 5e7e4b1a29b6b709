import { spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import { Text } from './text';

interface LabelledRuleProps {
  label: string;
  variant?: 'eyebrow' | 'section';
  /** A string is set in the monospace style. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A section heading followed by a horizontal rule. */
export function LabelledRule({
  label,
  variant = 'eyebrow',
  trailing,
  style,
}: LabelledRuleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant={variant} style={styles.label}>
        {label}
      </Text>
      <View style={styles.rule} />
      {typeof trailing === 'string' ? (
        <Text variant="mono" maxFontSizeMultiplier={1.5}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {
    flexShrink: 1,
  },
  rule: {
    flex: 1,
    height: 1,
    backgroundColor: colors.primaryContainerBorder,
  },
}));
