import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip, type IconName } from '../../shared/components';
import { formatDuration } from '../../shared/i18n';
import { StoryCardLayout } from '../story/story-card-layout';
import { getStoryTitle } from '../story/story-labels';
import type { QueuedRecording } from '../uploads/upload-hooks';
import type { UploadStatus } from '../uploads/upload-status';
import { getUploadStatusText } from '../uploads/upload-status-text';

const STATUS_ICONS: Partial<Record<UploadStatus, IconName>> = {
  quota_exceeded: 'clock',
  video_plan_required: 'clock',
  teller_not_found: 'warning',
  access_lost: 'warning',
  file_missing: 'warning',
  refused: 'warning',
};

export function QueuedRecordingCard({ recording }: { recording: QueuedRecording }): ReactElement {
  const router = useRouter();
  const label = getUploadStatusText(recording);
  const icon = STATUS_ICONS[recording.uploadStatus] ?? 'cloudUpload';

  return (
    <StoryCardLayout
      title={getStoryTitle({ title: recording.title, status: 'uploading' })}
      details={formatDuration(recording.durationSec)}
      footerLabel={label}
      footer={
        <Chip
          size="small"
          tone={icon === 'warning' ? 'error' : 'accent'}
          icon={icon}
          label={label}
        />
      }
      onPress={() => router.push('/uploads')}
    />
  );
}
