import { radius, spacing } from '@oftentold/tokens';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, getFloatingShadow } from '../../../shared/theme';

/** The panel at the bottom of the reader. It is in the layout flow, so it covers no text. */
export function PlayerDock({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.dock, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    ...getFloatingShadow(colors),
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
