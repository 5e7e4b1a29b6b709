import { SIGN_IN_CODE_LENGTH } from '@oftentold/contracts';
import { fontFamilies, radius, spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { FieldMessage, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './auth-text';

interface CodeFieldProps {
  value: string;
  error?: string;
  onChangeCode: (code: string) => void;
}

/** One transparent input lies over the digit cells, so autofill, paste and screen readers see one field. */
export function CodeField({ value, error, onChangeCode }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, digitIndex) => (
            <View
              key={digitIndex}
              style={[
                styles.cell,
                Boolean(error) && styles.invalidCell,
                isFocused && digitIndex === value.length && styles.activeCell,
              ]}
            >
              <Text variant="title" style={styles.digit}>
                {value[digitIndex]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('code.label')}
          accessibilityHint={error}
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={value}
          // No maxLength: it would cut a pasted "123 456" before the space is removed.
          onChangeText={(text) =>
            onChangeCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
  cells: {
    flexDirection: 'row',
    gap: spacing.sm,
  },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 68,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalidCell: {
    borderColor: colors.error,
  },
  activeCell: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  digit: {
    fontFamily: fontFamilies.mono,
  },
  input: {
    position: 'absolute',
    inset: 0,
    color: 'transparent',
    // Some Android versions draw transparent text in black. iOS ignores touches below 0.01.
    opacity: 0.02,
  },
}));
