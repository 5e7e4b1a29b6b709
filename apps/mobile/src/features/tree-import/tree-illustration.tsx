import { avatarColors, avatarTextColor } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../shared/theme';

/** An arch-topped tree node, 44 by 52, with its origin at the top left. */
const NODE_PATH = 'M0 20A20 20 0 0 1 20 0h4a20 20 0 0 1 20 20v25a7 7 0 0 1-7 7H7a7 7 0 0 1-7-7z';
const CONNECTOR_PATH = 'M105 29h30M120 29v47M44 76v-5a6 6 0 0 1 6-6h140a6 6 0 0 1 6 6v5';
const NODE_POSITIONS = [
  { x: 61, y: 1 },
  { x: 135, y: 1 },
  { x: 22, y: 76 },
  { x: 98, y: 76 },
  { x: 174, y: 76 },
];

export function TreeIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={130} viewBox="0 0 240 130">
      <Path d={CONNECTOR_PATH} fill="none" stroke={colors.connector} strokeWidth={1.5} />
      {NODE_POSITIONS.map(({ x, y }, index) => (
        <G key={`${x},${y}`} transform={`translate(${x} ${y})`}>
          <Path d={NODE_PATH} fill={colors.background} stroke={colors.primaryContainerBorder} />
          <Circle cx={22} cy={21} r={13} fill={avatarColors[index]} />
          <Circle cx={22} cy={21} r={10} fill="none" stroke={avatarTextColor} opacity={0.6} />
          <Path
            d="M12 42h20"
            stroke={colors.controlOutline}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
