import { radius, spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type {
  CameraPosition,
  SegmentRecorder,
} from '../../../infrastructure/platform/recording-services';
import { useServices } from '../../../infrastructure/platform/services-context';
import { IconButton, Text } from '../../../shared/components';
import { createThemedStyles } from '../../../shared/theme';
import { getOppositePosition } from '../camera-position';
import type { RecordingSession, SessionState } from '../recording-session';
import { t } from '../recording-text';
import { LevelBars } from './level-bars';
import { LiveNotice, type Notice } from './live-notice';

const MAX_TITLE_SIZE_QUESTION_LENGTH = 110;

interface StageProps {
  session: RecordingSession;
  status: SessionState['status'];
  notice: Notice | null;
  isCompact: boolean;
}

export function VoiceStage({ session, status, notice, isCompact }: StageProps): ReactElement {
  const styles = useStyles();
  const { promptText } = session.draft;
  const text = promptText ?? t('live.noQuestion');
  const isTitleSize = !isCompact && text.length <= MAX_TITLE_SIZE_QUESTION_LENGTH;
  return (
    <>
      <ScrollView contentContainerStyle={styles.question}>
        {notice && <LiveNotice notice={notice} />}
        <Text
          variant={isTitleSize ? 'title' : 'section'}
          color={promptText ? 'textPrimary' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {text}
        </Text>
      </ScrollView>
      {!(notice && isCompact) && (
        <LevelBars
          session={session}
          isActive={status === 'recording'}
          height={notice || isCompact ? 44 : 108}
        />
      )}
    </>
  );
}

interface VideoStageProps extends StageProps {
  /** A new value restarts the camera. */
  cameraKey: number;
  initialPosition: CameraPosition;
  onReady(recorder: SegmentRecorder): void;
}

export function VideoStage({
  session,
  status,
  notice,
  isCompact,
  cameraKey,
  initialPosition,
  onReady,
}: VideoStageProps): ReactElement {
  const styles = useStyles();
  const { CameraPreview } = useServices();
  const [position, setPosition] = useState(initialPosition);
  const { promptText } = session.draft;
  // Changing the camera would end the open segment.
  const canFlipCamera = status === 'paused' || status === 'start_failed';

  return (
    <View style={styles.frame}>
      <CameraPreview
        key={cameraKey}
        position={position}
        onReady={onReady}
        onInterrupted={() => void session.handleInterruption()}
      />
      {canFlipCamera && (
        <IconButton
          icon="cameraFlip"
          variant="tonal"
          label={t('flipCamera')}
          onPress={() => setPosition(getOppositePosition(position))}
          style={styles.flipButton}
        />
      )}
      {notice && (
        <ScrollView style={styles.notice}>
          <LiveNotice notice={notice} />
        </ScrollView>
      )}
      {promptText !== null && !notice && (
        <View style={styles.caption}>
          <Text
            variant={isCompact ? 'label' : 'cardTitle'}
            align="center"
            numberOfLines={4}
            maxFontSizeMultiplier={1.3}
          >
            {promptText}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
  },
  notice: {
    flexGrow: 0,
    margin: spacing.sm,
  },
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  flipButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
  },
  caption: {
    margin: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.background,
    opacity: 0.9,
  },
}));
