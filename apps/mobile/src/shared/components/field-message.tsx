import { spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** Shows and announces `error`. Without an error, shows `hint`. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  if (!error) return hint ? <Text variant="secondary">{hint}</Text> : null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="error" size={22} isScaled color="error" />
      <Text variant="secondary" color="error" style={styles.message}>
        {error}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    gap: spacing.xs + 2,
  },
  message: {
    flex: 1,
  },
});
