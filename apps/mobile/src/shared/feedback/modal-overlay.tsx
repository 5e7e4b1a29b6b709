import { motion, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../components';
import { createThemedStyles } from '../theme';

interface ModalOverlayProps {
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

// React Native's Modal is not used: iOS cannot present a picker or share sheet while one is closing.
export function ModalOverlay({ alignment, onDismiss, children }: ModalOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackHandler(onDismiss);

  return (
    <Animated.View
      entering={FadeIn.duration(motion.fastMs)}
      onAccessibilityEscape={onDismiss}
      style={styles.scrim}
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.scrollContent,
          {
            justifyContent: alignment,
            paddingTop: insets.top + spacing.md,
            paddingBottom: insets.bottom + spacing.md,
          },
        ]}
      >
        <Pressable aria-hidden accessible={false} onPress={onDismiss} style={styles.backdrop} />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.scrim,
  },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
  },
  content: {
    width: '100%',
    maxWidth: 420,
  },
}));
