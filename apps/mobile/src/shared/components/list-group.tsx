import { radius, spacing } from '@oftentold/tokens';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme';
import { LabelledRule } from './labelled-rule';

interface ListGroupProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  /** The rows. A divider separates each from the next. */
  children: ReactNode;
}

export function ListGroup({ title, style, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[title !== undefined && styles.titledGroup, style]}>
      {title !== undefined && <LabelledRule label={title} />}
      <View style={styles.card}>
        {rows.map((row, rowIndex) => (
          <View key={row.key} style={rowIndex > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  titledGroup: {
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  card: {
    paddingLeft: spacing.md + spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  dividedRow: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
