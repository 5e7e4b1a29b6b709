import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../shared/theme';

const FADE_HEIGHT = 16;

/** Softens the top edge of its parent, where nodes slide under the header. */
export function EdgeFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <Defs>
          <LinearGradient id="edgeFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity="1" />
            <Stop offset="1" stopColor={colors.background} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={FADE_HEIGHT} fill="url(#edgeFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
