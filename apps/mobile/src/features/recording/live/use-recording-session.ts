import { useEffect, useState } from 'react';
import { reportError } from '../../../infrastructure/monitoring/monitoring';
import { useServices } from '../../../infrastructure/platform/services-context';
import { createDraft } from '../draft';
import { useDraftStore, useInvalidateDrafts } from '../draft-queries';
import { getDurationLimit } from '../recording-limits';
import type { RecordingRequest } from '../recording-navigation';
import { RecordingSession } from '../recording-session';

const POLL_INTERVAL_MS = 100;

/** Runs one session with the screen kept awake. Unmounting stops it and leaves its draft. */
export function useRecordingSession({ setup, availableSec }: RecordingRequest): RecordingSession {
  const { fileStore, createId, appState, acquireWakeLock } = useServices();
  const draftStore = useDraftStore();
  const invalidateDrafts = useInvalidateDrafts();
  const [session] = useState(() => {
    const limit = getDurationLimit(setup.mediaType, availableSec);
    const dependencies = { draftStore, fileStore, createId, reportError };
    return new RecordingSession(createDraft(createId(), setup), limit, dependencies);
  });

  useEffect(() => acquireWakeLock(), [acquireWakeLock]);

  useEffect(() => {
    const pollTimer = setInterval(() => void session.pollStatus(), POLL_INTERVAL_MS);
    // Android stops timers in the background, and neither platform allows camera access there.
    const unsubscribe = appState.subscribe((isForeground) => {
      const isCameraLost = !isForeground && session.draft.mediaType === 'video';
      void (isCameraLost ? session.handleInterruption() : session.pollStatus());
    });
    return () => {
      clearInterval(pollTimer);
      unsubscribe();
      void session.stopRecording().then(invalidateDrafts);
    };
  }, [session, appState, invalidateDrafts]);

  return session;
}
