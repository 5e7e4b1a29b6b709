import { spacing } from '@oftentold/tokens';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SegmentRecorder } from '../../../infrastructure/platform/recording-services';
import { useServices } from '../../../infrastructure/platform/services-context';
import { navigateBack, Screen, Text, useBackHandler } from '../../../shared/components';
import { announceMessage, showToast } from '../../../shared/feedback';
import { triggerHaptic } from '../../../shared/haptics';
import { useIsHeightLimited } from '../../../shared/theme';
import { PersonAvatar } from '../../people/person-avatar';
import { usePerson } from '../../people/person-queries';
import { getReviewHref, type RecordingRequest } from '../recording-navigation';
import type { RecordingSession } from '../recording-session';
import { t } from '../recording-text';
import { LiveControls } from './live-controls';
import { findNotice } from './live-notice';
import { VideoStage, VoiceStage } from './live-stage';
import { LiveTimer } from './live-timer';
import { useRecordingSession } from './use-recording-session';

function leaveStoppedSession(session: RecordingSession): void {
  const { durationMs, stopReason } = session.store.getState();
  triggerHaptic('impact');
  if (durationMs > 0) return router.replace(getReviewHref(session.draft.id));
  const isStorageFull = stopReason === 'storage_full';
  showToast({ message: t(isStorageFull ? 'live.storageFull' : 'live.nothingRecorded') });
  navigateBack();
}

export function LiveRecording({ request }: { request: RecordingRequest }): ReactElement {
  const { voiceRecorder } = useServices();
  const session = useRecordingSession(request);
  const state = useStore(session.store);
  const { status } = state;
  const notice = findNotice(state, session.limit);
  const teller = usePerson(request.setup.tellerPersonId);
  const isVideo = request.setup.mediaType === 'video';
  const recorderRef = useRef<SegmentRecorder | null>(isVideo ? null : voiceRecorder);
  const [cameraRestartCount, setCameraRestartCount] = useState(0);
  const isCompact = useIsHeightLimited();

  function resumeRecording(): void {
    if (isVideo && status === 'start_failed') restartCamera();
    else if (recorderRef.current) void session.startCapture(recorderRef.current);
  }

  /** A failed camera session stays stopped. The capture starts when the new one is ready. */
  function restartCamera(): void {
    recorderRef.current = null;
    setCameraRestartCount(cameraRestartCount + 1);
  }

  function handleCameraReady(recorder: SegmentRecorder): void {
    const isFirstRecorder = recorderRef.current === null;
    recorderRef.current = recorder;
    if (isFirstRecorder) void session.startCapture(recorder);
  }

  useEffect(() => {
    triggerHaptic('impact');
    if (!isVideo) void session.startCapture(voiceRecorder);
  }, [isVideo, session, voiceRecorder]);

  useEffect(() => {
    if (status === 'stopped') leaveStoppedSession(session);
    if (status === 'recording' || status === 'paused') announceMessage(t(`live.${status}`));
  }, [status, session]);

  useBackHandler(() => void session.stopRecording());

  return (
    <Screen
      isScrollable={false}
      contentStyle={[styles.content, (isCompact || isVideo) && styles.compactContent]}
    >
      {teller && (
        <View style={styles.teller}>
          <PersonAvatar person={teller} size={40} />
          <Text variant="section" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
            {teller.displayName}
          </Text>
        </View>
      )}
      {isVideo ? (
        <VideoStage
          session={session}
          status={status}
          notice={notice}
          isCompact={isCompact}
          cameraKey={cameraRestartCount}
          initialPosition={request.cameraPosition}
          onReady={handleCameraReady}
        />
      ) : (
        <VoiceStage session={session} status={status} notice={notice} isCompact={isCompact} />
      )}
      <LiveTimer state={state} limit={session.limit} />
      <LiveControls
        status={status}
        resumeIcon={isVideo ? 'video' : 'microphone'}
        onPause={() => void session.pauseRecording()}
        onResume={resumeRecording}
        onStop={() => void session.stopRecording()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  compactContent: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  teller: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  name: {
    flexShrink: 1,
  },
});
