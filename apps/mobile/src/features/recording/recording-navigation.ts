import type { Href } from 'expo-router';
import { createStore } from 'zustand/vanilla';
import type { CameraPosition } from '../../infrastructure/platform/recording-services';
import type { RecordingSetup } from './draft';

export const LIVE_PATH = '/recording/live';
export const REVIEW_PATH = '/recording/review';

export interface RecordingRequest {
  setup: RecordingSetup;
  availableSec: number;
  cameraPosition: CameraPosition;
}

/** The live screen takes its request from here, not from the URL, so no link can start a capture. */
export const recordingRequestStore = createStore<{ request: RecordingRequest | null }>(() => ({
  request: null,
}));

export function getReviewHref(draftId: string): Href {
  return { pathname: REVIEW_PATH, params: { draftId } };
}
