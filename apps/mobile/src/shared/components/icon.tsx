import type { ColorName } from '@oftentold/tokens';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFontScale, useTheme } from '../theme';
import { ICON_SYMBOLS, type IconName } from './icon-symbols';

// Material Symbols have built-in padding, whereas SF Symbols fill their frame.
const SF_SYMBOL_SIZE_RATIO = 0.88;
const MAX_ICON_SCALE = 1.4;

interface IconProps {
  name: IconName;
  size?: number;
  /** Multiplies `size` by the font scale, for an icon beside text. */
  isScaled?: boolean;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({
  name,
  size: baseSize = 24,
  isScaled = false,
  color = 'textPrimary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  const size = isScaled ? baseSize * scale : baseSize;
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name];
  const frameSize = Platform.OS === 'ios' ? size * SF_SYMBOL_SIZE_RATIO : size;
  // A Material Symbol is a text glyph, which the system multiplies by fontScale.
  const symbolSize = Platform.OS === 'ios' ? frameSize : size / fontScale;

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={symbolSize}
        tintColor={colors[color]}
        style={{ width: frameSize, height: frameSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
