import { fontFamilies, getBookCoverColors, lightColors } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { Monogram } from './monogram';

// The drawing's coordinate system.
const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 138;

interface BookCoverProps {
  /** Selects the cover colors. */
  id: string;
  name: string;
  width: number;
  hasName?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BookCover({
  id,
  name,
  width,
  hasName = false,
  style,
}: BookCoverProps): ReactElement {
  const { colors } = useTheme();
  const { fill, frame, text, spine } = getBookCoverColors(id);
  const scale = width / VIEW_WIDTH;
  const height = VIEW_HEIGHT * scale;
  const boxShadow = `0px ${2 * scale}px ${8 * scale}px ${colors.shadow}`;

  return (
    <View aria-hidden style={[{ width, height, borderRadius: 5 * scale, boxShadow }, style]}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Rect x={2} y={2} width={98} height={136} rx={5} fill={frame} />
        <Rect x={2} y={1.4} width={97.2} height={135.8} rx={5} fill={lightColors.surface} />
        <Rect width={98} height={136} rx={4} fill={fill} />
        <Path d="M2 0h6v136H2a2 2 0 0 1-2-2V2a2 2 0 0 1 2-2z" fill={spine} />
        <Rect x={15} y={8} width={76} height={120} fill="none" stroke={frame} strokeWidth={0.7} />
        <Rect x={17} y={10} width={72} height={116} fill="none" stroke={frame} strokeWidth={0.5} />
        <Path d="M73 0h11v25l-5.5-5.5L73 25z" fill={lightColors.accent} />
      </Svg>
      <View style={[styles.face, { left: 19 * scale, right: 13 * scale, gap: 6 * scale }]}>
        <Monogram name={name} size={42 * scale} color={text} />
        {hasName && (
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.name, { color: text, fontSize: 11 * scale, lineHeight: 14 * scale }]}
          >
            {name}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {
    fontFamily: fontFamilies.serifItalic,
    textAlign: 'center',
  },
});
