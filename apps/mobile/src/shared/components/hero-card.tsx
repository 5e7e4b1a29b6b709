import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles, ThemeScope } from '../theme';

interface HeroSurfaceProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface HeroCardProps extends HeroSurfaceProps {
  /** `primary` fills the card and renders `children` with the inverse palette. */
  tone?: 'surface' | 'primary';
}

export function HeroCard({ tone = 'surface', ...surfaceProps }: HeroCardProps): ReactElement {
  if (tone === 'surface') return <HeroSurface {...surfaceProps} />;
  return (
    <ThemeScope scheme="inverse">
      <HeroSurface {...surfaceProps} />
    </ThemeScope>
  );
}

function HeroSurface({ style, children }: HeroSurfaceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.accentTab} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: 4,
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: 4,
    borderBottomLeftRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  accentTab: {
    position: 'absolute',
    top: -1,
    right: radius.sheet,
    width: 64,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: colors.accent,
  },
}));
