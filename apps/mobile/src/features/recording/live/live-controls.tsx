import { radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';
import type { SessionState } from '../recording-session';
import { t } from '../recording-text';

const SECONDARY_SIZE = 72;
const STOP_MARK_SIZE = 32;

interface ControlProps {
  label: string;
  isDisabled: boolean;
  onPress(): void;
  children: ReactNode;
}

function Control({ label, isDisabled, onPress, children }: ControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={styles.discArea}>{children}</View>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

interface LiveControlsProps {
  status: SessionState['status'];
  resumeIcon: IconName;
  onPause(): void;
  onResume(): void;
  onStop(): void;
}

export function LiveControls({
  status,
  resumeIcon,
  onPause,
  onResume,
  onStop,
}: LiveControlsProps): ReactElement {
  const styles = useStyles();
  const canResume = status === 'paused' || status === 'interrupted' || status === 'start_failed';
  return (
    <View style={styles.row}>
      <Control
        label={t(canResume ? 'live.resume' : 'live.pause')}
        isDisabled={!canResume && status !== 'recording'}
        onPress={canResume ? onResume : onPause}
      >
        <View style={[styles.disc, styles.pauseDisc, canResume && styles.resumeDisc]}>
          <Icon
            name={canResume ? resumeIcon : 'pause'}
            size={34}
            color={canResume ? 'onPrimary' : 'primary'}
          />
        </View>
      </Control>
      <Control label={t('live.stop')} isDisabled={status === 'stopped'} onPress={onStop}>
        <View style={[styles.disc, styles.stopDisc]}>
          <View style={styles.stopMark} />
        </View>
      </Control>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  control: {
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: sizes.record + spacing.sm,
  },
  discArea: {
    justifyContent: 'center',
    height: sizes.record,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radius.pill,
  },
  pauseDisc: {
    width: SECONDARY_SIZE,
    borderWidth: 1,
    borderColor: colors.primaryContainerBorder,
    backgroundColor: colors.primaryContainer,
  },
  resumeDisc: {
    backgroundColor: colors.primary,
  },
  stopDisc: {
    width: sizes.record,
    backgroundColor: colors.recording,
  },
  stopMark: {
    width: STOP_MARK_SIZE,
    height: STOP_MARK_SIZE,
    borderRadius: spacing.sm,
    backgroundColor: colors.onRecording,
  },
}));
