import { lightColors, motion, radius, sizes, spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '../components';
import { commonText } from '../i18n';
import { createThemedStyles, getFloatingShadow } from '../theme';
import { hideToast, type ToastRequest } from './feedback-service';

const TONE_ICONS = { neutral: 'checkCircle', info: 'info', error: 'error' } as const;
const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;

/** Appears below the header, where neither the keyboard nor a bottom bar can cover it. */
export function Toast({ toast }: { toast: ToastRequest }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone = 'neutral', onUndo } = toast;
  const isError = tone === 'error';
  const durationMs = onUndo || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return (
    <Animated.View
      entering={FadeInUp.duration(motion.slowMs)}
      pointerEvents="box-none"
      style={[styles.position, { top: insets.top + sizes.button + spacing.lg }]}
    >
      <View pointerEvents={onUndo ? 'auto' : 'none'} style={styles.toast}>
        <Icon name={TONE_ICONS[tone]} color={isError ? 'error' : 'primary'} />
        <Text
          role={isError ? 'alert' : 'status'}
          variant="secondary"
          color="textPrimary"
          maxFontSizeMultiplier={1.5}
          style={styles.message}
        >
          {message}
        </Text>
        {onUndo && (
          <Button
            label={commonText('undo')}
            variant="text"
            size="compact"
            onPress={() => {
              hideToast();
              onUndo();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.md + spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primaryContainerBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
    // The toast is dark in both schemes, and the dark shadow is too strong on a light screen.
    ...getFloatingShadow(lightColors),
  },
  message: {
    flex: 1,
    paddingVertical: spacing.md,
  },
}));
