import { type ColorName, radius, spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

/** A banner can be in a footer, which does not scroll. */
const MAX_TEXT_SCALE = 1.5;

const TONES = {
  info: { fill: 'primaryContainer', content: 'onPrimaryContainer', icon: 'info' },
  neutral: { fill: 'surfaceMuted', content: 'textSecondary', icon: 'info' },
  warning: { fill: 'accentContainer', content: 'onAccentContainer', icon: 'warning' },
  error: { fill: 'errorContainer', content: 'error', icon: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName; icon: IconName }>;

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice. Warnings and errors are announced to screen readers. */
export function Banner({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  const isAlert = tone === 'error' || tone === 'warning';

  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(title ?? message);
  }, [isAlert, title, message]);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={22} isScaled color={content} />
      <View style={styles.body}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="label" color={content} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" color={content} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable hitSlop={spacing.sm} onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="label"
              color={content}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md - 2,
    padding: spacing.md + 2,
    borderRadius: radius.control,
  },
  body: {
    flex: 1,
  },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
    minHeight: 32,
  },
  actionLabel: {
    textDecorationLine: 'underline',
  },
});
