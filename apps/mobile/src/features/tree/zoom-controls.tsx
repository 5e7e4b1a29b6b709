import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { MAX_SCALE, MIN_SCALE } from './camera';
import { FloatingBar } from './floating-bar';
import { treeText } from './tree-text';

const ZOOM_FACTOR = 1.25;

interface ZoomControlsProps {
  scalePercent: number;
  onZoom: (factor: number) => void;
  onFit: () => void;
  onShowList: () => void;
}

export function ZoomControls({
  scalePercent,
  onZoom,
  onFit,
  onShowList,
}: ZoomControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <FloatingBar>
      <IconButton
        icon="minus"
        label={treeText('controls.zoomOut')}
        isDisabled={scalePercent <= MIN_SCALE * 100}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <Text variant="mono" align="center" maxFontSizeMultiplier={1.3} style={styles.scale}>
        {treeText('controls.zoomLevel', { percent: scalePercent })}
      </Text>
      <IconButton
        icon="add"
        label={treeText('controls.zoomIn')}
        isDisabled={scalePercent >= MAX_SCALE * 100}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <View style={styles.divider} />
      <IconButton icon="fit" label={treeText('controls.fit')} color="primary" onPress={onFit} />
      <IconButton
        icon="list"
        label={treeText('controls.showList')}
        color="primary"
        onPress={onShowList}
      />
    </FloatingBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: {
    minWidth: 48,
  },
  divider: {
    width: 1,
    height: 24,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.border,
  },
}));
