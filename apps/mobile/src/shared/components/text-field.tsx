import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { radius, sizes, spacing, typography } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type BlurEvent,
  type FocusEvent,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, useTextScale, useTheme } from '../theme';
import { FieldMessage } from './field-message';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

const MAX_INPUT_SCALE = 1.7;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label remains the accessibility label. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const fontSize = typography.body.fontSize * Math.min(useTextScale(), MAX_INPUT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  // An enclosing sheet moves above the keyboard only while it knows the focused input.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    setIsFocused(true);
    sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target: event?.nativeEvent.target });
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
          maxFontSizeMultiplier={MAX_INPUT_SCALE}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.connector}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            { fontSize },
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    gap: 6,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0px 0px 0px 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0px 0px 0px 1px ${colors.error}`,
  },
  icon: {
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md + spacing.xs,
    fontFamily: typography.body.fontFamily,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: {
    paddingLeft: spacing.sm,
  },
  multiline: {
    minHeight: sizes.button * 2,
    textAlignVertical: 'top',
  },
}));
