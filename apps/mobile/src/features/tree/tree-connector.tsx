import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../shared/theme';
import { type ConnectorShape, LINE_WIDTH } from './layout/connector-shapes';

const CORNER_RADIUS = 10;

export const TreeConnector = memo(function TreeConnector({
  shape: { x, y, width, height, corner },
}: {
  shape: ConnectorShape;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.shape, styles[corner ?? 'line'], { left: x, top: y, width, height }]} />
  );
});

const useStyles = createThemedStyles((colors) => ({
  shape: {
    position: 'absolute',
    borderColor: colors.connector,
    pointerEvents: 'none',
  },
  line: {
    backgroundColor: colors.connector,
  },
  topLeft: {
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topRight: {
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: CORNER_RADIUS,
  },
  bottomLeft: {
    borderBottomWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  bottomRight: {
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: CORNER_RADIUS,
  },
}));
