import {
  ApiError,
  ENCODER_OVERSHOOT_SEC,
  MAX_RECORDING_SIZE_BYTES,
  MAX_VIDEO_DURATION_SEC,
  type RecordingInput,
} from '@oftentold/contracts';

/** Checks the declaration only. The pipeline measures the media itself. */
export function requireValidRecording(recording: RecordingInput): void {
  const { id, mediaType, durationSec, segments } = recording;

  const mismatchedSegment = segments.find(({ contentType }) => !contentType.startsWith(mediaType));
  if (mismatchedSegment) {
    const message = `contentType ${mismatchedSegment.contentType} does not match mediaType ${mediaType}`;
    throw new ApiError('invalid_request', message);
  }

  if (mediaType === 'video' && durationSec > MAX_VIDEO_DURATION_SEC + ENCODER_OVERSHOOT_SEC) {
    const message = `durationSec ${durationSec} exceeds MAX_VIDEO_DURATION_SEC ${MAX_VIDEO_DURATION_SEC} for recording ${id}`;
    throw new ApiError('video_too_long', message);
  }

  const sizeBytes = segments.reduce((total, segment) => total + segment.sizeBytes, 0);
  if (sizeBytes > MAX_RECORDING_SIZE_BYTES) {
    const message = `Total sizeBytes ${sizeBytes} exceeds MAX_RECORDING_SIZE_BYTES ${MAX_RECORDING_SIZE_BYTES} for recording ${id}`;
    throw new ApiError('payload_too_large', message);
  }
}
