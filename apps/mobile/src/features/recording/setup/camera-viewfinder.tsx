import { radius, spacing } from '@oftentold/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraPosition } from '../../../infrastructure/platform/recording-services';
import { useServices } from '../../../infrastructure/platform/services-context';
import { IconButton } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';
import { getOppositePosition } from '../camera-position';
import { t } from '../recording-text';

interface CameraViewfinderProps {
  position: CameraPosition;
  onPositionChange(position: CameraPosition): void;
}

/** Lets the user frame the teller. The camera is released whenever another screen is in front. */
export function CameraViewfinder({
  position,
  onPositionChange,
}: CameraViewfinderProps): ReactElement {
  const styles = useStyles();
  const { CameraPreview } = useServices();
  const isFocused = useIsFocused();
  return (
    <View style={styles.frame}>
      {isFocused && <CameraPreview position={position} />}
      <IconButton
        icon="cameraFlip"
        variant="tonal"
        label={t('flipCamera')}
        onPress={() => onPositionChange(getOppositePosition(position))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    height: 220,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
