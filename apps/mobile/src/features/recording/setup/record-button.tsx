import type { MediaType } from '@oftentold/contracts';
import { radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';
import { t } from '../recording-text';

const DISC_SIZE = 108;

interface RecordButtonProps {
  mediaType: MediaType;
  /** Leaves out the ring and the caption, for a short screen. */
  isCompact: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function RecordButton({
  mediaType,
  isCompact,
  isDisabled,
  onPress,
}: RecordButtonProps): ReactElement {
  const styles = useStyles();
  const disc = (
    <View style={[styles.disc, isCompact && styles.compactDisc]}>
      <Icon name={mediaType === 'video' ? 'video' : 'microphone'} size={48} color="onRecording" />
    </View>
  );

  return (
    <Touchable
      aria-label={t('start')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {isCompact ? disc : <View style={styles.ring}>{disc}</View>}
      {!isCompact && <Text variant="bodyStrong">{t('start')}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    gap: spacing.sm,
  },
  disabled: {
    opacity: 0.4,
  },
  ring: {
    padding: spacing.md + 2,
    borderRadius: radius.pill,
    backgroundColor: colors.errorContainer,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.recording,
  },
  compactDisc: {
    width: sizes.record,
    height: sizes.record,
  },
}));
