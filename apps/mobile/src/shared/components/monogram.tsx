import { fontFamilies, getInitial, radius } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

interface MonogramProps {
  name: string;
  size: number;
  color: string;
}

/** The initial of `name` inside a ring. As an image, it ignores the font scale. */
export function Monogram({ name, size, color }: MonogramProps): ReactElement {
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.ring, { borderColor: color }]} />
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color, fontSize: size * 0.54, lineHeight: size * 0.8 }]}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.pill,
    opacity: 0.6,
  },
  initial: {
    fontFamily: fontFamilies.serif,
    includeFontPadding: false,
  },
});
