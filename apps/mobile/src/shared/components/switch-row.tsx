import { sizes, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control. The native switch only displays `value`. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.controlOutline, true: colors.primary }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.controlOutline}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button + 2,
    paddingVertical: spacing.md,
  },
  labels: {
    flex: 1,
  },
  indicator: {
    pointerEvents: 'none',
  },
});
