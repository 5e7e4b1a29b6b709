import { spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { ScrollDivider } from './scroll-divider';
import { useIsScrolled } from './use-is-scrolled';
import { useRefreshControl } from './use-refresh-control';

const SCROLL_THROTTLE_MS = 16;

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Omits the bottom inset, which the tab bar already covers. */
  isTab?: boolean;
  /** Set to false when the content has its own list or canvas, which then owns the bottom inset. */
  isScrollable?: boolean;
  hasGutter?: boolean;
  /** Enables pull to refresh. The indicator stays until the returned promise settles. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  hasGutter = true,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = isTab ? 0 : insets.bottom;
  const gutterStyle = hasGutter && styles.gutter;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {/* The keyboard covers the bottom inset, so the offset subtracts that padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={styles.body}
      >
        {isScrollable ? (
          <DividedScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.scrollContent,
              gutterStyle,
              { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
              contentStyle,
            ]}
          >
            {children}
          </DividedScrollView>
        ) : (
          <View style={[styles.body, styles.content, gutterStyle, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function DividedScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  const { isScrolled, onScroll } = useIsScrolled();

  return (
    <View style={styles.body}>
      <ScrollView {...props} scrollEventThrottle={SCROLL_THROTTLE_MS} onScroll={onScroll} />
      {isScrolled && <ScrollDivider />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    backgroundColor: colors.background,
  },
  body: {
    flex: 1,
  },
  content: {
    gap: spacing.md,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  gutter: {
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
