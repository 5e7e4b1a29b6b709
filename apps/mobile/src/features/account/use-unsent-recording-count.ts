import { useUploads } from '../uploads/upload-hooks';

/** Counts the queued recordings of `familyId`, or of all families when it is omitted. */
export function useUnsentRecordingCount(familyId?: string): number {
  return useUploads()
    .filter((upload) => familyId === undefined || upload.familyId === familyId)
    .filter(({ target }) => target.kind === 'recording').length;
}
