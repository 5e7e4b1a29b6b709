import { spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Text } from '../../shared/components';
import { useIsLargeText } from '../../shared/theme';

interface GapCardProps {
  question: string;
  /** The label of the record button. */
  accessibilityLabel: string;
  onAnswer: () => void;
  header?: ReactNode;
}

export function GapCard({
  question,
  accessibilityLabel,
  onAnswer,
  header,
}: GapCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card variant="dashed" style={!isLargeText && styles.row}>
      <View style={[styles.content, !isLargeText && styles.flexible]}>
        {header}
        <Text variant="quote" color="textSecondary">
          {question}
        </Text>
      </View>
      <IconButton
        icon="microphone"
        variant="tonal"
        label={accessibilityLabel}
        onPress={onAnswer}
        style={isLargeText && styles.stackedButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  content: {
    gap: spacing.sm,
  },
  stackedButton: {
    alignSelf: 'flex-end',
  },
  flexible: {
    flex: 1,
  },
});
