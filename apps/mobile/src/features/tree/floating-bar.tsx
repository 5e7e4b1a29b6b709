import { radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getFloatingShadow } from '../../shared/theme';

/** The height that the bar covers at the bottom of its parent. */
export const FLOATING_BAR_INSET = sizes.target + spacing.md;

export function FloatingBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    bottom: spacing.md - 2,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...getFloatingShadow(colors),
  },
}));
