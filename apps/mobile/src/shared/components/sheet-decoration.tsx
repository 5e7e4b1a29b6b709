import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

// The library's defaults are accessibility elements with labels such as "Bottom sheet handle".
// These replacements are not, because each sheet has a close button.
const BACKDROP_PROPS = {
  appearsOnIndex: 0,
  disappearsOnIndex: -1,
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} as const;

export function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} />;
}

export function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} pressBehavior="none" />;
}

export function SheetBackground({
  pointerEvents,
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View pointerEvents={pointerEvents} style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.md - 2,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOutline,
  },
}));
