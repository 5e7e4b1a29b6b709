import type { Upload } from './upload-status';
import { t } from './upload-text';

export function getUploadStatusText({
  uploadStatus,
  progressPercent,
}: Pick<Upload, 'uploadStatus' | 'progressPercent'>): string {
  return t(`status.${uploadStatus}`, { percent: progressPercent });
}

/** Summarizes the queue in two words, for a row that links to the Uploads screen. */
export function getUploadSummaryText(uploadCount: number): string {
  return uploadCount === 0 ? t('allSaved') : t('waitingCount', { count: uploadCount });
}

export function getUploadTitle({ target }: Pick<Upload, 'target'>): string {
  if (target.kind === 'recording') return target.title ?? t('newStory');
  return target.caption || t(`attachment.${target.attachmentKind}`);
}
