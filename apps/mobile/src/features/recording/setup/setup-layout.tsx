import { spacing } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';

interface SetupLayoutProps {
  header: ReactNode;
  controls: ReactNode;
  /** Puts the controls in one row, which leaves more height for `children`. */
  isCompact: boolean;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
}

/** Scrolls `children` above the controls, so that the record button is always one tap away. */
export function SetupLayout({
  header,
  controls,
  isCompact,
  scrollRef,
  children,
}: SetupLayoutProps): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isClipped = contentHeight - spacing.sm > viewportHeight;

  return (
    <Screen isTab isScrollable={false} hasGutter={false} header={header} contentStyle={styles.body}>
      <ScrollView
        ref={scrollRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.controls, isCompact && styles.compact, isClipped && styles.divider]}>
        {controls}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: {
    gap: 0,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  controls: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  compact: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  divider: {
    borderTopColor: colors.border,
  },
}));
