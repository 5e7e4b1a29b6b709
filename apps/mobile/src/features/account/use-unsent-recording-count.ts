import { useUploads } from '../uploads/upload-hooks';

export function useUnsentRecordingCount(): number {
  return useUploads().filter(({ target }) => target.kind === 'recording').length;
}
