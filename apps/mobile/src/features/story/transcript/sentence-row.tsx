import { sizes, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../../shared/components';
import { createThemedStyles, useIsLargeText } from '../../../shared/theme';

const TIME_COLUMN_WIDTH = 52;

interface SentenceRowProps {
  time: string;
  text: string;
  isMuted?: boolean;
  isDisabled?: boolean;
  /** Shown below the text. */
  children?: ReactNode;
  onPress(): void;
}

export function SentenceRow(props: SentenceRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      disabled={props.isDisabled}
      style={[styles.row, !isLargeText && styles.columns]}
      onPress={props.onPress}
    >
      <Text variant="mono" style={styles.time}>
        {props.time}
      </Text>
      <View style={styles.body}>
        <Text variant="serifBody" color={props.isMuted ? 'textSecondary' : 'textPrimary'}>
          {props.text}
        </Text>
        {props.children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.target,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  columns: {
    flexDirection: 'row',
  },
  time: {
    minWidth: TIME_COLUMN_WIDTH,
    paddingTop: spacing.xs,
    paddingRight: spacing.sm,
  },
  body: {
    flexShrink: 1,
    gap: spacing.sm,
  },
}));
