import { type Colors, darkColors, inverseColors, lightColors } from '@oftentold/tokens';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';

type ColorScheme = 'light' | 'dark' | 'inverse';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
  inverse: { scheme: 'inverse', colors: inverseColors },
};

const SchemeOverrideContext = createContext<ColorScheme | null>(null);

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Renders `children` in `scheme`, regardless of the system setting. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return <SchemeOverrideContext value={scheme}>{children}</SchemeOverrideContext>;
}

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[useContext(SchemeOverrideContext) ?? systemScheme];
}

/** Returns a hook that yields the style sheet of the current scheme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme: Record<ColorScheme, Styles> = {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
    inverse: StyleSheet.create(buildStyles(inverseColors)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}

export function getFloatingShadow(colors: Colors): Pick<ViewStyle, 'boxShadow'> {
  return { boxShadow: `0px 4px 16px ${colors.shadow}` };
}
